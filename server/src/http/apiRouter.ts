import express, { type Request } from 'express';
import { z } from 'zod';

import {
  describeIssue,
  type Endpoint,
  idSchema,
  withoutBlanks,
} from '@dispensary/domain';

import { requireAccess } from '../auth/actor';
import { authenticate } from '../auth/sessions';
import type { Services } from '../services';
import { ApiError, notFound } from './errors';
import { createRateLimits } from './rateLimits';
import { readBody } from './readBody';
import type { FileAnswer, Route } from './route';

function parse(schema: z.ZodType | undefined, value: unknown) {
  const result = schema?.safeParse(value);
  const issue = result?.error?.issues[0];
  if (issue) {
    throw new ApiError(400, {
      code: 'invalid',
      message: describeIssue(issue),
      field: z.core.toDotPath(issue.path) || undefined,
    });
  }
  return result?.data;
}

async function authorize(
  services: Services,
  { access }: Endpoint,
  request: Request,
) {
  if (access === 'public') return undefined;
  const token = /^Bearer (\S+)$/i.exec(
    request.headers.authorization ?? '',
  )?.[1];
  const actor = await authenticate(services, token);
  requireAccess(actor, access);
  return actor;
}

const paramsSchema = z.record(z.string(), idSchema);

export function apiRouter(services: Services, routes: Route[]) {
  const router = express.Router();
  const limits = createRateLimits(services.config);
  // Fixed paths go first, so that ":id" does not swallow a word.
  const paramCount = ({ endpoint }: Route) => endpoint.path.split(':').length;

  for (const { endpoint, handle } of routes.toSorted(
    (a, b) => paramCount(a) - paramCount(b),
  )) {
    const method = endpoint.method.toLowerCase() as Lowercase<
      Endpoint['method']
    >;
    router[method](endpoint.path, async (request, response) => {
      // The body is read only for a caller who may use the route.
      const actor = await authorize(services, endpoint, request);
      await limits.countRequest(actor, request);
      const params = paramsSchema.safeParse({ ...request.params }).data;
      if (!params) throw notFound('Record');
      const query = parse(endpoint.query, withoutBlanks(request.query));
      const sent = await readBody(endpoint, request, response);
      const body = endpoint.body === 'file' ? sent : parse(endpoint.body, sent);
      const call = { services, actor, request, params, query, body };
      const answer = await limits.guardPassword(call, () => handle(call));

      if (endpoint.response === 'file') {
        const { filename, bytes } = answer as FileAnswer;
        response.attachment(filename).send(bytes);
      } else {
        response.json(answer);
      }
    });
  }
  return router.use(() => {
    throw notFound('Route');
  });
}
