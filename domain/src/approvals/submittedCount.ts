import type { Package } from '../catalog/records';
import {
  type CountSource,
  findingOf,
  openDiscrepancy,
  signedBySystem,
  standingCounts,
  withDecision,
} from './discrepancy';
import { applyRules, type RollingTotals } from './holds';
import { noticeFor } from './notices';
import type { Discrepancy, Finding } from './records';
import type { LocationRules } from './settings';

/** What the rules need from outside in order to judge counts. */
export interface RuleContext {
  rules: LocationRules;
  totals: RollingTotals;
  now: string;
  newId: () => string;
}

/** A2: whether a count is older than its package's latest submitted one. */
export const isOutdatedCount = (
  countedAt: string,
  latestCountedAt: string | null | undefined,
) => latestCountedAt != null && countedAt < latestCountedAt;

/**
 * A2, A4 and A6: the discrepancies that a package's newest count makes or
 * changes. At most one of them is pending.
 */
export function judgeCount(
  count: Finding & CountSource,
  pkg: Package,
  pending: Discrepancy | undefined,
  context: RuleContext,
): Discrepancy[] {
  const asOther = (other: Finding) => ({
    ...findingOf(other),
    setAside: false,
  });

  if (count.delta === 0) {
    if (!pending) return [];
    const otherCounts = [...pending.otherCounts, asOther(count)];
    const disputed = { ...pending, otherCounts, firstApprovedBy: null };
    return [applyRules(disputed, pkg.quantity, context)];
  }

  const opened = openDiscrepancy(context.newId(), count, pkg, context.now);
  opened.notice = noticeFor(opened, count.countedAt, context.rules, pending);
  if (!pending) return [applyRules(opened, pkg.quantity, context)];

  opened.otherCounts = standingCounts(pending).map(asOther);
  return [
    withDecision(
      { ...pending, replacedById: opened.id, notice: null },
      'rejected',
      'replaced',
      signedBySystem(context.now),
    ),
    applyRules(opened, pkg.quantity, context),
  ];
}
