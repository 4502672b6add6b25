import { groupBy, unique } from '../collections';
import {
  quantityProblem,
  sumQuantities,
  type UnitOfMeasure,
} from '../quantity';
import type { RowProblem } from './records';

/** A row of a stock file. What the file does not say is absent. */
export interface StockRow {
  /** As a spreadsheet numbers it. */
  row: number;
  tag: string;
  productName: string;
  quantity: number;
  unit?: UnitOfMeasure;
  /** The file's own unit as the regulator spells it, unless it is Each or Grams. */
  regulatorUnit?: string;
  /** The file's figure, when `quantity` is not exactly that. */
  roundedFrom?: string;
  room?: string;
  alsoInRooms?: string[];
  sku?: string;
  category?: string;
  unitCost?: number;
  barcodes?: string[];
  sourceTags?: string[];
}

export const problemWith = (
  { row, tag }: { row: number; tag: string },
  message: string,
): RowProblem => ({ row, tag, message });

export const inRowOrder = (problems: RowProblem[]) =>
  [...problems].sort((a, b) => a.row - b.row);

/** Names of rooms and products, and SKUs, match in any letter case. */
export const nameKey = (name = '') => name.toLowerCase();

type RowsOfTag = [StockRow, ...StockRow[]];

const ROWS_NAMED = 5;

function contradictionIn(rows: RowsOfTag) {
  const differ = (valueOf: (row: StockRow) => string | undefined) =>
    unique(rows.map(row => nameKey(valueOf(row))).filter(Boolean)).length > 1;
  if (differ(row => row.productName) || differ(row => row.sku))
    return 'with different products';
  if (differ(row => row.unit)) return 'with different units';
  const rooms = unique(rows.map(row => nameKey(row.room)));
  if (rooms.length < rows.length || rooms.includes(''))
    return 'that do not each name a different room';
  const total = sumQuantities(rows.map(row => row.quantity));
  const problem = quantityProblem(total, 'gram');
  return problem && `whose total ${problem}`;
}

function combine(rows: RowsOfTag): StockRow {
  const main = rows.reduce((a, b) => (b.quantity > a.quantity ? b : a));
  const rounded = rows.some(row => row.roundedFrom);
  return {
    ...main,
    row: rows[0].row,
    quantity: sumQuantities(rows.map(row => row.quantity)),
    unit: rows.find(row => row.unit)?.unit,
    sku: rows.find(row => row.sku)?.sku,
    roundedFrom: rounded
      ? rows.map(row => row.roundedFrom ?? `${row.quantity} g`).join(' + ')
      : undefined,
    alsoInRooms: rows.flatMap(row => (row === main ? [] : (row.room ?? []))),
    barcodes: unique(rows.flatMap(row => row.barcodes ?? [])),
    sourceTags: unique(rows.flatMap(row => row.sourceTags ?? [])),
  };
}

/**
 * C9: a tag on several room rows is one package, kept in the room that has the
 * most. A tag is used whole or not at all, since a part would be a wrong quantity.
 */
export function mergeRoomRows(rows: StockRow[], unreadable: RowProblem[]) {
  const unreadableByTag = groupBy(unreadable, problem => problem.tag);
  const merged: StockRow[] = [];
  const problems = [...unreadable];
  for (const [tag, group] of groupBy(rows, row => row.tag)) {
    const refuse = (message: string) =>
      group.forEach(row => problems.push(problemWith(row, message)));
    const broken = unreadableByTag.get(tag)?.[0];
    const contradiction = group.length > 1 && contradictionIn(group);
    if (broken) {
      refuse(`Row ${broken.row} has the same tag and cannot be used`);
    } else if (contradiction) {
      const named = group.slice(0, ROWS_NAMED).map(({ row }) => row);
      const more = group.length > ROWS_NAMED ? ', …' : '';
      refuse(
        `The tag is repeated on rows (${named.join(', ')}${more}) ${contradiction}`,
      );
    } else {
      merged.push(group.length > 1 ? combine(group) : group[0]);
    }
  }
  return { rows: merged, problems: inRowOrder(problems) };
}
