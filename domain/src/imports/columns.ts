import { z } from 'zod';

import { textSchema } from '../fields';
import { unitOfMeasureSchema } from '../quantity';

export const FILE_FIELD_LABELS = {
  tag: 'Package tag',
  product: 'Product',
  quantity: 'Quantity',
  unit: 'Unit',
  room: 'Room',
  sku: 'SKU',
  category: 'Category',
  unitCost: 'Unit cost',
  allocated: 'Reserved, to add',
  packed: 'Packed, to add',
  barcodes: 'Barcodes',
  otherBarcodes: 'More barcodes',
  sourceTags: 'Source tags',
  originalTag: 'Original source tag',
  date: 'Date and time',
  time: 'Time, if separate',
  kind: 'Sale or return',
  id: 'Line id',
  receipt: 'Receipt',
} as const;
export type FileField = keyof typeof FILE_FIELD_LABELS;

export type FileKind = 'stock' | 'sales';

export const FILE_FIELDS: Record<
  FileKind,
  { required: FileField[]; optional: FileField[] }
> = {
  stock: {
    required: ['tag', 'product', 'quantity'],
    optional: [
      'unit',
      'room',
      'sku',
      'category',
      'unitCost',
      'allocated',
      'packed',
      'barcodes',
      'otherBarcodes',
      'sourceTags',
      'originalTag',
    ],
  },
  sales: {
    required: ['tag', 'quantity', 'date'],
    optional: ['time', 'kind', 'unit', 'id', 'receipt'],
  },
};

/** How to read a file: the header of each field, and answers to what a file can leave open. */
export const columnMappingSchema = z.object({
  columns: z.partialRecord(
    z.enum(Object.keys(FILE_FIELD_LABELS) as FileField[]),
    textSchema(250),
  ),
  defaultUnit: unitOfMeasureSchema.optional(),
  decimalMark: z.enum(['point', 'comma']).optional(),
  dateOrder: z.enum(['monthFirst', 'dayFirst']).optional(),
});
export type ColumnMapping = z.infer<typeof columnMappingSchema>;

/** What the mapping step shows: a file's columns, and how they are read so far. */
export const fileColumnsSchema = z.object({
  headers: z.array(z.string()),
  mapping: columnMappingSchema,
});
export type FileColumns = z.infer<typeof fileColumnsSchema>;

/** The code of the error whose details are a MappingQuestion. */
export const MAPPING_NEEDED = 'mapping_needed';

export const mappingQuestionSchema = fileColumnsSchema.extend({
  /** A value from under each header. Sent to whoever uploaded the file, and never stored. */
  examples: z.array(z.string()).optional(),
  ask: z.enum(['decimalMark', 'dateOrder']).optional(),
});
export type MappingQuestion = z.infer<typeof mappingQuestionSchema>;

/** What is wrong with a choice of columns, by field, worded to follow the field's label. */
export function mappingProblems(
  kind: FileKind,
  columns: ColumnMapping['columns'],
) {
  const { required, optional } = FILE_FIELDS[kind];
  const problems: { field: FileField; message: string }[] = required
    .filter(field => !columns[field])
    .map(field => ({ field, message: 'needs a column' }));
  const summed = [columns.quantity];
  for (const field of ['allocated', 'packed'] as const) {
    if (!optional.includes(field) || !columns[field]) continue;
    if (summed.includes(columns[field]))
      problems.push({ field, message: 'would count a column twice' });
    summed.push(columns[field]);
  }
  return problems;
}
