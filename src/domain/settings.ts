import { z } from 'zod';
import { daySchema, instantSchema, LANGUAGES, timeSchema } from './records';

export const THEMES = ['system', 'light', 'dark'] as const;
export const ERAS = ['buddhist', 'gregorian'] as const;

export type Era = (typeof ERAS)[number];

/** The settings that a backup file holds. */
export const preferencesSchema = z.object({
  defaultRemindTime: timeSchema.default('09:00'),
  discreet: z.boolean().default(false),
  weeklyNudge: z.boolean().default(false),
  theme: z.enum(THEMES).default('system'),
  language: z.enum(['device', ...LANGUAGES]).default('device'),
  era: z.enum(['device', ...ERAS]).default('device'),
});

const preferenceNameSchema = preferencesSchema.keyof();
export const PREFERENCE_NAMES = preferenceNameSchema.options;

const flag = z.boolean().catch(false);
const stringList = z.array(z.string()).catch([]);

/** The preferences, and this phone's bookkeeping. */
export const settingsSchema = preferencesSchema.extend({
  /** Set by the user on this phone, so a restore leaves them unchanged. */
  changedPreferences: z.array(preferenceNameSchema).catch([]),
  permissionAsked: flag,
  lastRescheduleAt: instantSchema.nullable().catch(null),
  deliveryGuideOffered: flag,
  nudgeOffered: flag,
  discreetOffered: flag,
  /** `discreet` is true only because its stored value was unreadable. */
  isDiscreetAssumed: flag,
  lastBackupAt: instantSchema.nullable().catch(null),
  hasChangesSinceBackup: z.boolean().catch(true),
  backupPostponedOn: daySchema.nullable().catch(null),
  /** Storage keys of damaged text whose notice was dismissed. */
  acknowledgedDamage: stringList,
  /** Keys of recent occurrences whose "was yesterday" card was dismissed. */
  dismissedOccurrences: stringList,
  lastNotebookId: z.string().nullable().catch(null),
  /** The language in which suggested date titles were last written. */
  titleLanguage: z.enum(LANGUAGES).nullable().catch(null),
  /** By notebook id: the fingerprint of the inputs of its weekly idea when that was last settled. */
  ideaFingerprints: z.record(z.number()).catch({}),
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type Settings = z.infer<typeof settingsSchema>;
