import { findById, sortedBy } from '../lists';
import type { Note, WeeklyIdea } from '../records';
import type { Liking } from './kinds';
import { likingOf } from './reader/liking';
import type { Sentence } from './sentences';
import { verdictOn } from './verdict';

export interface PastIdea extends WeeklyIdea {
  weeksAgo: number;
}

export interface Draw {
  /** The other weeks' ideas, nearest first. */
  history: readonly PastIdea[];
  random: () => number;
}

interface Choice {
  note: Note;
  liking: Liking;
}

const RESTING_WEEKS = 4;
const CERTAIN_WEIGHT = 2;

/** A weighted shuffle, in which certain notes tend to come early. */
function shuffled(notes: readonly Note[], random: () => number): Note[] {
  const drawn = notes.map((note) => ({
    note,
    place: -Math.log(1 - random()) / (note.certainty === 'certain' ? CERTAIN_WEIGHT : 1),
  }));
  return sortedBy(drawn, ({ place }) => place).map(({ note }) => note);
}

/** A tier is drawn from only when those before it have nothing to offer. */
function tiersOf(
  notes: readonly Note[],
  passedNoteIds: readonly string[],
  { history, random }: Draw,
): Note[][] {
  const weeksSinceUse = (note: Note): number =>
    history.find((idea) => idea.sourceNoteId === note.id)?.weeksAgo ?? Infinity;
  const unseen = notes.filter(({ id }) => !passedNoteIds.includes(id));
  const rested = shuffled(
    unseen.filter((note) => weeksSinceUse(note) > RESTING_WEEKS),
    random,
  );
  const recent = unseen.filter((note) => weeksSinceUse(note) <= RESTING_WEEKS);
  const passed = passedNoteIds.flatMap((id) => findById(notes, id) ?? []);
  return [
    rested.filter((note) => note.certainty !== 'ask_again'),
    rested.filter((note) => note.certainty === 'ask_again'),
    ...[...sortedBy(recent, (note) => -weeksSinceUse(note)), ...passed].map((note) => [note]),
  ];
}

/** Reads notes only until one will do. Those that he passed over come last, oldest first. */
export function pickNote(
  notes: readonly Note[],
  passedNoteIds: readonly string[],
  draw: Draw,
): Choice | undefined {
  const lastKind = draw.history.find((idea) => idea.weeksAgo === 1)?.kind;
  for (const tier of tiersOf(notes, passedNoteIds, draw)) {
    let sameKind: Choice | undefined;
    for (const note of tier) {
      if (sameKind && likingOf(note)?.kind === lastKind) continue;
      const liking = verdictOn(note, notes);
      if ('reason' in liking) continue;
      if (liking.kind !== lastKind) return { note, liking };
      sameKind ??= { note, liking };
    }
    if (sameKind) return sameKind;
  }
  return undefined;
}

/** The action that has rested longest: first for this note, then for any note of its kind. */
export function pickSentence(
  sentences: readonly [Sentence, ...Sentence[]],
  note: Note,
  { history, random }: Draw,
): Sentence {
  const longestRested = (choices: readonly Sentence[], ideas: readonly PastIdea[]): Sentence[] => {
    const rest = ({ kind, action }: Sentence): number =>
      ideas.find((idea) => idea.kind === kind && idea.action === action)?.weeksAgo ?? Infinity;
    const longest = Math.max(...choices.map(rest));
    return choices.filter((sentence) => rest(sentence) === longest);
  };
  const ownHistory = history.filter((idea) => idea.sourceNoteId === note.id);
  const choices = longestRested(longestRested(sentences, ownHistory), history);
  return choices[Math.floor(random() * choices.length)] ?? sentences[0];
}
