import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { test } from '../../test/apiTest';
import { addTestStore } from '../../test/testStore';

const move = (store, items, fields = {}) =>
  store.associate.post('/room-moves', {
    packageIds: items.map(({ id }) => id),
    fromRoomId: store.vault.id,
    toRoomId: store.floor.id,
    ...fields,
  });

const roomOf = async (store, { id }) =>
  (await store.associate.get(`/packages/${id}`)).roomId;

test('a move sent again changes nothing, even after the package has moved back', async ({
  store,
}) => {
  const item = await store.addPackage();
  const id = randomUUID();
  const first = await move(store, [item], { id });
  expect(first).toMatchObject({
    packageIds: [item.id],
    by: store.associate.user.id,
  });
  expect(await roomOf(store, item)).toBe(store.floor.id);

  await move(store, [item], {
    fromRoomId: store.floor.id,
    toRoomId: store.vault.id,
  });
  expect(await move(store, [item], { id })).toEqual(first);
  expect(await roomOf(store, item)).toBe(store.vault.id);
});

test.for([
  ['is not in Vault', store => ({ roomId: store.floor.id })],
  ['is depleted', () => ({ quantity: 0 })],
  ['is in transit', () => ({ roomId: null })],
])(
  'T1: a package that %s is refused by name',
  async ([problem, fields], { store }) => {
    const [fine, stuck] = await store.addPackages([
      {},
      { name: 'Mints', ...fields(store) },
    ]);
    await expect(move(store, [fine, stuck])).rejects.toThrow(
      `Mints (${stuck.tag}) ${problem}`,
    );
    expect(await roomOf(store, fine)).toBe(store.vault.id);
  },
);

test('the destination is another room of the same location', async ({
  store,
}) => {
  const item = await store.addPackage();
  const north = await addTestStore(store, 'North');
  await expect(
    move(store, [item], { toRoomId: store.vault.id }),
  ).rejects.toThrow('toRoomId must differ');
  await expect(
    move({ ...store, associate: store.admin }, [item], {
      toRoomId: north.vault.id,
    }),
  ).rejects.toThrow('not a room at this location');
});

test('C9: moving a package into its other room leaves it in one room', async ({
  store,
}) => {
  const item = await store.addPackage({ alsoInRoomIds: [store.floor.id] });
  await move(store, [item]);
  expect(await store.associate.get(`/packages/${item.id}`)).toMatchObject({
    roomId: store.floor.id,
    alsoInRoomIds: [],
  });
});

test('T1: a move that arrives late does not undo a later move there and back', async ({
  store,
}) => {
  const { manager, vault, floor } = store;
  const packageIds = [(await store.addPackage()).id];
  const send = (from, to, at?) =>
    manager.post('/room-moves', {
      packageIds,
      fromRoomId: from.id,
      toRoomId: to.id,
      at,
    });
  await send(vault, floor);
  await send(floor, vault);
  await expect(
    send(vault, floor, new Date(Date.now() - 3_600_000).toISOString()),
  ).rejects.toThrow('has been moved since');
});
