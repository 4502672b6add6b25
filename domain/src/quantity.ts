import { z } from 'zod';

export const unitOfMeasureSchema = z.enum(
  ['each', 'gram'],
  'must be each or gram',
);
export type UnitOfMeasure = z.infer<typeof unitOfMeasureSchema>;

export const MAX_QUANTITY = 100_000_000;

export const toHundredths = (quantity: number) => Math.round(quantity * 100);

// Adding zero turns -0 into 0.
export const fromHundredths = (hundredths: number) => hundredths / 100 + 0;

/** Quantities are never added as floats: 0.3 - 0.1 - 0.1 - 0.1 must be 0. */
export const addQuantity = (a: number, b: number) =>
  fromHundredths(toHundredths(a) + toHundredths(b));

export const subtractQuantity = (a: number, b: number) => addQuantity(a, -b);

export const sumQuantities = (quantities: readonly number[]) =>
  quantities.reduce(addQuantity, 0);

/** As much of an amount as lies between 0 and a bound of either sign. */
export const upTo = (amount: number, bound: number) =>
  Math.min(Math.max(amount, Math.min(bound, 0)), Math.max(bound, 0));

export const quantitySchema = z
  .number('must be a number')
  .min(0, 'cannot be negative')
  .max(MAX_QUANTITY, 'cannot be more than 100,000,000')
  .refine(
    quantity => fromHundredths(toHundredths(quantity)) === quantity,
    'can have at most 2 decimals',
  );

export const positiveQuantitySchema = quantitySchema.refine(
  quantity => quantity !== 0,
  'must be above 0',
);

/** Why a quantity cannot be used, worded to follow the name of its field. */
export function quantityProblem(quantity: number, unit: UnitOfMeasure) {
  const parsed = quantitySchema.safeParse(quantity);
  if (!parsed.success) return parsed.error.issues[0]?.message;
  return unit === 'each' && !Number.isInteger(quantity)
    ? 'must be a whole number of units'
    : undefined;
}

/**
 * Reads what a person typed, with a decimal point or comma; NaN if it is no
 * number. "1,000" may be one or a thousand, so it is not read.
 */
export function parseQuantity(text: string) {
  const typed = text.trim();
  return /^-?(?=.*\d)\d*(\.\d*|,\d{0,2})?$/.test(typed) &&
    !/\.\d\d0$/.test(typed)
    ? Number(typed.replace(',', '.'))
    : NaN;
}

const decimals = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });
const dollars = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
});
const withMinusSign = (text: string) => text.replace('-', '−');

/** "8" for units, "432.4 g" for weights. */
export const formatQuantity = (quantity: number, unit: UnitOfMeasure) =>
  withMinusSign(decimals.format(quantity)) + (unit === 'gram' ? ' g' : '');

/** "−2" or "+1.5 g". */
export const formatDelta = (delta: number, unit: UnitOfMeasure) =>
  (delta > 0 ? '+' : '') + formatQuantity(delta, unit);

export const formatCost = (cost: number) => withMinusSign(dollars.format(cost));

/** What a quantity is worth, to the cent; null when its cost is not known. */
export const costOf = (quantity: number, unitCost: number | null) =>
  unitCost === null ? null : fromHundredths(toHundredths(quantity * unitCost));
