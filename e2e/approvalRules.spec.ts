import { shopFloor } from '../server/test/shopFloor';
import { button, checkScreen, expect, test } from './support/fixtures';
import { sees } from './support/review';
import {
  openScanAudit,
  startAudit,
  typeCode,
  typeQuantity,
} from './support/scanning';

async function openRules(page) {
  await button(page, /^Admin/).click();
  await button(page, /^Approval rules/).click();
}

test('acceptance check 3: with the threshold at 2, a count of 8 is approved automatically', async ({
  store,
  openAs,
}) => {
  const pkg = await store.addPackage({ name: 'Mango Gummies' });
  const page = await openAs(store.admin);
  await openRules(page);
  await button(page, 'Edit rules').click();
  await page.getByLabel('Approve a difference of up to').fill('2');
  await button(page, 'Save').click();
  await sees(page, 'Approve a difference of up to 2 units or grams.');

  await openScanAudit(page, await startAudit(store));
  await typeCode(page, pkg.tag);
  await typeQuantity(page, '8');
  await button(page, 'Finish').click();
  await page
    .getByRole('combobox', { name: /^Reason/ })
    .selectOption('miscount');
  await button(page, /^Submit/).click();
  await expect.poll(() => store.quantityOf(pkg)).toBe(8);

  await page.goto('/approvals?list=toPush');
  await expect(
    button(page, /^Mango Gummies.*Approved automatically/),
  ).toBeVisible();
  expect(await shopFloor(store).discrepancies()).toMatchObject([
    { delta: -2, status: 'approved', decidedBy: 'system' },
  ]);
});

test('rules are previewed, overridden for a location and kept on record', async ({
  store,
  openAs,
}) => {
  const shop = shopFloor(store);
  const [first, second, third] = await store.addPackages([
    { unitCost: 8 },
    {},
    {},
  ]);
  await shop.countAll([
    [first, 8],
    [second, 3],
  ]);
  await shop.count(third, 9, { reason: 'theft' });
  const page = await openAs(store.admin);
  await openRules(page);

  await button(page, 'Edit rules').click();
  const threshold = page.getByLabel('Approve a difference of up to');
  await threshold.fill('-1');
  await button(page, 'Save').click();
  await expect(page.getByText(/cannot be negative/)).toBeVisible();
  await threshold.fill('2');
  await expect(page.getByText(/would have approved 2 of 3/)).toBeVisible();
  await checkScreen(page, 'rules-editor');
  await page.getByRole('checkbox', { name: 'Theft' }).click();
  await expect(
    page.getByText(/would have approved 1 of 3, worth \$16.00/),
  ).toBeVisible();
  await page
    .getByRole('switch', { name: 'Pushing to the regulator is required' })
    .click();
  await button(page, 'Save').click();
  await sees(page, 'Hold when the reason is theft.');

  await button(page, /^Main/).click();
  await page.getByLabel('Alert on a loss of more than').fill('5');
  await button(page, 'Save').click();
  await expect(
    page.getByText(
      'Main · Alert on a loss of more than: off → 5 units or grams',
    ),
  ).toBeVisible();
  await checkScreen(page, 'rules');
  expect((await store.admin.get('/approval-rules')).overrides).toEqual({
    [store.locationId]: { significantUnits: 5 },
  });

  await page.goto('/approvals');
  await expect(button(page, /^Approve and push/)).toHaveCount(3);
  await expect(button(page, /^Approve:/)).toHaveCount(0);
});
