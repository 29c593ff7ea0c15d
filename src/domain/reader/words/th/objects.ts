import type { TopicLists } from '../lists';

export const objects: TopicLists = {
  flower: `
    ทานตะวัน=sunflower, กุหลาบ=rose, ทิวลิป=tulip, (โบตั๋น|พีโอนี|พีโอนี่)=peony, (ลิลลี่|ลิลลี|ลิลี่)=lily
    (เดซี่|เดซี)=daisy, กล้วยไม้=orchid, (ไฮเดรนเยีย|ไฮเดรนเยียร์|ไฮเดรน)=hydrangea, ลาเวนเดอร์=lavender
    มะลิ=jasmine, (คาร์เนชั่น|คาร์เนชัน|คาเนชั่น)=carnation, เบญจมาศ=chrysanthemum
    (เยอบีร่า|เยอร์บีร่า)=gerbera, (ดอก|)บัว=lotus, ดาวเรือง=marigold, (ยิปโซ|ยิบโซ)=gypsophila
    (ลีลาวดี|ลั่นทม)=frangipani, ชบา=hibiscus, บานไม่รู้โรย=globe amaranth
    (ฟอร์เก็ตมีน็อต|ฟอร์เก็ตมีนอท|ดอกอย่าลืมฉัน)=forget me not, ดอก(แก้ว|ปีบ|พุด|รัก|หญ้า|โมก)<blossom, จำปี, จำปา
    ซ่อนกลิ่น, คัตเตอร์, ไลเซนทัส, คุณนายตื่นสาย=portulaca, พวงมาลัย, ลิเซียนทัส=lisianthus, พุดซ้อน, ลำดวน
    คอสมอส=cosmos, ป๊อปปี้=poppy, ฟรีเซีย=freesia, (รักเร่|ดาเลีย)=dahlia`,
  plant: `
    (ต้นไม้|ไม้ประดับ)=plant, (ลิ้นมังกร|ยางอินเดีย|ชวนชม|โป๊ยเซียน|โฮย่า)<plant, แคคตัส=cactus, บอนสี
    เฟิร์น=fern, พลูด่าง`,
  gift: `
    (เทียนหอม|เทียน)=candle, ธูป=incense, (ก้านหอม|ก้านไม้หอม)=diffuser, น้ำหอม=perfume, ยาดม, ยาหม่อง
    สบู่=soap, โลชั่น=lotion, (ครีม|)กันแดด=sunscreen, เซรั่ม=serum, (มาส์ก|มาส์ค|มาร์ค|มาสก์)(|หน้า)
    เครื่องสำอาง=makeup, ลิป=lipstick, (บลัช|บลัชออน)=blush, ยาทาเล็บ=nail polish, (ต่างหู|ตุ้มหู)=earrings
    จี้, เข็มกลัด, มุก=pearls, หินมงคล, ไหมพรม=yarn, ผ้าเช็ดหน้า, ผ้าพันคอ=scarf, ถุงเท้า=socks, หมวก=hat
    (กระเป๋า|ถุง)ผ้า=tote, (กิ๊บ|กิ๊ฟ)(|ติดผม), (ยาง|หนังยาง|โดนัท|ที่)(มัด|รัด)ผม=scrunchies, ที่คาดผม, โบว์
    ผ้าห่ม=blanket, ถุงน้ำร้อน, แก้ว=mug, แจกัน=vase, เซรามิก=ceramics, (แม่เหล็ก|แม็กเน็ต)(|ติดตู้เย็น)=magnets
    พวงกุญแจ=keyring, (สติกเกอร์|สติ๊กเกอร์)=stickers, แสตมป์=stamps, โปสการ์ด=postcards, การ์ด=card
    (โพสต์อิท|โพสอิท)=post its, เครื่องเขียน=stationery, สมุด=notebook, แพลนเนอร์=planner, ปากกา=pen
    ที่คั่นหนังสือ=bookmarks, สีน้ำ=watercolours, โพลารอยด์=polaroids, ฟิล์ม, แผ่นเสียง=vinyl, เคส
    เคสมือถือ=phone case, ตุ๊กตา=plushie, (ฟิกเกอร์|โมเดล)=figurines, กล่องสุ่ม=blind box
    (กาชาปอง|กาชา)=gachapon, โฟโต้การ์ด, เลโก้=Lego, ลูกโป่ง=balloons, เปลือกหอย=seashells, กรอบรูป
    อัลบั้มรูป, ผ้าคลุม, พระเครื่อง, กันพลา=Gunpla, ปิ่นโต, ลอตเตอรี่, น้ำอบ, แป้ง(พัฟ|ฝุ่น|หอม)<makeup
    ผ้าขนหนู=towel, กล่องดนตรี=music box, ว่านหางจระเข้<plant, ผ้าคราม, ผ้ากันเปื้อน
    อาย(แชโดว์|ไลเนอร์)<makeup, คุชชั่น<makeup, มาสคาร่า=mascara, สายคล้อง, ถุงหอม<perfume, กระถาง, พรม
    ปฏิทิน=calendar, สีไม้, ลูกปัด, เทป, แท่งไฟ, สครับ, กำยาน<incense, ลิปสติก=lipstick
    (แฮนด์ครีม|ครีมทามือ|ครีมทาผิว)=lotion, สกินแคร์, โดนัทมัดผม, จดหมาย, ไดอารี่, ของเล่น, อาร์ตทอย, ลาบูบู้
    (น้ำมันหอม|ถุงหอม|บาธบอมบ์)<perfume`,
  goods: `
    เครื่องประดับ=jewellery, สร้อย=necklace, (สร้อยข้อมือ|กำไล)=bracelet, แหวน=ring, นาฬิกา, นิกเกิล=nickel
    ขนสัตว์=fur, หนังแท้=leather, ผ้า(ซิ่น|ถุง|ปาเต๊ะ), รองเท้า=shoes, (|รองเท้า)ผ้าใบ=trainers
    รองเท้าแตะ=sandals, ส้นสูง=heels, ชุดนอน=pyjamas, (เสื้อ|เสื้อยืด)=shirt, (เสื้อกันหนาว|เสื้อคลุม)<shirt
    เสื้อใน=bra, เสื้อผ้า=clothes, เดรส=dress, กระโปรง=skirt, (กางเกง|ยีนส์)=trousers, แว่น, กระเป๋า=bag
    ร่ม=umbrella, หมอน=pillow, โคมไฟ=lamp, กล้อง=camera, หูฟัง=headphones, วิทยุ, คีย์บอร์ด, เมาส์
    ลำโพง=speaker, พัดลม, หม้อทอด=air fryer, (หม้อหุงข้าว|ไดร์เป่าผม|กาต้มน้ำ|กล่องข้าว)<utensil
    เสื่อโยคะ=yoga mat, เตาอบ
    เครื่อง(ชงกาแฟ|ปั่น|นวด|อ่าน|หนีบผม|ฟอก|ดูดฝุ่น|ซักผ้า|วัดความดัน|บดกาแฟ|ปั๊มนม)<utensil, ไอแพด, พาวเวอร์แบงค์
    ไฟฉาย, ไดร์, หมวกกันน็อค, เก้าอี้, ที่นอน, จักรเย็บผ้า=utensil, ไม้เท้า, กระติก, แก้วเก็บความเย็น=tumbler`,
  motif: `
    คิตตี้=Hello Kitty, (ชินนามอนโรล|ชินนาม่อนโรล)=Cinnamoroll, สนูปปี้=Snoopy, มูมิน=Moomin, ชินจัง
    หมูเด้ง=hippo, ไดโนเสาร์=dinosaurs`,
  animal: `
    (แมว|แมวส้ม)=cat, (หมา|สุนัข)=dog, คอร์กี้=corgi, ชิบะ=shiba, โกลเด้น=golden retriever, ไซบีเรียน=husky
    ปอม, ชิวาวา, กระต่าย=rabbit, แฮมสเตอร์=hamster, คาปิบาร่า=capybara, นาก=otter, แพนด้า=panda, หมี=bear
    ช้าง=elephant, ฮิปโป=hippo, ลิง=monkey, อัลปาก้า=alpaca, ม้า=horse, นก=bird, เพนกวิน=penguin
    โลมา=dolphin, วาฬ=whale, ฉลาม=shark, เต่า=turtle, ผีเสื้อ=butterfly
    (ปลากัด|ปลาคาร์ฟ|ปลาหางนกยูง|ปลาการ์ตูน|ปลาสวยงาม)<goldfish`,
  phobia: `
    งู=snake, (จิ้งจก|ตุ๊กแก)=lizard, แมงมุม=spider, แมลง=insect, (แมลงสาบ|แมงสาบ)=cockroach, ผึ้ง=bee
    หนู=rat, หนอน, ตะขาบ, กิ้งกือ, ไส้เดือน, ปลิง, คางคก, กบ=frog, แมงป่อง, ตัวเงินตัวทอง, แมงกะพรุน=jellyfish
    ตัวตลก=clowns, (เข็ม|เข็มฉีดยา|ฉีดยา|เจาะเลือด)=needles, (หมอฟัน|ทำฟัน)=dentist
    (ฟ้าร้อง|ฟ้าผ่า|พายุ)=thunder, (ความสูง|ที่สูง)=heights, (ความมืด|ที่มืด|ไฟดับ)=darkness
    (คนเยอะ|คนแน่น|ฝูงชน|แออัด|คนเบียด)=crowds, (เสียงดัง|ประทัด)=noise, ที่แคบ=small spaces
    (ลิฟต์|ลิฟท์)=lifts, น้ำลึก=deep water, (|ขึ้น|นั่ง)เครื่องบิน=flying, ผี=horror, ฝุ่น=dust, ควัน=smoke
    (เกสร|ละอองเกสร|เกสรดอกไม้)=flower, แดด=sun, ขนแมว=cat, ขนหมา=dog`,
  vice: `(|สูบ)บุหรี่=cigarette, กัญชา=weed, ยานอนหลับ=sleeping pills`,
};
