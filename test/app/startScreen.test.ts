import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  getField,
  hasText,
  openApp,
  queryControls,
  tapControl,
  tapControls,
  typeText,
} from '../support/app';
import { THAI } from '../support/phone';
import {
  buildData,
  buildDate,
  buildGift,
  buildNote,
  buildNotebook,
  buildStep,
} from '../support/records';

const MUM = buildNotebook({ id: 'mum', name: 'Mum', relation: 'mother', sortIndex: 1 });

test('the first person’s card leads to her birthday', async () => {
  await openApp({ data: buildData() });
  await tapControl('Add Nim’s birthday');
  expect(getField('Title')).toHaveDisplayValue('Nim’s birthday');
});

test('a card does not repeat a name that is also the relation', async () => {
  await openApp({ locale: THAI, data: buildData({ notebooks: [{ ...MUM, name: 'แม่' }] }) });
  expect(screen.getAllByText(/^แม่/)).toHaveLength(1);
});

test('tomorrow turns to today at midnight, without a touch', async () => {
  const lists = {
    dates: [buildDate()],
    gifts: [buildGift()],
    steps: [buildStep({ done: true }), buildStep()],
  };
  await openApp({ now: '2027-01-16 23:59', data: buildData(lists) });
  expect(['Nim’s birthday tomorrow', '1 gift idea to buy · plan 1/2'].map(hasText)).toEqual([
    true,
    true,
  ]);
  await advanceTime(120_000);
  expect(hasText('Nim’s birthday today')).toBe(true);
});

test.each([
  ['2027-01-18', ['Nim’s birthday was yesterday']],
  ['2027-01-20', ['Nim’s birthday was 3 days ago']],
  ['2027-01-21', []],
])('on %s, a birthday on 17 January shows as %j', async (day, expected) => {
  await openApp({ now: `${day} 08:00`, data: buildData({ dates: [buildDate()] }) });
  expect(screen.queryAllByText(/ was /).map(({ props }) => props.children)).toEqual(expected);
});

test('a dismissed "was yesterday" stays dismissed', async () => {
  const phone = await openApp({
    now: '2027-01-18 08:00',
    data: buildData({ dates: [buildDate()] }),
  });
  await tapControl('Dismiss');
  await phone.restartApp();
  expect(hasText(/ was /)).toBe(false);
});

test('an occasion that two people share is one card, which asks whose to open', async () => {
  const dates = ['nim', 'mum'].map((id) =>
    buildDate({ id, notebookId: id, title: 'Christmas', kind: 'other', month: 12, day: 25 }),
  );
  await openApp({
    now: '2027-12-20 10:00',
    data: buildData({ notebooks: [buildNotebook(), MUM], dates }),
  });
  expect(screen.getAllByText(/in 5 days/)).toHaveLength(1);
  await tapControls('Nim, Mum', /^Mum$/);
  expect(queryControls(/^Mum$/, 'heading')).toHaveLength(1);
});

test('one tap on the backup card saves a backup and removes the card', async () => {
  const phone = await openApp({
    data: buildData({ notes: Array.from({ length: 15 }, () => buildNote()) }),
  });
  await tapControl('Save a backup');
  expect([
    JSON.parse(phone.files.cached.text).notes.length,
    hasText('Keep a copy of your notes'),
  ]).toEqual([15, false]);
});

describe('search', () => {
  const LISTS = {
    notebooks: [buildNotebook(), MUM],
    notes: [
      buildNote({ title: 'moon cakes' }),
      buildNote({ notebookId: 'mum', title: 'walks', value: 'under a full moon' }),
    ],
    gifts: [buildGift({ text: 'Moon earrings' })],
    dates: [buildDate({ title: 'Honeymoon', month: 6 })],
  };

  test.each([
    ['moon cakes', 'Edit note'],
    ['Moon earrings', 'Edit gift idea'],
    ['Honeymoon', 'Next reminder'],
  ])('finds "%s" and opens it', async (title, expectedText) => {
    await openApp({ data: buildData(LISTS) });
    await tapControl('Search');
    await typeText('Search', ' MOON');
    await tapControl(title);
    expect(hasText(expectedText)).toBe(true);
  });

  test('from a notebook covers that person, and offers the others when nothing is found', async () => {
    await openApp({ data: buildData(LISTS) });
    await tapControls(/^Nim$/, 'Search');
    await typeText('Search', 'full moon');
    expect(hasText('Nothing found for “full moon”')).toBe(true);
    await tapControl('Look in every notebook');
    expect(['Mum', 'walks', 'Dec 2026'].map(hasText)).toEqual([true, true, true]);
  });
});
