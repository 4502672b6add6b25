import { useState } from 'react';

/** Ticking rows of a list. `ids` is null until selecting begins. */
export function useSelection() {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  return {
    ids,
    begin: (initial: string[] = []) => setIds(new Set(initial)),
    end: () => setIds(null),
    /** Turns a row into a checkbox while selecting. */
    rowProps: (id: string) =>
      ids && {
        checked: ids.has(id),
        onPress() {
          const next = new Set(ids);
          if (!next.delete(id)) next.add(id);
          setIds(next);
        },
      },
  };
}
export type Selection = ReturnType<typeof useSelection>;
