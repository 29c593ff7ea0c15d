import { getInstant, getLocalDay, getLocalTime, LEAP_YEAR, shiftDay, type Day } from '../day';
import { sortByKey } from '../lists';
import {
  getComingDay,
  getComingYear,
  getDayInYear,
  type Occurrence,
  type Recurrence,
} from '../occurrence';
import type { ImportantDate } from '../records';

/** How many years of one-shots stand in for a yearly trigger. */
export const ONE_SHOT_YEAR_COUNT = 4;

export type ReminderRule = Recurrence &
  Pick<ImportantDate, 'advanceDays' | 'remindDayBefore' | 'remindOnDay' | 'remindTime'>;

export interface Firing {
  /** Days before the date. */
  lead: number;
  fireAt: Date;
  repeat: 'yearly' | null;
  /** 0 for the lead's next firing, 1 for the year after, and so on. */
  yearOffset: number;
}

/** Days before the date, furthest first. */
export function getLeads(rule: ReminderRule): number[] {
  const leads = new Set<number>();
  if (rule.advanceDays > 0) leads.add(rule.advanceDays);
  if (rule.remindDayBefore) leads.add(1);
  if (rule.remindOnDay) leads.add(0);
  return [...leads];
}

/** From the day of its first reminder to the day itself. */
export function isComingUp({ date, daysLeft }: Occurrence): boolean {
  return daysLeft >= 0 && daysLeft <= (getLeads(date)[0] ?? 0);
}

/**
 * The firings of one lead after `after`. A series of one-shots ends with the first firing that is
 * not scheduled, whose `yearOffset` is `ONE_SHOT_YEAR_COUNT`.
 */
export function listFirings(
  rule: ReminderRule,
  lead: number,
  after: Date,
  phoneRepeatsYearly: boolean,
): Firing[] {
  const getLeadDay = (year: number): Day => shiftDay(getDayInYear(rule, year), -lead);
  const getFireAt = (year: number): Date => getInstant(getLeadDay(year), rule.remindTime);

  const comingYear = getComingYear(rule, getLocalDay(after));
  const hasPassed = getFireAt(comingYear) <= after;
  const year = hasPassed ? comingYear + 1 : comingYear;
  const createOneShot = (yearOffset: number): Firing => ({
    lead,
    fireAt: getFireAt(year + yearOffset),
    repeat: null,
    yearOffset,
  });
  const next = createOneShot(0);
  if (!rule.repeatsYearly) return hasPassed ? [] : [next];

  const movesInLeapYears =
    rule.month <= 3 && getLeadDay(LEAP_YEAR).slice(5) !== getLeadDay(LEAP_YEAR + 1).slice(5);
  const wouldStartEarly = year === rule.year && getFireAt(year - 1) > after;
  // The phone would repeat the hour that a clock change pushed this firing into.
  const isMovedByClockChange = getLocalTime(next.fireAt) !== rule.remindTime;
  const needsOneShots =
    !phoneRepeatsYearly ||
    rule.rule !== null ||
    movesInLeapYears ||
    wouldStartEarly ||
    isMovedByClockChange;
  if (!needsOneShots) return [{ ...next, repeat: 'yearly' }];
  return Array.from({ length: ONE_SHOT_YEAR_COUNT + 1 }, (_, yearOffset) =>
    createOneShot(yearOffset),
  );
}

export function sortByTime<Item extends { fireAt: Date }>(items: readonly Item[]): Item[] {
  return sortByKey(items, (item) => item.fireAt.getTime());
}

/** The next firing of each lead, soonest first. */
export function listNextFirings(rule: ReminderRule, now: Date): Firing[] {
  return sortByTime(
    getLeads(rule).flatMap((lead) => listFirings(rule, lead, now, true).slice(0, 1)),
  );
}

/** For a date that has no next firing. */
export function getNoReminderReason(
  rule: ReminderRule,
  today: Day,
): 'past' | 'noneChosen' | 'noneLeft' {
  if (getComingDay(rule, today) < today) return 'past';
  return getLeads(rule).length === 0 ? 'noneChosen' : 'noneLeft';
}
