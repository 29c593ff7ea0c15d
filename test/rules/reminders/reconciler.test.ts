import { getLocalDay } from '../../../src/domain/day';
import {
  buildDateValues,
  createPhone,
  flushTasks,
  launchRuntime,
  launchWithData,
  parseLocalTime,
  returnAt,
} from '../../support/phone';
import { buildData, buildDate, buildGift, buildNotebook } from '../../support/records';

const SCARF = { text: 'A scarf', details: '' };

async function launchWithBirthday(lists, phoneOptions) {
  const { phone, app } = await launchWithData({ dates: [buildDate()], ...lists }, phoneOptions);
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

const listFiringDays = (phone, until) =>
  phone.travelTo(parseLocalTime(until)).map(({ fireAt }) => getLocalDay(fireAt));

test('a passed lead waits for next year, and one day ahead is not sent twice', async () => {
  const { phone } = await launchWithBirthday({ dates: [buildDate({ day: 8, advanceDays: 1 })] });
  expect(phone.getPendingTimes()).toEqual(['2027-01-08 09:00', '2028-01-07 09:00']);
});

describe.each(['ios', 'android'])('on %s', (platform) => {
  /** Delivers the on-the-day reminder while the app is closed. */
  async function closeUntil(time, lists) {
    const { phone, app } = await launchWithBirthday(lists, { platform });
    app.close();
    return { phone, reminder: phone.travelTo(parseLocalTime(time)).at(-1) };
  }

  test('after a tap on the day, every lead fires in each of two unopened years', async () => {
    const { phone, reminder } = await closeUntil('2027-01-17 09:02');
    phone.reminders.tap(reminder);
    (await launchRuntime(phone)).close();
    expect(listFiringDays(phone, '2029-06-01 00:00')).toEqual([
      '2028-01-10',
      '2028-01-16',
      '2028-01-17',
      '2029-01-10',
      '2029-01-16',
      '2029-01-17',
    ]);
  });

  test('reopening after a lead fired does not fire it again', async () => {
    const { phone } = await closeUntil('2027-01-10 09:00');
    const fired = [];
    for (const time of ['09:01', '09:30', '10:01', '18:00', '23:00']) {
      (await launchRuntime(phone)).close();
      fired.push(...listFiringDays(phone, `2027-01-10 ${time}`));
    }
    expect(fired).toEqual([]);
  });

  test('a gift ticked ten minutes after a reminder is gone from next year’s text', async () => {
    const gift = buildGift();
    const { phone } = await closeUntil('2027-01-17 09:10', { gifts: [gift] });
    await (await launchRuntime(phone)).runAction('setGiftBought', gift, true, buildDate());
    expect(phone.getPendingBodies()).toEqual(['See your gifts and plan']);
  });

  test('a name changed ten minutes after a reminder is in next year’s text', async () => {
    const { phone } = await closeUntil('2027-01-17 09:10');
    await (
      await launchRuntime(phone)
    ).runAction('saveNotebook', 'nim', buildNotebook({ name: 'Fah' }));
    expect(phone.getPendingTitles().at(-1)).toBe('Fah’s birthday today');
  });
});

test('an edit touches only the reminders that it changes, and cancels first', async () => {
  const { app, calls } = await launchWithBirthday({
    dates: [buildDate(), buildDate({ id: 'other', month: 6 })],
  });
  await app.runAction('saveDate', 'birthday', buildDateValues({ advanceDays: 3 }));
  expect(calls).toEqual(['cancel birthday@7d', 'schedule birthday@3d']);
});

test('a return to the foreground runs one round, and leaves only the midnight timer', async () => {
  const { phone } = await launchWithBirthday();
  const getPending = jest.spyOn(phone.reminders, 'getPending');
  await returnAt(phone, '2027-01-07 11:00');
  await flushTasks(10);
  expect([getPending.mock.calls.length, jest.getTimerCount()]).toEqual([1, 1]);
});

test('a round stores its time and the scheduled ids', async () => {
  const { phone } = await launchWithBirthday();
  expect(phone.readStored('settings').lastRescheduleAt).toBe(phone.now().toISOString());
  expect(phone.readStored('dates')[0].scheduledIds).toEqual(
    phone.reminders.pending.map(({ id }) => id),
  );
});

test('scheduler calls never overlap', async () => {
  const { phone, app } = await launchWithBirthday();
  const running = [];
  phone.reminders.schedule = ({ id }) => new Promise((resolve) => running.push(() => resolve(id)));
  await app.runAction('addGift', 'nim', 'birthday', SCARF);
  await app.runAction('addGift', 'nim', null, SCARF);
  void app.runAction('sendTestReminder');
  let finishedCount = 0;
  for (await flushTasks(); running.length > 0; await flushTasks()) {
    expect(running).toHaveLength(1);
    running.pop()();
    finishedCount += 1;
  }
  expect(finishedCount).toBe(7);
});

test('a launch 20 minutes after a force-stopped reminder sends it, and re-arms later years', async () => {
  const { phone, app } = await launchWithBirthday(
    { dates: [buildDate({ advanceDays: 0, remindDayBefore: false })] },
    { platform: 'android' },
  );
  app.close();
  phone.reminders.forceStop();
  phone.travelTo(parseLocalTime('2027-01-17 09:20'));
  (await launchRuntime(phone)).close();
  expect(listFiringDays(phone, '2029-06-01 00:00')).toEqual([
    '2027-01-17',
    '2028-01-17',
    '2029-01-17',
  ]);
});

describe.each([
  ['yearly', {}],
  ['one-off', { repeatsYearly: false, year: 2027 }],
])('a delayed %s reminder', (_name, fields) => {
  async function launchWhileDelayed() {
    const phone = createPhone({
      platform: 'android',
      data: buildData({ dates: [buildDate(fields)] }),
    });
    phone.reminders.alarmDelayMinutes = 50;
    (await launchRuntime(phone)).close();
    phone.travelTo(parseLocalTime('2027-01-10 09:40'));
    return { phone, app: await launchRuntime(phone) };
  }

  test('arrives once, with the latest text', async () => {
    const { phone, app } = await launchWhileDelayed();
    await app.runAction('addGift', 'nim', 'birthday', SCARF);
    app.close();
    expect(phone.travelTo(parseLocalTime('2027-01-11 00:00')).map(({ body }) => body)).toEqual([
      'A scarf',
    ]);
  });

  test('is cancelled with its date', async () => {
    const { phone, app } = await launchWhileDelayed();
    await app.runAction('deleteDate', 'birthday');
    expect(phone.reminders.pending).toEqual([]);
  });

  test('shows no name once Discreet is on', async () => {
    const { phone, app } = await launchWhileDelayed();
    await app.runAction('changeSettings', { discreet: true });
    expect(phone.getPendingTitles().join()).not.toContain('Nim');
  });
});

test('reminders become exact on return from allowing exact alarms', async () => {
  const phone = createPhone({ platform: 'android', data: buildData({ dates: [buildDate()] }) });
  phone.reminders.alarmDelayMinutes = 50;
  await launchRuntime(phone);
  phone.reminders.alarmDelayMinutes = 0;
  await returnAt(phone, '2027-01-07 10:01');
  expect(listFiringDays(phone, '2027-01-10 09:00')).toEqual(['2027-01-10']);
});

test('a time moved into the last hour replaces the old time, and sends nothing now', async () => {
  const { phone, app } = await launchWithBirthday(
    {},
    { platform: 'android', now: '2027-01-17 08:30' },
  );
  await app.runAction('saveDate', 'birthday', buildDateValues({ remindTime: '08:00' }));
  await returnAt(phone, '2027-01-17 08:31');
  expect(phone.getPendingTimes()).toEqual([
    '2028-01-10 08:00',
    '2028-01-16 08:00',
    '2028-01-17 08:00',
  ]);
});

test('reminders survive a period without permission', async () => {
  const { phone, app } = await launchWithBirthday();
  phone.reminders.permission = 'denied';
  await returnAt(phone, '2027-01-08 10:00');
  app.close();
  phone.reminders.permission = 'granted';
  expect(listFiringDays(phone, '2027-02-01 00:00')).toHaveLength(3);
});

test('deleting a date clears its delivered notifications, and no others', async () => {
  const { phone, app } = await launchWithBirthday({
    dates: [buildDate(), buildDate({ id: 'other' })],
  });
  await returnAt(phone, '2027-01-11 10:00');
  await app.runAction('deleteDate', 'birthday');
  expect(phone.reminders.delivered.map(({ dateId }) => dateId)).toEqual(['other']);
});

test('turning on the nudge before any date prompts, then schedules it', async () => {
  const phone = createPhone();
  await (await launchRuntime(phone)).runAction('changeSettings', { weeklyNudge: true });
  expect([phone.reminders.prompts, phone.getPendingTimes()]).toEqual([1, ['2027-01-11 09:00']]);
});

describe('after a change of language and then of name', () => {
  test.each([
    ['a suggested title follows both', 'Nim’s birthday', 'วันเกิดฟ้า วันนี้แล้ว'],
    ['a typed title stays', 'Nim’s big day', 'Nim’s big day วันนี้แล้ว'],
  ])('%s', async (_name, title, expected) => {
    const { phone, app } = await launchWithBirthday({ dates: [buildDate({ title })] });
    await app.runAction('changeSettings', { language: 'th' });
    await app.runAction('saveNotebook', 'nim', buildNotebook({ name: 'ฟ้า' }));
    expect(phone.getPendingTitles().at(-1)).toBe(expected);
  });
});
