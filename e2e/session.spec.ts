import { randomUUID } from 'node:crypto';

import { addTestStore, createTestOrganization } from '../server/test/testStore';
import { button, checkScreen, expect, signIn, test } from './support/fixtures';
import { sees } from './support/review';
import { startAudit } from './support/scanning';

const heading = (page, name) =>
  page.getByRole('heading', { name, exact: true });

test('Sign in shows its errors inline, then leads through the Location Picker to Home', async ({
  store,
  newDevice,
}) => {
  await addTestStore(store, 'North');
  const page = await newDevice();
  await signIn(page, store.admin.user.email, 'not-the-password');
  await sees(page, 'Wrong email or password');
  await checkScreen(page, 'sign-in');

  await page.context().setOffline(true);
  await signIn(page, store.admin.user.email);
  await sees(page, 'No connection');

  await page.context().setOffline(false);
  await signIn(page, store.admin.user.email);
  await expect(button(page, /^Main/)).toBeVisible();
  await checkScreen(page, 'location-picker');
  await button(page, /^North/).click();
  await expect(heading(page, 'North')).toBeVisible();
  await expect(page).toHaveURL('/');
  await page.reload();
  await expect(heading(page, 'North')).toBeVisible();
});

test('an admin with no locations is offered one', async ({
  server,
  newDevice,
}) => {
  const { admin } = await createTestOrganization(server);
  const page = await newDevice();
  await signIn(page, admin.user.email);
  await expect(button(page, 'Create location')).toBeVisible();
  await checkScreen(page, 'location-picker-empty');
});

test('losing a location leaves it at once', async ({ store, openAs }) => {
  const page = await openAs(store.associate);
  const setLocations = locationIds =>
    store.admin.patch(`/users/${store.associate.user.id}`, { locationIds });
  await setLocations([]);
  await sees(page, 'Ask your admin to add you');

  await setLocations([store.locationId]);
  await page.reload();
  await expect(button(page, /^Main/)).toBeVisible();
});

test('signing out in one tab signs out the other', async ({
  store,
  openAs,
}) => {
  const page = await openAs(store.associate);
  const tab = await page.context().newPage();
  await tab.goto('/settings');
  await expect(button(tab, 'Sign out')).toBeVisible();
  await page.context().setOffline(true);
  await button(tab, 'Sign out').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
});

test('a slow call shows a spinner, then Retry after 15 seconds', async ({
  store,
  openAs,
}) => {
  const page = await openAs(store.admin);
  await page.route('**/api/users*', () => {});
  await page.goto('/admin/users');
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await expect(button(page, 'Retry')).toBeHidden();
  await expect(button(page, 'Retry')).toBeVisible({ timeout: 30_000 });
  await checkScreen(page, 'slow-call');

  await page.unroute('**/api/users*');
  await button(page, 'Retry').click();
  await expect(button(page, 'Test associate')).toBeVisible();
});

test('Home counts follow live, and notifications follow the toggle', async ({
  store,
  openAs,
}) => {
  async function submitShortCounts(...names) {
    const packages = await store.addPackages(names.map(name => ({ name })));
    const { id } = await startAudit(store);
    await store.associate.post(`/audits/${id}/counts`, {
      counts: packages.map(({ tag }) => ({
        id: randomUUID(),
        code: tag,
        quantity: 8,
        countedAt: new Date().toISOString(),
      })),
    });
    await store.associate.post(`/audits/${id}/submit`, {
      reasons: packages.map(pkg => ({ packageId: pkg.id, reason: 'miscount' })),
      uncounted: 'skip',
    });
  }
  const page = await openAs(store.manager, {
    serviceWorkers: 'allow',
    permissions: ['notifications'],
  });
  const shown = () =>
    page.evaluate(async () => {
      const notifications = await (
        await navigator.serviceWorker.ready
      ).getNotifications();
      return notifications.map(({ title, body }) => `${title}: ${body}`);
    });

  await expect(button(page, 'Sync: Up to date')).toBeVisible();
  await submitShortCounts('Gummies');
  await expect(button(page, /^Approvals/)).toContainText('1');
  // Longer than notifications are held back for grouping.
  await page.waitForTimeout(2500);
  expect(await shown()).toEqual([]);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await expect
    .poll(async () => (await store.manager.get('/me')).user.pushToken)
    .toBe('local');
  await submitShortCounts('Mints', 'Mints');
  await expect
    .poll(shown)
    .toEqual([
      'Approvals waiting: Mints, counted by Test associate (and 1 more)',
    ]);
});
