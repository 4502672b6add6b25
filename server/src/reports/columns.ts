import {
  compareNames,
  costOf,
  countOf,
  describeDecision,
  type Discrepancy,
  formatCost,
  formatDelta,
  formatQuantity,
  formatUnitsAndGrams,
  isPushOwed,
  REASON_LABELS,
  regulatorName,
  subtractQuantity,
  type Totals,
  totalsOf,
  type UnitOfMeasure,
} from '@dispensary/domain';

import type { Letterhead } from './letterhead';
import type { ColumnOf } from './render';

interface Named {
  tag: string | null;
  productName: string | null;
  unitOfMeasure: UnitOfMeasure | null;
}

const UNIT_LABELS = { each: 'ea', gram: 'g' };

export const packageColumns: ColumnOf<Named>[] = [
  { header: 'Tag', width: 28, kind: 'code', cell: item => item.tag },
  { header: 'Product', width: 32, cell: item => item.productName },
  {
    header: 'Unit',
    width: 7,
    cell: item => item.unitOfMeasure && UNIT_LABELS[item.unitOfMeasure],
  },
];

export const byProduct = (a: Named, b: Named) =>
  compareNames(a.productName ?? '', b.productName ?? '') ||
  compareNames(a.tag ?? '', b.tag ?? '');

export const sentences = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join('. ');

/** C2: says what was really counted, where the count has been carried forward. */
export function carryRemark({
  rawQty,
  countedQty,
  unitOfMeasure,
}: Pick<Named, 'unitOfMeasure'> &
  Record<'rawQty' | 'countedQty', number | null>) {
  const unit = unitOfMeasure ?? 'each';
  const moved = subtractQuantity(countedQty ?? 0, rawQty ?? 0);
  return (
    moved !== 0 &&
    `${formatQuantity(rawQty ?? 0, unit)} counted, then ${formatDelta(moved, unit)} moved`
  );
}

function pushResult(item: Discrepancy, { time }: Letterhead) {
  const regulator = regulatorName(item.pushedToStandIn);
  if (item.pushStatus === 'pushed')
    return `${regulator}: ${formatDelta(item.pushDelta, item.unitOfMeasure)} pushed ${time(item.pushedAt)}`;
  if (item.pushClosedAt)
    return `Closed without sending ${time(item.pushClosedAt)}`;
  if (item.pushStatus === 'failed')
    return `${regulator}: failed. ${item.pushError}`;
  if (item.pushStatus === 'queued') return 'Queued';
  return isPushOwed(item) ? 'Not yet pushed' : '';
}

export const discrepancyColumns = (
  head: Letterhead,
): ColumnOf<Discrepancy>[] => [
  ...packageColumns,
  {
    header: 'Book',
    width: 10,
    kind: 'quantity',
    cell: item => item.expectedQty,
  },
  {
    header: 'Count',
    width: 10,
    kind: 'quantity',
    cell: item => item.countedQty,
  },
  { header: 'Change', width: 11, kind: 'change', cell: item => item.delta },
  {
    header: 'Cost',
    width: 13,
    kind: 'cost',
    cell: item => costOf(item.delta, item.unitCost),
  },
  {
    header: 'Reason',
    width: 18,
    cell: item =>
      sentences(
        REASON_LABELS[item.reason],
        item.note,
        !item.reversesId && carryRemark(item),
      ),
  },
  {
    header: 'Counted by',
    width: 19,
    cell: item => `${head.time(item.countedAt)} ${item.countedByName}`,
  },
  {
    header: 'Decision',
    width: 20,
    cell: item =>
      `${head.time(item.decidedAt)} ${sentences(describeDecision(item), item.comment)}`.trim(),
  },
  { header: 'Regulator', width: 19, cell: item => pushResult(item, head) },
];

export function describeTotals(totals: Totals, format = formatQuantity) {
  const caveat =
    totals.uncosted > 0
      ? `, leaving out ${countOf(totals.uncosted, 'row')} with no cost`
      : '';
  return `${formatUnitsAndGrams(totals, format)}; ${formatCost(totals.cost)} at cost${caveat}`;
}

export const describeNetChange = (items: readonly Discrepancy[]) =>
  describeTotals(
    totalsOf(items, item => item.delta),
    formatDelta,
  );
