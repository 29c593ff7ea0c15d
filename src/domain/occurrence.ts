import { daysBetween, daysInMonth, makeDay, yearOf, type Day } from './day';
import { sortedBy } from './lists';
import type { ImportantDate } from './records';

export type Recurrence = Pick<ImportantDate, 'day' | 'month' | 'year' | 'repeatsYearly'>;

export interface Occurrence {
  date: ImportantDate;
  day: Day;
  /** Negative for a one-off date that has passed. */
  daysLeft: number;
  /** The age, or the years together, on that day. Null when the first year is unknown or now. */
  years: number | null;
}

/** 29 February falls on the 28th outside leap years. */
export function dayInYear(date: Recurrence, year: number): Day {
  return makeDay(year, date.month, Math.min(date.day, daysInMonth(date.month, year)));
}

/** Today or later, except for a one-off date that has passed. */
export function comingDay(date: Recurrence, today: Day): Day {
  if (!date.repeatsYearly && date.year !== null) return dayInYear(date, date.year);
  const year = Math.max(yearOf(today), date.year ?? 0);
  const day = dayInYear(date, year);
  return day < today ? dayInYear(date, year + 1) : day;
}

export function comingYear(date: Recurrence, today: Day): number {
  return yearOf(comingDay(date, today));
}

export function occurrenceOf(date: ImportantDate, today: Day): Occurrence {
  const day = comingDay(date, today);
  const years = date.year === null ? 0 : yearOf(day) - date.year;
  return { date, day, daysLeft: daysBetween(today, day), years: years > 0 ? years : null };
}

export const isPast = (occurrence: Occurrence): boolean => occurrence.daysLeft < 0;

/** Soonest first, then past dates from the most recent. */
export function occurrencesOf(dates: readonly ImportantDate[], today: Day): Occurrence[] {
  const nearestFirst = sortedBy(
    dates.map((date) => occurrenceOf(date, today)),
    (occurrence) => Math.abs(occurrence.daysLeft),
  );
  return sortedBy(nearestFirst, (occurrence) => Number(isPast(occurrence)));
}

export function upcomingOf(dates: readonly ImportantDate[], today: Day): Occurrence[] {
  return occurrencesOf(dates, today).filter((occurrence) => !isPast(occurrence));
}
