import { and, eq } from 'drizzle-orm';

import { api } from '@dispensary/domain';

import { atLocation } from '../db/records';
import { feedKeys, movements } from '../db/schema';
import { route, routeWithoutTransaction } from '../http/route';
import {
  createFeedKey,
  feedKeyRecords,
  getFeedKey,
  revokeFeedKey,
} from './feedKeys';
import { getFeedStatus } from './feedStatus';
import { dismissMovements, retryMovements } from './keptMovements';
import { getOutboundFile, listOutboundChanges } from './outbound';
import { reportMovements } from './reportMovements';
import { uploadSalesFile } from './salesFile';
import { movementRecords } from './settleMovements';

export const feedsRoutes = [
  route(api.reportMovements, (work, { body }) => reportMovements(work, body)),
  route(api.listMovements, (work, { query }) =>
    movementRecords.page(
      work,
      query,
      and(
        atLocation(work, movements.locationId, query.locationId),
        query.status && eq(movements.status, query.status),
      ),
    ),
  ),
  route(api.getMovement, async (work, { params }) => {
    const movement = await movementRecords.get(work, params.id);
    work.requireLocation(movement.locationId);
    return movement;
  }),
  route(api.retryMovements, (work, { body }) => retryMovements(work, body)),
  route(api.dismissMovements, (work, { body }) => dismissMovements(work, body)),
  routeWithoutTransaction(
    api.uploadSalesFile,
    ({ services, actor, query, body }) =>
      uploadSalesFile(services, actor, query, body),
  ),
  route(api.getFeedStatus, (work, { query }) =>
    getFeedStatus(work, query.locationId),
  ),

  route(api.listFeedKeys, (work, { query }) =>
    feedKeyRecords.page(
      work,
      query,
      atLocation(work, feedKeys.locationId, query.locationId),
    ),
  ),
  route(api.getFeedKey, (work, { params }) => getFeedKey(work, params.id)),
  route(api.createFeedKey, (work, { body }) => createFeedKey(work, body)),
  route(api.revokeFeedKey, (work, { params }) =>
    revokeFeedKey(work, params.id),
  ),

  route(api.listOutboundChanges, (work, { query }) =>
    listOutboundChanges(work, query),
  ),
  route(api.getOutboundFile, (work, { query }) => getOutboundFile(work, query)),
];
