import { remembered } from '../remembered';
import { hasTrait, wordFor } from './lexicon';
import { is, tokenizeText, type Token } from './tokens';

/** One key for all the names of a thing: shrimp, prawns and กุ้ง. */
export const conceptOf = (token: Token): string => token.word?.synonym ?? token.key;

export const namesGroup = (token: Token): boolean => hasTrait(wordFor(conceptOf(token)), 'group');

/** The words inside a listed compound, such as the mango in "mango sticky rice". */
export function partsOf(key: string): Token[] {
  const word = wordFor(key);
  if (word?.role !== 'thing' || word.synonym || hasTrait(word, 'group')) return [];
  return tokenizeText(word.written, key).filter((part) =>
    is(part, ['thing', 'label', 'quality', 'unknown']),
  );
}

const implied = remembered(new Map(), (key: string): string[] => {
  const word = wordFor(key);
  const related = [word?.synonym, word?.role === 'thing' ? word.kind : undefined];
  return [
    ...related.filter((concept) => concept !== undefined),
    ...partsOf(key).map((part) => part.key),
    ...(word?.groups ?? []),
  ];
});

/** Everything that the words name, contain or belong to: a latte is coffee, caffeine and dairy. */
export function conceptsBehind(keys: readonly string[]): Set<string> {
  const concepts = new Set(keys);
  // A set's iterator also visits what is added on the way.
  for (const concept of concepts) implied(concept).forEach((next) => concepts.add(next));
  return concepts;
}
