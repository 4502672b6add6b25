import { useMemo } from 'react';

import {
  auditTitle,
  type Discrepancy,
  formatProgress,
  indexById,
  isPartialAudit,
} from '@dispensary/domain';

import { useRecords } from '@/data';
import { formatDateTime, joinDetails } from '@/format';

/** Names the audit or transfer that a discrepancy came from. */
export function useSourceTitle() {
  const audits = useRecords('audits');
  const transfers = useRecords('transfers');
  const rooms = useRecords('rooms');

  return useMemo(() => {
    const byId = {
      audits: indexById(audits),
      transfers: indexById(transfers),
      rooms: indexById(rooms),
    };
    return ({ auditId, transferId, createdAt }: Discrepancy) => {
      if (transferId) {
        const from = byId.transfers.get(transferId)?.fromLocationName;
        return joinDetails(
          from ? `Transfer from ${from}` : 'Transfer',
          formatDateTime(createdAt),
        );
      }
      const audit = byId.audits.get(auditId ?? '');
      if (!audit) return joinDetails('Audit', formatDateTime(createdAt));
      return joinDetails(
        auditTitle(audit, byId.rooms.get(audit.roomId ?? '')?.name),
        formatDateTime(audit.finishedAt ?? createdAt),
        isPartialAudit(audit) &&
          `Partial, ${formatProgress(audit.countedPackages ?? 0, audit.totalPackages ?? 0)}`,
      );
    };
  }, [audits, transfers, rooms]);
}
