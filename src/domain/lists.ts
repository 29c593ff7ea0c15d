export interface Identified {
  id: string;
}

export const collectIds = (records: readonly Identified[]): Set<string> =>
  new Set(records.map((record) => record.id));

export function findById<Item extends Identified>(
  records: readonly Item[],
  id: string | null | undefined,
): Item | undefined {
  return records.find((record) => record.id === id);
}

export function indexById<Item extends Identified>(records: readonly Item[]): Map<string, Item> {
  return new Map(records.map((record) => [record.id, record]));
}

/** Shallow equality. */
export function hasSameFields<Fields extends object>(first: Fields, second: Fields): boolean {
  const keys = Object.keys({ ...first, ...second }) as (keyof Fields)[];
  return keys.every((key) => first[key] === second[key]);
}

/** Replaces the record that has the same id, or appends it. Returns `records` if nothing differs. */
export function upsertRecord<Item extends Identified>(
  records: readonly Item[],
  record: Item,
): readonly Item[] {
  const existing = findById(records, record.id);
  if (!existing) return [...records, record];
  return hasSameFields(existing, record)
    ? records
    : records.map((each) => (each === existing ? record : each));
}

export function excludeById<Item extends Identified>(
  excluded: readonly Identified[],
  records: readonly Item[],
): Item[] {
  const excludedIds = collectIds(excluded);
  return records.filter((record) => !excludedIds.has(record.id));
}

export function hasSameItems<Item>(a: readonly Item[], b: readonly Item[]): boolean {
  return a.length === b.length && a.every((item, index) => item === b[index]);
}

export function sortByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | number,
): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}

export function groupByKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Like `map`, but keeps the list itself when no item changed, so that nothing is saved or drawn. */
export function mapChanged<Item>(
  items: readonly Item[],
  update: (item: Item) => Item,
): readonly Item[] {
  const updated = items.map(update);
  return hasSameItems(items, updated) ? items : updated;
}

/** One more than the highest position, for a record that goes last. */
export function getNextIndex(indexes: readonly number[]): number {
  return indexes.reduce((next, index) => Math.max(next, index + 1), 0);
}
