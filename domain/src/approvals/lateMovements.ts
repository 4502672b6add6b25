import type { Package } from '../catalog/records';
import {
  addQuantity,
  MAX_QUANTITY,
  subtractQuantity,
  sumQuantities,
  upTo,
} from '../quantity';
import {
  byCountTime,
  type CountSource,
  openDiscrepancy,
  signedBySystem,
  standingCounts,
  withDecision,
  withEvent,
  withLeadingCount,
} from './discrepancy';
import { applyRules } from './holds';
import { noticeFor } from './notices';
import type { Discrepancy, Finding } from './records';
import type { RuleContext } from './submittedCount';

export interface DatedChange {
  change: number;
  at: string;
}

/** What A3 needs to know of a package that has been counted. */
export interface CountedHistory {
  latest: CountSource &
    Pick<
      Finding,
      | 'countId'
      | 'rawQty'
      | 'countedQty'
      | 'countedAt'
      | 'countedBy'
      | 'countedByName'
      | 'alsoCountedBy'
    > & { begunAt: string };
  pending: Discrepancy | undefined;
  /** Without reversals. */
  approved: readonly Discrepancy[];
}

export interface Reversal {
  original: Discrepancy;
  delta: number;
}

const changeUpTo = (movements: readonly DatedChange[], time: string) =>
  sumQuantities(movements.map(({ at, change }) => (at <= time ? change : 0)));

const totalDelta = (items: readonly { delta: number }[]) =>
  sumQuantities(items.map(item => item.delta));

/**
 * A3: the approved adjustments that these movements turn out to account for.
 * An unreported sale shows as a loss in the first count after it, so the oldest
 * goes first. No more is reversed than was approved.
 */
export function reversalsFor(
  approved: readonly Discrepancy[],
  movements: readonly DatedChange[],
) {
  const reversals: Reversal[] = [];
  for (const original of [...approved].sort(byCountTime)) {
    const unexplained = addQuantity(
      changeUpTo(movements, original.countedAt),
      totalDelta(reversals),
    );
    const standing = addQuantity(original.delta, original.reversedDelta);
    const explained = upTo(unexplained, standing);
    if (explained !== 0) reversals.push({ original, delta: -explained });
  }
  return reversals;
}

/** The book quantity once these movements and their reversals are applied. */
const quantityAfterMovements = (
  bookQty: number,
  approved: readonly Discrepancy[],
  movements: readonly DatedChange[],
) =>
  sumQuantities([
    bookQty,
    ...movements.map(movement => movement.change),
    totalDelta(reversalsFor(approved, movements)),
  ]);

/** L4: parts a package's movements into those that fit once A3 is applied, and the rest. */
export function fitMovements<Movement extends DatedChange & { id: string }>(
  bookQty: number,
  approved: readonly Discrepancy[],
  movements: readonly Movement[],
) {
  // All that matters of a movement's time is which count came next, so the
  // movements of each stretch between counts are kept as one sum.
  const stretches = [...approved]
    .sort(byCountTime)
    .map(({ countedAt }) => ({ at: countedAt, change: 0 }));
  const sinceLastCount = { change: 0 };
  const accepted: Movement[] = [];
  const refused: { id: string; available: number }[] = [];
  let available = bookQty;

  for (const movement of movements) {
    const stretch =
      stretches.find(({ at }) => movement.at <= at) ?? sinceLastCount;
    const without = stretch.change;
    stretch.change = addQuantity(without, movement.change);
    const left = quantityAfterMovements(
      addQuantity(bookQty, sinceLastCount.change),
      approved,
      stretches,
    );
    if (left >= 0 && left <= MAX_QUANTITY) {
      available = left;
      accepted.push(movement);
    } else {
      stretch.change = without;
      refused.push({ id: movement.id, available });
    }
  }
  // A return can take the place of the reversal that let an earlier sale fit.
  if (approved.length > 0)
    accepted.sort((a, b) => Math.sign(b.change) - Math.sign(a.change));
  return { accepted, refused };
}

/**
 * The reversed discrepancy and its reversal. The regulator is owed back only
 * what it was told: nothing while the push is unsent, and nothing of a part
 * that was held back because the regulator already had the sale.
 */
function reverse(
  { original, delta }: Reversal,
  pkg: Package,
  unsent: boolean,
  { now, newId }: RuleContext,
): Discrepancy[] {
  const reversedDelta = addQuantity(original.reversedDelta, delta);
  const dueAfter = (reversed: number) =>
    upTo(addQuantity(original.delta, reversed), original.pushDelta);
  const reversal = openDiscrepancy(
    newId(),
    {
      ...original,
      expectedQty: subtractQuantity(original.countedQty, delta),
      delta,
      reason: 'other',
      note: 'Reversal for a movement reported late',
      missing: false,
      foundInRoomId: null,
    },
    pkg,
    now,
  );
  return [
    {
      ...original,
      reversedDelta,
      pushDelta: unsent ? dueAfter(reversedDelta) : original.pushDelta,
    },
    {
      ...withDecision(reversal, 'approved', 'reversal', signedBySystem(now)),
      reversesId: original.id,
      pushDelta: unsent
        ? 0
        : subtractQuantity(
            dueAfter(reversedDelta),
            dueAfter(original.reversedDelta),
          ),
      notice: {
        cause: 'reversal',
        discoveredAt: now,
        dueAt: null,
        outcome: null,
      },
    },
  ];
}

function reevaluate(
  pending: Discrepancy,
  bookQty: number,
  shiftOf: (count: Finding) => number,
  context: RuleContext,
): Discrepancy[] {
  const shift = <Count extends Finding>(count: Count): Count => ({
    ...count,
    expectedQty: addQuantity(count.expectedQty, shiftOf(count)),
    delta: subtractQuantity(count.delta, shiftOf(count)),
  });
  if (standingCounts(pending).every(count => shiftOf(count) === 0)) {
    return [];
  }

  const shifted = {
    ...shift(pending),
    otherCounts: pending.otherCounts.map(shift),
    firstApprovedBy: null,
  };
  const differing = standingCounts(shifted).find(count => count.delta !== 0);
  const signature = signedBySystem(context.now);
  const revised = withEvent(
    differing ? withLeadingCount(shifted, differing) : pending,
    {
      ...signature,
      kind: 'reevaluated',
      change: [pending.delta, differing?.delta ?? 0],
    },
  );
  if (!differing) {
    return [withDecision(revised, 'rejected', 'explained', signature)];
  }
  revised.notice = noticeFor(revised, context.now, context.rules, pending);
  return [applyRules(revised, bookQty, context)];
}

/**
 * A3: the discrepancies that movements dated before a count make or change.
 * What no reversal takes up falls to the latest count, and goes by the rules
 * like any other difference. `pkg` is as it was before the movements.
 */
export function judgeLateMovements(
  pkg: Package,
  { latest, pending, approved }: CountedHistory,
  movements: readonly DatedChange[],
  unsentIds: ReadonlySet<string>,
  context: RuleContext,
): Discrepancy[] {
  const reversals = reversalsFor(approved, movements);
  const reversed = reversals.flatMap(reversal =>
    reverse(reversal, pkg, unsentIds.has(reversal.original.id), context),
  );
  const bookQty = quantityAfterMovements(pkg.quantity, approved, movements);
  function shiftOf({ countedAt, delta }: Pick<Finding, 'countedAt' | 'delta'>) {
    const full = addQuantity(
      changeUpTo(movements, countedAt),
      totalDelta(reversals),
    );
    if (countedAt !== latest.countedAt || latest.begunAt === countedAt)
      return full;
    // C7: what moved between two scans can explain a difference, but never make one.
    const certain = upTo(full, changeUpTo(movements, latest.begunAt));
    return addQuantity(
      certain,
      upTo(subtractQuantity(full, certain), subtractQuantity(delta, certain)),
    );
  }
  if (pending) {
    return [...reversed, ...reevaluate(pending, bookQty, shiftOf, context)];
  }

  const shift = shiftOf({ ...latest, delta: 0 });
  if (shift === 0) return reversed;
  const opened = openDiscrepancy(
    context.newId(),
    {
      ...latest,
      expectedQty: addQuantity(latest.countedQty, shift),
      delta: -shift,
      reason: 'other',
      note: 'A movement from before this count was reported late',
      missing: false,
      foundInRoomId: null,
    },
    pkg,
    context.now,
  );
  opened.notice = noticeFor(opened, context.now, context.rules);
  return [...reversed, applyRules(opened, bookQty, context)];
}
