import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import type { ReaderReply } from './readerProcess';
import type { ReadJob, ReadOutcome } from './readJob';

const READER = fileURLToPath(new URL('./fileReader.js', import.meta.url));
const READER_MEMORY_MB = 2048;
const READER_TIME_MS = 120_000;
const READER_IDLE_MS = 300_000;

/** Text of this size is read in less time than a process takes to start. */
export const SMALL_FILE_BYTES = 2_000_000;

const TOO_DEMANDING: ReadOutcome = {
  refusal: {
    code: 'too_large',
    message:
      'This file takes too much time or memory to read. Export it as CSV, or in parts.',
  },
};

let waiting: { reader: ChildProcess; dismissal: NodeJS.Timeout } | undefined;

const end = (reader: ChildProcess) => reader.kill('SIGKILL');

function takeReader() {
  const { reader, dismissal } = waiting ?? {};
  waiting = undefined;
  clearTimeout(dismissal);
  if (reader?.connected) return reader;

  const started = fork(READER, {
    execArgv: [`--max-old-space-size=${READER_MEMORY_MB}`],
    // It needs none of our settings or secrets.
    env: {},
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  // It ends when we do. If it fails to start, the next read says so.
  started.on('error', () => {}).unref();
  started.channel?.unref();
  return started;
}

/** Has a reader waiting for a few minutes, as starting one is a third of the time that a workbook takes. */
export function expectFile(reader = takeReader()) {
  const dismissal = setTimeout(() => end(takeReader()), READER_IDLE_MS);
  waiting = { reader, dismissal: dismissal.unref() };
}

export async function readInOwnProcess(job: ReadJob): Promise<ReadOutcome> {
  const reader = takeReader();
  const deadline = setTimeout(() => end(reader), READER_TIME_MS);
  const listening = new AbortController();
  const { signal } = listening;
  // A send fails only if the reader has ended, which is heard below.
  reader.send(job, () => {});
  const [reply]: ReaderReply[] = await Promise.race([
    once(reader, 'message', { signal }),
    once(reader, 'exit', { signal }).then(() => []),
  ]).finally(() => {
    clearTimeout(deadline);
    listening.abort();
  });

  // After a large file, it would hold on to a lot of memory.
  if (reply && !waiting && job.bytes.length <= SMALL_FILE_BYTES)
    expectFile(reader);
  else end(reader);

  if (!reply) {
    const ending = reader.signalCode ?? reader.exitCode;
    // Running out of time or of memory.
    if (ending === 'SIGKILL' || ending === 'SIGABRT' || ending === 'SIGTRAP')
      return TOO_DEMANDING;
    throw new Error(`The file reader ended with ${ending}`);
  }
  if ('failure' in reply) throw reply.failure;
  return reply;
}
