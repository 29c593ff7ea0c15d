import { isBought } from './gifts';
import { collectIds, excludeById } from './lists';
import { isLiking } from './notes';
import { findBlockers, isTextRuledOut } from './reader/blocking';
import { getSubject, isWrappable } from './reader/subject';
import type { GiftIdea, ImportantDate, Note } from './records';
import { containsPhrase, normalizeText } from './text';

const MAX_SUGGESTIONS_PER_SOURCE = 3;

export type GiftSuggestion = { text: string; note: Note } | { text: string; gift: GiftIdea };

interface SuggestionInput {
  /** The person's notes and gifts. */
  notes: readonly Note[];
  gifts: readonly GiftIdea[];
  personName: string;
}

/** Whether a warning names `text`, or the user has ticked a liking whose subject it names. */
export function isGiftRuledOut(text: string, notes: readonly Note[], personName: string): boolean {
  const tickedIds = new Set(
    notes.flatMap(({ rulings }) => Object.keys(rulings).filter((id) => rulings[id])),
  );
  const isTicked = notes.some(
    (note) => tickedIds.has(note.id) && containsPhrase(text, getSubject(note, personName).text),
  );
  return isTicked || isTextRuledOut(text, notes, personName);
}

/** The subject of `note`, if it can be wrapped and is neither ruled out nor among `gifts`. */
export function findGiftSubject(
  note: Note,
  { notes, gifts, personName }: SuggestionInput,
): string | null {
  if (!isLiking(note, personName)) return null;
  const subject = getSubject(note, personName);
  if (!isWrappable(subject)) return null;
  const isListed = gifts.some((gift) => containsPhrase(gift.text, subject.text));
  return isListed || findBlockers(note, notes, personName).length > 0 ? null : subject.text;
}

/** Likings that can be wrapped, newest first, then unbought ideas from the person's other dates. */
export function suggestGifts(
  date: ImportantDate,
  dates: readonly ImportantDate[],
  input: SuggestionInput,
): GiftSuggestion[] {
  const { notes, gifts, personName } = input;
  const otherDateIds = collectIds(dates.filter(({ id }) => id !== date.id));
  const movable = gifts.filter((gift) => !isBought(gift) && otherDateIds.has(gift.dateId ?? ''));
  const usedTexts = new Set(excludeById(movable, gifts).map(({ text }) => normalizeText(text)));

  // Stops early, so that a large notebook is not read in full.
  const takeSuggestions = <Item>(
    items: readonly Item[],
    suggest: (item: Item) => GiftSuggestion | null,
  ): GiftSuggestion[] => {
    const suggestions: GiftSuggestion[] = [];
    for (const item of items) {
      const suggestion = suggest(item);
      if (!suggestion || usedTexts.has(normalizeText(suggestion.text))) continue;
      usedTexts.add(normalizeText(suggestion.text));
      if (suggestions.push(suggestion) === MAX_SUGGESTIONS_PER_SOURCE) break;
    }
    return suggestions;
  };

  return [
    ...takeSuggestions([...notes].reverse(), (note) => {
      const text = findGiftSubject(note, input);
      return text === null ? null : { text, note };
    }),
    ...takeSuggestions(movable, (gift) =>
      isGiftRuledOut(gift.text, notes, personName) ? null : { text: gift.text, gift },
    ),
  ];
}
