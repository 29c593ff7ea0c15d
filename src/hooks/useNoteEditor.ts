import { editNoteDraft, noteDraft, parseNoteForm, type NoteValues } from '../domain/forms/noteForm';
import { NOTE_QUESTIONS, QUESTION_CATEGORY, type QuestionKey } from '../domain/questions';
import type { Note, Notebook } from '../domain/records';
import { comparable } from '../domain/text';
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
  const titleOf = (key: QuestionKey): string => question(key, notebook.name).title;

  /** A question's title, picked or typed, links that question, and the link goes when it does. */
  const linkFor = (draft: NoteValues, title: string): QuestionKey | null => {
    const named = NOTE_QUESTIONS.find(
      (key) =>
        QUESTION_CATEGORY[key] === draft.category && comparable(titleOf(key)) === comparable(title),
    );
    const linked = draft.questionKey;
    const holdsTitle = (text: string): boolean =>
      linked !== null && comparable(text).includes(comparable(titleOf(linked)));
    return named ?? (holdsTitle(draft.title) && !holdsTitle(title) ? null : linked);
  };

  return useEditor({
    initial: noteDraft(note),
    edit(draft, changes) {
      const link = changes.title !== undefined && { questionKey: linkFor(draft, changes.title) };
      return editNoteDraft(draft, { ...link, ...changes });
    },
    parse: (draft) => parseNoteForm(draft, draft.questionKey && titleOf(draft.questionKey)),
    save: (values) => saveNote(notebook.id, note.id, values),
    onSaved,
  });
}
