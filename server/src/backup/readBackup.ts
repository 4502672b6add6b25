import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

import splitLines from 'split2';

import { headerSchema } from './format';

const BATCH_CHARACTERS = 2_000_000;

const unreadable = (file: string) =>
  new Error(
    `${file} is damaged, cut short or not a backup. Nothing was restored.`,
  );

async function* linesOf(file: string): AsyncGenerator<string> {
  try {
    yield* pipeline(
      createReadStream(file),
      createGunzip(),
      splitLines(),
      () => {},
    );
  } catch (error) {
    const fromGunzip = (error as NodeJS.ErrnoException).code?.startsWith('Z_');
    throw fromGunzip ? unreadable(file) : error;
  }
}

export async function readHeader(file: string) {
  for await (const line of linesOf(file)) {
    try {
      return headerSchema.parse(JSON.parse(line));
    } catch {
      break;
    }
  }
  throw unreadable(file);
}

/** The rows, as JSON, in batches of one table. Throws at the end if any are missing. */
export async function* readBatches(file: string) {
  let batch = { table: '', rows: [] as string[], size: 0 };
  let total = 0;
  let statedTotal: number | undefined;

  for await (const line of linesOf(file)) {
    const startsTable = line.startsWith('"');
    if (startsTable || batch.size > BATCH_CHARACTERS) {
      if (batch.size > 0) yield batch;
      batch = {
        table: startsTable ? JSON.parse(line) : batch.table,
        rows: [],
        size: 0,
      };
    }
    if (startsTable || !batch.table) continue;
    if (line.startsWith('{')) {
      batch.rows.push(line);
      batch.size += line.length;
      total++;
    } else {
      statedTotal = Number(line);
    }
  }
  if (total !== statedTotal) throw unreadable(file);
  if (batch.size > 0) yield batch;
}
