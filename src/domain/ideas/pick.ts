import { sortedBy } from '../lists';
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

const RESTING_WEEKS = 4;
const CERTAIN_WEIGHT = 2;
const SAME_KIND_WEIGHT = 0.2;

/** A weighted shuffle: the heavier a note, the likelier it is to come early. */
function shuffled(notes: readonly Note[], { history, random }: Draw): Note[] {
  const lastKind = history.find((idea) => idea.weeksAgo === 1)?.kind;
  const drawn = notes.map((note) => {
    const certainty = note.certainty === 'certain' ? CERTAIN_WEIGHT : 1;
    const variety = likingOf(note)?.kind === lastKind ? SAME_KIND_WEIGHT : 1;
    return { note, place: -Math.log(1 - random()) / (certainty * variety) };
  });
  return sortedBy(drawn, ({ place }) => place).map(({ note }) => note);
}

function inOrderOfPreference(notes: readonly Note[], draw: Draw): Note[] {
  const weeksSinceUse = (note: Note): number =>
    draw.history.find((idea) => idea.sourceNoteId === note.id)?.weeksAgo ?? Infinity;
  const rested = notes.filter((note) => weeksSinceUse(note) > RESTING_WEEKS);
  const recent = notes.filter((note) => weeksSinceUse(note) <= RESTING_WEEKS);
  return [
    ...sortedBy(shuffled(rested, draw), (note) => Number(note.certainty === 'ask_again')),
    ...sortedBy(recent, (note) => -weeksSinceUse(note)),
  ];
}

/** Notes that he passed over come last, in the order in which he saw them. */
export function pickNote(
  notes: readonly Note[],
  passedNoteIds: readonly string[],
  draw: Draw,
): { note: Note; liking: Liking } | undefined {
  const preferred = inOrderOfPreference(notes.filter(likingOf), draw);
  // Warnings are checked last, so usually for one note only.
  for (const note of sortedBy(preferred, ({ id }) => passedNoteIds.indexOf(id))) {
    const verdict = verdictOn(note, notes);
    if (!('reason' in verdict)) return { note, liking: verdict };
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
