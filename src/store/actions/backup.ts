import { indexById } from '../../domain/lists';
import type { RestoreChoices } from '../../domain/restore/mergeLists';
import { planRestore, type RestorePlan } from '../../domain/restore/planRestore';
import { hasSuggestedTitle, suggestDateTitle } from '../../i18n/dateTitles';
import { encodeBackup, getBackupFileName, readBackup, type Backup } from '../../storage/backupFile';
import { getKeptCollection } from '../../storage/keys';
import type { Core } from '../core';
import type { Persistence } from '../persistence';
import { hasMissingDates } from '../selectors';
import type { ReminderActions } from './reminders';

export interface BackupActions {
  saveBackup: () => Promise<void>;
  pickBackup: () => Promise<void>;
  closeBackup: () => void;
  /** What `restoreBackup` would do. */
  previewRestore: (backup: Backup, choices: RestoreChoices) => RestorePlan;
  restoreBackup: (backup: Backup, choices: RestoreChoices) => void;
}

export function createBackupActions(
  { services, getState, update, showMessage, logError }: Core,
  persistence: Persistence,
  reminders: ReminderActions,
): BackupActions {
  let isSharing = false;
  const closeBackup = (): void => void update({ session: { pickedBackup: null } });

  function previewRestore({ contents }: Backup, choices: RestoreChoices): RestorePlan {
    const { data, translator } = getState();
    // A suggested title in the other language is the same title, and not a difference to list.
    const titlesOnPhone = new Set(data.dates.map(({ title }) => title));
    const notebooksById = indexById(contents.notebooks);
    const dates = contents.dates.map((date) => {
      const notebook = notebooksById.get(date.notebookId);
      const title =
        notebook &&
        hasSuggestedTitle(date, notebook) &&
        suggestDateTitle(translator.language, date, notebook);
      return title && titlesOnPhone.has(title) ? { ...date, title } : date;
    });
    return planRestore(data, { ...contents, dates }, choices, {
      recoveredName: translator.t('storage.recovered'),
      now: services.now(),
    });
  }

  /** The notice for dates stays while reminders depend on it, since dismissing it cancels them. */
  function confirmRestore(): void {
    const { keptKeys, orphanedReminders, data } = getState();
    const hasOrphans = hasMissingDates(orphanedReminders, data.dates);
    const resolvedKeys = keptKeys.filter(
      (key) => !(hasOrphans && getKeptCollection(key) === 'dates'),
    );
    if (resolvedKeys.length > 0) update({ settings: { acknowledgedDamage: resolvedKeys } });
    showMessage('backup.restored');
  }

  return {
    closeBackup,
    previewRestore,

    async saveBackup() {
      if (isSharing) return;
      isSharing = true;
      const now = services.now();
      try {
        await services.files.share(getBackupFileName(now), encodeBackup(getState().data, now));
        // The share sheet does not report a cancellation, so Settings asks the user to check.
        update({ settings: { lastBackupAt: now.toISOString(), hasChangesSinceBackup: false } });
      } catch (error) {
        logError('share backup', error);
        showMessage('backup.saveFailed');
      }
      isSharing = false;
    },

    async pickBackup() {
      try {
        const file = await services.files.pick();
        update({ session: { pickedBackup: file && (await readBackup(file)) } });
      } catch (error) {
        logError('read backup', error);
        update({ session: { pickedBackup: 'unreadable' } });
      }
    },

    restoreBackup(backup, choices) {
      closeBackup();
      const wasEmpty = getState().data.notebooks.length === 0;
      const { settings, ...lists } = previewRestore(backup, choices).data;
      if (!update({ lists, settings })) return;
      // The file is a complete backup of an app that was empty.
      if (wasEmpty)
        update({ settings: { lastBackupAt: backup.savedAt, hasChangesSinceBackup: false } });
      void persistence.save().then(confirmRestore);
      if (lists.dates.length > 0 || settings.weeklyNudge) void reminders.askPermissionOnce();
    },
  };
}
