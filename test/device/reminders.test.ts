import { notifications } from './native';
import { Platform } from 'react-native';
import { chooseDay, hasText, queryControls, tapControl, tapControls } from '../support/app';
import { parseLocalTime } from '../support/phone';
import { buildData, buildDate } from '../support/records';
import { changeAppState, launchApp, readStored, runNativeEvent, terminateApp } from './deviceApp';

const launchWithBirthday = () =>
  launchApp({ data: buildData({ dates: [buildDate()] }), permission: 'granted' });
const listPendingIds = () => [...notifications.pending.keys()];
const isDateDetailOpen = () => queryControls('Edit date').length > 0;

async function saveDate(day, month) {
  await tapControl('Add date');
  await chooseDay(day, month);
  await tapControl('Save');
}

describe('saving a date', () => {
  beforeEach(async () => {
    await launchApp({ data: buildData() });
    await tapControl('All Dates', 'tab');
  });

  test('shows the first permission prompt', async () => {
    expect(notifications.promptCount).toBe(0);
    await saveDate('17', 'January');
    expect(notifications.promptCount).toBe(1);
  });

  test('does not prompt again after a refusal', async () => {
    notifications.promptAnswer = 'denied';
    await saveDate('17', 'January');
    terminateApp();
    await launchApp();
    await tapControl('All Dates', 'tab');
    await saveDate('4', 'May');
    expect(readStored('dates')).toHaveLength(2);
    expect(notifications.promptCount).toBe(1);
  });

  test('sends a yearly trigger for each lead to the native scheduler', async () => {
    await saveDate('17', 'January');
    const trigger = { type: 'yearly', channelId: 'reminders', month: 0, hour: 9, minute: 0 };
    expect(notifications.listPending().map((request) => request.trigger)).toEqual(
      [10, 16, 17].map((day) => ({ ...trigger, day })),
    );
  });

  test('sends the text and the stored date’s id to the native scheduler', async () => {
    await saveDate('17', 'January');
    expect(notifications.listPending()[0].content).toEqual({
      title: 'Nim’s birthday in 7 days',
      body: 'No gift ideas yet — add one',
      sound: true,
      data: { dateId: readStored('dates')[0].id },
    });
  });

  test('stores it under a UUID', async () => {
    await saveDate('17', 'January');
    expect(readStored('dates')).toMatchObject([
      { id: expect.stringMatching(/^[\da-f-]{36}$/), day: 17, month: 1 },
    ]);
  });
});

describe('tapping a reminder', () => {
  let reminderId;

  beforeEach(async () => {
    await launchWithBirthday();
    [reminderId] = listPendingIds();
    await changeAppState('background');
    jest.setSystemTime(parseLocalTime('2027-01-10 09:00'));
    notifications.deliverRequest(reminderId);
  });

  async function launchFromTap() {
    terminateApp();
    notifications.tapNotification(reminderId);
    await launchApp();
  }

  test('opens its date from a cold start, above the start screen', async () => {
    await launchFromTap();
    expect(isDateDetailOpen()).toBe(true);
    await tapControl('Back');
    expect(queryControls('Add person')).toHaveLength(1);
  });

  test('does not open its date again when the app is mounted again', async () => {
    await launchFromTap();
    terminateApp();
    await launchApp();
    expect(isDateDetailOpen()).toBe(false);
  });

  test('opens its date from the background', async () => {
    await runNativeEvent(() => notifications.tapNotification(reminderId));
    await changeAppState('active');
    expect(isDateDetailOpen()).toBe(true);
  });
});

describe('with reminders pending', () => {
  beforeEach(async () => {
    await launchWithBirthday();
    notifications.scheduleCalls = [];
  });

  test('returning to the foreground schedules every reminder again', async () => {
    const expectedRequests = notifications.listPending();
    await changeAppState('background');
    await changeAppState('active');
    expect(expectedRequests).toHaveLength(3);
    expect(notifications.scheduleCalls).toEqual(expectedRequests);
  });

  test.each(Platform.select({ ios: ['background', 'inactive'], android: ['background'] }))(
    'the %s state schedules nothing',
    async (appState) => {
      await changeAppState(appState);
      expect(notifications.scheduleCalls).toEqual([]);
    },
  );

  test('returning on a later day updates the countdown', async () => {
    await changeAppState('background');
    jest.setSystemTime(parseLocalTime('2027-01-16 12:00'));
    await changeAppState('active');
    expect(hasText(/tomorrow/i)).toBe(true);
  });

  test('a reminder that fires in the foreground is shown', async () => {
    const [reminderId] = listPendingIds();
    await runNativeEvent(() => notifications.deliverRequest(reminderId));
    expect([...notifications.delivered.keys()]).toEqual([reminderId]);
  });

  test('turning the nudge on schedules only the nudge', async () => {
    await tapControl('Settings', 'tab');
    await tapControl('Weekly idea nudge', 'switch');
    expect(notifications.scheduleCalls).toMatchObject([
      { trigger: { type: 'weekly', weekday: 2 } },
    ]);
  });

  test('turning Discreet on replaces the pending text', async () => {
    await tapControl('Settings', 'tab');
    await tapControl('Discreet reminders', 'switch');
    expect(notifications.pending.size).toBe(3);
    expect(JSON.stringify(notifications.listPending())).not.toContain('Nim');
  });

  test('turning Discreet on dismisses a delivered reminder that has a name', async () => {
    await runNativeEvent(() => notifications.deliverRequest(listPendingIds()[0]));
    expect(notifications.delivered.size).toBe(1);
    await tapControl('Settings', 'tab');
    await tapControl('Discreet reminders', 'switch');
    expect(notifications.delivered.size).toBe(0);
  });

  test('deleting the date cancels its reminders', async () => {
    await tapControl('All Dates', 'tab');
    await tapControls(/birthday/i, 'Edit date', 'Delete date');
    expect(listPendingIds()).toEqual([]);
  });
});
