import { addQuantity, costOf, toHundredths } from '../quantity';
import {
  hasConflict,
  importOverlap,
  signedBySystem,
  standingCounts,
  withDecision,
} from './discrepancy';
import { type Discrepancy, type Hold, holdSchema } from './records';
import type { LocationRules } from './settings';

export const ROLLING_DAYS = 30;

export const rollingWindowStart = (now: string) =>
  new Date(Date.parse(now) - ROLLING_DAYS * 86_400_000).toISOString();

type Tallied = Pick<Discrepancy, 'packageId' | 'countedBy' | 'delta'>;

/**
 * What rules approved lately, by package and by counter, so that a large loss
 * cannot pass as many small ones. Gains and losses do not cancel out.
 */
export class RollingTotals {
  private readonly totals = new Map<string, number>();

  constructor(approvedByRule: readonly Tallied[] = []) {
    approvedByRule.forEach(approved => this.add(approved));
  }

  add({ packageId, countedBy, delta }: Tallied) {
    for (const id of [packageId, countedBy]) {
      this.totals.set(id, this.after(id, delta));
    }
  }

  /** The total of a package or counter if this delta were approved too. */
  after(id: string, delta: number) {
    return addQuantity(this.totals.get(id) ?? 0, Math.abs(delta));
  }
}

export const exceedsLimit = (amount: number, limit: number | null) =>
  limit !== null && Math.abs(amount) > limit;

export const needsTwoApprovers = (
  { delta }: Discrepancy,
  rules: LocationRules,
) => exceedsLimit(delta, rules.secondApproverAbove);

const sizeRule = ({ unitOfMeasure }: Discrepancy, rules: LocationRules) =>
  unitOfMeasure === 'gram' && rules.gramLimit !== null
    ? ({ name: 'gramLimit', limit: rules.gramLimit } as const)
    : ({ name: 'threshold', limit: rules.autoApproveUnits } as const);

function holdsOn(
  discrepancy: Discrepancy,
  bookQty: number,
  rules: LocationRules,
  totals: RollingTotals,
) {
  const { delta, expectedQty, packageId, countedBy } = discrepancy;
  const counts = standingCounts(discrepancy);
  const size = sizeRule(discrepancy, rules);
  const tooLarge = exceedsLimit(delta, size.limit);
  const applies: Record<Hold, boolean> = {
    threshold: tooLarge && size.name === 'threshold',
    gramLimit: tooLarge && size.name === 'gramLimit',
    // Multiplied out, which is exact and holds any gain on an empty package.
    percent:
      rules.percentLimit !== null &&
      Math.abs(toHundredths(delta)) * 10_000 >
        toHundredths(rules.percentLimit) * toHundredths(expectedQty),
    // An unknown cost cannot be shown to be under the limit.
    cost: exceedsLimit(
      costOf(Math.abs(delta), discrepancy.unitCost) ?? Infinity,
      rules.costLimit,
    ),
    reason: counts.some(count => rules.heldReasons.includes(count.reason)),
    category: rules.heldCategories.some(
      held => held.toLowerCase() === discrepancy.category.toLowerCase(),
    ),
    missing: rules.holdMissing && counts.some(count => count.missing),
    packageTotal: exceedsLimit(
      totals.after(packageId, delta),
      rules.packageTotalLimit,
    ),
    counterTotal: exceedsLimit(
      totals.after(countedBy, delta),
      rules.counterTotalLimit,
    ),
    secondApprover: needsTwoApprovers(discrepancy, rules),
    conflict: hasConflict(discrepancy),
    import: importOverlap(discrepancy) !== 0,
    belowZero: addQuantity(bookQty, delta) < 0,
  };
  return holdSchema.options.filter(hold => applies[hold]);
}

/**
 * A4: approves a pending discrepancy by rule and adds it to the totals, or
 * records what holds it.
 */
export function applyRules(
  pending: Discrepancy,
  bookQty: number,
  {
    rules,
    totals,
    now,
  }: { rules: LocationRules; totals: RollingTotals; now: string },
): Discrepancy {
  const holds = holdsOn(pending, bookQty, rules, totals);
  if (holds.length > 0) return { ...pending, holds };
  totals.add(pending);
  const { name, limit } = sizeRule(pending, rules);
  return withDecision(
    { ...pending, holds, ruleLimit: limit },
    'approved',
    name,
    signedBySystem(now),
  );
}
