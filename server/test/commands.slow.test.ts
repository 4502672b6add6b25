import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { get } from 'node:https';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { apiClient } from '../../scripts/apiClient.js';
import { runCommand } from '../../scripts/serverProcess.js';
import {
  ADMIN,
  scratchFolder,
  serve,
  settingsFor,
  setUpStore,
  signInAsAdmin,
} from './realServer';

async function succeed(env, ...args) {
  const { code, output } = await runCommand(args, { env });
  expect(code, output).toBe(0);
  return output;
}

test.for([
  ['embedded', 'embedded'],
  ['embedded', 'PostgreSQL'],
  ['PostgreSQL', 'embedded'],
])(
  'a backup of %s, taken while selling, is restored into %s',
  async ([from, to]) => {
    const [source, target] = [await settingsFor(from), await settingsFor(to)];
    const { admin, token, locationId, tills } = await setUpStore(
      await serve(source),
    );
    const [busy, quiet] = tills;
    await quiet.sell(admin);

    const file = join(scratchFolder(), 'store.jsonl.gz');
    let done = false;
    const backup = succeed(source, 'backup', file).finally(() => (done = true));
    while (!done) await busy.sell(admin);
    await backup;
    await succeed(target, 'restore', file);
    expect(await succeed(target, 'verify')).toContain('4 packages');

    const restored = await serve(target);
    await expect(
      apiClient(restored.url, token).get('/me'),
    ).rejects.toMatchObject({ status: 401 });
    const api = await signInAsAdmin(restored);
    await quiet.expectEverySaleOnce(api);
    const rooms = `/rooms?locationId=${locationId}`;
    expect(await api.get(rooms)).toEqual(await admin.get(rooms));
  },
);

test('the daily backup is written without being asked, and restores', async () => {
  const env = { DATA_DIR: scratchFolder() };
  const first = await serve(env);
  const { tills } = await setUpStore(first);
  await first.stop();

  await expect
    .poll((await serve(env)).output)
    .toContain('Wrote the daily backup');
  const folder = join(env.DATA_DIR, 'backups');
  const target = { DATA_DIR: scratchFolder() };
  await succeed(target, 'restore', join(folder, readdirSync(folder)[0]));
  await tills[0].expectEverySaleOnce(await signInAsAdmin(await serve(target)));
});

test('reset-password goes through the running server, which takes tasks only with its token', async () => {
  const env = { DATA_DIR: scratchFolder() };
  const server = await serve(env);
  await setUpStore(server);
  const [, code] = /the code (\S+)/.exec(
    await succeed(env, 'reset-password', ADMIN.email),
  );

  const visitor = apiClient(server.url);
  const password = 'another-password';
  await visitor.post('/sessions/code', { code, password });
  expect(
    await visitor.post('/sessions', { ...ADMIN, password }),
  ).toHaveProperty('token');

  const address = join(env.DATA_DIR, 'running.json');
  expect(statSync(address).mode & 0o077).toBe(0);
  const { port } = JSON.parse(readFileSync(address, 'utf8'));
  const answer = await fetch(`http://127.0.0.1:${port}`, {
    method: 'POST',
    body: '{"name":"verify"}',
  });
  expect(answer.status).toBe(401);
});

test('the log has a JSON line for each request, and no secret', async () => {
  const env = { DATA_DIR: scratchFolder() };
  const server = await serve(env);
  const { token, admin } = await setUpStore(server);
  await admin.request(
    'POST',
    `/sessions?token=${token}`,
    `{"password":"${ADMIN.password}"`,
  );

  const { output } = await server.stop();
  const lines = output.split('\n').filter(line => line.startsWith('{'));
  expect(lines.map(line => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      method: 'POST',
      path: '/api/sessions',
      status: 400,
    }),
  );
  const key = readFileSync(join(env.DATA_DIR, 'secret.key'), 'utf8').trim();
  for (const secret of [token, ADMIN.password, key])
    expect(output).not.toContain(secret);
});

test('with a certificate it serves HTTPS', async () => {
  const folder = scratchFolder();
  const env = {
    DATA_DIR: folder,
    TLS_CERT: join(folder, 'cert.pem'),
    TLS_KEY: join(folder, 'key.pem'),
  };
  const selfSigned =
    'req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out cert.pem -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', selfSigned.split(' '), {
    cwd: folder,
    stdio: 'ignore',
  });

  const { url } = await serve(env);
  const [response] = await once(
    get(`${url}/api/health`, { ca: readFileSync(env.TLS_CERT) }),
    'response',
  );
  expect(response.resume().statusCode).toBe(200);
});

test.for([
  [['serve'], { PORT: 'eighty' }, 'PORT must be a whole number'],
  [['serve'], { SECRET_KEY: 'short' }, 'SECRET_KEY must be 64'],
  [['serve'], { TLS_CERT: 'cert.pem' }, 'Set both TLS_CERT and TLS_KEY'],
  [['verify'], {}, 'There is no database in'],
  [['restore', 'absent.gz'], {}, 'absent.gz does not exist'],
  [['restore', 'package.json'], {}, 'not a backup'],
])('%j with %j says what is wrong', async ([args, settings, message]) => {
  expect(
    await runCommand(args, { env: { DATA_DIR: scratchFolder(), ...settings } }),
  ).toEqual({
    code: 1,
    output: expect.stringContaining(message),
  });
});

test.for(['embedded', 'PostgreSQL'])(
  'after a failed restore, verify does not pass the empty %s database, and leaves it empty',
  async database => {
    const env = await settingsFor(database);
    await runCommand(['restore', 'package.json'], { env });
    for (const command of ['verify', 'backup'])
      expect(await runCommand([command], { env })).toEqual({
        code: 1,
        output: expect.stringContaining('This database is empty'),
      });
  },
);
