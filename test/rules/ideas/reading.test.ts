import { likingOf } from '../../../src/domain/ideas/reader/liking';
import { en } from '../../../src/domain/ideas/words/en';
import { wordFor } from '../../../src/domain/ideas/words/lexicon';
import { phrasesIn } from '../../../src/domain/ideas/words/lists';
import { th } from '../../../src/domain/ideas/words/th';
import { textOf, tokenizeText } from '../../../src/domain/ideas/words/tokens';
import { keyOf } from '../../../src/domain/ideas/words/units';
import { QUESTION_KEYS } from '../../../src/domain/questions';
import { LANGUAGES } from '../../../src/domain/records';
import { QUESTION_TEXTS } from '../../../src/i18n/questions';
import { preview, written } from './notes';

test.each([
  ['small | Sunflowers', 'flower', 'sunflowers'],
  ['food | Thai tea | her favourite', 'drink', 'Thai tea'],
  ['food | weakness | cant resist mango, lychee', 'fruit', 'mango; lychee'],
  ['food | chocolate | loves dark, hates white', 'dessert', 'dark chocolate'],
  ['food | snack | loves mango, hates durian, mochi is a hit', 'fruit', 'mango'],
  ['food | payday | loves sushi', 'dish', 'sushi'],
  ['food | Favourite restaurant | Sushi Hiro', 'feast', 'Sushi Hiro'],
  ['coffee_sweetness | Coffee order | Iced latte, no sugar', 'drink', 'iced latte, no sugar'],
  ['coffee_sweetness | Coffee order | hot chocolate', 'drink', 'hot chocolate'],
  ["favourite_song | Favourite song | Don't Stop Me Now", 'music', "“Don't Stop Me Now”"],
  ['favourite_song | Her song | Mr. Blue Sky', 'music', '“Mr. Blue Sky”'],
  ['small | comfort film | Ratatouille', 'screen', '“Ratatouille”'],
  ['small | lego | the flower sets', 'gift', 'lego (the flower sets)'],
  ['stress_wish | When stressed | rub her feet', 'habits', 'rub her feet'],
  ['habits | loves it when I cook', 'quote', 'loves it when I cook'],
  ['food | lunch | loves when I bring sushi', 'quote', 'lunch: loves when I bring sushi'],
  ['habits | likes digging through charity shops', 'quote', 'likes digging through charity shops'],
  ['small | nail varnish | essie, the dark red', 'gift', 'nail varnish (essie, the dark red)'],
  ['stress_wish | after a horrible shift | a bubble bath', 'care', 'a bubble bath'],
  ['food | ice cream | mint has always been her favourite', 'dessert', 'ice cream (mint)'],
  ['favourite_song | song | Bad Romance', 'music', '“Bad Romance”'],
  ['habits | Friday night | loves Netflix', 'screen', 'Netflix'],
  ["food | Favourite restaurant | P.F. Chang's", 'feast', "P.F. Chang's"],
  ['dream_trip | ที่อยากไป | จ.น่าน', 'trip', 'จ.น่าน'],
  ['food | ร้านประจำ | ร้านป้าแดง ซ.อารีย์', 'feast', 'ร้านป้าแดง ซ.อารีย์'],
  ['small | ของที่อยากได้ | กระเป๋าสีแดง 1,290 บาท', 'gift', 'กระเป๋าสีแดง 1,290 บาท'],
  ['small | wish list | red handbag https://shop.example.com/item/1', 'gift', 'red handbag'],
  ['small | wish list | red handbag shop.example.com/item/1', 'gift', 'red handbag'],
  ['favourite_song | song | Adele - Someone Like You', 'music', '“Adele - Someone Like You”'],
  ['favourite_song | เพลงโปรด | Bodyslam - แสงสุดท้าย', 'music', '“Bodyslam - แสงสุดท้าย”'],
  ['stress_wish | When stressed | drinks green tea', 'drink', 'green tea'],
  ['stress_wish | When stressed | to be left alone', 'quote', 'When stressed: to be left alone'],
  ['small | wish list | red handbag www.example.com', 'gift', 'red handbag'],
  ['food | ขาดกาแฟไม่ได้', 'drink', 'กาแฟ'],
  ['food | นางชอบกินข้าวซอยไก่มากกกก', 'dish', 'ข้าวซอยไก่'],
  ['coffee_sweetness | กาแฟที่สั่งประจำ | ลาเต้เย็นไม่หวาน', 'drink', 'ลาเต้เย็นไม่หวาน'],
  ['small | เทียนหอม | กลิ่นมะลิ', 'gift', 'เทียนหอมกลิ่นมะลิ'],
  ['mood_booster | อารมณ์ไม่ดี | พาไปกินหมูกระทะ', 'feast', 'หมูกระทะ'],
  ['food | ไอติม | รัมเรซิ่น', 'dessert', 'ไอติม (รัมเรซิ่น)'],
  ['food | pasta | orecchiette', 'dish', 'pasta (orecchiette)'],
  ['food | sandwich | the ploughman from the van', 'dish', 'sandwich (the ploughman from the van)'],
  ['food | dessert | tako (ตะโก้)', 'dessert', 'tako (ตะโก้)'],
  ['small | mugs | lumpy handmade ones', 'gift', 'mugs (lumpy handmade ones)'],
  ['food | brunch | usually gets shakshuka', 'dish', 'shakshuka'],
  ['food | pasta | carbonara hands down', 'dish', 'carbonara'],
  ['food | soup | tom kha (ต้มข่า)', 'dish', 'soup (tom kha, ต้มข่า)'],
  ['food | our dumpling spot | red door', 'feast', 'our dumpling spot (red door)'],
  ['small | ถุงบุหงา | กลิ่นมะลิ', 'small', 'ถุงบุหงากลิ่นมะลิ'],
  ['food | ชอบน้ำพริกนรก', 'dish', 'น้ำพริกนรก'],
  ['food | โรตี | ผ่านทีไรก็ซื้อ', 'dessert', 'โรตี'],
  ['food | mochi | buys a box every week', 'dessert', 'mochi'],
  ['food | ลิ้นจี่ | รอทุกปี', 'fruit', 'ลิ้นจี่'],
  ['habits | kayaking | grinned the whole way', 'activity', 'kayaking'],
  ['small | ทิวลิป | เขินจนหน้าแดง', 'flower', 'ทิวลิป'],
  ['food | loves tiramsiu', 'dessert', 'tiramsiu'],
  ['food | payday treat | sushi', 'dish', 'sushi'],
  ['coffee_sweetness | order | mocha, skip the whip', 'drink', 'mocha, skip the whip'],
  ['coffee_sweetness | กาแฟ | ลาเต้ร้อน งดไซรัป', 'drink', 'ลาเต้ร้อน งดไซรัป'],
  ['small | first dance | never tear us apart', 'music', '“never tear us apart”'],
  ['small | fave musical | Les Miserables', 'screen', '“Les Miserables”'],
  ['small | หนังโปรด | ห้ามป่วย ห้ามพัก ห้ามรักหมอ', 'screen', '“ห้ามป่วย ห้ามพัก ห้ามรักหมอ”'],
])('"%s" is a liking', (line, kind, translator) => {
  const liking = likingOf(written(line));
  expect([liking?.kind, liking?.things.map((thing) => thing.translator).join('; ')]).toEqual([
    kind,
    translator,
  ]);
});

test.each([
  ['favourite_food | Favourite dish | prawns, but allergic now', 'warning'],
  ['food | alergick | kiwi', 'warning'],
  ['food | sushi | stopped eating it', 'warning'],
  ['food | olives | never been a fan', 'warning'],
  ['food | no sugar', 'warning'],
  ['small | Yellow | makes her sad', 'warning'],
  ['favourite_song | song | the one from her ex', 'warning'],
  ['food | เเพ้กุ้ง', 'warning'],
  ['food | oysters | we left the party early', 'unclear'],
  ['food | pizza | loves thin crust, no olives', 'warning'],
  ['small | prefers tulips to roses', 'unclear'],
  ['food | her brother | loves whisky', 'unclear'],
  ['favourite_food | Favourite dish | none', 'unclear'],
  ['mood_booster | Mood booster | if only I knew', 'unclear'],
  ['favourite_song | Favourite song | https://music.example.com/track/1', 'unclear'],
  ['favourite_song | Favourite song | Fix You - not anymore', 'warning'],
  ['stress_wish | When stressed | drinks wine', 'unclear'],
  ['habits | เวลาเครียด | ชอบกินเหล้า', 'unclear'],
  ['mood_booster | Mood booster | I would love to know', 'unclear'],
  ['mood_booster | ทำไงให้อารมณ์ดี | อยากรู้เหมือนกัน', 'unclear'],
  ['sleep_time | Bedtime | loves an early night', 'unclear'],
  ['habits | ชอบเปิดแอร์แรง', 'unclear'],
  ['small | earrings | goes bright pink', 'unclear'],
  ['small | face cream | splotches, red cheeks', 'unclear'],
  ['food | olives ewww.', 'warning'],
  ['favourite_food | Favourite dish | liver ewww...', 'warning'],
  ['food | over her shoulder it flies | marzipan', 'unclear'],
  ['food | ปลายแถวเลย | มะระ', 'unclear'],
  ['food | cake | the pits', 'unclear'],
  ['food | doughnuts | asked me to stop bringing them', 'warning'],
  ['food | ชานม | งดไซรัป', 'warning'],
  ['food | ทุเรียน | ชอบมากจนเป็นเบาหวาน', 'warning'],
  ['food | prawns | eats one and honks every time', 'unclear'],
  ['habits | อินเฮเลอร์', 'unclear'],
  ['small | our song | made her cry', 'warning'],
  ['favourite_song | เพลงโปรด | เลิกฟังไปแล้ว', 'warning'],
  ['favourite_song | song | check her spotify', 'unclear'],
  ['favourite_song | song | nothing', 'unclear'],
  ['favourite_song | เพลง | ยุค 90 อะไรสักอย่าง', 'unclear'],
  ['favourite_flower | ดอกไม้ | รอเฉลย', 'unclear'],
  ['food | ทุเรียน | ของโปรดแม่ยาย', 'unclear'],
  ['sizes | ring | loves silver', 'category'],
  ['food', 'empty'],
])('"%s" gives no idea: %s', (line, reason) => {
  expect(preview(written(line))).toEqual({ reason });
});

test.each(LANGUAGES)(
  'a question’s own title in %s gives no idea until it is answered',
  (language) => {
    const drafts = QUESTION_KEYS.map((key) =>
      written(`${key} | ${QUESTION_TEXTS[key][language].title}`),
    );
    expect(drafts.filter((draft) => 'text' in preview(draft))).toEqual([]);
  },
);

test.each([
  ['ขนมจีน', 'ขนมจีน'],
  ['กินมะม่วง', 'กิน มะม่วง'],
  ['ข่าวข้าวข่า', 'ข่าว ข้าว ข่า'],
  ['สนม', 'สนม'],
  ['แพ้นมม', 'แพ้ นม'],
  ['ฟังดนตรี', 'ฟัง ดนตรี'],
])('%s is read as "%s"', (text, translator) => {
  expect(
    tokenizeText(text)
      .map((token) => textOf([token]))
      .join(' '),
  ).toBe(translator);
});

test('no cue is hidden by the same word in an earlier list', () => {
  const hidden = [en, th]
    .flatMap(({ roles }) => Object.entries(roles))
    .flatMap(([role, list]) =>
      phrasesIn(list).filter((entry) => wordFor(keyOf(entry.replace(/=.*/, '')))?.role !== role),
    );
  expect(hidden).toEqual([]);
});
