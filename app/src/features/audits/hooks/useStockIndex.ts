import { useSyncExternalStore } from 'react';

import { type Package, StockIndex } from '@dispensary/domain';

import { type Table, useTable } from '@/data';
import { sortedStockOf } from '@/features/stock/hooks/useSortedStock';

const indexes = new WeakMap<Table<Package>, StockIndex>();

/** One index for all screens, in the order of product names, brought up to date when it is read. */
export function stockIndexOf(packages: Table<Package>) {
  const held = indexes.get(packages);
  const sorted = sortedStockOf(packages);
  if (held?.packages === sorted) return held;
  const index = new StockIndex(sorted, held);
  indexes.set(packages, index);
  return index;
}

export function useStockIndex() {
  const packages = useTable('packages');
  return useSyncExternalStore(packages.subscribe, () => stockIndexOf(packages));
}
