import { getQuestion, isHeading } from './headings';
import { isEdible, TOPIC_KINDS } from './kinds';
import { memoizeByRecord } from './memoize';
import {
  getAffirmedTokens,
  HEALTH_ROLES,
  LIKING_ROLES,
  NEGATIVE_ROLES,
  NOUN_ROLES,
  parseNote,
  type Clause,
  type ParsedNote,
} from './parse';
import { trimPhrase } from './phrases';
import { resolveMeaning } from './readNote';
import { isWarningQuestion, statesMedicalLimit } from './rules';
import type { ReadableNote } from './types';
import { getConcept } from './words/concepts';
import { CONDITION_GROUPS, FREE_FROM_GROUPS } from './words/conditions';
import { findWord } from './words/lexicon';
import { splitEntries } from './words/lists';
import { hasRole, includesRole, type Role, type Token } from './words/tokens';
import { getKey, joinKeys } from './words/units';

/** The concepts that a liking must all have to be ruled out: pineapple and pizza. */
export type Term = readonly string[];

export interface Warning {
  terms: Term[];
  /** The keys of unlisted names, which are matched as text. */
  names: string[];
  /** The key of the text that warns, in which a liking's unlisted subject is searched for. */
  textKey: string;
  /** An unsorted note that only might warn. It blocks no liking that the user has sorted. */
  isTentative: boolean;
}

type Stance = 'forbids' | 'allows' | 'praises' | 'lists' | 'narrates';

const LIST_ROLES: readonly Role[] = [
  ...NOUN_ROLES,
  'variety',
  'quality',
  'filler',
  'conjunction',
  'article',
  'preposition',
  'symbol',
];
const COMPOUND_LINKS = ['on', 'in', 'with', 'บ น', 'ใน', 'ใส่', 'ห น้า'];
/** Lets a sorted liking skip tokenising, which is most of the cost of checking a notebook. */
const ALLERGY_HINT = /al+erg|intoleran|anaphyla|epi ?pen|แพ้/i;

function getOwnStance({ tokens }: Clause): Stance {
  // Thai also allows a thing with a bare ได้ after it.
  const hasAllowance =
    includesRole(tokens, ['allowance']) ||
    (tokens.at(-1)?.key === 'ได้' && hasRole(tokens.at(-2), NOUN_ROLES));
  if (hasAllowance && !includesRole(tokens, ['negation', 'limit', 'allergy', 'dislike']))
    return 'allows';
  if (includesRole(tokens, ['allergy', 'limit', 'dislike', 'fear', 'negation'])) return 'forbids';
  if (includesRole(tokens, ['want', 'self', 'favourVerb'])) return 'allows';
  if (includesRole(tokens, LIKING_ROLES)) return 'praises';
  // One unlisted word can be an item or describe one, unless it describes a whole group.
  const others = tokens.filter((token) => !hasRole(token, LIST_ROLES));
  const isItem =
    others.length <= 1 &&
    includesRole(others, ['unknown', 'plain']) &&
    !includesRole(tokens, ['label']);
  return others.length === 0 || isItem ? 'lists' : 'narrates';
}

/** A list item shares the allowance of its sentence: "Chicken, fish and dairy are fine". */
function getStances(clauses: readonly Clause[]): Stance[] {
  const stances = clauses.map(getOwnStance);
  let sentenceStart = 0;
  clauses.forEach(({ tokens, startsSentence }, index) => {
    if (startsSentence) sentenceStart = index;
    if (stances[index] === 'lists' && !startsSentence && stances[index - 1] === 'allows')
      stances[index] = 'allows';
    // The first sentence is exempt, since its list usually answers the title: "Allergies: prawns, crab is fine".
    const endsAllowedList =
      sentenceStart > 0 && stances[index] === 'allows' && includesRole(tokens, ['allowance']);
    if (
      endsAllowedList &&
      stances.slice(sentenceStart, index).every((stance) => stance === 'lists')
    ) {
      stances.fill('allows', sentenceStart, index);
    }
  });
  return stances;
}

/** A label such as "song" is too wide to block, unless it names a group as "dessert" does. */
const isTermWord = (token: Token): boolean =>
  hasRole(token, ['thing', 'variety']) ||
  (token.role === 'label' && token.word?.synonym !== undefined);

/** Groups the words that name one thing. Neighbours of one kind are a list: "prawn crab lobster". */
function splitCompounds(tokens: readonly Token[]): Token[][] {
  let compound: Token[] = [];
  const compounds = [compound];
  for (const token of tokens) {
    const isFoodLink = COMPOUND_LINKS.includes(token.key) && isEdible(compound.at(-1)?.topic);
    if (isFoodLink || token.role === 'quality') continue;
    const isListItem =
      token.topic !== undefined && compound.some(({ topic }) => topic === token.topic);
    if (!isTermWord(token) || isListItem) {
      compound = [];
      compounds.push(compound);
    }
    if (isTermWord(token)) compound.push(token);
  }
  return compounds.filter((each) => each.length > 0);
}

/** An allergy to a product is one to its ingredient: peanut butter, strawberry jam. */
function findAllergens(token: Token): string[] {
  const parents = token.word?.parents ?? [];
  const concepts = [getConcept(token), ...(parents.length === 1 ? parents : [])];
  return concepts.filter((concept) =>
    ['ingredient', 'fruit'].includes(findWord(concept)?.topic ?? ''),
  );
}

function findTerms(tokens: readonly Token[], isAllergy: boolean): Term[] {
  return splitCompounds(tokens).flatMap((compound) => {
    // A colour alone names nothing, while "spicy" and "sweet" have a group as their synonym.
    if (compound.every(({ role, word }) => role === 'variety' && !word?.groups.includes('taste')))
      return [];
    const allergens = isAllergy ? compound.flatMap(findAllergens) : [];
    return [compound.map(getConcept), ...allergens.map((concept) => [concept])];
  });
}

function findConditionTerms({ title }: ParsedNote, tokens: readonly Token[]): Term[] {
  const isInjury = (token: Token): boolean =>
    token.role === 'bodyPart' &&
    (title.includes(token) || includesRole(tokens, ['health', 'medical']));
  const conditions = tokens.filter((token) => token.word?.role === 'condition' || isInjury(token));
  // In a warning, "gluten free" states a diet.
  const groupLists = [
    ...conditions.map((token) => CONDITION_GROUPS[getConcept(token)]),
    ...tokens
      .filter(({ word }) => word?.role === 'quality')
      .map((token) => FREE_FROM_GROUPS[getConcept(token)]),
  ];
  return groupLists
    .flatMap((list) => (list ? splitEntries(list) : []))
    .map((group) => [getKey(group)]);
}

/** The words that follow a cue or make up a clause, when one of them is unlisted: "Tofino". */
function findName(tokens: readonly Token[]): string[] {
  const cueIndex = tokens.findLastIndex((token) => hasRole(token, NEGATIVE_ROLES));
  const afterCue = trimPhrase(tokens.slice(cueIndex + 1));
  const name = afterCue.length > 0 ? afterCue : trimPhrase(tokens.slice(0, cueIndex));
  return includesRole(name, ['unknown']) ? [joinKeys(name)] : [];
}

/** The clauses that name what to avoid. Under a title that names it, a story adds nothing. */
function selectClauses({ title, titleClauses, valueClauses }: ParsedNote): Token[][] {
  const stances = [...getStances(titleClauses), ...getStances(valueClauses)];
  const clauses = [...titleClauses, ...valueClauses];
  const select = (accepted: readonly Stance[], candidates = clauses): Token[][] =>
    candidates
      .filter((_, index) => accepted.some((stance) => stance === stances[index]))
      .map(({ tokens }) => tokens);
  const isComfort = ({ topic }: Token): boolean =>
    topic !== undefined && ['gesture', 'rest'].includes(TOPIC_KINDS[topic]);
  const titled = select(['lists', 'narrates'], titleClauses);
  const hasNamedTitle = title.some(isTermWord) || includesRole(title, ['condition', 'bodyPart']);
  const others = select(hasNamedTitle ? ['lists'] : ['lists', 'narrates']).filter(
    (tokens) => isHeading(title) || !tokens.some(isComfort),
  );
  const selected = [...new Set([...titled, ...select(['forbids']), ...others])];
  // In "loves prawns but allergic", only the praise names the thing.
  return selected.flat().some(isTermWord) ? selected : [...selected, ...select(['praises'])];
}

function buildWarning(
  parsed: ParsedNote,
  clauses: readonly Token[][],
  conditionTerms: Term[],
  isTentative: boolean,
): Warning {
  const isAllergy = includesRole(parsed.tokens, ['allergy']);
  return {
    terms: [...clauses.flatMap((tokens) => findTerms(tokens, isAllergy)), ...conditionTerms],
    names: clauses.flatMap(findName),
    textKey: clauses.map(joinKeys).join(' , '),
    isTentative,
  };
}

export function isHealthNote(note: ReadableNote, personName: string): boolean {
  const { title, tokens } = parseNote(note, personName);
  const isInjury = note.meaning === 'avoid' && includesRole(title, ['bodyPart']);
  return (
    note.questionKey === 'allergies' ||
    isInjury ||
    includesRole(tokens, HEALTH_ROLES) ||
    statesMedicalLimit(tokens)
  );
}

/** "Pad thai, no peanuts (allergic)" is a liking that also warns about its negated words. */
function getWarningInLiking(note: ReadableNote, personName: string): Warning | null {
  if (!ALLERGY_HINT.test(`${note.title} ${note.value}`)) return null;
  const parsed = parseNote(note, personName);
  if (!includesRole(parsed.tokens, ['allergy'])) return null;
  const negated = [...parsed.titleClauses, ...parsed.valueClauses].map((clause) =>
    clause.tokens.slice(getAffirmedTokens(clause).length),
  );
  return buildWarning(parsed, negated, [], false);
}

/** What the note rules out, or null if it is no warning. */
export const getWarning = memoizeByRecord((note: ReadableNote, personName): Warning | null => {
  const meaning = resolveMeaning(note, personName);
  if (meaning === 'like') return getWarningInLiking(note, personName);
  const parsed = parseNote(note, personName);
  const isDefinite =
    meaning === 'avoid' ||
    isHealthNote(note, personName) ||
    isWarningQuestion(getQuestion(note, parsed));
  const isOnlyPositive =
    includesRole(parsed.tokens, [...LIKING_ROLES, 'want', 'wish']) &&
    !includesRole(parsed.tokens, [...NEGATIVE_ROLES, 'doubt', 'medical']);
  if (!isDefinite && (meaning === 'fact' || isOnlyPositive)) return null;
  const stated = [...parsed.titleClauses, ...parsed.valueClauses].filter(
    ({ tokens }) => !includesRole(tokens, ['allowance']),
  );
  const conditionTerms = findConditionTerms(
    parsed,
    stated.flatMap(({ tokens }) => tokens),
  );
  return buildWarning(parsed, selectClauses(parsed), conditionTerms, !isDefinite);
});
