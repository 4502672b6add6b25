import { and, eq } from 'drizzle-orm';

import { indexById, type Transfer } from '@dispensary/domain';

import { roomRecords } from '../catalog/rooms';
import { anyOf } from '../db/bulk';
import { rooms } from '../db/schema';
import { refuseProblems } from '../http/errors';
import { postEntries, type Posting } from '../ledger/postEntries';
import { readPackagesById } from '../ledger/readPackages';
import type { Work } from '../work';
import { lockTransfer, saveTransfer, wrongState } from './saveTransfer';

async function refuseClosedRooms(work: Work, postings: Posting[]) {
  const roomIds = postings.flatMap(
    ({ kind, roomId }) => (kind === 'transfer' && roomId) || [],
  );
  const closed = await roomRecords.where(
    work,
    and(anyOf(rooms.id, roomIds), eq(rooms.active, false)),
  );
  refuseProblems(
    'room_deactivated',
    'The stock has no room to return to',
    closed.map(room => `an admin must reactivate ${room.name}`),
  );
}

/** T2: a split goes back into its parent, unless the parent has left too. */
async function restoreStock(
  work: Work,
  { id, fromLocationId, toLocationName, lines }: Transfer,
) {
  const stock = indexById(
    await readPackagesById(
      work,
      fromLocationId,
      lines.flatMap(line => [line.packageId, line.sourcePackageId]),
    ),
  );
  const cause = {
    causeId: id,
    note: `Transfer to ${toLocationName} cancelled`,
  };

  const postings = lines.flatMap(
    ({ packageId, sourcePackageId, fromRoomId }): Posting[] => {
      const parent = stock.get(sourcePackageId);
      const sent = stock.get(packageId);
      if (!sent || !parent?.roomId)
        return [{ ...cause, kind: 'transfer', packageId, roomId: fromRoomId }];
      return [
        {
          ...cause,
          kind: 'split',
          packageId,
          change: -sent.quantity,
          roomId: parent.roomId,
        },
        {
          ...cause,
          kind: 'split',
          packageId: parent.id,
          change: sent.quantity,
        },
      ];
    },
  );
  await refuseClosedRooms(work, postings);
  await postEntries(work, fromLocationId, postings);
}

export async function cancelTransfer(work: Work, id: string) {
  const transfer = await lockTransfer(work, id, 'fromLocationId');
  if (transfer.status === 'cancelled') return transfer;
  if (transfer.status === 'received') throw wrongState(transfer);
  if (transfer.status === 'inTransit') await restoreStock(work, transfer);
  return saveTransfer(work, { ...transfer, status: 'cancelled' });
}
