import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { io } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';

import { csvOf, metrcExport } from '../../packages/stock-files/test/exports';
import { apiClient } from '../../scripts/apiClient.js';
import { startPostgres } from '../../scripts/postgres.js';
import { runCommand } from '../../scripts/serverProcess.js';
import { ADMIN, scratchFolder, serve, setUpStore } from './realServer';
import { createTestDatabase } from './testDatabase';

test('processes started together share one database and its live events, also after it restarts', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.remove);
  const { url } = await createTestDatabase(postgres.url);
  const env = { DATA_DIR: scratchFolder(), DATABASE_URL: url };
  const [first, second, third] = await Promise.all([
    serve(env),
    serve(env),
    serve(env),
  ]);
  const { admin, token, locationId, tills } = await setUpStore(first);

  const device = io(second.url, { auth: { token }, transports: ['websocket'] });
  onTestFinished(() => void device.close());
  let joins = 0;
  const quantities = [];
  device.on('connect', () => device.emit('join', locationId, () => joins++));
  const versions = [];
  device.on('package.updated', ({ quantity }, version) => {
    quantities.push(quantity);
    versions.push(version);
  });

  await expect.poll(() => joins).toBe(1);
  await tills[0].sell(admin);
  await expect.poll(() => quantities).toEqual([999_999]);

  postgres.crash();
  postgres.start();
  await expect.poll(() => joins).toBe(2);
  await tills[0].sell(apiClient(third.url, token));
  await expect.poll(() => quantities).toEqual([999_999, 999_998]);

  // Too long for one notification, and from a process that ends at once.
  const file = join(env.DATA_DIR, 'stock.csv');
  writeFileSync(file, csvOf(metrcExport(30)));
  const imported = await runCommand(
    [
      'import',
      file,
      '--as',
      ADMIN.email,
      '--apply',
      '--exported-at',
      new Date().toISOString(),
    ],
    { env },
  );
  expect(imported).toMatchObject({ code: 0 });
  await expect.poll(() => quantities).toHaveLength(32);

  const servers = [first, second, third].map(({ url }) =>
    apiClient(url, token),
  );
  await Promise.all(
    servers.map(async (api, index) => {
      for (let sale = 0; sale < 30; sale++) await tills[index].sell(api);
    }),
  );
  await expect.poll(() => quantities).toHaveLength(122);
  expect(versions).toEqual(versions.toSorted((a, b) => a - b));

  await admin.delete('/sessions/current');
  await expect.poll(() => device.connected).toBe(false);
});
