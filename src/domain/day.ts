import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

/** A Gregorian calendar day, `YYYY-MM-DD`. It has no time zone, and `<` orders it. */
export type Day = string;
/** A wall-clock time, `HH:mm`. */
export type Time = string;

export const LEAP_YEAR = 2028;

const padNumber = (value: number, width = 2): string => String(value).padStart(width, '0');

export function makeDay(year: number, month: number, dayOfMonth: number): Day {
  return `${padNumber(year, 4)}-${padNumber(month)}-${padNumber(dayOfMonth)}`;
}

export const getYear = (day: Day): number => Number(day.slice(0, 4));
export const getMonth = (day: Day): number => Number(day.slice(5, 7));
export const getDayOfMonth = (day: Day): number => Number(day.slice(8, 10));

/** The local day of an instant. */
export function getLocalDay(instant: Date): Day {
  return makeDay(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

export function getLocalTime(instant: Date): Time {
  return `${padNumber(instant.getHours())}:${padNumber(instant.getMinutes())}`;
}

/** The local instant of a day. Noon by default, since a clock change can skip midnight. */
export function getInstant(day: Day, time: Time = '12:00'): Date {
  const [hour, minute] = [Number(time.slice(0, 2)), Number(time.slice(3))];
  return new Date(getYear(day), getMonth(day) - 1, getDayOfMonth(day), hour, minute);
}

export function shiftDay(day: Day, days: number): Day {
  return getLocalDay(addDays(getInstant(day), days));
}

export function countDaysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(getInstant(to), getInstant(from));
}

export function getWeekStart(day: Day): Day {
  return getLocalDay(startOfWeek(getInstant(day), { weekStartsOn: 1 }));
}

export const getMonthStart = (day: Day): Day => makeDay(getYear(day), getMonth(day), 1);

/** The first test avoids building a `Date` for most stored dates at launch. */
export function isDayInMonth(dayOfMonth: number, month: number, year: number = LEAP_YEAR): boolean {
  return dayOfMonth <= 28 || dayOfMonth <= countDaysInMonth(month, year);
}

export function countDaysInMonth(month: number, year: number = LEAP_YEAR): number {
  return getDaysInMonth(new Date(year, month - 1, 15));
}
