import { previewIdea } from '../../../src/domain/ideas/preview';
import { QUESTION_CATEGORY, type QuestionKey } from '../../../src/domain/questions';
import type { Language, Note } from '../../../src/domain/records';
import { ideaWording } from '../../../src/i18n/ideas/wording';
import { buildNote, buildNotebook } from '../../support/records';

/** From "category or question | title | value". The title may be empty, as in a draft. */
export function written(line: string, fields: Partial<Note> = {}): Note {
  const [filing = '', title = '', value = ''] = line.split('|').map((part) => part.trim());
  const category = QUESTION_CATEGORY[filing as QuestionKey];
  const filed = category ? { category, questionKey: filing } : { category: filing };
  return { ...buildNote(filed), title, value, ...fields };
}

export const preview = (note: Note, notes: Note[] = [], language: Language = 'en', name = 'Nim') =>
  previewIdea({ note, notes, notebook: buildNotebook({ name }), wording: ideaWording(language) });
