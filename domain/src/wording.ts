import { groupBy } from './collections';

/** "1,200". */
export const formatCount = new Intl.NumberFormat('en-US').format;

/** "1 package", "1,200 packages". */
export const countOf = (count: number, one: string, many = `${one}s`) =>
  `${formatCount(count)} ${count === 1 ? one : many}`;

/** Alphabetical, with "Lot 9" before "Lot 10". */
export const compareNames = new Intl.Collator('en-US', { numeric: true })
  .compare;

/** Collating is slow, so each name is collated once. */
export function sortByName<Item>(
  items: readonly Item[],
  nameOf: (item: Item) => string,
  breakTie: (a: Item, b: Item) => number = () => 0,
) {
  const byName = groupBy(items, nameOf);
  const sorted: Item[] = [];
  for (const name of [...byName.keys()].sort(compareNames))
    for (const item of byName.get(name)!.sort(breakTie)) sorted.push(item);
  return sorted;
}
