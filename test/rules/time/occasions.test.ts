import { getYear } from '../../../src/domain/day';
import { DAY_RULES, resolveDayRule } from '../../../src/domain/dayRules';
import { findObservance, listOccasions } from '../../../src/domain/occasions';
import { countDaysTogether, getDayInYear } from '../../../src/domain/occurrence';
import { MOVING_DAYS } from '../../support/movingDays';
import { buildDate } from '../../support/records';

test.each(DAY_RULES)('%s matches the table of days', (rule) => {
  const days = MOVING_DAYS[rule].split(' ');
  expect(days.map((day) => resolveDayRule(rule, getYear(day)))).toEqual(days);
});

test.each(['2038-04-04', '2049-03-28', '2076-03-29'])(
  'the fourth Sunday of Lent is %s, at an edge of the computus',
  (day) => {
    expect(resolveDayRule('fourth_sunday_of_lent', getYear(day))).toBe(day);
  },
);

test.each([
  ['mothers_day', 'TH', '2027-08-12'],
  ...['GB', 'IE'].map((region) => ['mothers_day', region, '2027-03-07']),
  ...['US', 'CA', 'AU', 'NZ'].map((region) => ['mothers_day', region, '2027-05-09']),
  ['fathers_day', 'TH', '2027-12-05'],
  ...['US', 'GB'].map((region) => ['fathers_day', region, '2027-06-20']),
  ...['AU', 'NZ'].map((region) => ['fathers_day', region, '2027-09-05']),
  ['christmas', null, '2027-12-25'],
])('%s in %s is on %s', (occasion, region, day) => {
  expect(getDayInYear(findObservance(occasion, region), 2027)).toBe(day);
});

test.each(['FR', null])('Mother’s Day has no default in the region %s', (region) => {
  expect(findObservance('mothers_day', region)).toBeUndefined();
});

test.each([
  ['partner', 'GB', ['valentines_day', 'christmas', 'new_year']],
  ['mother', 'TH', ['mothers_day', 'christmas', 'new_year', 'songkran']],
  ['friend', 'US', ['christmas', 'new_year']],
])('a %s in %s is offered %j', (relation, region, occasions) => {
  expect(listOccasions(relation, { region, language: 'en' })).toEqual(occasions);
});

test('an anniversary with a year counts the days together', () => {
  expect(countDaysTogether(buildDate({ kind: 'anniversary', year: 2026 }), '2027-01-18')).toBe(366);
});
