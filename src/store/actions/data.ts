import { mergeBackup, type BackupContents } from '../../domain/merge';
import type { Settings } from '../../domain/records';
import { repaired } from '../../domain/repair';
import { backupFileName, encodeBackup, readBackup } from '../../storage/backupFile';
import type { Core } from '../core';
import { resetBlockedOverrides } from '../overrides';
import type { Persistence } from '../persistence';
import type { ReminderActions } from './reminders';

/** What concerns his data as a whole. */
export interface DataActions {
  changeSettings: (changes: Partial<Settings>) => void;
  saveBackup: () => Promise<void>;
  pickBackup: () => Promise<void>;
  closeBackup: () => void;
  restoreBackup: (backup: BackupContents) => void;
  dismissDamage: () => void;
  /** False when something could not be deleted. */
  deleteAllData: () => Promise<boolean>;
}

export function dataActions(
  { store, services, data, commit, writeSettings, say }: Core,
  persistence: Persistence,
  reminders: ReminderActions,
): DataActions {
  let isSharing = false;
  const closeBackup = (): void => store.setState({ pickedBackup: null });
  const dismissDamage = (): void =>
    writeSettings({ acknowledgedDamage: [...store.getState().keptKeys] });

  return {
    changeSettings: writeSettings,
    closeBackup,
    dismissDamage,

    async saveBackup() {
      if (isSharing) return;
      isSharing = true;
      const now = services.now();
      try {
        await services.files.share(backupFileName(now), encodeBackup(data(), now));
        // The share sheet does not tell whether he cancelled, so the row asks him to make sure.
        writeSettings({ lastBackupAt: now.toISOString() });
      } catch {
        say('backup.saveFailed');
      }
      isSharing = false;
    },

    async pickBackup() {
      try {
        const file = await services.files.pick();
        store.setState({ pickedBackup: file && (await readBackup(file)) });
      } catch {
        store.setState({ pickedBackup: 'unreadable' });
      }
    },

    restoreBackup(backup) {
      closeBackup();
      const recoveredName = store.getState().words.t('storage.recovered');
      const merged = repaired(mergeBackup(data(), backup), recoveredName, services.now());
      // This phone's warnings are as new to the file's notes as the file's are to this phone's.
      if (!commit({ ...merged, notes: resetBlockedOverrides(backup.notes, merged) })) return;
      dismissDamage();
      say('backup.restored');
      if (merged.dates.length > 0) void reminders.askPermissionOnce();
    },

    async deleteAllData() {
      try {
        await persistence.erase();
        await reminders.cancelAllReminders();
        services.files.clearCache();
      } catch {
        return false;
      }
      say('erase.done');
      return true;
    },
  };
}
