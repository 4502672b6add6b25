import {
  api,
  type Discrepancy,
  isPushOwed,
  latestAttempt,
  type PushAttempt,
  pushReference,
  regulatorName,
} from '@dispensary/domain';

import { Cell, Group, Row, Text } from '@/components';
import { useApiMutation, useApiQuery, useConnection, useUser } from '@/data';
import { RefusalText } from '@/features/sync';
import { formatDateTime, formatTime } from '@/format';

import { pushBadge } from '../wording';
import { PushChoices } from './PushChoices';

/** A discrepancy's push: where it stands, and what an approver can do about it. */
export function PushBlock({ discrepancy }: { discrepancy: Discrepancy }) {
  const { id, status, pushStatus, pushedAt, pushClosedAt } = discrepancy;
  const { canApproveDiscrepancies } = useUser();
  const { online, offlineReason } = useConnection();
  const push = useApiMutation(api.pushDiscrepancy);
  const attempts = useApiQuery(
    api.listPushAttempts,
    { query: { discrepancyId: id } },
    { skip: status !== 'approved' },
  );
  if (status !== 'approved') return null;

  const attempt = latestAttempt(attempts.data?.items ?? []);
  const failed = pushStatus === 'failed';
  const canPush =
    canApproveDiscrepancies &&
    isPushOwed(discrepancy) &&
    pushStatus !== 'queued';
  const badge = pushBadge(discrepancy);
  const message = discrepancy.pushError ?? waitingMessage(attempt);

  return (
    <>
      <Group
        caption={
          attempt
            ? `Push to ${regulatorName(attempt.standIn)}`
            : 'Regulator push'
        }
        footer={
          (canPush && offlineReason) ||
          (attempt?.standIn
            ? 'This is the stand-in. Nothing reaches the state.'
            : undefined)
        }
      >
        <Row label="Push status" value={badge.label} valueTone={badge.tone} />
        {pushedAt && <Row label="Pushed at" value={formatDateTime(pushedAt)} />}
        {pushClosedAt && (
          <Row label="Closed at" value={formatDateTime(pushClosedAt)} />
        )}
        {message && (
          <Cell>
            <Text
              variant="callout"
              tone={failed ? 'danger' : 'secondary'}
              role={failed ? 'alert' : undefined}
            >
              {message}
            </Text>
          </Cell>
        )}
        {attempt?.sent && <Row label="Sent as" value={attempt.sent.reason} />}
        {attempt?.sent && <Row label="Reference" code={pushReference(id)} />}
        {canPush && (
          <Row
            kind="action"
            label={failed ? retryLabel(attempt) : 'Push to regulator'}
            disabled={!online || push.isRunning}
            onPress={() => push.run({ params: { id } })}
          />
        )}
      </Group>
      <RefusalText error={push.error} />
      {canPush && failed && attempt && (
        <PushChoices attempt={attempt} discrepancy={discrepancy} />
      )}
    </>
  );
}

const retryLabel = (attempt?: PushAttempt) =>
  attempt?.state === 'undetermined' ? 'Check again' : 'Retry';

function waitingMessage(attempt?: PushAttempt) {
  if (attempt?.state === 'queued') return attempt.message;
  return attempt?.state === 'sent' && attempt.message && attempt.settlesAt
    ? `${attempt.message} Checking until ${formatTime(attempt.settlesAt)} whether it arrived, so that it is never applied twice.`
    : null;
}
