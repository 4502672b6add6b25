import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';

import { tryLock } from 'fs-native-extensions';

export class DatabaseInUseError extends Error {
  constructor(directory: string) {
    super(
      `Another process is using the database in ${directory}. Stop it, or choose another DATA_DIR.`,
    );
  }
}

/**
 * Two engines on one folder lose writes silently. The operating system holds
 * this lock, so it outlasts a laptop's sleep and ends at once with a crash.
 */
export function lockDirectory(directory: string) {
  mkdirSync(directory, { recursive: true, mode: 0o700 });
  const descriptor = openSync(join(directory, 'lock'), 'a+');
  const unlock = () => closeSync(descriptor);
  if (tryLock(descriptor)) return unlock;
  unlock();
  throw new DatabaseInUseError(directory);
}
