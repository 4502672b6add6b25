import { EventEmitter, once, setMaxListeners } from 'node:events';

import { inArray } from 'drizzle-orm';

import { openSocketChannel } from '@/data/server/channel';

import { locations } from '../../server/src/db/schema';
import { addTestStore, createTestStore } from '../../server/test/testStore';
import { act, signIn } from './actions';
import { checkDevice, checkServer } from './checks';
import { Scheduler } from './Scheduler';
import { SimulatedDevice } from './SimulatedDevice';

const HOUR = 3_600_000;
const CLOCK_SKEWS = [-HOUR, HOUR, 0, -HOUR, HOUR];
const ACTIONS = 120;
const STEPS_PER_ACTION = 8;

setMaxListeners(0);

async function createWorld(server, seed) {
  const main = await createTestStore(server);
  const stores = [main, await addTestStore(main, 'North')];
  for (const store of stores) {
    store.packages = await store.addPackages(Array(4).fill({ quantity: 500 }));
  }
  const locationIds = stores.map(store => store.locationId);
  const people = [];
  while (people.length < 3)
    people.push(await main.addUser({ role: 'associate', locationIds }));

  const scheduler = new Scheduler(seed);
  const devices = CLOCK_SKEWS.map(
    skew => new SimulatedDevice(server.url, scheduler, skew),
  );
  return { server, stores, people, scheduler, devices, attempts: [] };
}

/** Hands the server's real events to the devices, before the next step is chosen. */
async function relayEvents({ server, stores, devices, scheduler }) {
  const news = new EventEmitter();
  const heard = new Map();
  const channels = [];
  const readVersions = () =>
    server.services.database.db
      .select({ id: locations.id, version: locations.version })
      .from(locations)
      .where(
        inArray(
          locations.id,
          stores.map(store => store.locationId),
        ),
      );

  for (const { id, version } of await readVersions()) heard.set(id, version);
  for (const { locationId, admin } of stores) {
    const start = heard.get(locationId);
    const relay = (version, deliver) =>
      version > start &&
      devices.forEach(device => device.hear(locationId, deliver));
    const listener = {
      joined: () => news.emit('joined'),
      dropped() {},
      accessChanged() {},
      record: (kind, record, version) =>
        relay(version, device => device.record(kind, record, version)),
      advanced(advance) {
        relay(advance.version, device => device.advanced(advance));
        heard.set(locationId, Math.max(start, advance.version));
        news.emit('advanced');
      },
    };
    channels.push(
      openSocketChannel(
        { serverUrl: server.url, token: admin.token, locationId },
        listener,
      ),
    );
    await once(news, 'joined');
  }

  scheduler.afterWrite = async () => {
    for (const { id, version } of await readVersions()) {
      while (heard.get(id) < version) await once(news, 'advanced');
    }
  };
  return () => channels.forEach(channel => channel.close());
}

/** With the faults over, devices must recover with no help but time and a sign-in. */
async function recover(world) {
  const { scheduler, devices, people, attempts } = world;
  scheduler.faulty = false;
  for (const device of devices) device.offline = false;
  await scheduler.passTime();
  await scheduler.passTime();

  for (const device of devices) {
    if (!device.workspace?.status.opened)
      await signIn(world, device, people[0]);
  }
  await scheduler.passTime();
  for (const device of devices) await checkDevice(world, device);

  // The same must be on disk.
  for (const device of devices) {
    await device.crash();
    await device.start();
  }
  await scheduler.runUntilQuiet();
  for (const device of devices) await checkDevice(world, device);

  // Whoever left work on a shared device comes back to it.
  for (const device of devices) {
    device.offline = false;
    for (const person of people) {
      if (
        !attempts.some(
          made => made.device === device && made.userId === person.user.id,
        )
      )
        continue;
      await signIn(world, device, person);
      await scheduler.runUntilQuiet();
    }
  }
}

/** Plays one seed's working day. Throws if anything was lost, doubled or left different. */
export async function runSchedule(server, seed) {
  const world = await createWorld(server, seed);
  const { scheduler, devices, people, attempts } = world;
  const stopRelay = await relayEvents(world);
  try {
    scheduler.faulty = false;
    for (const device of devices) {
      await device.start();
      await signIn(world, device, scheduler.pick(people));
    }
    await scheduler.runUntilQuiet();

    scheduler.faulty = true;
    for (let action = 0; action < ACTIONS; action++) {
      await act(world, scheduler.pick(devices));
      for (let step = 0; step < STEPS_PER_ACTION; step++) {
        await scheduler.step({ timers: scheduler.chance(10) });
      }
    }
    await recover(world);
    await checkServer(world);

    const confirmed = attempts.filter(({ outcome }) => outcome === 'confirmed');
    return { 'operations confirmed': confirmed.length, ...scheduler.faults };
  } finally {
    stopRelay();
    for (const device of devices) void device.client?.close();
  }
}
