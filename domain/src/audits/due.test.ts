import { expect, test } from 'vitest';

import { pickCycleCount, rankByDue } from './due';
import { aPackage } from './testing';

const now = '2027-03-01T12:00:00.000Z';
const counted = (daysAgo, fields = {}) =>
  aPackage({
    lastCountedAt: new Date(
      Date.parse(now) - daysAgo * 86_400_000,
    ).toISOString(),
    unitCost: 1,
    ...fields,
  });
const rank = (packages, discrepancies = []) =>
  rankByDue({ packages, countEveryDays: 30, now }, discrepancies);
const packagesOf = ranked => ranked.map(({ pkg }) => pkg);

test('overdue packages lead, however valuable the others', () => {
  const [precious, old, never] = [
    counted(29, { unitCost: 500 }),
    counted(30),
    aPackage(),
  ];
  const ranked = rank([precious, old, never, aPackage({ status: 'depleted' })]);
  expect(packagesOf(ranked)).toEqual([never, old, precious]);
  expect(ranked.map(({ overdue }) => overdue)).toEqual([true, true, false]);
});

test('value and past losses bring a package forward, but a rejected loss does not', () => {
  const [cleared, plain, leaky, precious] = [
    counted(10),
    counted(11),
    counted(10),
    counted(10, { unitCost: 90 }),
  ];
  const losses = [
    { packageId: leaky.id, delta: -1, status: 'approved' },
    { packageId: cleared.id, delta: -1, status: 'rejected' },
  ];
  expect(packagesOf(rank([cleared, plain, leaky, precious], losses))).toEqual([
    precious,
    leaky,
    plain,
    cleared,
  ]);
});

test("a cycle count is a day's share, or a seventh of a backlog", () => {
  const sizeFor = daysAgo =>
    pickCycleCount(
      rank(Array.from({ length: 700 }, () => counted(daysAgo))),
      30,
      [],
    ).length;
  expect([sizeFor(5), sizeFor(40), sizeFor(0)]).toEqual([24, 100, 0]);
});

test('it leaves out packages that an open audit lists', () => {
  const [taken, free] = [aPackage(), aPackage()];
  const audits = [
    { status: 'open', packageIds: [taken.id] },
    { status: 'abandoned', packageIds: [free.id] },
  ];
  expect(packagesOf(pickCycleCount(rank([taken, free]), 30, audits))).toEqual([
    free,
  ]);
});
