import {
  findBlockers,
  findConflictTerms,
  isTextRuledOut,
} from '../../../src/domain/reader/blocking';
import { createLiking, createNote, createWarning, NAME } from './notes';

const isBlocked = (liking, warning, name = NAME) =>
  findBlockers(liking, [warning, liking], name).length > 0;

describe.each([
  // The warning, a liking that it rules out, and one that it does not.
  ['allergic to prawns', 'ต้มยำกุ้ง', 'grilled fish'],
  ['แพ้กุ้ง', 'pad thai', 'ข้าวมันไก่'],
  ['แพ้นม', 'ชานม', 'ขนมจีนน้ำยา'],
  ['eggs', 'omelette', 'eggplant'],
  ['hates kippers', 'kippers', 'salmon'],
  ['pineapple on pizza', 'Hawaiian pizza', 'pizza'],
  ['pizza: no pineapple', 'pizza: ham and pineapple', 'pineapple'],
  ['chocolate: hates white', 'white chocolate', 'dark chocolate'],
  ['Thunder: wants a hug', 'thunderstorms', 'hugs'],
  ['ฟ้าร้อง: อยากให้กอด', 'พายุ', 'กอด'],
  ['dogs: bitten in the park as a kid', 'puppies', 'the park'],
  ['nuts: almonds are fine', 'pecan pie', 'almond croissant'],
  ['Allergies: prawns, crab is fine', 'prawn curry', 'crab cakes'],
  ['loves prawns but allergic', 'prawn curry', 'chicken curry'],
  ['หมอสั่งงดของทอดของหวาน', 'บัวลอย', 'ปลาเผา'],
  ['Tofino: where she got engaged to her ex', 'surfing in Tofino', 'surfing'],
  ['diabetes', 'durian', 'Phoebe Bridgers: such a sweet voice'],
  ['diabetes', 'Coke', 'Favourite song: Watermelon Sugar'],
  ['เบาหวาน', 'ลำไย', 'ลำไย ไหทองคำ: นักร้องคนโปรด'],
  ['high cholesterol', 'pork belly', 'grilled fish'],
  ['blood pressure', 'crisps', 'mango'],
  ['ความดันสูง', 'ชอบกินเหล้า', 'มะม่วง'],
  ['gout', 'beer', 'cherries'],
  ['ulcer', 'som tam', 'congee'],
  ['pregnant', 'sashimi', 'pad see ew'],
  ['coeliac', 'brownies', 'gluten free brownies'],
  ['lactose intolerant', 'latte', 'latte: oat milk'],
  ['sprained ankle', 'tennis', 'watching tennis'],
  ['Wrist: in a cast', 'knitting', 'a walk'],
  ['halal', 'sausages', 'chicken sausages'],
  ['vegan', 'brownies', 'vegan brownies'],
  // A dislike covers only the kind that it describes, while an allergy covers every kind.
  ['cold tea', 'cold green tea', 'tea'],
  ['garage flowers', 'garage roses', 'freesias'],
  ['ดอกไม้พลาสติก', 'กุหลาบพลาสติก', 'ดอกจำปี'],
  ['allergic to fresh pineapple', 'pineapple', 'mango'],
  // A forbidden list is read to its end, and a story is not read.
  ['Reflux: doctor says no chocolate, mint for the next year', 'mint tea', 'ginger tea'],
  ['biopsy came back: its coeliac. even crumbs in the butter', 'crumpets', 'fudge'],
  ['แพ้ชะพลู', 'เมี่ยงคำ: ห่อใบชะพลู', 'ข้าวมันไก่'],
  ['vegetarian: stop offering mutura', 'mutura', 'githeri'],
  ['หน้าแข้งร้าว: หมอสั่งหยุดวิ่ง', 'วิ่งเทรล', 'ดูหนัง'],
  ['camping: rain, burnt sausages', 'camping', 'sausages'],
  // What a liking involves is inferred from its parts.
  ['lactose intolerant', 'cheeseboard', 'keyboard'],
  ['allergic to cats', 'cuddling my cat', 'cuddles'],
  ['Fainting: cardiologist says stay out of hot tubs, saunas', 'saunas', 'the cinema'],
  ['Grapefruit: not with her statins', 'grapefruit juice', 'pork belly'],
  ['no saltfish', 'ackee and saltfish', 'grilled fish'],
  ['diabetes', 'cherry pie', 'steak pie'],
  ['เบาหวาน', 'มะตูมเชื่อม', 'ปลานึ่ง'],
  ['high cholesterol', 'battered whiting', 'steamed whiting'],
  ['pregnant', 'Oreti: a gallop at low tide', 'Oreti: a picnic at low tide'],
  ['hayfever', 'lilies', 'Lego flowers'],
  ['allergic to cats', 'a cat cafe', 'Hello Kitty: anything with that cat on it'],
  ['Yellow: played at the funeral', 'Favourite song: Yellow', 'yellow roses'],
])('the warning "%s"', (warningText, blockedText, allowedText) => {
  const warning = createWarning(...warningText.split(': '));

  test(`rules out "${blockedText}"`, () => {
    expect(isBlocked(createLiking(...blockedText.split(': ')), warning)).toBe(true);
  });

  test(`does not rule out "${allowedText}"`, () => {
    expect(isBlocked(createLiking(...allowedText.split(': ')), warning)).toBe(false);
  });
});

test.each([
  ["don't touch her plants", 'plants'],
  ['ห้ามแตะต้นไม้', 'ต้นไม้'],
  ['Wont fly: not since the landing on the way back from Alicante', 'running'],
  ['ผึ้ง: โดนต่อยแล้วความดันตก', 'ปลาเค็ม'],
])('a word that the warning "%s" only mentions does not rule out "%s"', (warningText, title) => {
  expect(isBlocked(createLiking(title), createWarning(...warningText.split(': ')))).toBe(false);
});

test.each([
  ['omelette', true],
  ['the temple', false],
])('whether the story of a food warning rules out "%s" is %s', (title, expected) => {
  const warning = createWarning('took a vow', 'eggs are finished since the temple', {
    category: 'food',
  });
  expect(isBlocked(createLiking(title), warning)).toBe(expected);
});

describe('which notes warn', () => {
  const satay = createLiking('satay');

  test.each([null, 'fact'])('a stated allergy blocks when its meaning is %s', (meaning) => {
    expect(isBlocked(satay, createNote('loves peanuts', 'but allergic', { meaning }))).toBe(true);
  });

  test('a condition blocks when it is just a note', () => {
    expect(isBlocked(createLiking('durian'), createNote('diabetes', '', { meaning: 'fact' }))).toBe(
      true,
    );
  });

  test.each([
    ['Her brother', 'allergic to peanuts', false],
    ['peanuts', 'her sister is allergic', false],
    ['แม่เขา', 'แพ้ถั่วลิสง', false],
    ['her mum says she is allergic to peanuts', '', true],
    ['peanuts', 'at her brothers, rash all night', true],
    ['my mum is allergic to peanuts', '', true],
  ])('whether the fact "%s: %s" is her own allergy is %s', (title, value, expected) => {
    expect(isBlocked(satay, createNote(title, value, { meaning: 'fact' }))).toBe(expected);
  });

  test('another fact blocks nothing', () => {
    expect(isBlocked(satay, createNote('peanuts', 'top shelf', { meaning: 'fact' }))).toBe(false);
  });

  test('a liking blocks the allergen in its negated clause', () => {
    expect(isBlocked(satay, createLiking('pad thai', 'no peanuts (allergic)'))).toBe(true);
  });

  test('a liking never blocks itself', () => {
    const liking = createLiking('pad thai', 'no peanuts (allergic)');
    expect(findBlockers({ ...liking }, [liking], NAME)).toEqual([]);
  });

  test('an unclear note blocks an unsorted liking of the same thing', () => {
    expect(isBlocked(createNote('loves oysters'), createNote('oysters', 'we left early'))).toBe(
      true,
    );
  });

  test('an unclear note does not block a sorted liking', () => {
    expect(isBlocked(createLiking('oysters'), createNote('oysters', 'we left early'))).toBe(false);
  });

  test('a name that is also a thing is not ruled out', () => {
    expect(isBlocked(createLiking('ต้มยำกุ้ง'), createWarning('กุ้งแพ้นม'), 'กุ้ง')).toBe(false);
  });

  test.each(['กุ้งแพ้กุ้ง', 'กุ้งกินไม่ได้เลย', 'แพ้กุ้งแพ้ปู'])('"%s" names the food and not her', (title) => {
    expect(isBlocked(createLiking('ต้มยำกุ้ง'), createWarning(title), 'กุ้ง')).toBe(true);
  });
});

describe('rulings', () => {
  const durian = createLiking('durian');

  test('an untick overrides the suggestion', () => {
    expect(
      isBlocked(durian, createWarning('diabetes', '', { rulings: { [durian.id]: false } })),
    ).toBe(false);
  });

  test('a tick blocks what no word list would', () => {
    expect(
      isBlocked(durian, createWarning('the smell', '', { rulings: { [durian.id]: true } })),
    ).toBe(true);
  });

  test('a tick has no effect once its note is no warning', () => {
    const note = createNote('the smell', '', { meaning: 'fact', rulings: { [durian.id]: true } });
    expect(isBlocked(durian, note)).toBe(false);
  });

  test('findConflictTerms ignores them', () => {
    const warning = createWarning('diabetes', 'no durian', { rulings: { [durian.id]: false } });
    expect(findConflictTerms(warning, durian, NAME)).toEqual(['durian', 'sugar']);
  });
});

test('a body part in the name of a food states no condition', () => {
  expect(isBlocked(createLiking('pork belly'), createWarning('chicken hearts'))).toBe(false);
});

test.each([
  ['a box of chocolates', true],
  ['linen scarf', false],
])('with diabetes, isTextRuledOut for "%s" is %s', (text, expected) => {
  expect(isTextRuledOut(text, [createWarning('diabetes')], NAME)).toBe(expected);
});
