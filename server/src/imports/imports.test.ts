import { describe, expect } from 'vitest';

import {
  csvOf,
  metrcExport,
  xlsxOf,
} from '../../../packages/stock-files/test/exports';
import { hoursAgo, stockFile, test } from '../../test/feedTest';
import { addTestStore, newTag } from '../../test/testStore';
import { imports } from '../db/schema';
import { unpackDraft } from './drafts';

describe('I1', () => {
  test('a preview changes nothing, and applying adds packages, products and rooms', async ({
    desk,
    store,
  }) => {
    const preview = await desk.upload(await xlsxOf(metrcExport(60)));
    expect(preview).toMatchObject({
      layout: 'Metrc Packages',
      summary: {
        newPackages: { count: 60 },
        newProductCount: 20,
        newRooms: { items: ['Back Stock'] },
      },
    });
    expect(await desk.stock()).toEqual([]);

    await desk.apply(preview);
    const stock = await desk.stock();
    expect(stock).toHaveLength(60);
    expect(stock[3]).toMatchObject({
      productName: 'Gelato Bulk Flower No. 1',
      quantity: 21.11,
      unitOfMeasure: 'gram',
      roomId: store.vault.id,
    });
  });

  test('the same file twice changes nothing, even after a sale', async ({
    desk,
  }) => {
    const tag = newTag();
    const first = await desk.load(stockFile([tag, 10]), {
      exportedAt: hoursAgo(2),
    });
    await desk.report({ tag, quantity: 3, at: hoursAgo(1) });
    const before = await desk.stock();

    await desk.apply(first);
    expect(await desk.load(stockFile([tag, 10]))).toMatchObject({
      repeated: true,
      exportedAt: first.exportedAt,
    });
    expect(await desk.stock()).toEqual(before);
    expect(before).toMatchObject([{ quantity: 7 }]);
  });

  test('two previews of one file, applied at once, add it once', async ({
    desk,
  }) => {
    const file = csvOf(metrcExport(20));
    const previews = [await desk.upload(file), await desk.upload(file)];
    await Promise.all(previews.map(preview => desk.apply(preview)));
    expect(await desk.stock()).toHaveLength(20);
  });

  test('rows that cannot be used are left out only once the user agrees', async ({
    desk,
    store,
  }) => {
    const elsewhere = await (await addTestStore(store, 'North')).addPackage();
    const weighed = await store.addPackage({ unitOfMeasure: 'gram' });
    const preview = await desk.upload(
      stockFile(
        [newTag(), 5],
        [newTag(), -1],
        [elsewhere.tag, 5],
        [weighed.tag, 5],
      ),
    );
    expect(
      preview.summary.problems.items.map(
        ({ row, message }) => `${row}: ${message}`,
      ),
    ).toEqual([
      '3: Quantity -1 cannot be negative',
      '4: The package is at another location. Transfer it here first',
      '5: The file has it by the unit, and the book by weight. If the book is wrong, change the product’s unit',
    ]);
    await expect(desk.apply(preview)).rejects.toMatchObject({
      status: 409,
      code: 'rows_unusable',
    });
    expect(await desk.stock()).toHaveLength(1);
    await desk.apply(preview, { leaveOutProblems: true });
    expect(await desk.stock()).toHaveLength(2);
  });
});

describe('I2', () => {
  test('an export of 10, with 3 sold since, stays 7', async ({
    desk,
    store,
  }) => {
    const item = await store.addPackage();
    await desk.report({ tag: item.tag, quantity: 3, at: hoursAgo(1) });
    const { summary } = await desk.load(stockFile([item.tag, 10]), {
      exportedAt: hoursAgo(2),
    });
    expect(summary.matchingCount).toBe(1);
    expect(await store.quantityOf(item)).toBe(7);
  });

  test('an export of 8 stays 8 when an earlier sale of 2 arrives', async ({
    desk,
    store,
  }) => {
    const tags = [(await store.addPackage()).tag, newTag()];
    await desk.load(stockFile(...tags.map(tag => [tag, 8])), {
      exportedAt: hoursAgo(2),
    });
    const result = await desk.report(
      ...tags.map(tag => ({ tag, quantity: 2, at: hoursAgo(3) })),
    );
    expect(result).toMatchObject({ applied: 0, included: 2 });
    expect(await desk.stock()).toMatchObject([
      { quantity: 8 },
      { quantity: 8 },
    ]);
  });

  test('only an approver accepts a difference, as a movement at the time of the export', async ({
    desk,
    store,
  }) => {
    const item = await store.addPackage();
    const manager = await store.addUser({
      role: 'manager',
      locationIds: [store.locationId],
    });
    const exportedAt = hoursAgo(2);
    const { id, summary } = await desk.upload(stockFile([item.tag, 6]));
    expect(summary.differences.items).toMatchObject([
      { bookQuantity: 10, fileQuantity: 6 },
    ]);

    await expect(
      manager.post(`/imports/${id}/apply`, { acceptChanges: true }),
    ).rejects.toMatchObject({ status: 403 });
    await manager.post(`/imports/${id}/apply`, { exportedAt });
    expect(await store.quantityOf(item)).toBe(10);

    await desk.load(stockFile([item.tag, 6]));
    const { items } = await manager.get(`/packages/${item.id}/history`);
    expect(items[0]).toMatchObject({
      kind: 'import',
      change: -4,
      balance: 6,
      occurredAt: exportedAt,
    });
  });

  test('a difference left aside can still be explained by a late sale', async ({
    desk,
    store,
  }) => {
    const item = await store.addPackage();
    await desk.load(stockFile([item.tag, 6]), { acceptChanges: false });
    await desk.report({ tag: item.tag, quantity: 4, at: hoursAgo(1) });
    expect(await store.quantityOf(item)).toBe(6);
  });

  test.for([
    { inFile: 7, sourceHas: 'none', reported: false },
    { inFile: 7, sourceHas: 'none', reported: true },
    { inFile: 7, sourceHas: 'pushed', reported: false },
    { inFile: 5, sourceHas: 'all', reported: false },
  ])(
    'book 10, −2 approved, 3 sold ends at 5: %o',
    async ({ inFile, sourceHas, reported }, { desk, store }) => {
      const item = await store.addPackage();
      await desk.approve(await desk.count(item, 8));
      if (reported) await desk.report({ tag: item.tag, quantity: 3 });
      await desk.load(stockFile([item.tag, inFile]), { sourceHas });
      expect(await store.quantityOf(item)).toBe(5);
    },
  );

  test('an adjustment is asked about until its source is said to have it', async ({
    desk,
    store,
  }) => {
    const item = await store.addPackage();
    await desk.approve(await desk.count(item, 8));
    await expect(desk.load(stockFile([item.tag, 7]))).rejects.toMatchObject({
      code: 'answer_needed',
    });
    await desk.load(stockFile([item.tag, 7]), { sourceHas: 'none' });
    await desk.load(stockFile([item.tag, 6]), { sourceHas: 'none' });
    expect(await store.quantityOf(item)).toBe(4);
    await desk.load(stockFile([item.tag, 4]), { sourceHas: 'all' });
    expect(
      (await desk.load(stockFile([item.tag, 3]))).summary.adjusted.count,
    ).toBe(0);
    expect(await store.quantityOf(item)).toBe(3);
  });

  test('an adjustment approved after the export is kept without a question', async ({
    desk,
    store,
  }) => {
    const item = await store.addPackage();
    await desk.approve(await desk.count(item, 8));
    await desk.load(stockFile([item.tag, 10]), { exportedAt: hoursAgo(1) });
    expect(await store.quantityOf(item)).toBe(8);
  });

  test('A3: an export from before a count explains its pending discrepancy', async ({
    desk,
    store,
  }) => {
    const item = await store.addPackage();
    const { id } = await desk.count(item, 8);
    const { summary } = await desk.load(stockFile([item.tag, 8]), {
      exportedAt: hoursAgo(1),
    });
    expect(summary.differences.items).toMatchObject([{ awaitsApproval: true }]);
    expect(await store.manager.get(`/discrepancies/${id}`)).toMatchObject({
      rule: 'explained',
    });
    expect(await store.quantityOf(item)).toBe(8);
  });

  test('a tag absent from the file is listed, never zeroed', async ({
    desk,
    store,
  }) => {
    const item = await store.addPackage();
    const { summary } = await desk.load(stockFile([newTag(), 1]));
    expect(summary.absent.items).toMatchObject([{ tag: item.tag }]);
    expect(await store.quantityOf(item)).toBe(10);
  });

  test('an older export does not undo a newer one, and none is from the future', async ({
    desk,
  }) => {
    const tag = newTag();
    await desk.load(stockFile([tag, 4]), { exportedAt: hoursAgo(1) });
    await desk.load(stockFile([tag, 9]), { exportedAt: hoursAgo(5) });
    await expect(
      desk.load(stockFile([tag, 2]), { exportedAt: hoursAgo(-1) }),
    ).rejects.toMatchObject({ field: 'exportedAt' });
    expect(await desk.stock()).toMatchObject([{ quantity: 4 }]);
  });

  test('sales that waited for a tag are settled when it is imported', async ({
    desk,
  }) => {
    const tag = newTag();
    await desk.report(
      { tag, quantity: 2, at: hoursAgo(3) },
      { tag, quantity: 3, at: hoursAgo(1) },
    );
    await desk.load(stockFile([tag, 10]), { exportedAt: hoursAgo(2) });
    expect(await desk.stock()).toMatchObject([{ quantity: 7 }]);
    expect(await desk.kept()).toEqual([]);
  });
});

test('I3: pounds become grams with the rounding shown, and no patient is stored', async ({
  desk,
  store,
}) => {
  const preview = await desk.upload(
    `Tag,Item,Quantity,Unit Of Measure,Patient\n${newTag()},Flower,1,lb,PT-552211`,
  );
  expect(preview.summary.rounded.items).toMatchObject([
    { roundedFrom: '1 lb', quantity: 453.59 },
  ]);
  const [stored] = await store.asSystem(({ tx }) => tx.select().from(imports));
  expect(JSON.stringify([stored, await unpackDraft(stored.draft)])).not.toMatch(
    'PT-552211',
  );

  await desk.apply(preview);
  const { rows } = await store.asSystem(({ tx }) =>
    tx.execute('select regulator_unit, quantity from packages'),
  );
  expect(rows).toEqual([{ regulator_unit: 'Pounds', quantity: '453.59' }]);
});

test('a platform export adds SKUs, costs and second rooms to packages from a Metrc export', async ({
  desk,
  store,
}) => {
  const [a, b, c, d] = [newTag(), newTag(), newTag(), newTag()].sort();
  await desk.load(
    stockFile([a, 100, 'Mints'], [b, 5, 'Mints'], [c, 5, 'Tea'], [d, 5, 'Tea']),
  );
  await desk.load(`SKU,Product,Package ID,Room,Available,Cost
M-1,Acme Mints,${a},Vault,80,2.50
M-1,Acme Mints,${a},FLOOR,20,2.50
T-1,Green Tea,${c},Vault,5,4
T-2,Black Tea,${d},Vault,5,6`);
  expect(await desk.stock()).toMatchObject([
    {
      sku: 'M-1',
      unitCost: 2.5,
      quantity: 100,
      alsoInRoomIds: [store.floor.id],
    },
    { sku: 'M-1', unitCost: 2.5 },
    { sku: 'T-1', unitCost: 4 },
    { sku: 'T-2', unitCost: 6 },
  ]);
});

test('units that a file does not state come from the book, or are shown as assumed', async ({
  desk,
  store,
}) => {
  await store.addPackage({ sku: 'F-1', unitOfMeasure: 'gram' });
  const lines = [
    'F-1,Flower,100',
    'S-1,Shake,20',
    'S-1,Shake,3.5',
    'G-1,Gummies,12',
  ];
  const { summary } = await desk.upload(
    [
      'SKU,Product,In Stock Qty,PackageId',
      ...lines.map(line => `${line},${newTag()}`),
    ].join('\n'),
  );
  expect(summary.newPackages.items.map(line => line.unitOfMeasure)).toEqual([
    'gram',
    'gram',
    'gram',
    'each',
  ]);
  expect(summary.assumedUnits.count).toBe(3);
});

test('a mapping is remembered once its import is applied', async ({
  desk,
  store,
}) => {
  const file = () => `Code,What,Left\n${newTag()},Mints,5`;
  const mapping = JSON.stringify({
    columns: { tag: 'Code', product: 'What', quantity: 'Left' },
  });
  const preview = await desk.upload(file(), { mapping });
  await expect(desk.upload(file())).rejects.toMatchObject({
    code: 'mapping_needed',
    details: { headers: ['Code', 'What', 'Left'] },
  });
  await expect(desk.upload(file(), { mapping: '{' })).rejects.toMatchObject({
    message: 'mapping must be JSON',
  });
  await desk.apply(preview);
  const second = await desk.load(file());

  const page = await store.manager.get(`/imports?limit=1`);
  const next = await store.manager.get(`/imports?cursor=${page.nextCursor}`);
  expect([...page.items, ...next.items].map(({ id }) => id)).toEqual([
    second.id,
    preview.id,
  ]);
});

test("a file named for another store's licence is pointed out", async ({
  desk,
}) => {
  const { notes } = await desk.upload(stockFile([newTag(), 1]), {
    filename: 'Metrc-MI-AU-R-000123-Packages-Active.csv',
  });
  expect(notes).toEqual([expect.stringMatching('licence AU-R-000123')]);
});
