import { subtractQuantity } from '../quantity';
import {
  conversionTolerance,
  fromRegulatorUnit,
  type RegulatorUnit,
  toRegulatorUnit,
} from './units';

export const MAX_ADJUSTMENT_NOTE = 200;

/** Names one discrepancy in the regulator's history, on every attempt (P3). */
export const pushReference = (discrepancyId: string) => `DI-${discrepancyId}`;

/** Only the start counts, so a reference quoted in someone's note never matches. */
export const noteHasReference = (note: string | null, discrepancyId: string) =>
  note?.trimStart().startsWith(pushReference(discrepancyId)) ?? false;

/** P2: the reference comes first, so that cutting a long note never loses it. */
export function adjustmentNote(discrepancy: {
  id: string;
  reason: string;
  note: string;
}) {
  const { id, reason, note } = discrepancy;
  return `${pushReference(id)} ${reason}${note.trim() ? `: ${note}` : ''}`
    .replace(/\s+/g, ' ')
    .slice(0, MAX_ADJUSTMENT_NOTE)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd();
}

/**
 * P2: a change in the regulator's unit. One that empties the package takes
 * exactly what the regulator holds, so rounding leaves no crumb and no debt.
 */
export function adjustmentQuantity(
  change: number,
  held: number,
  unit: RegulatorUnit,
) {
  const left = subtractQuantity(fromRegulatorUnit(held, unit), -change);
  return change < 0 && Math.abs(left) <= conversionTolerance(unit)
    ? -held
    : toRegulatorUnit(change, unit);
}
