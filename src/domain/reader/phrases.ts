import { isEdible, isWork, type Topic } from './kinds';
import { getAffirmedTokens, NOUN_ROLES, type Clause } from './parse';
import { getText, hasRole, includesRole, type Role, type Token } from './words/tokens';
import { isThai } from './words/units';

/** A run of the user's words that could be the subject. */
export interface Phrase {
  tokens: Token[];
  /** The listed noun that the other words describe. */
  head?: Token;
  topic?: Topic;
}

export const MAX_PHRASE_LENGTH = 36;

const BOUNDARY_ROLES: readonly Role[] = [
  'like',
  'favourite',
  'want',
  'wish',
  'when',
  'self',
  'symbol',
  'nonAnswer',
  'allowance',
];
const EDGE_ROLES: readonly Role[] = ['filler', 'preposition', 'conjunction', 'mood'];
const MODIFIER_ROLES: readonly Role[] = [...NOUN_ROLES, 'variety', 'quality'];
const VERB_TOPICS: readonly (Topic | undefined)[] = [
  'activity',
  'hobby',
  'gesture',
  'rest',
  'bath',
];

const isThaiPhrase = (tokens: readonly Token[]): boolean => tokens.some(({ key }) => isThai(key));

function takeWhile(
  tokens: readonly Token[],
  predicate: (token: Token, index: number) => boolean,
): Token[] {
  const endIndex = tokens.findIndex((token, index) => !predicate(token, index));
  return tokens.slice(0, endIndex < 0 ? undefined : endIndex);
}

export function trimPhrase(tokens: readonly Token[]): Token[] {
  const [first, ...rest] = tokens;
  const isRedundantVerb =
    first?.role === 'lightVerb' && includesRole(rest.slice(0, 3), [...NOUN_ROLES, 'verb']);
  if (hasRole(first, EDGE_ROLES) || isRedundantVerb) return trimPhrase(rest);
  const hasLooseEnd = hasRole(tokens.at(-1), [...EDGE_ROLES, 'article', 'lightVerb']);
  return hasLooseEnd ? trimPhrase(tokens.slice(0, -1)) : [...tokens];
}

/** The first listed thing with the describing words on both sides of it. */
function narrowToThing(tokens: readonly Token[]): Token[] {
  const index = tokens.findIndex((token) => token.role === 'thing' && token.topic);
  if (index < 0) return [];
  const isModifier = (token: Token): boolean => hasRole(token, MODIFIER_ROLES);
  const before = takeWhile(tokens.slice(0, index).reverse(), isModifier).reverse();
  return [...before, ...takeWhile(tokens.slice(index), isModifier)];
}

/** A Thai noun phrase starts with its head, and an English one has it before any preposition. */
function findHead(tokens: readonly Token[]): Token | undefined {
  const core = takeWhile(tokens, (token) => !hasRole(token, ['preposition', 'conjunction']));
  const nouns = core.filter((token) => token.topic);
  if (isThaiPhrase(tokens)) return tokens[0]?.topic ? tokens[0] : undefined;
  const last = core.filter((token) => !hasRole(token, ['variety', 'quality', 'number'])).at(-1);
  return last?.topic
    ? last
    : nouns.filter(({ topic }) => isEdible(topic) && last?.role === 'unknown').at(-1);
}

const isGerund = (token: Token | undefined): boolean =>
  token !== undefined && token.role === 'unknown' && /^.{3,}ing$/.test(token.key);

function findTopic(
  tokens: readonly Token[],
  head: Token | undefined,
  isFavour: boolean,
): Topic | undefined {
  const [first] = tokens;
  const startsWithVerb =
    hasRole(first, ['verb', 'lightVerb']) ||
    (isGerund(first) && head !== tokens[1]) ||
    (tokens.length === 1 && isGerund(first));
  if (first?.role === 'favourVerb' || isFavour) {
    const isThaiVerb =
      startsWithVerb || first?.role === 'favourVerb' || VERB_TOPICS.includes(first?.topic);
    return isThaiPhrase(tokens) && isThaiVerb ? 'gesture' : 'favour';
  }
  if (startsWithVerb) return 'activity';
  if (VERB_TOPICS.includes(first?.topic) && first?.key.endsWith('ing') && !isWork(head?.topic))
    return first.topic;
  if (head?.topic === 'hotDrink' && tokens.some(({ word }) => word?.synonym === 'iced'))
    return 'drink';
  return head?.topic;
}

export function toPhrase(tokens: Token[], isFavour = false): Phrase {
  const head = findHead(tokens);
  const topic = findTopic(tokens, head, isFavour);
  return { tokens, topic, head: topic === head?.topic || topic === 'drink' ? head : undefined };
}

/** A short run stays whole. A long one, or an English sentence, gives only its listed thing. */
function readRun(run: readonly Token[], previous: Token | undefined): Phrase[] {
  const tokens = trimPhrase(run);
  if (tokens.length === 0) return [];
  const isFavour = previous?.role === 'self' || run.slice(1).some(({ key }) => key === 'ให้');
  const whole = toPhrase(tokens, isFavour);
  const isShort = getText(tokens).length <= MAX_PHRASE_LENGTH;
  if (isShort && whole.topic === 'favour') return [whole];
  const start = trimPhrase(takeWhile(tokens, (token) => token.role !== 'filler'));
  const isStartUsable = getText(start).length <= MAX_PHRASE_LENGTH && toPhrase(start).topic;
  const thing = toPhrase(narrowToThing(tokens));
  if (isStartUsable) return [toPhrase(start, isFavour), thing, whole];
  return isShort && start.length === tokens.length ? [whole, thing] : [thing, { tokens }];
}

/** The candidate subjects outside negated clauses, in the order of the text. */
export function findPhrases(clauses: readonly Clause[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (const tokens of clauses.map(getAffirmedTokens)) {
    for (let index = 0; index < tokens.length; index++) {
      const run = takeWhile(tokens.slice(index), (token) => !hasRole(token, BOUNDARY_ROLES));
      const previous = tokens[index - 1];
      const isOccasion = previous?.role === 'when';
      phrases.push(...(isOccasion ? [toPhrase(narrowToThing(run))] : readRun(run, previous)));
      index += run.length;
    }
  }
  return phrases.filter(({ tokens }) => tokens.length > 0);
}
