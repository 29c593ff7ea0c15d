import * as fc from 'fast-check';
import { loadData } from '../../../src/storage/load';
import { anyText, dateValues, noteValues } from '../../support/arbitraries';
import { formValues, launch, newPhone, settle } from '../../support/phone';
import { aDate, aGift, aNote, aStep, someData } from '../../support/records';

const HIS_LISTS = ['notebooks', 'dates', 'notes', 'gifts', 'steps'];
const family = () =>
  someData({
    dates: [aDate()],
    notes: [aNote({ category: 'sizes' })],
    gifts: [aGift()],
    steps: [aStep()],
  });

test('only changed collections are written, children first when deleting', async () => {
  const phone = newPhone({ data: family() });
  const app = await launch(phone);
  const writesOf = async (...action) => {
    phone.storage.writes = [];
    await app.act(...action);
    return phone.storage.writes.map((key) => key.slice('saijai.'.length));
  };
  expect(await writesOf('setStepDone', app.data().steps[0], true)).toEqual(['steps']);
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
  const long = (id) => aNote({ id, category: 'sizes', value: 'ก'.repeat(500) });
  const phone = newPhone({
    data: someData({ notes: Array.from({ length: 885 }, (_, i) => long(`n${i}`)) }),
  });
  const app = await launch(phone);
  while (await app.act('saveNote', 'nim', undefined, formValues(long('new'))));
  const bytes = Buffer.byteLength(phone.storage.values.get('saijai.notes'));
  expect(bytes).toBeGreaterThan(1_498_000);
  expect(bytes).toBeLessThanOrEqual(1_500_000);
  expect(await app.act('saveNote', 'nim', 'n0', formValues(aNote()))).toBe(true);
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
      const phone = newPhone({ data: family() });
      const { storage } = phone;
      let app = await launch(phone);
      await app.act('saveBackup');
      let history = [recordsOf(app.data())];

      for (const each of steps) {
        const stops = each.fault.startsWith('stop');
        let writes = 0;
        storage.failsWrite = () =>
          stops
            ? writes++ >= each.atWrite
            : each.fault === 'failedWrite' && writes++ === each.atWrite;
        const action = actionFor(each, app.data());
        if (action) await app.act(...action);
        if (each.kind === 'undo') app.state().messages.at(-1)?.undo?.();
        if (each.kind === 'restore') await app.restore(phone.files.cached.text);
        await settle();
        history = [...(app.state().saveFailed ? history : []), recordsOf(app.data())];
        storage.failsWrite = () => false;
        await expectNothingLost(phone, history);
        if (!stops) continue;

        app.close();
        if (each.fault === 'stopThenFailedRead') {
          storage.failsRead = (key) => key === `saijai.${HIS_LISTS[each.atWrite]}`;
          const blocked = await launch(phone);
          expect(blocked.state().status).toBe('unreadable');
          blocked.close();
          storage.failsRead = () => false;
        }
        app = await launch(phone);
        expect(app.state().status).toBe('ready');
        await expectNothingLost(phone, history);
        history = [recordsOf(app.data())];
      }

      jest.advanceTimersByTime(3000);
      await settle();
      await expectNothingLost(phone, [recordsOf(app.data())]);
      app.close();
    }),
    { seed: 5, numRuns: 1000 },
  ));
