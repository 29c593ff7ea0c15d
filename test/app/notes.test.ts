import { screen } from '@testing-library/react-native';
import {
  getControl,
  hasText,
  openApp,
  queryControls,
  tapControl,
  tapControls,
  typeText,
} from '../support/app';
import { buildData, buildNote, buildNotebook } from '../support/records';

const ALLERGY = { category: 'food', title: 'Allergies', value: 'shrimp', questionKey: 'allergies' };
const UNCLEAR = { category: 'food', title: 'night market', value: 'pork skewers, never the liver' };
const SORTING_TITLE = 'What is this to Nim?';

const listSelectedMeanings = () =>
  ['Loves', 'Gift idea', 'Avoid', 'Just a note'].filter((name) =>
    screen.queryByRole('radio', { name, checked: true }),
  );

async function writeNote({ title, value = '' }, lists) {
  const phone = await openApp({ data: buildData(lists) });
  await tapControl('Add note');
  await typeText('Title', title);
  await typeText('Details', value);
  return phone;
}

describe('adding a note from the start screen', () => {
  test('takes two taps for a clear note, whose category and meaning are suggested', async () => {
    const phone = await writeNote({ title: 'loves ramen' });
    await tapControl('Save');
    expect(phone.readStored('notes')).toMatchObject([{ category: 'food', meaning: 'like' }]);
    expect([hasText(/ramen/), hasText(SORTING_TITLE)]).toEqual([true, false]);
  });

  test('takes a third tap, in the sheet, for an unclear one', async () => {
    const phone = await writeNote(UNCLEAR);
    expect(listSelectedMeanings()).toEqual([]);
    await tapControl('Save');
    await tapControl('Can become a weekly idea');
    expect(phone.readStored('notes')).toMatchObject([{ meaning: 'like' }]);
  });

  test('leaves the note saved and unsorted if the sheet is dismissed', async () => {
    const phone = await writeNote(UNCLEAR);
    await tapControls('Save', 'Later');
    expect([phone.readStored('notes')[0].meaning, phone.readStored('ideas')]).toEqual([null, []]);
  });

  test('keeps a picked category while the text changes', async () => {
    await writeNote({ title: 'tulips' });
    await tapControl('Category');
    await tapControl('Habits', 'radio');
    await typeText('Title', 'ramen');
    expect(queryControls('Category, Habits')).toHaveLength(1);
  });

  test('opens for the person who was used last', async () => {
    const phone = await writeNote(
      { title: 'tulips' },
      { notebooks: [buildNotebook(), buildNotebook({ id: 'mum', name: 'Mum' })] },
    );
    await tapControl('Person, Nim');
    await tapControl('Mum', 'radio');
    await tapControl('Save');
    await phone.restartApp();
    await tapControl('Add note');
    expect(queryControls('Person, Mum')).toHaveLength(1);
  });

  test('leads to the Date Editor from the dates category', async () => {
    await writeNote({ title: '' });
    await tapControl('Category');
    await tapControl('Dates', 'radio');
    expect(hasText('New date')).toBe(true);
  });
});

describe('a gift idea', () => {
  test('moves to the gift list with its words as details, and gives no weekly idea', async () => {
    const phone = await writeNote({ title: 'wants a Kindle' });
    await tapControl('Save');
    expect(phone.readStored('gifts')).toMatchObject([
      { text: 'Kindle', details: 'wants a Kindle', dateId: null },
    ]);
    expect([...phone.readStored('notes'), ...phone.readStored('ideas')]).toEqual([]);
  });

  test('becomes a note again on Undo', async () => {
    const phone = await writeNote({ title: 'wants a Kindle' });
    await tapControls('Save', 'Undo');
    expect([phone.readStored('notes')[0].title, phone.readStored('gifts')]).toEqual([
      'wants a Kindle',
      [],
    ]);
  });
});

describe('a title chip', () => {
  test('links its question, which then needs an answer', async () => {
    const phone = await writeNote({ title: '' });
    await tapControls('Favourite flower', 'Save');
    expect(hasText('Enter the answer')).toBe(true);
    await typeText('Details', 'Peonies');
    await tapControl('Save');
    expect(phone.readStored('notes')).toMatchObject([
      { questionKey: 'favourite_flower', meaning: 'like' },
    ]);
  });

  test('replaces the link of an earlier chip', async () => {
    await writeNote({ title: '' });
    await tapControl('Allergies');
    await typeText('Title', '');
    await tapControl('Favourite drink');
    expect(hasText('What is Nim allergic to?')).toBe(false);
  });

  test('is not offered over a typed title', async () => {
    await writeNote({ title: 'Peanuts' });
    expect(queryControls(/^Allergies$/)).toEqual([]);
  });
});

describe('editing a note', () => {
  async function editNote(fields) {
    const phone = await openApp({
      data: buildData({ notes: [buildNote({ category: 'food', ...fields })] }),
    });
    await tapControls(/^Nim$/, 'Food, ', fields.title);
    return phone;
  }

  test('keeps an allergy answer a linked warning when it is retitled', async () => {
    const phone = await editNote({ ...ALLERGY, value: 'peanuts and cashews' });
    await typeText('Title', 'Nuts');
    await tapControl('Save');
    expect(phone.readStored('notes')).toMatchObject([
      { questionKey: 'allergies', meaning: 'avoid' },
    ]);
  });

  test('never moves it to Loves', async () => {
    await editNote({ title: 'allergic to prawns' });
    await typeText('Title', 'prawns');
    expect(listSelectedMeanings()).toEqual(['Avoid']);
  });

  test('asks again when a warning is added to a Loves note', async () => {
    await editNote({ title: 'prawns', meaning: 'like' });
    await typeText('Details', 'turns out she is allergic');
    expect(listSelectedMeanings()).toEqual([]);
    await tapControl('Save');
    expect(hasText(SORTING_TITLE)).toBe(true);
  });

  test('clears Loves when the note is linked to the allergy question', async () => {
    await editNote({ title: 'prawns', meaning: 'like' });
    await tapControl('Answers a question');
    await tapControl('allergic', 'radio');
    expect(listSelectedMeanings()).toEqual([]);
  });
});

test('Change stores another subject and kind, which the idea then uses', async () => {
  const phone = await writeNote({ title: 'loves Qwerty Zed', value: 'saw them twice' });
  await tapControl('Loves', 'radio');
  await tapControl('Change');
  await typeText('In your own words', 'Zed');
  await tapControl('Music', 'radio');
  await tapControl('Save');
  expect(phone.readStored('ideas')).toMatchObject([{ subject: 'Zed', kind: 'music' }]);
});

describe('what a warning rules out', () => {
  const LIKINGS = ['shrimp toast', 'ramen'].map((title) =>
    buildNote({ id: title, category: 'food', title, meaning: 'like' }),
  );

  test('is ticked in the Avoid note, and changes to the ticks are stored', async () => {
    const phone = await writeNote({ title: 'แพ้กุ้ง' }, { notes: LIKINGS });
    expect(getControl('shrimp toast', 'checkbox')).toBeChecked();
    await tapControl('shrimp toast', 'checkbox');
    await tapControl('ramen', 'checkbox');
    await tapControl('Save');
    expect(phone.readStored('notes')[2].rulings).toEqual({ 'shrimp toast': false, ramen: true });
    expect(phone.readStored('ideas')).toMatchObject([{ sourceNoteId: 'shrimp toast' }]);
  });

  test('can be unticked in the Loves note', async () => {
    const phone = await writeNote({ title: 'loves shrimp toast' }, { notes: [buildNote(ALLERGY)] });
    expect(hasText('Left out: your note “Allergies” rules it out')).toBe(true);
    await tapControl('Allergies: shrimp', 'checkbox');
    await tapControl('Save');
    expect(phone.readStored('ideas')).toHaveLength(1);
  });
});

test('sorting older notes takes one tap each', async () => {
  const notes = [buildNote(UNCLEAR), buildNote(), buildNote({ title: 'wants a Kindle' })];
  const phone = await openApp({ data: buildData({ notes }) });
  await tapControls(/^Nim$/, 'Sort 2 notes', 'Only kept here', 'Shows in reminders');
  expect([hasText(/^Sort/), hasText(SORTING_TITLE), phone.readStored('gifts').length]).toEqual([
    false,
    false,
    1,
  ]);
});
