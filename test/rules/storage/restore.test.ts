import * as fc from 'fast-check';
import { EMPTY_DATA } from '../../../src/domain/collections';
import { selectByDate } from '../../../src/domain/indexes';
import { DEFAULT_CHOICES, planRestore } from '../../../src/domain/restore/planRestore';
import { encodeBackup } from '../../../src/storage/backupFile';
import { wholeData } from '../../support/arbitraries';
import {
  createPhone,
  flushTasks,
  launchRuntime,
  launchWithData,
  parseLocalTime,
} from '../../support/phone';
import {
  buildData,
  buildDate,
  buildGift,
  buildNote,
  buildNotebook,
  buildStep,
} from '../../support/records';
import { applyUserEdit, USER_LISTS, userEdit } from '../../support/userEdits';

const ALLERGY = { id: 'allergy', category: 'food', title: 'Allergies', questionKey: 'allergies' };
const encodeFile = (lists) => encodeBackup(buildData(lists), parseLocalTime('2027-01-01 10:00'));
const getLists = ({ settings, ...lists }) => lists;

describe('a record that differs', () => {
  const FILE = encodeFile({
    notes: [buildNote({ ...ALLERGY, value: 'Shrimp', updatedAt: '2030-01-01T00:00:00Z' })],
  });
  const launchWithEdit = () =>
    launchWithData({ notes: [buildNote({ ...ALLERGY, value: 'Shrimp, peanuts, sesame' })] });

  test('keeps the phone’s text, although the file’s timestamp is later', async () => {
    const { app } = await launchWithEdit();
    const { conflicts } = await app.restoreFile(FILE);
    expect(conflicts).toMatchObject([{ fields: ['value'] }]);
    expect(app.getData().notes).toMatchObject([{ value: 'Shrimp, peanuts, sesame' }]);
  });

  test('takes the file’s text when that is chosen', async () => {
    const { app } = await launchWithEdit();
    await app.restoreFile(FILE, { fileVersionKeys: new Set(['notes allergy']) });
    expect(app.getData().notes).toMatchObject([{ value: 'Shrimp' }]);
  });
});

describe('on a new phone that already has Nim and her birthday', () => {
  const FILE = encodeFile({
    dates: [buildDate()],
    notes: [buildNote({ ...ALLERGY, value: 'shrimp' }), buildNote({ title: 'Shoes', value: '38' })],
    gifts: [buildGift({ text: 'Earrings' }), buildGift({ text: 'Scarf' })],
    steps: [buildStep({ text: 'Order the cake', order: 0 })],
    settings: { theme: 'dark', defaultRemindTime: '07:00' },
  });
  const OWN = { notebookId: 'new-nim', dateId: 'new-birthday' };
  const launchNewPhone = (dateFields) =>
    launchWithData({
      notebooks: [buildNotebook({ id: 'new-nim', name: 'nim' })],
      dates: [buildDate({ ...OWN, id: 'new-birthday', ...dateFields })],
      notes: [
        buildNote({ ...OWN, category: 'food', title: 'shrimp toast', meaning: 'like' }),
        buildNote({ ...OWN, title: ' shoes', value: '๓๘' }),
      ],
      gifts: [buildGift({ ...OWN, text: 'scarf' }), buildGift({ ...OWN, text: 'Book' })],
      steps: [buildStep({ ...OWN, text: 'Book a table', order: 0 })],
    });

  test('there is one Nim, with one birthday and one set of reminders', async () => {
    const { phone, app } = await launchNewPhone();
    await app.restoreFile(FILE);
    const { notebooks, dates } = app.getData();
    expect([notebooks.length, dates.length, phone.reminders.pending.length]).toEqual([1, 1, 3]);
  });

  test('the joined date keeps the gifts and steps of both, without doubles', async () => {
    const { app } = await launchNewPhone();
    await app.restoreFile(FILE);
    const listTexts = (records) => selectByDate(records, 'new-birthday').map(({ text }) => text);
    expect(listTexts(app.getData().gifts)).toEqual(['scarf', 'Book', 'Earrings']);
    expect(listTexts(app.getData().steps)).toEqual(['Book a table', 'Order the cake']);
  });

  test('the counts hold only what will appear', async () => {
    const { app } = await launchNewPhone();
    expect((await app.restoreFile(FILE)).addedCounts).toEqual(
      ['notes', 'gifts', 'steps'].map((listName) => ({ listName, count: 1 })),
    );
  });

  test('the allergy in the file withdraws the phone’s idea', async () => {
    const { app } = await launchNewPhone();
    expect(app.getData().ideas).toHaveLength(1);
    await app.restoreFile(FILE);
    expect(app.getData().ideas).toEqual([]);
  });

  test('a birthday on another day is a difference, not a second birthday', async () => {
    const { app } = await launchNewPhone({ day: 18 });
    const { conflicts } = await app.restoreFile(FILE);
    expect(conflicts).toContainEqual(
      expect.objectContaining({ listName: 'dates', fields: ['day'] }),
    );
    expect(app.getData().dates).toMatchObject([{ day: 18 }]);
  });

  test('only the settings that were not changed on this phone come from the file', async () => {
    const { app } = await launchNewPhone();
    await app.runAction('changeSettings', { theme: 'system' });
    await app.restoreFile(FILE);
    expect(app.getData().settings).toMatchObject({ theme: 'system', defaultRemindTime: '07:00' });
  });

  test('the two can be kept apart, also through a second restore', async () => {
    const { app } = await launchNewPhone();
    await app.restoreFile(FILE, { separateNotebookIds: new Set(['nim']) });
    await app.restoreFile(FILE);
    expect(app.getData().notebooks.map(({ name }) => name)).toEqual(['nim', 'Nim (2)']);
  });

  test('a person stays joined after a rename', async () => {
    const { app } = await launchNewPhone();
    await app.restoreFile(FILE);
    await app.runAction('saveNotebook', 'new-nim', buildNotebook({ name: 'Nimmy' }));
    expect((await app.restoreFile(FILE)).addedCounts).toEqual([]);
  });
});

test('an idea for any occasion and the same idea on a date are one gift', async () => {
  const { app } = await launchWithData({ gifts: [buildGift({ dateId: null })] });
  const { conflicts } = await app.restoreFile(
    encodeFile({ dates: [buildDate()], gifts: [buildGift()] }),
  );
  expect([app.getData().gifts.length, conflicts[0].fields]).toEqual([1, ['dateId']]);
});

test('an untick in the file does not override an allergy that was added on the phone', async () => {
  const liking = buildNote({
    id: 'satay',
    category: 'food',
    title: 'peanut butter',
    meaning: 'like',
  });
  const { app } = await launchWithData({
    notes: [buildNote({ ...ALLERGY, value: 'shrimp, peanuts' })],
  });
  await app.restoreFile(
    encodeFile({
      notes: [liking, buildNote({ ...ALLERGY, value: 'shrimp', rulings: { satay: false } })],
    }),
  );
  expect(app.getData().ideas).toEqual([]);
});

test('"Backup restored" shows only once the data is written', async () => {
  const { phone, app } = await launchWithData();
  phone.storage.failsWrite = (key) => key === 'saijai.notes';
  await app.restoreFile(encodeFile({ notes: [buildNote()] }));
  expect(app.getMessage()).toBeUndefined();
  phone.storage.failsWrite = () => false;
  await flushTasks(3000);
  expect(app.getMessage().text).toBe('Backup restored');
});

test('2,000 notes without notebooks are recovered under distinct names', () => {
  const notes = Array.from({ length: 2000 }, (_, index) =>
    buildNote({ notebookId: `lost-${index}` }),
  );
  const { data } = planRestore(EMPTY_DATA, { ...EMPTY_DATA, notes }, DEFAULT_CHOICES, {
    recoveredName: 'Recovered',
    now: new Date(0),
  });
  expect(new Set(data.notebooks.map(({ name }) => name)).size).toBe(2000);
});

/** Every text that the user wrote, with the id of its record. */
const listUserTexts = (data) =>
  USER_LISTS.flatMap((name) =>
    data[name].map(({ id, name: personName, title, value, text, details }) =>
      JSON.stringify([id, personName, title, value, text, details]),
    ),
  );

describe('after two copies of a store are edited apart, restoring one into the other', () => {
  async function launchEditedCopy(data, userEdits, idPrefix) {
    const app = await launchRuntime(createPhone({ data, idPrefix }));
    for (const edit of userEdits) await applyUserEdit(app, edit);
    return app;
  }

  function assertRestores(seed, check) {
    const edits = fc.array(userEdit, { maxLength: 8 });
    const property = fc.asyncProperty(
      wholeData,
      edits,
      edits,
      async (data, fileEdits, phoneEdits) => {
        const other = await launchEditedCopy(data, fileEdits, 'other');
        other.close();
        const app = await launchEditedCopy(data, phoneEdits, 'own');
        await check(app, encodeBackup(other.getData(), new Date()));
        app.close();
      },
    );
    return fc.assert(property, { seed, numRuns: 100 });
  }

  test('loses no text that was on the phone', () =>
    assertRestores(13, async (app, file) => {
      const before = listUserTexts(app.getData());
      await app.restoreFile(file);
      expect(listUserTexts(app.getData())).toEqual(expect.arrayContaining(before));
    }));

  test('twice equals once', () =>
    assertRestores(14, async (app, file) => {
      const restoreLists = async () => {
        await app.restoreFile(file);
        await flushTasks(100);
        return getLists(app.getData());
      };
      const once = await restoreLists();
      expect(await restoreLists()).toEqual(once);
    }));
});
