import { withoutRecord } from '../../domain/deletion';
import type { NotebookValues } from '../../domain/forms/notebookForm';
import { findById, mapChanged, nextPosition, upsert } from '../../domain/lists';
import type { ImportantDate } from '../../domain/records';
import { suggestedDateTitle } from '../../i18n/phrases';
import type { Core } from '../core';

export interface NotebookActions {
  saveNotebook: (id: string | undefined, values: NotebookValues) => boolean;
  deleteNotebook: (id: string) => void;
}

export function notebookActions({ store, services, data, commit, write }: Core): NotebookActions {
  return {
    saveNotebook(id, values) {
      const { notebooks, dates } = data();
      const { words } = store.getState();
      const before = findById(notebooks, id);
      const notebook = before ?? {
        id: services.newId(),
        createdAt: services.now().toISOString(),
        sortIndex: nextPosition(notebooks.map((each) => each.sortIndex)),
      };
      // A title that the app suggested follows a new name. His own titles stay as they are.
      const retitle = (date: ImportantDate): ImportantDate =>
        date.notebookId === before?.id &&
        values.name !== before.name &&
        date.title === suggestedDateTitle(words, date.kind, before.name)
          ? { ...date, title: suggestedDateTitle(words, date.kind, values.name) }
          : date;
      return commit({
        notebooks: upsert(notebooks, { ...notebook, ...values, recovered: false }),
        dates: mapChanged(dates, retitle),
      });
    },

    deleteNotebook(id) {
      // An Undo that is still on offer could bring a record back without its notebook.
      store.setState({ messages: [] });
      write(withoutRecord(data(), 'notebooks', id));
    },
  };
}
