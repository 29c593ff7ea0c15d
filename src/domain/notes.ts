import type { GiftValues } from './forms/giftForm';
import { canGiveIdeas } from './reader/kinds';
import { resolveMeaning } from './reader/readNote';
import type { Note } from './records';
import { capitalize, fitsLimit, isBlank, normalizeText, TEXT_LIMITS, toSingleLine } from './text';

/** "tea: jasmine, in the big green mug" */
export function quoteNote({ title, value }: Pick<Note, 'title' | 'value'>): string {
  return isBlank(value) ? title : `${title}: ${value}`;
}

/** A Loves note that gives weekly ideas unless a warning blocks it. */
export function isLiking(note: Note, personName: string): boolean {
  return (
    note.givesIdeas && canGiveIdeas(note.category) && resolveMeaning(note, personName) === 'like'
  );
}

/** Includes notes that read as gift ideas, which only the user may move. */
export function listUnsortedNotes(notes: readonly Note[], personName: string): Note[] {
  return notes.filter((note) => resolveMeaning(note, personName) === null);
}

/** A gift idea named `label` that keeps all of the note's text. */
export function convertNoteToGift(note: Note, label: string): GiftValues {
  const text = capitalize(toSingleLine(label));
  const details = normalizeText(text) === normalizeText(note.title) ? note.value : quoteNote(note);
  const fits = fitsLimit(text, TEXT_LIMITS.gift) && fitsLimit(details, TEXT_LIMITS.giftDetails);
  return fits && !isBlank(text) ? { text, details } : { text: note.title, details: note.value };
}
