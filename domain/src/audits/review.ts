import { groupBy } from '../collections';
import type { LedgerKind } from '../ledger/records';
import {
  addQuantity,
  costOf,
  formatQuantity,
  sumQuantities,
  type UnitOfMeasure,
} from '../quantity';
import type { AuditLine } from './records';

export interface Difference {
  delta: number | null;
  unitOfMeasure: UnitOfMeasure | null;
  unitCost: number | null;
}

/** Shortages and overages are totalled apart, and so are units and grams. */
export function differenceTotals(differences: readonly Difference[]) {
  const none = () => ({
    packages: 0,
    withoutCost: 0,
    each: 0,
    gram: 0,
    cost: 0,
  });
  const totals = { short: none(), over: none() };
  for (const { delta, unitOfMeasure, unitCost } of differences) {
    if (!delta || !unitOfMeasure) continue;
    const side = delta < 0 ? totals.short : totals.over;
    side.packages += 1;
    side[unitOfMeasure] = addQuantity(side[unitOfMeasure], delta);
    side.cost = addQuantity(side.cost, costOf(delta, unitCost) ?? 0);
    if (unitCost === null) side.withoutCost += 1;
  }
  return totals;
}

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
