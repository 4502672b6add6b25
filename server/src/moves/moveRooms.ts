import { randomUUID } from 'node:crypto';

import { and, eq, gt } from 'drizzle-orm';

import {
  type api,
  indexById,
  type Package,
  packageLabel,
  type ParsedBodyOf,
  roomMoveProblem,
  roomMoveSchema,
  unique,
} from '@dispensary/domain';

import { getActiveRoom, roomRecords } from '../catalog/rooms';
import { anyOf } from '../db/bulk';
import { locationRecordsOf } from '../db/records';
import { ledgerEntries, packages, roomMoves } from '../db/schema';
import { refuseProblems } from '../http/errors';
import { describePackages } from '../ledger/describePackages';
import { postEntries } from '../ledger/postEntries';
import { everHeldAt, readPackages } from '../ledger/readPackages';
import type { Work } from '../work';

export const roomMoveRecords = locationRecordsOf(
  roomMoves,
  roomMoveSchema,
  'Room move',
);

/** C9: a package's own room is never also one of its other rooms. */
const withoutOtherRoom = (moved: Package[], roomId: string) =>
  moved
    .filter(item => item.alsoInRoomIds.includes(roomId))
    .map(item => ({
      id: item.id,
      alsoInRoomIds: item.alsoInRoomIds.filter(id => id !== roomId),
    }));

/** T1: a move that arrives late must not undo later ones. */
async function readMovedSince(work: Work, packageIds: string[], at: string) {
  const { packageId, kind, occurredAt } = ledgerEntries;
  const rows =
    at === work.now
      ? []
      : await work.tx
          .select({ id: packageId })
          .from(ledgerEntries)
          .where(
            and(
              anyOf(packageId, packageIds),
              eq(kind, 'move'),
              gt(occurredAt, at),
            ),
          );
  return indexById(rows);
}

export async function moveRooms(
  work: Work,
  request: ParsedBodyOf<typeof api.createRoomMove>,
) {
  const { fromRoomId, toRoomId } = request;
  const fromRoom = await roomRecords.get(work, fromRoomId);
  const { locationId } = fromRoom;
  const version = await work.lock(locationId);
  const repeated = await roomMoveRecords.find(work, request.id);
  if (repeated) return repeated;

  await getActiveRoom(work, locationId, toRoomId, 'toRoomId');
  const packageIds = unique(request.packageIds);
  const known = indexById(
    await readPackages(
      work,
      everHeldAt(locationId, anyOf(packages.id, packageIds)),
    ),
  );
  const at = request.at && request.at < work.now ? request.at : work.now;
  const movedSince = await readMovedSince(work, packageIds, at);
  refuseProblems(
    'cannot_move',
    'Nothing was moved',
    packageIds.map(id => {
      const item = known.get(id);
      if (item?.locationId === locationId)
        return (
          roomMoveProblem(item, fromRoom) ??
          (movedSince.has(id)
            ? `${packageLabel(item)} has been moved since`
            : undefined)
        );
      return `${item ? packageLabel(item) : `Package ${id}`} is not at this location`;
    }),
  );

  const move = {
    id: request.id ?? randomUUID(),
    locationId,
    packageIds,
    fromRoomId,
    toRoomId,
    by: work.actor.id,
    at,
    version,
  };
  await work.tx.insert(roomMoves).values(move);
  const moved = await postEntries(
    work,
    locationId,
    packageIds.map(packageId => ({
      packageId,
      kind: 'move',
      roomId: toRoomId,
      causeId: move.id,
      occurredAt: at,
    })),
  );
  await describePackages(work, locationId, withoutOtherRoom(moved, toRoomId));
  work.publish(locationId, { roomMoves: [move] });
  return move;
}
