import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import {
  chooseDay,
  control,
  field,
  openApp,
  shows,
  tap,
  tapThrough,
  type,
  wait,
} from '../support/app';
import { THAI } from '../support/phone';
import { aDate, aGift, aNote, aStep, someData } from '../support/records';

async function openNewDate(options) {
  const phone = await openApp({ data: someData(), ...options });
  await tapThrough('Nim', 'Add date');
  return phone;
}

async function openDetail(lists) {
  const phone = await openApp({ data: someData({ dates: [aDate()], ...lists }) });
  await tapThrough(/^Nim$/, 'Nim’s birthday');
  return phone;
}

describe('the editor', () => {
  test('the kind fills in the title until he writes his own', async () => {
    await openNewDate();
    await tap('First meeting', 'radio');
    expect(field('Title')).toHaveDisplayValue('The day I met Nim');
    await type('Title', 'The bookshop');
    await tap('Anniversary', 'radio');
    expect(field('Title')).toHaveDisplayValue('The bookshop');
  });

  test('30 February and a two-digit year get messages, and nothing is saved', async () => {
    const phone = await openNewDate();
    await chooseDay('30', 'February');
    expect(shows('February has at most 29 days')).toBe(true);
    await type('Year (optional)', '61');
    await tap('Save');
    expect([shows(/all four digits/), phone.stored('dates')]).toEqual([true, []]);
  });

  test('a Buddhist year in Thai digits is stored as Gregorian, once for a double tap', async () => {
    const phone = await openNewDate();
    await chooseDay('๙', 'December');
    await type('Year (optional)', '๒๕๖๑');
    const save = control('Save');
    await phone.meanwhile(() => [fireEvent.press(save), fireEvent.press(save)]);
    expect(phone.stored('dates')).toMatchObject([{ day: 9, month: 12, year: 2018 }]);
    expect(shows('Next dates')).toBe(true);
  });

  test('a one-off date shows its year before he saves', async () => {
    await openNewDate();
    await chooseDay('2', 'January');
    await tap('Repeats every year', 'switch');
    expect(field('Year (optional)')).toHaveDisplayValue('2028');
  });

  test.each([
    ['1962-05-04', 1962],
    ['2027-05-04', null],
  ])('picking %s from the calendar stores the year %s', async (picked, year) => {
    const phone = await openNewDate();
    await tap('Pick from a calendar');
    await type('YYYY-MM-DD', picked);
    await tapThrough('OK', 'Time');
    await type('HH:mm', '18:30');
    await tapThrough('OK', 'Save');
    expect(phone.stored('dates')).toMatchObject([{ day: 4, month: 5, year, remindTime: '18:30' }]);
  });

  test('an old date is unchanged by reopening and saving it on a Thai phone', async () => {
    const old = { day: 4, month: 5, year: 1962 };
    const phone = await openApp({ locale: THAI, data: someData({ dates: [aDate(old)] }) });
    await tapThrough(/^Nim$/, 'Nim’s birthday', 'แก้ไขวันสำคัญ');
    expect(field('ปี (ไม่ใส่ก็ได้)')).toHaveDisplayValue('2505');
    await tap('บันทึก');
    expect(phone.stored('dates')).toMatchObject([old]);
    expect(shows(/พ\.ศ\. 2570 · ครบ 65 ปี/)).toBe(true);
  });

  test('leaving with changes asks first', async () => {
    await openNewDate();
    await type('Day', '3');
    await tapThrough('Back', 'Keep editing');
    expect(field('Day')).toHaveDisplayValue('3');
    await tapThrough('Back', /^Discard$/);
    expect(shows('Next dates')).toBe(true);
  });
});

describe('deleting', () => {
  test('Undo brings back the date with its gifts, steps and reminders', async () => {
    const phone = await openDetail({ gifts: [aGift()], steps: [aStep()] });
    const everything = () => [
      ...['dates', 'gifts', 'steps'].flatMap(phone.stored),
      ...phone.reminders.pending,
    ];
    const before = everything();
    await tapThrough('Edit date', 'Delete date');
    expect([shows('Next dates'), everything()]).toEqual([true, []]);
    await tap('Undo');
    expect(everything()).toEqual(before);
    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  test('a screen reader deletes without a swipe, and Undo lasts five seconds', async () => {
    const phone = await openApp({ data: someData({ dates: [aDate()] }) });
    await tapThrough('Nim', 'Dates, 1 entry');
    fireEvent(control('Nim’s birthday'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await wait(4900);
    expect(shows('Undo')).toBe(true);
    await wait(100);
    expect([shows('Undo'), phone.stored('dates')]).toEqual([false, []]);
  });
});

describe('gifts', () => {
  test('are renamed and deleted in place, above the sizes', async () => {
    const notes = [aNote({ category: 'sizes', title: 'Ring', value: '52' })];
    const phone = await openDetail({ gifts: [aGift()], notes });
    expect(shows('Ring 52')).toBe(true);
    await tapThrough('Options for Earrings', /^Edit$/);
    await type('Gift idea', '%{name} $&');
    await tap('Save');
    expect(phone.reminders.pending[0].body).toBe('%{name} $&');
    await tapThrough('Options for %{name} $&', 'Delete');
    expect(phone.stored('gifts')).toEqual([]);
  });

  test('one that is too long stays in the field, and is not lost by leaving', async () => {
    await openDetail();
    await type('Add a gift idea', '🎁'.repeat(121));
    await tapThrough(/^Add$/, 'Back', 'Keep editing');
    expect(shows('Keep this to 120 characters or fewer')).toBe(true);
    expect(field('Add a gift idea')).toHaveDisplayValue('🎁'.repeat(121));
  });

  test('stay in place when ticked after the day, and count as given', async () => {
    const phone = await openDetail({ gifts: [aGift()] });
    await phone.comeBackAt('2027-01-18 08:00');
    await tap('Earrings', 'checkbox');
    expect(control('Counted as given', 'checkbox')).toBeChecked();
    expect(shows('Given before')).toBe(true);
  });

  test('move to Given before after the day, and can be put back', async () => {
    const phone = await openDetail({ gifts: [aGift()] });
    await tap('Earrings', 'checkbox');
    await phone.comeBackAt('2027-01-18 08:00');
    expect(['Given before', '2027'].map(shows)).toEqual([true, true]);
    await tapThrough('Options for Earrings', 'Put back on the list');
    expect(control('Earrings', 'checkbox')).not.toBeChecked();
  });
});

test('plan steps show their day, move by menu and come back with Undo', async () => {
  await openDetail({ steps: [aStep({ text: 'Step one' }), aStep({ text: 'Step two' })] });
  const order = () => screen.getAllByText(/^Step (one|two)/).map(({ props }) => props.children);
  await tapThrough('Surprise plan', 'Options for Step two', /^Edit$/);
  await type('Days before (optional)', '14');
  await tapThrough('Save', 'Options for Step two', 'Move up');
  expect(shows(/^Overdue · 14 days before · Sun,? 3 Jan$/)).toBe(true);
  await tapThrough('Options for Step two', 'Delete');
  expect(order()).toEqual(['Step one']);
  await tap('Undo');
  expect(order()).toEqual(['Step two', 'Step one']);
});

test('the start screen turns from tomorrow to today at midnight, untouched', async () => {
  const records = { dates: [aDate()], gifts: [aGift()], steps: [aStep({ done: true }), aStep()] };
  await openApp({ now: '2027-01-16 23:59', data: someData(records) });
  expect(['Nim’s birthday tomorrow', '1 gift idea to buy · plan 1/2'].map(shows)).toEqual([
    true,
    true,
  ]);
  await wait(120_000);
  expect(['Nim’s birthday today', 'Today'].map(shows)).toEqual([true, true]);
});

test('a past one-off date says so, and why it has no reminders', async () => {
  await openApp({ data: someData({ dates: [aDate({ repeatsYearly: false, year: 2026 })] }) });
  await tapThrough('Nim', 'Dates, 1 entry', 'Nim’s birthday has passed');
  expect(['Past', 'This date has passed, so it has no reminders'].map(shows)).toEqual([true, true]);
});

test('a new name reaches suggested titles and reminders, but must be unique', async () => {
  const phone = await openApp({ data: someData({ dates: [aDate()] }) });
  await tap('Add person');
  await type('Name', ' nim ');
  await tap('Save');
  expect(shows('You already have a notebook with this name')).toBe(true);
  await tapThrough('Back', /^Discard$/, 'Nim', 'Notebook settings');
  await type('Name', 'Nimmy');
  await tap('Save');
  expect(phone.pendingTitles()[0]).toBe('Nimmy’s birthday in 7 days');
});
