import {
  parseQuantity,
  quantityProblem,
  subtractQuantity,
  type UnitOfMeasure,
} from '../quantity';

export interface TypedCount {
  /** Net of any tare. */
  quantity: number;
  tare: number | null;
}

/** C10: reads a count, or a scale reading and its tare, as a person typed them. */
export function readTypedCount(
  typed: { quantity: string; tare: string },
  unit: UnitOfMeasure,
): TypedCount | { problem: string } {
  const reading = parseQuantity(typed.quantity);
  const problem = quantityProblem(reading, unit);
  if (problem)
    return {
      problem: `The ${unit === 'gram' ? 'weight' : 'quantity'} ${problem}`,
    };
  if (typed.tare === '') return { quantity: reading, tare: null };

  const tare = parseQuantity(typed.tare);
  const tareProblem = quantityProblem(tare, unit);
  if (tareProblem) return { problem: `The tare ${tareProblem}` };
  if (tare > reading)
    return { problem: 'The tare cannot be more than the weight' };
  return { quantity: subtractQuantity(reading, tare), tare };
}
