// The fixtures are frozen: they are what the first release wrote. Never regenerate them.
import { readFileSync } from 'node:fs';
import { LIST_NAMES } from '../../../src/domain/collections';
import { findPaletteColor, NOTEBOOK_COLORS } from '../../../src/domain/colors';
import { selectByNotebook } from '../../../src/domain/indexes';
import { listUnsortedNotes } from '../../../src/domain/notes';
import { encodeCollection } from '../../../src/storage/format';
import { parseData } from '../../../src/storage/parseData';
import { createPhone, flushTasks, launchRuntime, toNoteValues } from '../../support/phone';
import { buildNote, buildNotebook } from '../../support/records';

const readFixture = (name) =>
  readFileSync(require.resolve(`../../fixtures/version1/${name}.json`), 'utf8');
const STORE = JSON.parse(readFixture('store'));

function createVersion1Phone(store = STORE) {
  const phone = createPhone();
  phone.reminders.permission = 'granted';
  for (const [key, value] of Object.entries(store))
    phone.storage.values.set(key, JSON.stringify(value));
  return phone;
}

/** The fields of a version 1 record that version 2 must hold. */
function toExpectedRecord({ ideaUse, tickedFor, scheduledIds, ...record }) {
  // An idea that is not done may be worded anew.
  if ('weekStart' in record && !record.done)
    return { id: record.id, sourceNoteId: record.sourceNoteId };
  if (!tickedFor) return record;
  return { ...record, ['bought' in record ? 'boughtFor' : 'doneFor']: `${tickedFor}-01-12` };
}

function expectWholeStore(data) {
  for (const name of LIST_NAMES)
    expect(data[name]).toMatchObject(STORE[`saijai.${name}`].data.map(toExpectedRecord));
  const { lastRescheduleAt, ...settings } = STORE['saijai.settings'].data;
  expect(data.settings).toMatchObject(settings);
}

test('a version 1 store opens whole', async () => {
  const app = await launchRuntime(createVersion1Phone());
  await flushTasks(100);
  expectWholeStore(app.getData());
  expect(app.getState().keptKeys).toEqual([]);
});

test('every key is then written as version 2', async () => {
  const phone = createVersion1Phone();
  await launchRuntime(phone);
  expect([...phone.storage.values.values()].map((text) => JSON.parse(text).version)).toEqual(
    Array(7).fill(2),
  );
});

test.each([1, 2, 3, 4, 5, 6])(
  'a migration that stopped after %i writes opens whole',
  async (writeCount) => {
    const phone = createVersion1Phone();
    phone.storage.failsWrite = () => phone.storage.writes.length >= writeCount;
    (await launchRuntime(phone)).close();
    phone.storage.failsWrite = () => false;
    expectWholeStore((await launchRuntime(phone)).getData());
  },
);

test('a version 1 backup restores whole', async () => {
  const file = JSON.parse(readFixture('backup'));
  const app = await launchRuntime(createPhone());
  expect((await app.restoreFile(readFixture('backup'))).invalidCount).toBe(0);
  for (const name of LIST_NAMES)
    expect(app.getData()[name]).toMatchObject(file[name].map(toExpectedRecord));
  expect(app.getData().settings).toMatchObject(file.settings);
});

test('each version 1 colour keeps its name', () => {
  const storedInks = [
    '#BE123C',
    '#4338CA',
    '#9A3412',
    '#166534',
    '#A21CAF',
    '#0369A1',
    '#5F6211',
    '#334155',
  ];
  expect(storedInks.map(findPaletteColor)).toEqual(NOTEBOOK_COLORS);
});

describe('a version 1 note', () => {
  const ALLERGY = {
    id: 'allergy',
    category: 'food',
    title: 'Allergies',
    value: 'shrimp',
    questionKey: 'allergies',
  };
  const FORCED = {
    category: 'food',
    title: 'shrimp toast',
    value: 'with peanuts',
    ideaUse: 'always',
  };

  function toVersion1Note({ ideaUse = 'auto', ...fields }) {
    const { meaning, subject, subjectKind, rulings, givesIdeas, ...note } = buildNote(fields);
    return { ...note, ideaUse };
  }
  const launchWithNotes = (...notes) =>
    launchRuntime(
      createVersion1Phone({
        'saijai.notebooks': { version: 1, data: [buildNotebook()] },
        'saijai.notes': { version: 1, data: notes.map(toVersion1Note) },
      }),
    );

  test('marked "always" gives an idea despite an older warning', async () => {
    expect((await launchWithNotes(ALLERGY, FORCED)).getData().ideas).toHaveLength(1);
  });

  test('marked "always" is blocked once that warning names more', async () => {
    const app = await launchWithNotes(ALLERGY, FORCED);
    await app.runAction(
      'saveNote',
      toNoteValues({ ...app.getData().notes[0], value: 'shrimp, peanuts', meaning: 'avoid' }),
    );
    expect(app.getData().ideas).toEqual([]);
  });

  test('marked "never" gives no idea', async () => {
    expect(
      (await launchWithNotes({ title: 'sunflowers', ideaUse: 'never' })).getData().ideas,
    ).toEqual([]);
  });

  test('marked "never" still warns', async () => {
    const app = await launchWithNotes(
      { ...ALLERGY, ideaUse: 'never' },
      { category: 'food', title: 'loves shrimp' },
    );
    expect(app.getData().ideas).toEqual([]);
  });

  test('that reads as a gift idea stays a note, to be sorted', async () => {
    const { notes, gifts } = (await launchWithNotes({ title: 'wants a Kindle' })).getData();
    expect([listUnsortedNotes(notes, 'Nim').length, gifts]).toEqual([1, []]);
  });

  test('takes no more space in version 2', () => {
    const envelope = { version: 1, data: [toVersion1Note({})] };
    expect(encodeCollection(parseData({ notes: envelope }).data.notes).length).toBeLessThanOrEqual(
      JSON.stringify(envelope).length,
    );
  });
});

test('a version 1 gift whose date is lost is kept, in a recovered notebook', async () => {
  const app = await launchRuntime(createVersion1Phone({ 'saijai.gifts': STORE['saijai.gifts'] }));
  const { gifts, notebooks } = app.getData();
  expect(selectByNotebook(gifts, notebooks[0].id)).toHaveLength(5);
});
