import { readInOwnProcess, SMALL_FILE_BYTES } from './readers';
import type { ReadJob } from './readJob';

let lastRead: Promise<unknown> = Promise.resolve();

/**
 * Workbooks and large files are read in a process of their own, one at a time.
 * Other requests go on meanwhile, and a file that exhausts memory ends only that process.
 */
export async function readFile(job: ReadJob) {
  const { isWorkbook } = await import('@dispensary/stock-files');
  if (job.bytes.length <= SMALL_FILE_BYTES && !isWorkbook(job.bytes))
    return (await import('./readJob')).runReadJob(job);
  const read = lastRead.then(() => readInOwnProcess(job));
  lastRead = read.then(
    () => {},
    () => {},
  );
  return read;
}
