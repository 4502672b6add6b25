import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import { fakeCameraArgs, writeCameraVideo } from './camera';
import { button, expect, test } from './fixtures';

export const WITH_CAMERA = { permissions: ['camera'] };

/** Tests whose browser has a camera. `film(scenes)` sets what it shows when next opened. */
export const cameraTest = test.extend({
  videoPath: [
    async ({ browserName }, use) => {
      const folder = await mkdtemp(join(tmpdir(), `${browserName}-camera-`));
      const path = join(folder, 'camera.y4m');
      await writeCameraVideo(path, [{ barcodes: [], seconds: 1 }]);
      await use(path);
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ launchOptions, videoPath }, use) =>
      use({ ...launchOptions, args: fakeCameraArgs(videoPath) }),
    { scope: 'worker' },
  ],
  film: ({ videoPath }, use) =>
    use(scenes => writeCameraVideo(videoPath, scenes)),
});

export const countingTest = test.extend({
  /** Stocks the store, starts an audit and opens it as the associate. */
  begin: ({ store, openAs }, use) =>
    use(async (specs, { audit: fields, ...device } = {}) => {
      const packages = specs.length > 0 ? await store.addPackages(specs) : [];
      const audit = await startAudit(store, fields);
      const page = await openScanAudit(
        await openAs(store.associate, device),
        audit,
      );
      return {
        page,
        audit,
        packages,
        saved: counts => expectCounts(store, audit, counts),
      };
    }),
});

export const codeField = page =>
  page.getByRole('textbox', { name: 'Enter a code' });
export const inHand = page => page.getByRole('group', { name: 'In hand' });
export const quantityField = (page, name = 'Counted') =>
  inHand(page).getByRole('textbox', { name });
export const auditLine = (page, name) =>
  button(page.getByRole('group', { name: 'Audit lines' }), name);

/** Starts an audit of the Vault, or of another scope. */
export const startAudit = (store, fields = {}) =>
  store.manager.post('/audits', {
    locationId: store.locationId,
    roomId: store.vault.id,
    ...fields,
  });

export const sell = (store, { tag }, quantity) =>
  store.manager.post('/movements', {
    locationId: store.locationId,
    movements: [
      {
        id: randomUUID(),
        tag,
        kind: 'sale',
        quantity,
        at: new Date().toISOString(),
      },
    ],
  });

export async function openScanAudit(page, audit) {
  await page.goto(`/audits/${audit.id}/scan`);
  await expect(codeField(page)).toBeVisible();
  return page;
}

export async function typeCode(page, code) {
  await codeField(page).fill(code);
  await codeField(page).press('Enter');
}

export async function typeQuantity(page, text, name?) {
  await quantityField(page, name).focus();
  await quantityField(page, name).fill(text);
  await quantityField(page, name).press('Enter');
}

/** Sends text as a handheld scanner does: as keys, with no pause between them. */
export function sendKeys(session, keys) {
  const timestamp = Date.now() / 1000;
  const send = event =>
    session.send('Input.dispatchKeyEvent', { ...event, timestamp });
  return Promise.all(
    keys.flatMap(key => [
      send({
        type: 'keyDown',
        key,
        ...(key === 'Enter'
          ? { text: '\r', windowsVirtualKeyCode: 13 }
          : { text: key }),
      }),
      send({ type: 'keyUp', key }),
    ]),
  );
}

/** Keeps to the rate without waiting for the page. */
export async function scanWithKeyboard(page, codes, codesASecond = 20) {
  const session = await page.context().newCDPSession(page);
  await Promise.all(
    codes.map((code, index) =>
      pause((index * 1000) / codesASecond).then(() =>
        sendKeys(session, [...code, 'Enter']),
      ),
    ),
  );
  await session.detach();
}

/** Waits until the server has these counts, by package id. */
export const expectCounts = (store, audit, counts) =>
  expect
    .poll(async () => {
      const { items } = await store.manager.get(`/audits/${audit.id}/lines`);
      return Object.fromEntries(
        items
          .filter(line => line.countedQty !== null)
          .map(line => [line.packageId ?? line.scannedCode, line.countedQty]),
      );
    })
    .toEqual(counts);
