import { randomUUID } from 'node:crypto';

import { postEntries } from '../../server/src/ledger/postEntries';
import { expireToken, newSession } from './sessions';

const someStore = ({ scheduler, stores }) =>
  stores[scheduler.chance(75) ? 0 : 1];

export const storeOf = ({ stores }, device) =>
  stores.find(
    ({ locationId }) => locationId === device.workspace.copy.locationId,
  );

/** Begins signing in. It goes on, or fails, as the scheduler steps. */
export async function signIn(world, { client }, person) {
  const { locationId } = someStore(world);
  client.adoptSession(await newSession(world.server, person)).then(
    () => client.pickLocation(locationId),
    () => {},
  );
}

/** Notes what a person did, and what the app told them. A crash leaves that unknown. */
function attempt({ attempts }, device, kind, run) {
  const made = {
    id: randomUUID(),
    kind,
    device,
    userId: device.session.userId,
    at: Date.now(),
    outcome: 'unknown',
  };
  attempts.push(made);
  run(made.id).then(
    () => (made.outcome = 'confirmed'),
    () => (made.outcome = 'failed'),
  );
}

// Chosen in the order of their starting, since ids differ from run to run.
const someOpenAudit = ({ attempts, scheduler }, device) =>
  scheduler.pick(
    attempts.filter(
      ({ id }) => device.tables.audits.get(id)?.status === 'open',
    ),
  );

function startAudit(world, device) {
  attempt(world, device, 'audit', id => device.startAudit({ id }));
}

function scan(world, device) {
  const audit = someOpenAudit(world, device);
  if (!audit) return startAudit(world, device);
  const pkg = world.scheduler.pick(storeOf(world, device).packages);
  attempt(world, device, 'count', id => device.scan(audit.id, pkg, { id }));
}

function move(world, device) {
  const { packages, vault, floor } = storeOf(world, device);
  const pkg = device.tables.packages.get(world.scheduler.pick(packages).id);
  const toRoom = pkg.roomId === vault.id ? floor : vault;
  attempt(world, device, 'move', id => device.move(pkg, toRoom, id));
}

async function sell(world) {
  const { admin, locationId, packages } = someStore(world);
  const packageId = world.scheduler.pick(packages).id;
  await admin.transact(work =>
    postEntries(work, locationId, [{ packageId, kind: 'sale', change: -1 }]),
  );
  await world.scheduler.afterWrite();
}

/** Counts still on their way then belong in a follow-up audit (C7). */
async function closeAudit(world, device) {
  const audit = someOpenAudit(world, device);
  if (!audit) return;
  const { status } = await world.stores[0].admin.request(
    'POST',
    `/audits/${audit.id}/abandon`,
    { note: 'Shift ended' },
  );
  if (status < 300) world.scheduler.strikes('audits closed under a counter');
  await world.scheduler.afterWrite();
}

async function restart({ scheduler }, device) {
  const { offline } = device;
  scheduler.strikes('restarts');
  await device.crash();
  device.offline = offline;
  await device.start();
}

function toggleSignal({ scheduler }, device) {
  if (device.offline) void device.goOnline();
  else if (scheduler.strikes('losses of signal', 60)) void device.goOffline();
}

function switchLocation(world, device) {
  device.client.pickLocation(someStore(world).locationId);
}

function handOver({ scheduler }, device) {
  scheduler.strikes('sign-outs');
  device.client.signOut().catch(() => {});
}

async function expire({ server, scheduler }, device) {
  scheduler.strikes('tokens expired');
  await expireToken(server, device.session.token);
}

const ACTIONS = [
  [scan, 55],
  [move, 10],
  [toggleSignal, 10],
  [sell, 6],
  [restart, 6],
  [startAudit, 3],
  [switchLocation, 4],
  [closeAudit, 2],
  [handOver, 2],
  [expire, 2],
].flatMap(([action, weight]) => Array(weight).fill(action));

/** Does one thing that the device's screen would allow. */
export async function act(world, device) {
  const { scheduler, people } = world;
  const { workspace } = device;
  if (workspace?.status.downloaded && workspace.status.opened)
    return scheduler.pick(ACTIONS)(world, device);

  if (device.offline) void device.goOnline();
  if (!device.session) await signIn(world, device, scheduler.pick(people));
  else if (!workspace) switchLocation(world, device);
  else void (workspace.status.opened ? workspace.sync() : workspace.open());
}
