import { isEdible } from '../kinds';
import type { ParsedNote } from '../parsing/parse';
import { hasTopic, trimPhrase } from '../subjects/phrases';
import { getConcept, hasTag, isVarietyOf } from '../words/concepts';
import { CONDITION_GROUPS, FREE_FROM_GROUPS } from '../words/conditions';
import { findWord, getListKeys } from '../words/lexicon';
import { hasRole, includesRole } from '../words/roles';
import type { Role, Token } from '../words/tokens';
import { isThai } from '../words/units';

/** The concepts that a liking must all have to be ruled out: pineapple and pizza. */
export type Term = readonly string[];

/** A shorter unlisted word is usually a fragment of Thai or an abbreviation. */
const MIN_NAME_LENGTH = 3;

/** A label such as "song" is too wide to block, unless it names a group as "dessert" does. */
export const isTermWord = (token: Token): boolean =>
  hasRole(token, ['thing', 'variety']) ||
  (token.role === 'label' && token.word?.synonym !== undefined);

const isName = ({ role, start, end }: Token): boolean =>
  role === 'unknown' && end - start >= MIN_NAME_LENGTH;

const isFlavour = (token: Token): boolean => hasTopic(token, ['ingredient', 'fruit']);

/** Whether two neighbours are a list without commas: "prawn crab squid", ของทอดของหวาน. */
function areListItems(left: Token, right: Token): boolean {
  if (left.role === 'variety' || right.role === 'variety') {
    return hasTag(left, 'taste') && (isThai(left.key) || hasTag(right, 'taste'));
  }
  if (!left.topic || !right.topic || left.topic === right.topic) return true;
  return isFlavour(right) ? isFlavour(left) : isThai(left.key) && isEdible(left.topic);
}

/** Groups the words that name one thing: "white chocolate", "pineapple on pizza". */
function splitCompounds(clause: readonly Token[]): Token[][] {
  const compounds: Token[][] = [[]];
  for (const token of clause) {
    const compound = compounds.at(-1) ?? [];
    const isFoodLink = hasTag(token, 'topping') && isEdible(compound.at(-1)?.topic);
    if (isFoodLink || hasRole(token, ['quality', 'article'])) continue;
    if (!isTermWord(token)) compounds.push([]);
    else if (compound.some((other) => areListItems(other, token))) compounds.push([token]);
    else compound.push(token);
  }
  // A colour alone names nothing, while a taste does: "nothing spicy".
  return compounds.filter((each) =>
    each.some((token) => token.role !== 'variety' || hasTag(token, 'taste')),
  );
}

/** An allergy to a product is one to its ingredient: peanut butter, strawberry jam. */
export function findAllergenTerms(clause: readonly Token[]): Term[] {
  return clause
    .flatMap((token) => [
      getConcept(token),
      ...(token.word?.parents?.length === 1 ? token.word.parents : []),
    ])
    .filter((concept) => ['ingredient', 'fruit'].includes(findWord(concept)?.topic ?? ''))
    .map((concept) => [concept]);
}

/** A health limit or a fear covers every kind of each thing that it names. */
export const findBroadTerms = (clause: readonly Token[]): Term[] => [
  ...splitCompounds(clause).map((compound) => compound.map(getConcept)),
  ...clause.filter(isName).map(({ key }) => [key]),
];

/** A dislike covers only the kind that it describes: "cold tea", "garage flowers". */
export function findNarrowTerms(clause: readonly Token[]): Term[] {
  const terms = splitCompounds(clause).map((compound) => {
    const start = clause.findIndex((token) => token === compound[0]);
    const next = clause[start + compound.length];
    // Beside a food, an unlisted word is as likely to be a misspelt cue.
    const isFood = compound.some(({ topic }) => !topic || isEdible(topic));
    const roles: Role[] = isFood ? ['quality'] : ['quality', 'plain', 'unknown'];
    const modifier = [
      clause[start - 1],
      next && isThai(next.key) && next.role !== 'plain' ? next : undefined,
    ].find((token) => hasRole(token, roles));
    return (modifier ? [modifier, ...compound] : compound).map(getConcept);
  });
  const name = clause.filter(isName).map(({ key }) => key);
  return name.length > 0 ? [...terms, name] : terms;
}

/** The one term of a warning whose value narrows its title: "chocolate: hates white". */
export function findTitleVariety({ title, valueClauses }: ParsedNote): Term | undefined {
  const [subject] = title;
  const [cue, ...rest] = valueClauses[0] ?? [];
  const [object, ...others] = trimPhrase(rest);
  if (title.length !== 1 || !subject || !object || others.length > 0) return undefined;
  // Under "Dairy" or "Sweets", a member is an example and not the only exception.
  const isGroup =
    hasTopic(subject, ['ingredient', 'alcohol', 'phobia']) || getConcept(subject) === 'dessert';
  if (isGroup || !isTermWord(subject) || !hasRole(cue, ['negation', 'dislike'])) return undefined;
  const isVariety =
    object.role === 'variety' || isVarietyOf(object, subject) || hasTag(object, 'omissible');
  return isVariety ? [subject, object].map(getConcept) : undefined;
}

/** The groups that the note's conditions, injuries and diets rule out. */
export function findConditionTerms({
  title,
  tokens,
  titleClauses,
  valueClauses,
}: ParsedNote): Term[] {
  // Under a title that names a cause, a body part only tells where the symptom is.
  const hasCause =
    includesRole(title, ['condition', 'allergy', 'bodyPart']) ||
    title.some(({ topic }) => topic && topic !== 'activity');
  const getGroups = (token: Token, _index: number, clause: Token[]): string | undefined => {
    // In a warning, "gluten free" states a diet.
    if (token.word?.role === 'quality' && !isThai(token.key))
      return FREE_FROM_GROUPS[getConcept(token)];
    if (token.word?.role === 'condition') return CONDITION_GROUPS[getConcept(token)];
    if (token.role !== 'bodyPart') return undefined;
    const context = title.includes(token) ? tokens : clause;
    const isHurt = clause.length <= 3 || includesRole(context, ['health', 'medical', 'limit']);
    return isHurt && (title.includes(token) || !hasCause)
      ? CONDITION_GROUPS[getConcept(token)]
      : undefined;
  };
  return [...titleClauses, ...valueClauses]
    .flatMap((clause) => (includesRole(clause, ['allowance']) ? [] : clause.map(getGroups)))
    .flatMap((list) => (list ? getListKeys(list).map((group) => [group]) : []));
}
