import { useLayoutEffect, useMemo } from 'react';

import { api } from '@dispensary/domain';

import { useApiQuery, useRecord, useTable } from '@/data';

import { liveTallyOf } from '../liveTally';
import { useRecordEntries } from './useRecordEntries';
import { useWhileFocused } from './useWhileFocused';

/** An open audit's lines as this device knows them, and the way to add to them. */
export function useAuditCount(auditId: string) {
  const audits = useTable('audits');
  const packages = useTable('packages');
  const counts = useTable('counts');
  const live = useMemo(
    () => liveTallyOf(auditId, { audits, packages, counts }),
    [auditId, audits, packages, counts],
  );

  const audit = useRecord('audits', auditId);
  const isOpenOnServer = audit?.status === 'open' && audit.version > 0;
  const changes = useApiQuery(
    api.listAuditChanges,
    { params: { id: auditId } },
    { skip: !isOpenOnServer },
  ).data?.items;
  useLayoutEffect(() => {
    if (changes) live.setChanges(changes);
  }, [live, changes]);

  const tally = useWhileFocused(live.subscribe, live.read);
  const record = useRecordEntries(auditId);
  return useMemo(
    () =>
      tally && {
        tally,
        /** For handlers that may run again before the next render. */
        current: () => live.read() ?? tally,
        record,
      },
    [tally, live, record],
  );
}

export type AuditCount = NonNullable<ReturnType<typeof useAuditCount>>;
