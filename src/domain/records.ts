import { z } from 'zod';
import { getLocalDay, isDayInMonth, type Day } from './day';
import { DAY_RULES } from './dayRules';
import { CATEGORIES, QUESTION_KEYS } from './questions';

export const RELATIONS = ['partner', 'mother', 'sister', 'friend', 'other'] as const;
export const CERTAINTIES = ['certain', 'observed', 'ask_again'] as const;
export const DATE_KINDS = ['birthday', 'anniversary', 'first_meeting', 'other'] as const;
export const ADVANCE_DAYS = [0, 1, 3, 7, 14, 30] as const;
export const OCCASIONS = [
  'valentines_day',
  'mothers_day',
  'fathers_day',
  'christmas',
  'new_year',
  'songkran',
] as const;

export const LANGUAGES = ['en', 'th'] as const;

export type Language = (typeof LANGUAGES)[number];
export type Relation = (typeof RELATIONS)[number];
export type Certainty = (typeof CERTAINTIES)[number];
export type DateKind = (typeof DATE_KINDS)[number];
export type AdvanceDays = (typeof ADVANCE_DAYS)[number];
export type Occasion = (typeof OCCASIONS)[number];

export const isFamily = (relation: Relation): boolean =>
  relation === 'mother' || relation === 'sister';

/** Replaces an invalid timestamp. Screens show no date for it. */
export const UNKNOWN_INSTANT = '1970-01-01T00:00:00.000Z';
/** Replaces an invalid `notebookId`. `repairData` creates the notebook. */
export const UNKNOWN_NOTEBOOK_ID = 'unknown';

export function getTimestampDay(timestamp: string): Day | null {
  return timestamp === UNKNOWN_INSTANT ? null : getLocalDay(new Date(timestamp));
}

export const instantSchema = z.string().refine((text) => !Number.isNaN(Date.parse(text)));
export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const daySchema = z.string().date();

// Text limits belong to the forms, and bookkeeping fields use `catch`, so that neither a long text
// nor an invalid bookkeeping value invalidates a record.
const id = z.string().min(1);
const notebookId = id.catch(UNKNOWN_NOTEBOOK_ID);
const requiredText = z.string().min(1);
const timestamp = instantSchema.catch(UNKNOWN_INSTANT);
const index = z.number().int().catch(0);
const optionalDay = daySchema.nullable().default(null).catch(null);

export const notebookSchema = z.object({
  id,
  name: requiredText,
  relation: z.enum(RELATIONS),
  color: z.string().catch(''),
  createdAt: timestamp,
  sortIndex: index,
  /** Created by the app for records whose own notebook was lost. */
  recovered: z.boolean().catch(false),
});

export const noteSchema = z.object({
  id,
  notebookId,
  category: z.enum(CATEGORIES),
  title: requiredText,
  value: z.string(),
  certainty: z.enum(CERTAINTIES),
  questionKey: z.enum(QUESTION_KEYS).nullable(),
  /** Null until the note is sorted. */
  meaning: z.enum(['like', 'avoid', 'fact']).nullable().default(null),
  /** The user's corrections. Null leaves each to the reader. */
  subject: z.string().nullable().default(null),
  subjectKind: z.string().nullable().default(null),
  /** On a warning, by liking id: whether the user ticked or unticked that liking. */
  rulings: z.record(z.boolean()).default({}),
  /** False after "Don't use this note". */
  givesIdeas: z.boolean().default(true),
  updatedAt: timestamp,
});

export const importantDateSchema = z
  .object({
    id,
    notebookId,
    title: requiredText,
    kind: z.enum(DATE_KINDS),
    occasion: z.enum(OCCASIONS).nullable().default(null),
    /** Overrides `month` and `day` for a day that moves each year. */
    rule: z.enum(DAY_RULES).nullable().default(null),
    month: z.number().int().min(1).max(12),
    day: z.number().int().min(1).max(31),
    year: z.number().int().min(1000).max(9000).nullable(),
    /** False when `year` only fixes the first occurrence, so that no age follows from it. */
    countsYears: z.boolean().default(true),
    repeatsYearly: z.boolean(),
    isGiftDay: z.boolean().default(true),
    advanceDays: z.custom<AdvanceDays>((value) => ADVANCE_DAYS.some((days) => days === value)),
    remindDayBefore: z.boolean(),
    remindOnDay: z.boolean(),
    remindTime: timeSchema,
    scheduledIds: z.array(z.string()).catch([]),
  })
  .refine((date) => isDayInMonth(date.day, date.month));

export const giftIdeaSchema = z.object({
  id,
  notebookId,
  /** Null for any occasion. */
  dateId: id.nullable().catch(null),
  text: requiredText,
  details: z.string().default(''),
  /** Mirrors `boughtFor`, which is the source of truth. */
  bought: z.boolean(),
  /** The occurrence that it was bought for, or the day of the tick if it has no date. */
  boughtFor: optionalDay,
  createdAt: timestamp,
});

export const planStepSchema = z.object({
  id,
  dateId: id,
  order: index,
  text: requiredText,
  daysBefore: z.number().int().min(0).max(9999).nullable(),
  /** Mirrors `doneFor`, which is the source of truth. */
  done: z.boolean(),
  /** The occurrence that it was done for. */
  doneFor: optionalDay,
});

export const weeklyIdeaSchema = z.object({
  id,
  notebookId: id,
  weekStart: daySchema,
  sourceNoteId: z.string().catch(''),
  /** Never rewritten while `done` is true. */
  text: requiredText,
  subject: z.string().catch(''),
  /** The user skipped this week. */
  dismissed: z.boolean(),
  done: z.boolean().default(false),
  doneOn: optionalDay,
  /** The subject's kind and the index of its sentence, so that later weeks can differ. */
  kind: z.string().catch(''),
  action: index,
  /** Notes that "Another idea" has already shown in this week. */
  passedNoteIds: z.array(id).catch([]),
});

export type Notebook = z.infer<typeof notebookSchema>;
export type Note = z.infer<typeof noteSchema>;
export type ImportantDate = z.infer<typeof importantDateSchema>;
export type GiftIdea = z.infer<typeof giftIdeaSchema>;
export type PlanStep = z.infer<typeof planStepSchema>;
export type WeeklyIdea = z.infer<typeof weeklyIdeaSchema>;
