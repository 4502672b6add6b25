import fc from 'fast-check';
import { expect } from 'vitest';

import {
  byCountTime,
  fromHundredths,
  hasConflict,
  isPushOwed,
  standingCounts,
} from '@dispensary/domain';

import { test } from '../../test/apiTest';
import { propertyRuns } from '../../test/propertyRuns';
import { shopFloor } from '../../test/shopFloor';

/** One package on a real shelf. Counters count what is there; the server hears of things late and out of order. */
async function openShelf(store, regulator, unitOfMeasure) {
  const quantityOf = steps =>
    unitOfMeasure === 'gram' ? fromHundredths(steps * 35) : steps;
  const shop = shopFloor(store);
  let onShelf = 12;
  let moved = 0;
  const pkg = await store.addPackage({
    unitOfMeasure,
    quantity: quantityOf(onShelf),
  });
  const unreported = [];
  const unsubmitted = [];
  let needsCount = false;

  const takeFrom = (list, index) =>
    list.splice(index % Math.max(list.length, 1), 1);
  const discrepancies = () => shop.discrepancies({ packageId: pkg.id });
  const pending = async () =>
    (await discrepancies()).find(({ status }) => status === 'pending');

  async function move(kind, steps, isLate) {
    if (steps === 0) return;
    const change = kind === 'sale' ? -steps : steps;
    onShelf += change;
    moved += change;
    const movement = [kind, pkg, quantityOf(steps), shop.tick()];
    if (isLate) unreported.push(movement);
    else await shop.report(movement);
  }

  const acts = {
    sell: n => move('sale', Math.min(n, onShelf), false),
    sellUnreported: n => move('sale', Math.min(n, onShelf), true),
    deliver: n => move('delivery', n, false),
    returnUnreported: n => move('return', n, true),
    async report(n) {
      for (const movement of takeFrom(unreported, n))
        await shop.report(movement);
    },
    lose(n) {
      onShelf -= Math.min(n, onShelf);
      needsCount = true;
    },
    find(n) {
      onShelf += n;
      needsCount = true;
    },
    async startCount() {
      const beforeMovements = onShelf - moved;
      unsubmitted.push({
        submit: await shop.startCount([[pkg, quantityOf(onShelf)]]),
        isOversold: () => beforeMovements + moved < 0,
      });
      needsCount = false;
    },
    async submit(n) {
      for (const audit of takeFrom(unsubmitted, n)) {
        // Until a return is reported, more can seem to have left than was counted.
        await audit.submit().catch(error => {
          if (error.status !== 409) throw error;
          unsubmitted.push(audit);
        });
      }
    },
    async count() {
      await acts.startCount();
      await acts.submit(unsubmitted.length - 1);
    },
    async approve() {
      let waiting = await pending();
      if (waiting && hasConflict(waiting))
        waiting = await shop.choose(
          waiting,
          standingCounts(waiting).sort(byCountTime).at(-1),
        );
      if (waiting?.status !== 'pending') return;
      await shop.approve(waiting).catch(error => {
        if (error.code !== 'recount') throw error;
      });
    },
    async reject() {
      const waiting = await pending();
      if (!waiting) return;
      await shop.reject(waiting);
      needsCount = true;
    },
    async push() {
      const owed = (await discrepancies()).filter(isPushOwed);
      await store.manager.post('/pushes', {
        locationId: store.locationId,
        ids: owed.map(({ id }) => id),
      });
      for (const discrepancy of owed) await regulator.outcomeOf(discrepancy);
    },
  };

  async function applyKeptMovements() {
    const { locationId, manager } = store;
    const { items } = await manager.get(
      `/movements?locationId=${locationId}&status=needsAttention`,
    );
    const ids = items.filter(({ tag }) => tag === pkg.tag).map(({ id }) => id);
    if (ids.length > 0)
      await manager.post('/movements/apply', { locationId, ids });
  }

  /** The last count comes before the late reports, so it cannot paper over what they get wrong. */
  async function settle() {
    if (needsCount) await acts.count();
    if (unreported.length > 0) await shop.report(...unreported);
    for (const { submit, isOversold } of unsubmitted) {
      // Once stock found after a count is sold, that count is below zero. A later one stands.
      await submit().catch(error => {
        if (error.code !== 'question_owed' || !isOversold()) throw error;
      });
    }
    await acts.approve();
    await applyKeptMovements();
    await acts.approve();
    // A loss that would take the regulator below zero goes through once the gains have.
    await acts.push();
    await acts.push();
    return {
      shelf: quantityOf(onShelf),
      book: await store.quantityOf(pkg),
      regulator: await regulator.quantityOf(pkg),
      open: (await discrepancies()).filter(
        item => item.status === 'pending' || isPushOwed(item),
      ),
    };
  }

  return { acts, settle };
}

const WEIGHTS = {
  sell: 1,
  sellUnreported: 3,
  deliver: 1,
  returnUnreported: 1,
  report: 3,
  lose: 2,
  find: 1,
  startCount: 2,
  submit: 2,
  count: 4,
  approve: 4,
  reject: 1,
  push: 2,
};
const act = fc.oneof(
  ...Object.entries(WEIGHTS).map(([name, weight]) => ({
    arbitrary: fc.constant(name),
    weight,
  })),
);
const day = fc.array(fc.tuple(act, fc.integer({ min: 1, max: 4 })), {
  maxLength: 40,
  size: 'max',
});

const foundStockIsSold = [
  ['lose', 4],
  ['sell', 4],
  ['startCount', 1],
  ['find', 1],
  ['sell', 1],
  ['sellUnreported', 4],
];

test(
  'once all is approved and pushed, shelf, book and regulator agree',
  { timeout: propertyRuns.numRuns * 30_000 },
  async ({ store, regulator }) => {
    await fc.assert(
      fc.asyncProperty(
        day,
        fc.constantFrom('each', 'gram'),
        fc.nat(2),
        async (steps, unit, autoApproveUnits) => {
          await store.admin.patch('/approval-rules', { autoApproveUnits });
          const { acts, settle } = await openShelf(store, regulator, unit);
          for (const [name, n] of steps) await acts[name](n);
          const { shelf, ...records } = await settle();
          expect(records).toEqual({ book: shelf, regulator: shelf, open: [] });
        },
      ),
      { ...propertyRuns, examples: [[foundStockIsSold, 'each', 0]] },
    );
  },
);
