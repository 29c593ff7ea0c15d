import { editNoteDraft, noteDraft, parseNoteForm, type NoteValues } from '../domain/forms/noteForm';
import type { Note, Notebook } from '../domain/records';
import { useActions, useWords } from './runtime';
import { useEditor, type Editor } from './useEditor';

/** `note` is a stored note, or the fields that a new one starts with. */
export function useNoteEditor(
  notebook: Notebook,
  note: Pick<Note, 'category'> & Partial<Note>,
  onSaved?: () => void,
): Editor<NoteValues, NoteValues> {
  const { question } = useWords();
  const { saveNote } = useActions();
  return useEditor({
    initial: noteDraft(note),
    edit: editNoteDraft,
    parse: (draft) =>
      parseNoteForm(draft, draft.questionKey && question(draft.questionKey, notebook.name).title),
    save: (values) => saveNote(notebook.id, note.id, values),
    onSaved,
  });
}
