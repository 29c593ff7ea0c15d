import { wordFor, type ListedRole, type Word } from './lexicon';

const INFLECTING: readonly ListedRole[] = ['harm', 'dislike', 'vice', 'like'];

/** In a shorter word, swapped letters often make another word: "diary", "dairy". */
const MAY_BE_MISTYPED = /^[a-z]{6,14}$/;

/** The listed English word that this one is, but for two swapped letters: "ceasar". */
export function mistypedWord(key: string): { key: string; word: Word } | undefined {
  if (!MAY_BE_MISTYPED.test(key)) return undefined;
  for (let at = 1; at < key.length - 1; at++) {
    const swapped = key.slice(0, at) + key.charAt(at + 1) + key.charAt(at) + key.slice(at + 2);
    const word = wordFor(swapped);
    if (word) return { key: swapped, word };
  }
  return undefined;
}

/** "Grinned" and "raving" are cues, since "grin" and "raves" are. */
export function roleByInflection(key: string): ListedRole | undefined {
  const stem = /^([a-z]{3,})(?:ed|ing)$/.exec(key)?.[1];
  if (!stem) return undefined;
  const role = [`${stem}e`, stem, stem.replace(/(.)\1$/, '$1')].map(wordFor).find(Boolean)?.role;
  return INFLECTING.find((each) => each === role);
}
