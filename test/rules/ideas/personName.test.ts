import { launchRuntime, createPhone } from '../../support/phone';
import { buildNotebook, buildData } from '../../support/records';
import { preview, written } from './notes';

test.each([
  ['Sarah', 'Sarah loves tulips'],
  ['Sarah Jones', "Sarah's are tulips"],
  ['Sarah', 'Saz loves tulips'],
  ['Rose', 'Rose loves tulips'],
])('in the notebook of %s, "%s" offers tulips', (name, value) => {
  const note = written(`favourite_flower | Favourite flower | ${value}`);
  expect(preview(note, [], 'en', name)).toEqual({
    text: `Pick up tulips for ${name} on your way home`,
  });
});

test.each([
  ['ส้ม', 'ส้มชอบทานตะวัน'],
  ['ส้ม', 'ส้มบอกว่าชอบทานตะวัน'],
  ['น้องส้ม', 'ส้มชอบทานตะวัน'],
])('in the notebook of %s, "%s" offers sunflowers', (name, value) => {
  const note = written(`favourite_flower | ดอกไม้ที่ชอบ | ${value}`);
  expect(preview(note, [], 'th', name)).toEqual({ text: `ขากลับแวะซื้อทานตะวันไปฝาก${name}` });
});

test('a note that names only the person gives no idea', () => {
  const note = written('favourite_flower | Favourite flower | Nim loves them all');
  expect(preview(note)).toEqual({ reason: 'unclear' });
});

test('the name in a warning does not block a liking that has the name too', () => {
  const warning = written("disliked_food | Won't eat | Nim hates olives");
  const liking = written('food | Nim loves sushi');
  expect(preview(liking, [warning])).toEqual({ text: expect.stringContaining('sushi') });
});

test('an allergy to the thing that the person is named after still blocks it', () => {
  const warning = written('food | กุ้งแพ้กุ้ง');
  const liking = written('food | กุ้งชอบต้มยำกุ้ง');
  expect(preview(liking, [warning], 'th', 'กุ้ง')).toMatchObject({ reason: 'blocked' });
});

test('the stored weekly idea does not offer the name', async () => {
  const note = written('favourite_flower | ดอกไม้ที่ชอบ | ส้มชอบทานตะวัน');
  const phone = createPhone({
    data: buildData({ notebooks: [buildNotebook({ name: 'ส้ม' })], notes: [note] }),
  });
  await launchRuntime(phone);
  expect(phone.readStored('ideas')[0].text).toContain('ทานตะวัน');
});
