import { approvedAdjustment, KEYS } from '../server/test/testRegulator';
import { button, checkScreen, expect, test } from './support/fixtures';
import { field, picker, press, tab } from './support/forms';
import { sees } from './support/review';

async function push(page, { id }) {
  await page.goto(`/discrepancies/${id}`);
  await press(page, 'Push to regulator');
}

test('acceptance check 6: a push fails with the regulator’s error, and Retry succeeds once it recovers', async ({
  store,
  regulator,
  openAs,
}) => {
  const adjustment = await approvedAdjustment(store);
  const page = await openAs(store.manager);
  regulator.setMode('error');
  await push(page, adjustment);
  await sees(page, 'Failed (stand-in)');
  const { pushStatus, pushError } = await regulator.outcomeOf(adjustment);
  expect(pushStatus).toBe('failed');
  await sees(page, pushError);
  await checkScreen(page, 'push-failed');

  regulator.setMode('ok');
  await press(page, 'Retry$');
  await sees(page, 'Pushed at');
  expect(await regulator.quantityOf(adjustment)).toBe(8);
});

test('P4: a push stops where the regulator knows of other sales, and sends only the difference', async ({
  store,
  regulator,
  openAs,
}) => {
  const adjustment = await approvedAdjustment(store, { counted: 6 });
  await regulator.shift(adjustment, -3);
  const page = await openAs(store.manager);
  await push(page, adjustment);
  await button(page, /^Send anyway/).scrollIntoViewIfNeeded();
  await checkScreen(page, 'push-stopped');
  await press(page, 'Send the difference', 'Confirm');
  await sees(page, 'Pushed at');
  expect(await regulator.quantityOf(adjustment)).toBe(6);
});

test('P3: the approver settles a push that left no trace, and it is not sent again', async ({
  store,
  regulator,
  openAs,
}) => {
  const adjustment = await approvedAdjustment(store);
  const page = await openAs(store.manager);
  regulator.setMode('apply-then-hide');
  await push(page, adjustment);
  await press(page, 'It was applied', 'Confirm');
  await sees(page, 'Pushed at');
  expect(await regulator.quantityOf(adjustment)).toBe(8);
});

test('an admin connects, tests and maps reasons, and an approver saves their own key', async ({
  store,
  regulator,
  openAs,
}) => {
  const page = await openAs(store.admin);
  await press(page, 'Admin', 'Metrc', 'Disconnect');
  await sees(page, 'Disconnect from Metrc?');
  await press(page, 'Disconnect', 'Connect to Metrc');
  await field(page, 'Address').fill(regulator.address);
  await field(page, 'Vendor key').fill(KEYS.vendorKey);
  await field(page, 'User key').fill(KEYS.userKey);
  await checkScreen(page, 'metrc-connection');
  await press(page, 'Save', 'Test connection');
  await sees(page, 'Ready');
  await checkScreen(page, 'metrc');

  await press(page, 'Main');
  const [chosen] = await picker(page, 'Sample').selectOption({ index: 1 });
  await checkScreen(page, 'metrc-reasons');
  await press(page, 'Save');
  await sees(page, 'Reasons saved');
  const { mapping } = await store.admin.get(
    `/locations/${store.locationId}/regulator-reasons`,
  );
  expect(mapping.sample).toBe(chosen);

  await tab(page, 'Settings').click();
  await press(page, 'My Metrc key');
  await field(page, 'User key').fill('my-own-user-key');
  await press(page, 'Save key', 'Test connection');
  await sees(page, 'Ready');
  await checkScreen(page, 'metrc-own-key');
  expect(regulator.calls.map(call => call.userKey)).toContain(
    'my-own-user-key',
  );
});
