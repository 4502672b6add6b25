import {
  describeCarry,
  describeComment,
  type Discrepancy,
  formatDelta,
  formatQuantity,
  type ListedLine,
  REASON_LABELS,
} from '@dispensary/domain';

import { Row, type RowProps } from '@/components';
import { joinDetails } from '@/format';

import {
  counterNames,
  deltaTone,
  describeFigures,
  lineBadge,
} from '../wording';

const DECISION_BADGES = {
  pending: { label: 'Pending', tone: 'warning' },
  approved: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'secondary' },
} as const;

export interface ResultProps {
  line: ListedLine;
  discrepancy: Discrepancy | undefined;
}

export function ResultRow({
  line,
  discrepancy,
  ...row
}: ResultProps & Partial<RowProps>) {
  const unit = line.unitOfMeasure ?? 'each';
  const counted =
    line.countedQty === null
      ? undefined
      : formatQuantity(line.countedQty, unit);
  return (
    <Row
      label={line.productName ?? 'Unknown code'}
      detail={joinDetails(
        !!line.delta &&
          (describeCarry(line, unit) ?? describeFigures(line, unit)),
        discrepancy && REASON_LABELS[discrepancy.reason],
        counterNames(line.parts),
        discrepancy && lineBadge(line)?.label,
        discrepancy && describeComment(discrepancy),
      )}
      code={line.tag ?? line.scannedCode}
      value={line.delta ? formatDelta(line.delta, unit) : counted}
      valueTone={line.delta ? deltaTone(line.delta) : 'secondary'}
      badge={
        discrepancy ? DECISION_BADGES[discrepancy.status] : lineBadge(line)
      }
      {...row}
    />
  );
}
