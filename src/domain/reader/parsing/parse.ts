import type { QuestionKey } from '../../questions';
import { removeLinks } from '../../text';
import { memoizeByRecord } from '../memoize';
import type { ReadableNote } from '../types';
import { getConcept } from '../words/concepts';
import { FREE_FROM_GROUPS } from '../words/conditions';
import {
  CUE_ROLES,
  hasRole,
  includesRole,
  NEGATIVE_ROLES,
  NOUN_ROLES,
  splitAtRoles,
  takeUntil,
} from '../words/roles';
import { tokenize, type Token } from '../words/tokens';
import { findTitleQuestion } from './headings';

export interface ParsedNote {
  title: Token[];
  value: Token[];
  /** The title's tokens followed by the value's. */
  tokens: Token[];
  titleClauses: Token[][];
  valueClauses: Token[][];
  /** The linked question, or the one that the title restates. */
  question: QuestionKey | null;
}

/** A name such as Rose or กุ้ง is also a thing, so it is the person only before a predicate. */
function isPredicate([first, ...rest]: readonly Token[]): boolean {
  if (hasRole(first, ['like', 'want', 'wish'])) return true;
  const hasObject = includesRole(rest, [...NOUN_ROLES, 'unknown', 'verb']);
  return hasObject && hasRole(first, [...CUE_ROLES, 'filler', 'particle', 'favourVerb']);
}

function removeLeadingName(text: string, personName: string): string {
  if (!text.toLowerCase().startsWith(personName.toLowerCase())) return text;
  const rest = text.slice(personName.length);
  if (/^['’]s /.test(rest)) return rest.slice(3);
  return !/^[a-z]/i.test(rest) && isPredicate(tokenize(rest)) ? rest.trim() : text;
}

function tokenizeField(text: string, personName: string): Token[] {
  const tokens = tokenize(removeLeadingName(removeLinks(text).trim(), personName));
  return tokens.map((token, index): Token => {
    const isName = token.word?.spelling === personName && !hasRole(tokens[index - 1], CUE_ROLES);
    const isPerson = isName && isPredicate(tokens.slice(index + 1));
    if (isPerson) return { ...token, role: 'filler', topic: undefined };
    // Before a noun, a diet describes the food and is no warning: "vegan brownies".
    const isDiet = token.role === 'condition' && getConcept(token) in FREE_FROM_GROUPS;
    const isModifier = isDiet && hasRole(tokens[index + 1], NOUN_ROLES) && !/\bonly\b/i.test(text);
    return isModifier ? { ...token, role: 'quality' } : token;
  });
}

/** Whether the token starts the second half of "loves crab hates prawns". */
const isSecondCue = (token: Token, index: number, clause: readonly Token[]): boolean =>
  hasRole(token, CUE_ROLES) &&
  hasRole(clause[index + 1], NOUN_ROLES) &&
  [CUE_ROLES, NOUN_ROLES].every((roles) => includesRole(clause.slice(0, index), roles));

export function splitClauses(tokens: readonly Token[]): Token[][] {
  return splitAtRoles(tokens, ['pause', 'stop', 'contrast']).flatMap((clause) => {
    const index = clause.findIndex(isSecondCue);
    return index < 0 ? [clause] : [clause.slice(0, index), ...splitClauses(clause.slice(index))];
  });
}

export const parseNote = memoizeByRecord((note: ReadableNote, personName): ParsedNote => {
  const title = tokenizeField(note.title, personName);
  const value = tokenizeField(note.value, personName);
  const tokens = title.concat(value);
  const [titleClauses, valueClauses] = [splitClauses(title), splitClauses(value)];
  const question = note.questionKey ?? findTitleQuestion(title, tokens);
  return { title, value, tokens, titleClauses, valueClauses, question };
});

/** The part of a clause that no negation or warning covers: "latte" in "latte no sugar". */
export function getAffirmedTokens(clause: readonly Token[]): Token[] {
  const start = takeUntil(clause, NEGATIVE_ROLES);
  const [cue, ...object] = clause.slice(start.length);
  return !cue || cue.role === 'negation' || includesRole(object, NOUN_ROLES) ? start : [];
}
