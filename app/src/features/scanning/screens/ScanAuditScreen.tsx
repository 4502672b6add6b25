import { AUDIT_STATUS_LABELS, auditTitle } from '@dispensary/domain';

import { EmptyState, Screen } from '@/components';
import { useCopyState, useRecord } from '@/data';
import { useAuditCount } from '@/features/audits/hooks';
import { useRoomName } from '@/features/stock/hooks/useRoomName';
import { QueryState } from '@/features/sync';
import { replace, type RouteParams } from '@/navigation';

import { AuditCounter } from '../audit/AuditCounter';

type Props = RouteParams['ScanAudit'];

function Body({ auditId, packageId }: Props) {
  const count = useAuditCount(auditId);
  if (!count) {
    return (
      <EmptyState
        title="No such audit at this location"
        action={{ label: 'Show audits', onPress: () => replace('Audits') }}
      />
    );
  }
  const { status, finishedByName } = count.tally.audit;
  if (status !== 'open') {
    return (
      <EmptyState
        title={`This audit is ${AUDIT_STATUS_LABELS[status].toLowerCase()}`}
        message={`${finishedByName ?? 'Someone'} closed it. Counts of yours that arrive later go into a follow-up audit.`}
        action={{
          label: 'See the result',
          onPress: () => replace('Audit', { auditId }),
        }}
      />
    );
  }
  return <AuditCounter key={auditId} count={count} packageId={packageId} />;
}

export function ScanAuditScreen(props: Props) {
  const audit = useRecord('audits', props.auditId);
  const roomName = useRoomName();
  const copy = useCopyState();
  return (
    <Screen
      title={
        audit
          ? auditTitle(audit, audit.roomId && roomName(audit.roomId))
          : 'Scan Audit'
      }
      subtitle={audit?.blind ? 'Blind count' : undefined}
      width="wide"
      scroll={false}
      compact
    >
      <QueryState query={copy}>{() => <Body {...props} />}</QueryState>
    </Screen>
  );
}
