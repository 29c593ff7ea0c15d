import { QUESTION_CATEGORY, type Category, type QuestionKey } from '../questions';
import { isHeading, isNonAnswer, statesSize } from './headings';
import { isEdible, isWork, type Topic } from './kinds';
import {
  getAffirmedTokens,
  LIKING_ROLES,
  NEGATIVE_ROLES,
  WARNING_ROLES,
  type ParsedNote,
} from './parse';
import type { Phrase } from './phrases';
import type { MeaningChoice } from './types';
import { hasTag } from './words/concepts';
import { getText, hasRole, includesRole, type Role, type Token } from './words/tokens';

export interface RuleInput extends ParsedNote {
  category: Category;
  /** The linked question, or the one that the title restates. */
  question: QuestionKey | null;
  /** The suggested subject. */
  phrase: Phrase | undefined;
}

interface Rule {
  name: string;
  meaning: MeaningChoice | null;
  matches: (input: RuleInput) => boolean;
}

const OBJECTION_ROLES: readonly Role[] = [
  ...NEGATIVE_ROLES,
  'doubt',
  'medical',
  'nonAnswer',
  'contrast',
  'person',
  'allowance',
  'size',
];
const OBJECT_TOPICS: readonly (Topic | undefined)[] = ['gift', 'goods', 'plant', 'book'];
/** Listed without a cue, these are as likely to be a fear, a dislike or a wish as a liking. */
const AMBIGUOUS_TOPICS: readonly (Topic | undefined)[] = [
  'phobia',
  'ingredient',
  'goods',
  undefined,
];
const MAX_UNKNOWN_WORD_COUNT = 2;
const MAX_PLAIN_WORD_COUNT = 9;

export const isWarningQuestion = (question: QuestionKey | null): boolean =>
  question === 'allergies' || question === 'disliked_food' || question === 'biggest_fear';

const isFactQuestion = (question: QuestionKey | null): boolean =>
  question !== null &&
  (question === 'sleep_time' || ['sizes', 'dates'].includes(QUESTION_CATEGORY[question]));

export const statesMedicalLimit = (tokens: readonly Token[]): boolean =>
  includesRole(tokens, ['medical']) && includesRole(tokens, ['negation', 'limit']);

const countUnknownWords = (tokens: readonly Token[]): number =>
  tokens.filter(({ role }) => role === 'unknown').length;

/** Whether any word speaks against a liking. The "no" of "iced latte, no sugar" does not. */
function hasObjection(
  { title, tokens, phrase, question }: RuleInput,
  ignored: readonly Token[] = [],
): boolean {
  const headIndex = phrase?.head && isEdible(phrase.topic) ? tokens.indexOf(phrase.head) : Infinity;
  return tokens.some((token, index) => {
    const isOrder = question === 'coffee_sweetness' || index > headIndex;
    const isOmission =
      token.role === 'negation' && isOrder && hasTag(tokens[index + 1], 'omissible');
    const isPartOfQuestion = question !== null && token.role === 'doubt' && title.includes(token);
    return (
      hasRole(token, OBJECTION_ROLES) &&
      !isOmission &&
      !isPartOfQuestion &&
      !ignored.includes(token)
    );
  });
}

const isAnsweredFavourite = ({ question, title, phrase }: RuleInput): boolean =>
  phrase !== undefined &&
  (question !== null ||
    (isHeading(title) && includesRole(title, ['favourite']) && includesRole(title, ['label'])));

/** Tobacco and the like, or alcohol as an answer to a bad mood. */
export const isVice = ({
  phrase,
  question,
  tokens,
}: Pick<RuleInput, 'phrase' | 'question' | 'tokens'>): boolean =>
  phrase?.topic === 'vice' ||
  (phrase?.topic === 'alcohol' && (question === 'stress_wish' || includesRole(tokens, ['mood'])));

export const isClothingSize = (parsed: ParsedNote): boolean =>
  statesSize(parsed) &&
  (includesRole(parsed.title, ['size']) || parsed.title.some((token) => hasTag(token, 'sized')));

/** The first rule that matches decides. A null meaning leaves the choice to the user. */
export const RULES = [
  {
    name: 'nothing-to-avoid',
    meaning: 'fact',
    matches: (input) =>
      isWarningQuestion(input.question) && isHeading(input.title) && isNonAnswer(input),
  },
  {
    name: 'warning-question',
    meaning: 'avoid',
    matches: ({ question }) => isWarningQuestion(question),
  },
  { name: 'fears-category', meaning: 'avoid', matches: ({ category }) => category === 'fears' },
  { name: 'fact-question', meaning: 'fact', matches: ({ question }) => isFactQuestion(question) },
  { name: 'sizes-category', meaning: 'fact', matches: ({ category }) => category === 'sizes' },
  {
    name: 'warning-title',
    meaning: 'avoid',
    matches: ({ title }) =>
      (includesRole(title, WARNING_ROLES) ||
        (title[0]?.role === 'negation' && includesRole(title, ['thing']))) &&
      !includesRole(title, [...LIKING_ROLES, 'when']),
  },
  { name: 'non-answer', meaning: null, matches: isNonAnswer },
  {
    name: 'wish-title',
    meaning: 'gift',
    matches: ({ title }) => isHeading(title) && includesRole(title, ['wish']),
  },
  {
    // A title can hold any cue, as in "Don't Stop Me Now", so only a remark about her counts.
    name: 'favourite-work',
    meaning: 'like',
    matches: (input) =>
      isAnsweredFavourite(input) &&
      isWork(input.phrase?.topic) &&
      !hasRole(input.value[0], ['dislike', 'allergy']) &&
      !input.value.some(({ key }) => key === 'she' || key === 'her') &&
      !hasObjection(input, input.phrase?.tokens),
  },
  { name: 'vice', meaning: null, matches: isVice },
  {
    name: 'favourite-answer',
    meaning: 'like',
    matches: (input) => isAnsweredFavourite(input) && !hasObjection(input),
  },
  {
    name: 'warning-cue',
    meaning: 'avoid',
    matches: ({ tokens }) =>
      (includesRole(tokens, WARNING_ROLES) || statesMedicalLimit(tokens)) &&
      !includesRole(tokens, [...LIKING_ROLES, 'wish', 'want']),
  },
  {
    name: 'wish-cue',
    meaning: 'gift',
    matches: ({ titleClauses, valueClauses, tokens, phrase }) => {
      const affirmed = [...titleClauses, ...valueClauses].flatMap(getAffirmedTokens);
      const wantsObject = includesRole(affirmed, ['want']) && OBJECT_TOPICS.includes(phrase?.topic);
      return (
        (wantsObject || (includesRole(affirmed, ['wish']) && !isEdible(phrase?.head?.topic))) &&
        !includesRole(tokens, [...WARNING_ROLES, 'self', 'mood'])
      );
    },
  },
  { name: 'clothing-size', meaning: 'fact', matches: isClothingSize },
  {
    name: 'long-story',
    meaning: null,
    matches: ({ tokens }) =>
      tokens.filter((token) => !hasRole(token, ['pause', 'stop'])).length > MAX_PLAIN_WORD_COUNT,
  },
  {
    name: 'liking-cue',
    meaning: 'like',
    matches: (input) =>
      includesRole(input.tokens, LIKING_ROLES) &&
      (input.phrase?.topic !== undefined || /^[A-Z]/.test(getText(input.phrase?.tokens ?? []))) &&
      countUnknownWords(input.tokens) <= MAX_UNKNOWN_WORD_COUNT &&
      !hasObjection(input),
  },
  {
    // With no cue, the note may only name and describe. A time or a remark can mean anything.
    name: 'listed-thing',
    meaning: 'like',
    matches: (input) =>
      input.phrase !== undefined &&
      includesRole(input.phrase.tokens, ['thing']) &&
      !AMBIGUOUS_TOPICS.includes(input.phrase.topic) &&
      !includesRole(input.tokens, ['unknown', 'self', 'bodyPart']) &&
      !includesRole(input.value, ['mood', 'time', 'when']) &&
      (isHeading(input.title) || !includesRole(input.value, ['filler'])) &&
      (isEdible(input.phrase.topic) || !includesRole(input.value, ['number'])) &&
      !hasObjection(input),
  },
] as const satisfies readonly Rule[];

/** `unclear` is the result when no rule matches. */
export type RuleName = (typeof RULES)[number]['name'] | 'unclear';
