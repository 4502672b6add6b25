import {
  type Audit,
  AUDIT_STATUS_LABELS,
  type AuditKind,
  countOf,
  formatProgress,
  isPartialAudit,
} from '@dispensary/domain';

import { type IconName, Row } from '@/components';
import { formatDateTime, joinDetails } from '@/format';

import { useAuditCount } from '../hooks/useAuditCount';
import { useAuditTitle } from '../hooks/useAuditTitle';
import { openAudit } from '../openAudit';

const ICONS: Record<AuditKind, IconName> = {
  location: 'location',
  room: 'room',
  category: 'product',
  recount: 'retry',
  cycle: 'calendar',
  followUp: 'history',
};

const STATUS_TONES = {
  open: 'accent',
  submitted: 'warning',
  completed: 'success',
  abandoned: 'secondary',
} as const;

function BaseRow({ audit, progress }: { audit: Audit; progress: string }) {
  return (
    <Row
      icon={ICONS[audit.kind]}
      iconTone={audit.status === 'open' ? 'accent' : 'secondary'}
      label={useAuditTitle(audit)}
      detail={`${joinDetails(formatDateTime(audit.startedAt), audit.createdByName)}\n${progress}`.trim()}
      badge={{
        label: AUDIT_STATUS_LABELS[audit.status],
        tone: STATUS_TONES[audit.status],
      }}
      onPress={() => openAudit(audit)}
    />
  );
}

function OpenAuditRow({ audit }: { audit: Audit }) {
  const { counted = 0, total = 0 } =
    useAuditCount(audit.id)?.tally.progress ?? {};
  return (
    <BaseRow
      audit={audit}
      progress={joinDetails(
        `${formatProgress(counted, total)} counted`,
        audit.blind && 'Blind',
      )}
    />
  );
}

export function AuditRow({ audit }: { audit: Audit }) {
  if (audit.status === 'open') return <OpenAuditRow audit={audit} />;
  const {
    countedPackages: counted,
    totalPackages: total,
    differingPackages: differing,
  } = audit;
  const coverage =
    counted !== null &&
    total !== null &&
    (isPartialAudit(audit)
      ? `Partial, ${formatProgress(counted, total)}`
      : countOf(total, 'package'));
  return (
    <BaseRow
      audit={audit}
      progress={joinDetails(
        coverage,
        !!differing && countOf(differing, 'difference'),
      )}
    />
  );
}
