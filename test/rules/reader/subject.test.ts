import {
  getGiftText,
  getSubject,
  isWrappable,
  suggestSubjects,
} from '../../../src/domain/reader/subject';
import { createLiking, createNote, NAME } from './notes';

describe('getSubject', () => {
  test.each([
    ['tea', 'jasmine, in the big green mug', 'tea', 'drink'],
    ['Perogies', 'potato cheddar w fried onions + way too much sour cream', 'perogies', 'dish'],
    ['loves yellow roses', '', 'yellow roses', 'flower'],
    ['cake', 'basque cheesecake', 'Basque cheesecake', 'treat'],
    ['date night', 'loves bowling', 'bowling', 'activity'],
    ['flowers', 'not lilies, white tulips', 'white tulips', 'flower'],
    ['Mood booster', 'cuddles and a film', 'cuddles', 'gesture'],
    ['When I scrape her car', '', 'scrape her car', 'gesture'],
    ['Favourite song', 'I Will Always Love You', 'I Will Always Love You', 'music'],
    ['Blue Rodeo', 'our first dance', 'Blue Rodeo', 'music'],
    ['Phoebe Bridgers', '', 'Phoebe Bridgers', 'other'],
    ['loves Qwerty Zed', '', 'Qwerty Zed', 'other'],
    ['her cat Biscuit', '', 'her cat Biscuit', 'other'],
    ['Biscuit', 'her cat', 'Biscuit', 'other'],
    ['A note by the kettle', '', 'A note by the kettle', 'other'],
    ['stacking her firewood', '', 'stacking her firewood', 'gesture'],
    ['Call when I get home', '', 'Call when I get home', 'gesture'],
    ['bun and cheese', '', 'bun and cheese', 'treat'],
    ['hello kitty', '', 'Hello Kitty', 'motif'],
    ['นกเขาชวา', '', 'นกเขาชวา', 'motif'],
    ['ดูทีวี', '', 'ดูทีวี', 'activity'],
    ['กินข้าวกับลูก', '', 'กินข้าวกับลูก', 'activity'],
    ['ชอบกินทุเรียน', '', 'ทุเรียน', 'treat'],
    ['ชอบให้เป่าผมให้', '', 'เป่าผมให้', 'gesture'],
  ])('"%s: %s" is about %s', (title, value, text, kind) => {
    expect(getSubject(createLiking(title, value), NAME)).toMatchObject({ text, kind });
  });

  test.each([
    ['Rose', 'Rose loves tulips', 'tulips'],
    ['Rose', 'loves roses', 'roses'],
    ['Daisy', 'Daisy’s favourite is lavender', 'lavender'],
    ['กุ้ง', 'กุ้งชอบชาไทย', 'ชาไทย'],
  ])('in the notebook of %s, "%s" is about %s', (name, title, text) => {
    expect(getSubject(createLiking(title), name).text).toBe(text);
  });

  test('reads a note again after the person is renamed', () => {
    const note = createLiking('Rose loves tulips');
    expect(getSubject(note, 'Nim').text).not.toBe('tulips');
    expect(getSubject(note, 'Rose').text).toBe('tulips');
  });

  test('looks up the kind of a corrected text', () => {
    const note = createLiking('night market', '', { subject: 'mango sticky rice' });
    expect(getSubject(note, NAME)).toMatchObject({ text: 'mango sticky rice', kind: 'treat' });
  });

  test('uses a corrected kind', () => {
    expect(
      getSubject(createLiking('Phoebe Bridgers', '', { subjectKind: 'music' }), NAME).kind,
    ).toBe('music');
  });

  test('ignores a blank correction and an unknown kind', () => {
    const note = createLiking('tulips', '', { subject: ' ', subjectKind: 'constructor' });
    expect(getSubject(note, NAME)).toMatchObject({ text: 'tulips', kind: 'flower' });
  });

  test.each(['🌻', 'https://example.com/a', 'hates it', '...'])(
    'falls back to the text "%s"',
    (title) => {
      expect(getSubject(createLiking(title), NAME).text).toBe(title);
    },
  );
});

describe('suggestSubjects', () => {
  test('offers the phrases outside negated clauses, the suggestion first', () => {
    const note = createLiking('night market', 'pork skewers, never the liver');
    expect(suggestSubjects(note, NAME)).toEqual(['night market', 'pork skewers']);
  });

  test('offers at most five', () => {
    const note = createLiking('fruit', 'mango, lychee, durian, papaya, guava, longan, pears');
    expect(suggestSubjects(note, NAME)).toHaveLength(5);
  });
});

test.each([
  ['sunflowers', true],
  ['dark chocolate', true],
  ['a book', true],
  ['เทียนหอม', true],
  ['pad thai', false],
  ['a bath', false],
  ['Japan', false],
  ['Phoebe Bridgers', false],
])('isWrappable for "%s" is %s', (title, expected) => {
  expect(isWrappable(getSubject(createLiking(title), NAME))).toBe(expected);
});

test.each([
  ['wants a Kindle', '', 'Kindle'],
  ['wants a watch', '', 'watch'],
  ['wants a book', '', 'book'],
  ['Kobo', 'hers has a crack across the screen', 'Kobo'],
  ['On the wish list', 'film camera', 'film camera'],
  ['Nim really wants a blue teapot for her birthday', '', 'blue teapot'],
  ['Gift idea', 'linen scarf https://example.com/scarf', 'linen scarf'],
  ['อยากได้หูฟังไร้สาย', '', 'หูฟังไร้สาย'],
  ['ของที่อยากได้', 'กล้องฟิล์ม', 'กล้องฟิล์ม'],
])('getGiftText for "%s: %s" is "%s"', (title, value, expected) => {
  expect(getGiftText(createNote(title, value), NAME)).toBe(expected);
});
