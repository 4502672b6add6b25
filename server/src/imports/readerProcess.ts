import { type ReadJob, type ReadOutcome, runReadJob } from './readJob';

export type ReaderReply = ReadOutcome | { failure: unknown };

// Ctrl-C and service managers signal us along with the server, which lets its requests finish.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});

process.on('message', async (job: ReadJob) => {
  const reply: ReaderReply = await runReadJob(job).catch(failure => ({
    failure,
  }));
  process.send?.(reply);
});
