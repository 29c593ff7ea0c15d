import { sortByKey } from './lists';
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
export function findLinkedNotes(key: QuestionKey, notes: readonly Note[]): Note[] {
  const linked = notes.filter((note) => note.questionKey === key);
  return sortByKey(linked, (note) => CERTAINTIES.indexOf(note.certainty));
}

export function getAnswer(
  key: QuestionKey,
  notes: readonly Note[],
  dates: readonly ImportantDate[],
): Answer {
  if (isDateQuestion(key)) {
    const date = dates.find((each) => each.kind === key);
    return { key, date, notes: [], certainty: date ? 'certain' : null };
  }
  const linked = findLinkedNotes(key, notes);
  return { key, notes: linked, certainty: linked[0]?.certainty ?? null };
}

export function listAnswers(notes: readonly Note[], dates: readonly ImportantDate[]): Answer[] {
  return QUESTION_KEYS.map((key) => getAnswer(key, notes, dates));
}

const getWeight = ({ certainty }: Answer): number => (certainty ? WEIGHTS[certainty] : 0);
const computePercent = (weight: number): number =>
  Math.round((100 * weight) / QUESTION_KEYS.length);

/** Unanswered, or marked to ask again. */
export const isOpen = (answer: Answer): boolean => getWeight(answer) === 0;

export function computeScore(answers: readonly Answer[]): number {
  return computePercent(answers.reduce((sum, answer) => sum + getWeight(answer), 0));
}

export function computeConfirmedScore(answers: readonly Answer[]): number {
  return computePercent(answers.filter((answer) => !isOpen(answer)).length);
}

/** The first unanswered question after `current`, going round to the top. */
export function findNextUnanswered(
  answers: readonly Answer[],
  current: QuestionKey,
): QuestionKey | undefined {
  const index = QUESTION_KEYS.indexOf(current);
  const others = [...answers.slice(index + 1), ...answers.slice(0, index)];
  return others.find((answer) => answer.certainty === null)?.key;
}

export function findUnansweredIdeaQuestion(answers: readonly Answer[]): QuestionKey | undefined {
  return IDEA_QUESTIONS.find((key) =>
    answers.some((answer) => answer.key === key && answer.certainty === null),
  );
}
