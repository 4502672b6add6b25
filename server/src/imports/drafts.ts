import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { constants, gunzip, gzip } from 'node:zlib';

import type { StockFileRows } from '@dispensary/domain';

import { conflict } from '../http/errors';

/** A preview in another format is only uploaded again: nothing in it has been applied. */
const FORMAT = '1:';

/** What a preview keeps of its file until it is applied. */
export interface Draft extends StockFileRows {
  /** Set when the user chose the columns, to remember them by. */
  signature?: string;
}

export const fingerprintOf = ({ rows }: StockFileRows) =>
  hash('sha256', JSON.stringify(rows));

export async function packDraft(draft: Draft) {
  const packed = await promisify(gzip)(JSON.stringify(draft), {
    level: constants.Z_BEST_SPEED,
  });
  return FORMAT + packed.toString('base64');
}

export async function unpackDraft(stored: string | null): Promise<Draft> {
  if (!stored?.startsWith(FORMAT))
    throw conflict(
      'preview_expired',
      'This preview has expired. Choose the file again.',
    );
  const json = await promisify(gunzip)(
    Buffer.from(stored.slice(FORMAT.length), 'base64'),
  );
  return JSON.parse(json.toString());
}
