import * as v from 'valibot';
import { daySchema, idListSchema, instantSchema, LANGUAGES, timeSchema } from './records';

export const THEMES = ['system', 'light', 'dark'] as const;
export const ERAS = ['buddhist', 'gregorian'] as const;

export type Era = (typeof ERAS)[number];

/** The settings that a backup file holds. */
export const preferencesSchema = v.object({
  defaultRemindTime: v.optional(timeSchema, '09:00'),
  discreet: v.optional(v.boolean(), false),
  weeklyNudge: v.optional(v.boolean(), false),
  theme: v.optional(v.picklist(THEMES), 'system'),
  language: v.optional(v.picklist(['device', ...LANGUAGES]), 'device'),
  era: v.optional(v.picklist(['device', ...ERAS]), 'device'),
});

const preferenceNameSchema = v.keyof(preferencesSchema);
export const PREFERENCE_NAMES = preferenceNameSchema.options;

const flag = v.fallback(v.boolean(), false);
const optionalInstant = v.fallback(v.nullable(instantSchema), null);

/** The preferences, and this phone's bookkeeping. */
export const settingsSchema = v.object({
  ...preferencesSchema.entries,
  /** Set by the user on this phone, so a restore leaves them unchanged. */
  changedPreferences: v.fallback(v.array(preferenceNameSchema), () => []),
  permissionAsked: flag,
  lastRescheduleAt: optionalInstant,
  deliveryGuideOffered: flag,
  nudgeOffered: flag,
  discreetOffered: flag,
  /** `discreet` is true only because its stored value was unreadable. */
  isDiscreetAssumed: flag,
  lastBackupAt: optionalInstant,
  hasChangesSinceBackup: v.fallback(v.boolean(), true),
  backupPostponedOn: v.fallback(v.nullable(daySchema), null),
  /** Storage keys of damaged text whose notice was dismissed. */
  acknowledgedDamage: idListSchema,
  /** Keys of recent occurrences whose "was yesterday" card was dismissed. */
  dismissedOccurrences: idListSchema,
  lastNotebookId: v.fallback(v.nullable(v.string()), null),
  /** The language in which suggested date titles were last written. */
  titleLanguage: v.fallback(v.nullable(v.picklist(LANGUAGES)), null),
  /** By notebook id: the fingerprint of the inputs of its weekly idea when that was last settled. */
  ideaFingerprints: v.fallback(
    v.record(v.string(), v.number()),
    (): Record<string, number> => ({}),
  ),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;
