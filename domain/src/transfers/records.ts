import { z } from 'zod';

import { idSchema, timeSchema } from '../fields';
import { unitOfMeasureSchema } from '../quantity';

export const transferLineSchema = z.object({
  /** The package that travels: for part of a package, the one split off when it is sent. */
  packageId: idSchema,
  tag: z.string(),
  sentQty: z.number(),
  receivedQty: z.number().nullable(),
  /** The package that the sender chose. */
  sourcePackageId: idSchema,
  sourceTag: z.string(),
  fromRoomId: idSchema.nullable(),
  /** The fresh tag that the sender gave a split. */
  newTag: z.string().nullable(),
  productName: z.string(),
  unitOfMeasure: unitOfMeasureSchema,
});
export type TransferLine = z.infer<typeof transferLineSchema>;

export const transferSchema = z.object({
  id: idSchema,
  fromLocationId: idSchema,
  fromLocationName: z.string(),
  toLocationId: idSchema,
  toLocationName: z.string(),
  lines: z.array(transferLineSchema),
  status: z.enum(['draft', 'inTransit', 'received', 'cancelled']),
  note: z.string(),
  manifestNumber: z.string(),
  createdBy: z.string(),
  createdByName: z.string(),
  createdAt: timeSchema,
  sentAt: timeSchema.nullable(),
  receivedAt: timeSchema.nullable(),
  version: z.number(),
});
export type Transfer = z.infer<typeof transferSchema>;
