import { deleteRecord } from '../../domain/deletion';
import type { NotebookValues } from '../../domain/forms/notebookForm';
import { findById, getNextIndex, upsertRecord } from '../../domain/lists';
import type { Core } from '../core';

export interface NotebookActions {
  saveNotebook: (id: string | undefined, values: NotebookValues) => boolean;
  deleteNotebook: (id: string) => void;
}

export function createNotebookActions({ services, getState, update }: Core): NotebookActions {
  return {
    saveNotebook(id, { name, relation, color }) {
      const { notebooks } = getState().data;
      const notebook = findById(notebooks, id) ?? {
        id: services.newId(),
        createdAt: services.now().toISOString(),
        sortIndex: getNextIndex(notebooks.map((each) => each.sortIndex)),
      };
      return update({
        lists: {
          notebooks: upsertRecord(notebooks, {
            ...notebook,
            name,
            relation,
            color,
            recovered: false,
          }),
        },
        settings: { lastNotebookId: notebook.id },
      });
    },

    deleteNotebook(id) {
      // An Undo that is still on offer could bring a record back without its notebook.
      update({ lists: deleteRecord(getState().data, 'notebooks', id), session: { messages: [] } });
    },
  };
}
