import { issueSetupCode } from '../server/src/accounts/firstRun';
import { startTestServer } from '../server/test/testServer';
import {
  addTestStore,
  createTestOrganization,
  newTag,
  PASSWORD,
} from '../server/test/testStore';
import { button, checkScreen, expect, signIn, test } from './support/fixtures';
import {
  dialog,
  field,
  fill,
  heading,
  picker,
  press,
  tab,
} from './support/forms';
import { sees } from './support/review';

const CODE = /^\w{4}-\w{4}-\w{4}$/;

test('acceptance check 1: an admin stocks an empty organization', async ({
  server,
  newDevice,
}) => {
  const { admin } = await createTestOrganization(server);
  const page = await newDevice();
  await signIn(page, admin.user.email);
  await press(page, 'Create location');
  await checkScreen(page, 'onboarding');
  await fill(page, { Name: 'Main', 'Licence number': '402R-00001' });
  await press(page, 'Continue');
  await fill(page, { 'Room name': 'Vault' });
  await press(page, 'Continue', 'Add a package');

  const tag = newTag();
  await fill(page, { Tag: tag });
  await press(page, 'New product');
  await fill(page, { Name: 'Mint Gummies', SKU: 'GUM-1' });
  await press(page, 'Save');
  await expect(button(page, 'Product Mint Gummies')).toBeVisible();
  await fill(page, { Quantity: '1.5' });
  await press(page, 'Save');
  await sees(page, 'Quantity must be a whole number of units');
  await checkScreen(page, 'package-form');
  await fill(page, { Quantity: '10' });
  await press(page, 'Save', 'Rooms');

  await expect(button(page, /^Vault.*1 package/)).toBeVisible();
  expect((await admin.get('/packages')).items).toMatchObject([
    { tag, quantity: 10 },
  ]);
});

test('the first-run code creates the organization and leads on to its first store', async ({
  newDevice,
}) => {
  const server = await startTestServer();
  try {
    const { code } = await issueSetupCode(server.services);
    const page = await newDevice({ baseURL: server.url });
    await page.goto('/setup');
    await fill(page, {
      Code: 'AAAA-AAAA-AAAA',
      Organization: 'Test Chain',
      'Your name': 'Test Owner',
      Email: 'owner@store.test',
      Password: 'a long password',
    });
    await press(page, 'Create organization');
    await sees(page, 'Code is wrong, already used or expired');
    await checkScreen(page, 'first-run');
    await fill(page, { Code: code.toLowerCase() });
    await press(page, 'Create organization');
    await fill(page, { Name: 'Main' });
    await press(page, 'Continue');
    await expect(field(page, 'Room name')).toBeVisible();
    await page.reload();
    await fill(page, { 'Room name': 'Vault' });
    await press(page, 'Continue', 'Do this later');
    await sees(page, 'No stock here yet');
    await checkScreen(page, 'home-empty');
    await page.close();
  } finally {
    await server.close();
  }
});

test('an invited user joins by code, and each change of access reaches their open app', async ({
  store,
  openAs,
  newDevice,
}) => {
  const admin = await openAs(store.admin);
  await press(admin, 'Admin');
  await checkScreen(admin, 'admin');
  await press(admin, 'Users', 'Invite user');
  await fill(admin, { Name: 'New Hire', Email: `${newTag()}@store.test` });
  await checkScreen(admin, 'user-form');
  await press(admin, 'Invite$');
  const code = await admin.getByText(CODE).innerText();
  await checkScreen(admin, 'one-time-code');
  await press(admin, 'Done');
  await expect(button(admin, /New Hire.*Code issued/)).toBeVisible();
  await checkScreen(admin, 'users');

  const hire = await newDevice();
  await press(hire, 'Use a one-time code');
  await fill(hire, { Code: code, 'New password': 'a long password' });
  await press(hire, 'Set password', 'Main');
  await expect(button(hire, /^Rooms/)).toBeVisible();
  await expect(button(hire, /^Approvals|^Admin/)).toHaveCount(0);

  await press(admin, 'New Hire');
  await admin
    .getByRole('switch', { name: 'Can approve discrepancies' })
    .check();
  await press(admin, 'Save');
  await expect(button(hire, /^Approvals/)).toBeVisible();

  await press(admin, 'New Hire', 'Deactivate', 'Deactivate');
  await expect(heading(hire, 'Sign in')).toBeVisible();

  await press(admin, 'Back', 'Access record');
  for (const change of [
    'Added as associate',
    'Approval permission given',
    'Deactivated',
  ])
    await expect(admin.getByText(new RegExp(`^${change}`))).toBeVisible();
  await checkScreen(admin, 'access-record');
});

test('a room with stock and the last admin cannot be deactivated', async ({
  store,
  openAs,
}) => {
  await store.addPackage();
  const page = await openAs(store.admin);
  await press(page, 'Admin', 'Rooms', 'Vault', 'Deactivate', 'Deactivate');
  await sees(page, 'Vault cannot be deactivated: it has 1 stocked package');
  await press(page, 'Cancel', 'Floor', 'Deactivate');
  await checkScreen(page, 'confirm');
  await press(page, 'Deactivate');
  await expect(page.getByText('Deactivated', { exact: true })).toBeVisible();
  await press(page, 'Back', 'Users', 'Test admin', 'Deactivate', 'Deactivate');
  await sees(page, 'Test admin is the last admin');
});

test('locations, products and packages are edited, but never a quantity', async ({
  store,
  openAs,
}) => {
  const item = await store.addPackage({ name: 'Mint Gummies' });
  const page = await openAs(store.admin);
  await press(page, 'Admin', 'Locations', 'Main');
  await picker(page, 'Time zone').selectOption('Pacific');
  await fill(page, { 'Count frequency': '7' });
  await store.admin.patch(`/locations/${store.locationId}`, {
    licenseNumber: 'CHANGED-MEANWHILE',
  });
  await press(page, 'Save');
  await expect(
    button(page, /Pacific time · counted every 7 days CHANGED-MEANWHILE/),
  ).toBeVisible();

  await press(page, 'Back', 'Products', 'Mint Gummies');
  await fill(page, {
    Cost: '4,50',
    'Extra barcodes': '036000291452\n\nMINT-2',
  });
  await checkScreen(page, 'product-form');
  await press(page, 'Save');
  await expect(button(page, /Mint Gummies.*\$4\.50/)).toBeVisible();

  await press(page, 'Back', 'Packages', 'Mint Gummies');
  await page.getByRole('checkbox', { name: 'Floor' }).click();
  await expect(field(page, 'Quantity')).toHaveCount(0);
  await press(page, 'Save');
  await expect(dialog(page, 'Edit package')).toBeHidden();
  expect(await store.admin.get(`/packages/${item.id}`)).toMatchObject({
    quantity: 10,
    unitCost: 4.5,
    barcodes: ['036000291452', 'MINT-2'],
    alsoInRoomIds: [store.floor.id],
  });
});

test('Settings changes the profile, password and location, and signs out', async ({
  store,
  openAs,
}) => {
  await addTestStore(store, 'North');
  const page = await openAs(store.admin);
  await tab(page, 'Settings').click();
  await checkScreen(page, 'settings');
  await press(page, 'Profile');
  await fill(page, { Name: 'Store Owner' });
  await press(page, 'Save');
  await expect(button(page, 'Profile Store Owner')).toBeVisible();

  await press(page, 'Change password');
  await fill(page, {
    'Current password': 'not this',
    'New password': 'a long password',
  });
  await press(page, 'Save');
  await sees(page, 'Current password is wrong');
  await fill(page, { 'Current password': PASSWORD });
  await press(page, 'Save', 'Location', 'North');
  await expect(heading(page, 'North')).toBeVisible();

  await press(page, 'Settings', 'Sign out');
  await signIn(page, store.admin.user.email, 'a long password');
  await expect(heading(page, 'Choose a location')).toBeVisible();
});

test('a search returns a scrolled list to its first match', async ({
  store,
  openAs,
}) => {
  await store.addPackages(
    Array.from({ length: 60 }, (_, index) => ({ name: `Item ${index + 1}` })),
  );
  const page = await openAs(store.admin);
  await press(page, 'Admin', 'Products');
  await button(page, /^Item 1\b/).hover();
  await page.mouse.wheel(0, 1500);
  await expect(button(page, /^Item 1\b/)).not.toBeInViewport();
  await page.getByLabel('Search products').fill('item');
  await expect(button(page, /^Item 1\b/)).toBeInViewport();
});
