import { button, checkScreen, expect } from './support/fixtures';
import { field, picker, press, tab } from './support/forms';
import { sees, test } from './support/review';
import { codeField, inHand, typeCode, typeQuantity } from './support/scanning';

const daysAgo = days => new Date(Date.now() - days * 86_400_000).toISOString();

const expectAudit = (store, fields) =>
  expect
    .poll(async () => (await store.manager.get('/audits')).items)
    .toContainEqual(expect.objectContaining(fields));

test('audits of a location, a category in a room and chosen packages start offline', async ({
  store,
  openAs,
}) => {
  const [, , vape] = await store.addPackages([
    { name: 'Gummies' },
    { category: 'Flower' },
    { name: 'Vape', roomId: store.floor.id },
  ]);
  const page = await openAs(store.associate);
  await tab(page, 'Audits').click();
  await sees(page, 'No audits yet');
  await checkScreen(page, 'audits-empty');
  await page.context().setOffline(true);
  async function startAndLeave() {
    await press(page, 'Start');
    await expect(codeField(page)).toBeVisible();
    await press(page, 'Back');
  }

  await press(page, 'New audit');
  await sees(page, '3 packages to count');
  await startAndLeave();

  await press(page, 'New audit');
  await sees(page, 'Already being counted');
  await checkScreen(page, 'new-audit');
  await picker(page, 'Room').selectOption({ label: 'Vault' });
  await picker(page, 'Category').selectOption('Edibles');
  await sees(page, '1 package to count');
  await startAndLeave();

  await press(page, 'New audit', 'Packages');
  await page.getByRole('checkbox', { name: 'Vape' }).click();
  await press(page, 'Done');
  await startAndLeave();

  await expect(button(page, 'Edibles in Vault')).toContainText(
    '0 of 1 counted',
  );
  await page.context().setOffline(false);
  await expectAudit(store, { kind: 'location' });
  await expectAudit(store, {
    kind: 'category',
    category: 'Edibles',
    roomId: store.vault.id,
  });
  await expectAudit(store, { kind: 'recount', packageIds: [vape.id] });
});

test('a blind audit keeps Review shut until the counter finishes, and marks what they then change', async ({
  store,
  openAs,
}) => {
  const pkg = await store.addPackage({ name: 'Gummies' });
  const page = await openAs(store.associate);
  await page.goto('/audits/new');
  await page.getByRole('switch', { name: 'Blind count' }).click();
  await press(page, 'Start');
  await typeCode(page, pkg.tag);
  await typeQuantity(page, '8');
  await sees(page, '1 of 1');
  await page.goto(page.url().replace('/scan', '/review'));
  await sees(page, 'This is a blind count');
  await press(page, 'Finish and review', 'Gummies', 'Recount');
  await expect(inHand(page)).toContainText('Gummies');
  await typeQuantity(page, '10');
  await press(page, 'Finish', 'Submit');
  await sees(page, 'Completed');
  await sees(page, 'Edited after finish');
});

test('an abandoned audit stays on record, and lines of a finished one can be recounted', async ({
  store,
  day,
  review,
}) => {
  const [gummies, vape, tincture] = await store.addPackages([
    { name: 'Gummies' },
    { name: 'Vape' },
    { name: 'Tincture' },
  ]);
  const finished = await day.startAudit();
  await finished.count(gummies, 8);
  await finished.count(vape, 10);
  await finished.submitExplained({ uncounted: 'skip' });
  const unwanted = await day.startAudit({ roomId: null });
  await unwanted.count(tincture, 3);
  await day.startAudit({ roomId: null, category: 'Edibles', blind: true });

  const page = await review(unwanted);
  await press(page, 'Abandon audit');
  await field(page, 'Why (optional)').fill('Started by mistake');
  await press(page, 'Abandon$');
  await sees(page, /^Abandoned$/);
  await expect(button(page, 'Tincture')).toContainText('3');
  await checkScreen(page, 'audit-abandoned');
  await press(page, 'Back');
  await expect(button(page, 'Whole location')).toContainText('Abandoned');
  await checkScreen(page, 'audits');

  await press(page, 'Vault', 'Recount');
  await page.getByRole('checkbox', { name: 'Tincture' }).click();
  await press(page, 'Recount 2 packages');
  await sees(page, '0 of 2');
  await expectAudit(store, {
    kind: 'recount',
    packageIds: [gummies.id, tincture.id],
  });
});

test('Home shows what is overdue, and one tap counts the packages most due', async ({
  store,
  openAs,
}) => {
  const [old, never, aging] = await store.addPackages([
    { name: 'Mango Gummies 100 mg', lastCountedAt: daysAgo(45), unitCost: 40 },
    { name: 'Citrus Vape 0.5 g', unitCost: 1 },
    { name: 'Mint Tincture 30 ml', lastCountedAt: daysAgo(10) },
    { name: 'Sour Diesel Pre-roll', lastCountedAt: daysAgo(0) },
  ]);
  const page = await openAs(store.admin);
  await sees(page, '2 of 4 counted in the last 30 days');
  await checkScreen(page, 'home-due');
  await press(page, '2 packages overdue');
  await expect(button(page, 'Citrus')).toContainText('Never counted');
  await checkScreen(page, 'due');
  await press(page, 'Count everything every');
  await page.getByRole('textbox', { name: /^Count/ }).fill('7');
  await press(page, 'Save');
  await sees(page, '1 of 4 counted in the last 7 days');

  await press(page, 'Back', 'Count the 3 packages most due');
  await expectAudit(store, {
    kind: 'cycle',
    packageIds: expect.arrayContaining([old.id, never.id, aging.id]),
  });
  for (const pkg of [old, never, aging]) {
    await typeCode(page, pkg.tag);
    await expect(inHand(page)).toContainText(pkg.productName);
    await press(page, 'Matches');
  }
  await press(page, 'Finish', 'Submit');
  await expect(page).not.toHaveURL(/review|scan/);
  await sees(page, 'Completed');
  await press(page, 'Back');
  await sees(page, 'Nothing is overdue');
});
