import type { Note } from '../../records';
import { comparable } from '../../text';
import { isAmong, WORK_KINDS, type ThingKind } from '../kinds';
import { conceptOf } from '../words/concepts';
import { isLyric, wordFor } from '../words/lexicon';
import { fused, has, is, textOf, type Token } from '../words/tokens';
import { keyOf } from '../words/units';
import { askedKind, BREAKS, isEvasive, PRAISE, restOfClause, WARNING, type Fields } from './cues';

const isGenre = ({ kind, word }: Token): boolean =>
  isAmong(WORK_KINDS, kind) && !/^[A-Z]/.test(word?.written ?? '');

/** "Favourite anime" announces a title, while "horror films" and "film she hates" do not. */
function announcedKind(heading: readonly Token[]): ThingKind | undefined {
  const namesWork = has(heading, ['unknown']) && !has(heading, PRAISE);
  const asksWhich = has(heading, ['favourite']);
  const namesThing = heading.some(
    (token) => token.role === 'thing' && !(asksWhich && isGenre(token)),
  );
  if (namesWork || namesThing || has(heading, [...WARNING, 'story'])) return undefined;
  // "Rewatches" is listed as another name for "film".
  const kinds = heading.map((token) => wordFor(conceptOf(token))?.kind);
  return kinds.find((kind) => isAmong(WORK_KINDS, kind));
}

/** Songs say "me" and "you", so "made her cry" is his own remark. */
const isThirdPerson = (token: Token): boolean => /^(?:she|her|นาง|เค้า)$/.test(textOf([token]));

const isSungTo = ({ key }: Token): boolean => key === 'you' || key === keyOf('เธอ');

/** Whether `token` is a genre or a cue that makes `clause` a remark instead of a work's title. */
function isRemarkToken(token: Token, index: number, clause: readonly Token[]): boolean {
  if (!is(token, ['thing', 'harm', 'dislike', 'blank', 'story', ...PRAISE])) return false;
  const text = textOf([token]);
  // The keyboard gives the first letter its capital, and he gives the others theirs.
  const isInTitleCase = /[A-Z][a-z]/.test(index === 0 ? text.slice(1) : text);
  if (isInTitleCase) return false;
  if (token.role === 'thing') return isGenre(token);
  if (!isLyric(comparable(text))) return !is(token, PRAISE) || clause.length > 1;
  // "Nothing else matters" is a title, and "nothing" is no answer.
  if (token.role === 'blank') return !has(clause, ['unknown', 'thing']) && !clause.some(isSungTo);
  return is(token, WARNING) && clause.some(isThirdPerson);
}

/** A Thai title runs on past a space if it echoes itself: ห้ามป่วย ห้ามพัก ห้ามรักหมอ. */
const echoes = (token: Token, index: number, tokens: readonly Token[]): boolean =>
  tokens[index - 1]?.key === ' ' && tokens.slice(0, index).some(({ key }) => key === token.key);

/** The index of the dash in "Adele - Someone Like You", or -1 if a remark follows the dash. */
function findArtistDashIndex(tokens: readonly Token[]): number {
  const dashIndex = tokens.findIndex((token) => is(token, BREAKS));
  if (!/^[-–—]$/.test(tokens[dashIndex]?.key ?? '')) return -1;
  // A space before Thai text is a token of its own.
  const separatorIndex = tokens[dashIndex + 1]?.key === ' ' ? dashIndex + 1 : dashIndex;
  const clause = restOfClause(tokens, separatorIndex);
  if (clause.length === 0 || has(clause, ['harm', 'dislike', 'blank'])) return -1;
  const isTitleCase = /^[A-Z]\S*(?: [A-Z]\S*)+$/.test(textOf(clause));
  const hasCue = has(clause, [...PRAISE, 'negation', 'story', 'contrast', 'mood', 'when']);
  return (isTitleCase || !hasCue) && !clause.some(isThirdPerson) ? separatorIndex : -1;
}

function mergeLeadingWorkTitle(tokens: readonly Token[], kind: ThingKind): readonly Token[] {
  const start = tokens.findIndex((token) => !is(token, BREAKS));
  if (start < 0) return tokens;
  const throughClause = (index: number): Token[] =>
    tokens.slice(start, index + 1 + restOfClause(tokens, index).length);
  const [first, ...rest] =
    [Math.max(start, tokens.findLastIndex(echoes), findArtistDashIndex(tokens)), start]
      .map(throughClause)
      .find((words) => !isEvasive(words) && !words.some(isRemarkToken)) ?? [];
  if (!first) return tokens;
  return [{ ...fused(first, rest, 'work'), kind }, ...tokens.slice(start + 1 + rest.length)];
}

/** Makes one token of a song, film or book title, so that "Don't Stop Me Now" forbids nothing. */
export function mergeWorkTitle({ title, value }: Fields, note: Note): Fields {
  // In a food note, หนัง is skin and "movie" is an occasion.
  if (note.category === 'food') return { title, value };
  const inValue = announcedKind(title);
  if (inValue) return { title, value: mergeLeadingWorkTitle(value, inValue) };
  // In "Friday night: loves a film", the title is a time and not the name of the film.
  const isTitleATime = title.every((token) => is(token, ['time', 'when']));
  const inTitle = isTitleATime || has(value, ['unknown']) ? undefined : announcedKind(value);
  if (inTitle) return { title: mergeLeadingWorkTitle(title, inTitle), value };
  if (askedKind(note) !== 'music') return { title, value };

  const isPraised = value.some((token, at) => is(token, PRAISE) && isRemarkToken(token, at, value));
  const isHeaded = value.length > 0 && (!isPraised || title.some(isRemarkToken));
  return isHeaded
    ? { title, value: mergeLeadingWorkTitle(value, 'music') }
    : { title: mergeLeadingWorkTitle(title, 'music'), value };
}
