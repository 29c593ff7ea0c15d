import type { Note } from '../records';
import { oneLine } from '../text';
import type { Liking } from './kinds';
import { warningOf } from './warning';

export const canGiveIdeas = ({ category }: Note): boolean =>
  category === 'food' || category === 'habits' || category === 'small';

export function likingOf(note: Note): Liking | null {
  if (!canGiveIdeas(note) || note.ideaUse === 'never') return null;
  if (note.ideaUse === 'auto' && warningOf(note)) return null;
  return { kind: 'small', things: [{ words: oneLine(note.value || note.title), article: null }] };
}
