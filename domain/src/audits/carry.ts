import { groupBy } from '../collections';
import type { LedgerKind } from '../ledger/records';
import { formatQuantity, sumQuantities, type UnitOfMeasure } from '../quantity';
import type { Audit, AuditLine, CountEntry, StockChange } from './records';

/** The moment from which an audit needs to know what happened to the stock. */
export const countingSince = (audit: Audit, entries: readonly CountEntry[]) =>
  entries.reduce(
    (since, { countedAt }) => (countedAt < since ? countedAt : since),
    audit.startedAt,
  );

/** Oldest first. */
export const changesSince = (changes: readonly StockChange[], since: string) =>
  changes
    .filter(({ occurredAt }) => occurredAt >= since)
    .sort((a, b) =>
      a.occurredAt === b.occurredAt
        ? Number(a.id) - Number(b.id)
        : a.occurredAt < b.occurredAt
          ? -1
          : 1,
    );

const MOVEMENT_WORDS: Partial<Record<LedgerKind, string>> = {
  sale: 'sold',
  return: 'returned',
  delivery: 'delivered',
  import: 'by import',
  split: 'by a split',
  transfer: 'by transfer',
};

/** C2's arithmetic: "Counted 8 − 2 sold = 6". */
export function describeCarry(
  {
    rawQty,
    carried,
    countedQty,
  }: Pick<AuditLine, 'rawQty' | 'carried' | 'countedQty'>,
  unit: UnitOfMeasure,
) {
  if (rawQty === null || countedQty === null || carried.length === 0)
    return undefined;
  const terms = [...groupBy(carried, ({ kind }) => kind)].map(
    ([kind, movements]) => {
      const sum = sumQuantities(movements.map(({ change }) => change));
      return `${sum < 0 ? '−' : '+'} ${formatQuantity(Math.abs(sum), unit)} ${MOVEMENT_WORDS[kind]}`;
    },
  );
  return `Counted ${formatQuantity(rawQty, unit)} ${terms.join(' ')} = ${formatQuantity(countedQty, unit)}`;
}
