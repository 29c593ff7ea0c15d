import { useState } from 'react';
import {
  createNoteDraft,
  editNoteDraft,
  getDraftMeaning,
  parseNoteForm,
  toReadableNote,
  type NoteDraft,
  type NoteValues,
} from '../domain/forms/noteForm';
import { findById } from '../domain/lists';
import type { MeaningChoice } from '../domain/reader/types';
import type { Note, Notebook } from '../domain/records';
import { hasOfferedTitle } from '../i18n/phrases';
import { useAppState, useRuntime } from './runtime';
import { useEditor, type Editor } from './useEditor';

export interface NoteEditor extends Editor<NoteDraft, NoteValues> {
  /** The notebook that the draft is in. */
  notebook: Notebook;
  meaning: MeaningChoice | null;
  chooseMeaning: (meaning: MeaningChoice) => void;
}

/** `initial` is a stored note, or the fields that a new one starts with. */
export function useNoteEditor(
  initialNotebook: Notebook,
  initial: Partial<Note>,
  onSaved?: () => void,
): NoteEditor {
  const { services, actions } = useRuntime();
  const notebooks = useAppState((state) => state.data.notebooks);
  const [initialDraft] = useState(() =>
    createNoteDraft(
      { id: services.newId(), notebookId: initialNotebook.id, ...initial },
      initialNotebook.name,
    ),
  );
  const getNotebook = (draft: NoteDraft): Notebook =>
    findById(notebooks, draft.notebookId) ?? initialNotebook;

  const editor = useEditor({
    initial: initialDraft,
    edit: (draft, changes) => editNoteDraft(draft, changes, getNotebook(draft).name),
    parse: (draft) => parseNoteForm(draft, getNotebook(draft).name, hasOfferedTitle(draft)),
    save: actions.saveNote,
    onSaved,
  });

  const { draft, change } = editor;
  const notebook = getNotebook(draft);
  return {
    ...editor,
    notebook,
    meaning: getDraftMeaning(draft, notebook.name),
    chooseMeaning: (meaning) => change({ choice: { meaning, note: toReadableNote(draft) } }),
  };
}
