import { RowFault } from './errors';

export type Cell = string | number | boolean | Date | null | undefined;

const MAX_QUOTED = 40;
const NEEDS_CLEANING = /[^\x20-\x7e]|^[ =']| $| {2}/;

/** A cell's text, without the wrappers that keep a spreadsheet from changing it. */
export function textOf(cell: Cell): string {
  if (typeof cell !== 'string')
    return cell instanceof Date ? (cell.toJSON() ?? '') : String(cell ?? '');
  if (!NEEDS_CLEANING.test(cell)) return cell;
  return cell
    .replace(/[\u200B\u200E\u200F\uFEFF\p{Cs}]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/[\uFF01-\uFF5E]/g, wide => wide.normalize('NFKC'))
    .trim()
    .replace(/^="(.*)"$/, (_, inner: string) => inner.replaceAll('""', '"'))
    .replace(/^'(?=[=+\-@]|[\dA-Z]{6,}$|[\d.,]+$)/, '')
    .trim()
    .normalize();
}

export const isBlank = (cell: Cell) => textOf(cell) === '';

/** What people and programs write for "no value". */
export const isPlaceholder = (text: string) =>
  /^(|[-–—]+|#?n\/a|null|nan)$/i.test(text);

export const quoted = (text: string) =>
  `“${text.length > MAX_QUOTED ? `${shortened(text, MAX_QUOTED)}…` : text}”`;

export const shortened = (text: string, length: number) =>
  text
    .slice(0, length)
    .replace(/\p{Cs}/u, '')
    .trim();

export const looksLikeTag = (cell: Cell) =>
  /^(?=\D*\d)[A-Z\d]{24}$/i.test(textOf(cell));

/** Spreadsheets keep 15 digits of a number, and save long ones as 1.2E+23. */
export const isMangledCode = (cell: Cell) =>
  typeof cell === 'number'
    ? Math.abs(cell) >= 1e15
    : /^\d([.,]\d+e\+?|e\+)\d\d$/i.test(textOf(cell));

export const mangledCodeMessage = (label: string, cell: Cell) =>
  `${label} ${quoted(textOf(cell).toUpperCase())} is a code that a spreadsheet turned into a number, and its digits are lost. Export the file again, and import it without saving it from a spreadsheet`;

export function readText(cell: Cell, label: string, maxLength = 200) {
  const text = textOf(cell);
  if (text.length > maxLength)
    throw new RowFault(`${label} can have at most ${maxLength} characters`);
  return isPlaceholder(text) ? undefined : text;
}

export function readCode(cell: Cell, label: string) {
  if (isMangledCode(cell)) throw new RowFault(mangledCodeMessage(label, cell));
  return readText(cell, label, 100);
}

export const splitList = (cell: Cell): Cell[] =>
  typeof cell === 'string' ? textOf(cell).split(/[,;| ]+/) : [cell];
