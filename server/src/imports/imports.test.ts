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

  test('a file cannot be imported again under an earlier time', async ({
    desk,
  }) => {
    const file = stockFile([newTag(), 10]);
    await desk.load(file);
    await expect(desk.load(file, { exportedAt: hoursAgo(2) })).rejects.toThrow(
      'Import a fresh export',
    );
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
