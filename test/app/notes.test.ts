import { control, field, openApp, shows, tap, tapThrough, type, wait } from '../support/app';
import { aDate, aNote, someData } from '../support/records';

const ALLERGY = { category: 'food', title: 'Allergies', value: 'shrimp', questionKey: 'allergies' };

async function openNotebook(lists, now) {
  const phone = await openApp({ now, data: someData(lists) });
  await tap(/^Nim$/);
  return Object.assign(phone, { idea: () => phone.stored('ideas').at(-1) });
}

describe('notes', () => {
  test('four taps save a note, and the first usable one gives an idea at once', async () => {
    const phone = await openNotebook();
    expect(shows('Add a few notes to get ideas')).toBe(true);
    await tapThrough('Small things', 'Add note');
    await type('Title', 'sunflowers');
    await tap('Save');
    expect(phone.stored('notes')).toMatchObject([{ category: 'small', certainty: 'observed' }]);
    await tapThrough('Back', 'Back');
    expect(shows(/sunflowers/)).toBe(true);
  });

  test('a title chip links its question', async () => {
    const phone = await openNotebook();
    await tap('Add a note');
    await tap('Favourite flower', 'radio');
    await tap('Save');
    expect(shows('Enter the answer')).toBe(true);
    await type('Details', 'Peonies');
    await tap('Save');
    expect(phone.stored('notes')).toMatchObject([{ questionKey: 'favourite_flower' }]);
    expect(shows('3%')).toBe(true);
  });

  test('the dates category leads to the Date Editor', async () => {
    await openNotebook();
    await tapThrough('Add a note', 'Category');
    await tap('Dates', 'radio');
    expect(shows('New date')).toBe(true);
  });

  test('the list filters by label', async () => {
    await openNotebook({ notes: [aNote(), aNote({ title: 'jazz', certainty: 'ask_again' })] });
    await tap('Small things, 2 entries, 1 to ask again');
    await tap('Ask again', 'radio');
    expect(['jazz', 'sunflowers'].map(shows)).toEqual([true, false]);
  });
});

describe('his last word', () => {
  test('the editor says why there is no idea, and a forced switch resets with the text', async () => {
    await openNotebook({ notes: [aNote(ALLERGY)] });
    await tapThrough('Food, ', 'Add note');
    await type('Title', 'shrimp toast');
    expect(shows('Left out: your note “Allergies” rules it out')).toBe(true);
    await tap('Use for weekly ideas', 'switch');
    expect(control('Use for weekly ideas', 'switch')).toBeChecked();
    await type('Title', 'shrimp curry');
    expect(control('Use for weekly ideas', 'switch')).not.toBeChecked();
  });

  test('a new warning takes the idea away, and resets a forced switch', async () => {
    const phone = await openNotebook({
      notes: [aNote({ category: 'food', title: 'shrimp toast', ideaUse: 'always' })],
    });
    expect(phone.idea().text).toContain('shrimp toast');
    await tapThrough('Food, ', 'Add note');
    await type('Title', 'แพ้กุ้ง');
    await tapThrough('Save', 'Back');
    expect([shows(/shrimp/), phone.stored('notes')[0].ideaUse]).toEqual([false, 'auto']);
  });
});

describe('the idea card', () => {
  const twoNotes = () => ({ notes: [aNote(), aNote({ category: 'food', title: 'ramen' })] });

  test('stays put across restarts, and changes when the week turns while it is open', async () => {
    const phone = await openNotebook(twoNotes(), '2027-01-10 23:58');
    const first = phone.idea();
    await phone.restart();
    expect(shows(first.text)).toBe(true);
    await wait(180_000);
    expect(phone.idea().sourceNoteId).not.toBe(first.sourceNoteId);
    expect(shows(phone.idea().text)).toBe(true);
  });

  test('gives another idea, opens its note, and can be done or skipped', async () => {
    const phone = await openNotebook(twoNotes());
    const first = phone.idea();
    await tap('Another idea');
    expect([first.text, phone.idea().text].map(shows)).toEqual([false, true]);
    await tap('From your note');
    expect(phone.idea().text).toContain(field('Title').props.value);
    await tapThrough('Back', /^Done$/);
    expect(shows(/Nicely done/)).toBe(true);
    await tapThrough('Not done yet', 'Idea options', 'Skip this week', 'Back');
    expect(shows(phone.idea().text)).toBe(false);
  });

  test('saves a gift idea, and stops using a note', async () => {
    const phone = await openNotebook({
      notes: [aNote()],
      dates: [aDate(), aDate({ id: 'day', title: 'Our day' })],
    });
    await tapThrough('Idea options', 'Save as gift idea', 'Our day');
    expect(phone.stored('gifts')).toMatchObject([{ dateId: 'day', text: 'Sunflowers' }]);
    await tapThrough('Idea options', 'Don’t use this note');
    expect(shows('Add a few notes to get ideas')).toBe(true);
  });

  test('with no idea, offers a question that gives one', async () => {
    await openNotebook();
    await tap('What is Nim’s favourite dish?');
    await type('Answer', 'Green curry');
    await tapThrough('Save', 'Done for now');
    expect(shows(/green curry/)).toBe(true);
  });
});

describe('questions', () => {
  test('an answer updates its note, and the next unanswered question follows', async () => {
    const phone = await openNotebook({ notes: [aNote(ALLERGY)] });
    await tap('How well you know Nim');
    expect(shows('Confirm 1 observed answer to reach 6%')).toBe(true);
    await tap('allergic');
    await type('Answer', 'shrimp and crab');
    await tap('Ask again', 'radio');
    await tapThrough('Save', 'What is Nim’s favourite dish?');
    expect(phone.stored('notes')).toMatchObject([
      { value: 'shrimp and crab', certainty: 'ask_again' },
    ]);
    expect(field('Answer')).toHaveDisplayValue('');
    await tap('Back');
    expect(['0%', 'Ask again'].map(shows)).toEqual([true, true]);
  });

  test('deleting the note clears its answer', async () => {
    await openNotebook({ notes: [aNote({ ...ALLERGY, certainty: 'certain' })] });
    expect(shows('6%')).toBe(true);
    await tapThrough('Food, ', 'Allergies', 'Delete note', 'Back');
    expect(shows('0%')).toBe(true);
  });

  test('a date question opens the date that exists, or a new one of its kind', async () => {
    await openNotebook({ dates: [aDate()] });
    await tapThrough('How well you know Nim', 'When is Nim’s birthday?');
    expect(field('Day')).toHaveDisplayValue('17');
    await tapThrough('Back', 'first meet');
    expect(field('Title')).toHaveDisplayValue('The day I met Nim');
    expect(shows(/oldest photo/)).toBe(true);
  });
});

test('a question’s title links it, and a new title lets it go', async () => {
  await openNotebook();
  await tapThrough('Sizes, ', 'Add note');
  await type('Title', ' shoes');
  expect(shows('What is Nim’s shoe size?')).toBe(true);
  await type('Title', 'Bracelet');
  expect(shows('What is Nim’s shoe size?')).toBe(false);
});

test('a second allergy does not hide the first', async () => {
  await openNotebook({
    notes: [aNote(ALLERGY), aNote({ ...ALLERGY, value: 'peanuts', certainty: 'certain' })],
  });
  await tap('How well you know Nim');
  expect(shows('peanuts · shrimp')).toBe(true);
  await tap('allergic');
  expect(shows('You also noted: shrimp')).toBe(true);
});

test('two quick deletions can both be undone', async () => {
  const phone = await openNotebook({ notes: [aNote(), aNote({ title: 'jazz' })] });
  const before = phone.stored('notes');
  await tapThrough(
    'Small things',
    'jazz',
    'Delete note',
    'sunflowers',
    'Delete note',
    'Undo',
    'Undo',
  );
  expect(phone.stored('notes')).toEqual(before);
});
