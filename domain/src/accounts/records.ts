import { z } from 'zod';

import { idSchema, timeSchema } from '../fields';
import { roleSchema } from '../permissions';

export const organizationSchema = z.object({
  id: idSchema,
  name: z.string(),
  regulatorLicense: z.string(),
  autoApproveUnits: z.number(),
  createdAt: timeSchema,
});

export const userSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  displayName: z.string(),
  email: z.string(),
  role: roleSchema,
  canApproveDiscrepancies: z.boolean(),
  /** An admin has every location of the organization. */
  locationIds: z.array(idSchema),
  pushToken: z.string().nullable(),
  active: z.boolean(),
  /** False from an invitation or a reset until its code is used. */
  hasPassword: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

/** Names are kept as they were at the time. */
export const accessChangeSchema = z.object({
  id: z.number(),
  userId: idSchema,
  userName: z.string(),
  actorId: z.string(),
  actorName: z.string(),
  changes: z.array(z.string()),
  at: timeSchema,
});
