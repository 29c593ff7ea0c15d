import { notifications, system } from './native';
import { AndroidImportance } from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotificationScheduler } from '../../src/device/notifications';
import { parseLocalTime } from '../support/phone';

const isAndroid = Platform.OS === 'android';
const HELD_REMINDER = { id: 'reminder', dateId: 'birthday', title: 'วันเกิดนิ่ม', body: 'Earrings' };
const FIRE_AT = parseLocalTime('2027-02-14 09:30');
let scheduler;

const scheduleReminder = (fields) =>
  scheduler.schedule({ ...HELD_REMINDER, fireAt: new Date(FIRE_AT), repeat: null, ...fields });

beforeEach(() => {
  system.appState = 'background';
  notifications.permission = 'granted';
  scheduler = createNotificationScheduler();
});

test.each([
  ['yearly', { type: 'yearly', month: 1, day: 14, hour: 9, minute: 30 }],
  ['weekly', { type: 'weekly', weekday: 1, hour: 9, minute: 30 }],
  [null, { type: 'date', timestamp: FIRE_AT.getTime() }],
])('Sunday 14 February with repeat %s becomes the trigger %j', async (repeat, trigger) => {
  await scheduleReminder({ repeat });
  expect(notifications.listPending()[0].trigger).toEqual({ ...trigger, channelId: 'reminders' });
});

test('a one-shot in the past is rejected', async () => {
  const fireAt = parseLocalTime('2027-01-07 09:00');
  await expect(scheduleReminder({ fireAt })).rejects.toThrow('fireAt must be in the future');
});

test('nothing is scheduled without permission', async () => {
  notifications.permission = 'denied';
  expect(await scheduleReminder()).toBeNull();
  expect(notifications.scheduleCalls).toEqual([]);
});

test.each(['birthday', null])('getPending returns the text and the dateId %s', async (dateId) => {
  await scheduleReminder({ dateId });
  expect(await scheduler.getPending()).toEqual([{ ...HELD_REMINDER, dateId }]);
});

test('getDelivered returns the text, the dateId and the delivery time', async () => {
  await scheduleReminder();
  jest.setSystemTime(FIRE_AT);
  notifications.deliverRequest('reminder');
  expect(await scheduler.getDelivered()).toEqual([{ ...HELD_REMINDER, deliveredAt: FIRE_AT }]);
});

test('dismiss removes one delivered notification and keeps its yearly trigger', async () => {
  for (const id of ['first', 'second']) {
    await scheduleReminder({ id, repeat: 'yearly' });
    notifications.deliverRequest(id);
  }
  await scheduler.dismiss('first');
  expect([...notifications.delivered.keys()]).toEqual(['second']);
  expect(notifications.pending.size).toBe(2);
});

test('cancelAll removes pending and delivered notifications', async () => {
  await scheduleReminder({ repeat: 'yearly' });
  notifications.deliverRequest('reminder');
  await scheduler.cancelAll();
  expect(notifications.pending.size).toBe(0);
  expect(notifications.delivered.size).toBe(0);
});

test.each(['granted', 'undetermined', 'denied'])('permissionState reports %s', async (state) => {
  notifications.permission = state;
  expect(await scheduler.permissionState()).toBe(state);
});

test('requestPermission prompts on a fresh install', async () => {
  notifications.permission = 'undetermined';
  expect(await scheduler.requestPermission()).toBe('granted');
});

test('only Android gets a channel, of high importance', async () => {
  await scheduler.permissionState();
  const channel = { id: 'reminders', name: 'Reminders', importance: AndroidImportance.HIGH };
  expect([...notifications.channels.values()]).toEqual(isAndroid ? [channel] : []);
});

test('a blocked channel counts as denied on Android', async () => {
  notifications.channels.set('reminders', { importance: AndroidImportance.NONE });
  expect(await scheduler.permissionState()).toBe(isAndroid ? 'denied' : 'granted');
});

describe('after a launch from a tap', () => {
  const handleTap = jest.fn();
  let launchResponse;
  let unsubscribe;

  beforeEach(async () => {
    await scheduleReminder({ repeat: 'yearly' });
    notifications.deliverRequest('reminder');
    launchResponse = notifications.tapNotification('reminder');
    unsubscribe = scheduler.onTap(handleTap.mockClear());
  });

  afterEach(() => unsubscribe());

  test('the stored response and its late event are reported once', () => {
    notifications.emitResponse(launchResponse);
    expect(handleTap.mock.calls).toEqual([[{ id: 'reminder', dateId: 'birthday' }]]);
  });

  test('next year’s tap on the same id is reported', () => {
    jest.setSystemTime(parseLocalTime('2028-02-14 09:30'));
    notifications.deliverRequest('reminder');
    notifications.tapNotification('reminder');
    expect(handleTap).toHaveBeenCalledTimes(2);
  });
});

test.each([
  ['buddhist', true],
  ['islamic', isAndroid],
])('on the %s calendar, repeatsYearly is %s', (calendar, repeatsYearly) => {
  system.calendar = { calendar };
  const platformLimits = Platform.select({
    ios: { capacity: 64, maxDelayMinutes: 0 },
    android: { capacity: 400, maxDelayMinutes: 60 },
  });
  expect(scheduler.getLimits()).toEqual({ ...platformLimits, repeatsYearly });
});
