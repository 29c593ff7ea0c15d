import type { Note } from '../../records';
import { removeLinks, tidyLines } from '../../text';
import { EDIBLE_KINDS, isAmong } from '../kinds';
import { hasTrait } from '../words/lexicon';
import { fused, has, is, tokenizeText, type Token } from '../words/tokens';
import { isThai } from '../words/units';
import { askedKind, BREAKS, NAMING, PRAISE, restOfClause, wordAfter, type Fields } from './cues';
import { markPersonReferences, type NoteWithPerson } from './person';
import { withPraiseStrengthened, withPursuitsPraised } from './praise';
import { mergeWorkTitle } from './works';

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

/** "Prefers mountains to beaches" sets one thing against another, and "geeks out over" does not. */
function withComparisonsMarked(tokens: Tokens, earlier: Tokens): Tokens {
  return tokens.map((token, index) => {
    if (token.key === 'over' && is(tokens[index - 1], ['like']))
      return { ...token, role: 'filler' };
    const compares =
      token.key === 'to' &&
      is(tokens[index - 1], [...NAMING, 'quality', 'label']) &&
      [...earlier, ...tokens.slice(0, index)].some(({ key }) => key.startsWith('prefer'));
    return compares ? { ...token, role: 'contrast' } : token;
  });
}

/** "Bedtime treat" is no fact. */
const withOccasionsMarked = (tokens: Tokens): Tokens =>
  tokens.map((token, index) =>
    hasTrait(token.word, 'occasion') && is(tokens[index + 1], ['favourite', 'label'])
      ? { ...token, role: 'time' }
      : token,
  );

/** In a food note, a "place" is a place to eat. */
const withEateriesMarked = (tokens: Tokens, note: Note): Tokens =>
  tokens.map((token) =>
    note.category === 'food' && token.role === 'label' && token.kind === 'place'
      ? { ...token, kind: 'feast' }
      : token,
  );

/** In "drinks green tea", "drinks" is a verb and not part of the thing's name. */
const markDrinkVerb = (tokens: Tokens): Tokens =>
  tokens.map((token, index) =>
    token.key === 'drink' && is(tokens[index + 1], ['thing', 'quality'])
      ? { ...token, role: 'filler' }
      : token,
  );

/** In her usual order, "skip the whip" and งดไซรัป say no more than "no". */
function withOrderSoftened({ title, value }: Fields, note: Note): Tokens {
  if (askedKind(note) !== 'drink' && !has(title, ['favourite'])) return value;
  return value.map((token, index) => {
    if (!hasTrait(token.word, 'omitter')) return token;
    const [extra, ...more] = restOfClause(value, index);
    const followsDrink = value.slice(0, index).some(({ kind }) => kind === 'drink');
    const omits = followsDrink && hasTrait(extra?.word, 'extra') && more.length === 0;
    return omits ? { ...token, role: 'negation' } : token;
  });
}

/** Tokenizes the title and value of `note`, and adjusts each token's role to its context. */
export function tokenizeNote(note: NoteWithPerson): Fields {
  const tokenizeField = (text: string): Tokens =>
    markDrinkVerb(withEateriesMarked(tokenizeText(tidyLines(removeLinks(text))), note));
  const tokenized = { title: tokenizeField(note.title), value: tokenizeField(note.value) };
  const named = mergeWorkTitle(markPersonReferences(tokenized, note.personName), note);
  const [title, value] = [withOccasionsMarked(named.title), withOrderSoftened(named, note)];
  const placed = (tokens: Tokens, earlier: Tokens, later: Tokens): Tokens => {
    const praised = withPursuitsPraised(withPraiseStrengthened(tokens), [...earlier, ...later]);
    const explained = withNegationsExplained(praised, earlier);
    return withMoodsPlaced(withComparisonsMarked(explained, earlier), later, note);
  };
  return { title: placed(title, [], value), value: placed(value, title, []) };
}
