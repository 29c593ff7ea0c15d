import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** The most characters that each field takes, counted as a reader sees them. */
export const TEXT_LIMITS = {
  name: 40,
  noteTitle: 60,
  noteValue: 500,
  dateTitle: 80,
  subject: 120,
  gift: 120,
  giftDetails: 500,
  step: 120,
} as const;

const DIRECTION_CONTROLS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
/** Control characters other than white space, default-ignorable code points, and blank Braille. */
const INVISIBLE =
  /[\0-\x08\x0E-\x1F\x7F-\x9F\xAD\u034F\u061C\u115F\u1160\u17B4\u17B5\u180B-\u180F\u200B-\u200F\u202A-\u202E\u2060-\u206F\u2800\u3164\uFE00-\uFE0F\uFEFF\uFFA0]|[\uDB40-\uDB43][\uDC00-\uDFFF]/g;
const LATIN_LETTER = /[a-z]/;
const THAI_LEADING_VOWEL = /^[เแโใไ](?=[ก-ฮ])/;
const TONE_INSIDE_SARA_AM = /\u0E4D([\u0E48-\u0E4B])/g;
const LINK_START =
  /(?:https?:\/\/|\bwww\.|\b[a-z\d.-]{1,60}\.(?:com|net|org|co|th|uk|to|ee|ly|be|gl)\/)/;
/** Ends at the first Thai letter, since Thai prose can follow a link without a space. */
const ASCII_LINK = new RegExp(`${LINK_START.source}[!-~]*`, 'gi');
const WHOLE_LINK = new RegExp(`${LINK_START.source}\\S*`, 'gi');
const THAI_ZERO = 0x0e50;

/** Stops early, so a huge paste costs no more than a short one. */
function takeGraphemes(text: string, count: number): string[] {
  const characters: string[] = [];
  for (const character of splitGraphemes(text)) {
    if (characters.push(character) === count) break;
  }
  return characters;
}

/** An emoji, or a Thai letter with its marks, is one character. */
export function fitsLimit(text: string, limit: number): boolean {
  return text.length <= limit || takeGraphemes(text, limit + 1).length <= limit;
}

export function truncateText(text: string, limit: number): string {
  if (fitsLimit(text, limit)) return text;
  const kept = takeGraphemes(text, limit - 1).join('');
  return `${kept.trimEnd()}…`;
}

export function normalizeLines(text: string): string {
  return removeDirectionControls(text)
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .trim();
}

/** Unbalanced direction controls would reorder the text around `text`. */
export function removeDirectionControls(text: string): string {
  return text.replace(DIRECTION_CONTROLS, '');
}

export const capitalize = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export function splitLinks(text: string): { prose: string; links: string[] } {
  return {
    prose: toSingleLine(text.replace(WHOLE_LINK, '\n')),
    links: text.match(WHOLE_LINK) ?? [],
  };
}

/** Replaces each URL in `text` with a line break, so that the words around it stay apart. */
export function removeLinks(text: string): string {
  return text.replace(ASCII_LINK, '\n');
}

export function toSingleLine(text: string): string {
  const lines = normalizeLines(text).split(/[\n\t]/);
  return lines
    .map((line) => line.trim())
    .filter(Boolean)
    .join(' ');
}

/** For comparing only. NFKC, unlike NFC, unifies the two ways to type sara am. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(TONE_INSIDE_SARA_AM, '$1\u0E4D')
    .replace(/[๐-๙]/g, (digit) => String(digit.charCodeAt(0) - THAI_ZERO))
    .replace(/เเ/g, 'แ')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Whether `phrase` occurs in `text`, other than inside a Latin word. A plural "s" is ignored. */
export function containsPhrase(text: string, phrase: string): boolean {
  const parts = normalizeText(text).split(normalizeText(phrase).replace(/s$/, ''));
  return parts.slice(1).some((after, index) => {
    const neighbors = (parts[index] ?? '').slice(-1) + after.replace(/^s/, '').charAt(0);
    return !LATIN_LETTER.test(neighbors);
  });
}

/** A 32-bit polynomial hash. It is not cryptographic. */
export function hashText(text: string): number {
  return [...text].reduce(
    (hash, character) => (Math.imul(hash, 31) + character.charCodeAt(0)) >>> 0,
    0,
  );
}

export function isBlank(text: string): boolean {
  return text.replace(INVISIBLE, '').trim() === '';
}

/** A Thai name's initial is its first consonant, without vowels or tone marks. */
export function getInitial(name: string): string {
  const rest = name.trim().replace(THAI_LEADING_VOWEL, '');
  const initial = /^[ก-ฮ]/.exec(rest)?.[0] ?? takeGraphemes(rest, 1).join('');
  return initial.toUpperCase();
}
