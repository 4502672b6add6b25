import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { root } from './run.js';

export const builtCommand = [
  process.execPath,
  join(root, 'dist/server/cli.js'),
];

/** Starts the built command as a process of its own, on a free port. */
export function spawnCommand(args, { env, cwd, command = builtCommand } = {}) {
  const { DATABASE_URL, DATA_DIR, ...inherited } = process.env;
  const [program, ...leading] = command;
  const child = spawn(program, [...leading, ...args], {
    cwd,
    env: { ...inherited, HOST: '127.0.0.1', PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (output += text));
  }
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  const ended = once(child, 'close').then(([code]) => {
    process.off('exit', kill);
    return { code, output };
  });
  return { child, ended, output: () => output };
}

export const runCommand = (args, options) => spawnCommand(args, options).ended;

/** Runs `demo` or `serve`, and resolves once it has printed its address. */
export async function startServerProcess(args, options) {
  const { child, ended, output } = spawnCommand(args, options);
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', function look() {
      const address = /is running at (\S+)\n/.exec(output())?.[1];
      if (!address) return;
      child.stdout.off('data', look);
      resolve(address);
    });
    ended.then(
      () => reject(new Error(`The server ended:\n${output()}`)),
      reject,
    );
  });
  return {
    url,
    pid: child.pid,
    output,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
