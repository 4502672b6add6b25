import { type ReadJob, type ReadOutcome, runReadJob } from './readJob';

export type ReaderReply = ReadOutcome | { failure: unknown };

process.on('message', async (job: ReadJob) => {
  const reply: ReaderReply = await runReadJob(job).catch(failure => ({
    failure,
  }));
  process.send?.(reply);
});
