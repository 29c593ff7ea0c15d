import type { QuestionKey } from '../../questions';
import { expandList, type WordList } from './lists';
import { getKey } from './units';

const FAVOURITE = '(favourite|favorite|fav|fave|best)';
const THAI_FAVOURITE = '(โปรด|สุดโปรด|ที่ชอบ|ที่ชอบที่สุด|ในดวงใจ)';

/** Whole titles that restate a question. They include the editor's title chips. */
const QUESTION_TITLES: Partial<Record<QuestionKey, WordList>> = {
  allergies: 'allergies, allergic, allergic to, food allergies, (|ของที่|อาหารที่|สิ่งที่)แพ้, แพ้อาหาร',
  favourite_food: `
    ${FAVOURITE} (dish|food|meal|dinner), (เมนู|อาหาร|กับข้าว|จาน|ของกิน)${THAI_FAVOURITE}, ของโปรด`,
  disliked_food: `
    (wont|doesnt|does not|will not) eat, least ${FAVOURITE} food, (|ของที่|อาหารที่|สิ่งที่)ไม่(กิน|ทาน)`,
  coffee_sweetness: `
    coffee (order|sweetness), usual coffee, ${FAVOURITE} coffee
    กาแฟ(ที่สั่ง|ที่สั่งประจำ|ประจำ|แก้วโปรด|แก้วประจำ), กาแฟ${THAI_FAVOURITE}, (|ระดับ)ความหวาน`,
  ring_size: 'ring, ring (size|finger), (|ไซซ์|ไซส์|ขนาด|เบอร์)แหวน',
  shoe_size: `
    shoe size, shoes, trainers, sneakers, boots, (|ไซซ์|ไซส์|ขนาด|เบอร์)รองเท้า, รองเท้าผ้าใบ`,
  shirt_size: '(shirt|t shirt|top|blouse)(| size), (|ไซซ์|ไซส์|ขนาด)เสื้อ, เสื้อ(ยืด|เชิ้ต)',
  stress_wish: `
    (when|if|when shes|when she is|when hes) stressed, stress relief, (เวลา|ตอน|ถ้า|เมื่อ)เครียด`,
  sleep_time: 'bedtime, (bed|sleep) time, goes to (bed|sleep), เวลา(นอน|เข้านอน), เข้านอน',
  mood_booster: `
    mood (booster|lifter), (|what )cheers (her|him) up, pick me up, (|สิ่งที่)ทำให้อารมณ์ดี`,
  favourite_flower: `${FAVOURITE} flower, ดอกไม้${THAI_FAVOURITE}`,
  favourite_song: `${FAVOURITE} song, our song, เพลง${THAI_FAVOURITE}`,
  dream_trip: `
    dream (trip|holiday|vacation|destination), (ทริป|ที่เที่ยว|ประเทศ)ในฝัน, (ที่|ประเทศ)ที่อยากไป`,
  biggest_fear: '(biggest|worst|greatest) fear, most (afraid|scared) of, (|สิ่งที่)กลัวที่สุด',
};

let questionsByTitle: Map<string, QuestionKey> | undefined;

export function findQuestionByTitle(titleKey: string): QuestionKey | undefined {
  questionsByTitle ??= new Map(
    Object.entries(QUESTION_TITLES).flatMap(([question, list]) =>
      expandList(list).map((title) => [getKey(title), question as QuestionKey] as const),
    ),
  );
  return questionsByTitle.get(titleKey);
}
