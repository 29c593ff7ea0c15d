import * as fc from 'fast-check';
import { CATEGORIES, QUESTION_KEYS } from '../../src/domain/questions';
import { ADVANCE_DAYS, CERTAINTIES, DATE_KINDS, RELATIONS } from '../../src/domain/records';
import { buildData, buildDate, buildGift, buildNote, buildNotebook, buildStep } from './records';

const MONTH_LENGTHS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const generateInteger = (min, max) => fc.noBias(fc.integer({ min, max }));

// Leap days, the turn of the year and clock changes come up far more often than by chance.
const monthAndDay = fc.oneof(
  fc
    .tuple(generateInteger(1, 12), generateInteger(1, 31))
    .filter(([month, day]) => day <= MONTH_LENGTHS[month - 1]),
  fc.constantFrom([2, 29], [2, 28], [3, 1], [3, 3], [3, 14], [3, 30], [1, 1], [12, 31], [9, 26]),
);

export const dateValues = fc
  .record({
    monthAndDay,
    kind: fc.constantFrom(...DATE_KINDS),
    year: fc.constantFrom(null, 1990, 2027, 2028, 2029),
    repeatsYearly: fc.constantFrom(true, true, false),
    advanceDays: fc.constantFrom(...ADVANCE_DAYS),
    remindDayBefore: fc.boolean(),
    remindOnDay: fc.boolean(),
    remindTime: fc.constantFrom('00:00', '02:30', '09:00', '23:59'),
  })
  .map(({ monthAndDay: [month, day], year, ...rest }) => ({
    ...rest,
    title: 'A day',
    month,
    day,
    year: rest.repeatsYearly ? year : (year ?? 2027),
  }));

export const anyText = fc.oneof(
  fc.constantFrom('sunflowers', 'แพ้กุ้ง', 'ต้มยำกุ้ง', '%{name} $& "quoted" \\', 'two\nlines'),
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 12 }),
);

export const noteValues = fc.record({
  category: fc.constantFrom(...CATEGORIES),
  title: anyText,
  value: anyText,
  certainty: fc.constantFrom(...CERTAINTIES),
  questionKey: fc.constantFrom(null, ...QUESTION_KEYS),
  meaning: fc.constantFrom(null, 'like', 'avoid', 'fact'),
  givesIdeas: fc.boolean(),
});

const generateList = (item) => fc.array(item, { minLength: 2, maxLength: 6 });
const ticks = generateList(
  fc.record({ text: anyText, day: fc.constantFrom(null, '2026-01-17', '2027-01-17') }),
);

/** A whole store in which every record has its parent. */
export const wholeData = fc
  .record({
    relations: generateList(fc.constantFrom(...RELATIONS)),
    notes: generateList(noteValues),
    dates: generateList(dateValues),
    gifts: ticks,
    steps: ticks,
    settings: fc.record({
      discreet: fc.boolean(),
      weeklyNudge: fc.boolean(),
      language: fc.constantFrom('device', 'th'),
    }),
  })
  .map(({ relations, notes, dates, gifts, steps, settings }) => {
    const buildNotebookChildIds = (kind, index) => ({
      id: `${kind}${index}`,
      notebookId: `p${index % 2}`,
    });
    const buildDateChildIds = (kind, index) => ({ id: `${kind}${index}`, dateId: `d${index % 2}` });
    return buildData({
      settings,
      notebooks: relations.map((relation, i) =>
        buildNotebook({ id: `p${i}`, name: `Person ${i}`, relation, sortIndex: i }),
      ),
      notes: notes.map((note, i) => buildNote({ ...note, ...buildNotebookChildIds('n', i) })),
      dates: dates.map((date, i) => buildDate({ ...date, ...buildNotebookChildIds('d', i) })),
      gifts: gifts.map((gift, i) =>
        buildGift({
          text: gift.text,
          boughtFor: gift.day,
          ...buildNotebookChildIds('g', i),
          ...buildDateChildIds('g', i),
        }),
      ),
      steps: steps.map((step, i) =>
        buildStep({ text: step.text, doneFor: step.day, ...buildDateChildIds('s', i) }),
      ),
    });
  });
