import {
  api,
  describeDecision,
  type Discrepancy,
  hasConflict,
  hasOpenNotice,
  importOverlap,
  isInDoubt,
} from '@dispensary/domain';

import { Group, Row } from '@/components';
import { useApiQuery, useRecord, useUser } from '@/data';
import { PushBlock } from '@/features/regulator';
import { QueryState } from '@/features/sync';
import { formatDateTime, joinDetails } from '@/format';
import { navigate } from '@/navigation';

import type { Decision } from '../decisions';
import { differenceRow, statusBadge } from '../describe';
import type { Decider } from '../hooks/useDecider';
import { timelineOf } from '../timeline';
import { CountChoice } from './CountChoice';
import { DecisionButtons } from './DecisionButtons';
import { ImportChoice } from './ImportChoice';
import { NoticeBanner } from './NoticeBanner';
import { Quantities } from './Quantities';

function decisionsFor(
  discrepancy: Discrepancy,
  isRecounting: boolean,
): Decision[] {
  const { status, rule } = discrepancy;
  const recount: Decision[] = isRecounting ? [] : ['recount'];
  if (isInDoubt(discrepancy)) return ['reject', ...recount];
  if (status === 'pending')
    return ['approve', 'reject', 'approveAndPush', ...recount];
  return status === 'rejected' && rule === 'person' ? recount : [];
}

const opening = (discrepancyId: string | null | undefined) =>
  discrepancyId ? () => navigate('Discrepancy', { discrepancyId }) : undefined;

export function DiscrepancyDetail({
  discrepancy,
  decider,
}: {
  discrepancy: Discrepancy;
  decider: Decider;
}) {
  const { id, packageId, status } = discrepancy;
  const isApprover = useUser().canApproveDiscrepancies;
  const pkg = useRecord('packages', packageId);
  const recount = useRecord('audits', discrepancy.recountAuditId ?? '');
  const evidence = useApiQuery(api.getDiscrepancyEvidence, { params: { id } });
  const attempts = useApiQuery(
    api.listPushAttempts,
    { query: { discrepancyId: id } },
    { skip: status !== 'approved' },
  );
  const isRecounting = recount?.status === 'open';
  const decisions =
    isApprover && pkg ? decisionsFor(discrepancy, isRecounting) : [];

  return (
    <>
      {isApprover && hasOpenNotice(discrepancy) && (
        <NoticeBanner discrepancy={discrepancy} />
      )}
      <Group footer={decisions.length > 0 ? decider.offlineReason : undefined}>
        <Row
          {...differenceRow(discrepancy)}
          detail={describeDecision(discrepancy)}
          badge={status === 'pending' ? statusBadge(discrepancy) : undefined}
          onPress={pkg && (() => navigate('Package', { packageId }))}
        >
          {decisions.length > 0 && (
            <DecisionButtons
              discrepancy={discrepancy}
              decisions={decisions}
              decider={decider}
            />
          )}
        </Row>
        {isRecounting && (
          <Row
            kind="action"
            label="Open the recount"
            onPress={() => navigate('ScanAudit', { auditId: recount.id })}
          />
        )}
      </Group>
      {isApprover && hasConflict(discrepancy) && (
        <CountChoice discrepancy={discrepancy} />
      )}
      {isApprover && importOverlap(discrepancy) !== 0 && (
        <ImportChoice discrepancy={discrepancy} />
      )}
      {pkg && <Quantities discrepancy={discrepancy} pkg={pkg} />}
      {status === 'approved' && <PushBlock discrepancy={discrepancy} />}
      <QueryState query={evidence}>
        {({ causes }) =>
          causes.length > 0 && (
            <Group
              caption="Likely causes"
              footer="Drawn from the records as advice. They decide nothing."
            >
              {causes.map(cause => (
                <Row
                  key={cause.kind}
                  icon="hint"
                  iconTone="warning"
                  label={cause.title}
                  detail={cause.evidence}
                  onPress={opening(cause.discrepancyId)}
                />
              ))}
            </Group>
          )
        }
      </QueryState>
      <Group caption="Timeline">
        {timelineOf(discrepancy, evidence.data, attempts.data?.items).map(
          ({ at, detail, discrepancyId, ...row }, index) => (
            <Row
              key={index}
              {...row}
              detail={joinDetails(formatDateTime(at), detail)}
              onPress={opening(discrepancyId)}
            />
          ),
        )}
      </Group>
    </>
  );
}
