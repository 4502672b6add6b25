import { expect, test } from 'vitest';

import { scannedTail } from './keystrokes';

const TAG = '1A4060300020081000006609';

/** Each run is its text, the gap between its keys, and the pause after it. */
function tailOf(...runs) {
  let at = 0;
  const keys = runs.flatMap(([text, gap, pause = gap]) => {
    const run = [...text].map((character, i) => ({
      character,
      at: at + i * gap,
    }));
    at = run.at(-1).at + pause;
    return run;
  });
  return scannedTail(keys, at, code => [TAG, '420'].includes(code));
}

test.each([
  ['a USB scanner', [[TAG, 2]], TAG],
  ['a slow Bluetooth scanner', [[TAG, 40]], TAG],
  ['an unknown UPC', [['050000463916', 10]], '050000463916'],
  ['a short SKU of digits', [['420', 5]], '420'],
  [
    'a scan after a typed count',
    [
      ['12', 110, 600],
      [TAG, 5],
    ],
    TAG,
  ],
  [
    'an unknown scan after a typed count',
    [
      ['12', 110, 600],
      ['99887766', 5],
    ],
    '99887766',
  ],
  [
    'a scan that stalls',
    [
      ['1', 5, 400],
      [TAG.slice(1), 5],
    ],
    TAG,
  ],
  [
    'an unknown scan that stalls',
    [
      ['ABCD', 5, 400],
      ['EFGH', 5],
    ],
    'ABCDEFGH',
  ],
])('finds %s', (_name, runs, code) => {
  expect(tailOf(...runs)).toBe(code);
});

test.each([
  ['nothing', []],
  ['a count that is also a SKU', [['420', 120]]],
  ['two keys rolled together', [['12', 20]]],
  ['a weight sent by a scale', [['612.40', 5]]],
  ['a typed name', [['blue dream', 90]]],
  ['a word completed by the keyboard', [['dream', 0, 500]]],
])('leaves %s in the field', (_name, runs) => {
  expect(tailOf(...runs)).toBeUndefined();
});
