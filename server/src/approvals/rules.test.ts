import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { shopFloor } from '../../test/shopFloor';
import { test } from '../../test/shopTest';
import { addTestStore } from '../../test/testStore';
import { recordSubmittedCounts } from './recordSubmittedCounts';

describe('A4: rules', () => {
  test('a difference within the threshold is approved by "system", and never pushed', async ({
    store,
    shop,
    pkg,
  }) => {
    await shop.setRules({ pushRequired: true });
    await store.admin.patch('/organization', { autoApproveUnits: 2 });
    const approved = await shop.count(pkg, 8);
    expect(approved).toMatchObject({
      status: 'approved',
      decidedBy: 'system',
      rule: 'threshold',
      ruleLimit: 2,
      pushStatus: 'none',
    });
    const { items } = await store.manager.get(`/packages/${pkg.id}/history`);
    expect(items[0]).toMatchObject({
      kind: 'adjustment',
      balance: 8,
      actorId: 'system',
      causeId: approved.id,
    });
  });

  test('when pushing is required, a person’s approval queues the push', async ({
    shop,
    pkg,
    regulator,
  }) => {
    await shop.setRules({ pushRequired: true });
    const approved = await shop.approve(await shop.count(pkg, 8));
    expect(approved.pushStatus).toBe('queued');
    await regulator.outcomeOf(approved);
    expect(await regulator.quantityOf(pkg)).toBe(8);
  });

  test('a location’s override applies there alone', async ({
    store,
    shop,
    pkg,
  }) => {
    const north = await addTestStore(store, 'North');
    await shop.setRules({
      autoApproveUnits: 2,
      settings: { percentLimit: 10 },
      overrides: { [north.locationId]: { percentLimit: null } },
    });
    expect(await shop.count(pkg, 8)).toMatchObject({
      status: 'pending',
      holds: ['percent'],
    });
    expect(
      (await shopFloor(north).count(await north.addPackage(), 8)).status,
    ).toBe('approved');
  });

  test('rolling totals span audits, and forget what is older than 30 days', async ({
    store,
    shop,
    pkg,
  }) => {
    await shop.setRules({
      autoApproveUnits: 2,
      settings: { packageTotalLimit: 2, counterTotalLimit: 3 },
    });
    const countedAt = new Date(Date.now() - 31 * 86_400_000).toISOString();
    const old = {
      pkg,
      expectedQty: 10,
      rawQty: 8,
      countedQty: 8,
      countedAt,
      countedBy: store.associate.user.id,
      countedByName: 'Test associate',
    };
    await store.associate.transact(
      work => recordSubmittedCounts(work, store.locationId, [old]),
      { now: countedAt },
    );

    const [second, third] = await store.addPackages([{}, {}]);
    expect((await shop.count(pkg, 6)).holds).toEqual([]);
    expect((await shop.count(pkg, 5)).holds).toEqual(['packageTotal']);
    expect((await shop.count(second, 9)).holds).toEqual([]);
    expect((await shop.count(third, 9)).holds).toEqual(['counterTotal']);
  });

  test('nobody approves their own count', async ({ store, shop, pkg }) => {
    await shop.setRules({ settings: { noSelfApproval: true } });
    const pending = await shop.count(pkg, 8, { by: store.manager });
    await expect(shop.approve(pending)).rejects.toMatchObject({
      code: 'own_count',
    });
    expect((await shop.approve(pending, {}, store.admin)).status).toBe(
      'approved',
    );
  });

  test('above the limit, two different people approve the same delta', async ({
    store,
    shop,
    pkg,
  }) => {
    await shop.setRules({ settings: { secondApproverAbove: 3 } });
    const soldAt = shop.tick();
    const pending = await shop.count(pkg, 4);
    expect((await shop.approve(pending, { push: true })).status).toBe(
      'pending',
    );
    await expect(shop.approve(pending)).rejects.toMatchObject({
      code: 'second_approver',
    });

    await shop.sell(pkg, 1, soldAt);
    expect((await shop.approve(pending, {}, store.admin)).status).toBe(
      'pending',
    );
    expect(await store.quantityOf(pkg)).toBe(9);
    expect(await shop.approve(pending)).toMatchObject({
      status: 'approved',
      rule: 'twoPeople',
    });
    expect(await store.quantityOf(pkg)).toBe(4);
  });

  test('a preview changes nothing, and each change is on record', async ({
    store,
    shop,
    pkg,
  }) => {
    await shop.count(pkg, 8);
    expect(
      await store.admin.post('/approval-rules/preview', {
        autoApproveUnits: 2,
      }),
    ).toMatchObject({
      current: { approved: 0, held: 1 },
      proposed: { approved: 1, held: 0 },
    });
    await shop.setRules({ settings: { holdMissing: true } });
    await shop.setRules({ settings: { holdMissing: true } });
    await store.admin.patch('/organization', { autoApproveUnits: 1 });

    expect(
      (await store.admin.get('/approval-rules/changes')).items,
    ).toMatchObject([
      {
        by: store.admin.user.id,
        before: { autoApproveUnits: 0 },
        after: { autoApproveUnits: 1, settings: { holdMissing: true } },
      },
      { before: { settings: { holdMissing: false } } },
    ]);
  });

  test.for([
    [{ autoApproveUnits: -1 }, 'autoApproveUnits cannot be negative'],
    [
      { settings: { noticeHours: 0 } },
      'settings.noticeHours must be at least 1',
    ],
    [{ settings: { costLimt: 5 } }, 'costLimt'],
    [{ overrides: { [randomUUID()]: {} } }, 'is not one of your locations'],
  ])('a bad edit is refused by name: %#', async ([edit, message], { shop }) => {
    await expect(shop.setRules(edit)).rejects.toMatchObject({
      status: 400,
      message: expect.stringContaining(message),
    });
  });
});

describe('A6: notices', () => {
  test('theft alerts even when auto-approved, until someone records the notice', async ({
    store,
    shop,
    pkg,
  }) => {
    await shop.setRules({ autoApproveUnits: 2, settings: { noticeHours: 48 } });
    const stolen = await shop.count(pkg, 9, { reason: 'theft' });
    expect(stolen).toMatchObject({
      status: 'approved',
      notice: { cause: 'theft', outcome: null },
    });
    expect(Date.parse(stolen.notice.dueAt) - Date.parse(stolen.countedAt)).toBe(
      48 * 3_600_000,
    );

    await store.manager.post('/discrepancies/close-notices', {
      ids: [stolen.id],
      outcome: 'given',
      note: 'Case 17',
    });
    expect(await shop.reread(stolen)).toMatchObject({
      notice: { outcome: 'given' },
      events: [
        { kind: 'noticeGiven', by: store.manager.user.id, note: 'Case 17' },
      ],
    });
  });

  test('counting a significant loss again keeps one alert and its deadline', async ({
    store,
    shop,
    pkg,
  }) => {
    await shop.setRules({
      overrides: { [store.locationId]: { significantUnits: 3 } },
    });
    const { notice } = await shop.count(pkg, 5);
    await shop.count(pkg, 5);
    expect(notice.cause).toBe('significantLoss');
    expect((await shop.discrepancies()).map(item => item.notice)).toEqual([
      null,
      notice,
    ]);
  });
});
