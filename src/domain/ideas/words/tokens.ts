import type { ThingKind } from '../kinds';
import { mistypedWord, roleByInflection } from './guesses';
import { roleByStem, shelfFor, type ListedRole, type Word } from './lexicon';
import { isThai, isWordy, keyOfUnits, unitsOf, type Unit } from './units';

/** A `pause` may continue a list or an order, while a `stop` ends it. */
export type Role = ListedRole | 'unknown' | 'number' | 'pause' | 'stop' | 'work' | 'omission';

export interface Token extends Unit {
  role: Role;
  kind?: ThingKind;
  word?: Word;
  /** The whole text that `start` and `end` point into. */
  source: string;
}

interface Step {
  key: string;
  word?: Word;
  length: number;
  cost: number;
}

const PAUSES = [',', ' ', '/', '\n', '('];
const LONE_CONSONANT = /^[ก-ฮ]$/;
const INITIAL = /^[a-zก-ฮ]$/i;
const SHORT_WORD_LETTERS = 3;

export const is = (token: Token | undefined, roles: readonly Role[]): boolean =>
  token !== undefined && roles.includes(token.role);

export const has = (tokens: readonly Token[], roles: readonly Role[]): boolean =>
  tokens.some((token) => roles.includes(token.role));

/** His own text, from the first token to the last. */
export function textOf(tokens: readonly Token[]): string {
  const [first] = tokens;
  return first ? first.source.slice(first.start, tokens.at(-1)?.end) : '';
}

export function fused(first: Token, rest: readonly Token[], role: Role): Token {
  const { source, start } = first;
  const { end } = rest.at(-1) ?? first;
  return { key: keyOfUnits([first, ...rest]), start, end, role, source };
}

/** A known word costs 1. A consonant left over is the surest sign of a wrong cut. */
const unknownCost = (key: string): number => (LONE_CONSONANT.test(key) ? 3 : 2);

/** For each unit, the first word of the cheapest way to read on: few words, and known ones. */
function cheapestSteps(units: readonly Unit[], excludedKey: string | undefined): Step[] {
  const steps = new Array<Step>(units.length);
  for (let from = units.length - 1; from >= 0; from--) {
    let key = units[from]?.key ?? '';
    const { words, openings } = shelfFor(key);
    let best: Step = { key, length: 1, cost: unknownCost(key) + (steps[from + 1]?.cost ?? 0) };
    for (let to = from + 1; to <= units.length; to++) {
      const cost = 1 + (steps[to]?.cost ?? 0);
      const word = key === excludedKey ? undefined : words.get(key);
      if (word && cost <= best.cost) best = { key, word, length: to - from, cost };
      if (!openings.has(key)) break;
      key += ` ${units[to]?.key}`;
    }
    steps[from] = best;
  }
  return steps;
}

function unlistedRole(key: string): Role {
  if (isWordy(key)) return 'unknown';
  if (/^\d/.test(key)) return 'number';
  return PAUSES.includes(key) ? 'pause' : 'stop';
}

const isStray = (token: Token | undefined): boolean =>
  token?.role === 'unknown' && LONE_CONSONANT.test(token.key);

const isShort = ({ start, end }: Token): boolean => end - start <= SHORT_WORD_LETTERS;

const isShortWord = (token: Token): boolean =>
  isShort(token) && is(token, ['thing', 'quality', 'harm', 'dislike', 'blank', 'fact', 'vice']);

/** Joins each pair of touching Thai tokens for which `join` returns one. */
function joinThai(tokens: readonly Token[], join: (a: Token, b: Token) => Token | false): Token[] {
  const joined: Token[] = [];
  for (const token of tokens) {
    const last = joined.at(-1);
    const both =
      last?.end === token.start && isThai(last.key) && isThai(token.key) && join(last, token);
    if (both) joined.pop();
    joined.push(both || token);
  }
  return joined;
}

const joinUnknown = (a: Token, b: Token): Token | false =>
  a.role === 'unknown' && b.role === 'unknown' && fused(a, [b], 'unknown');

/** A consonant is no word alone: it is a doubled letter, or shows that รก is only part of นรก. */
function joinStray(a: Token, b: Token): Token | false {
  if (isStray(b) && a.key.endsWith(b.key)) return a;
  const oneWord = (isStray(b) && isShortWord(a)) || (isStray(a) && isShortWord(b));
  return oneWord && fused(a, [b], 'unknown');
}

/** A short praise that touches an unlisted word may be part of it, as อิน is of อินซูลิน. */
function joinShortPraise(a: Token, b: Token): Token | false {
  const oneWord =
    has([a, b], ['unknown']) && [a, b].some((token) => is(token, ['like']) && isShort(token));
  return oneWord ? fused(a, [b], 'unknown') : joinUnknown(a, b);
}

/** Merges an initial with its full stop, as in "P.F. Chang's" and จ.น่าน, which ends no sentence. */
function mergeInitials(tokens: readonly Token[]): Token[] {
  const mergedTokens: Token[] = [];
  for (const token of tokens) {
    const previousToken = mergedTokens.at(-1);
    const followsInitial =
      previousToken?.end === token.start && INITIAL.test(textOf([previousToken]));
    if (token.key === '.' && followsInitial) {
      mergedTokens.pop();
      // Thai puts a space before an abbreviation, and that space ends no clause.
      if (mergedTokens.at(-1)?.key === ' ') mergedTokens.pop();
      mergedTokens.push(fused(previousToken, [token], 'unknown'));
    } else mergedTokens.push(token);
  }
  return mergedTokens;
}

function guessed(token: Token): Token {
  if (token.role !== 'unknown') return token;
  const role = roleByStem(textOf([token])) ?? roleByInflection(token.key);
  if (role) return { ...token, role };
  const meant = mistypedWord(token.key);
  return meant ? { ...token, ...meant, role: meant.word.role, kind: meant.word.kind } : token;
}

/** Splits text into words, with or without spaces. Excluding a compound gives its parts. */
export function tokenizeText(source: string, excludedKey?: string): Token[] {
  const units = unitsOf(source);
  const steps = cheapestSteps(units, excludedKey);
  const tokens: Token[] = [];
  for (let at = 0, step = steps[0]; step; at += step.length, step = steps[at]) {
    const { key, word, length } = step;
    const [start, end] = [units[at]?.start ?? 0, units[at + length - 1]?.end ?? 0];
    tokens.push({
      key,
      start,
      end,
      role: word?.role ?? unlistedRole(key),
      source,
      kind: word?.kind,
      word,
    });
  }
  if (!has(tokens, ['unknown'])) return tokens;
  return [joinUnknown, joinStray, joinShortPraise]
    .reduce(joinThai, mergeInitials(tokens))
    .map(guessed);
}
