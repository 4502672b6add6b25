import {
  OpenApiGeneratorV31,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import {
  type Access,
  api,
  type Endpoint,
  errorBodySchema,
  idSchema,
} from '@dispensary/domain';

import { version } from '../../package.json';

const CALLERS: Record<Access, string> = {
  public: 'Needs no token.',
  member: 'For any signed-in user.',
  manager: 'For managers and admins.',
  feed: "For managers and admins, and for the location's feed keys.",
  approver: 'For users who may approve discrepancies.',
  admin: 'For admins.',
};

const contentOf = (schema: z.ZodType | 'file') =>
  schema === 'file'
    ? {
        'application/octet-stream': {
          schema: { type: 'string', format: 'binary' } as const,
        },
      }
    : { 'application/json': { schema } };

function describeEndpoint(
  operationId: string,
  { method, path, summary, access, query, body, response }: Endpoint,
): RouteConfig {
  const params = path.match(/(?<=:)\w+/g) ?? [];
  return {
    operationId,
    method: method.toLowerCase() as Lowercase<typeof method>,
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary,
    description: CALLERS[access],
    tags: path.split('/').slice(1, 2),
    security: access === 'public' ? [] : [{ bearer: [] }],
    request: {
      params: z.object(
        Object.fromEntries(params.map(name => [name, idSchema])),
      ),
      query,
      body: body && { content: contentOf(body) },
    },
    responses: {
      200: { description: 'Done', content: contentOf(response) },
      default: {
        description: 'Refused or failed',
        content: contentOf(errorBodySchema),
      },
    },
  };
}

export const openApiDocument = new OpenApiGeneratorV31([
  {
    type: 'component',
    componentType: 'securitySchemes',
    name: 'bearer',
    component: { type: 'http', scheme: 'bearer' },
  },
  ...Object.entries<Endpoint>(api).map(([name, endpoint]) => ({
    type: 'route' as const,
    route: describeEndpoint(name, endpoint),
  })),
]).generateDocument({
  openapi: '3.1.0',
  info: { title: 'Dispensary Inventory', version },
  servers: [{ url: '/api' }],
});
