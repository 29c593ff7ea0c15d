import type { Category, QuestionKey } from '../src/domain/questions';
import type { Meaning } from '../src/domain/reader/types';
import type { Certainty, DateKind, Occasion, Relation } from '../src/domain/records';

/** English and Thai, separated by a bar. */
export type Bilingual = string;

export const PEOPLE: [id: string, name: Bilingual, Relation][] = [
  ['nim', 'Nim|นิ่ม', 'partner'],
  ['mum', 'Mum|แม่', 'mother'],
  ['ton', 'Ton|ต้น', 'friend'],
];

// prettier-ignore
export const NOTES: [notebookId: string, Category, title: Bilingual, value: Bilingual, Meaning | null, Certainty, QuestionKey?][] = [
  ['nim', 'food', 'night market|ตลาดนัด', 'pork skewers, never the liver|หมูปิ้ง แต่ตับไม่เอา', null, 'observed'],
  ['nim', 'food', 'Won’t eat|ของที่ไม่กิน', 'Coriander|ผักชี', 'avoid', 'ask_again', 'disliked_food'],
  ['nim', 'food', 'Prawns|กุ้ง', 'mild rash|กินแล้วผื่นขึ้น', 'avoid', 'certain', 'allergies'],
  ['nim', 'food', 'dark chocolate|ดาร์กช็อกโกแลต', '|', 'like', 'observed'],
  ['nim', 'food', 'Favourite dish|เมนูโปรด', 'pad see ew|ผัดซีอิ๊ว', 'like', 'certain', 'favourite_food'],
  ['nim', 'food', 'tea|ชาไทย', 'jasmine, in the big green mug|หวานน้อย เจ้าหน้าปากซอย', 'like', 'observed'],
  ['nim', 'sizes', 'Ring|แหวน', '52|52', 'fact', 'observed', 'ring_size'],
  ['nim', 'sizes', 'Shoes|รองเท้า', '38|38', 'fact', 'certain', 'shoe_size'],
  ['nim', 'sizes', 'Shirt|เสื้อ', 'S|S', 'fact', 'certain', 'shirt_size'],
  ['nim', 'habits', 'Bedtime|เวลานอน', 'Around eleven|ราวห้าทุ่ม', 'fact', 'observed', 'sleep_time'],
  ['nim', 'habits', 'Mood booster|สิ่งที่ทำให้อารมณ์ดี', 'A walk by the river|เดินเล่นริมน้ำ', 'like', 'certain', 'mood_booster'],
  ['nim', 'fears', 'thunder|ฟ้าร้อง', 'wants a hug|อยากให้กอดไว้', 'avoid', 'certain'],
  ['nim', 'small', 'Favourite flower|ดอกไม้ที่ชอบ', 'sunflowers|ดอกทานตะวัน', 'like', 'certain', 'favourite_flower'],
  ['mum', 'food', 'durian|ทุเรียน', '|', 'like', 'certain'],
  ['mum', 'food', 'iced cocoa|โกโก้เย็น', '|', 'like', 'observed'],
  ['mum', 'food', 'Favourite dish|เมนูโปรด', 'grilled fish|ปลาเผา', 'like', 'certain', 'favourite_food'],
  ['mum', 'food', 'check-up|ผลตรวจ', 'sugar is high, doctor says go easy on anything sweet|น้ำตาลสูง หมอให้งดของหวาน', 'avoid', 'certain'],
  ['mum', 'sizes', 'Shoes|รองเท้า', '36, wide|36 หน้าเท้ากว้าง', 'fact', 'certain', 'shoe_size'],
  ['mum', 'habits', 'Scrabble|ดูละคร', '|', 'like', 'certain'],
  ['mum', 'small', 'Favourite flower|ดอกไม้ที่ชอบ', 'orchids|กล้วยไม้', 'like', 'observed', 'favourite_flower'],
  ['ton', 'sizes', 'Shirt|เสื้อ', 'XL|XL', 'fact', 'certain', 'shirt_size'],
];

/** The first is the date that the gifts and steps belong to. */
export const DATES: [notebookId: string, DateKind, daysAway: number, years?: number][] = [
  ['nim', 'birthday', 5, 31],
  ['nim', 'anniversary', 44, 4],
  ['mum', 'birthday', 190, 61],
  ['ton', 'birthday', 73, 34],
];

export const OCCASION_DATES: [notebookId: string, Occasion][] = [
  ['nim', 'valentines_day'],
  ['mum', 'mothers_day'],
];

// prettier-ignore
export const GIFTS: [text: Bilingual, details: Bilingual, isForBirthday: boolean, boughtYearsAgo?: number][] = [
  ['Silver moon earrings|ต่างหูเงินรูปพระจันทร์', 'The stall by the station, about ฿900|ร้านข้างสถานี ราว 900 บาท', true],
  ['Linen scarf|ผ้าพันคอลินิน', '|', true, 0],
  ['Pottery class for two|คอร์สปั้นเซรามิก', '|', false],
  ['Film for her camera|ฟิล์มถ่ายรูป', 'Portra 400, she is down to one roll|Portra 400 เหลือม้วนเดียวแล้ว', false],
  ['Film camera|กล้องฟิล์ม', '|', true, 1],
];

export const STEPS: [text: Bilingual, daysBefore: number, done: boolean][] = [
  ['Book the riverside table|จองโต๊ะริมน้ำ', 14, true],
  ['Invite her sister|ชวนพี่สาวนิ่ม', 7, true],
  ['Collect the cake|ไปรับเค้ก', 1, false],
];

// prettier-ignore
export const DONE_IDEAS: [text: Bilingual, subject: Bilingual][] = [
  ['Pick up sunflowers for Nim|แวะซื้อดอกทานตะวันไปฝากนิ่ม', 'sunflowers|ดอกทานตะวัน'],
  ['Take Nim out for pad see ew|พานิ่มไปกินผัดซีอิ๊ว', 'pad see ew|ผัดซีอิ๊ว'],
  ['Make time for a walk by the river with Nim|ชวนนิ่มไปเดินเล่นริมน้ำ', 'a walk by the river|เดินเล่นริมน้ำ'],
];
