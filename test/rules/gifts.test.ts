import { parseGiftLine } from '../../src/domain/forms/giftForm';
import { suggestGifts } from '../../src/domain/giftSuggestions';
import { convertNoteToGift } from '../../src/domain/notes';
import { launchWithData } from '../support/phone';
import { buildDate, buildGift, buildNote } from '../support/records';

const CHRISTMAS = buildDate({
  id: 'christmas',
  title: 'Christmas',
  kind: 'other',
  month: 12,
  day: 25,
});

function listSuggestions({ notes = [], gifts = [] }) {
  const input = { notes: notes.map(buildNote), gifts: gifts.map(buildGift), personName: 'Nim' };
  return suggestGifts(buildDate(), [buildDate(), CHRISTMAS], input).map(({ text }) => text);
}

describe('"From your notes"', () => {
  test('offers only likings that can be wrapped', () => {
    const notes = ['sunflowers', 'pad thai', 'a bath', 'dark chocolate'].map((title) => ({
      title,
      meaning: 'like',
    }));
    expect(listSuggestions({ notes })).toEqual(['dark chocolate', 'sunflowers']);
  });

  test('offers the unbought ideas of the person’s other dates', () => {
    const gifts = [
      { dateId: 'christmas', text: 'Gloves' },
      { dateId: 'christmas', text: 'Hat', boughtFor: '2027-12-25' },
    ];
    expect(listSuggestions({ gifts })).toEqual(['Gloves']);
  });

  test('never offers what is ruled out', () => {
    const notes = [
      { title: 'dark chocolate', meaning: 'like' },
      { title: 'allergic to chocolate' },
    ];
    expect(
      listSuggestions({ notes, gifts: [{ dateId: 'christmas', text: 'Chocolate truffles' }] }),
    ).toEqual([]);
  });

  test('never offers what was ticked by hand as ruled out', () => {
    const notes = [
      { id: 'bar', title: 'Snickers', meaning: 'like' },
      { title: 'hives', meaning: 'avoid', rulings: { bar: true } },
    ];
    expect(listSuggestions({ notes, gifts: [{ dateId: 'christmas', text: 'Snickers' }] })).toEqual(
      [],
    );
  });

  test('never offers what was already given', () => {
    const gifts = [
      { text: 'A bunch of SUNFLOWERS', boughtFor: '2026-01-17' },
      { text: 'gloves', boughtFor: '2026-01-17' },
      { dateId: 'christmas', text: 'Gloves' },
    ];
    expect(listSuggestions({ notes: [{ title: 'sunflowers' }], gifts })).toEqual([]);
  });
});

describe('the gift field', () => {
  const LONG_LINK = `https://shop.example/item?${'x'.repeat(274)}`;

  test('keeps a 300-character link whole, in the details', () => {
    expect(parseGiftLine(`Scarf ${LONG_LINK}`).value).toEqual({
      text: 'Scarf',
      details: LONG_LINK,
    });
  });

  test('names a lone link after its host', () => {
    expect(parseGiftLine(LONG_LINK).value.text).toBe('shop.example');
  });

  test('keeps Thai letters inside a link', () => {
    const link = 'https://shop.example/ผ้าพันคอ-i.123';
    expect(parseGiftLine(`ผ้าพันคอ ${link}`).value).toEqual({ text: 'ผ้าพันคอ', details: link });
  });
});

test('a note of the greatest length loses no text as a gift idea', () => {
  const note = buildNote({ title: 'w'.repeat(60), value: 'x'.repeat(500) });
  expect(convertNoteToGift(note, 'Kindle')).toEqual({ text: note.title, details: note.value });
});

test('deleting a date deletes its gift ideas, and keeps those for any occasion', async () => {
  const { app } = await launchWithData({
    dates: [buildDate()],
    gifts: [buildGift(), buildGift({ dateId: null })],
  });
  await app.runAction('deleteDate', 'birthday');
  expect(app.getData().gifts).toMatchObject([{ dateId: null }]);
});
