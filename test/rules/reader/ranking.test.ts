import { rankLikings, rankWarnings } from '../../../src/domain/reader/blocking';
import { createLiking, createWarning, NAME } from './notes';

const summarizeRanking = (rows) => rows.map(({ note, isRuledOut }) => [note.title, isRuledOut]);

describe('rankLikings', () => {
  const titles = [
    'tulips',
    'grilled fish',
    'durian',
    'som tam',
    'sticky toffee pudding',
    'iced cocoa',
  ];
  const likings = titles.map((title, index) =>
    createLiking(title, '', { category: index > 0 ? 'food' : 'small' }),
  );
  const checkUp = createWarning(
    'check-up',
    'sugar is high, doctor says go easy on anything sweet',
    { category: 'food' },
  );

  test('puts the ruled-out likings first, then the related ones', () => {
    expect(summarizeRanking(rankLikings(checkUp, [...likings, checkUp], NAME))).toEqual([
      ['durian', true],
      ['sticky toffee pudding', true],
      ['iced cocoa', true],
      ['grilled fish', false],
      ['som tam', false],
      ['tulips', false],
    ]);
  });

  test('keeps its order when chips are tapped', () => {
    const getOrder = (warning) => rankLikings(warning, likings, NAME).map(({ note }) => note.id);
    const rulings = { [likings[0].id]: true, [likings[2].id]: false };
    expect(getOrder({ ...checkUp, rulings })).toEqual(getOrder(checkUp));
  });

  test('leaves out notes that cannot give an idea', () => {
    const notes = [createLiking('cake', '', { category: 'sizes' }), createWarning('fudge')];
    expect(rankLikings(checkUp, notes, NAME)).toEqual([]);
  });
});

test('rankWarnings lists no food allergy for a liking that is not food', () => {
  const notes = [createWarning('allergic to prawns', '', { category: 'food' })];
  expect(rankWarnings(createLiking('jazz'), notes, NAME)).toEqual([]);
});

test('rankWarnings lists suggested blockers, then other health notes', () => {
  const durian = createLiking('durian');
  const notes = [
    createWarning('allergic to prawns'),
    createWarning('hates lilies'),
    createWarning('diabetes', '', { rulings: { [durian.id]: false } }),
    createWarning('no durian'),
    durian,
  ];
  expect(summarizeRanking(rankWarnings(durian, notes, NAME))).toEqual([
    ['diabetes', false],
    ['no durian', true],
    ['allergic to prawns', false],
  ]);
});
