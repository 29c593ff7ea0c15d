import { PREFERENCE_NAMES, type Settings } from '../../domain/settings';
import type { Core } from '../core';
import type { Persistence } from '../persistence';
import type { ReminderActions } from './reminders';

export interface SettingsActions {
  changeSettings: (changes: Partial<Settings>) => void;
  dismissDamage: () => void;
  /** False when something could not be deleted. */
  deleteAllData: () => Promise<boolean>;
}

export function createSettingsActions(
  { services, getState, update, showMessage, logError }: Core,
  persistence: Persistence,
  reminders: ReminderActions,
): SettingsActions {
  return {
    changeSettings(changes) {
      const previousNames = getState().data.settings.changedPreferences;
      const newNames = PREFERENCE_NAMES.filter(
        (name) => name in changes && !previousNames.includes(name),
      );
      const changedPreferences =
        newNames.length > 0 ? [...previousNames, ...newNames] : previousNames;
      update({ settings: { ...changes, changedPreferences } });
      if (changes.weeklyNudge) void reminders.askPermission();
    },

    dismissDamage() {
      update({
        settings: { acknowledgedDamage: [...getState().keptKeys], isDiscreetAssumed: false },
      });
    },

    async deleteAllData() {
      try {
        await persistence.erase();
        services.files.clearCache();
        await reminders.cancelAllReminders();
        showMessage('erase.done');
        return true;
      } catch (error) {
        logError('delete all data', error);
        return false;
      } finally {
        void reminders.reconcileReminders();
      }
    },
  };
}
