import { SUBJECT_KINDS, TOPIC_KINDS } from '../../../src/domain/reader/kinds';
import { fillTemplate } from '../../../src/i18n/fill';
import { getIdeaWording } from '../../../src/i18n/ideas/wording';
import {
  convertRow,
  createLiking,
  createWarning,
  getSentences,
  getTexts,
  readFixture,
} from './notes';

test.each([
  ['tea', 'jasmine, in the big green mug', 'Have a cup of tea waiting when Nim gets in'],
  ['Scrabble', '', 'Set an evening aside for Scrabble with Nim'],
  ['Coffee order', 'two sugars', 'Bring Nim a coffee, just as you noted it: “two sugars”'],
  ['Coffee order', 'iced americano', 'Bring Nim an iced americano without being asked'],
  ['When stressed', 'a bath', 'Nim loves a bath. Run one this week and put out a warm towel'],
  [
    'When stressed',
    'to be left alone',
    'Next time Nim has a hard day, remember what helps: “to be left alone”',
  ],
  ['Favourite flower', 'rose', 'Bring Nim a rose, for no reason at all'],
  ['Favourite flower', 'Roses', 'Bring Nim roses, for no reason at all'],
  ['Favourite dish', 'buffet', 'Take Nim out for a buffet this week'],
  ['forehead kisses', '', 'Offer Nim forehead kisses this week, without being asked'],
  [
    'being picked up from the airport',
    '',
    'Nim loves this, so look for a chance to offer it: “being picked up from the airport”',
  ],
  ['Dream trip', 'japan', 'Find one lovely picture of Japan and send it to Nim'],
  ['Phoebe Bridgers', '', 'Ask Nim about “Phoebe Bridgers” this week, to show that you remembered'],
])('"%s: %s" gives "%s"', (title, value, expected) => {
  expect(getTexts(createLiking(title, value))[0]).toBe(expected);
});

test.each([
  ['ดูทีวี', '', 'สัปดาห์นี้หาเวลาชวนแม่ดูทีวี'],
  ['กินข้าวกับลูก', '', 'สัปดาห์นี้หาเวลาชวนแม่กินข้าวกับลูก'],
  ['โยคะ', '', 'สัปดาห์นี้หาเวลาชวนแม่เล่นโยคะ'],
  ['บุฟเฟ่ต์', '', 'สัปดาห์นี้พาแม่ไปกินบุฟเฟ่ต์'],
  ['กาแฟที่สั่งประจำ', '25%', 'ซื้อกาแฟไปให้แม่ สั่งตามที่จดไว้ว่า “25%”'],
  ['latte', '', 'ซื้อ latte ไปฝากแม่ ไม่ต้องรอให้ขอ'],
  ['knitting', '', 'ช่วยให้แม่มีเวลาสักชั่วโมงสำหรับ “knitting”'],
])('in Thai, "%s: %s" gives "%s"', (title, value, expected) => {
  expect(
    getTexts(createLiking(title, value), { language: 'th', name: 'แม่', relation: 'mother' })[0],
  ).toBe(expected);
});

test('Thai has a space after a percentage', () => {
  expect(fillTemplate('หวาน%{level}ให้แม่', { level: '25%' })).toBe('หวาน 25% ให้แม่');
});

test.each(['mother', 'sister', 'friend', 'other'])(
  'a %s gets no action that needs a shared home',
  (relation) => {
    expect(getTexts(createLiking('tea'), { relation })).toEqual([
      'Make Nim a cup of tea and sit down together',
      'Take Nim out for a cup of tea this week',
    ]);
  },
);

test('alcohol is not offered as an answer to stress', () => {
  expect(getTexts(createLiking('When stressed', 'wine'))).toEqual([
    'You noted “wine”. Offer your company first: ask how Nim’s week is going',
  ]);
});

test('a pet that died brings no pictures', () => {
  expect(getTexts(createLiking('beagles', 'hers died last spring'))).toEqual([
    'If the moment feels right, let Nim talk about “beagles”, and just listen',
  ]);
});

test('an action whose own words break a warning is left out', () => {
  const sentences = getSentences(createLiking('otters'), {
    notes: [createWarning('hates videos')],
  });
  expect(sentences.map(({ action }) => action)).toEqual([0, 2]);
});

test('the note is quoted when every action breaks a warning', () => {
  const notes = [createWarning('no coffee')];
  expect(getTexts(createLiking('Coffee order', 'black'), { notes })).toEqual([
    'Do something small for Nim with this in mind: “black”',
  ]);
});

test('slots and patterns in the user’s text stay text', () => {
  const note = createLiking('x', '', { subject: '{name} $& (' });
  expect(getTexts(note, { name: '{subject}' })[0]).toBe(
    'Ask {subject} about “{name} $& (” this week, to show that you remembered',
  );
});

test('an action has the same index and audience in both languages', () => {
  const getShape = (language) =>
    Object.keys(TOPIC_KINDS).map((topic) =>
      getIdeaWording(language).actions[topic].map((action) => typeof action),
    );
  expect(getShape('th')).toEqual(getShape('en'));
});

describe.each(['en', 'th'])('in %s', (language) => {
  const actionLists = Object.values(getIdeaWording(language).actions);

  test('every action names the person and has one subject slot', () => {
    const templates = actionLists.flat().map((action) => action.partnerOnly ?? action);
    expect(
      templates.filter((text) => !text.includes('{name}') || text.split('{subject}').length !== 2),
    ).toEqual([]);
  });

  test('every topic has an action for any relation', () => {
    expect(actionLists.filter((actions) => actions.every((action) => action.partnerOnly))).toEqual(
      [],
    );
  });

  test.each(SUBJECT_KINDS)('the corrected kind %s selects its own actions', (subjectKind) => {
    expect(getSentences(createLiking('Zorbo', '', { subjectKind }), { language })[0].kind).toBe(
      subjectKind,
    );
  });

  test('subjectIndex locates the subject in every sentence', () => {
    const sentences = readFixture('notebooks.jsonl').flatMap((row) =>
      getSentences(convertRow(row), { language, name: row.name }),
    );
    const misplaced = sentences.filter(
      ({ text, subject, subjectIndex }) => !subject || !text.startsWith(subject, subjectIndex),
    );
    expect(misplaced).toEqual([]);
  });
});
