import { screen } from '@testing-library/react-native';
import { hasText, openApp, tapControl, tapControls } from '../support/app';
import { buildData, buildNote } from '../support/records';

async function openSmallThings() {
  const notes = [
    buildNote(),
    buildNote({ title: 'jazz', certainty: 'ask_again', meaning: 'avoid' }),
  ];
  const phone = await openApp({ data: buildData({ notes }) });
  await tapControls(/^Nim$/, 'Small things, 2 entries, 1 to ask again');
  return phone;
}

test('the list names the person and shows each note’s meaning', async () => {
  await openSmallThings();
  expect(hasText('Nim · Small things')).toBe(true);
  expect(
    screen.getAllByLabelText(/^(Loves|Avoid)$/).map(({ props }) => props['aria-label']),
  ).toEqual(['Avoid', 'Loves']);
});

test('the tile marks a note to avoid in its preview', async () => {
  await openSmallThings();
  await tapControl('Back');
  expect(hasText('avoid: jazz, sunflowers')).toBe(true);
});

test('the list filters by label', async () => {
  await openSmallThings();
  await tapControl('Ask again', 'radio');
  expect(['jazz', 'sunflowers'].map(hasText)).toEqual([true, false]);
});

test('two quick deletions can both be undone', async () => {
  const phone = await openSmallThings();
  const before = phone.readStored('notes');
  await tapControls('jazz', 'Delete note', 'sunflowers', 'Delete note', 'Undo', 'Undo');
  expect(phone.readStored('notes')).toEqual(before);
});
