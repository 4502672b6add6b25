import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/universal';

import {
  countOf,
  FILE_TOO_LARGE,
  formatMegabytes,
  groupBy,
  looksLikeTag,
  MAX_FILE_BYTES,
  MAX_FILE_COLUMNS,
  MAX_FILE_ROWS,
  MAX_UNPACKED_BYTES,
} from '@dispensary/domain';

import { type Cell, isBlank } from './cells';
import { FileError } from './errors';
import { countKnownHeaders, HEADER_SEARCH_ROWS } from './headers';

export interface Sheet {
  name: string;
  rows: Cell[][];
  /** Absent in a workbook. */
  separator?: string;
}

const SEPARATORS = [',', ';', '\t', '|'];
const SAVE_AGAIN = 'Save it from your spreadsheet as .xlsx or “CSV UTF-8”';

/** All that a spreadsheet holds. One may save its empty rows too. */
const MAX_LINES = 2 ** 20 + 1;

const tooManyRows = () =>
  new FileError(
    `A file can have at most ${countOf(MAX_FILE_ROWS, 'row')}. Export it in parts.`,
    'too_large',
  );

const startsWith = (bytes: Uint8Array, signature: number[]) =>
  signature.every((byte, index) => bytes[index] === byte);

export const isWorkbook = (bytes: Uint8Array) =>
  startsWith(bytes, [0x50, 0x4b, 3, 4]);

function decode(bytes: Uint8Array) {
  const text = new TextDecoder().decode(bytes);
  if (text.includes('\uFFFD') || text.includes('\0'))
    throw new FileError(
      `This file is neither a workbook nor text in the UTF-8 encoding. ${SAVE_AGAIN}.`,
    );
  return text;
}

/** The one that reveals the most known headers, or else the largest even table. */
function separatorOf(text: string) {
  const start = text.slice(0, 100_000);
  const scores = SEPARATORS.map(delimiter => {
    const { data } = Papa.parse<string[]>(start, {
      delimiter,
      preview: HEADER_SEARCH_ROWS,
    });
    const areas = [...groupBy(data, row => row.length)].map(
      ([width, rows]) => (width - 1) * rows.length,
    );
    return (
      Math.max(...data.map(countKnownHeaders)) * start.length +
      Math.max(...areas)
    );
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))];
}

/** A stray quotation mark that a later one closes takes all the rows between into one cell. */
const hasSwallowedRow = (row: string[], separator: string) =>
  row.some(text => {
    if (!text.includes('\n')) return false;
    const parts = text.split('\n').flatMap(line => line.split(separator));
    const words = parts.map(part => part.trim()).filter(Boolean);
    return (
      parts.length > row.length &&
      words.some(looksLikeTag) &&
      !words.every(looksLikeTag)
    );
  });

function readDelimited(bytes: Uint8Array): Sheet {
  const text = decode(bytes)
    .replace(/\r\n?/g, '\n')
    // A bare ="a, b", or a space before a quote, would be split at its comma.
    .replace(
      /(?<=^|[,;\t\n])[= ]"(?=[^",;\t\n](?:[^"\n]|""){0,2000}"(?:[,;\t\n]|$))/g,
      '"',
    );
  if (/^\s*(<[?!a-z]|\{\s*"|\[\s*[{["]|%PDF)/i.test(text))
    throw new FileError('This file is not a table. Export it as CSV or .xlsx.');
  const separator = separatorOf(text);
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: separator,
    newline: '\n',
    fastMode: false,
    preview: MAX_LINES + 1,
  });
  if (data.length > MAX_LINES) throw tooManyRows();
  const unclosed = errors.find(error => error.type === 'Quotes');
  const broken = unclosed
    ? (unclosed.row ?? 0)
    : data.findIndex(row => hasSwallowedRow(row, separator!));
  if (broken >= 0)
    throw new FileError(
      `Row ${broken + 1} has a quotation mark that does not close its cell. Export the file again.`,
    );
  return { name: '', rows: data, separator };
}

// The workbook reader unpacks no more of a part than the size declared here.
function unpackedSize(bytes: Uint8Array) {
  let size = 0;
  unzipSync(bytes, {
    filter: part => {
      size += Math.max(part.size, part.originalSize);
      return false;
    },
  });
  return size;
}

async function readWorkbookSheets(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    if (unpackedSize(bytes) <= MAX_UNPACKED_BYTES) {
      const sheets = await readWorkbook(new Uint8Array(bytes).buffer);
      return sheets.map(({ sheet, data }) => ({
        name: sheet,
        rows: data as Cell[][],
      }));
    }
  } catch {
    throw new FileError(
      `This file is damaged, or is not an .xlsx workbook. ${SAVE_AGAIN}.`,
    );
  }
  throw new FileError(
    `This workbook unpacks to more than ${formatMegabytes(MAX_UNPACKED_BYTES)}. Export it as CSV, or in parts.`,
    'too_large',
  );
}

/** The cells of a file. Its content, not its name, tells what kind it is. */
export async function readSheets(bytes: Uint8Array) {
  if (bytes.length > MAX_FILE_BYTES)
    throw new FileError(FILE_TOO_LARGE, 'too_large');
  if (startsWith(bytes, [0xd0, 0xcf, 0x11, 0xe0]))
    throw new FileError(
      `This is an old .xls workbook, or one with a password. ${SAVE_AGAIN}. In Metrc, export the Active tab of Packages, not a report.`,
    );
  const sheets = isWorkbook(bytes)
    ? await readWorkbookSheets(bytes)
    : [readDelimited(bytes)];
  for (const { rows } of sheets) {
    if (rows.some(row => row.length > MAX_FILE_COLUMNS))
      throw new FileError(
        `A file can have at most ${MAX_FILE_COLUMNS} columns. Export fewer.`,
        'too_large',
      );
    const limit = MAX_FILE_ROWS + 1;
    if (
      rows.length > limit &&
      rows.filter(row => !row.every(isBlank)).length > limit
    )
      throw tooManyRows();
  }
  return sheets;
}
