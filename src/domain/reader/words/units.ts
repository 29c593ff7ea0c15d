import { normalizeText } from '../../text';
import { memoizeByKey } from '../memoize';

/** The smallest piece of text that a word never starts or ends inside. */
export interface Unit {
  key: string;
  start: number;
  end: number;
}

const THAI_MARK = '[\\u0E30-\\u0E3A\\u0E45\\u0E47-\\u0E4E]';
const LETTER = '[a-zÀ-ÖØ-öø-ɏ\\u0300-\\u0DFF\\u0E80-\\u1FFF\\u3040-\\uD7FF]';

/** Has no accent, apostrophe or stretched letter to normalise. */
const PLAIN_WORD = /^(?:([a-z])(?!\1\1))+$/i;

const UNIT_PATTERNS = [
  // A stretched last letter, as in มากกกก.
  `([ก-ฮ])\\1{2,}(?!${THAI_MARK})ๆ*`,
  // A Thai consonant with the vowels, marks and silent letters that belong to it.
  `[เ-ไ]*[ก-ฮ](?:\\u0E31[\\u0E48-\\u0E4B]?[ก-ฮ])?${THAI_MARK}*(?:[ก-ฮ][\\u0E34\\u0E38]?\\u0E4C)?(?: ?ๆ)*`,
  // The full stop of an abbreviation or an initial ends no sentence.
  '(?:mrs?|ms|dr|st|mt|vol|feat|ft|pt|[a-z])\\.',
  `${LETTER}+(?:['’]${LETTER}+)*(?:(?<=s)['’](?= ))?`,
  '[\\d๐-๙]+(?:,\\d{3})*(?:[.:/]\\d+)?%?',
  // Thai separates clauses with a space.
  '(?<!\\d) (?=[ก-ไ])',
  '[\\uD800-\\uDBFF][\\uDC00-\\uDFFF]',
  `(?<!${LETTER})-|-(?!${LETTER})`,
  '\\n|[^\\s\\-\\u200B-\\u200F\\u2060\\uFE0F]',
];

const getUnitPattern = memoizeByKey((flags) => new RegExp(UNIT_PATTERNS.join('|'), flags));
const getLetterPattern = memoizeByKey((flags) => new RegExp(`^(?:[ก-ฮเ-ไ]|${LETTER})`, flags));

export const isThai = (text: string): boolean => text >= 'ก' && text <= '๛';

export const startsWithLetter = (text: string): boolean => getLetterPattern('i').test(text);

/** These mean something else without their s. */
const UNSTEMMED_WORDS = [
  'tablets',
  'helps',
  'stocks',
  'lays',
  'gives',
  'likes',
  'keeps',
  'sweets',
  'blues',
  'greens',
  'dates',
  'hers',
  'glasses',
  'tops',
  'weights',
  'cards',
  'truffles',
  'shorts',
  'watches',
  'lambs',
  'ducks',
  'chickens',
];

/** The stem need not be a word, as long as it is the same for "cookie" and "cookies". */
function stemPlural(word: string): string {
  const canHaveSuffix = word.length > 3 && (word.endsWith('s') || word.endsWith('e'));
  if (!canHaveSuffix || UNSTEMMED_WORDS.includes(word)) return word;
  return word
    .replace(/([^su])s$/, '$1')
    .replace(/(..)ie$/, '$1y')
    .replace(/(.ch|.sh|.ss|..x|..o)e$/, '$1');
}

const normalizeUnit = memoizeByKey((text): string => {
  if (PLAIN_WORD.test(text)) return stemPlural(text.toLowerCase());
  const unstretched = text.replace(/(\D)\1{2,}/g, '$1');
  if (isThai(text)) {
    const corrected = unstretched.replace('เเ', 'แ').replace(/[ ๆ]/g, '').replace('าา', 'า');
    // `normalizeText` decomposes sara am, but a key must start with the letters of its spelling.
    return normalizeText(corrected).replace('\u0E4Dา', 'ำ');
  }
  if (!startsWithLetter(text)) return text;
  const decomposed = unstretched.toLowerCase().normalize('NFD');
  return stemPlural(decomposed.replace(/[\u0300-\u036F'’.]/g, ''));
});

export function splitUnits(text: string): Unit[] {
  const pattern = getUnitPattern('gi');
  const units: Unit[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    units.push({ key: normalizeUnit(match[0]), start: match.index, end: pattern.lastIndex });
  }
  return units;
}

/** Thai units are joined with no space, so that a Thai word's spelling is also its key. */
export const appendKey = (key: string, next: string): string =>
  key === '' || (isThai(next) && isThai(key.slice(-1))) ? key + next : `${key} ${next}`;

export const joinKeys = (units: readonly Unit[]): string =>
  units.map(({ key }) => key).reduce(appendKey, '');

/** The same for every way of writing a phrase. Most list entries need no splitting into units. */
export function getKey(phrase: string): string {
  if (/^[ก-ๅ\u0E47-\u0E4C]+$/.test(phrase)) return phrase;
  if (/^[a-z]+(?: [a-z]+)*$/i.test(phrase)) {
    return phrase.toLowerCase().split(' ').map(stemPlural).join(' ');
  }
  return joinKeys(splitUnits(phrase));
}

/** Whether `key` occurs in `textKey`, other than inside a Latin word. */
export const containsKey = (textKey: string, key: string): boolean =>
  ` ${textKey} `.includes(isThai(key) ? key : ` ${key} `);
