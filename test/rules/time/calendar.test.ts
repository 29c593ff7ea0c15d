import { getLocalDay, getWeekStart } from '../../../src/domain/day';
import { getOccurrence, listOccurrences } from '../../../src/domain/occurrence';
import { getTranslator } from '../../../src/i18n/translator';
import {
  BRITISH,
  createPhone,
  formatLocalTime,
  launchRuntime,
  parseLocalTime,
} from '../../support/phone';
import { buildData, buildDate } from '../../support/records';

async function listFiringsUntil(end, fields, now) {
  const phone = createPhone({ now, data: buildData({ dates: [buildDate(fields)] }) });
  (await launchRuntime(phone)).close();
  return phone.travelTo(parseLocalTime(end)).map(({ fireAt }) => formatLocalTime(fireAt));
}
const ADVANCE_ONLY = { remindDayBefore: false, remindOnDay: false };

test.each(['2027-12-09 00:00', '2027-12-09 23:59'])('9 December is 9 December at %s', (time) => {
  const { day, daysLeft } = getOccurrence(
    buildDate({ month: 12, day: 9 }),
    getLocalDay(parseLocalTime(time)),
  );
  const { format } = getTranslator({ language: 'en', era: 'device' }, BRITISH);
  expect([format.day(day, 'dayAndMonth'), daysLeft]).toEqual(['9 Dec', 0]);
});

test('a week turns at local midnight on Monday', () => {
  expect(getWeekStart(getLocalDay(parseLocalTime('2027-01-10 23:59')))).toBe('2027-01-04');
  expect(getWeekStart(getLocalDay(parseLocalTime('2027-01-11 06:30')))).toBe('2027-01-11');
});

test.each(['08:00', '22:45'])('a birthday is today, and first, at %s', (time) => {
  const dates = [
    buildDate({ id: 'later', day: 18 }),
    buildDate({ id: 'passed', day: 16 }),
    buildDate(),
  ];
  const order = listOccurrences(dates, getLocalDay(parseLocalTime(`2027-01-17 ${time}`)));
  expect(order.map(({ date, daysLeft }) => `${date.id} ${daysLeft}`)).toEqual([
    'birthday 0',
    'later 1',
    'passed 364',
  ]);
});

test('opening the app at 08:00 on the day keeps the 09:00 reminder', async () => {
  expect(await listFiringsUntil('2027-01-18 00:00', {}, '2027-01-17 08:00')).toEqual([
    '2027-01-17 09:00',
  ]);
});

test.each([
  ['Berlin', '2027-03-28', { month: 3, day: 29 }],
  ['New York', '2027-11-07', { month: 11, day: 8 }],
  ['Auckland', '2027-09-26', { month: 9, day: 27 }],
])('the day after the clocks change in %s is one day away', (_zone, today, fields) => {
  expect(getOccurrence(buildDate(fields), today).daysLeft).toBe(1);
});

test.each([
  [1990, 37],
  [null, null],
  [2027, null],
])('born on 25 August %s, the age on 25 August 2027 is %s', (year, years) => {
  expect(getOccurrence(buildDate({ month: 8, day: 25, year }), '2027-08-25').years).toBe(years);
});

test.each([
  [{ month: 2, day: 29 }, '2027-01-07', '2027-02-28'],
  [{ month: 2, day: 29 }, '2027-03-01', '2028-02-29'],
  [{ month: 6, day: 1, year: 2030 }, '2027-01-07', '2030-06-01'],
  [{ month: 6, day: 1, year: 2020, repeatsYearly: false }, '2027-01-07', '2020-06-01'],
])('%j, seen on %s, falls on %s', (fields, today, day) => {
  expect(getOccurrence(buildDate(fields), today).day).toBe(day);
});

test('a lead that reaches into February moves in a leap year', async () => {
  expect(await listFiringsUntil('2030-01-01 00:00', { month: 3, day: 3, ...ADVANCE_ONLY })).toEqual(
    ['2027-02-24 09:00', '2028-02-25 09:00', '2029-02-24 09:00'],
  );
});

test('a lead reaches back over the new year', async () => {
  const newYear = { month: 1, day: 1, advanceDays: 3, ...ADVANCE_ONLY };
  expect(await listFiringsUntil('2028-06-01 00:00', newYear)).toEqual(['2027-12-29 09:00']);
});
