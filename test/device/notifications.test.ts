// The library's own JavaScript checks and converts each trigger. Only its native side is replaced.
import { getCalendars } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import nativeScheduler from 'expo-notifications/build/NotificationScheduler';
import { Platform } from 'react-native';
import { createNotificationScheduler } from '../../src/device/notifications';
import { parseLocalTime } from '../support/phone';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'GB' }],
  getCalendars: jest.fn(() => [{ calendar: 'gregory' }]),
}));
jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  scheduleNotificationAsync: jest.fn(async (id) => id),
}));
jest.mock('expo-notifications', () => ({
  ...jest.createMockFromModule('expo-notifications'),
  ...jest.requireActual('expo-notifications/build/scheduleNotificationAsync'),
}));

const isAndroid = Platform.OS === 'android';
const request = (fields) => ({
  id: 'slot',
  dateId: 'birthday',
  title: 'Title',
  body: 'Body',
  fireAt: parseLocalTime('2027-02-14 09:30'),
  repeat: null,
  ...fields,
});
const notification = (identifier, dateId, date = 1) => ({
  date,
  request: { identifier, content: { data: { dateId } } },
});
let scheduler;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: parseLocalTime('2027-01-07 10:00') });
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.HIGH,
  });
  scheduler = createNotificationScheduler();
});

test.each([
  ['yearly', { type: 'yearly', month: 1, day: 14, hour: 9, minute: 30 }],
  ['weekly', { type: 'weekly', weekday: 1, hour: 9, minute: 30 }],
  [null, { type: 'date', timestamp: parseLocalTime('2027-02-14 09:30').getTime() }],
])('Sunday 14 February, repeating %s, reaches the phone as %j', async (repeat, trigger) => {
  expect(await scheduler.schedule(request({ repeat }))).toBe('slot');
  expect(nativeScheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    'slot',
    { title: 'Title', body: 'Body', sound: true, data: { dateId: 'birthday' } },
    { ...trigger, channelId: 'reminders' },
  );
});

test('nothing is sent in the past or without permission', async () => {
  await expect(
    scheduler.schedule(request({ fireAt: parseLocalTime('2027-01-07 09:00') })),
  ).rejects.toThrow('passed');
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await scheduler.schedule(request())).toBeNull();
  expect(nativeScheduler.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test.each([
  [{ granted: true }, 'granted'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (answer, state) => {
  Notifications.getPermissionsAsync.mockResolvedValue(answer);
  expect(await scheduler.permissionState()).toBe(state);
});

test('on Android a loud channel exists before the prompt, and a blocked one counts as denied', async () => {
  let channelsAtPrompt;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelsAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.map(
      ([, channel]) => channel,
    );
  });
  Notifications.getNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  });
  expect(await scheduler.requestPermission()).toBe(isAndroid ? 'denied' : 'granted');
  const loud = { name: 'Reminders', importance: Notifications.AndroidImportance.HIGH };
  expect(channelsAtPrompt).toEqual(isAndroid ? [loud] : []);
});

test('a reminder is shown while the app is open', async () => {
  const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test('the launching tap is reported once, and next year’s tap on the same slot again', () => {
  const launchTap = { notification: notification('slot', 'birthday') };
  Notifications.getLastNotificationResponse.mockReturnValueOnce(launchTap);
  const handler = jest.fn();
  scheduler.onTap(handler);
  const [[emit]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  emit(launchTap);
  expect(handler.mock.calls).toEqual([[{ id: 'slot', dateId: 'birthday' }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  emit({ notification: notification('slot', 'birthday', 2) });
  expect(handler).toHaveBeenCalledTimes(2);
});

test('only a deleted date’s delivered notifications are dismissed', async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    notification('a', 'gone'),
    notification('b', 'kept'),
    notification('c'),
  ]);
  await scheduler.clearDelivered(['gone']);
  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['a']]);
});

test.each([
  ['buddhist', true],
  ['islamic', isAndroid],
])('the limits of a phone on the %s calendar', (calendar, repeatsYearly) => {
  getCalendars.mockReturnValue([{ calendar }]);
  expect(scheduler.limits()).toEqual({ capacity: isAndroid ? 400 : 64, repeatsYearly });
});
