import { button, checkScreen, expect, test } from './support/fixtures';
import { dialog, press } from './support/forms';
import { sees } from './support/review';
import { sell, typeCode } from './support/scanning';

async function confirmMove(page, count, room) {
  await press(page, `Move ${count}`);
  await press(dialog(page, 'To which room?'), room);
  await press(page, 'Move$');
}

test('acceptance check 8: a moved package shows under Floor on a second device', async ({
  store,
  openAs,
}) => {
  const [gummies] = await store.addPackages([
    { name: 'Mango Gummies' },
    { name: 'Citrus Vape' },
    { name: 'Mint Tincture' },
  ]);
  const mover = await openAs(store.associate);
  const watcher = await openAs(store.manager);
  await press(watcher, 'Rooms');
  await checkScreen(watcher, 'rooms');
  await press(watcher, 'Floor');
  await sees(watcher, 'No packages in this room');

  await press(mover, 'Rooms', 'Move packages', 'Vault');
  await typeCode(mover, gummies.tag);
  await mover.getByRole('checkbox', { name: 'Citrus Vape' }).click();
  await checkScreen(mover, 'room-move');
  await confirmMove(mover, 2, 'Floor');

  await expect(button(watcher, /^Mango Gummies/)).toBeVisible({
    timeout: 3000,
  });
  await expect(button(mover, /^Vault.*1 package/)).toBeVisible();
  await checkScreen(watcher, 'room');
});

test('a depleted package, or one in another room, is refused by name', async ({
  store,
  openAs,
}) => {
  const [empty, elsewhere, item] = await store.addPackages([
    { name: 'Sold Out Mints' },
    { name: 'Floor Vape', roomId: store.floor.id },
    {},
  ]);
  await sell(store, empty, 10);
  const page = await openAs(store.associate);
  await press(page, 'Rooms', 'Vault', 'Move packages');

  await typeCode(page, empty.tag);
  await sees(page, /Sold Out Mints.*depleted/);
  await typeCode(page, elsewhere.tag);
  await sees(page, /Floor Vape.*Vault/);
  await typeCode(page, item.tag);
  await press(page, 'Move 1');
  await expect(
    button(dialog(page, 'To which room?'), /^(Vault|Floor)/),
  ).toHaveText([/Floor/]);
});

test('a move made offline shows at once and is sent on reconnecting', async ({
  store,
  openAs,
}) => {
  const item = await store.addPackage();
  const page = await openAs(store.associate);
  await press(page, 'Rooms', 'Vault', 'Move packages');
  await page.context().setOffline(true);
  await typeCode(page, item.tag);
  await confirmMove(page, 1, 'Floor');
  await sees(page, 'No packages in this room');

  const roomOnServer = async () =>
    (await store.manager.get(`/packages/${item.id}`)).roomId;
  expect(await roomOnServer()).toBe(store.vault.id);
  await page.context().setOffline(false);
  await expect.poll(roomOnServer).toBe(store.floor.id);
});
