import { z } from 'zod';

import { reasonSchema } from '../approvals/records';
import { idSchema, timeSchema } from '../fields';

export const pushResolutionSchema = z.enum(
  ['close', 'sendDifference', 'sendAnyway', 'markSent', 'sendAgain'],
  'must be close, sendDifference, sendAnyway, markSent or sendAgain',
);
export type PushResolution = z.infer<typeof pushResolutionSchema>;

export const pushAttemptSchema = z.object({
  id: idSchema,
  locationId: idSchema,
  discrepancyId: idSchema,
  packageId: idSchema,
  /** Rises with each attempt; a package's attempts run in this order. */
  sequence: z.number(),
  /** What the approver asked for. */
  request: z.enum(['push', ...pushResolutionSchema.options]),
  requestedBy: z.string(),
  requestedByName: z.string(),
  requestedAt: timeSchema,
  /** 2 or more for a resend that the server made itself (P3). */
  sendNumber: z.number(),
  /**
   * `sent`: it may have left, and the outcome is not known yet. `failed`: it was
   * not applied. `stopped`: the quantities disagree (P4). `undetermined`: P3.
   */
  state: z.enum([
    'queued',
    'sent',
    'pushed',
    'failed',
    'stopped',
    'undetermined',
    'closed',
    'cancelled',
  ]),
  message: z.string().nullable(),
  /** Quantities in the package's own unit, as they were at the attempt. */
  change: z.number().nullable(),
  difference: z.number().nullable(),
  book: z.number().nullable(),
  regulatorBefore: z.number().nullable(),
  regulatorAfter: z.number().nullable(),
  /** Exactly what went to the regulator. */
  sent: z
    .object({
      license: z.string(),
      tag: z.string(),
      quantity: z.number(),
      unit: z.string(),
      reason: z.string(),
      date: z.string(),
      note: z.string(),
    })
    .nullable(),
  sentAt: timeSchema.nullable(),
  settlesAt: timeSchema.nullable(),
  finishedAt: timeSchema.nullable(),
  standIn: z.boolean(),
});
export type PushAttempt = z.infer<typeof pushAttemptSchema>;

/** Keys are never part of it. */
export const regulatorSettingsSchema = z.object({
  /** Null when no regulator is configured. */
  address: z.string().nullable(),
  standIn: z.boolean(),
  updatedAt: timeSchema.nullable(),
  updatedByName: z.string().nullable(),
  hasOwnKey: z.boolean(),
  settleSeconds: z.number(),
  /** Whether this server runs the stand-in itself. */
  demo: z.boolean(),
});
export type RegulatorSettings = z.infer<typeof regulatorSettingsSchema>;

export const connectionTestSchema = z.object({
  standIn: z.boolean(),
  locations: z.array(
    z.object({
      id: idSchema,
      name: z.string(),
      licenseNumber: z.string(),
      /** What keeps this location from pushing, if anything. */
      problem: z.string().nullable(),
    }),
  ),
});
export type ConnectionTest = z.infer<typeof connectionTestSchema>;

// Not trimmed: some of Metrc's reason names end in a space.
export const reasonMappingSchema = z.record(
  reasonSchema,
  z.string().max(200).nullable(),
);
export type ReasonMapping = z.infer<typeof reasonMappingSchema>;
