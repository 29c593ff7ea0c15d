import { getWeekStart, makeDay, shiftDay, type Day } from './day';

export const DAY_RULES = [
  'fourth_sunday_of_lent',
  'first_sunday_of_may',
  'second_sunday_of_may',
  'third_sunday_of_june',
  'first_sunday_of_september',
  'second_sunday_of_november',
] as const;

export type DayRule = (typeof DAY_RULES)[number];

function findNthSunday(year: number, month: number, ordinal: number): Day {
  const firstSunday = shiftDay(getWeekStart(makeDay(year, month, 1)), 6);
  return shiftDay(firstSunday, 7 * (ordinal - 1));
}

/** Western Easter: the first Sunday after the Paschal full moon of the Gregorian computus. */
function findEasterSunday(year: number): Day {
  const century = Math.floor(year / 100);
  const metonicIndex = year % 19;
  const solarCorrection = century - Math.floor(century / 4);
  const lunarCorrection = Math.floor((8 * century + 13) / 25);
  const moonOffset = (19 * metonicIndex + 15 + solarCorrection - lunarCorrection) % 30;
  const isShortened = moonOffset === 29 || (moonOffset === 28 && metonicIndex > 10);
  const fullMoon = shiftDay(makeDay(year, 3, 21), isShortened ? moonOffset - 1 : moonOffset);
  return shiftDay(getWeekStart(shiftDay(fullMoon, 1)), 6);
}

const RESOLVERS: Record<DayRule, (year: number) => Day> = {
  fourth_sunday_of_lent: (year) => shiftDay(findEasterSunday(year), -21),
  first_sunday_of_may: (year) => findNthSunday(year, 5, 1),
  second_sunday_of_may: (year) => findNthSunday(year, 5, 2),
  third_sunday_of_june: (year) => findNthSunday(year, 6, 3),
  first_sunday_of_september: (year) => findNthSunday(year, 9, 1),
  second_sunday_of_november: (year) => findNthSunday(year, 11, 2),
};

export const resolveDayRule = (rule: DayRule, year: number): Day => RESOLVERS[rule](year);
