export interface Identified {
  id: string;
}

export const idsOf = (records: readonly Identified[]): Set<string> =>
  new Set(records.map((record) => record.id));

export function findById<Item extends Identified>(
  records: readonly Item[],
  id: string | undefined,
): Item | undefined {
  return records.find((record) => record.id === id);
}

/** Replaces the record that has the same id, or adds it at the end. */
export function upsert<Item extends Identified>(records: readonly Item[], record: Item): Item[] {
  return findById(records, record.id)
    ? records.map((each) => (each.id === record.id ? record : each))
    : [...records, record];
}

export function patch<Item extends Identified>(
  records: readonly Item[],
  id: string,
  changes: Partial<Item>,
): Item[] {
  return records.map((record) => (record.id === id ? { ...record, ...changes } : record));
}

export function missingFrom<Item extends Identified>(
  present: readonly Identified[],
  records: readonly Item[],
): Item[] {
  const presentIds = idsOf(present);
  return records.filter((record) => !presentIds.has(record.id));
}

export function sameItems<Item>(a: readonly Item[], b: readonly Item[]): boolean {
  return a.length === b.length && a.every((item, index) => item === b[index]);
}

export function sortedBy<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string | number,
): Item[] {
  return [...items].sort((a, b) => {
    const [first, second] = [keyOf(a), keyOf(b)];
    return Number(first > second) - Number(first < second);
  });
}

export function grouped<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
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
  return sameItems(items, updated) ? items : updated;
}

/** One more than the highest position, for a record that goes last. */
export function nextPosition(positions: readonly number[]): number {
  return positions.reduce((next, position) => Math.max(next, position + 1), 0);
}
