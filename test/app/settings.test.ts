import { screen } from '@testing-library/react-native';
import { hasText, openApp, tapControl, tapControls, typeText } from '../support/app';
import { buildData, buildDate, buildGift, buildNote } from '../support/records';

async function openSettings() {
  const phone = await openApp({
    data: buildData({ dates: [buildDate()], gifts: [buildGift()], notes: [buildNote()] }),
  });
  await tapControl('Settings', 'tab');
  return phone;
}

test('the language applies at once, to reminders and the weekly idea too', async () => {
  const phone = await openSettings();
  await tapControl('Language');
  await tapControl('ไทย', 'radio');
  expect(hasText('การแสดงผล')).toBe(true);
  expect(phone.getPendingTitles()[0]).toBe('วันเกิด Nim อีก 7 วัน');
  expect(phone.readStored('ideas')[0].text).toMatch(/[ก-ฮ]/);
});

test('the theme and the era apply at once', async () => {
  await openSettings();
  await tapControl('Dark', 'radio');
  expect(screen.getByText('Appearance')).toHaveStyle({ color: '#B3AEC6' });
  await tapControl('Years');
  await tapControl('Buddhist', 'radio');
  await tapControl('All Dates', 'tab');
  expect(hasText('January 2570 BE')).toBe(true);
});

test('discreet reminders hide names and gifts', async () => {
  const phone = await openSettings();
  await tapControl('Discreet reminders', 'switch');
  expect(
    phone.reminders.pending.map(({ title, body }) => /Nim|Earrings/.test(title + body)),
  ).toEqual([false, false, false]);
});

test('the default time sets new dates and the weekly nudge, and the test reminder is sent', async () => {
  const phone = await openSettings();
  await tapControl('Default time');
  await typeText('HH:mm', '07:15');
  await tapControls('OK', 'Send a test reminder');
  await tapControl('Weekly idea nudge', 'switch');
  expect(phone.getPendingTitles().slice(0, 3)).toEqual([
    'Test reminder',
    'Nim’s birthday in 7 days',
    'A new week, a new idea',
  ]);
  expect(phone.getPendingTimes()[2]).toBe('2027-01-11 07:15');
  await tapControl('All Dates', 'tab');
  await tapControl('Add date');
  expect(hasText('07:15')).toBe(true);
});

test.each([' delete ', 'ลบ'])(
  'typing "%s" deletes all data, and another word does not',
  async (word) => {
    const phone = await openSettings();
    await tapControl('Delete all data');
    await typeText('Type DELETE to confirm', 'yes');
    await tapControl('Delete everything');
    expect([hasText('That is not the word DELETE'), phone.readStored('notes').length]).toEqual([
      true,
      1,
    ]);
    await typeText('Type DELETE to confirm', word);
    await tapControl('Delete everything');
    expect([[...phone.storage.values.keys()], phone.reminders.pending]).toEqual([
      ['saijai.settings'],
      [],
    ]);
  },
);
