import type { CollectionName } from '../domain/collections';
import { getWeekStart } from '../domain/day';
import { findWeekIdea } from '../domain/ideas/week';
import { selectByNotebook } from '../domain/indexes';
import { findById } from '../domain/lists';
import type { ImportantDate, Notebook, WeeklyIdea } from '../domain/records';
import type { HeldReminder } from '../services/reminderScheduler';
import { getKeptCollection } from '../storage/keys';
import type { AppState } from './state';

export function selectWeekIdea(
  { data, today }: AppState,
  notebookId: string,
): WeeklyIdea | undefined {
  return findWeekIdea(selectByNotebook(data.ideas, notebookId), getWeekStart(today));
}

/** The collections whose damage notice has not been dismissed. */
export function selectDamagedCollections({ keptKeys, data }: AppState): CollectionName[] {
  const openKeys = keptKeys.filter((key) => !data.settings.acknowledgedDamage.includes(key));
  return [...new Set(openKeys.flatMap((key) => getKeptCollection(key) ?? []))];
}

/** A lost note may have been a warning, so no idea shows until the damage has been seen. */
export const areIdeasPaused = (state: AppState): boolean =>
  selectDamagedCollections(state).includes('notes');

/** Whether `dateId` is missing because of damage whose notice has not been dismissed. */
export function isDateUnreadable(state: AppState, dateId: string): boolean {
  return (
    selectDamagedCollections(state).includes('dates') &&
    !state.deletedDateIds.includes(dateId) &&
    !findById(state.data.dates, dateId)
  );
}

export function hasMissingDates(
  reminders: readonly HeldReminder[],
  dates: readonly ImportantDate[],
): boolean {
  return reminders.some(({ dateId }) => !findById(dates, dateId));
}

export function getReminderProblem(state: AppState): 'off' | 'failed' | null {
  const { permission, askingPermission, schedulingFailed, data } = state;
  if (askingPermission) return null;
  const isPromptOverdue = data.settings.permissionAsked || data.dates.length > 0;
  if (permission === 'denied' || (permission === 'undetermined' && isPromptOverdue)) return 'off';
  return schedulingFailed ? 'failed' : null;
}

/** The notebook that a new note or date starts in. */
export function selectLastNotebook({ data }: AppState): Notebook | undefined {
  return findById(data.notebooks, data.settings.lastNotebookId) ?? data.notebooks[0];
}
