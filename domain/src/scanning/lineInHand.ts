import { entryDrafts } from '../audits/drafts';
import { type EntryDraft, isCount } from '../audits/entries';
import { placeOfCount } from '../audits/lines';
import type { AuditLine, CountPart } from '../audits/records';
import type { Tally } from '../audits/tally';
import { addQuantity, sumQuantities } from '../quantity';

/**
 * A line as one person edits it: the figure in their field, and the entries
 * behind its buttons. `roomId` is given for a package kept in several rooms.
 */
export function lineInHand(
  line: AuditLine,
  tally: Tally,
  userId: string,
  roomId?: string,
) {
  const placeOf = placeOfCount(tally.stock.get(line.id));
  const isHere = (count: { roomId: string | null }) =>
    !roomId || placeOf(count) === roomId;
  // C7: while counts disagree, each person works on their own.
  const isRival = (part: CountPart) =>
    part.disputed && !part.counters.some(({ id }) => id === userId);

  const parts = line.parts.filter(part => isHere(part) && !isRival(part));
  const latest = parts
    .filter(part => part.kind !== 'extras')
    .sort((a, b) => (a.lastAt < b.lastAt ? -1 : 1))
    .at(-1);
  const summed = parts.filter(
    part => part === latest || part.kind === 'extras',
  );
  let quantity = line.countedQty;
  if (roomId || line.state === 'conflict') {
    quantity =
      summed.length > 0
        ? sumQuantities(summed.map(part => part.quantity))
        : null;
  }

  const myLast = tally
    .entriesOf(line.id)
    .findLast(
      entry => isCount(entry) && entry.countedBy === userId && isHere(entry),
    );
  const total = (counted: number, tare: number | null = null): EntryDraft => ({
    ...entryDrafts.lineTotal(line, counted),
    tare,
    roomId,
  });

  function step(by: 1 | -1): EntryDraft {
    const restated = total(addQuantity(quantity ?? 0, by));
    if (myLast?.kind === 'total' || line.bySku) return restated;
    if (by === 1) return { ...entryDrafts.plusOne(line), roomId };
    return myLast ? entryDrafts.undo(myLast) : restated;
  }

  return { quantity, tare: latest?.tare ?? null, total, step };
}
