import { screen } from '@testing-library/react-native';
import {
  chooseDay,
  getControl,
  getField,
  hasText,
  openApp,
  tapControl,
  tapControls,
  typeText,
} from '../support/app';
import { parseLocalTime } from '../support/phone';
import { buildData, buildDate, buildGift, buildNote } from '../support/records';

const CHRISTMAS = buildDate({
  id: 'christmas',
  title: 'Christmas',
  kind: 'other',
  month: 12,
  day: 25,
});
const LOCK_SCREEN_NOTICE = /on your lock screen/;

async function openFromNotebook(rowName, lists) {
  const phone = await openApp({ data: buildData({ dates: [buildDate()], ...lists }) });
  await tapControls(/^Nim$/, rowName);
  return phone;
}

async function addGift(text) {
  await typeText('Add a gift idea', text);
  await tapControl(/^Add$/);
}

describe('the person’s gift list', () => {
  const openGifts = (lists) => openFromNotebook('Gift ideas', lists);

  test('takes an idea before any date exists, and a later date’s reminders list it', async () => {
    const phone = await openGifts({ dates: [] });
    await addGift('Pottery class');
    await tapControls('Back', 'Add date');
    await chooseDay('12', 'June');
    await tapControl('Save');
    expect(phone.getPendingBodies()).toEqual(['Pottery class']);
  });

  test('edits the text and details of an idea', async () => {
    const phone = await openGifts({ gifts: [buildGift()] });
    await tapControls('Options for Earrings', /^Edit$/);
    await typeText('Gift idea', '%{name} $&');
    await typeText('Details', '฿900 https://shop.example/moon');
    await tapControl('Save');
    expect(phone.getPendingBodies()).toEqual(['%{name} $&']);
    expect(screen.getByText('https://shop.example/moon')).toHaveProp('selectable', true);
  });

  test('moves an idea to a date', async () => {
    const phone = await openGifts({ gifts: [buildGift({ dateId: null })] });
    await tapControls('Options for Earrings', 'Move to a date');
    await tapControl('Nim’s birthday', 'radio');
    expect(phone.readStored('gifts')).toMatchObject([{ dateId: 'birthday' }]);
  });

  test('deletes an idea', async () => {
    const phone = await openGifts({ gifts: [buildGift()] });
    await tapControls('Options for Earrings', 'Delete');
    expect(phone.readStored('gifts')).toEqual([]);
  });

  test('lists an idea that was ticked without a date as given from the next day', async () => {
    const phone = await openGifts({ gifts: [buildGift({ dateId: null })] });
    await tapControl('Earrings', 'checkbox');
    await phone.returnAt('2027-01-08 08:00');
    expect(hasText('No occasion · January 2027')).toBe(true);
  });

  test('offers the next date for an idea that is ticked without one', async () => {
    const phone = await openGifts({ gifts: [buildGift({ dateId: null })] });
    await tapControl('Earrings', 'checkbox');
    await tapControl('Yes');
    expect(phone.readStored('gifts')).toMatchObject([
      { dateId: 'birthday', boughtFor: '2027-01-17' },
    ]);
  });

  test('flags an idea that a warning rules out', async () => {
    await openGifts({
      gifts: [buildGift({ text: 'Peanut brittle' })],
      notes: [buildNote({ title: 'allergic to peanuts' })],
    });
    expect(hasText('One of your notes rules this out')).toBe(true);
  });

  test('mentions the lock screen with the first idea, beside the Discreet switch', async () => {
    const phone = await openGifts();
    await addGift('Scarf');
    expect(hasText(LOCK_SCREEN_NOTICE)).toBe(true);
    await tapControl('Discreet reminders', 'switch');
    expect(phone.getPendingBodies()).toEqual(['Open Saijai to see it']);
  });

  test('does not mention it with the second', async () => {
    await openGifts();
    await addGift('Scarf');
    await tapControls('Back', 'Gift ideas');
    await addGift('Book');
    expect(hasText(LOCK_SCREEN_NOTICE)).toBe(false);
  });
});

describe('Date Detail', () => {
  const openDetail = (lists) => openFromNotebook('Nim’s birthday in', lists);

  test('assigns an any-occasion idea to the date when it is ticked', async () => {
    const phone = await openDetail({ gifts: [buildGift({ dateId: null })] });
    await tapControl('Earrings', 'checkbox');
    expect([phone.readStored('gifts')[0].dateId, hasText('Bought for 17 Jan 2027')]).toEqual([
      'birthday',
      true,
    ]);
  });

  test('returns it to any occasion when it is unticked', async () => {
    const phone = await openDetail({ gifts: [buildGift({ dateId: null })] });
    await tapControl('Earrings', 'checkbox');
    await tapControl('Earrings', 'checkbox');
    expect(phone.readStored('gifts')).toMatchObject([{ dateId: null, bought: false }]);
  });

  test('adds a liking from the notes with one tap', async () => {
    const phone = await openDetail({ notes: [buildNote()] });
    await tapControl('Add, sunflowers');
    expect([phone.getPendingBodies(), hasText('From your notes')]).toEqual([['Sunflowers'], false]);
  });

  test('lists what was given on the person’s other dates', async () => {
    await openDetail({
      dates: [buildDate(), CHRISTMAS],
      gifts: [buildGift({ dateId: 'christmas', boughtFor: '2026-12-25' })],
    });
    expect(hasText('Christmas 2026')).toBe(true);
  });

  test('keeps an idea that is too long in the field, also when leaving', async () => {
    await openDetail();
    await addGift('🎁'.repeat(121));
    await tapControls('Back', 'Keep editing');
    expect(hasText('Keep this to 120 characters or fewer')).toBe(true);
    expect(getField('Add a gift idea')).toHaveDisplayValue('🎁'.repeat(121));
  });

  test('counts a gift added and ticked the morning after as given this year', async () => {
    const phone = await openDetail();
    await phone.returnAt('2027-01-18 08:00');
    await addGift('Scarf');
    await tapControl('Scarf', 'checkbox');
    expect(['Counted for 17 Jan 2027', 'Birthday 2027'].map(hasText)).toEqual([true, true]);
    await phone.restartApp(() => phone.travelTo(parseLocalTime('2028-01-12 10:00')));
    expect(hasText('No gift ideas yet')).toBe(true);
  });

  test('moves a gift from the coming day to the last one', async () => {
    const phone = await openDetail({ gifts: [buildGift({ boughtFor: '2027-01-17' })] });
    await tapControls('Options for Earrings', 'Count it for 17 Jan 2026');
    expect(phone.readStored('gifts')[0].boughtFor).toBe('2026-01-17');
  });

  test('undoes "Put back on the list"', async () => {
    const phone = await openDetail({ gifts: [buildGift({ boughtFor: '2025-01-17' })] });
    await tapControls('Options for Earrings', 'Put back on the list');
    expect(getControl('Earrings', 'checkbox')).not.toBeChecked();
    await tapControl('Undo');
    expect(phone.readStored('gifts')[0].boughtFor).toBe('2025-01-17');
  });
});

test('no screen mentions gifts for a memorial', async () => {
  const dates = [buildDate({ title: 'Dad’s memorial', kind: 'other', day: 10, isGiftDay: false })];
  await openApp({ data: buildData({ dates, gifts: [buildGift({ dateId: null })] }) });
  const mentionsGifts = () => hasText(/gift|Earrings|surprise/i);
  expect(mentionsGifts()).toBe(false);
  await tapControl('All Dates', 'tab');
  expect(mentionsGifts()).toBe(false);
  await tapControl('Dad’s memorial');
  expect([hasText('Next reminder'), mentionsGifts()]).toEqual([true, false]);
});

test('All Dates shows the gift state of a near date', async () => {
  await openApp({
    data: buildData({ dates: [buildDate()], gifts: [buildGift({ boughtFor: '2027-01-17' })] }),
  });
  await tapControl('All Dates', 'tab');
  expect(hasText('Nim · 1 gift bought')).toBe(true);
});
