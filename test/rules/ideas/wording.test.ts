import * as fc from 'fast-check';
import { sentencesFor } from '../../../src/domain/ideas/sentences';
import { LANGUAGES } from '../../../src/domain/records';
import { ideaWording } from '../../../src/i18n/ideas/wording';
import { buildNotebook } from '../../support/records';
import { preview, written } from './notes';

test.each([
  ['en', 'Nim', 'small | Sunflowers', 'Pick up sunflowers for Nim on your way home'],
  [
    'en',
    'Nim',
    'food | loves | Eclair / scone / mochi',
    'Pick up an eclair, a scone or mochi for Nim on your way home',
  ],
  [
    'en',
    'Nim',
    'food | loves | mochi\nbrownies',
    'Pick up mochi or brownies for Nim on your way home',
  ],
  [
    'en',
    '$& {thing}',
    'favourite_flower | flower | Tulips',
    'Pick up tulips for $& {thing} on your way home',
  ],
  ['th', 'นิ่ม', 'small | ดอกทานตะวัน', 'ขากลับแวะซื้อดอกทานตะวันไปฝากนิ่ม'],
  ['th', 'นิ่ม', 'food | ของโปรด | โดนัท, บราวนี่', 'ขากลับแวะซื้อโดนัทหรือบราวนี่ไปฝากนิ่ม'],
  ['th', 'Nim', 'food | Croissant', 'ขากลับแวะซื้อ croissant ไปฝาก Nim'],
  ['th', 'แม่', 'favourite_song | เพลง | ไม่บอกเธอ', 'อยู่กับแม่คราวหน้า เปิด “ไม่บอกเธอ” ขึ้นมาแบบเนียน ๆ'],
] as const)('in %s, for %s, "%s" reads well', (language, name, line, text) => {
  expect(preview(written(line), [], language, name)).toEqual({ text });
});

test('his text stays text', () => {
  const note = written('small | %{name} {name} $& (.*[', { ideaUse: 'always' });
  expect(preview(note)).toEqual({
    text: 'Do one small thing for Nim with this in mind: “%{name} {name} $& (.*[”',
  });
});

test('any text that he forces on gives one short line', () => {
  const pieces = [
    'ชอบ',
    'ไม่',
    'กุ้ง',
    'เ',
    '้',
    'ๆ',
    'loves',
    'no',
    'song',
    'tea',
    ' ',
    '\n',
    '(',
    ',',
    '😀',
    '$&',
  ];
  const text = fc
    .array(fc.constantFrom(...pieces), { maxLength: 200, size: 'max' })
    .map((parts) => parts.join(''));
  fc.assert(
    fc.property(text, text, (title, value) => {
      const note = written('food', { title: `x ${title}`, value, ideaUse: 'always' });
      expect(preview(note)).toEqual({ text: expect.stringMatching(/^.{20,300}$/u) });
    }),
    { seed: 1, numRuns: 100 },
  );
});

describe.each(LANGUAGES)('the sentences in %s', (language) => {
  const wording = ideaWording(language);
  const templates = [...Object.values(wording.actions), ...Object.values(wording.romantic)].flat();

  test('give every kind at least four actions', () => {
    expect(Object.values(wording.actions).filter((actions) => new Set(actions).size < 4)).toEqual(
      [],
    );
  });

  test('name the person and the thing, assume no gender and call nothing safe', () => {
    expect(
      templates.filter((text) => !text.includes('{name}') || !text.includes('{thing}')),
    ).toEqual([]);
    expect(
      templates.filter((text) => /\b(s?he|her|him|his|safe)\b|เธอ|ปลอดภัย/i.test(text)),
    ).toEqual([]);
  });

  test('are romantic only for a partner', () => {
    const actionsFor = (relation: string) =>
      sentencesFor(
        { kind: 'flower', things: [{ translator: 'roses' }] },
        { notebook: buildNotebook({ relation }), notes: [], wording },
      ).length;
    expect([actionsFor('partner'), actionsFor('mother'), actionsFor('friend')]).toEqual([6, 5, 5]);
  });
});
