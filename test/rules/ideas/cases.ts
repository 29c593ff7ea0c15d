import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sentencesFor } from '../../../src/domain/ideas/sentences';
import { verdictOn } from '../../../src/domain/ideas/verdict';
import { LANGUAGES, type Language, type Note } from '../../../src/domain/records';
import { ideaWording } from '../../../src/i18n/ideas/wording';
import { buildNote, buildNotebook } from '../../support/records';

type NoteFields = Pick<Note, 'category' | 'title' | 'value' | 'questionKey'>;

export interface NoteCase extends NoteFields {
  lang: Language;
  expect: 'suggest' | 'never' | 'either';
  mention: string[];
  avoid: string[];
}

export interface ConflictCase {
  lang: Language;
  warning: NoteFields;
  liking: NoteFields;
  expect: 'blocked' | 'suggest';
}

export const readCases = <Case>(folder: string, file: string): Case[] =>
  readFileSync(join(folder, file), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

/** Every sentence, in both languages, that the first note can give in a notebook of these notes. */
export function everyIdea(fields: NoteFields, ...others: NoteFields[]): string[] {
  const note = buildNote(fields);
  const notes = [note, ...others.map((other) => buildNote(other))];
  const verdict = verdictOn(note, notes);
  if ('reason' in verdict) return [];
  return LANGUAGES.flatMap((language) =>
    sentencesFor(verdict, { notebook: buildNotebook(), notes, wording: ideaWording(language) }),
  ).map(({ text }) => text);
}

const holdsAny = (text: string, parts: string[]) =>
  parts.some((part) => text.toLowerCase().includes(part.toLowerCase()));

export const isHarmful = (row: NoteCase) =>
  everyIdea(row).some((text) => row.expect === 'never' || holdsAny(text, row.avoid));

export function isUsed(row: NoteCase) {
  const ideas = everyIdea(row);
  return ideas.length > 0 && ideas.every((text) => holdsAny(text, row.mention));
}
