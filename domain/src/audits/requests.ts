import { z } from 'zod';

import { reasonSchema } from '../approvals/records';
import { MAX_CODE_LENGTH } from '../codes/clean';
import {
  batchOf,
  idSchema,
  nameSchema,
  noteSchema,
  textSchema,
  timeSchema,
} from '../fields';
import { quantitySchema } from '../quantity';
import { entryKindSchema } from './records';

export const newAuditSchema = z.object({
  id: idSchema.optional(),
  locationId: idSchema,
  roomId: idSchema.nullish(),
  category: nameSchema.nullish(),
  packageIds: batchOf(idSchema).min(1, 'must name a package').nullish(),
  /** The packages were picked for being due, not for a recount. */
  cycle: z.boolean('must be true or false').optional(),
  blind: z.boolean('must be true or false').optional(),
  /** For an audit begun offline. By default, now. */
  startedAt: timeSchema.optional(),
});
export type NewAudit = z.infer<typeof newAuditSchema>;

/**
 * With no `kind`, the server matches `code`: a quantity makes it a total, and
 * otherwise it is one scan. The other fields are those of a count entry.
 */
export const newCountSchema = z.object({
  id: idSchema,
  code: textSchema(MAX_CODE_LENGTH),
  quantity: quantitySchema.nullish(),
  countedAt: timeSchema,
  kind: entryKindSchema.optional(),
  packageId: idSchema.nullish(),
  productId: idSchema.nullish(),
  tare: quantitySchema.nullish(),
  unitId: textSchema(40).nullish(),
  roomId: idSchema.nullish(),
  targetIds: batchOf(idSchema).nullish(),
  asOf: timeSchema.nullish(),
  reason: reasonSchema.nullish(),
  note: noteSchema.nullish(),
});
export type NewCount = z.infer<typeof newCountSchema>;

const MAX_REASONS = 100_000;

export const submissionSchema = z.object({
  reasons: batchOf(
    z.object({
      packageId: idSchema,
      reason: reasonSchema,
      note: noteSchema.nullish(),
    }),
    MAX_REASONS,
  ).default([]),
  uncounted: z.enum(['skip', 'missing'], 'must be skip or missing').optional(),
  /** Submit although someone who joined has not finished. */
  despiteUnfinished: z.boolean('must be true or false').optional(),
});
export type Submission = z.infer<typeof submissionSchema>;

export const abandonmentSchema = z.object({ note: noteSchema.default('') });
