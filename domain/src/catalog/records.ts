import { z } from 'zod';

import { idSchema, timeSchema } from '../fields';
import { unitOfMeasureSchema } from '../quantity';

export const locationSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: z.string(),
  licenseNumber: z.string(),
  active: z.boolean(),
  timeZone: z.string(),
  /** How often every package must be counted. */
  countEveryDays: z.number(),
});
export type Location = z.infer<typeof locationSchema>;

export const roomSchema = z.object({
  id: idSchema,
  locationId: idSchema,
  name: z.string(),
  active: z.boolean(),
  version: z.number(),
});
export type Room = z.infer<typeof roomSchema>;

export const productSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  /** Empty for a product known only from the regulator, which has no SKUs. */
  sku: z.string(),
  name: z.string(),
  unitOfMeasure: unitOfMeasureSchema,
  category: z.string(),
  barcodes: z.array(z.string()),
  unitCost: z.number().nullable(),
});
export type Product = z.infer<typeof productSchema>;

export const packageStatusSchema = z.enum(['active', 'inTransit', 'depleted']);
export type PackageStatus = z.infer<typeof packageStatusSchema>;

/** A package carries its product's fields, so that a scan needs one look-up. */
export const packageSchema = z.object({
  id: idSchema,
  locationId: idSchema,
  /** Null while in transit. */
  roomId: idSchema.nullable(),
  productId: idSchema,
  tag: z.string(),
  quantity: z.number(),
  status: packageStatusSchema,
  updatedAt: timeSchema,
  version: z.number(),
  productName: z.string(),
  ...productSchema.pick({
    sku: true,
    unitOfMeasure: true,
    category: true,
    barcodes: true,
  }).shape,
  /** The package's own cost a unit or gram, or else its product's. */
  unitCost: z.number().nullable(),
  sourceTags: z.array(z.string()),
  alsoInRoomIds: z.array(idSchema),
  tare: z.number().nullable(),
  lastCountedAt: timeSchema.nullable(),
  /** The package that this one was split from. */
  parentId: idSchema.nullable(),
  /** The regulator does not know this tag: it was made up for a split. */
  provisionalTag: z.boolean(),
});
export type Package = z.infer<typeof packageSchema>;

/** How messages name a package. */
export const packageLabel = ({
  productName,
  tag,
}: Pick<Package, 'productName' | 'tag'>) => `${productName} (${tag})`;
