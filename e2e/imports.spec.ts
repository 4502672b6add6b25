import {
  csvOf,
  metrcExport,
  tagOf,
  xlsxOf,
} from '../packages/stock-files/test/exports';
import { shopFloor } from '../server/test/shopFloor';
import { storeDay } from '../server/test/storeDay';
import { findDiscrepancies } from '../server/test/testRegulator';
import { chooseFile, download } from './support/files';
import { button, checkScreen, expect, test } from './support/fixtures';
import { field, pick, picker, press, tab } from './support/forms';
import { sees } from './support/review';
import { inHand, typeCode, typeQuantity } from './support/scanning';

async function confirmImport(page) {
  await press(page, 'Import$');
  await sees(page, /^Import as of/);
  await press(page, 'Import$');
  await expect(button(page, 'Start an audit')).toBeVisible();
}

test('a 3,000-row Metrc export is imported, audited, approved and pushed, while a second device follows', async ({
  store,
  regulator,
  openAs,
}) => {
  const page = await openAs(store.manager);
  const follower = await openAs(store.admin);
  await press(page, 'Import');
  await checkScreen(page, 'import');
  await chooseFile(page, 'Packages.xlsx', await xlsxOf(metrcExport(3000)));
  await sees(page, '3,000 rows');
  await checkScreen(page, 'import-preview');
  await confirmImport(page);
  await checkScreen(page, 'import-result');

  await tab(page, 'Home').click();
  await press(page, 'Rooms', 'Vault.*1,000 packages', 'Audit room');
  const [short, right] = [{ tag: tagOf(1) }, { tag: tagOf(7) }];
  await typeCode(page, short.tag);
  await typeQuantity(page, '3');
  await typeCode(page, right.tag);
  await press(inHand(page), 'Matches');
  await press(page, 'Finish');
  await picker(page, 'Reason').selectOption('damaged');
  await press(page, 'Submit');
  await pick(page, 'Skip them and submit');
  await sees(page, '2 of 1,000');

  await press(follower, 'Approvals.*1', 'Approve and push to regulator');
  await sees(page, 'Approved');
  await expect.poll(() => regulator.quantityOf(short)).toBe(3);
  expect(await regulator.quantityOf(right)).toBe(11);
});

test('unusable rows need agreement, differences are shown, and a wrong file says why', async ({
  store,
  openAs,
}) => {
  const known = await store.addPackage({ tag: tagOf(1) });
  const page = await openAs(store.manager);
  await press(page, 'Import');
  await chooseFile(
    page,
    'catalog.csv',
    csvOf([
      ['Product', 'SKU', 'Quantity'],
      ['Mints', 'M-1', 4],
    ]),
  );
  await sees(page, 'Nothing was loaded');

  await chooseFile(
    page,
    'stock.csv',
    csvOf(
      metrcExport(3, {
        describe: number => (number === 2 ? { Quantity: -1 } : {}),
      }),
    ),
  );
  await sees(page, 'Row 3');
  await sees(page, 'book 10, file 5');
  await expect(button(page, /^Import$/)).toBeDisabled();
  await page.getByRole('switch', { name: 'Leave these rows out' }).click();
  await press(page, 'Exported');
  await field(page, 'Time').fill('noonish');
  await press(page, 'Set time');
  await sees(page, 'must be a time such as');
  await checkScreen(page, 'import-problems');
  await press(page, 'Keep as it was');
  await confirmImport(page);
  expect(await store.quantityOf(known)).toBe(5);
  expect((await store.manager.get('/packages')).items).toHaveLength(2);
});

test('unknown columns are matched once and remembered, and the template imports', async ({
  store,
  openAs,
}) => {
  const ownFile = number =>
    csvOf([
      ['Etiqueta', 'Nombre', 'Cuenta'],
      [tagOf(number), 'Mentas', 12],
    ]);
  const page = await openAs(store.manager);
  await press(page, 'Import');
  const template = await download(page, 'Get the template');
  await chooseFile(page, 'own.csv', ownFile(1));
  await picker(page, 'Product').selectOption('Nombre');
  await picker(page, 'Quantity').selectOption('Cuenta');
  await checkScreen(page, 'import-mapping');
  await press(page, 'Preview');
  await confirmImport(page);

  const headers = template.bytes.toString().trim().split(',');
  const filled = headers.map(
    header =>
      ({ Tag: tagOf(3), Product: 'Mints', Quantity: 12, Unit: 'each' })[
        header
      ] ?? '',
  );
  for (const file of [ownFile(2), csvOf([headers, filled])]) {
    await page.goto('/import');
    await chooseFile(page, 'own.csv', file);
    await confirmImport(page);
  }
  expect(
    (await store.manager.get('/packages')).items.map(item => item.quantity),
  ).toEqual([12, 12, 12]);
});

test('I2: an import after a count asks when the stock moved, in Review and in Approvals', async ({
  store,
  openAs,
}) => {
  const { manager, locationId } = store;
  const [submitted, open] = await store.addPackages([
    { name: 'Mints' },
    { name: 'Vape' },
  ]);
  await findDiscrepancies(store, [[submitted, 8]]);
  const audit = await storeDay(store).startAudit();
  await audit.count(open, 8);
  const file = csvOf([
    ['Tag', 'Product', 'Quantity'],
    ...[submitted, open].map(({ tag, productName }) => [tag, productName, 8]),
  ]);
  await manager.post(
    `/imports/${(await manager.post(`/imports?locationId=${locationId}`, file)).id}/apply`,
  );

  const page = await openAs(manager);
  await press(page, 'Approvals', 'Compare with the import');
  await checkScreen(page, 'import-overlap');
  await press(page, '−2 moved before the count');
  await sees(page, 'Imported change dated before the count');
  await page.goto(`${audit.path}/review`);
  await checkScreen(page, 'review-import');
  await press(page, 'All before the count');
  await sees(page, 'No differences');
  expect([
    await store.quantityOf(submitted),
    await store.quantityOf(open),
  ]).toEqual([8, 8]);
});

test('I2: an import after an approved count does not take the same loss twice', async ({
  store,
  openAs,
}) => {
  const pkg = await store.addPackage({ name: 'Mints' });
  const shop = shopFloor(store);
  await shop.approve(await shop.count(pkg, 8));

  const page = await openAs(store.manager);
  await press(page, 'Import');
  await chooseFile(
    page,
    'stock.csv',
    csvOf([
      ['Tag', 'Product', 'Quantity'],
      [pkg.tag, 'Mints', 8],
    ]),
  );
  await picker(page, 'The file includes').selectOption('none');
  await sees(page, 'Say whether stock moved before its count.');
  await picker(page, 'This stock moved').selectOption('before');
  await sees(page, '8 → 8');
  await page.getByText('8 → 8').scrollIntoViewIfNeeded();
  await checkScreen(page, 'import-after-count');
  await confirmImport(page);
  expect(await store.quantityOf(pkg)).toBe(8);
});
