import { fitsLimit, TEXT_LIMITS } from '../../src/domain/text';
import { suggestDateTitle } from '../../src/i18n/dateTitles';
import { en } from '../../src/i18n/en';
import { createFormats } from '../../src/i18n/formats';
import { formatDayWithOptionalYear } from '../../src/i18n/phrases';
import { th } from '../../src/i18n/th';
import { getTranslator } from '../../src/i18n/translator';
import { BRITISH, THAI } from '../support/phone';
import { buildDate, buildNotebook } from '../support/records';

const createTranslator = (locale, choices) =>
  getTranslator({ language: 'device', era: 'device', ...choices }, locale);
const AMERICAN = { ...BRITISH, region: 'US', uses24HourClock: false };

test.each([
  ['Britain', createTranslator(BRITISH), '12 Jan 2027 00:05'],
  ['America', createTranslator(AMERICAN), 'Jan 12, 2027 12:05 AM'],
  ['Thailand', createTranslator(THAI), '12 ม.ค. 2570 00:05'],
  ['Thailand, in English', createTranslator(THAI, { language: 'en' }), '12 Jan 2570 BE 00:05'],
  [
    'Thailand, with Gregorian years',
    createTranslator(THAI, { era: 'gregorian' }),
    '12 ม.ค. 2027 00:05',
  ],
])('dates and times in %s', (_name, { format }, expected) => {
  const text = `${format.dayWithYear('2027-01-12', 'dayAndMonth')} ${format.time('00:05')}`;
  expect(text.replace(/\s/g, ' ')).toBe(expected);
});

test('English dates stay English where best-fit matching gives the phone’s Thai locale', () => {
  const { DateTimeFormat } = Intl;
  const spy = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((tag, options) => {
    const isUnlisted = tag.startsWith('en-TH') && options?.localeMatcher !== 'lookup';
    return new DateTimeFormat(isUnlisted ? 'th-TH' : tag, options);
  });
  const formats = createFormats({ language: 'en', region: 'TH', era: 'gregorian' });
  expect(formats.fullDay('2027-01-12')).toBe('12 Jan 2027');
  spy.mockRestore();
});

test.each([
  ['partner', 'When did you and Nim first meet?'],
  ['mother', 'Which day matters to both you and Nim?'],
  ['sister', 'Which day matters to both you and Nim?'],
])('the first-meeting question for a %s is "%s"', (relation, prompt) => {
  expect(
    createTranslator(BRITISH).getQuestion('first_meeting', buildNotebook({ relation })).prompt,
  ).toBe(prompt);
});

test('the first supported device language wins, and English is the last resort', () => {
  expect(createTranslator({ ...BRITISH, languages: ['de', 'th', 'en'] }).language).toBe('th');
  expect(createTranslator({ ...BRITISH, languages: ['de'] }).language).toBe('en');
});

test.each(['%{count}', '{{count}}', '$&', '$1 _#$#_'])('"%s" stays text in a template', (title) => {
  expect(createTranslator(BRITISH).t('countdown.titleDays', { title, count: 5 })).toBe(
    `${title} in 5 days`,
  );
});

test.each([
  ['นิ่ม', 'วันเกิดนิ่ม'],
  ['Nim', 'วันเกิด Nim'],
])('the Thai title for %s is %s', (name, title) => {
  expect(suggestDateTitle('th', buildDate(), buildNotebook({ name }))).toBe(title);
});

test('the longest name fits the longest suggested title', () => {
  const title = suggestDateTitle(
    'en',
    buildDate({ kind: 'anniversary' }),
    buildNotebook({ name: 'x'.repeat(TEXT_LIMITS.name) }),
  );
  expect(fitsLimit(title, TEXT_LIMITS.dateTitle)).toBe(true);
});

test('every Thai text has the same slots as the English', () => {
  const listSlots = (texts) =>
    typeof texts === 'string' || 'one' in texts
      ? [...((texts.other ?? texts).match(/%\{\w+\}/g) ?? [])].sort()
      : Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, listSlots(text)]));
  expect(listSlots(th)).toEqual(listSlots(en));
});

test.each([
  ['2026-01-17', '17 Jan 2026'],
  ['2027-01-17', '17 Jan'],
  ['2028-01-17', '17 Jan 2028'],
])('in 2027, %s is formatted as "%s"', (day, expected) => {
  expect(
    formatDayWithOptionalYear(createTranslator(BRITISH), day, '2027-01-07', 'dayAndMonth'),
  ).toBe(expected);
});
