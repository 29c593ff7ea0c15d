import { findById } from './lists';
import type { ImportantDate, Notebook } from './records';
import { normalizeText, TEXT_LIMITS, truncateText } from './text';

const WORD_BOUNDARY = /^$|[\s!-/:-@[-`{-~“”·–—…]/;
/** Thai has no spaces between words, so a name is recognised only after one of these. */
const THAI_WORD_BEFORE_NAME = /(?:วันเกิด|ครบรอบ|ของ|กับ|เจอ)$/;

export function isNameTaken(name: string, notebooks: readonly Notebook[]): boolean {
  const key = normalizeText(name);
  return notebooks.some((notebook) => normalizeText(notebook.name) === key);
}

/** Returns a function that reserves "Nim", or "Nim (2)" if that is taken, in constant time. */
export function createNameAllocator(): (name: string) => string {
  const takenKeys = new Set<string>();
  const lastSuffixes = new Map<string, number>();

  return (name) => {
    let suffixNumber = lastSuffixes.get(normalizeText(name)) ?? 1;
    let candidate = name;
    while (takenKeys.has(normalizeText(candidate))) {
      suffixNumber += 1;
      const suffix = ` (${suffixNumber})`;
      candidate = truncateText(name, TEXT_LIMITS.name - suffix.length) + suffix;
    }
    lastSuffixes.set(normalizeText(name), suffixNumber);
    takenKeys.add(normalizeText(candidate));
    return candidate;
  };
}

/** "Ann’s birthday" mentions Ann, but "Anniversary" does not, and "ปีใหม่" does not mention ใหม่. */
function mentionsName(text: string, name: string): boolean {
  const parts = normalizeText(text).split(normalizeText(name));
  return parts.slice(1).some((after, index) => {
    const before = parts[index] ?? '';
    const startsWord = WORD_BOUNDARY.test(before.slice(-1)) || THAI_WORD_BEFORE_NAME.test(before);
    return startsWord && WORD_BOUNDARY.test(after.charAt(0));
  });
}

/** The person's name, when there are several people and the title does not say whose date it is. */
export function getNamePrefix(date: ImportantDate, notebooks: readonly Notebook[]): string | null {
  const owner = notebooks.length > 1 ? findById(notebooks, date.notebookId) : undefined;
  return !owner || owner.recovered || mentionsName(date.title, owner.name) ? null : owner.name;
}
