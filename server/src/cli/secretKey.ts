import { randomBytes } from 'node:crypto';
import {
  existsSync,
  linkSync,
  mkdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

import { syncPath } from '../disk';

export const SECRET_KEY_PATTERN = /^[0-9a-f]{64}$/i;

/** The key kept in the data folder, made on first use. */
export function storedSecretKey(dataDir: string) {
  const file = join(dataDir, 'secret.key');
  if (!existsSync(file)) {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    const draft = `${file}.${process.pid}`;
    writeFileSync(draft, `${randomBytes(32).toString('hex')}\n`, {
      mode: 0o600,
      flush: true,
    });
    try {
      // A link never overwrites, so processes that start together agree on one key.
      linkSync(draft, file);
    } catch (error) {
      if (!existsSync(file)) throw error;
    }
    rmSync(draft);
    syncPath(dataDir);
  }
  const key = readFileSync(file, 'utf8').trim();
  if (!SECRET_KEY_PATTERN.test(key))
    throw new Error(`${file} must hold 64 hexadecimal digits.`);
  return key;
}
