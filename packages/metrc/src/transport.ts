import { setTimeout as sleep } from 'node:timers/promises';

import PQueue from 'p-queue';

import { errorFromAnswer, MetrcError } from './errors';
import { METRC_LIMITS, STAND_IN_HEADER } from './protocol';

export interface MetrcAccess {
  address: string;
  vendorKey: string;
  userKey: string;
  /** How long one request may take. */
  timeoutMs: number;
  /** Ends every call early, as when the server stops. */
  signal?: AbortSignal;
}

export type Query = Record<string, string>;

const READ_TRIES = 4;
/** A longer Retry-After goes back to the caller, who can do other work meanwhile. */
const MAX_INLINE_WAIT_MS = 5000;

// Metrc counts reads per facility, whichever key makes them.
const readQueues = new Map<string, PQueue>();

function readQueue(facility: string) {
  const queue =
    readQueues.get(facility) ??
    new PQueue({
      concurrency: METRC_LIMITS.concurrentReads,
      intervalCap: METRC_LIMITS.readsPerSecond,
      // Over a second, as requests bunch up on their way.
      interval: 1100,
      strict: true,
    });
  readQueues.set(facility, queue);
  return queue;
}

export class Transport {
  /** Whether the last answer came from the stand-in; undefined before any. */
  answeredByStandIn: boolean | undefined;
  readonly #access: MetrcAccess;

  constructor(access: MetrcAccess) {
    this.#access = access;
  }

  async read(path: string, query: Query) {
    const queue = readQueue(`${this.#access.address} ${query.licenseNumber}`);
    for (let tries = 1; ; tries++) {
      try {
        return await queue.add(() => this.#request(path, query, {}));
      } catch (error) {
        const wait = error instanceof MetrcError && error.details.retryAfterMs;
        if (!wait || wait > MAX_INLINE_WAIT_MS || tries === READ_TRIES)
          throw error;
        await sleep(wait);
      }
    }
  }

  /** Sent at once and never repeated: Metrc would apply it again. */
  write(path: string, query: Query, body: unknown, signal?: AbortSignal) {
    return this.#request(path, query, {
      method: 'POST',
      body: JSON.stringify(body),
      signal,
    });
  }

  async #request(path: string, query: Query, init: RequestInit) {
    const { address, vendorKey, userKey, timeoutMs, signal } = this.#access;
    const credentials = Buffer.from(`${vendorKey}:${userKey}`).toString(
      'base64',
    );
    const deadline = init.signal ?? AbortSignal.timeout(timeoutMs);
    let response: Response;
    let body: string;
    try {
      response = await fetch(
        `${address}${path}?${new URLSearchParams(query)}`,
        {
          ...init,
          headers: {
            accept: 'application/json',
            authorization: `Basic ${credentials}`,
            'content-type': 'application/json',
          },
          // A redirect would lead to an address that nobody allowed.
          redirect: 'manual',
          signal: signal ? AbortSignal.any([signal, deadline]) : deadline,
        },
      );
      body = await response.text();
    } catch {
      throw new MetrcError(
        'uncertain',
        deadline.aborted
          ? 'Metrc did not answer in time.'
          : 'The connection to Metrc failed.',
      );
    }
    this.answeredByStandIn = response.headers.has(STAND_IN_HEADER);
    if (response.ok) return body;

    // Error pages sometimes quote the request, and errors are stored and shown.
    const withoutKeys = [credentials, vendorKey, userKey].reduce(
      (text, secret) => text.replaceAll(secret, '[key]'),
      body,
    );
    throw errorFromAnswer(response.status, response.headers, withoutKeys);
  }
}
