import { METRC_LIMITS } from '@dispensary/metrc';

import type { Services } from '../../services';
import type { Batch } from './batch';
import { claimAttempts, extendLease, LEASE_MS } from './leases';
import { sendBatch } from './send';
import { settleBatch } from './settle';

/** Finds what another process queued, and what has come due. */
const POLL_MS = 1000;
/** One batch at a time for each, so that one store's backlog does not hold up the others. */
const LOCATIONS_AT_ONCE = 8;

export interface PushWorker {
  start(services: Services): void;
  wake(): void;
  stop(): Promise<void>;
}

async function runBatch(batch: Batch) {
  const { database, log } = batch.services;
  const report = (err: unknown) => {
    if (!batch.signal.aborted)
      log.error({ err }, 'A push was interrupted, and will resume');
  };
  const holdFor = (ms: number) =>
    extendLease(database.db, batch, ms).catch(report);

  const heartbeat = setInterval(holdFor, LEASE_MS / 3, LEASE_MS);
  await (
    batch.state === 'queued' ? sendBatch(batch) : settleBatch(batch)
  ).catch(report);
  clearInterval(heartbeat);
  if (batch.signal.aborted) await holdFor(0);
}

/** Works through the queue of push attempts. Any number of processes may run one. */
export function createPushWorker(): PushWorker {
  const stopping = new AbortController();
  const { signal } = stopping;
  const running = new Map<string, Promise<void>>();
  let wake = () => {};
  let loop: Promise<void> | undefined;

  async function takeWork(services: Services) {
    while (running.size < LOCATIONS_AT_ONCE && !signal.aborted) {
      const claim = await claimAttempts(
        services.database.db,
        METRC_LIMITS.objectsPerWrite,
        [...running.keys()],
      );
      if (!claim) return;
      const finished = runBatch({ ...claim, services, signal }).then(() => {
        running.delete(claim.locationId);
        wake();
      });
      running.set(claim.locationId, finished);
    }
  }

  async function run(services: Services) {
    const poll = setInterval(() => wake(), POLL_MS);
    while (!signal.aborted) {
      // Made before looking, so that a wake meanwhile is not missed.
      const woken = new Promise<void>(resolve => (wake = resolve));
      await takeWork(services).catch(err =>
        services.log.warn({ err }, 'The push queue could not be read'),
      );
      await woken;
    }
    clearInterval(poll);
    await Promise.all(running.values());
  }

  return {
    start(services) {
      loop = run(services);
    },
    wake: () => wake(),
    async stop() {
      stopping.abort();
      wake();
      await loop;
    },
  };
}
