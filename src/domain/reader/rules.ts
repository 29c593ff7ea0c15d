import { QUESTION_CATEGORY, type Category, type QuestionKey } from '../questions';
import { hasTopic, isEdible, isWork, type Topic } from './kinds';
import { isHeading, isNonAnswer } from './parsing/headings';
import { getAffirmedTokens, type ParsedNote } from './parsing/parse';
import { type Phrase } from './subjects/phrases';
import type { MeaningChoice } from './types';
import { hasTag } from './words/concepts';
import {
  hasRole,
  includesRole,
  LIKING_ROLES,
  NOUN_ROLES,
  POSITIVE_ROLES,
  WARNING_ROLES,
} from './words/roles';
import { getText, type Role, type Token } from './words/tokens';

interface RuleInput extends ParsedNote {
  category: Category;
  /** The suggested subject. */
  phrase: Phrase | undefined;
}

interface Rule {
  name: string;
  meaning: MeaningChoice | null;
  matches: (input: RuleInput) => boolean;
}

const DOUBT_ROLES: Role[] = ['doubt', 'medical', 'nonAnswer', 'contrast', 'person', 'allowance'];
const OBJECTION_ROLES: Role[] = [...WARNING_ROLES, ...DOUBT_ROLES, 'negation', 'size'];
/** These alone name no subject: "likes breakfast: early". */
const NON_SUBJECT_ROLES: Role[] = ['quality', 'number', 'time', 'plain'];
/** With no cue, these are as likely to be a fear, a dislike or a wish as a liking. */
const AMBIGUOUS_TOPICS: Topic[] = ['phobia', 'ingredient', 'food', 'goods'];
const MAX_UNKNOWN_WORD_COUNT = 2;
const MAX_PLAIN_WORD_COUNT = 9;

export const isWarningQuestion = (question: QuestionKey | null): boolean =>
  question === 'allergies' || question === 'disliked_food' || question === 'biggest_fear';

export const statesMedicalLimit = (tokens: readonly Token[]): boolean =>
  includesRole(tokens, ['medical']) && includesRole(tokens, ['negation', 'limit']);

/** The words that speak against a liking. The "no" of "iced latte, no sugar" does not. */
function findObjections({ title, tokens, phrase, question }: RuleInput): Token[] {
  const headIndex = phrase?.head && isEdible(phrase.topic) ? tokens.indexOf(phrase.head) : Infinity;
  return tokens.filter((token, index) => {
    const isOrder = question === 'coffee_sweetness' || index > headIndex;
    if (token.role === 'negation') return !(isOrder && hasTag(tokens[index + 1], 'omissible'));
    if (token.role === 'doubt') return !(question && title.includes(token));
    return hasRole(token, OBJECTION_ROLES);
  });
}

const isUnopposed = (input: RuleInput): boolean => findObjections(input).length === 0;

const hasNothingToAvoid = ({ question, title, value }: RuleInput): boolean =>
  isWarningQuestion(question) && isHeading(title) && isNonAnswer(value);

const answersFactQuestion = ({ question }: RuleInput): boolean =>
  question !== null &&
  (question === 'sleep_time' || ['sizes', 'dates'].includes(QUESTION_CATEGORY[question]));

/** A condition that only describes a noun is no warning: "antenatal class". */
const hasWarningTitle = ({ title }: RuleInput): boolean =>
  (includesRole(title, WARNING_ROLES) ||
    (title[0]?.role === 'negation' && includesRole(title, ['thing']))) &&
  !(title[0]?.role === 'condition' && hasRole(title[1], ['label', 'plain'])) &&
  !includesRole(title, [...LIKING_ROLES, 'when', 'person']);

/** "Favourite drink" or "book she adores", but not the sentence "likes breakfast". */
const isFavouriteHeading = (title: readonly Token[]): boolean =>
  isHeading(title) &&
  includesRole(title, ['label']) &&
  includesRole(title, title[0]?.role === 'label' ? LIKING_ROLES : ['favourite']);

const answersFavourite = ({ question, title, phrase }: RuleInput): boolean =>
  phrase !== undefined && (question !== null || isFavouriteHeading(title));

/** A work's title can hold any cue, as in "Don't Stop Me Now", so only a remark about her counts. */
const isFavouriteWork = (input: RuleInput): boolean =>
  answersFavourite(input) &&
  isWork(input.phrase?.topic) &&
  !hasRole(input.value[0], ['dislike']) &&
  !input.value.some(({ key }) => key === 'she' || key === 'her') &&
  findObjections(input).every((token) => input.phrase?.tokens.includes(token));

const isFavourite = (input: RuleInput): boolean => answersFavourite(input) && isUnopposed(input);

const statesAllergy = ({ tokens }: RuleInput): boolean =>
  includesRole(tokens, ['allergy']) && !includesRole(tokens, [...POSITIVE_ROLES, 'person']);

/** An unlisted word can be a brand, while common words alone name no present: "needs a new job". */
function canBeBought({ title, tokens, phrase }: RuleInput): boolean {
  const isWishTitle = includesRole(title, ['wish']);
  if (isWishTitle && isHeading(title) && tokens.length > title.length) return true;
  const namesSomething = tokens.some(
    ({ role, topic }) => topic ?? ['thing', 'unknown'].includes(role),
  );
  return namesSomething && (isWishTitle || !isEdible(phrase?.topic));
}

function statesWish(input: RuleInput): boolean {
  const { titleClauses, valueClauses, tokens, phrase } = input;
  const affirmed = [...titleClauses, ...valueClauses].flatMap(getAffirmedTokens);
  const isObject = hasTopic(phrase, ['gift', 'goods', 'plant', 'book']);
  return (
    includesRole(affirmed, isObject ? ['wish', 'want'] : ['wish']) &&
    canBeBought(input) &&
    !includesRole(tokens, [...WARNING_ROLES, 'self', 'mood'])
  );
}

/** The title can name another person or a pet, as in "Tom: loves pizza". */
function mayDescribeOtherPerson({ title, value, phrase }: RuleInput): boolean {
  const [cue, object] = value.filter(({ role }) => role !== 'lightVerb');
  const isFromTitle = phrase?.tokens.some((token) => title.includes(token)) ?? false;
  return isFromTitle && cue?.role === 'like' && object?.role === 'thing';
}

const isLongStory = ({ tokens }: RuleInput): boolean =>
  tokens.filter((token) => !hasRole(token, ['pause', 'stop'])).length > MAX_PLAIN_WORD_COUNT;

const hasFewUnknownWords = (tokens: readonly Token[]): boolean =>
  tokens.filter(({ role }) => role === 'unknown').length <= MAX_UNKNOWN_WORD_COUNT;

/** A complaint beside a costly object is often the reason for a gift: "new pillow: neck pain". */
const statesWarning = ({ tokens, phrase }: RuleInput): boolean =>
  (includesRole(tokens, WARNING_ROLES) || statesMedicalLimit(tokens)) &&
  !includesRole(tokens, [...POSITIVE_ROLES, 'person']) &&
  hasFewUnknownWords(tokens) &&
  phrase?.topic !== 'goods';

/** An unlisted subject must be a name with no other thing beside it: "loves Phoebe Bridgers". */
function statesLiking(input: RuleInput): boolean {
  const { tokens, phrase } = input;
  const isName = /^[A-Z]/.test(getText(phrase?.tokens ?? []));
  if (!phrase?.topic && (!isName || includesRole(tokens, ['thing', 'label']))) return false;
  if (phrase?.tokens.every((token) => hasRole(token, NON_SUBJECT_ROLES))) return false;
  return includesRole(tokens, LIKING_ROLES) && hasFewUnknownWords(tokens) && isUnopposed(input);
}

/** With no cue, the note may only name and describe. A time or a remark can mean anything. */
function isListedThing(input: RuleInput): boolean {
  const { title, value, tokens, phrase } = input;
  if (!phrase?.topic || !includesRole(phrase.tokens, ['thing'])) return false;
  const head = phrase.head ?? phrase.tokens.find(({ role }) => role === 'thing');
  if (hasTopic(head, AMBIGUOUS_TOPICS) || hasTag(head, 'divisive')) return false;
  const hasRemark =
    includesRole(title, ['when']) ||
    title.at(-1)?.role === 'time' ||
    includesRole(value, ['filler']);
  return (
    !includesRole(tokens, ['unknown', 'self', 'bodyPart']) &&
    !includesRole(value, ['mood', 'time', 'when']) &&
    (isHeading(title) || !hasRemark) &&
    (value.length === 0 || includesRole(value, [...NOUN_ROLES, 'quality', 'number'])) &&
    (isEdible(phrase.topic) || !includesRole(value, ['number'])) &&
    isUnopposed(input)
  );
}

/** The first rule that matches decides. A null meaning leaves the choice to the user. */
export const RULES = [
  { name: 'nothing-to-avoid', meaning: 'fact', matches: hasNothingToAvoid },
  {
    name: 'warning-question',
    meaning: 'avoid',
    matches: ({ question }) => isWarningQuestion(question),
  },
  { name: 'fears-category', meaning: 'avoid', matches: ({ category }) => category === 'fears' },
  { name: 'fact-question', meaning: 'fact', matches: answersFactQuestion },
  { name: 'sizes-category', meaning: 'fact', matches: ({ category }) => category === 'sizes' },
  { name: 'warning-title', meaning: 'avoid', matches: hasWarningTitle },
  { name: 'non-answer', meaning: null, matches: ({ value }) => isNonAnswer(value) },
  { name: 'vice', meaning: null, matches: ({ phrase }) => phrase?.topic === 'vice' },
  { name: 'favourite-work', meaning: 'like', matches: isFavouriteWork },
  { name: 'favourite-answer', meaning: 'like', matches: isFavourite },
  { name: 'allergy-cue', meaning: 'avoid', matches: statesAllergy },
  { name: 'wish-cue', meaning: 'gift', matches: statesWish },
  { name: 'long-story', meaning: null, matches: isLongStory },
  { name: 'warning-cue', meaning: 'avoid', matches: statesWarning },
  { name: 'someone-else', meaning: null, matches: mayDescribeOtherPerson },
  { name: 'liking-cue', meaning: 'like', matches: statesLiking },
  { name: 'listed-thing', meaning: 'like', matches: isListedThing },
] as const satisfies readonly Rule[];
