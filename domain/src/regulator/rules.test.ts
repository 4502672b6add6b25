import { describe, expect, test } from 'vitest';

import {
  adjustmentNote,
  adjustmentQuantity,
  conversionTolerance,
  differenceToSend,
  effectiveReasonMapping,
  findRegulatorUnit,
  noteHasReference,
  planPush,
  pushReference,
  showsNothingApplied,
} from '.';

const id = '0b6c3f0e-6f1d-4c57-9d55-3f1f8a2f7a11';

describe('P2: what is sent', () => {
  test('a long note is cut to 200 characters and keeps the reference', () => {
    const note = adjustmentNote({
      id,
      reason: 'theft',
      note: '🌿'.repeat(500),
    });
    expect(note.length).toBeLessThanOrEqual(200);
    expect(note.isWellFormed()).toBe(true);
    expect(noteHasReference(note, id)).toBe(true);
  });

  test('a reference quoted in another note is not a match', () => {
    const note = adjustmentNote({
      id: 'another',
      reason: 'other',
      note: pushReference(id),
    });
    expect(noteHasReference(note, id)).toBe(false);
  });

  test.each([
    ['ea', -2, 10, -2],
    ['g', -0.1, 0.3, -0.1],
    ['mg', -1.5, 9000, -1500],
    ['oz', -28.35, 4, -1],
    ['lb', 45.36, 1, 0.1],
    ['lb', -453.62, 1, -1],
    ['g', -3.12, 3.1234, -3.1234],
  ])(
    'in %s, a change of %d against %d is sent as %d',
    (unit, change, held, sent) => {
      expect(adjustmentQuantity(change, held, findRegulatorUnit(unit))).toBe(
        sent,
      );
    },
  );

  test('only coarse units get a tolerance', () => {
    const tolerances = ['Each', 'Grams', 'Pounds'].map(name =>
      conversionTolerance(findRegulatorUnit(name)),
    );
    expect(tolerances).toEqual([0, 0, 0.09]);
  });

  test('reasons match by wording, keep their exact name, and are never guessed', () => {
    expect(
      effectiveReasonMapping([
        'Drying',
        'Entry Error ',
        'Spoilage',
        'Theft',
        'Waste',
      ]),
    ).toEqual({
      damaged: 'Spoilage',
      theft: 'Theft',
      miscount: 'Entry Error ',
      sample: null,
      other: null,
    });
  });
});

describe('P3: a send with no answer, against a quantity of 10', () => {
  test.each([
    [-2, 10, [], true],
    [-2, 8, [], false],
    [-2, 9, [-1], false],
    [2, 10, [-1], true],
    [2, 10, [-1, -1], false],
  ])(
    'sent %d, now %d, movements %j: may be resent is %s',
    (change, now, movements, safe) => {
      expect(
        showsNothingApplied({ change, regulatorBefore: 10 }, now, movements),
      ).toBe(safe);
    },
  );
});

describe('P4: comparing before sending', () => {
  const figures = {
    delta: -2,
    book: 8,
    unpushed: -2,
    recentSales: [],
    regulator: 10,
    tolerance: 0,
  };

  test.each([
    ['the book without the adjustment', {}, { send: -2 }],
    [
      'another adjustment still unpushed',
      { book: 7, unpushed: -3 },
      { send: -2 },
    ],
    [
      'the latest sale unheard',
      { book: 7, recentSales: [-1, -3] },
      { send: -2 },
    ],
    ['both sales unheard', { book: 4, recentSales: [-1, -3] }, { send: -2 }],
    [
      'only an older sale missing',
      { book: 5, recentSales: [-1, -3] },
      { stop: 'differs' },
    ],
    [
      'conversion rounding',
      { regulator: 10.04, tolerance: 0.09 },
      { send: -2 },
    ],
    [
      'the adjustment entered by hand',
      { regulator: 8 },
      { stop: 'alreadyMatches' },
    ],
    [
      'a hand entry the size of a sale',
      { delta: 2, unpushed: 2, book: 10, recentSales: [-2] },
      { stop: 'alreadyMatches' },
    ],
  ])('%s', (_name, seen, plan) => {
    expect(planPush({ ...figures, ...seen }, { kind: 'checked' })).toEqual(
      plan,
    );
  });

  test('3 sold and known only to the regulator: stops, and the difference is −1', () => {
    const seen = { ...figures, delta: -4, unpushed: -4, book: 6, regulator: 7 };
    expect(planPush(seen, { kind: 'checked' })).toEqual({ stop: 'differs' });
    expect(differenceToSend(seen)).toBe(-1);
    expect(planPush(seen, { kind: 'difference', change: -1 })).toEqual({
      send: -1,
    });
    expect(planPush(seen, { kind: 'anyway' })).toEqual({ send: -4 });
  });

  test('a difference that changed since it was agreed is not sent', () => {
    expect(
      planPush(
        { ...figures, regulator: 12 },
        { kind: 'difference', change: -1 },
      ),
    ).toEqual({ stop: 'differs' });
  });

  test('even "send anyway" never goes below zero', () => {
    expect(planPush({ ...figures, regulator: 1 }, { kind: 'anyway' })).toEqual({
      stop: 'belowZero',
    });
  });
});
