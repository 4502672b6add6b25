import {
  costOf,
  describeCarry,
  entryDrafts,
  formatCost,
  formatDelta,
  formatQuantity,
} from '@dispensary/domain';

import type { RowProps } from '@/components';
import { joinDetails } from '@/format';

import { counterNames, deltaTone, describeFigures } from '../wording';
import { identityOf, LineRow } from './LineRow';
import type { LineProps } from './reviewActions';

/** C2: the arithmetic of a line whose package changed during the audit, and the ways to overrule it. */
export function changeProps({ line, review }: LineProps) {
  if (!line.changed) return {};
  const isConfirmed = review.tally
    .entriesOf(line.id)
    .some(({ asOf }) => asOf === line.countedAt);
  const unchanged = isConfirmed
    ? 'The count stands as made: what moved had already left the shelf.'
    : 'Changed during the audit, so the expected quantity was read again.';
  return {
    explanation:
      describeCarry(line, identityOf({ line, review }).unit) ?? unchanged,
    actions: [
      { label: 'Recount', onPress: () => review.recount(line) },
      !line.bySku &&
        line.carried.length > 0 && {
          label: line.carried.some(({ change }) => change < 0)
            ? 'These had already left the shelf'
            : 'These were already on the shelf',
          onPress: () => review.decide(entryDrafts.alreadyLeft(line)),
        },
      isConfirmed && {
        label: 'Undo',
        onPress: () => review.takeBack(line, 'confirm'),
      },
    ],
  };
}

/** A line that matches or differs. */
export function CountedRow(props: LineProps & Partial<RowProps>) {
  const { line, review } = props;
  const unit = identityOf(props).unit;
  const cost =
    line.delta &&
    costOf(line.delta, review.tally.packageOf(line)?.unitCost ?? null);
  const showsFigures = line.delta !== 0 || line.changed;
  return (
    <LineRow
      detail={joinDetails(
        showsFigures && describeFigures(line, unit),
        counterNames(line.parts),
        !!line.delta && line.note && `“${line.note}”`,
      )}
      value={
        line.delta
          ? formatDelta(line.delta, unit)
          : formatQuantity(line.expectedQty, unit)
      }
      valueTone={line.delta ? deltaTone(line.delta) : 'secondary'}
      valueDetail={cost ? formatCost(cost) : undefined}
      {...changeProps(props)}
      {...props}
    />
  );
}
