import { unwrapError } from '../log';

/** What went wrong, in words for the operator. */
export function explainFailure(thrown: unknown) {
  const { code, message, path, port } = unwrapError(
    thrown,
  ) as NodeJS.ErrnoException & { port?: number };
  switch (code) {
    case 'EADDRINUSE':
      return `Port ${port} is in use. Stop what is using it, or set PORT.`;
    case 'ECONNREFUSED':
    case 'ENOTFOUND':
      return 'PostgreSQL cannot be reached. Check that it is running, and DATABASE_URL.';
    case 'ENOENT':
      return `${path} does not exist.`;
    default:
      return message;
  }
}
