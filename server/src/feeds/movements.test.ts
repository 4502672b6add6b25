import { describe, expect } from 'vitest';

import { hoursAgo, test } from '../../test/feedTest';
import { newTag } from '../../test/testStore';

test('L1: three sales of 0.10 g deplete 0.30 g, and a return revives it', async ({
  desk,
  store,
}) => {
  const { tag } = await store.addPackage({
    quantity: 0.3,
    unitOfMeasure: 'gram',
  });
  await desk.report(...Array(3).fill({ tag, quantity: 0.1 }));
  expect(await desk.stock()).toMatchObject([
    { quantity: 0, status: 'depleted' },
  ]);
  await desk.report({ tag, kind: 'return', quantity: 0.1 });
  expect(await desk.stock()).toMatchObject([
    { quantity: 0.1, status: 'active' },
  ]);
});

test('a movement sent twice, even at once, applies once', async ({
  desk,
  store,
}) => {
  const item = await store.addPackage();
  const sale = { id: 'receipt-7/1', tag: item.tag.toLowerCase(), quantity: 2 };
  const results = await Promise.all([
    desk.report(sale, sale),
    desk.report(sale),
  ]);
  expect(results[0].repeated + results[1].repeated).toBe(2);
  expect(await store.quantityOf(item)).toBe(8);
});

test.for(['012', '021', '102', '120', '201', '210'])(
  'movements that arrive in the order %s give the same book',
  async (order, { desk, store }) => {
    const item = await store.addPackage({ quantity: 2 });
    const day = [
      { kind: 'sale', quantity: 2, at: hoursAgo(3) },
      { kind: 'delivery', quantity: 10, at: hoursAgo(2) },
      { kind: 'sale', quantity: 7, at: hoursAgo(1) },
    ];
    for (const index of order)
      await desk.report({ ...day[index], tag: item.tag });
    expect(await store.quantityOf(item)).toBe(3);
    expect(await desk.kept()).toEqual([]);
  },
);

test.for([
  [{ quantity: 1.5 }, 'quantity must be a whole number of units'],
  [{ quantity: 0 }, 'quantity must be above 0'],
  [{ quantity: 1.005 }, 'quantity can have at most 2 decimals'],
  [{ at: hoursAgo(-7) }, 'at is in the future: check the clock and time zone'],
  [{ id: 'first' }, 'id was already used for a different movement'],
])(
  '%o is refused by name, and changes nothing',
  async ([fault, message], { desk, store }) => {
    const { tag, id } = await store.addPackage();
    await expect(
      desk.report(
        { id: 'first', tag, quantity: 1 },
        { tag, quantity: 2, ...fault },
      ),
    ).rejects.toMatchObject({
      status: 400,
      message: `movements[1].${message}`,
    });
    expect(await store.quantityOf({ id })).toBe(10);
  },
);

describe('L4', () => {
  test('an unknown tag and an oversale are kept with their reasons, and the rest goes through', async ({
    desk,
    store,
  }) => {
    const item = await store.addPackage();
    const at = hoursAgo(1);
    const result = await desk.report(
      { id: 'a', tag: newTag(), quantity: 1, at },
      { id: 'b', tag: item.tag, quantity: 12, at },
      { id: 'c', tag: item.tag, quantity: 3, at },
    );
    expect(result).toMatchObject({
      applied: 1,
      needsAttention: [
        { id: 'a', reason: 'No package at this location has this tag' },
        {
          id: 'b',
          reason: expect.stringMatching(
            /^More than the \d+ that the book held/,
          ),
        },
      ],
    });
    expect(await store.quantityOf(item)).toBe(7);
    expect(await store.associate.get(`/feed-status?${desk.here()}`)).toEqual({
      importedAsOf: null,
      lastMovementAt: at,
      needsAttention: 2,
    });
  });

  test('a kept sale is applied later, once, or dismissed for good', async ({
    desk,
    store,
  }) => {
    const { manager, locationId } = store;
    const tag = newTag();
    const wrong = { id: 'wrong', tag, quantity: 1 };
    await desk.report({ id: 'right', tag, quantity: 4 }, wrong);
    const kept = await desk.kept();
    const choose = name => ({
      locationId,
      ids: [kept.find(({ externalId }) => externalId === name).id],
    });
    expect(
      (await manager.post('/movements/apply', choose('right'))).needsAttention,
    ).toHaveLength(1);

    await manager.post('/movements/dismiss', choose('wrong'));
    const item = await store.addPackage({ tag });
    for (const name of ['right', 'right', 'wrong'])
      await manager.post('/movements/apply', choose(name));
    await desk.report(wrong);

    expect(await store.quantityOf(item)).toBe(6);
    expect(
      await manager.get(`/movements/${choose('wrong').ids[0]}`),
    ).toMatchObject({ status: 'dismissed', resolvedBy: manager.user.id });
  });

  test('a late sale that fits once its adjustment is reversed is not kept', async ({
    desk,
    store,
  }) => {
    const item = await store.addPackage();
    await desk.approve(await desk.count(item, 2));
    expect(
      await desk.report({ tag: item.tag, quantity: 8, at: hoursAgo(1) }),
    ).toMatchObject({ applied: 1, needsAttention: [] });
    expect(await store.quantityOf(item)).toBe(2);
  });
});

describe('a sales file', () => {
  const at = hoursAgo(2);
  const salesFile = (...rows) =>
    [
      'Tag,Quantity,Date and Time',
      ...rows.map(row => [...row, at].join()),
    ].join('\n');

  test('is previewed without a change, and recorded once', async ({
    desk,
    store,
  }) => {
    const item = await store.addPackage();
    const file = salesFile(
      [item.tag, 2],
      [item.tag, 2],
      [newTag(), 1],
      [item.tag, 1.5],
      [item.tag, '3 g'],
    );
    expect(await desk.loadSales(file)).toMatchObject({
      applied: 2,
      needsAttention: { items: [{ row: 4 }] },
      problems: {
        items: [
          { row: 5 },
          {
            row: 6,
            message:
              'The file has it by weight, and the book by the unit. If the book is wrong, change the product’s unit',
          },
        ],
      },
    });
    await expect(desk.loadSales(file, { apply: true })).rejects.toMatchObject({
      code: 'rows_unusable',
    });
    expect([await store.quantityOf(item), await desk.kept()]).toEqual([10, []]);

    const agreed = { apply: true, leaveOutProblems: true };
    await desk.loadSales(file, agreed);
    expect(await desk.loadSales(file, agreed)).toMatchObject({
      applied: 0,
      repeated: 3,
    });
    expect(await store.quantityOf(item)).toBe(6);
  });

  test('and the live feed do not count one sale twice, whichever is first', async ({
    desk,
    store,
  }) => {
    const item = await store.addPackage();
    const sale = { tag: item.tag, quantity: 2, at };
    await desk.report(sale);
    await desk.loadSales(salesFile([item.tag, 2], [item.tag, 2]), {
      apply: true,
    });
    await desk.report(sale);
    expect(await store.quantityOf(item)).toBe(6);
    await desk.report(sale);
    expect(await store.quantityOf(item)).toBe(4);
  });
});
