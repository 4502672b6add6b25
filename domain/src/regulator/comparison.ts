import { addQuantity, subtractQuantity } from '../quantity';

/** How long a sale may take to reach the regulator from the till. */
export const RECENT_SALES_MS = 24 * 60 * 60 * 1000;

export interface PushFigures {
  /** The adjustment being pushed. */
  delta: number;
  book: number;
  /** The sum of the package's approved, unpushed adjustments, this one included. */
  unpushed: number;
  /** Signed changes of our recent sales and returns, newest first. */
  recentSales: readonly number[];
  regulator: number;
  tolerance: number;
}

export type PushIntent =
  | { kind: 'checked' }
  | { kind: 'anyway' }
  /** The difference that the approver saw and agreed to. */
  | { kind: 'difference'; change: number };

export type PushStop = 'differs' | 'alreadyMatches' | 'belowZero';

export type PushPlan = { send: number } | { stop: PushStop };

/** What would bring the regulator to our book, other unpushed adjustments aside. */
export function differenceToSend(figures: PushFigures) {
  const { book, unpushed, delta, regulator } = figures;
  const target = addQuantity(subtractQuantity(book, unpushed), delta);
  return subtractQuantity(target, regulator);
}

function findDisagreement(figures: PushFigures): PushStop | undefined {
  const { book, unpushed, recentSales, regulator, tolerance } = figures;
  const regulatorHas = (quantity: number) =>
    Math.abs(subtractQuantity(regulator, quantity)) <= tolerance;

  let expected = subtractQuantity(book, unpushed);
  if (regulatorHas(expected)) return undefined;
  // Someone may have entered it by hand, even if a sale is of the same size.
  if (regulatorHas(addQuantity(expected, figures.delta))) {
    return 'alreadyMatches';
  }
  for (const change of recentSales) {
    expected = subtractQuantity(expected, change);
    if (regulatorHas(expected)) return undefined;
  }
  return 'differs';
}

/** P4: what to send, given the regulator's quantity just read. */
export function planPush(figures: PushFigures, intent: PushIntent): PushPlan {
  if (intent.kind === 'checked') {
    const stop = findDisagreement(figures);
    if (stop) return { stop };
  }
  if (intent.kind === 'difference') {
    const difference = differenceToSend(figures);
    if (difference === 0) return { stop: 'alreadyMatches' };
    if (difference !== intent.change) return { stop: 'differs' };
  }
  const change = intent.kind === 'difference' ? intent.change : figures.delta;
  const result = addQuantity(figures.regulator, change);
  return change < 0 && result < -figures.tolerance
    ? { stop: 'belowZero' }
    : { send: change };
}
