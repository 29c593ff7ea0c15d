import * as fc from 'fast-check';
import { decodeBackup, encodeBackup } from '../../../src/storage/backupFile';
import { wholeData } from '../../support/arbitraries';
import { createPhone, flushTasks, launchRuntime } from '../../support/phone';
import { buildData, buildDate, buildGift, buildNote, buildNotebook } from '../../support/records';

const encodeFile = (lists) => encodeBackup(buildData(lists), new Date(0));
const FILE = encodeFile({
  dates: [buildDate()],
  gifts: [buildGift()],
  notes: [buildNote({ value: 'สอง\nบรรทัด' })],
});
const getLists = ({ settings, ...lists }) => lists;

async function launchWithLists(lists) {
  const phone = createPhone({ data: lists && buildData(lists) });
  return { phone, app: await launchRuntime(phone) };
}

test('backup, delete all and restore give the same notebooks and reminders, once or twice', () =>
  fc.assert(
    fc.asyncProperty(wholeData, async (data) => {
      const { phone, app } = await launchWithLists(data);
      await flushTasks(100);
      const takeSnapshot = () => ({
        ...getLists(app.getData()),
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
  const { phone, app } = await launchWithLists();
  await app.restoreFile(JSON.stringify(file));
  expect(phone.reminders.prompts).toBe(1);
  expect(app.getData().dates[0].scheduledIds).toHaveLength(3);
});

test.each([
  ['nim', 'Nim', 'Nim (2)'],
  ['x'.repeat(40), 'x'.repeat(40), `${'x'.repeat(35)}… (2)`],
])('beside "%s", a "%s" that is kept apart becomes "%s"', async (own, restored, renamed) => {
  const { app } = await launchWithLists({ notebooks: [buildNotebook({ id: 'own', name: own })] });
  const file = encodeFile({ notebooks: [buildNotebook({ name: restored })] });
  await app.restoreFile(file, { separateNotebookIds: new Set(['nim']) });
  expect(app.getData().notebooks.map(({ name }) => name)).toEqual([own, renamed]);
});

test.each([
  [true, false],
  [false, true],
])('discreet here: %s, in the file: %s. No name is ever scheduled', async (here, inFile) => {
  const { phone, app } = await launchWithLists({ settings: { discreet: here } });
  const schedule = jest.spyOn(phone.reminders, 'schedule');
  await app.restoreFile(encodeFile({ dates: [buildDate()], settings: { discreet: inFile } }));
  expect(schedule.mock.calls.map(([{ body }]) => body)).toEqual(
    Array(3).fill('Open Saijai to see it'),
  );
});

const reverseKeys = (_key, value) =>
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
  [
    'a full stop after an enum value',
    FILE.replace('"birthday",\n\t\t\t"occasion"', '"birthday.",\n"occasion"'),
  ],
  ['old Mac line ends', FILE.replaceAll('\n', '\r')],
  ['no indentation and another key order', JSON.stringify(JSON.parse(FILE), reverseKeys)],
])('a file saved again with %s restores the same', (_name, text) => {
  expect(text).not.toBe(FILE);
  expect(decodeBackup(text)).toEqual({ ...decodeBackup(FILE), invalidCount: 0 });
});

test.each([
  ['cutOff', FILE.slice(0, -40)],
  ['empty', ' \n'],
  ['foreign', '{"name":"another app","version":1}'],
  ['foreign', 'name,birthday\nNim,17 Jan'],
  ['newer', FILE.replace('"version": 2', '"version": 3')],
  ['tooManyRecords', JSON.stringify({ ...JSON.parse(FILE), notes: Array(100_000).fill({}) })],
  ['tooLarge', FILE + ' '.repeat(10_000_000)],
])('a file that is refused as %s changes nothing', async (problem, text) => {
  const { phone, app } = await launchWithLists({});
  phone.storage.writes = [];
  expect(await app.restoreFile(text)).toBe(problem);
  expect(phone.storage.writes).toEqual([]);
});
