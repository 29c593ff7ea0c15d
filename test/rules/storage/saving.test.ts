import * as fc from 'fast-check';
import { createNoteDraft, parseNoteForm } from '../../../src/domain/forms/noteForm';
import { loadData } from '../../../src/storage/load';
import {
  createPhone,
  flushTasks,
  launchRuntime,
  launchWithData,
  toNoteValues,
} from '../../support/phone';
import { buildData, buildDate, buildGift, buildNote, buildStep } from '../../support/records';
import { applyUserEdit, userEdit } from '../../support/userEdits';

const USER_LISTS = ['notebooks', 'dates', 'notes', 'gifts', 'steps'];
const buildFamilyData = () =>
  buildData({
    dates: [buildDate()],
    notes: [buildNote({ category: 'sizes' })],
    gifts: [buildGift()],
    steps: [buildStep()],
  });

test('only changed collections are written, children first when deleting', async () => {
  const phone = createPhone({ data: buildFamilyData() });
  const app = await launchRuntime(phone);
  const listWrites = async (...action) => {
    phone.storage.writes = [];
    await app.runAction(...action);
    return phone.storage.writes.map((key) => key.slice('saijai.'.length));
  };
  expect(await listWrites('setStepDone', app.getData().steps[0].id, true, buildDate())).toEqual([
    'steps',
  ]);
  const deletionWrites = await listWrites('deleteNotebook', 'nim');
  expect(deletionWrites.filter((name) => name !== 'settings')).toEqual([
    'steps',
    'gifts',
    'notes',
    'dates',
    'notebooks',
  ]);
});

test('a collection stops growing at 1.5 MB of UTF-8, and can still shrink', async () => {
  const buildLongNote = (id) => buildNote({ id, category: 'sizes', value: 'ก'.repeat(500) });
  const phone = createPhone({
    data: buildData({ notes: Array.from({ length: 885 }, (_, i) => buildLongNote(`n${i}`)) }),
  });
  const app = await launchRuntime(phone);
  for (
    let index = 0;
    await app.runAction('saveNote', toNoteValues(buildLongNote(`new${index}`)));
    index += 1
  );
  const bytes = Buffer.byteLength(phone.storage.values.get('saijai.notes'));
  expect(bytes).toBeGreaterThan(1_498_000);
  expect(bytes).toBeLessThanOrEqual(1_500_000);
  expect(await app.runAction('saveNote', toNoteValues(buildNote({ id: 'n0' })))).toBe(true);
});

const step = fc.record({
  edit: fc.option(userEdit, { nil: 'restore', freq: 10 }),
  fault: fc.constantFrom('none', 'none', 'failedWrite', 'stop', 'stopThenFailedRead'),
  atWrite: fc.nat(4),
});

/** Each user record as text, by list and id. */
const serializeRecords = (data) =>
  new Map(
    USER_LISTS.flatMap((name) =>
      data[name].map(({ scheduledIds, ...record }) => [
        `${name} ${record.id}`,
        JSON.stringify(record, Object.keys(record).sort()),
      ]),
    ),
  );

/** `history` starts at the last state that was saved in full. Each record must match one of them. */
async function expectNothingLost(phone, history) {
  const { data, keptKeys } = await loadData(phone.allServices, jest.fn());
  expect(keptKeys).toEqual([]);
  const found = serializeRecords(data);
  const keys = [...found.keys(), ...history[0].keys()];
  expect(keys.filter((key) => !history.some((state) => state.get(key) === found.get(key)))).toEqual(
    [],
  );
  const parents = [
    ...[...data.notes, ...data.dates, ...data.gifts].map(
      ({ notebookId }) => `notebooks ${notebookId}`,
    ),
    ...[...data.gifts, ...data.steps].flatMap(({ dateId }) => (dateId ? `dates ${dateId}` : [])),
  ];
  expect(parents.filter((key) => !found.has(key))).toEqual([]);
}

test.each([0, 1, 2, 3])(
  'a note that moves to the gifts survives a stop after %i writes',
  async (writeCount) => {
    const { phone, app } = await launchWithData({
      notes: [buildNote({ id: 'wish', title: 'wants a Kindle' })],
    });
    phone.storage.writes = [];
    phone.storage.failsWrite = () => phone.storage.writes.length >= writeCount;
    await app.runAction('sortNote', 'wish', 'gift');
    expect(JSON.stringify(['notes', 'gifts'].map(phone.readStored))).toContain('wants a Kindle');
  },
);

test('an unchanged Save does not move updatedAt', async () => {
  const { app } = await launchWithData({ notes: [buildNote({ meaning: 'like' })] });
  const [note] = app.getData().notes;
  await app.runAction('saveNote', parseNoteForm(createNoteDraft(note, 'Nim'), 'Nim', false).values);
  expect(app.getData().notes).toEqual([note]);
});

test('1,000 runs with failed writes, failed reads and stops lose nothing that was saved', () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 3, maxLength: 8 }), async (steps) => {
      const phone = createPhone({ data: buildFamilyData() });
      const { storage } = phone;
      let app = await launchRuntime(phone);
      await app.runAction('saveBackup');
      let history = [serializeRecords(app.getData())];

      for (const each of steps) {
        const stops = each.fault.startsWith('stop');
        let writes = 0;
        storage.failsWrite = () =>
          stops
            ? writes++ >= each.atWrite
            : each.fault === 'failedWrite' && writes++ === each.atWrite;
        if (each.edit === 'restore') await app.restoreFile(phone.files.cached.text);
        else await applyUserEdit(app, each.edit);
        await flushTasks();
        history = [...(app.getState().saveFailed ? history : []), serializeRecords(app.getData())];
        storage.failsWrite = () => false;
        await expectNothingLost(phone, history);
        if (!stops) continue;

        app.close();
        if (each.fault === 'stopThenFailedRead') {
          storage.failsRead = (key) => key === `saijai.${USER_LISTS[each.atWrite]}`;
          const blocked = await launchRuntime(phone);
          expect(blocked.getState().status).toBe('unreadable');
          blocked.close();
          storage.failsRead = () => false;
        }
        app = await launchRuntime(phone);
        expect(app.getState().status).toBe('ready');
        await expectNothingLost(phone, history);
        history = [serializeRecords(app.getData())];
      }

      jest.advanceTimersByTime(3000);
      await flushTasks();
      await expectNothingLost(phone, [serializeRecords(app.getData())]);
      app.close();
    }),
    { seed: 5, numRuns: 1000 },
  ));
