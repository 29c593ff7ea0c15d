import { buildLists, type Lists, type Records } from './collections';
import { collectIds, indexById, type Identified } from './lists';

function revertList<Item extends Identified>(
  current: readonly Item[],
  before: readonly Item[],
  after: readonly Item[],
): readonly Item[] {
  if (before === after) return current;
  const previousById = indexById(before);
  const unchangedSince = new Set(after);
  const records = current.flatMap((record) =>
    unchangedSince.has(record) ? (previousById.get(record.id) ?? []) : record,
  );

  const survivingIds = collectIds([...after, ...current]);
  before.forEach((record, index) => {
    if (!survivingIds.has(record.id)) records.splice(index, 0, record);
  });
  return records;
}

/** Reverts the change from `before` to `after`. A record that was edited since keeps that edit. */
export function revertChange(current: Lists, before: Lists, after: Lists): Lists {
  return buildLists((name) =>
    revertList<Records[typeof name]>(current[name], before[name], after[name]),
  );
}
