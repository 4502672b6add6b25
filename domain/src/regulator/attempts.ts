import type { Discrepancy } from '../approvals/records';
import {
  addQuantity,
  formatDelta,
  formatQuantity,
  type UnitOfMeasure,
} from '../quantity';
import type { PushAttempt, PushResolution } from './records';

/** P5: the stand-in is named as one wherever its results appear. */
export const regulatorName = (standIn: boolean) =>
  standIn ? 'Metrc stand-in' : 'Metrc';

export const latestAttempt = <A extends Pick<PushAttempt, 'sequence'>>(
  attempts: readonly A[],
) => [...attempts].sort((a, b) => b.sequence - a.sequence)[0];

/** What an approver may choose after an attempt, besides retrying it (P3, P4). */
export function resolutionsFor(attempt: PushAttempt): PushResolution[] {
  const { state, regulatorBefore, change, difference } = attempt;
  if (state === 'undetermined') return ['markSent', 'sendAgain'];
  if (state === 'failed') return ['close'];
  if (state !== 'stopped') return [];

  const offer = (resolution: PushResolution, amount: number | null) =>
    amount && (amount > 0 || addQuantity(regulatorBefore ?? 0, amount) >= 0)
      ? [resolution]
      : [];
  return [
    'close',
    ...offer('sendDifference', difference),
    ...offer('sendAnyway', change),
  ];
}

function attemptTitle(attempt: PushAttempt, unit: UnitOfMeasure) {
  const name = regulatorName(attempt.standIn);
  const change = formatDelta(attempt.change ?? 0, unit);
  switch (attempt.state) {
    case 'queued':
      return `Queued for ${name}`;
    case 'sent':
      return `Sent ${change} to ${name}, not yet confirmed`;
    case 'pushed':
      return attempt.request === 'markSent'
        ? `Marked ${change} as received by ${name}`
        : `Pushed ${change} to ${name}`;
    case 'failed':
      return `Push to ${name} failed`;
    case 'stopped':
      return `Push to ${name} stopped`;
    case 'undetermined':
      return `Push to ${name} undetermined`;
    case 'closed':
      return 'Closed without sending';
    case 'cancelled':
      return 'Push cancelled';
  }
}

/** One attempt as a line of a discrepancy's history. */
export function describeAttempt(attempt: PushAttempt, unit: UnitOfMeasure) {
  const { state, regulatorBefore, regulatorAfter, message } = attempt;
  const readBack =
    state === 'pushed' && regulatorBefore !== null && regulatorAfter !== null
      ? `${formatQuantity(regulatorBefore, unit)} → ${formatQuantity(regulatorAfter, unit)}`
      : null;
  return {
    title: attemptTitle(attempt, unit),
    detail: [readBack, message].filter(Boolean).join(' · '),
    by: attempt.requestedByName,
    at: attempt.finishedAt ?? attempt.sentAt ?? attempt.requestedAt,
  };
}

const PUSH_STATUSES: Record<PushAttempt['state'], Discrepancy['pushStatus']> = {
  queued: 'queued',
  sent: 'queued',
  pushed: 'pushed',
  failed: 'failed',
  stopped: 'failed',
  undetermined: 'failed',
  closed: 'none',
  cancelled: 'none',
};

/** A discrepancy's push fields, given its newest attempt. In the end, pushDelta is what was really sent. */
export function pushFieldsAfter(attempt: Omit<PushAttempt, 'sequence'>) {
  const { state, message, change, finishedAt, standIn } = attempt;
  const pushStatus = PUSH_STATUSES[state];
  return {
    pushStatus,
    pushError: pushStatus === 'failed' ? message : null,
    pushedAt: state === 'pushed' ? finishedAt : null,
    pushClosedAt: state === 'closed' ? finishedAt : null,
    pushedToStandIn: standIn && pushStatus !== 'none',
    ...(state === 'pushed' && { pushDelta: change ?? 0 }),
    ...(state === 'closed' && { pushDelta: 0 }),
  };
}

/** Why a discrepancy cannot be pushed. */
export function pushProblem({ status, pushDelta, pushClosedAt }: Discrepancy) {
  if (status !== 'approved')
    return 'Only an approved discrepancy can be pushed.';
  if (pushClosedAt) return 'This adjustment was closed without sending.';
  return pushDelta === 0
    ? 'Nothing is left to push: a movement reported late cancelled it out.'
    : undefined;
}
