import type { Topic } from '../kinds';

/**
 * Phrases separated by commas or line breaks. Case, apostrophes, hyphens and plurals are ignored.
 *
 * - `(cant|wont) (eat|touch)` expands to four phrases.
 * - `prawn=shrimp` is a synonym: a warning about either rules out both.
 * - `kippers<fish+salt` is a variety of those words or contains them, and not the reverse.
 * - `a latte`, `the beach` and `เล่น โยคะ` give a thing the prefix that it needs in a sentence.
 * - A capital marks a proper name.
 */
export type WordList = string;

/** Words that tell what a note means. */
export interface CueLists {
  allergy: WordList;

  /** A symptom or an injury. */
  health: WordList;
  /** States a health limit only beside a negation or a limit: "doctor". */
  medical: WordList;
  /** Names a condition, given as its synonym, only in a warning about it: "knee". */
  bodyPart: WordList;
  /** Forbids what it stands beside: "avoid", "gave up". */
  limit: WordList;
  dislike: WordList;
  fear: WordList;
  /** A death or a former partner. */
  grief: WordList;
  negation: WordList;
  /** Exempts a thing from a warning: "is fine". */
  allowance: WordList;
  /** Too weak to preselect Avoid, but enough to stop the preselection of Loves. */
  doubt: WordList;
  nonAnswer: WordList;
  mood: WordList;
  size: WordList;
  like: WordList;
  /** Makes a heading of a label: "Favourite flower". */
  favourite: WordList;
  /** Asks for an object or for a gesture, depending on what follows. */
  want: WordList;
  /** Asks for an object. */
  wish: WordList;
}

/** Words that give a note its structure. */
export interface GrammarLists {
  /** Starts a clause that can reverse the one before it. */
  contrast: WordList;
  /** Someone other than the person and the user. */
  person: WordList;
  /** Introduces something that the user does: "when I". */
  self: WordList;
  /** Introduces an occasion: "when", "after". */
  when: WordList;
  time: WordList;
  article: WordList;
  preposition: WordList;
  conjunction: WordList;
  /** Starts an activity and stays in the subject: ดู. */
  verb: WordList;
  /** Starts something that the user does for the person: "fetch". */
  favourVerb: WordList;
  /** Left out of the subject when a listed thing follows: กิน. */
  lightVerb: WordList;
  /** Belongs to the sentence around a subject, and so ends it. */
  filler: WordList;
  /** Can stand inside a subject, but not at either end. */
  particle: WordList;
  /** Describes a thing and narrows a warning about it: "white" chocolate. */
  variety: WordList;
  /** Describes a thing without narrowing a warning. */
  quality: WordList;
  /** Names no subject when it makes up a title: "ritual". */
  heading: WordList;
  /** A common word with no bearing on the meaning. */
  plain: WordList;
}

export type TopicLists = Partial<Record<Topic, WordList>>;

/** The names of each diagnosis, diet or observance, by its key in `CONDITION_GROUPS`. */
export type ConditionLists = Record<string, WordList>;

/** What a warning about the key also rules out. Keys are English in every language. */
export type GroupLists = Record<string, WordList>;

/** A property of a word that the reader tests with `hasTag`. */
export type Tag =
  | 'taste' // A variety that names something by itself, as in "nothing spicy".
  | 'omissible' // What an order can leave out, as in "no sugar".
  | 'topping' // Joins two foods into one: "pineapple on pizza".
  | 'fillable' // Has a usual content, which a `filling` replaces: "chicken sausage".
  | 'filling'
  | 'divisive' // Noted as often for being disliked as for being liked: "carnations".
  | 'sized' // Clothes.
  | 'spectating' // Makes a sport something to watch.
  | 'depiction' // Makes an animal or a flower a picture or a model.
  | 'about her'; // Ties a health note that opens with somebody else back to the person.
export type TagLists = Partial<Record<Tag, WordList>>;

export const splitEntries = (list: WordList): string[] => list.split(/[,\n] */).filter(Boolean);

/** Expands the alternatives in brackets. */
export function expandEntry(entry: string): string[] {
  const openIndex = entry.indexOf('(');
  if (openIndex < 0) return [entry.trim()];
  const closeIndex = entry.indexOf(')');
  const before = entry.slice(0, openIndex);
  const after = entry.slice(closeIndex + 1);
  const choices = entry.slice(openIndex + 1, closeIndex).split('|');
  const phrases = choices.map((choice) => (before + choice + after).trim());
  return after.includes('(') ? phrases.flatMap(expandEntry) : phrases;
}

export const expandList = (list: WordList): string[] => splitEntries(list).flatMap(expandEntry);
