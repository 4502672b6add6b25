import { useCallback, useMemo } from 'react';

import { useTables } from '@/data';
import { useWhileFocused } from '@/hooks/useWhileFocused';

import { tallyOf, watchTallies } from '../liveTally';
import { useRecordEntries } from './useRecordEntries';

/** An open audit's lines as this device knows them, and the way to add to them. */
export function useAuditCount(auditId: string) {
  const tables = useTables();
  const tally = useWhileFocused(
    useCallback(listener => watchTallies(tables, listener), [tables]),
    () => tallyOf(auditId, tables),
  );
  const record = useRecordEntries(auditId);
  return useMemo(
    () =>
      tally && {
        tally,
        /** For handlers that may run again before the next render. */
        current: () => tallyOf(auditId, tables) ?? tally,
        record,
      },
    [tally, auditId, tables, record],
  );
}

export type AuditCount = NonNullable<ReturnType<typeof useAuditCount>>;
