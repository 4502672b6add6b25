import {
  FILE_FIELD_LABELS,
  mergeRoomRows,
  quantityProblem,
  type RegulatorUnit,
  type StockRow,
  toBookQuantity,
  toBookUnitCost,
  unique,
  unitCostSchema,
} from '@dispensary/domain';

import {
  type Cell,
  isPlaceholder,
  looksLikeTag,
  readCode,
  readText,
  splitList,
  textOf,
} from './cells';
import type { MappingOptions } from './columns';
import { FileError, RowFault } from './errors';
import { NOT_ON_THE_SHELF } from './layouts';
import {
  type Amount,
  type AmountReader,
  amountReader,
  readUnit,
  suffixOf,
} from './numbers';
import { nothingUsable, openTable, readRows, type Table } from './table';

const METRC_FILENAME =
  /^Metrc-[A-Z ]+-(.+)-Packages-(Active|Inactive|InTransit|Transferred)/i;
const MAX_CODES = 100;
const SAME_WEIGHT_WITHIN = 0.05;

export interface StockFileOptions extends MappingOptions {
  filename?: string;
}

/**
 * A unit written after the number wins over the unit column. Dutchie writes it
 * in "Available", and its "Unit" is that of the net weight: 12 jars of 3.5 g are not 12 g.
 */
function unitReader(table: Table, readAmount: AmountReader) {
  const available = table.indexOf('Available');
  const netWeight = table.indexOf('Net weight');
  return (cells: Cell[], { value, suffix }: Amount) => {
    const written = readUnit(
      suffix ??
        (available === undefined ? undefined : suffixOf(cells[available])),
    );
    if (written) return written;
    const stated = readUnit(table.cell(cells, 'unit'));
    const itemWeight =
      table.layout === 'Dutchie' &&
      stated?.measures === 'gram' &&
      netWeight !== undefined &&
      readAmount(cells[netWeight], 'Net weight')?.value;
    const isOfOneItem =
      itemWeight &&
      Number.isInteger(value) &&
      Math.abs(itemWeight - value) > SAME_WEIGHT_WITHIN * value;
    return (
      (isOfOneItem ? undefined : stated) ?? readUnit(table.mapping.defaultUnit)
    );
  };
}

function closedDetector(table: Table) {
  const active = table.indexOf('Is Active?');
  const closings = ['Finished', 'Discontinued'].flatMap(
    name => table.indexOf(name) ?? [],
  );
  const isNo = (cell: Cell) => /^(no?|false|0)$/i.test(textOf(cell));
  return (cells: Cell[]) =>
    (table.layout === 'T3 Packages' &&
      active !== undefined &&
      isNo(cells[active])) ||
    (table.layout === 'Metrc Packages' &&
      closings.some(
        index => !isPlaceholder(textOf(cells[index])) && !isNo(cells[index]),
      ));
}

function stockRowReader(table: Table) {
  const readAmount = amountReader(table);
  const unitOf = unitReader(table, readAmount);
  const isClosed = closedDetector(table);

  function readQuantity(cells: Cell[]) {
    const amount = readAmount(table.cell(cells, 'quantity'), 'Quantity');
    if (!amount) throw new RowFault('Quantity is missing');
    const unit = unitOf(cells, amount);
    let total = amount.value;
    for (const field of ['allocated', 'packed'] as const) {
      const held = readAmount(
        table.cell(cells, field),
        FILE_FIELD_LABELS[field],
      );
      // These are in the file's unit, with any number of decimals, and are rounded once, below.
      if (held) total = Number((total + held.value).toPrecision(15));
    }
    const { quantity, rounded } = toBookQuantity(total, unit);
    const exact = total < 0 || unit?.measures === 'each';
    const problem = quantityProblem(
      exact ? total : quantity,
      unit?.measures ?? 'gram',
    );
    if (problem) throw new RowFault(`Quantity ${total} ${problem}`);
    const roundedFrom = rounded
      ? `${total} ${unit?.abbreviation ?? 'g'}`
      : undefined;
    return { quantity, unit, roundedFrom };
  }

  function readUnitCost(cells: Cell[], unit: RegulatorUnit | undefined) {
    const amount = readAmount(table.cell(cells, 'unitCost'), 'Unit cost');
    if (!amount) return undefined;
    const { data, error } = unitCostSchema.safeParse(
      toBookUnitCost(amount.value, unit),
    );
    if (error) throw new RowFault(`Unit cost ${error.issues[0]?.message}`);
    return data;
  }

  function readCodes(lists: Cell[], read: (cell: Cell) => string | undefined) {
    const codes = lists
      .filter(Boolean)
      .flatMap(splitList)
      .flatMap(cell => read(cell) ?? []);
    return codes.length > 0 ? unique(codes).slice(0, MAX_CODES) : undefined;
  }

  return (cells: Cell[], row: number, tag: string): StockRow => {
    const productName = readText(table.cell(cells, 'product'), 'The product');
    if (!productName) throw new RowFault('The product is missing');
    const { quantity, unit, roundedFrom } = readQuantity(cells);
    if (quantity > 0 && isClosed(cells))
      throw new RowFault(
        'The package is finished or discontinued at the regulator',
      );
    return {
      row,
      tag,
      productName,
      quantity,
      unit: unit?.measures,
      regulatorUnit: unit?.size === 1 ? undefined : unit?.name,
      roundedFrom,
      room: readText(table.cell(cells, 'room'), 'The room'),
      sku: readCode(table.cell(cells, 'sku'), 'The SKU'),
      category: readText(table.cell(cells, 'category'), 'The category'),
      unitCost: readUnitCost(cells, unit),
      barcodes: readCodes(
        [table.cell(cells, 'barcodes'), table.cell(cells, 'otherBarcodes')],
        cell => readCode(cell, 'The barcode'),
      ),
      sourceTags: readCodes(
        [table.cell(cells, 'originalTag'), table.cell(cells, 'sourceTags')],
        cell => (looksLikeTag(cell) ? textOf(cell).toUpperCase() : undefined),
      ),
    };
  };
}

/** One row for each package in a stock export, and the rows that cannot be used. */
export async function readStockFile(
  bytes: Uint8Array,
  options: StockFileOptions = {},
) {
  const [, licenseNumber, tab = ''] =
    METRC_FILENAME.exec(options.filename ?? '') ?? [];
  if (/trans/i.test(tab)) throw new FileError(NOT_ON_THE_SHELF);

  const table = await openTable('stock', bytes, options);
  const file = readRows(table, stockRowReader(table));
  const merged = mergeRoomRows(file.rows, file.problems);
  if (merged.rows.length === 0) throw nothingUsable(merged.problems);

  const { quantity, allocated } = table.indexes;
  if (quantity === table.indexOf('Available') && allocated === undefined)
    file.notes.push(
      '“Available” leaves out stock that is held for orders but still in the store. Export “Quantity (including allocated)” too, or a count will find more than the book.',
    );
  return { ...file, ...merged, licenseNumber };
}

export type StockFileContent = Awaited<ReturnType<typeof readStockFile>>;
