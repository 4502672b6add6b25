import type { ErrorBody } from '@dispensary/domain';

import { messageOf } from '../tasks';

export interface ApiFailure extends ErrorBody {
  kind: 'offline' | 'timeout' | 'refused';
  status?: number;
}

export type Result<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: ApiFailure };

export const OFFLINE: ApiFailure = {
  kind: 'offline',
  code: 'offline',
  message: 'No connection',
};

export const TIMED_OUT: ApiFailure = {
  kind: 'timeout',
  code: 'timeout',
  message: 'The server is taking too long to answer',
};

export class ApiError extends Error {
  constructor(readonly failure: ApiFailure) {
    super(failure.message);
  }
}

export const failureOf = (error: unknown): ApiFailure =>
  error instanceof ApiError
    ? error.failure
    : { kind: 'refused', code: 'device', message: messageOf(error) };

export const toResult = <Data>(work: Promise<Data>): Promise<Result<Data>> =>
  work.then(
    data => ({ data }),
    error => ({ error: failureOf(error) }),
  );

/** For forms, which show the message of what their submit throws. */
export function unwrap<Data>(result: Result<Data>) {
  if (result.error) throw new ApiError(result.error);
  return result.data;
}
