import { shiftDay } from '../../../src/domain/day';
import { anotherIdea, settleWeek, type WeekInput } from '../../../src/domain/ideas/week';
import { LANGUAGES, weeklyIdeaSchema, type WeeklyIdea } from '../../../src/domain/records';
import { ideaWording } from '../../../src/i18n/ideas/wording';
import { createSeededRandom } from '../../fakes/seededRandom';
import { buildNotebook } from '../../support/records';
import { written } from './notes';

const MONDAY = '2027-01-04';
const weekAfter = (weeks: number) => shiftDay(MONDAY, weeks * 7);

const sunflowers = written('small | sunflowers');
const ramen = written('food | ramen');
const karaoke = written('habits | loves karaoke');
const TWELVE = [sunflowers, ramen, karaoke].concat(
  ['mango', 'latte', 'brownies', 'sushi', 'pizza'].map((title) => written(`food | ${title}`)),
  ['tulips', 'candles', 'otters', 'jigsaws'].map((title) => written(`small | ${title}`)),
);

function week(fields: Partial<WeekInput> = {}): WeekInput {
  const weekStart = fields.weekStart ?? MONDAY;
  const [notebook, wording] = [buildNotebook(), ideaWording('en')];
  return {
    notebook,
    wording,
    weekStart,
    notes: [sunflowers],
    ideas: [],
    random: () => 0,
    newId: () => weekStart,
    ...fields,
  };
}

/** The idea shown after each step, where a step is the next week or a press of "Another idea". */
function shown(step: 'week' | 'press', count: number, fields: Partial<WeekInput>): WeeklyIdea[] {
  let ideas: readonly WeeklyIdea[] = [];
  return Array.from({ length: count }, (_, index) => {
    const input = week({ ...fields, ideas, weekStart: weekAfter(step === 'week' ? index : 0) });
    ideas = step === 'week' ? settleWeek(input) : anotherIdea(input);
    expect(ideas.length).toBeLessThanOrEqual(13);
    return ideas.at(-1)!;
  });
}

const repeatsWithin = (gap: number, values: string[]) =>
  values.filter((value, at) => values.slice(Math.max(0, at - gap), at).includes(value));

const sources = (ideas: readonly WeeklyIdea[]) => ideas.map((idea) => idea.sourceNoteId);
const texts = (ideas: readonly WeeklyIdea[]) => ideas.map((idea) => idea.text);

const ideas = settleWeek(week());
const idea = ideas[0]!;

describe('this week’s idea', () => {
  test('comes at once from the first usable note, as a valid record', () => {
    expect(settleWeek(week({ notes: [written('fears | moths')] }))).toEqual([]);
    expect(texts(ideas)).toEqual(['Pick up sunflowers for Nim on your way home']);
    expect(weeklyIdeaSchema.parse(idea)).toEqual(idea);
  });

  test('stays put when other notes arrive', () => {
    expect(settleWeek(week({ ideas, notes: TWELVE, random: createSeededRandom(1) }))).toBe(ideas);
  });

  test.each([
    [
      'an edit',
      { notes: [{ ...sunflowers, title: 'tulips' }] },
      'Pick up tulips for Nim on your way home',
    ],
    [
      'a rename',
      { notebook: buildNotebook({ name: 'Fon' }) },
      'Pick up sunflowers for Fon on your way home',
    ],
    ['a change of language', { wording: ideaWording('th') }, 'ขากลับแวะซื้อ sunflowers ไปฝาก Nim'],
  ])('is reworded after %s, and stays done', (_, change, text) => {
    const done = { ...idea, done: true };
    expect(settleWeek(week({ ideas: [done], ...change }))).toEqual([{ ...done, text }]);
  });

  test('stops being romantic when the relation changes', () => {
    const romantic = settleWeek(week({ random: () => 0.99 }));
    expect(texts(romantic)).toEqual([
      'Give Nim sunflowers with one line about why you fell in love',
    ]);
    expect(
      settleWeek(week({ ideas: romantic, notebook: buildNotebook({ relation: 'friend' }) })),
    ).toEqual(ideas);
  });

  test.each([
    ['deleted', []],
    ['switched off', [{ ...sunflowers, ideaUse: 'never' as const }]],
    ['blocked', [sunflowers, written('small | hay fever')]],
  ])('goes when its note is %s, without reopening a closed week', (_, notes) => {
    expect(settleWeek(week({ ideas, notes }))).toEqual([]);
    expect(sources(settleWeek(week({ ideas, notes: [...notes, ramen] })))).toEqual([ramen.id]);
    for (const closed of [
      { ...idea, done: true },
      { ...idea, dismissed: true },
    ]) {
      const after = settleWeek(week({ ideas: [closed], notes: [...notes, ramen] }));
      expect(after).toEqual([{ ...closed, text: 'Something small for Nim' }]);
      expect(settleWeek(week({ ideas: after, notes }))).toBe(after);
      expect(settleWeek(week({ ideas: after }))).toEqual([closed]);
    }
  });
});

describe('history', () => {
  test('forgets a deleted note', () => {
    expect(sources(settleWeek(week({ ideas, notes: [ramen], weekStart: weekAfter(1) })))).toEqual([
      ramen.id,
    ]);
  });

  test('keeps the closed one of two ideas for the same week', () => {
    const done = { ...idea, id: 'restored', done: true };
    expect(settleWeek(week({ ideas: [idea, done] }))).toEqual([done]);
  });

  test('survives a clock that moves back and forth', () => {
    const notes = [sunflowers, ramen];
    const earlier = settleWeek(week({ ideas, notes, weekStart: weekAfter(-1) }));
    expect(sources(earlier)).toEqual([ramen.id, sunflowers.id]);
    expect(settleWeek(week({ ideas: earlier, notes }))).toBe(earlier);
  });
});

describe('picking', () => {
  test.each(LANGUAGES)(
    'a year in %s repeats no note within 4 weeks and no sentence within 12',
    (language) => {
      for (const seed of [1, 2, 3, 4, 5]) {
        const notebook = buildNotebook({ relation: 'friend' });
        const year = shown('week', 52, {
          notebook,
          notes: TWELVE,
          wording: ideaWording(language),
          random: createSeededRandom(seed),
        });
        expect(repeatsWithin(4, sources(year))).toEqual([]);
        expect(repeatsWithin(12, texts(year))).toEqual([]);
        expect(
          repeatsWithin(
            1,
            year.map(({ kind }) => kind),
          ),
        ).toEqual([]);
      }
    },
  );

  test('favours a certain note two to one', () => {
    const notes = [sunflowers, { ...ramen, certainty: 'certain' as const }];
    const random = createSeededRandom(1);
    const picks = Array.from({ length: 300 }, () =>
      sources(settleWeek(week({ notes, random }))),
    ).flat();
    expect(picks.filter((id) => id === ramen.id).length / picks.length).toBeCloseTo(2 / 3, 1);
  });

  test('turns to an ask-again note only once the others are recent, then to the oldest', () => {
    const notes = [{ ...ramen, certainty: 'ask_again' as const }, sunflowers, karaoke];
    expect(sources(shown('week', 4, { notes }))).toEqual([
      sunflowers.id,
      karaoke.id,
      ramen.id,
      sunflowers.id,
    ]);
  });

  test.each(['week', 'press'] as const)('one note gives a new sentence every %s', (step) => {
    expect(repeatsWithin(5, texts(shown(step, 20, { random: createSeededRandom(1) })))).toEqual([]);
  });

  test('"Another idea" goes round every note before one returns', () => {
    expect(
      repeatsWithin(
        11,
        sources(shown('press', 30, { notes: TWELVE, random: createSeededRandom(1) })),
      ),
    ).toEqual([]);
  });

  test('"Another idea" reopens the week', () => {
    const closed = [{ ...idea, done: true, dismissed: true }];
    expect(anotherIdea(week({ ideas: closed }))).toMatchObject([
      { id: idea.id, done: false, dismissed: false },
    ]);
  });
});
