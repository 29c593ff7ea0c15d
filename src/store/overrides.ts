import { releaseBlockedOverrides } from '../domain/ideas/override';
import { mapChanged } from '../domain/lists';
import type { Note } from '../domain/records';
import { childrenOf, notebooksWithChangedNotes } from './selectors';

/** Hands a note that he forced on back to the reader when this change brings a warning about it. */
export function withOverridesReleased(
  before: readonly Note[],
  after: readonly Note[],
): readonly Note[] {
  const blocked = notebooksWithChangedNotes(before, after).flatMap((notebookId) =>
    releaseBlockedOverrides(childrenOf(before, notebookId), childrenOf(after, notebookId)),
  );
  if (blocked.length === 0) return after;
  return mapChanged<Note>(after, (note) =>
    blocked.includes(note.id) && before.includes(note) ? { ...note, ideaUse: 'auto' } : note,
  );
}
