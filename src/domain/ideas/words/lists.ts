import type { ThingKind } from '../kinds';

/**
 * Phrases parted by commas or line breaks. Case, apostrophes, hyphens and plurals do not matter.
 *
 * - `(cant|wont) (eat|touch)` stands for all four phrases.
 * - `prawn=shrimp` is another name for a thing, and names nothing else: `hot dog=sausage`.
 * - `a latte`, `the beach` and `to bake` tell how an English thing fits into a sentence.
 * - A capital marks a proper name.
 */
export type WordList = string;

export interface RoleLists {
  /** An allergy, symptom, limit, fear or grief, or something given up. */
  harm: WordList;
  dislike: WordList;
  negation: WordList;
  /** A bad feeling: an occasion after "when", and otherwise a dislike. */
  mood: WordList;
  /** Promises a catch. */
  contrast: WordList;
  /** A non-answer, a doubt or a shrug. */
  blank: WordList;
  /** Bills, work and sizes. */
  fact: WordList;
  /** A bad habit, which "loves to" does not make a pleasure. */
  vice: WordList;
  like: WordList;
  /** Makes a heading, which needs an answer: "Favourite flower". */
  favourite: WordList;
  /** Means either "enjoys" or "tends to". */
  tendency: WordList;
  /** Tells that something happened, without telling whether it was good. */
  story: WordList;
  /** Someone else, himself included. */
  person: WordList;
  /** Opens an occasion: "when", "after". */
  when: WordList;
  time: WordList;
  article: WordList;
  /** Never starts or ends the name of a thing. */
  filler: WordList;
  /** Describes a thing. */
  quality: WordList;
  /** An everyday word that names nothing to offer or to rule out. */
  plain: WordList;
}

/** What a word may be besides its role. */
export interface TraitLists {
  /** What an order may leave out: "no sugar". */
  extra: WordList;
  /** Everyday words that pass no verdict as a title: "idea", "at home". */
  heading: WordList;
  /** Things that come in more named varieties than a list could hold: "cake". */
  varied: WordList;
  /** Facts that may only say when a treat is had: "payday lunch". */
  occasion: WordList;
  /** Gloomy words that strengthen a praise just before them. */
  intensifier: WordList;
  /** Words that a negation turns into praise: "never fails", "can't resist". */
  letUp: WordList;
  /** Words that show a remark and not a description: "she", "is", "tongue". */
  sentenceMark: WordList;
  /** Warnings that, in a drink order, only leave an extra out: "skip the". */
  omitter: WordList;
  /** Opens a detail, and is none itself: "from", "flavour". */
  leadIn: WordList;
  /** Stays in front of the thing's name: "our". */
  prefix: WordList;
  /** Opens an answer that puts the question off: "still", "some". */
  hedge: WordList;
  /** What one does with a thing by choice: "buys". */
  pursuit: WordList;
  /** Shows that a pursuit is frequent or wholehearted: "every", "all". */
  frequency: WordList;
}

export interface WordLists {
  roles: RoleLists;
  /** Words for a whole kind, as in a title: "snack", "song". */
  labels: Partial<Record<ThingKind, WordList>>;
  things: Record<ThingKind, WordList>;
  /** Whatever a warning about the key also rules out. Keys are English in every language. */
  groups: Record<string, WordList>;
  traits: TraitLists;
  /** Cues that mean nothing in the title of a work, in exactly this form. */
  lyrics: WordList;
  /** These catch the unlisted and misspelt forms of a cue. */
  stems: Record<'harm' | 'like', RegExp>;
  /** How a borrowed word is spelt. An unlisted one is a name rather than a remark. */
  loanword: RegExp;
}

function expand(list: WordList, needsExpanding: RegExp): string[] {
  const phrases: string[] = [];
  const spellOut = (phrase: string): void => {
    if (!needsExpanding.test(phrase)) {
      phrases.push(phrase.trim());
      return;
    }
    const [open, close] = [phrase.indexOf('('), phrase.indexOf(')')];
    for (const choice of phrase.slice(open + 1, close).split('|')) {
      spellOut(phrase.slice(0, open) + choice + phrase.slice(close + 1));
    }
  };
  list.split(/[,\n]/).forEach(spellOut);
  return phrases.filter(Boolean);
}

export const phrasesIn = (list: WordList): string[] => expand(list, /\(/);

/** Spells out just enough to tell how each phrase starts. */
export const entriesIn = (list: WordList): string[] =>
  expand(list, /^ *(?:(?:a|the|to) +|[ก-๛]{0,4})\(/);
