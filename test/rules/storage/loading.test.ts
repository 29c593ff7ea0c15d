import { LIST_NAMES } from '../../../src/domain/collections';
import { encodeBackup } from '../../../src/storage/backupFile';
import { selectDamagedCollections } from '../../../src/store/selectors';
import { buildDateValues, createPhone, launchRuntime } from '../../support/phone';
import { buildData, buildDate, buildGift, buildNote, buildNotebook } from '../../support/records';

const CUT_OFF = '{"version":1,"data":[{"id":"';
const encodeEnvelope = (data, version = 2) => JSON.stringify({ version, data });
const listKeptTexts = ({ storage }) =>
  [...storage.values].filter(([key]) => key.includes('.kept.')).map(([, text]) => text);

/** A phone with three reminders pending and a backup made, whose store is then changed. */
async function createDamagedPhone(values) {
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
  const phone = await createDamagedPhone({ notes: CUT_OFF });
  const app = await launchRuntime(phone);
  expect(app.getData().notes).toEqual([]);
  expect(phone.storage.writes[0]).toMatch(/^saijai\.kept\.notes\./);
  app.close();
  (await launchRuntime(phone)).close();
  phone.storage.values.set('saijai.notes', 'again');
  await launchRuntime(phone);
  expect(listKeptTexts(phone)).toEqual([CUT_OFF, 'again']);
});

test('one invalid record or setting costs only itself', async () => {
  const good = buildNote();
  const notes = encodeEnvelope([{ ...buildNote(), title: 7 }, good]);
  const settings = encodeEnvelope({ discreet: true, theme: 'neon' });
  const phone = await createDamagedPhone({ notes, settings });
  const app = await launchRuntime(phone);
  expect(app.getData()).toMatchObject({
    notes: [good],
    settings: { discreet: true, theme: 'system' },
  });
  expect(listKeptTexts(phone)).toEqual([notes, settings]);
});

test.each([
  ['cannotKeep', { dates: CUT_OFF }, { failsWrite: (key) => key.includes('.kept.') }],
  ['unreadable', {}, { failsRead: (key) => key === 'saijai.dates' }],
  ['newer', { dates: encodeEnvelope({ reshaped: true }, 3), notes: CUT_OFF }, {}],
])(
  'a load that ends as "%s" writes nothing and cancels nothing',
  async (status, values, faults) => {
    const phone = await createDamagedPhone(values);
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
  const phone = await createDamagedPhone({ notebooks: CUT_OFF });
  const app = await launchRuntime(phone);
  expect(app.getData().notebooks).toMatchObject([{ id: 'nim', name: 'Recovered' }]);
  await app.restoreFile(phone.files.cached.text);
  expect(app.getData().notebooks).toMatchObject([{ id: 'nim', name: 'Nim', relation: 'partner' }]);
});

test('reminders of unreadable dates stay, over restarts, until the notice is dismissed', async () => {
  const phone = await createDamagedPhone({ dates: CUT_OFF });
  (await launchRuntime(phone)).close();
  const app = await launchRuntime(phone);
  expect([selectDamagedCollections(app.getState()), phone.reminders.pending.length]).toEqual([
    ['dates'],
    3,
  ]);
  await app.runAction('dismissDamage');
  expect([selectDamagedCollections(app.getState()), phone.reminders.pending.length]).toEqual([
    [],
    0,
  ]);
});

test('a restore that lacks the unreadable dates keeps their reminders and the notice', async () => {
  const phone = await createDamagedPhone({ dates: CUT_OFF });
  const app = await launchRuntime(phone);
  await app.restoreFile(encodeBackup(buildData(), phone.now()));
  expect([selectDamagedCollections(app.getState()), phone.reminders.pending.length]).toEqual([
    ['dates'],
    3,
  ]);
});

describe('an unreadable date that is entered again', () => {
  async function enterDateAgain() {
    const phone = await createDamagedPhone({ dates: CUT_OFF });
    const app = await launchRuntime(phone);
    await app.runAction('saveDate', undefined, buildDateValues());
    return { phone, app };
  }

  test('has one set of reminders', async () => {
    expect((await enterDateAgain()).phone.reminders.pending).toHaveLength(3);
  });

  test('gets its gifts back from a restore, without a conflict', async () => {
    const { phone, app } = await enterDateAgain();
    expect((await app.restoreFile(phone.files.cached.text)).conflicts).toEqual([]);
    expect(app.getData().gifts).toMatchObject([{ dateId: app.getData().dates[0].id }]);
  });
});

test('the notice stays if a restore over damaged notes was never written', async () => {
  const phone = await createDamagedPhone({ notes: CUT_OFF });
  const app = await launchRuntime(phone);
  phone.storage.failsWrite = (key) => key === 'saijai.notes';
  await app.restoreFile(phone.files.cached.text);
  app.close();
  expect(selectDamagedCollections((await launchRuntime(phone)).getState())).toEqual(['notes']);
});

test.each(LIST_NAMES)(
  'when Delete all fails at %s, the state equals the store',
  async (failingName) => {
    const phone = await createDamagedPhone({});
    const app = await launchRuntime(phone);
    phone.storage.failsWrite = (key) => key === `saijai.${failingName}`;
    expect(await app.runAction('deleteAllData')).toBe(false);
    for (const name of LIST_NAMES)
      expect(app.getData()[name]).toMatchObject(phone.readStored(name));
  },
);

test('a date that is deleted meanwhile still loses its reminders', async () => {
  const phone = await createDamagedPhone({
    dates: encodeEnvelope([null, buildDate({ id: 'readable', month: 6 })]),
  });
  await (await launchRuntime(phone)).runAction('deleteDate', 'readable');
  expect(phone.reminders.pending.map(({ dateId }) => dateId)).toEqual(Array(3).fill('birthday'));
});

test('gifts wait for their unreadable date to be restored', async () => {
  const phone = await createDamagedPhone({
    dates: CUT_OFF,
    gifts: encodeEnvelope([buildGift({ text: 'Newer than the backup' })]),
  });
  await (await launchRuntime(phone)).restoreFile(phone.files.cached.text);
  expect(phone.reminders.pending[0].body).toBe('Newer than the backup · Earrings');
});

test('records with only the required fields are valid', async () => {
  const { recovered, ...notebook } = buildNotebook();
  const { subject, subjectKind, rulings, givesIdeas, ...note } = buildNote();
  const { boughtFor, details, ...gift } = buildGift({ bought: true });
  const settings = { defaultRemindTime: '08:00', permissionAsked: true, lastRescheduleAt: '' };
  const phone = await createDamagedPhone({
    notebooks: encodeEnvelope([notebook]),
    notes: encodeEnvelope([note]),
    gifts: encodeEnvelope([gift]),
    settings: encodeEnvelope(settings),
  });
  const app = await launchRuntime(phone);
  expect(app.getData()).toMatchObject({
    notebooks: [notebook],
    notes: [note],
    gifts: [{ ...gift, boughtFor: '2027-01-17' }],
  });
  expect(listKeptTexts(phone)).toEqual([]);
});

test('deleting all data removes kept text, the cached backup and every notification', async () => {
  const phone = await createDamagedPhone({ dates: CUT_OFF });
  await (await launchRuntime(phone)).runAction('deleteAllData');
  expect([...phone.storage.values.keys()]).toEqual(['saijai.settings']);
  expect([phone.files.cached, phone.reminders.pending]).toEqual([null, []]);
});
