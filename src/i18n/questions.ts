import type { QuestionKey } from '../domain/questions';
import type { Language } from '../domain/records';

export interface QuestionText {
  /** The title of the note that answers it. */
  title: string;
  prompt: string;
  tip: string;
}

export const QUESTION_TEXTS: Record<QuestionKey, Record<Language, QuestionText>> = {
  allergies: {
    en: {
      title: 'Allergies',
      prompt: 'What is %{name} allergic to?',
      tip: 'When you order for both of you, read out the box for special requests: “It’s asking about allergies. Anything I should put?” This is one to hear first-hand, never to guess.',
    },
    th: {
      title: 'ของที่แพ้',
      prompt: '%{name}แพ้อะไรบ้าง',
      tip: 'ตอนกดสั่งอาหารด้วยกัน ลองถามว่า “แพ้อะไรไหม จะได้บอกร้านไว้” เรื่องนี้ต้องฟังจากเจ้าตัว อย่าเดาเอง',
    },
  },
  favourite_food: {
    en: {
      title: 'Favourite dish',
      prompt: 'What is %{name}’s favourite dish?',
      tip: 'Over dinner, play “one dish for the rest of your life”. Give your own answer first, and make it one worth arguing with.',
    },
    th: {
      title: 'เมนูโปรด',
      prompt: 'เมนูโปรดของ%{name}คืออะไร',
      tip: 'ระหว่างกินข้าว ชวนคุยเล่นว่าถ้าต้องกินเมนูเดียวทั้งปีจะเลือกอะไร ตอบของตัวเองก่อน เดี๋ยว%{name}ก็อยากตอบบ้าง',
    },
  },
  disliked_food: {
    en: {
      title: 'Won’t eat',
      prompt: 'What won’t %{name} eat?',
      tip: 'Offer to order a few things to share and give %{name} three vetoes. Then notice what is still on the side of the plate at the end.',
    },
    th: {
      title: 'ของที่ไม่กิน',
      prompt: '%{name}ไม่กินอะไร',
      tip: 'อาสาสั่งกับข้าวมาแบ่งกัน แล้วอ่านเมนูให้%{name}ช่วยตัดออก พอกินเสร็จก็ดูว่าอะไรถูกเขี่ยไว้ข้างจาน',
    },
  },
  coffee_sweetness: {
    en: {
      title: 'Coffee order',
      prompt: 'How does %{name} take coffee, and how sweet?',
      tip: 'Send a message from the café: “I’m in the queue, what exactly do I ask for?” The whole order comes back in writing.',
    },
    th: {
      title: 'กาแฟที่สั่งประจำ',
      prompt: '%{name}สั่งกาแฟอะไร หวานแค่ไหน',
      tip: 'ทักไปตอนอยู่หน้าร้านว่า “ต่อคิวอยู่ เอาอะไร หวานเท่าไหร่” แค่นี้ก็ได้สูตรประจำมาครบ',
    },
  },
  ring_size: {
    en: {
      title: 'Ring',
      prompt: 'What is %{name}’s ring size?',
      tip: 'Say that you are curious about those sleep-tracking rings and need help measuring your finger with a strip of paper. Then swap, to see how far apart you are.',
    },
    th: {
      title: 'แหวน',
      prompt: '%{name}ใส่แหวนไซซ์อะไร',
      tip: 'ชวนคุยเรื่องแหวนวัดการนอน แล้วให้%{name}ช่วยเอากระดาษพันวัดนิ้วคุณ เสร็จแล้วขอวัดกลับบ้างว่าต่างกันแค่ไหน',
    },
  },
  shoe_size: {
    en: {
      title: 'Shoes',
      prompt: 'What is %{name}’s shoe size?',
      tip: 'Browse trainers for yourself and grumble that you are a different size in every brand. Most people answer with their own.',
    },
    th: {
      title: 'รองเท้า',
      prompt: '%{name}ใส่รองเท้าเบอร์อะไร',
      tip: 'เปิดดูรองเท้าของตัวเองแล้วบ่นว่าแต่ละยี่ห้อเบอร์ไม่เคยตรงกันเลย คนส่วนใหญ่จะเล่าเบอร์ของตัวเองกลับมา',
    },
  },
  shirt_size: {
    en: {
      title: 'Shirt',
      prompt: 'What is %{name}’s shirt size?',
      tip: 'Compliment a top that %{name} is wearing and ask whether that shop runs large or small. The size usually comes with the answer.',
    },
    th: {
      title: 'เสื้อ',
      prompt: '%{name}ใส่เสื้อไซซ์อะไร',
      tip: 'ชมเสื้อตัวที่%{name}ใส่อยู่ แล้วถามว่าร้านนี้ทรงใหญ่หรือเล็กกว่าปกติ คำตอบมักมีไซซ์แถมมาด้วย',
    },
  },
  stress_wish: {
    en: {
      title: 'When stressed',
      prompt: 'What does %{name} want when stressed?',
      tip: 'On a calm evening, say what helps you after a bad day and wonder aloud whether everyone is like that. Listen for company, quiet, food or advice.',
    },
    th: {
      title: 'เวลาเครียด',
      prompt: 'เวลาเครียด %{name}อยากให้ทำอะไร',
      tip: 'เลือกวันที่สบาย ๆ เล่าว่าเวลาคุณเหนื่อยอยากได้อะไร แล้วเปรยว่าคนอื่นเป็นเหมือนกันไหม ฟังดูว่า%{name}อยากมีคนอยู่ด้วยหรืออยากอยู่เงียบ ๆ',
    },
  },
  sleep_time: {
    en: {
      title: 'Bedtime',
      prompt: 'When does %{name} go to sleep?',
      tip: 'Mention that you would like to fix your own sleep, and ask what time works for %{name}. People enjoy giving this advice.',
    },
    th: {
      title: 'เวลานอน',
      prompt: 'ปกติ%{name}เข้านอนกี่โมง',
      tip: 'บอกว่าอยากปรับเวลานอน แล้วถามว่า “ปกตินอนกี่โมง จะลองทำตามบ้าง”',
    },
  },
  mood_booster: {
    en: {
      title: 'Mood booster',
      prompt: 'What always cheers %{name} up?',
      tip: 'Swap the best ten minutes of your week. The small thing that %{name} picks is likely to work again.',
    },
    th: {
      title: 'สิ่งที่ทำให้อารมณ์ดี',
      prompt: 'อะไรทำให้%{name}อารมณ์ดีได้เสมอ',
      tip: 'ผลัดกันเล่าว่าสัปดาห์นี้ช่วงไหนมีความสุขที่สุด เรื่องเล็ก ๆ ที่%{name}เลือกมาเล่ามักใช้ได้ผลอีก',
    },
  },
  favourite_flower: {
    en: {
      title: 'Favourite flower',
      prompt: 'What is %{name}’s favourite flower?',
      tip: 'Slow down at a flower stall, or show a photo of a garden, and admit that you can name only two. Notice which one %{name} lingers on.',
    },
    th: {
      title: 'ดอกไม้ที่ชอบ',
      prompt: '%{name}ชอบดอกไม้อะไร',
      tip: 'ตอนเดินผ่านร้านดอกไม้หรือดูรูปสวนสวย ๆ ให้%{name}ช่วยบอกชื่อดอกที่คุณไม่รู้จัก แล้วสังเกตว่าพูดถึงดอกไหนนานที่สุด',
    },
  },
  favourite_song: {
    en: {
      title: 'Favourite song',
      prompt: 'What is %{name}’s favourite song?',
      tip: 'Say that you are bored of your playlist, hand over your phone and ask for one song that never gets skipped.',
    },
    th: {
      title: 'เพลงโปรด',
      prompt: '%{name}ชอบเพลงอะไรที่สุด',
      tip: 'บ่นว่าเบื่อเพลงเดิม ๆ ของตัวเอง แล้วยื่นมือถือให้%{name}เลือกเพลงที่ฟังกี่รอบก็ไม่กดข้าม',
    },
  },
  dream_trip: {
    en: {
      title: 'Dream trip',
      prompt: 'Where does %{name} dream of going?',
      tip: 'Share a travel clip and ask: “Free ticket, leaving tomorrow. There, or somewhere better?”',
    },
    th: {
      title: 'ทริปในฝัน',
      prompt: '%{name}อยากไปเที่ยวที่ไหนที่สุด',
      tip: 'ส่งคลิปเที่ยวให้ดู แล้วถามเล่น ๆ ว่า “ถ้าพรุ่งนี้ได้ตั๋วฟรี อยากไปไหนที่สุด”',
    },
  },
  biggest_fear: {
    en: {
      title: 'Biggest fear',
      prompt: 'What is %{name} most afraid of?',
      tip: 'Tell the story of something that scared you as a child and still does a little. Leave room for a story back, and let it go if none comes.',
    },
    th: {
      title: 'สิ่งที่กลัวที่สุด',
      prompt: '%{name}กลัวอะไรที่สุด',
      tip: 'เล่าเรื่องที่คุณกลัวมาตั้งแต่เด็กให้ฟังก่อน แล้วเว้นจังหวะให้%{name}เล่าบ้าง ถ้ายังไม่อยากเล่าก็ไม่ต้องซัก',
    },
  },
  birthday: {
    en: {
      title: 'Birthday',
      prompt: 'When is %{name}’s birthday?',
      tip: 'Look up which famous people share your birthday, read out the funniest, and pass the phone over for %{name}’s turn.',
    },
    th: {
      title: 'วันเกิด',
      prompt: '%{name}เกิดวันที่เท่าไหร่ เดือนอะไร',
      tip: 'เปิดเว็บดูดวงที่ต้องกรอกวันเดือนปีเกิด อ่านของตัวเองให้ฟังก่อน แล้วชวน%{name}ลองบ้าง',
    },
  },
  first_meeting: {
    en: {
      title: 'First meeting',
      prompt: 'When did you and %{name} first meet?',
      tip: 'Find the oldest photo or message that you have of the two of you and share it. Its date gets you close, and %{name} will enjoy correcting the rest.',
    },
    th: {
      title: 'วันแรกที่เจอกัน',
      prompt: 'คุณเจอ%{name}ครั้งแรกเมื่อไหร่',
      tip: 'หารูปหรือแชตเก่าที่สุดที่มีด้วยกันในเครื่องคุณแล้วส่งไปชวนรำลึกความหลัง วันที่ในรูปช่วยได้ครึ่งหนึ่ง ที่เหลือ%{name}จะเล่าเอง',
    },
  },
};

/** The `first_meeting` question for a mother or sister. */
export const SPECIAL_DAY_TEXTS: Record<Language, QuestionText> = {
  en: {
    title: 'Our special day',
    prompt: 'Which day matters to both you and %{name}?',
    tip: 'Go through old family photos together and ask %{name} which day would be worth living again. The photo will give you the date.',
  },
  th: {
    title: 'วันพิเศษของเรา',
    prompt: 'วันไหนมีความหมายกับทั้งคุณและ%{name}',
    tip: 'ชวน%{name}เปิดรูปเก่า ๆ ของที่บ้านดูด้วยกัน แล้วถามว่าถ้าย้อนได้อยากกลับไปวันไหน วันที่ก็ดูจากรูปได้เลย',
  },
};
