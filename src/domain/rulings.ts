import type { Lists } from './collections';
import { findById, hasSameFields, indexById, mapChanged, upsertRecord } from './lists';
import { findConflictTerms } from './reader/blocking';
import type { Note, Notebook } from './records';

type Rulings = Readonly<Record<string, boolean>>;

/** The ticks that the user changed while editing one note. */
export interface RulingChanges {
  /** By liking id: whether the edited note rules it out. */
  likingRulings?: Rulings;
  /** By warning id: whether it rules the edited note out. */
  warningRulings?: Rulings;
}

function setRulings(warning: Note, rulings: Rulings): Note {
  return hasSameFields(warning.rulings, rulings) ? warning : { ...warning, rulings };
}

/**
 * An untick covers only the conflict that the user saw. This removes each one whose warning or
 * liking has gained another conflict since `previousNotes`.
 */
export function dropStaleUnticks(
  notes: readonly Note[],
  previousNotes: readonly Note[],
  notebooks: readonly Notebook[],
): readonly Note[] {
  const hasUnticks = (note: Note): boolean => Object.values(note.rulings).includes(false);
  if (!notes.some(hasUnticks)) return notes;
  const [currentById, previousById] = [indexById(notes), indexById(previousNotes)];

  const isStale = (warning: Note, likingId: string): boolean => {
    const liking = currentById.get(likingId);
    const [previousWarning, previousLiking] = [
      previousById.get(warning.id),
      previousById.get(likingId),
    ];
    if (!liking || !previousLiking || previousWarning?.rulings[likingId] !== false) return false;
    if (warning === previousWarning && liking === previousLiking) return false;
    const personName = findById(notebooks, warning.notebookId)?.name ?? '';
    const acceptedTerms = findConflictTerms(previousWarning, previousLiking, personName);
    return findConflictTerms(warning, liking, personName).some(
      (term) => !acceptedTerms.includes(term),
    );
  };

  return mapChanged(notes, (note) => {
    const rulings = Object.entries(note.rulings).filter(
      ([likingId, isRuledOut]) => isRuledOut || !isStale(note, likingId),
    );
    return setRulings(note, Object.fromEntries(rulings));
  });
}

/** `notes` with `edited` saved into them, and every ruling brought up to date. */
export function applyNoteEdit(
  { notes, notebooks }: Pick<Lists, 'notes' | 'notebooks'>,
  edited: Note,
  { likingRulings, warningRulings }: RulingChanges,
): readonly Note[] {
  return mapChanged(dropStaleUnticks(upsertRecord(notes, edited), notes, notebooks), (note) => {
    if (note.id === edited.id) return setRulings(note, { ...note.rulings, ...likingRulings });
    const isRuledOut = warningRulings?.[note.id];
    return isRuledOut === undefined
      ? note
      : setRulings(note, { ...note.rulings, [edited.id]: isRuledOut });
  });
}
