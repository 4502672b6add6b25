import { setTimeout as pause } from 'node:timers/promises';

import { button, DESK, expect } from './support/fixtures';
import { press, tab } from './support/forms';
import { sees } from './support/review';
import {
  auditLine,
  countingTest as test,
  inHand,
  openScanAudit,
  quantityField,
  scanWithKeyboard,
  sell,
  startAudit,
  typeCode,
  typeQuantity,
} from './support/scanning';

test('the list filters and searches, and follows a sale', async ({
  begin,
  store,
}) => {
  const {
    page,
    packages: [a, b],
  } = await begin([
    { name: 'Apple Gummies' },
    { name: 'Berry Gummies' },
    { name: 'Cherry Gummies' },
  ]);
  await typeCode(page, a.tag);
  await button(page, 'Matches').click();
  await typeCode(page, b.tag);
  await expect(inHand(page)).toContainText('Berry');
  await typeQuantity(page, '8');
  await expect(inHand(page)).toContainText('−2');
  await sell(store, b, 3);
  await expect(auditLine(page, 'Berry')).toContainText('5of 7');

  const lines = auditLine(page, 'Gummies');
  await page.getByRole('radio', { name: 'To do' }).click();
  await expect(lines).toHaveText([/Cherry/]);
  await page.getByRole('radio', { name: 'Flagged' }).click();
  await expect(lines).toHaveText([/Berry/]);
  await button(page, 'Search').click();
  await page.getByLabel('Search this audit').fill('apple');
  await expect(lines).toHaveText([/Apple/]);
});

test('a blind count hides the book everywhere until the counter finishes', async ({
  begin,
}) => {
  const {
    page,
    packages: [pkg],
  } = await begin(
    [{ name: 'Gummies', quantity: 7351, tag: '1A4060300020081000006609' }],
    { audit: { blind: true }, viewport: DESK },
  );
  await typeCode(page, pkg.tag);
  await expect(inHand(page)).toBeVisible();
  await expect(button(page, 'Matches')).toBeHidden();
  await typeQuantity(page, '8');
  await sees(page, '1 of 1 counted');
  await expect(page.getByText(/7,3\d\d/)).toHaveCount(0);

  await page.getByRole('tab', { name: 'Stock' }).click();
  await expect(button(page, 'Gummies')).toContainText('Hidden');
  await page.getByRole('tab', { name: 'Audits' }).click();
  await button(page, 'Finish').click();
  await expect(page).toHaveURL(/review/);
  await page.getByRole('tab', { name: 'Stock' }).click();
  await expect(button(page, 'Gummies')).toContainText('7,351');
});

test('teammates see who counted what, and a conflict as it happens', async ({
  begin,
  store,
  openAs,
}) => {
  const {
    page,
    audit,
    packages: [pkg],
  } = await begin([{ name: 'Gummies', quantity: 50 }]);
  const other = await openScanAudit(await openAs(store.manager), audit);
  await sees(page, 'With Test manager');
  await typeCode(other, pkg.tag);
  await typeQuantity(other, '30');
  await expect(auditLine(page, 'Gummies')).toContainText(
    'Test manager counted 30',
  );

  await typeCode(page, pkg.tag);
  await typeQuantity(page, '20');
  await expect(inHand(other)).toContainText(
    'You counted 30 · Test associate counted 20',
  );
  await expect(inHand(other)).toContainText('Conflict');
  await expect(quantityField(other)).toHaveValue('30');
});

test('a sale heard of behind another screen carries the count forward, offline too', async ({
  begin,
  store,
}) => {
  const {
    page,
    packages: [pkg],
    saved,
  } = await begin([{ name: 'Apple Gummies' }]);
  await typeCode(page, pkg.tag);
  await typeQuantity(page, '9');
  await saved({ [pkg.id]: 9 });
  await page.goto(`/stock`);
  await sell(store, pkg, 3);
  await expect(button(page, /^Apple Gummies .* 7 Vault/)).toBeVisible();

  await page.route('**/api/**', route => route.abort());
  await tab(page, 'Audits').click();
  await press(page, 'Vault');
  await expect(auditLine(page, 'Apple')).toContainText('6of 7');
  await auditLine(page, 'Apple').click();
  await button(page, 'One more').click();
  await page.unroute('**/api/**');
  await saved({ [pkg.id]: 7 });
});

test('a count dates from its typing, whether a later scan or leaving saves it', async ({
  begin,
  store,
}) => {
  const {
    page,
    packages: [apple, berry],
    saved,
  } = await begin([{ name: 'Apple Gummies' }, { name: 'Berry Gummies' }], {
    viewport: DESK,
  });
  await scanWithKeyboard(page, [apple.tag]);
  await quantityField(page).fill('7');
  // Longer than the device's clock can be out.
  await pause(500);
  await sell(store, apple, 1);
  await pause(500);
  await scanWithKeyboard(page, [berry.tag]);
  await expect(inHand(page)).toContainText('Berry');
  await quantityField(page).fill('4');
  await tab(page, 'Stock').click();
  await saved({ [apple.id]: 6, [berry.id]: 4 });
});

test('an audit opened by its link, before the device has heard of it, shows what is counted', async ({
  begin,
  store,
}) => {
  const {
    page,
    packages: [pkg],
  } = await begin([{ name: 'Apple Gummies' }]);
  await page.goto('about:blank');
  const audit = await startAudit(store);
  await page.route(
    '**/api/sync*',
    route => pause(1000).then(() => route.continue()),
    { times: 1 },
  );
  await openScanAudit(page, audit);
  await typeCode(page, pkg.sku);
  await typeCode(page, pkg.sku);
  await expect(auditLine(page, 'Apple')).toContainText('2of 10');
});
