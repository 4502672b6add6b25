import {
  api,
  type Audit,
  countOf,
  type Discrepancy,
  hasAccess,
  isPartialAudit,
  type ListedLine,
} from '@dispensary/domain';

import { Banner, Group, Row } from '@/components';
import { useRecords, useUser } from '@/data';
import { DownloadRow } from '@/features/reports/components/DownloadRow';
import { formatDateTime } from '@/format';
import { navigate } from '@/navigation';

import { AuditRow } from '../components/AuditRow';
import { DifferenceTotals } from '../components/DifferenceTotals';
import { ProgressCell } from '../components/ProgressCell';

interface Props {
  audit: Audit;
  lines: readonly ListedLine[];
  discrepancies: Discrepancy[];
}

function Outcome({ audit, discrepancies }: Props) {
  const isApprover = hasAccess(useUser(), 'approver');
  if (audit.status === 'abandoned') {
    return (
      <Banner
        tone="secondary"
        title="Abandoned"
        message={
          audit.note || 'Its counts are kept on record, and changed nothing.'
        }
      />
    );
  }
  if (audit.status === 'completed') {
    return (
      <Banner
        tone="success"
        title="Completed"
        message={
          audit.differingPackages
            ? 'Every difference has been decided.'
            : 'No differences were found.'
        }
      />
    );
  }
  const pending = discrepancies.filter(
    ({ status }) => status === 'pending',
  ).length;
  return (
    <Banner
      tone="warning"
      icon="pending"
      title="Submitted"
      message={`${countOf(pending, 'discrepancy is', 'discrepancies are')} waiting for approval.`}
      action={
        isApprover
          ? { label: 'Approvals', onPress: () => navigate('Approvals') }
          : undefined
      }
    />
  );
}

export function ResultSummary(props: Props) {
  const { audit, lines } = props;
  const { countedPackages: counted, totalPackages: total } = audit;
  const related = useRecords('audits').filter(
    other =>
      other.followsAuditId === audit.id || other.id === audit.followsAuditId,
  );
  return (
    <>
      <Outcome {...props} />
      <Group>
        {counted !== null && total !== null && (
          <>
            <ProgressCell
              counted={counted}
              total={total}
              caption={
                isPartialAudit(audit)
                  ? 'counted: a partial audit'
                  : 'packages counted'
              }
            />
            <DifferenceTotals differences={lines} />
          </>
        )}
        <Row
          label="Started"
          detail={audit.createdByName}
          value={formatDateTime(audit.startedAt)}
        />
        {!!audit.finishedAt && (
          <Row
            label="Closed"
            detail={audit.finishedByName ?? undefined}
            value={formatDateTime(audit.finishedAt)}
          />
        )}
        <DownloadRow
          label="Audit report"
          endpoint={api.getAuditReport}
          args={format => ({ params: { id: audit.id }, query: { format } })}
        />
      </Group>
      {related.length > 0 && (
        <Group
          caption="Related audits"
          footer="Counts that arrive after an audit has closed go into one of their own."
        >
          {related.map(other => (
            <AuditRow key={other.id} audit={other} />
          ))}
        </Group>
      )}
    </>
  );
}
