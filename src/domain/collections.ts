import * as v from 'valibot';
import type { Day } from './day';
import { isGiven } from './gifts';
import { getComingDay } from './occurrence';
import {
  giftIdeaSchema,
  importantDateSchema,
  notebookSchema,
  noteSchema,
  planStepSchema,
  weeklyIdeaSchema,
  type GiftIdea,
  type ImportantDate,
  type Note,
  type Notebook,
  type PlanStep,
  type WeeklyIdea,
} from './records';
import { settingsSchema, type Settings } from './settings';
import { normalizeText } from './text';

export interface Records {
  notebooks: Notebook;
  dates: ImportantDate;
  notes: Note;
  gifts: GiftIdea;
  steps: PlanStep;
  ideas: WeeklyIdea;
}

export type ListName = keyof Records;
export type Lists = { [Name in ListName]: readonly Records[Name][] };

/** Everything that the app stores. Records and lists are immutable. */
export interface Data extends Lists {
  settings: Settings;
}

export type CollectionName = keyof Data;

export interface Collection<Item> {
  schema: v.GenericSchema<unknown, Item>;
  /** The required text that names a record. */
  labelField: keyof Item & string;
  /** Deleting a parent deletes the records that refer to it. */
  foreignKeys: readonly { field: keyof Item; parent: ListName }[];
  /** Fields that a restore ignores when it compares two versions of a record. */
  bookkeepingFields: readonly (keyof Item)[];
  /** Under the same parents, records that share a key are one record. The strictest key is first. */
  getNaturalKeys: (record: Item, today: Day) => string[];
}

const IN_NOTEBOOK = { field: 'notebookId', parent: 'notebooks' } as const;
const ON_DATE = { field: 'dateId', parent: 'dates' } as const;

function getDateKeys(date: ImportantDate, today: Day): string[] {
  const day = getComingDay(date, today);
  const title = normalizeText(date.title);
  if (date.kind !== 'other')
    return [`${day} ${title}`, `${day} #${date.kind}`, `#${date.kind} ${title}`];
  return date.occasion ? [`${day} ${title}`, `#${date.occasion}`] : [`${day} ${title}`];
}

/** Loading, saving, deleting and restoring all derive from this table. Parents precede children. */
export const COLLECTIONS: { [Name in ListName]: Collection<Records[Name]> } = {
  notebooks: {
    schema: notebookSchema,
    labelField: 'name',
    foreignKeys: [],
    bookkeepingFields: ['createdAt', 'sortIndex', 'recovered'],
    getNaturalKeys: ({ name, recovered }) => (recovered ? [] : [normalizeText(name)]),
  },
  dates: {
    schema: importantDateSchema,
    labelField: 'title',
    foreignKeys: [IN_NOTEBOOK],
    bookkeepingFields: ['scheduledIds'],
    getNaturalKeys: getDateKeys,
  },
  notes: {
    schema: noteSchema,
    labelField: 'title',
    foreignKeys: [IN_NOTEBOOK],
    bookkeepingFields: ['updatedAt', 'rulings'],
    getNaturalKeys: ({ title, value }) => [`${normalizeText(title)}\n${normalizeText(value)}`],
  },
  gifts: {
    schema: giftIdeaSchema,
    labelField: 'text',
    foreignKeys: [IN_NOTEBOOK, ON_DATE],
    bookkeepingFields: ['createdAt', 'bought'],
    getNaturalKeys: (gift, today) => [
      `${isGiven(gift, today) ? gift.boughtFor : ''} ${normalizeText(gift.text)}`,
    ],
  },
  steps: {
    schema: planStepSchema,
    labelField: 'text',
    foreignKeys: [ON_DATE],
    bookkeepingFields: ['order', 'done'],
    getNaturalKeys: ({ text }) => [normalizeText(text)],
  },
  ideas: {
    schema: weeklyIdeaSchema,
    labelField: 'text',
    foreignKeys: [IN_NOTEBOOK],
    // The app writes ideas, so the user is never asked to choose between two versions.
    bookkeepingFields: v.keyof(weeklyIdeaSchema).options,
    getNaturalKeys: ({ weekStart, done, text }) => [`${weekStart} ${done} ${text}`],
  },
};

export const LIST_NAMES = Object.keys(COLLECTIONS) as ListName[];
export const COLLECTION_NAMES: CollectionName[] = [...LIST_NAMES, 'settings'];

/** Calls `buildList` for each list, parents first. */
export function buildLists(
  buildList: <Name extends ListName>(name: Name) => readonly Records[Name][],
): Lists {
  return Object.fromEntries(LIST_NAMES.map((name) => [name, buildList(name)])) as Lists;
}

export const EMPTY_DATA: Data = { ...buildLists(() => []), settings: v.parse(settingsSchema, {}) };
