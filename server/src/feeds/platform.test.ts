import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';

import { expect } from 'vitest';

import { apiClient } from '../../../scripts/apiClient.js';
import { hoursAgo, test } from '../../test/feedTest';
import { addTestStore } from '../../test/testStore';

const createKey = ({ manager, locationId }) =>
  manager.post('/feed-keys', { locationId, name: 'Registers' });

const moveToFloor = ({ manager, vault, floor }, item) =>
  manager.post('/room-moves', {
    packageIds: [item.id],
    fromRoomId: vault.id,
    toRoomId: floor.id,
  });

test('a feed key feeds its own location and does nothing else, until it is revoked', async ({
  server,
  store,
}) => {
  const { manager, locationId } = store;
  const item = await store.addPackage();
  const north = await addTestStore(store, 'North');
  const { id, key } = await createKey(store);
  const register = apiClient(server.url, key);
  const movements = [
    { id: '1', tag: item.tag, kind: 'sale', quantity: 1, at: hoursAgo(0) },
  ];
  const statusOf = async (...call) => (await register.request(...call)).status;

  await register.post('/movements', { locationId, movements });
  expect(
    (await manager.get(`/packages/${item.id}/history`)).items[0],
  ).toMatchObject({ balance: 9, actorName: 'Registers' });
  expect(
    await statusOf('POST', '/movements', {
      locationId: north.locationId,
      movements,
    }),
  ).toBe(403);
  expect(
    await statusOf('GET', `/outbound?locationId=${north.locationId}`),
  ).toBe(403);
  expect(await statusOf('GET', `/packages/${item.id}`)).toBe(403);

  const { items } = await manager.get('/feed-keys');
  expect(items).toMatchObject([
    { ending: key.slice(-4), lastUsedAt: expect.any(String) },
  ]);
  expect(JSON.stringify(items)).not.toContain(key);

  await manager.post(`/feed-keys/${id}/revoke`, {});
  expect(await statusOf('POST', '/movements', { locationId, movements })).toBe(
    401,
  );
});

test('approved adjustments and moves go out once each, by cursor and as a file', async ({
  desk,
  store,
}) => {
  const item = await store.addPackage({ name: '=Mints' });
  const after = cursor =>
    store.manager.get(`/outbound?${desk.here({ cursor, limit: 1 })}`);
  const discrepancy = await desk.count(item, 8);
  await desk.report({ tag: item.tag, quantity: 1 });
  expect(await after(0)).toEqual({
    items: [],
    nextCursor: '0',
    hasMore: false,
  });

  await desk.approve(discrepancy);
  await moveToFloor(store, item);
  const first = await after(0);
  const second = await after(first.nextCursor);
  expect(first).toMatchObject({
    hasMore: true,
    items: [{ kind: 'adjustment', change: -2, balance: 7, reason: 'damaged' }],
  });
  expect(second).toMatchObject({
    hasMore: false,
    items: [{ kind: 'move', fromRoom: 'Vault', room: 'Floor' }],
  });
  expect(await after(second.nextCursor)).toMatchObject({
    items: [],
    nextCursor: second.nextCursor,
  });

  const file = async query =>
    String(await store.manager.get(`/outbound/file?${desk.here(query)}`))
      .trim()
      .split('\n');
  expect(await file({})).toEqual([
    expect.stringMatching('Tag'),
    expect.stringMatching("'=Mints,-2,7"),
    expect.stringMatching('Vault,Floor'),
  ]);
  expect(await file({ since: hoursAgo(-1) })).toHaveLength(1);
});

test('the examples in docs/point-of-sale.md print what the page says', async ({
  desk,
  server,
  store,
}) => {
  const page = readFileSync(
    new URL('../../../docs/point-of-sale.md', import.meta.url),
    'utf8',
  );
  const blocks = language =>
    Array.from(
      page.matchAll(new RegExp(`\`\`\`${language}\n([^]*?)\`\`\``, 'g')),
      match => match[1],
    ).join('');
  const item = await store.addPackage({
    tag: '1A4050300000001000000001',
    quantity: 20,
  });
  await desk.approve(await desk.count(item, 19));
  await moveToFloor(store, item);

  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--input-type=module', '--eval', blocks('js')],
    {
      env: {
        SERVER: server.url,
        FEED_KEY: (await createKey(store)).key,
        LOCATION_ID: store.locationId,
      },
    },
  );
  expect(stdout).toBe(blocks('text'));
  expect(await store.quantityOf(item)).toBe(17);
});
