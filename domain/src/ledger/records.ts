import { z } from 'zod';

import { packageStatusSchema } from '../catalog/records';
import { idSchema, timeSchema } from '../fields';

export const ledgerKindSchema = z.enum([
  'opening',
  'sale',
  'return',
  'delivery',
  'import',
  'split',
  'transfer',
  'move',
  'retag',
  'adjustment',
]);
export type LedgerKind = z.infer<typeof ledgerKindSchema>;

export const LEDGER_KIND_LABELS: Record<LedgerKind, string> = {
  opening: 'Opening balance',
  sale: 'Sale',
  return: 'Return',
  delivery: 'Delivery',
  import: 'Import',
  split: 'Split',
  transfer: 'Transfer',
  move: 'Room move',
  retag: 'New tag',
  adjustment: 'Adjustment',
};

/** L3: these change the shelf as well as the book. An adjustment changes only the book. */
export const MOVEMENT_KINDS: LedgerKind[] = [
  'sale',
  'return',
  'delivery',
  'import',
  'split',
  'transfer',
];

export const ledgerEntrySchema = z.object({
  /** Rises in the order that a package's entries were recorded. */
  id: z.number(),
  locationId: idSchema,
  packageId: idSchema,
  kind: ledgerKindSchema,
  change: z.number(),
  balance: z.number(),
  /** The room and status after the entry. */
  roomId: idSchema.nullable(),
  status: packageStatusSchema,
  /** The room before it. */
  fromRoomId: idSchema.nullable(),
  actorId: z.string(),
  actorName: z.string(),
  /** The movement, import, room move, transfer or discrepancy behind it. */
  causeId: z.string().nullable(),
  note: z.string(),
  occurredAt: timeSchema,
  recordedAt: timeSchema,
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
