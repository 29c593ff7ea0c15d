import {
  settingsSchema,
  type GiftIdea,
  type ImportantDate,
  type Note,
  type Notebook,
  type PlanStep,
  type Settings,
  type WeeklyIdea,
} from './records';

export interface Lists {
  notebooks: readonly Notebook[];
  dates: readonly ImportantDate[];
  notes: readonly Note[];
  gifts: readonly GiftIdea[];
  steps: readonly PlanStep[];
  ideas: readonly WeeklyIdea[];
}

/** Everything that the app stores. Records and lists are replaced, never changed in place. */
export interface Data extends Lists {
  settings: Settings;
}

export type ListName = keyof Lists;
export type CollectionName = keyof Data;

/** Parents stand before their children. */
export const LIST_NAMES = ['notebooks', 'dates', 'notes', 'gifts', 'steps', 'ideas'] as const;
export const COLLECTION_NAMES = [...LIST_NAMES, 'settings'] as const;

export function buildLists(
  build: <Name extends ListName>(name: Name) => readonly Lists[Name][number][],
): Lists {
  return {
    notebooks: build('notebooks'),
    dates: build('dates'),
    notes: build('notes'),
    gifts: build('gifts'),
    steps: build('steps'),
    ideas: build('ideas'),
  };
}

export const EMPTY_DATA: Data = { ...buildLists(() => []), settings: settingsSchema.parse({}) };
