import { addQuantity, formatDelta, formatQuantity } from '../quantity';
import {
  hasConflict,
  importOverlap,
  type Signature,
  standingCounts,
  withDecision,
  withEvent,
  withLeadingCount,
} from './discrepancy';
import { needsTwoApprovers } from './holds';
import type { Discrepancy, Finding } from './records';
import type { LocationRules } from './settings';
import { describeDecision } from './wording';

export interface DecisionProblem {
  code: string;
  message: string;
}

export const alreadyDecided = (
  discrepancy: Discrepancy,
): DecisionProblem | undefined =>
  discrepancy.status === 'pending'
    ? undefined
    : {
        code: 'already_decided',
        message: `This is already decided. ${describeDecision(discrepancy)}.`,
      };

/** Why this person cannot approve it now (A1, A2, A4). */
export function approvalProblem(
  discrepancy: Discrepancy,
  bookQty: number,
  userId: string,
  rules: LocationRules,
): DecisionProblem | undefined {
  const { status, delta, unitOfMeasure: unit } = discrepancy;
  if (status !== 'pending') return alreadyDecided(discrepancy);
  if (hasConflict(discrepancy)) {
    return {
      code: 'counts_disagree',
      message: 'The counts disagree. Choose which one stands first.',
    };
  }
  if (importOverlap(discrepancy) !== 0) {
    return {
      code: 'import_overlap',
      message:
        'An import since the count may have booked this difference already. Say whether it did, or ask for a recount.',
    };
  }
  if (addQuantity(bookQty, delta) < 0) {
    return {
      code: 'recount',
      message: `The book now holds ${formatQuantity(bookQty, unit)}, so ${formatDelta(delta, unit)} would take it below zero. Ask for a recount.`,
    };
  }
  if (
    rules.noSelfApproval &&
    [discrepancy.countedBy, ...discrepancy.alsoCountedBy].includes(userId)
  ) {
    return {
      code: 'own_count',
      message: 'You counted this package, so someone else must approve it.',
    };
  }
  if (
    discrepancy.firstApprovedBy === userId &&
    needsTwoApprovers(discrepancy, rules)
  ) {
    return {
      code: 'second_approver',
      message: 'You have approved this. It waits for a second approver.',
    };
  }
  return undefined;
}

/** A late sale can change a delta while the approver is looking at it. */
export const changedSinceSeen = (
  { delta, unitOfMeasure }: Discrepancy,
  seenDelta = delta,
): DecisionProblem | undefined =>
  seenDelta === delta
    ? undefined
    : {
        code: 'changed',
        message: `The difference is now ${formatDelta(delta, unitOfMeasure)}. Look at it again.`,
      };

/** Stays pending when this is the first of two approvals. */
export function withApproval(
  discrepancy: Discrepancy,
  signature: Signature,
  rules: LocationRules,
) {
  if (!needsTwoApprovers(discrepancy, rules)) {
    return withDecision(discrepancy, 'approved', 'person', signature);
  }
  return discrepancy.firstApprovedBy
    ? withDecision(discrepancy, 'approved', 'twoPeople', signature)
    : withEvent(
        { ...discrepancy, firstApprovedBy: signature.by },
        { ...signature, kind: 'firstApproval' },
      );
}

export const withRejection = (
  discrepancy: Discrepancy,
  comment: string,
  signature: Signature,
) => withDecision({ ...discrepancy, comment }, 'rejected', 'person', signature);

/** A2. Choosing a count that matches the book leaves nothing to approve. */
export function withChosenCount(
  discrepancy: Discrepancy,
  chosen: Finding,
  signature: Signature,
) {
  const led =
    chosen.delta === 0 ? discrepancy : withLeadingCount(discrepancy, chosen);
  const settled = withEvent(
    {
      ...led,
      firstApprovedBy: null,
      holds: led.holds.filter(hold => hold !== 'conflict'),
      otherCounts: led.otherCounts.map(count => ({
        ...count,
        setAside: count.setAside || count.delta !== chosen.delta,
      })),
    },
    {
      ...signature,
      kind: 'countChosen',
      change: [discrepancy.delta, chosen.delta],
    },
  );
  return chosen.delta === 0
    ? withRejection(
        settled,
        'The count that matches the book stands.',
        signature,
      )
    : settled;
}

/** The counts that a person turned down, which A2 and A3 ignore from then on. */
export function rejectedCountIds(discrepancy: Discrepancy) {
  const rejected =
    discrepancy.status === 'rejected' && discrepancy.rule === 'person'
      ? standingCounts(discrepancy).filter(count => count.delta !== 0)
      : [];
  return [
    ...rejected,
    ...discrepancy.otherCounts.filter(count => count.setAside),
  ].map(count => count.countId);
}
