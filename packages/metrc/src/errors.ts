import { z } from 'zod';

export type MetrcFailure =
  /** Bad keys, a missing permission, or another licence's tag. */
  | 'unauthorized'
  | 'throttled'
  /** The whole request was turned away. */
  | 'refused'
  /** The rows in `rowErrors` were refused. Whether the others were applied is unknown. */
  | 'invalidRows'
  /** No usable answer. A write may have been applied. */
  | 'uncertain';

interface Details {
  status?: number;
  rowErrors?: ReadonlyMap<number, string>;
  retryAfterMs?: number;
}

export class MetrcError extends Error {
  override name = 'MetrcError';

  constructor(
    readonly failure: MetrcFailure,
    message: string,
    readonly details: Details = {},
  ) {
    super(message);
  }

  /** Whether a write that failed so may still have changed something. */
  get mayHaveApplied() {
    return this.failure === 'uncertain' || this.failure === 'invalidRows';
  }
}

const MAX_MESSAGE = 300;
const MAX_MARKUP = 20_000;
const DEFAULT_RETRY_MS = 1000;
const MAX_RETRY_MS = 60 * 60 * 1000;

const rowErrorsSchema = z
  .array(z.object({ row: z.int().min(0), message: z.string() }))
  .min(1);
const messageSchema = z.union([
  z.string(),
  z.object({ Message: z.string() }).transform(body => body.Message),
  z.object({ message: z.string() }).transform(body => body.message),
]);

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

const shorten = (text: string) =>
  text
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim()
    .slice(0, MAX_MESSAGE)
    .replace(/\p{Cs}$/u, '');

const withoutMarkup = (html: string) =>
  html
    .slice(0, MAX_MARKUP)
    .replace(/<(style|script)\b[^]*?<\/\1>|<[^<>]*>/gi, ' ');

function retryAfterMs(header: string | null) {
  if (!header) return DEFAULT_RETRY_MS;
  const wait = Number(header) * 1000 || Date.parse(header) - Date.now();
  return wait > 0 ? Math.min(wait, MAX_RETRY_MS) : DEFAULT_RETRY_MS;
}

function invalidRows(rows: z.infer<typeof rowErrorsSchema>) {
  const rowErrors = new Map<number, string>();
  for (const { row, message } of rows) {
    rowErrors.set(row, shorten(`${rowErrors.get(row) ?? ''} ${message}`));
  }
  const summary = shorten([...rowErrors.values()].join(' '));
  return new MetrcError('invalidRows', `Metrc refused it: ${summary}`, {
    status: 400,
    rowErrors,
  });
}

/** Metrc's error bodies are row lists, `{Message}`, plain text, HTML or nothing. */
export function errorFromAnswer(
  status: number,
  headers: Headers,
  body: string,
) {
  const json = parseJson(body);
  const rows = rowErrorsSchema.safeParse(json).data;
  if (status === 400 && rows) return invalidRows(rows);

  const messages = z.array(messageSchema).safeParse([json].flat()).data;
  const said = shorten(messages?.join(' ') ?? withoutMarkup(body));
  const detail = `(HTTP ${status})${said ? `: ${said}` : '.'}`;

  if (status === 401 || status === 403) {
    return new MetrcError('unauthorized', `Metrc denied access ${detail}`, {
      status,
    });
  }
  if (status === 429) {
    return new MetrcError('throttled', `Metrc is limiting requests ${detail}`, {
      status,
      retryAfterMs: retryAfterMs(headers.get('retry-after')),
    });
  }
  // A 400 without rows is not among these: Metrc also reports its own faults so.
  return [404, 405, 413, 415].includes(status)
    ? new MetrcError('refused', `Metrc refused the request ${detail}`, {
        status,
      })
    : new MetrcError('uncertain', `Metrc returned an error ${detail}`, {
        status,
      });
}
