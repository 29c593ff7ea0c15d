import { NOTEBOOK_COLORS } from '../src/domain/colors';
import { EMPTY_DATA, type Data } from '../src/domain/data';
import { dayOf, dayOfMonthOf, monthOf, shiftDay, yearOf } from '../src/domain/day';
import type { Category, QuestionKey } from '../src/domain/questions';
import type { Certainty, DateKind, Language, Relation } from '../src/domain/records';

/** English and Thai, parted by a bar. */
type Both = string;

const PEOPLE: [id: string, name: Both, Relation][] = [
  ['nim', 'Nim|นิ่ม', 'partner'],
  ['mum', 'Mum|แม่', 'mother'],
  ['ton', 'Ton|ต้น', 'friend'],
];

// prettier-ignore
const NOTES: [notebookId: string, Category, title: Both, value: Both, Certainty, QuestionKey?][] = [
  ['nim', 'food', 'Late snack|ของว่างมื้อดึก', 'Mango sticky rice|ข้าวเหนียวมะม่วง', 'observed'],
  ['nim', 'food', 'Won’t eat|ของที่ไม่กิน', 'Coriander, maybe liver|ผักชี ตับ', 'ask_again', 'disliked_food'],
  ['nim', 'food', 'Our ramen place|ร้านราเมงประจำ', 'The tiny one behind the station|ร้านเล็ก ๆ หลังสถานี', 'certain'],
  ['nim', 'food', 'Coffee order|กาแฟที่สั่งประจำ', 'Oat flat white, half sweet|ลาเต้นมโอ๊ต หวานน้อย', 'observed', 'coffee_sweetness'],
  ['nim', 'food', 'Favourite dish|เมนูโปรด', 'Green curry with roti|แกงเขียวหวานกับโรตี', 'certain', 'favourite_food'],
  ['nim', 'food', 'Allergies|ของที่แพ้', 'Shrimp|กุ้ง', 'certain', 'allergies'],
  ['nim', 'sizes', 'Ring|แหวน', '52|52', 'observed', 'ring_size'],
  ['nim', 'sizes', 'Shoes|รองเท้า', '38|38', 'certain', 'shoe_size'],
  ['nim', 'sizes', 'Shirt|เสื้อ', 'S|S', 'certain', 'shirt_size'],
  ['nim', 'habits', 'Bedtime|เวลานอน', 'Around eleven|ราวห้าทุ่ม', 'observed', 'sleep_time'],
  ['nim', 'habits', 'Mood booster|สิ่งที่ทำให้อารมณ์ดี', 'A walk by the river|เดินเล่นริมน้ำ', 'certain', 'mood_booster'],
  ['nim', 'fears', 'Needs me there for|อยากให้อยู่ด้วยตอน', 'Thunderstorms|ฟ้าร้อง', 'certain'],
  ['nim', 'small', 'Favourite flower|ดอกไม้ที่ชอบ', 'Sunflowers|ดอกทานตะวัน', 'certain', 'favourite_flower'],
  ['nim', 'small', 'On the wish list|ของที่อยากได้', 'A film camera|กล้องฟิล์ม', 'observed'],
  ['mum', 'food', 'Favourite dish|เมนูโปรด', 'Mango sticky rice|ข้าวเหนียวมะม่วง', 'certain', 'favourite_food'],
  ['mum', 'sizes', 'Shoes|รองเท้า', '37|37', 'certain', 'shoe_size'],
  ['mum', 'habits', 'Bedtime|เวลานอน', 'Nine sharp|สามทุ่มตรง', 'certain', 'sleep_time'],
  ['mum', 'small', 'Favourite flower|ดอกไม้ที่ชอบ', 'Orchids|กล้วยไม้', 'observed', 'favourite_flower'],
  ['ton', 'sizes', 'Shirt|เสื้อ', 'XL|XL', 'certain', 'shirt_size'],
];

// prettier-ignore
const DATES: [notebookId: string, DateKind, title: Both, daysAway: number, years?: number][] = [
  ['nim', 'birthday', 'Nim’s birthday|วันเกิดนิ่ม', 5, 31],
  ['nim', 'anniversary', 'Anniversary|วันครบรอบ', 44, 4],
  ['nim', 'first_meeting', 'First meeting|วันแรกที่เจอกัน', 153, 6],
  ['mum', 'birthday', 'Mum’s birthday|วันเกิดแม่', 55, 61],
  ['ton', 'birthday', 'Ton’s birthday|วันเกิดต้น', 73],
];

const GIFTS: [text: Both, boughtYearsAgo?: number][] = [
  ['Silver moon earrings|ต่างหูเงินรูปพระจันทร์'],
  ['Pottery class for two|คลาสปั้นเซรามิกสองที่'],
  ['Film for her camera|ฟิล์มถ่ายรูป'],
  ['Linen scarf|ผ้าพันคอลินิน', 0],
  ['Concert tickets|บัตรคอนเสิร์ต', 1],
];

const STEPS: [text: Both, daysBefore: number, done: boolean][] = [
  ['Book the riverside table|จองโต๊ะริมน้ำ', 14, true],
  ['Invite her sister|ชวนพี่สาวนิ่ม', 7, true],
  ['Collect the cake|ไปรับเค้ก', 1, false],
];

export function sampleData(language: Language, now: Date): Data {
  const say = (both: Both): string => both.split('|')[language === 'en' ? 0 : 1] ?? both;
  const createdAt = now.toISOString();
  const today = dayOf(now);
  const birthdayYear = yearOf(shiftDay(today, 5));

  return {
    ...EMPTY_DATA,
    settings: { ...EMPTY_DATA.settings, permissionAsked: true },
    notebooks: PEOPLE.map(([id, name, relation], sortIndex) => ({
      id,
      name: say(name),
      relation,
      color: NOTEBOOK_COLORS[sortIndex]?.light.ink ?? '',
      createdAt,
      sortIndex,
      recovered: false,
    })),
    notes: NOTES.map(([notebookId, category, title, value, certainty, questionKey], index) => ({
      id: `note-${index}`,
      notebookId,
      category,
      title: say(title),
      value: say(value),
      certainty,
      questionKey: questionKey ?? null,
      updatedAt: createdAt,
      ideaUse: 'auto',
    })),
    dates: DATES.map(([notebookId, kind, title, daysAway, years], index) => {
      const day = shiftDay(today, daysAway);
      return {
        id: `date-${index}`,
        notebookId,
        kind,
        title: say(title),
        day: dayOfMonthOf(day),
        month: monthOf(day),
        year: years ? yearOf(day) - years : null,
        repeatsYearly: true,
        advanceDays: 7,
        remindDayBefore: true,
        remindOnDay: true,
        remindTime: '09:00',
        scheduledIds: [],
      };
    }),
    gifts: GIFTS.map(([text, yearsAgo], index) => ({
      id: `gift-${index}`,
      dateId: 'date-0',
      text: say(text),
      bought: yearsAgo !== undefined,
      createdAt,
      tickedFor: yearsAgo === undefined ? null : birthdayYear - yearsAgo,
    })),
    steps: STEPS.map(([text, daysBefore, done], order) => ({
      id: `step-${order}`,
      dateId: 'date-0',
      order,
      text: say(text),
      daysBefore,
      done,
      tickedFor: done ? birthdayYear : null,
    })),
  };
}
