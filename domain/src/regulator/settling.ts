import { addQuantity, sumQuantities } from '../quantity';
import { RECENT_SALES_MS } from './comparison';
import type { PushAttempt } from './records';

/** How many times one request is sent before a person has to ask again. */
export const MAX_SENDS_PER_REQUEST = 3;

/**
 * Movements recorded after this time may have reached the regulator after the
 * send. If it agreed with the book at the send, it had all the earlier ones.
 */
export function unheardSince({
  sentAt,
  book,
  regulatorBefore,
  change,
}: PushAttempt) {
  const agreed = addQuantity(regulatorBefore ?? 0, change ?? 0) === book;
  return new Date(
    Date.parse(sentAt ?? '') - (agreed ? 0 : RECENT_SALES_MS),
  ).toISOString();
}

/** P3: whether the regulator's quantity proves that an unanswered send had no effect. */
export function showsNothingApplied(
  { change, regulatorBefore }: Pick<PushAttempt, 'change' | 'regulatorBefore'>,
  regulatorNow: number,
  laterMovements: readonly number[],
) {
  if (change === null || regulatorNow !== regulatorBefore) return false;
  // +2 applied and 2 sold also leave the quantity where it was.
  const opposite = sumQuantities(
    laterMovements.filter(moved => moved * change < 0),
  );
  return Math.abs(opposite) < Math.abs(change);
}
