import { countDaysBetween, getYear, isDayInMonth, makeDay, type Day } from './day';
import { resolveDayRule } from './dayRules';
import { sortByKey } from './lists';
import type { ImportantDate } from './records';

export type Recurrence = Pick<ImportantDate, 'day' | 'month' | 'year' | 'repeatsYearly' | 'rule'>;

export interface Occurrence {
  date: ImportantDate;
  day: Day;
  /** Negative once the day has passed. */
  daysLeft: number;
  /** The age, or the years together, on that day. Null when the first year is unknown or now. */
  years: number | null;
}

/** 29 February falls on the 28th outside leap years. */
export function getDayInYear(date: Recurrence, year: number): Day {
  if (date.rule) return resolveDayRule(date.rule, year);
  return makeDay(year, date.month, isDayInMonth(date.day, date.month, year) ? date.day : 28);
}

/** Today or later, except for a one-off date that has passed. */
export function getComingDay(date: Recurrence, today: Day): Day {
  if (!date.repeatsYearly && date.year !== null) return getDayInYear(date, date.year);
  const year = Math.max(getYear(today), date.year ?? 0);
  const day = getDayInYear(date, year);
  return day < today ? getDayInYear(date, year + 1) : day;
}

export function getComingYear(date: Recurrence, today: Day): number {
  return getYear(getComingDay(date, today));
}

/** The latest occurrence before `today`, or null if there has been none. */
export function getPreviousDay(date: Recurrence, today: Day): Day | null {
  const comingDay = getComingDay(date, today);
  if (comingDay < today) return comingDay;
  const year = getYear(comingDay) - 1;
  return date.repeatsYearly && year >= (date.year ?? 0) ? getDayInYear(date, year) : null;
}

export function getOccurrence(
  date: ImportantDate,
  today: Day,
  day: Day = getComingDay(date, today),
): Occurrence {
  const years = date.year !== null && date.countsYears ? getYear(day) - date.year : 0;
  return { date, day, daysLeft: countDaysBetween(today, day), years: years > 0 ? years : null };
}

/** Null unless `date` is an anniversary whose first day has passed. */
export function countDaysTogether(date: ImportantDate, today: Day): number | null {
  if (date.kind !== 'anniversary' || date.year === null || !date.countsYears) return null;
  const dayCount = countDaysBetween(getDayInYear(date, date.year), today);
  return dayCount > 0 ? dayCount : null;
}

export const isPast = (occurrence: Occurrence): boolean => occurrence.daysLeft < 0;

/** Soonest first, then past dates from the most recent. */
export function listOccurrences(dates: readonly ImportantDate[], today: Day): Occurrence[] {
  const nearestFirst = sortByKey(
    dates.map((date) => getOccurrence(date, today)),
    (occurrence) => Math.abs(occurrence.daysLeft),
  );
  return sortByKey(nearestFirst, (occurrence) => Number(isPast(occurrence)));
}

export function listUpcoming(dates: readonly ImportantDate[], today: Day): Occurrence[] {
  return listOccurrences(dates, today).filter((occurrence) => !isPast(occurrence));
}
