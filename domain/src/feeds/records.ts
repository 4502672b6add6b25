import { z } from 'zod';

import { idSchema, tagSchema, textSchema, timeSchema } from '../fields';
import { fileColumnsSchema } from '../imports/columns';
import { listedSchema, rowProblemSchema } from '../imports/records';
import { positiveQuantitySchema, unitOfMeasureSchema } from '../quantity';

export const reportedKindSchema = z.enum(
  ['sale', 'return', 'delivery'],
  'must be sale, return or delivery',
);
export type ReportedKind = z.infer<typeof reportedKindSchema>;

export const reportedMovementSchema = z.object({
  /** The sender's own id for it, unique at the location. */
  id: textSchema(200).min(1, 'is required'),
  tag: tagSchema,
  kind: reportedKindSchema,
  quantity: positiveQuantitySchema,
  at: timeSchema,
});
export type ReportedMovement = z.infer<typeof reportedMovementSchema>;

/** "included": the book already had it, from a later import or from the other source. */
export const movementStatusSchema = z.enum([
  'applied',
  'included',
  'needsAttention',
  'dismissed',
]);
export type MovementStatus = z.infer<typeof movementStatusSchema>;

export const feedMovementSchema = z.object({
  id: idSchema,
  locationId: idSchema,
  externalId: z.string(),
  source: z.enum(['api', 'file']),
  tag: z.string(),
  kind: reportedKindSchema,
  quantity: z.number(),
  at: timeSchema,
  receivedAt: timeSchema,
  status: movementStatusSchema,
  /** Why it needs, or needed, attention. */
  reason: z.string().nullable(),
  resolvedBy: z.string().nullable(),
  resolvedAt: timeSchema.nullable(),
});
export type FeedMovement = z.infer<typeof feedMovementSchema>;

export const movementsResultSchema = z.object({
  applied: z.number(),
  included: z.number(),
  repeated: z.number(),
  needsAttention: z.array(
    z.object({ id: z.string(), tag: z.string(), reason: z.string() }),
  ),
});
export type MovementsResult = z.infer<typeof movementsResultSchema>;

export const salesFileSchema = movementsResultSchema.extend({
  status: z.enum(['preview', 'applied']),
  rowCount: z.number(),
  from: timeSchema,
  to: timeSchema,
  needsAttention: listedSchema(rowProblemSchema),
  problems: listedSchema(rowProblemSchema),
  columns: fileColumnsSchema,
  notes: z.array(z.string()),
});
export type SalesFile = z.infer<typeof salesFileSchema>;

export const feedKeySchema = z.object({
  id: idSchema,
  locationId: idSchema,
  name: z.string(),
  /** The key's last characters, to tell it from others. */
  ending: z.string(),
  createdAt: timeSchema,
  lastUsedAt: timeSchema.nullable(),
  revokedAt: timeSchema.nullable(),
});
export type FeedKey = z.infer<typeof feedKeySchema>;

export const feedStatusSchema = z.object({
  /** The export time of the latest import. */
  importedAsOf: timeSchema.nullable(),
  /** When the latest movement happened. */
  lastMovementAt: timeSchema.nullable(),
  needsAttention: z.number(),
});
export type FeedStatus = z.infer<typeof feedStatusSchema>;

export const outboundChangeSchema = z.object({
  id: z.string(),
  kind: z.enum(['adjustment', 'move']),
  at: timeSchema,
  tag: z.string(),
  sku: z.string(),
  productName: z.string(),
  unitOfMeasure: unitOfMeasureSchema,
  /** Signed; 0 for a move. */
  change: z.number(),
  balance: z.number(),
  fromRoom: z.string().nullable(),
  room: z.string().nullable(),
  reason: z.string().nullable(),
  by: z.string(),
});
export type OutboundChange = z.infer<typeof outboundChangeSchema>;
