import { io } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';

import { apiClient } from '../../scripts/apiClient.js';
import { startPostgres } from '../../scripts/postgres.js';
import { scratchFolder, serve, setUpStore } from './realServer';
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
  device.on('package.updated', ({ quantity }) => quantities.push(quantity));

  await expect.poll(() => joins).toBe(1);
  await tills[0].sell(admin);
  await expect.poll(() => quantities).toEqual([999_999]);

  postgres.crash();
  postgres.start();
  await expect.poll(() => joins).toBe(2);
  await tills[0].sell(apiClient(third.url, token));
  await expect.poll(() => quantities).toEqual([999_999, 999_998]);

  await admin.delete('/sessions/current');
  await expect.poll(() => device.connected).toBe(false);
});
