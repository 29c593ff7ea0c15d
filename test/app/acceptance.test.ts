// Check 12, airplane mode, needs a browser and is in test/e2e/everyScreen.spec.ts.
import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { StyleSheet } from 'react-native';
import {
  advanceTime,
  chooseDay,
  getField,
  hasText,
  openApp,
  tapControl,
  tapControls,
  typeText,
} from '../support/app';
import {
  buildData,
  buildDate,
  buildGift,
  buildNote,
  buildNotebook,
  buildStep,
} from '../support/records';

const MUM = buildNotebook({ id: 'mum', name: 'Mum', color: '#4338CA', sortIndex: 1 });

test('1. Empty start', async () => {
  const phone = await openApp();
  expect(hasText('Add the first person')).toBe(true);
  expect([phone.readStored('notebooks'), phone.reminders.prompts]).toEqual([[], 0]);
});

test('2. Create notebook', async () => {
  await openApp();
  await tapControl('Add the first person');
  await typeText('Name', 'Nim');
  await tapControl('Partner', 'radio');
  await tapControl('Save');
  expect(['Nim', '0%', 'Partner · No dates coming up'].map(hasText)).toEqual([true, true, true]);
});

test('3. Score with weights', async () => {
  await openApp({ data: buildData() });
  await tapControls(/^Nim$/, 'How well you know Nim', 'ring size');
  await typeText('Answer', '52');
  await tapControl('Certain', 'radio');
  await tapControls('Save', 'Done for now', 'allergic');
  await typeText('Answer', 'Shrimp');
  await tapControl('Save');
  expect(hasText('9%')).toBe(true);
  await tapControls('Back', 'Back', 'Back');
  expect(hasText('9%')).toBe(true);
});

test('4. Permission on first date', async () => {
  const phone = await openApp();
  await tapControl('Add the first person');
  await typeText('Name', 'Nim');
  await tapControls('Save', /^Nim$/, 'Add date');
  await chooseDay('17', 'January');
  expect(phone.reminders.prompts).toBe(0);
  // The fifth tap since the install.
  await tapControl('Save');
  expect(phone.reminders.prompts).toBe(1);
  expect(phone.readStored('dates')).toMatchObject([{ title: 'Nim’s birthday', kind: 'birthday' }]);
  expect(phone.reminders.pending).toHaveLength(3);
});

test('5. Lead reminders', async () => {
  const phone = await openApp({ data: buildData() });
  await tapControls(/^Nim$/, 'Add date');
  await chooseDay('17', 'January');
  expect(hasText(/^First reminder: Sun,? 10 Jan at 09:00, 7 days ahead$/)).toBe(true);
  await tapControl('Save');
  expect(phone.getPendingTimes()).toEqual([
    '2027-01-10 09:00',
    '2027-01-16 09:00',
    '2027-01-17 09:00',
  ]);
});

test('6. Yearly repeat', async () => {
  await openApp({ data: buildData() });
  await tapControls(/^Nim$/, 'Add date');
  await tapControl('Anniversary', 'radio');
  await chooseDay('6', 'January');
  await tapControls('Save', 'Back');
  await tapControl('All Dates', 'tab');
  expect(['January 2028', '6', 'Anniversary with Nim', '364 days'].map(hasText)).toEqual([
    true,
    true,
    true,
    true,
  ]);
});

test('7. Gift ideas in notification', async () => {
  const phone = await openApp({ data: buildData({ dates: [buildDate()] }) });
  await tapControls(/^Nim$/, 'Nim’s birthday');
  for (const gift of ['Earrings', 'Scarf', 'Pottery class', 'Film']) {
    await typeText('Add a gift idea', gift);
    fireEvent(getField('Add a gift idea'), 'submitEditing');
    await advanceTime();
  }
  await tapControl('Scarf', 'checkbox');
  await tapControls('Back', 'Back');

  await phone.returnAt('2027-01-10 09:00');
  const [reminder] = phone.reminders.delivered;
  expect(reminder).toMatchObject({
    title: 'Nim’s birthday in 7 days',
    body: 'Earrings · Pottery class · Film',
  });
  await phone.runPhoneEvent(() => phone.reminders.tap(reminder));
  expect(['Gift ideas', '7 days'].map(hasText)).toEqual([true, true]);
});

test('8. Plan ticks', async () => {
  const phone = await openApp({ data: buildData({ dates: [buildDate()] }) });
  await tapControls(/^Nim$/, 'Nim’s birthday', 'Surprise plan');
  for (const step of ['Book a table', 'Order a cake', 'Invite friends']) {
    await typeText('Add a step', step);
    await tapControl(/^Add$/);
  }
  await tapControl('Book a table', 'checkbox');
  await tapControl('Order a cake', 'checkbox');
  await tapControl('Back');
  expect(hasText('2/3')).toBe(true);
  expect(impactAsync.mock.calls).toEqual([['light'], ['light']]);

  await phone.restartApp();
  await tapControls(/^Nim$/, 'Nim’s birthday');
  expect(['2/3', 'Next: Invite friends'].map(hasText)).toEqual([true, true]);
});

test('9. Weekly idea from notes', async () => {
  const phone = await openApp({ data: buildData({ notes: [buildNote({ title: 'sunflowers' })] }) });
  await phone.returnAt('2027-01-11 06:30');
  await tapControl(/^Nim$/);
  const idea = phone.readStored('ideas').find(({ weekStart }) => weekStart === '2027-01-11');
  expect(idea.text).toContain('sunflowers');
  expect(hasText(idea.text)).toBe(true);
});

test('10. Combined dates', async () => {
  const dates = [
    buildDate({ month: 6 }),
    buildDate({ id: 'm', notebookId: 'mum', title: 'Mum’s birthday', month: 3 }),
  ];
  await openApp({ data: buildData({ notebooks: [buildNotebook(), MUM], dates }) });
  await tapControl('All Dates', 'tab');
  const titles = screen.getAllByText(/’s birthday$/).map(({ props }) => props.children);
  const dots = screen
    .getAllByTestId('dot')
    .map(({ props }) => StyleSheet.flatten(props.style).backgroundColor);
  expect(titles).toEqual(['Mum’s birthday', 'Nim’s birthday']);
  expect(dots).toEqual(['#4A4591', '#9C2F4F']);
});

test('11. Delete notebook', async () => {
  const dates = [buildDate(), buildDate({ id: 'hers', notebookId: 'mum' })];
  const records = { dates, notes: [buildNote()], gifts: [buildGift()], steps: [buildStep()] };
  const phone = await openApp({
    data: buildData({ notebooks: [buildNotebook(), MUM], ...records }),
  });
  await tapControls(/^Nim$/, 'Notebook settings', 'Delete notebook', /^Delete$/);

  const left = ['notebooks', 'dates', 'notes', 'gifts', 'steps', 'ideas'].flatMap(phone.readStored);
  expect(left.map(({ id }) => id)).toEqual(['mum', 'hers']);
  expect(phone.reminders.pending.map(({ dateId }) => dateId)).toEqual(['hers', 'hers', 'hers']);
  expect(['Mum', 'Nim'].map(hasText)).toEqual([true, false]);
});
