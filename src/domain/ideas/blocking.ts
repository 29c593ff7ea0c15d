import type { Note } from '../records';
import { EDIBLE_KINDS, isAmong } from './kinds';

import { tokenizeNote } from './reader/fields';
import { likingOf } from './reader/liking';
import { stanceOf } from './reader/stance';
import { warningOf, type Warning } from './reader/warning';
import { remembered } from './remembered';
import { conceptsBehind } from './words/concepts';
import { is, textOf, tokenizeText, type Token } from './words/tokens';
import { isThai, keyOfUnits, undoubled } from './words/units';

interface Mentions {
  concepts: ReadonlySet<string>;
  key: string;
  /** Unlisted English words, which may be compounds such as "applesauce". */
  unlisted?: readonly string[];
  workKey?: string;
}

const contains = (key: string, part: string): boolean => ` ${key} `.includes(` ${part} `);

/** Shorter words turn up inside others by chance, like the cat in "catamaran". */
const SHORTEST_PART = 4;

/** These make another word and not a compound: there is no corn in "Cornish". */
const ENDING = /^(?:ish|ese|ian|e[rt]|le|ry)$/;

const isCompoundOf = (word: string, part: string): boolean =>
  part.length >= SHORTEST_PART &&
  (word.endsWith(part) || (word.startsWith(part) && !ENDING.test(word.slice(part.length))));

function rulesOut(
  warning: Warning | null,
  { concepts, key, unlisted, workKey }: Mentions,
): boolean {
  if (!warning) return false;
  return (
    warning.concepts.some(
      (concept) => concepts.has(concept) || unlisted?.some((word) => isCompoundOf(word, concept)),
    ) ||
    warning.fragments.some((fragment) => contains(key, fragment)) ||
    (workKey !== undefined && contains(warning.key, workKey))
  );
}

const conceptsIn = (keys: readonly string[]): Set<string> =>
  new Set([...conceptsBehind(keys)].map(undoubled));

/** Nobody eats "Watermelon Sugar". */
const wordsInWork = (work: Token): Token[] =>
  tokenizeText(textOf([work])).filter(({ kind }) => !isAmong(EDIBLE_KINDS, kind));

function mentionsOf(note: Note): Mentions {
  const { title, value } = note.ideaUse === 'always' ? tokenizeNote(note) : stanceOf(note).open;
  const work = [...title, ...value].find(({ role }) => role === 'work');
  const words = [...title, ...value].flatMap((token) =>
    token === work ? wordsInWork(token) : token,
  );
  // An unlisted flower is still a flower.
  const topic = note.questionKey === 'coffee_sweetness' ? 'coffee' : likingOf(note)?.kind;
  const keys = words.map(({ key }) => key);
  return {
    concepts: conceptsIn(topic ? [...keys, topic] : keys),
    key: keyOfUnits(words),
    unlisted: words.flatMap(({ role, key }) =>
      role === 'unknown' && !isThai(key) ? [key, undoubled(key)] : [],
    ),
    workKey: work?.key.split(' by ')[0],
  };
}

/** The first of the notes whose warning rules out what this note would offer. */
export function blockerOf(note: Note, notes: readonly Note[]): Note | undefined {
  const mentions = mentionsOf(note);
  return notes.find((other) => rulesOut(warningOf(other), mentions));
}

const mentionsInTemplate = remembered(new Map(), (template: string): Mentions => {
  const named = tokenizeText(template).filter((token) => is(token, ['thing', 'label']));
  return { concepts: conceptsIn(named.map(({ key }) => key)), key: '' };
});

/** Whether the app's own words name something that one of the notes warns against. */
export function isTemplateBlocked(template: string, notes: readonly Note[]): boolean {
  const mentions = mentionsInTemplate(template);
  return notes.some((note) => rulesOut(warningOf(note), mentions));
}
