import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

/** A Gregorian calendar day, `YYYY-MM-DD`. It has no time zone, and `<` orders it. */
export type Day = string;
/** A wall-clock time, `HH:mm`. */
export type Time = string;

export const LEAP_YEAR = 2028;

const pad = (value: number, width = 2): string => String(value).padStart(width, '0');

export function makeDay(year: number, month: number, dayOfMonth: number): Day {
  return `${pad(year, 4)}-${pad(month)}-${pad(dayOfMonth)}`;
}

export const yearOf = (day: Day): number => Number(day.slice(0, 4));
export const monthOf = (day: Day): number => Number(day.slice(5, 7));
export const dayOfMonthOf = (day: Day): number => Number(day.slice(8, 10));

/** The local day of an instant. */
export function dayOf(instant: Date): Day {
  return makeDay(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

export function timeOf(instant: Date): Time {
  return `${pad(instant.getHours())}:${pad(instant.getMinutes())}`;
}

/** The local instant of a day. Noon by default, since a clock change can skip midnight. */
export function instantOf(day: Day, time: Time = '12:00'): Date {
  const [hour, minute] = [Number(time.slice(0, 2)), Number(time.slice(3))];
  return new Date(yearOf(day), monthOf(day) - 1, dayOfMonthOf(day), hour, minute);
}

export function shiftDay(day: Day, days: number): Day {
  return dayOf(addDays(instantOf(day), days));
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(instantOf(to), instantOf(from));
}

export function mondayOf(day: Day): Day {
  return dayOf(startOfWeek(instantOf(day), { weekStartsOn: 1 }));
}

export function daysInMonth(month: number, year: number = LEAP_YEAR): number {
  return getDaysInMonth(new Date(year, month - 1, 15));
}
