import { buildLists, type ListName, type Lists } from './data';
import { idsOf, type Identified } from './lists';

/** Removes a record and all that belongs to it. Untouched lists keep their identity. */
export function withoutRecord(lists: Lists, from: ListName, id: string): Lists {
  const isDeleted = (name: ListName, record: Lists[ListName][number]): boolean =>
    (name === from && record.id === id) ||
    (from === 'notebooks' && 'notebookId' in record && record.notebookId === id);
  const deletedDates = idsOf(lists.dates.filter((date) => isDeleted('dates', date)));

  return buildLists((name) => {
    const records: readonly Lists[typeof name][number][] = lists[name];
    const kept = records.filter(
      (record: Lists[ListName][number]) =>
        !isDeleted(name, record) && !('dateId' in record && deletedDates.has(record.dateId)),
    );
    return kept.length === records.length ? records : kept;
  });
}

function reinserted<Item extends Identified>(
  current: readonly Item[],
  before: readonly Item[],
  after: readonly Item[],
): readonly Item[] {
  if (before === after) return current;
  const notMissing = idsOf([...after, ...current]);
  const records = [...current];
  before.forEach((record, index) => {
    if (!notMissing.has(record.id)) records.splice(index, 0, record);
  });
  return records;
}

/** Puts back, in their old places, the records that a deletion took. Later changes stay. */
export function withDeletionUndone(current: Lists, before: Lists, after: Lists): Lists {
  return buildLists((name) =>
    reinserted<Lists[typeof name][number]>(current[name], before[name], after[name]),
  );
}
