import { expect, test } from 'vitest';

import { differenceTotals } from './totals';

test('totals keep shortages from overages, and grams from units', () => {
  expect(
    differenceTotals([
      { delta: -2, unitOfMeasure: 'each', unitCost: 7.5 },
      { delta: -0.1, unitOfMeasure: 'gram', unitCost: 3 },
      { delta: -0.2, unitOfMeasure: 'gram', unitCost: null },
      { delta: 1, unitOfMeasure: 'each', unitCost: 4 },
      { delta: 0, unitOfMeasure: 'each', unitCost: 4 },
    ]),
  ).toEqual({
    short: { count: 3, units: -2, grams: -0.3, cost: -15.3, uncosted: 1 },
    over: { count: 1, units: 1, grams: 0, cost: 4, uncosted: 0 },
  });
});
