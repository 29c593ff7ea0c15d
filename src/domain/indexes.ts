import { groupByKey } from './lists';
import { memoizeByIdentity } from './memoize';

export const NO_RECORDS: readonly never[] = [];

/** Creates a lookup by `field`. It indexes each list once, on first use. */
function createSelector<Field extends string>(field: Field) {
  type Child = Record<Field, string | null>;
  const getIndex = memoizeByIdentity((list: readonly Child[]) =>
    groupByKey(list, (record): string | null => record[field]),
  );
  return <Item extends Child>(list: readonly Item[], parentId: string): readonly Item[] =>
    (getIndex(list).get(parentId) as Item[] | undefined) ?? NO_RECORDS;
}

export const selectByNotebook = createSelector('notebookId');
export const selectByDate = createSelector('dateId');
