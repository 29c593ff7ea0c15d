import type { Note } from '../../records';
import { namesGroup } from '../words/concepts';
import { hasTrait } from '../words/lexicon';
import { has, is, type Role, type Token } from '../words/tokens';
import { isThai } from '../words/units';
import {
  askedKind,
  BREAKS,
  filingOf,
  fitsCategory,
  isEvasive,
  NAMING,
  PRAISE,
  restOfClause,
  tellsSomething,
  wordAfter,
  type Fields,
} from './cues';
import { isVouchedFor, saysWhich } from './names';
import { describes, headOf, openingOf, phrasesOf, type Phrase } from './phrases';
import type { Subject } from './subject';

/** "Her brother loves whisky", ของโปรดแม่ยาย, or a note headed "her brother". */
function isAboutSomeoneElse({ title, value }: Fields): boolean {
  const ownsPraise = (tokens: readonly Token[]): boolean =>
    tokens.some((token, at) => token.role === 'person' && is(wordAfter(tokens, at), PRAISE));
  const isOwner = is(value.at(-1), ['person']) && is(value.at(-2), ['favourite']);
  const isHeading =
    has(title, ['person']) && title.every((token) => is(token, ['person', 'filler']));
  return isOwner || isHeading || ownsPraise(title) || ownsPraise(value);
}

/** "Loves it, but…" has a catch; "pricey, but she loves it" has none. */
const hasCatch = (tokens: readonly Token[]): boolean =>
  tokens.some((token, at) => {
    if (token.role !== 'contrast') return false;
    const rest = restOfClause(tokens, at);
    return !has(rest, PRAISE) || has(rest, NAMING);
  });

/** Alcohol as a response to stress or a low mood may be a problem rather than a liking. */
function isStressDrinking(
  { title, value }: Fields,
  subject: Subject | undefined,
  note: Note,
): boolean {
  if (subject?.kind !== 'alcohol') return false;
  const mentionsMood = [...title, ...value].some(({ word }) => word?.role === 'mood');
  return mentionsMood || note.questionKey === 'stress_wish';
}

/** Whether the note is something other than a liking, whatever praise it holds. */
function isNonLiking(fields: Fields, subject: Subject | undefined, note: Note): boolean {
  const { title, value } = fields;
  if (filingOf(note) === 'fact' || has([...title, ...value], ['blank'])) return true;
  if (hasCatch(title) || hasCatch(value) || isAboutSomeoneElse(fields)) return true;
  if (isStressDrinking(fields, subject, note)) return true;
  // Above what cheers someone up, the title may name the trouble.
  if (askedKind(note) === 'habits' && value.length > 0) return has(value, ['fact', 'vice']);

  const words = [...title, ...value];
  // A fact may be only the occasion, as in "payday: loves sushi".
  const isOccasion =
    (askedKind(note) !== undefined || has(words, ['like', 'tendency'])) &&
    subject !== undefined &&
    has(subject.phrase, ['thing']) &&
    !has(subject.phrase, ['fact']);
  return has(words, ['vice']) || (has(words, ['fact']) && !isOccasion);
}

/** True for "digging through charity shops", where an unlisted verb precedes a listed place. */
function endsWithEnglishPlace(phrase: Phrase): boolean {
  const lastToken = phrase.at(-1);
  return lastToken?.role === 'thing' && lastToken.kind === 'place' && !isThai(lastToken.key);
}

/** A habit can be any verb at all, and ชอบ may mean "tends to", so only a listed pleasure counts. */
function isPlausibleLiking(
  { title, value }: Fields,
  { phrase, kind }: Subject,
  note: Note,
): boolean {
  if (note.category === 'habits') {
    const isBareVerb = headOf(phrase)?.kind === 'activity' && !has(phrase, ['thing']);
    return (kind !== undefined && !isBareVerb) || endsWithEnglishPlace(phrase);
  }
  // A fact needs a value, so a lone unlisted name is taken for a liking.
  const isLoneName =
    value.length === 0 &&
    title.length <= 2 &&
    title.every((token) => is(token, ['unknown', 'quality']));
  return kind !== undefined || has(phrase, ['thing']) || isLoneName;
}

/** With no word of praise, a note must only name or describe the thing. */
function isBareMention(fields: Fields, { phrase, kind }: Subject, note: Note): boolean {
  const { title, value } = fields;
  if ([...title, ...value].some(tellsSomething)) return false;
  // "Pad thai: no peanuts" may be there only for the peanuts.
  if (kind !== 'drink' && has(value, ['omission']) && title.some((token) => token === phrase[0]))
    return false;
  // "Sugar: two" is how to take something else.
  if (kind === 'food' && hasTrait(headOf(phrase)?.word, 'extra') && !has(value, ['quality']))
    return false;

  if (saysWhich(fields)) return true;

  const isFood = note.category === 'food';
  const isPuzzling = (remark: Phrase): boolean =>
    (has(remark, ['unknown']) && !describes(remark) && !isVouchedFor(remark, value)) ||
    // "Soap" is no flavour, and a number beside anything but food is probably a size.
    (isFood ? !fitsCategory(remark[0], note) : has(remark, ['number']));
  if (phrasesOf(value).some((remark) => remark[0] !== phrase[0] && isPuzzling(remark)))
    return false;

  const silent: readonly Role[] = isFood ? [...BREAKS, 'when', 'time', 'filler'] : BREAKS;
  return (
    value.every((token) => is(token, silent)) ||
    value.some((token) => token === phrase[0]) ||
    describes(openingOf(value))
  );
}

/** More than a heading. "Loves it when I call" and ชอบกินเผ็ด do so without naming a thing. */
function saysWhat({ title, value }: Fields, subject: Subject | undefined, note: Note): boolean {
  const words = [...title, ...value];
  return (
    has(words, NAMING) ||
    (has(value, ['plain']) && (askedKind(note) === 'habits' || has(words, ['like']))) ||
    (has(words, ['quality']) && (subject !== undefined || has(words, ['like', 'tendency'])))
  );
}

/** A title that promises a liking is let down by "was sushi", "if only I knew" or "???". */
function isAnswered({ title, value }: Fields, note: Note): boolean {
  if (value.length === 0 || has(value, PRAISE)) return true;
  if (title.some((token) => token.role === 'thing' && !namesGroup(token))) return true;
  if (value[0]?.role === 'story') return false;
  if (has([...title, ...value], ['thing', 'work']) || value[0]?.role === 'when') return true;
  if (value.every((token) => is(token, BREAKS))) return note.questionKey === null;
  const answer = restOfClause(value, -1);
  if (isEvasive(answer) || value.at(-1)?.key === '?') return false;
  return !has(answer, ['person']) && !answer.some(tellsSomething);
}

/** Weighs the evidence, from plain praise down to a bare mention. When unsure, the answer is no. */
export function showsLiking(fields: Fields, subject: Subject | undefined, note: Note): boolean {
  if (isNonLiking(fields, subject, note)) return false;
  const { title, value } = fields;
  const words = [...title, ...value];
  const isHeaded = askedKind(note) !== undefined || has(words, ['favourite']);
  // "Loves coffee" is a liking, but "Coffee order" still waits for its answer.
  const isGeneral = words.every((token) => !is(token, NAMING) || namesGroup(token));
  if (isGeneral && value.every((token) => is(token, BREAKS)) && has(title, ['favourite']))
    return false;
  if (!saysWhat(fields, subject, note)) {
    return subject !== undefined && !isHeaded && (has(words, PRAISE) || words.every(namesGroup));
  }
  if (has(value, ['like'])) return true;
  if (isHeaded || has(title, ['like'])) return isAnswered(fields, note);
  const asksFavour = words.some(({ key }) => key === 'me to');
  if (has(words, ['tendency']) && (note.category !== 'habits' || asksFavour)) return true;
  if (!subject || !isPlausibleLiking(fields, subject, note)) return false;
  return has(words, ['tendency']) || isBareMention(fields, subject, note);
}
