import type { QuestionKey } from '../../questions';
import type { Note } from '../../records';
import { EDIBLE_KINDS, isAmong, type IdeaKind } from '../kinds';
import { hasTrait, isLyric } from '../words/lexicon';
import { has, is, textOf, type Role, type Token } from '../words/tokens';

export interface Fields {
  title: readonly Token[];
  value: readonly Token[];
}

export const NAMING: readonly Role[] = ['thing', 'work', 'unknown'];
export const DESCRIBING: readonly Role[] = ['thing', 'work', 'label', 'quality', 'omission'];
export const WARNING: readonly Role[] = ['harm', 'dislike', 'negation'];
export const PRAISE: readonly Role[] = ['like', 'favourite', 'tendency'];
export const BREAKS: readonly Role[] = ['pause', 'stop'];

/** What the answer to each question is, unless its own words say otherwise. */
const ANSWERS: Partial<Record<QuestionKey, IdeaKind | 'harm' | 'dislike'>> = {
  allergies: 'harm',
  biggest_fear: 'harm',
  disliked_food: 'dislike',
  favourite_food: 'dish',
  coffee_sweetness: 'drink',
  favourite_flower: 'flower',
  favourite_song: 'music',
  dream_trip: 'trip',
  stress_wish: 'habits',
  mood_booster: 'habits',
};

type Filing = IdeaKind | 'harm' | 'dislike' | 'fact' | undefined;

type IdeaNote = Note & { category: 'food' | 'habits' | 'small' };

export const canGiveIdeas = (note: Note): note is IdeaNote =>
  note.category === 'food' || note.category === 'habits' || note.category === 'small';

/** What he told about a note by where he filed it. */
export function filingOf({ category, questionKey }: Note): Filing {
  if (category === 'fears') return 'harm';
  return questionKey ? (ANSWERS[questionKey] ?? 'fact') : undefined;
}

/** The kind of liking that the note's question asks for. */
export function askedKind(note: Note): IdeaKind | undefined {
  const filing = filingOf(note);
  return filing === 'harm' || filing === 'dislike' || filing === 'fact' ? undefined : filing;
}

export const tellsSomething = ({ role, word }: Token): boolean =>
  role === 'story' || hasTrait(word, 'sentenceMark');

/** "Still looking" and "some indie thing" put a question off. "Some Nights" has its capitals. */
export const isEvasive = (answer: readonly Token[]): boolean =>
  (answer.length === 1 && has(answer, ['negation']) && !isLyric(textOf(answer))) ||
  (hasTrait(answer[0]?.word, 'hedge') && !/ [A-Z]/.test(textOf(answer)));

/** The next word that carries meaning. */
export function wordAfter(tokens: readonly Token[], index: number): Token | undefined {
  return tokens.find((token, at) => at > index && !is(token, ['filler', 'article']));
}

export function restOfClause(tokens: readonly Token[], index: number): Token[] {
  const end = tokens.findIndex((token, at) => at > index && is(token, BREAKS));
  return tokens.slice(index + 1, end < 0 ? undefined : end);
}

/** In a food note, "cinema" is an occasion and "rose" is a flavour. */
export const fitsCategory = (token: Token | undefined, note: Note): token is Token =>
  token !== undefined && (note.category !== 'food' || isAmong(EDIBLE_KINDS, token.kind ?? 'food'));
