import { addTestStore, newTag } from '../server/test/testStore';
import { button, checkScreen, expect, test } from './support/fixtures';
import { dialog, field, picker, press } from './support/forms';
import { sees } from './support/review';
import { typeCode, typeQuantity } from './support/scanning';

async function pack(page, { tag }, quantity) {
  await press(page, 'Transfers', 'New transfer');
  await typeCode(page, tag);
  await typeQuantity(page, quantity, 'Send');
}

test('acceptance check 9: 5 are sent and 4 received, which makes one discrepancy of −1', async ({
  store,
  openAs,
}) => {
  const north = await addTestStore(store, 'North');
  const item = await store.addPackage({ name: 'Mango Gummies' });
  const sender = await openAs(store.manager);
  const receiver = await openAs(north.manager, { location: 'North' });
  await press(receiver, 'Transfers');
  await checkScreen(receiver, 'transfers-empty');

  await pack(sender, item, '11');
  await sees(sender, /^The quantity .*10/);
  await typeQuantity(sender, '5', 'Send');
  await checkScreen(sender, 'transfer-new');
  await press(sender, 'Next');
  await picker(sender, 'Destination').selectOption('North');
  await field(sender, 'Manifest number').fill('0004417302');
  await checkScreen(sender, 'transfer-send');
  await button(dialog(sender, 'Transfer'), 'Send').dblclick();
  await sees(sender, 'In transit');

  await sees(receiver, 'From Main');
  await checkScreen(receiver, 'transfers');
  await press(receiver, 'From Main', 'Receive');
  await typeCode(receiver, item.tag);
  await typeQuantity(receiver, '4', 'Received');
  await checkScreen(receiver, 'transfer-receive');
  await receiver.reload();
  await sees(receiver, '1 of 1 counted');
  await press(receiver, 'Next');
  await picker(receiver, 'Room').selectOption('Floor');
  await checkScreen(receiver, 'transfer-accept');
  await press(receiver, 'Accept');
  await sees(receiver, '−1 pending');
  await checkScreen(receiver, 'transfer');
  await sees(sender, 'Received');

  expect((await store.admin.get('/transfers')).items).toMatchObject([
    { status: 'received' },
  ]);
  expect((await store.admin.get('/discrepancies')).items).toMatchObject([
    { delta: -1, locationId: north.locationId },
  ]);
  expect(await store.quantityOf(item)).toBe(5);

  const [{ id }] = (await north.manager.get('/packages')).items;
  const tag = newTag();
  await receiver.goto(`/stock/${id}`);
  await press(receiver, 'Enter the real tag');
  await field(receiver, 'Package tag').fill(tag);
  await checkScreen(receiver, 'real-tag');
  await press(receiver, 'Save');
  await sees(receiver, tag);
});

test('a draft under a fresh tag is sent later, and cancelling restores the stock', async ({
  store,
  openAs,
}) => {
  await addTestStore(store, 'North');
  const item = await store.addPackage();
  const freshTag = newTag();
  const page = await openAs(store.manager);
  await pack(page, item, '3');
  await press(page, 'Scan a fresh tag');
  await typeCode(page, freshTag);
  await press(page, 'Next');
  await picker(page, 'Destination').selectOption('North');
  await page.getByRole('switch', { name: 'Keep as a draft' }).click();
  await press(page, 'Save draft', 'Edit and send');
  expect(await store.quantityOf(item)).toBe(10);

  await press(page, 'Next');
  await press(dialog(page, 'Transfer'), 'Send');
  await sees(page, 'In transit');
  await sees(page, freshTag);
  expect(await store.quantityOf(item)).toBe(7);

  await press(page, 'Cancel transfer');
  await sees(page, 'Cancel this transfer?');
  await press(page, 'Cancel transfer');
  await sees(page, 'Cancelled');
  expect(await store.quantityOf(item)).toBe(10);
});

test('a mistyped quantity does not fall back to the whole package', async ({
  store,
  openAs,
}) => {
  const [first, second] = await store.addPackages([{}, {}]);
  const page = await openAs(store.manager);
  await pack(page, first, '50');
  await typeCode(page, second.tag);
  await sees(page, 'How much?');
  await press(page, 'Next');
  await sees(page, 'Enter how much of this package to send');
});
