import { STAGED } from '../server/src/demo/catalog';
import { code128 } from './support/camera';
import { test } from './support/demo';
import { download } from './support/files';
import { button, checkScreen, expect } from './support/fixtures';
import { press, tab } from './support/forms';
import { sees } from './support/review';
import { inHand, WITH_CAMERA } from './support/scanning';

test('the demo has a count to finish, and a stand-in that fails on demand', async ({
  api,
  openDemo,
  film,
}) => {
  await film([{ barcodes: [code128(STAGED.sheetFlower.tag)], seconds: 1 }]);
  const page = await openDemo('manager', WITH_CAMERA);
  await checkScreen(page, 'demo-home');
  await press(page, 'Approvals');
  await checkScreen(page, 'demo-approvals');
  await press(page, 'Back', 'Audits');
  await button(page, /^Sales Floor.*Open/).click();
  await expect(inHand(page)).toContainText('Blue Dream 3.5 g');
  await checkScreen(page, 'demo-scan');
  await press(page, 'Matches', 'Back');

  await tab(page, 'Settings').click();
  await press(page, 'Demo tools');
  expect((await download(page, 'Get the barcode sheet')).name).toBe(
    'demo-barcodes.pdf',
  );
  await page.getByRole('checkbox', { name: 'Outage' }).click();
  await expect(page.getByRole('checkbox', { name: 'Outage' })).toBeChecked();

  await tab(page, 'Home').click();
  await press(page, 'Approvals');
  await button(page, 'Approve and push to regulator').first().click();
  await sees(page, 'Failed 1');
  await api.put('/demo/regulator', { mode: 'ok' });
});
