import type { Collection } from '../collections';
import type { Day } from '../day';
import {
  collectIds,
  excludeById,
  groupByKey,
  indexById,
  sortByKey,
  type Identified,
} from '../lists';

/**
 * Pairs each of `fileRecords` with at most one of `phoneRecords`: by id, and otherwise by a natural
 * key. The result is keyed by the id in the file.
 */
export function matchRecords<Item extends Identified>(
  phoneRecords: readonly Item[],
  fileRecords: readonly Item[],
  { foreignKeys, getNaturalKeys }: Collection<Item>,
  today: Day,
): Map<string, Item> {
  const fileIds = collectIds(fileRecords);
  const matches = indexById(phoneRecords.filter(({ id }) => fileIds.has(id)));
  const candidates = new Set(excludeById(fileRecords, phoneRecords));
  if (candidates.size === 0) return matches;

  const listKeys = (
    record: Item,
    isOnPhone: boolean,
  ): { record: Item; key: string; rank: number }[] => {
    const parentIds = foreignKeys.map(({ field }) => record[field]);
    // The second scope pairs a record that has an optional parent with one that has none.
    const scopes = [parentIds.join(), `${parentIds[0]} ${parentIds.every(Boolean) === isOnPhone}`];
    const naturalKeys = getNaturalKeys(record, today);
    return scopes
      .flatMap((scope) => naturalKeys.map((key) => `${scope} ${key}`))
      .map((key, rank) => ({ record, key, rank }));
  };
  const phoneKeys = [...candidates].reverse().flatMap((record) => listKeys(record, true));
  const stacksByKey = groupByKey(phoneKeys, ({ key }) => key);
  const fileKeys = excludeById(phoneRecords, fileRecords).flatMap((record) =>
    listKeys(record, false),
  );

  for (const { record, key } of sortByKey(fileKeys, ({ rank }) => rank)) {
    const stack = stacksByKey.get(key) ?? [];
    while (!matches.has(record.id) && stack.length > 0) {
      const candidate = stack.pop()?.record;
      if (candidate && candidates.delete(candidate)) matches.set(record.id, candidate);
    }
  }
  return matches;
}

/** The fields in which two versions of a record differ, apart from ids and bookkeeping. */
export function listDifferingFields<Item extends Identified>(
  phoneRecord: Item,
  fileRecord: Item,
  { bookkeepingFields }: Collection<Item>,
): (keyof Item)[] {
  return (Object.keys(phoneRecord) as (keyof Item)[]).filter(
    (field) =>
      field !== 'id' &&
      !bookkeepingFields.includes(field) &&
      phoneRecord[field] !== fileRecord[field],
  );
}
