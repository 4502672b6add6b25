import type { ErrorBody } from '@dispensary/domain';

const DISK_FULL = /^(53100|ENOSPC|EDQUOT) |^57P02 .*No space left/;

// PostgreSQL's classes for connection, resource, shutdown and I/O faults, then
// the network's. The driver gives its own errors no code.
const UNREACHABLE =
  /^(08|53|57P|58|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)|^ (Connection terminated|Client .* is not queryable)/;

const BUSY = /^ timeout exceeded when trying to connect/;

/** What to tell the caller, if the fault is the database's and may pass. */
export function outageOf(error: unknown): ErrorBody | undefined {
  if (!(error instanceof Error)) return undefined;
  const fault = `${'code' in error ? error.code : ''} ${error.message}`;
  if (DISK_FULL.test(fault)) {
    return {
      code: 'disk_full',
      message: "The server's disk is full. Try again once space has been freed",
    };
  }
  if (BUSY.test(fault))
    return { code: 'busy', message: 'The server is busy. Try again shortly' };
  return UNREACHABLE.test(fault)
    ? {
        code: 'database_unavailable',
        message: 'The server cannot reach its database. Try again shortly',
      }
    : undefined;
}
