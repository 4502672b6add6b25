import { type api, type ParsedBodyOf, roomSchema } from '@dispensary/domain';

import { found, locationRecordsOf } from '../db/records';
import { rooms } from '../db/schema';
import { invalid } from '../http/errors';
import type { Work } from '../work';

export const roomRecords = locationRecordsOf(rooms, roomSchema, 'Room');

/** A room that can take stock at that location; `field` names it in a refusal. */
export async function getActiveRoom(
  work: Work,
  locationId: string,
  roomId: string,
  field = 'roomId',
) {
  const room = await roomRecords.find(work, roomId);
  if (room?.locationId !== locationId)
    throw invalid(field, 'is not a room at this location');
  if (!room.active)
    throw invalid(field, `is ${room.name}, which is deactivated`);
  return room;
}

export async function createRoom(
  work: Work,
  fields: ParsedBodyOf<typeof api.createRoom>,
) {
  const version = await work.lock(fields.locationId);
  const repeated = await roomRecords.find(work, fields.id);
  if (repeated) return repeated;
  const created = await work.tx
    .insert(rooms)
    .values({ ...fields, version })
    .returning(roomRecords.columns);
  work.publish(fields.locationId, { rooms: created });
  return found(created, 'Room');
}
