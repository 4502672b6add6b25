import type { ErrorBody } from '@dispensary/domain';

/** A refusal whose message is meant for the user. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.body = body;
  }
}

export const invalid = (field: string, problem: string) =>
  new ApiError(400, { code: 'invalid', message: `${field} ${problem}`, field });

export const unauthorized = (
  message = 'Your session has ended. Sign in again',
) => new ApiError(401, { code: 'unauthorized', message });

export const forbidden = (message: string) =>
  new ApiError(403, { code: 'forbidden', message });

export const notFound = (what: string) =>
  new ApiError(404, { code: 'not_found', message: `${what} not found` });

export const conflict = (code: string, message: string, details?: unknown) =>
  new ApiError(409, { code, message, details });

const PROBLEMS_NAMED = 5;

/** Refuses the whole request if any of its items has a problem, naming the first few. */
export function refuseProblems(
  code: string,
  outcome: string,
  checks: (string | undefined)[],
) {
  const problems = checks.filter(problem => problem !== undefined);
  if (problems.length === 0) return;
  const named = problems.slice(0, PROBLEMS_NAMED);
  if (problems.length > named.length)
    named.push(`and ${problems.length - named.length} more`);
  throw conflict(code, `${outcome}: ${named.join('; ')}`);
}
