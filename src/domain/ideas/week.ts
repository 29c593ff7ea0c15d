import { countDaysBetween, type Day } from '../day';
import { findById, groupByKey, hasSameItems, sortByKey, upsertRecord } from '../lists';
import type { Note, Notebook, WeeklyIdea } from '../records';
import { isUsable, pickNote, pickSentence } from './pick';
import { buildSentences, type IdeaWording } from './sentences';

export interface WeekInput {
  notebook: Notebook;
  /** The notebook's notes and ideas. */
  notes: readonly Note[];
  ideas: readonly WeeklyIdea[];
  weekStart: Day;
  wording: IdeaWording;
  random: () => number;
  newId: () => string;
}

/** A restore can bring a second idea for a week. A done one takes precedence. */
export function findWeekIdea(ideas: readonly WeeklyIdea[], weekStart: Day): WeeklyIdea | undefined {
  const candidates = ideas.filter((idea) => idea.weekStart === weekStart);
  return candidates.find((idea) => idea.done) ?? candidates[0];
}

/** The other weeks' ideas, nearest first. The distance is absolute, as the clock can move back. */
function listHistory({ ideas, weekStart }: WeekInput): WeeklyIdea[] {
  const others = ideas.filter((idea) => idea.weekStart !== weekStart);
  return sortByKey(others, (idea) => Math.abs(countDaysBetween(idea.weekStart, weekStart)));
}

/** The same idea with its text brought up to date, or undefined if its note is no longer usable. */
function rewordIdea(idea: WeeklyIdea, input: WeekInput): WeeklyIdea | undefined {
  if (idea.done) return idea;
  const note = findById(input.notes, idea.sourceNoteId);
  if (!note || !isUsable(note, input.notes, input.notebook.name)) return undefined;
  const sentences = buildSentences(note, input);
  const { text, subject, kind, action } =
    sentences.find((each) => each.action === idea.action) ?? sentences[0];
  return text === idea.text && subject === idea.subject
    ? idea
    : { ...idea, text, subject, kind, action };
}

function pickIdea(
  replaced: WeeklyIdea | undefined,
  passedNoteIds: string[],
  input: WeekInput,
): WeeklyIdea | undefined {
  const { notebook, notes, weekStart, random, newId } = input;
  const history = listHistory(input);
  const note = pickNote({ notes, personName: notebook.name, history, passedNoteIds, random });
  if (!note) return undefined;

  const shownIdeas = replaced ? [replaced, ...history] : history;
  const { text, subject, kind, action } = pickSentence(
    buildSentences(note, input),
    note.id,
    shownIdeas,
  );
  return {
    id: replaced?.id ?? newId(),
    notebookId: notebook.id,
    weekStart,
    sourceNoteId: note.id,
    text,
    subject,
    dismissed: replaced?.dismissed ?? false,
    done: false,
    doneOn: null,
    kind,
    action,
    passedNoteIds,
  };
}

/** Keeps `current`, every done idea, and the last use of each note, which the rotation needs. */
function replaceWeekIdea(current: WeeklyIdea | undefined, input: WeekInput): readonly WeeklyIdea[] {
  const usesByNoteId = groupByKey(listHistory(input), (idea) => idea.sourceNoteId);
  const lastUses = new Set(input.notes.map(({ id }) => usesByNoteId.get(id)?.[0]));
  const kept = input.ideas.filter(
    (idea) => idea.done || lastUses.has(idea) || idea.id === current?.id,
  );
  const ideas = current ? upsertRecord(kept, current) : kept;
  return hasSameItems(ideas, input.ideas) ? input.ideas : ideas;
}

/** Makes this week's idea consistent with the notes. Returns `input.ideas` if it already is. */
export function settleWeek(input: WeekInput): readonly WeeklyIdea[] {
  const current = findWeekIdea(input.ideas, input.weekStart);
  const reworded = current && rewordIdea(current, input);
  return replaceWeekIdea(reworded ?? pickIdea(current, current?.passedNoteIds ?? [], input), input);
}

/** Replaces this week's idea, and shows every usable note before it repeats one. */
export function pickAnotherIdea(input: WeekInput): readonly WeeklyIdea[] {
  const current = findWeekIdea(input.ideas, input.weekStart);
  if (!current || current.done) return input.ideas;
  const { sourceNoteId, passedNoteIds } = current;
  const passed = [...passedNoteIds.filter((id) => id !== sourceNoteId), sourceNoteId];
  return replaceWeekIdea(pickIdea(current, passed, input), input);
}
