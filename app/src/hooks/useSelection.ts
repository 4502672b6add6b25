import { useState } from 'react';

type Rows = readonly { id: string }[];

/** Ticking rows of a list. `ids` is null until selecting begins. */
export function useSelection() {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const hasAll = (rows: Rows) => rows.every(row => ids?.has(row.id));

  /** Ticks these rows, or clears them if they are all ticked. */
  function toggle(rows: Rows) {
    const next = new Set(ids);
    const change = hasAll(rows) ? 'delete' : 'add';
    rows.forEach(row => next[change](row.id));
    setIds(next);
  }

  return {
    ids,
    isOn: ids !== null,
    hasAll,
    toggle,
    begin: (initial: string[] = []) => setIds(new Set(initial)),
    end: () => setIds(null),
    /** Turns a row into a checkbox while selecting. */
    rowProps: (id: string) =>
      ids && { checked: ids.has(id), onPress: () => toggle([{ id }]) },
  };
}

export type Selection = ReturnType<typeof useSelection>;
