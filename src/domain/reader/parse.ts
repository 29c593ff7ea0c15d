import { removeLinks } from '../text';
import { memoizeByRecord } from './memoize';
import type { ReadableNote } from './types';
import { getConcept } from './words/concepts';
import { FREE_FROM_GROUPS } from './words/conditions';
import { getText, hasRole, includesRole, tokenize, type Role, type Token } from './words/tokens';
import { getKey, joinKeys } from './words/units';

export const HEALTH_ROLES: readonly Role[] = ['allergy', 'condition', 'health'];
export const WARNING_ROLES: readonly Role[] = [
  ...HEALTH_ROLES,
  'limit',
  'dislike',
  'fear',
  'grief',
];
export const NEGATIVE_ROLES: readonly Role[] = [...WARNING_ROLES, 'negation'];
export const LIKING_ROLES: readonly Role[] = ['like', 'favourite'];
export const NOUN_ROLES: readonly Role[] = ['thing', 'label'];

export const STANCE_ROLES: readonly Role[] = [
  ...NEGATIVE_ROLES,
  'like',
  'want',
  'wish',
  'allowance',
];

export interface Clause {
  tokens: Token[];
  startsSentence: boolean;
}

export interface ParsedNote {
  title: Token[];
  value: Token[];
  /** The title's tokens followed by the value's. */
  tokens: Token[];
  titleClauses: Clause[];
  valueClauses: Clause[];
}

/** The number of tokens from `index` on that spell the name, or 0. */
function countNameTokens(tokens: readonly Token[], index: number, nameKey: string): number {
  for (let count = 1; index + count <= tokens.length; count++) {
    const key = joinKeys(tokens.slice(index, index + count));
    if (key === nameKey) return count;
    if (!nameKey.startsWith(key)) break;
  }
  return 0;
}

/** A name such as Rose or กุ้ง is also a thing, so it is the person only where a subject stands. */
function isPersonReference(name: readonly Token[], rest: readonly Token[]): boolean {
  if (!includesRole(name, [...NOUN_ROLES, ...NEGATIVE_ROLES, 'variety', 'quality'])) return true;
  if (name.length > 1 || /['’]s$/.test(getText(name))) return true;
  const hasObject = includesRole(rest, [...NOUN_ROLES, 'unknown', 'verb']);
  return hasRole(rest[0], hasObject ? STANCE_ROLES : ['like', 'want', 'wish']);
}

/** Before a noun, a diet describes the food and is no warning: "vegan brownies", "halal cart". */
function isDietModifier(token: Token, next: Token | undefined): boolean {
  const isDiet = token.role === 'condition' && getConcept(token) in FREE_FROM_GROUPS;
  return isDiet && hasRole(next, NOUN_ROLES) && !/\bonly\b/i.test(token.source);
}

/** Tokenises a field without its links, and reads the person's name as a pronoun. */
function tokenizeField(text: string, personName: string): Token[] {
  const tokens = tokenize(removeLinks(text).trim());
  const nameKey = getKey(personName);
  tokens.forEach((token, index) => {
    if (isDietModifier(token, tokens[index + 1])) tokens[index] = { ...token, role: 'quality' };
    const name = tokens.slice(index, index + countNameTokens(tokens, index, nameKey));
    if (name.length === 0 || !isPersonReference(name, tokens.slice(index + name.length))) return;
    name.forEach(({ key, start, end, source }, offset) => {
      tokens[index + offset] = { key, start, end, source, role: 'filler' };
    });
  });
  return tokens;
}

/** Splits at punctuation, at a contrast, and between the halves of "loves crab hates prawns". */
function splitClauses(tokens: readonly Token[]): Clause[] {
  let clause: Clause = { tokens: [], startsSentence: true };
  const clauses = [clause];
  tokens.forEach((token, index) => {
    const isSeparator = hasRole(token, ['pause', 'stop', 'contrast']);
    const isSecondStance =
      hasRole(token, STANCE_ROLES) &&
      hasRole(tokens[index + 1], [...NOUN_ROLES, 'variety']) &&
      includesRole(clause.tokens, STANCE_ROLES) &&
      includesRole(clause.tokens, NOUN_ROLES);
    if (isSeparator || isSecondStance) {
      clause = { tokens: [], startsSentence: hasRole(token, ['stop', 'contrast']) };
      clauses.push(clause);
    }
    if (!isSeparator) clause.tokens.push(token);
  });
  return clauses.filter((each) => each.tokens.length > 0);
}

export const parseNote = memoizeByRecord((note: ReadableNote, personName): ParsedNote => {
  const title = tokenizeField(note.title, personName);
  const value = tokenizeField(note.value, personName);
  return {
    title,
    value,
    tokens: [...title, ...value],
    titleClauses: splitClauses(title),
    valueClauses: splitClauses(value),
  };
});

/** The part of a clause that no negation or warning covers: "latte" in "latte no sugar". */
export function getAffirmedTokens({ tokens }: Clause): Token[] {
  const cueIndex = tokens.findIndex((token) => hasRole(token, NEGATIVE_ROLES));
  if (cueIndex < 0) return tokens;
  const hasObject = includesRole(tokens.slice(cueIndex), [...NOUN_ROLES, 'variety']);
  return hasObject || tokens[cueIndex]?.role === 'negation' ? tokens.slice(0, cueIndex) : [];
}
