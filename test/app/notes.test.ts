import {
  advanceTime,
  getControl,
  getField,
  hasText,
  openApp,
  shows,
  tapControl,
  tapControls,
  typeText,
} from '../support/app';
import { buildData, buildDate, buildNote } from '../support/records';

const ALLERGY = { category: 'food', title: 'Allergies', value: 'shrimp', questionKey: 'allergies' };

async function openNotebook(lists, now) {
  const phone = await openApp({ now, data: buildData(lists) });
  await tapControl(/^Nim$/);
  return Object.assign(phone, { idea: () => phone.readStored('ideas').at(-1) });
}

describe('notes', () => {
  test('four taps save a note, and the first usable one gives an idea at once', async () => {
    const phone = await openNotebook();
    expect(hasText('Add a few notes to get ideas')).toBe(true);
    await tapControls('Small things', 'Add note');
    await typeText('Title', 'sunflowers');
    await tapControl('Save');
    expect(phone.readStored('notes')).toMatchObject([{ category: 'small', certainty: 'observed' }]);
    await tapControls('Back', 'Back');
    expect(hasText(/sunflowers/)).toBe(true);
  });

  test('a title chip links its question', async () => {
    const phone = await openNotebook();
    await tapControl('Add a note');
    await tapControl('Favourite flower', 'radio');
    await tapControl('Save');
    expect(hasText('Enter the answer')).toBe(true);
    await typeText('Details', 'Peonies');
    await tapControl('Save');
    expect(phone.readStored('notes')).toMatchObject([{ questionKey: 'favourite_flower' }]);
    expect(hasText('3%')).toBe(true);
  });

  test('the dates category leads to the Date Editor', async () => {
    await openNotebook();
    await tapControls('Add a note', 'Category');
    await tapControl('Dates', 'radio');
    expect(hasText('New date')).toBe(true);
  });

  test('the list filters by label', async () => {
    await openNotebook({
      notes: [buildNote(), buildNote({ title: 'jazz', certainty: 'ask_again' })],
    });
    await tapControl('Small things, 2 entries, 1 to ask again');
    await tapControl('Ask again', 'radio');
    expect(['jazz', 'sunflowers'].map(shows)).toEqual([true, false]);
  });
});

describe('his last word', () => {
  test('the editor says why there is no idea, and a forced switch resets with the text', async () => {
    await openNotebook({ notes: [buildNote(ALLERGY)] });
    await tapControls('Food, ', 'Add note');
    await typeText('Title', 'shrimp toast');
    expect(hasText('Left out: your note “Allergies” rules it out')).toBe(true);
    await tapControl('Use for weekly ideas', 'switch');
    expect(getControl('Use for weekly ideas', 'switch')).toBeChecked();
    await typeText('Title', 'shrimp curry');
    expect(getControl('Use for weekly ideas', 'switch')).not.toBeChecked();
  });

  test('a new warning takes the idea away, and resets a forced switch', async () => {
    const phone = await openNotebook({
      notes: [buildNote({ category: 'food', title: 'shrimp toast', ideaUse: 'always' })],
    });
    expect(phone.idea().text).toContain('shrimp toast');
    await tapControls('Food, ', 'Add note');
    await typeText('Title', 'แพ้กุ้ง');
    await tapControls('Save', 'Back');
    expect([hasText(/shrimp/), phone.readStored('notes')[0].ideaUse]).toEqual([false, 'auto']);
  });
});

describe('the idea card', () => {
  const twoNotes = () => ({
    notes: [buildNote(), buildNote({ category: 'food', title: 'ramen' })],
  });

  test('stays put across restarts, and changes when the week turns while it is open', async () => {
    const phone = await openNotebook(twoNotes(), '2027-01-10 23:58');
    const first = phone.idea();
    await phone.restartApp();
    expect(hasText(first.text)).toBe(true);
    await advanceTime(180_000);
    expect(phone.idea().sourceNoteId).not.toBe(first.sourceNoteId);
    expect(hasText(phone.idea().text)).toBe(true);
  });

  test('gives another idea, opens its note, and can be done or skipped', async () => {
    const phone = await openNotebook(twoNotes());
    const first = phone.idea();
    await tapControl('Another idea');
    expect([first.text, phone.idea().text].map(shows)).toEqual([false, true]);
    await tapControl('From your note');
    expect(phone.idea().text).toContain(getField('Title').props.value);
    await tapControls('Back', /^Done$/);
    expect(hasText(/Nicely done/)).toBe(true);
    await tapControls('Not done yet', 'Idea options', 'Skip this week', 'Back');
    expect(hasText(phone.idea().text)).toBe(false);
  });

  test('saves a gift idea, and stops using a note', async () => {
    const phone = await openNotebook({
      notes: [buildNote()],
      dates: [buildDate(), buildDate({ id: 'day', title: 'Our day' })],
    });
    await tapControls('Idea options', 'Save as gift idea', 'Our day');
    expect(phone.readStored('gifts')).toMatchObject([{ dateId: 'day', text: 'Sunflowers' }]);
    await tapControls('Idea options', 'Don’t use this note');
    expect(hasText('Add a few notes to get ideas')).toBe(true);
  });

  test('with no idea, offers a question that gives one', async () => {
    await openNotebook();
    await tapControl('What is Nim’s favourite dish?');
    await typeText('Answer', 'Green curry');
    await tapControls('Save', 'Done for now');
    expect(hasText(/green curry/)).toBe(true);
  });
});

describe('questions', () => {
  test('an answer updates its note, and the next unanswered question follows', async () => {
    const phone = await openNotebook({ notes: [buildNote(ALLERGY)] });
    await tapControl('How well you know Nim');
    expect(hasText('Confirm 1 observed answer to reach 6%')).toBe(true);
    await tapControl('allergic');
    await typeText('Answer', 'shrimp and crab');
    await tapControl('Ask again', 'radio');
    await tapControls('Save', 'What is Nim’s favourite dish?');
    expect(phone.readStored('notes')).toMatchObject([
      { value: 'shrimp and crab', certainty: 'ask_again' },
    ]);
    expect(getField('Answer')).toHaveDisplayValue('');
    await tapControl('Back');
    expect(['0%', 'Ask again'].map(shows)).toEqual([true, true]);
  });

  test('deleting the note clears its answer', async () => {
    await openNotebook({ notes: [buildNote({ ...ALLERGY, certainty: 'certain' })] });
    expect(hasText('6%')).toBe(true);
    await tapControls('Food, ', 'Allergies', 'Delete note', 'Back');
    expect(hasText('0%')).toBe(true);
  });

  test('a date question opens the date that exists, or a new one of its kind', async () => {
    await openNotebook({ dates: [buildDate()] });
    await tapControls('How well you know Nim', 'When is Nim’s birthday?');
    expect(getField('Day')).toHaveDisplayValue('17');
    await tapControls('Back', 'first meet');
    expect(getField('Title')).toHaveDisplayValue('The day I met Nim');
    expect(hasText(/oldest photo/)).toBe(true);
  });
});

test('a question’s title links it, and a new title lets it go', async () => {
  await openNotebook();
  await tapControls('Sizes, ', 'Add note');
  await typeText('Title', ' shoes');
  expect(hasText('What is Nim’s shoe size?')).toBe(true);
  await typeText('Title', 'Bracelet');
  expect(hasText('What is Nim’s shoe size?')).toBe(false);
});

test('a second allergy does not hide the first', async () => {
  await openNotebook({
    notes: [buildNote(ALLERGY), buildNote({ ...ALLERGY, value: 'peanuts', certainty: 'certain' })],
  });
  await tapControl('How well you know Nim');
  expect(hasText('peanuts · shrimp')).toBe(true);
  await tapControl('allergic');
  expect(hasText('You also noted: shrimp')).toBe(true);
});

test('two quick deletions can both be undone', async () => {
  const phone = await openNotebook({ notes: [buildNote(), buildNote({ title: 'jazz' })] });
  const before = phone.readStored('notes');
  await tapControls(
    'Small things',
    'jazz',
    'Delete note',
    'sunflowers',
    'Delete note',
    'Undo',
    'Undo',
  );
  expect(phone.readStored('notes')).toEqual(before);
});
