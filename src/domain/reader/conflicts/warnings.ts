import { hasTopic, isEdible } from '../kinds';
import { memoizeByRecord } from '../memoize';
import { isHeading } from '../parsing/headings';
import { getAffirmedTokens, parseNote, type ParsedNote } from '../parsing/parse';
import { resolveMeaning } from '../readNote';
import { isWarningQuestion, statesMedicalLimit } from '../rules';
import type { ReadableNote } from '../types';
import { hasTag } from '../words/concepts';
import {
  HEALTH_ROLES,
  includesRole,
  NEGATIVE_ROLES,
  POSITIVE_ROLES,
  takeUntil,
} from '../words/roles';
import type { Token } from '../words/tokens';
import { joinKeys } from '../words/units';
import { groupByStance } from './stances';
import {
  findAllergenTerms,
  findBroadTerms,
  findConditionTerms,
  findNarrowTerms,
  findTitleVariety,
  isTermWord,
  type Term,
} from './terms';

export interface Warning {
  terms: Term[];
  /** What the note says is fine all the same. */
  exemptions: Term[];
  /** The key of the text that warns, in which a liking's `nameKey` is searched for. */
  textKey: string;
  /** An unsorted note that only might warn. It blocks no liking that the user has sorted. */
  isTentative: boolean;
}

/** Lets a sorted liking skip tokenising, which is most of the cost of checking a notebook. */
const ALLERGY_HINT = /al+erg|intoleran|anaphyla|epi ?pen|แพ้/i;

const getNegatedTokens = (clause: Token[]): Token[] =>
  clause.slice(getAffirmedTokens(clause).length);

/** True of "her sister is coeliac", but not of "her sister says she is coeliac". */
function isAboutOtherPerson({ tokens, titleClauses, valueClauses }: ParsedNote): boolean {
  const person = takeUntil(tokens, HEALTH_ROLES).findLast(({ role }) => role === 'person');
  if (!person) return false;
  const rest = tokens.slice(tokens.indexOf(person));
  return (
    [...titleClauses, ...valueClauses].some(([first]) => first === person) &&
    !includesRole(takeUntil(rest, HEALTH_ROLES), ['thing', 'label']) &&
    !rest.some((token) => hasTag(token, 'about her'))
  );
}

/** Whether the note states the person's allergy, condition, symptom or doctor's limit. */
export const isHealthNote = memoizeByRecord((note: ReadableNote, personName): boolean => {
  const parsed = parseNote(note, personName);
  const hasCue = includesRole(parsed.tokens, HEALTH_ROLES) || statesMedicalLimit(parsed.tokens);
  if (note.questionKey === 'allergies') return true;
  if (note.meaning !== 'avoid') return hasCue && !isAboutOtherPerson(parsed);
  return (
    hasCue || includesRole(parsed.tokens, ['medical']) || includesRole(parsed.title, ['bodyPart'])
  );
});

/** The clauses that name what to avoid. */
function selectClauses(parsed: ParsedNote, isHealth: boolean, isFood: boolean): Token[][] {
  const { title, value, tokens, question } = parsed;
  // In a note about food, a place or sleep is only the setting, as a meal is in one about a quarrel.
  const canNameFood = isHealth || isHeading(title) || title.some(({ topic }) => isEdible(topic));
  const isSetting = (token: Token): boolean =>
    isFood ? hasTopic(token, ['place', 'trip', 'rest']) : !canNameFood && token.topic === 'dish';
  const words = value.filter((token) => !isSetting(token));
  const [inTitle, inValue] = [groupByStance(title), groupByStance(words)];
  // Under a title that says what the note is about, a story adds nothing.
  const isNamed = title.some(isTermWord) || includesRole(tokens, ['condition']);
  const needsStory = !isNamed && (isHealth || isFood || isHeading(title) || question !== null);
  const details = needsStory ? [...inValue.lists, ...inValue.narrates] : inValue.lists;
  const clauses = [
    ...[inTitle.forbids, inTitle.lists, inTitle.narrates].flat(),
    ...(isHealth || needsStory ? inValue.forbids : inValue.forbids.map(getNegatedTokens)),
    // Beside a warning, a hug or a nap is what helps.
    ...details.filter((clause) => !clause.some((token) => hasTopic(token, ['gesture', 'rest']))),
  ];
  if (clauses.some((clause) => clause.some(isTermWord))) return clauses;
  // In "loves prawns but allergic", only the praise names the thing.
  return [...clauses, ...inTitle.praises, ...(needsStory && isHealth ? inValue.praises : [])];
}

/** "Pad thai, no peanuts (allergic)" is a liking that also warns about its negated words. */
function getWarningInLiking(note: ReadableNote, personName: string): Warning | null {
  if (!ALLERGY_HINT.test(`${note.title} ${note.value}`)) return null;
  const { tokens, titleClauses, valueClauses } = parseNote(note, personName);
  if (!includesRole(tokens, ['allergy'])) return null;
  const terms = [...titleClauses, ...valueClauses]
    .map(getNegatedTokens)
    .flatMap((negated) => [...findBroadTerms(negated), ...findAllergenTerms(negated)]);
  return { terms, exemptions: [], textKey: '', isTentative: false };
}

/** What the note rules out, or null if it is no warning. */
export const getWarning = memoizeByRecord((note: ReadableNote, personName): Warning | null => {
  const meaning = resolveMeaning(note, personName);
  if (meaning === 'like') return getWarningInLiking(note, personName);
  const parsed = parseNote(note, personName);
  const { tokens, question } = parsed;
  const isHealth = isHealthNote(note, personName);
  const isTentative = meaning !== 'avoid' && !isHealth && !isWarningQuestion(question);
  const isOnlyPositive =
    includesRole(tokens, POSITIVE_ROLES) &&
    !includesRole(tokens, [...NEGATIVE_ROLES, 'doubt', 'medical']);
  if (isTentative && (meaning === 'fact' || isOnlyPositive)) return null;

  const variety = isHealth ? undefined : findTitleVariety(parsed);
  if (variety) return { terms: [variety], exemptions: [], textKey: '', isTentative };
  const avoided = selectClauses(parsed, isHealth, note.category === 'food');
  const isBroad = isHealth || isTentative || note.category === 'fears';
  const terms = [
    ...avoided.flatMap(isBroad ? findBroadTerms : findNarrowTerms),
    ...(includesRole(tokens, ['allergy']) ? avoided.flatMap(findAllergenTerms) : []),
    ...findConditionTerms(parsed),
  ];
  const { allows, narrates } = groupByStance(parsed.value);
  const textKey = [...avoided, ...(isHealth ? narrates : [])].map(joinKeys).join(' , ');
  const exemptions = allows.flatMap(findBroadTerms);
  return { terms, exemptions, textKey, isTentative };
});
