import { NOTE_QUESTIONS } from '../../../src/domain/questions';
import { hasNewWarning, readNote, resolveMeaning } from '../../../src/domain/reader/readNote';
import { RULES } from '../../../src/domain/reader/rules';
import { createLiking, createNote, givesIdea, NAME } from './notes';

describe('readNote', () => {
  const EXAMPLES = [
    ['nothing-to-avoid', 'fact', 'Allergies', 'none', { questionKey: 'allergies' }],
    ['warning-question', 'avoid', 'Nuts', 'peanuts and cashews', { questionKey: 'allergies' }],
    ['warning-question', 'avoid', 'Peanuts', '', { questionKey: 'allergies' }],
    ['warning-question', 'avoid', 'ของที่ไม่กิน', 'ผักชี', {}],
    ['fears-category', 'avoid', 'Thunder', 'wants a hug', { category: 'fears' }],
    ['fact-question', 'fact', 'Bedtime', 'around 11', { questionKey: 'sleep_time' }],
    ['sizes-category', 'fact', 'Uniqlo', 'medium', { category: 'sizes' }],
    ['warning-title', 'avoid', 'allergic to prawns', '', {}],
    ['warning-title', 'avoid', 'no curry', '', {}],
    ['warning-title', 'avoid', 'Needs me there for', 'dogs', {}],
    ['warning-title', 'avoid', 'อยากให้อยู่ด้วยตอน', 'ไปทะเล', {}],
    ['non-answer', null, 'Favourite flower', 'dunno', { questionKey: 'favourite_flower' }],
    ['wish-cue', 'gift', 'On the wish list', 'film camera', {}],
    ['wish-cue', 'gift', 'ของที่อยากได้', 'กล้องฟิล์ม', {}],
    ['favourite-work', 'like', 'Favourite song', "Don't Stop Me Now", {}],
    ['favourite-work', 'like', 'book she adores', 'Never Let Me Go', {}],
    ['vice', null, 'When stressed', 'wine', { questionKey: 'stress_wish' }],
    ['favourite-answer', 'like', 'Coffee order', 'iced latte, no sugar', {}],
    ['favourite-answer', 'like', 'Favourite drink', 'sarsaparilla', {}],
    ['favourite-answer', 'like', 'Favourite restaurant', "Luigi's", {}],
    ['favourite-answer', 'like', 'Favourite pastime', 'lacrosse', {}],
    ['favourite-answer', 'like', 'เครื่องดื่มโปรด', 'ชาไทย', {}],
    ['favourite-answer', 'like', 'ร้านประจำ', 'เจ๊โอว', {}],
    ['favourite-answer', 'like', 'กิจกรรมที่ชอบ', 'คอสเพลย์', {}],
    [
      'allergy-cue',
      'avoid',
      'Tree nuts',
      'allergist confirmed it in August, and the pen is in her bag',
      {},
    ],
    ['warning-cue', 'avoid', 'Prawns', 'mild rash', {}],
    ['warning-cue', 'avoid', 'check-up', 'doctor said no coffee', {}],
    ['wish-cue', 'gift', 'wants a Kindle', '', {}],
    ['wish-cue', 'gift', 'เซรั่ม', 'บ่นอยากลอง', {}],
    ['wish-cue', 'gift', 'อยากได้หูฟัง', '', {}],
    ['long-story', null, 'Perogies', 'potato cheddar w fried onions + way too much sour cream', {}],
    ['someone-else', null, 'Tom', 'loves pizza', {}],
    ['someone-else', null, 'น้องมิ้น', 'ชอบกินเค้ก', {}],
    ['liking-cue', 'like', 'flowers', 'loves tulips', {}],
    ['liking-cue', 'like', 'loves tulips', '', {}],
    ['liking-cue', 'like', 'dinner', 'never says no to sushi', {}],
    ['listed-thing', 'like', 'sunflowers', '', {}],
    ['listed-thing', 'like', 'tea', 'jasmine, in the big green mug', {}],
    ['listed-thing', 'like', 'ดูทีวี', '', {}],
  ];

  test.each(EXAMPLES)('%s preselects %s for "%s: %s"', (rule, meaning, title, value, fields) => {
    expect(readNote(createNote(title, value, fields), NAME)).toEqual({ rule, meaning });
  });

  test('every rule has an example', () => {
    expect(new Set(EXAMPLES.map(([rule]) => rule))).toEqual(new Set(RULES.map(({ name }) => name)));
  });

  test.each([
    ['night market', 'pork skewers, never the liver'],
    ['chocolate', 'loves dark, hates white'],
    ['her brother', 'loves whisky'],
    ['oysters', 'we left the party early'],
    ['Peanuts', ''],
    ['spiders', ''],
    ['carnations', ''],
    ['นมกล่อง', ''],
    ['นอนตีสอง', ''],
    ['talking before her first coffee', ''],
    ['Her brother', 'allergic to peanuts'],
    ['new pillow', 'neck pain'],
    ['needs a new job', ''],
    ['stamps', 'about out'],
    ['สวดมนต์หนึ่งทุ่ม', ''],
    ['likes breakfast', 'early'],
    ['อยากได้ลูกสองคน', ''],
    ['', ''],
  ])('preselects nothing for "%s: %s"', (title, value) => {
    expect(readNote(createNote(title, value), NAME)).toEqual({ rule: 'unclear', meaning: null });
  });

  test.each([
    ['food', 'curry', 'salmonella'],
    ['food', 'curry: salmonella', ''],
    ['habits', 'Spiders', 'wants me to catch them'],
    ['small', 'wants a Kindle', ''],
  ])('an unsorted %s note "%s: %s" gives no idea', (category, title, value) => {
    expect(givesIdea(createNote(title, value, { category }))).toBe(false);
  });

  test.each([
    'none',
    'no',
    'nothing',
    'n/a',
    '-',
    'none that I know of',
    'ไม่มี',
    'ไม่แพ้',
    'ไม่แพ้อะไร',
  ])('the allergy answer "%s" is just a note', (value) => {
    expect(
      readNote(createNote('Allergies', value, { questionKey: 'allergies' }), NAME).meaning,
    ).toBe('fact');
  });

  test.each(['dunno', 'no idea', 'not sure', '?', 'need to ask', 'ไม่รู้', 'ยังไม่ได้ถาม', 'อะไรก็ได้'])(
    'the answer "%s" gives no idea for any question',
    (value) => {
      const questionsWithIdea = NOTE_QUESTIONS.filter((questionKey) =>
        givesIdea(createNote('Answer', value, { questionKey })),
      );
      expect(questionsWithIdea).toEqual([]);
    },
  );

  test.each([
    ['Cordless drill', "first house and she's sick of borrowing mine every other weekend"],
    ['The Traitors', 'roaring at the telly all night, and I am not allowed to watch ahead'],
  ])('a warning word in the story "%s: %s" preselects nothing', (title, value) => {
    expect(readNote(createNote(title, value), NAME).meaning).toBeNull();
  });

  test('ignores the stored meaning', () => {
    expect(readNote(createLiking('allergic to prawns'), NAME).meaning).toBe('avoid');
  });

  test('ignores the words in a link', () => {
    expect(readNote(createNote('tulips', 'https://example.com/never-hate'), NAME).meaning).toBe(
      'like',
    );
  });
});

describe('resolveMeaning', () => {
  test('returns a stored meaning without reading the text', () => {
    const note = {
      meaning: 'like',
      get title() {
        throw new Error('title was read');
      },
    };
    expect(resolveMeaning(note, NAME)).toBe('like');
  });

  test('falls back to the preselection', () => {
    expect(resolveMeaning(createNote('hates olives'), NAME)).toBe('avoid');
  });

  test('leaves a note that reads as a gift idea unsorted', () => {
    expect(resolveMeaning(createNote('wants a Kindle'), NAME)).toBeNull();
  });
});

describe('hasNewWarning', () => {
  const before = createLiking('prawns', 'loves them grilled');

  test.each([
    { value: 'loves them grilled, but now allergic' },
    { value: 'loves them, doctor said no' },
    { value: 'ชอบแต่แพ้' },
    { questionKey: 'allergies' },
    { questionKey: 'disliked_food' },
    { questionKey: 'biggest_fear' },
    { category: 'fears' },
  ])('is true after the edit %j', (edit) => {
    expect(hasNewWarning(before, { ...before, ...edit }, NAME)).toBe(true);
  });

  test('is false when an order leaves something out', () => {
    expect(hasNewWarning(before, { ...before, value: 'grilled, no chilli' }, NAME)).toBe(false);
  });

  test('is false for a cue that the note already had', () => {
    const mixed = createLiking('chocolate', 'loves dark, hates white');
    expect(hasNewWarning(mixed, { ...mixed, title: 'Swiss chocolate' }, NAME)).toBe(false);
  });
});
