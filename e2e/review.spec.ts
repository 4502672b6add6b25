import { button, checkScreen, expect } from './support/fixtures';
import { dialog, field, heading, pick, picker, press } from './support/forms';
import { sees, test } from './support/review';
import {
  inHand,
  openScanAudit,
  sell,
  typeCode,
  typeQuantity,
} from './support/scanning';

const discrepanciesOf = async store =>
  (await store.manager.get('/discrepancies')).items.sort((a, b) =>
    a.productName.localeCompare(b.productName),
  );

test('differences are totalled, and take a reason singly, by selection or all at once', async ({
  store,
  day,
  review,
}) => {
  const packages = await store.addPackages([
    {
      name: 'Blue Dream Flower',
      unitOfMeasure: 'gram',
      quantity: 432.4,
      unitCost: 3,
    },
    { name: 'Citrus Vape 0.5 g', unitCost: 14 },
    { name: 'Mango Gummies 100 mg', unitCost: 7.5 },
    { name: 'Mint Tincture 30 ml', unitCost: 20 },
    { name: 'Sour Diesel Pre-roll' },
  ]);
  const audit = await day.startAudit();
  for (const [index, quantity] of [430.9, 11, 8, 9, 10].entries())
    await audit.count(packages[index], quantity);
  const page = await review(audit);
  await sees(page, '−3 units · −1.5 g');
  await sees(page, '−$39.50 at cost');
  await sees(page, '+1 unit');
  await checkScreen(page, 'review-differences');
  await page.setViewportSize({ width: 390, height: 1500 });

  await press(page, 'Submit');
  await sees(page, 'Reason is required');
  await press(page, 'Note: Mango');
  await picker(dialog(page, 'Mango'), 'Reason').selectOption('damaged');
  await field(page, 'Note (optional)').fill('Melted');
  await checkScreen(page, 'review-line');
  await press(page, 'Save', 'Select');
  await page.getByRole('checkbox', { name: 'Mint' }).click();
  await picker(page, 'Set the ticked 1 to').selectOption('sample');
  await picker(page, 'Set the other 2 to').selectOption('miscount');
  await expect(picker(page, 'Set all 4 to')).toBeVisible();
  await page.reload();
  await press(page, 'Submit');

  await sees(page, '4 discrepancies are waiting for approval');
  expect(await discrepanciesOf(store)).toMatchObject([
    { delta: -1.5, reason: 'miscount' },
    { delta: 1, reason: 'miscount' },
    { delta: -2, reason: 'damaged', note: 'Melted' },
    { delta: -1, reason: 'sample' },
  ]);
  await sees(page, 'Pending');
  await checkScreen(page, 'audit-result');
  await press(page, 'Mango');
  await checkScreen(page, 'audit-result-line');
  await press(page, 'Discrepancy');
  await expect(page).toHaveURL(
    new RegExp((await discrepanciesOf(store))[2].id),
  );
});

test('sales during the audit show their arithmetic live, and can be overruled or recounted', async ({
  store,
  day,
  review,
}) => {
  const [gummies, vape, tincture] = await store.addPackages([
    { name: 'Gummies' },
    { name: 'Vape' },
    { name: 'Tincture' },
  ]);
  const audit = await day.startAudit();
  await audit.count(gummies, 8);
  await audit.count(tincture, 9);
  await audit.count(vape, 10);
  const page = await review(audit, store.associate);
  await Promise.all([
    sell(store, gummies, 2),
    sell(store, vape, 3),
    sell(store, tincture, 1),
  ]);
  await sees(page, '3 packages changed during the audit');
  await sees(page, 'Gummies: Counted 8 − 2 sold = 6');
  await checkScreen(page, 'review-changed');

  await press(
    page,
    'These had already left the shelf: Gummies',
    'Recount: Tincture',
  );
  await expect(inHand(page)).toContainText('Tincture');
  await typeQuantity(page, '9');
  await press(page, 'Finish');
  await sees(page, 'No differences');
  await press(page, 'Submit');
  await expect(page).not.toHaveURL(/review|scan/);
  await sees(page, 'No differences were found');
  await press(page, 'Back');
  await expect(heading(page, 'Audits')).toBeVisible();
});

test('uncounted, misplaced and unmatched items each have their action', async ({
  store,
  day,
  review,
}) => {
  const [gone, stray, relabelled, split] = await store.addPackages([
    { name: 'Brownie' },
    { name: 'Stray Vape', roomId: store.floor.id },
    { name: 'Tincture', quantity: 2 },
    { name: 'Pre-roll', quantity: 100, alsoInRoomIds: [store.floor.id] },
  ]);
  const audit = await day.startAudit();
  await audit.count(stray, 10);
  await audit.count(split, 80);
  await audit.scan('LABEL-9', { times: 2 });
  const page = await review(audit);
  await sees(page, 'Partly counted: 80 so far. It is also kept in Floor.');
  await checkScreen(page, 'review-leftovers');
  await page.setViewportSize({ width: 390, height: 1500 });

  await press(page, 'Move to Vault', 'Missing: Brownie');
  await picker(page, 'Reason').selectOption('theft');
  await press(page, 'Link to a package');
  await page.getByRole('checkbox', { name: 'Tincture' }).click();
  await press(page, 'Finish', 'Submit');
  await pick(page, 'Skip them and submit');
  await sees(page, '3 of 4 counted: a partial audit');
  expect(await audit.deltas()).toEqual({ [gone.id]: -10 });
  expect((await audit.line(relabelled)).countedQty).toBe(2);
  expect((await store.manager.get(`/packages/${stray.id}`)).roomId).toBe(
    store.vault.id,
  );
  await press(page, 'Back');
  await sees(page, 'Partial, 3 of 4 · 1 difference');
});

test('offline, Review takes decisions and says why it cannot submit', async ({
  store,
  day,
  review,
}) => {
  await store.addPackages([{}, {}]);
  const audit = await day.startAudit();
  const page = await review(audit);
  await page.context().setOffline(true);
  await expect(button(page, 'Submit')).toBeDisabled();
  await press(page, 'Skip all', 'Undo');
  await sees(page, '1 not counted');
  await press(page, 'Undo');
  await sees(page, '2 not counted');
  await press(page, 'All missing', 'Mark missing');
  await picker(page, 'Set all 2 to').selectOption('other');
  await checkScreen(page, 'review-offline');
  await page.context().setOffline(false);
  await press(page, 'Submit');
  await sees(page, '2 discrepancies are waiting');
});

test('two people count at once, settle their conflict, and a late count is kept', async ({
  store,
  day,
  openAs,
}) => {
  const [shared, late] = await store.addPackages([
    { name: 'Gummies', quantity: 50 },
    { name: 'Vape' },
  ]);
  const audit = await day.startAudit();
  const lead = await openScanAudit(await openAs(store.manager), audit);
  const helper = await openScanAudit(await openAs(store.associate), audit);
  for (const [page, quantity] of [
    [lead, '30'],
    [helper, '20'],
  ]) {
    await typeCode(page, shared.tag);
    await typeQuantity(page, quantity);
  }
  await press(lead, 'Finish');
  await sees(lead, 'Test manager counted 30; Test associate counted 20');
  await sees(lead, 'Test associate has not finished counting');
  await checkScreen(lead, 'review-team');

  await helper.context().setOffline(true);
  await typeCode(helper, late.tag);
  await expect(inHand(helper)).toContainText('Vape');
  await typeQuantity(helper, '9');
  await press(lead, 'Add to 50', 'Skip all', 'Submit', 'Submit anyway');
  await sees(lead, '1 of 2 counted: a partial audit');

  await helper.context().setOffline(false);
  await press(lead, 'Late counts in Vault');
  await sees(lead, 'Counted 9, expected 10 · Test associate');
  await picker(lead, 'Reason').selectOption('miscount');
  await press(lead, 'Submit');
  await sees(lead, '1 discrepancy is waiting');
});

test('a sale between two scans asks which came first, and a short SKU count asks for tags', async ({
  store,
  day,
  review,
}) => {
  const [gummies, six] = await store.addPackages([
    { name: 'Gummies' },
    { name: 'Vape', quantity: 6 },
  ]);
  await store.addPackage({ productId: six.productId, quantity: 4 });
  const audit = await day.startAudit();
  await audit.scan(six.sku, { times: 9 });
  await audit.scan(gummies.sku, { times: 5 });
  await day.sell(gummies, 1);
  await audit.scan(gummies.sku, { times: 4 });
  const page = await review(audit);
  await sees(page, 'SKU scans found 9 of 10');
  await checkScreen(page, 'review-questions');
  await press(page, 'Not counted first');
  await sees(page, 'Counted 9, expected 9');
});
