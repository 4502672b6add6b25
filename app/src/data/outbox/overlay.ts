import type { DeviceCopy } from '../copy/DeviceCopy';
import { commitTables } from '../copy/tables';
import type { Outbox } from './Outbox';

/** Shows a location's unsent operations in its tables, until unsubscribed. */
export function layOver({ tables, locationId }: DeviceCopy, outbox: Outbox) {
  const shown = new Map<string, (() => void)[]>();

  function update(keys: string[]) {
    for (const key of keys) {
      const item = outbox.get(key);
      if (item?.locationId !== locationId || item.refusal !== undefined) {
        shown.get(key)?.forEach(lift => lift());
        shown.delete(key);
      } else if (!shown.has(key)) {
        const patches = item.operation.overlay(item.payload);
        shown.set(
          key,
          patches.map(patch => patch(tables)),
        );
      }
    }
    commitTables(tables);
  }

  update(outbox.all().map(({ key }) => key));
  return outbox.changed.subscribe(update);
}
