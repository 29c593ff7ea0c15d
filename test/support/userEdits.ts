import * as fc from 'fast-check';
import { parseNotebookForm } from '../../src/domain/forms/notebookForm';
import { anyText, dateValues, noteValues } from './arbitraries';
import { buildDateValues, toNoteValues } from './phone';
import { buildNote, buildNotebook } from './records';

/** The lists that hold what the user wrote. */
export const USER_LISTS = ['notebooks', 'dates', 'notes', 'gifts', 'steps'];

export const userEdit = fc.record({
  kind: fc.constantFrom(
    'person',
    'note',
    'noteToGift',
    'date',
    'gift',
    'step',
    'deletePerson',
    'deleteDate',
    'deleteNote',
    'undo',
  ),
  index: fc.nat(5),
  text: anyText,
  note: noteValues,
  date: dateValues,
});

let noteSerial = 0;

function chooseAction({ kind, index, text, note, date }, data) {
  const pickRecord = (name) => data[name][index % data[name].length];
  const [notebook, storedDate, storedNote] = ['notebooks', 'dates', 'notes'].map(pickRecord);
  const person = parseNotebookForm(buildNotebook({ name: text }), data.notebooks).values;
  const { id: noteId = `new-note-${noteSerial++}`, notebookId = notebook?.id } =
    data.notes[index] ?? {};
  const editedDate = data.dates[index];
  return {
    person: person && ['saveNotebook', undefined, person],
    note: notebook && ['saveNote', toNoteValues(buildNote({ ...note, id: noteId, notebookId }))],
    noteToGift: storedNote && ['sortNote', storedNote.id, 'gift'],
    date: notebook && [
      'saveDate',
      editedDate?.id,
      buildDateValues({ ...date, notebookId: editedDate?.notebookId ?? notebook.id }),
    ],
    gift: storedDate && ['addGift', storedDate.notebookId, storedDate.id, { text, details: '' }],
    step: storedDate && ['saveStep', storedDate.id, undefined, { text, daysBefore: index }],
    deletePerson: notebook && ['deleteNotebook', notebook.id],
    deleteDate: storedDate && ['deleteDate', storedDate.id],
    deleteNote: storedNote && ['deleteNote', storedNote.id],
  }[kind];
}

export async function applyUserEdit(app, edit) {
  const action = chooseAction(edit, app.getData());
  if (action) await app.runAction(...action);
  if (edit.kind === 'undo' && app.getMessage()?.action) await app.undo();
}
