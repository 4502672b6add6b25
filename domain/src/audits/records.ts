import { z } from 'zod';

import { reasonSchema } from '../approvals/records';
import { idSchema, timeSchema } from '../fields';
import { ledgerEntrySchema } from '../ledger/records';

export const auditKindSchema = z.enum([
  'location',
  'room',
  'category',
  'recount',
  'cycle',
  'followUp',
]);
export type AuditKind = z.infer<typeof auditKindSchema>;

export const auditSchema = z.object({
  id: idSchema,
  locationId: idSchema,
  kind: auditKindSchema,
  /** The scope: each of these three that is set narrows it. */
  roomId: idSchema.nullable(),
  category: z.string().nullable(),
  packageIds: z.array(idSchema).nullable(),
  /** Counters see no expected quantity until they finish. */
  blind: z.boolean(),
  /** The closed audit whose late counts this one holds. */
  followsAuditId: idSchema.nullable(),
  createdBy: z.string(),
  createdByName: z.string(),
  status: z.enum(['open', 'submitted', 'completed', 'abandoned']),
  startedAt: timeSchema,
  /** When, and by whom, it was submitted or abandoned. */
  finishedAt: timeSchema.nullable(),
  finishedBy: z.string().nullable(),
  finishedByName: z.string().nullable(),
  /** Why it was abandoned. */
  note: z.string(),
  /** Null while open. Fewer counted than the total makes a partial audit. */
  countedPackages: z.number().nullable(),
  totalPackages: z.number().nullable(),
  differingPackages: z.number().nullable(),
  version: z.number(),
});
export type Audit = z.infer<typeof auditSchema>;

export const entryKindSchema = z.enum(
  [
    // A typed or weighed quantity.
    'total',
    // One more unit.
    'unit',
    // One more unit, on top of a typed total.
    'extra',
    // A tag scanned, with no quantity yet.
    'seen',
    // Looked for and not found: a count of 0 unless someone counts it.
    'missing',
    // Left out of this audit, along with the counts in `targetIds`.
    'skip',
    // These three withdraw the entries in `targetIds`.
    'undo',
    'recount',
    'discard',
    // The counts in `targetIds` are of different stock, and add up.
    'add',
    // The count ending in `targetIds` describes the shelf at `asOf`.
    'confirm',
    // The unmatched `code` belongs to `packageId`.
    'link',
    // Why the line differs.
    'reason',
    // A person starts and stops counting.
    'join',
    'finish',
  ],
  'is not a kind of entry',
);
export type EntryKind = z.infer<typeof entryKindSchema>;

/** C1: a count, or a decision about counts. Never changed once made. */
export const countEntrySchema = z.object({
  id: idSchema,
  auditId: idSchema,
  kind: entryKindSchema,
  code: z.string(),
  packageId: idSchema.nullable(),
  /** Set in place of `packageId` for a SKU that several packages share. */
  productId: idSchema.nullable(),
  quantity: z.number().nullable(),
  /** What a weighed total had taken off; the scale read quantity + tare. */
  tare: z.number().nullable(),
  /** The unit that a Retail ID names. */
  unitId: z.string().nullable(),
  /** Where the counter stood, if known. */
  roomId: idSchema.nullable(),
  targetIds: z.array(idSchema).nullable(),
  asOf: timeSchema.nullable(),
  reason: reasonSchema.nullable(),
  note: z.string().nullable(),
  countedBy: z.string(),
  countedByName: z.string(),
  countedAt: timeSchema,
  /** With `position` in its request, this orders entries made at one instant. */
  version: z.number(),
  position: z.number(),
});
export type CountEntry = z.infer<typeof countEntrySchema>;

/** A ledger entry, cut down to what an audit needs. */
export const stockChangeSchema = ledgerEntrySchema
  .pick({
    packageId: true,
    kind: true,
    change: true,
    occurredAt: true,
  })
  .extend({ id: z.string(), version: z.number() });
export type StockChange = z.infer<typeof stockChangeSchema>;

/** One person's latest total, or all the unit scans, in one place. */
export const countPartSchema = z.object({
  kind: z.enum(['total', 'units', 'extras', 'missing']),
  quantity: z.number(),
  gross: z.number().nullable(),
  tare: z.number().nullable(),
  roomId: idSchema.nullable(),
  counters: z.array(z.object({ id: z.string(), name: z.string() })),
  firstAt: timeSchema,
  lastAt: timeSchema,
  entryIds: z.array(idSchema),
  /** It disagrees with another part about the same stock. */
  disputed: z.boolean(),
});
export type CountPart = z.infer<typeof countPartSchema>;

export const lineStateSchema = z.enum([
  'matches',
  'differs',
  'uncounted',
  // C9: a room that holds some of it has no count.
  'partial',
  'skipped',
  // C7: counts of the same stock disagree.
  'conflict',
  // C7: stock moved between two entries that add up.
  'unconfirmed',
  // More has left since the count than was counted.
  'oversold',
  // C8: in transit, or now at another location.
  'away',
  'unmatched',
  // C4: a product line that does not verify its packages.
  'countByTag',
]);
export type LineState = z.infer<typeof lineStateSchema>;

export const auditLineSchema = z.object({
  /** Unique in its audit: the package's id, the product's id, or "code:" and the code. */
  id: z.string(),
  auditId: idSchema,
  packageId: idSchema.nullable(),
  /** Set only on a product line (C4). */
  productId: idSchema.nullable(),
  scannedCode: z.string(),
  unmatched: z.boolean(),
  state: lineStateSchema,
  expectedQty: z.number(),
  /** What was counted, before C2 carries it forward. Null with no count. */
  rawQty: z.number().nullable(),
  /** `rawQty` plus the movements in `carried`. */
  countedQty: z.number().nullable(),
  /** Null unless the line matches or differs. */
  delta: z.number().nullable(),
  /** The moment that `rawQty` describes. */
  countedAt: timeSchema.nullable(),
  carried: z.array(stockChangeSchema),
  /** The package was sold from, moved or adjusted during the audit. */
  changed: z.boolean(),
  parts: z.array(countPartSchema),
  /** Verified through its product line, not by its own tag. */
  bySku: z.boolean(),
  missing: z.boolean(),
  /** A2: a later count of the package was submitted first. */
  outdated: z.boolean(),
  /** C8: where it was found, if the book has it somewhere else. */
  foundInRoomId: idSchema.nullable(),
  /** C9: the rooms still to count. */
  owedRoomIds: z.array(idSchema),
  /** In a blind audit: changed by someone who could by then see what was expected. */
  editedAfterFinish: z.boolean(),
  reason: reasonSchema.nullable(),
  note: z.string(),
  /** Null until someone scans, counts or decides it. */
  lastEntryAt: timeSchema.nullable(),
});
export type AuditLine = z.infer<typeof auditLineSchema>;
