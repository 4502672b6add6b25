import { costOf } from '../quantity';
import { type Signature, withEvent } from './discrepancy';
import { exceedsLimit } from './holds';
import type { Discrepancy, Notice, NoticeOutcome } from './records';
import type { LocationRules } from './settings';

function noticeCause(
  { reason, delta, unitCost }: Discrepancy,
  rules: LocationRules,
) {
  if (reason === 'theft') return 'theft';
  const significant =
    exceedsLimit(delta, rules.significantUnits) ||
    exceedsLimit(costOf(-delta, unitCost) ?? 0, rules.significantCost);
  return delta < 0 && significant ? 'significantLoss' : null;
}

/**
 * A6. Counting the same loss again neither restarts the deadline of `earlier`
 * nor reopens its notice; a larger loss, or one now called theft, does reopen it.
 */
export function noticeFor(
  discrepancy: Discrepancy,
  discoveredAt: string,
  rules: LocationRules,
  earlier?: Discrepancy,
): Notice | null {
  const cause = noticeCause(discrepancy, rules);
  if (earlier?.notice) {
    const { notice } = earlier;
    const nowTheft = cause === 'theft' && notice.cause !== 'theft';
    if (notice.outcome === null)
      return nowTheft ? { ...notice, cause } : notice;
    if (!cause || (!nowTheft && discrepancy.delta >= earlier.delta)) {
      return notice;
    }
  }
  if (!cause) return null;
  const due = Date.parse(discoveredAt) + rules.noticeHours * 3_600_000;
  return {
    cause,
    discoveredAt,
    dueAt: new Date(due).toISOString(),
    outcome: null,
  };
}

export type Noticed = Discrepancy & { notice: Notice };

export const hasOpenNotice = (
  discrepancy: Discrepancy,
): discrepancy is Noticed => discrepancy.notice?.outcome === null;

export const withNoticeClosed = (
  discrepancy: Noticed,
  outcome: NoticeOutcome,
  note: string,
  signature: Signature,
) =>
  withEvent(
    { ...discrepancy, notice: { ...discrepancy.notice, outcome } },
    {
      ...signature,
      kind: outcome === 'given' ? 'noticeGiven' : 'noticeNotNeeded',
      note,
    },
  );
