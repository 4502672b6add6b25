import type { Request } from 'express';

import type {
  Endpoint,
  ParamsOf,
  ParsedBodyOf,
  ParsedQueryOf,
  ResponseOf,
} from '@dispensary/domain';

import type { Actor } from '../auth/actor';
import type { Services } from '../services';
import { transact, type Work } from '../work';

export interface FileAnswer {
  filename: string;
  bytes: Uint8Array;
}

interface Input<E extends Endpoint> {
  params: ParamsOf<E>;
  query: ParsedQueryOf<E>;
  body: ParsedBodyOf<E>;
}

interface Call<E extends Endpoint> extends Input<E> {
  services: Services;
  actor: E['access'] extends 'public' ? undefined : Actor;
  request: Request;
}

type Answer<E extends Endpoint> = Promise<
  E['response'] extends 'file' ? FileAnswer : ResponseOf<E>
>;

export interface Route {
  endpoint: Endpoint;
  handle(call: Record<keyof Call<Endpoint>, unknown>): Promise<unknown>;
}

/** For public routes, and for slow steps (hashing, parsing, the regulator) that must not hold a connection. */
export const routeWithoutTransaction = <E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Answer<E>,
): Route => ({ endpoint, handle });

export const route = <E extends Endpoint>(
  endpoint: E,
  handle: (work: Work, input: Input<E>) => Answer<E>,
) =>
  routeWithoutTransaction(endpoint, call =>
    transact(call.services, call.actor as Actor, work => handle(work, call), {
      readOnly: endpoint.method === 'GET',
    }),
  );
