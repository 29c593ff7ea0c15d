import type { GroupLists } from '../lists';

export const otherGroups: GroupLists = {
  flower: `เกสร=flower, ละอองเกสร=flower`,
  dog: `ปอม, ชิวาวา`,
  heights: `
    (ความสูง|ที่สูง)=heights, ตึกสูง, จุดชมวิว, สะพานแขวน, หน้าผา, ปีนเขา, ปีนผา, ยอดดอย, ชิงช้า, พารามอเตอร์`,
  'deep water': `น้ำลึก=deep water, ล่องแก่ง`,
  plant: `บอนสี, พลูด่าง`,
  sized: `ข้อมือ, ชุด`,
  'long walk': `เดิน(ตลาด|ห้าง|ตลาดนัด|จตุจักร|งาน), ถนนคนเดิน, ภูกระดึง`,
  smoke: `ธูป`,
  boat: `ดำน้ำ, ดูปะการัง, หางยาว, สปีดโบ๊ท, เรือข้ามฟาก, หลีเป๊ะ`,
  massage: `thai massage`,
  'flashing lights': `(แสงแฟลช|แฟลช|ไฟกระพริบ|ไฟกะพริบ|แสงกระพริบ|เลเซอร์)=flashing lights`,
  chlorine: `คลอรีน=chlorine, ว่ายน้ำ`,
  gambling: `หวย=gambling, ลอตเตอรี่, การพนัน=gambling, ไพ่`,
  sun: `ทะเล, ตากแดด=sun`,
  dust: `มือสอง`,
  perfume: `(กลิ่นฉุน|กลิ่นแรง|ของหอม)=perfume, อโรม่า`,
};
