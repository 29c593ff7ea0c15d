import { isEdible } from './kinds';
import { NEGATIVE_ROLES, type ParsedNote } from './parse';
import { trimPhrase } from './phrases';
import { getConcept, hasTag, implies } from './words/concepts';
import { CONDITION_GROUPS, FREE_FROM_GROUPS } from './words/conditions';
import { findWord } from './words/lexicon';
import { splitEntries } from './words/lists';
import { getText, hasRole, includesRole, type Token } from './words/tokens';
import { getKey, isThai, joinKeys } from './words/units';

/** The concepts that a liking must all have to be ruled out: pineapple and pizza. */
export type Term = readonly string[];

const COMPOUND_LINKS = ['on', 'in', 'with', 'บน', 'ใน'];

/** A label such as "song" is too wide to block, unless it names a group as "dessert" does. */
export const isTermWord = (token: Token): boolean =>
  hasRole(token, ['thing', 'variety']) ||
  (token.role === 'label' && token.word?.synonym !== undefined);

const isFlavour = ({ topic }: Token): boolean => topic === 'ingredient' || topic === 'fruit';

/** Whether two neighbours are a list without commas: "prawn crab squid", ของทอดของหวาน. */
function areListItems(left: Token, right: Token): boolean {
  if (!left.topic || !right.topic) {
    return hasTag(left, 'taste') && (isThai(left.key) || hasTag(right, 'taste'));
  }
  if (left.topic === right.topic || (isFlavour(left) && isFlavour(right))) return true;
  return isThai(left.key) && isEdible(left.topic) && !isFlavour(right);
}

/** Groups the words that name one thing: "white chocolate", "pineapple on pizza". */
function splitCompounds(tokens: readonly Token[]): Token[][] {
  let compound: Token[] = [];
  const compounds = [compound];
  for (const token of tokens) {
    const isFoodLink =
      COMPOUND_LINKS.includes(getText([token]).toLowerCase()) && isEdible(compound.at(-1)?.topic);
    if (isFoodLink || hasRole(token, ['quality', 'article'])) continue;
    if (!isTermWord(token) || compound.some((other) => areListItems(other, token))) {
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

export function findTerms(tokens: readonly Token[], isAllergy: boolean): Term[] {
  return splitCompounds(tokens).flatMap((compound) => {
    // A colour alone names nothing, while a taste does: "nothing spicy".
    if (compound.every((token) => token.role === 'variety' && !hasTag(token, 'taste'))) return [];
    const allergens = isAllergy ? compound.flatMap(findAllergens) : [];
    return [compound.map(getConcept), ...allergens.map((concept) => [concept])];
  });
}

/** The one term of a warning that only narrows its title: "chocolate: hates white". */
export function findNarrowedTerm({ title, valueClauses }: ParsedNote): Term | undefined {
  const [subject] = title;
  const [cue, ...rest] = valueClauses[0]?.tokens ?? [];
  const [object, ...others] = trimPhrase(rest);
  if (title.length !== 1 || !subject?.topic || !object || others.length > 0) return undefined;
  // Under "Dairy" or "Sweets", a member is an example and not the only exception.
  const isGroup =
    ['ingredient', 'alcohol', 'phobia'].includes(subject.topic) ||
    getConcept(subject) === 'dessert';
  if (isGroup || !hasRole(cue, ['negation', 'dislike'])) return undefined;
  const isVariety = object.role === 'variety' || implies(object, getConcept(subject));
  const isOmission =
    cue?.role === 'negation' && isEdible(subject.topic) && hasTag(object, 'omissible');
  return isTermWord(subject) && (isVariety || isOmission)
    ? [subject, object].map(getConcept)
    : undefined;
}

/** The groups that the note's conditions and diets rule out. */
export function findConditionTerms({ title, titleClauses, valueClauses }: ParsedNote): Term[] {
  const tokens = [...titleClauses, ...valueClauses].flatMap((clause) =>
    includesRole(clause.tokens, ['allowance']) ? [] : clause.tokens,
  );
  const isMedical = includesRole(tokens, ['health', 'medical']);
  const groupLists = tokens.map((token) => {
    // In a warning, "gluten free" states a diet.
    if (token.word?.role === 'quality') return FREE_FROM_GROUPS[getConcept(token)];
    // Under a title that names a thing, a body part only tells where the symptom is.
    const isInjury =
      token.role === 'bodyPart' &&
      (title.includes(token) ||
        (isMedical &&
          !includesRole(title, ['condition', 'allergy']) &&
          !title.some(({ topic }) => topic && topic !== 'activity')));
    return isInjury || token.word?.role === 'condition'
      ? CONDITION_GROUPS[getConcept(token)]
      : undefined;
  });
  return groupLists.flatMap((list) => splitEntries(list ?? '')).map((group) => [getKey(group)]);
}

/** The words that follow a cue or make up a clause, when one of them is unlisted: "Tofino". */
export function findNames(tokens: readonly Token[]): string[] {
  const cueIndex = tokens.findLastIndex((token) => hasRole(token, NEGATIVE_ROLES));
  const afterCue = trimPhrase(tokens.slice(cueIndex + 1));
  const name = afterCue.length > 0 ? afterCue : trimPhrase(tokens.slice(0, cueIndex));
  return includesRole(name, ['unknown']) ? [joinKeys(name)] : [];
}
