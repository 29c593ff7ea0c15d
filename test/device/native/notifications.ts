// The native modules of expo-notifications, as on iOS and on Android 13 or later.
import { Platform } from 'react-native';
import { createExpoModule } from './expoModule';
import { system } from './system';

const isAndroid = Platform.OS === 'android';

const createInitialState = () => ({
  permission: 'undetermined',
  promptAnswer: 'granted',
  promptCount: 0,
  channels: new Map(),
  /** Every request that reached the scheduler, including those that replaced another. */
  scheduleCalls: [],
  pending: new Map(),
  delivered: new Map(),
  lastResponse: null,
});

/** NotificationSerializer.java returns `data` as JSON text. NotificationRecords.swift does not. */
function serializeRequest({ identifier, content: { title, body, data } }) {
  const dataField = isAndroid ? { dataString: JSON.stringify(data) } : { data };
  return { identifier, content: { title, body, ...dataField } };
}

function serializeNotification({ request, deliveredAtMs }) {
  return {
    request: serializeRequest(request),
    date: isAndroid ? deliveredAtMs : deliveredAtMs / 1000,
  };
}

/** Android reports `denied` before its first prompt, and allows a second prompt. */
function serializePermission() {
  const { permission, promptCount } = notifications;
  return {
    status: isAndroid && permission === 'undetermined' ? 'denied' : permission,
    granted: permission === 'granted',
    canAskAgain: permission !== 'denied' || (isAndroid && promptCount === 1),
    expires: 'never',
  };
}

const permissionsModule = createExpoModule('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: async () => serializePermission(),
  async requestPermissionsAsync() {
    const { granted, canAskAgain } = serializePermission();
    const lacksChannel = isAndroid && notifications.channels.size === 0;
    if (!granted && canAskAgain && !lacksChannel) {
      notifications.promptCount++;
      notifications.permission = notifications.promptAnswer;
      await system.showSystemUi('inactive');
    }
    return serializePermission();
  },
});

const channelModule = createExpoModule('ExpoNotificationChannelManager', {
  getNotificationChannelAsync: async (id) => notifications.channels.get(id) ?? null,
  // An app cannot raise the importance of an existing channel.
  async setNotificationChannelAsync(id, { name, importance }) {
    const { channels } = notifications;
    channels.set(id, { id, name, importance: channels.get(id)?.importance ?? importance });
    return channels.get(id);
  },
});

const schedulerModule = createExpoModule('ExpoNotificationScheduler', {
  async scheduleNotificationAsync(identifier, content, trigger) {
    const request = { identifier, content, trigger };
    notifications.scheduleCalls.push(request);
    const isPast = trigger.type === 'date' && trigger.timestamp <= Date.now();
    if (isPast && !isAndroid) throw new Error('Failed to schedule notification');
    if (isPast) notifications.pending.delete(identifier);
    else notifications.pending.set(identifier, request);
    return identifier;
  },
  getAllScheduledNotificationsAsync: async () => notifications.listPending().map(serializeRequest),
  cancelScheduledNotificationAsync: async (id) => void notifications.pending.delete(id),
  cancelAllScheduledNotificationsAsync: async () => notifications.pending.clear(),
});

const presenterModule = createExpoModule('ExpoNotificationPresenter', {
  getPresentedNotificationsAsync: async () =>
    [...notifications.delivered.values()].map(serializeNotification),
  dismissNotificationAsync: async (id) => void notifications.delivered.delete(id),
  dismissAllNotificationsAsync: async () => notifications.delivered.clear(),
});

const emitterModule = createExpoModule('ExpoNotificationsEmitter', {
  getLastNotificationResponse: () => notifications.lastResponse,
  clearLastNotificationResponse() {
    notifications.lastResponse = null;
  },
});

/** Foreground notifications, which are shown only if the JavaScript handler allows it. */
const awaitingHandler = new Map();

const handlerModule = createExpoModule('ExpoNotificationsHandlerModule', {
  async handleNotificationAsync(id, { shouldShowBanner, shouldShowList }) {
    if (shouldShowBanner || shouldShowList)
      notifications.delivered.set(id, awaitingHandler.get(id));
    awaitingHandler.delete(id);
  },
});

export const notifications = {
  ...createInitialState(),
  reset: () => Object.assign(notifications, createInitialState()),
  listPending: () => [...notifications.pending.values()],

  /** Fires a pending request now. JavaScript is notified only in the foreground. */
  deliverRequest(id) {
    const notification = { request: notifications.pending.get(id), deliveredAtMs: Date.now() };
    if (notification.request.trigger.type === 'date') notifications.pending.delete(id);
    if (system.appState !== 'active') {
      notifications.delivered.set(id, notification);
      return;
    }
    const serialized = serializeNotification(notification);
    awaitingHandler.set(id, notification);
    emitterModule.emit('onDidReceiveNotification', serialized);
    handlerModule.emit('onHandleNotification', { id, notification: serialized });
  },

  /** Stores the response and emits it, whether or not JavaScript has subscribed. */
  tapNotification(id) {
    const response = {
      actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
      notification: serializeNotification(notifications.delivered.get(id)),
    };
    notifications.delivered.delete(id);
    notifications.lastResponse = response;
    notifications.emitResponse(response);
    return response;
  },

  emitResponse: (response) => emitterModule.emit('onDidReceiveNotificationResponse', response),
};

export const notificationExpoModules = [
  permissionsModule,
  channelModule,
  schedulerModule,
  presenterModule,
  emitterModule,
  handlerModule,
  createExpoModule('ExpoNotificationChannelGroupManager', {}),
  createExpoModule('NotificationsServerRegistrationModule', {
    getRegistrationInfoAsync: async () => null,
  }),
];
