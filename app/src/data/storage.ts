import type { AsyncStorage } from '@react-native-async-storage/async-storage';

export type Storage = Omit<AsyncStorage, 'clear'>;

/** Separate databases, so that losing or clearing one leaves the others whole. */
export type StorageName = 'session' | 'outbox' | 'copy' | 'log';

// SQLite on older Android versions binds at most 999 values in a statement.
const KEYS_PER_CALL = 500;

export function chunks<Item>(items: readonly Item[], size: number) {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

export async function keysUnder(storage: Storage, prefix: string) {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix)).sort();
}

export async function readKeys(storage: Storage, keys: readonly string[]) {
  const values: Record<string, string | null> = {};
  for (const chunk of chunks(keys, KEYS_PER_CALL)) {
    Object.assign(values, await storage.getMany(chunk));
  }
  return values;
}

export async function removeKeys(storage: Storage, keys: readonly string[]) {
  for (const chunk of chunks(keys, KEYS_PER_CALL)) {
    await storage.removeMany(chunk);
  }
}
