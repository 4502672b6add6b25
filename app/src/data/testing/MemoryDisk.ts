import type { Storage, StorageName } from '../storage';

export interface DiskAccess {
  name: StorageName;
  kind: 'read' | 'write' | 'remove';
}

/** A device's storage, for tests. It outlives the clients that open it. */
export class MemoryDisk {
  readonly values: Record<StorageName, Map<string, string>> = {
    session: new Map(),
    outbox: new Map(),
    copy: new Map(),
    log: new Map(),
  };
  charactersWritten = 0;
  /** Awaited before each access: wait to slow it, throw to fail it. */
  intercept?: (access: DiskAccess) => unknown;

  readonly open = (name: StorageName): Storage => {
    const values = this.values[name];
    const access = async <Result>(
      kind: DiskAccess['kind'],
      run: () => Result,
    ) => {
      await this.intercept?.({ name, kind });
      return run();
    };
    const get = (key: string) => values.get(key) ?? null;
    const setMany = (entries: Record<string, string>) =>
      access('write', () => {
        for (const [key, value] of Object.entries(entries)) {
          values.set(key, value);
          this.charactersWritten += value.length;
        }
      });
    const removeMany = (keys: string[]) =>
      access('remove', () => keys.forEach(key => values.delete(key)));

    return {
      getAllKeys: () => access('read', () => [...values.keys()]),
      getItem: key => access('read', () => get(key)),
      getMany: keys =>
        access('read', () =>
          Object.fromEntries(keys.map(key => [key, get(key)])),
        ),
      setItem: (key, value) => setMany({ [key]: value }),
      setMany,
      removeItem: key => removeMany([key]),
      removeMany,
    };
  };
}
