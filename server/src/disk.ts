import { closeSync, fsyncSync, openSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** Windows cannot sync a folder, and its file systems journal them anyway. */
export const canSyncFolders = process.platform !== 'win32';

export function syncPath(path: string) {
  const isFolder = statSync(path).isDirectory();
  if (isFolder && !canSyncFolders) return;
  const descriptor = openSync(path, isFolder ? 'r' : 'r+');
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

export function syncTree(folder: string) {
  const names = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  for (const name of names) syncPath(join(folder, name));
  syncPath(folder);
}
