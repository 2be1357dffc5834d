export function appendToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) appendToGroup(groups, getKey(item), item);
  return groups;
}

/** Keeps the first item for each key. */
export function deduplicateBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  const firstItems = new Map<string, Item>();
  for (const item of items) {
    const key = getKey(item);
    if (!firstItems.has(key)) firstItems.set(key, item);
  }
  return [...firstItems.values()];
}
