import { isEdible, type Topic } from '../kinds';
import { memoize } from '../memoize';
import { findWord } from './lexicon';
import { hasRole, tokenize, type Token } from './tokens';

/** The group that every thing of a topic belongs to. */
export const TOPIC_GROUPS: Partial<Record<Topic, string>> = {
  treat: 'dessert',
  sweets: 'dessert',
  iceCream: 'dessert',
  fruit: 'fruit',
  alcohol: 'alcohol',
  flower: 'flower',
  plant: 'plant',
  animal: 'animal',
};

/** One key for all the names of a thing: shrimp, prawns and กุ้ง. */
export const getConcept = (token: Token): string => token.word?.synonym ?? token.key;

/** Whether the word or its synonym is listed directly in `group`. */
export const hasTag = (token: Token | undefined, group: string): boolean =>
  token !== undefined &&
  [token.word, findWord(getConcept(token))].some((word) => word?.groups.includes(group));

/** A word's listed parents, or else the words inside it: the mango in "mango sticky rice". */
function getPartKeys(key: string): string[] {
  const word = findWord(key);
  if (word?.parents) return word.parents;
  if (word?.role !== 'thing' || !word.topic || word.synonym) return [];
  if (/^[A-Z]/.test(word.spelling) && !isEdible(word.topic)) return [];
  return tokenize(word.spelling, key)
    .filter((part) => hasRole(part, ['thing', 'label', 'variety']))
    .filter((part) => !part.topic || !isEdible(word.topic) || isEdible(part.topic))
    .map((part) => part.key);
}

/** Everything that a word names, contains or belongs to: a latte is coffee, caffeine and dairy. */
export const getImpliedConcepts = memoize((key): string[] => {
  const concepts = new Set([key]);
  // A set's iterator also visits the values that are added during the loop.
  for (const concept of concepts) {
    const word = findWord(concept);
    if (word?.synonym) concepts.add(word.synonym);
    const topicGroup = word?.topic && TOPIC_GROUPS[word.topic];
    // A part does not pass on its topic, or a pork pie would be a dessert.
    if (topicGroup && (concept === key || topicGroup === 'alcohol')) concepts.add(topicGroup);
    for (const next of [...getPartKeys(concept), ...(word?.groups ?? [])]) concepts.add(next);
  }
  return [...concepts];
});

export const implies = (token: Token, concept: string): boolean =>
  getImpliedConcepts(token.key).includes(concept);
