import type { Note } from '../../records';
import { tidyLines } from '../../text';
import { EDIBLE_KINDS, isAmong } from '../kinds';
import { hasTrait } from '../words/lexicon';
import { fused, has, is, tokensOf, type Token } from '../words/tokens';
import { isThai } from '../words/units';
import { askedKind, BREAKS, NAMING, PRAISE, restOfClause, wordAfter, type Fields } from './cues';
import { withWorkNamed } from './works';

type Tokens = readonly Token[];

const isOrderable = ({ role, kind }: Token): boolean =>
  role === 'thing' && isAmong(EDIBLE_KINDS, kind);

const isLetUp = (token: Token | undefined): token is Token => hasTrait(token?.word, 'letUp');

/** Makes one token of a negation that is part of an order ("no sugar") or a praise ("never fails"). */
function withNegationsExplained(tokens: Tokens, earlier: Tokens): Tokens {
  if (!has(tokens, ['negation'])) return tokens;
  const read: Token[] = [];
  const explained = (negation: Token, index: number): Token => {
    const next = tokens[index + 1];
    if (next && hasTrait(next.word, 'extra') && [...earlier, ...read].some(isOrderable)) {
      // "Loves pizza, no olives" tells of two tastes, where "pizza, no olives" is one order.
      const isOwnTaste =
        next.role === 'thing' &&
        is(read.at(-1), BREAKS) &&
        has(read, ['like', 'tendency']) &&
        ![...earlier, ...read].some(({ kind }) => kind === 'drink');
      return isOwnTaste ? negation : fused(negation, [next], 'omission');
    }
    const negated = tokens
      .slice(index + 1)
      .find((token) => isLetUp(token) || !is(token, ['filler', 'story']));
    if (isLetUp(negated)) return fused(negation, [negated], 'like');
    // Thai can put the thing in between: ขาดกาแฟไม่ได้.
    const closesLetUp =
      isThai(negation.key) && read.at(-1)?.role === 'thing' && isLetUp(read.at(-2));
    return closesLetUp && restOfClause(tokens, index).length === 0
      ? { ...negation, role: 'like' }
      : negation;
  };
  tokens.forEach((token, index) => {
    if (token.start < (read.at(-1)?.end ?? 0)) return;
    read.push(token.role === 'negation' ? explained(token, index) : token);
  });
  return read;
}

/** "When she is sad" and "stressed: wants a hug" are occasions; "makes her sad" is a dislike. */
function withMoodsPlaced(tokens: Tokens, later: Tokens, note: Note): Tokens {
  return tokens.map((token, index) => {
    if (token.role !== 'mood') return token;
    const before = tokens
      .slice(0, index)
      .filter((each) => !is(each, ['filler', 'mood', 'pause', 'plain']));
    const onward = [...tokens.slice(index), ...later].filter((each) => !is(each, BREAKS));
    const opensRemedy = askedKind(note) === 'habits' || is(wordAfter(onward, 0), PRAISE);
    const isOccasion = before.length === 0 ? opensRemedy : before.at(-1)?.role === 'when';
    return { ...token, role: isOccasion ? 'when' : 'dislike' };
  });
}

/** In "prefers mountains to beaches", the "to" sets one thing against another. */
function withComparisonsMarked(tokens: Tokens, earlier: Tokens): Tokens {
  return tokens.map((token, index) => {
    const compares =
      token.key === 'to' &&
      is(tokens[index - 1], [...NAMING, 'quality', 'label']) &&
      [...earlier, ...tokens.slice(0, index)].some(({ key }) => key.startsWith('prefer'));
    return compares ? { ...token, role: 'contrast' } : token;
  });
}

/** "Bedtime treat" is no fact, and in น่ารักไม่ไหว the gloomy word only strengthens the praise. */
function withNeighboursWeighed(tokens: Tokens): Tokens {
  return tokens.map((token, index) => {
    const [before, after] = [tokens[index - 1], tokens[index + 1]];
    if (hasTrait(token.word, 'occasion') && is(after, ['favourite', 'label']))
      return { ...token, role: 'time' };
    const strengthens =
      hasTrait(token.word, 'intensifier') && is(before, ['like']) && (!after || is(after, BREAKS));
    return strengthens ? { ...token, role: 'filler' } : token;
  });
}

/** A note's words, each with the role that it has in its place. */
export function fieldsOf(note: Note): Fields {
  const words = { title: tokensOf(tidyLines(note.title)), value: tokensOf(tidyLines(note.value)) };
  const { title, value } = withWorkNamed(words, note);
  const placed = (tokens: Tokens, earlier: Tokens, later: Tokens): Tokens =>
    withMoodsPlaced(
      withComparisonsMarked(
        withNegationsExplained(withNeighboursWeighed(tokens), earlier),
        earlier,
      ),
      later,
      note,
    );
  return { title: placed(title, [], value), value: placed(value, title, []) };
}
