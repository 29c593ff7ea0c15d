import { Platform } from 'react-native';
import {
  chooseDay,
  getField,
  hasText,
  openApp,
  tapControl,
  tapControls,
  typeText,
} from '../support/app';
import { buildData, buildDate } from '../support/records';

async function saveFirstDate(behavior) {
  const phone = await openApp({
    data: buildData({ settings: { deliveryGuideOffered: behavior !== undefined } }),
    prepare: ({ reminders }) => Object.assign(reminders, { permission: 'undetermined' }, behavior),
  });
  await tapControl(/^Nim$/);
  await saveDate();
  return phone;
}

async function saveDate() {
  await tapControl('Add date');
  await chooseDay('17', 'January');
  await tapControl('Save');
}

const openWithBirthday = () => openApp({ data: buildData({ dates: [buildDate()] }) });

test('denied: the date is saved with a message; allowing it later sets the reminders', async () => {
  const openSystemSettings = jest.fn(async () => undefined);
  const phone = await saveFirstDate({ answerPrompt: async () => 'denied', openSystemSettings });
  expect(phone.readStored('dates')).toMatchObject([{ scheduledIds: [] }]);
  expect(hasText('Date saved, but notifications are not allowed')).toBe(true);
  await tapControl('Nim’s birthday');
  expect(hasText('Reminders are off')).toBe(true);
  await tapControls('Back', 'Back');
  expect(hasText('Reminders are off')).toBe(true);
  await tapControl('Settings', 'tab');
  await tapControl('Open system settings');
  expect(openSystemSettings).toHaveBeenCalledTimes(1);

  phone.reminders.permission = 'granted';
  await phone.returnAt('2027-01-07 10:05');
  expect([hasText('Reminders are off'), phone.reminders.pending.length]).toEqual([false, 3]);
});

test('the app never prompts twice by itself, even where the system would let it', async () => {
  const phone = await saveFirstDate({ answerPrompt: async () => 'undetermined' });
  await phone.restartApp();
  await tapControl(/^Nim$/);
  await saveDate();
  expect(phone.reminders.prompts).toBe(1);
  await tapControls('Back', 'Turn on reminders');
  expect(phone.reminders.prompts).toBe(2);
});

test('refused: the date is saved, a notice shows, and the next open tries again', async () => {
  const phone = await saveFirstDate({ refuses: (callName) => callName === 'schedule' });
  await tapControl('Back');
  expect(hasText('Some reminders could not be updated')).toBe(true);
  expect(phone.readStored('dates')).toMatchObject([{ scheduledIds: [] }]);
  await phone.restartApp(() => (phone.reminders.refuses = () => false));
  expect([hasText('Some reminders could not be updated'), phone.reminders.pending.length]).toEqual([
    false,
    3,
  ]);
});

test('a refusal to cancel the last date’s reminders shows the notice', async () => {
  const phone = await openWithBirthday();
  phone.reminders.refuses = (callName) => callName === 'cancel';
  await tapControls(/^Nim$/, 'Nim’s birthday', 'Edit date', 'Delete date', 'Back');
  expect(hasText('Some reminders could not be updated')).toBe(true);
});

test('only Android offers its guide, once, after the first date', async () => {
  const phone = await saveFirstDate();
  expect(hasText('Get reminders on time')).toBe(Platform.OS === 'android');
  if (Platform.OS === 'android') await tapControl('Got it');
  await saveDate();
  await phone.restartApp();
  expect(hasText('Get reminders on time')).toBe(false);
});

test('a tap with the app closed opens the date once, with a way back', async () => {
  const phone = await openWithBirthday();
  const [reminder] = phone.reminders.pending;
  await phone.restartApp(() => phone.reminders.tap(reminder));
  await tapControl('Next reminder');
  expect(['Gift ideas', '7 days ahead', /^Sun,? 10 Jan, 09:00$/].map(hasText)).toEqual([
    true,
    true,
    true,
  ]);
  await phone.runPhoneEvent(() => phone.reminders.tap(reminder));
  await tapControl('Back');
  expect(hasText('Add person')).toBe(true);
});

test('a tap keeps a half-written note', async () => {
  const phone = await openWithBirthday();
  await tapControls(/^Nim$/, 'Add note');
  await typeText('Title', 'peonies');
  await phone.runPhoneEvent(() => phone.reminders.tap(phone.reminders.pending[0]));
  await tapControl('Back');
  expect(getField('Title')).toHaveDisplayValue('peonies');
});

test('a deleted person’s notification leads to the start screen and a message', async () => {
  const phone = await openWithBirthday();
  const [reminder] = phone.reminders.pending;
  await tapControls(/^Nim$/, 'Notebook settings', 'Delete notebook', /^Delete$/);
  await tapControl('Settings', 'tab');
  await phone.runPhoneEvent(() => phone.reminders.tap(reminder));
  expect(['Add the first person', 'That date is no longer in Saijai'].map(hasText)).toEqual([
    true,
    true,
  ]);
});

test('a date that the phone has no room for says so', async () => {
  const earlierDates = Array.from({ length: 64 }, (_, i) =>
    buildDate({ id: `d${i}`, title: 'Earlier', month: 5 }),
  );
  const phone = await openApp({
    platform: 'ios',
    data: buildData({ dates: [...earlierDates, buildDate({ month: 11 })] }),
  });
  await phone.runPhoneEvent(() => phone.reminders.tap({ id: 'old', dateId: 'birthday' }));
  expect([/holds only so many reminders/, 'On the day'].map(hasText)).toEqual([true, false]);
});
