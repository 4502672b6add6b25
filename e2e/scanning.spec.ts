import { formatRetailId } from '@dispensary/domain';

import { newTag } from '../server/test/testStore';
import { button, checkScreen, DESK, expect } from './support/fixtures';
import { sees } from './support/review';
import {
  auditLine,
  codeField,
  countingTest as test,
  inHand,
  quantityField,
  scanWithKeyboard,
  typeCode,
  typeQuantity,
} from './support/scanning';

test('acceptance check 7: an unknown code shows a toast and adds an unmatched line', async ({
  begin,
}) => {
  const { page, saved } = await begin([{}]);
  await typeCode(page, 'NOPE-123');
  await sees(page, 'Not found at this location');
  await expect(auditLine(page, 'NOPE-123')).toContainText('Unmatched');
  await saved({ 'NOPE-123': 1 });
});

test('a matching shelf takes one tap, a second scan finds the same line, and undo takes it back', async ({
  begin,
}) => {
  const {
    page,
    packages: [pkg],
    saved,
  } = await begin([{ name: 'Gummies' }, {}]);
  await scanWithKeyboard(page, [pkg.tag]);
  await expect(auditLine(page, 'Gummies')).toContainText('Needs count');
  await sees(page, '0 of 2 counted');
  await button(page, 'Matches').click();
  await sees(page, '1 of 2 counted');

  await scanWithKeyboard(page, [pkg.tag]);
  await sees(page, 'Already scanned');
  await expect(auditLine(page, 'Gummies')).toHaveCount(1);
  await button(page, 'One fewer').click();
  await saved({ [pkg.id]: 9 });
  await button(page, 'Undo').click();
  await saved({ [pkg.id]: 10 });
  await button(page, 'Undo').click();
  await saved({});
});

test('a keyboard scanner at 20 codes a second loses none, offline too', async ({
  begin,
}) => {
  const {
    page,
    packages: [a, b],
    saved,
  } = await begin([{ sku: 'GUM 10' }, { barcodes: ['050000463916'] }]);
  const codes = Array(10)
    .fill(['GUM 10', '0050000463916', ']C10100050000463916'])
    .flat();
  await scanWithKeyboard(page, codes);
  await page.context().setOffline(true);
  await codeField(page).focus();
  await scanWithKeyboard(page, codes);
  await expect(quantityField(page)).toHaveValue('40');
  await expect(codeField(page)).toHaveValue('');
  await page.context().setOffline(false);
  await saved({ [a.id]: 20, [b.id]: 40 });
});

test('a scan never lands in a focused quantity field, and saves what was typed there', async ({
  begin,
}) => {
  const {
    page,
    packages: [a, b, c],
    saved,
  } = await begin([{}, { name: 'Second' }, { sku: '4207' }], {
    viewport: DESK,
  });
  await scanWithKeyboard(page, [a.tag]);
  await expect(quantityField(page)).toBeFocused();
  await page.keyboard.type('12', { delay: 250 });
  await scanWithKeyboard(page, [b.tag]);
  await expect(inHand(page)).toContainText('Second');
  await expect(quantityField(page)).toBeFocused();
  await scanWithKeyboard(page, ['4207']);
  await saved({ [a.id]: 12, [c.id]: 1 });
});

test('a bad quantity is explained, kept for correction and holds up Finish', async ({
  begin,
}) => {
  const {
    page,
    packages: [pkg],
    saved,
  } = await begin([{}]);
  await typeCode(page, pkg.tag);
  await typeQuantity(page, '-1');
  await expect(inHand(page)).toContainText('The quantity cannot be negative');
  await quantityField(page).fill('1.5');
  await button(page, 'Finish').click();
  await expect(inHand(page)).toContainText('must be a whole number of units');
  await expect(quantityField(page)).toHaveValue('1.5');
  await saved({});
});

test('a typed count stays with its own line when another is tapped', async ({
  begin,
}) => {
  const {
    page,
    packages: [a],
    saved,
  } = await begin([{}, { name: 'Second' }]);
  await typeCode(page, a.tag);
  await quantityField(page).fill('7');
  await auditLine(page, 'Second').click();
  await expect(inHand(page)).toContainText('Second');
  await expect(quantityField(page)).toHaveValue('');
  await saved({ [a.id]: 7 });
});

test('weighed stock takes a tare and a decimal comma', async ({ begin }) => {
  const flower = { unitOfMeasure: 'gram', quantity: 440 };
  const {
    page,
    packages: [jar, tub],
    saved,
  } = await begin([
    { ...flower, sku: 'BULK-1' },
    { ...flower, tare: 50 },
  ]);
  await scanWithKeyboard(page, ['BULK-1']);
  await expect(page.getByRole('group', { name: 'Keypad' })).toBeVisible();
  await quantityField(page, 'Tare').fill('180');
  await quantityField(page, 'Weight').fill('612,40');
  await expect(inHand(page)).toContainText('Net 432.4 g');
  await checkScreen(page, 'scan-audit-weigh');
  await button(page, 'Save').click();

  await typeCode(page, tub.tag);
  await expect(quantityField(page, 'Tare')).toHaveValue('50');
  await typeQuantity(page, '490', 'Weight');
  await saved({ [jar.id]: 432.4, [tub.id]: 440 });
});

test('the last digits or part of a name stand in for a damaged label', async ({
  begin,
}) => {
  const {
    page,
    packages: [pkg],
  } = await begin([{ name: 'Gummies' }, { name: 'Sour Diesel' }]);
  const suggestions = page.getByRole('group', { name: 'Suggestions' });
  await codeField(page).fill(pkg.tag.slice(-5));
  await expect(button(suggestions, 'Gummies')).toBeVisible();
  await checkScreen(page, 'scan-audit-suggestions');
  await button(suggestions, 'Gummies').click();
  await expect(inHand(page)).toContainText('Gummies');
  await codeField(page).fill('diesel');
  await button(suggestions, 'Sour Diesel').click();
  await expect(inHand(page)).toContainText('Sour Diesel');
});

test('a SKU scan on top of a typed total asks first', async ({ begin }) => {
  const {
    page,
    packages: [pkg],
    saved,
  } = await begin([{ sku: 'GUM-10' }]);
  await typeCode(page, pkg.tag);
  await typeQuantity(page, '8');
  await scanWithKeyboard(page, ['GUM-10']);
  await button(page, 'Don’t add').click();
  await expect(quantityField(page)).toHaveValue('8');
  await scanWithKeyboard(page, ['GUM-10', 'GUM-10']);
  await button(page, 'Add 2').click();
  await saved({ [pkg.id]: 10 });
});

test('SKU scans that add up verify every package of the product', async ({
  begin,
  store,
}) => {
  const first = await store.addPackage({ sku: 'GUM-10', quantity: 3 });
  const { page } = await begin([{ productId: first.productId, quantity: 2 }]);
  await scanWithKeyboard(page, Array(4).fill('GUM-10'));
  await expect(quantityField(page)).toHaveValue('4');
  await expect(inHand(page)).toContainText('count each by its tag');
  await sees(page, '0 of 2 counted');
  await button(page, 'One more').click();
  await sees(page, '2 of 2 counted');
  await expect(auditLine(page, 'Counted by SKU')).toHaveCount(2);
});

test('a Retail ID that two packages could hold asks which', async ({
  begin,
}) => {
  const tag = newTag();
  const {
    page,
    packages: [, second],
    saved,
  } = await begin([{ sourceTags: [tag] }, { sourceTags: [tag] }]);
  await scanWithKeyboard(
    page,
    [1, 2, 2].map(index => formatRetailId({ tag, index })),
  );
  await expect(button(page, 'Discard 3 scans')).toBeVisible();
  await checkScreen(page, 'scan-audit-question');
  await button(
    page.getByRole('group', { name: 'Question' }),
    second.tag,
  ).click();
  await saved({ [second.id]: 2 });
});

test('a package kept in two rooms is counted in each, and a stray one is flagged', async ({
  begin,
  store,
}) => {
  const {
    page,
    packages: [split, stray],
    saved,
  } = await begin([
    { quantity: 100, alsoInRoomIds: [store.floor.id] },
    { roomId: store.floor.id },
  ]);
  await typeCode(page, split.tag);
  await typeQuantity(page, '80');
  await expect(inHand(page)).toContainText('Count it in Floor too');
  await page.getByRole('radio', { name: 'Floor' }).click();
  await typeQuantity(page, '20');
  await expect(inHand(page)).toContainText('Matched');
  await typeCode(page, stray.tag);
  await expect(inHand(page)).toContainText('The book has it in Floor');
  await saved({ [split.id]: 100 });
});
