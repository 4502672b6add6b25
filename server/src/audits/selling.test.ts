import { describe, expect } from 'vitest';

import { describeCarry, entryDrafts } from '@dispensary/domain';

import { test } from '../../test/counting';

describe('C2: sales during an audit', () => {
  test.for([
    {
      steps: 'count 10, sell 3',
      expectedQty: 7,
      countedQty: 7,
      delta: undefined,
    },
    {
      steps: 'sell 3, count 7',
      expectedQty: 7,
      countedQty: 7,
      delta: undefined,
    },
    { steps: 'count 8, sell 2', expectedQty: 8, countedQty: 6, delta: -2 },
    {
      steps: 'count 10, sell 10',
      expectedQty: 0,
      countedQty: 0,
      delta: undefined,
    },
    {
      steps: 'count 10, sell 3, count 7',
      expectedQty: 7,
      countedQty: 7,
      delta: undefined,
    },
  ])(
    'book 10, $steps',
    async ({ steps, delta, ...figures }, { store, day }) => {
      const pkg = await store.addPackage();
      const audit = await day.startAudit();
      for (const [verb, quantity] of steps
        .split(', ')
        .map(step => step.split(' '))) {
        await (verb === 'count' ? audit.count : day.sell)(
          pkg,
          Number(quantity),
        );
      }
      expect((await audit.submitExplained()).status).toBe(
        delta ? 'submitted' : 'completed',
      );
      expect(await audit.line(pkg)).toMatchObject({
        ...figures,
        changed: true,
      });
      expect((await audit.deltas())[pkg.id]).toBe(delta);
    },
  );

  test('a submitted line keeps its raw count and its sum, whatever is sold later', async ({
    store,
    day,
  }) => {
    const [pkg, skipped] = await store.addPackages([{}, {}]);
    const audit = await day.startAudit();
    await audit.count(pkg, 8);
    await day.sell(pkg, 2);
    await audit.submitExplained({ uncounted: 'skip' });
    const before = await audit.lines();
    await day.report(
      [pkg, skipped].map(sold => ({
        ...day.movement('sale', sold, 1),
        at: new Date().toISOString(),
      })),
    );
    expect(await audit.lines()).toEqual(before);
    expect(describeCarry(await audit.line(pkg), 'each')).toBe(
      'Counted 8 − 2 sold = 6',
    );
  });

  test('"already left the shelf" lets the raw count stand, and a later sale is still carried', async ({
    store,
    day,
  }) => {
    const pkg = await store.addPackage();
    const audit = await day.startAudit();
    await audit.count(pkg, 8);
    await day.sell(pkg, 2);
    await audit.decide(pkg.id, entryDrafts.alreadyLeft);
    expect(await audit.line(pkg)).toMatchObject({
      countedQty: 8,
      expectedQty: 8,
    });
    await day.sell(pkg, 1);
    expect(await audit.line(pkg)).toMatchObject({
      rawQty: 8,
      countedQty: 7,
      delta: 0,
    });
  });

  test('a recount takes the count away', async ({ store, day }) => {
    const pkg = await store.addPackage();
    const audit = await day.startAudit();
    await audit.count(pkg, 7);
    await audit.count(pkg, 8);
    await audit.decide(pkg.id, entryDrafts.recount);
    expect(await audit.line(pkg)).toMatchObject({
      state: 'uncounted',
      countedQty: null,
    });
  });

  test('submit changes nothing when the re-read makes a line differ', async ({
    store,
    day,
  }) => {
    const [pkg, other] = await store.addPackages([{}, {}]);
    const audit = await day.startAudit();
    const unreported = day.movement('sale', pkg, 2);
    await audit.count(pkg, 10);
    await day.report([unreported]);
    await expect(audit.submit({ uncounted: 'skip' })).rejects.toMatchObject({
      status: 409,
      code: 'reason_owed',
      details: { lineIds: [pkg.id] },
    });
    expect((await store.manager.get(audit.path)).status).toBe('open');
    expect((await audit.line(other)).state).toBe('uncounted');
  });

  test("another audit's adjustment changes only what is expected", async ({
    store,
    day,
  }) => {
    await store.admin.patch('/organization', { autoApproveUnits: 2 });
    const pkg = await store.addPackage();
    const [first, second] = [await day.startAudit(), await day.startAudit()];
    await first.count(pkg, 8);
    await second.count(pkg, 8);
    expect((await first.submitExplained()).status).toBe('completed');
    expect(await second.line(pkg)).toMatchObject({
      countedQty: 8,
      expectedQty: 8,
      changed: true,
    });
    await second.submit();
    expect(await store.quantityOf(pkg)).toBe(8);
  });

  test('a count older than a submitted one is flagged, and leaves the last count alone', async ({
    store,
    day,
  }) => {
    const pkg = await store.addPackage();
    const [older, newer] = [await day.startAudit(), await day.startAudit()];
    await older.count(pkg, 8);
    await newer.count(pkg, 10);
    await newer.submit();
    expect((await older.line(pkg)).outdated).toBe(true);
    await older.submitExplained();
    expect(await older.deltas()).toEqual({});
    expect((await store.manager.get(`/packages/${pkg.id}`)).lastCountedAt).toBe(
      (await newer.line(pkg)).countedAt,
    );
  });

  test('a rejected count leaves its package due, and outdates no other count', async ({
    store,
    day,
  }) => {
    const pkg = await store.addPackage();
    const lastCountedAt = async () =>
      (await store.manager.get(`/packages/${pkg.id}`)).lastCountedAt;
    const first = await day.startAudit();
    await first.count(pkg, 10);
    await first.submit();
    const firstCountedAt = await lastCountedAt();

    const [older, newer] = [await day.startAudit(), await day.startAudit()];
    await older.count(pkg, 8);
    await newer.count(pkg, 3);
    await newer.submitExplained();
    const { items } = await store.manager.get(
      `/discrepancies?auditId=${newer.id}`,
    );
    await store.manager.post(`/discrepancies/${items[0].id}/reject`, {
      comment: 'Half the shelf was missed',
    });

    expect(await lastCountedAt()).toBe(firstCountedAt);
    expect((await older.line(pkg)).outdated).toBe(false);
    await older.submitExplained();
    expect(await older.deltas()).toEqual({ [pkg.id]: -2 });
  });

  test('selling more than was counted asks for a recount', async ({
    store,
    day,
  }) => {
    const pkg = await store.addPackage();
    const audit = await day.startAudit();
    await audit.count(pkg, 1);
    await day.sell(pkg, 3);
    await expect(audit.submitExplained()).rejects.toMatchObject({
      code: 'question_owed',
    });
  });
});
