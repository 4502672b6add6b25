import { randomUUID } from 'node:crypto';

import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';

import { apiClient } from '../../../scripts/apiClient.js';
import {
  AT_A_LOCATION,
  IN_AN_ORGANIZATION,
  sale,
  stockFile,
  THE_CALLERS_OWN,
} from '../../test/accessTable';
import { test as base } from '../../test/apiTest';
import {
  approvedAdjustment,
  findDiscrepancies,
} from '../../test/testRegulator';
import { startTestServer } from '../../test/testServer';
import {
  addTestStore,
  createTestOrganization,
  newTag,
} from '../../test/testStore';
import { demoRoutes } from '../demo/routes';
import { routes } from '../routes';

const ROWS = [...AT_A_LOCATION, ...IN_AN_ORGANIZATION, ...THE_CALLERS_OWN];
const extraRoutes = demoRoutes({ settings: { mode: 'ok' } });

/** One record of every kind at the store, as their ids. */
async function fillStore(store, regulator, feedKey) {
  const { manager, locationId, vault, floor } = store;
  const partner = await addTestStore(store, 'Partner');
  const [item, short, moved, packed] = await store.addPackages([
    {},
    {},
    {},
    {},
  ]);
  const arriving = await partner.addPackage();
  const first = async path =>
    (await manager.get(`${path}?locationId=${locationId}`)).items[0];
  const transfer = (from, to, { id }, draft) =>
    from.manager.post('/transfers', {
      fromLocationId: from.locationId,
      toLocationId: to.locationId,
      lines: [{ packageId: id, sentQty: 10 }],
      draft,
    });

  const [pending] = await findDiscrepancies(store, [[short, 8]], {
    reason: 'theft',
  });
  const pushed = await approvedAdjustment(store);
  await regulator.outcomeOf(
    await manager.post(`/discrepancies/${pushed.id}/push`, {}),
  );
  await manager.post('/movements', { locationId, movements: [sale(newTag())] });
  const audit = await manager.post('/audits', { locationId });
  await manager.post(`/audits/${audit.id}/counts`, {
    counts: [
      {
        id: randomUUID(),
        code: item.tag,
        quantity: 10,
        countedAt: new Date().toISOString(),
      },
    ],
  });

  const records = {
    location: store.location,
    partner: partner.location,
    colleague: store.associate.user,
    product: { id: item.productId },
    submitted: { id: pending.auditId },
    vault,
    floor,
    item,
    arriving,
    pending,
    audit,
    feedKey,
    approved: await approvedAdjustment(store),
    attempt: await first('/push-attempts'),
    kept: await first('/movements'),
    move: await manager.post('/room-moves', {
      packageIds: [moved.id],
      fromRoomId: vault.id,
      toRoomId: floor.id,
    }),
    draft: await transfer(store, partner, packed, true),
    incoming: await transfer(partner, store, arriving, false),
    preview: await manager.post(
      `/imports?locationId=${locationId}`,
      stockFile(),
    ),
  };
  return Object.fromEntries(
    Object.entries(records).map(([name, { id }]) => [name, id]),
  );
}

const test = base.extend({
  server: [
    async ({}, use) => {
      const server = await startTestServer({}, extraRoutes);
      await use(server);
      await server.close();
    },
    { scope: 'file' },
  ],
  feedKey: async ({ store: { manager, locationId } }, use) =>
    use(await manager.post('/feed-keys', { locationId, name: 'Till' })),
  // Only the approver holds the permission, and is an associate: neither implies the other.
  callers: async ({ server, store: { addUser, locationId }, feedKey }, use) => {
    const locationIds = [locationId];
    await use({
      visitor: apiClient(server.url),
      feedKey: apiClient(server.url, feedKey.key),
      associate: await addUser({ role: 'associate', locationIds }),
      approver: await addUser({
        role: 'associate',
        canApproveDiscrepancies: true,
        locationIds,
      }),
      manager: await addUser({ role: 'manager', locationIds }),
      admin: await addUser({ role: 'admin' }),
    });
  },
  otherLocation: async ({ store }, use) =>
    use((await addTestStore(store, 'Elsewhere')).manager),
  otherOrganization: async ({ server }, use) =>
    use((await createTestOrganization(server)).admin),
  ids: async ({ server, store, regulator, feedKey }, use) => {
    server.services.config.regulator.standInAddress = regulator.address;
    await use(await fillStore(store, regulator, feedKey));
  },
});

test('the table has every route', () => {
  const withoutIds = route => route.split('?')[0].replace(/{\w+}|:\w+/g, '*');
  expect(ROWS.map(([route]) => withoutIds(route)).sort()).toEqual(
    [...routes, ...extraRoutes]
      .map(({ endpoint }) => withoutIds(`${endpoint.method} ${endpoint.path}`))
      .sort(),
  );
});

function call(caller, [route, , bodyOf], ids, regulator) {
  const [method, path] = route
    .replace(/{(\w+)}/g, (_, name) => ids[name])
    .split(' ');
  return caller.request(method, path, bodyOf?.(ids, regulator));
}

test('every route refuses all others, changes nothing and reveals nothing', async ({
  store,
  regulator,
  callers,
  otherLocation,
  otherOrganization,
  ids,
}) => {
  const state = () =>
    Promise.all(
      [
        '/users',
        '/products',
        '/organization',
        '/regulator',
        '/feed-keys',
        '/imports',
        '/movements',
        '/packages',
        '/discrepancies',
        '/audits',
        '/transfers',
        '/rooms',
        '/locations',
      ].map(path => store.admin.get(path)),
    );
  // A key's first use is noted on it.
  await callers.feedKey.get(`/outbound?locationId=${ids.location}`);
  const before = await state();
  const expectRefusal = async (who, caller, row, statuses) => {
    const answer = await call(caller, row, ids, regulator);
    // Bulk decisions answer row by row.
    const status = answer.body.results?.every(
      ({ error }) => error?.code === 'not_found',
    )
      ? 404
      : answer.status;
    expect.soft(status, `${row[0]} as ${who}`).toBeOneOf(statuses);
  };

  for (const row of ROWS) {
    for (const [who, caller] of Object.entries(callers)) {
      if (!row[1].includes(who))
        await expectRefusal(who, caller, row, [who === 'visitor' ? 401 : 403]);
    }
  }
  for (const row of AT_A_LOCATION)
    await expectRefusal('another location', otherLocation, row, [403, 404]);
  for (const row of [...AT_A_LOCATION, ...IN_AN_ORGANIZATION])
    await expectRefusal(
      'another organization',
      otherOrganization,
      row,
      [403, 404],
    );

  const expectNoneOf = async (secrets, caller, route) => {
    const answer = JSON.stringify(
      (await call(caller, [route], ids, regulator)).body,
    );
    expect
      .soft(
        secrets.filter(id => answer.includes(id)),
        route,
      )
      .toEqual([]);
  };
  const lists = rows =>
    rows
      .map(([route]) => route.split('?')[0])
      .filter(route => /^GET [^{]+$/.test(route));
  const filters = [
    '',
    '?auditId={submitted}',
    '?roomId={vault}',
    '?discrepancyId={pending}',
  ];
  for (const route of lists(AT_A_LOCATION))
    for (const filter of filters)
      await expectNoneOf([ids.location], otherLocation, route + filter);
  for (const route of lists(ROWS))
    await expectNoneOf(
      [store.organization.id, ...Object.values(ids)],
      otherOrganization,
      route,
    );

  expect(await state()).toEqual(before);
});

const isRead = ([route]) => route.startsWith('GET');

async function expectAdmitted(row, { callers, ids, regulator }) {
  const [route, allowed, , ownRefusal = 409] = row;
  for (const who of allowed) {
    const { status, body } = await call(callers[who], row, ids, regulator);
    // A write can still be refused for the record's state, or for a wrong code.
    const expected = isRead(row) ? [200] : [200, ownRefusal];
    expect
      .soft(status, `${route} as ${who}: ${body.message}`)
      .toBeOneOf(expected);
  }
}

test('every read answers its callers', async ({ callers, ids, regulator }) => {
  for (const row of ROWS.filter(isRead))
    await expectAdmitted(row, { callers, ids, regulator });
});

test.for(ROWS.filter(row => !isRead(row)))(
  '%s admits %j',
  (row, { callers, ids, regulator }) =>
    expectAdmitted(row, { callers, ids, regulator }),
);

test('only a location’s staff join its channel and hear of its changes', async ({
  server,
  store,
  callers,
  otherLocation,
  otherOrganization,
}) => {
  const heard = [];
  const outcomes = {};
  for (const [who, { token }] of Object.entries({
    ...callers,
    otherLocation,
    otherOrganization,
  })) {
    const socket = io(server.url, {
      auth: { token },
      transports: ['websocket'],
      forceNew: true,
    });
    onTestFinished(() => void socket.close());
    socket.on('room.moved', () => heard.push(who));
    outcomes[who] = await new Promise(resolve => {
      socket.on('connect_error', error => resolve(error.data.code));
      socket.emit(
        'join',
        store.locationId.toUpperCase(),
        ({ code = 'joined' }) => resolve(code),
      );
    });
  }
  expect(outcomes).toEqual({
    visitor: 'unauthorized',
    feedKey: 'forbidden',
    otherLocation: 'forbidden',
    otherOrganization: 'forbidden',
    associate: 'joined',
    approver: 'joined',
    manager: 'joined',
    admin: 'joined',
  });

  const { id } = await store.addPackage();
  await store.manager.post('/room-moves', {
    packageIds: [id],
    fromRoomId: store.vault.id,
    toRoomId: store.floor.id,
  });
  await expect
    .poll(() => heard.sort())
    .toEqual(['admin', 'approver', 'associate', 'manager']);
});
