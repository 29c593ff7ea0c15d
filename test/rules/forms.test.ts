import { findLeastUsedColor } from '../../src/domain/colors';
import { parseDateForm } from '../../src/domain/forms/dateForm';
import { parseGiftText } from '../../src/domain/forms/giftForm';
import { parseNotebookForm } from '../../src/domain/forms/notebookForm';
import { noteDraft, parseNoteForm } from '../../src/domain/forms/noteForm';
import { parseDaysBefore, parseStepForm } from '../../src/domain/forms/stepForm';
import { parseYear } from '../../src/domain/forms/year';
import { buildDate, buildNotebook } from '../support/records';

const dateForm = (typed) =>
  parseDateForm({ ...buildDate(), day: '17', year: '', ...typed }, '2027-01-07');
const noteForm = (typed) =>
  parseNoteForm(noteDraft({ category: 'food', title: 'Tea', ...typed }), null);
const outcome = ({ value, error }) => error?.code ?? value;
const field = (name, { values, errors }) => outcome({ value: values?.[name], error: errors[name] });

describe.each([
  ['name', 40, 'nameMissing', (name) => getField('name', parseNotebookForm({ name }, []))],
  ['note title', 60, 'titleMissing', (title) => getField('title', noteForm({ title }))],
  ['note details', 500, '', (value) => getField('value', noteForm({ value }))],
  ['date title', 80, 'titleMissing', (title) => getField('title', dateForm({ title }))],
  ['gift', 120, 'giftMissing', (text) => outcome(parseGiftText(text))],
  ['step', 120, 'stepMissing', (text) => getField('text', parseStepForm({ text, daysBefore: '' }))],
])('the %s', (name, limit, whenBlank, read) => {
  test('treats spaces as empty', () => {
    expect(read(' \u00A0\t\r\n')).toBe(whenBlank);
  });

  test('takes pasted line breaks', () => {
    expect(read(' one\r\ntwo\n')).toBe(name === 'note details' ? 'one\ntwo' : 'one two');
  });

  test.each(['x', '👩‍❤️‍👨', 'นี่'])(`holds ${limit} of %s and no more`, (character) => {
    expect(read(` ${character.repeat(limit)} `)).toBe(character.repeat(limit));
    expect(read(character.repeat(limit + 1))).toBe('tooLong');
  });

  test.each(['van Dam', 'J0e', 'นิ่ม ❤️', '%{name} $& {{x}}'])('keeps %s as typed', (text) => {
    expect(read(text)).toBe(text);
  });
});

test.each([' nim ', 'NIM', 'Ｎｉｍ', 'น\u0E49\u0E4D\u0E32'])('the name "%s" is taken', (name) => {
  const others = [buildNotebook(), buildNotebook({ name: 'น้ำ' })];
  expect(getField('name', parseNotebookForm({ name }, others))).toBe('nameTaken');
});

test.each([
  ...['2018', ' 2561 ', '๒๕๖๑', 'พ.ศ. 2561', '2561 BE', 'ค.ศ.๒๐๑๘', 'ปี 2561'].map((text) => [
    text,
    2018,
  ]),
  ...['61', '๖๑', '’96', 'พ.ศ. 61'].map((text) => [text, 'yearAmbiguous']),
  ...['2300', '1899', '20180', 'พ.ศ. 2018', 'soon', '2e3', '-2018'].map((text) => [
    text,
    'yearInvalid',
  ]),
  [' ', null],
])('the year "%s" gives %s', (typed, expected) => {
  expect(outcome(parseYear(typed))).toBe(expected);
});

test.each([
  [{ day: ' ๐๙ ' }, 9],
  [{ day: '29', month: 2 }, 29],
  [{ day: '30', month: 2 }, 'dayNotInMonth'],
  [{ day: '31', month: 4 }, 'dayNotInMonth'],
  [{ day: '29', month: 2, year: '2566' }, 'notLeapYear'],
  ...['', '0', '32', '1.5', 'x'].map((day) => [{ day }, 'dayInvalid']),
])('the day in %j gives %s', (typed, expected) => {
  expect(getField('day', dateForm(typed))).toBe(expected);
});

test.each([
  [{ day: '7' }, 2027],
  [{ day: '6' }, 2028],
  [{ day: '29', month: 2 }, 2028],
])('a one-off %j with no year takes %i', (typed, year) => {
  expect(getField('year', dateForm({ ...typed, repeatsYearly: false }))).toBe(year);
});

test.each([
  ['', null],
  ['0', 0],
  [' ๑๔ ', 14],
  ...['366', '-1', '1.5', 'a week'].map((text) => [text, 'daysBeforeRange']),
])('"%s" days before gives %s', (typed, expected) => {
  expect(outcome(parseDaysBefore(typed))).toBe(expected);
});

test('a question is not answered by its title alone, unless he marks it to ask again', () => {
  const draft = noteDraft({ category: 'sizes', title: 'Ring', questionKey: 'ring_size' });
  expect(getField('value', parseNoteForm(draft, 'Ring'))).toBe('answerMissing');
  expect(getField('value', parseNoteForm({ ...draft, certainty: 'ask_again' }, 'Ring'))).toBe('');
});

test('a new notebook starts with the least-used colour', () => {
  expect(findLeastUsedColor([{ color: '#BE123C' }, { color: '#9a3412' }])).toBe('#4338CA');
});
