import { Platform } from 'react-native';
import { chooseDay, field, openApp, shows, tap, tapThrough, type } from '../support/app';
import { aDate, someData } from '../support/records';

async function saveFirstDate(behaviour) {
  const phone = await openApp({
    data: someData({ settings: { deliveryGuideOffered: behaviour !== undefined } }),
    prepare: ({ reminders }) => Object.assign(reminders, { permission: 'undetermined' }, behaviour),
  });
  await tap('Nim');
  await saveDate();
  return phone;
}

async function saveDate() {
  await tap('Add date');
  await chooseDay('17', 'January');
  await tap('Save');
}

const withBirthday = () => openApp({ data: someData({ dates: [aDate()] }) });

test('denied: the date is saved and he is told; allowing it later sets the reminders', async () => {
  const openSystemSettings = jest.fn(async () => undefined);
  const phone = await saveFirstDate({ answerPrompt: async () => 'denied', openSystemSettings });
  expect(phone.stored('dates')).toMatchObject([{ scheduledIds: [] }]);
  expect(shows('Date saved, but notifications are not allowed')).toBe(true);
  await tap('Nim’s birthday');
  expect(shows('Reminders are off')).toBe(true);
  await tapThrough('Back', 'Back');
  expect(shows('Reminders are off')).toBe(true);
  await tap('Settings', 'tab');
  await tap('Open system settings');
  expect(openSystemSettings).toHaveBeenCalledTimes(1);

  phone.reminders.permission = 'granted';
  await phone.comeBackAt('2027-01-07 10:05');
  expect([shows('Reminders are off'), phone.reminders.pending.length]).toEqual([false, 3]);
});

test('the app never prompts twice by itself, even where the system would let it', async () => {
  const phone = await saveFirstDate({ answerPrompt: async () => 'undetermined' });
  await phone.restart();
  await tap(/^Nim$/);
  await saveDate();
  expect(phone.reminders.prompts).toBe(1);
  await tapThrough('Back', 'Turn on reminders');
  expect(phone.reminders.prompts).toBe(2);
});

test('refused: the date is saved, he is told, and the next open tries again', async () => {
  const phone = await saveFirstDate({ refuses: () => true });
  await tap('Back');
  expect(shows('Some reminders could not be set')).toBe(true);
  expect(phone.stored('dates')).toMatchObject([{ scheduledIds: [] }]);
  await phone.restart(() => (phone.reminders.refuses = () => false));
  expect([shows('Some reminders could not be set'), phone.reminders.pending.length]).toEqual([
    false,
    3,
  ]);
});

test('only Android offers its guide, once, after the first date', async () => {
  const phone = await saveFirstDate();
  expect(shows('Get reminders on time')).toBe(Platform.OS === 'android');
  if (Platform.OS === 'android') await tap('Got it');
  await saveDate();
  await phone.restart();
  expect(shows('Get reminders on time')).toBe(false);
});

test('a tap with the app closed opens the date once, with a way back', async () => {
  const phone = await withBirthday();
  const [reminder] = phone.reminders.pending;
  await phone.restart(() => phone.reminders.tap(reminder));
  expect(['Gift ideas', '7 days ahead', /^Sun,? 10 Jan, 09:00$/].map(shows)).toEqual([
    true,
    true,
    true,
  ]);
  await phone.meanwhile(() => phone.reminders.tap(reminder));
  await tap('Back');
  expect(shows('Add person')).toBe(true);
});

test('a tap keeps a half-written note', async () => {
  const phone = await withBirthday();
  await tapThrough('Nim', 'Add a note');
  await type('Title', 'peonies');
  await phone.meanwhile(() => phone.reminders.tap(phone.reminders.pending[0]));
  await tap('Back');
  expect(field('Title')).toHaveDisplayValue('peonies');
});

test('a deleted person’s notification leads to the start screen and a message', async () => {
  const phone = await withBirthday();
  const [reminder] = phone.reminders.pending;
  await tapThrough('Nim', 'Notebook settings', 'Delete notebook', /^Delete$/);
  await tap('Settings', 'tab');
  await phone.meanwhile(() => phone.reminders.tap(reminder));
  expect(['Add the first person', 'That date has been deleted'].map(shows)).toEqual([true, true]);
});

test('a date that the phone has no room for says so', async () => {
  const crowd = Array.from({ length: 64 }, (_, i) =>
    aDate({ id: `d${i}`, title: 'Earlier', month: 5 }),
  );
  const phone = await openApp({
    platform: 'ios',
    data: someData({ dates: [...crowd, aDate({ month: 11 })] }),
  });
  await phone.meanwhile(() => phone.reminders.tap({ id: 'old', dateId: 'birthday' }));
  expect([/holds only so many reminders/, 'On the day'].map(shows)).toEqual([true, false]);
});
