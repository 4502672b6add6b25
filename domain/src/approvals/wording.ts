import { formatQuantity } from '../quantity';
import type { Discrepancy, Hold, Notice } from './records';

export const HOLD_LABELS: Record<Hold, string> = {
  threshold: 'Above the auto-approve threshold',
  gramLimit: 'Above the gram limit',
  percent: 'Above the percentage limit',
  cost: 'Above the cost limit, or cost unknown',
  reason: 'Its reason is always held',
  category: 'Its category is always held',
  missing: 'The package is missing',
  packageTotal: 'Past the package’s 30-day total',
  counterTotal: 'Past the counter’s 30-day total',
  secondApprover: 'Needs two approvers',
  conflict: 'The counts disagree',
  import: 'An import may include it',
  belowZero: 'It would take the book below zero',
};

export const NOTICE_LABELS: Record<Notice['cause'], string> = {
  theft: 'Theft',
  significantLoss: 'Significant loss',
  reversal: 'Adjustment reversed',
};

/** The decision, and the rule or person that made it. */
export function describeDecision(discrepancy: Discrepancy) {
  const { status, rule, ruleLimit, decidedByName, unitOfMeasure } = discrepancy;
  switch (rule) {
    case null:
      return 'Waiting for an approver';
    case 'person':
      return `${status === 'approved' ? 'Approved' : 'Rejected'} by ${decidedByName}`;
    case 'twoPeople':
      return `Approved by ${decidedByName}, as second approver`;
    case 'threshold':
    case 'gramLimit':
      return `Approved automatically: within ${formatQuantity(ruleLimit ?? 0, unitOfMeasure)} of the book`;
    case 'replaced':
      return 'Replaced by a later count';
    case 'explained':
      return 'Explained by a movement reported late';
    case 'reversal':
      return 'Reversal for a movement reported late';
  }
}

export const describeComment = ({ comment, decidedByName }: Discrepancy) =>
  comment && `${decidedByName}: “${comment}”`;
