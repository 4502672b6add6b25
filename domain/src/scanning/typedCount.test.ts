import { expect, test } from 'vitest';

import { readTypedCount } from './typedCount';

test('takes the tare off a weight typed with a decimal comma', () => {
  expect(readTypedCount({ quantity: '612,40', tare: '180' }, 'gram')).toEqual({
    quantity: 432.4,
    tare: 180,
  });
});

test.each([
  ['-1', '', 'each', 'The quantity cannot be negative'],
  ['1.5', '', 'each', 'The quantity must be a whole number of units'],
  ['1.234', '', 'gram', 'The weight can have at most 2 decimals'],
  ['', '180', 'gram', 'The weight must be a number'],
  ['200', 'x', 'gram', 'The tare must be a number'],
  ['100', '180', 'gram', 'The tare cannot be more than the weight'],
])('refuses "%s" with tare "%s" (%s)', (quantity, tare, unit, problem) => {
  expect(readTypedCount({ quantity, tare }, unit)).toEqual({ problem });
});
