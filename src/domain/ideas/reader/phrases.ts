import { oneLine } from '../../text';
import type { Thing } from '../kinds';
import { has, is, textOf, type Role, type Token } from '../words/tokens';
import { isThai } from '../words/units';
import { BREAKS, DESCRIBING, NAMING, PRAISE } from './cues';

export type Phrase = readonly Token[];

const DIVIDERS: readonly Role[] = [...BREAKS, ...PRAISE, 'story', 'when', 'contrast'];
const BEFORE_NOUN: readonly Role[] = ['quality', 'number', 'article'];
const LOOSE: readonly Role[] = ['filler', 'person'];

/** Drops "she really" from the front and "on Sundays" from the end. */
function trimmed(run: Phrase): Phrase {
  const start = run.findIndex((token) => !is(token, LOOSE));
  let end = run.findLastIndex((token) => !is(token, [...LOOSE, 'article', 'time'])) + 1;
  if (end === 0) return [];
  while (run[end]?.role === 'time') end++;
  return run.slice(start, end);
}

/** The stretches between cues and punctuation, apart from occasions such as "after yoga". */
export function phrasesOf(tokens: readonly Token[]): Phrase[] {
  const runs: Token[][] = [[]];
  let inOccasion = false;
  for (const token of tokens) {
    if (is(token, DIVIDERS)) {
      inOccasion = token.role === 'when' || (inOccasion && token.role === 'story');
      runs.push([]);
    } else if (!inOccasion) runs.at(-1)?.push(token);
  }
  return runs.map(trimmed).filter((phrase) => has(phrase, [...NAMING, ...DESCRIBING]));
}

/** The words before the first "with", "from" or "and". */
export function coreOf(phrase: Phrase): Phrase {
  const noun = phrase.findIndex((token) => !is(token, BEFORE_NOUN));
  const end = phrase.findIndex((token, at) => at > noun && is(token, ['filler', 'omission']));
  return end < 0 ? phrase : phrase.slice(0, end);
}

/** The phrase that opens a value, unless the value opens by telling of something. */
export function openingOf(value: readonly Token[]): Phrase | undefined {
  const [phrase] = phrasesOf(value);
  const lead = value.filter(({ start }) => start < (phrase?.[0]?.start ?? 0));
  const isPraised = is(value[lead.length + (phrase?.length ?? 0)], ['like']);
  return has(lead, ['story']) && !isPraised ? undefined : phrase;
}

/** "Extra crispy" describes a thing. "Awake whole night" merely has an adjective in it. */
export function describes(phrase: Phrase | undefined): boolean {
  const core = coreOf(phrase ?? []).filter((token) => !is(token, ['article', 'number']));
  return has(core, ['thing']) || (is(core[0], DESCRIBING) && !has(core, ['time']));
}

/** "Dark" and กลิ่น say what something else is like. */
export const isAdjective = (token: Token | undefined): boolean =>
  token?.role === 'quality' || (token?.role === 'label' && token.kind === 'motif');

/** The word that says what a phrase is, if it is a listed one: first in Thai, last in English. */
export function headOf(phrase: Phrase): Token | undefined {
  const nouns = coreOf(phrase).filter((token) => !is(token, BEFORE_NOUN));
  const thaiStart = nouns.findIndex(({ key }) => isThai(key));
  const english = thaiStart < 0 ? nouns : nouns.slice(0, thaiStart);
  const head = isThai(textOf(phrase)) ? phrase[0] : english.at(-1);
  return is(head, ['thing', 'work', 'label']) ? head : undefined;
}

/** A phrase with those that carry it on, as the rest of a list or the details of an order. */
export function withSequels(first: Phrase, tokens: readonly Token[]): Phrase[] {
  const chain = [first];
  for (const phrase of phrasesOf(tokens)) {
    const [from, to] = [chain.at(-1)?.at(-1)?.end ?? 0, phrase[0]?.start ?? 0];
    if (to < from) continue;
    const between = tokens.filter(({ start }) => start >= from && start < to);
    const closer = tokens.find((token) => token.start > to && is(token, DIVIDERS));
    const carriesOn = between.every((token) => is(token, ['pause', 'filler', 'number']));
    // A disliked clause may have been taken out in between.
    const isAdjacent = (between[0]?.start ?? to) <= from + 1;
    if (!isAdjacent || !carriesOn || closer?.role === 'story' || !describes(phrase)) break;
    chain.push(phrase);
  }
  return chain;
}

/** His words as they would stand mid-sentence: a keyboard's capital goes, a name's stays. */
export function wordsOf(phrase: Phrase): string {
  const text = oneLine(textOf(phrase).replace(/,?\s*\n\s*/g, ', '));
  const closed = text.lastIndexOf('(') > text.lastIndexOf(')') ? `${text})` : text;
  const isCommonWord = /^[a-z]/.test(phrase[0]?.word?.written ?? '');
  const hasLoneCapital = /^[A-Z][^A-Z\s]*(?:$|\s+[^A-Z\s])/.test(closed);
  return isCommonWord && hasLoneCapital ? closed.charAt(0).toLowerCase() + closed.slice(1) : closed;
}

/** "Iced latte" lacks an article, while "lattes" and "the usual latte" do not. */
export function articleFor(phrase: Phrase): Thing['article'] {
  const head = headOf(phrase);
  if (!head?.word || is(phrase[0], ['number']) || has(coreOf(phrase), ['article']))
    return undefined;
  const { marker, written } = head.word;
  const isPlural = /[^s]s$/i.test(textOf([head])) && !written.endsWith('s');
  const isName = /[A-Z]/.test(textOf([head])) && phrase[0] !== head;
  return (marker === 'a' || marker === 'the') && !isPlural && !isName ? marker : undefined;
}
