import type { Note } from '../../records';
import { fitsIn, isBlank, oneLine, removeLinks, shorten } from '../../text';
import type { Liking } from '../kinds';
import { remembered } from '../remembered';
import { has } from '../words/tokens';
import { canGiveIdeas } from './cues';
import { showsLiking } from './evidence';
import { stanceOf } from './stance';
import { subjectOf, type Subject } from './subject';

const LONGEST_THING = 90;
const LONGEST_QUOTE = 140;

function quoteNote({ title, value }: Note): Liking {
  const noteText = [title, value]
    .map(removeLinks)
    .filter((text) => !isBlank(text))
    .map(oneLine)
    .join(': ');
  return {
    kind: 'quote',
    things: [{ words: shorten(noteText.replace(/\.$/, ''), LONGEST_QUOTE) }],
  };
}

/** An unlisted thing with small words in it may be a sentence, which no action could hold. */
function readsAsThing({ phrase, things, kind }: Subject): boolean {
  // The subject of "be left alone" is the person, so it cannot be an instruction to the user.
  if (phrase[0]?.key.startsWith('be ')) return false;
  const isNoun =
    kind !== undefined || phrase[0]?.role === 'article' || !has(phrase, ['filler', 'person']);
  return isNoun && fitsIn(things.map(({ words }) => words).join(), LONGEST_THING);
}

/** What a note offers by itself, before the notebook's warnings have their say. */
export const likingOf = remembered(
  new WeakMap<Note, Liking | null>(),
  (note: Note): Liking | null => {
    if (!canGiveIdeas(note) || note.ideaUse === 'never') return null;
    const { open, against } = stanceOf(note);
    const subject = subjectOf(open, note);
    const isForced = note.ideaUse === 'always';

    if (!showsLiking(open, subject, note)) return isForced ? quoteNote(note) : null;
    if (subject && readsAsThing(subject))
      return { kind: subject.kind ?? note.category, things: subject.things };
    // A quotation would repeat the dislike that the note also holds.
    return isForced || against.length === 0 ? quoteNote(note) : null;
  },
);
