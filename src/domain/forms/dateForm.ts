import {
  countDaysInMonth,
  getDayOfMonth,
  getMonth,
  getYear,
  isDayInMonth,
  LEAP_YEAR,
  type Day,
} from '../day';
import { resolveDayRule } from '../dayRules';
import { getComingDay, getComingYear, type Recurrence } from '../occurrence';
import type { ImportantDate } from '../records';
import { normalizeText, TEXT_LIMITS } from '../text';
import { parseRequiredLine, parseWholeNumber, type Field, type ParsedForm } from './fields';
import { parseYear } from './year';

/** A wedding or a party can be planned this far ahead. A later year is a typing error. */
const MAX_YEARS_AHEAD = 5;

export type DateValues = Omit<ImportantDate, 'id' | 'scheduledIds'>;

export interface DateDraft extends Omit<DateValues, 'day' | 'month' | 'year'> {
  day: string;
  month: number | null;
  year: string;
}

type ParsedRecurrence = Recurrence & Pick<ImportantDate, 'countsYears'>;

function parseDay(typed: string, month: number | null, year: number | null): Field<number> {
  const day = parseWholeNumber(typed);
  if (!(day >= 1 && day <= 31)) return { error: { code: 'dayInvalid' } };
  if (month === null) return { value: day };
  const limit = countDaysInMonth(month);
  if (day > limit) return { error: { code: 'dayNotInMonth', month, limit } };
  if (year !== null && !isDayInMonth(day, month, year)) return { error: { code: 'notLeapYear' } };
  return { value: day };
}

function parseDraftYear(
  { year: typed, kind, repeatsYearly, countsYears }: DateDraft,
  today: Day,
): Field<number | null> {
  const year = parseYear(typed);
  if (!year.value || !countsYears || kind === 'other') return year;
  const yearsAhead = year.value - getYear(today);
  if (kind === 'birthday' && repeatsYearly && yearsAhead > 0)
    return { error: { code: 'birthYearInFuture' } };
  return yearsAhead > MAX_YEARS_AHEAD
    ? { error: { code: 'yearTooFar', limit: MAX_YEARS_AHEAD } }
    : year;
}

/** The first year from `today` on that has this day. For 29 February that is a leap year. */
export function findNextYearWithDay(day: number, month: number, today: Day): number {
  let year = getComingYear({ day, month, year: null, repeatsYearly: true, rule: null }, today);
  while (!isDayInMonth(day, month, year)) year += 1;
  return year;
}

export function parseRecurrence(draft: DateDraft, today: Day): ParsedForm<ParsedRecurrence> {
  const { month, repeatsYearly, rule } = draft;
  if (rule) {
    // A fixed year, so that the same rule always stores the same `month` and `day`.
    const sample = resolveDayRule(rule, LEAP_YEAR);
    const sampleFields = { day: getDayOfMonth(sample), month: getMonth(sample) };
    return {
      values: { ...sampleFields, rule, year: null, countsYears: true, repeatsYearly: true },
      errors: {},
    };
  }

  const year = parseDraftYear(draft, today);
  const day = parseDay(draft.day, month, year.value ?? null);
  if (day.error || year.error || month === null) {
    const monthError = month === null ? ({ code: 'monthMissing' } as const) : undefined;
    return { errors: { day: day.error, month: monthError, year: year.error } };
  }
  const yearFields =
    year.value === null && !repeatsYearly
      ? { year: findNextYearWithDay(day.value, month, today), countsYears: false }
      : { year: year.value, countsYears: year.value === null || draft.countsYears };
  return { values: { day: day.value, month, repeatsYearly, rule, ...yearFields }, errors: {} };
}

function isSameDate(first: DateValues, second: DateValues, today: Day): boolean {
  const areBirthdays = first.kind === 'birthday' && second.kind === 'birthday';
  const hasSameTitle = normalizeText(first.title) === normalizeText(second.title);
  if (getComingDay(first, today) === getComingDay(second, today))
    return areBirthdays || hasSameTitle;
  return areBirthdays && hasSameTitle && first.repeatsYearly && second.repeatsYearly;
}

/** `dates` are the person's dates. `edited` is the one among them that `draft` changes, if any. */
export function parseDateForm(
  draft: DateDraft,
  today: Day,
  dates: readonly ImportantDate[],
  edited?: ImportantDate,
): ParsedForm<DateValues> {
  const title = parseRequiredLine(draft.title, TEXT_LIMITS.dateTitle, { code: 'titleMissing' });
  const recurrence = parseRecurrence(draft, today);
  if (title.error || !recurrence.values)
    return { errors: { ...recurrence.errors, title: title.error } };

  const isGiftDay = draft.kind !== 'other' || draft.isGiftDay;
  const values = { ...draft, ...recurrence.values, title: title.value, isGiftDay };
  // A pair that is already stored must stay editable.
  const duplicate = dates.find(
    (date) => isSameDate(date, values, today) && !(edited && isSameDate(date, edited, today)),
  );
  return duplicate
    ? { errors: { title: { code: 'dateExists', title: duplicate.title } } }
    : { values, errors: {} };
}
