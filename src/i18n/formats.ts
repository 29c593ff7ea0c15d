import { getYear, LEAP_YEAR, makeDay, type Day, type Time } from '../domain/day';
import { ERA_OFFSET } from '../domain/forms/year';
import type { Language } from '../domain/records';
import type { Era } from '../domain/settings';

export interface Conventions {
  language: Language;
  region: string | null;
  era: Era;
  uses24HourClock: boolean;
}

const STYLES = {
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  dayAndLongMonth: { day: 'numeric', month: 'long' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  shortWeekday: { weekday: 'short' },
  twelveHour: { hour: 'numeric', minute: '2-digit', hour12: true },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Style = keyof typeof STYLES;
export type DayStyle = Exclude<Style, 'twelveHour'>;

export interface Formats {
  day(day: Day, style: DayStyle): string;
  dayWithYear(day: Day, style: DayStyle): string;
  /** "12 Jan 2027" */
  fullDay(day: Day): string;
  monthName(month: number): string;
  time(time: Time): string;
  /** With its era, where that is the Buddhist one. */
  year(year: number): string;
  /** Digits only, as the user types it. */
  yearDigits(year: number): string;
}

/** With the default matcher, Android resolves an unlisted tag such as en-TH to the phone's locale. */
const MATCHER = { localeMatcher: 'lookup' } as const;

/** Intl falls back to American order for a region without an English of its own, like Thailand. */
function getLocaleTag({ language, region }: Conventions): string {
  if (language === 'th' || region === null) return language;
  const { locale } = new Intl.DateTimeFormat(`en-${region}`, MATCHER).resolvedOptions();
  return locale.includes(region) ? `en-${region}` : 'en-GB';
}

export function createFormats(
  conventions: Conventions,
  formatBuddhistYear: (digits: string) => string,
): Formats {
  const formatters = new Map<Style, Intl.DateTimeFormat>();
  let tag: string | undefined;

  // A formatter keeps the zone that it was made in, so all of them work in UTC.
  const formatInStyle = (style: Style, day: Day, time: Time = '12:00'): string => {
    tag ??= `${getLocaleTag(conventions)}-u-ca-gregory`;
    const formatter =
      formatters.get(style) ??
      new Intl.DateTimeFormat(tag, { ...MATCHER, ...STYLES[style], timeZone: 'UTC' });
    formatters.set(style, formatter);
    return formatter.format(new Date(`${day}T${time}:00Z`));
  };

  // Years are added here, since the platforms disagree on how Intl prints an era.
  const formatYearDigits = (value: number): string => String(value + ERA_OFFSET[conventions.era]);
  const formatYear = (value: number): string =>
    conventions.era === 'buddhist'
      ? formatBuddhistYear(formatYearDigits(value))
      : formatYearDigits(value);

  const formatDayWithYear = (day: Day, style: DayStyle): string => {
    const text = formatInStyle(style, day);
    return `${text}${/\d$/.test(text) ? ',' : ''} ${formatYear(getYear(day))}`;
  };

  return {
    year: formatYear,
    yearDigits: formatYearDigits,
    day: (day, style) => formatInStyle(style, day),
    dayWithYear: formatDayWithYear,
    fullDay: (day) => formatDayWithYear(day, 'dayAndMonth'),
    monthName: (month) => formatInStyle('month', makeDay(LEAP_YEAR, month, 1)),
    time: (time) =>
      conventions.uses24HourClock
        ? time
        : formatInStyle('twelveHour', makeDay(LEAP_YEAR, 1, 1), time),
  };
}
