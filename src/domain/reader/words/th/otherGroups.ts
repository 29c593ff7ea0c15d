import type { GroupLists } from '../lists';

export const otherGroups: GroupLists = {
  flower: `เกสร=flower, ละอองเกสร=flower`,
  dog: `ปอม, ชิวาวา`,
  heights: `(ความสูง|ที่สูง)=heights, ตึกสูง, จุดชมวิว, สะพานแขวน, หน้าผา, ปีนเขา`,
  'deep water': `น้ำลึก=deep water, ล่องแก่ง`,
  plant: `บอนสี, พลูด่าง`,
  sized: `ข้อมือ, ชุด`,
  'long walk': `เดิน(ตลาด|ห้าง|ตลาดนัด|จตุจักร|งาน), ถนนคนเดิน, ภูกระดึง`,
  smoke: `ธูป`,
};
