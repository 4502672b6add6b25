import { weakMapMemoize } from '@reduxjs/toolkit';

import { type Package, sortPackages } from '@dispensary/domain';

import { readerOf, type Table, useDerived } from '@/data';

type Changes = readonly { id: string; before?: Package; after?: Package }[];

/** A sale or a move leaves the order as it is. */
function keepSorted(sorted: Package[], changes: Changes) {
  const latest = new Map(changes.map(({ id, after }) => [id, after]));
  const keepsOrder = changes.every(
    ({ before, after }) =>
      before &&
      before.productName === after?.productName &&
      before.tag === after.tag,
  );
  if (keepsOrder) return sorted.map(pkg => latest.get(pkg.id) ?? pkg);
  return sortPackages([
    ...sorted.filter(pkg => !latest.has(pkg.id)),
    ...[...latest.values()].filter(pkg => pkg !== undefined),
  ]);
}

export const useSortedStock = () =>
  useDerived('packages', sortPackages<Package>, keepSorted);

export const sortedStockOf = (packages: Table<Package>) =>
  readerOf(packages, sortPackages<Package>, keepSorted)();

export const onShelvesOf = weakMapMemoize((stock: readonly Package[]) =>
  stock.filter(pkg => pkg.status === 'active'),
);
