import { conceptOf } from '../words/concepts';
import { hasTrait, isSpeltLikeName, wordFor } from '../words/lexicon';
import { has, is, textOf, type Token } from '../words/tokens';
import type { Fields } from './cues';
import { coreOf, openingOf, type Phrase } from './phrases';

const LONGEST_NAME = 2;
const SERVED = ['in', 'with', 'w', 'from'];

/** "The reuben from the deli" and เรดเวลเว็ท are unlisted names, where a remark would have a verb. */
function isName(phrase: Phrase): boolean {
  const nouns = coreOf(phrase).filter((token) => !is(token, ['article', 'quality']));
  return (
    nouns.length <= LONGEST_NAME &&
    nouns.every((token) => token.role === 'unknown' && isSpeltLikeName(textOf([token]))) &&
    !has(phrase, ['time', 'person', 'number'])
  );
}

const hasVarieties = (token: Token): boolean => hasTrait(wordFor(conceptOf(token)), 'varied');

/** Whether the title names a sort of thing, and the value says which one. */
export function namesVariety({ title, value }: Fields): boolean {
  const opening = openingOf(value);
  return (
    opening !== undefined &&
    opening.length === value.length &&
    isName(opening) &&
    title.some(hasVarieties) &&
    title.every((token) => hasVarieties(token) || is(token, ['label', 'time']))
  );
}

/** Its place shows it to be no remark: beside a slash, before a gloss, or as in ", in a cone". */
export function isVouchedFor(phrase: Phrase, tokens: readonly Token[]): boolean {
  const start = tokens.findIndex((token) => token === phrase[0]);
  const [before, after, gloss] = [tokens[start - 1], ...tokens.slice(start + phrase.length)];
  if (before?.key === '/' || after?.key === '/') return true;
  if (after?.key === '(' && is(gloss, ['thing'])) return true;
  return start > 1 && SERVED.includes(before?.key ?? '') && isName(phrase);
}
