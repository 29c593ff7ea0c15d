import { getField, hasText, openApp, tapControl, tapControls, typeText } from '../support/app';
import { buildData, buildDate, buildNote } from '../support/records';

const ALLERGY = { category: 'food', title: 'Allergies', value: 'shrimp', questionKey: 'allergies' };

async function openQuestions(lists) {
  const phone = await openApp({ data: buildData(lists) });
  await tapControls(/^Nim$/, 'How well you know Nim');
  return phone;
}

test('an answer updates its note, and the next unanswered question follows', async () => {
  const phone = await openQuestions({ notes: [buildNote(ALLERGY)] });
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
  expect(['0%', 'Ask again'].map(hasText)).toEqual([true, true]);
});

test('deleting the note clears its answer', async () => {
  await openQuestions({ notes: [buildNote({ ...ALLERGY, certainty: 'certain' })] });
  expect(hasText('6%')).toBe(true);
  await tapControls('Back', 'Food, ', 'Allergies', 'Delete note', 'Back');
  expect(hasText('0%')).toBe(true);
});

test('a date question opens the date that exists, or a new one of its kind', async () => {
  await openQuestions({ dates: [buildDate()] });
  await tapControl('When is Nim’s birthday?');
  expect(getField('Day')).toHaveDisplayValue('17');
  await tapControls('Back', 'first meet');
  expect(getField('Title')).toHaveDisplayValue('The day I met Nim');
  expect(hasText(/oldest photo/)).toBe(true);
});

test('an answer shows the user’s own title, and a second allergy does not hide the first', async () => {
  await openQuestions({
    notes: [
      buildNote(ALLERGY),
      buildNote({ ...ALLERGY, title: 'Prawns', value: 'mild rash', certainty: 'certain' }),
    ],
  });
  expect(hasText('Prawns: mild rash · shrimp')).toBe(true);
  await tapControl('allergic');
  expect(hasText('You also noted: shrimp')).toBe(true);
});

test('an unanswered question offers a note that answers it', async () => {
  const phone = await openQuestions({
    notes: [buildNote({ category: 'sizes', title: 'shoe size', value: '38' })],
  });
  await tapControls('shoe size?', 'Use your note “shoe size”?');
  expect(phone.readStored('notes')).toMatchObject([{ questionKey: 'shoe_size' }]);
});

test.each([
  ['links nothing by itself', [], null],
  ['links once the offer is accepted', ['Use this as the answer?'], 'shoe_size'],
])('typing a question’s title %s', async (_name, taps, questionKey) => {
  const phone = await openApp({ data: buildData() });
  await tapControl('Add note');
  await typeText('Title', 'Shoes');
  await typeText('Details', '38');
  await tapControls(...taps, 'Save');
  expect(phone.readStored('notes')).toMatchObject([{ questionKey }]);
});
