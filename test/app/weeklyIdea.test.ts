import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  getField,
  hasText,
  openApp,
  tapControl,
  tapControls,
  typeText,
} from '../support/app';
import { buildData, buildIdea, buildNote } from '../support/records';

const TWO_NOTES = { notes: [buildNote(), buildNote({ category: 'food', title: 'ramen' })] };

async function openNotebook(lists, now) {
  const phone = await openApp({ now, data: buildData(lists) });
  await tapControl(/^Nim$/);
  return Object.assign(phone, { getIdea: () => phone.readStored('ideas').at(-1) });
}

test('the idea survives a restart, and changes when the week turns while the app is open', async () => {
  const phone = await openNotebook(TWO_NOTES, '2027-01-10 23:58');
  const first = phone.getIdea();
  await phone.restartApp();
  expect(hasText(first.text)).toBe(true);
  await advanceTime(180_000);
  expect(phone.getIdea().sourceNoteId).not.toBe(first.sourceNoteId);
  expect(hasText(phone.getIdea().text)).toBe(true);
});

test('Another idea replaces the sentence', async () => {
  const phone = await openNotebook(TWO_NOTES);
  const first = phone.getIdea();
  await tapControl('Another idea');
  expect([first.text, phone.getIdea().text].map(hasText)).toEqual([false, true]);
});

test('the card quotes its note, and opens it', async () => {
  await openNotebook({
    notes: [buildNote({ title: 'tea', value: 'jasmine, in the big green mug', meaning: 'like' })],
  });
  await tapControl('tea: jasmine, in the big green mug');
  expect(getField('Title')).toHaveDisplayValue('tea');
});

test('a skipped idea leaves the start screen', async () => {
  const phone = await openNotebook(TWO_NOTES);
  await tapControls('Idea options', 'Skip this week', 'Back');
  expect(hasText(phone.getIdea().text)).toBe(false);
});

test('Things you did lists a done idea under its month', async () => {
  const phone = await openNotebook({ ...TWO_NOTES, ideas: [buildIdea()] });
  await tapControls(/^Done$/, 'Things you did');
  const texts = screen.getAllByText(/Nim|202\d$/).map(({ props }) => props.children);
  expect(texts).toEqual([
    'January 2027',
    phone.getIdea().text,
    'December 2026',
    'Pick up tulips for Nim',
  ]);
});

test('the first Done offers the weekly nudge', async () => {
  const phone = await openNotebook(TWO_NOTES);
  await tapControls(/^Done$/, 'Nudge me');
  expect(phone.getPendingTitles()).toEqual(['A new week, a new idea']);
});

test('a later Done does not offer it again', async () => {
  await openNotebook(TWO_NOTES);
  await tapControls(/^Done$/, 'No thanks', 'Idea options', 'Not done yet', /^Done$/);
  expect([hasText(/Nicely done/), hasText('Nudge me')]).toEqual([true, false]);
});

test('an idea that can be wrapped is saved as a gift idea without a date', async () => {
  const phone = await openNotebook({ notes: [buildNote()] });
  await tapControls('Idea options', 'Save as gift idea');
  expect(phone.readStored('gifts')).toMatchObject([{ dateId: null, text: 'Sunflowers' }]);
});

test('a dish is not offered as a gift idea', async () => {
  await openNotebook({ notes: [buildNote({ title: 'ramen' })] });
  await tapControl('Idea options');
  expect(['Skip this week', 'Save as gift idea'].map(hasText)).toEqual([true, false]);
});

test('a note that was switched off can be used again', async () => {
  const phone = await openNotebook({ notes: [buildNote()] });
  await tapControls('Idea options', 'Don’t use this note');
  expect(hasText('Add a few notes to get ideas')).toBe(true);
  await tapControls('Small things', /^sunflowers$/, 'Use again', 'Save');
  expect(phone.getIdea().text).toContain('sunflowers');
});

test('with no idea, the card offers a question that gives one', async () => {
  const phone = await openNotebook();
  await tapControl('What is Nim’s favourite dish?');
  await typeText('Answer', 'Green curry');
  await tapControls('Save', 'Done for now');
  expect(phone.getIdea().text).toMatch(/green curry/i);
  expect(hasText(phone.getIdea().text)).toBe(true);
});
