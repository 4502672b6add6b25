import type { ErrorRequestHandler } from 'express';
import pg from 'pg';
import type { Logger } from 'pino';

import { outageOf } from '../db/outage';
import { unwrapError } from '../log';
import { ApiError, forbidden } from './errors';

const UNIQUE_VIOLATION = '23505';
const INSUFFICIENT_PRIVILEGE = '42501';

const TAKEN: Record<string, [field: string, owner: string]> = {
  users_email: ['email', 'user'],
  locations_name: ['name', 'location'],
  rooms_name: ['name', 'room here'],
  products_sku: ['sku', 'product'],
  packages_tag: ['tag', 'package'],
};

function toRefusal(error: unknown) {
  if (error instanceof ApiError) return error;
  const outage = outageOf(error);
  if (outage) return new ApiError(503, outage);
  if (error instanceof pg.DatabaseError) {
    if (error.code === INSUFFICIENT_PRIVILEGE) return forbidden(error.message);
    if (error.code !== UNIQUE_VIOLATION) return undefined;
    const [field, owner] = TAKEN[error.constraint ?? ''] ?? ['id', 'record'];
    return new ApiError(409, {
      code: 'duplicate',
      message: `${field} is already used by another ${owner}`,
      field,
    });
  }
  // Express and its body parser mark what the caller got wrong with a status.
  if (
    error instanceof Error &&
    'status' in error &&
    Number(error.status) < 500
  ) {
    return new ApiError(Number(error.status), {
      code: 'invalid',
      message: `The request body or address cannot be read: ${error.message}`,
    });
  }
  return undefined;
}

export const answerError =
  (log: Logger): ErrorRequestHandler =>
  (thrown, _request, response, _next) => {
    const error = unwrapError(thrown);
    const refusal = toRefusal(error);
    if (!refusal || refusal.status === 503)
      log.error({ err: error }, 'Request failed');
    response.status(refusal?.status ?? 500).json(
      refusal?.body ?? {
        code: 'server_error',
        message: 'The server could not do that. Try again',
      },
    );
  };
