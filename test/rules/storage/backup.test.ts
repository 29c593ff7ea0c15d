import * as fc from 'fast-check';
import { encodeBackup } from '../../../src/storage/backupFile';
import { wholeData } from '../../support/arbitraries';
import { launchRuntime, createPhone } from '../../support/phone';
import { buildDate, buildGift, buildNote, buildNotebook, buildData } from '../../support/records';

const fileOf = (lists) => encodeBackup(buildData(lists), new Date(0));
const FILE = fileOf({
  dates: [buildDate()],
  gifts: [buildGift()],
  notes: [buildNote({ value: 'สอง\nบรรทัด' })],
});
const listsOf = ({ settings, ...lists }) => lists;

async function open(lists) {
  const phone = createPhone({ data: lists && buildData(lists) });
  return { phone, app: await launchRuntime(phone) };
}

test('backup, delete all and restore give the same notebooks and reminders, once or twice', () =>
  fc.assert(
    fc.asyncProperty(wholeData, async (data) => {
      const { phone, app } = await open(data);
      const takeSnapshot = () => ({
        ...listsOf(app.getData()),
        reminders: new Set(phone.reminders.pending),
      });
      const before = takeSnapshot();
      await app.runAction('saveBackup');
      const { text } = phone.files.cached;
      await app.runAction('deleteAllData');
      expect([app.getData().notebooks, phone.reminders.pending]).toEqual([[], []]);
      for (let times = 0; times < 2; times += 1) {
        await app.restoreFile(text);
        expect(takeSnapshot()).toEqual(before);
      }
    }),
    { seed: 7, numRuns: 60 },
  ));

test('what belongs to the phone travels in neither direction', async () => {
  expect(FILE).not.toMatch(/permissionAsked|scheduledIds|lastRescheduleAt/);
  const file = JSON.parse(FILE);
  file.settings.permissionAsked = true;
  file.dates[0].scheduledIds = ['from another phone'];
  const { phone, app } = await open();
  await app.restoreFile(JSON.stringify(file));
  expect(phone.reminders.prompts).toBe(1);
  expect(app.getData().dates[0].scheduledIds).toHaveLength(3);
});

test('a restore deletes nothing and takes the newer copy of each note', async () => {
  const note = (id, value, year) => buildNote({ id, value, updatedAt: `${year}-01-01T00:00:00Z` });
  const { app } = await open({
    notes: [note('a', 'old', 2025), note('b', 'new', 2026), note('c', 'mine', 2025)],
  });
  await app.restoreFile(
    fileOf({ notes: [note('a', 'new', 2026), note('b', 'old', 2025), note('d', 'theirs', 2025)] }),
  );
  expect(app.getData().notes.map(({ value }) => value)).toEqual(['new', 'new', 'mine', 'theirs']);
});

test.each([
  ['nim', 'Nim', 'Nim (2)'],
  ['x'.repeat(40), 'x'.repeat(40), `${'x'.repeat(35)}… (2)`],
])('beside "%s", a restored "%s" becomes "%s"', async (own, restored, renamed) => {
  const { app } = await open({ notebooks: [buildNotebook({ id: 'own', name: own })] });
  const file = fileOf({ notebooks: [buildNotebook({ name: restored })] });
  await app.restoreFile(file);
  await app.restoreFile(file);
  expect(app.getData().notebooks.map(({ name }) => name)).toEqual([own, renamed]);
});

test.each([
  [true, false],
  [false, true],
])('discreet here: %s, in the file: %s. No name is ever scheduled', async (here, inFile) => {
  const { phone, app } = await open({ settings: { discreet: here } });
  const schedule = jest.spyOn(phone.reminders, 'schedule');
  await app.restoreFile(
    fileOf({ dates: [buildDate()], settings: { discreet: inFile, theme: 'dark' } }),
  );
  expect(schedule.mock.calls.map(([{ body }]) => body)).toEqual(
    Array(3).fill('Open Saijai to see it'),
  );
  expect(app.getData().settings.theme).toBe('system');
});

test('a warning on this phone overrules a forced note in the file', async () => {
  const allergy = buildNote({
    category: 'food',
    title: 'Allergies',
    value: 'shrimp',
    questionKey: 'allergies',
  });
  const { app } = await open({ notes: [allergy] });
  await app.restoreFile(
    fileOf({ notes: [buildNote({ category: 'food', title: 'shrimp toast', ideaUse: 'always' })] }),
  );
  expect([app.getData().notes[1].ideaUse, app.getData().ideas]).toEqual(['auto', []]);
});

const reversedKeys = (_key, value) =>
  value?.constructor?.name === 'Object'
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;

test.each([
  ['a byte-order mark', `\uFEFF${FILE}`],
  ['Windows line ends', FILE.replaceAll('\n', '\r\n')],
  [
    'a capitalised, padded certainty',
    FILE.replace(/"(certain|observed)"/, (_, value) => `" ${value.toUpperCase()} "`),
  ],
  ['old Mac line ends', FILE.replaceAll('\n', '\r')],
  ['no indentation and another key order', JSON.stringify(JSON.parse(FILE), reversedKeys)],
])('a file saved again with %s restores the same', async (_name, text) => {
  const { app } = await open();
  const clean = await app.restoreFile(FILE);
  expect(clean.contents.notes).toHaveLength(1);
  expect(await app.restoreFile(text)).toEqual(clean);
});

test.each([
  ['cutOff', FILE.slice(0, -40)],
  ['empty', ' \n'],
  ['foreign', '{"name":"another app","version":1}'],
  ['foreign', 'name,birthday\nNim,17 Jan'],
  ['newer', FILE.replace('"version": 1', '"version": 2')],
  ['tooLarge', FILE + ' '.repeat(10_000_000)],
])('a file that is refused as %s changes nothing', async (problem, text) => {
  const { phone, app } = await open({});
  phone.storage.writes = [];
  expect(await app.restoreFile(text)).toBe(problem);
  expect(phone.storage.writes).toEqual([]);
});
