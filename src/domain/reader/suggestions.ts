import { QUESTION_CATEGORY, type Category, type QuestionKey } from '../questions';
import { rankPhrases } from './candidates';
import { findTitleQuestion } from './headings';
import { isEdible, TOPIC_KINDS, type SubjectKind } from './kinds';
import { LIKING_ROLES, parseNote } from './parse';
import { isClothingSize } from './rules';
import type { ReadableNote } from './types';
import { hasTag } from './words/concepts';
import { includesRole } from './words/tokens';

const HABIT_KINDS: readonly SubjectKind[] = ['activity', 'gesture', 'rest'];

/** The question that the note seems to answer. The editor offers the link and never sets it. */
export function suggestQuestion(note: ReadableNote, personName: string): QuestionKey | null {
  const parsed = parseNote(note, personName);
  const { tokens } = parsed;
  const titleQuestion = findTitleQuestion(parsed);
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
  const [phrase] = rankPhrases({ ...note, category: 'small', questionKey: null }, personName);
  const topic = phrase?.topic ?? parsed.tokens.find((token) => token.topic)?.topic;
  if (!topic) return parsed.tokens.some((token) => hasTag(token, 'taste')) ? 'food' : null;
  if (topic === 'phobia') return includesRole(parsed.tokens, LIKING_ROLES) ? 'small' : 'fears';
  if (isEdible(topic)) return 'food';
  return HABIT_KINDS.includes(TOPIC_KINDS[topic]) ? 'habits' : 'small';
}
