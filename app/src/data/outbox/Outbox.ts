import { indexBy } from '@dispensary/domain';

import { Signal } from '../Signal';
import { inTurn } from '../tasks';
import type { Operation } from './operation';
import { OutboxFile, type StoredOperation } from './OutboxFile';

export interface Queued extends StoredOperation {
  key: string;
  locationId: string;
  operation: Operation;
  subject: string;
  /** A delivered operation stays until the device copy holds its result. */
  state: 'waiting' | 'delivered' | 'refused';
}

const UNREADABLE_MESSAGE =
  'This version of the app cannot read it. Update the app to send it.';

/** Keeps what cannot be read in sight, and on disk as it is. */
const unreadable: Operation = {
  kind: 'unreadable',
  subject: () => '',
  describe: () => 'Unreadable change',
  overlay: () => [],
  send: () => Promise.reject(new Error(UNREADABLE_MESSAGE)),
};

/** One user's unsent operations, oldest first. Memory changes only after the disk has. */
export class Outbox {
  /** Carries the keys that were added, changed or removed. */
  readonly changed = new Signal<string[]>();
  /** Fires when this outbox, and not another tab's, has changed the disk. */
  readonly written = new Signal();
  private items = new Map<string, Queued>();
  private list?: readonly Queued[];
  private readonly tallies = new Map<string, number>();
  private readonly operations: Map<string, Operation>;
  private readonly queue = inTurn();

  constructor(
    private readonly file: OutboxFile,
    operations: Operation[],
  ) {
    this.operations = indexBy(operations, ({ kind }) => kind);
  }

  readonly all = () => (this.list ??= Array.from(this.items.values()));

  get(key: string) {
    return this.items.get(key);
  }

  inState(state: Queued['state']) {
    return this.all().filter(item => item.state === state);
  }

  count(state: Queued['state'], subject = '*') {
    return this.tallies.get(state + subject) ?? 0;
  }

  /** Reads what an earlier run or another tab has left on disk. */
  reload() {
    return this.queue(async () => {
      const keys = await this.file.keys();
      const found = await this.file.read(
        keys.filter(key => !this.items.has(key)),
      );
      const onDisk = new Set(keys);
      // Another tab sent these. Their overlay stays until this one has caught up.
      const gone = this.all().filter(({ key }) => !onDisk.has(key));
      const items = [
        ...Array.from(found, ([key, stored]) => this.revive(key, stored)),
        ...gone.map(item => ({ ...item, state: 'delivered' as const })),
      ];
      if (items.length === 0) return;
      items.forEach(item => this.put(item));
      this.items = new Map(
        [...this.items].sort(([a], [b]) => (a < b ? -1 : 1)),
      );
      this.announce(items);
    });
  }

  add(locationId: string, stored: StoredOperation) {
    if (!this.operations.has(stored.kind)) {
      throw new Error(`The operation "${stored.kind}" is not in the registry`);
    }
    return this.queue(async () => {
      const key = this.file.nextKey(locationId);
      await this.file.write(key, stored);
      this.replace([this.revive(key, stored)]);
      this.written.emit();
    });
  }

  markDelivered(items: Queued[]) {
    this.replace(
      this.held(items).map(item => ({ ...item, state: 'delivered' })),
    );
  }

  park(items: Queued[], refusal: string) {
    return this.setRefusal(items, refusal);
  }

  retry(items: Queued[]) {
    return this.setRefusal(items, undefined);
  }

  remove(items: Queued[]) {
    return this.queue(async () => {
      await this.file.remove(items.map(({ key }) => key));
      for (const { key } of items) {
        this.tally(this.items.get(key), -1);
        this.items.delete(key);
      }
      this.announce(items);
      this.written.emit();
    });
  }

  private setRefusal(items: Queued[], refusal: string | undefined) {
    return this.queue(async () => {
      const changed = this.held(items)
        .filter(({ operation }) => operation !== unreadable)
        .map(item =>
          this.revive(item.key, {
            ...item,
            refusal,
            payload:
              (refusal === undefined &&
                item.operation.retried?.(item.payload)) ||
              item.payload,
          }),
        );
      await Promise.all(changed.map(item => this.file.write(item.key, item)));
      this.replace(changed);
    });
  }

  private revive(key: string, stored: StoredOperation | undefined): Queued {
    const known = stored && this.operations.get(stored.kind);
    const operation = known ?? unreadable;
    const refusal = known ? stored.refusal : UNREADABLE_MESSAGE;
    return {
      key,
      locationId: OutboxFile.locationOf(key),
      operation,
      kind: operation.kind,
      payload: stored?.payload,
      queuedAt: stored?.queuedAt ?? '',
      subject: operation.subject(stored?.payload),
      refusal,
      state: refusal === undefined ? 'waiting' : 'refused',
    };
  }

  private held(items: Queued[]) {
    return items.filter(({ key }) => this.items.has(key));
  }

  private replace(items: Queued[]) {
    items.forEach(item => this.put(item));
    this.announce(items);
  }

  private put(item: Queued) {
    this.tally(this.items.get(item.key), -1);
    this.tally(item, 1);
    this.items.set(item.key, item);
  }

  private tally(item: Queued | undefined, step: number) {
    if (!item) return;
    for (const subject of ['*', item.subject]) {
      this.tallies.set(
        item.state + subject,
        this.count(item.state, subject) + step,
      );
    }
  }

  private announce(items: Queued[]) {
    this.list = undefined;
    this.changed.emit(items.map(({ key }) => key));
  }
}
