import { z } from 'zod';

import {
  addQuantity,
  costOf,
  formatQuantity,
  type UnitOfMeasure,
} from './quantity';

/** Units and grams are never added to each other. */
export const totalsSchema = z.object({
  count: z.number(),
  units: z.number(),
  grams: z.number(),
  cost: z.number(),
  /** How many have no cost, and so are missing from `cost`. */
  uncosted: z.number(),
});
export type Totals = z.infer<typeof totalsSchema>;

export interface Priced {
  unitOfMeasure: UnitOfMeasure | null;
  unitCost: number | null;
}

export interface Difference extends Priced {
  delta: number | null;
}

export function totalsOf<Item extends Priced>(
  items: readonly Item[],
  quantityOf: (item: Item) => number,
): Totals {
  const totals = {
    count: items.length,
    units: 0,
    grams: 0,
    cost: 0,
    uncosted: 0,
  };
  for (const item of items) {
    const quantity = quantityOf(item);
    const measure = item.unitOfMeasure === 'gram' ? 'grams' : 'units';
    totals[measure] = addQuantity(totals[measure], quantity);
    totals.cost = addQuantity(
      totals.cost,
      costOf(quantity, item.unitCost) ?? 0,
    );
    if (item.unitCost === null) totals.uncosted++;
  }
  return totals;
}

const deltaOf = ({ delta }: Difference) => delta ?? 0;

/** Shortages and overages are never netted. */
export const differenceTotals = (differences: readonly Difference[]) => ({
  short: totalsOf(
    differences.filter(item => deltaOf(item) < 0),
    deltaOf,
  ),
  over: totalsOf(
    differences.filter(item => deltaOf(item) > 0),
    deltaOf,
  ),
});

/** "12 units · 3.5 g". */
export const formatUnitsAndGrams = (
  { units, grams }: Pick<Totals, 'units' | 'grams'>,
  format = formatQuantity,
) =>
  [
    (units || !grams) &&
      `${format(units, 'each')} ${Math.abs(units) === 1 ? 'unit' : 'units'}`,
    grams && format(grams, 'gram'),
  ]
    .filter(Boolean)
    .join(' · ');
