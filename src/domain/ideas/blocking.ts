import type { Note } from '../records';
import { EDIBLE_KINDS, isAmong } from './kinds';
import { askedKind } from './reader/cues';
import { fieldsOf } from './reader/fields';
import { stanceOf } from './reader/stance';
import { warningOf, type Warning } from './reader/warning';
import { conceptsBehind } from './words/concepts';
import { textOf, tokensOf, type Token } from './words/tokens';
import { keyOfUnits } from './words/units';

interface Mentions {
  concepts: ReadonlySet<string>;
  key: string;
  workKey?: string;
}

const contains = (key: string, part: string): boolean => ` ${key} `.includes(` ${part} `);

function rulesOut(warning: Warning | null, { concepts, key, workKey }: Mentions): boolean {
  return (
    warning !== null &&
    (warning.concepts.some((concept) => concepts.has(concept)) ||
      warning.fragments.some((fragment) => contains(key, fragment)) ||
      (workKey !== undefined && contains(warning.key, workKey)))
  );
}

/** Nobody eats "Watermelon Sugar". */
const wordsInWork = (work: Token): Token[] =>
  tokensOf(textOf([work])).filter(({ kind }) => !isAmong(EDIBLE_KINDS, kind));

function mentionsOf(note: Note): Mentions {
  const { title, value } = note.ideaUse === 'always' ? fieldsOf(note) : stanceOf(note).open;
  const work = [...title, ...value].find(({ role }) => role === 'work');
  const words = [...title, ...value].flatMap((token) =>
    token === work ? wordsInWork(token) : token,
  );
  const topic = note.questionKey === 'coffee_sweetness' ? 'coffee' : askedKind(note);
  const keys = words.map(({ key }) => key);
  return {
    concepts: conceptsBehind(topic ? [...keys, topic] : keys),
    key: keyOfUnits(words),
    workKey: work?.key.split(' by ')[0],
  };
}

/** The first of the notes whose warning rules out what this note would offer. */
export function blockerOf(note: Note, notes: readonly Note[]): Note | undefined {
  const mentions = mentionsOf(note);
  return notes.find((other) => rulesOut(warningOf(other), mentions));
}

const templateMentions = new Map<string, Mentions>();

/** Whether the app's own words name something that one of the notes warns against. */
export function isTemplateBlocked(template: string, notes: readonly Note[]): boolean {
  const mentions = templateMentions.get(template) ?? {
    concepts: conceptsBehind(tokensOf(template).flatMap(({ kind, key }) => (kind ? key : []))),
    key: '',
  };
  templateMentions.set(template, mentions);
  return notes.some((note) => rulesOut(warningOf(note), mentions));
}
