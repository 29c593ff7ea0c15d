import { getQuestion, isHeading } from './headings';

import { isEdible } from './kinds';
import { memoizeByRecord } from './memoize';
import {
  getAffirmedTokens,
  HEALTH_ROLES,
  LIKING_ROLES,
  NEGATIVE_ROLES,
  parseNote,
  type ParsedNote,
} from './parse';
import { resolveMeaning } from './readNote';
import { isWarningQuestion, statesMedicalLimit } from './rules';
import { addStances, type Stance, type StancedClause } from './stances';
import {
  findConditionTerms,
  findNames,
  findNarrowedTerm,
  findTerms,
  isTermWord,
  type Term,
} from './terms';
import type { ReadableNote } from './types';
import { includesRole, takeUntil, type Token } from './words/tokens';
import { joinKeys } from './words/units';

export interface Warning {
  terms: Term[];
  /** What the note says is fine all the same. */
  exemptions: Term[];
  /** The keys of unlisted names, which are matched as text. */
  names: string[];
  /** The key of the text that warns, in which a liking's unlisted subject is searched for. */
  textKey: string;
  /** An unsorted note that only might warn. It blocks no liking that the user has sorted. */
  isTentative: boolean;
}

/** Lets a sorted liking skip tokenising, which is most of the cost of checking a notebook. */
const ALLERGY_HINT = /al+erg|intoleran|anaphyla|epi ?pen|แพ้/i;

const filterByStance = (clauses: readonly StancedClause[], stances: readonly Stance[]): Token[][] =>
  clauses.filter(({ stance }) => stances.includes(stance)).map(({ tokens }) => tokens);

/** "Never wake her before coffee" does not warn about coffee. "Sick after prawns" names a cause. */
function removeOccasion(tokens: Token[]): Token[] {
  const start = takeUntil(tokens, ['when']);
  return includesRole(start, NEGATIVE_ROLES) && !includesRole(tokens, HEALTH_ROLES)
    ? start
    : tokens;
}

/** The clauses that name what to avoid. Under a title that names it, a story adds nothing. */
function selectClauses({ title, titleClauses, valueClauses }: ParsedNote): Token[][] {
  // Beside a fear, a hug or a hot drink is what helps.
  const isFear = title.some(({ role, topic }) => role === 'fear' || topic === 'phobia');
  const isComfort = ({ topic }: Token): boolean =>
    topic === 'gesture' || topic === 'rest' || (isFear && isEdible(topic));
  const [inTitle, inValue] = [addStances(titleClauses), addStances(valueClauses)];
  const hasNamedTitle = title.some(isTermWord) || includesRole(title, ['condition', 'bodyPart']);
  const selected = [
    ...filterByStance([...inTitle, ...inValue], ['forbids']).map(removeOccasion),
    ...filterByStance(inTitle, ['lists', 'narrates', 'comforts']),
    ...filterByStance(inValue, hasNamedTitle ? ['lists'] : ['lists', 'narrates']).filter(
      (tokens) => (isHeading(title) && !isFear) || !tokens.some(isComfort),
    ),
  ];
  if (selected.flat().some(isTermWord)) return selected;
  // In "loves prawns but allergic", only the praise names the thing.
  return [
    ...selected,
    ...filterByStance([...inTitle, ...inValue], ['praises']).filter(
      (tokens) => !tokens.some(isComfort),
    ),
  ];
}

function buildWarning(
  parsed: ParsedNote,
  clauses: readonly Token[][],
  otherTerms: readonly Term[],
): Warning {
  const isAllergy = includesRole(parsed.tokens, ['allergy']);
  const allowed = filterByStance(addStances(parsed.valueClauses), ['allows']);
  return {
    terms: [...clauses.flatMap((tokens) => findTerms(tokens, isAllergy)), ...otherTerms],
    exemptions: allowed.flatMap((tokens) => findTerms(tokens, false)),
    names: clauses.flatMap(findNames),
    textKey: clauses.map(joinKeys).join(' , '),
    isTentative: false,
  };
}

/** Whether the note states an allergy, a condition, a symptom or a doctor's limit. */
export const isHealthNote = memoizeByRecord((note: ReadableNote, personName): boolean => {
  const { title, tokens } = parseNote(note, personName);
  const isInjury = note.meaning === 'avoid' && includesRole(title, ['bodyPart']);
  return (
    note.questionKey === 'allergies' ||
    isInjury ||
    includesRole(tokens, HEALTH_ROLES) ||
    statesMedicalLimit(tokens)
  );
});

/** "Pad thai, no peanuts (allergic)" is a liking that also warns about its negated words. */
function getWarningInLiking(note: ReadableNote, personName: string): Warning | null {
  if (!ALLERGY_HINT.test(`${note.title} ${note.value}`)) return null;
  const parsed = parseNote(note, personName);
  if (!includesRole(parsed.tokens, ['allergy'])) return null;
  const negated = [...parsed.titleClauses, ...parsed.valueClauses].map((clause) =>
    clause.tokens.slice(getAffirmedTokens(clause).length),
  );
  return buildWarning(parsed, negated, []);
}

/** What the note rules out, or null if it is no warning. */
export const getWarning = memoizeByRecord((note: ReadableNote, personName): Warning | null => {
  const meaning = resolveMeaning(note, personName);
  if (meaning === 'like') return getWarningInLiking(note, personName);
  const parsed = parseNote(note, personName);
  const isHealth = isHealthNote(note, personName);
  const isTentative =
    meaning !== 'avoid' && !isHealth && !isWarningQuestion(getQuestion(note, parsed));
  const isOnlyPositive =
    includesRole(parsed.tokens, [...LIKING_ROLES, 'want', 'wish']) &&
    !includesRole(parsed.tokens, [...NEGATIVE_ROLES, 'doubt', 'medical']);
  if (isTentative && (meaning === 'fact' || isOnlyPositive)) return null;

  const narrowedTerm = isHealth ? undefined : findNarrowedTerm(parsed);
  const warning = narrowedTerm
    ? buildWarning(
        parsed,
        selectClauses({ ...parsed, titleClauses: [], valueClauses: parsed.valueClauses.slice(1) }),
        [narrowedTerm],
      )
    : buildWarning(parsed, selectClauses(parsed), findConditionTerms(parsed));
  return { ...warning, isTentative };
});
