import { useSyncExternalStore } from 'react';

import type { Change, Table } from '../copy/Table';
import type { RowOf, TableName } from '../copy/tables';
import { useWorkspace } from './context';
import type { Query } from './useApiQuery';

export type Tables = { [Name in TableName]: Table<RowOf<Name>> };

/** These two never re-render. For reading inside handlers, and for indexes of one's own. */
export const useTables = (): Tables => useWorkspace().copy.tables;
export const useTable = <Name extends TableName>(name: Name) =>
  useTables()[name];

export function useRecords<Name extends TableName>(name: Name) {
  const table = useTable(name);
  return useSyncExternalStore(table.subscribe, table.all);
}

export function useRecord<Name extends TableName>(
  name: Name,
  id: string | null | undefined,
) {
  const table = useTable(name);
  return useSyncExternalStore(table.subscribe, () =>
    id ? table.get(id) : undefined,
  );
}

type Build<Row, Value> = (rows: readonly Row[]) => Value;
type Update<Row, Value> = (value: Value, changes: Change<Row>[]) => Value;

const readersByTable = new WeakMap<object, Map<object, () => unknown>>();

/** Reads what `useDerived` gives, outside a component. */
export function readerOf<Row, Value>(
  table: Table<Row>,
  build: Build<Row, Value>,
  update?: Update<Row, Value>,
) {
  const readers = readersByTable.get(table) ?? new Map<object, () => unknown>();
  readersByTable.set(table, readers);
  if (!readers.has(build)) {
    let held: { value: Value } | undefined;
    table.subscribe(changes => {
      held = held && update && { value: update(held.value, changes) };
    });
    readers.set(build, () => (held ??= { value: build(table.all()) }).value);
  }
  return readers.get(build) as () => Value;
}

/**
 * A value worked out from a table once for all screens. Both functions must be
 * declared at module level. Without `update`, any change rebuilds the value.
 */
export function useDerived<Name extends TableName, Value>(
  name: Name,
  build: Build<RowOf<Name>, Value>,
  update?: Update<RowOf<Name>, Value>,
) {
  const table = useTable(name);
  return useSyncExternalStore(table.subscribe, readerOf(table, build, update));
}

/** Loading only until the location's first download to this device. */
export function useCopyState(): Query<true> {
  const workspace = useWorkspace();
  const { subscribe } = workspace.statusChanged;
  const downloaded = useSyncExternalStore(
    subscribe,
    () => workspace.status.downloaded,
  );
  const error = useSyncExternalStore(subscribe, () =>
    downloaded ? undefined : workspace.status.error,
  );
  return {
    data: downloaded || undefined,
    error,
    isLoading: !downloaded && !error,
    refetch: workspace.sync,
  };
}
