import type { Note } from '../../records';
import { fitsIn, isBlank, oneLine, shorten } from '../../text';
import type { Liking } from '../kinds';
import { namesGroup } from '../words/concepts';
import { lexicon } from '../words/lexicon';
import { has, is, type Token } from '../words/tokens';
import {
  askedKind,
  BREAKS,
  canGiveIdeas,
  filingOf,
  NAMING,
  PRAISE,
  restOfClause,
  wordAfter,
  type Fields,
} from './cues';
import { perNote } from './memo';
import { describes, headOf, openingOf } from './phrases';
import { stanceOf } from './stance';
import { subjectOf, type Subject } from './subject';

const LONGEST_THING = 90;
const LONGEST_QUOTE = 140;

/** "Her brother loves whisky", or a note headed "her brother". */
function isAboutSomeoneElse({ title, value }: Fields): boolean {
  const ownsPraise = (tokens: readonly Token[]): boolean =>
    tokens.some((token, at) => token.role === 'person' && is(wordAfter(tokens, at), PRAISE));
  const isHeading =
    has(title, ['person']) && title.every((token) => is(token, ['person', 'filler']));
  return isHeading || ownsPraise(title) || ownsPraise(value);
}

/** "Loves it, but…" has a catch; "pricey, but she loves it" has none. */
const hasCatch = (tokens: readonly Token[]): boolean =>
  tokens.some((token, at) => {
    if (token.role !== 'contrast') return false;
    const rest = restOfClause(tokens, at);
    return !has(rest, PRAISE) || has(rest, NAMING);
  });

/** A habit can be any verb at all, and ชอบ may mean "tends to", so only a listed pleasure counts. */
function isPlausible({ phrase, kind }: Subject, note: Note): boolean {
  if (note.category === 'food') return kind !== undefined || !has(phrase, ['number']);
  if (note.category !== 'habits') return kind !== undefined || has(phrase, ['thing']);
  const head = headOf(phrase);
  return head !== undefined && (head.kind !== 'activity' || has(phrase, ['thing']));
}

/** With no word of praise, a note must only name or describe the thing, and tell nothing. */
function isBareMention({ title, value }: Fields, { phrase }: Subject): boolean {
  const isTelling = ({ role, key }: Token): boolean =>
    role === 'story' || lexicon().sentenceMarks.has(key);
  if ([...title, ...value].some(isTelling)) return false;
  const said = value.filter((token) => !is(token, BREAKS));
  return (
    said.length === 0 || said.some((token) => token === phrase[0]) || describes(openingOf(value))
  );
}

function isLiking(fields: Fields, subject: Subject | undefined, note: Note): boolean {
  const { title, value } = fields;
  const words = [...title, ...value];
  if (filingOf(note) === 'fact' || has(words, ['blank', 'vice'])) return false;
  if (hasCatch(title) || hasCatch(value) || isAboutSomeoneElse(fields)) return false;

  const isHeaded = askedKind(note) !== undefined || has(words, ['favourite']);
  // A fact may be only the occasion, as in "payday: loves sushi".
  const praisesThing =
    has(words, ['thing']) && (askedKind(note) !== undefined || has(words, ['like', 'tendency']));
  if (has(words, ['fact']) && (!praisesThing || has(subject?.phrase ?? words, ['fact'])))
    return false;

  const isWish = has(value, ['plain']) && (askedKind(note) === 'habits' || has(words, ['like']));
  if (!has(words, NAMING) && !isWish && !(subject && has(words, ['quality']))) {
    // "Loves flowers" is a liking, but "Favourite flower" still waits for its answer.
    return subject !== undefined && !isHeaded && (has(words, PRAISE) || words.every(namesGroup));
  }
  if (has(words, ['like'])) return true;
  if (isHeaded) return !has(value, ['story']) || has(words, ['thing', 'work', 'tendency']);
  if (!subject) return false;
  if (has(words, ['tendency'])) return note.category !== 'habits' || isPlausible(subject, note);
  return isPlausible(subject, note) && isBareMention(fields, subject);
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
