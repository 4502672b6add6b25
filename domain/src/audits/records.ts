import { z } from 'zod';

import { idSchema, timeSchema } from '../fields';

export const auditSchema = z.object({
  id: idSchema,
  locationId: idSchema,
  roomId: idSchema.nullable(),
  createdBy: z.string(),
  createdByName: z.string(),
  status: z.enum(['open', 'submitted', 'completed', 'abandoned']),
  startedAt: timeSchema,
  finishedAt: timeSchema.nullable(),
  version: z.number(),
});
export type Audit = z.infer<typeof auditSchema>;

export const countEntrySchema = z.object({
  id: idSchema,
  auditId: idSchema,
  code: z.string(),
  quantity: z.number().nullable(),
  countedAt: timeSchema,
  version: z.number(),
});
export type CountEntry = z.infer<typeof countEntrySchema>;
