import { daysBetween, type Day } from '../day';
import { findById, grouped, idsOf, sameItems, sortedBy } from '../lists';
import type { WeeklyIdea } from '../records';
import { pickNote, pickSentence } from './pick';
import { fill, sentencesFor, type IdeaContext } from './sentences';
import { verdictOn } from './verdict';

export interface WeekInput extends IdeaContext {
  /** This notebook's history. */
  ideas: readonly WeeklyIdea[];
  weekStart: Day;
  random: () => number;
  newId: () => string;
}

interface Weeks {
  current: WeeklyIdea | undefined;
  others: readonly WeeklyIdea[];
}

/** No sentence should return within this many weeks, and no rule looks back further. */
const REMEMBERED_WEEKS = 12;

const isClosed = (idea: WeeklyIdea): boolean => idea.done || idea.dismissed;

/** A later week counts like an earlier one, since the clock can move backwards. */
const weeksApart = (a: Day, b: Day): number => Math.abs(daysBetween(a, b)) / 7;

/** One idea for each week, without the history that no rule needs or whose note is gone. */
function weeksOf({ ideas, notes, weekStart }: WeekInput): Weeks {
  const noteIds = idsOf(notes);
  const weekly = [...grouped(ideas, (idea) => idea.weekStart).values()].flatMap(
    (rivals) => rivals.find(isClosed) ?? rivals.slice(0, 1),
  );
  return {
    current: weekly.find((idea) => idea.weekStart === weekStart),
    others: weekly.filter(
      (idea) =>
        idea.weekStart !== weekStart &&
        noteIds.has(idea.sourceNoteId) &&
        weeksApart(idea.weekStart, weekStart) <= REMEMBERED_WEEKS,
    ),
  };
}

/** The same idea in today's words, if its note still gives one. */
function reworded(idea: WeeklyIdea, input: WeekInput): WeeklyIdea | undefined {
  const note = findById(input.notes, idea.sourceNoteId);
  const verdict = note && verdictOn(note, input.notes);
  if (verdict && !('reason' in verdict)) {
    const sentences = sentencesFor(verdict, input);
    const sentence = sentences.find(({ action }) => action === idea.action) ?? sentences[0];
    return sentence.text === idea.text ? idea : { ...idea, ...sentence };
  }
  if (!isClosed(idea)) return undefined;
  // A new pick would reopen the week, or tick off something that he never did.
  const text = fill(input.wording.withoutNote, [], input);
  return text === idea.text ? idea : { ...idea, text };
}

function picked(
  { current, others }: Weeks,
  passedNoteIds: string[],
  input: WeekInput,
): WeeklyIdea | undefined {
  const { notebook, notes, weekStart, random, newId } = input;
  const past = others.map((idea) => ({ ...idea, weeksAgo: weeksApart(idea.weekStart, weekStart) }));
  const draw = { history: sortedBy(past, (idea) => idea.weeksAgo), random };
  const choice = pickNote(notes, passedNoteIds, draw);
  if (!choice) return undefined;

  const sentences = sentencesFor(choice.liking, input);
  const sentence =
    choice.note.id === current?.sourceNoteId
      ? (sentences.find(({ action }) => action > current.action) ?? sentences[0])
      : pickSentence(sentences, choice.note, draw);
  return {
    id: current?.id ?? newId(),
    notebookId: notebook.id,
    weekStart,
    sourceNoteId: choice.note.id,
    ...sentence,
    passedNoteIds,
    dismissed: false,
    done: false,
  };
}

function listed({ current, others }: Weeks, before: readonly WeeklyIdea[]): readonly WeeklyIdea[] {
  const byWeek = (ideas: readonly WeeklyIdea[]): WeeklyIdea[] =>
    sortedBy(ideas, (idea) => idea.weekStart);
  const after = byWeek(current ? [...others, current] : others);
  return sameItems(after, byWeek(before)) ? before : after;
}

/** Brings a notebook's ideas in step with its notes. Returns the same array if they already are. */
export function settleWeek(input: WeekInput): readonly WeeklyIdea[] {
  const weeks = weeksOf(input);
  const kept = weeks.current && reworded(weeks.current, input);
  const current = kept ?? picked(weeks, weeks.current?.passedNoteIds ?? [], input);
  return listed({ ...weeks, current }, input.ideas);
}

/** Replaces this week's idea, going round every usable note before any comes back. */
export function anotherIdea(input: WeekInput): readonly WeeklyIdea[] {
  const weeks = weeksOf(input);
  const shown = weeks.current;
  const passed = shown
    ? [...shown.passedNoteIds.filter((id) => id !== shown.sourceNoteId), shown.sourceNoteId]
    : [];
  return listed({ ...weeks, current: picked(weeks, passed, input) }, input.ideas);
}
