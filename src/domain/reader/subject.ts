import { groupByKey } from '../lists';
import { isBlank, normalizeText, TEXT_LIMITS, toSingleLine, truncateText } from '../text';
import { isWork, SUBJECT_KINDS, TOPIC_KINDS, type SubjectKind, type Topic } from './kinds';
import { memoizeByRecord } from './memoize';
import { isHeading, isNonAnswer } from './parsing/headings';
import { parseNote } from './parsing/parse';
import { rankPhrases } from './subjects/candidates';
import { toPhrase, trimPhrase, type Phrase } from './subjects/phrases';
import type { ReadableNote } from './types';
import { includesRole, splitAtRoles } from './words/roles';
import { getText, tokenize } from './words/tokens';

export interface Subject {
  text: string;
  kind: SubjectKind;
  /** Selects the actions. */
  topic: Topic;
  /** The English article or Thai verb that the text needs in a sentence. */
  prefix?: string;
  /** Whether the grammar of the text is unknown, so that a sentence must quote it. */
  isQuoted: boolean;
}

const MAX_SUBJECT_LENGTH = 60;
const MAX_SUGGESTION_COUNT = 5;
const QUOTED_TOPICS: readonly Topic[] = ['favour', 'comfort', 'pastime', 'coffeeOrder', 'style'];
const WRAPPABLE_TOPICS: readonly Topic[] = ['flower', 'plant', 'sweets', 'gift', 'goods', 'book'];

const shortenText = (text: string): string => truncateText(toSingleLine(text), MAX_SUBJECT_LENGTH);

/** Gives the first word the case that it has inside a sentence: "Tea" is tea, "japan" is Japan. */
function formatPhrase({ tokens, topic, head }: Phrase): string {
  const text = shortenText(getText(tokens));
  const spelling = tokens[0]?.word?.spelling ?? '';
  const isName = topic !== 'activity' && (!head || /^.(?:[A-Z]|\S* [A-Z])/.test(text));
  if (isName || !/^[a-z]/i.test(spelling)) return text;
  const length = text.toLowerCase().startsWith(spelling.toLowerCase()) ? spelling.length : 1;
  return spelling.slice(0, length) + text.slice(length);
}

function findPrefix({ tokens, head }: Phrase): string | undefined {
  if (!head?.word) return undefined;
  const modifiers = tokens.slice(0, tokens.indexOf(head));
  const isDefinite =
    includesRole(modifiers, ['article', 'number']) || /['’]s\b/.test(getText(modifiers));
  const isPlural = /[^su]s$/i.test(getText([head])) && !/[^s]s$/.test(head.word.spelling);
  const isName = head.topic === 'place' && includesRole(modifiers, ['unknown']);
  return isDefinite || isPlural || isName ? undefined : head.word.prefix;
}

function suggestPhrase(note: ReadableNote, personName: string): Phrase {
  const { title, value, question } = parseNote(note, personName);
  const [best] = rankPhrases(note, personName);
  if (!question && !isHeading(title)) return best ?? { tokens: title };
  const isUnanswered = isNonAnswer(value) || (!best && value.length === 0);
  return isUnanswered ? { tokens: title, topic: 'unanswered' } : (best ?? { tokens: value });
}

/** The user's correction, or else the suggestion. */
export const getSubject = memoizeByRecord((note: ReadableNote, personName): Subject => {
  const correction = isBlank(note.subject ?? '') ? '' : toSingleLine(note.subject ?? '');
  const phrase = correction
    ? (rankPhrases(note, personName).find((each) => formatPhrase(each) === correction) ??
      toPhrase(tokenize(correction)))
    : suggestPhrase(note, personName);
  const text = correction || formatPhrase(phrase) || shortenText(`${note.title}\n${note.value}`);
  let topic = phrase.topic ?? 'other';
  const kind = SUBJECT_KINDS.find((each) => each === note.subjectKind) ?? TOPIC_KINDS[topic];
  // An unlisted gesture can be a noun or a verb, so it takes the topic that quotes it.
  if (kind !== TOPIC_KINDS[topic]) topic = kind === 'gesture' ? 'favour' : kind;
  const isName = !phrase.head && (isWork(topic) || topic === 'food' || topic === 'trip');
  const isQuoted = isName || kind === 'other' || QUOTED_TOPICS.includes(topic);
  return { text, kind, topic, isQuoted, prefix: isQuoted ? undefined : findPrefix(phrase) };
});

/** Phrases from the note for the editor's Change, best first. */
export function suggestSubjects(note: ReadableNote, personName: string): string[] {
  const phrases = rankPhrases(note, personName).filter(({ tokens }) => !isHeading(tokens));
  const texts = [suggestPhrase(note, personName), ...phrases].map(formatPhrase).filter(Boolean);
  const spellings = [...groupByKey(texts, normalizeText).values()];
  return spellings.slice(0, MAX_SUGGESTION_COUNT).map(([first]) => first);
}

export const isWrappable = (subject: Subject): boolean => WRAPPABLE_TOPICS.includes(subject.topic);

/** The line for the gift list: the first words that name something, without "wants a". */
export function getGiftText(note: ReadableNote, personName: string): string {
  const { title, valueClauses } = parseNote(note, personName);
  const runs = [title, ...valueClauses]
    .flatMap((tokens) => splitAtRoles(tokens, ['want', 'wish', 'like', 'stop']))
    .map(trimPhrase);
  const name = runs.find((tokens) => tokens.length > 0 && !isHeading(tokens));
  const label = runs.find((tokens) => includesRole(tokens, ['label']));
  const text = getText(name ?? label ?? title).replace(/^(?:an?|some) |,$/gi, '');
  return truncateText(toSingleLine(text || note.title || note.value), TEXT_LIMITS.gift);
}
