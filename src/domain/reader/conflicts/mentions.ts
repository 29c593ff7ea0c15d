import { hasTopic, isEdible, isWork, TOPIC_KINDS, type Topic } from '../kinds';
import { memoizeByRecord } from '../memoize';
import { getAffirmedTokens, parseNote } from '../parsing/parse';
import { getSubject, type Subject } from '../subject';
import type { ReadableNote } from '../types';
import { getConcept, getImpliedConcepts, guessFoodConcepts, hasTag } from '../words/concepts';
import { FREE_FROM_GROUPS, USUAL_FILLINGS } from '../words/conditions';
import { getListKeys } from '../words/lexicon';
import { getText, tokenize, type Token } from '../words/tokens';
import { getKey, isThai } from '../words/units';

/** What an idea would put in front of the person. */
export interface Mentions {
  concepts: ReadonlySet<string>;
  /** The key of the subject, if it is the title of a work or an unlisted name. */
  nameKey?: string;
}

/** An unlisted flower is still a flower, and "two sugars" is still coffee. */
const SUBJECT_GROUPS: Partial<Record<Topic, string>> = { flower: 'flower', coffeeOrder: 'coffee' };

function getConcepts(token: Token, index: number, clause: readonly Token[]): string[] {
  if (!token.word) return [token.key, ...guessFoodConcepts(token.key)];
  const concepts = getImpliedConcepts(token.key);
  // A chicken sausage has no pork, and a steak pie no sugar. Thai puts the modifier last.
  const modifier = clause[isThai(token.key) ? index + 1 : index - 1];
  if (!hasTag(token, 'fillable') || !hasTag(modifier, 'filling')) return concepts;
  return concepts.filter((concept) => !getListKeys(USUAL_FILLINGS).includes(concept));
}

/** Leaves out what a description such as "gluten free" says is absent. */
function collectConcepts(mentioned: readonly string[]): Set<string> {
  const concepts = new Set(mentioned);
  for (const description of Object.keys(FREE_FROM_GROUPS).filter((key) => concepts.has(key))) {
    for (const absent of getListKeys(FREE_FROM_GROUPS[description] ?? '')) concepts.delete(absent);
  }
  return concepts;
}

export const getTextMentions = (text: string): Mentions => ({
  concepts: collectConcepts(tokenize(text).flatMap(getConcepts)),
});

/** Watching tennis is no exercise, and Lego flowers have no pollen. */
function findIndirectTopics(tokens: readonly Token[], { topic }: Subject): Topic[] {
  if (topic !== 'other' && tokens.some((token) => hasTag(token, 'spectating'))) {
    return ['activity', 'hobby', 'sport'];
  }
  const isDepiction = topic === 'motif' || tokens.some((token) => hasTag(token, 'depiction'));
  return isDepiction ? ['animal', 'flower'] : [];
}

/** Whether a word tells what the subject involves. Nobody eats "Watermelon Sugar". */
function isInvolved(token: Token, { text, topic, kind }: Subject, isFoodNote: boolean): boolean {
  const isInSubject = text.includes(getText([token]));
  // Only a name or an ingredient counts, since any two remarks can share an unlisted word.
  if (!token.word) return isFoodNote || isInSubject || /^[A-Z]/.test(getText([token]));
  if (isEdible(token.topic) || hasTag(token, 'taste')) {
    // A sweet sauce does not make a dessert of a dish.
    if (kind === 'dish' && getConcept(token) === 'sugar') return topic === 'food' && isInSubject;
    return isFoodNote || (token.topic === 'alcohol' && !isWork(topic));
  }
  if (!token.topic) return token.role !== 'thing' || !isEdible(topic);
  return TOPIC_KINDS[token.topic] === kind || (!isEdible(topic) && !isWork(topic));
}

export const getMentions = memoizeByRecord((note: ReadableNote, personName): Mentions => {
  const { title, tokens, titleClauses, valueClauses } = parseNote(note, personName);
  const subject = getSubject(note, personName);
  const isFoodNote = note.category === 'food' || isEdible(subject.topic);
  const indirectTopics = findIndirectTopics(subject.topic === 'sport' ? tokens : title, subject);
  const getInvolvedConcepts = (token: Token, index: number, clause: Token[]): string[] => {
    if (hasTopic(token, indirectTopics)) return [];
    if (isInvolved(token, subject, isFoodNote)) return getConcepts(token, index, clause);
    // A scent or a flavour brings none of its groups: jasmine tea has no pollen.
    const isAroma = subject.kind === 'gift' || token.topic === 'flower';
    return isAroma ? [getConcept(token)] : [];
  };
  const clauses = [...titleClauses, ...valueClauses].map(getAffirmedTokens);
  if (note.subject) clauses.push(tokenize(note.subject));
  const mentioned = clauses.flatMap((clause) => clause.flatMap(getInvolvedConcepts));
  const group = SUBJECT_GROUPS[subject.topic];
  if (group && !hasTopic(subject, indirectTopics)) mentioned.push(...getImpliedConcepts(group));
  const isName =
    isWork(subject.topic) || tokenize(subject.text).some(({ role }) => role === 'unknown');
  return {
    concepts: collectConcepts(mentioned),
    nameKey: isName ? getKey(subject.text) : undefined,
  };
});
