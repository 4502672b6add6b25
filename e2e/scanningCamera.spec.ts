import { formatRetailId } from '@dispensary/domain';

import { code128, qrCode, upcA } from './support/camera';
import { button, checkScreen, DESK, expect } from './support/fixtures';
import { picker } from './support/forms';
import { sees } from './support/review';
import {
  auditLine,
  cameraTest as test,
  expectCounts,
  inHand,
  openScanAudit,
  quantityField,
  startAudit,
  typeCode,
  typeQuantity,
  WITH_CAMERA,
} from './support/scanning';

const UPC = '050000463916';

const openCameras = page =>
  page.evaluate(
    () =>
      [...document.querySelectorAll('video')].filter(
        video => video.srcObject?.active,
      ).length,
  );

test('acceptance check 2: a tag read by the camera and counted as 8 makes a pending discrepancy of −2', async ({
  store,
  openAs,
  film,
}) => {
  const pkg = await store.addPackage({ name: 'Blue Dream Pre-Roll' });
  await film([{ barcodes: [code128(pkg.tag)], seconds: 1 }]);
  const page = await openAs(store.associate, WITH_CAMERA);
  await openScanAudit(page, await startAudit(store));

  await expect(inHand(page)).toContainText(/Blue Dream Pre-Roll.*Expected10/);
  await expect(quantityField(page)).toHaveValue('');
  await checkScreen(page, 'scan-audit-tag');
  await quantityField(page).click();
  await button(page.getByRole('group', { name: 'Keypad' }), '8').click();
  await button(page, 'Finish').click();
  await picker(page, 'Reason').selectOption('miscount');
  await button(page, 'Submit').click();
  await expect(button(page, /^Blue Dream.*−2.*Pending/)).toBeVisible();
  expect((await store.manager.get('/discrepancies')).items).toMatchObject([
    { status: 'pending', delta: -2, reason: 'miscount' },
  ]);
});

test('acceptance check 11: with the camera denied, the manual field works', async ({
  store,
  openAs,
}) => {
  const pkg = await store.addPackage();
  const audit = await startAudit(store);
  const page = await openScanAudit(
    await openAs(store.associate, { permissions: [] }),
    audit,
  );

  await sees(page, 'Camera access is off');
  await checkScreen(page, 'scan-audit-denied');
  await typeCode(page, pkg.tag.toLowerCase());
  await typeQuantity(page, '8');
  await expectCounts(store, audit, { [pkg.id]: 8 });
});

test('a SKU held in view for three seconds counts 1, also across a pause', async ({
  store,
  openAs,
  film,
}) => {
  const [gummies, next] = await store.addPackages([
    { name: 'Gummies', sku: 'GUM-10' },
    { name: 'Next box' },
  ]);
  const sku = code128('GUM-10');
  await film([
    { barcodes: [sku], seconds: 3 },
    { barcodes: [sku, code128(next.tag)], seconds: 5 },
  ]);
  const audit = await startAudit(store);
  const page = await openScanAudit(
    await openAs(store.associate, WITH_CAMERA),
    audit,
  );
  await expect(inHand(page)).toContainText('Next box');
  await expect(auditLine(page, 'Gummies')).toContainText('1of 10');

  await button(page, 'Pause the camera').click();
  await expect.poll(() => openCameras(page)).toBe(0);
  await film([{ barcodes: [sku, code128('STRAY-1')], seconds: 1 }]);
  await button(page, 'Scan with the camera').click();
  await expectCounts(store, audit, { [gummies.id]: 1, 'STRAY-1': 1 });
});

test('a UPC that leaves the view and comes back counts 2', async ({
  store,
  openAs,
  film,
}) => {
  const [gummies, next] = await store.addPackages([
    { barcodes: [`00${UPC}`] },
    { name: 'Next box' },
  ]);
  await film([
    { barcodes: [upcA(UPC)], seconds: 6 },
    { barcodes: [], seconds: 4 },
    { barcodes: [upcA(UPC)], seconds: 1 },
    { barcodes: [upcA(UPC), code128(next.tag)], seconds: 10 },
  ]);
  const audit = await startAudit(store);
  const page = await openScanAudit(
    await openAs(store.associate, WITH_CAMERA),
    audit,
  );
  await expect(inHand(page)).toContainText('Next box', { timeout: 40_000 });
  await expectCounts(store, audit, { [gummies.id]: 2 });
});

test('five Retail IDs in one frame count 5, and showing them again adds none', async ({
  store,
  openAs,
  film,
}) => {
  const pkg = await store.addPackage();
  const barcodes = [1, 2, 3, 4, 5].map(index =>
    qrCode(formatRetailId({ tag: pkg.tag, index })),
  );
  await film([
    { barcodes, seconds: 4 },
    { barcodes: [], seconds: 3 },
  ]);
  const audit = await startAudit(store);
  const page = await openScanAudit(
    await openAs(store.associate, WITH_CAMERA),
    audit,
  );
  await expect(quantityField(page)).toHaveValue('5');
  await expect(page.getByText('Already scanned')).toBeVisible({
    timeout: 40_000,
  });
  await expect(quantityField(page)).toHaveValue('5');
  await expectCounts(store, audit, { [pkg.id]: 5 });
});

test('a box that shows its UPC beside its Retail ID is one unit', async ({
  store,
  openAs,
  film,
}) => {
  const pkg = await store.addPackage({ barcodes: [UPC] });
  const box = [upcA(UPC), qrCode(formatRetailId({ tag: pkg.tag, index: 1 }))];
  await film([{ barcodes: box, seconds: 1 }]);
  const audit = await startAudit(store);
  const page = await openScanAudit(
    await openAs(store.associate, WITH_CAMERA),
    audit,
  );
  await expectCounts(store, audit, { [pkg.id]: 1 });
  await expect(quantityField(page)).toHaveValue('1');
});

test('the camera stops while its screen is hidden', async ({
  store,
  openAs,
}) => {
  const page = await openAs(store.associate, {
    ...WITH_CAMERA,
    viewport: DESK,
  });
  await openScanAudit(page, await startAudit(store));
  await expect.poll(() => openCameras(page)).toBe(1);
  await page.getByRole('tab', { name: 'Stock' }).click();
  await expect.poll(() => openCameras(page)).toBe(0);
  await page.getByRole('tab', { name: 'Audits' }).click();
  await expect.poll(() => openCameras(page)).toBe(1);
});

test('the camera reads on its first use, with no connection', async ({
  store,
  openAs,
  film,
}) => {
  const pkg = await store.addPackage();
  await film([{ barcodes: [code128(pkg.tag)], seconds: 1 }]);
  const page = await openAs(store.associate, {
    ...WITH_CAMERA,
    serviceWorkers: 'allow',
  });
  await page.getByRole('tab', { name: 'Stock' }).click();
  await expect(button(page, pkg.tag)).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await page.context().setOffline(true);
  await button(page, /^Scan$/).click();
  await expect(page.getByRole('group', { name: 'Quantity: 10' })).toBeVisible();
  await sees(page, 'History needs a connection');
});
