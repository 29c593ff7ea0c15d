import {
  advanceTime,
  getField,
  hasText,
  openApp,
  shows,
  tapControl,
  tapControls,
  typeText,
} from '../support/app';
import { buildData, buildDate, buildNote } from '../support/records';

test('a failed write is shown, keeps the change, and is tried again', async () => {
  const phone = await openApp();
  phone.storage.failsWrite = () => true;
  await tapControl('Add the first person');
  await typeText('Name', 'Nim');
  await tapControl('Save');
  expect([/^Couldn’t save/, 'Nim'].map(shows)).toEqual([true, true]);
  phone.storage.failsWrite = () => false;
  await advanceTime(3000);
  expect([hasText(/^Couldn’t save/), phone.readStored('notebooks').length]).toEqual([false, 1]);
});

test('a note with no room is refused while he still has his text', async () => {
  const filler = buildNote({ category: 'sizes', value: ' '.repeat(1_499_700) });
  const phone = await openApp({ data: buildData({ notes: [filler] }) });
  await tapControls('Nim', 'Add a note');
  await typeText('Title', 'peonies');
  await tapControl('Save');
  expect([hasText(/no room for more notes/), phone.readStored('notes').length]).toEqual([true, 1]);
  expect(getField('Title')).toHaveDisplayValue('peonies');
});

test('a failed read stops the app, with deleting everything as the only button', async () => {
  const prepare = ({ storage }) => (storage.failsRead = (key) => key === 'saijai.notes');
  await openApp({ data: buildData(), prepare });
  expect(['Saijai could not read your data', 'Try again'].map(shows)).toEqual([true, false]);
  await tapControl('Delete all data');
  await typeText('Type DELETE to confirm', 'DELETE');
  await tapControl('Delete everything');
  expect(hasText('Add the first person')).toBe(true);
});

test('damage is explained, and a backup mends it after showing what it adds', async () => {
  const phone = await openApp({
    data: buildData({ dates: [buildDate()], notes: [buildNote(), buildNote()] }),
  });
  await tapControl('Settings', 'tab');
  await tapControl('Save a backup');
  expect(hasText(/^The file is not encrypted. Last made 7 Jan 2027/)).toBe(true);

  await phone.restartApp(() => phone.storage.values.set('saijai.notes', '{"vers'));
  expect(hasText(/^Affected: notes\./)).toBe(true);
  phone.files.toPick = phone.files.cached.text.slice(0, 200);
  await tapControl('Restore a backup');
  expect(hasText(/cut off or damaged/)).toBe(true);
  phone.files.toPick = phone.files.cached.text;
  await tapControls('OK', 'Restore a backup');
  expect([hasText('2 notes'), phone.readStored('notes').length]).toEqual([true, 0]);
  await tapControl(/^Restore$/);
  expect([hasText(/^Affected/), phone.readStored('notes').length]).toEqual([false, 2]);
});
