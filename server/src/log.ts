import { DrizzleQueryError } from 'drizzle-orm';
import { pino } from 'pino';

/** Drizzle's wrapper repeats the query's parameters, which may be secret. */
export const unwrapError = (error: unknown) =>
  error instanceof DrizzleQueryError ? error.cause : error;

/** Errors carry rows, bodies and headers, so only these parts are logged. */
function describeError(thrown: unknown) {
  const error = unwrapError(thrown);
  if (!(error instanceof Error)) return { message: String(error) };
  const { name, message, stack } = error;
  return {
    name,
    code: 'code' in error ? error.code : undefined,
    message,
    stack,
  };
}

export const createLog = (level: string) =>
  pino({
    level,
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: label => ({ level: label }) },
    serializers: { err: describeError },
  });
