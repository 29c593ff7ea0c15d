import { screen } from '@testing-library/react-native';
import { openApp, shows, tap, tapThrough, type } from '../support/app';
import { aDate, aGift, aNote, someData } from '../support/records';

async function openSettings() {
  const phone = await openApp({
    data: someData({ dates: [aDate()], gifts: [aGift()], notes: [aNote()] }),
  });
  await tap('Settings', 'tab');
  return phone;
}

test('the language applies at once, to reminders and the weekly idea too', async () => {
  const phone = await openSettings();
  await tap('Language');
  await tap('ไทย', 'radio');
  expect(shows('การแสดงผล')).toBe(true);
  expect(phone.pendingTitles()[0]).toBe('Nim’s birthday อีก 7 วัน');
  expect(phone.stored('ideas')[0].text).toMatch(/[ก-ฮ]/);
});

test('the theme and the era apply at once', async () => {
  await openSettings();
  await tap('Dark', 'radio');
  expect(screen.getByText('Appearance')).toHaveStyle({ color: '#F1F5F9' });
  await tap('Years');
  await tap('Buddhist', 'radio');
  await tap('All Dates', 'tab');
  expect(shows('January 2570 BE')).toBe(true);
});

test('discreet reminders hide names and gifts', async () => {
  const phone = await openSettings();
  await tap('Discreet reminders', 'switch');
  expect(
    phone.reminders.pending.map(({ title, body }) => /Nim|Earrings/.test(title + body)),
  ).toEqual([false, false, false]);
});

test('the default time sets new dates and the weekly nudge, and the test reminder is sent', async () => {
  const phone = await openSettings();
  await tap('Default time');
  await type('HH:mm', '07:15');
  await tapThrough('OK', 'Send a test reminder');
  await tap('Weekly idea nudge', 'switch');
  expect(phone.pendingTitles().slice(0, 3)).toEqual([
    'Test reminder',
    'Nim’s birthday in 7 days',
    'A new week, a new idea',
  ]);
  expect(phone.pendingTimes()[2]).toBe('2027-01-11 07:15');
  await tap('All Dates', 'tab');
  await tap('Add date');
  expect(shows('07:15')).toBe(true);
});

test.each([' delete ', 'ลบ'])(
  'typing "%s" deletes all data, and another word does not',
  async (word) => {
    const phone = await openSettings();
    await tap('Delete all data');
    await type('Type DELETE to confirm', 'yes');
    await tap('Delete everything');
    expect([shows('That is not the word DELETE'), phone.stored('notes').length]).toEqual([true, 1]);
    await type('Type DELETE to confirm', word);
    await tap('Delete everything');
    expect([[...phone.storage.values.keys()], phone.reminders.pending]).toEqual([
      ['saijai.settings'],
      [],
    ]);
  },
);
