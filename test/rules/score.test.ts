import { QUESTION_KEYS } from '../../src/domain/questions';
import {
  computeConfirmedScore,
  computeScore,
  findNextUnanswered,
  listAnswers,
} from '../../src/domain/score';
import { buildDate, buildNote } from '../support/records';

const buildAnswer = (questionKey, certainty) => buildNote({ questionKey, certainty });
const bothDates = [buildDate(), buildDate({ kind: 'first_meeting' })];

test.each([
  ['nothing', [], [], 0],
  ['one certain', [buildAnswer('ring_size', 'certain')], [], 6],
  ['one observed', [buildAnswer('ring_size', 'observed')], [], 3],
  ['one to ask again', [buildAnswer('ring_size', 'ask_again')], [], 0],
  [
    'two notes for one question',
    [buildAnswer('ring_size', 'observed'), buildAnswer('ring_size', 'certain')],
    [],
    6,
  ],
  ['both dates', [], bothDates, 13],
  ['an anniversary', [], [buildDate({ kind: 'anniversary' })], 0],
  ['a note in place of a birthday', [buildAnswer('birthday', 'certain')], [], 0],
  ['everything', QUESTION_KEYS.map((key) => buildAnswer(key, 'certain')), bothDates, 100],
])('the score for %s', (_name, notes, dates, score) => {
  expect(computeScore(listAnswers(notes, dates))).toBe(score);
});

test('confirming lifts observed answers only', () => {
  const notes = [
    buildAnswer('allergies', 'observed'),
    buildAnswer('shoe_size', 'observed'),
    buildAnswer('ring_size', 'ask_again'),
  ];
  expect(computeConfirmedScore(listAnswers(notes, []))).toBe(13);
});

test('the next question goes round to the top and skips answered ones', () => {
  expect(
    findNextUnanswered(
      listAnswers([buildAnswer('allergies', 'certain')], bothDates),
      'biggest_fear',
    ),
  ).toBe('favourite_food');
});
