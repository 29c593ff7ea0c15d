import { field, openApp, shows, tap, tapThrough, type, wait } from '../support/app';
import { aDate, aNote, someData } from '../support/records';

test('a failed write is shown, keeps the change, and is tried again', async () => {
  const phone = await openApp();
  phone.storage.failsWrite = () => true;
  await tap('Add the first person');
  await type('Name', 'Nim');
  await tap('Save');
  expect([/^Couldn’t save/, 'Nim'].map(shows)).toEqual([true, true]);
  phone.storage.failsWrite = () => false;
  await wait(3000);
  expect([shows(/^Couldn’t save/), phone.stored('notebooks').length]).toEqual([false, 1]);
});

test('a note with no room is refused while he still has his text', async () => {
  const filler = aNote({ category: 'sizes', value: ' '.repeat(1_499_700) });
  const phone = await openApp({ data: someData({ notes: [filler] }) });
  await tapThrough('Nim', 'Add a note');
  await type('Title', 'peonies');
  await tap('Save');
  expect([shows(/no room for more notes/), phone.stored('notes').length]).toEqual([true, 1]);
  expect(field('Title')).toHaveDisplayValue('peonies');
});

test('a failed read stops the app, with deleting everything as the only button', async () => {
  const prepare = ({ storage }) => (storage.failsRead = (key) => key === 'saijai.notes');
  await openApp({ data: someData(), prepare });
  expect(['Saijai could not read your data', 'Try again'].map(shows)).toEqual([true, false]);
  await tap('Delete all data');
  await type('Type DELETE to confirm', 'DELETE');
  await tap('Delete everything');
  expect(shows('Add the first person')).toBe(true);
});

test('damage is explained, and a backup mends it after showing what it adds', async () => {
  const phone = await openApp({ data: someData({ dates: [aDate()], notes: [aNote(), aNote()] }) });
  await tap('Settings', 'tab');
  await tap('Save a backup');
  expect(shows(/^The file is not encrypted. Last made 7 Jan 2027/)).toBe(true);

  await phone.restart(() => phone.storage.values.set('saijai.notes', '{"vers'));
  expect(shows(/^Affected: notes\./)).toBe(true);
  phone.files.toPick = phone.files.cached.text.slice(0, 200);
  await tap('Restore a backup');
  expect(shows(/cut off or damaged/)).toBe(true);
  phone.files.toPick = phone.files.cached.text;
  await tapThrough('OK', 'Restore a backup');
  expect([shows('2 notes'), phone.stored('notes').length]).toEqual([true, 0]);
  await tap(/^Restore$/);
  expect([shows(/^Affected/), phone.stored('notes').length]).toEqual([false, 2]);
});
