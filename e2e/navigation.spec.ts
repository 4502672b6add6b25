import { button, expect, test } from './support/fixtures';
import { dialog, field, fill, heading, press, tab } from './support/forms';
import { startAudit } from './support/scanning';

test('every screen has a URL that survives a reload, with a way back', async ({
  store,
  openAs,
}) => {
  const page = await openAs(store.admin);
  await press(page, 'Admin', 'Users');
  await expect(page).toHaveURL('/admin/users');
  await expect(page).toHaveTitle('Users · Dispensary Inventory');
  await page.goBack();
  await expect(heading(page, 'Admin')).toBeVisible();
  await page.goForward();
  await expect(heading(page, 'Users')).toBeVisible();

  await page.reload();
  await expect(heading(page, 'Users')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Admin')).toBeVisible();
  await press(page, 'Back');
  await expect(heading(page, 'Main')).toBeVisible();
  await expect(page).toHaveURL('/');

  await page.goto(`/admin/room/${store.vault.id}`);
  await expect(field(page, 'Name')).toHaveValue('Vault');
  await press(page, 'Cancel');
  await expect(heading(page, 'Main')).toBeVisible();

  await page.goto('/no/such/page');
  await expect(heading(page, 'Main')).toBeVisible();
});

test('each tab keeps its place, and pressing it again returns to its top', async ({
  store,
  openAs,
}) => {
  const page = await openAs(store.admin);
  await tab(page, 'Settings').click();
  await expect(page).toHaveURL('/settings');
  await press(page, 'Products');
  await tab(page, 'Home').click();
  await expect(page).toHaveURL('/');
  await page.goBack();
  await expect(heading(page, 'Products')).toBeVisible();
  await tab(page, 'Settings').click();
  await expect(heading(page, 'Settings')).toBeVisible();
  await expect(button(page, 'Back')).toHaveCount(0);
});

test('a form asks before typed text is lost, however it is closed', async ({
  store,
  openAs,
}) => {
  const page = await openAs(store.admin);
  await press(page, 'Admin', 'Rooms', 'Add room');
  await expect(field(page, 'Name')).toBeFocused();
  await fill(page, { Name: 'Back room' });
  for (const close of [
    () => press(page, 'Cancel'),
    () => page.keyboard.press('Escape'),
    () => page.goBack(),
  ]) {
    await close();
    await press(page, 'Keep editing');
    await expect(field(page, 'Name')).toHaveValue('Back room');
  }
  await press(page, 'Cancel', 'Discard');
  await expect(dialog(page, 'Add room')).toBeHidden();
  await expect(heading(page, 'Rooms')).toBeVisible();
  await expect(page).toHaveURL('/admin/rooms');
});

test('scrolling reaches the end of a long list', async ({ store, openAs }) => {
  await store.addPackages(
    Array.from({ length: 300 }, (_, index) => ({ name: `Lot ${index + 1}` })),
  );
  const page = await openAs(store.manager);
  for (const path of [
    '/stock',
    `/audits/${(await startAudit(store)).id}/scan`,
  ]) {
    await page.goto(path);
    await button(page, /^Lot 1 /).hover();
    await expect(async () => {
      await page.mouse.wheel(0, 5000);
      await expect(button(page, /^Lot 300 /)).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [100], timeout: 30_000 });
  }
});

test('a long list stays virtualized while another screen or tab covers it', async ({
  store,
  openAs,
}) => {
  await store.addPackages(
    Array.from({ length: 2000 }, () => ({ name: 'Listed item' })),
  );
  const page = await openAs(store.admin);
  const mountedRows = page.getByText('Listed item');
  await press(page, 'Admin', 'Packages');
  await expect(mountedRows.first()).toBeVisible();
  await button(page, /sync/i).click();
  await tab(page, 'Settings').click();
  await press(page, 'Profile', 'Cancel');
  await expect(mountedRows.first()).toBeHidden();
  expect(await mountedRows.count()).toBeLessThan(60);
});

/** The texts of the elements that so many presses of Tab reach. */
async function tabThrough(page, presses) {
  const reached = [];
  while (reached.length < presses) {
    await page.keyboard.press('Tab');
    reached.push(
      await page.evaluate(() => {
        const { ariaLabel, role, textContent } = document.activeElement;
        return ariaLabel ?? (role ? textContent : '');
      }),
    );
  }
  return reached.join('|');
}

test('Tab follows the order on screen, and never enters another tab or what a sheet covers', async ({
  store,
  openAs,
}) => {
  await store.addPackages([{ name: 'Lot B' }, { name: 'Lot C' }]);
  const page = await openAs(store.manager);
  await tab(page, 'Stock').click();
  await expect(button(page, /^Lot B/)).toBeVisible();
  await store.addPackage({ name: 'Lot A' });
  await expect(button(page, /^Lot A/)).toBeVisible();
  const inStock = await tabThrough(page, 30);
  expect(inStock.match(/Lot \w/g).slice(0, 3)).toEqual([
    'Lot A',
    'Lot B',
    'Lot C',
  ]);
  expect(inStock).not.toContain('Approvals');

  await press(page, 'Scan');
  await expect(dialog(page, 'Look up')).toBeVisible();
  const inSheet = await tabThrough(page, 12);
  expect(inSheet).toContain('Enter a code');
  expect(inSheet).not.toMatch(/Lot|Settings/);
});
