import { memo } from 'react';

import type { Discrepancy } from '@dispensary/domain';

import { totalsOf } from '../lists';
import { Figures } from './Figures';

export const Totals = memo(function Totals({
  rows,
}: {
  rows: readonly Discrepancy[];
}) {
  const figures = Object.values(totalsOf(rows)).map(
    ({ label, quantity, cost }) => ({ label, value: quantity, detail: cost }),
  );
  return <Figures variant="headline" figures={figures} />;
});
