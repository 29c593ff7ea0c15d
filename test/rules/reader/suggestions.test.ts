import { suggestCategory, suggestQuestion } from '../../../src/domain/reader/suggestions';
import { createNote, NAME } from './notes';

test.each([
  ['pad thai', '', 'food'],
  ['allergic to prawns', '', 'food'],
  ['Favourite drink', '', 'food'],
  ['check-up', 'sugar is high, go easy on anything sweet', 'food'],
  ['ความดันสูง', '', 'food'],
  ['bad knee', '', 'habits'],
  ['long baths', '', 'habits'],
  ['ดูทีวี', '', 'habits'],
  ['shoe size', '38', 'sizes'],
  ['เสื้อใน', '34B', 'sizes'],
  ['scared of dogs', '', 'fears'],
  ['ฟ้าร้อง', '', 'fears'],
  ['sunflowers', '', 'small'],
  ['Phoebe Bridgers', '', null],
  ['Birthday', '2 Feb', null],
  ['', '', null],
])('suggestCategory for "%s: %s" is %s', (title, value, expected) => {
  expect(suggestCategory(createNote(title, value), NAME)).toBe(expected);
});

test('suggestCategory ignores the current category', () => {
  expect(suggestCategory(createNote('Phoebe Bridgers', '', { category: 'food' }), NAME)).toBeNull();
});

test.each([
  ['shoe size', '', 'shoe_size'],
  ['her ring size', '52', 'ring_size'],
  ['รองเท้า', '38', 'shoe_size'],
  ['allergic to prawns', '', 'allergies'],
  ['แพ้กุ้ง', '', 'allergies'],
  ['hates olives', '', 'disliked_food'],
  ['fav flower', 'tulips', 'favourite_flower'],
  ['Nim’s favourite song', 'Yellow', 'favourite_song'],
  ['เสื้อใน', '34B', null],
  ['Bedtime drink', 'warm milk', null],
  ['shoes', 'loves red ones', null],
  ['Birthday', '2 Feb', null],
  ['sunflowers', '', null],
])('suggestQuestion for "%s: %s" is %s', (title, value, expected) => {
  expect(suggestQuestion(createNote(title, value), NAME)).toBe(expected);
});

// Version 1 notes hold these titles, so they must be recognised even if the chips are reworded.
test.each([
  ['allergies', 'Allergies', 'ของที่แพ้'],
  ['favourite_food', 'Favourite dish', 'เมนูโปรด'],
  ['disliked_food', 'Won’t eat', 'ของที่ไม่กิน'],
  ['coffee_sweetness', 'Coffee order', 'กาแฟที่สั่งประจำ'],
  ['ring_size', 'Ring', 'แหวน'],
  ['shoe_size', 'Shoes', 'รองเท้า'],
  ['shirt_size', 'Shirt', 'เสื้อ'],
  ['stress_wish', 'When stressed', 'เวลาเครียด'],
  ['sleep_time', 'Bedtime', 'เวลานอน'],
  ['mood_booster', 'Mood booster', 'สิ่งที่ทำให้อารมณ์ดี'],
  ['favourite_flower', 'Favourite flower', 'ดอกไม้ที่ชอบ'],
  ['favourite_song', 'Favourite song', 'เพลงโปรด'],
  ['dream_trip', 'Dream trip', 'ทริปในฝัน'],
  ['biggest_fear', 'Biggest fear', 'สิ่งที่กลัวที่สุด'],
])('%s is offered for the titles "%s" and "%s"', (question, ...titles) => {
  expect(titles.map((title) => suggestQuestion(createNote(title, '7'), NAME))).toEqual([
    question,
    question,
  ]);
});
