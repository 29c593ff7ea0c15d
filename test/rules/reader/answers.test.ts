import { QUESTION_CATEGORY } from '../../../src/domain/questions';
import { getSubject } from '../../../src/domain/reader/subject';
import { createNote, givesIdea, NAME } from './notes';

/** Short, ordinary answers to each question that gives ideas, by the topic whose actions fit. */
const ANSWERS = {
  favourite_food: {
    dish: 'pizza|pad thai|steak and chips|sushi, obviously|burger|ส้มตำ|ข้าวผัดปู|ก๋วยเตี๋ยวเรือ',
    mealOut: 'a buffet|dim sum|ชาบู|บุฟเฟ่ต์|หมูกระทะ|อาหารญี่ปุ่น',
    ingredient: 'salmon|แซลมอน',
    food: 'bobó de camarão|Thai|ของทอด|ปลานิลนึ่ง',
  },
  coffee_sweetness: {
    coffeeOrder: 'two sugars|black|25%|no sugar|half sweet|หวานน้อย|ไม่หวาน|หวาน 25%|น้ำตาลสองช้อน',
    drink: 'flat white|oat latte, no sugar|iced americano|mocha|ลาเต้เย็น หวาน 50|เอสเย็น|โอเลี้ยง',
    hotDrink: 'black coffee|กาแฟดำ|กาแฟร้อน',
  },
  stress_wish: {
    bath: 'a bath|แช่น้ำอุ่น',
    gesture: 'a hug|กอด|ให้ฟังเฉยๆ|อยากให้อยู่ข้างๆ|พาไปกินหมูกระทะ',
    comfort: 'to be left alone|space|talk it out|cleaning',
    rest: 'sleep|quiet|อยากอยู่คนเดียว|นอน',
    activity: 'a walk|go for a run|ดูทีวี|ไปเดินห้าง|ช้อปปิ้ง',
  },
  mood_booster: {
    animal: 'dogs|แมว',
    iceCream: 'ice cream|ไอติม',
    activity: 'dancing|a phone call|shopping|กินข้าวกับลูก|ฟังเพลง|ดูซีรีส์|ได้เจอเพื่อน',
    place: 'the beach|ไปทะเล',
    message: 'cat videos|compliments|คำชม',
    comfort: 'sunshine|Friends|หลาน|เงิน',
  },
  favourite_flower: {
    flower: 'rose|roses|white lily|orchid|lavender|tulips or peonies|scabiosa|กุหลาบขาว|มะลิ|บัว',
    style: 'anything yellow|สีขาว',
  },
  favourite_song: {
    music: 'Yellow|anything by Adele|Love Story|Mr. Brightside|jazz|คิดถึง|ลูกทุ่ง|รักแรก|ฝนตกไหม',
  },
  dream_trip: {
    trip: 'Japan|northern lights|a safari|somewhere warm|ญี่ปุ่น|ไปดูแสงเหนือ|ทะเล|เที่ยวรอบโลก',
  },
};

describe.each(Object.entries(ANSWERS))('%s', (questionKey, answersByTopic) => {
  const cases = Object.entries(answersByTopic).flatMap(([topic, answers]) =>
    answers.split('|').map((answer) => [answer, topic]),
  );

  test.each(cases)('"%s" gives an idea of the topic %s with no extra tap', (answer, topic) => {
    const note = createNote('Note', answer, {
      questionKey,
      category: QUESTION_CATEGORY[questionKey],
    });
    expect([givesIdea(note), getSubject(note, NAME).topic]).toEqual([true, topic]);
  });
});
