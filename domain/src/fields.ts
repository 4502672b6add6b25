import { z } from 'zod';

export const MAX_BATCH = 10_000;

/** Stands in for a person's id on what a rule or the server did. */
export const SYSTEM = 'system';

export const idSchema = z.guid('must be a UUID').toLowerCase();

export const timeSchema = z.iso
  .datetime({
    offset: true,
    abort: true,
    error: 'must be a time such as 2027-01-31T09:00:00Z',
  })
  .overwrite(time =>
    /\.\d{3}Z$/.test(time) || Number.isNaN(Date.parse(time))
      ? time
      : // Date misreads a fraction of ten digits or more.
        new Date(time.replace(/(\.\d{3})\d+/, '$1')).toISOString(),
  )
  .refine(time => time.startsWith('2'), {
    abort: true,
    error: 'must be in a year from 2000 to 2999',
  });

export const textSchema = (maxLength: number) =>
  z
    .string({
      error: issue =>
        issue.input === undefined ? 'is required' : 'must be text',
    })
    .trim()
    .max(maxLength, `can have at most ${maxLength} characters`)
    .refine(
      text => !text.includes('\0') && !/[\uD800-\uDFFF]/u.test(text),
      'has a character that cannot be stored',
    );

export const flagSchema = z.boolean('must be true or false');

export const nameSchema = textSchema(200).min(1, 'is required');
export const noteSchema = textSchema(1000);

export const tagSchema = z
  .string('is required')
  .trim()
  .regex(/^[A-Za-z0-9]{24}$/, 'must be 24 letters and digits')
  .toUpperCase();

export const batchOf = <Item extends z.ZodType>(item: Item, max = MAX_BATCH) =>
  z.array(item, 'must be a list').max(max, `can have at most ${max} items`);

export const pageQuerySchema = z.object({
  limit: z.coerce
    .number<number>('must be a number')
    .int('must be a whole number')
    .min(1, 'must be at least 1')
    .max(MAX_BATCH, `can be at most ${MAX_BATCH}`)
    .default(1000),
  cursor: z
    .string()
    .regex(/^[\w-]{1,200}$/, 'is not a cursor from this list')
    .optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

/** Without a location, a list covers every location that the caller may use. */
export const listQuerySchema = pageQuerySchema.extend({
  locationId: idSchema.optional(),
});

export const locationQuerySchema = z.object({ locationId: idSchema });

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const emptySchema = z.object({});

/** "counts[2].quantity cannot be negative". Messages follow their field's name. */
export function describeIssue({ path, message }: z.core.$ZodIssue) {
  const field = z.core.toDotPath(path) || 'The request';
  return /^[a-z]/.test(message)
    ? `${field} ${message}`
    : `${field}: ${message}`;
}
