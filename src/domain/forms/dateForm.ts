import { daysInMonth, type Day } from '../day';
import { comingYear, type Recurrence } from '../occurrence';
import type { ImportantDate } from '../records';
import { TEXT_LIMITS } from '../text';
import { requiredLine, wholeNumber, type Field, type ParsedForm } from './fields';
import { parseYear } from './year';

export type DateValues = Omit<ImportantDate, 'id' | 'notebookId' | 'scheduledIds'>;

export interface DateDraft extends Omit<DateValues, 'day' | 'month' | 'year'> {
  day: string;
  month: number | null;
  year: string;
}

function parseDay(typed: string, month: number | null, year: number | null): Field<number> {
  const day = wholeNumber(typed);
  if (!(day >= 1 && day <= 31)) return { error: { code: 'dayInvalid' } };
  if (month === null) return { value: day };
  const limit = daysInMonth(month);
  if (day > limit) return { error: { code: 'dayNotInMonth', month, limit } };
  if (year !== null && day > daysInMonth(month, year)) return { error: { code: 'notLeapYear' } };
  return { value: day };
}

/** A one-off 29 February waits for a year that has one. */
function nextYearWith(day: number, month: number, today: Day): number {
  let year = comingYear({ day, month, year: null, repeatsYearly: true }, today);
  while (day > daysInMonth(month, year)) year += 1;
  return year;
}

export function parseRecurrence(draft: DateDraft, today: Day): ParsedForm<Recurrence> {
  const { month, repeatsYearly } = draft;
  const year = parseYear(draft.year);
  const day = parseDay(draft.day, month, year.value ?? null);
  if (day.error || year.error || month === null) {
    const monthError = month === null ? ({ code: 'monthMissing' } as const) : undefined;
    return { errors: { day: day.error, month: monthError, year: year.error } };
  }
  const impliedYear = repeatsYearly ? null : nextYearWith(day.value, month, today);
  return {
    values: { day: day.value, month, year: year.value ?? impliedYear, repeatsYearly },
    errors: {},
  };
}

export function parseDateForm(draft: DateDraft, today: Day): ParsedForm<DateValues> {
  const title = requiredLine(draft.title, TEXT_LIMITS.dateTitle, { code: 'titleMissing' });
  const { values, errors } = parseRecurrence(draft, today);
  if (title.error || !values) return { errors: { ...errors, title: title.error } };
  return { values: { ...draft, ...values, title: title.value }, errors: {} };
}
