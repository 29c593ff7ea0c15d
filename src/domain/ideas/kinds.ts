export const EDIBLE_KINDS = [
  'dish',
  'feast',
  'dessert',
  'snack',
  'fruit',
  'drink',
  'alcohol',
  'food',
] as const;

/** These have titles, and a title may hold any words at all. */
export const WORK_KINDS = ['music', 'screen', 'book'] as const;

export const THING_KINDS = [
  ...EDIBLE_KINDS,
  ...WORK_KINDS,
  'flower',
  'gift',
  'motif',
  'animal',
  'trip',
  'place',
  'sight',
  'activity',
  'game',
  'care',
  'space',
] as const;

export type ThingKind = (typeof THING_KINDS)[number];

/** A thing of unknown kind goes by its note's category, and unclear grammar is quoted. */
export type IdeaKind = ThingKind | 'habits' | 'small' | 'quote';

export interface Thing {
  /** As he wrote them. */
  words: string;
  /** The English article that he left out. */
  article?: 'a' | 'the';
}

export interface Liking {
  kind: IdeaKind;
  /** Several when he wrote a list. */
  things: readonly Thing[];
}

export const isAmong = (kinds: readonly IdeaKind[], kind: IdeaKind | undefined): boolean =>
  kind !== undefined && kinds.includes(kind);
