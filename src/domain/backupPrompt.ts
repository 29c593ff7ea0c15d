import type { Data } from './collections';
import { countDaysBetween, getLocalDay, type Day } from './day';

const MIN_RECORD_COUNT = 15;
const MAX_BACKUP_AGE_DAYS = 90;
const POSTPONE_DAYS = 30;

/** Whether the start screen should suggest a backup. */
export function isBackupDue(
  { settings, notebooks, dates, notes, gifts, steps }: Data,
  today: Day,
): boolean {
  // Absolute, so that a day recorded under a wrong clock cannot suppress the prompt for years.
  const countDaysFrom = (day: Day): number => Math.abs(countDaysBetween(day, today));
  const { lastBackupAt, backupPostponedOn, hasChangesSinceBackup } = settings;

  if (backupPostponedOn !== null && countDaysFrom(backupPostponedOn) < POSTPONE_DAYS) return false;
  const recordCount = notebooks.length + dates.length + notes.length + gifts.length + steps.length;
  if (lastBackupAt === null) return recordCount >= MIN_RECORD_COUNT;
  return (
    recordCount > 0 &&
    hasChangesSinceBackup &&
    countDaysFrom(getLocalDay(new Date(lastBackupAt))) >= MAX_BACKUP_AGE_DAYS
  );
}
