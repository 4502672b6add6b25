import {
  costOf,
  type Discrepancy,
  type Finding,
  formatCost,
  formatDelta,
  formatQuantity,
  hasConflict,
  SYSTEM,
  type UnitOfMeasure,
} from '@dispensary/domain';

import type { BadgeProps, RowProps } from '@/components';
import { pushBadge } from '@/features/regulator';
import { formatDateTime } from '@/format';

/** "10 → 8". */
export const formatFinding = (
  { expectedQty, countedQty }: Finding,
  unit: UnitOfMeasure,
) =>
  `${formatQuantity(expectedQty, unit)} → ${formatQuantity(countedQty, unit)}`;

/** The package and its difference, as a row shows them. */
export function differenceRow({
  productName,
  tag,
  delta,
  unitOfMeasure,
  unitCost,
}: Discrepancy): RowProps {
  const cost = costOf(delta, unitCost);
  return {
    label: productName,
    code: tag,
    value: formatDelta(delta, unitOfMeasure),
    valueTone: delta < 0 ? 'danger' : 'success',
    valueDetail: cost === null ? undefined : formatCost(cost),
  };
}

/** None for a discrepancy that simply waits. */
export function statusBadge(discrepancy: Discrepancy): BadgeProps | undefined {
  const {
    status,
    rule,
    firstApprovedBy,
    recountAuditId,
    decidedBy,
    pushStatus,
  } = discrepancy;
  if (status === 'pending') {
    if (hasConflict(discrepancy))
      return { label: 'Counts disagree', tone: 'warning' };
    if (firstApprovedBy) return { label: '1 of 2 approvals', tone: 'accent' };
    return recountAuditId
      ? { label: 'Recount asked', tone: 'accent' }
      : undefined;
  }
  if (pushStatus !== 'none') return pushBadge(discrepancy);
  if (rule === 'replaced') return { label: 'Replaced' };
  if (rule === 'explained') return { label: 'Explained' };
  if (rule === 'reversal') return { label: 'Reversal', tone: 'accent' };
  if (status === 'rejected') return { label: 'Rejected', tone: 'danger' };
  return {
    label: decidedBy === SYSTEM ? 'Auto-approved' : 'Approved',
    tone: 'success',
  };
}

export const describeDeadline = (dueAt: string) =>
  `Notice ${Date.parse(dueAt) < Date.now() ? 'overdue since' : 'due by'} ${formatDateTime(dueAt)}`;
