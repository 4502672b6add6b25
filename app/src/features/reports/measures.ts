import {
  countOf,
  type DateRange,
  formatCost,
  formatQuantity,
} from '@dispensary/domain';

import { formatDate } from '@/format';

/** A chart shows one of these at a time, so units and grams never share a bar. */
export const MEASURES = {
  cost: { value: 'cost', label: 'Cost', format: formatCost },
  units: {
    value: 'units',
    label: 'Units',
    format: (units: number) => countOf(units, 'unit'),
  },
  grams: {
    value: 'grams',
    label: 'Grams',
    format: (grams: number) => formatQuantity(grams, 'gram'),
  },
} as const;

export type Measure = keyof typeof MEASURES;

export const formatRange = ({ from, to }: DateRange) =>
  from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;
