import { QUESTION_CATEGORY, type QuestionKey } from '../../questions';
import { findQuestionByTitle } from '../words/questionTitles';
import { CUE_ROLES, hasRole, includesRole } from '../words/roles';
import type { Role, Token } from '../words/tokens';
import { joinKeys } from '../words/units';

const HEADING_ROLES: readonly Role[] = [...CUE_ROLES, 'label', 'heading', 'mood', 'when', 'time'];
const NAMING_ROLES: Role[] = [
  'thing',
  'unknown',
  'verb',
  'favourVerb',
  'self',
  'variety',
  'person',
];

export const statesSize = (tokens: readonly Token[]): boolean =>
  includesRole(tokens, ['size', 'number']) && !includesRole(tokens, ['like', 'want', 'wish']);

/** The question that the whole title restates. "Ring" does so only beside a size. */
export function findTitleQuestion(title: Token[], noteTokens: Token[]): QuestionKey | null {
  const words = title.filter((token) => !hasRole(token, ['number', 'pause', 'stop', 'symbol']));
  const question = findQuestionByTitle(joinKeys(words).replace(/^(?:her|his) /, ''));
  if (!question) return null;
  return QUESTION_CATEGORY[question] !== 'sizes' || statesSize(noteTokens) ? question : null;
}

/** Whether the words announce a subject without naming one: "Favourite drink", "after work". */
export function isHeading(tokens: readonly Token[]): boolean {
  const [first, second] = tokens;
  if (first?.role === 'when') return !includesRole(tokens, ['self', 'like', 'want']);
  // A label with a relative clause, or a sentence that the value ends: "book she adores", "hunts for".
  const isRelative = first?.role === 'label' && (second?.role === 'filler' || second?.key === 'ที่');
  if (isRelative || tokens.at(-1)?.role === 'preposition') return !includesRole(tokens, ['thing']);
  return !includesRole(tokens, NAMING_ROLES) && includesRole(tokens, HEADING_ROLES);
}

/** Whether the value puts the question off: "dunno", "none", "?". */
export function isNonAnswer(value: readonly Token[]): boolean {
  if (value.length === 0 || includesRole(value, ['thing'])) return false;
  const isOnlyPunctuation = value.every(({ key }) => /^[-–—?.]$/.test(key));
  const isBareNegation = value.length === 1 && includesRole(value, ['negation', 'allowance']);
  return isOnlyPunctuation || isBareNegation || includesRole(value, ['nonAnswer']);
}
