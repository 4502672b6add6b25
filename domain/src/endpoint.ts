import { z } from 'zod';

import { listQuerySchema, pageOf } from './fields';
import type { Access } from './permissions';

/** One declaration gives the server's checks, the app's types and the OpenAPI document. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under /api. Every ":name" in it is a UUID. */
  path: string;
  summary: string;
  access: Access;
  query?: z.ZodObject;
  body?: z.ZodType | 'file';
  response: z.ZodType | 'file';
}

export const endpoint = <const E extends Endpoint>(declaration: E) =>
  declaration;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<E extends Endpoint> = Record<
  ParamNames<E['path']>,
  string
>;

type Sent<Part> = Part extends z.ZodType
  ? z.input<Part>
  : Part extends 'file'
    ? Uint8Array
    : undefined;
type Read<Part> = Part extends z.ZodType
  ? z.output<Part>
  : Part extends 'file'
    ? Uint8Array
    : undefined;

export type QueryOf<E extends Endpoint> = Sent<E['query']>;
export type BodyOf<E extends Endpoint> = Sent<E['body']>;
export type ParsedQueryOf<E extends Endpoint> = Read<E['query']>;
export type ParsedBodyOf<E extends Endpoint> = Read<E['body']>;
export type ResponseOf<E extends Endpoint> = Read<E['response']>;

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  /** The field at fault, when there is one. */
  field: z.string().optional(),
  details: z.unknown().optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** The list and get that every kind of record has. */
export const readEndpoints = <Path extends string, Item extends z.ZodType>(
  path: Path,
  plural: string,
  item: Item,
) => ({
  list: endpoint({
    method: 'GET',
    path,
    summary: `List ${plural}`,
    access: 'member',
    query: listQuerySchema,
    response: pageOf(item),
  }),
  get: endpoint({
    method: 'GET',
    path: `${path}/:id`,
    summary: `Get one of the ${plural}`,
    access: 'member',
    response: item,
  }),
});
