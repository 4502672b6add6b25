import { MessageChannel, Worker } from 'node:worker_threads';

import type { EngineReport, EngineRequest } from './engine';

/**
 * Runs the engine off the event loop. If it dies, as on a full disk, the next
 * connection starts another, which recovers from the write-ahead log.
 */
export function engineThread(directory: string | undefined) {
  let running: Promise<Worker> | undefined;
  let failure: string | undefined;

  // 57P02 is what PostgreSQL's own clients get when it crashes.
  const stoppedError = () =>
    Object.assign(
      new Error(`The embedded database stopped: ${failure ?? 'cause unknown'}`),
      { code: '57P02' },
    );

  const start = () =>
    (running ??= new Promise<Worker>((resolve, reject) => {
      failure = undefined;
      const worker = new Worker(new URL('./worker.js', import.meta.url), {
        workerData: directory,
        execArgv: [],
      });
      worker.on('message', (report: EngineReport) => {
        if (report === 'ready') resolve(worker);
        else failure = report.failure;
      });
      worker.on('error', error => (failure ??= error.message));
      worker.on('exit', () => {
        running = undefined;
        reject(stoppedError());
      });
    }));

  return {
    start,

    async connect(onCrash: (error: Error) => void) {
      const worker = await start();
      const { port1: port, port2 } = new MessageChannel();
      const crashed = () => onCrash(stoppedError());
      worker.once('exit', crashed);
      worker.postMessage({ connect: port2 } satisfies EngineRequest, [port2]);
      return {
        port,
        close() {
          worker.off('exit', crashed);
          port.close();
        },
      };
    },

    async stop() {
      const worker = await running?.catch(() => undefined);
      if (!worker) return;
      worker.postMessage('stop' satisfies EngineRequest);
      await new Promise(resolve => worker.once('exit', resolve));
    },
  };
}

export type EngineThread = ReturnType<typeof engineThread>;
