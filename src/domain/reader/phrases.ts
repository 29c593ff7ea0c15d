import { isEdible, TOPIC_KINDS, type Topic } from './kinds';
import { getAffirmedTokens, NOUN_ROLES, type Clause } from './parse';
import { getText, hasRole, includesRole, takeUntil, type Role, type Token } from './words/tokens';
import { isThai } from './words/units';

/** A run of the user's words that could be the subject. */
export interface Phrase {
  tokens: Token[];
  /** The listed noun that the other words describe. */
  head?: Token;
  topic?: Topic;
}

const MAX_PHRASE_LENGTH = 40;
const CUE_ROLES: readonly Role[] = ['like', 'favourite', 'want', 'wish', 'self', 'symbol'];
const EDGE_ROLES: readonly Role[] = ['filler', 'particle', 'preposition', 'conjunction', 'when'];
const MODIFIER_ROLES: readonly Role[] = [...NOUN_ROLES, 'variety', 'quality'];
const VERB_ROLES: readonly Role[] = ['verb', 'lightVerb', 'favourVerb'];
const THAI_VERB_TOPICS: readonly (Topic | undefined)[] = ['activity', 'hobby', 'gesture'];

const FLAVOUR_TOPICS: readonly (Topic | undefined)[] = ['ingredient', 'fruit', 'snack', 'sweets'];

export function trimPhrase(tokens: readonly Token[]): Token[] {
  const [first, ...rest] = tokens;
  const isRedundantVerb =
    first?.role === 'lightVerb' && includesRole(rest.slice(0, 2), [...NOUN_ROLES, 'verb']);
  if (hasRole(first, EDGE_ROLES) || isRedundantVerb) return trimPhrase(rest);
  return hasRole(tokens.at(-1), [...EDGE_ROLES, 'article'])
    ? trimPhrase(tokens.slice(0, -1))
    : [...tokens];
}

/** Thai has no spaces, so a short word that touches an unlisted one can be part of a name. */
function isPartOfName(tokens: readonly Token[], index: number): boolean {
  const text = getText(tokens.slice(index, index + 1));
  const neighbours = [tokens[index - 1], tokens[index + 1]];
  return isThai(text) && text.length <= 4 && neighbours.some((token) => token?.role === 'unknown');
}

/** The first listed thing with the describing words on both sides of it. */
function narrowToThing(tokens: readonly Token[]): Token[] {
  let start = tokens.findIndex(
    (token, index) => token.role === 'thing' && token.topic && !isPartOfName(tokens, index),
  );
  if (start < 0) return [];
  let end = start;
  while (hasRole(tokens[start - 1], MODIFIER_ROLES) && !isThai(tokens[start]?.key ?? '')) start--;
  while (hasRole(tokens[end], MODIFIER_ROLES)) end++;
  return tokens.slice(start, end);
}

/** A Thai noun phrase starts with its head, and an English one has it before any preposition. */
function findHead(tokens: readonly Token[]): Token | undefined {
  if (tokens.some(({ key }) => isThai(key))) return tokens[0]?.topic ? tokens[0] : undefined;
  const core = takeUntil(tokens, ['preposition']).filter(
    (token) => !hasRole(token, ['variety', 'quality', 'number']),
  );
  // An unlisted last word keeps the topic of a food or an object: "pepper rasam", "kindle cover".
  return core.at(-1)?.topic
    ? core.at(-1)
    : core.findLast(({ topic }) => isEdible(topic) || topic === 'gift' || topic === 'goods');
}

function findTopic(tokens: readonly Token[], head: Token | undefined): Topic | undefined {
  const [first] = tokens;
  if (first?.role === 'favourVerb') return isThai(first.key) ? 'gesture' : 'favour';
  const hasVerb =
    hasRole(first, VERB_ROLES) || (tokens.at(-1)?.role === 'verb' && !isThai(first?.key ?? ''));
  if (hasVerb) return tokens.length > 1 ? 'activity' : undefined;
  const isGerund = /^\S{3,}ing$/.test(first?.key ?? '') && !hasRole(first, ['quality', 'time']);
  if (isGerund && first !== head && !isEdible(head?.topic)) return first?.topic ?? 'activity';
  // "Steamed fish" and "cranberry loaf" are no longer an ingredient and a fruit.
  if (head?.topic === 'ingredient' && tokens.length > 1) return 'food';
  if (head?.topic === 'fruit' && !isThai(head.key) && tokens.at(-1)?.role === 'unknown') {
    return 'food';
  }
  // "A cup of" fits neither "iced tea" nor "a coffee".
  const isOrder = tokens.some(({ role, word }) => role === 'article' || word?.synonym === 'iced');
  if (head?.topic === 'hotDrink' && isOrder) return 'drink';
  // "Merewether baths" is not a bath.
  const isName = head?.topic && TOPIC_KINDS[head.topic] === 'rest' && first?.role === 'unknown';
  return isName ? undefined : head?.topic;
}

export function toPhrase(tokens: Token[]): Phrase {
  const head = findHead(tokens);
  const topic = findTopic(tokens, head);
  // The actions of an activity add "with" and the person's name.
  if (topic === 'activity' && tokens.some(({ key }) => key === 'with')) {
    return { tokens, topic: 'pastime' };
  }
  return { tokens, topic, head: topic === head?.topic || isEdible(topic) ? head : undefined };
}

/** Something that the user does for the person stays whole: "scrape her car", เป่าผมให้. */
function readFavour(run: readonly Token[], followsSelf: boolean): Phrase | undefined {
  const [first] = trimPhrase(run);
  if (!first) return undefined;
  const start = run.findIndex((token) => token === first || token.role === 'lightVerb');
  const tokens = run.slice(followsSelf ? 0 : start);
  const isThaiVerb =
    isThai(first.key) &&
    (hasRole(run[start], VERB_ROLES) || THAI_VERB_TOPICS.includes(first.topic));
  const isForPerson = followsSelf || first.role === 'favourVerb';
  if (!isThaiVerb) return isForPerson ? { tokens, topic: 'favour' } : undefined;
  const isGesture =
    isForPerson || first.topic === 'gesture' || tokens.some(({ key }) => key === 'ให้');
  return isGesture
    ? { tokens: takeUntil(run.slice(start), ['filler']), topic: 'gesture' }
    : undefined;
}

/** A short run stays whole. Otherwise its first listed thing comes before the run itself. */
function readRun(run: readonly Token[]): Phrase[] {
  const tokens = trimPhrase(run);
  const start = toPhrase(trimPhrase(takeUntil(tokens, ['filler', 'when', 'doubt', 'mood'])));
  const thing = toPhrase(narrowToThing(tokens));
  const isShort = getText(start.tokens).length <= MAX_PHRASE_LENGTH;
  // One action cannot fit both halves of "cuddles and a film".
  const firstHalf = toPhrase(takeUntil(start.tokens, ['conjunction']));
  const isMixed =
    firstHalf.head &&
    firstHalf.topic !== start.topic &&
    !FLAVOUR_TOPICS.includes(firstHalf.head.topic);
  if (isMixed) return [firstHalf, ...readRun(tokens.slice(firstHalf.tokens.length + 1))];
  if (start.head?.topic === 'hotDrink' && includesRole(start.tokens, ['preposition'])) {
    return [thing, { tokens }];
  }
  if (isShort && start.topic) return [start, thing, { tokens }];
  const isName =
    isShort && start.tokens.length === tokens.length && !includesRole(tokens, ['time', 'heading']);
  return isName ? [start, thing] : [thing, { tokens }];
}

/** The candidate subjects outside negated clauses, in the order of the text. */
export function findPhrases(clauses: readonly Clause[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (const tokens of clauses.map(getAffirmedTokens)) {
    for (let index = 0; index < tokens.length; index++) {
      const run = takeUntil(tokens.slice(index), CUE_ROLES);
      const favour = readFavour(run, tokens[index - 1]?.role === 'self');
      phrases.push(...(favour ? [favour, toPhrase(narrowToThing(run))] : readRun(run)));
      index += run.length;
    }
  }
  return phrases.filter(({ tokens }) => tokens.length > 0);
}
