import { weakMapMemoize } from '@reduxjs/toolkit';
import dayjs from 'dayjs';

import {
  type Audit,
  type Discrepancy,
  type Package,
  pickCycleCount,
  rankByDue,
} from '@dispensary/domain';

import { useLocation, useRecords, useServerNow, useTable } from '@/data';
import { useWhileFocused } from '@/hooks/useWhileFocused';

// Home, Insights and the list of what is due share one ranking.
const cycleCountOf = weakMapMemoize(
  (
    packages: readonly Package[],
    discrepancies: readonly Discrepancy[],
    audits: readonly Audit[],
    countEveryDays: number,
    now: string,
  ) => {
    const ranked = rankByDue({ packages, countEveryDays, now }, discrepancies);
    return {
      countEveryDays,
      ranked,
      overdue: ranked.filter(due => due.overdue),
      picked: pickCycleCount(ranked, countEveryDays, audits),
      underWay: audits.find(
        ({ kind, status }) => kind === 'cycle' && status === 'open',
      ),
    };
  },
);

/** What is due at the active location, and today's share of it. */
export function useCycleCount() {
  const { countEveryDays } = useLocation();
  const serverNow = useServerNow();
  const stock = useTable('packages');
  const packages = useWhileFocused(stock.subscribe, stock.all);
  const discrepancies = useRecords('discrepancies');
  const audits = useRecords('audits');

  const endOfHour = dayjs(serverNow()).endOf('hour').toISOString();
  return cycleCountOf(
    packages,
    discrepancies,
    audits,
    countEveryDays,
    endOfHour,
  );
}
export type CycleCount = ReturnType<typeof useCycleCount>;
