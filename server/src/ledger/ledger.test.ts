import { sql } from 'drizzle-orm';
import { expect } from 'vitest';

import { test } from '../../test/apiTest';
import { createTestStore } from '../../test/testStore';
import { packages } from '../db/schema';
import { postEntries } from './postEntries';

const post = (store, ...postings) =>
  store.manager.transact(work => postEntries(work, store.locationId, postings));

test('L1: three sales of 0.10 g empty 0.30 g exactly, and a return revives it', async ({
  store,
}) => {
  const { id: packageId } = await store.addPackage({
    unitOfMeasure: 'gram',
    quantity: 0.3,
  });
  const sale = { packageId, kind: 'sale', change: -0.1 };

  expect(await post(store, sale, sale, sale)).toMatchObject([
    { quantity: 0, status: 'depleted' },
  ]);
  const [revived] = await post(store, {
    packageId,
    kind: 'return',
    change: 0.1,
  });
  expect(revived).toMatchObject({ quantity: 0.1, status: 'active' });
  expect(await store.associate.get(`/packages/${packageId}`)).toEqual(revived);
});

test('L2: every change leaves an entry, and history pages from the newest', async ({
  store,
}) => {
  const { id: packageId } = await store.addPackage();
  await post(
    store,
    { packageId, kind: 'sale', change: -3 },
    { packageId, kind: 'move', roomId: store.floor.id },
  );

  const path = `/packages/${packageId}/history?limit=2`;
  const first = await store.associate.get(path);
  expect(first.items).toMatchObject([
    {
      kind: 'move',
      change: 0,
      balance: 7,
      fromRoomId: store.vault.id,
      roomId: store.floor.id,
    },
    { kind: 'sale', change: -3, balance: 7, actorId: store.manager.user.id },
  ]);
  expect(
    await store.associate.get(`${path}&cursor=${first.nextCursor}`),
  ).toMatchObject({
    items: [{ kind: 'opening', change: 10, balance: 10 }],
    nextCursor: null,
  });
});

test.for([
  [-11, /cannot be negative/],
  [-0.5, /whole number/],
])(
  'a change of %d is refused by name, with the rest of its postings',
  async ([change, message], { store }) => {
    const [fine, refused] = await store.addPackages([{}, { name: 'Mints' }]);
    const attempt = post(
      store,
      { packageId: fine.id, kind: 'sale', change: -1 },
      { packageId: refused.id, kind: 'sale', change },
    );

    await expect(attempt).rejects.toThrow(message);
    await expect(attempt).rejects.toThrow('Mints');
    expect(await store.quantityOf(fine)).toBe(10);
  },
);

test.for([
  'update ledger_entries set change = 1',
  'delete from ledger_entries',
  'truncate ledger_entries',
])(
  'the database refuses "%s", even from its owner',
  async (statement, { server }) => {
    await expect(
      server.services.database.pool.query(statement),
    ).rejects.toThrow('never edited or deleted');
  },
);

test("the database hides one organization's rows from another", async ({
  server,
  store,
}) => {
  const own = await store.addPackage();
  await (await createTestStore(server)).addPackage();

  expect(
    await store.admin.transact(({ tx }) =>
      tx.select({ id: packages.id }).from(packages),
    ),
  ).toEqual([{ id: own.id }]);
  const { rows } = await server.services.database.db.execute(sql`
    select relname from pg_class join pg_attribute on attrelid = pg_class.oid
    where relkind = 'r' and attname = 'org_id' and not relforcerowsecurity`);
  expect(rows).toEqual([]);
});
