import { describe, expect } from 'vitest';

import { describeCarry, entryDrafts, isPartialAudit } from '@dispensary/domain';

import { test } from '../../test/counting';

describe('C1: entries', () => {
  test('sending an entry twice changes nothing, even after submit', async ({
    store,
    day,
  }) => {
    const pkg = await store.addPackage({ quantity: 1 });
    const audit = await day.startAudit();
    const scan = day.entry({ code: pkg.sku });
    expect(await audit.send([scan, scan])).toMatchObject({
      added: 1,
      repeated: 1,
    });
    await audit.send([scan]);
    expect(await audit.submit()).toMatchObject({
      status: 'completed',
      differingPackages: 0,
    });
    expect(await audit.send([scan])).toEqual({
      auditId: audit.id,
      added: 0,
      repeated: 1,
    });
    expect((await store.manager.get('/audits')).items).toHaveLength(1);
  });

  test('another count under a used id is refused, not taken for a repeat', async ({
    store,
    day,
  }) => {
    const [pkg, other] = await store.addPackages([{}, {}]);
    const audit = await day.startAudit();
    const count = day.entry({ code: pkg.tag, quantity: 4 });
    await audit.send([count]);
    for (const change of [{ quantity: 5 }, { code: other.tag }])
      await expect(audit.send([{ ...count, ...change }])).rejects.toThrow(
        'counts[0].id was used for another code or quantity',
      );
    expect(await audit.send([count])).toMatchObject({ repeated: 1 });
  });

  test('a wrong clock dates nothing in the future, or before months of sales', async ({
    store,
    day,
  }) => {
    const pkg = await store.addPackage({ quantity: 4 });
    const audit = await day.startAudit();
    const count = day.entry({ code: pkg.tag, quantity: 4 });
    await expect(
      audit.send([{ ...count, countedAt: '2001-01-01T00:00:00Z' }]),
    ).rejects.toThrow('is over 90 days ago');

    const future = '2999-01-01T00:00:00Z';
    await audit.send([
      { ...count, countedAt: future },
      day.entry({
        kind: 'confirm',
        code: pkg.tag,
        packageId: pkg.id,
        targetIds: [count.id],
        asOf: future,
      }),
    ]);
    await audit.submit();
    const { lastCountedAt } = await store.manager.get(`/packages/${pkg.id}`);
    expect(Date.parse(lastCountedAt)).toBeLessThanOrEqual(Date.now());
  });

  test('a tag scanned twice is one line, with no count filled in', async ({
    store,
    day,
  }) => {
    const pkg = await store.addPackage();
    await store.addPackage();
    const audit = await day.startAudit();
    await audit.scan(pkg.tag, { times: 2 });
    const { items } = await store.associate.get(`${audit.path}/lines`);
    expect(items).toMatchObject([
      {
        packageId: pkg.id,
        scannedCode: pkg.tag,
        expectedQty: 10,
        countedQty: null,
      },
    ]);
  });

  test('a count dated in the future is still carried past a later sale', async ({
    store,
    day,
  }) => {
    const pkg = await store.addPackage();
    const audit = await day.startAudit();
    await audit.count(pkg, 10, {
      countedAt: new Date(Date.now() + 3_600_000).toISOString(),
    });
    expect((await audit.line(pkg)).countedAt < new Date().toISOString()).toBe(
      true,
    );
    await day.report([
      { ...day.movement('sale', pkg, 3), at: new Date().toISOString() },
    ]);
    expect(await audit.line(pkg)).toMatchObject({ countedQty: 7, delta: 0 });
  });
});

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

describe('C3: uncounted packages', () => {
  test('199 of 200 needs a choice, and skipping leaves the last one due', async ({
    store,
    day,
  }) => {
    const [left, ...counted] = await store.addPackages(Array(200).fill({}));
    const audit = await day.startAudit();
    await audit.send(
      counted.map(({ tag }) => day.entry({ code: tag, quantity: 10 })),
    );
    await expect(audit.submit()).rejects.toMatchObject({
      status: 409,
      message: expect.stringContaining(left.tag),
    });

    const submitted = await audit.submit({ uncounted: 'skip' });
    expect(submitted).toMatchObject({
      status: 'completed',
      countedPackages: 199,
      totalPackages: 200,
    });
    expect(isPartialAudit(submitted)).toBe(true);
    expect(await audit.line(left)).toMatchObject({
      state: 'skipped',
      expectedQty: 10,
    });
    const { items } = await store.manager.get('/packages');
    expect(items.filter(pkg => !pkg.lastCountedAt)).toMatchObject([
      { id: left.id, quantity: 10 },
    ]);
  });

  test('missing is a count of 0 that needs a reason', async ({
    store,
    day,
  }) => {
    const [gone, seen] = await store.addPackages([{}, {}]);
    const audit = await day.startAudit();
    await audit.scan(seen.tag);
    await expect(audit.submit({ uncounted: 'missing' })).rejects.toMatchObject({
      code: 'reason_owed',
    });
    await audit.submitExplained({ uncounted: 'missing' });
    expect(await audit.deltas()).toEqual({ [gone.id]: -10 });
    expect((await audit.line(seen)).state).toBe('skipped');
  });

  test.for(['missing', 'skip'])(
    'a count that was on its way overrules "%s"',
    async (decision, { store, day }) => {
      const pkg = await store.addPackage();
      const audit = await day.startAudit();
      const offline = day.entry({ code: pkg.tag, quantity: 9 });
      await audit.decide(pkg.id, entryDrafts[decision]);
      await audit.send([offline], store.manager);
      expect(await audit.line(pkg)).toMatchObject({
        delta: -1,
        missing: false,
      });
    },
  );
});
