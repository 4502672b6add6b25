import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { rmSync, statfsSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { expect, onTestFinished, test } from 'vitest';

import { apiClient } from '../../scripts/apiClient.js';
import { startPostgres } from '../../scripts/postgres.js';
import { runCommand } from '../../scripts/serverProcess.js';
import { scratchFolder, serve, setUpStore } from './realServer';

const WEBSOCKET_CLOSE = 0x88;

async function expectNothingLost(tills, api, env) {
  for (const till of tills) await till.expectEverySaleOnce(api);
  expect(await runCommand(['verify'], { env })).toMatchObject({ code: 0 });
}

const serveWatchingSyncs = DATA_DIR =>
  serve({
    DATA_DIR,
    NODE_OPTIONS: `--require ${JSON.stringify(join(import.meta.dirname, 'watchSyncs.cjs'))}`,
  });

test('50 kills under load lose no acknowledged write', async () => {
  const env = { DATA_DIR: scratchFolder() };
  let server = await serve(env);
  const { token, tills } = await setUpStore(server);

  for (let kill = 0; kill < 50; kill++) {
    const api = apiClient(server.url, token);
    await Promise.all(tills.map(till => till.sell(api)));
    const selling = tills.map(till => till.sellUntilRefused(api));
    await setTimeout(50 + kill * 7);
    await server.stop('SIGKILL');
    await Promise.all(selling);
    server = await serve(env);
  }
  await expectNothingLost(tills, apiClient(server.url, token), env);
});

test('the embedded database syncs each write before it is acknowledged', async () => {
  const folder = scratchFolder();
  const syncs = () => statSync(join(folder, 'syncs')).size;
  const { admin, tills } = await setUpStore(await serveWatchingSyncs(folder));

  for (let sale = 0; sale < 20; sale++) {
    const before = syncs();
    await tills[0].sell(admin);
    expect(syncs()).toBeGreaterThan(before);
  }
});

test('a full disk gives a clear error, and freeing space is enough', async ({
  skip,
}) => {
  const disk = scratchFolder();
  const mounted = spawnSync('mount', [
    '-t',
    'tmpfs',
    '-o',
    'size=128m',
    'tmpfs',
    disk,
  ]);
  skip(mounted.status !== 0, 'Mounting a small disk needs root on Linux');
  onTestFinished(() => void execFileSync('umount', [disk]));

  const env = { DATA_DIR: disk };
  const { admin, tills } = await setUpStore(await serve(env));
  const { bavail, bsize } = statfsSync(disk);
  writeFileSync(join(disk, 'filler'), Buffer.alloc(bavail * bsize));

  for (const till of tills) {
    expect(await till.sellUntilRefused(admin)).toMatchObject({
      status: 503,
      code: 'disk_full',
    });
  }
  expect(await runCommand(['backup'], { env })).toMatchObject({
    code: 1,
    output: expect.stringMatching(/no space/i),
  });

  rmSync(join(disk, 'filler'));
  await expectNothingLost(tills, admin, env);
});

test('a disk error that crashes the embedded engine does not take the server down', async () => {
  const folder = scratchFolder();
  const env = { DATA_DIR: folder };
  const { admin, tills } = await setUpStore(await serveWatchingSyncs(folder));

  writeFileSync(join(folder, 'fail-syncs'), '');
  for (const till of tills) {
    await expect(till.sell(admin)).rejects.toMatchObject({
      status: 503,
      code: 'disk_full',
    });
  }
  rmSync(join(folder, 'fail-syncs'));
  await expectNothingLost(tills, admin, env);
});

test('a PostgreSQL crash gives clear errors until it is back', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.remove);
  const env = { DATA_DIR: scratchFolder(), DATABASE_URL: postgres.url };
  const server = await serve(env);
  const { admin, tills } = await setUpStore(server);

  const selling = tills.map(till => till.sellUntilRefused(admin));
  await expect.poll(() => tills[0].sold).toBeGreaterThan(10);
  postgres.crash();
  for (const refusal of await Promise.all(selling)) {
    expect(refusal).toMatchObject({
      status: 503,
      code: 'database_unavailable',
    });
  }
  expect((await admin.request('GET', '/health')).status).toBe(503);

  postgres.start();
  await expectNothingLost(tills, admin, env);
  expect(await server.stop()).toMatchObject({ code: 0 });
});

test('a second process on one data folder is refused', async () => {
  const env = { DATA_DIR: scratchFolder() };
  const { admin, tills } = await setUpStore(await serve(env));
  expect(await runCommand(['serve'], { env })).toMatchObject({
    code: 1,
    output: expect.stringContaining('Another process is using the database'),
  });
  await expectNothingLost(tills, admin, env);
});

test('stopping lets a request under way finish, and waits for no silent device', async () => {
  const server = await serve({ DATA_DIR: scratchFolder() });
  const { token, locationId } = await setUpStore(server);
  const call = request(`${server.url}/api/rooms`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, expect: '100-continue' },
  });
  await once(call, 'continue');
  const [, silent] = await once(
    request(`${server.url}/socket.io/?EIO=4&transport=websocket`, {
      headers: {
        connection: 'Upgrade',
        upgrade: 'websocket',
        'sec-websocket-version': 13,
        'sec-websocket-key': Buffer.alloc(16).toString('base64'),
      },
    }).end(),
    'upgrade',
  );
  const frames = silent.toArray();

  const stopped = server.stop();
  await expect.poll(server.output).toContain('Stopping');
  const [response] = await once(
    call.end(JSON.stringify({ locationId, name: 'Floor' })),
    'response',
  );
  expect(response.resume().statusCode).toBe(200);
  expect(await stopped).toMatchObject({ code: 0 });
  // A closing handshake would have waited for its answer.
  expect(Buffer.concat(await frames)).not.toContain(WEBSOCKET_CLOSE);
});
