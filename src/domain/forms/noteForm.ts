import type { Note } from '../records';
import { comparable, isBlank, TEXT_LIMITS } from '../text';
import { optionalLines, requiredLine, type ParsedForm } from './fields';

export type NoteValues = Omit<Note, 'id' | 'notebookId' | 'updatedAt'>;

export function noteDraft(from: Pick<Note, 'category'> & Partial<Note>): NoteValues {
  const { category, title = '', value = '', certainty = 'observed' } = from;
  const { questionKey = null, ideaUse = 'auto' } = from;
  return { category, title, value, certainty, questionKey, ideaUse };
}

/** He forced ideas on for the words that he saw, so other words are read afresh. */
export function editNoteDraft(draft: NoteValues, changes: Partial<NoteValues>): NoteValues {
  const edited = { ...draft, ...changes };
  const isReworded = (field: 'title' | 'value'): boolean =>
    comparable(edited[field]) !== comparable(draft[field]);
  const resets = edited.ideaUse === 'always' && (isReworded('title') || isReworded('value'));
  return resets ? { ...edited, ideaUse: 'auto' } : edited;
}

/** `questionTitle` is the app's title for the linked question, which by itself answers nothing. */
export function parseNoteForm(
  draft: NoteValues,
  questionTitle: string | null,
): ParsedForm<NoteValues> {
  const title = requiredLine(draft.title, TEXT_LIMITS.noteTitle, { code: 'titleMissing' });
  const value = optionalLines(draft.value, TEXT_LIMITS.noteValue);
  if (title.error || value.error) return { errors: { title: title.error, value: value.error } };
  if (title.value === questionTitle && isBlank(value.value) && draft.certainty !== 'ask_again') {
    return { errors: { value: { code: 'answerMissing' } } };
  }
  return { values: { ...draft, title: title.value, value: value.value }, errors: {} };
}
