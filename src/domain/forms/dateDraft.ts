import { getDayOfMonth, getMonth, getYear, makeDay, type Day } from '../day';
import type { Observance } from '../occasions';
import { isBlank } from '../text';
import { findNextYearWithDay, parseRecurrence, type DateDraft } from './dateForm';
import { parseYear } from './year';

type DayChanges = Pick<DateDraft, 'day' | 'month' | 'year' | 'countsYears'>;

/** The day on which the calendar opens. */
export function getCalendarDay(draft: DateDraft, today: Day): Day {
  const recurrence = parseRecurrence(draft, today).values;
  if (!recurrence) return today;
  const { day, month, year } = recurrence;
  return makeDay(
    year ?? findNextYearWithDay(day, month, makeDay(getYear(today), 1, 1)),
    month,
    day,
  );
}

/** A calendar always gives a year. A yearly date takes it only if it is not the coming one. */
export function applyCalendarDay(
  draft: DateDraft,
  picked: Day,
  today: Day,
  formatYear: (year: number) => string,
): DayChanges {
  const [year, month, day] = [getYear(picked), getMonth(picked), getDayOfMonth(picked)];
  const lastImpliedYear = Math.max(
    getYear(getCalendarDay(draft, today)),
    findNextYearWithDay(day, month, today),
  );
  const isYearImplied =
    draft.repeatsYearly && isBlank(draft.year) && year >= getYear(today) && year <= lastImpliedYear;
  const isSameYear = parseYear(draft.year).value === year;
  return {
    day: String(day),
    month,
    year: isYearImplied ? '' : formatYear(year),
    countsYears: isSameYear ? draft.countsYears : draft.kind !== 'birthday' || picked <= today,
  };
}

/** The day fields for an occasion. Without `observance` they are empty. */
export function applyObservance(observance: Observance | undefined): Partial<DateDraft> {
  const fixedDay = observance?.rule === null ? observance : undefined;
  return {
    rule: observance?.rule ?? null,
    day: String(fixedDay?.day ?? ''),
    month: fixedDay?.month ?? null,
    year: '',
    repeatsYearly: true,
  };
}

export function followsObservance(draft: DateDraft, observance: Observance): boolean {
  if (observance.rule !== null) return draft.rule === observance.rule;
  return (
    draft.rule === null &&
    draft.repeatsYearly &&
    draft.month === observance.month &&
    draft.day === String(observance.day)
  );
}

export function editDateDraft(
  draft: DateDraft,
  changes: Partial<DateDraft>,
  today: Day,
): DateDraft {
  const edited = { ...draft, ...changes };
  // Once a date repeats, a year that the app filled in for a one-off has no meaning.
  if (changes.repeatsYearly && !edited.countsYears) {
    const yearly = parseRecurrence({ ...edited, year: '' }, today).values;
    const year = parseYear(edited.year).value ?? 0;
    if (yearly && year <= findNextYearWithDay(yearly.day, yearly.month, today)) edited.year = '';
  }
  return edited;
}
