import { sortedBy } from './lists';
import { isDateQuestion, QUESTION_KEYS, type QuestionKey } from './questions';
import { CERTAINTIES, type Certainty, type ImportantDate, type Note } from './records';

export interface Answer {
  key: QuestionKey;
  /** Null while unanswered. */
  certainty: Certainty | null;
  notes: Note[];
  date?: ImportantDate;
}

const WEIGHTS: Record<Certainty, number> = { certain: 1, observed: 0.5, ask_again: 0 };

/** The questions whose answers give a weekly idea, likeliest to be known first. */
const IDEA_QUESTIONS: readonly QuestionKey[] = [
  'favourite_food',
  'favourite_flower',
  'mood_booster',
  'favourite_song',
  'dream_trip',
];

/** The surest first, which is the one that counts. */
export function notesAnswering(key: QuestionKey, notes: readonly Note[]): Note[] {
  const linked = notes.filter((note) => note.questionKey === key);
  return sortedBy(linked, (note) => CERTAINTIES.indexOf(note.certainty));
}

export function answerTo(
  key: QuestionKey,
  notes: readonly Note[],
  dates: readonly ImportantDate[],
): Answer {
  if (isDateQuestion(key)) {
    const date = dates.find((each) => each.kind === key);
    return { key, date, notes: [], certainty: date ? 'certain' : null };
  }
  const linked = notesAnswering(key, notes);
  return { key, notes: linked, certainty: linked[0]?.certainty ?? null };
}

export function answersOf(notes: readonly Note[], dates: readonly ImportantDate[]): Answer[] {
  return QUESTION_KEYS.map((key) => answerTo(key, notes, dates));
}

const weightOf = ({ certainty }: Answer): number => (certainty ? WEIGHTS[certainty] : 0);
const percent = (weight: number): number => Math.round((100 * weight) / QUESTION_KEYS.length);

/** Unanswered, or marked to ask again. */
export const isOpen = (answer: Answer): boolean => weightOf(answer) === 0;

export function knowScore(answers: readonly Answer[]): number {
  return percent(answers.reduce((sum, answer) => sum + weightOf(answer), 0));
}

export function scoreIfConfirmed(answers: readonly Answer[]): number {
  return percent(answers.filter((answer) => !isOpen(answer)).length);
}

/** The first unanswered question after `current`, going round to the top. */
export function nextUnanswered(
  answers: readonly Answer[],
  current: QuestionKey,
): QuestionKey | undefined {
  const index = QUESTION_KEYS.indexOf(current);
  const others = [...answers.slice(index + 1), ...answers.slice(0, index)];
  return others.find((answer) => answer.certainty === null)?.key;
}

export function unansweredIdeaQuestion(answers: readonly Answer[]): QuestionKey | undefined {
  return IDEA_QUESTIONS.find((key) =>
    answers.some((answer) => answer.key === key && answer.certainty === null),
  );
}
