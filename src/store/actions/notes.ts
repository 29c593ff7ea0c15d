import type { NoteValues } from '../../domain/forms/noteForm';
import { upsert } from '../../domain/lists';
import type { Core } from '../core';

export interface NoteActions {
  saveNote: (notebookId: string, id: string | undefined, values: NoteValues) => boolean;
  deleteNote: (id: string) => void;
}

export function noteActions({ services, data, commit, deleteWithUndo }: Core): NoteActions {
  return {
    saveNote(notebookId, id, values) {
      const updatedAt = services.now().toISOString();
      const note = { id: id ?? services.newId(), notebookId, ...values, updatedAt };
      return commit({ notes: upsert(data().notes, note) });
    },

    deleteNote: (id) => deleteWithUndo('notes', id, 'categoryList.deleted'),
  };
}
