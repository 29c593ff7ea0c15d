import { EMPTY_DATA, type Data } from '../domain/collections';
import { getLocalDay, type Day } from '../domain/day';
import type { PlannedReminder } from '../domain/reminders/plan';
import type { TextKey } from '../i18n/en';
import { getTranslator, type Translator } from '../i18n/translator';
import type { DeviceLocale, Services } from '../services';
import type {
  PermissionState,
  ReminderEvent,
  ReminderRequest,
} from '../services/reminderScheduler';
import type { Backup, BackupProblem } from '../storage/backupFile';
import type { LoadFailure } from '../storage/load';

/** A pending reminder of an unreadable date. `lead` is in days before that date. */
export type OrphanedReminder = ReminderRequest & { lead: number };

export interface MessageAction {
  labelKey: TextKey;
  run: () => void;
}

export interface Message {
  text: string;
  action?: MessageAction;
}

/** State that is not stored. */
export interface SessionState {
  status: 'loading' | 'ready' | LoadFailure;
  today: Day;
  deviceLocale: DeviceLocale;
  /** The last one shows. An earlier Undo is offered again once it is out of the way. */
  messages: readonly Message[];
  /** The notes that the sorting sheet asks about, and the index of the current one. */
  sorting: { noteIds: readonly string[]; index: number } | null;
  isDiscreetOfferOpen: boolean;

  saveFailed: boolean;
  /** Storage keys that hold the raw text of damaged collections. */
  keptKeys: readonly string[];
  /** A picked backup file that awaits confirmation. */
  pickedBackup: Backup | BackupProblem | null;

  /** Null until the phone has been asked. */
  permission: PermissionState | null;
  askingPermission: boolean;
  /** The planned reminders that the phone holds, soonest first. */
  scheduled: readonly PlannedReminder[];
  /** Pending reminders whose dates are unreadable. */
  orphanedReminders: readonly OrphanedReminder[];
  schedulingFailed: boolean;
  /** Deleted since launch, as opposed to unreadable. */
  deletedDateIds: readonly string[];
  /** A tapped reminder that navigation has yet to open. */
  tapped: ReminderEvent | null;
}

export interface AppState extends SessionState {
  data: Data;
  /** Derived from the settings and `deviceLocale`. */
  translator: Translator;
}

export function createInitialState(services: Services): AppState {
  const deviceLocale = services.locale();
  return {
    status: 'loading',
    data: EMPTY_DATA,
    today: getLocalDay(services.now()),
    deviceLocale,
    translator: getTranslator(EMPTY_DATA.settings, deviceLocale),
    messages: [],
    sorting: null,
    isDiscreetOfferOpen: false,
    saveFailed: false,
    keptKeys: [],
    pickedBackup: null,
    permission: null,
    askingPermission: false,
    scheduled: [],
    orphanedReminders: [],
    schedulingFailed: false,
    deletedDateIds: [],
    tapped: null,
  };
}
