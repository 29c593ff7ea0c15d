import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { memoizeByIdentity } from './memoize';
import type { GiftIdea, ImportantDate, Note } from './records';
import { normalizeText } from './text';

const ACCENTED_LETTERS = /[\u00C0-\u04FF\u1E00-\u1FFF]+/g;
/** Apostrophes, combining accents and Thai tone marks, which people leave out or spell variously. */
const IGNORED_MARKS = /['\u0300-\u036F\u0E48-\u0E4B]/g;

export type SearchableRecord = Note | GiftIdea | ImportantDate;

/** `text` split around the first match. `match` and `after` are empty if there is none. */
export interface MatchParts {
  before: string;
  match: string;
  after: string;
}

function foldText(text: string): string {
  return normalizeText(text)
    .replace(ACCENTED_LETTERS, (letters) => letters.normalize('NFD'))
    .replace(IGNORED_MARKS, '');
}

export function getSearchFields(record: SearchableRecord): { title: string; details: string } {
  if ('text' in record) return { title: record.text, details: record.details };
  return { title: record.title, details: 'value' in record ? record.value : '' };
}

/** Cached per record, so that a keystroke costs one `includes` for each. */
export const getSearchText = memoizeByIdentity((record: SearchableRecord): string => {
  const { title, details } = getSearchFields(record);
  return foldText(`${title} ${details}`);
});

export function searchRecords(
  records: readonly SearchableRecord[],
  query: string,
): SearchableRecord[] {
  const terms = foldText(query).split(' ').filter(Boolean);
  if (terms.length === 0) return [];
  return records.filter((record) => terms.every((term) => getSearchText(record).includes(term)));
}

/** Splits at grapheme boundaries, so that a Thai letter keeps its marks. */
export function splitAtMatch(text: string, query: string, maxContextLength = Infinity): MatchParts {
  const graphemes = [...splitGraphemes(text.replace(/\s+/g, ' '))];
  const folded = graphemes.map((grapheme) => (grapheme === ' ' ? ' ' : foldText(grapheme)));
  const graphemeIndexes = folded.flatMap((part, index) => Array<number>(part.length).fill(index));
  const [foldedText, foldedQuery] = [folded.join(''), foldText(query)];
  const term =
    [foldedQuery, ...foldedQuery.split(' ')].find((each) => foldedText.includes(each)) ??
    foldedQuery;
  const offset = foldedText.indexOf(term);

  const start = graphemeIndexes[offset] ?? graphemes.length;
  const end = offset < 0 ? start : (graphemeIndexes[offset + term.length - 1] ?? start) + 1;
  const contextStart = offset < 0 ? 0 : Math.max(0, start - maxContextLength);
  return {
    before: (contextStart > 0 ? '…' : '') + graphemes.slice(contextStart, start).join(''),
    match: graphemes.slice(start, end).join(''),
    after: graphemes.slice(end).join(''),
  };
}
