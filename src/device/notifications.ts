import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { EMPTY_DATA } from '../domain/data';
import { wordsFor } from '../i18n/words';
import type {
  PermissionState,
  ReminderEvent,
  ReminderRequest,
  ReminderScheduler,
} from '../services/reminderScheduler';
import { deviceLocale, hasGregorianMonths } from './locale';

const CHANNEL_ID = 'reminders';
/** iOS silently keeps the last 64 added. Android throws at 500. */
const CAPACITY = { ios: 64, android: 400 };

const isAndroid = Platform.OS === 'android';

/** CALENDAR triggers are avoided: Android rejects them, and Buddhist-era iPhones misread them. */
function triggerFor({
  fireAt,
  repeat,
}: ReminderRequest): Notifications.SchedulableNotificationTriggerInput {
  const { DATE, WEEKLY, YEARLY } = Notifications.SchedulableTriggerInputTypes;
  const at = { channelId: CHANNEL_ID, hour: fireAt.getHours(), minute: fireAt.getMinutes() };
  switch (repeat) {
    case 'yearly':
      // Months count from 0, as in `Date`.
      return { ...at, type: YEARLY, month: fireAt.getMonth(), day: fireAt.getDate() };
    case 'weekly':
      // Sunday is 1.
      return { ...at, type: WEEKLY, weekday: fireAt.getDay() + 1 };
    case null:
      // Android would answer with an id and schedule nothing.
      if (fireAt.getTime() <= Date.now()) throw new RangeError('The reminder time has passed.');
      return { channelId: CHANNEL_ID, type: DATE, date: fireAt };
  }
}

function eventOf({ request }: Notifications.Notification): ReminderEvent {
  const dateId = request.content.data?.dateId;
  return { id: request.identifier, dateId: typeof dateId === 'string' ? dateId : null };
}

/** Android shows no prompt until a channel exists. Creating it again keeps his own changes. */
async function isChannelOpen(): Promise<boolean> {
  if (!isAndroid) return true;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: wordsFor(EMPTY_DATA.settings, deviceLocale()).t('reminders.heading'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

async function permissionState(): Promise<PermissionState> {
  const channelOpen = await isChannelOpen();
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return channelOpen ? 'granted' : 'denied';
  // A fresh Android 13 install reports "denied" before it has ever asked.
  return canAskAgain ? 'undetermined' : 'denied';
}

export function createNotificationScheduler(): ReminderScheduler {
  let lastTap: string | undefined;

  // Without a handler, a reminder that arrives while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    permissionState,

    async requestPermission() {
      await isChannelOpen();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return permissionState();
    },

    async schedule(request) {
      // Android schedules without checking.
      if (!(await Notifications.getPermissionsAsync()).granted) return null;
      const { id, title, body, dateId } = request;
      return Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: dateId === null ? {} : { dateId } },
        trigger: triggerFor(request),
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    async clearDelivered(dateIds) {
      const delivered = (await Notifications.getPresentedNotificationsAsync()).map(eventOf);
      for (const { id, dateId } of delivered) {
        if (dateId && dateIds.includes(dateId)) await Notifications.dismissNotificationAsync(id);
      }
    },

    async getPending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    onTap(handler) {
      // The tap that launches the app is both stored and emitted.
      const report = (response: Notifications.NotificationResponse | null): void => {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        const { notification } = response;
        const tap = `${notification.request.identifier} ${notification.date}`;
        if (tap !== lastTap) handler(eventOf(notification));
        lastTap = tap;
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(report);
      report(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },

    onFire(handler) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        handler(eventOf(notification)),
      );
      return () => subscription.remove();
    },

    limits: () =>
      isAndroid
        ? { capacity: CAPACITY.android, repeatsYearly: true }
        : // An iPhone on a lunar calendar may read a yearly month and day in that calendar.
          { capacity: CAPACITY.ios, repeatsYearly: hasGregorianMonths() },

    needsDeliveryGuide: () => isAndroid,
    openSystemSettings: () => Linking.openSettings(),
  };
}
