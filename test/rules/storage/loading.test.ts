import { damagedCollections } from '../../../src/store/selectors';
import { launchRuntime, createPhone } from '../../support/phone';
import { buildDate, buildGift, buildNote, buildNotebook, buildData } from '../../support/records';

const CUT_OFF = '{"version":1,"data":[{"id":"';
const envelope = (data, version = 1) => JSON.stringify({ version, data });
const keptTexts = ({ storage }) =>
  [...storage.values].filter(([key]) => key.includes('.kept.')).map(([, text]) => text);

/** A phone with three reminders pending and a backup made, whose store is then changed. */
async function phoneWith(values) {
  const phone = createPhone({
    data: buildData({ dates: [buildDate()], notes: [buildNote()], gifts: [buildGift()] }),
  });
  const app = await launchRuntime(phone);
  await app.runAction('saveBackup');
  app.close();
  Object.entries(values).forEach(([name, text]) =>
    phone.storage.values.set(`saijai.${name}`, text),
  );
  phone.storage.writes = [];
  return phone;
}

test('an unreadable collection is kept before it starts empty, and never over earlier kept text', async () => {
  const phone = await phoneWith({ notes: CUT_OFF });
  const app = await launchRuntime(phone);
  expect(app.getData().notes).toEqual([]);
  expect(phone.storage.writes[0]).toMatch(/^saijai\.kept\.notes\./);
  app.close();
  (await launchRuntime(phone)).close();
  phone.storage.values.set('saijai.notes', 'again');
  await launchRuntime(phone);
  expect(keptTexts(phone)).toEqual([CUT_OFF, 'again']);
});

test('one invalid record or setting costs only itself', async () => {
  const good = buildNote();
  const notes = envelope([{ ...buildNote(), title: 7 }, good]);
  const settings = envelope({ discreet: true, theme: 'neon' });
  const phone = await phoneWith({ notes, settings });
  const app = await launchRuntime(phone);
  expect(app.getData()).toMatchObject({
    notes: [good],
    settings: { discreet: true, theme: 'system' },
  });
  expect(keptTexts(phone)).toEqual([notes, settings]);
});

test.each([
  ['cannotKeep', { dates: CUT_OFF }, { failsWrite: (key) => key.includes('.kept.') }],
  ['unreadable', {}, { failsRead: (key) => key === 'saijai.dates' }],
  ['newer', { dates: envelope({ reshaped: true }, 2), notes: CUT_OFF }, {}],
])(
  'a load that ends as "%s" writes nothing and cancels nothing',
  async (status, values, faults) => {
    const phone = await phoneWith(values);
    Object.assign(phone.storage, faults);
    const app = await launchRuntime(phone);
    expect([app.getState().status, phone.storage.writes, phone.reminders.pending.length]).toEqual([
      status,
      [],
      3,
    ]);
  },
);

test('records whose notebook was lost are recovered, and a backup names them again', async () => {
  const phone = await phoneWith({ notebooks: CUT_OFF });
  const app = await launchRuntime(phone);
  expect(app.getData().notebooks).toMatchObject([{ id: 'nim', name: 'Recovered' }]);
  await app.restoreFile(phone.files.cached.text);
  expect(app.getData().notebooks).toMatchObject([{ id: 'nim', name: 'Nim', relation: 'partner' }]);
});

test('reminders of unreadable dates stay, over restarts, until he dismisses the notice', async () => {
  const phone = await phoneWith({ dates: CUT_OFF });
  (await launchRuntime(phone)).close();
  const app = await launchRuntime(phone);
  expect([damagedCollections(app.getState()), phone.reminders.pending.length]).toEqual([
    ['dates'],
    3,
  ]);
  await app.runAction('dismissDamage');
  expect([damagedCollections(app.getState()), phone.reminders.pending.length]).toEqual([[], 0]);
});

test('a date that he deletes meanwhile still loses its reminders', async () => {
  const phone = await phoneWith({ dates: envelope([null, buildDate({ id: 'readable' })]) });
  await (await launchRuntime(phone)).runAction('deleteDate', 'readable');
  expect(phone.reminders.pending.map(({ dateId }) => dateId)).toEqual(Array(3).fill('birthday'));
});

test('gifts wait for their unreadable date to be restored', async () => {
  const phone = await phoneWith({
    dates: CUT_OFF,
    gifts: envelope([buildGift({ text: 'Newer than the backup' })]),
  });
  await (await launchRuntime(phone)).restoreFile(phone.files.cached.text);
  expect(phone.reminders.pending[0].body).toBe('Newer than the backup · Earrings');
});

test('records with only the required fields are valid', async () => {
  const { recovered, ...notebook } = buildNotebook();
  const { ideaUse, ...note } = buildNote();
  const { tickedFor, ...gift } = buildGift({ bought: true });
  const settings = { defaultRemindTime: '08:00', permissionAsked: true, lastRescheduleAt: '' };
  const phone = await phoneWith({
    notebooks: envelope([notebook]),
    notes: envelope([note]),
    gifts: envelope([gift]),
    settings: envelope(settings),
  });
  const app = await launchRuntime(phone);
  expect(app.getData()).toMatchObject({
    notebooks: [notebook],
    notes: [note],
    gifts: [{ ...gift, tickedFor: 2027 }],
  });
  expect(keptTexts(phone)).toEqual([]);
});

test('deleting all data removes kept text, the cached backup and every notification', async () => {
  const phone = await phoneWith({ dates: CUT_OFF });
  await (await launchRuntime(phone)).runAction('deleteAllData');
  expect([...phone.storage.values.keys()]).toEqual(['saijai.settings']);
  expect([phone.files.cached, phone.reminders.pending]).toEqual([null, []]);
});
