import {
  countOf,
  type Difference,
  differenceTotals,
  formatCost,
  formatDelta,
  formatUnitsAndGrams,
} from '@dispensary/domain';

import { Row } from '@/components';
import { joinDetails } from '@/format';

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
    const { count, uncosted, cost } = totals[side];
    if (count === 0) return null;
    const isPartlyCosted = uncosted > 0 && uncosted < count;
    return (
      <Row
        key={side}
        label={label}
        detail={joinDetails(
          countOf(count, 'package'),
          isPartlyCosted && `${uncosted} with no cost`,
        )}
        value={formatUnitsAndGrams(totals[side], formatDelta)}
        valueTone={tone}
        valueDetail={
          uncosted < count ? `${formatCost(cost)} at cost` : undefined
        }
      />
    );
  });
}
