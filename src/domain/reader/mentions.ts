import type { Category } from '../questions';
import { isEdible, isWork, TOPIC_KINDS, type Topic } from './kinds';
import { memoizeByRecord } from './memoize';
import { getAffirmedTokens, NOUN_ROLES, parseNote } from './parse';
import { getSubject } from './subject';
import type { ReadableNote } from './types';
import { getConcept, getImpliedConcepts, hasTag, TOPIC_GROUPS } from './words/concepts';
import { FREE_FROM_GROUPS } from './words/conditions';
import { splitEntries } from './words/lists';
import { getText, hasRole, includesRole, tokenize, type Token } from './words/tokens';
import { isThai, joinKeys } from './words/units';

/** What an idea would put in front of the person. */
export interface Mentions {
  concepts: ReadonlySet<string>;
  /** The key of the text, in which a warning's unlisted names are searched for. */
  textKey: string;
  /** The key of the subject, if it is an unlisted name or the title of a work. */
  name?: string;
}

const MEAT_CONCEPTS = ['meat', 'red meat', 'beef', 'pork', 'poultry', 'chicken'];

function getConcepts(token: Token, index: number, tokens: readonly Token[]): string[] {
  if (!hasRole(token, [...NOUN_ROLES, 'variety', 'quality'])) return [];
  const concepts = getImpliedConcepts(token.key);
  // A chicken sausage has no pork. English puts the modifier first, and Thai puts it last.
  const modifier = tokens[isThai(token.key) ? index + 1 : index - 1];
  const hasOwnProtein = modifier && hasTag(modifier, 'protein') && hasTag(token, 'cut');
  return hasOwnProtein ? concepts.filter((concept) => !MEAT_CONCEPTS.includes(concept)) : concepts;
}

function removeAbsentConcepts(concepts: readonly string[]): Set<string> {
  const absentConcepts = Object.entries(FREE_FROM_GROUPS)
    .filter(([description]) => concepts.includes(description))
    .flatMap(([, list]) => splitEntries(list));
  return new Set(concepts.filter((concept) => !absentConcepts.includes(concept)));
}

export function getTextMentions(text: string): Mentions {
  const tokens = tokenize(text);
  return { concepts: removeAbsentConcepts(tokens.flatMap(getConcepts)), textKey: joinKeys(tokens) };
}

/** Whether a word tells what the subject involves. Nobody eats "Watermelon Sugar". */
function isRelevant(token: Token, subjectTopic: Topic, category: Category): boolean {
  const kind = TOPIC_KINDS[subjectTopic];
  if (isEdible(token.topic) || hasTag(token, 'taste')) {
    // A sweet sauce does not make a dessert of a dish.
    if (kind === 'dish' && getConcept(token) === 'sugar') return false;
    const isDrinking = kind === 'activity' && token.topic === 'alcohol';
    const isFoodNote = isEdible(subjectTopic) || (category === 'food' && !isWork(subjectTopic));
    return isFoodNote || isDrinking || ['place', 'gesture', 'gift'].includes(kind);
  }
  if (!token.topic || TOPIC_KINDS[token.topic] === kind) return true;
  // A flower can flavour a drink: rose tea.
  if (isEdible(subjectTopic) || isWork(subjectTopic)) {
    return kind === 'drink' && token.topic === 'flower';
  }
  return kind === 'gift' || !['gift', 'gesture'].includes(TOPIC_KINDS[token.topic]);
}

export const getMentions = memoizeByRecord((note: ReadableNote, personName): Mentions => {
  const { title, titleClauses, valueClauses } = parseNote(note, personName);
  const { text, topic, kind, isQuoted } = getSubject(note, personName);
  const subjectTokens = tokenize(text);
  const clauses = [...titleClauses, ...valueClauses].map(getAffirmedTokens);
  const details = clauses.flat();
  // Watching a sport is no exercise.
  const isWatching = (topic === 'sport' ? details : subjectTokens.slice(0, 1)).some((token) =>
    hasTag(token, 'spectating'),
  );
  // An unlisted flower is still a flower, and "two sugars" is still coffee.
  const group = topic === 'coffeeOrder' ? 'coffee' : TOPIC_GROUPS[topic];
  const getRelevantConcepts = (token: Token, index: number, tokens: Token[]): string[] => {
    const isWatched = isWatching && (token.topic === 'activity' || token.topic === 'sport');
    const isObjectInSubject =
      token.topic === 'gift' && tokens === subjectTokens && kind === 'other';
    if (isWatched || !(isObjectInSubject || isRelevant(token, topic, note.category))) return [];
    // A scent or a flavour brings none of its groups: jasmine tea has no pollen.
    const isAroma =
      kind === 'gift' ? isEdible(token.topic) : kind === 'drink' && token.topic === 'flower';
    return isAroma ? [getConcept(token)] : getConcepts(token, index, tokens);
  };
  const concepts = [subjectTokens, ...clauses].flatMap((tokens) =>
    tokens.flatMap(getRelevantConcepts),
  );
  // A name is searched for only where names stand, since any two remarks can share a word.
  const named = details.filter((token) => title.includes(token) || /^[A-Z]/.test(getText([token])));
  return {
    concepts: removeAbsentConcepts([...concepts, ...(group ? getImpliedConcepts(group) : [])]),
    textKey: joinKeys([...subjectTokens, ...named]),
    name:
      isQuoted || includesRole(subjectTokens, ['unknown']) ? joinKeys(subjectTokens) : undefined,
  };
});
