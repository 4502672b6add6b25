import { eq } from 'drizzle-orm';

import { api } from '@dispensary/domain';

import { discrepancyRecords } from '../approvals/discrepancyRecords';
import { pushAttempts } from '../db/schema';
import { type Route, route, routeWithoutTransaction } from '../http/route';
import { attemptRecords } from './attempts';
import { testConnection } from './connectionTest';
import { readRegulatorQuantity } from './quantities';
import { pushEach } from './queue';
import { chooseReasons, readReasons } from './reasons';
import { resolvePush } from './resolve';
import {
  connectRegulator,
  disconnectRegulator,
  readSettings,
  removeOwnKey,
  setOwnKey,
} from './settings';

export const regulatorRoutes: Route[] = [
  route(api.pushDiscrepancy, async (work, { params: { id } }) => {
    const { locationId } = await discrepancyRecords.get(work, id);
    const [result] = await pushEach(work, locationId, [id]);
    if (result?.refusal) throw result.refusal;
    return discrepancyRecords.get(work, id);
  }),
  route(api.pushDiscrepancies, async (work, { body }) => {
    const results = await pushEach(work, body.locationId, body.ids);
    return {
      results: results.map(({ id, refusal }) => ({
        id,
        error: refusal?.body ?? null,
      })),
    };
  }),
  route(api.listPushAttempts, (work, { query }) =>
    attemptRecords.page(
      work,
      query,
      query.discrepancyId
        ? eq(pushAttempts.discrepancyId, query.discrepancyId)
        : undefined,
    ),
  ),
  route(api.getPushAttempt, (work, { params }) =>
    attemptRecords.get(work, params.id),
  ),
  route(api.resolvePush, (work, { params, body }) =>
    resolvePush(work, params.id, body.resolution),
  ),
  routeWithoutTransaction(
    api.getRegulatorQuantity,
    ({ services, actor, params }) =>
      readRegulatorQuantity(services, actor, params.id),
  ),

  route(api.getRegulator, readSettings),
  route(api.connectRegulator, async (work, { body }) => {
    await connectRegulator(work, body);
    return readSettings(work);
  }),
  route(api.disconnectRegulator, async work => {
    await disconnectRegulator(work);
    return readSettings(work);
  }),
  route(api.setOwnRegulatorKey, async (work, { body }) => {
    await setOwnKey(work, body.userKey);
    return readSettings(work);
  }),
  route(api.removeOwnRegulatorKey, async work => {
    await removeOwnKey(work);
    return readSettings(work);
  }),
  routeWithoutTransaction(api.testRegulator, ({ services, actor }) =>
    testConnection(services, actor),
  ),
  routeWithoutTransaction(api.testOwnRegulatorKey, ({ services, actor }) =>
    testConnection(services, actor, actor.id),
  ),
  routeWithoutTransaction(
    api.getRegulatorReasons,
    ({ services, actor, params }) => readReasons(services, actor, params.id),
  ),
  routeWithoutTransaction(
    api.setRegulatorReasons,
    ({ services, actor, params, body }) =>
      chooseReasons(services, actor, params.id, body.mapping),
  ),
];
