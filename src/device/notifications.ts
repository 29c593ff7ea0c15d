import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { EMPTY_DATA } from '../domain/collections';
import { getTranslator } from '../i18n/translator';
import type {
  HeldReminder,
  PermissionState,
  ReminderEvent,
  ReminderRequest,
  ReminderScheduler,
} from '../services/reminderScheduler';
import { hasGregorianMonths, readDeviceLocale } from './locale';

const CHANNEL_ID = 'reminders';
/** iOS silently keeps the last 64 requests added. Android throws at 500 alarms. */
const CAPACITY = { ios: 64, android: 400 };

const INEXACT_ALARM_DELAY_MINUTES = 60;

const isAndroid = Platform.OS === 'android';

/** CALENDAR triggers are avoided: Android rejects them, and Buddhist-era iPhones misread them. */
function createTrigger({
  fireAt,
  repeat,
}: ReminderRequest): Notifications.SchedulableNotificationTriggerInput {
  const { DATE, WEEKLY, YEARLY } = Notifications.SchedulableTriggerInputTypes;
  const commonFields = {
    channelId: CHANNEL_ID,
    hour: fireAt.getHours(),
    minute: fireAt.getMinutes(),
  };
  switch (repeat) {
    case 'yearly':
      // Months count from 0, as in `Date`.
      return { ...commonFields, type: YEARLY, month: fireAt.getMonth(), day: fireAt.getDate() };
    case 'weekly':
      // Sunday is 1.
      return { ...commonFields, type: WEEKLY, weekday: fireAt.getDay() + 1 };
    case null:
      // Android would return an id and schedule nothing.
      if (fireAt.getTime() <= Date.now()) {
        throw new RangeError(`fireAt must be in the future, got ${fireAt.toISOString()}`);
      }
      return { channelId: CHANNEL_ID, type: DATE, date: fireAt };
  }
}

function toReminderEvent({
  identifier,
  content,
}: Notifications.NotificationRequest): ReminderEvent {
  const dateId = content.data?.dateId;
  return { id: identifier, dateId: typeof dateId === 'string' ? dateId : null };
}

function toHeldReminder(request: Notifications.NotificationRequest): HeldReminder {
  const { title, body } = request.content;
  return { ...toReminderEvent(request), title: title ?? '', body: body ?? '' };
}

/** Android shows no prompt until a channel exists. Creating it again keeps the user's changes. */
async function createChannel(): Promise<void> {
  if (!isAndroid) return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: getTranslator(EMPTY_DATA.settings, readDeviceLocale()).t('reminders.heading'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function isChannelEnabled(): Promise<boolean> {
  if (!isAndroid) return true;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

async function getPermissionState(): Promise<PermissionState> {
  await createChannel();
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return (await isChannelEnabled()) ? 'granted' : 'denied';
  // A fresh Android 13 install reports "denied" before it has ever asked.
  return canAskAgain ? 'undetermined' : 'denied';
}

export function createNotificationScheduler(): ReminderScheduler {
  let lastTapKey: string | undefined;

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
    permissionState: getPermissionState,

    async requestPermission() {
      await createChannel();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return getPermissionState();
    },

    async schedule(request) {
      // Android's scheduler does not check the permission.
      if (!(await Notifications.getPermissionsAsync()).granted) return null;
      const { id, title, body, dateId } = request;
      return Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: dateId === null ? {} : { dateId } },
        trigger: createTrigger(request),
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    dismiss: (id) => Notifications.dismissNotificationAsync(id),

    async getDelivered() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      // Android reports `date` in milliseconds, and iOS in seconds.
      return notifications.map(({ request, date }) => ({
        ...toHeldReminder(request),
        deliveredAt: new Date(isAndroid ? date : date * 1000),
      }));
    },

    getPending: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(toHeldReminder),

    onTap(handler) {
      // The tap that launches the app is both stored and emitted.
      const reportTap = (response: Notifications.NotificationResponse | null): void => {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        const { notification } = response;
        const tapKey = `${notification.request.identifier} ${notification.date}`;
        if (tapKey !== lastTapKey) handler(toReminderEvent(notification.request));
        lastTapKey = tapKey;
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      reportTap(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },

    onFire(handler) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        handler(toReminderEvent(notification.request)),
      );
      return () => subscription.remove();
    },

    getLimits: () =>
      isAndroid
        ? {
            capacity: CAPACITY.android,
            repeatsYearly: true,
            maxDelayMinutes: INEXACT_ALARM_DELAY_MINUTES,
          }
        : // An iPhone on a lunar calendar may read a yearly month and day in that calendar.
          { capacity: CAPACITY.ios, repeatsYearly: hasGregorianMonths(), maxDelayMinutes: 0 },

    needsDeliveryGuide: () => isAndroid,
    openSystemSettings: () => Linking.openSettings(),
  };
}
