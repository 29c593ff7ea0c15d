import { withoutRecord } from '../../domain/deletion';
import type { NotebookValues } from '../../domain/forms/notebookForm';
import { findById, nextPosition, upsert } from '../../domain/lists';
import type { Core } from '../core';

export interface NotebookActions {
  saveNotebook: (id: string | undefined, values: NotebookValues) => boolean;
  deleteNotebook: (id: string) => void;
}

export function notebookActions({ store, services, data, commit, write }: Core): NotebookActions {
  return {
    saveNotebook(id, values) {
      const { notebooks } = data();
      const notebook = findById(notebooks, id) ?? {
        id: services.newId(),
        createdAt: services.now().toISOString(),
        sortIndex: nextPosition(notebooks.map((each) => each.sortIndex)),
      };
      return commit({ notebooks: upsert(notebooks, { ...notebook, ...values, recovered: false }) });
    },

    deleteNotebook(id) {
      // An Undo that is still on offer could bring a record back without its notebook.
      store.setState({ message: null });
      write(withoutRecord(data(), 'notebooks', id));
    },
  };
}
