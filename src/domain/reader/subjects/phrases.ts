import { hasTopic, isEdible, type Topic } from '../kinds';
import { getAffirmedTokens } from '../parsing/parse';
import { hasRole, includesRole, NOUN_ROLES, splitAtRoles, takeUntil } from '../words/roles';
import { getText, type Role, type Token } from '../words/tokens';
import { isThai } from '../words/units';

/** A run of the user's words that could be the subject. */
export interface Phrase {
  tokens: Token[];
  /** The listed noun that the other words describe. */
  head?: Token;
  topic?: Topic;
}

const MAX_PHRASE_LENGTH = 40;
const SEPARATOR_ROLES: readonly Role[] = ['like', 'favourite', 'want', 'wish', 'symbol'];
const EDGE_ROLES: readonly Role[] = ['filler', 'particle', 'preposition', 'conjunction', 'when'];
const MODIFIER_ROLES: readonly Role[] = [...NOUN_ROLES, 'quality'];
const VERB_ROLES: readonly Role[] = ['verb', 'lightVerb', 'favourVerb'];
/** Drinks that "a cup of" does not fit: "iced tea", "a coffee", "tea and cake". */
const NOT_A_CUP = /^(?:an?|iced) | (?:w|with|and|\+) /i;
const GERUND_FAVOUR = /^\w{3,}ing (?:her|his) /i;

export function trimPhrase(tokens: Token[]): Token[] {
  const isRedundantVerb =
    tokens[0]?.role === 'lightVerb' && hasRole(tokens[1], ['thing', 'label', 'verb', 'lightVerb']);
  if (hasRole(tokens[0], EDGE_ROLES) || isRedundantVerb) return trimPhrase(tokens.slice(1));
  const hasLooseEnd = hasRole(tokens.at(-1), EDGE_ROLES) || tokens.at(-1)?.role === 'article';
  return hasLooseEnd ? trimPhrase(tokens.slice(0, -1)) : tokens;
}

/** The first listed thing with the describing words on both sides of it. */
function narrowToThing(tokens: readonly Token[]): Token[] {
  let start = tokens.findIndex(({ role, topic }) => role === 'thing' && topic);
  let end = start;
  while (hasRole(tokens[start - 1], MODIFIER_ROLES) && !isThai(tokens[start]?.key ?? '')) start--;
  while (hasRole(tokens[end], MODIFIER_ROLES)) end++;
  return tokens.slice(start, end);
}

/** A Thai noun phrase starts with its head, and an English one ends with it. */
function findHead(tokens: readonly Token[]): Token | undefined {
  if (tokens[0]?.role === 'person') return undefined;
  if (tokens.some(({ key }) => isThai(key))) return tokens[0]?.topic ? tokens[0] : undefined;
  const core = takeUntil(tokens, ['preposition']);
  const noun = core.findLast((token) => !hasRole(token, ['quality', 'variety', 'number']));
  return noun?.topic ? noun : undefined;
}

function findTopic(tokens: readonly Token[], head: Token | undefined): Topic | undefined {
  const [first, ...rest] = tokens;
  if (!first || rest.length === 0) return head?.topic;
  const isGerund = /^\S{3,}ing$/.test(first.key) && !hasRole(first, ['quality', 'time']);
  const isAction = hasRole(first, VERB_ROLES) || (isGerund && !isEdible(head?.topic));
  const topic = isAction ? (first.topic ?? 'activity') : head?.topic;
  // The actions of an activity add "with" and the person's name.
  if (topic === 'activity' && / (?:with|her|his) /.test(getText(tokens))) return 'pastime';
  if (topic === 'hotDrink' && NOT_A_CUP.test(getText(tokens))) return 'drink';
  return topic === 'ingredient' ? 'food' : topic;
}

export function toPhrase(tokens: Token[]): Phrase {
  const head = findHead(tokens);
  const topic = findTopic(tokens, head);
  return { tokens, topic, head: topic === head?.topic || isEdible(topic) ? head : undefined };
}

/** Something that the user does for the person stays whole: "scrape her car", เป่าผมให้. */
function readFavour(run: Token[]): Phrase | undefined {
  const tokens = run.slice(run.findIndex((token) => !hasRole(token, [...EDGE_ROLES, 'self'])));
  const [first] = tokens;
  const isFavour = includesRole(run, ['self']) || first?.role === 'favourVerb';
  const hasVerb = hasRole(first, VERB_ROLES) || hasTopic(first, ['activity', 'hobby', 'gesture']);
  if (hasVerb && isThai(getText(tokens))) {
    const isGesture =
      isFavour || first?.topic === 'gesture' || tokens.some(({ key }) => key === 'ให้');
    return isGesture ? { tokens: takeUntil(tokens, ['filler']), topic: 'gesture' } : undefined;
  }
  return isFavour || GERUND_FAVOUR.test(getText(tokens)) ? { tokens, topic: 'favour' } : undefined;
}

/** A short phrase or an unlisted name stays whole. Otherwise its first listed thing comes first. */
function readRun(run: Token[]): Phrase[] {
  const tokens = trimPhrase(run);
  const thing = toPhrase(narrowToThing(tokens));
  const favour = readFavour(run);
  if (favour) return [favour, thing];
  const start = toPhrase(trimPhrase(takeUntil(tokens, ['filler', 'when', 'doubt', 'mood'])));
  // One action cannot fit both halves of "cuddles and a film".
  const half = toPhrase(takeUntil(start.tokens, ['conjunction']));
  if (half.head && half.topic !== start.topic && !isEdible(start.topic)) return [half, { tokens }];
  if (getText(start.tokens).length > MAX_PHRASE_LENGTH) return [thing, { tokens }];
  if (start.topic) return [start, thing, { tokens }];
  const isName = start.tokens.length === tokens.length || includesRole(start.tokens, ['unknown']);
  return isName ? [{ tokens }, thing] : [thing, { tokens }];
}

/** The candidate subjects outside negated clauses, in the order of the text. */
export const findPhrases = (clauses: readonly Token[][]): Phrase[] =>
  clauses
    .flatMap((clause) => splitAtRoles(getAffirmedTokens(clause), SEPARATOR_ROLES))
    .flatMap(readRun)
    .filter(({ tokens }) => tokens.length > 0);
