import { useState } from 'react';

type Rows = readonly { id: string }[];

export function useSelection() {
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const hasAll = (rows: Rows) => rows.every(row => ids?.has(row.id));
  return {
    isOn: ids !== undefined,
    hasAll,
    /** Selects these rows, or clears them if they are all selected. */
    toggle(rows: Rows) {
      const next = new Set(ids);
      const change = hasAll(rows) ? 'delete' : 'add';
      rows.forEach(row => next[change](row.id));
      setIds(next);
    },
    start: () => setIds(new Set()),
    stop: () => setIds(undefined),
  };
}

export type Selection = ReturnType<typeof useSelection>;
