import { describe, expect, it } from 'vitest';

import {
  applyRules,
  DEFAULT_RULE_SETTINGS,
  describeRuleChanges,
  editRules,
  likelyCauses,
  noticeFor,
  openDiscrepancy,
  replayRules,
  RollingTotals,
  rulesAt,
} from '.';

const NOON = '2027-01-10T12:00:00.000Z';
const minutesFromNoon = minutes =>
  new Date(Date.parse(NOON) + minutes * 60_000).toISOString();

const defaults = {
  autoApproveUnits: 2,
  pushRequired: false,
  settings: DEFAULT_RULE_SETTINGS,
  overrides: {},
};
const rulesWith = settings =>
  rulesAt(editRules(defaults, { settings }), 'main');

const found = (fields = {}) => ({
  ...openDiscrepancy(
    'found',
    {
      auditId: 'audit',
      expectedQty: 10,
      countedQty: 8,
      delta: -2,
      reason: 'miscount',
      countedBy: 'associate',
      countedAt: NOON,
    },
    {
      id: 'package',
      locationId: 'main',
      roomId: 'Vault',
      category: 'Edibles',
      unitOfMeasure: 'each',
      unitCost: 5,
    },
    NOON,
  ),
  ...fields,
});

const judge = (discrepancy, settings = {}, totals = new RollingTotals()) =>
  applyRules(discrepancy, discrepancy.expectedQty, {
    rules: rulesWith(settings),
    totals,
    now: NOON,
  });

describe('A4: rules', () => {
  it('approves up to the threshold as "system", and records the rule', () => {
    expect(judge(found())).toMatchObject({
      status: 'approved',
      decidedBy: 'system',
      rule: 'threshold',
      ruleLimit: 2,
    });
  });

  const grams = { unitOfMeasure: 'gram', delta: -0.3, expectedQty: 30 };
  it.each([
    [{}, { delta: 3 }, ['threshold']],
    [{}, { reason: 'theft', missing: true, unitCost: null }, []],
    [{ gramLimit: 0.3 }, grams, []],
    [{ gramLimit: 0.29 }, grams, ['gramLimit']],
    [{ gramLimit: 5 }, { ...grams, delta: -4 }, []],
    [{ gramLimit: 0 }, {}, []],
    [{ percentLimit: 1 }, grams, []],
    [{ percentLimit: 0.99 }, grams, ['percent']],
    [{ percentLimit: 100 }, { expectedQty: 0, delta: 1 }, ['percent']],
    [{ costLimit: 10 }, {}, []],
    [{ costLimit: 9.99 }, {}, ['cost']],
    [{ costLimit: 1000 }, { unitCost: null }, ['cost']],
    [{ heldReasons: ['theft'] }, { reason: 'theft' }, ['reason']],
    [{ heldCategories: ['edibles'] }, {}, ['category']],
    [{ holdMissing: true }, { missing: true }, ['missing']],
    [{ secondApproverAbove: 1 }, {}, ['secondApprover']],
  ])('with %j, %j is held by %j', (settings, fields, holds) => {
    expect(judge(found(fields), settings)).toMatchObject({
      holds,
      status: holds.length > 0 ? 'pending' : 'approved',
    });
  });

  it('stops small differences that add up, gains and losses alike', () => {
    const limits = { packageTotalLimit: 3, counterTotalLimit: 4 };
    const totals = new RollingTotals();
    const holds = [
      found(),
      found({ delta: 2 }),
      found({ packageId: 'second' }),
      found({ packageId: 'third' }),
      found({ packageId: 'third', countedBy: 'manager' }),
    ].map(discrepancy => judge(discrepancy, limits, totals).holds);
    expect(holds).toEqual([[], ['packageTotal'], [], ['counterTotal'], []]);
  });

  it('lets a location switch off a hold of the organization', () => {
    const rules = editRules(defaults, {
      settings: { costLimit: 5, holdMissing: true },
      overrides: { annex: { costLimit: null } },
    });
    expect(rulesAt(rules, 'main').costLimit).toBe(5);
    expect(rulesAt(rules, 'annex')).toMatchObject({
      costLimit: null,
      holdMissing: true,
    });
  });

  it('replays past discrepancies under other rules', () => {
    const past = [
      found({ status: 'rejected' }),
      found({ delta: -5, status: 'approved' }),
      found({ reason: 'theft' }),
    ];
    const rules = editRules(defaults, { settings: { heldReasons: ['theft'] } });
    expect(replayRules(past, rules)).toEqual({
      approved: 1,
      approvedCost: 10,
      held: 2,
      holds: [
        { hold: 'threshold', count: 1 },
        { hold: 'reason', count: 1 },
      ],
      notices: 1,
    });
  });

  it('words a change as old and new', () => {
    const after = editRules(defaults, {
      autoApproveUnits: 1,
      overrides: { annex: { costLimit: 25 } },
    });
    expect(describeRuleChanges(defaults, after)).toMatchObject([
      { locationId: null, from: '2 units or grams', to: '1 unit or gram' },
      { locationId: 'annex', from: 'off', to: '$25.00' },
    ]);
  });
});

describe('A6: notices', () => {
  it.each([
    [{}, { delta: -9 }, undefined],
    [{}, { reason: 'theft' }, 'theft'],
    [{ significantUnits: 2 }, {}, undefined],
    [{ significantUnits: 1 }, {}, 'significantLoss'],
    [{ significantUnits: 1 }, { delta: 2 }, undefined],
    [{ significantCost: 9 }, {}, 'significantLoss'],
  ])('with %j, %j raises %s', (settings, fields, cause) => {
    expect(noticeFor(found(fields), NOON, rulesWith(settings))?.cause).toBe(
      cause,
    );
  });

  it('reopens a closed notice only for a larger loss', () => {
    const rules = rulesWith({ significantUnits: 1 });
    const notice = { ...noticeFor(found(), NOON, rules), outcome: 'given' };
    const outcomeAt = delta =>
      noticeFor(found({ delta }), minutesFromNoon(60), rules, found({ notice }))
        .outcome;
    expect([outcomeAt(-2), outcomeAt(-3)]).toEqual(['given', null]);
  });
});

describe('likely causes', () => {
  const causesOf = (fields, evidence = {}) =>
    likelyCauses(found(fields), {
      tare: null,
      ofProduct: [found(fields)],
      sales: [],
      roomName: id => id,
      ...evidence,
    });
  const only = (kind, words) => [
    { kind, evidence: expect.stringContaining(words) },
  ];

  it('offers none without evidence', () => {
    expect(causesOf({})).toEqual([]);
  });

  it('finds an equal and opposite delta on another tag', () => {
    const twin = found({
      id: 'twin',
      packageId: 'other',
      tag: 'TAG2',
      delta: 2,
    });
    expect(causesOf({}, { ofProduct: [twin] })).toMatchObject(
      only('oppositeTag', 'TAG2'),
    );
  });

  it('names the room where a package turned up', () => {
    expect(causesOf({ foundInRoomId: 'Floor' })).toMatchObject(
      only('otherRoom', 'in Floor while the book had it in Vault'),
    );
  });

  it('finds a sale close to the count, on the side that explains it', () => {
    const soldAt = minutes => ({
      sales: [{ change: -2, occurredAt: minutesFromNoon(minutes) }],
    });
    expect(causesOf({}, soldAt(4))).toMatchObject(
      only('nearbySale', '2 sold 4 minutes after'),
    );
    expect(causesOf({ delta: 2 }, soldAt(-4))).toMatchObject(
      only('nearbySale', 'before'),
    );
    expect(causesOf({}, soldAt(-4))).toEqual([]);
    expect(causesOf({}, soldAt(40))).toEqual([]);
  });

  it('finds a difference equal to the tare', () => {
    expect(causesOf({ delta: 180.05 }, { tare: 180 })).toMatchObject(
      only('tare', 'left in'),
    );
  });

  it.each([
    [54, 45],
    [432.4, 423.4],
    [12.35, 12.53],
  ])('finds digits swapped between %d and %d', (expectedQty, countedQty) => {
    expect(causesOf({ expectedQty, countedQty })).toMatchObject(
      only('swappedDigits', String(countedQty)),
    );
  });

  it('finds losses in three audits, but not three tags in one', () => {
    const losses = auditIds => ({
      ofProduct: auditIds.map(auditId => found({ auditId })),
    });
    expect(causesOf({}, losses(['a', 'b', 'c']))).toMatchObject(
      only('repeatedLosses', '3 times in 90 days, by 6'),
    );
    expect(causesOf({}, losses(['a', 'a', 'a']))).toEqual([]);
  });
});
