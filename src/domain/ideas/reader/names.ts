import { conceptOf } from '../words/concepts';
import { hasTrait, isLoanword, wordFor } from '../words/lexicon';
import { has, is, textOf, type Token } from '../words/tokens';
import { PRAISE, tellsSomething, type Fields } from './cues';
import { coreOf, phrasesOf, type Phrase } from './phrases';

const LONGEST_NAME = 2;

/** "The reuben from the deli" and เรดเวลเว็ท are unlisted names, and "the pits" is not. */
function isName(phrase: Phrase): boolean {
  const core = coreOf(phrase);
  const nouns = core.filter((token) => !is(token, ['article', 'quality']));
  if (nouns.length > LONGEST_NAME || nouns.some(({ role }) => role !== 'unknown')) return false;
  const hasSource = is(core[0], ['article']) && phrase[core.length]?.key === 'from';
  const hasTrimmings = phrase.slice(core.length).some(({ word }) => hasTrait(word, 'extra'));
  return hasSource || hasTrimmings || nouns.some((token) => isLoanword(textOf([token])));
}

const hasVarieties = (token: Token): boolean => hasTrait(wordFor(conceptOf(token)), 'varied');

function namesVariety({ title, value }: Fields): boolean {
  const names = phrasesOf(value).filter(isName).flat();
  return (
    names.length > 0 &&
    value.every((token) => names.includes(token) || token.key === '/') &&
    title.some(hasVarieties) &&
    title.every((token) => hasVarieties(token) || is(token, ['label', 'time']))
  );
}

/** "Mugs: wonky handmade ones". Beside a food, the same shape could be a symptom. */
const describesGiftStyle = ({ title, value }: Fields): boolean =>
  title.length === 1 &&
  title[0]?.kind === 'gift' &&
  phrasesOf(value)
    // A later phrase must start with "the": "essie, the dark red", not "splotches, red cheeks".
    .filter((phrase, index) => index === 0 || /^the /i.test(textOf(phrase)))
    .some((phrase) => has(coreOf(phrase), ['quality']));

/** Whether the title names a sort of thing, and the value's unlisted words only say which one. */
export function saysWhich(fields: Fields): boolean {
  const { value } = fields;
  if (value.some(tellsSomething) || has(value, ['time', 'person', 'number', ...PRAISE]))
    return false;
  return namesVariety(fields) || describesGiftStyle(fields);
}

/** No remark stands beside a slash, before a gloss in brackets, or after ", from". */
export function isVouchedFor(phrase: Phrase, tokens: readonly Token[]): boolean {
  const start = tokens.findIndex((token) => token === phrase[0]);
  const [before, after, gloss] = [tokens[start - 1], ...tokens.slice(start + phrase.length)];
  if (before?.key === '/' || after?.key === '/') return true;
  if (after?.key === '(' && is(gloss, ['thing'])) return true;
  return (
    start > 1 &&
    (isName(phrase) || [before, phrase[0]].some((token) => hasTrait(token?.word, 'leadIn')))
  );
}
