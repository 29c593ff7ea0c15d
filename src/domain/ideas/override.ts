import { missingFrom } from '../lists';
import type { Note } from '../records';
import { blockerOf } from './blocking';

const READ_FIELDS = ['title', 'value', 'category', 'questionKey'] as const;

/** The ids of notes that he forced on and that a warning added or edited since `before` blocks. */
export function releaseBlockedOverrides(before: readonly Note[], after: readonly Note[]): string[] {
  const earlier = new Map(before.map((note) => [note.id, note]));
  const changed = after.filter((note) =>
    READ_FIELDS.some((field) => earlier.get(note.id)?.[field] !== note[field]),
  );
  return after
    .filter((note) => note.ideaUse === 'always' && blockerOf(note, missingFrom([note], changed)))
    .map((note) => note.id);
}
