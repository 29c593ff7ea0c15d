import { z } from 'zod';
import { daysInMonth } from './day';
import { CATEGORIES, QUESTION_KEYS } from './questions';

export const RELATIONS = ['partner', 'mother', 'sister', 'friend', 'other'] as const;
export const CERTAINTIES = ['certain', 'observed', 'ask_again'] as const;
export const DATE_KINDS = ['birthday', 'anniversary', 'first_meeting', 'other'] as const;
export const ADVANCE_DAYS = [0, 1, 3, 7, 14, 30] as const;
export const THEMES = ['system', 'light', 'dark'] as const;
export const LANGUAGES = ['en', 'th'] as const;
export const ERAS = ['buddhist', 'gregorian'] as const;

export type Relation = (typeof RELATIONS)[number];
export type Certainty = (typeof CERTAINTIES)[number];
export type DateKind = (typeof DATE_KINDS)[number];
export type AdvanceDays = (typeof ADVANCE_DAYS)[number];
export type Language = (typeof LANGUAGES)[number];
export type Era = (typeof ERAS)[number];

// The forms enforce text limits. These schemas do not, so length never costs a stored record.
const id = z.string().min(1);
const requiredText = z.string().min(1);
const instant = z.string().refine((text) => !Number.isNaN(Date.parse(text)));
const time = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
const year = z.number().int().min(1000).max(9000);

export const notebookSchema = z.object({
  id,
  name: requiredText,
  relation: z.enum(RELATIONS),
  color: z.string(),
  createdAt: instant,
  sortIndex: z.number().int(),
  /** Made by the app to hold records whose own notebook was lost. */
  recovered: z.boolean().default(false),
});

export const noteSchema = z.object({
  id,
  notebookId: id,
  category: z.enum(CATEGORIES),
  title: requiredText,
  value: z.string(),
  certainty: z.enum(CERTAINTIES),
  questionKey: z.enum(QUESTION_KEYS).nullable(),
  updatedAt: instant,
  /** His last word on whether the note gives weekly ideas; `auto` leaves it to the reader. */
  ideaUse: z.enum(['auto', 'always', 'never']).default('auto'),
});

export const importantDateSchema = z
  .object({
    id,
    notebookId: id,
    title: requiredText,
    kind: z.enum(DATE_KINDS),
    month: z.number().int().min(1).max(12),
    day: z.number().int().min(1).max(31),
    year: year.nullable(),
    repeatsYearly: z.boolean(),
    advanceDays: z.custom<AdvanceDays>((value) => ADVANCE_DAYS.some((days) => days === value)),
    remindDayBefore: z.boolean(),
    remindOnDay: z.boolean(),
    remindTime: time,
    scheduledIds: z.array(z.string()).catch([]),
  })
  .refine((date) => date.day <= daysInMonth(date.month));

export const giftIdeaSchema = z.object({
  id,
  dateId: id,
  text: requiredText,
  bought: z.boolean(),
  createdAt: instant,
  /** The year of the occurrence that it was bought for. */
  tickedFor: year.nullable().default(null),
});

export const planStepSchema = z.object({
  id,
  dateId: id,
  order: z.number().int(),
  text: requiredText,
  daysBefore: z.number().int().min(0).max(9999).nullable(),
  done: z.boolean(),
  /** The year of the occurrence that it was done for. */
  tickedFor: year.nullable().default(null),
});

export const weeklyIdeaSchema = z.object({
  id,
  notebookId: id,
  weekStart: z.string().date(),
  sourceNoteId: id,
  text: requiredText,
  /** He skipped this week. */
  dismissed: z.boolean(),
  done: z.boolean().default(false),
  /** The kind of thing and which of its actions was worded, so that later weeks can differ. */
  kind: z.string().default(''),
  action: z.number().int().min(0).default(0),
  /** Notes that "Another idea" has moved on from in this week. */
  passedNoteIds: z.array(id).default([]),
});

/** The settings that travel in a backup. */
export const preferencesSchema = z.object({
  defaultRemindTime: time.default('09:00'),
  discreet: z.boolean().default(false),
  weeklyNudge: z.boolean().default(false),
  theme: z.enum(THEMES).default('system'),
  language: z.enum(['device', ...LANGUAGES]).default('device'),
  era: z.enum(['device', ...ERAS]).default('device'),
});

export const settingsSchema = preferencesSchema.extend({
  permissionAsked: z.boolean().default(false),
  lastRescheduleAt: instant.nullable().catch(null),
  lastBackupAt: instant.nullable().catch(null),
  deliveryGuideOffered: z.boolean().default(false),
  /** Storage keys of kept text that he has already been told about. */
  acknowledgedDamage: z.array(z.string()).default([]),
});

export type Notebook = z.infer<typeof notebookSchema>;
export type Note = z.infer<typeof noteSchema>;
export type ImportantDate = z.infer<typeof importantDateSchema>;
export type GiftIdea = z.infer<typeof giftIdeaSchema>;
export type PlanStep = z.infer<typeof planStepSchema>;
export type WeeklyIdea = z.infer<typeof weeklyIdeaSchema>;
export type Preferences = z.infer<typeof preferencesSchema>;
export type Settings = z.infer<typeof settingsSchema>;
