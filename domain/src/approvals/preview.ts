import { z } from 'zod';

import { groupBy } from '../collections';
import { costOf, sumQuantities } from '../quantity';
import { applyRules, RollingTotals } from './holds';
import { noticeFor } from './notices';
import { type Discrepancy, holdSchema } from './records';
import { type ApprovalRules, rulesAt } from './settings';

export const rulesOutcomeSchema = z.object({
  approved: z.number(),
  /** What the approved ones were worth, gains and losses alike. */
  approvedCost: z.number(),
  held: z.number(),
  /** A discrepancy counts under every hold that applies to it. */
  holds: z.array(z.object({ hold: holdSchema, count: z.number() })),
  notices: z.number(),
});
export type RulesOutcome = z.infer<typeof rulesOutcomeSchema>;

/** What these rules would have done to past discrepancies, given oldest first. */
export function replayRules(
  past: readonly Discrepancy[],
  approvalRules: ApprovalRules,
): RulesOutcome {
  const byLocation = groupBy(past, discrepancy => discrepancy.locationId);
  const judged = [...byLocation].flatMap(([locationId, discrepancies]) => {
    const rules = rulesAt(approvalRules, locationId);
    const totals = new RollingTotals();
    return discrepancies.map(found =>
      applyRules(
        {
          ...found,
          status: 'pending',
          notice: noticeFor(found, found.countedAt, rules),
        },
        found.expectedQty,
        { rules, totals, now: found.createdAt },
      ),
    );
  });
  const approved = judged.filter(({ status }) => status === 'approved');
  const holds = groupBy(
    judged.flatMap(discrepancy => discrepancy.holds),
    hold => hold,
  );
  return {
    approved: approved.length,
    approvedCost: sumQuantities(
      approved.map(
        ({ delta, unitCost }) => costOf(Math.abs(delta), unitCost) ?? 0,
      ),
    ),
    held: judged.length - approved.length,
    holds: [...holds]
      .map(([hold, times]) => ({ hold, count: times.length }))
      .sort((a, b) => b.count - a.count),
    notices: judged.filter(({ notice }) => notice).length,
  };
}
