import {
  countOf,
  type Difference,
  differenceTotals,
  formatCost,
  formatDelta,
} from '@dispensary/domain';

import { Row } from '@/components';

import { joinDetails } from '../wording';

const SIDES = [
  { side: 'short', label: 'Short', tone: 'danger' },
  { side: 'over', label: 'Over', tone: 'warning' },
] as const;

/** The shortages and the overages, as rows of a group. */
export function DifferenceTotals({
  differences,
}: {
  differences: readonly Difference[];
}) {
  const totals = differenceTotals(differences);
  return SIDES.map(({ side, label, tone }) => {
    const { packages, withoutCost, each, gram, cost } = totals[side];
    if (packages === 0) return null;
    const isPartlyCosted = withoutCost > 0 && withoutCost < packages;
    return (
      <Row
        key={side}
        label={label}
        detail={joinDetails(
          countOf(packages, 'package'),
          isPartlyCosted && `${withoutCost} with no cost`,
        )}
        value={joinDetails(
          each !== 0 &&
            `${formatDelta(each, 'each')} ${Math.abs(each) === 1 ? 'unit' : 'units'}`,
          gram !== 0 && formatDelta(gram, 'gram'),
        )}
        valueTone={tone}
        valueDetail={
          withoutCost < packages ? `${formatCost(cost)} at cost` : undefined
        }
      />
    );
  });
}
