import type { Data } from '../domain/data';
import type { Day } from '../domain/day';
import type { PlannedReminder } from '../domain/reminders/plan';
import type { Words } from '../i18n/words';
import type { PermissionState, ReminderEvent } from '../services/reminderScheduler';
import type { Backup, BackupProblem } from '../storage/backupFile';
import type { LoadFailure } from '../storage/load';

export interface Message {
  text: string;
  undo?: () => void;
}

export interface AppState {
  status: 'loading' | 'ready' | LoadFailure;
  data: Data;
  today: Day;
  words: Words;
  /** The last one shows. An earlier Undo is offered again once it is out of the way. */
  messages: readonly Message[];

  saveFailed: boolean;
  /** Storage keys that hold the raw text of damaged collections. */
  keptKeys: readonly string[];
  /** A picked backup file that waits for his answer. */
  pickedBackup: Backup | BackupProblem | null;

  /** Null until the phone has been asked. */
  permission: PermissionState | null;
  askingPermission: boolean;
  /** What the phone really holds, soonest first. */
  scheduled: readonly PlannedReminder[];
  schedulingFailed: boolean;
  /** A tapped reminder that navigation has yet to open. */
  tapped: ReminderEvent | null;
}
