import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { serialize } from 'node:v8';

import type { ReadJob, ReadOutcome } from './readJob';

const READER = fileURLToPath(new URL('./fileReader.js', import.meta.url));
const READER_MEMORY_MB = 2048;
const READER_TIME_MS = 120_000;

/** Text of this size is read in less time than a process takes to start. */
const MAX_BYTES_READ_IN_PLACE = 2_000_000;

const TOO_DEMANDING: ReadOutcome = {
  refusal: {
    code: 'too_large',
    message:
      'This file takes too much time or memory to read. Export it as CSV, or in parts.',
  },
};

async function readInOwnProcess(job: ReadJob): Promise<ReadOutcome> {
  const reader = spawn(
    process.execPath,
    [`--max-old-space-size=${READER_MEMORY_MB}`, READER],
    {
      timeout: READER_TIME_MS,
      // It needs none of our settings or secrets.
      env: {},
    },
  );
  reader.stdin.on('error', () => reader.kill()).end(serialize(job));
  const [output, complaint, [code, signal]] = await Promise.all([
    text(reader.stdout),
    text(reader.stderr),
    once(reader, 'close'),
  ]);
  if (code === 0) return JSON.parse(output);
  if (signal) return TOO_DEMANDING;
  throw new Error(`The file reader failed: ${complaint}`);
}

let lastRead: Promise<unknown> = Promise.resolve();

/**
 * Workbooks and large files are read in a process of their own, one at a time.
 * Other requests go on meanwhile, and a file that exhausts memory ends only that process.
 */
export async function readFile(job: ReadJob) {
  const { isWorkbook } = await import('@dispensary/stock-files');
  if (job.bytes.length <= MAX_BYTES_READ_IN_PLACE && !isWorkbook(job.bytes))
    return (await import('./readJob')).runReadJob(job);
  const read = lastRead.then(() => readInOwnProcess(job));
  lastRead = read.then(
    () => {},
    () => {},
  );
  return read;
}
