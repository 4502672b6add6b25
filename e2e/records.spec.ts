import readWorkbook from 'read-excel-file/node';

import { approvedAdjustment } from '../server/test/testRegulator';
import { download } from './support/files';
import { button, checkScreen, expect, test } from './support/fixtures';
import { field, press } from './support/forms';
import { sees } from './support/review';

test('every record downloads as a PDF and as a workbook', async ({
  store,
  openAs,
}) => {
  const { tag, auditId, packageId } = await approvedAdjustment(store);
  const page = await openAs(store.manager);
  async function expectRecord(label) {
    const pdf = await download(page, `${label} as PDF`);
    expect([pdf.name.slice(-4), pdf.bytes.toString('latin1', 0, 4)]).toEqual([
      '.pdf',
      '%PDF',
    ]);
    const { bytes } = await download(page, `${label} as Excel`);
    expect(JSON.stringify(await readWorkbook(bytes))).toContain(tag);
  }

  await press(page, 'Records');
  await checkScreen(page, 'records');
  for (const label of [
    'Shelf, book and regulator',
    'Stock on a date',
    'Adjustment log',
  ])
    await expectRecord(label);
  await field(page, 'Day').fill('2027-02-30');
  await expect(button(page, 'Stock on a date as PDF')).toBeDisabled();

  await page.goto(`/audits/${auditId}`);
  await expectRecord('Audit report');
  await page.goto(`/stock/${packageId}`);
  await expectRecord('Package history');
  await page.context().setOffline(true);
  await expect(button(page, 'Package history as PDF')).toBeDisabled();
});

test('Insights keeps grams and units apart, and each figure opens its rows', async ({
  store,
  openAs,
}) => {
  const page = await openAs(store.manager);
  await press(page, 'Insights');
  await sees(page, 'Nothing counted in this period');

  const [gummies, flower] = await store.addPackages([
    { name: 'Mango Gummies', unitCost: 8 },
    { name: 'Blue Dream', unitOfMeasure: 'gram', unitCost: 4 },
  ]);
  await approvedAdjustment(store, { item: gummies, reason: 'damaged' });
  const { id } = await approvedAdjustment(store, {
    item: flower,
    counted: 6.5,
    reason: 'sample',
  });
  await expect(button(page, /^Lost at cost.*\$30/)).toBeVisible();
  await expect(button(page, /^Losses.*2 units.*3\.5 g/)).toBeVisible();
  await checkScreen(page, 'insights');

  await press(page, 'Count accuracy');
  await expect(button(page, /0 of 1 matched/)).toHaveCount(2);
  await checkScreen(page, 'accuracy');
  await press(page, 'Back', 'Sample');
  await sees(page, 'Total lost');
  await expect(button(page, /^Mango Gummies/)).toHaveCount(0);
  await checkScreen(page, 'losses');
  await press(page, 'Blue Dream');
  await expect(page).toHaveURL(new RegExp(id));
});

test('Losses opens on the total that Insights shows, not on an earlier one', async ({
  store,
  openAs,
}) => {
  const [first, second] = await store.addPackages([{}, {}]);
  await approvedAdjustment(store, { item: first });
  const page = await openAs(store.manager);
  const lossesRead = () => page.waitForResponse(/\/losses/);
  await Promise.all([lossesRead(), press(page, 'Insights')]);
  await Promise.all([
    lossesRead(),
    approvedAdjustment(store, { item: second }),
  ]);
  await expect(button(page, /^Losses.*4 units/)).toBeVisible();

  await page.route('**/api/**', route => route.abort());
  await button(page, /^Losses/).click();
  await expect(page.getByText('Total lost').locator('..')).toContainText(
    '4 units',
  );
});
