import type { Data, Lists } from './collections';
import { rankColorsByUse } from './colors';
import { getLocalDay, type Day } from './day';
import { collectIds, getNextIndex, indexById, mapChanged } from './lists';
import { createNameAllocator } from './names';
import { getComingDay } from './occurrence';
import type { Notebook } from './records';
import { isBlank, removeDirectionControls } from './text';
import { setBoughtFor, setDoneFor } from './ticks';

export interface RepairContext {
  /** The name of a notebook whose own name is lost. */
  recoveredName: string;
  now: Date;
}

/** Recreates each lost notebook under its old id, so that a backup can supply its name. */
function addLostNotebooks(
  { notebooks, dates, notes, gifts }: Lists,
  context: RepairContext,
): readonly Notebook[] {
  const knownIds = collectIds(notebooks);
  const orphans = [...dates, ...notes, ...gifts].filter(
    ({ notebookId }) => !knownIds.has(notebookId),
  );
  if (orphans.length === 0) return notebooks;

  const colors = rankColorsByUse(notebooks);
  const firstSortIndex = getNextIndex(notebooks.map((notebook) => notebook.sortIndex));
  const lostIds = new Set(orphans.map(({ notebookId }) => notebookId));
  const recovered = [...lostIds].map((id, index): Notebook => ({
    id,
    name: context.recoveredName,
    relation: 'other',
    color: colors[index % colors.length] ?? '',
    createdAt: context.now.toISOString(),
    sortIndex: firstSortIndex + index,
    recovered: true,
  }));
  return [...notebooks, ...recovered];
}

/** Makes every name visible, unique and free of direction controls. */
function repairNames(notebooks: readonly Notebook[], recoveredName: string): readonly Notebook[] {
  const allocateName = createNameAllocator();
  return mapChanged(notebooks, (notebook) => {
    if (isBlank(notebook.name))
      return { ...notebook, name: allocateName(recoveredName), recovered: true };
    const name = allocateName(removeDirectionControls(notebook.name));
    return name === notebook.name ? notebook : { ...notebook, name };
  });
}

/** Assigns a tick without a day to the coming occurrence, and a gift to its date's notebook. */
export function repairTicks(lists: Lists, today: Day): Pick<Lists, 'gifts' | 'steps'> {
  const datesById = indexById(lists.dates);
  const getDefaultDay = (dateId: string | null): Day => {
    const date = datesById.get(dateId ?? '');
    return date ? getComingDay(date, today) : today;
  };
  return {
    gifts: mapChanged(lists.gifts, (gift) => {
      const { notebookId } = datesById.get(gift.dateId ?? '') ?? gift;
      const boughtFor = gift.boughtFor ?? (gift.bought ? getDefaultDay(gift.dateId) : null);
      return setBoughtFor(
        notebookId === gift.notebookId ? gift : { ...gift, notebookId },
        boughtFor,
      );
    }),
    steps: mapChanged(lists.steps, (step) =>
      setDoneFor(step, step.doneFor ?? (step.done ? getDefaultDay(step.dateId) : null)),
    ),
  };
}

/** Restores the invariants between loaded or restored records. Valid lists keep their identity. */
export function repairData(data: Data, context: RepairContext): Data {
  const repaired = { ...data, ...repairTicks(data, getLocalDay(context.now)) };
  return {
    ...repaired,
    notebooks: repairNames(addLostNotebooks(repaired, context), context.recoveredName),
  };
}
