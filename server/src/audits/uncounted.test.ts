import { describe, expect } from 'vitest';

import { entryDrafts, isPartialAudit } from '@dispensary/domain';

import { test } from '../../test/counting';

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
