import type { Note } from '../../records';
import { comparable, tidyLines } from '../../text';
import { EDIBLE_KINDS, isAmong, WORK_KINDS, type ThingKind } from '../kinds';
import { lexicon } from '../words/lexicon';
import { fused, has, is, textOf, tokensOf, type Token } from '../words/tokens';
import { askedKind, BREAKS, PRAISE, WARNING, wordAfter } from './cues';

export interface Fields {
  title: readonly Token[];
  value: readonly Token[];
}

const isOfWork = ({ kind }: Token): boolean => isAmong(WORK_KINDS, kind);

const isOrderable = ({ role, kind }: Token): boolean =>
  role === 'thing' && isAmong(EDIBLE_KINDS, kind);

/** "Comfort film" announces a title, while "horror films" and "film she hates" do not. */
function announcedWork(heading: readonly Token[]): ThingKind | undefined {
  if (has(heading, [...WARNING, 'thing', 'story'])) return undefined;
  return heading.find(isOfWork)?.kind;
}

/** A genre, or a cue that no title would hold, shows that he is telling and not naming. */
function isTelling(token: Token, index: number, clause: readonly Token[]): boolean {
  const text = textOf([token]);
  // An artist's name, unlike a genre, may follow a title.
  if (token.role === 'thing') return isOfWork(token) && !/^[A-Z]/.test(token.word?.written ?? '');
  if (lexicon().lyrics.has(comparable(text))) return false;
  const hasCapital = /[A-Z][a-z]/.test(index === 0 ? text.slice(1) : text);
  if (is(token, PRAISE)) return clause.length > 1 && !hasCapital;
  return is(token, ['harm', 'dislike', 'blank']);
}

/** Makes one token of the title that opens a field, so "Don't Stop Me Now" forbids nothing. */
function withWork(tokens: readonly Token[], kind: ThingKind | undefined): readonly Token[] {
  const start = kind ? tokens.findIndex((token) => !is(token, BREAKS)) : -1;
  if (start < 0) return tokens;
  const after = tokens.findIndex((token, at) => at > start && is(token, BREAKS));
  const end = after < 0 ? tokens.length : after;
  const [first, ...rest] = tokens.slice(start, end);
  if (!first || [first, ...rest].some(isTelling)) return tokens;
  return [{ ...fused(first, rest, 'work'), kind }, ...tokens.slice(end)];
}

/** Makes one token of "no sugar" where it follows something to order. */
function withOmissions(tokens: readonly Token[], earlier: readonly Token[]): readonly Token[] {
  const index = tokens.findIndex(
    (token, at) =>
      token.role === 'negation' &&
      lexicon().extras.has(tokens[at + 1]?.key ?? '') &&
      [...earlier, ...tokens.slice(0, at)].some(isOrderable),
  );
  const [negation, extra] = [tokens[index], tokens[index + 1]];
  if (!negation || !extra) return tokens;
  const omission = fused(negation, [extra], 'omission');
  return withOmissions([...tokens.slice(0, index), omission, ...tokens.slice(index + 2)], earlier);
}

/** "When she is sad" and "stressed: wants a hug" are occasions; "makes her sad" is a dislike. */
function withMoods(tokens: readonly Token[], later: readonly Token[], note: Note): Token[] {
  return tokens.map((token, index) => {
    if (token.role !== 'mood') return token;
    const before = tokens
      .slice(0, index)
      .findLast((each) => !is(each, ['filler', 'mood', 'pause']));
    const onward = [...tokens.slice(index), ...later].filter((each) => !is(each, BREAKS));
    const opensRemedy =
      !before && (askedKind(note) === 'habits' || is(wordAfter(onward, 0), PRAISE));
    return { ...token, role: opensRemedy || before?.role === 'when' ? 'when' : 'dislike' };
  });
}

/** A note's words, each with the role that it has in its place. */
export function fieldsOf(note: Note): Fields {
  const titleWords = tokensOf(tidyLines(note.title));
  const valueWords = tokensOf(tidyLines(note.value));
  const workInValue = announcedWork(titleWords);
  const song = askedKind(note) === 'music' ? 'music' : undefined;
  const workInTitle = workInValue
    ? undefined
    : valueWords.length
      ? announcedWork(valueWords)
      : song;

  const title = withWork(titleWords, workInTitle);
  const value = withWork(valueWords, workInTitle ? undefined : (workInValue ?? song));
  return {
    title: withMoods(withOmissions(title, []), value, note),
    value: withMoods(withOmissions(value, title), [], note),
  };
}
