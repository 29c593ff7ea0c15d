import { getReminderProblem } from '../../../src/store/selectors';
import {
  buildDateValues,
  flushTasks,
  launchRuntime,
  launchWithData,
  returnAt,
} from '../../support/phone';
import { buildDate, buildGift } from '../../support/records';

const launchWithBirthday = () => launchWithData({ dates: [buildDate()], gifts: [buildGift()] });
const listNamed = (reminders) =>
  reminders.filter(({ title, body }) => /Nim|Earrings/.test(title + body));

describe('once Discreet is on, no named reminder is pending', () => {
  test('after a restart with notifications blocked', async () => {
    const { phone, app } = await launchWithBirthday();
    app.close();
    phone.reminders.permission = 'denied';
    await (await launchRuntime(phone)).runAction('changeSettings', { discreet: true });
    expect(listNamed(phone.reminders.pending)).toEqual([]);
  });

  test.each([
    [['schedule']],
    [['cancel']],
    [['schedule', 'cancel']],
    [['getPending']],
    [['permissionState']],
  ])('when the phone refuses %j', async (callNames) => {
    const { phone, app } = await launchWithBirthday();
    phone.reminders.refuses = (callName) => callNames.includes(callName);
    await app.runAction('changeSettings', { discreet: true });
    expect(listNamed(phone.reminders.pending)).toEqual([]);
  });

  test('when a call that timed out completes afterwards', async () => {
    const { phone, app } = await launchWithBirthday();
    let completeCall;
    jest.spyOn(phone.reminders, 'schedule').mockImplementationOnce(async (request) => {
      await new Promise((resolve) => (completeCall = resolve));
      return phone.reminders.schedule(request);
    });
    phone.returnToApp();
    await flushTasks(5000);
    await app.runAction('changeSettings', { discreet: true });
    completeCall();
    await flushTasks();
    expect(listNamed(phone.reminders.pending)).toEqual([]);
  });

  test('for a damaged date, whose reminders keep their times', async () => {
    const { phone, app } = await launchWithBirthday();
    const times = phone.getPendingTimes();
    app.close();
    phone.editStoredText('dates', (text) => text.slice(0, 40));
    await (await launchRuntime(phone)).runAction('changeSettings', { discreet: true });
    expect([listNamed(phone.reminders.pending), phone.getPendingTimes()]).toEqual([[], times]);
  });
});

test('Discreet clears the names that are already in the tray', async () => {
  const { phone, app } = await launchWithBirthday();
  expect(await returnAt(phone, '2027-01-11 10:00')).toHaveLength(1);
  await app.runAction('changeSettings', { discreet: true });
  expect(phone.reminders.delivered).toEqual([]);
});

describe.each(['schedule', 'getPending', 'getDelivered', 'permissionState'])(
  'when %s never answers',
  (hangingCall) => {
    async function launchAndHang() {
      const { phone, app } = await launchWithData();
      phone.reminders.hangs = (callName) => callName === hangingCall;
      await app.runAction('saveDate', undefined, buildDateValues());
      phone.reminders.hangs = () => false;
      return { phone, app };
    }

    test('a timeout raises the notice', async () => {
      const { app } = await launchAndHang();
      await flushTasks(5000);
      expect(getReminderProblem(app.getState())).toBe('failed');
    });

    test('a retry schedules the reminders', async () => {
      const { phone, app } = await launchAndHang();
      await flushTasks(5000);
      await flushTasks(10_000);
      expect([getReminderProblem(app.getState()), phone.reminders.pending.length]).toEqual([
        null,
        3,
      ]);
    });

    test('Delete all data still finishes', async () => {
      const { app } = await launchAndHang();
      const deletion = app.runAction('deleteAllData');
      await flushTasks(5000);
      expect(await deletion).toBe(true);
    });
  },
);

test('a refused replacement leaves the old reminder in place', async () => {
  const { phone, app } = await launchWithBirthday();
  phone.reminders.refuses = (callName) => callName === 'schedule';
  await app.runAction('deleteGift', app.getData().gifts[0].id);
  expect([getReminderProblem(app.getState()), phone.reminders.pending.length]).toEqual([
    'failed',
    3,
  ]);
});
