import { useMemo } from 'react';

import { pickCycleCount, rankByDue } from '@dispensary/domain';

import { useLocation, useRecords, useServerNow, useTable } from '@/data';

import { useWhileFocused } from './useWhileFocused';

/** What is due at the active location, and today's share of it. */
export function useCycleCount() {
  const { countEveryDays } = useLocation();
  const serverNow = useServerNow();
  const stock = useTable('packages');
  const packages = useWhileFocused(stock.subscribe, stock.all);
  const discrepancies = useRecords('discrepancies');
  const audits = useRecords('audits');

  return useMemo(() => {
    const ranked = rankByDue(
      { packages, countEveryDays, now: serverNow() },
      discrepancies,
    );
    return {
      countEveryDays,
      ranked,
      overdue: ranked.filter(due => due.overdue),
      picked: pickCycleCount(ranked, countEveryDays, audits),
      underWay: audits.find(
        ({ kind, status }) => kind === 'cycle' && status === 'open',
      ),
    };
  }, [packages, discrepancies, audits, countEveryDays, serverNow]);
}
export type CycleCount = ReturnType<typeof useCycleCount>;
