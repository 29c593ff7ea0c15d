import type { Note } from '../records';
import { isBlank } from '../text';
import { blockerOf } from './blocking';
import type { Liking } from './kinds';
import { canGiveIdeas } from './reader/cues';
import { likingOf } from './reader/liking';
import { warningOf } from './reader/warning';

export type NoIdeaReason =
  'category' | 'empty' | 'warning' | 'blocked' | 'unclear' | 'switched_off';

export interface NoIdea {
  reason: NoIdeaReason;
  blockedBy?: Note;
}

/** What a note offers among the other notes of its notebook, or why it offers nothing. */
export function verdictOn(note: Note, notes: readonly Note[]): Liking | NoIdea {
  if (!canGiveIdeas(note)) return { reason: 'category' };
  if (isBlank(note.title) && isBlank(note.value)) return { reason: 'empty' };
  if (note.ideaUse === 'never') return { reason: 'switched_off' };

  const liking = likingOf(note);
  if (!liking) return { reason: warningOf(note)?.isStated ? 'warning' : 'unclear' };
  if (note.ideaUse === 'always') return liking;

  const blockedBy = blockerOf(note, notes);
  return blockedBy ? { reason: 'blocked', blockedBy } : liking;
}
