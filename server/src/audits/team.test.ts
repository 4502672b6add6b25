import { describe, expect } from 'vitest';

import { entryDrafts } from '@dispensary/domain';

import { test } from '../../test/counting';

describe('C7: several counters', () => {
  test("a person's later total replaces their earlier one, in whatever order they arrive", async ({
    store,
    day,
  }) => {
    const pkg = await store.addPackage();
    const audit = await day.startAudit();
    const earlier = day.entry({ code: pkg.tag, quantity: 7 });
    await audit.count(pkg, 9);
    await audit.send([earlier]);
    expect((await audit.line(pkg)).countedQty).toBe(9);
  });

  test('unit scans add up, and say who made them', async ({ store, day }) => {
    const pkg = await store.addPackage();
    const audit = await day.startAudit();
    await audit.scan(pkg.sku, { times: 6 });
    await audit.scan(pkg.sku, { times: 4, by: store.manager });
    expect(await audit.line(pkg)).toMatchObject({
      delta: 0,
      parts: [
        {
          counters: [
            { id: store.associate.user.id },
            { id: store.manager.user.id },
          ],
        },
      ],
    });
  });

  test('count 10, move, count 10 is 10', async ({ store, day }) => {
    const pkg = await store.addPackage();
    const audit = await day.startAudit({ roomId: null });
    await audit.count(pkg, 10, { roomId: store.vault.id });
    await day.move(pkg, store.vault, store.floor);
    await audit.count(pkg, 10, { roomId: store.floor.id, by: store.manager });
    expect(await audit.line(pkg)).toMatchObject({
      state: 'matches',
      countedQty: 10,
    });
  });

  test.for([
    { choice: 'add', countedQty: 50, draftOf: entryDrafts.add },
    {
      choice: 'keep one',
      countedQty: 30,
      draftOf: (line, tally) => entryDrafts.keep(line, line.parts[0], tally),
    },
    { choice: 'recount', countedQty: null, draftOf: entryDrafts.recount },
  ])(
    '30 and 20 conflict until settled by "$choice"',
    async ({ countedQty, draftOf }, { store, day }) => {
      const pkg = await store.addPackage({ quantity: 50 });
      const audit = await day.startAudit();
      await audit.count(pkg, 30);
      await audit.count(pkg, 2, { by: store.manager });
      await audit.count(pkg, 20, { by: store.manager });
      await expect(
        audit.submitExplained({ uncounted: 'skip' }),
      ).rejects.toMatchObject({ code: 'question_owed' });
      await audit.decide(pkg.id, draftOf);
      expect(await audit.line(pkg)).toMatchObject({
        countedQty,
        state: expect.not.stringMatching('conflict'),
      });
    },
  );

  test.for([
    { countedFirst: true, countedQty: 8 },
    { countedFirst: false, countedQty: 9 },
  ])(
    'a sale between two scans is asked about, and carried at most once: $countedQty',
    async ({ countedFirst, countedQty }, { store, day }) => {
      const pkg = await store.addPackage();
      const audit = await day.startAudit();
      await audit.scan(pkg.sku, { times: 5 });
      await day.sell(pkg, 1);
      await audit.scan(pkg.sku, { times: 5 });
      await day.sell(pkg, 1);
      expect((await audit.line(pkg)).state).toBe('unconfirmed');
      await audit.decide(pkg.id, line =>
        entryDrafts.confirm(line, countedFirst),
      );
      expect(await audit.line(pkg)).toMatchObject({
        countedQty,
        delta: countedQty - 8,
      });
      await audit.scan(pkg.sku);
      expect((await audit.line(pkg)).state).toBe('unconfirmed');
    },
  );

  test('submit warns while someone else who joined has not finished', async ({
    store,
    day,
  }) => {
    const [finished, cutShort] = [
      await day.startAudit(),
      await day.startAudit(),
    ];
    for (const audit of [finished, cutShort]) {
      await audit.send([day.entry(entryDrafts.join())]);
      await audit.send([day.entry(entryDrafts.join())], store.manager);
      await expect(audit.submit()).rejects.toMatchObject({
        status: 409,
        message: 'Test manager has not finished counting.',
      });
    }
    await finished.send([day.entry(entryDrafts.finish())], store.manager);
    expect((await finished.submit()).status).toBe('completed');
    expect((await cutShort.submit({ despiteUnfinished: true })).status).toBe(
      'completed',
    );
  });

  test('two submits at once make one discrepancy', async ({ store, day }) => {
    const audit = await day.startAudit();
    await audit.count(await store.addPackage(), 8);
    await Promise.all([audit.submitExplained(), audit.submitExplained()]);
    expect((await store.manager.get('/discrepancies')).items).toHaveLength(1);
    await expect(audit.submit({}, store.manager)).rejects.toMatchObject({
      code: 'audit_closed',
    });
  });
});

describe('C7: counts that arrive late', () => {
  test('they share one follow-up audit of just their packages', async ({
    store,
    day,
  }) => {
    const [first, second] = await store.addPackages([{}, {}, {}]);
    const audit = await day.startAudit();
    await audit.submit({ uncounted: 'skip' });
    const { auditId } = await audit.count(first, 8);
    expect((await audit.count(second, 10, { by: store.manager })).auditId).toBe(
      auditId,
    );

    const followUp = day.onAudit({ id: auditId });
    expect(await followUp.submitExplained()).toMatchObject({
      kind: 'followUp',
      followsAuditId: audit.id,
      countedPackages: 2,
      totalPackages: 2,
    });
    expect(await followUp.deltas()).toEqual({ [first.id]: -2 });
    expect((await audit.line(first)).state).toBe('skipped');
  });

  test('late scans add to the submitted ones, through any number of follow-ups', async ({
    store,
    day,
  }) => {
    await store.admin.patch('/organization', { autoApproveUnits: 5 });
    const pkg = await store.addPackage();
    const audit = await day.startAudit();
    await audit.scan(pkg.sku, { times: 6 });
    await audit.submitExplained();
    for (const total of [8, 10]) {
      await audit.scan(pkg.sku, { by: store.manager });
      const { auditId } = await audit.scan(pkg.sku, { by: store.manager });
      await day.onAudit({ id: auditId }).submitExplained();
      expect(await store.quantityOf(pkg)).toBe(total);
    }
  });

  test("an abandoned audit's late counts are kept, without its own", async ({
    store,
    day,
  }) => {
    const pkg = await store.addPackage();
    const audit = await day.startAudit();
    await audit.count(pkg, 3);
    await store.associate.post(`${audit.path}/abandon`, {});
    const { auditId } = await audit.count(pkg, 10, { by: store.manager });
    expect((await day.onAudit({ id: auditId }).line(pkg)).state).toBe(
      'matches',
    );
  });
});

describe('C9: one tag in two rooms', () => {
  const addSplitPackage = store =>
    store.addPackage({ quantity: 100, alsoInRoomIds: [store.floor.id] });

  test('80 in the Vault and 20 on the Floor add up', async ({ store, day }) => {
    const pkg = await addSplitPackage(store);
    const audit = await day.startAudit();
    await audit.count(pkg, 80);
    expect(await audit.line(pkg)).toMatchObject({
      state: 'partial',
      owedRoomIds: [store.floor.id],
    });
    await audit.count(pkg, 20, { roomId: store.floor.id });
    await day.sell(pkg, 5);
    expect(await audit.line(pkg)).toMatchObject({
      rawQty: 100,
      countedQty: 95,
      delta: 0,
      foundInRoomId: null,
    });
  });

  test.for(['skip', 'missing'])(
    '80 alone is never −20, given "%s"',
    async (uncounted, { store, day }) => {
      const pkg = await addSplitPackage(store);
      await addSplitPackage(store);
      const audit = await day.startAudit();
      await audit.count(pkg, 80);
      await expect(audit.submitExplained()).rejects.toMatchObject({
        code: 'choice_owed',
      });
      expect(await audit.submitExplained({ uncounted })).toMatchObject({
        countedPackages: 0,
        totalPackages: 2,
      });
      expect(await audit.deltas()).toEqual({});
    },
  );
});
