// Check 12, airplane mode, needs a browser and is in test/e2e/everyScreen.spec.ts.
import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { StyleSheet } from 'react-native';
import { chooseDay, field, openApp, shows, tap, tapThrough, type, wait } from '../support/app';
import { aDate, aGift, aNote, aNotebook, aStep, someData } from '../support/records';

const MUM = aNotebook({ id: 'mum', name: 'Mum', color: '#4338CA', sortIndex: 1 });

test('1. Empty start', async () => {
  const phone = await openApp();
  expect(shows('Add the first person')).toBe(true);
  expect([phone.stored('notebooks'), phone.reminders.prompts]).toEqual([[], 0]);
});

test('2. Create notebook', async () => {
  await openApp();
  await tap('Add the first person');
  await type('Name', 'Nim');
  await tap('Partner', 'radio');
  await tap('Save');
  expect(['Nim', 'Partner', '0%', 'No dates coming up'].map(shows)).toEqual([
    true,
    true,
    true,
    true,
  ]);
});

test('3. Score with weights', async () => {
  await openApp({ data: someData() });
  await tapThrough('Nim', 'How well you know Nim', 'ring size');
  await type('Answer', '52');
  await tap('Certain', 'radio');
  await tapThrough('Save', 'Done for now', 'allergic');
  await type('Answer', 'Shrimp');
  await tap('Save');
  expect(shows('9%')).toBe(true);
  await tapThrough('Back', 'Back', 'Back');
  expect(shows('9%')).toBe(true);
});

test('4. Permission on first date', async () => {
  const phone = await openApp();
  await tap('Add the first person');
  await type('Name', 'Nim');
  await tapThrough('Save', 'Nim', 'Add date');
  await chooseDay('17', 'January');
  expect(phone.reminders.prompts).toBe(0);
  // The fifth tap since the install.
  await tap('Save');
  expect(phone.reminders.prompts).toBe(1);
  expect(phone.stored('dates')).toMatchObject([{ title: 'Nim’s birthday', kind: 'birthday' }]);
  expect(phone.reminders.pending).toHaveLength(3);
});

test('5. Lead reminders', async () => {
  const phone = await openApp({ data: someData() });
  await tapThrough('Nim', 'Add date');
  await chooseDay('17', 'January');
  expect(shows(/^First reminder: Sun,? 10 Jan at 09:00, 7 days ahead$/)).toBe(true);
  await tap('Save');
  expect(phone.pendingTimes()).toEqual([
    '2027-01-10 09:00',
    '2027-01-16 09:00',
    '2027-01-17 09:00',
  ]);
});

test('6. Yearly repeat', async () => {
  await openApp({ data: someData() });
  await tapThrough('Nim', 'Add date');
  await tap('Anniversary', 'radio');
  await chooseDay('6', 'January');
  await tapThrough('Save', 'Back');
  await tap('All Dates', 'tab');
  expect(['January 2028', '6', 'Anniversary with Nim', '364 days'].map(shows)).toEqual([
    true,
    true,
    true,
    true,
  ]);
});

test('7. Gift ideas in notification', async () => {
  const phone = await openApp({ data: someData({ dates: [aDate()] }) });
  await tapThrough('Nim', 'Nim’s birthday');
  for (const gift of ['Earrings', 'Scarf', 'Pottery class', 'Film']) {
    await type('Add a gift idea', gift);
    fireEvent(field('Add a gift idea'), 'submitEditing');
    await wait();
  }
  await tap('Scarf', 'checkbox');
  await tapThrough('Back', 'Back');

  await phone.comeBackAt('2027-01-10 09:00');
  const [reminder] = phone.reminders.delivered;
  expect(reminder).toMatchObject({
    title: 'Nim’s birthday in 7 days',
    body: 'Earrings · Pottery class · Film',
  });
  await phone.meanwhile(() => phone.reminders.tap(reminder));
  expect(['Gift ideas', '7 days'].map(shows)).toEqual([true, true]);
});

test('8. Plan ticks', async () => {
  const phone = await openApp({ data: someData({ dates: [aDate()] }) });
  await tapThrough('Nim', 'Nim’s birthday', 'Surprise plan');
  for (const step of ['Book a table', 'Order a cake', 'Invite friends']) {
    await tap('Add a step');
    await type('Step', step);
    await tap('Save');
  }
  await tap('Book a table', 'checkbox');
  await tap('Order a cake', 'checkbox');
  await tap('Back');
  expect(shows('2/3')).toBe(true);
  expect(impactAsync.mock.calls).toEqual([['light'], ['light']]);

  await phone.restart();
  await tapThrough('Nim', 'Nim’s birthday');
  expect(['2/3', 'Next: Invite friends'].map(shows)).toEqual([true, true]);
});

test('9. Weekly idea from notes', async () => {
  const phone = await openApp({ data: someData({ notes: [aNote({ title: 'sunflowers' })] }) });
  await phone.comeBackAt('2027-01-11 06:30');
  await tap('Nim');
  const idea = phone.stored('ideas').find(({ weekStart }) => weekStart === '2027-01-11');
  expect(idea.text).toContain('sunflowers');
  expect(shows(idea.text)).toBe(true);
});

test('10. Combined dates', async () => {
  const dates = [
    aDate({ month: 6 }),
    aDate({ id: 'm', notebookId: 'mum', title: 'Mum’s birthday', month: 3 }),
  ];
  await openApp({ data: someData({ notebooks: [aNotebook(), MUM], dates }) });
  await tap('All Dates', 'tab');
  const titles = screen.getAllByText(/’s birthday$/).map(({ props }) => props.children);
  const dots = screen
    .getAllByTestId('dot')
    .map(({ props }) => StyleSheet.flatten(props.style).backgroundColor);
  expect(titles).toEqual(['Mum’s birthday', 'Nim’s birthday']);
  expect(dots).toEqual(['#4338CA', '#BE123C']);
});

test('11. Delete notebook', async () => {
  const dates = [aDate(), aDate({ id: 'hers', notebookId: 'mum' })];
  const records = { dates, notes: [aNote()], gifts: [aGift()], steps: [aStep()] };
  const phone = await openApp({ data: someData({ notebooks: [aNotebook(), MUM], ...records }) });
  await tapThrough(/^Nim$/, 'Notebook settings', 'Delete notebook', /^Delete$/);

  const left = ['notebooks', 'dates', 'notes', 'gifts', 'steps', 'ideas'].flatMap(phone.stored);
  expect(left.map(({ id }) => id)).toEqual(['mum', 'hers']);
  expect(phone.reminders.pending.map(({ dateId }) => dateId)).toEqual(['hers', 'hers', 'hers']);
  expect(['Mum', 'Nim'].map(shows)).toEqual([true, false]);
});
