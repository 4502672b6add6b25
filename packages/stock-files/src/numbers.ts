import { type FileField, findFileUnit } from '@dispensary/domain';

import { type Cell, isPlaceholder, quoted, textOf } from './cells';
import { Ambiguity, RowFault } from './errors';
import type { Table } from './table';

const NUMERIC_FIELDS: FileField[] = [
  'quantity',
  'allocated',
  'packed',
  'unitCost',
];
const MAX_LENGTH = 50;

const PARTS =
  /^([-−+(]?)(?:[$€£]|USD)? ?([-−]?)([\d.,](?:[\d.,'’ ]*[\d.])?)(e[-+]?\d+)? ?([a-z][a-z. ]*)?[$€£]?([)-]?)$/i;
const WITH_POINT = /^([1-9]\d{0,2}([,'’ ]\d{3})+|\d+|(?=\.\d))(\.\d*)?$/;
const WITH_COMMA = /^([1-9]\d{0,2}([.'’ ]\d{3})+|\d+|(?=,\d))(,\d+)?$/;

export interface Amount {
  value: number;
  /** What followed the number, as in "258.7 g". */
  suffix?: string;
}

/** A number as it reads with each decimal mark; NaN where it does not. */
function readBothWays(text: string) {
  const parts = text.length <= MAX_LENGTH && PARTS.exec(text);
  const [
    ,
    before = '',
    minus = '',
    digits = '',
    exponent = '',
    suffix,
    after = '',
  ] = parts || [];
  const sign = /[-−(]/.test(before + minus + after) ? -1 : 1;
  const read = (shape: RegExp, marks: RegExp) =>
    shape.test(digits)
      ? sign * Number(digits.replace(marks, '').replace(',', '.') + exponent) +
        0
      : NaN;
  return {
    point: read(WITH_POINT, /[^\d.]/g),
    comma: read(WITH_COMMA, /[^\d,]/g),
    suffix,
  };
}

/** What the file's own numbers show, or else what the user said, or else what its separator implies. */
function decimalMarkOf(table: Table) {
  const seen = new Set<'point' | 'comma'>();
  for (const row of table.body) {
    for (const field of NUMERIC_FIELDS) {
      const cell = table.cell(row, field);
      if (typeof cell !== 'string' || !/[.,]/.test(cell)) continue;
      const { point, comma } = readBothWays(textOf(cell));
      if (Number.isNaN(point) !== Number.isNaN(comma))
        seen.add(Number.isNaN(point) ? 'comma' : 'point');
    }
  }
  // One stray cell must not overrule the separator, and multiply other rows by 1,000.
  const isContradicted =
    seen.has(table.separator === ',' ? 'comma' : 'point') &&
    /[,;]/.test(table.separator ?? '');
  if (seen.size === 1 && !isContradicted) return [...seen][0];
  const implied = seen.size === 0 && table.separator === ',';
  return table.mapping.decimalMark ?? (implied ? 'point' : undefined);
}

export function amountReader(table: Table) {
  const mark = decimalMarkOf(table);
  return (cell: Cell, label: string): Amount | undefined => {
    if (typeof cell === 'number') return { value: cell };
    const text = textOf(cell);
    if (/^\d{1,15}$/.test(text)) return { value: Number(text) };
    if (isPlaceholder(text)) return undefined;
    const { suffix, ...readings } = readBothWays(text);
    const [value, other = value] = [readings.point, readings.comma].filter(
      Number.isFinite,
    );
    if (value === undefined)
      throw new RowFault(`${label} ${quoted(text)} is not a number`);
    if (value === other) return { value, suffix };
    if (mark) return { value: readings[mark], suffix };
    throw new Ambiguity(
      `${quoted(text)} could be ${value} or ${other}. Say which decimal mark the file uses`,
      'decimalMark',
    );
  };
}

export type AmountReader = ReturnType<typeof amountReader>;

export const suffixOf = (cell: Cell) => readBothWays(textOf(cell)).suffix;

/** I3: units and weights are read, and volumes are refused by name. */
export function readUnit(cell: Cell) {
  const text = textOf(cell);
  if (isPlaceholder(text)) return undefined;
  const unit = findFileUnit(text);
  if (!unit)
    throw new RowFault(
      `The unit ${quoted(text)} is not known. Use each, g, mg, kg, oz or lb`,
    );
  if (unit.measures === 'volume')
    throw new RowFault(
      `${unit.name} (${text}) is a unit of volume. Stock is kept by the unit or by weight`,
    );
  return unit;
}
