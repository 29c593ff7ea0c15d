import { QUESTION_CATEGORY, type Category, type QuestionKey } from '../questions';
import { findConditionTerms } from './conflicts/terms';
import { isEdible, TOPIC_KINDS, type SubjectKind } from './kinds';
import { findTitleQuestion, statesSize } from './parsing/headings';
import { parseNote, type ParsedNote } from './parsing/parse';
import { rankPhrases } from './subjects/candidates';
import type { ReadableNote } from './types';
import { hasTag } from './words/concepts';
import { findWord } from './words/lexicon';
import { HEALTH_ROLES, includesRole, LIKING_ROLES } from './words/roles';

const HABIT_KINDS: readonly SubjectKind[] = ['activity', 'gesture', 'rest'];

const isClothingSize = ({ title, tokens }: ParsedNote): boolean =>
  statesSize(tokens) && title.some((token) => token.role === 'size' || hasTag(token, 'sized'));

/** The question that the note seems to answer. The editor offers the link and never sets it. */
export function suggestQuestion(note: ReadableNote, personName: string): QuestionKey | null {
  const { title, tokens } = parseNote(note, personName);
  const titleQuestion = findTitleQuestion(title, tokens);
  if (titleQuestion) return titleQuestion;
  if (includesRole(tokens, ['allergy'])) return 'allergies';
  if (includesRole(tokens, LIKING_ROLES)) return null;
  if (includesRole(tokens, ['fear'])) return 'biggest_fear';
  const isAboutFood = isEdible(tokens.find(({ topic }) => topic)?.topic);
  return isAboutFood && includesRole(tokens, ['dislike']) ? 'disliked_food' : null;
}

/** The category that the text plainly belongs to. Ignores `note.category`. */
export function suggestCategory(note: ReadableNote, personName: string): Category | null {
  const parsed = parseNote(note, personName);
  const question = suggestQuestion(note, personName);
  if (question) return QUESTION_CATEGORY[question];
  if (isClothingSize(parsed)) return 'sizes';
  const ruledOutGroups = includesRole(parsed.title, HEALTH_ROLES)
    ? findConditionTerms(parsed).flat()
    : [];
  if (ruledOutGroups.length > 0)
    return ruledOutGroups.some((group) => isEdible(findWord(group)?.topic)) ? 'food' : 'habits';
  const [phrase] = rankPhrases({ ...note, category: 'small', questionKey: null }, personName);
  const topic = phrase?.topic ?? parsed.tokens.find((token) => token.topic)?.topic;
  if (!topic) return parsed.tokens.some((token) => hasTag(token, 'taste')) ? 'food' : null;
  if (topic === 'phobia') return includesRole(parsed.tokens, LIKING_ROLES) ? 'small' : 'fears';
  if (isEdible(topic)) return 'food';
  return HABIT_KINDS.includes(TOPIC_KINDS[topic]) ? 'habits' : 'small';
}
