import { button, checkScreen, DESK, expect, test } from './support/fixtures';
import { sees } from './support/review';
import {
  expectCounts,
  inHand,
  openScanAudit,
  scanWithKeyboard,
  sell,
  startAudit,
  typeCode,
} from './support/scanning';

const fact = (page, name) => page.getByRole('group', { name });

test('the Stock tab searches by name, SKU and tag, and filters by room', async ({
  store,
  openAs,
}) => {
  const [, , cherry] = await store.addPackages([
    { name: 'Apple Gummies' },
    { name: 'Berry Gummies', sku: 'BRY-10' },
    { name: 'Cherry Gummies', roomId: store.floor.id },
  ]);
  const page = await openAs(store.associate);
  await page.getByRole('tab', { name: 'Stock' }).click();
  const rows = button(page, 'Gummies');
  await expect(rows).toHaveCount(3);
  await checkScreen(page, 'stock');

  await page.context().setOffline(true);
  const search = page.getByLabel('Search by name, SKU or tag');
  for (const [query, name] of [
    ['gum app', /Apple/],
    ['bry-10', /Berry/],
    [cherry.tag.slice(-6), /Cherry/],
  ]) {
    await search.fill(query);
    await expect(rows).toHaveText([name]);
  }
  await search.fill('no such thing');
  await button(page, 'Show all stock').click();
  await page.getByRole('radio', { name: 'Floor' }).click();
  await expect(rows).toHaveText([/Cherry/]);
});

test('a package shows its history as old → new, live', async ({
  store,
  openAs,
}) => {
  const pkg = await store.addPackage({ name: 'Gummies', unitCost: 6.5 });
  const page = await openAs(store.manager);
  await page.getByRole('tab', { name: 'Stock' }).click();
  await button(page, 'Gummies').click();
  await expect(fact(page, 'Last count: Never')).toBeVisible();

  await sell(store, pkg, 3);
  await store.manager.post('/room-moves', {
    packageIds: [pkg.id],
    fromRoomId: store.vault.id,
    toRoomId: store.floor.id,
  });
  await sees(page, '10 → 7');
  await sees(page, 'Vault → Floor');
  await checkScreen(page, 'package');

  await page.reload();
  await expect(fact(page, 'Quantity: 7')).toBeVisible();
  await expect(fact(page, 'Room: Floor')).toBeVisible();
  await button(page, 'Count this package').click();
  await expect(inHand(page)).toContainText('Gummies');
});

test('the Scan button looks up a tag, a shared SKU and an unknown code', async ({
  store,
  openAs,
}) => {
  const pkg = await store.addPackage({ name: 'Gummies', sku: 'GUM-10' });
  await store.addPackage({ productId: pkg.productId, quantity: 4 });
  const page = await openAs(store.associate);
  await button(page, /^Scan$/).click();
  const sheet = page.getByRole('dialog', { name: 'Look up' });

  await typeCode(sheet, pkg.tag);
  await expect(fact(sheet, 'Quantity: 10')).toBeVisible();
  await sees(sheet, '0 → 10');
  await checkScreen(page, 'look-up');
  await typeCode(sheet, 'NOPE-1');
  await sees(sheet, 'No package here has this code');
  await typeCode(sheet, 'gum-10');
  await expect(button(sheet, 'Gummies')).toHaveCount(2);
  await button(sheet, pkg.tag).click();
  await expect(page).toHaveURL(`/stock/${pkg.id}`);
});

test('a look-up over an audit counts nothing', async ({ store, openAs }) => {
  const pkg = await store.addPackage({ sku: 'GUM-10' });
  const audit = await startAudit(store);
  const page = await openScanAudit(
    await openAs(store.associate, { viewport: DESK }),
    audit,
  );
  await button(page, /^Scan$/).click();
  const sheet = page.getByRole('dialog', { name: 'Look up' });
  await sees(sheet, 'Scan any label');
  await scanWithKeyboard(page, ['GUM-10', 'GUM-10']);
  await expect(fact(sheet, 'Quantity: 10')).toBeVisible();

  await button(sheet, 'Close').click();
  await expect(sheet).toBeHidden();
  await scanWithKeyboard(page, ['GUM-10']);
  await expectCounts(store, audit, { [pkg.id]: 1 });
});
