import type { Note } from '../../records';
import { remembered } from '../remembered';
import { is, type Token } from '../words/tokens';
import { isThai, keyOf, keyOfUnits } from '../words/units';
import { NAMING, PRAISE, WARNING, type Fields } from './cues';

export interface NoteWithPerson extends Note {
  /** The name of the note's notebook. It is never stored with the note. */
  personName?: string;
}

/** The tokenizer may split one Thai name into this many tokens. */
const NAME_TOKEN_COUNTS = [3, 2, 1];
const THAI_HONORIFIC = /^(?:พี่|น้อง|คุณ|ป้า|น้า)/;

const noteCache = new WeakMap<Note, NoteWithPerson>();

/** Returns the same object for the same arguments, because the reader caches by note identity. */
export function attachPersonName(note: Note, personName: string | undefined): NoteWithPerson {
  const cachedNote = noteCache.get(note);
  if (cachedNote && cachedNote.personName === personName) return cachedNote;
  const namedNote = { ...note, personName };
  noteCache.set(note, namedNote);
  return namedNote;
}

/** The keys of each word of `personName` and of its possessive. */
const getNameKeys = remembered(new Map(), (personName: string): string[] =>
  (personName.replace(THAI_HONORIFIC, '').match(/\S+/g) ?? []).flatMap((word) => [
    keyOf(word),
    keyOf(`${word}'s`),
  ]),
);

/** Whether the name in `tokens` from `start` up to `end` means the person and not a thing. */
function isPersonReference(tokens: readonly Token[], start: number, end: number): boolean {
  const isWholeField = end - start === tokens.length;
  const isObject = is(tokens[start - 1], [...WARNING, ...PRAISE, ...NAMING]);
  if (isWholeField || isObject) return false;
  const verb = tokens.slice(end).find((token) => !is(token, ['filler', 'story']));
  if (is(verb, PRAISE)) return true;
  // A listed name, such as Ginger or กุ้ง (shrimp), may be an allergen in any other position.
  const isUnlisted = tokens.slice(start, end).every(({ role }) => role === 'unknown');
  return isUnlisted && !is(tokens[end], ['unknown']);
}

function findPersonTokens(tokens: readonly Token[], nameKeys: readonly string[]): Token[] {
  return tokens.flatMap((token, start) => {
    if (!nameKeys.some((nameKey) => nameKey.startsWith(token.key))) return [];
    const nameTokens = NAME_TOKEN_COUNTS.map((count) => tokens.slice(start, start + count)).find(
      (candidate) => nameKeys.includes(keyOfUnits(candidate)),
    );
    if (!nameTokens) return [];
    return isPersonReference(tokens, start, start + nameTokens.length) ? nameTokens : [];
  });
}

/** Finds "Saz" in "Saz loves tulips", a subject that need not match the notebook's name. */
function findNicknameToken([subject, verb, object]: readonly Token[]): Token[] {
  if (subject?.role !== 'unknown' || isThai(subject.key)) return [];
  return is(verb, ['like', 'tendency']) && is(object, ['thing']) ? [subject] : [];
}

/** Gives references to `personName` the role of a pronoun, so they are never offered or blocked. */
export function markPersonReferences(fields: Fields, personName = ''): Fields {
  const personTokens = [fields.title, fields.value].flatMap((tokens) => [
    ...findPersonTokens(tokens, getNameKeys(personName)),
    ...findNicknameToken(tokens),
  ]);
  const markToken = (token: Token): Token =>
    personTokens.includes(token)
      ? { ...token, role: 'filler', kind: undefined, word: undefined, key: 'she' }
      : token;
  return { title: fields.title.map(markToken), value: fields.value.map(markToken) };
}
