import {
  at,
  returnAt,
  toFormValues,
  launchRuntime,
  createPhone,
  flushTasks,
  formatLocalTime,
} from '../support/phone';
import { buildDate, buildGift, buildData } from '../support/records';

async function open(options = {}, lists = {}) {
  const phone = createPhone({ ...options, data: buildData({ dates: [buildDate()], ...lists }) });
  const app = await launchRuntime(phone);
  const calls = [];
  for (const name of ['schedule', 'cancel']) {
    const original = phone.reminders[name].bind(phone.reminders);
    phone.reminders[name] = (request) => {
      calls.push(`${name} ${(request.id ?? request).split('_')[0]}`);
      return original(request);
    };
  }
  return { phone, app, calls };
}

test('a passed lead waits for next year, and one day ahead is not sent twice', async () => {
  const { phone } = await open({}, { dates: [buildDate({ day: 8, advanceDays: 1 })] });
  expect(phone.getPendingTimes()).toEqual(['2027-01-08 09:00', '2028-01-07 09:00']);
});

test('after a tap on the day, every lead fires in each of two unopened years', async () => {
  const { phone, app } = await open();
  app.close();
  phone.reminders.tap(phone.travelTo(parseLocalTime('2027-01-17 09:02')).at(-1));
  (await launchRuntime(phone)).close();
  const days = phone
    .travelTo(parseLocalTime('2029-06-01 00:00'))
    .map(({ fireAt }) => formatLocalTime(fireAt).slice(0, 10));
  expect(days).toEqual([
    '2028-01-10',
    '2028-01-16',
    '2028-01-17',
    '2029-01-10',
    '2029-01-16',
    '2029-01-17',
  ]);
});

test('reopening after a lead fired does not fire it again', async () => {
  const { phone, app } = await open();
  app.close();
  const fired = [];
  for (const time of ['09:00', '09:01', '09:30', '10:01', '18:00', '23:00']) {
    fired.push(...phone.travelTo(parseLocalTime(`2027-01-10 ${time}`)));
    (await launchRuntime(phone)).close();
  }
  expect(fired.map(({ title }) => title)).toEqual(['Nim’s birthday in 7 days']);
});

test('an edit touches only the reminders that it changes, and cancels first', async () => {
  const { app, calls } = await open(
    {},
    { dates: [buildDate(), buildDate({ id: 'other', month: 6 })] },
  );
  await app.runAction('saveDate', 'nim', 'birthday', toFormValues(buildDate({ advanceDays: 3 })));
  expect(calls).toEqual(['cancel birthday@7d', 'schedule birthday@3d']);
});

test('recording a round starts no other, and an idle app keeps only the midnight timer', async () => {
  const { phone, calls } = await open();
  const rounds = jest.spyOn(phone.reminders, 'getPending');
  await returnAt(phone, '2027-01-07 11:00');
  expect([rounds.mock.calls.length, calls, jest.getTimerCount()]).toEqual([1, [], 1]);
  expect(phone.readStored('settings').lastRescheduleAt).toBe(
    parseLocalTime('2027-01-07 11:00').toISOString(),
  );
  expect(phone.readStored('dates')[0].scheduledIds).toEqual(await phone.reminders.getPending());
});

test('scheduler calls never overlap', async () => {
  const { phone, app } = await open();
  const running = [];
  phone.reminders.schedule = ({ id }) => new Promise((resolve) => running.push(() => resolve(id)));
  await app.runAction('addGift', 'birthday', 'A scarf');
  await app.runAction('addGift', 'birthday', 'A book');
  void app.runAction('sendTestReminder');
  let finished = 0;
  for (await flushTasks(); running.length > 0; await flushTasks()) {
    expect(running).toHaveLength(1);
    running.pop()();
    finished += 1;
  }
  expect(finished).toBe(7);
});

test('a launch re-arms alarms that a force-stop cleared', async () => {
  const { phone, app } = await open({ platform: 'android' });
  app.close();
  phone.reminders.forceStop();
  await launchRuntime(phone);
  expect(phone.travelTo(parseLocalTime('2027-02-01 00:00'))).toHaveLength(3);
});

describe.each([
  ['yearly', {}],
  ['one-off', { repeatsYearly: false, year: 2027 }],
])('a late %s reminder', (_name, fields) => {
  async function openWhileLate() {
    const opened = await open({ platform: 'android' }, { dates: [buildDate(fields)] });
    opened.app.close();
    opened.phone.clockOffset = parseLocalTime('2027-01-10 09:40') - Date.now();
    return { ...opened, app: await launchRuntime(opened.phone) };
  }

  test('is left alone by a launch and by a new gift', async () => {
    const { phone, app, calls } = await openWhileLate();
    await app.runAction('addGift', 'birthday', 'A scarf');
    expect(calls.filter((call) => call.endsWith('@7d'))).toEqual([]);
    expect(phone.reminders.deliverDue()).toHaveLength(1);
  });

  test('goes with its date', async () => {
    const { phone, app } = await openWhileLate();
    await app.runAction('deleteDate', 'birthday');
    expect(phone.reminders.pending).toEqual([]);
  });

  test('cannot show a name once reminders are discreet', async () => {
    const { phone, app } = await openWhileLate();
    await app.runAction('changeSettings', { discreet: true });
    expect(phone.getPendingTitles().join()).not.toContain('Nim');
  });
});

test('a time moved into the last hour replaces the old time', async () => {
  const { phone, app } = await open({ now: '2027-01-17 08:30' });
  await app.runAction(
    'saveDate',
    'nim',
    'birthday',
    toFormValues(buildDate({ remindTime: '08:00' })),
  );
  expect(phone.getPendingTimes()).toEqual([
    '2028-01-10 08:00',
    '2028-01-16 08:00',
    '2028-01-17 08:00',
  ]);
});

test('a gift ticked straight after a tap is gone from next year’s reminder', async () => {
  const gift = buildGift();
  const { phone, app } = await open({}, { gifts: [gift] });
  app.close();
  phone.reminders.tap(phone.travelTo(parseLocalTime('2027-01-10 09:02'))[0]);
  await (await launchRuntime(phone)).runAction('setGiftBought', gift, true);
  expect(new Set(phone.reminders.pending.map(({ body }) => body))).toEqual(
    new Set(['Nothing left on your gift list — add an idea']),
  );
});

test('reminders outlast a spell without permission', async () => {
  const { phone, app } = await open();
  phone.reminders.permission = 'denied';
  await returnAt(phone, '2027-01-08 10:00');
  app.close();
  phone.reminders.permission = 'granted';
  expect(phone.travelTo(parseLocalTime('2027-02-01 00:00'))).toHaveLength(3);
});

test('deleting a date clears its delivered notifications, and no others', async () => {
  const { phone, app } = await open({}, { dates: [buildDate(), buildDate({ id: 'other' })] });
  await returnAt(phone, '2027-01-11 10:00');
  await app.runAction('deleteDate', 'birthday');
  expect(phone.reminders.delivered.map(({ dateId }) => dateId)).toEqual(['other']);
});

test('turning discreet clears the names that are already in the tray', async () => {
  const { phone, app } = await open();
  expect(await returnAt(phone, '2027-01-11 10:00')).toHaveLength(1);
  await app.runAction('changeSettings', { discreet: true });
  expect(phone.reminders.delivered).toEqual([]);
});
