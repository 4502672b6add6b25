import { isPushOwed } from '../approvals/discrepancy';
import type { Discrepancy } from '../approvals/records';
import { type Package, packageLabel } from '../catalog/records';
import { cleanCode } from '../codes/clean';
import { offShelfProblem } from '../moves/rules';
import { formatQuantity, quantityProblem } from '../quantity';
import type { Transfer, TransferLine } from './records';

export const TRANSFER_STATUS_LABELS: Record<Transfer['status'], string> = {
  draft: 'Draft',
  inTransit: 'In transit',
  received: 'Received',
  cancelled: 'Cancelled',
};

/** T2: why none of a package can be sent, given its discrepancies. */
export function sendingProblem(
  item: Package,
  discrepancies: readonly Discrepancy[],
  hasRegulator: boolean,
) {
  if (discrepancies.some(({ status }) => status === 'pending')) {
    return `${packageLabel(item)} has a discrepancy waiting for approval`;
  }
  if (hasRegulator && discrepancies.some(isPushOwed)) {
    return `${packageLabel(item)} has an adjustment still to push`;
  }
  return offShelfProblem(item);
}

/** Worded to follow the name of the field. */
export function sentQuantityProblem(item: Package, sentQty: number) {
  if (sentQty === 0) return 'must be above 0';
  return sentQty > item.quantity
    ? `cannot be more than the ${formatQuantity(item.quantity, item.unitOfMeasure)} in stock`
    : quantityProblem(sentQty, item.unitOfMeasure);
}

/** T2: a split with no tag of its own arrives wearing its parent's. */
export function lineForTag(lines: readonly TransferLine[], code: string) {
  const tag = cleanCode(code).toUpperCase();
  return (
    lines.find(line => line.tag === tag) ??
    lines.find(line => line.sourceTag === tag)
  );
}
