import {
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
import { nothingUsable, openTable, readRows } from './table';
import { timeReader } from './times';

const NOT_SOLD = /void|cancel|deleted|declined|pending/i;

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

/** The movements in a sales export, and the rows that cannot be used. */
export async function readSalesFile(
  bytes: Uint8Array,
  options: SalesFileOptions,
) {
  const table = await openTable('sales', bytes, options);
  const readAmount = amountReader(table);
  const readTime = timeReader(table, options.timeZone);
  const statusColumns = table.headers
    .filter(header => /status/i.test(header))
    .flatMap(header => table.indexOf(header) ?? []);
  const occurrences = new Map<string, number>();
  const rowsById = new Map<string, number>();
  let roundedCount = 0;

  // Without an id, a line is known by its content, so exports that overlap add each line once.
  function idFrom(...content: unknown[]) {
    const key = content.join('/');
    const occurrence = (occurrences.get(key) ?? 0) + 1;
    occurrences.set(key, occurrence);
    return `${key}/${occurrence}`;
  }

  const file = readRows(table, (cells, row, tag): SalesRow => {
    const status = statusColumns
      .map(index => textOf(cells[index]))
      .find(text => NOT_SOLD.test(text));
    if (status) throw new RowFault(`The sale is marked ${quoted(status)}`);
    const amount = readAmount(table.cell(cells, 'quantity'), 'Quantity');
    if (!amount) throw new RowFault('Quantity is missing');
    const unit = readUnit(amount.suffix ?? table.cell(cells, 'unit'));
    const { quantity, rounded } = toBookQuantity(Math.abs(amount.value), unit);
    const { error } = positiveQuantitySchema.safeParse(quantity);
    if (error) throw new RowFault(`Quantity ${error.issues[0]?.message}`);
    const kind = readKind(table.cell(cells, 'kind'), amount.value < 0);
    const at = readTime(cells);
    const id =
      readCode(table.cell(cells, 'id'), 'The line id') ??
      idFrom(
        readCode(table.cell(cells, 'receipt'), 'The receipt') ?? 'file',
        tag,
        kind,
        quantity,
        at.slice(0, 16),
      );
    const twin = rowsById.get(id);
    if (twin)
      throw new RowFault(
        `The line id ${quoted(id)} is on row ${twin} too. If it is a receipt's number, choose it as the Receipt column`,
      );
    rowsById.set(id, row);
    if (rounded) roundedCount++;
    return { row, id, tag, kind, quantity, unit: unit?.measures, at };
  });
  if (file.rows.length === 0) throw nothingUsable(file.problems);
  if (roundedCount > 0)
    file.notes.push(
      `${countOf(roundedCount, 'quantity is', 'quantities are')} rounded to 2 decimals.`,
    );
  return file;
}

export type SalesFileContent = Awaited<ReturnType<typeof readSalesFile>>;
