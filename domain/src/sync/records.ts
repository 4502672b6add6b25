import { z } from 'zod';

import { discrepancySchema } from '../approvals/records';
import {
  auditSchema,
  countEntrySchema,
  stockChangeSchema,
} from '../audits/records';
import { packageSchema, roomSchema } from '../catalog/records';
import { idSchema } from '../fields';
import { roomMoveSchema } from '../moves/records';
import { transferSchema } from '../transfers/records';

/** The records of a location that changed. Versions compare only within one record. */
export const changesSchema = z.object({
  rooms: z.array(roomSchema),
  packages: z.array(packageSchema),
  /** Packages that another location has received. */
  departures: z.array(z.object({ id: idSchema, version: z.number() })),
  audits: z.array(auditSchema),
  counts: z.array(countEntrySchema),
  /** What open audits carry their counts forward by. Older ones are left out. */
  stockChanges: z.array(stockChangeSchema),
  discrepancies: z.array(discrepancySchema),
  transfers: z.array(transferSchema),
  roomMoves: z.array(roomMoveSchema),
});
export type Changes = z.infer<typeof changesSchema>;
export type ChangeKind = keyof Changes;
