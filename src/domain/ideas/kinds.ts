export type IdeaKind = 'small' | 'quote';

export interface Thing {
  words: string;
  article: 'a' | 'the' | null;
}

export interface Liking {
  kind: IdeaKind;
  things: readonly Thing[];
}
