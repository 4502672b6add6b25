import { useSyncExternalStore } from 'react';

import { type Package, StockIndex } from '@dispensary/domain';

import { type Table, useTable } from '@/data';

const indexes = new WeakMap<Table<Package>, StockIndex>();

/** One index for all screens, brought up to date when it is read. */
export function stockIndexOf(packages: Table<Package>) {
  const held = indexes.get(packages);
  if (held?.packages === packages.all()) return held;
  const index = new StockIndex(packages.all(), held);
  indexes.set(packages, index);
  return index;
}

export function useStockIndex() {
  const packages = useTable('packages');
  return useSyncExternalStore(packages.subscribe, () => stockIndexOf(packages));
}
