import {
  type api,
  describeAttempt,
  describeDecision,
  type Discrepancy,
  type DiscrepancyEvent,
  formatDelta,
  formatQuantity,
  HOLD_LABELS,
  LEDGER_KIND_LABELS,
  type LedgerEntry,
  type PushAttempt,
  REASON_LABELS,
  type ResponseOf,
  subtractQuantity,
  SYSTEM,
  type UnitOfMeasure,
} from '@dispensary/domain';

import type { RowProps } from '@/components';
import { formatDateTime, joinDetails } from '@/format';

export interface Moment extends Pick<
  RowProps,
  'label' | 'detail' | 'value' | 'icon' | 'iconTone'
> {
  at: string;
  /** Another discrepancy that it leads to. */
  discrepancyId?: string | null;
}

const EVENTS: Record<
  DiscrepancyEvent['kind'],
  Pick<Moment, 'label' | 'icon'>
> = {
  reevaluated: { label: 'Evaluated again', icon: 'retry' },
  countChosen: { label: 'Count chosen', icon: 'check' },
  importBeforeCount: {
    label: 'Imported change dated before the count',
    icon: 'import',
  },
  importAfterCount: {
    label: 'Imported change dated after the count',
    icon: 'import',
  },
  firstApproval: { label: 'First of two approvals', icon: 'approval' },
  recountRequested: { label: 'Recount requested', icon: 'audit' },
  noticeGiven: { label: 'Notice given', icon: 'notification' },
  noticeNotNeeded: {
    label: 'Alert closed: no notice needed',
    icon: 'notification',
  },
};

function countMoments(discrepancy: Discrepancy): Moment[] {
  const { reversesId, otherCounts, holds, createdAt, unitOfMeasure } =
    discrepancy;
  if (reversesId) return [];
  const counts = [...otherCounts, { ...discrepancy, setAside: false }].map(
    (count): Moment => ({
      at: count.countedAt,
      icon: 'scan',
      label: `${count.missing ? 'Marked missing' : `Counted ${formatQuantity(count.rawQty, unitOfMeasure)}`} by ${count.countedByName}`,
      detail: joinDetails(
        count.delta !== 0 && REASON_LABELS[count.reason],
        count.note,
        count.setAside && 'Set aside',
      ),
      value: formatDelta(count.delta, unitOfMeasure),
    }),
  );
  if (holds.length === 0) return counts;
  const detail = joinDetails(...holds.map(hold => HOLD_LABELS[hold]));
  return [
    ...counts,
    {
      at: createdAt,
      icon: 'rules',
      iconTone: 'warning',
      label: 'Held for an approver',
      detail,
    },
  ];
}

function decisionMoments(discrepancy: Discrepancy): Moment[] {
  const { decidedAt, status, comment, replacedById, reversesId } = discrepancy;
  if (!decidedAt) return [];
  const isApproved = status === 'approved';
  return [
    {
      at: decidedAt,
      icon: isApproved ? 'approval' : 'reject',
      iconTone: isApproved ? 'success' : 'secondary',
      label: describeDecision(discrepancy),
      detail: comment ?? undefined,
      discrepancyId: replacedById ?? reversesId,
    },
  ];
}

function movementMoment(
  entry: LedgerEntry,
  { countedAt, unitOfMeasure: unit }: Discrepancy,
): Moment {
  const { kind, change, balance, occurredAt, recordedAt } = entry;
  const isLate = occurredAt <= countedAt && recordedAt > countedAt;
  return {
    at: occurredAt,
    icon: kind === 'sale' ? 'sale' : 'package',
    iconTone: 'secondary',
    label: LEDGER_KIND_LABELS[kind],
    detail: isLate
      ? `Reported ${formatDateTime(recordedAt)}, after the count`
      : `Book ${formatQuantity(subtractQuantity(balance, change), unit)} → ${formatQuantity(balance, unit)}`,
    value: formatDelta(change, unit),
  };
}

function pushMoment(attempt: PushAttempt, unit: UnitOfMeasure): Moment {
  const { at, title, detail, by } = describeAttempt(attempt, unit);
  return {
    at,
    icon: 'push',
    iconTone: attempt.state === 'pushed' ? 'success' : 'secondary',
    label: title,
    detail: joinDetails(by, detail),
  };
}

/** Everything that bears on a discrepancy, oldest first. */
export function timelineOf(
  discrepancy: Discrepancy,
  {
    entries = [],
    reversals = [],
  }: Partial<ResponseOf<typeof api.getDiscrepancyEvidence>> = {},
  attempts: readonly PushAttempt[] = [],
) {
  const unit = discrepancy.unitOfMeasure;
  return [
    ...entries.map(entry => movementMoment(entry, discrepancy)),
    ...countMoments(discrepancy),
    ...discrepancy.events.map(
      ({ kind, at, by, byName, note, change }): Moment => ({
        ...EVENTS[kind],
        at,
        detail: joinDetails(by !== SYSTEM && byName, note),
        value: change?.map(delta => formatDelta(delta, unit)).join(' → '),
      }),
    ),
    ...decisionMoments(discrepancy),
    ...attempts.map(attempt => pushMoment(attempt, unit)),
    ...reversals.map((reversal): Moment => ({
      at: reversal.createdAt,
      icon: 'undo',
      label: describeDecision(reversal),
      value: formatDelta(reversal.delta, unit),
      discrepancyId: reversal.id,
    })),
  ].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}
