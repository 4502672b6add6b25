import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { test } from '../../test/shopTest';
import { addTestStore } from '../../test/testStore';

describe('A1: late approval', () => {
  test('book 10, count 8, sell 5, approve: 3', async ({ store, shop, pkg }) => {
    const pending = await shop.count(pkg, 8);
    await shop.sell(pkg, 5);
    expect(await shop.approve(pending)).toMatchObject({
      status: 'approved',
      decidedBy: store.manager.user.id,
      rule: 'person',
      pushStatus: 'none',
    });
    expect(await store.quantityOf(pkg)).toBe(3);
  });

  test('two approvers at once apply it once', async ({ store, shop, pkg }) => {
    const { id } = await shop.count(pkg, 8);
    const answers = await Promise.all(
      [store.manager, store.admin].map(by =>
        by.request('POST', `/discrepancies/${id}/approve`, {}),
      ),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await store.quantityOf(pkg)).toBe(8);
  });

  test('a result below zero is refused with "recount", and the other rows go through', async ({
    store,
    shop,
    pkg,
  }) => {
    const other = await store.addPackage();
    const [oversold, fine] = await shop.countAll([
      [pkg, 8],
      [other, 0],
    ]);
    await shop.sell(pkg, 9);

    await expect(shop.approve(oversold)).rejects.toMatchObject({
      status: 409,
      message: expect.stringContaining('recount'),
    });
    const { results } = await store.manager.post('/discrepancies/approve', {
      ids: [oversold.id, fine.id, fine.id, randomUUID()],
    });
    expect(results).toMatchObject([
      { error: { code: 'recount' } },
      { status: 'approved', error: null },
      { error: { code: 'not_found' } },
    ]);
    expect(await store.quantityOf(pkg)).toBe(1);
    expect(await store.manager.get(`/packages/${other.id}`)).toMatchObject({
      quantity: 0,
      status: 'depleted',
    });
  });

  test('a delta that changed since the approver saw it is not approved', async ({
    shop,
    pkg,
  }) => {
    const soldAt = shop.tick();
    const pending = await shop.count(pkg, 8);
    await shop.sell(pkg, 1, soldAt);
    await expect(
      shop.approve(pending, { seenDelta: -2 }),
    ).rejects.toMatchObject({ code: 'changed' });
  });

  test('an approver at another location cannot decide it', async ({
    store,
    shop,
    pkg,
  }) => {
    const pending = await shop.count(pkg, 8);
    const { manager } = await addTestStore(store, 'North');
    await expect(shop.approve(pending, {}, manager)).rejects.toMatchObject({
      status: 403,
    });
    await expect(
      manager.post('/discrepancies/reject', {
        ids: [pending.id],
        comment: 'No',
      }),
    ).rejects.toMatchObject({ status: 403 });
  });
});

describe('A2: two audits, one package', () => {
  test('both find 8 of 10: the first is replaced, and the book ends at 8', async ({
    store,
    shop,
    pkg,
  }) => {
    const first = await shop.count(pkg, 8);
    const second = await shop.count(pkg, 8);
    expect(await shop.reread(first)).toMatchObject({
      status: 'rejected',
      decidedBy: 'system',
      replacedById: second.id,
    });
    await expect(shop.approve(first)).rejects.toThrow(
      'Replaced by a later count',
    );
    expect((await store.manager.get(`/audits/${first.auditId}`)).status).toBe(
      'completed',
    );
    await shop.approve(second);
    expect(await store.quantityOf(pkg)).toBe(8);
  });

  test('an audit still open when the other is approved finds nothing more', async ({
    shop,
    pkg,
  }) => {
    const first = await shop.count(pkg, 8);
    const submit = await shop.startCount([[pkg, 8]]);
    await shop.approve(first);
    expect(await submit()).toEqual([undefined]);
  });

  test('counts with a sale between them agree if their deltas do', async ({
    store,
    shop,
    pkg,
  }) => {
    await shop.count(pkg, 8);
    await shop.sell(pkg, 3);
    await shop.approve(await shop.count(pkg, 5));
    expect(await store.quantityOf(pkg)).toBe(5);
  });

  test.for([
    [9, 8],
    [9, 9],
    [10, 8],
    [10, 10],
  ])(
    '8, then %d is a conflict until an approver keeps %d',
    async ([second, kept], { store, shop, pkg }) => {
      await shop.count(pkg, 8);
      await shop.setRules({ autoApproveUnits: 5 });
      await shop.count(pkg, second);

      const [pending, ...others] = await shop.discrepancies({
        status: 'pending',
      });
      expect(others).toEqual([]);
      await expect(shop.approve(pending)).rejects.toMatchObject({
        code: 'counts_disagree',
      });
      const { results } = await store.manager.post('/discrepancies/approve', {
        ids: [pending.id],
      });
      expect(results[0].error.code).toBe('counts_disagree');

      const chosen = await shop.choose(
        pending,
        [pending, ...pending.otherCounts].find(
          count => count.countedQty === kept,
        ),
      );
      expect(chosen.status).toBe(kept === 10 ? 'rejected' : 'pending');
      if (kept !== 10) await shop.approve(chosen);
      expect(await store.quantityOf(pkg)).toBe(kept);
    },
  );

  test('a count older than the latest submitted one makes no discrepancy', async ({
    shop,
    pkg,
  }) => {
    const submitOlder = await shop.startCount([[pkg, 7]]);
    await shop.count(pkg, 10);
    await submitOlder();
    expect(await shop.discrepancies()).toEqual([]);
  });

  test('a count that a person rejected outdates nothing', async ({
    shop,
    pkg,
  }) => {
    const submitOlder = await shop.startCount([[pkg, 7]]);
    await shop.reject(await shop.count(pkg, 1));
    expect(await submitOlder()).toMatchObject([{ delta: -3, otherCounts: [] }]);
  });
});

describe('A5: rejecting', () => {
  test('needs a comment, changes no quantity and offers a recount', async ({
    store,
    shop,
    pkg,
  }) => {
    const pending = await shop.count(pkg, 8);
    await expect(shop.reject(pending, { comment: ' ' })).rejects.toMatchObject({
      status: 400,
      field: 'comment',
    });

    const rejected = await shop.reject(pending, {
      comment: 'Look behind the tray',
      recount: true,
    });
    expect(rejected).toMatchObject({
      status: 'rejected',
      comment: 'Look behind the tray',
    });
    expect(await store.quantityOf(pkg)).toBe(10);
    expect(
      await store.associate.get(`/audits/${rejected.recountAuditId}`),
    ).toMatchObject({ status: 'open', packageIds: [pkg.id] });
  });

  test('asking twice for a recount opens one audit, and leaves it pending', async ({
    store,
    shop,
    pkg,
  }) => {
    const pending = await shop.count(pkg, 8);
    await store.manager.post('/discrepancies/recount', { ids: [pending.id] });
    await store.manager.post('/discrepancies/recount', { ids: [pending.id] });
    const { items } = await store.manager.get('/audits');
    const { status, recountAuditId } = await shop.reread(pending);
    expect(status).toBe('pending');
    expect(items.filter(audit => audit.status === 'open')).toMatchObject([
      { id: recountAuditId },
    ]);
  });

  test('an audit completes when its last discrepancy is decided', async ({
    store,
    shop,
    pkg,
  }) => {
    const [first, last] = await shop.countAll([
      [pkg, 8],
      [await store.addPackage(), 9],
    ]);
    const status = async () =>
      (await store.manager.get(`/audits/${first.auditId}`)).status;
    await shop.approve(first);
    expect(await status()).toBe('submitted');
    await shop.reject(last);
    expect(await status()).toBe('completed');
  });
});

test('likely causes come from the records, and leave out what was rejected', async ({
  store,
  shop,
  pkg,
}) => {
  const twin = await store.addPackage({ productId: pkg.productId });
  const [short, over] = await shop.countAll([
    [pkg, 8],
    [twin, 12],
  ]);
  await shop.sell(pkg, 2);
  const evidence = () =>
    store.manager.get(`/discrepancies/${short.id}/evidence`);

  expect(await evidence()).toMatchObject({
    causes: [
      { kind: 'oppositeTag', discrepancyId: over.id },
      { kind: 'nearbySale' },
    ],
    entries: [{ kind: 'sale', change: -2 }],
  });
  await shop.reject(over);
  expect(
    await store.manager.get(`/likely-causes?locationId=${store.locationId}`),
  ).toEqual({ titles: { [short.id]: 'A sale close to the count' } });
});
