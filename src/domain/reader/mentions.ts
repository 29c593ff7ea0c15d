import { isEdible, isWork, TOPIC_KINDS, type Topic } from './kinds';
import { memoizeByRecord } from './memoize';
import { getAffirmedTokens, NOUN_ROLES, parseNote } from './parse';
import { getSubject } from './subject';
import type { ReadableNote } from './types';
import { getImpliedConcepts, TOPIC_GROUPS } from './words/concepts';
import { hasRole, includesRole, tokenize, type Token } from './words/tokens';
import { joinKeys } from './words/units';

/** What an idea would put in front of the person. */
export interface Mentions {
  concepts: ReadonlySet<string>;
  /** The key of the text, in which a warning's unlisted names are searched for. */
  textKey: string;
  /** The key of the subject, if it is an unlisted name or the title of a work. */
  name?: string;
}

const getConcepts = (tokens: readonly Token[]): string[] =>
  tokens
    .filter((token) => hasRole(token, [...NOUN_ROLES, 'variety']))
    .flatMap(({ key }) => getImpliedConcepts(key));

export function getTextMentions(text: string): Mentions {
  const tokens = tokenize(text);
  return { concepts: new Set(getConcepts(tokens)), textKey: joinKeys(tokens) };
}

/** Whether a word tells what the subject involves. Nobody eats "Watermelon Sugar". */
function isRelevant(token: Token, subjectTopic: Topic, isFoodNote: boolean): boolean {
  const isFoodWord = isEdible(token.topic) || (token.word?.groups.includes('standalone') ?? false);
  if (isWork(subjectTopic))
    return !isFoodWord && (isWork(token.topic) || token.topic === 'event' || !token.topic);
  if (isFoodNote) return isFoodWord || !token.topic;
  return !isFoodWord || ['place', 'activity', 'gesture'].includes(TOPIC_KINDS[subjectTopic]);
}

export const getMentions = memoizeByRecord((note: ReadableNote, personName): Mentions => {
  const { titleClauses, valueClauses } = parseNote(note, personName);
  const { text, topic, isQuoted } = getSubject(note, personName);
  const subjectTokens = tokenize(text);
  const tokens = [
    ...subjectTokens,
    ...[...titleClauses, ...valueClauses].flatMap(getAffirmedTokens),
  ];
  const isFoodNote = isEdible(topic) || (topic === 'other' && note.category === 'food');
  const concepts = getConcepts(tokens.filter((token) => isRelevant(token, topic, isFoodNote)));
  // An unlisted flower is still a flower, and "two sugars" is still coffee.
  const group = topic === 'coffeeOrder' ? 'coffee' : TOPIC_GROUPS[topic];
  return {
    concepts: new Set([...concepts, ...(group ? getImpliedConcepts(group) : [])]),
    textKey: joinKeys(tokens),
    name:
      isQuoted || includesRole(subjectTokens, ['unknown']) ? joinKeys(subjectTokens) : undefined,
  };
});
