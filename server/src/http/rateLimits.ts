import type { Request } from 'express';
import { ipKeyGenerator, MemoryStore, type Options } from 'express-rate-limit';

import { countOf } from '@dispensary/domain';

import type { Actor } from '../auth/actor';
import type { Config } from '../config';
import { ApiError } from './errors';

const MINUTE_MS = 60_000;

function counter(limit: number, minutes: number, what: string) {
  const store = new MemoryStore();
  store.init({ windowMs: minutes * MINUTE_MS } as Options);
  return {
    count: (key: string) => store.increment(key),
    async refuseIfSpent(key: string, request: Request) {
      const used = await store.get(key);
      const wait = Number(used?.resetTime) - Date.now();
      if (!used || used.totalHits < limit || wait <= 0) return;
      request.res?.set('Retry-After', String(Math.ceil(wait / 1000)));
      throw new ApiError(429, {
        code: 'too_many_requests',
        message: `Too many ${what}. Try again in ${countOf(Math.ceil(wait / MINUTE_MS), 'minute')}`,
      });
    },
  };
}

interface Call {
  actor: Actor | undefined;
  request: Request;
  body: unknown;
}

const addressOf = (request: Request) => ipKeyGenerator(request.ip ?? '');

/** Whose password a call tries, if anyone's. */
function accountTried({ actor, body }: Call) {
  if (typeof body !== 'object' || !body) return undefined;
  if (actor) return 'currentPassword' in body ? actor.id : undefined;
  return 'email' in body ? String(body.email) : undefined;
}

export function createRateLimits({ requestsPerMinute }: Config) {
  const perToken = counter(requestsPerMinute, 1, 'requests');
  const perAddress = counter(requestsPerMinute / 10, 1, 'requests');
  // A whole store shares one address, so wrong passwords count per account.
  const wrongFromOneAddress = counter(10, 15, 'wrong passwords');
  const wrongFromAnywhere = counter(100, 15, 'wrong passwords');

  return {
    async countRequest(actor: Actor | undefined, request: Request) {
      // Devices read the health route to learn whether they are online.
      if (!actor && request.method === 'GET') return;
      const requests = actor ? perToken : perAddress;
      const key = actor?.session?.id ?? actor?.id ?? addressOf(request);
      await requests.refuseIfSpent(key, request);
      await requests.count(key);
    },

    async guardPassword(call: Call, run: () => Promise<unknown>) {
      const account = accountTried(call);
      if (!account) return run();
      const accountHere = `${account} ${addressOf(call.request)}`;
      const refuseIfSpent = async () => {
        await wrongFromOneAddress.refuseIfSpent(accountHere, call.request);
        await wrongFromAnywhere.refuseIfSpent(account, call.request);
      };

      await refuseIfSpent();
      // Checked again afterwards, or guesses sent all at once would all be answered.
      const [outcome] = await Promise.allSettled([run()]);
      await refuseIfSpent();
      if (outcome.status === 'fulfilled') return outcome.value;
      if (outcome.reason instanceof ApiError) {
        await wrongFromOneAddress.count(accountHere);
        await wrongFromAnywhere.count(account);
      }
      throw outcome.reason;
    },
  };
}
