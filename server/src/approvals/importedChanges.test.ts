import { expect } from 'vitest';

import { test as base } from '../../test/shopTest';

// In each test the book starts at 10.
const test = base.extend({
  item: async ({ store }, use) =>
    use(await store.addPackage({ name: 'Mints' })),
  refresh: ({ store: { manager, locationId }, shop, item }, use) =>
    use(async (quantity, choices = {}) => {
      const file = Buffer.from(
        `Tag,Product,Quantity\n${item.tag},Mints,${quantity}`,
      );
      const { id } = await manager.post(
        `/imports?locationId=${locationId}`,
        file,
      );
      await manager.post(`/imports/${id}/apply`, {
        exportedAt: shop.tick(),
        sourceHas: 'none',
        ...choices,
      });
    }),
  answer: ({ store }, use) =>
    use(({ id }, beforeCount) =>
      store.manager.post(`/discrepancies/${id}/date-import`, { beforeCount }),
    ),
});

test.for([
  [8, 8, true, 8],
  [8, 8, false, 6],
  [8, 7, true, 7],
  [8, 7, false, 5],
  [8, 9, true, 8],
  [12, 12, true, 12],
])(
  'count %i, then an export of %i that moved before the count (%s), ends at %i',
  async (
    [counted, exported, beforeCount, left],
    { store, shop, item, refresh, answer },
  ) => {
    const found = await shop.count(item, counted);
    await refresh(exported);
    await expect(shop.approve(found)).rejects.toMatchObject({
      code: 'import_overlap',
    });
    if ((await answer(found, beforeCount)).status === 'pending')
      await shop.approve(found);
    await expect(answer(found, true)).rejects.toMatchObject({ status: 409 });
    expect(await store.quantityOf(item)).toBe(left);
  },
);

test.for([
  [8, 8, 'before', 8],
  [8, 8, 'after', 6],
  [8, 7, 'before', 7],
  [8, 9, 'before', 8],
  [2, 2, 'before', 2],
  [0, 0, 'before', 0],
  [2, 2, 'unknown', 0],
  [12, 12, 'before', 12],
  [8, 7, 'unknown', 5],
])(
  'count %i, approved, then an export of %i that moved %s, ends at %i',
  async ([counted, exported, moved, left], { store, shop, item, refresh }) => {
    await shop.approve(await shop.count(item, counted));
    await expect(refresh(exported)).rejects.toMatchObject({
      code: 'import_overlap',
    });
    await refresh(exported, { moved });

    expect(await store.quantityOf(item)).toBe(left);
    expect(await shop.discrepancies({ status: 'pending' })).toEqual([]);
    const { items } = await store.manager.get('/audits');
    expect(items.filter(({ status }) => status === 'open')).toMatchObject(
      moved === 'unknown' ? [{ packageIds: [item.id] }] : [],
    );
  },
);

test('an import in the other direction, or a recount, leaves nothing to ask', async ({
  store,
  shop,
  item,
  refresh,
}) => {
  await shop.count(item, 8);
  await refresh(7);
  const recounted = await shop.count(item, 5);
  await refresh(9);
  await shop.approve(recounted);
  expect(await store.quantityOf(item)).toBe(7);
});

test('during an open audit, no rule takes the same shortfall again', async ({
  store,
  shop,
  item,
  refresh,
}) => {
  await shop.setRules({ autoApproveUnits: 3 });
  const submit = await shop.startCount([[item, 7]]);
  await refresh(7);
  await expect(submit()).rejects.toMatchObject({ code: 'question_owed' });
  expect(await store.quantityOf(item)).toBe(7);
});

test.for(['pending', 'approved', 'answered'])(
  'a sale that the export included settles a difference that is %s',
  async (state, { store, shop, item, refresh, answer }) => {
    const soldAt = shop.tick();
    const found = await shop.count(item, 8);
    if (state === 'approved') await shop.approve(found);
    await refresh(8, { moved: 'unknown' });
    if (state === 'answered') await answer(found, true);

    expect(await shop.sell(item, 2, soldAt)).toMatchObject({ included: 1 });
    expect(await shop.discrepancies({ status: 'pending' })).toEqual([]);
    expect(await store.quantityOf(item)).toBe(8);
  },
);

test('a sale that an earlier export included does not explain a later loss', async ({
  shop,
  item,
  refresh,
}) => {
  const soldAt = shop.tick();
  await refresh(10);
  const found = await shop.count(item, 8);
  await refresh(7);
  await shop.sell(item, 2, soldAt);
  expect(await shop.reread(found)).toMatchObject({
    status: 'pending',
    delta: -2,
  });
});

test('stock can return to the figures of an older export, given its time', async ({
  store,
  item,
  refresh,
}) => {
  for (const quantity of [10, 8, 10]) await refresh(quantity);
  expect(await store.quantityOf(item)).toBe(10);
});
