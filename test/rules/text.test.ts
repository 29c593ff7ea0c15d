import {
  fitsLimit,
  getInitial,
  isBlank,
  normalizeText,
  toSingleLine,
  truncateText,
} from '../../src/domain/text';

test.each([
  ['แม่', 'ม'],
  ['นิ่ม ❤️', 'น'],
  ['โอ๊ต', 'อ'],
  ['van Dam', 'V'],
  ['👩‍👧 Mum', '👩‍👧'],
])('the initial of %s is %s', (name, initial) => {
  expect(getInitial(name)).toBe(initial);
});

test.each(['a', '😀', '👩‍👩‍👧', 'นิ่'])('%s counts as one character', (character) => {
  expect(fitsLimit(character.repeat(40), 40)).toBe(true);
  expect(fitsLimit(character.repeat(41), 40)).toBe(false);
  expect(truncateText(character.repeat(41), 40)).toBe(`${character.repeat(39)}…`);
});

test('comparison ignores case, spacing, Thai digits and how sara am was typed', () => {
  expect(normalizeText(' NIM\u200B  ๒ ')).toBe('nim 2');
  expect(normalizeText('ข\u0E33')).toBe(normalizeText('ข\u0E4D\u0E32'));
  expect(normalizeText('น\u0E49\u0E33')).toBe(normalizeText('น\u0E4D\u0E49\u0E32'));
});

test('pasted line breaks become single spaces', () => {
  expect(toSingleLine(' green\r\n\r\n curry\rwith\troti\n')).toBe('green curry with roti');
});

test('invisible characters alone are blank', () => {
  expect(isBlank(' \u200B\n')).toBe(true);
  expect(isBlank('❤️')).toBe(false);
});
