import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import {
  advanceTime,
  chooseDay,
  getControl,
  getField,
  hasText,
  openApp,
  shows,
  tapControl,
  tapControls,
  typeText,
} from '../support/app';
import { THAI } from '../support/phone';
import { buildData, buildDate, buildGift, buildNote, buildStep } from '../support/records';

async function openNewDate(options) {
  const phone = await openApp({ data: buildData(), ...options });
  await tapControls('Nim', 'Add date');
  return phone;
}

async function openDetail(lists) {
  const phone = await openApp({ data: buildData({ dates: [buildDate()], ...lists }) });
  await tapControls(/^Nim$/, 'Nim’s birthday');
  return phone;
}

describe('the editor', () => {
  test('the kind fills in the title until he writes his own', async () => {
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
    expect(hasText('Next dates')).toBe(true);
  });

  test('a one-off date shows its year before he saves', async () => {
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
    expect(hasText(/พ\.ศ\. 2570 · ครบ 65 ปี/)).toBe(true);
  });

  test('leaving with changes asks first', async () => {
    await openNewDate();
    await typeText('Day', '3');
    await tapControls('Back', 'Keep editing');
    expect(getField('Day')).toHaveDisplayValue('3');
    await tapControls('Back', /^Discard$/);
    expect(hasText('Next dates')).toBe(true);
  });
});

describe('deleting', () => {
  test('Undo brings back the date with its gifts, steps and reminders', async () => {
    const phone = await openDetail({ gifts: [buildGift()], steps: [buildStep()] });
    const everything = () => [
      ...['dates', 'gifts', 'steps'].flatMap(phone.readStored),
      ...phone.reminders.pending,
    ];
    const before = everything();
    await tapControls('Edit date', 'Delete date');
    expect([hasText('Next dates'), everything()]).toEqual([true, []]);
    await tapControl('Undo');
    expect(everything()).toEqual(before);
    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  test('a screen reader deletes without a swipe, and Undo lasts five seconds', async () => {
    const phone = await openApp({ data: buildData({ dates: [buildDate()] }) });
    await tapControls('Nim', 'Dates, 1 entry');
    fireEvent(getControl('Nim’s birthday'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await advanceTime(4900);
    expect(hasText('Undo')).toBe(true);
    await advanceTime(100);
    expect([hasText('Undo'), phone.readStored('dates')]).toEqual([false, []]);
  });
});

describe('gifts', () => {
  test('are renamed and deleted in place, above the sizes', async () => {
    const notes = [buildNote({ category: 'sizes', title: 'Ring', value: '52' })];
    const phone = await openDetail({ gifts: [buildGift()], notes });
    expect(hasText('Ring 52')).toBe(true);
    await tapControls('Options for Earrings', /^Edit$/);
    await typeText('Gift idea', '%{name} $&');
    await tapControl('Save');
    expect(phone.reminders.pending[0].body).toBe('%{name} $&');
    await tapControls('Options for %{name} $&', 'Delete');
    expect(phone.readStored('gifts')).toEqual([]);
  });

  test('one that is too long stays in the field, and is not lost by leaving', async () => {
    await openDetail();
    await typeText('Add a gift idea', '🎁'.repeat(121));
    await tapControls(/^Add$/, 'Back', 'Keep editing');
    expect(hasText('Keep this to 120 characters or fewer')).toBe(true);
    expect(getField('Add a gift idea')).toHaveDisplayValue('🎁'.repeat(121));
  });

  test('stay in place when ticked after the day, and count as given', async () => {
    const phone = await openDetail({ gifts: [buildGift()] });
    await phone.returnAt('2027-01-18 08:00');
    await tapControl('Earrings', 'checkbox');
    expect(getControl('Counted as given', 'checkbox')).toBeChecked();
    expect(hasText('Given before')).toBe(true);
  });

  test('move to Given before after the day, and can be put back', async () => {
    const phone = await openDetail({ gifts: [buildGift()] });
    await tapControl('Earrings', 'checkbox');
    await phone.returnAt('2027-01-18 08:00');
    expect(['Given before', '2027'].map(shows)).toEqual([true, true]);
    await tapControls('Options for Earrings', 'Put back on the list');
    expect(getControl('Earrings', 'checkbox')).not.toBeChecked();
  });
});

test('plan steps show their day, move by menu and come back with Undo', async () => {
  await openDetail({ steps: [buildStep({ text: 'Step one' }), buildStep({ text: 'Step two' })] });
  const order = () => screen.getAllByText(/^Step (one|two)/).map(({ props }) => props.children);
  await tapControls('Surprise plan', 'Options for Step two', /^Edit$/);
  await typeText('Days before (optional)', '14');
  await tapControls('Save', 'Options for Step two', 'Move up');
  expect(hasText(/^Overdue · 14 days before · Sun,? 3 Jan$/)).toBe(true);
  await tapControls('Options for Step two', 'Delete');
  expect(order()).toEqual(['Step one']);
  await tapControl('Undo');
  expect(order()).toEqual(['Step two', 'Step one']);
});

test('the start screen turns from tomorrow to today at midnight, untouched', async () => {
  const records = {
    dates: [buildDate()],
    gifts: [buildGift()],
    steps: [buildStep({ done: true }), buildStep()],
  };
  await openApp({ now: '2027-01-16 23:59', data: buildData(records) });
  expect(['Nim’s birthday tomorrow', '1 gift idea to buy · plan 1/2'].map(shows)).toEqual([
    true,
    true,
  ]);
  await advanceTime(120_000);
  expect(['Nim’s birthday today', 'Today'].map(shows)).toEqual([true, true]);
});

test('a past one-off date says so, and why it has no reminders', async () => {
  await openApp({ data: buildData({ dates: [buildDate({ repeatsYearly: false, year: 2026 })] }) });
  await tapControls('Nim', 'Dates, 1 entry', 'Nim’s birthday has passed');
  expect(['Past', 'This date has passed, so it has no reminders'].map(shows)).toEqual([true, true]);
});

test('a new name reaches suggested titles and reminders, but must be unique', async () => {
  const phone = await openApp({ data: buildData({ dates: [buildDate()] }) });
  await tapControl('Add person');
  await typeText('Name', ' nim ');
  await tapControl('Save');
  expect(hasText('You already have a notebook with this name')).toBe(true);
  await tapControls('Back', /^Discard$/, 'Nim', 'Notebook settings');
  await typeText('Name', 'Nimmy');
  await tapControl('Save');
  expect(phone.getPendingTitles()[0]).toBe('Nimmy’s birthday in 7 days');
});
