import type { Note } from '../records';
import { comparable } from '../text';

export function warningOf(note: Note): string | null {
  const warns = note.category === 'fears' || note.questionKey === 'allergies';
  return warns ? comparable(note.value || note.title) : null;
}

export function blockerOfText(text: string, notes: readonly Note[]): Note | undefined {
  return notes.find((note) => {
    const warning = warningOf(note);
    return warning !== null && comparable(text).includes(warning);
  });
}

export function blockerOf(note: Note, notes: readonly Note[]): Note | undefined {
  return blockerOfText(
    `${note.title} ${note.value}`,
    notes.filter(({ id }) => id !== note.id),
  );
}
