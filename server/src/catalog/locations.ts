import { and, eq, gt, or } from 'drizzle-orm';

import {
  type api,
  locationSchema,
  type ParsedBodyOf,
} from '@dispensary/domain';

import { systemActor } from '../auth/actor';
import { found, recordsOf } from '../db/records';
import {
  audits,
  discrepancies,
  locations,
  packages,
  transfers,
} from '../db/schema';
import { refuseProblems } from '../http/errors';
import type { Work } from '../work';
import { stillHas } from './stillHas';

export const locationRecords = recordsOf(locations, locationSchema, 'Location');

export function getLocation(work: Work, id: string) {
  work.requireLocation(id);
  return locationRecords.get(work, id);
}

export async function createLocation(
  work: Work,
  fields: ParsedBodyOf<typeof api.createLocation>,
) {
  const repeated = await locationRecords.find(work, fields.id);
  if (repeated) return repeated;
  const timeZone =
    fields.timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
  work.afterCommit(() =>
    work.services.live.organizationChanged(work.actor.orgId),
  );
  return found(
    await work.tx
      .insert(locations)
      .values({ ...fields, timeZone })
      .returning(locationRecords.columns),
    'Location',
  );
}

/** Locks whether or not the location is active, or the actor's own. */
export const lockAnyLocation = (work: Work, id: string) =>
  ({ ...work, actor: systemActor(work.actor.orgId) }).lock(id);

async function refuseWhileInUse(work: Work, id: string, name: string) {
  refuseProblems('location_in_use', `${name} cannot be deactivated`, [
    await stillHas(
      work,
      'stocked package',
      packages,
      and(eq(packages.locationId, id), gt(packages.quantity, 0)),
    ),
    await stillHas(
      work,
      'open audit',
      audits,
      and(eq(audits.locationId, id), eq(audits.status, 'open')),
    ),
    await stillHas(
      work,
      'pending approval',
      discrepancies,
      and(
        eq(discrepancies.locationId, id),
        eq(discrepancies.status, 'pending'),
      ),
    ),
    await stillHas(
      work,
      'unreceived transfer',
      transfers,
      and(
        or(eq(transfers.fromLocationId, id), eq(transfers.toLocationId, id)),
        eq(transfers.status, 'inTransit'),
      ),
    ),
  ]);
}

export async function updateLocation(
  work: Work,
  id: string,
  changes: ParsedBodyOf<typeof api.updateLocation>,
) {
  const { name } = await getLocation(work, id);
  await lockAnyLocation(work, id);
  if (changes.active === false) await refuseWhileInUse(work, id, name);
  await work.tx
    .update(locations)
    .set({ id, ...changes })
    .where(eq(locations.id, id));
  work.afterCommit(() =>
    work.services.live.organizationChanged(work.actor.orgId),
  );
  return getLocation(work, id);
}
