import { and, eq } from 'drizzle-orm';

import {
  compareNames,
  type ConnectionTest,
  REASON_LABELS,
  reasonSchema,
} from '@dispensary/domain';

import type { Actor } from '../auth/actor';
import { locationRecords } from '../catalog/locations';
import { anyOf } from '../db/bulk';
import { locations, regulatorConnections } from '../db/schema';
import type { Services } from '../services';
import { transact } from '../work';
import { openRegulator, refuseAsRegulator } from './connection';
import { readReasons } from './reasons';

/** Reads only. With a user id, it tests that person's own key. */
export async function testConnection(
  services: Services,
  actor: Actor,
  userId?: string,
): Promise<ConnectionTest> {
  const { client, stores } = await transact(services, actor, async work => ({
    client: await openRegulator(work, { userId }),
    stores: await locationRecords.where(
      work,
      and(anyOf(locations.id, actor.locationIds), eq(locations.active, true)),
    ),
  }));
  const facilities = await client.facilities().catch(refuseAsRegulator);
  const standIn = Boolean(client.answeredByStandIn);
  await transact(services, actor, ({ tx }) =>
    tx
      .update(regulatorConnections)
      .set({ standIn })
      .where(eq(regulatorConnections.orgId, actor.orgId)),
  );

  async function problemAt(locationId: string, licenseNumber: string) {
    if (!facilities.some(({ License }) => License.Number === licenseNumber)) {
      return `The user key has no access to licence ${licenseNumber}.`;
    }
    const { mapping } = await readReasons(services, actor, locationId);
    const open = reasonSchema.options
      .filter(reason => !mapping[reason])
      .map(reason => REASON_LABELS[reason]);
    return open.length > 0
      ? `No Metrc reason is chosen for ${open.join(', ')}.`
      : null;
  }

  const checks = stores
    .sort((a, b) => compareNames(a.name, b.name))
    .map(async ({ id, name, licenseNumber }) => ({
      id,
      name,
      licenseNumber,
      problem: await problemAt(id, licenseNumber),
    }));
  return { standIn, locations: await Promise.all(checks) };
}
