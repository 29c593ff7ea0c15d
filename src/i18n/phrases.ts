import { dayOf, timeOf, yearOf, type Day } from '../domain/day';
import type { FieldError } from '../domain/forms/fields';
import type { Occurrence } from '../domain/occurrence';
import type { DateKind, Note } from '../domain/records';
import { comparable } from '../domain/text';
import { en } from './en';
import type { DayStyle } from './formats';
import { th } from './th';
import type { Words } from './words';

type Part = string | false | null | undefined;

export const dotted = (...parts: Part[]): string => parts.filter(Boolean).join(' · ');

/** Joins what a screen reader says of one control. */
export const spoken = (...parts: Part[]): string => parts.filter(Boolean).join(', ');

export const withName = (name: string | null, text: string): string =>
  name === null ? text : `${name}: ${text}`;

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** "5 days" */
export function countdown({ t }: Words, daysLeft: number): string {
  if (daysLeft < 0) return t('countdown.past');
  if (daysLeft === 0) return t('countdown.today');
  return daysLeft === 1 ? t('countdown.tomorrow') : t('countdown.days', { count: daysLeft });
}

/** "Nim’s birthday in 5 days" */
export function countdownSentence({ t }: Words, title: string, daysLeft: number): string {
  if (daysLeft < 0) return t('countdown.titlePast', { title });
  if (daysLeft === 0) return t('countdown.titleToday', { title });
  if (daysLeft === 1) return t('countdown.titleTomorrow', { title });
  return t('countdown.titleDays', { title, count: daysLeft });
}

/** "turns 31" or "4 years" */
export function yearsReached({ t }: Words, { date, years }: Occurrence): string | null {
  if (years === null) return null;
  return t(date.kind === 'birthday' ? 'countdown.turns' : 'countdown.years', { count: years });
}

export function suggestedDateTitle({ t }: Words, kind: DateKind, name: string): string {
  return kind === 'other' ? '' : t(`dateEditor.titles.${kind}`, { name });
}

/** Includes the year only when `day` and `today` are in different years. */
export function formatDayWithOptionalYear(
  { format }: Words,
  day: Day,
  today: Day,
  style: DayStyle = 'short',
): string {
  return yearOf(day) === yearOf(today) ? format.day(day, style) : format.dayWithYear(day, style);
}

/** "Mon 11 Jan, 09:00" */
export function moment(words: Words, instant: Date, today: Day): string {
  const day = formatDayWithOptionalYear(words, dayOf(instant), today);
  return words.t('countdown.moment', { day, time: words.format.time(timeOf(instant)) });
}

/** A note's own title can be the answer, as in "แพ้กุ้ง". The question's title cannot. */
export function answerText(notes: readonly Note[], questionTitle: string): string {
  return dotted(...notes.map(({ title, value }) => value || (title !== questionTitle && title)));
}

export function errorMessage({ t, format }: Words, error: FieldError): string {
  const month = 'month' in error ? format.monthName(error.month) : '';
  return t(`errors.${error.code}`, { ...error, month });
}

/** Either language's word will do, since his keyboard may not match the app. */
export function isEraseWord(typed: string): boolean {
  const word = comparable(typed.replace(/["“”]/g, ''));
  return [en, th].some(({ erase }) => comparable(erase.word) === word);
}
