import type { Note } from '../../records';
import { fitsIn, isBlank, oneLine, shorten } from '../../text';
import type { Liking } from '../kinds';
import { namesGroup } from '../words/concepts';
import { has, is, type Token } from '../words/tokens';
import { askedKind, BREAKS, filingOf, PRAISE, wordAfter } from './cues';
import type { Fields } from './fields';
import { perNote } from './memo';
import { coreOf, DESCRIBING, headOf, NAMING, phrasesOf } from './phrases';
import { stanceOf } from './stance';
import { subjectOf, type Subject } from './subject';

const LONGEST_THING = 90;
const LONGEST_QUOTE = 140;

type IdeaNote = Note & { category: 'food' | 'habits' | 'small' };

export const canGiveIdeas = (note: Note): note is IdeaNote =>
  note.category === 'food' || note.category === 'habits' || note.category === 'small';

/** "Her brother loves whisky", or a note headed "her brother". */
function isAboutSomeoneElse({ title, value }: Fields): boolean {
  const ownsPraise = (tokens: readonly Token[]): boolean =>
    tokens.some((token, at) => token.role === 'person' && is(wordAfter(tokens, at), PRAISE));
  const isHeading =
    has(title, ['person']) && title.every((token) => is(token, ['person', 'filler']));
  return isHeading || ownsPraise(title) || ownsPraise(value);
}

/** With no word of praise, only a note that names or describes a thing, and tells nothing, will do. */
function isBareMention({ title, value }: Fields, { phrase, kind }: Subject, note: Note): boolean {
  if (note.category === 'habits' || has([...title, ...value], ['story'])) return false;
  if (!kind && !has(phrase, ['thing']) && (note.category !== 'food' || has(phrase, ['number'])))
    return false;
  const [comment] = phrasesOf(value);
  const isUncommented =
    value.every((token) => is(token, BREAKS)) || value.some((token) => token === phrase[0]);
  return isUncommented || (comment !== undefined && has(coreOf(comment), DESCRIBING));
}

function isLiking(fields: Fields, subject: Subject | undefined, note: Note): boolean {
  const words = [...fields.title, ...fields.value];
  if (filingOf(note) === 'fact' || has(words, ['blank', 'fact', 'contrast'])) return false;
  if (isAboutSomeoneElse(fields)) return false;

  const isHeaded = askedKind(note) !== undefined || has(words, ['favourite']);
  if (!has(words, NAMING) && !(subject && has(words, ['quality']))) {
    // "Loves flowers" is a liking, but "Favourite flower" still waits for its answer.
    return subject !== undefined && !isHeaded && (has(words, PRAISE) || words.every(namesGroup));
  }
  if (isHeaded || has(words, ['like'])) return true;
  if (has(words, ['tendency'])) {
    // A habit can be any verb at all, so only a listed pleasure counts.
    const phrase = subject?.phrase ?? [];
    const head = headOf(phrase);
    return (
      note.category !== 'habits' ||
      (head !== undefined && (head.kind !== 'activity' || has(phrase, ['thing'])))
    );
  }
  return subject !== undefined && isBareMention(fields, subject, note);
}

function quoted({ title, value }: Note): Liking {
  const said = [title, value]
    .filter((text) => !isBlank(text))
    .map(oneLine)
    .join(': ');
  return { kind: 'quote', things: [{ words: shorten(said, LONGEST_QUOTE) }] };
}

/** An unlisted thing with small words in it may be a sentence, which no action could hold. */
function readsAsThing({ phrase, things, kind }: Subject): boolean {
  const isNoun = kind !== undefined || !has(phrase, ['filler', 'person']);
  return isNoun && fitsIn(things.map(({ words }) => words).join(), LONGEST_THING);
}

/** What a note offers by itself, before the notebook's warnings have their say. */
export const likingOf = perNote((note): Liking | null => {
  if (!canGiveIdeas(note) || note.ideaUse === 'never') return null;
  const { open, against } = stanceOf(note);
  const subject = subjectOf(open, note);
  const isForced = note.ideaUse === 'always';

  if (!isLiking(open, subject, note)) return isForced ? quoted(note) : null;
  if (subject && readsAsThing(subject))
    return { kind: subject.kind ?? note.category, things: subject.things };
  // A quotation would repeat the dislike that the note also holds.
  return isForced || against.length === 0 ? quoted(note) : null;
});
