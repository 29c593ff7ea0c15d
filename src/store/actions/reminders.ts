import { addSeconds } from 'date-fns/addSeconds';
import { findById } from '../../domain/lists';
import { TEST_REMINDER_ID } from '../../domain/reminders/ids';
import { reminderText } from '../../i18n/reminderText';
import type { Core } from '../core';
import type { Reconciler } from '../reconciler';

const TEST_DELAY_SECONDS = 5;

export interface ReminderActions {
  /** The only prompt that the app starts by itself. */
  askPermissionOnce: () => Promise<void>;
  /** At his request: the prompt while the system still shows it, else the system's settings. */
  turnOnReminders: () => Promise<void>;
  retryReminders: () => Promise<void>;
  whenRemindersSettle: () => Promise<void>;
  sendTestReminder: () => Promise<void>;
  cancelAllReminders: () => Promise<void>;
  /** The date that the tapped reminder opens, or null for the start screen. */
  takeTappedDate: () => string | null;
}

export function reminderActions(core: Core, reconciler: Reconciler): ReminderActions {
  const { store, services, data, say } = core;
  const { reminders } = services;

  async function askPermission(): Promise<void> {
    if (store.getState().askingPermission) return;
    store.setState({ askingPermission: true });
    try {
      if ((await reminders.permissionState()) === 'undetermined') {
        core.writeSettings({ permissionAsked: true });
        await reminders.requestPermission();
        await reconciler.reconcile();
      }
    } catch {
      store.setState({ schedulingFailed: true });
    }
    store.setState({ askingPermission: false });
  }

  async function scheduleTest(): Promise<void> {
    const id = await reminders.schedule({
      id: TEST_REMINDER_ID,
      dateId: null,
      fireAt: addSeconds(services.now(), TEST_DELAY_SECONDS),
      repeat: null,
      ...reminderText(store.getState().words, { kind: 'test' }),
    });
    say(id === null ? 'reminders.off' : 'reminders.testSent');
  }

  return {
    async askPermissionOnce() {
      if (!data().settings.permissionAsked) await askPermission();
    },

    turnOnReminders: () =>
      store.getState().permission === 'undetermined'
        ? askPermission()
        : reminders.openSystemSettings(),

    retryReminders: reconciler.reconcile,

    whenRemindersSettle: () => reconciler.betweenRounds(async () => undefined),

    async sendTestReminder() {
      await askPermission();
      await reconciler.betweenRounds(scheduleTest).catch(() => say('reminders.testFailed'));
    },

    cancelAllReminders: () => reconciler.betweenRounds(() => reminders.cancelAll()),

    takeTappedDate() {
      const dateId = store.getState().tapped?.dateId ?? null;
      store.setState({ tapped: null });
      if (dateId === null || findById(data().dates, dateId)) return dateId;
      say('reminders.tappedDeleted');
      return null;
    },
  };
}
