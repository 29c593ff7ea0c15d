import type { Lists } from '../domain/data';
import { releaseBlockedOverrides } from '../domain/ideas/override';
import { attachPersonName } from '../domain/ideas/reader/person';
import { findById, mapChanged } from '../domain/lists';
import type { Note } from '../domain/records';
import { childrenOf, notebooksWithChangedNotes } from './selectors';

/** Resets `ideaUse` from `always` to `auto` in notes that a warning added since `before` blocks. */
export function resetBlockedOverrides(
  before: readonly Note[],
  { notes: after, notebooks }: Lists,
): readonly Note[] {
  const blocked = notebooksWithChangedNotes(before, after).flatMap((notebookId) => {
    const personName = findById(notebooks, notebookId)?.name;
    const selectNotes = (notes: readonly Note[]): Note[] =>
      childrenOf(notes, notebookId).map((note) => attachPersonName(note, personName));
    return releaseBlockedOverrides(selectNotes(before), selectNotes(after));
  });
  if (blocked.length === 0) return after;
  return mapChanged<Note>(after, (note) =>
    blocked.includes(note.id) && before.includes(note) ? { ...note, ideaUse: 'auto' } : note,
  );
}
