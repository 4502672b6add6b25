import { memo } from 'react';

import {
  countOf,
  differenceTotals,
  type Discrepancy,
  formatCost,
  formatDelta,
  formatUnitsAndGrams,
  type Totals as Sums,
} from '@dispensary/domain';

import { Figures } from './Figures';

function figureOf(sums: Sums, one: string, many?: string) {
  const { count, cost, uncosted } = sums;
  const caveat = uncosted > 0 ? ` (${uncosted} without a cost)` : '';
  return {
    label: countOf(count, one, many),
    value: count > 0 ? formatUnitsAndGrams(sums, formatDelta) : '—',
    detail: uncosted < count ? formatCost(cost) + caveat : undefined,
  };
}

export const Totals = memo(function Totals({
  rows,
}: {
  rows: readonly Discrepancy[];
}) {
  const { short, over } = differenceTotals(
    rows.filter(({ status }) => status !== 'rejected'),
  );
  const figures = [figureOf(short, 'loss', 'losses'), figureOf(over, 'gain')];
  return <Figures variant="headline" figures={figures} />;
});
