import type { Data, Lists } from './data';
import { findById, idsOf, missingFrom, nextPosition, upsert } from './lists';
import { freeName } from './names';
import type { Note, Notebook, Preferences } from './records';

export interface BackupContents extends Lists {
  settings: Preferences;
}

export const MERGE_COUNTS = ['notebooks', 'dates', 'notes', 'gifts', 'steps', 'newer'] as const;
export type MergeCounts = Record<(typeof MERGE_COUNTS)[number], number>;

function mergeNotebooks(
  own: readonly Notebook[],
  incoming: readonly Notebook[],
): readonly Notebook[] {
  const firstFreeIndex = nextPosition(own.map((notebook) => notebook.sortIndex));
  let merged = own;
  for (const notebook of incoming) {
    const present = findById(own, notebook.id);
    const replacesRecovered = present?.recovered && !notebook.recovered;
    if (present && !replacesRecovered) continue;
    const others = merged.filter((each) => each !== present);
    merged = upsert(merged, {
      ...notebook,
      name: freeName(notebook.name, others),
      sortIndex: firstFreeIndex + notebook.sortIndex,
    });
  }
  return merged;
}

function withNewerCopies(own: readonly Note[], incoming: readonly Note[]): Note[] {
  const copies = new Map(incoming.map((note) => [note.id, note]));
  return own.map((note) => {
    const copy = copies.get(note.id);
    return copy && Date.parse(copy.updatedAt) > Date.parse(note.updatedAt) ? copy : note;
  });
}

/** Deletes nothing, and changes nothing the second time. */
export function mergeBackup(own: Data, backup: BackupContents): Data {
  const preferences = own.notebooks.length === 0 ? backup.settings : {};
  // A notebook that is already here has its own ideas, and this week's must stay put.
  const newNotebooks = idsOf(missingFrom(own.notebooks, backup.notebooks));
  const theirIdeas = backup.ideas.filter((idea) => newNotebooks.has(idea.notebookId));
  return {
    notebooks: mergeNotebooks(own.notebooks, backup.notebooks),
    dates: [...own.dates, ...missingFrom(own.dates, backup.dates)],
    notes: [...withNewerCopies(own.notes, backup.notes), ...missingFrom(own.notes, backup.notes)],
    gifts: [...own.gifts, ...missingFrom(own.gifts, backup.gifts)],
    steps: [...own.steps, ...missingFrom(own.steps, backup.steps)],
    ideas: [...own.ideas, ...missingFrom(own.ideas, theirIdeas)],
    settings: {
      ...own.settings,
      ...preferences,
      discreet: own.settings.discreet || backup.settings.discreet,
    },
  };
}

export function countMerge(own: Data, backup: BackupContents): MergeCounts {
  const merged = mergeBackup(own, backup);
  return {
    notebooks: merged.notebooks.filter((notebook) => !own.notebooks.includes(notebook)).length,
    dates: merged.dates.length - own.dates.length,
    notes: merged.notes.length - own.notes.length,
    gifts: merged.gifts.length - own.gifts.length,
    steps: merged.steps.length - own.steps.length,
    newer: own.notes.filter((note, index) => merged.notes[index] !== note).length,
  };
}
