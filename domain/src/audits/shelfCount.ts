import { groupBy } from '../collections';
import { MOVEMENT_KINDS } from '../ledger/records';
import { addQuantity, sumQuantities } from '../quantity';
import type { CountEntry, CountPart, StockChange } from './records';

/** What a line's entries say was on the shelf. */
export interface ShelfCount {
  parts: CountPart[];
  rawQty: number;
  countedAt: string;
  carried: StockChange[];
  countedQty: number;
  /** A person has said which moment the count describes. */
  confirmed: boolean;
  question: 'conflict' | 'unconfirmed' | 'oversold' | null;
}

const movementsAfter = (time: string, changes: readonly StockChange[]) =>
  changes.filter(
    ({ kind, change, occurredAt }) =>
      occurredAt > time && change !== 0 && MOVEMENT_KINDS.includes(kind),
  );

const carry = (quantity: number, movements: StockChange[]) =>
  movements.reduce((sum, { change }) => addQuantity(sum, change), quantity);

export const latestOf = (parts: CountPart[]) =>
  parts.reduce((latest, part) =>
    part.lastAt >= latest.lastAt ? part : latest,
  );

export const firstCountedAt = (parts: CountPart[]) =>
  parts.map(part => part.firstAt).reduce((a, b) => (a < b ? a : b));

export const lastCountedAt = (parts: CountPart[]) => latestOf(parts).lastAt;

function toParts(kind: CountPart['kind'], entries: CountEntry[]): CountPart[] {
  const first = entries[0];
  const last = entries.at(-1);
  if (!first || !last) return [];
  const isScanned = kind === 'units' || kind === 'extras';
  const quantity = isScanned ? entries.length : (last.quantity ?? 0);
  const counters = [{ id: first.countedBy, name: first.countedByName }];
  for (const { countedBy: id, countedByName: name } of entries) {
    if (!counters.some(counter => counter.id === id))
      counters.push({ id, name });
  }
  return [
    {
      kind,
      quantity,
      gross: last.tare === null ? null : addQuantity(quantity, last.tare),
      tare: last.tare,
      roomId: last.roomId,
      counters,
      firstAt: first.countedAt,
      lastAt: last.countedAt,
      entryIds: entries.map(entry => entry.id),
      disputed: false,
    },
  ];
}

/** C7: a person's total replaces whatever they counted there before. */
function withoutReplaced(counts: CountEntry[]) {
  const latestTotal = new Map<string, number>();
  counts.forEach((entry, index) => {
    if (entry.kind === 'total') latestTotal.set(entry.countedBy, index);
  });
  return counts.filter(
    (entry, index) => index >= (latestTotal.get(entry.countedBy) ?? 0),
  );
}

/** C7: the parts counted in one place, and those of them that make up its quantity. */
function countPlace(
  counts: CountEntry[],
  entries: readonly CountEntry[],
  changes: readonly StockChange[],
) {
  const standing = withoutReplaced(counts);
  const ofKind = (kind: CountEntry['kind']) =>
    standing.filter(entry => entry.kind === kind);
  const extras = toParts('extras', ofKind('extra'));
  const rivals = [
    ...ofKind('total').flatMap(total => toParts('total', [total])),
    ...toParts('units', ofKind('unit')),
    ...toParts('missing', ofKind('missing')),
  ];
  const parts = [...rivals, ...extras];

  const addsThem = ({ kind, targetIds }: CountEntry) =>
    kind === 'add' &&
    rivals.every(part => part.entryIds.some(id => targetIds?.includes(id)));
  if (rivals.length < 2 || entries.some(addsThem))
    return { parts, summed: parts };

  const values = rivals.map(part =>
    carry(part.quantity, movementsAfter(part.lastAt, changes)),
  );
  if (new Set(values).size > 1) for (const part of rivals) part.disputed = true;
  return { parts, summed: [latestOf(rivals), ...extras] };
}

function countPlaces(
  ...[counts, entries, changes, placeOf]: Parameters<typeof countShelf>
) {
  // Nearly every line of a large audit is a single total.
  if (counts.length === 1 && counts[0]?.kind === 'total') {
    const parts = toParts('total', counts);
    return { parts, summed: parts };
  }
  const places = [...groupBy(counts, placeOf).values()].map(place =>
    countPlace(place, entries, changes),
  );
  return {
    parts: places.flatMap(place => place.parts),
    summed: places.flatMap(place => place.summed),
  };
}

/**
 * C2, C7: adds up a line's counts and carries the sum forward. `entries` holds
 * the decisions about them, and counts in different places are of different stock.
 */
export function countShelf(
  counts: CountEntry[],
  entries: readonly CountEntry[],
  changes: readonly StockChange[],
  placeOf: (count: CountEntry) => string | null,
): ShelfCount {
  const { parts, summed } = countPlaces(counts, entries, changes, placeOf);
  const lastAt = lastCountedAt(summed);

  // A confirmation lapses when the line is counted further.
  const asOf = entries.findLast(
    ({ kind, targetIds }) =>
      kind === 'confirm' &&
      summed.every(part => targetIds?.some(id => id === part.entryIds.at(-1))),
  )?.asOf;
  const movedMeanwhile =
    !asOf &&
    movementsAfter(firstCountedAt(summed), changes).some(
      ({ occurredAt }) => occurredAt <= lastAt,
    );

  const countedAt = asOf ?? (movedMeanwhile ? firstCountedAt(summed) : lastAt);
  const rawQty = sumQuantities(summed.map(part => part.quantity));
  const carried = movementsAfter(countedAt, changes);
  const countedQty = carry(rawQty, carried);

  let question: ShelfCount['question'] = null;
  if (parts.some(part => part.disputed)) question = 'conflict';
  else if (movedMeanwhile) question = 'unconfirmed';
  else if (countedQty < 0) question = 'oversold';
  return {
    parts,
    rawQty,
    countedAt,
    carried,
    countedQty,
    confirmed: Boolean(asOf),
    question,
  };
}
