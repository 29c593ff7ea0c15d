import * as v from 'valibot';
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
export type Occasion = (typeof OCCASIONS)[number];

export const isFamily = (relation: Relation): boolean =>
  relation === 'mother' || relation === 'sister';

/** Replaces an invalid timestamp. Screens show no date for it. */
export const UNKNOWN_INSTANT = '1970-01-01T00:00:00.000Z';
/** Replaces an invalid `notebookId`. `repairData` creates the notebook. */
const UNKNOWN_NOTEBOOK_ID = 'unknown';

export function getTimestampDay(timestamp: string): Day | null {
  return timestamp === UNKNOWN_INSTANT ? null : getLocalDay(new Date(timestamp));
}

export const instantSchema = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);
export const timeSchema = v.pipe(v.string(), v.isoTime());
export const daySchema = v.pipe(v.string(), v.isoDate());

const createIntegerSchema = (min: number, max: number): v.GenericSchema<number> =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

// Text limits belong to the forms, and bookkeeping fields have a fallback, so that neither a long
// text nor an invalid bookkeeping value invalidates a record.
const requiredText = v.pipe(v.string(), v.nonEmpty());
const id = requiredText;
const notebookId = v.fallback(id, UNKNOWN_NOTEBOOK_ID);
const timestamp = v.fallback(instantSchema, UNKNOWN_INSTANT);
const index = v.fallback(v.pipe(v.number(), v.integer()), 0);
const optionalDay = v.fallback(v.nullable(daySchema), null);
const derivedText = v.fallback(v.string(), '');
export const idListSchema = v.fallback(v.array(v.string()), () => []);

export const notebookSchema = v.object({
  id,
  name: requiredText,
  relation: v.picklist(RELATIONS),
  color: v.fallback(v.string(), ''),
  createdAt: timestamp,
  sortIndex: index,
  /** Created by the app for records whose own notebook was lost. */
  recovered: v.fallback(v.boolean(), false),
});

export const noteSchema = v.object({
  id,
  notebookId,
  category: v.picklist(CATEGORIES),
  title: requiredText,
  value: v.string(),
  certainty: v.picklist(CERTAINTIES),
  questionKey: v.nullable(v.picklist(QUESTION_KEYS)),
  /** Null until the note is sorted. */
  meaning: v.nullish(v.picklist(['like', 'avoid', 'fact']), null),
  /** The user's corrections. Null leaves each to the reader. */
  subject: v.nullish(v.string(), null),
  subjectKind: v.nullish(v.string(), null),
  /** On a warning, by liking id: whether the user ticked or unticked that liking. */
  rulings: v.optional(v.record(v.string(), v.boolean()), {}),
  /** False after "Don't use this note". */
  givesIdeas: v.optional(v.boolean(), true),
  updatedAt: timestamp,
});

export const importantDateSchema = v.pipe(
  v.object({
    id,
    notebookId,
    title: requiredText,
    kind: v.picklist(DATE_KINDS),
    occasion: v.nullish(v.picklist(OCCASIONS), null),
    /** Overrides `month` and `day` for a day that moves each year. */
    rule: v.nullish(v.picklist(DAY_RULES), null),
    month: createIntegerSchema(1, 12),
    day: createIntegerSchema(1, 31),
    year: v.nullable(createIntegerSchema(1000, 9000)),
    /** False when `year` only fixes the first occurrence, so that no age follows from it. */
    countsYears: v.optional(v.boolean(), true),
    repeatsYearly: v.boolean(),
    isGiftDay: v.optional(v.boolean(), true),
    advanceDays: v.picklist(ADVANCE_DAYS),
    remindDayBefore: v.boolean(),
    remindOnDay: v.boolean(),
    remindTime: timeSchema,
    scheduledIds: idListSchema,
  }),
  v.check((date) => isDayInMonth(date.day, date.month)),
);

export const giftIdeaSchema = v.object({
  id,
  notebookId,
  /** Null for any occasion. */
  dateId: v.fallback(v.nullable(id), null),
  text: requiredText,
  details: v.nullish(v.string(), ''),
  /** Mirrors `boughtFor`, which is the source of truth. */
  bought: v.boolean(),
  /** The occurrence that it was bought for, or the day of the tick if it has no date. */
  boughtFor: optionalDay,
  createdAt: timestamp,
});

export const planStepSchema = v.object({
  id,
  dateId: id,
  order: index,
  text: requiredText,
  daysBefore: v.nullable(createIntegerSchema(0, 9999)),
  /** Mirrors `doneFor`, which is the source of truth. */
  done: v.boolean(),
  /** The occurrence that it was done for. */
  doneFor: optionalDay,
});

export const weeklyIdeaSchema = v.object({
  id,
  notebookId: id,
  weekStart: daySchema,
  sourceNoteId: derivedText,
  /** Never rewritten while `done` is true. */
  text: requiredText,
  subject: derivedText,
  /** The user skipped this week. */
  dismissed: v.boolean(),
  done: v.optional(v.boolean(), false),
  doneOn: optionalDay,
  /** The subject's kind and the index of its sentence, so that later weeks can differ. */
  kind: derivedText,
  action: index,
  /** Notes that "Another idea" has already shown in this week. */
  passedNoteIds: idListSchema,
});

export type Notebook = v.InferOutput<typeof notebookSchema>;
export type Note = v.InferOutput<typeof noteSchema>;
export type ImportantDate = v.InferOutput<typeof importantDateSchema>;
export type GiftIdea = v.InferOutput<typeof giftIdeaSchema>;
export type PlanStep = v.InferOutput<typeof planStepSchema>;
export type WeeklyIdea = v.InferOutput<typeof weeklyIdeaSchema>;
