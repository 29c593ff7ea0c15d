import type { Note } from '../records';
import { attachPersonName } from './reader/person';
import { sentencesFor, type IdeaContext } from './sentences';
import { verdictOn, type NoIdea } from './verdict';

export interface PreviewInput extends IdeaContext {
  /** The unsaved draft. It takes the place of a stored note with the same id. */
  note: Note;
}

export type IdeaPreview = { text: string } | NoIdea;

/** Always the first action, so that the sentence holds still while he types. */
export function previewIdea({ note, ...context }: PreviewInput): IdeaPreview {
  const { name } = context.notebook;
  const otherNotes = context.notes.filter(({ id }) => id !== note.id);
  const notes = [note, ...otherNotes].map((each) => attachPersonName(each, name));
  const verdict = verdictOn(attachPersonName(note, name), notes);
  if ('reason' in verdict) return verdict;
  const [{ text }] = sentencesFor(verdict, { ...context, notes });
  return { text };
}
