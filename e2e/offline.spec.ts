import { expireSessionsOf } from '../simulation/support/sessions';
import { code128 } from './support/camera';
import { button, checkScreen, expect, signIn } from './support/fixtures';
import { openLink } from './support/link';
import { sees } from './support/review';
import {
  auditLine,
  cameraTest,
  codeField,
  expectCounts,
  inHand,
  openScanAudit,
  startAudit,
  typeCode,
  typeQuantity,
  WITH_CAMERA,
} from './support/scanning';

const test = cameraTest.extend({
  link: async ({ server }, use) => {
    const link = await openLink(server.url);
    await use(link);
    link.close();
  },

  packages: async ({ store }, use) =>
    use(await store.addPackages([{ name: 'Gummies' }, { name: 'Mints' }])),

  /** The associate's phone, once it holds the app's files and the stock. */
  phone: async ({ store, openAs, link, packages: _packages }, use) => {
    const page = await openAs(store.associate, {
      baseURL: link.url,
      serviceWorkers: 'allow',
      ...WITH_CAMERA,
    });
    await expect(button(page, 'Sync: Up to date')).toBeVisible();
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await use(page);
  },

  airplaneMode: ({ phone, link }, use) =>
    use(async isOn => {
      if (isOn) link.cut();
      else link.mend();
      await phone.context().setOffline(isOn);
      await expect(offlineBanner(phone)).toBeVisible({ visible: isOn });
    }),
});

test.beforeEach(({ film }) => film([{ barcodes: [], seconds: 1 }]));

const offlineBanner = page =>
  page.getByRole('status').filter({ hasText: 'Offline.' });

async function count(page, pkg, quantity) {
  await typeCode(page, pkg.tag);
  await expect(inHand(page)).toContainText(pkg.productName);
  await typeQuantity(page, String(quantity));
  await expectLine(page, pkg, quantity);
}

const expectLine = (page, pkg, quantity) =>
  expect(
    auditLine(page, pkg.productName).getByText(String(quantity), {
      exact: true,
    }),
  ).toBeVisible();

async function signInAgain(page, person) {
  await signIn(page, person.user.email);
  await button(page, /^Main/).click();
}

test('acceptance check 10: a count made in airplane mode syncs on reconnecting', async ({
  phone,
  airplaneMode,
  store,
  packages: [pkg],
}) => {
  const audit = await startAudit(store);
  await openScanAudit(phone, audit);
  await airplaneMode(true);
  await count(phone, pkg, 8);
  await checkScreen(phone, 'offline-scan');

  await button(phone, 'Finish').click();
  await expect(button(phone, 'Submit')).toBeDisabled();
  await sees(phone, 'This needs a connection');
  await expectCounts(store, audit, {});

  await airplaneMode(false);
  await expectCounts(store, audit, { [pkg.id]: 8 });
});

test('acceptance check 10: with reloads while offline, from starting the audit to reading a tag by camera', async ({
  phone,
  airplaneMode,
  store,
  film,
  packages: [pkg, other],
}) => {
  await film([{ barcodes: [code128(pkg.tag)], seconds: 1 }]);
  await airplaneMode(true);
  const devTools = await phone.context().newCDPSession(phone);
  await devTools.send('Network.clearBrowserCache');
  await phone.reload();

  await phone.getByRole('tab', { name: 'Audits' }).click();
  await button(phone, 'New audit').first().click();
  await button(phone, /^Start$/).click();
  await expect(inHand(phone)).toContainText('Gummies');
  await typeQuantity(phone, '8');
  await expectLine(phone, pkg, 8);

  await phone.context().clearPermissions();
  await phone.reload();
  await expectLine(phone, pkg, 8);
  await count(phone, other, 7);
  const fonts = await phone.evaluate(() =>
    [...document.fonts].map(font => font.status),
  );
  expect(fonts).toContain('loaded');
  expect(fonts).not.toContain('error');

  await airplaneMode(false);
  await expect(button(phone, 'Sync: Up to date')).toBeVisible();
  const { items: audits } = await store.manager.get('/audits');
  expect(audits).toMatchObject([{ createdBy: store.associate.user.id }]);
  await expectCounts(store, audits[0], { [pkg.id]: 8, [other.id]: 7 });
});

test('acceptance check 10: with an expired token, and another person using the phone meanwhile', async ({
  phone,
  airplaneMode,
  store,
  server,
  packages: [pkg],
}) => {
  const audit = await startAudit(store);
  await openScanAudit(phone, audit);
  await airplaneMode(true);
  await count(phone, pkg, 8);
  await expireSessionsOf(server, store.associate);
  await airplaneMode(false);
  await sees(phone, 'Your session has ended');
  await checkScreen(phone, 'session-ended');

  await signInAgain(phone, store.manager);
  await expect(button(phone, 'Sync: Up to date')).toBeVisible();
  await expectCounts(store, audit, {});
  await phone.getByRole('tab', { name: 'Settings' }).click();
  await button(phone, 'Sign out').click();

  await signInAgain(phone, store.associate);
  await expectCounts(store, audit, { [pkg.id]: 8 });
  const { items } = await store.manager.get(`/audits/${audit.id}/counts`);
  expect(new Set(items.map(entry => entry.countedBy))).toEqual(
    new Set([store.associate.user.id]),
  );
});

test('Wi-Fi that does not reach the server counts as offline, and recovers unprompted', async ({
  phone,
  link,
  store,
  packages: [pkg],
}) => {
  const audit = await startAudit(store);
  await openScanAudit(phone, audit);
  await expect(button(phone, 'Sync: Up to date')).toBeVisible();
  link.cut();
  await count(phone, pkg, 8);
  await expect(offlineBanner(phone)).toBeVisible();

  await button(phone, 'Sync: Working offline').click();
  await expect(phone.getByText(/^Count of 8/)).toBeVisible();
  await checkScreen(phone, 'sync-waiting');
  link.mend();
  await expect(phone.getByText('Nothing is waiting to be sent')).toBeVisible({
    timeout: 30_000,
  });
  await expectCounts(store, audit, { [pkg.id]: 8 });
});

test('two offline tabs show each other’s counts, and one sends both', async ({
  phone,
  airplaneMode,
  store,
  packages: [pkg, other],
}) => {
  const audit = await startAudit(store);
  await openScanAudit(phone, audit);
  const tab = await openScanAudit(await phone.context().newPage(), audit);
  await airplaneMode(true);
  await count(phone, pkg, 8);
  await count(tab, other, 7);
  await expectLine(tab, pkg, 8);
  await expectLine(phone, other, 7);

  await tab.close();
  await airplaneMode(false);
  await expectCounts(store, audit, { [pkg.id]: 8, [other.id]: 7 });
});

test('full storage is reported at the scan that was not saved', async ({
  phone,
  store,
  packages: [pkg, other],
}) => {
  await openScanAudit(phone, await startAudit(store));
  await count(phone, pkg, 8);
  await phone.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException(
        'The quota has been exceeded',
        'QuotaExceededError',
      );
    };
  });
  await typeCode(phone, other.sku);
  await expect(
    phone
      .getByRole('alert')
      .filter({ hasText: 'Your last change was not saved' }),
  ).toBeVisible();
  await sees(phone, '1 of 2 counted');
  await expect(codeField(phone)).toBeEditable();
  await checkScreen(phone, 'storage-full');
});

test('refused work is shown with the server’s message, to retry or discard', async ({
  store,
  openAs,
  packages: [pkg, other],
}) => {
  const audit = await startAudit(store);
  const page = await openScanAudit(await openAs(store.associate), audit);
  await typeCode(page, pkg.sku);
  await expectCounts(store, audit, { [pkg.id]: 1 });
  await page.route('**/counts', route =>
    route.fulfill({
      status: 409,
      json: { code: 'conflict', message: 'Main is closed for the day' },
    }),
  );
  await typeCode(page, pkg.sku);
  await typeCode(page, other.sku);

  await button(page, 'Sync: Needs attention').click();
  await expect(page.getByText('Main is closed for the day')).toHaveCount(2);
  await checkScreen(page, 'sync-refused');
  await page.unroute('**/counts');
  await button(page, `Discard: Scan of ${other.sku}`).click();
  await button(page.getByRole('alertdialog'), 'Discard').click();
  await button(page, `Retry: Scan of ${pkg.sku}`).click();
  await sees(page, 'Nothing is waiting to be sent');
  await expectCounts(store, audit, { [pkg.id]: 2 });

  const request = page.waitForRequest('**/api/sync*');
  await button(page, 'Sync now').click();
  const token = (await request).headers().authorization.replace('Bearer ', '');
  await button(page, /^Log$/).click();
  await checkScreen(page, 'log');
  const download = page.waitForEvent('download');
  await button(page, 'Share log').click();
  const log = (
    await (await (await download).createReadStream()).toArray()
  ).join('');
  expect(log).toContain('Main is closed for the day');
  expect(log).not.toContain(token);
});
