import { deleteRecord } from '../../domain/deletion';
import type { NoteValues } from '../../domain/forms/noteForm';
import { findById, hasSameFields } from '../../domain/lists';
import { convertNoteToGift } from '../../domain/notes';
import type { QuestionKey } from '../../domain/questions';
import { hasNewWarning } from '../../domain/reader/readNote';
import { getGiftText } from '../../domain/reader/subject';
import type { MeaningChoice } from '../../domain/reader/types';
import type { Note } from '../../domain/records';
import { applyNoteEdit, type RulingChanges } from '../../domain/rulings';
import type { Core } from '../core';
import { createGift, offerDiscreetOnce } from './gifts';

export interface NoteActions {
  /** Opens the sorting sheet if `values.meaning` is null. */
  saveNote: (values: NoteValues) => boolean;
  linkNote: (id: string, questionKey: QuestionKey) => void;
  deleteNote: (id: string) => void;
  startSorting: (noteIds: readonly string[]) => void;
  /** Stores the meaning, and advances the sorting sheet. */
  sortNote: (id: string, meaning: MeaningChoice) => void;
  stopSorting: () => void;
}

export function createNoteActions(core: Core): NoteActions {
  const { services, getState, update, updateWithUndo, showMessage } = core;
  const getPersonName = (notebookId: string): string =>
    findById(getState().data.notebooks, notebookId)?.name ?? '';

  /** Moves `updatedAt` only if a field differs from the stored note. */
  function upsertNote(
    fields: Omit<Note, 'updatedAt'>,
    rulingChanges: RulingChanges = {},
  ): readonly Note[] {
    const { data } = getState();
    const stored = findById(data.notes, fields.id);
    const isUnchanged = stored && hasSameFields(stored, { ...stored, ...fields });
    const note = isUnchanged ? stored : { ...fields, updatedAt: services.now().toISOString() };
    return applyNoteEdit(data, note, rulingChanges);
  }

  function editNote(id: string, changes: Partial<Note>): void {
    const note = findById(getState().data.notes, id);
    if (note) update({ lists: { notes: upsertNote({ ...note, ...changes }) } });
  }

  function moveNoteToGifts(id: string): void {
    const { data } = getState();
    const note = findById(data.notes, id);
    if (!note) return;
    const name = getPersonName(note.notebookId);
    const values = convertNoteToGift(note, getGiftText(note, name));
    const gift = {
      ...createGift(services, note.notebookId, null, values),
      createdAt: note.updatedAt,
    };
    const lists = { ...deleteRecord(data, 'notes', id), gifts: [...data.gifts, gift] };
    if (updateWithUndo(lists, 'gifts.addedFor', { name })) offerDiscreetOnce(core);
  }

  /** The app may have chosen the person and the category, so it says where the note went. */
  function confirmNewNote({ notebookId, category }: Pick<Note, 'notebookId' | 'category'>): void {
    showMessage('noteEditor.savedIn', {
      name: getPersonName(notebookId),
      category: getState().translator.t(`categories.${category}`),
    });
  }

  const startSorting = (noteIds: readonly string[]): void =>
    void update({ session: { sorting: { noteIds, index: 0 } } });

  return {
    startSorting,
    stopSorting: () => void update({ session: { sorting: null } }),

    saveNote({ meaning, likingRulings, warningRulings, ...fields }) {
      const isNew = !findById(getState().data.notes, fields.id);
      // A gift idea is first saved as an unsorted note, which is what Undo brings back.
      const notes = upsertNote(
        { ...fields, meaning: meaning === 'gift' ? null : meaning },
        { likingRulings, warningRulings },
      );
      const isSaved = update({ lists: { notes }, settings: { lastNotebookId: fields.notebookId } });
      if (!isSaved) return false;
      if (meaning === 'gift') moveNoteToGifts(fields.id);
      else if (meaning === null) startSorting([fields.id]);
      else if (isNew && fields.questionKey === null) confirmNewNote(fields);
      return true;
    },

    linkNote(id, questionKey) {
      const note = findById(getState().data.notes, id);
      if (!note) return;
      const personName = getPersonName(note.notebookId);
      const isCleared =
        note.meaning === 'like' && hasNewWarning(note, { ...note, questionKey }, personName);
      editNote(id, { questionKey, meaning: isCleared ? null : note.meaning });
      if (isCleared) startSorting([id]);
    },

    deleteNote(id) {
      updateWithUndo(deleteRecord(getState().data, 'notes', id), 'categoryList.deleted');
    },

    sortNote(id, meaning) {
      if (meaning === 'gift') moveNoteToGifts(id);
      else editNote(id, { meaning });
      const noteIds = getState().sorting?.noteIds ?? [];
      const index = noteIds.indexOf(id) + 1;
      update({ session: { sorting: index < noteIds.length ? { noteIds, index } : null } });
    },
  };
}
