import { sortByKey } from '../lists';
import { removeLinks } from '../text';
import { getMentions, getTextMentions, type Mentions } from './conflicts/mentions';
import type { Term } from './conflicts/terms';
import { getWarning, isHealthNote, type Warning } from './conflicts/warnings';
import { canGiveIdeas, isEdible } from './kinds';
import { memoizeByRecord } from './memoize';
import { parseNote } from './parsing/parse';
import { resolveMeaning } from './readNote';
import { getSubject } from './subject';
import type { ReadableNote } from './types';
import { getImpliedConcepts } from './words/concepts';
import { findWord } from './words/lexicon';
import { containsKey } from './words/units';

export interface RankedNote<N> {
  note: N;
  isRuledOut: boolean;
}

/** "Seafood, but fish is fine" spares a liking whose only seafood is fish. */
function isExempt(term: Term, { exemptions }: Warning, concepts: ReadonlySet<string>): boolean {
  const allowed = exemptions
    .filter((exemption) =>
      exemption.every((concept) => concepts.has(concept) && !term.includes(concept)),
    )
    .flat()
    .flatMap((concept) => getImpliedConcepts(concept));
  if (!term.some((concept) => allowed.includes(concept))) return false;
  const members = [...concepts].filter((concept) =>
    findWord(concept)?.groups.some((group) => term.includes(group)),
  );
  return members.every((member) => allowed.includes(member));
}

function matchTerms(warning: Warning, { concepts, nameKey }: Mentions): string[] {
  const matches = warning.terms
    .filter(
      (term) => term.every((each) => concepts.has(each)) && !isExempt(term, warning, concepts),
    )
    .map((term) => term.join(' + '));
  if (nameKey && containsKey(warning.textKey, nameKey)) matches.push(nameKey);
  return [...new Set(matches)];
}

/** Why `warning` is suggested to rule out `liking`, as keys for comparison. Ignores rulings. */
export function findConflictTerms(
  warning: ReadableNote,
  liking: ReadableNote,
  personName: string,
): string[] {
  const parsedWarning = warning.id === liking.id ? null : getWarning(warning, personName);
  if (!parsedWarning || (parsedWarning.isTentative && liking.meaning)) return [];
  return matchTerms(parsedWarning, getMentions(liking, personName));
}

/** A ruling counts only while its note is a warning, so a re-sorted note leaves no hidden block. */
function isRuledOutBy(warning: ReadableNote, liking: ReadableNote, personName: string): boolean {
  if (warning.id === liking.id || !getWarning(warning, personName)) return false;
  const ruling = warning.rulings[liking.id];
  return typeof ruling === 'boolean'
    ? ruling
    : findConflictTerms(warning, liking, personName).length > 0;
}

/** The notes of the notebook that rule out `liking`. */
export function findBlockers<N extends ReadableNote>(
  liking: ReadableNote,
  notes: readonly N[],
  personName: string,
): N[] {
  return notes.filter((note) => isRuledOutBy(note, liking, personName));
}

/** Every liking that can give ideas, likeliest to be ruled out first. Rulings do not move a row. */
export function rankLikings<N extends ReadableNote>(
  warning: ReadableNote,
  notes: readonly N[],
  personName: string,
): RankedNote<N>[] {
  const topics = parseNote(warning, personName).tokens.map(({ topic }) => topic);
  const getRank = (liking: N): number => {
    if (findConflictTerms(warning, liking, personName).length > 0) return 0;
    if (topics.includes(getSubject(liking, personName).topic)) return 1;
    return liking.category === warning.category ? 2 : 3;
  };
  const likings = notes
    .filter(({ id, category }) => id !== warning.id && canGiveIdeas(category))
    .filter((note) => resolveMeaning(note, personName) === 'like');
  // A note that is no warning rules nothing out, so its likings need not be read.
  const ranked = getWarning(warning, personName) ? sortByKey(likings, getRank) : likings;
  return ranked.map((note) => ({
    note,
    isRuledOut: isRuledOutBy(warning, note, personName),
  }));
}

/** The notes that block `liking` or would but for an untick, then the health notes that could. */
export function rankWarnings<N extends ReadableNote>(
  liking: ReadableNote,
  notes: readonly N[],
  personName: string,
): RankedNote<N>[] {
  const warnings = notes.filter((note) => note.id !== liking.id && getWarning(note, personName));
  const suggested = new Set(
    warnings.filter((note) => findConflictTerms(note, liking, personName).length > 0),
  );
  const isFood = liking.category === 'food' || isEdible(getSubject(liking, personName).topic);
  const couldBlock = (note: N): boolean =>
    isHealthNote(note, personName) && (isFood || note.category !== 'food');
  const others = warnings.filter(
    (note) =>
      !suggested.has(note) && (typeof note.rulings[liking.id] === 'boolean' || couldBlock(note)),
  );
  return [...suggested, ...others].map((note) => ({
    note,
    isRuledOut: isRuledOutBy(note, liking, personName),
  }));
}

const getDefiniteWarnings = memoizeByRecord(
  (notes: readonly ReadableNote[], personName): Warning[] =>
    notes
      .flatMap((note) => getWarning(note, personName) ?? [])
      .filter(({ isTentative }) => !isTentative),
);

/** Whether a warning rules out free text, such as a gift idea or the app's own sentence. */
export function isTextRuledOut(
  text: string,
  notes: readonly ReadableNote[],
  personName: string,
): boolean {
  const warnings = getDefiniteWarnings(notes, personName);
  if (warnings.length === 0) return false;
  const mentions = getTextMentions(removeLinks(text));
  return warnings.some((warning) => matchTerms(warning, mentions).length > 0);
}
