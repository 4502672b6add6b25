import { formatCount } from '../wording';

const MEGABYTE = 1_000_000;

export const MAX_FILE_BYTES = 100 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 400 * MEGABYTE;
export const MAX_FILE_ROWS = 250_000;
export const MAX_FILE_COLUMNS = 500;

export const formatMegabytes = (bytes: number) =>
  `${formatCount(Math.ceil(bytes / MEGABYTE))} MB`;

export const FILE_TOO_LARGE = `A file can have at most ${formatMegabytes(MAX_FILE_BYTES)}. Export it in parts, or with fewer columns.`;
