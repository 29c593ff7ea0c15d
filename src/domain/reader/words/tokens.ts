import type { Topic } from '../kinds';
import { getBucket, type ListedRole, type Word } from './lexicon';
import { appendKey, isThai, joinKeys, splitUnits, startsWithLetter, type Unit } from './units';

/** A `pause` ends a clause, and a `stop` also ends the sentence. */
export type Role = ListedRole | 'unknown' | 'number' | 'symbol' | 'pause' | 'stop';

export interface Token extends Unit {
  role: Role;
  topic?: Topic;
  word?: Word;
  /** The whole text that `start` and `end` index. */
  source: string;
}

interface Step {
  key: string;
  word?: Word;
  unitCount: number;
  cost: number;
}

const PAUSE = /^[, /()]$/;
const STOP = /^[\n.;:!=\-–—…|•]$/;
const MISSPELT_ALLERGY = /^al+[eu]r?[gj][eiy]|^al+re?g|^intol|^anaph/;
const SHORT_WORD_LENGTH = 3;

/** The user's own text, from the first token to the last. */
export function getText(tokens: readonly Token[]): string {
  const [first] = tokens;
  return first ? first.source.slice(first.start, tokens.at(-1)?.end) : '';
}

/** Whether the user gave a capital to a common noun. */
export const isCapitalized = (token: Token | undefined): boolean =>
  token?.word !== undefined &&
  /^[a-z]/.test(token.word.spelling) &&
  /^[A-Z]/.test(getText([token]));

/** A listed word costs 1. A leftover consonant is the surest sign of a wrong split. */
const getUnknownCost = (key: string): number => (key.length === 1 && isThai(key) ? 3 : 2);

/** For each unit, the first word of the cheapest split of the rest: few words, and listed ones. */
function findCheapestSteps(units: readonly Unit[], excludedKey: string | undefined): Step[] {
  const steps = new Array<Step>(units.length);
  for (let from = units.length - 1; from >= 0; from--) {
    let key = units[from]?.key ?? '';
    let best: Step = {
      key,
      unitCount: 1,
      cost: getUnknownCost(key) + (steps[from + 1]?.cost ?? 0),
    };
    for (let to = from + 1; to <= units.length; to++) {
      const cost = 1 + (steps[to]?.cost ?? 0);
      const { words, maxKeyLength } = getBucket(key);
      const word = key === excludedKey ? undefined : words.get(key);
      if (word && cost <= best.cost) best = { key, word, unitCount: to - from, cost };
      key = appendKey(key, units[to]?.key ?? '');
      if (key.length > maxKeyLength) break;
    }
    steps[from] = best;
  }
  return steps;
}

function getUnlistedRole(key: string): Role {
  if (startsWithLetter(key)) return MISSPELT_ALLERGY.test(key) ? 'allergy' : 'unknown';
  // A percentage is part of an order and never of a name, so it ends a phrase as a symbol does.
  if (/^\d[^%]*$/.test(key)) return 'number';
  if (PAUSE.test(key)) return 'pause';
  return STOP.test(key) ? 'stop' : 'symbol';
}

const isLoneConsonant = ({ role, key }: Token): boolean =>
  role === 'unknown' && key.length === 1 && isThai(key);

const isShortWord = ({ role, start, end }: Token): boolean =>
  end - start <= SHORT_WORD_LENGTH && !['allergy', 'negation', 'limit', 'like'].includes(role);

/** Merges two touching Thai tokens that are parts of one word, as น and รก are of นรก. */
function mergeThaiPair(left: Token, right: Token): Token | undefined {
  if (left.end !== right.start || !isThai(left.key)) return undefined;
  const { source, start } = left;
  const merged: Token = {
    key: joinKeys([left, right]),
    start,
    end: right.end,
    role: 'unknown',
    source,
  };
  if (right.key === '.') return left.role === 'unknown' ? merged : undefined;
  if (!isThai(right.key)) return undefined;
  if (left.role === 'unknown' && right.role === 'unknown') return merged;
  if (isLoneConsonant(right) && left.key.endsWith(right.key)) return { ...left, end: right.end };
  const isSplitWord =
    (isLoneConsonant(right) && isShortWord(left)) || (isLoneConsonant(left) && isShortWord(right));
  return isSplitWord ? merged : undefined;
}

function mergeThaiFragments(
  tokens: readonly Token[],
  canMerge: (left: Token, right: Token) => boolean,
): Token[] {
  const result: Token[] = [];
  for (const token of tokens) {
    const previous = result.at(-1);
    const merged = previous && canMerge(previous, token) && mergeThaiPair(previous, token);
    if (merged) result.pop();
    result.push(merged || token);
  }
  return result;
}

const areBothUnknown = (left: Token, right: Token): boolean =>
  left.role === 'unknown' && right.role === 'unknown';
const isEitherUnknown = (left: Token, right: Token): boolean =>
  left.role === 'unknown' || right.role === 'unknown';

/** Splits text into words, with or without spaces. Excluding a compound's key gives its parts. */
export function tokenize(source: string, excludedKey?: string): Token[] {
  const units = splitUnits(source);
  const steps = findCheapestSteps(units, excludedKey);
  const tokens: Token[] = [];
  for (let index = 0, step = steps[0]; step; index += step.unitCount, step = steps[index]) {
    const { key, word, unitCount } = step;
    const start = units[index]?.start ?? 0;
    const end = units[index + unitCount - 1]?.end ?? 0;
    const role = word?.role ?? getUnlistedRole(key);
    tokens.push({ key, start, end, role, source, topic: word?.topic, word });
  }
  if (!tokens.some(({ role, key }) => role === 'unknown' && isThai(key))) return tokens;
  // Unknown runs merge first, so that only a consonant with no unknown neighbour counts as lone.
  return [areBothUnknown, isEitherUnknown, areBothUnknown].reduce(mergeThaiFragments, tokens);
}
