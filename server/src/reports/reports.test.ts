import readWorkbook from 'read-excel-file/node';
import { expect } from 'vitest';

import { daysEndingOn, localDate, localDateTime } from '@dispensary/domain';

import { test } from '../../test/shopTest';
import { addTestStore } from '../../test/testStore';

const ZONE = 'America/Denver';
const dateAt = (hoursAgo = 0) =>
  localDate(new Date(Date.now() - hoursAgo * 3_600_000).toISOString(), ZONE);
const lastWeek = () => new URLSearchParams(daysEndingOn(dateAt(), 7));

/** A workbook's tables as rows by header, and its summary as facts by label. */
async function readReport({ manager, locationId }, path, query = '') {
  const sheets = await readWorkbook(
    await manager.get(`${path}?format=xlsx&locationId=${locationId}&${query}`),
  );
  return Object.fromEntries(
    sheets.map(({ sheet, data: [headers, ...rows] }) => [
      sheet,
      sheet === 'Summary'
        ? Object.fromEntries(rows)
        : rows.map(row =>
            Object.fromEntries(
              headers.map((header, index) => [header, row[index]]),
            ),
          ),
    ]),
  );
}

test('an audit report has the licence, coverage, counter, reason, approver and push, on the store’s clock', async ({
  store,
  shop,
  regulator,
}) => {
  const [short, right, skipped] = await store.addPackages([
    { name: '=SUM(A1:A9)' },
    {},
    {},
  ]);
  const [found] = await shop.countAll(
    [
      [short, 8],
      [right, 10],
    ],
    { reason: 'damaged', scope: { roomId: store.vault.id } },
  );
  const { decidedAt } = await regulator.outcomeOf(
    await shop.approve(found, { push: true }),
  );
  await shop.sell(right, 4, new Date().toISOString());

  expect(
    await readReport(store, `/audits/${found.auditId}/report`),
  ).toMatchObject({
    Summary: {
      Licence: store.location.licenseNumber,
      Scope: 'Vault',
      Coverage: '2 of 3 packages counted: a partial audit',
      Counters: 'Test associate',
    },
    Differences: [
      {
        Product: '=SUM(A1:A9)',
        Book: 10,
        Count: 8,
        Change: -2,
        Reason: 'Damaged',
        Decision: `${localDateTime(decidedAt, ZONE)} Approved by Test manager`,
        Regulator: expect.stringContaining('stand-in: −2 pushed'),
      },
    ],
    'Not counted': [{ Tag: skipped.tag, Why: 'Skipped' }],
    Counted: [{ Tag: short.tag }, { Tag: right.tag, Book: 10, Count: 10 }],
  });
});

test('a package’s history says why 100 became 62', async ({ store, shop }) => {
  const item = await store.addPackage({ quantity: 100 });
  await shop.report(['sale', item, 30], ['sale', item, 6], ['return', item, 1]);
  await shop.approve(await shop.count(item, 62));
  const { Ledger } = await readReport(store, `/packages/${item.id}/report`);
  expect(Ledger.map(({ Change, Balance }) => [Change, Balance])).toEqual([
    [100, 100],
    [-30, 70],
    [-6, 64],
    [1, 65],
    [-3, 62],
  ]);
});

test('stock on a date goes by when things happened, and where the package was', async ({
  store,
  shop,
}) => {
  const north = await addTestStore(store, 'North');
  const [sold, sent] = await store.addPackages([{ name: 'A' }, { name: 'B' }]);
  const openedAt = (await store.manager.get(`/packages/${sold.id}/history`))
    .items[0].occurredAt;
  await shop.sell(sold, 3, new Date().toISOString());
  await store.manager.post('/room-moves', {
    packageIds: [sold.id],
    fromRoomId: store.vault.id,
    toRoomId: store.floor.id,
  });
  await shop.sell(sold, 1, new Date(Date.parse(openedAt) + 1).toISOString());
  await store.manager.post('/transfers', {
    fromLocationId: store.locationId,
    toLocationId: north.locationId,
    lines: [{ packageId: sent.id, sentQty: 10 }],
  });

  const stockOn = async date =>
    (await readReport(store, '/reports/stock', `date=${date}`)).Packages.map(
      ({ Quantity, Room }) => [Quantity, Room],
    );
  expect(await stockOn(dateAt(72))).toEqual([]);
  expect(await stockOn(localDate(openedAt, ZONE))).toEqual([
    [9, 'Vault'],
    [10, 'Vault'],
  ]);
  expect(await stockOn(dateAt())).toEqual([
    [6, 'Floor'],
    [10, 'In transit'],
  ]);
});

test('the comparison sets shelf, book and regulator side by side, differences first', async ({
  store,
  shop,
  regulator,
}) => {
  const [, pending, unpushed] = await store.addPackages([
    { name: 'A' },
    { name: 'B' },
    { name: 'C' },
  ]);
  await shop.count(pending, 8);
  await shop.sell(pending, 1);
  await shop.approve(await shop.count(unpushed, 6));
  await regulator.shift(unpushed, -3);
  const { Packages } = await readReport(store, '/reports/comparison');
  expect(
    Packages.map(row => [row.Product, row.Shelf, row.Book, row['Stand-in']]),
  ).toEqual([
    ['B', 7, 9, 9],
    ['C', 6, 6, 7],
    ['A', null, 10, 10],
  ]);
});

test('losses are approved shortfalls less what late sales explained, with units and grams apart', async ({
  store,
  shop,
}) => {
  const [gummies, flower, over, pending, right] = await store.addPackages([
    { unitCost: 8 },
    { unitOfMeasure: 'gram' },
    {},
    {},
    {},
  ]);
  const soldAt = shop.tick();
  const found = await shop.countAll([
    [gummies, 7],
    [flower, 6.5],
    [over, 11],
    [pending, 1],
    [right, 10],
  ]);
  for (const discrepancy of found.slice(0, 3)) await shop.approve(discrepancy);
  await shop.sell(gummies, 1, soldAt);

  const loss = { count: 2, units: 2, grams: 3.5, cost: 16, uncosted: 1 };
  expect(
    await store.manager.get(
      `/insights?locationId=${store.locationId}&${lastWeek()}`,
    ),
  ).toMatchObject({
    loss,
    lossBy: { room: [{ label: 'Vault', loss }] },
    accuracy: { counted: 5, matched: 1 },
  });
  const { Adjustments } = await readReport(
    store,
    '/reports/adjustments',
    lastWeek(),
  );
  expect(Adjustments.map(row => row.Change).sort((a, b) => a - b)).toEqual([
    -3.5, -3, 1, 1,
  ]);
});
