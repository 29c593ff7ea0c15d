import { fireEvent } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import {
  advanceTime,
  chooseDay,
  getControl,
  getField,
  hasText,
  openApp,
  tapControl,
  tapControls,
  typeText,
} from '../support/app';
import { THAI } from '../support/phone';
import { buildData, buildDate, buildGift, buildStep } from '../support/records';

async function openNewDate(options) {
  const phone = await openApp({ data: buildData(), ...options });
  await tapControls(/^Nim$/, 'Add date');
  return phone;
}

async function openDetail(lists) {
  const phone = await openApp({ data: buildData({ dates: [buildDate()], ...lists }) });
  await tapControls(/^Nim$/, 'Nim’s birthday');
  return phone;
}

describe('the editor', () => {
  test('the kind fills in the title until one is typed', async () => {
    await openNewDate();
    await tapControl('First meeting', 'radio');
    expect(getField('Title')).toHaveDisplayValue('The day I met Nim');
    await typeText('Title', 'The bookshop');
    await tapControl('Anniversary', 'radio');
    expect(getField('Title')).toHaveDisplayValue('The bookshop');
  });

  test('30 February and a two-digit year get messages, and nothing is saved', async () => {
    const phone = await openNewDate();
    await chooseDay('30', 'February');
    expect(hasText('February has at most 29 days')).toBe(true);
    await typeText('Year (optional)', '61');
    await tapControl('Save');
    expect([hasText(/all four digits/), phone.readStored('dates')]).toEqual([true, []]);
  });

  test('a Buddhist year in Thai digits is stored as Gregorian, once for a double tap', async () => {
    const phone = await openNewDate();
    await chooseDay('๙', 'December');
    await typeText('Year (optional)', '๒๕๖๑');
    const save = getControl('Save');
    await phone.runPhoneEvent(() => [fireEvent.press(save), fireEvent.press(save)]);
    expect(phone.readStored('dates')).toMatchObject([{ day: 9, month: 12, year: 2018 }]);
    expect(hasText('This week’s idea')).toBe(true);
  });

  test('a one-off date shows its year before it is saved', async () => {
    await openNewDate();
    await chooseDay('2', 'January');
    await tapControl('Repeats every year', 'switch');
    expect(getField('Year (optional)')).toHaveDisplayValue('2028');
  });

  test.each([
    ['1962-05-04', 1962],
    ['2027-05-04', null],
  ])('picking %s from the calendar stores the year %s', async (picked, year) => {
    const phone = await openNewDate();
    await tapControl('Pick from a calendar');
    await typeText('YYYY-MM-DD', picked);
    await tapControls('OK', 'Time');
    await typeText('HH:mm', '18:30');
    await tapControls('OK', 'Save');
    expect(phone.readStored('dates')).toMatchObject([
      { day: 4, month: 5, year, remindTime: '18:30' },
    ]);
  });

  test('an old date is unchanged by reopening and saving it on a Thai phone', async () => {
    const old = { day: 4, month: 5, year: 1962 };
    const phone = await openApp({ locale: THAI, data: buildData({ dates: [buildDate(old)] }) });
    await tapControls(/^Nim$/, 'Nim’s birthday', 'แก้ไขวันสำคัญ');
    expect(getField('ปี (ไม่ใส่ก็ได้)')).toHaveDisplayValue('2505');
    await tapControl('บันทึก');
    expect(phone.readStored('dates')).toMatchObject([old]);
    expect(hasText(/2570 · อายุครบ 65 ปี/)).toBe(true);
  });

  test('a yearly date picked in the year after its coming day first occurs then, with no age', async () => {
    const phone = await openNewDate({ now: '2027-06-10 10:00' });
    await tapControl('Pick from a calendar');
    await typeText('YYYY-MM-DD', '2028-11-20');
    await tapControls('OK', 'Save');
    expect([phone.getPendingTimes()[0], phone.readStored('dates')[0].countsYears]).toEqual([
      '2028-11-13 09:00',
      false,
    ]);
  });

  test('confirming the calendar on 29 February with no year changes nothing', async () => {
    const phone = await openNewDate();
    await chooseDay('29', 'February');
    await tapControls('Pick from a calendar', 'OK', 'Save');
    expect(phone.readStored('dates')).toMatchObject([{ day: 29, month: 2, year: null }]);
  });

  test('a birth year in the future gets an error', async () => {
    const phone = await openNewDate();
    await chooseDay('12', 'June');
    await typeText('Year (optional)', '2593');
    await tapControl('Save');
    expect([hasText(/has not come yet/), phone.readStored('dates')]).toEqual([true, []]);
  });

  test('a year-less birthday that was saved as a one-off gets no age once it repeats', async () => {
    const phone = await openNewDate();
    await chooseDay('17', 'January');
    await tapControl('Repeats every year', 'switch');
    await tapControls('Save', 'Nim’s birthday', 'Edit date');
    await tapControl('Repeats every year', 'switch');
    await tapControl('Save');
    await phone.returnAt('2027-02-01 10:00');
    expect([hasText(/17 January 2028/), hasText(/turns/)]).toEqual([true, false]);
  });

  test('the same birthday cannot be saved twice', async () => {
    const phone = await openNewDate({ data: buildData({ dates: [buildDate()] }) });
    await tapControl('Birthday', 'radio');
    await chooseDay('17', 'January');
    await tapControl('Save');
    expect([
      hasText(/already exists, as “Nim’s birthday”/),
      phone.reminders.pending.length,
    ]).toEqual([true, 3]);
  });

  test('a reminder tapped over it leads back to the same editor and its change', async () => {
    const phone = await openDetail();
    await tapControl('Edit date');
    await typeText('Day', '18');
    await phone.runPhoneEvent(() => phone.reminders.tap(phone.reminders.pending[0]));
    await tapControls('Edit date', 'Save', 'Back');
    expect([phone.readStored('dates')[0].day, hasText('This week’s idea')]).toEqual([18, true]);
  });

  test('a reminder tapped over a dialog closes that dialog', async () => {
    const phone = await openDetail();
    await tapControls('Edit date', 'Month');
    await phone.runPhoneEvent(() => phone.reminders.tap(phone.reminders.pending[0]));
    expect(['December', 'Gift ideas'].map(hasText)).toEqual([false, true]);
  });

  test('leaving with changes asks first', async () => {
    await openNewDate();
    await typeText('Day', '3');
    await tapControls('Back', 'Keep editing');
    expect(getField('Day')).toHaveDisplayValue('3');
    await tapControls('Back', /^Discard$/);
    expect(hasText('This week’s idea')).toBe(true);
  });
});

describe('deleting', () => {
  test('Undo brings back the date with its gifts, steps and reminders', async () => {
    const phone = await openDetail({ gifts: [buildGift()], steps: [buildStep()] });
    const takeSnapshot = () => [
      ...['dates', 'gifts', 'steps'].flatMap(phone.readStored),
      ...phone.reminders.pending,
    ];
    const before = takeSnapshot();
    await tapControls('Edit date', 'Delete date');
    expect([hasText('This week’s idea'), takeSnapshot()]).toEqual([true, []]);
    await tapControl('Undo');
    expect(takeSnapshot()).toEqual(before);
    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  test('a gift that was typed but not added does not keep the deleted date open', async () => {
    await openDetail();
    await typeText('Add a gift idea', 'Scarf');
    await tapControls('Edit date', 'Delete date');
    expect(['This week’s idea', 'Undo'].map(hasText)).toEqual([true, true]);
  });

  test('a screen reader deletes without a swipe, and Undo lasts five seconds', async () => {
    const phone = await openApp({ data: buildData({ dates: [buildDate()] }) });
    await tapControls(/^Nim$/, 'Dates, 1 entry');
    fireEvent(getControl('Nim’s birthday'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await advanceTime(4900);
    expect(hasText('Undo')).toBe(true);
    await advanceTime(100);
    expect([hasText('Undo'), phone.readStored('dates')]).toEqual([false, []]);
  });
});

test('a past one-off date says so, and why it has no reminders', async () => {
  await openApp({ data: buildData({ dates: [buildDate({ repeatsYearly: false, year: 2026 })] }) });
  await tapControls(/^Nim$/, 'Dates, 1 entry', 'Nim’s birthday has passed');
  expect(['Past', 'This date has passed, so it has no reminders'].map(hasText)).toEqual([
    true,
    true,
  ]);
});

test('a new name reaches suggested titles and reminders, but must be unique', async () => {
  const phone = await openApp({ data: buildData({ dates: [buildDate()] }) });
  await tapControl('Add person');
  await typeText('Name', ' nim ');
  await tapControl('Save');
  expect(hasText('You already have a notebook with this name')).toBe(true);
  await tapControls('Back', /^Discard$/, /^Nim$/, 'Notebook settings');
  await typeText('Name', 'Nimmy');
  await tapControl('Save');
  expect(phone.getPendingTitles()[0]).toBe('Nimmy’s birthday in 7 days');
});
