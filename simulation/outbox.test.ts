import { expect } from 'vitest';

import { backoffMs, scheduleTimeout } from '@/data/Platform';

import { addTestStore } from '../server/test/testStore';
import { countsOnServer, failing, idsOf, test } from './support/deviceTest';
import { expireToken, newSession } from './support/sessions';
import { networkError, sendToServer } from './support/TestDevice';

async function countOffline(phone, pkg) {
  await phone.goOffline();
  const auditId = await phone.startAudit();
  return { auditId, count: await phone.scan(auditId, pkg) };
}

test('a scan is confirmed and shown only once it is on disk', async ({
  phone,
  pkg,
}) => {
  const { auditId } = await countOffline(phone, pkg);
  let finishWrite;
  phone.disk.intercept = ({ name }) =>
    name === 'outbox' && new Promise(resolve => (finishWrite = resolve));

  let confirmed = false;
  const scanning = phone.scan(auditId, pkg).then(() => (confirmed = true));
  await expect.poll(() => finishWrite).toBeDefined();
  expect([confirmed, phone.tables.counts.size]).toEqual([false, 1]);

  finishWrite();
  await scanning;
  expect(phone.tables.counts.size).toBe(2);
});

test('full storage is reported at once, and the scan is neither shown nor sent', async ({
  phone,
  pkg,
  store,
}) => {
  const { auditId, count } = await countOffline(phone, pkg);
  phone.disk.intercept = failing('outbox', 'write');
  await expect(phone.scan(auditId, pkg)).rejects.toThrow('storage is full');
  expect(phone.state.sync.storageFull).toBe(true);
  expect(phone.tables.counts.size).toBe(1);

  phone.disk.intercept = undefined;
  const later = await phone.scan(auditId, pkg);
  expect(phone.state.sync.storageFull).toBe(false);
  await phone.goOnline();
  await phone.settled();
  expect(idsOf(await countsOnServer(store, auditId))).toEqual(
    idsOf([count, later]),
  );
});

test('the thousandth queued scan writes no more than the first, and all go in one request', async ({
  phone,
  pkg,
  store,
}) => {
  const { auditId } = await countOffline(phone, pkg);
  await phone.client.device.store.flush();
  const costs = new Set();
  for (let scans = 1; scans < 1000; scans++) {
    const before = phone.disk.charactersWritten;
    await phone.scan(auditId, pkg);
    costs.add(phone.disk.charactersWritten - before);
  }
  expect(costs.size).toBe(1);

  const writes = [];
  phone.send = request => {
    if (request.method === 'post') writes.push(request.url);
    return sendToServer(request);
  };
  await phone.goOnline();
  await phone.settled();
  expect(writes).toEqual(['/audits', `/audits/${auditId}/counts`]);
  expect(await countsOnServer(store, auditId)).toHaveLength(1000);
  expect(phone.disk.values.outbox.size).toBe(0);
});

test('a failed read at start erases neither the session nor the queue', async ({
  phone,
  pkg,
}) => {
  const { count } = await countOffline(phone, pkg);

  phone.disk.intercept = failing('session', 'read');
  await expect(phone.start()).rejects.toThrow('Disk error');

  phone.disk.intercept = failing('outbox', 'read');
  await phone.start();
  await phone.reaches('error');
  expect(phone.workspace.status.opened).toBe(false);

  phone.disk.intercept = undefined;
  await phone.workspace.open();
  expect(idsOf(phone.tables.counts.all())).toEqual([count.id]);
});

test('a read that takes over five seconds still restores the session', async ({
  phone,
  store,
}) => {
  const slowDisk = new Promise(resolve => setTimeout(resolve, 5500));
  phone.disk.intercept = ({ kind }) => kind === 'read' && slowDisk;
  await phone.restart();
  expect(phone.state.session.token).toBe(store.associate.token);
});

test('an operation that cannot be read is kept, and holds up nothing', async ({
  phone,
  pkg,
  store,
}) => {
  const { auditId } = await countOffline(phone, pkg);
  const damagedKey = phone.outbox.all().at(-1).key;
  const count = await phone.scan(auditId, pkg);
  phone.disk.values.outbox.set(damagedKey, '{"format');

  await phone.restart();
  await phone.goOnline();
  await phone.settled();
  await phone.outbox.retry(phone.outbox.all());
  expect(idsOf(await countsOnServer(store, auditId))).toEqual([count.id]);
  expect(phone.outbox.all()).toMatchObject([{ state: 'refused' }]);
  expect(phone.disk.values.outbox.get(damagedKey)).toBe('{"format');
});

test('the next user of a phone neither sees nor sends the last one’s work', async ({
  phone,
  pkg,
  store,
  server,
}) => {
  const { auditId, count } = await countOffline(phone, pkg);
  await phone.client.signOut();
  expect(phone.disk.values.copy.size).toBe(0);

  await phone.goOnline();
  await phone.signIn(store.manager, store.locationId);
  await phone.session.sender.flush();
  expect(phone.outbox.all()).toEqual([]);
  expect(phone.tables.audits.size).toBe(0);
  expect(phone.client.device.log.all()).toMatchObject([
    { message: 'Signed in' },
  ]);

  await phone.client.signOut();
  await phone.signIn(
    await newSession(server, store.associate),
    store.locationId,
  );
  await phone.settled();
  expect(await countsOnServer(store, auditId)).toMatchObject([
    { id: count.id, countedBy: store.associate.user.id },
  ]);
});

test('a sign-out made offline revokes its token once the server answers', async ({
  phone,
  store,
}) => {
  await phone.goOffline();
  await phone.client.signOut();
  await phone.goOnline();
  await expect
    .poll(async () => (await store.associate.request('GET', '/me')).status)
    .toBe(401);
});

test('an expired token ends the session and keeps the queue', async ({
  phone,
  pkg,
  store,
  server,
}) => {
  const { auditId, count } = await countOffline(phone, pkg);
  await expireToken(server, store.associate.token);
  await phone.goOnline();
  await expect
    .poll(() => phone.state.session.expiredEmail)
    .toBe(store.associate.user.email);

  await phone.signIn(
    await newSession(server, store.associate),
    store.locationId,
  );
  await phone.settled();
  expect(idsOf(await countsOnServer(store, auditId))).toEqual([count.id]);
});

test('work queued at one location is sent from another, and shows on return', async ({
  newDevice,
  pkg,
  store,
}) => {
  const north = await addTestStore(store, 'North');
  const phone = newDevice();
  await phone.signIn(store.admin, store.locationId);
  const { count } = await countOffline(phone, pkg);

  await phone.pickLocation(north.locationId);
  expect(phone.tables.counts.size).toBe(0);
  await phone.goOnline();
  await phone.settled();

  await phone.goOffline();
  await phone.pickLocation(store.locationId);
  expect(idsOf(phone.tables.counts.all())).toEqual([count.id]);
});

test('T1: a stale move is parked by name, the rest go on, and a retry can succeed', async ({
  phone,
  pkg,
  store,
}) => {
  const { admin, vault, floor, locationId } = store;
  const office = await admin.post('/rooms', { locationId, name: 'Office' });
  const moveOnServer = (from, to) =>
    admin.post('/room-moves', {
      packageIds: [pkg.id],
      fromRoomId: from.id,
      toRoomId: to.id,
    });
  const shownRoom = () => phone.tables.packages.get(pkg.id).roomId;

  await phone.goOffline();
  await phone.move(pkg, floor);
  const { auditId } = await countOffline(phone, pkg);
  expect(shownRoom()).toBe(floor.id);
  await moveOnServer(vault, office);

  await phone.goOnline();
  await phone.settled();
  await phone.restart();
  expect(await countsOnServer(store, auditId)).toHaveLength(1);
  expect(phone.outbox.all()).toMatchObject([
    { refusal: expect.stringContaining('Mint Gummies') },
  ]);
  expect(shownRoom()).toBe(office.id);

  await moveOnServer(office, vault);
  await phone.outbox.retry(phone.outbox.all());
  await phone.session.sender.flush();
  expect([phone.outbox.all(), shownRoom()]).toEqual([[], floor.id]);
});

test('one bad count is parked without its batch, and keeps its audit from being submitted', async ({
  phone,
  pkg,
  store,
}) => {
  const { auditId } = await countOffline(phone, pkg);
  await phone.scan(auditId, pkg, { kind: 'total', quantity: -1 });
  for (let scans = 0; scans < 5; scans++) await phone.scan(auditId, pkg);
  expect(await phone.session.drained(auditId)).toMatchObject({
    error: { kind: 'offline' },
  });

  await phone.goOnline();
  expect(await phone.session.drained(auditId)).toMatchObject({
    error: { code: 'refused_operations' },
  });
  expect(await countsOnServer(store, auditId)).toHaveLength(6);

  await phone.outbox.remove(phone.outbox.inState('refused'));
  expect(await phone.session.drained(auditId)).toEqual({ data: true });
});

const busy = JSON.stringify({ code: 'busy', message: 'Try later' });

test.for([
  ['a Wi-Fi sign-in page', 200, '<h1>Guest Wi-Fi</h1>', 'waiting'],
  ['a proxy’s error page', 404, '<h1>Not found</h1>', 'waiting'],
  ['a rate limit', 429, busy, 'waiting'],
  ['a database outage', 503, busy, 'waiting'],
  ['a server that keeps failing on it', 500, busy, 'refused'],
])('%s (%i) loses no operation', async ([, status, data, state], { phone }) => {
  phone.send = async request =>
    request.method === 'post'
      ? { status, data, headers: {} }
      : sendToServer(request);
  await phone.startAudit();
  for (let tries = 0; tries < 6; tries++)
    await phone.session.sender.flush().catch(() => {});
  expect(phone.outbox.all()).toMatchObject([{ state }]);
});

test('a request that keeps failing while the server answers waits for its backoff', async ({
  newDevice,
  store,
}) => {
  // No backoff ever ends.
  const phone = newDevice({
    schedule: (task, delayMs) =>
      delayMs < backoffMs(0) ? scheduleTimeout(task, delayMs) : () => {},
  });
  await phone.signIn(store.associate, store.locationId);
  let tries = 0;
  phone.send = request => {
    if (request.method === 'get') return sendToServer(request);
    tries++;
    return Promise.reject(networkError());
  };
  await phone.startAudit();
  await expect.poll(() => tries).toBeGreaterThan(0);
  for (let trips = 0; trips < 10; trips++) await phone.workspace.sync();
  expect(tries).toBe(1);
});

test.for([-1, 1])(
  'C1: a clock %i hours off gives true times, after an offline restart too',
  async (hours, { newDevice, store, pkg }) => {
    const phone = newDevice({ skewMs: hours * 3_600_000 });
    await phone.signIn(store.associate, store.locationId);
    await phone.goOffline();
    await phone.restart();
    const { count } = await countOffline(phone, pkg);
    expect(Math.abs(Date.parse(count.countedAt) - Date.now())).toBeLessThan(
      30_000,
    );
  },
);

test('two tabs on one disk keep and send each other’s scans once', async ({
  phone,
  newDevice,
  pkg,
  store,
}) => {
  const { auditId, count } = await countOffline(phone, pkg);
  const tab = newDevice({ disk: phone.disk });
  tab.offline = true;
  await tab.restart();
  const more = await Promise.all(
    [phone, tab, phone, tab].map(device => device.scan(auditId, pkg)),
  );

  await Promise.all([phone.goOnline(), tab.goOnline()]);
  await expect.poll(() => phone.disk.values.outbox.size).toBe(0);
  expect(idsOf(await countsOnServer(store, auditId))).toEqual(
    idsOf([count, ...more]),
  );
});
