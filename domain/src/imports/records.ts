import { z } from 'zod';

import { idSchema, timeSchema } from '../fields';
import { unitOfMeasureSchema } from '../quantity';
import { fileColumnsSchema } from './columns';

export const MAX_LISTED = 5000;

/** How many there are, and the first of them. */
export const listedSchema = <Item extends z.ZodType>(item: Item) =>
  z.object({ count: z.number(), items: z.array(item) });

export const listed = <Item>(items: Item[], max = MAX_LISTED) => ({
  count: items.length,
  items: items.slice(0, max),
});

export const rowProblemSchema = z.object({
  row: z.number(),
  /** Empty when the row has no readable tag. */
  tag: z.string(),
  message: z.string(),
});
export type RowProblem = z.infer<typeof rowProblemSchema>;

export const importLineSchema = z.object({
  tag: z.string(),
  productName: z.string(),
  unitOfMeasure: unitOfMeasureSchema,
  quantity: z.number(),
});
export type ImportLine = z.infer<typeof importLineSchema>;

/** `quantity` is the book now, and `result` after the import. The other two are at the time of the export. */
export const importDifferenceSchema = importLineSchema.extend({
  packageId: idSchema,
  bookQuantity: z.number(),
  fileQuantity: z.number(),
  change: z.number(),
  result: z.number(),
  /** The part of the change that happened before an approved count, which found it too. */
  beforeCount: z.object({ change: z.number(), at: timeSchema }).nullable(),
  /** A pending discrepancy may be this same difference, found by a count. */
  awaitsApproval: z.boolean(),
});
export type ImportDifference = z.infer<typeof importDifferenceSchema>;

export const importSummarySchema = z.object({
  newPackages: listedSchema(importLineSchema.extend({ room: z.string() })),
  newProductCount: z.number(),
  changedProductCount: z.number(),
  newRooms: listedSchema(z.string()),
  /** Known tags whose quantity agrees with the book. */
  matchingCount: z.number(),
  /** Known tags that gain a SKU, cost, barcode, source tag or second room. */
  enrichedCount: z.number(),
  /** Known tags whose quantity came from a later export than this one. */
  outdatedCount: z.number(),
  differences: listedSchema(importDifferenceSchema),
  /** Adjustments that the file's source may lack. `quantity` is their sum. */
  adjusted: listedSchema(importLineSchema),
  /** Changes that an approved count may have booked already. `quantity` is that part. */
  alsoCounted: listedSchema(importLineSchema.extend({ packageId: idSchema })),
  absent: listedSchema(importLineSchema),
  rounded: listedSchema(importLineSchema.extend({ roundedFrom: z.string() })),
  assumedUnits: listedSchema(importLineSchema),
  problems: listedSchema(rowProblemSchema),
});
export type ImportSummary = z.infer<typeof importSummarySchema>;

/** Which of the adjustments approved here the system that made a file already has. */
export const sourceHasSchema = z.enum(
  ['none', 'pushed', 'all'],
  'must be none, pushed or all',
);
export type SourceHas = z.infer<typeof sourceHasSchema>;

/** Whether the changes in `alsoCounted` happened before their counts or after. If unknown, they are recounted. */
export const movedSchema = z.enum(
  ['before', 'after', 'unknown'],
  'must be before, after or unknown',
);
export type Moved = z.infer<typeof movedSchema>;

export const stockImportSchema = z.object({
  id: idSchema,
  locationId: idSchema,
  filename: z.string(),
  layout: z.string(),
  rowCount: z.number(),
  status: z.enum(['preview', 'applied']),
  exportedAt: timeSchema,
  /** These two are null until someone answers. */
  sourceHas: sourceHasSchema.nullable(),
  moved: movedSchema.nullable(),
  acceptedChanges: z.boolean(),
  /** The same rows were imported before, so their time stands. */
  repeated: z.boolean(),
  createdBy: z.string(),
  createdAt: timeSchema,
  appliedAt: timeSchema.nullable(),
});
export type StockImport = z.infer<typeof stockImportSchema>;

export const importPreviewSchema = stockImportSchema.extend({
  columns: fileColumnsSchema,
  notes: z.array(z.string()),
  summary: importSummarySchema,
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;
