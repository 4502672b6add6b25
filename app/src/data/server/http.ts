import axios, {
  type AxiosAdapter,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { strFromU8 } from 'fflate';

import {
  type BodyOf,
  type Endpoint,
  errorBodySchema,
  type ParamsOf,
  type QueryOf,
  type ResponseOf,
} from '@dispensary/domain';

import { ApiError, type ApiFailure, OFFLINE, TIMED_OUT } from './ApiFailure';

export const SLOW_CALL_MS = 15_000;
export const BULK_CALL_MS = 120_000;

/** A part may be left out when nothing in it is required. */
type Part<Name extends string, Value> = undefined extends Value
  ? Partial<Record<Name, Value>>
  : object extends Value
    ? Partial<Record<Name, Value>>
    : Value extends Record<string, never>
      ? Partial<Record<Name, Value>>
      : Record<Name, Value>;

export type ArgsOf<E extends Endpoint> = Part<'params', ParamsOf<E>> &
  Part<'query', QueryOf<E>> &
  Part<'body', BodyOf<E>>;

export interface DownloadedFile {
  filename: string;
  mimeType: string;
  bytes: Uint8Array;
}

export type AnswerOf<E extends Endpoint> = E['response'] extends 'file'
  ? DownloadedFile
  : ResponseOf<E>;

export type CallOptions = Pick<
  AxiosRequestConfig,
  'timeout' | 'signal' | 'onUploadProgress'
>;

/** Rejects with an ApiError. */
export type Call = <E extends Endpoint>(
  endpoint: E,
  args: ArgsOf<E>,
  options?: CallOptions,
) => Promise<AnswerOf<E>>;

interface Args {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

function toRequest(endpoint: Endpoint, args: Args): AxiosRequestConfig {
  const { params = {}, query, body } = args;
  const isFile = body instanceof Uint8Array;
  return {
    method: endpoint.method,
    url: endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
      encodeURIComponent(params[name] ?? ''),
    ),
    params: query,
    // Axios sends a view's whole buffer, so the bytes get one of their own.
    data: isFile
      ? new Uint8Array(body).buffer
      : (body ?? (endpoint.body && {})),
    headers: isFile ? { 'Content-Type': 'application/octet-stream' } : {},
    responseType: endpoint.response === 'file' ? 'arraybuffer' : 'text',
  };
}

function readJson({ data }: AxiosResponse): unknown {
  try {
    return JSON.parse(
      typeof data === 'string' ? data : strFromU8(new Uint8Array(data)),
    );
  } catch {
    return undefined;
  }
}

function readFile({ data, headers }: AxiosResponse) {
  const disposition = String(headers['content-disposition']);
  const filename = /filename="?([^";]+)/.exec(disposition)?.[1];
  if (!filename) return undefined;
  const mimeType = String(headers['content-type']).replace(/;.*/, '');
  return { filename, mimeType, bytes: new Uint8Array(data) };
}

function readFailure(response: AxiosResponse): ApiFailure {
  const { status } = response;
  const body = errorBodySchema.safeParse(readJson(response));
  if (body.success) return { ...body.data, kind: 'refused', status };
  // Anything else came from a proxy. Only its size limit is worth acting on.
  return status === 413
    ? {
        kind: 'refused',
        status,
        code: 'too_large',
        message: 'This is too large to send',
      }
    : OFFLINE;
}

interface Credentials {
  serverUrl: string;
  token?: string;
}

/** The token is fixed, so that nothing begun by one user is sent as the next. */
export function createCall(
  { serverUrl, token }: Credentials,
  adapter?: AxiosAdapter,
): Call {
  const http = axios.create({
    adapter,
    baseURL: `${serverUrl}/api`,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    timeout: SLOW_CALL_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });

  return async (endpoint, args, options) => {
    const response = await http
      .request({ ...toRequest(endpoint, args as Args), ...options })
      .catch(error => {
        throw new ApiError(error?.code === 'ETIMEDOUT' ? TIMED_OUT : OFFLINE);
      });
    if (response.status >= 300) throw new ApiError(readFailure(response));

    const answer =
      endpoint.response === 'file' ? readFile(response) : readJson(response);
    // A Wi-Fi sign-in page answers 200 too. That must never count as delivered.
    if (typeof answer !== 'object') throw new ApiError(OFFLINE);
    return answer as AnswerOf<typeof endpoint>;
  };
}
