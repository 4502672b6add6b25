import { expect } from 'vitest';

import { test } from '../../test/counting';
import { addTestStore } from '../../test/testStore';

const inMinutes = minutes =>
  new Date(Date.now() + minutes * 60_000).toISOString();

test('a sale from a till whose clock is fast is not taken off a later count again', async ({
  store,
  day,
}) => {
  const item = await store.addPackage();
  const audit = await day.startAudit();
  await day.report([{ ...day.movement('sale', item, 2), at: inMinutes(5) }]);
  await audit.count(item, 8, { countedAt: inMinutes(0) });
  expect(await audit.submit()).toMatchObject({ status: 'completed' });
});

test.for([4, 3])(
  'a late sale between %i scans of 4 units leaves 3, and nothing to approve',
  async (scans, { store, day }) => {
    const item = await store.addPackage({ quantity: 4 });
    const audit = await day.startAudit();
    await audit.scan(item.sku, { times: 2 });
    const sale = day.movement('sale', item, 1);
    await audit.scan(item.sku, { times: scans - 2 });
    await audit.submitExplained();
    await day.report([sale]);
    expect(
      (await store.manager.get('/discrepancies?status=pending')).items,
    ).toEqual([]);
    expect(await store.quantityOf(item)).toBe(3);
  },
);

test('an id used again hours later is refused, not taken for a repeat', async ({
  store,
  day,
}) => {
  const sale = day.movement('sale', await store.addPackage(), 1);
  await day.report([sale]);
  await expect(
    day.report([{ ...sale, at: inMinutes(0) }]),
  ).rejects.toMatchObject({ field: 'movements[0].id' });
});

test('a sale is recorded once from files that lose its receipt, its zeros or its seconds', async ({
  store: { manager, locationId, addPackage, quantityOf },
}) => {
  const item = await addPackage();
  const minute = inMinutes(-5).slice(0, 16);
  const load = (seconds, receipt) =>
    manager.post(
      `/sales-files?locationId=${locationId}&apply=true`,
      Buffer.from(
        `Tag,Quantity,Time,Receipt\n${item.tag},1,${minute}:${seconds}Z,${receipt}`,
      ),
    );
  for (const [seconds, receipt] of [
    ['05', '00123'],
    ['05', '123'],
    ['00', '123'],
    ['05', ''],
  ])
    await load(seconds, receipt);
  expect(await quantityOf(item)).toBe(9);
  await load('45', '');
  expect(await quantityOf(item)).toBe(8);
});

test('a late sale of a package that has been transferred names where it went', async ({
  store,
  day,
}) => {
  const north = await addTestStore(store, 'North');
  const item = await store.addPackage();
  const lines = [{ packageId: item.id, sentQty: 10, receivedQty: 8 }];
  const { id } = await store.manager.post('/transfers', {
    fromLocationId: store.locationId,
    toLocationId: north.locationId,
    lines,
  });
  await north.manager.post(`/transfers/${id}/receive`, {
    roomId: north.vault.id,
    lines,
  });
  expect((await day.sell(item, 2)).needsAttention[0].reason).toContain(
    'transferred to North',
  );
});
