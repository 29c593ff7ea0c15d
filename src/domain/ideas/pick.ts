import { indexById, sortByKey } from '../lists';
import { isLiking } from '../notes';
import { findBlockers } from '../reader/blocking';
import { getSubject } from '../reader/subject';
import type { Note, WeeklyIdea } from '../records';
import type { Sentence } from './sentences';

export interface PickInput {
  /** The notebook's notes, of every category. */
  notes: readonly Note[];
  personName: string;
  /** The other weeks' ideas, nearest first. */
  history: readonly WeeklyIdea[];
  /** Notes already shown this week, oldest first. */
  passedNoteIds: readonly string[];
  random: () => number;
}

const CERTAIN_WEIGHT = 2;
/** How many usable notes are read in search of a kind other than the previous idea's. */
const MAX_CANDIDATE_COUNT = 5;

/** A weighted shuffle: certain notes tend to come early, and ask-again notes come last. */
function shuffleNotes(notes: readonly Note[], random: () => number): Note[] {
  const ranked = notes.map((note) => ({
    note,
    rank: -Math.log(1 - random()) / (note.certainty === 'certain' ? CERTAIN_WEIGHT : 1),
  }));
  const shuffled = sortByKey(ranked, ({ rank }) => rank).map(({ note }) => note);
  return sortByKey(shuffled, (note) => Number(note.certainty === 'ask_again'));
}

export function isUsable(note: Note, notes: readonly Note[], personName: string): boolean {
  return isLiking(note, personName) && findBlockers(note, notes, personName).length === 0;
}

function pickUnusedNote(
  unused: readonly Note[],
  { notes, personName, history, random }: PickInput,
): Note | undefined {
  const candidates: Note[] = [];
  for (const note of shuffleNotes(unused, random)) {
    if (note.certainty === 'ask_again' && candidates.length > 0) break;
    if (!isUsable(note, notes, personName)) continue;
    if (getSubject(note, personName).kind !== history[0]?.kind) return note;
    if (candidates.push(note) === MAX_CANDIDATE_COUNT) break;
  }
  return candidates[0];
}

/** An unused note, else the least recently used, else the first that was passed over this week. */
export function pickNote(input: PickInput): Note | undefined {
  const { notes, personName, history, passedNoteIds } = input;
  const recentFirstIds = new Set([
    ...[...passedNoteIds].reverse(),
    ...history.map((idea) => idea.sourceNoteId),
  ]);
  const notesById = indexById(notes);
  const unused = notes.filter(({ id }) => !recentFirstIds.has(id));
  const used = [...recentFirstIds].reverse().flatMap((id) => notesById.get(id) ?? []);
  return pickUnusedNote(unused, input) ?? used.find((note) => isUsable(note, notes, personName));
}

/** The action after the last one used for this note, or else for any note of its kind. */
export function pickSentence(
  sentences: readonly [Sentence, ...Sentence[]],
  noteId: string,
  history: readonly WeeklyIdea[],
): Sentence {
  const [first] = sentences;
  const previous =
    history.find((idea) => idea.sourceNoteId === noteId) ??
    history.find((idea) => idea.kind === first.kind);
  return (previous && sentences.find(({ action }) => action > previous.action)) ?? first;
}
