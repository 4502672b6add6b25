import { csvOf } from '../packages/stock-files/test/exports';
import { apiClient } from '../scripts/apiClient.js';
import { approvedAdjustment } from '../server/test/testRegulator';
import { newTag } from '../server/test/testStore';
import { chooseFile, download } from './support/files';
import { checkScreen, expect, test } from './support/fixtures';
import { dialog, field, press } from './support/forms';
import { sees } from './support/review';
import { sell } from './support/scanning';

test('a feed key made in the app reports sales until it is revoked', async ({
  server,
  store,
  openAs,
}) => {
  const item = await store.addPackage();
  const page = await openAs(store.manager);
  await press(page, 'No sales reported yet');
  await checkScreen(page, 'point-of-sale');
  await press(page, 'Feed keys', 'New feed key');
  await field(page, 'Name').fill('Front registers');
  await press(page, 'Create');
  const key = await dialog(page, 'Feed key')
    .getByText(/^\S{44,}$/)
    .first()
    .textContent();
  await checkScreen(page, 'feed-key');
  await press(page, 'Done');

  const till = { ...store, manager: apiClient(server.url, key) };
  await sell(till, item, 2);
  await checkScreen(page, 'feed-keys');
  await press(page, 'Revoke Front registers', 'Revoke$');
  await sees(page, 'No feed keys');
  await expect(sell(till, item, 2)).rejects.toMatchObject({ status: 401 });
  const [latest] = (await store.manager.get(`/packages/${item.id}/history`))
    .items;
  expect(latest).toMatchObject({ balance: 8, actorName: 'Front registers' });
});

test('L4: sales that the book cannot take wait on Home, to be applied or dismissed', async ({
  store,
  openAs,
}) => {
  const oversold = await store.addPackage({ name: 'Citrus Vape' });
  const page = await openAs(store.manager);
  const tag = newTag();
  await sell(store, oversold, 11);
  await sell(store, { tag }, 2);
  await sees(page, '2 movements need attention');
  await press(page, 'Review');
  await sees(page, 'Unknown package');
  await checkScreen(page, 'needs-attention');

  const added = await store.addPackage({ tag, name: 'Mango Gummies' });
  await press(page, 'Apply: Mango Gummies', 'Dismiss: Citrus Vape', 'Dismiss$');
  await sees(page, 'Nothing needs attention');
  expect([
    await store.quantityOf(added),
    await store.quantityOf(oversold),
  ]).toEqual([8, 10]);
});

test('a sales file is recorded once, and adjustments go back as a file', async ({
  store,
  openAs,
}) => {
  const item = await store.addPackage();
  const adjustment = await approvedAdjustment(store);
  const sales = csvOf([
    ['Package ID', 'Qty', 'Date'],
    [item.tag, 3, new Date().toISOString()],
  ]);
  const page = await openAs(store.manager);
  await page.goto('/point-of-sale');
  await press(page, 'Load a sales file');
  await chooseFile(page, 'sales.csv', sales);
  await press(page, 'Preview');
  await sees(page, 'To apply');
  await checkScreen(page, 'sales-file');
  await press(page, 'Record sales', 'Done', 'Load a sales file');
  await chooseFile(page, 'sales.csv', sales);
  await press(page, 'Record sales', 'Done');
  expect(await store.quantityOf(item)).toBe(7);

  expect((await download(page, 'Export as CSV')).bytes.toString()).toContain(
    adjustment.tag,
  );
});
