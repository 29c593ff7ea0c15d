import type { IdeaWording } from '../../domain/ideas/sentences';
import type { Topic } from '../../domain/reader/kinds';
import type { Subject } from '../../domain/reader/subject';
import { joinText } from '../fill';
import { actions } from './thActions';

const STARTS_IN_THAI = /^[ก-๛]/;

/** These topics' actions take a Thai verb phrase. Other text is quoted under the second topic. */
const QUOTED_TOPICS: Partial<Record<Topic, Topic>> = {
  activity: 'pastime',
  hobby: 'pastime',
  rest: 'pastime',
  bath: 'pastime',
  gesture: 'favour',
};

/** Drops an English article, and quotes English words where the action needs a Thai verb. */
function adaptSubject(subject: Subject): Subject {
  const prefix = STARTS_IN_THAI.test(subject.prefix ?? '') ? subject.prefix : undefined;
  const quotedTopic = STARTS_IN_THAI.test(subject.text) ? undefined : QUOTED_TOPICS[subject.topic];
  return quotedTopic ? { ...subject, topic: quotedTopic, isQuoted: true } : { ...subject, prefix };
}

export const th: IdeaWording = {
  actions,
  fallback: 'สัปดาห์นี้ทำอะไรเล็ก ๆ ให้{name} จากที่จดไว้ว่า{subject}',
  kindLabels: {
    dish: 'อาหาร',
    treat: 'ขนมหรือผลไม้',
    drink: 'เครื่องดื่ม',
    restaurant: 'กินที่ร้าน',
    flower: 'ดอกไม้หรือต้นไม้',
    gift: 'ของชิ้นเล็ก',
    music: 'เพลง',
    screen: 'หนังหรือรายการ',
    book: 'หนังสือ',
    activity: 'กิจกรรม',
    place: 'ที่เที่ยวใกล้ ๆ',
    trip: 'ทริป',
    gesture: 'สิ่งที่เราทำให้',
    rest: 'เวลาพัก',
    motif: 'สัตว์หรือตัวการ์ตูน',
    other: 'อย่างอื่น',
  },
  adaptSubject,
  join: joinText,
};
