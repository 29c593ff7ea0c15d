import { Platform } from 'react-native';
import { encodeBackup } from '../../src/storage/backupFile';
import {
  advanceTime,
  getControl,
  getField,
  hasText,
  openApp,
  tapControl,
  tapControls,
  typeText,
} from '../support/app';
import { parseLocalTime } from '../support/phone';
import { buildData, buildDate, buildNote } from '../support/records';

test('a failed write is shown, keeps the change, and is tried again', async () => {
  const phone = await openApp();
  phone.storage.failsWrite = () => true;
  await tapControl('Add the first person');
  await typeText('Name', 'Nim');
  await tapControl('Save');
  expect([/^Couldn’t save/, 'Nim'].map(hasText)).toEqual([true, true]);
  phone.storage.failsWrite = () => false;
  await advanceTime(3000);
  expect([hasText(/^Couldn’t save/), phone.readStored('notebooks').length]).toEqual([false, 1]);
});

test('a note with no room is refused while the editor still holds its text', async () => {
  const filler = buildNote({ category: 'sizes', value: ' '.repeat(1_499_700) });
  const phone = await openApp({ data: buildData({ notes: [filler] }) });
  await tapControls(/^Nim$/, 'Add note');
  await typeText('Title', 'peonies');
  await tapControl('Save');
  expect([hasText(/no room for more notes/), phone.readStored('notes').length]).toEqual([true, 1]);
  expect(getField('Title')).toHaveDisplayValue('peonies');
});

test('a failed read stops the app, from where everything can be deleted', async () => {
  const prepare = ({ storage }) => (storage.failsRead = (key) => key === 'saijai.notes');
  await openApp({ data: buildData(), prepare });
  expect(['Saijai could not read your data', 'Try again'].map(hasText)).toEqual([true, false]);
  await tapControl('Delete all data');
  await typeText('Type DELETE to confirm', 'DELETE');
  await tapControl('Delete everything');
  expect(hasText('Add the first person')).toBe(true);
});

test('after a failed read, what is readable can be saved, in the user’s language', async () => {
  const prepare = ({ storage }) => (storage.failsRead = (key) => key === 'saijai.ideas');
  const phone = await openApp({
    data: buildData({ notes: [buildNote()], settings: { language: 'th' } }),
    prepare,
  });
  await tapControl('เก็บส่วนที่อ่านได้เป็นไฟล์');
  expect([JSON.parse(phone.files.cached.text).notes.length, phone.storage.writes]).toEqual([1, []]);
});

test('a failed Delete all says so', async () => {
  const phone = await openApp({ data: buildData() });
  phone.storage.failsWrite = (key) => key === 'saijai.notebooks';
  await tapControl('Settings', 'tab');
  await tapControl('Delete all data');
  await typeText('Type DELETE to confirm', 'DELETE');
  await tapControl('Delete everything');
  expect([/^Not everything could be deleted/, 'All data deleted'].map(hasText)).toEqual([
    true,
    false,
  ]);
});

test('a crash is logged, and its screen leads back into the app', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const Picker = () => {
    throw new TypeError('picker is undefined');
  };
  const phone = await openApp({ Picker });
  await tapControl('Settings', 'tab');
  await tapControl('Default time');
  expect([hasText('Something went wrong'), phone.logLines[0].split('\n')[0]]).toEqual([
    true,
    'render screen: TypeError: picker is undefined',
  ]);
  await tapControl('Try again');
  expect(hasText('Add the first person')).toBe(true);
  consoleError.mockRestore();
});

test('unreadable settings turn Discreet on, and the notice says so', async () => {
  const prepare = (phone) => phone.editStoredText('settings', (text) => text.slice(0, 40));
  const phone = await openApp({ data: buildData({ dates: [buildDate()] }), prepare });
  // The lost settings also bring Android's delivery guide back.
  if (Platform.OS === 'android') await tapControl('Got it');
  expect([hasText(/Discreet reminders are now on/), phone.getPendingBodies()]).toEqual([
    true,
    ['Open Saijai to see it'],
  ]);
});

test('an unreadable moving occasion is listed by its next day', async () => {
  const dates = [buildDate({ kind: 'other', rule: 'second_sunday_of_may', month: 5, day: 14 })];
  const phone = await openApp({ data: buildData({ dates }) });
  await phone.restartApp(() => phone.editStoredText('dates', (text) => text.slice(0, 40)));
  await tapControl('Dismiss');
  expect(hasText('Reminder on 9 May 2027')).toBe(true);
});

test('no weekly idea shows until the notice for damaged notes is dismissed', async () => {
  const prepare = (phone) => phone.editStoredText('notes', (text) => text.slice(0, -40));
  await openApp({
    data: buildData({ notes: [buildNote(), buildNote({ title: 'hay fever' })] }),
    prepare,
  });
  expect(hasText(/sunflowers/)).toBe(false);
  await tapControl('Dismiss');
  expect(hasText(/sunflowers/)).toBe(true);
});

describe('with an unreadable date', () => {
  async function openWithDamagedDate() {
    const phone = await openApp({ data: buildData({ dates: [buildDate()] }) });
    await phone.restartApp(() => phone.editStoredText('dates', (text) => text.slice(0, 40)));
    return phone;
  }

  test('Dismiss asks before it cancels the reminders', async () => {
    const phone = await openWithDamagedDate();
    await tapControl('Dismiss');
    expect([hasText(/^1 date could not be read/), phone.reminders.pending.length]).toEqual([
      true,
      3,
    ]);
    await tapControl('Cancel reminders');
    expect(phone.reminders.pending).toEqual([]);
  });

  test('a tap on its reminder says that it could not be read', async () => {
    const phone = await openWithDamagedDate();
    await phone.runPhoneEvent(() => phone.reminders.tap(phone.reminders.pending[0]));
    expect(hasText(/^That date could not be read/)).toBe(true);
  });

  test('a restore says first that its file lacks the date', async () => {
    const phone = await openWithDamagedDate();
    phone.files.toPick = encodeBackup(buildData(), phone.now());
    await tapControl('Restore a backup');
    expect(hasText(/are not in this file/)).toBe(true);
  });
});

describe('the restore confirmation', () => {
  const NOTHING_NEW = 'Everything in this file is already on this phone.';

  async function pickEditedBackup(edit) {
    const data = buildData({ dates: [buildDate()] });
    const phone = await openApp({ data });
    phone.files.toPick = edit(encodeBackup(data, parseLocalTime('2026-11-03 10:00')));
    await tapControl('Settings', 'tab');
    await tapControl('Restore a backup');
    return phone;
  }

  test('shows the date and the people of an identical file', async () => {
    await pickEditedBackup((text) => text);
    expect(['Saved on 3 Nov 2026 · Nim', NOTHING_NEW].map(hasText)).toEqual([true, true]);
  });

  test.each([
    ['a damaged entry', '"notes": []', '"notes": [7]', /^1 entry in the file is damaged/],
    ['a setting', '"theme": "system"', '"theme": "dark"', 'Theme: Dark'],
    ['a date on another day', '"day": 17', '"day": 21', '1 entry differs'],
  ])(
    'names %s, and does not say that nothing is new',
    async (_name, original, replacement, expected) => {
      await pickEditedBackup((text) => text.replace(original, replacement));
      expect([expected, NOTHING_NEW].map(hasText)).toEqual([true, false]);
    },
  );

  test('shows both versions, and takes the file’s when it is picked', async () => {
    const phone = await pickEditedBackup((text) => text.replace('"day": 17', '"day": 21'));
    expect(getControl('17 January', 'radio')).toBeChecked();
    await tapControl('21 January', 'radio');
    await tapControl(/^Restore$/);
    expect(phone.readStored('dates')).toMatchObject([{ day: 21 }]);
  });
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
