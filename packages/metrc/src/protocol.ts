import { z } from 'zod';

export const METRC_LIMITS = {
  objectsPerWrite: 10,
  pageSize: 20,
  readsPerSecond: 50,
  concurrentReads: 10,
  windowMs: 24 * 60 * 60 * 1000,
};

/** The stand-in sets this on every answer, so its results can be labelled. */
export const STAND_IN_HEADER = 'x-metrc-stand-in';

export const facilitySchema = z.object({
  Name: z.string(),
  License: z.object({ Number: z.string() }),
});

export const reasonSchema = z.object({ Name: z.string() });

export const packageSchema = z.object({
  Label: z.string(),
  Quantity: z.number(),
  UnitOfMeasureName: z.string(),
  Item: z.object({ Name: z.string() }).nullish(),
});
export type MetrcPackage = z.infer<typeof packageSchema>;

export const adjustmentSchema = z.object({
  Label: z.string(),
  /** A signed change, never a total. */
  Quantity: z.number(),
  UnitOfMeasure: z.string(),
  AdjustmentReason: z.string(),
  AdjustmentDate: z.iso.date(),
  ReasonNote: z.string().nullable(),
});
export type MetrcAdjustment = z.infer<typeof adjustmentSchema>;

export const pastAdjustmentSchema = z.object({
  PackageLabel: z.string(),
  AdjustmentQuantity: z.number(),
  AdjustmentNote: z.string().nullable(),
});
