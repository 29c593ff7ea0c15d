import { dayOf, instantOf, LEAP_YEAR, shiftDay, timeOf, type Day } from '../day';
import { sortedBy } from '../lists';
import { comingDay, comingYear, dayInYear, type Occurrence, type Recurrence } from '../occurrence';
import type { ImportantDate } from '../records';

const SPARE_YEARS = [1, 2, 3];

export type ReminderRule = Recurrence &
  Pick<ImportantDate, 'advanceDays' | 'remindDayBefore' | 'remindOnDay' | 'remindTime'>;

export interface Firing {
  /** Days before the date. */
  lead: number;
  fireAt: Date;
  repeat: 'yearly' | null;
  /** A later year of a lead that cannot repeat by itself. */
  spare: boolean;
}

/** Days before the date, furthest first. */
export function leadsOf(rule: ReminderRule): number[] {
  const leads = new Set<number>();
  if (rule.advanceDays > 0) leads.add(rule.advanceDays);
  if (rule.remindDayBefore) leads.add(1);
  if (rule.remindOnDay) leads.add(0);
  return [...leads];
}

/** From the day of its first reminder to the day itself. */
export function isComingUp({ date, daysLeft }: Occurrence): boolean {
  return daysLeft >= 0 && daysLeft <= (leadsOf(date)[0] ?? 0);
}

/** What the phone must hold for one lead to keep firing after `after`, the next firing first. */
export function firingsOf(
  rule: ReminderRule,
  lead: number,
  after: Date,
  phoneRepeatsYearly: boolean,
): Firing[] {
  const leadDay = (year: number): Day => shiftDay(dayInYear(rule, year), -lead);
  const oneShot = (year: number, spare = false): Firing => ({
    lead,
    fireAt: instantOf(leadDay(year), rule.remindTime),
    repeat: null,
    spare,
  });

  let year = comingYear(rule, dayOf(after));
  let next = oneShot(year);
  if (!rule.repeatsYearly) return next.fireAt > after ? [next] : [];
  if (next.fireAt <= after) {
    year += 1;
    next = oneShot(year);
  }

  const movesInLeapYears =
    rule.month <= 3 && leadDay(LEAP_YEAR).slice(5) !== leadDay(LEAP_YEAR + 1).slice(5);
  const wouldStartEarly = year === rule.year && oneShot(year - 1).fireAt > after;
  // The phone would repeat the hour that a clock change pushed this firing into.
  const movedByClockChange = timeOf(next.fireAt) !== rule.remindTime;
  if (phoneRepeatsYearly && !movesInLeapYears && !wouldStartEarly && !movedByClockChange) {
    return [{ ...next, repeat: 'yearly' }];
  }
  return [next, ...SPARE_YEARS.map((offset) => oneShot(year + offset, true))];
}

export function byTime<Item extends { fireAt: Date }>(items: readonly Item[]): Item[] {
  return sortedBy(items, (item) => item.fireAt.getTime());
}

/** The next firing of each lead, soonest first. */
export function nextFirings(rule: ReminderRule, now: Date): Firing[] {
  return byTime(leadsOf(rule).flatMap((lead) => firingsOf(rule, lead, now, true).slice(0, 1)));
}

/** For a date that has no next firing. */
export function whySilent(rule: ReminderRule, today: Day): 'past' | 'noneChosen' | 'noneLeft' {
  if (comingDay(rule, today) < today) return 'past';
  return leadsOf(rule).length === 0 ? 'noneChosen' : 'noneLeft';
}
