import { comparable } from '../../text';
import { remembered } from '../remembered';

/** The smallest piece of text that a word never starts or ends inside. */
export interface Unit {
  key: string;
  start: number;
  end: number;
}

const THAI_MARK = '[\\u0E30-\\u0E3A\\u0E45\\u0E47-\\u0E4E]';
const LETTER = '[a-zÀ-ÖØ-öø-ɏ\\u0300-\\u0DFF\\u0E80-\\u1FFF\\u3040-\\uD7FF]';

const UNIT = new RegExp(
  [
    // A stretched last letter, as in มากกกก.
    `([ก-ฮ])\\1{2,}(?!${THAI_MARK})ๆ*`,
    // A Thai consonant with the vowels, marks and silent letters that cannot leave it.
    `[เ-ไ]*[ก-ฮ](?:\\u0E31[\\u0E48-\\u0E4B]?[ก-ฮ])?${THAI_MARK}*(?:[ก-ฮ][\\u0E34\\u0E38]?\\u0E4C)?(?: ?ๆ)*`,
    // This full stop ends no sentence.
    '(?:mrs?|ms|dr|st|mt|vol|feat|ft|pt)\\.',
    `${LETTER}+(?:['’]${LETTER}+)*`,
    '[\\d๐-๙]+(?:,\\d{3})*(?:[.:/]\\d+)?%?',
    // Thai parts its clauses with a space.
    '(?<!\\d) (?=[ก-ไ])',
    '[\\uD800-\\uDBFF][\\uDC00-\\uDFFF]',
    `(?<!${LETTER})-|-(?!${LETTER})`,
    '\\n|[^\\s\\-\\u200B-\\u200F\\u2060\\uFE0F]',
  ].join('|'),
  'gi',
);

export const isThai = (text: string): boolean => /^[ก-๛]/.test(text);

const STARTS_WITH_LETTER = new RegExp(`^(?:[ก-ฮเ-ไ]|${LETTER})`, 'i');
export const isWordy = (text: string): boolean => STARTS_WITH_LETTER.test(text);

/** "Gives her" tells of a symptom, while "give her" is advice. */
const TELLING_VERBS = ['gives', 'likes', 'sleeps', 'sees', 'listens', 'fancies', 'keeps'];

/** Not always a real word: it need only be the same for "cookie" and "cookies". */
function singular(word: string): string {
  if (!/...[se]$/.test(word) || TELLING_VERBS.includes(word)) return word;
  return word
    .replace(/([^su])s$/, '$1')
    .replace(/(..)ie$/, '$1y')
    .replace(/(ch|sh|ss|x|..o)e$/, '$1');
}

function fold(text: string): string {
  const plain = text.replace(/(.)\1{2,}/g, '$1');
  if (isThai(text))
    return comparable(plain.replace('เเ', 'แ').replace(/[ ๆ]/g, '').replace('าา', 'า'));
  if (!isWordy(text)) return text;
  return singular(
    plain
      .toLowerCase()
      .normalize('NFD')
      .replace(/[\u0300-\u036F'’.]/g, ''),
  );
}

// People use few distinct words and syllables, so each is folded once.
const keyOfPiece = remembered(new Map(), fold);

export function unitsOf(text: string): Unit[] {
  const units: Unit[] = [];
  for (let match = UNIT.exec(text); match; match = UNIT.exec(text)) {
    units.push({ key: keyOfPiece(match[0]), start: match.index, end: UNIT.lastIndex });
  }
  return units;
}

export const keyOfUnits = (units: readonly Unit[]): string => units.map(({ key }) => key).join(' ');

/** The same for every way of writing a phrase. */
export const keyOf = (phrase: string): string =>
  (phrase.match(UNIT) ?? []).map(keyOfPiece).join(' ');

const FIRST_UNIT = new RegExp(UNIT.source, 'i');

export const firstKeyOf = (phrase: string): string =>
  keyOfPiece(FIRST_UNIT.exec(phrase)?.[0] ?? '');

/** Forgives the commonest misspelling: "strawbery", "bannana". A reed is still not red. */
export const undoubled = (key: string): string =>
  key.length > 4 ? key.replace(/([a-z])\1/g, '$1') : key;
