import { getLocalDay, getLocalTime, getMonth, getYear, LEAP_YEAR, type Day } from '../domain/day';
import type { FieldError } from '../domain/forms/fields';
import type { GiftSummary } from '../domain/gifts';
import { quoteNote } from '../domain/notes';
import { getDayInYear, type Occurrence, type Recurrence } from '../domain/occurrence';
import { NOTE_QUESTIONS } from '../domain/questions';
import { LANGUAGES, type Note } from '../domain/records';
import { normalizeText } from '../domain/text';
import type { DayStyle } from './formats';
import { isolateText } from './isolate';
import { QUESTION_TEXTS } from './questions';
import { TRANSLATIONS, type Translator } from './translator';

type Part = string | false | null | undefined;

const joinParts = (parts: readonly Part[], separator: string): string =>
  parts.flatMap((part) => (part ? isolateText(part) : [])).join(separator);

export const joinWithDots = (...parts: Part[]): string => joinParts(parts, ' · ');

/** Joins what a screen reader says of one control. */
export const joinForSpeech = (...parts: Part[]): string => joinParts(parts, ', ');

/** Thai has no comma, and a space alone would make "แม่ ฝน" read as one name. */
export const joinList = ({ language }: Translator, parts: readonly Part[]): string =>
  joinParts(parts, language === 'th' ? ' · ' : ', ');

export const prefixName = (name: string | null, text: string): string =>
  name === null ? text : joinParts([name, text], ': ');

/** "5 days" */
export function formatCountdown({ t }: Translator, daysLeft: number): string {
  if (daysLeft < 0) return t('countdown.past');
  if (daysLeft === 0) return t('countdown.today');
  return daysLeft === 1 ? t('countdown.tomorrow') : t('countdown.days', { count: daysLeft });
}

/** "Nim’s birthday in 5 days" */
export function formatCountdownSentence(
  { t }: Translator,
  title: string,
  daysLeft: number,
): string {
  if (daysLeft < 0) return t('countdown.titlePast', { title });
  if (daysLeft === 0) return t('countdown.titleToday', { title });
  if (daysLeft === 1) return t('countdown.titleTomorrow', { title });
  return t('countdown.titleDays', { title, count: daysLeft });
}

/** "turns 31" or "4 years" */
export function formatYearCount({ t }: Translator, { date, years }: Occurrence): string | null {
  if (years === null) return null;
  return t(date.kind === 'birthday' ? 'countdown.turns' : 'countdown.years', { count: years });
}

/** "1 gift bought", or else "3 gift ideas to buy" */
export function formatGiftSummary({ t }: Translator, { toBuy, bought }: GiftSummary): string {
  if (bought.length > 0) return t('notebooks.giftsReady', { count: bought.length });
  return toBuy.length > 0
    ? t('notebooks.giftsToBuy', { count: toBuy.length })
    : t('notebooks.noGifts');
}

/** "Bought for 12 Jan 2027", or "Bought on" for a gift that has no date. */
export function formatBoughtDay({ t, format }: Translator, day: Day, hasDate: boolean): string {
  return t(hasDate ? 'gifts.boughtFor' : 'gifts.boughtOn', { day: format.fullDay(day) });
}

/** "Second Sunday in May" or "12 August" */
export function formatRecurringDay({ t, format }: Translator, recurrence: Recurrence): string {
  return recurrence.rule
    ? t(`dayRules.${recurrence.rule}`)
    : format.day(getDayInYear(recurrence, LEAP_YEAR), 'dayAndLongMonth');
}

/** "7 days ahead" or "on the day" */
export function formatLead({ t }: Translator, lead: number): string {
  return t(lead === 0 ? 'dateEditor.leadOnDay' : 'reminders.daysAhead', { count: lead });
}

export function formatSwitchState({ t }: Translator, isOn: boolean): string {
  return t(isOn ? 'common.on' : 'common.off');
}

/** Includes the year only when `day` and `today` are in different years. */
export function formatDayWithOptionalYear(
  { format }: Translator,
  day: Day,
  today: Day,
  style: DayStyle = 'short',
): string {
  return getYear(day) === getYear(today) ? format.day(day, style) : format.dayWithYear(day, style);
}

/** "March", with the year unless that month was one of the last eleven. */
export function formatRecentMonth({ format }: Translator, day: Day, today: Day): string {
  const monthsAgo = 12 * (getYear(today) - getYear(day)) + getMonth(today) - getMonth(day);
  return monthsAgo >= 0 && monthsAgo < 12
    ? format.day(day, 'month')
    : format.dayWithYear(day, 'month');
}

/** "Mon 11 Jan, 09:00" */
export function formatInstant(translator: Translator, instant: Date, today: Day): string {
  const day = formatDayWithOptionalYear(translator, getLocalDay(instant), today);
  return translator.t('countdown.moment', {
    day,
    time: translator.format.time(getLocalTime(instant)),
  });
}

/** Whether the title of `note` is a heading that the app offered, in either language. */
export function hasOfferedTitle({ title }: Pick<Note, 'title'>): boolean {
  return LANGUAGES.some(
    (language) =>
      NOTE_QUESTIONS.some((key) => QUESTION_TEXTS[key][language].title === title) ||
      Object.values(TRANSLATIONS[language].noteEditor.titles).includes(title),
  );
}

/** "Prawns: mild rash". A title that the app offered is left out. */
export function formatAnswer(notes: readonly Note[]): string {
  return joinWithDots(
    ...notes.map((note) => (hasOfferedTitle(note) ? note.value : quoteNote(note))),
  );
}

export function formatFieldError({ t, format }: Translator, error: FieldError): string {
  const month = 'month' in error ? format.monthName(error.month) : '';
  return t(`errors.${error.code}`, { ...error, month });
}

/** Accepts either language's word, since the keyboard may not match the app. */
export function isEraseWord(typed: string): boolean {
  const word = normalizeText(typed.replace(/["“”]/g, ''));
  return LANGUAGES.some((language) => normalizeText(TRANSLATIONS[language].erase.word) === word);
}
