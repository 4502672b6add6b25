import {
  type api,
  indexBy,
  indexById,
  packageLabel,
  type ParsedBodyOf,
  quantityProblem,
  type Transfer,
} from '@dispensary/domain';

import { recordSubmittedCounts } from '../approvals/recordSubmittedCounts';
import { getActiveRoom } from '../catalog/rooms';
import { found } from '../db/records';
import { invalid } from '../http/errors';
import { relocatePackages } from '../ledger/relocatePackages';
import type { Work } from '../work';
import { lockTransfer, saveTransfer, wrongState } from './saveTransfer';

type Receipt = ParsedBodyOf<typeof api.receiveTransfer>;

/** Pairs each line with its count. A line left out is refused, never taken as 0 or as whole. */
function countLines({ lines }: Transfer, receipt: Receipt) {
  const sent = indexBy(lines, line => line.packageId);
  receipt.lines.forEach(({ packageId, receivedQty }, index) => {
    const line = sent.get(packageId);
    if (!line)
      throw invalid(
        `lines[${index}].packageId`,
        'is not a package of this transfer',
      );
    const problem = quantityProblem(receivedQty, line.unitOfMeasure);
    if (problem) throw invalid(`lines[${index}].receivedQty`, problem);
  });

  const counts = indexBy(receipt.lines, count => count.packageId);
  return lines.map(line => {
    const count = counts.get(line.packageId);
    if (!count)
      throw invalid(
        'lines',
        `needs the received quantity of ${packageLabel(line)}`,
      );
    return { line, count };
  });
}

/** T3: the packages arrive as sent, and the receipt is a count of them. */
export async function receiveTransfer(
  work: Work,
  id: string,
  receipt: Receipt,
) {
  const transfer = await lockTransfer(work, id, 'toLocationId');
  if (transfer.status !== 'inTransit') throw wrongState(transfer);
  const { fromLocationId, toLocationId } = transfer;
  const { id: roomId } = await getActiveRoom(
    work,
    toLocationId,
    receipt.roomId,
  );
  const counted = countLines(transfer, receipt);

  const note = `Received from ${transfer.fromLocationName}`;
  const arrived = indexById(
    await relocatePackages(
      work,
      fromLocationId,
      toLocationId,
      transfer.lines.map(({ packageId }) => ({
        packageId,
        kind: 'transfer',
        roomId,
        causeId: id,
        note,
      })),
    ),
  );
  await recordSubmittedCounts(
    work,
    toLocationId,
    counted.map(({ line, count: { receivedQty, ...count } }) => {
      const pkg = found([arrived.get(line.packageId)], 'Package');
      return {
        ...count,
        pkg,
        transferId: id,
        // A sale reported late may have changed the book on the way.
        expectedQty: pkg.quantity,
        rawQty: receivedQty,
        countedQty: receivedQty,
        missing: receivedQty === 0,
        countedAt: work.now,
        countedBy: work.actor.id,
        countedByName: work.actor.displayName,
      };
    }),
  );

  return saveTransfer(work, {
    ...transfer,
    status: 'received',
    receivedAt: work.now,
    lines: counted.map(({ line, count }) => ({
      ...line,
      receivedQty: count.receivedQty,
    })),
  });
}
