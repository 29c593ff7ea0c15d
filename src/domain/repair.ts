import { leastUsedColor } from './colors';
import type { Data, Lists } from './data';
import { dayOf } from './day';
import { idsOf, nextPosition } from './lists';
import { freeName } from './names';
import type { Notebook } from './records';
import { pinUndatedTicks } from './ticks';

/**
 * Each lost notebook comes back under its old id, so that people stay apart and a backup can give
 * them their names again.
 */
function withLostNotebooks(lists: Lists, name: string, now: Date): readonly Notebook[] {
  const known = idsOf(lists.notebooks);
  const wanted = new Set([...lists.dates, ...lists.notes].map((record) => record.notebookId));
  let { notebooks } = lists;
  for (const id of wanted) {
    if (known.has(id)) continue;
    const recovered: Notebook = {
      id,
      name: freeName(name, notebooks),
      relation: 'other',
      color: leastUsedColor(notebooks),
      createdAt: now.toISOString(),
      sortIndex: nextPosition(notebooks.map((notebook) => notebook.sortIndex)),
      recovered: true,
    };
    notebooks = [...notebooks, recovered];
  }
  return notebooks;
}

/** Makes loaded or restored data whole. Sound lists keep their identity. */
export function repaired(data: Data, recoveredName: string, now: Date): Data {
  return {
    ...data,
    ...pinUndatedTicks(data, dayOf(now)),
    notebooks: withLostNotebooks(data, recoveredName, now),
  };
}
