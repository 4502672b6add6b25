import { useEffect } from 'react';

import { useCopyState, useTables } from '@/data';
import {
  onShelvesOf,
  sortedStockOf,
} from '@/features/stock/hooks/useSortedStock';

import { stockIndexOf } from '../hooks/useStockIndex';
import { tallyOf } from '../liveTally';

const PAUSE_MS = 200;
const MOST_AUDITS = 3;

/** While the user reads Home, works out what the lists and the first scan will need. */
export function WarmUp() {
  const isDownloaded = useCopyState().data;
  const tables = useTables();

  useEffect(() => {
    if (!isDownloaded) return;
    const { audits, packages } = tables;
    const open = audits
      .all()
      .filter(({ status }) => status === 'open')
      .slice(-MOST_AUDITS);
    const timers = [
      ...open.map(
        ({ id }) =>
          () =>
            tallyOf(id, tables),
      ),
      () => onShelvesOf(sortedStockOf(packages)),
      () => stockIndexOf(packages).withTag(''),
    ].map((step, index) => setTimeout(step, (index + 1) * PAUSE_MS));
    return () => timers.forEach(clearTimeout);
  }, [isDownloaded, tables]);

  return null;
}
