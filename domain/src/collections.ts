export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
) {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
) {
  const index = new Map<Key, Item>();
  for (const item of items) index.set(keyOf(item), item);
  return index;
}

export const indexById = <Item extends { id: string }>(items: Iterable<Item>) =>
  indexBy(items, item => item.id);

export const unique = <Item>(items: Iterable<Item>) => [...new Set(items)];

/** For forms, queries and settings, where an empty value means none. */
export const withoutBlanks = (values: object) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value));
