import {
  type FileField,
  type FileKind,
  type RowProblem,
  tagSchema,
} from '@dispensary/domain';

import {
  type Cell,
  isBlank,
  looksLikeTag,
  quoted,
  readCode,
  textOf,
} from './cells';
import { chooseColumns, type MappingOptions } from './columns';
import { Ambiguity, FileError, RowFault } from './errors';
import { findHeaderRow, HEADER_SEARCH_ROWS, headerKey } from './headers';
import { readSheets } from './sheets';

const TOTALS =
  /^[^a-z\d]*(grand |sub-?|report )?totals?[^a-z]*(rows|items|packages)?\W?$/i;

/** Finds the table in a file, and the column of each field in it. */
export async function openTable(
  kind: FileKind,
  bytes: Uint8Array,
  options: MappingOptions,
) {
  const sheets = await readSheets(bytes);
  const withTags = sheets.filter(({ rows }) =>
    rows.slice(0, 2 * HEADER_SEARCH_ROWS).some(row => row.some(looksLikeTag)),
  );
  const sheet = withTags[0] ?? sheets[0];
  if (!sheet || sheet.rows.every(row => row.every(isBlank)))
    throw new FileError('This file is empty.');
  const headerIndex = findHeaderRow(sheet.rows);
  const headerRow = sheet.rows[headerIndex];
  if (!headerRow)
    throw new FileError(
      'This file has no row of column names, such as Tag and Quantity. Export it with its headers, or start from the template.',
    );
  const body = sheet.rows.slice(headerIndex + 1);
  if (body.every(row => row.every(isBlank))) throw noRows();

  const columns = chooseColumns(kind, headerRow, body, options);
  return {
    ...columns,
    headerRow,
    body,
    firstRow: headerIndex + 2,
    separator: sheet.separator,
    notes:
      withTags.length > 1
        ? [
            `Only the sheet ${quoted(textOf(sheet.name))} was read. Other sheets have tags too: save each as a file of its own.`,
          ]
        : [],
    cell(row: Cell[], field: FileField) {
      const index = columns.indexes[field];
      return index === undefined ? undefined : row[index];
    },
  };
}

export type Table = Awaited<ReturnType<typeof openTable>>;

const noRows = () => new FileError('This file has headers but no rows.');

/** For a file of which no row can be used. */
export const nothingUsable = ([first]: RowProblem[]) =>
  first
    ? new FileError(`No row can be used. Row ${first.row}: ${first.message}.`)
    : noRows();

/** Empty rows, totals, captions, and headers repeated on a new page. */
function isDecoration(table: Table, row: Cell[]) {
  const texts = row.map(textOf).filter(Boolean);
  const tag = textOf(table.cell(row, 'tag'));
  if (/^[\dA-Z]{16,}$/i.test(tag) && /\d/.test(tag)) return false;
  return (
    texts.length <= 1 ||
    texts.some(text => text.length < 50 && TOTALS.test(text)) ||
    (tag !== '' &&
      headerKey(tag) === headerKey(table.cell(table.headerRow, 'tag')))
  );
}

function readTag(cell: Cell) {
  const text = readCode(cell, 'The tag');
  if (!text) throw new RowFault('The tag is missing');
  const { data, error } = tagSchema.safeParse(text);
  if (error)
    throw new RowFault(`The tag ${quoted(text)} ${error.issues[0]?.message}`);
  return data;
}

/** A separator inside an unquoted value shifts every cell after it. */
function shiftDetector({ separator, headerRow, body }: Table) {
  const width = headerRow.length;
  const endsInSeparator = !body.some(row => row.length === width);
  return (row: Cell[]) =>
    separator !== undefined &&
    row.length > width &&
    !(endsInSeparator && row.slice(width).every(isBlank));
}

/** Reads every row that is data. Those that `read` finds fault with are listed. */
export function readRows<Row>(
  table: Table,
  read: (cells: Cell[], row: number, tag: string) => Row,
) {
  const isShifted = shiftDetector(table);
  const rows: Row[] = [];
  const problems: RowProblem[] = [];
  table.body.forEach((cells, index) => {
    const row = table.firstRow + index;
    const tagCell = table.cell(cells, 'tag');
    let tag = looksLikeTag(tagCell) ? textOf(tagCell).toUpperCase() : '';
    if (!tag && isDecoration(table, cells)) return;
    try {
      if (isShifted(cells)) {
        tag ||= textOf(
          cells.slice(table.indexes.tag).find(looksLikeTag),
        ).toUpperCase();
        throw new RowFault(
          'The row has more cells than there are headers. A value with a separator in it needs quotation marks',
        );
      }
      tag ||= readTag(tagCell);
      rows.push(read(cells, row, tag));
    } catch (fault) {
      if (fault instanceof Ambiguity)
        throw table.question(`Row ${row}: ${fault.message}.`, fault.ask);
      if (!(fault instanceof RowFault)) throw fault;
      problems.push({ row, tag, message: fault.message });
    }
  });
  const { layout, signature, headers, mapping, notes } = table;
  const rowCount = rows.length + problems.length;
  return {
    layout,
    signature,
    columns: { headers, mapping },
    notes,
    rowCount,
    rows,
    problems,
  };
}
