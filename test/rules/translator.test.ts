import { fitsIn, TEXT_LIMITS } from '../../src/domain/text';
import { en } from '../../src/i18n/en';
import { formatDayWithOptionalYear, suggestedDateTitle } from '../../src/i18n/phrases';
import { th } from '../../src/i18n/th';
import { getTranslator } from '../../src/i18n/words';
import { BRITISH, THAI } from '../support/phone';

const translator = (locale, choices) =>
  getTranslator({ language: 'device', era: 'device', ...choices }, locale);
const AMERICAN = { ...BRITISH, region: 'US', uses24HourClock: false };

test.each([
  ['Britain', translator(BRITISH), '12 Jan 2027 00:05'],
  ['America', translator(AMERICAN), 'Jan 12, 2027 12:05 AM'],
  ['Thailand', translator(THAI), '12 ม.ค. พ.ศ. 2570 00:05'],
  ['Thailand, in English', translator(THAI, { language: 'en' }), '12 Jan 2570 BE 00:05'],
  ['Thailand, with Gregorian years', translator(THAI, { era: 'gregorian' }), '12 ม.ค. 2027 00:05'],
])('dates and times in %s', (_name, { format }, expected) => {
  const text = `${format.dayWithYear('2027-01-12', 'dayAndMonth')} ${format.time('00:05')}`;
  expect(text.replace(/\s/g, ' ')).toBe(expected);
});

test('the first supported device language wins, and English is the last resort', () => {
  expect(translator({ ...BRITISH, languages: ['de', 'th', 'en'] }).language).toBe('th');
  expect(translator({ ...BRITISH, languages: ['de'] }).language).toBe('en');
});

test.each(['%{count}', '{{count}}', '$&', '$1 _#$#_'])('"%s" stays text in a template', (title) => {
  expect(translator(BRITISH).t('countdown.titleDays', { title, count: 5 })).toBe(
    `${title} in 5 days`,
  );
});

test.each([
  ['นิ่ม', 'วันเกิดนิ่ม'],
  ['Nim', 'วันเกิด Nim'],
])('the Thai title for %s is %s', (name, title) => {
  expect(suggestedDateTitle(translator(THAI), 'birthday', name)).toBe(title);
});

test('the longest name fits the longest suggested title', () => {
  const title = suggestedDateTitle(
    translator(BRITISH),
    'first_meeting',
    'x'.repeat(TEXT_LIMITS.name),
  );
  expect(fitsIn(title, TEXT_LIMITS.dateTitle)).toBe(true);
});

test('every Thai text has the same slots as the English', () => {
  const slots = (texts) =>
    typeof texts === 'string' || 'one' in texts
      ? [...((texts.other ?? texts).match(/%\{\w+\}/g) ?? [])].sort()
      : Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, slots(text)]));
  expect(slots(th)).toEqual(slots(en));
});

test.each([
  ['2026-01-17', '17 Jan 2026'],
  ['2027-01-17', '17 Jan'],
  ['2028-01-17', '17 Jan 2028'],
])('in 2027, %s is formatted as "%s"', (day, expected) => {
  expect(formatDayWithOptionalYear(translator(BRITISH), day, '2027-01-07', 'dayAndMonth')).toBe(
    expected,
  );
});
