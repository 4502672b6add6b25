import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';

export const root = join(import.meta.dirname, '..');

/** Runs a shell command in the project's root, and exits if it fails. */
export function run(command, env = {}) {
  console.error(`\n> ${command}`);
  const { status } = spawnSync(command, {
    cwd: root,
    env: { ...process.env, ...env },
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}

/** Skips `work` if it last succeeded on files with these very contents. */
export async function whenChanged(files, stampFile, work) {
  const hash = createHash('sha256');
  for (const file of files)
    hash.update(file).update(readFileSync(join(root, file)));
  const digest = hash.digest('hex');

  const stamp = join(root, stampFile);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  rmSync(stamp, { force: true });
  await work();
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, digest);
}
