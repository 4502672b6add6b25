import { eq } from 'drizzle-orm';
import { expect } from 'vitest';

import { locations } from '../server/src/db/schema';
import { postEntries } from '../server/src/ledger/postEntries';
import { storeDay } from '../server/test/storeDay';
import { failing, test } from './support/deviceTest';
import { recordsOnServer, sendToServer } from './support/TestDevice';

const sale =
  ({ locationId }, pkg) =>
  work =>
    postEntries(work, locationId, [
      { packageId: pkg.id, kind: 'sale', change: -1 },
    ]);
const sell = (store, pkg) => store.admin.transact(sale(store, pkg));
const shownQuantity = (phone, pkg) =>
  phone.tables.packages.get(pkg.id)?.quantity;

/** The answers to the catch-up requests made from now on. */
async function watchCatchUps(phone) {
  await phone.workspace.sync();
  const answers = [];
  phone.send = async request => {
    const response = await sendToServer(request);
    if (request.url === '/sync') answers.push(JSON.parse(response.data));
    return response;
  };
  return answers;
}

test('a change arrives as an event, and a bulk change as one request', async ({
  phone,
  pkg,
  store,
}) => {
  const catchUps = await watchCatchUps(phone);
  await sell(store, pkg);
  await expect.poll(() => shownQuantity(phone, pkg)).toBe(9);
  expect(catchUps).toEqual([]);

  await store.addPackages(Array(300).fill({}));
  await expect.poll(() => phone.tables.packages.size).toBe(301);
  expect(catchUps).toHaveLength(1);
});

test('a dropped socket reconnects and fetches only what was missed', async ({
  phone,
  pkg,
  store,
  server,
}) => {
  await store.addPackages([{}, {}]);
  const catchUps = await watchCatchUps(phone);
  await phone.goOffline();
  for (const socket of server.services.live.io.sockets.sockets.values())
    socket.conn.close();
  await expect
    .poll(() => phone.workspace.status.live, { interval: 1 })
    .toBe(false);
  await sell(store, pkg);

  await phone.goOnline();
  await phone.reaches('live');
  await expect.poll(() => shownQuantity(phone, pkg)).toBe(9);
  expect(catchUps.flatMap(answer => answer.packages)).toMatchObject([
    { id: pkg.id },
  ]);
});

test('a transaction that began first and commits last is not missed', async ({
  phone,
  pkg,
  store,
  server,
  skip,
}) => {
  skip(
    !server.services.config.databaseUrl,
    'The embedded database runs one transaction at a time',
  );
  const other = await store.addPackage();
  await phone.goOffline();
  await store.admin.transact(async work => {
    await sell(store, other);
    phone.offline = false;
    await phone.workspace.sync();
    await phone.goOffline();
    await sale(store, pkg)(work);
  });
  await phone.restart();
  expect([shownQuantity(phone, other), shownQuantity(phone, pkg)]).toEqual([
    9, 10,
  ]);

  await phone.goOnline();
  await expect.poll(() => shownQuantity(phone, pkg)).toBe(9);
});

test('losing access to a location closes its channel and leaves it', async ({
  phone,
  store,
  server,
}) => {
  const followers = () =>
    server.services.live.io.sockets.adapter.rooms.get(
      `location:${store.locationId}`,
    )?.size ?? 0;
  expect(followers()).toBe(1);
  await store.admin.patch(`/users/${store.associate.user.id}`, {
    locationIds: [],
  });
  await expect.poll(followers).toBe(0);
  await expect.poll(() => phone.state.session.locationId).toBeNull();
});

test('a new permission reaches the device, which goes on following', async ({
  phone,
  pkg,
  store,
}) => {
  await store.admin.patch(`/users/${store.associate.user.id}`, {
    canApproveDiscrepancies: true,
  });
  await expect
    .poll(() => phone.state.session.account.user.canApproveDiscrepancies)
    .toBe(true);
  await sell(store, pkg);
  await expect.poll(() => shownQuantity(phone, pkg)).toBe(9);
});

test('after a restore the device drops records that no longer exist, and keeps its queue', async ({
  phone,
  pkg,
  store,
  server,
}) => {
  await phone.goOffline();
  const { copy } = phone.workspace;
  copy.applyNext(copy.version + 1, {
    packages: [{ ...pkg, id: 'undone-by-the-restore' }],
  });
  const auditId = await phone.startAudit();
  await server.services.database.db
    .update(locations)
    .set({ version: 1000, restoredAtVersion: 1000 })
    .where(eq(locations.id, store.locationId));

  await phone.goOnline();
  await phone.settled();
  await phone.goOffline();
  await phone.restart();
  expect(phone.records()).toEqual(await recordsOnServer(store));
  expect(phone.tables.audits.get(auditId)).toBeDefined();
});

test('a change that could not be saved is saved with the next', async ({
  phone,
  pkg,
  store,
}) => {
  phone.disk.intercept = failing('copy', 'write');
  await sell(store, pkg);
  await phone.workspace.sync();
  phone.disk.intercept = undefined;
  await store.addPackage();
  await phone.workspace.sync();

  await phone.goOffline();
  await phone.restart();
  expect(phone.records()).toEqual(await recordsOnServer(store));
});

test('a damaged copy is downloaded again', async ({ phone, store }) => {
  const { copy } = phone.disk.values;
  for (const key of copy.keys()) copy.set(key, '{"rooms');
  await phone.restart();
  await phone.reaches('caughtUp');
  expect(phone.records()).toEqual(await recordsOnServer(store));
});

test.for([{ isAway: false }, { isAway: true }])(
  'a device learns of older sales once an audit or a count reaches back to them: %o',
  async ({ isAway }, { newDevice, pkg, store }) => {
    const day = storeDay(store);
    const earlyCount = day.entry({ code: pkg.tag, quantity: 10 });
    await day.sell(pkg, 1);
    const startedAt = day.tick();
    await day.sell(pkg, 2);
    const phone = newDevice();
    await phone.signIn(store.manager, store.locationId);
    const heldSales = () =>
      phone.tables.stockChanges
        .all()
        .map(({ change }) => change)
        .sort();
    expect(heldSales()).toEqual([]);

    async function meanwhile(act) {
      if (isAway) phone.client.pickLocation(null);
      const result = await act();
      if (isAway) await phone.pickLocation(store.locationId);
      return result;
    }
    const audit = await meanwhile(() => day.startAudit({ startedAt }));
    await expect.poll(heldSales).toEqual([-2]);
    await meanwhile(() => audit.send([earlyCount]));
    await expect.poll(heldSales).toEqual([-1, -2]);
  },
);
