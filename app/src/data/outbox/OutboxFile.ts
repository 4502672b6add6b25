import { createPersistoid, getStoredState } from 'redux-persist';
import { v4 as uuid } from 'uuid';

import { keysUnder, readKeys, removeKeys, type Storage } from '../storage';

const FORMAT = 1;

export interface StoredOperation {
  kind: string;
  payload: unknown;
  queuedAt: string;
  /** The server's message, once it has refused the operation. */
  refusal?: string;
}

/**
 * One user's operations on disk, each under a key of its own:
 * "user/position/location/unique". Adding one writes nothing else, so its cost
 * is constant and no failed read or second tab can overwrite the others.
 */
export class OutboxFile {
  private lastPosition = 0;

  constructor(
    private readonly storage: Storage,
    private readonly userId: string,
  ) {}

  static locationOf(key: string) {
    return key.split('/')[2] ?? '';
  }

  /** Sorts after every key seen so far, whatever the clock says. */
  nextKey(locationId: string) {
    const position = String(++this.lastPosition).padStart(12, '0');
    return [this.userId, position, locationId, uuid()].join('/');
  }

  async keys() {
    const keys = await keysUnder(this.storage, `${this.userId}/`);
    const position = Number(keys.at(-1)?.split('/')[1] ?? 0);
    this.lastPosition = Math.max(this.lastPosition, position);
    return keys;
  }

  /** Leaves out keys that are gone. A damaged or newer one maps to undefined. */
  async read(keys: string[]) {
    const texts = await readKeys(this.storage, keys);
    const storage = {
      ...this.storage,
      getItem: async (key: string) => texts[key],
    };
    const found = new Map<string, StoredOperation | undefined>();
    for (const key of keys.filter(key => texts[key] != null)) {
      const stored = (await getStoredState({
        key,
        keyPrefix: '',
        storage,
      }).catch(() => undefined)) as
        (StoredOperation & { format: number }) | undefined;
      found.set(key, stored?.format === FORMAT ? stored : undefined);
    }
    return found;
  }

  async write(
    key: string,
    { kind, payload, queuedAt, refusal }: StoredOperation,
  ) {
    const writer = createPersistoid({
      key,
      keyPrefix: '',
      storage: this.storage,
      // Otherwise redux-persist reports a failed write as a success.
      writeFailHandler: error => {
        throw error;
      },
    });
    writer.update({ format: FORMAT, kind, payload, queuedAt, refusal });
    await writer.flush();
  }

  remove(keys: string[]) {
    return removeKeys(this.storage, keys);
  }
}
