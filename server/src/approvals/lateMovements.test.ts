import { describe, expect } from 'vitest';

import { isPushOwed } from '@dispensary/domain';

import { test as base } from '../../test/shopTest';
import { approveDiscrepancies } from './decisions';
import { postMovements } from './lateMovements';

/** `early` is a time before anything that the test does. */
const test = base.extend({ early: ({ shop }, use) => use(shop.tick()) });

const owed = async shop =>
  (await shop.discrepancies()).filter(isPushOwed).map(item => item.pushDelta);

describe('A3: a late sale and a pending discrepancy', () => {
  test('book 10, count 8, a sale of 2 arrives: explained, quantity 8', async ({
    store,
    shop,
    pkg,
    early,
  }) => {
    const { auditId } = await shop.count(pkg, 8);
    await shop.sell(pkg, 2, early);
    expect(await shop.discrepancies()).toMatchObject([
      { status: 'rejected', decidedBy: 'system', rule: 'explained' },
    ]);
    expect(await store.quantityOf(pkg)).toBe(8);
    expect((await store.manager.get(`/audits/${auditId}`)).status).toBe(
      'completed',
    );
  });

  test('what it leaves unexplained goes through the rules again', async ({
    store,
    shop,
    pkg,
    early,
  }) => {
    await shop.setRules({ autoApproveUnits: 1 });
    await shop.count(pkg, 7);
    await shop.sell(pkg, 1, early);
    expect(await shop.discrepancies()).toMatchObject([
      { status: 'pending', delta: -2, events: [{ change: [-3, -2] }] },
    ]);
    await shop.sell(pkg, 1, early);
    expect(await shop.discrepancies()).toMatchObject([
      { status: 'approved', delta: -1 },
    ]);
    expect(await store.quantityOf(pkg)).toBe(7);
  });

  test('a sale between two counts settles their conflict', async ({
    store,
    shop,
    pkg,
  }) => {
    await shop.count(pkg, 8);
    const between = shop.tick();
    const pending = await shop.count(pkg, 7);
    await shop.sell(pkg, 1, between);
    await shop.approve(pending);
    expect(await store.quantityOf(pkg)).toBe(7);
  });

  test('a sale between two counts that agreed puts them in conflict', async ({
    shop,
    pkg,
  }) => {
    await shop.count(pkg, 8);
    const between = shop.tick();
    const pending = await shop.count(pkg, 8);
    await shop.sell(pkg, 2, between);
    await expect(shop.approve(pending)).rejects.toMatchObject({
      code: 'counts_disagree',
    });
  });

  test('a count that had matched now differs', async ({ shop, pkg, early }) => {
    await shop.count(pkg, 10);
    await shop.sell(pkg, 2, early);
    expect(await shop.discrepancies()).toMatchObject([
      { status: 'pending', expectedQty: 8, countedQty: 10, delta: 2 },
    ]);
  });

  test('a count that a person rejected is ignored', async ({
    store,
    shop,
    pkg,
    early,
  }) => {
    await shop.reject(await shop.count(pkg, 5));
    await shop.sell(pkg, 2, early);
    expect(await shop.discrepancies()).toMatchObject([{ status: 'rejected' }]);
    expect(await store.quantityOf(pkg)).toBe(8);
  });
});

describe('A3: a late sale and an approved discrepancy', () => {
  test('the sale and a linked reversal are applied together, and approvers are told', async ({
    store,
    shop,
    pkg,
    early,
  }) => {
    const { id } = await shop.approve(await shop.count(pkg, 8));
    await shop.sell(pkg, 2, early);
    expect(await shop.discrepancies()).toMatchObject([
      { id, reversedDelta: 2 },
      {
        reversesId: id,
        delta: 2,
        status: 'approved',
        decidedBy: 'system',
        notice: { cause: 'reversal', outcome: null },
      },
    ]);
    expect(await store.quantityOf(pkg)).toBe(8);
    expect(await owed(shop)).toEqual([]);
  });

  test('a queued push is cancelled', async ({ store, shop, pkg, early }) => {
    const pending = await shop.count(pkg, 8);
    await store.manager.transact(async work => {
      await approveDiscrepancies(work, [pending.id], { push: true });
      await postMovements(work, store.locationId, [
        { id: 'late', packageId: pkg.id, kind: 'sale', change: -2, at: early },
      ]);
    });
    expect(await shop.reread(pending)).toMatchObject({
      pushStatus: 'none',
      pushDelta: 0,
    });
    expect(
      (await store.manager.get(`/push-attempts?discrepancyId=${pending.id}`))
        .items,
    ).toMatchObject([{ state: 'cancelled' }]);
  });

  test('after a sent push the reversal waits to be pushed', async ({
    store,
    shop,
    pkg,
    early,
    regulator,
  }) => {
    await regulator.outcomeOf(
      await shop.approve(await shop.count(pkg, 8), { push: true }),
    );
    await shop.sell(pkg, 2, early);
    const [, reversal] = await shop.discrepancies();
    expect(reversal).toMatchObject({ pushStatus: 'none', pushDelta: 2 });
    await regulator.outcomeOf(
      await store.manager.post(`/discrepancies/${reversal.id}/push`, {}),
    );
    expect(await regulator.quantityOf(pkg)).toBe(8);
  });

  test('what "Send the difference" held back is not pushed in reverse', async ({
    store,
    shop,
    pkg,
    early,
    regulator,
  }) => {
    await regulator.shift(pkg, -3);
    const approved = await shop.approve(await shop.count(pkg, 6), {
      push: true,
    });
    await regulator.outcomeOf(approved);
    const { items } = await store.manager.get(
      `/push-attempts?discrepancyId=${approved.id}`,
    );
    await store.manager.post(`/push-attempts/${items[0].id}/resolve`, {
      resolution: 'sendDifference',
    });
    await regulator.outcomeOf(approved);
    expect(await regulator.quantityOf(pkg)).toBe(6);

    await shop.sell(pkg, 3, early);
    expect(await store.quantityOf(pkg)).toBe(6);
    expect(await owed(shop)).toEqual([]);
  });

  test('of a loss reversed in part, only the rest is owed', async ({
    store,
    shop,
    pkg,
    early,
  }) => {
    await shop.approve(await shop.count(pkg, 8));
    await shop.sell(pkg, 1, early);
    expect(await store.quantityOf(pkg)).toBe(8);
    expect(await owed(shop)).toEqual([-1]);
  });

  test('no more is reversed than was approved: the rest waits for a person', async ({
    store,
    shop,
    pkg,
    early,
  }) => {
    await shop.approve(await shop.count(pkg, 8));
    await shop.sell(pkg, 3, early);
    const [, reversal, rest] = await shop.discrepancies();
    expect([reversal.delta, rest.delta]).toEqual([2, 1]);
    await shop.approve(rest);
    expect(await store.quantityOf(pkg)).toBe(8);
  });

  test('it does not explain away a later theft of the same size', async ({
    store,
    shop,
    pkg,
    early,
  }) => {
    await shop.approve(await shop.count(pkg, 8));
    const theft = await shop.count(pkg, 6, { reason: 'theft' });
    await shop.sell(pkg, 2, early);
    await shop.approve(theft, { seenDelta: -2 });
    expect(await store.quantityOf(pkg)).toBe(6);
  });

  test('rejecting a later difference leaves the approved one open to reversal', async ({
    store,
    shop,
    pkg,
    early,
  }) => {
    await shop.approve(await shop.count(pkg, 8));
    await shop.report(['return', pkg, 1, early]);
    await shop.reject((await shop.discrepancies({ status: 'pending' }))[0]);
    await shop.sell(pkg, 2, early);
    expect(await store.quantityOf(pkg)).toBe(9);
  });

  test('it fits an emptied package', async ({ store, shop, pkg, early }) => {
    await shop.approve(await shop.count(pkg, 0));
    await shop.sell(pkg, 10, early);
    const { items } = await store.manager.get(`/packages/${pkg.id}/history`);
    expect(items.slice(0, 2)).toMatchObject([
      { kind: 'sale', balance: 0 },
      { kind: 'adjustment', change: 10 },
    ]);
  });

  test('a sale and its return in one batch reverse nothing', async ({
    store,
    shop,
    pkg,
    early,
  }) => {
    const returnedAt = shop.tick();
    await shop.approve(await shop.count(pkg, 0));
    await shop.report(['sale', pkg, 2, early], ['return', pkg, 2, returnedAt]);
    expect(await shop.discrepancies()).toMatchObject([{ reversedDelta: 0 }]);
    expect(await store.quantityOf(pkg)).toBe(0);
  });
});
