import { rankColorsByUse } from '../../src/domain/colors';
import { parseDateForm } from '../../src/domain/forms/dateForm';
import { parseGiftForm } from '../../src/domain/forms/giftForm';
import { parseNotebookForm } from '../../src/domain/forms/notebookForm';
import { createNoteDraft, parseNoteForm } from '../../src/domain/forms/noteForm';
import { parseDaysBefore, parseStepForm } from '../../src/domain/forms/stepForm';
import { parseYear } from '../../src/domain/forms/year';
import { buildDateValues } from '../support/phone';
import { buildNotebook } from '../support/records';

const parseDate = (typed) =>
  parseDateForm(
    { ...buildDateValues({ kind: 'other' }), day: '17', year: '', ...typed },
    '2027-01-07',
    [],
  );
const parseNote = (typed, isTitleOffered = false) =>
  parseNoteForm(
    createNoteDraft(
      { id: 'new', notebookId: 'nim', category: 'food', title: 'Tea', ...typed },
      'Nim',
    ),
    'Nim',
    isTitleOffered,
  );
const getOutcome = ({ value, error }) => error?.code ?? value;
const readField = (name, { values, errors }) =>
  getOutcome({ value: values?.[name], error: errors[name] });

describe.each([
  ['name', 40, 'nameMissing', (name) => readField('name', parseNotebookForm({ name }, []))],
  ['note title', 60, 'titleMissing', (title) => readField('title', parseNote({ title }))],
  ['note details', 500, '', (value) => readField('value', parseNote({ value }))],
  ['date title', 80, 'titleMissing', (title) => readField('title', parseDate({ title }))],
  ['gift', 120, 'giftMissing', (text) => readField('text', parseGiftForm({ text, details: '' }))],
  [
    'gift details',
    500,
    '',
    (details) => readField('details', parseGiftForm({ text: 'Scarf', details })),
  ],
  [
    'step',
    120,
    'stepMissing',
    (text) => readField('text', parseStepForm({ text, daysBefore: '' })),
  ],
])('the %s', (name, limit, whenBlank, read) => {
  test('treats spaces as empty', () => {
    expect(read(' \u00A0\t\r\n')).toBe(whenBlank);
  });

  test('takes pasted line breaks', () => {
    expect(read(' one\r\ntwo\n')).toBe(name.endsWith('details') ? 'one\ntwo' : 'one two');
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
  expect(readField('name', parseNotebookForm({ name }, others))).toBe('nameTaken');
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
  expect(getOutcome(parseYear(typed))).toBe(expected);
});

test.each([
  [{ day: ' ๐๙ ' }, 9],
  [{ day: '29', month: 2 }, 29],
  [{ day: '30', month: 2 }, 'dayNotInMonth'],
  [{ day: '31', month: 4 }, 'dayNotInMonth'],
  [{ day: '29', month: 2, year: '2566' }, 'notLeapYear'],
  ...['', '0', '32', '1.5', 'x'].map((day) => [{ day }, 'dayInvalid']),
])('the day in %j gives %s', (typed, expected) => {
  expect(readField('day', parseDate(typed))).toBe(expected);
});

test.each([
  [{ day: '7' }, 2027],
  [{ day: '6' }, 2028],
  [{ day: '29', month: 2 }, 2028],
])('a one-off %j with no year takes %i', (typed, year) => {
  expect(readField('year', parseDate({ ...typed, repeatsYearly: false }))).toBe(year);
});

test.each([
  ['', null],
  ['0', 0],
  [' ๑๔ ', 14],
  ...['366', '-1', '1.5', 'a week'].map((text) => [text, 'daysBeforeRange']),
])('"%s" days before gives %s', (typed, expected) => {
  expect(getOutcome(parseDaysBefore(typed))).toBe(expected);
});

test('a question is not answered by its title alone, unless it is marked to ask again', () => {
  const draft = { category: 'sizes', title: 'Ring', questionKey: 'ring_size' };
  expect(readField('value', parseNote(draft, true))).toBe('answerMissing');
  expect(readField('value', parseNote({ ...draft, certainty: 'ask_again' }, true))).toBe('');
});

test.each([
  ['birthday', '2593', 'birthYearInFuture'],
  ['birthday', '2028', 'birthYearInFuture'],
  ['birthday', '2027', 2027],
  ['anniversary', '2028', 2028],
  ['anniversary', '2593', 'yearTooFar'],
  ['other', '2050', 2050],
])('a %s with the year %s gives %s', (kind, year, expected) => {
  expect(readField('year', parseDate({ kind, year }))).toBe(expected);
});

test('a new notebook starts with the least-used colour', () => {
  expect(rankColorsByUse([{ color: '#9C2F4F' }, { color: '#8f4520' }])[0]).toBe('#4A4591');
});
