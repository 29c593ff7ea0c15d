import { QUESTION_CATEGORY, type QuestionKey } from '../questions';
import type { Topic } from './kinds';
import { LIKING_ROLES, NEGATIVE_ROLES, type ParsedNote } from './parse';
import type { ReadableNote } from './types';
import { expandList } from './words/lists';
import { QUESTION_TITLES } from './words/questionTitles';
import { hasRole, includesRole, type Role, type Token } from './words/tokens';
import { getKey, isThai, joinKeys } from './words/units';

const QUESTION_TOPICS: Partial<Record<QuestionKey, Topic>> = {
  favourite_food: 'food',
  coffee_sweetness: 'coffeeOrder',
  favourite_flower: 'flower',
  favourite_song: 'music',
  dream_trip: 'trip',
  stress_wish: 'comfort',
  mood_booster: 'comfort',
};

const HEADING_ROLES: readonly Role[] = [
  ...LIKING_ROLES,
  ...NEGATIVE_ROLES,
  'label',
  'heading',
  'want',
  'wish',
  'mood',
  'when',
  'time',
];
const NAMING_ROLES: readonly Role[] = [
  'thing',
  'unknown',
  'verb',
  'favourVerb',
  'self',
  'variety',
  'person',
];

let questionsByTitle: Map<string, QuestionKey> | undefined;

export const statesSize = ({ tokens }: ParsedNote): boolean =>
  includesRole(tokens, ['size', 'number']) && !includesRole(tokens, ['like', 'want', 'wish']);

/** The question that the whole title restates. "Ring" does so only beside a size. */
export function findTitleQuestion(parsed: ParsedNote): QuestionKey | null {
  questionsByTitle ??= new Map(
    Object.entries(QUESTION_TITLES).flatMap(([question, list]) =>
      expandList(list).map((title) => [getKey(title), question as QuestionKey] as const),
    ),
  );
  const words = parsed.title.filter(
    (token) => !hasRole(token, ['number', 'pause', 'stop', 'symbol']),
  );
  const withoutOwner = hasRole(words[0], ['filler', 'article']) ? words.slice(1) : words;
  const question =
    questionsByTitle.get(joinKeys(words)) ?? questionsByTitle.get(joinKeys(withoutOwner));
  if (!question) return null;
  return QUESTION_CATEGORY[question] !== 'sizes' || statesSize(parsed) ? question : null;
}

export const getQuestion = (note: ReadableNote, parsed: ParsedNote): QuestionKey | null =>
  note.questionKey ?? findTitleQuestion(parsed);

/** Whether the words announce a subject without naming one: "Favourite drink", "after work". */
export function isHeading(tokens: readonly Token[]): boolean {
  const [first, second] = tokens;
  if (first?.role === 'when' && !includesRole(tokens, ['self', 'like', 'want'])) return true;
  // A label with a relative clause: "band she worships", ละครที่ติด.
  if (first?.role === 'label' && (second?.role === 'filler' || second?.key === 'ที่')) {
    return !includesRole(tokens, ['thing']);
  }
  // A question, or the start of a sentence that the value ends: "hunts for".
  const isLeadIn =
    tokens.at(-1)?.role === 'preposition' || (tokens.at(-1)?.key === '?' && tokens.length > 3);
  if (isLeadIn && !isThai(first?.key ?? '')) return true;
  return !includesRole(tokens, NAMING_ROLES) && includesRole(tokens, HEADING_ROLES);
}

export const hasHeadingTitle = (parsed: ParsedNote): boolean =>
  isHeading(parsed.title) || findTitleQuestion(parsed) !== null;

/** The topic that the question or the title's label announces for the value. */
export function getAnnouncedTopic(
  title: readonly Token[],
  question: QuestionKey | null,
): Topic | undefined {
  const label = isHeading(title) ? title.findLast((token) => token.role === 'label') : undefined;
  return (question ? QUESTION_TOPICS[question] : undefined) ?? label?.topic;
}

/** Whether the value puts the question off: "dunno", "none", "?". */
export function isNonAnswer({ value }: ParsedNote): boolean {
  if (includesRole(value, ['thing'])) return false;
  const isOnlyPunctuation = value.length > 0 && value.every(({ key }) => /^[-–—?.]$/.test(key));
  const isBareNegation = value.length === 1 && includesRole(value, ['negation', 'allowance']);
  return isOnlyPunctuation || isBareNegation || includesRole(value, ['nonAnswer']);
}
