import { hasTopic, isEdible } from '../kinds';
import type { ParsedNote } from '../parsing/parse';
import { trimPhrase } from '../subjects/phrases';
import { getConcept, hasTag } from '../words/concepts';
import { CONDITION_GROUPS, FREE_FROM_GROUPS } from '../words/conditions';
import { findWord, getListKeys } from '../words/lexicon';
import { hasRole, includesRole } from '../words/roles';
import type { Token } from '../words/tokens';
import { isThai } from '../words/units';

/** The concepts that a liking must all have to be ruled out: pineapple and pizza. */
export type Term = readonly string[];

/** A shorter unlisted word is usually a fragment of Thai or an abbreviation. */
const MIN_NAME_LENGTH = 3;
/** A body part in a clause this short is an injury: "her left knee", but not "chicken hearts". */
const MAX_INJURY_WORD_COUNT = 3;

/** A label such as "song" is too wide to block, unless it names a group as "dessert" does. */
export const isTermWord = (token: Token): boolean =>
  hasRole(token, ['thing', 'variety']) ||
  (token.role === 'label' && token.word?.synonym !== undefined);

const isName = ({ role, start, end }: Token): boolean =>
  role === 'unknown' && end - start >= MIN_NAME_LENGTH;

const isFlavour = (token: Token): boolean => hasTopic(token, ['ingredient', 'fruit']);

/** Whether two neighbours name one thing, as "prawn curry" does and "prawn crab" does not. */
function formCompound(left: Token, right: Token): boolean {
  const [modifier, head] = isThai(left.key) ? [right, left] : [left, right];
  if (!head.topic) return false;
  return modifier.role === 'variety' || (isFlavour(modifier) && !isFlavour(head));
}

/** Groups the words that name one thing: "white chocolate", "pineapple on pizza". */
function splitCompounds(clause: readonly Token[]): Token[][] {
  const compounds: Token[][] = [];
  clause.forEach((token, index) => {
    if (!isTermWord(token)) return;
    const last = compounds.at(-1)?.at(-1);
    const isTopping =
      last === clause[index - 2] && isEdible(last?.topic) && hasTag(clause[index - 1], 'topping');
    const isAdjacent = last !== undefined && last === clause[index - 1];
    if (isTopping || (isAdjacent && formCompound(last, token))) compounds.at(-1)?.push(token);
    else compounds.push([token]);
  });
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

/** The word that narrows a dislike. Beside a food, an unlisted word is as likely a misspelt cue. */
function findQualifier(compound: readonly Token[], clause: readonly Token[]): Token | undefined {
  const start = clause.findIndex((token) => token === compound[0]);
  const [before, after] = [clause[start - 1], clause[start + compound.length]];
  if (hasRole(before, ['quality'])) return before;
  if (compound.some(({ topic }) => !topic || isEdible(topic))) return undefined;
  if (hasRole(before, ['plain', 'unknown'])) return before;
  return hasRole(after, ['quality', 'unknown']) && isThai(after?.key ?? '') ? after : undefined;
}

/** A dislike covers only the kind that it describes: "cold tea", "garage flowers". */
export function findNarrowTerms(clause: readonly Token[]): Term[] {
  const compounds = splitCompounds(clause);
  if (compounds.length === 0 && clause.some(isName)) return [clause.filter(isName).map(getConcept)];
  return compounds.map((each) => each.concat(findQualifier(each, clause) ?? []).map(getConcept));
}

/** The one term of a dislike whose value narrows its title: "chocolate: hates white". */
export function findTitleVariety({ tokens, title }: ParsedNote): Term | undefined {
  const [subject, cue, object, ...rest] = trimPhrase(tokens);
  if (title.length !== 1 || !subject || !object || rest.length > 0) return undefined;
  // Under "Dairy", a member is an example and not the only exception.
  if (!isTermWord(subject) || hasTopic(subject, ['ingredient', 'alcohol'])) return undefined;
  const isVariety = object.role === 'variety' || hasTag(object, 'omissible');
  return isVariety && hasRole(cue, ['negation', 'dislike'])
    ? [subject, object].map(getConcept)
    : undefined;
}

/** The groups that the note's conditions, injuries and diets rule out. */
export function findConditionTerms({ title, titleClauses, valueClauses }: ParsedNote): Term[] {
  // Under a title that names a cause, a body part only tells where the symptom is.
  const hasCause = includesRole(title, ['condition', 'allergy', 'bodyPart', 'thing']);
  const getGroups = (token: Token, _index: number, clause: Token[]): string | undefined => {
    // In a warning, "gluten free" states a diet.
    if (token.word?.role === 'quality' && !isThai(token.key)) {
      return FREE_FROM_GROUPS[getConcept(token)];
    }
    const isFood = clause.some(({ topic }) => isEdible(topic));
    const isHurt =
      (clause.length <= MAX_INJURY_WORD_COUNT && !isFood) ||
      includesRole(clause, ['health', 'medical', 'limit']);
    const isInjury = token.role === 'bodyPart' && isHurt && (title.includes(token) || !hasCause);
    return isInjury || token.word?.role === 'condition' ? CONDITION_GROUPS[getConcept(token)] : '';
  };
  return [...titleClauses, ...valueClauses]
    .flatMap((clause) => (includesRole(clause, ['allowance']) ? [] : clause.map(getGroups)))
    .flatMap((list) => (list ? getListKeys(list).map((group) => [group]) : []));
}
