import { useState } from 'react';

/** The row shown beside a list. When it leaves the list, the one that takes its place opens. */
export function useOpenRow<Row extends { id: string }>(rows: readonly Row[]) {
  const [last, setLast] = useState({ id: '', index: 0 });
  const found = rows.findIndex(row => row.id === last.id);
  const index = found >= 0 ? found : Math.min(last.index, rows.length - 1);
  const open = rows[index];
  if (open && (open.id !== last.id || index !== last.index))
    setLast({ id: open.id, index });
  return [open, ({ id }: Row) => setLast({ id, index })] as const;
}
