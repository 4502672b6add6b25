import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import {
  appendFileSync,
  chownSync,
  existsSync,
  mkdtempSync,
  rmSync,
} from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const output = (command, ...args) =>
  execFileSync(command, args, { encoding: 'utf8' }).trim();

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

function programFolder() {
  try {
    return process.env.PG_BIN ?? output('pg_config', '--bindir');
  } catch {
    throw new Error(
      'PostgreSQL is needed. Install it, or set PG_BIN to the folder that holds initdb.',
    );
  }
}

/** PostgreSQL refuses to run as root. */
const owner = () =>
  process.getuid?.() === 0
    ? {
        uid: Number(output('id', '-u', 'nobody')),
        gid: Number(output('id', '-g', 'nobody')),
      }
    : undefined;

/** A throwaway cluster on loopback, removed at the latest when we exit. */
export async function startPostgres({ fsync = false } = {}) {
  const programs = programFolder();
  const user = owner();
  const port = await freePort();
  const folder = mkdtempSync(join(tmpdir(), 'dispensary-postgres-'));
  if (user) chownSync(folder, user.uid, user.gid);

  const call = (program, ...args) =>
    execFileSync(join(programs, program), ['-D', folder, ...args], {
      ...user,
      cwd: folder,
      stdio: ['ignore', 'ignore', 'pipe'],
    });
  const start = () => call('pg_ctl', '-w', '-l', join(folder, 'log'), 'start');
  const crash = () => call('pg_ctl', '-w', '-m', 'immediate', 'stop');
  function remove() {
    process.off('exit', remove);
    if (existsSync(join(folder, 'postmaster.pid'))) crash();
    rmSync(folder, { recursive: true, force: true });
  }
  process.once('exit', remove);

  call(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  appendFileSync(
    join(folder, 'postgresql.conf'),
    `port = ${port}
     listen_addresses = '127.0.0.1'
     unix_socket_directories = ''
     shared_buffers = 256MB
     jit = off
     fsync = ${fsync}\n`,
  );
  start();
  return {
    url: `postgresql://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    remove,
  };
}
