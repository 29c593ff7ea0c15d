import { EMPTY_DATA, LIST_NAMES, type Data, type ListName, type Lists } from '../collections';
import { getLocalDay } from '../day';
import { collectIds, getNextIndex, hasSameFields, indexById, mapChanged } from '../lists';
import { repairData, repairTicks, type RepairContext } from '../repair';
import { dropStaleUnticks } from '../rulings';
import { PREFERENCE_NAMES, type Preferences, type Settings } from '../settings';
import { mergeLists, type MergeResult, type RestoreChoices } from './mergeLists';

export interface BackupContents extends Lists {
  settings: Preferences;
}

export interface RestorePlan extends Pick<MergeResult, 'conflicts' | 'namesakes'> {
  /** The data after the restore. */
  data: Data;
  /** How many records will newly appear on a screen. */
  addedCounts: { listName: ListName; count: number }[];
  changedPreferences: (keyof Preferences)[];
}

export const DEFAULT_CHOICES: RestoreChoices = {
  separateNotebookIds: new Set(),
  fileVersionKeys: new Set(),
};

/** Rewrites the note ids that rulings and ideas hold, and adds the file's rulings to the phone's. */
function mergeNoteReferences(
  { lists, idMaps }: MergeResult,
  phone: Lists,
  file: Lists,
): Pick<Lists, 'notes' | 'ideas'> {
  const getNoteId = (fileId: string): string => idMaps.get('notes')?.get(fileId) ?? fileId;
  const fileNotes = file.notes.map((note) => ({
    ...note,
    id: getNoteId(note.id),
    rulings: Object.fromEntries(
      Object.entries(note.rulings).map(([id, ruling]) => [getNoteId(id), ruling]),
    ),
  }));
  const [phoneNotesById, fileNotesById] = [indexById(phone.notes), indexById(fileNotes)];
  const phoneIdeaIds = collectIds(phone.ideas);

  const notes = mapChanged(lists.notes, (note) => {
    const phoneNote = phoneNotesById.get(note.id);
    // An untick in the file must not unblock a liking that the phone already blocks.
    const fileRulings = Object.entries(fileNotesById.get(note.id)?.rulings ?? {}).filter(
      ([likingId, isRuledOut]) => isRuledOut || !phoneNote || !phoneNotesById.has(likingId),
    );
    const rulings = { ...Object.fromEntries(fileRulings), ...phoneNote?.rulings };
    return hasSameFields(rulings, note.rulings) ? note : { ...note, rulings };
  });
  return {
    notes: [fileNotes, phone.notes].reduce(
      (merged, source) => dropStaleUnticks(merged, source, lists.notebooks),
      notes,
    ),
    ideas: mapChanged(lists.ideas, (idea) =>
      phoneIdeaIds.has(idea.id) ? idea : { ...idea, sourceNoteId: getNoteId(idea.sourceNoteId) },
    ),
  };
}

/** Sorts added notebooks and steps after the phone's, and keeps the phone's order. */
function appendToOrder(merged: Lists, phone: Lists): Pick<Lists, 'notebooks' | 'steps'> {
  const [notebooksById, stepsById] = [indexById(phone.notebooks), indexById(phone.steps)];
  const notebookOffset = getNextIndex(phone.notebooks.map(({ sortIndex }) => sortIndex));
  const stepOffset = getNextIndex(phone.steps.map(({ order }) => order));
  return {
    notebooks: mapChanged(merged.notebooks, (notebook) => {
      const sortIndex =
        notebooksById.get(notebook.id)?.sortIndex ?? notebook.sortIndex + notebookOffset;
      return sortIndex === notebook.sortIndex ? notebook : { ...notebook, sortIndex };
    }),
    steps: mapChanged(merged.steps, (step) => {
      const order = stepsById.get(step.id)?.order ?? step.order + stepOffset;
      return order === step.order ? step : { ...step, order };
    }),
  };
}

function listRestoredPreferences(
  settings: Settings,
  filePreferences: Preferences,
): (keyof Preferences)[] {
  const isUntouched = (name: keyof Preferences): boolean =>
    settings[name] === EMPTY_DATA.settings[name] && !settings.changedPreferences.includes(name);
  return PREFERENCE_NAMES.filter(
    (name) => isUntouched(name) && filePreferences[name] !== settings[name],
  );
}

/** Steps without a date and ideas that are not done are stored, but no screen lists them. */
function selectVisibleRecords(lists: Lists): Lists {
  const [notebookIds, dateIds] = [collectIds(lists.notebooks), collectIds(lists.dates)];
  return {
    ...lists,
    notebooks: lists.notebooks.filter(({ recovered }) => !recovered),
    steps: lists.steps.filter(({ dateId }) => dateIds.has(dateId)),
    ideas: lists.ideas.filter(({ done, notebookId }) => done && notebookIds.has(notebookId)),
  };
}

/** Deletes nothing, replaces only what `choices` names, and is idempotent. */
export function planRestore(
  phone: Data,
  backup: BackupContents,
  choices: RestoreChoices,
  context: RepairContext,
): RestorePlan {
  const today = getLocalDay(context.now);
  const file = { ...backup, ...repairTicks(backup, today) };
  const merge = mergeLists(phone, file, choices, today);
  const changedPreferences = listRestoredPreferences(phone.settings, file.settings);
  const data = repairData(
    {
      ...merge.lists,
      ...mergeNoteReferences(merge, phone, file),
      ...appendToOrder(merge.lists, phone),
      settings: {
        ...phone.settings,
        ...Object.fromEntries(changedPreferences.map((name) => [name, file.settings[name]])),
      },
    },
    context,
  );

  const [visibleBefore, visibleAfter] = [selectVisibleRecords(phone), selectVisibleRecords(data)];
  const addedCounts = LIST_NAMES.map((listName) => ({
    listName,
    count: visibleAfter[listName].length - visibleBefore[listName].length,
  })).filter(({ count }) => count > 0);
  return {
    data,
    addedCounts,
    changedPreferences,
    conflicts: merge.conflicts,
    namesakes: merge.namesakes,
  };
}
