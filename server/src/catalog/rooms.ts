import { and, arrayContains, eq, gt, or } from 'drizzle-orm';

import {
  type api,
  type ParsedBodyOf,
  type Room,
  roomSchema,
} from '@dispensary/domain';

import { found, locationRecordsOf } from '../db/records';
import { audits, packages, rooms } from '../db/schema';
import { invalid, refuseProblems } from '../http/errors';
import type { Work } from '../work';
import { stillHas } from './stillHas';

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

async function refuseWhileInUse(work: Work, { id, locationId, name }: Room) {
  const keptHere = or(
    eq(packages.roomId, id),
    arrayContains(packages.alsoInRoomIds, [id]),
  );
  refuseProblems('room_in_use', `${name} cannot be deactivated`, [
    await stillHas(
      work,
      'stocked package',
      packages,
      and(
        eq(packages.locationId, locationId),
        keptHere,
        gt(packages.quantity, 0),
      ),
    ),
    await stillHas(
      work,
      'open audit',
      audits,
      and(eq(audits.roomId, id), eq(audits.status, 'open')),
    ),
  ]);
}

export async function updateRoom(
  work: Work,
  id: string,
  changes: ParsedBodyOf<typeof api.updateRoom>,
) {
  const room = await roomRecords.get(work, id);
  const version = await work.lock(room.locationId);
  if (changes.active === false) await refuseWhileInUse(work, room);
  const changed = await work.tx
    .update(rooms)
    .set({ ...changes, version })
    .where(eq(rooms.id, id))
    .returning(roomRecords.columns);
  work.publish(room.locationId, { rooms: changed });
  return found(changed, 'Room');
}
