import { countOf, groupBy } from '@dispensary/domain';

import type { Logger } from '@/logger';

import { backoffMs, type Timer } from '../Platform';
import { type ApiFailure, failureOf } from '../server/ApiFailure';
import type { Call } from '../server/http';
import { coalesced } from '../tasks';
import type { Outbox, Queued } from './Outbox';

// A server that fails on one operation must not hold up the rest for ever.
const TRIES_ON_SERVER_ERROR = 5;

// A scan is drawn before it is sent, and a quick run of scans shares a request.
const SEND_AFTER_MS = 100;

const isTemporary = ({ kind, status = 0 }: ApiFailure) =>
  kind !== 'refused' || [401, 408, 429].includes(status) || status > 500;

/** These concern the subject, so every part of the batch would meet them. */
const refusesWholeBatch = ({ status = 0 }: ApiFailure) =>
  [403, 404, 500].includes(status);

function toBatches(items: Queued[]) {
  const batches: Queued[][] = [];
  for (const item of items) {
    const batch = batches.at(-1) ?? [];
    const fits =
      batch[0]?.operation === item.operation &&
      batch[0].subject === item.subject &&
      batch.length < (item.operation.batchSize ?? 1);
    if (fits) batch.push(item);
    else batches.push([item]);
  }
  return batches;
}

interface SenderParts {
  outbox: Outbox;
  call: Call;
  /** Brings a location's saved copy up to date. */
  catchUp(locationId: string): Promise<void>;
  timer: Timer;
  logger: Logger;
}

/** Replays an outbox in order, and tries again with backoff until it is empty. */
export class Sender {
  private failures = 0;
  private serverErrors = 0;
  private stopped = false;

  constructor(private readonly parts: SenderParts) {}

  /** Resolves once all that was waiting has been delivered or refused. */
  readonly flush = coalesced(async () => {
    const { outbox, timer } = this.parts;
    timer.clear();
    try {
      for (const batch of toBatches(outbox.inState('waiting'))) {
        await this.deliver(batch);
      }
      await this.settle();
      this.failures = 0;
    } catch (error) {
      if (!this.stopped) timer.set(this.start, backoffMs(this.failures++));
      throw error;
    }
  });

  /** Flushes in the background. A failure has already scheduled the next try. */
  readonly start = () => void this.flush().catch(() => undefined);

  /** Starts soon, or keeps to a backoff that is under way. */
  nudge() {
    const { timer } = this.parts;
    if (!timer.isSet && !this.stopped) timer.set(this.start, SEND_AFTER_MS);
  }

  stop() {
    this.stopped = true;
    this.parts.timer.clear();
  }

  private async deliver(batch: Queued[]): Promise<void> {
    const { outbox, call, logger } = this.parts;
    const [first, ...others] = batch;
    if (!first) return;
    const what = `${countOf(batch.length, 'operation')} (${first.kind})`;
    try {
      await first.operation.send(call, [
        first.payload,
        ...others.map(({ payload }) => payload),
      ]);
      outbox.markDelivered(batch);
      // Single scans on a good connection would crowd out everything else.
      if (this.failures > 0 || batch.length >= 10) logger.info(`Sent ${what}`);
    } catch (error) {
      const failure = failureOf(error);
      if (isTemporary(failure)) throw error;
      if (
        failure.status === 500 &&
        ++this.serverErrors < TRIES_ON_SERVER_ERROR
      ) {
        throw error;
      }
      if (others.length === 0 || refusesWholeBatch(failure)) {
        logger.warning(`Refused ${what}: ${failure.message}`);
        await outbox.park(batch, failure.message);
      } else {
        const half = Math.ceil(batch.length / 2);
        await this.deliver(batch.slice(0, half));
        await this.deliver(batch.slice(half));
      }
    }
    this.serverErrors = 0;
  }

  // Removed any sooner, a count could vanish from the screen and be made twice.
  private async settle() {
    const { outbox, catchUp } = this.parts;
    const delivered = groupBy(
      outbox.inState('delivered'),
      item => item.locationId,
    );
    for (const [locationId, items] of delivered) {
      await catchUp(locationId);
      await outbox.remove(items);
    }
  }
}
