import { buildLists, COLLECTIONS, type ListName, type Lists, type Records } from './collections';
import { collectIds, excludeById } from './lists';

/** Removes a record and every record that refers to it. Unchanged lists keep their identity. */
export function deleteRecord(lists: Lists, listName: ListName, id: string): Lists {
  const deletedIds = new Map<ListName, ReadonlySet<unknown>>();

  return buildLists((name) => {
    const records: readonly Records[typeof name][] = lists[name];
    const deleted = records.filter(
      (record) =>
        (name === listName && record.id === id) ||
        COLLECTIONS[name].foreignKeys.some(({ field, parent }) =>
          deletedIds.get(parent)?.has(record[field]),
        ),
    );
    deletedIds.set(name, collectIds(deleted));
    return deleted.length === 0 ? records : excludeById(deleted, records);
  });
}
