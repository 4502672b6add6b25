import type { Discrepancy } from '../approvals/records';
import type { Package } from '../catalog/records';
import { groupBy } from '../collections';
import type { Audit } from './records';

const DAY = 86_400_000;
const SMALLEST_CYCLE = 10;
const LARGEST_CYCLE = 200;
/** A backlog is spread over this many daily counts. */
const DAYS_TO_CATCH_UP = 7;
/** A package never counted ranks as if it were this many periods old. */
const AGE_IF_NEVER_COUNTED = 2;
const LOSSES_THAT_DOUBLE = 2;

export interface CountSchedule {
  packages: readonly Package[];
  countEveryDays: number;
  now: string;
}

const daysSinceCount = ({ lastCountedAt }: Package, now: number) =>
  lastCountedAt === null ? Infinity : (now - Date.parse(lastCountedAt)) / DAY;

/**
 * Active packages, most due first. Overdue ones lead. Within each group the age
 * of the last count decides, doubled for the most valuable and for repeated losses.
 */
export function rankByDue(
  { packages, countEveryDays, now }: CountSchedule,
  discrepancies: readonly Pick<Discrepancy, 'packageId' | 'delta' | 'status'>[],
) {
  const time = Date.parse(now);
  const active = packages.filter(pkg => pkg.status === 'active');
  const valueOf = (pkg: Package) => pkg.quantity * (pkg.unitCost ?? 0);
  const topValue = active.reduce((top, pkg) => Math.max(top, valueOf(pkg)), 1);
  const losses = groupBy(
    discrepancies.filter(
      ({ delta, status }) => delta < 0 && status !== 'rejected',
    ),
    ({ packageId }) => packageId,
  );
  return active
    .map(pkg => {
      const days = daysSinceCount(pkg, time);
      const age =
        days === Infinity ? AGE_IF_NEVER_COUNTED : days / countEveryDays;
      const lossCount = losses.get(pkg.id)?.length ?? 0;
      const score =
        age *
        (1 + valueOf(pkg) / topValue) *
        (1 + Math.min(lossCount / LOSSES_THAT_DOUBLE, 1));
      return { pkg, days, lossCount, overdue: age >= 1, score };
    })
    .sort((a, b) => Number(b.overdue) - Number(a.overdue) || b.score - a.score);
}
export type DuePackage = ReturnType<typeof rankByDue>[number];

/** A day's share of the stock, less what was just counted or is on an open list. */
export function pickCycleCount(
  ranked: readonly DuePackage[],
  countEveryDays: number,
  audits: readonly Pick<Audit, 'status' | 'packageIds'>[],
) {
  const listed = new Set(
    audits.flatMap(
      audit => (audit.status === 'open' && audit.packageIds) || [],
    ),
  );
  const share = Math.max(
    ranked.length / countEveryDays,
    ranked.filter(({ overdue }) => overdue).length / DAYS_TO_CATCH_UP,
    SMALLEST_CYCLE,
  );
  return ranked
    .filter(({ pkg, days }) => days >= 0.5 && !listed.has(pkg.id))
    .slice(0, Math.min(Math.ceil(share), LARGEST_CYCLE));
}
