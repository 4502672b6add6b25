import { z } from 'zod';

import { idSchema, timeSchema } from '../fields';

export const reasonSchema = z.enum(
  ['damaged', 'theft', 'miscount', 'sample', 'other'],
  'must be damaged, theft, miscount, sample or other',
);
export type Reason = z.infer<typeof reasonSchema>;

export const REASON_LABELS: Record<Reason, string> = {
  damaged: 'Damaged',
  theft: 'Theft',
  miscount: 'Miscount',
  sample: 'Sample',
  other: 'Other',
};

export const discrepancySchema = z.object({
  id: idSchema,
  locationId: idSchema,
  auditId: idSchema.nullable(),
  auditLineId: z.string().nullable(),
  transferId: idSchema.nullable(),
  packageId: idSchema,
  expectedQty: z.number(),
  countedQty: z.number(),
  delta: z.number(),
  reason: reasonSchema,
  note: z.string(),
  /** The room, cost and counter as they were at the count. */
  roomId: idSchema.nullable(),
  unitCost: z.number().nullable(),
  countedBy: z.string(),
  countedByName: z.string(),
  countedAt: timeSchema,
  createdAt: timeSchema,
  status: z.enum(['pending', 'approved', 'rejected']),
  decidedBy: z.string().nullable(),
  decidedByName: z.string().nullable(),
  decidedAt: timeSchema.nullable(),
  pushStatus: z.enum(['none', 'queued', 'pushed', 'failed']),
  pushError: z.string().nullable(),
  pushedAt: timeSchema.nullable(),
  /** Set when the adjustment no longer needs pushing, though it was never sent. */
  pushClosedAt: timeSchema.nullable(),
  pushedToStandIn: z.boolean(),
  version: z.number(),
});
export type Discrepancy = z.infer<typeof discrepancySchema>;
