import { describe, expect } from 'vitest';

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
