import { isEdible, type Topic } from '../kinds';
import { memoizeByKey } from '../memoize';
import { findWord } from './lexicon';
import type { Tag } from './lists';
import { hasRole } from './roles';
import { tokenize, type Token } from './tokens';
import { isThai } from './units';

/** A shorter food starts too many other words: "plumber", "Limerick". */
const MIN_FOOD_PREFIX_LENGTH = 5;

/** The group that every thing of a topic belongs to. */
const TOPIC_GROUPS: Partial<Record<Topic, string>> = {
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

/** Whether the word or its synonym is listed under `tag`. */
export function hasTag(token: Token | undefined, tag: Tag): boolean {
  if (!token?.word) return false;
  const { tags, synonym } = token.word;
  return tags.includes(tag) || Boolean(synonym && findWord(synonym)?.tags.includes(tag));
}

/** The words inside a word: the mango in "mango sticky rice". Listed parents replace all but dishes. */
function getPartKeys(key: string): string[] {
  const word = findWord(key);
  const parents = word?.parents ?? [];
  if (word?.role !== 'thing' || !word.topic || word.synonym) return parents;
  if (/^[A-Z]/.test(word.spelling) && !isEdible(word.topic)) return parents;
  const parts = tokenize(word.spelling, key)
    .filter((part) => hasRole(part, ['thing', 'label', 'variety']))
    .filter((part) => !part.topic || !isEdible(word.topic) || isEdible(part.topic))
    .filter((part) => parents.length === 0 || (part.topic === 'dish' && word.topic === 'dish'));
  return [...parents, ...parts.map((part) => part.key)];
}

/** Everything that a word names, contains or belongs to: a latte is coffee, caffeine and dairy. */
export const getImpliedConcepts = memoizeByKey((key): string[] => {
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

/** Whether `token` is a narrower word than `general`, as cheesecake is than cake. */
export const isVarietyOf = (token: Token | undefined, general: Token | undefined): boolean =>
  token !== undefined &&
  general !== undefined &&
  getConcept(token) !== getConcept(general) &&
  getImpliedConcepts(token.key).includes(getConcept(general));

/** The concepts of the food that an unlisted compound starts with: "cheeseboard", "breadsticks". */
export function guessFoodConcepts(key: string): string[] {
  for (let end = key.length - 1; end >= MIN_FOOD_PREFIX_LENGTH && !isThai(key); end--) {
    if (isEdible(findWord(key.slice(0, end))?.topic)) return getImpliedConcepts(key.slice(0, end));
  }
  return [];
}
