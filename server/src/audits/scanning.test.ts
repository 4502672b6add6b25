import { describe, expect } from 'vitest';

import {
  entryDrafts,
  formatRetailId,
  unmatchedLineId,
} from '@dispensary/domain';

import { test } from '../../test/counting';
import { addTestStore, newTag } from '../../test/testStore';
import { postEntries } from '../ledger/postEntries';

async function sixAndFour(store) {
  const six = await store.addPackage({ quantity: 6 });
  return [
    six,
    await store.addPackage({ quantity: 4, productId: six.productId }),
  ];
}

describe('C4: SKU scans', () => {
  test("each adds a unit to the product's one package in scope", async ({
    store,
    day,
  }) => {
    const pkg = await store.addPackage();
    await store.addPackage({
      productId: pkg.productId,
      roomId: store.floor.id,
    });
    const audit = await day.startAudit();
    await audit.scan(pkg.sku, { times: 3 });
    expect(await audit.lines()).toMatchObject([
      { packageId: pkg.id, countedQty: 3 },
    ]);
  });

  test('10 scans verify packages of 6 and 4, though one then sells out', async ({
    store,
    day,
  }) => {
    const [six, four] = await sixAndFour(store);
    const audit = await day.startAudit();
    await audit.scan(six.sku, { times: 10 });
    await day.sell(four, 4);
    expect(await audit.submit()).toMatchObject({
      status: 'completed',
      countedPackages: 2,
      totalPackages: 2,
    });
    expect(await audit.line(six)).toMatchObject({ bySku: true, countedQty: 6 });
    expect(await audit.line(four)).toMatchObject({
      bySku: true,
      rawQty: 4,
      countedQty: 0,
    });
  });

  test('9 scans ask for counts by tag, and no tag is guessed or marked missing', async ({
    store,
    day,
  }) => {
    const [six] = await sixAndFour(store);
    const audit = await day.startAudit();
    await audit.scan(six.sku, { times: 9 });
    expect((await audit.lines()).find(line => line.productId)).toMatchObject({
      state: 'countByTag',
      countedQty: 9,
      expectedQty: 10,
    });
    await expect(audit.submitExplained()).rejects.toMatchObject({
      code: 'choice_owed',
    });
    expect(await audit.submitExplained({ uncounted: 'missing' })).toMatchObject(
      { countedPackages: 0 },
    );
    expect(await audit.deltas()).toEqual({});
  });

  test('7 and 3 is +1 and −1, whatever the SKU scans add up to', async ({
    store,
    day,
  }) => {
    const [six, four] = await sixAndFour(store);
    const audit = await day.startAudit();
    await audit.scan(six.sku, { times: 10 });
    await audit.count(six, 7);
    expect((await audit.line(four)).state).toBe('uncounted');
    await audit.count(four, 3);
    await audit.submitExplained();
    expect(await audit.deltas()).toEqual({ [six.id]: 1, [four.id]: -1 });
  });

  test('a scan is added to a typed total only once someone says so', async ({
    store,
    day,
  }) => {
    const pkg = await store.addPackage();
    const audit = await day.startAudit();
    await audit.count(pkg, 9);
    await audit.scan(pkg.sku);
    expect((await audit.line(pkg)).state).toBe('conflict');
    await audit.decide(pkg.id, entryDrafts.add);
    expect(await audit.line(pkg)).toMatchObject({
      state: 'matches',
      countedQty: 10,
    });
  });

  test("a gram product's SKU adds no gram", async ({ store, day }) => {
    const pkg = await store.addPackage({ unitOfMeasure: 'gram' });
    const audit = await day.startAudit();
    await audit.scan(pkg.sku);
    expect(await audit.line(pkg)).toMatchObject({
      state: 'uncounted',
      scannedCode: pkg.sku,
    });
  });
});

describe('C5: Retail IDs', () => {
  test('a unit counts once, whoever scans it and however it is spelt', async ({
    store,
    day,
  }) => {
    const pkg = await store.addPackage();
    const [first, second] = [0, 1].map(index =>
      formatRetailId({ tag: pkg.tag, index }),
    );
    const audit = await day.startAudit();
    await audit.scan(first, { times: 3 });
    await audit.scan(`${first.toLowerCase()}\r\n`, { by: store.manager });
    await audit.scan(second, { by: store.manager });
    expect(await audit.lines()).toMatchObject([{ countedQty: 2 }]);
  });

  test('a source tag matches, unless several packages share it', async ({
    store,
    day,
  }) => {
    const [own, shared] = [newTag(), newTag()];
    const [child] = await store.addPackages([
      { sourceTags: [own, shared] },
      { sourceTags: [shared] },
    ]);
    const audit = await day.startAudit();
    await audit.scan(formatRetailId({ tag: own, index: 1 }));
    await audit.scan(formatRetailId({ tag: shared, index: 1 }));
    expect((await audit.line(child)).countedQty).toBe(1);
    expect((await audit.lines()).filter(line => line.unmatched)).toHaveLength(
      1,
    );
  });
});

test('C6: the server matches every form of a code', async ({ store, day }) => {
  const pkg = await store.addPackage({
    sku: 'Gummies10mgWatermelon001',
    barcodes: ['04252614'],
  });
  const audit = await day.startAudit();
  const codes = [
    pkg.sku.toLowerCase(),
    '042100005264',
    '0042100005264\r',
    ']C10100042100005264\x1d10LOT7',
  ];
  await audit.send(
    [...codes, `]C0${pkg.tag.toLowerCase()}`].map(code => day.entry({ code })),
  );
  expect(await audit.lines()).toMatchObject([
    { packageId: pkg.id, countedQty: 4 },
  ]);
});

describe('C8: the wrong place', () => {
  test('a package from another room is counted, and flagged until it is moved', async ({
    store,
    day,
  }) => {
    const pkg = await store.addPackage({ roomId: store.floor.id });
    const audit = await day.startAudit();
    await audit.count(pkg, 10);
    expect(await audit.line(pkg)).toMatchObject({
      state: 'matches',
      foundInRoomId: store.vault.id,
    });
    await day.move(pkg, store.floor, store.vault);
    expect(await audit.line(pkg)).toMatchObject({
      state: 'matches',
      foundInRoomId: null,
    });
  });

  test('one moved out of scope is not missing', async ({ store, day }) => {
    const pkg = await store.addPackage();
    const audit = await day.startAudit();
    await day.move(pkg, store.vault, store.floor);
    expect(await audit.submit({ uncounted: 'missing' })).toMatchObject({
      status: 'completed',
      totalPackages: 0,
    });
  });

  test('nor is one that was marked missing before its move was recorded', async ({
    store,
    day,
  }) => {
    const pkg = await store.addPackage();
    const audit = await day.startAudit();
    await audit.decide(pkg.id, entryDrafts.missing);
    await day.move(pkg, store.vault, store.floor);
    await audit.submitExplained({ uncounted: 'missing' });
    expect(await audit.deltas()).toEqual({});
  });

  test('a depleted tag with stock gives a positive delta', async ({
    store,
    day,
  }) => {
    const pkg = await store.addPackage({ quantity: 0 });
    const audit = await day.startAudit();
    await audit.count(pkg, 2);
    await audit.submitExplained();
    expect(await audit.deltas()).toEqual({ [pkg.id]: 2 });
  });

  test('a tag in transit is flagged and makes no discrepancy', async ({
    store,
    day,
  }) => {
    const pkg = await store.addPackage();
    await store.asSystem(work =>
      postEntries(work, store.locationId, [
        { packageId: pkg.id, kind: 'transfer', roomId: null },
      ]),
    );
    const audit = await day.startAudit();
    await audit.count(pkg, 4);
    expect((await audit.submit()).status).toBe('completed');
    expect(await audit.line(pkg)).toMatchObject({ state: 'away', delta: null });
  });

  test("another location's tag is unmatched, stays on record and blocks nothing", async ({
    store,
    day,
  }) => {
    const { tag } = await (await addTestStore(store, 'North')).addPackage();
    const audit = await day.startAudit();
    await audit.scan(tag);
    await audit.submit();
    expect(await audit.lines()).toMatchObject([
      { unmatched: true, packageId: null, scannedCode: tag, productName: null },
    ]);
  });

  test('a linked code brings its scans, earlier and later', async ({
    store,
    day,
  }) => {
    const pkg = await store.addPackage();
    const audit = await day.startAudit();
    await audit.scan('shelf-label-9', { times: 2 });
    await audit.decide(unmatchedLineId('shelf-label-9'), line =>
      entryDrafts.link(line, pkg),
    );
    await audit.scan('SHELF-LABEL-9');
    expect(await audit.lines()).toMatchObject([
      { packageId: pkg.id, countedQty: 3 },
    ]);
  });

  test('a package entered after it was counted is not counted twice', async ({
    store,
    day,
  }) => {
    const { productId } = await store.addPackage({ roomId: store.floor.id });
    const tag = newTag();
    const audit = await day.startAudit();
    await audit.count({ tag }, 5);
    const pkg = await store.admin.post('/packages', {
      locationId: store.locationId,
      roomId: store.vault.id,
      productId,
      tag,
      quantity: 5,
    });
    await audit.decide(unmatchedLineId(tag), line =>
      entryDrafts.link(line, pkg),
    );
    expect(await audit.line(pkg)).toMatchObject({ countedQty: 5, delta: 0 });
  });
});

test('C10: gross, tare and net are kept, and the package remembers its tare', async ({
  store,
  day,
}) => {
  const pkg = await store.addPackage({
    unitOfMeasure: 'gram',
    quantity: 432.4,
  });
  const audit = await day.startAudit();
  await audit.decide(pkg.id, () => entryDrafts.weight(pkg, 612.4, 180));
  await audit.submit();
  expect((await audit.line(pkg)).parts).toMatchObject([
    { gross: 612.4, tare: 180, quantity: 432.4 },
  ]);
  expect((await store.manager.get(`/packages/${pkg.id}`)).tare).toBe(180);
});
