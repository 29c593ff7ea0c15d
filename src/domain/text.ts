import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** The most characters that each field takes, counted as a reader sees them. */
export const TEXT_LIMITS = {
  name: 40,
  noteTitle: 60,
  noteValue: 500,
  dateTitle: 80,
  gift: 120,
  step: 120,
} as const;

const INVISIBLE = /[\u200B-\u200F\u2060\uFE0F\uFEFF]/g;
const THAI_LEADING_VOWEL = /^[เแโใไ](?=[ก-ฮ])/;
const TONE_INSIDE_SARA_AM = /\u0E4D([\u0E48-\u0E4B])/g;
const LINK =
  /(?:https?:\/\/|\bwww\.|\b[a-z\d.-]{1,60}\.(?:com|net|org|co|th|uk|to|ee|ly|be|gl)\/)[!-~]*/gi;
const THAI_ZERO = 0x0e50;

/** Stops early, so a huge paste costs no more than a short one. */
function firstCharacters(text: string, count: number): string[] {
  const characters: string[] = [];
  for (const character of splitGraphemes(text)) {
    if (characters.push(character) === count) break;
  }
  return characters;
}

/** An emoji, or a Thai letter with its marks, is one character. */
export function fitsIn(text: string, limit: number): boolean {
  return text.length <= limit || firstCharacters(text, limit + 1).length <= limit;
}

export function shorten(text: string, limit: number): string {
  if (fitsIn(text, limit)) return text;
  const kept = firstCharacters(text, limit - 1).join('');
  return `${kept.trimEnd()}…`;
}

export function tidyLines(text: string): string {
  return text.replace(/\r\n?|[\u2028\u2029]/g, '\n').trim();
}

/** Replaces each URL in `text` with a line break, so that the words around it stay apart. */
export function removeLinks(text: string): string {
  return text.replace(LINK, '\n');
}

export function oneLine(text: string): string {
  const lines = tidyLines(text).split(/[\n\t]/);
  return lines
    .map((line) => line.trim())
    .filter(Boolean)
    .join(' ');
}

/** For comparing only. NFKC, unlike NFC, unifies the two ways to type sara am. */
export function comparable(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(TONE_INSIDE_SARA_AM, '$1\u0E4D')
    .replace(/[๐-๙]/g, (digit) => String(digit.charCodeAt(0) - THAI_ZERO))
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

export function isBlank(text: string): boolean {
  return text.replace(INVISIBLE, '').trim() === '';
}

/** A Thai name's initial is its first consonant, without vowels or tone marks. */
export function initialOf(name: string): string {
  const rest = name.trim().replace(THAI_LEADING_VOWEL, '');
  const initial = /^[ก-ฮ]/.exec(rest)?.[0] ?? firstCharacters(rest, 1).join('');
  return initial.toUpperCase();
}
