import {
  contentId,
  countOf,
  positiveQuantitySchema,
  type ReportedKind,
  type ReportedMovement,
  toBookQuantity,
  type UnitOfMeasure,
} from '@dispensary/domain';

import { type Cell, quoted, readCode, textOf } from './cells';
import type { MappingOptions } from './columns';
import { RowFault } from './errors';
import { amountReader, readUnit } from './numbers';
import { nothingUsable, openTable, readRows, type Table } from './table';
import { timeReader } from './times';

const NOT_SOLD = /void|cancel|deleted|declined|pending/i;
const RETURNED = /(return|refund)(?!ing)/i;
const YES = /^(y|yes|true|1|x)$/i;

export interface SalesFileOptions extends MappingOptions {
  timeZone: string;
}

export interface SalesRow extends ReportedMovement {
  row: number;
  unit: UnitOfMeasure | undefined;
}

/** A sale of a negative quantity is a return. */
function readKind(cell: Cell, negative: boolean): ReportedKind {
  const text = textOf(cell);
  if (/^(|sales?|sold|retail)$/i.test(text))
    return negative ? 'return' : 'sale';
  if (/^(return|refund)(s|ed)?$/i.test(text)) return 'return';
  // In a sales export, "delivery" is as likely an order driven to a customer as stock coming in.
  if (/^(received|restock)$/i.test(text) && !negative) return 'delivery';
  throw new RowFault(
    `The kind ${quoted(text)} must be sale, return or, for stock coming in, received`,
  );
}

/** Refuses rows that a status or a yes-or-no column marks as something else than they seem. */
function markChecker(table: Table) {
  const columns = table.headers
    .filter(
      header =>
        [/status/i, NOT_SOLD, RETURNED].some(words => words.test(header)) &&
        !/able/i.test(header),
    )
    .map(header => ({ header, index: table.indexOf(header) ?? -1 }));
  return (cells: Cell[], kind: ReportedKind) => {
    for (const { header, index } of columns) {
      const text = textOf(cells[index]);
      const mark = YES.test(text)
        ? header
        : /status/i.test(header) && !/^no/i.test(text)
          ? text
          : '';
      if (NOT_SOLD.test(mark))
        throw new RowFault(`The sale is marked ${quoted(mark)}`);
      if (RETURNED.test(mark) && kind === 'sale')
        throw new RowFault(
          `The sale is marked ${quoted(mark)}. If this row is the return, make its quantity negative`,
        );
    }
  };
}

/** Without an id, a line is known by its content, so exports that overlap add each line once. */
function withIds(rows: (SalesRow & { receipt?: string })[]) {
  const hasSeconds = rows.some(({ at }) => Date.parse(at) % 60_000 !== 0);
  const occurrences = new Map<string, number>();
  return rows.map(({ receipt, ...row }): SalesRow => {
    if (row.id) return row;
    const key = contentId({ hasReceipt: Boolean(receipt), hasSeconds }, [
      receipt,
      row.tag,
      row.kind,
      row.quantity,
      row.at,
    ]);
    const occurrence = (occurrences.get(key) ?? 0) + 1;
    occurrences.set(key, occurrence);
    return { ...row, id: `${key}/${occurrence}` };
  });
}

/** The movements in a sales export, and the rows that cannot be used. */
export async function readSalesFile(
  bytes: Uint8Array,
  options: SalesFileOptions,
) {
  const table = await openTable('sales', bytes, options);
  const readAmount = amountReader(table);
  const readTime = timeReader(table, options.timeZone);
  const checkMarks = markChecker(table);
  const rowsById = new Map<string, number>();
  let roundedCount = 0;

  const file = readRows(table, (cells, row, tag) => {
    const amount = readAmount(table.cell(cells, 'quantity'), 'Quantity');
    if (!amount) throw new RowFault('Quantity is missing');
    const unit = readUnit(amount.suffix ?? table.cell(cells, 'unit'));
    const { quantity, rounded } = toBookQuantity(Math.abs(amount.value), unit);
    const { error } = positiveQuantitySchema.safeParse(quantity);
    if (error) throw new RowFault(`Quantity ${error.issues[0]?.message}`);
    const kind = readKind(table.cell(cells, 'kind'), amount.value < 0);
    checkMarks(cells, kind);
    const at = readTime(cells);
    const id = readCode(table.cell(cells, 'id'), 'The line id') ?? '';
    // A spreadsheet drops leading zeros on saving.
    const receipt = readCode(
      table.cell(cells, 'receipt'),
      'The receipt',
    )?.replace(/^0+/, '');
    const twin = id && rowsById.get(id);
    if (twin)
      throw new RowFault(
        `The line id ${quoted(id)} is on row ${twin} too. If it is a receipt's number, choose it as the Receipt column`,
      );
    rowsById.set(id, row);
    if (rounded) roundedCount++;
    return { row, id, receipt, tag, kind, quantity, unit: unit?.measures, at };
  });
  if (file.rows.length === 0) throw nothingUsable(file.problems);
  if (roundedCount > 0)
    file.notes.push(
      `${countOf(roundedCount, 'quantity is', 'quantities are')} rounded to 2 decimals.`,
    );
  return { ...file, rows: withIds(file.rows) };
}

export type SalesFileContent = Awaited<ReturnType<typeof readSalesFile>>;
