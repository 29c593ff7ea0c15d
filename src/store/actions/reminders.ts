import { addSeconds } from 'date-fns/addSeconds';
import { findById } from '../../domain/lists';
import { TEST_REMINDER_ID } from '../../domain/reminders/ids';
import { formatReminder } from '../../i18n/reminderText';
import type { Core } from '../core';
import type { Reconciler } from '../reminders/reconciler';
import { isDateUnreadable } from '../selectors';

const TEST_DELAY_SECONDS = 5;

export interface ReminderActions {
  /** Shows the system prompt, if the system still offers it. */
  askPermission: () => Promise<void>;
  /** The only prompt that the app starts by itself. */
  askPermissionOnce: () => Promise<void>;
  /** Shows the prompt while the system still offers it, and otherwise the system's settings. */
  turnOnReminders: () => Promise<void>;
  reconcileReminders: () => Promise<void>;
  waitForReminders: () => Promise<void>;
  sendTestReminder: () => Promise<void>;
  cancelAllReminders: () => Promise<void>;
  /** The date that the tapped reminder opens, or null for the start screen. */
  takeTappedDate: () => string | null;
}

export function createReminderActions(core: Core, reconciler: Reconciler): ReminderActions {
  const { services, getState, update, showMessage, logError } = core;
  const { scheduler } = reconciler;

  async function askPermission(): Promise<void> {
    if (getState().askingPermission) return;
    update({ session: { askingPermission: true } });
    try {
      if ((await scheduler.permissionState()) === 'undetermined') {
        update({ settings: { permissionAsked: true } });
        await scheduler.requestPermission();
        await reconciler.reconcile();
      }
    } catch (error) {
      logError('request permission', error);
      update({ session: { schedulingFailed: true } });
    }
    update({ session: { askingPermission: false } });
  }

  async function scheduleTestReminder(): Promise<void> {
    try {
      const id = await scheduler.schedule({
        id: TEST_REMINDER_ID,
        dateId: null,
        fireAt: addSeconds(services.now(), TEST_DELAY_SECONDS),
        repeat: null,
        ...formatReminder(getState().translator, { kind: 'test' }),
      });
      showMessage(id === null ? 'reminders.off' : 'reminders.testSent');
    } catch (error) {
      logError('schedule test reminder', error);
      showMessage('reminders.testFailed');
    }
  }

  return {
    askPermission,

    async askPermissionOnce() {
      if (!getState().data.settings.permissionAsked) await askPermission();
    },

    turnOnReminders: () =>
      getState().permission === 'undetermined'
        ? askPermission()
        : services.reminders.openSystemSettings(),

    reconcileReminders: reconciler.reconcile,

    waitForReminders: () => reconciler.runBetweenRounds(async () => undefined),

    async sendTestReminder() {
      await askPermission();
      await reconciler.runBetweenRounds(scheduleTestReminder);
    },

    cancelAllReminders: () => reconciler.runBetweenRounds(scheduler.cancelAll),

    takeTappedDate() {
      const state = getState();
      const dateId = state.tapped?.dateId ?? null;
      update({ session: { tapped: null } });
      if (dateId === null || findById(state.data.dates, dateId)) return dateId;
      showMessage(
        isDateUnreadable(state, dateId) ? 'reminders.tappedUnreadable' : 'reminders.tappedMissing',
      );
      return null;
    },
  };
}
