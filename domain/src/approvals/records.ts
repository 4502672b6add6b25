import { z } from 'zod';

import { idSchema, timeSchema } from '../fields';
import { unitOfMeasureSchema } from '../quantity';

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

/** What one submitted count found. */
export const findingSchema = z.object({
  countId: idSchema,
  expectedQty: z.number(),
  /** What was counted, before C2 carried it forward. */
  rawQty: z.number(),
  countedQty: z.number(),
  delta: z.number(),
  reason: reasonSchema,
  note: z.string(),
  /** Marked missing, as opposed to counted at 0. */
  missing: z.boolean(),
  /** Set when the package turned up outside its own room. */
  foundInRoomId: idSchema.nullable(),
  countedBy: z.string(),
  countedByName: z.string(),
  /** Others whose entries are part of the count. */
  alsoCountedBy: z.array(z.string()),
  countedAt: timeSchema,
});
export type Finding = z.infer<typeof findingSchema>;

/** A4: why a discrepancy was left to a person. */
export const holdSchema = z.enum([
  'threshold',
  'gramLimit',
  'percent',
  'cost',
  'reason',
  'category',
  'missing',
  'packageTotal',
  'counterTotal',
  'secondApprover',
  'conflict',
  'import',
  'belowZero',
]);
export type Hold = z.infer<typeof holdSchema>;

/** A4: what made a decision. */
export const decisionRuleSchema = z.enum([
  'person',
  'twoPeople',
  'threshold',
  'gramLimit',
  'replaced',
  'explained',
  'reversal',
]);
export type DecisionRule = z.infer<typeof decisionRuleSchema>;

export const noticeOutcomeSchema = z.enum(
  ['given', 'notNeeded'],
  'must be given or notNeeded',
);
export type NoticeOutcome = z.infer<typeof noticeOutcomeSchema>;

/** An alert to approvers (A3, A6). It is open until it has an outcome. */
export const noticeSchema = z.object({
  cause: z.enum(['theft', 'significantLoss', 'reversal']),
  discoveredAt: timeSchema,
  dueAt: timeSchema.nullable(),
  outcome: noticeOutcomeSchema.nullable(),
});
export type Notice = z.infer<typeof noticeSchema>;

/** What happened to a discrepancy besides its count, decision and pushes. */
export const discrepancyEventSchema = z.object({
  kind: z.enum([
    'reevaluated',
    'countChosen',
    'importBeforeCount',
    'importAfterCount',
    'firstApproval',
    'recountRequested',
    'noticeGiven',
    'noticeNotNeeded',
  ]),
  at: timeSchema,
  by: z.string(),
  byName: z.string(),
  /** The delta before and after. */
  change: z.tuple([z.number(), z.number()]).optional(),
  note: z.string().optional(),
});
export type DiscrepancyEvent = z.infer<typeof discrepancyEventSchema>;

export const discrepancyStatusSchema = z.enum(
  ['pending', 'approved', 'rejected'],
  'must be pending, approved or rejected',
);

export const discrepancySchema = z.object({
  id: idSchema,
  locationId: idSchema,
  auditId: idSchema.nullable(),
  auditLineId: z.string().nullable(),
  transferId: idSchema.nullable(),
  packageId: idSchema,
  ...findingSchema.shape,
  /** The package as it was at the count: it may since have left the location. */
  tag: z.string(),
  productName: z.string(),
  category: z.string(),
  unitOfMeasure: unitOfMeasureSchema,
  roomId: idSchema.nullable(),
  unitCost: z.number().nullable(),
  createdAt: timeSchema,
  /** A2: the package's other undecided counts, and those set aside by a choice. */
  otherCounts: z.array(findingSchema.extend({ setAside: z.boolean() })),
  /** I2: what imports have changed since the count, until an approver says when that happened. */
  importedSince: z.number(),
  holds: z.array(holdSchema),
  status: discrepancyStatusSchema,
  decidedBy: z.string().nullable(),
  decidedByName: z.string().nullable(),
  decidedAt: timeSchema.nullable(),
  rule: decisionRuleSchema.nullable(),
  /** The limit in force when a rule approved it. */
  ruleLimit: z.number().nullable(),
  comment: z.string().nullable(),
  firstApprovedBy: z.string().nullable(),
  replacedById: idSchema.nullable(),
  /** A3: the approved discrepancy that this one undoes. */
  reversesId: idSchema.nullable(),
  /** A3: the sum of this one's reversals. */
  reversedDelta: z.number(),
  recountAuditId: idSchema.nullable(),
  notice: noticeSchema.nullable(),
  events: z.array(discrepancyEventSchema),
  /** What the regulator is, or was, to be told. 0 when nothing is. */
  pushDelta: z.number(),
  pushStatus: z.enum(['none', 'queued', 'pushed', 'failed']),
  pushError: z.string().nullable(),
  pushedAt: timeSchema.nullable(),
  /** Set when the adjustment no longer needs pushing, though it was never sent. */
  pushClosedAt: timeSchema.nullable(),
  pushedToStandIn: z.boolean(),
  version: z.number(),
});
export type Discrepancy = z.infer<typeof discrepancySchema>;
