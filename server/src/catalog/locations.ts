import {
  type api,
  locationSchema,
  type ParsedBodyOf,
} from '@dispensary/domain';

import { found, recordsOf } from '../db/records';
import { locations } from '../db/schema';
import type { Work } from '../work';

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
