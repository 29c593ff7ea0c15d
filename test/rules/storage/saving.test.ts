import * as fc from 'fast-check';
import { loadData } from '../../../src/storage/load';
import { anyText, dateValues, noteValues } from '../../support/arbitraries';
import { toFormValues, launchRuntime, createPhone, flushTasks } from '../../support/phone';
import { buildDate, buildGift, buildNote, buildStep, buildData } from '../../support/records';

const HIS_LISTS = ['notebooks', 'dates', 'notes', 'gifts', 'steps'];
const family = () =>
  buildData({
    dates: [buildDate()],
    notes: [buildNote({ category: 'sizes' })],
    gifts: [buildGift()],
    steps: [buildStep()],
  });

test('only changed collections are written, children first when deleting', async () => {
  const phone = createPhone({ data: family() });
  const app = await launchRuntime(phone);
  const writesOf = async (...action) => {
    phone.storage.writes = [];
    await app.runAction(...action);
    return phone.storage.writes.map((key) => key.slice('saijai.'.length));
  };
  expect(await writesOf('setStepDone', app.getData().steps[0], true)).toEqual(['steps']);
  expect(await writesOf('deleteNotebook', 'nim')).toEqual([
    'notes',
    'gifts',
    'steps',
    'dates',
    'notebooks',
    'settings',
  ]);
});

test('a collection stops growing at 1.5 MB of UTF-8, and can still shrink', async () => {
  const long = (id) => buildNote({ id, category: 'sizes', value: 'ก'.repeat(500) });
  const phone = createPhone({
    data: buildData({ notes: Array.from({ length: 885 }, (_, i) => long(`n${i}`)) }),
  });
  const app = await launchRuntime(phone);
  while (await app.runAction('saveNote', 'nim', undefined, toFormValues(long('new'))));
  const bytes = Buffer.byteLength(phone.storage.values.get('saijai.notes'));
  expect(bytes).toBeGreaterThan(1_498_000);
  expect(bytes).toBeLessThanOrEqual(1_500_000);
  expect(await app.runAction('saveNote', 'nim', 'n0', toFormValues(buildNote()))).toBe(true);
});

const step = fc.record({
  kind: fc.constantFrom(
    'person',
    'note',
    'date',
    'gift',
    'step',
    'dropPerson',
    'dropDate',
    'dropNote',
    'undo',
    'restore',
  ),
  pick: fc.nat(5),
  text: anyText,
  note: noteValues,
  date: dateValues,
  fault: fc.constantFrom('none', 'none', 'failedWrite', 'stop', 'stopThenFailedRead'),
  atWrite: fc.nat(4),
});

function actionFor({ kind, pick, text, note, date }, data) {
  const idIn = (name) => data[name][pick % data[name].length]?.id;
  const [person, day] = [idIn('notebooks'), idIn('dates')];
  return {
    person: ['saveNotebook', undefined, { name: text, relation: 'friend', color: '#BE123C' }],
    note: person && ['saveNote', person, data.notes[pick]?.id, note],
    date: person && ['saveDate', person, data.dates[pick]?.id, date],
    gift: day && ['addGift', day, text],
    step: day && ['saveStep', day, undefined, { text, daysBefore: pick }],
    dropPerson: person && ['deleteNotebook', person],
    dropDate: day && ['deleteDate', day],
    dropNote: ['deleteNote', idIn('notes')],
  }[kind];
}

/** Each of his records as text, by list and id. */
const recordsOf = (data) =>
  new Map(
    HIS_LISTS.flatMap((name) =>
      data[name].map(({ scheduledIds, ...record }) => [
        `${name} ${record.id}`,
        JSON.stringify(record, Object.keys(record).sort()),
      ]),
    ),
  );

/** `history` starts at the last state that was saved in full. Each record must match one of them. */
async function expectNothingLost(phone, history) {
  const { data, damaged } = await loadData(phone.storage, () => 'unused');
  expect(damaged).toEqual([]);
  const found = recordsOf(data);
  const keys = [...found.keys(), ...history[0].keys()];
  expect(keys.filter((key) => !history.some((state) => state.get(key) === found.get(key)))).toEqual(
    [],
  );
  const parents = [
    ...[...data.notes, ...data.dates].map(({ notebookId }) => `notebooks ${notebookId}`),
    ...[...data.gifts, ...data.steps].map(({ dateId }) => `dates ${dateId}`),
  ];
  expect(parents.filter((key) => !found.has(key))).toEqual([]);
}

test('1,000 runs with failed writes, failed reads and stops lose nothing that was saved', () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 3, maxLength: 8 }), async (steps) => {
      const phone = createPhone({ data: family() });
      const { storage } = phone;
      let app = await launchRuntime(phone);
      await app.runAction('saveBackup');
      let history = [recordsOf(app.getData())];

      for (const each of steps) {
        const stops = each.fault.startsWith('stop');
        let writes = 0;
        storage.failsWrite = () =>
          stops
            ? writes++ >= each.atWrite
            : each.fault === 'failedWrite' && writes++ === each.atWrite;
        const action = actionFor(each, app.getData());
        if (action) await app.runAction(...action);
        if (each.kind === 'undo') app.getState().messages.at(-1)?.undo?.();
        if (each.kind === 'restore') await app.restoreFile(phone.files.cached.text);
        await flushTasks();
        history = [...(app.getState().saveFailed ? history : []), recordsOf(app.getData())];
        storage.failsWrite = () => false;
        await expectNothingLost(phone, history);
        if (!stops) continue;

        app.close();
        if (each.fault === 'stopThenFailedRead') {
          storage.failsRead = (key) => key === `saijai.${HIS_LISTS[each.atWrite]}`;
          const blocked = await launchRuntime(phone);
          expect(blocked.getState().status).toBe('unreadable');
          blocked.close();
          storage.failsRead = () => false;
        }
        app = await launchRuntime(phone);
        expect(app.getState().status).toBe('ready');
        await expectNothingLost(phone, history);
        history = [recordsOf(app.getData())];
      }

      jest.advanceTimersByTime(3000);
      await flushTasks();
      await expectNothingLost(phone, [recordsOf(app.getData())]);
      app.close();
    }),
    { seed: 5, numRuns: 1000 },
  ));
