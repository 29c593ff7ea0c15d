import { shiftDay, type Day } from './day';
import { groupByKey, sortByKey } from './lists';
import { getComingDay, getOccurrence, listUpcoming, type Occurrence } from './occurrence';
import type { ImportantDate } from './records';
import { isComingUp } from './reminders/firings';
import { normalizeText } from './text';

const RECENT_DAY_COUNT = 3;

/** One date, or the same occasion in several notebooks. */
export type AgendaItem = [Occurrence, ...Occurrence[]];

export const getOccurrenceKey = ({ date, day }: Occurrence): string => `${date.id}@${day}`;

function groupSharedOccasions(occurrences: readonly Occurrence[]): AgendaItem[] {
  const groups = groupByKey(occurrences, ({ date, day }) =>
    date.kind === 'other' ? `${day} ${normalizeText(date.title)}` : date.id,
  );
  return [...groups.values()];
}

/** The dates that are between their first reminder and their day, soonest first. */
export function listComingUp(dates: readonly ImportantDate[], today: Day): AgendaItem[] {
  return groupSharedOccasions(listUpcoming(dates, today).filter(isComingUp));
}

/** The dates of the last three days, whose reminders a phone that was off has lost. */
export function listRecentlyPassed(dates: readonly ImportantDate[], today: Day): AgendaItem[] {
  const earliestDay = shiftDay(today, -RECENT_DAY_COUNT);
  const occurrences = dates.flatMap((date) => {
    const day = getComingDay(date, earliestDay);
    return day >= earliestDay && day < today ? getOccurrence(date, today, day) : [];
  });
  return groupSharedOccasions(sortByKey(occurrences, ({ daysLeft }) => -daysLeft));
}
