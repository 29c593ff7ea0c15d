import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildSentences } from '../../../src/domain/ideas/sentences';
import { findBlockers } from '../../../src/domain/reader/blocking';
import { canGiveIdeas } from '../../../src/domain/reader/kinds';
import { resolveMeaning } from '../../../src/domain/reader/readNote';
import { getIdeaWording } from '../../../src/i18n/ideas/wording';

export const NAME = 'Nim';

let noteCount = 0;

export const createNote = (title, value = '', fields = {}) => ({
  id: `note-${++noteCount}`,
  category: 'small',
  title,
  value,
  questionKey: null,
  meaning: null,
  subject: null,
  subjectKind: null,
  rulings: {},
  ...fields,
});

export const createLiking = (title, value = '', fields = {}) =>
  createNote(title, value, { meaning: 'like', ...fields });

export const createWarning = (title, value = '', fields = {}) =>
  createNote(title, value, { meaning: 'avoid', ...fields });

/** An unsorted note from a fixture row. */
export const convertRow = ({ category, title, value, questionKey = null }) =>
  createNote(title, value, { category, questionKey });

export const givesIdea = (note, notes = [note], name = NAME) =>
  canGiveIdeas(note.category) &&
  resolveMeaning(note, name) === 'like' &&
  findBlockers(note, notes, name).length === 0;

export const getSentences = (
  note,
  { language = 'en', name = NAME, relation = 'partner', notes = [note] } = {},
) =>
  buildSentences(note, { notebook: { name, relation }, notes, wording: getIdeaWording(language) });

export const getTexts = (note, options = {}) => getSentences(note, options).map(({ text }) => text);

export const containsAny = (text, parts) =>
  parts.some((part) => text.toLowerCase().includes(part.toLowerCase()));

export const readRows = (path) =>
  readFileSync(path, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

export const readFixture = (fileName) =>
  readRows(join(__dirname, '../../fixtures/notes', fileName));
