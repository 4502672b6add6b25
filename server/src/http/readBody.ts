import { promisify } from 'node:util';

import express, { type Request, type Response } from 'express';

import type { Endpoint } from '@dispensary/domain';

import { ApiError } from './errors';

const MAX_NESTING = 20;

const [QUOTE, BACKSLASH, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] =
  Buffer.from('"\\[]{}');

/** Runs before parsing: millions of brackets would hold the parser for seconds. */
function refuseDeepNesting(json: Buffer) {
  let depth = 0;
  let inText = false;
  for (let at = 0; at < json.length; at++) {
    const byte = json[at];
    if (byte === QUOTE) inText = !inText;
    else if (inText) at += Number(byte === BACKSLASH);
    else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth--;
    else if (
      (byte === OPEN_LIST || byte === OPEN_OBJECT) &&
      ++depth > MAX_NESTING
    ) {
      throw Object.assign(
        new Error(`it nests deeper than ${MAX_NESTING} levels`),
        { status: 400 },
      );
    }
  }
}

function reader(
  parser: typeof express.raw,
  limit: string,
  check?: (bytes: Buffer) => void,
) {
  const read = promisify(
    parser({
      limit,
      type: () => true,
      verify: (_request, _response, bytes) => check?.(bytes),
    }),
  );
  return async (request: Request, response: Response): Promise<unknown> => {
    await read(request, response).catch((error: { status?: number }) => {
      throw error.status === 413
        ? new ApiError(413, {
            code: 'too_large',
            message: `The request can be at most ${limit}`,
          })
        : error;
    });
    return request.body;
  };
}

const readPublicJson = reader(express.json, '16 KB', refuseDeepNesting);
const readJson = reader(express.json, '16 MB', refuseDeepNesting);
const readFile = reader(express.raw, '100 MB');

export async function readBody(
  { body, access }: Endpoint,
  request: Request,
  response: Response,
) {
  if (!body) return undefined;
  if (body === 'file')
    return (await readFile(request, response)) ?? Buffer.alloc(0);
  const read = access === 'public' ? readPublicJson : readJson;
  return (await read(request, response)) ?? {};
}
