import { normalizeText, isBlank, toSingleLine, truncateText, TEXT_LIMITS } from '../text';
import { rankPhrases } from './candidates';
import {
  getAnnouncedTopic,
  getQuestion,
  hasHeadingTitle,
  isHeading,
  isNonAnswer,
} from './headings';
import { isWork, SUBJECT_KINDS, TOPIC_KINDS, type SubjectKind, type Topic } from './kinds';
import { memoizeByRecord } from './memoize';
import { parseNote } from './parse';
import { toPhrase, trimPhrase, type Phrase } from './phrases';
import { isVice } from './rules';
import type { ReadableNote } from './types';
import { getText, includesRole, takeUntil, tokenize, type Role } from './words/tokens';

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
const GIFT_CUE_ROLES: readonly Role[] = ['want', 'wish', 'like'];
const WRAPPABLE_TOPICS: readonly Topic[] = ['flower', 'plant', 'sweets', 'gift', 'goods', 'book'];

/** Gives the first word the case that it has inside a sentence: "Tea" is tea, "japan" is Japan. */
function formatPhrase({ tokens, topic, head }: Phrase): string {
  const text = truncateText(toSingleLine(getText(tokens)), MAX_SUBJECT_LENGTH);
  const isName =
    (!head && topic !== 'activity' && topic !== 'favour') ||
    (tokens[0]?.role !== 'verb' && /^.(?:[A-Z]|\S* [A-Z])/.test(text));
  const spelling = tokens[0]?.word?.spelling ?? (head ? text : text.toLowerCase());
  return isName || !/^[a-z]/i.test(text) ? text : spelling.charAt(0) + text.slice(1);
}

function findPrefix({ tokens, head }: Phrase): string | undefined {
  const prefix = head?.word?.prefix;
  if (!head || !prefix) return undefined;
  const modifiers = tokens.slice(0, tokens.indexOf(head));
  if (includesRole(modifiers, ['article', 'number']) || /['’]s\b/.test(getText(modifiers))) {
    return undefined;
  }
  const isPlural = /s$/i.test(getText([head])) && !head.word?.spelling.endsWith('s');
  const isName = prefix === 'the' && includesRole(modifiers, ['unknown']);
  return isPlural || isName ? undefined : prefix;
}

function toSubject(text: string, phrase: Phrase, topic: Topic): Subject {
  const kind = TOPIC_KINDS[topic];
  const isQuoted =
    kind === 'other' ||
    QUOTED_TOPICS.includes(topic) ||
    ((isWork(topic) || topic === 'food' || topic === 'trip') && !phrase.head);
  return { text, kind, topic, isQuoted, prefix: isQuoted ? undefined : findPrefix(phrase) };
}

/** Replaces a topic whose actions would be unkind in the context of this note. */
function getSafeTopic(note: ReadableNote, personName: string, phrase: Phrase): Topic {
  const parsed = parseNote(note, personName);
  if (isVice({ ...parsed, phrase, question: getQuestion(note, parsed) })) return 'vice';
  const { topic = 'other' } = phrase;
  const canBeMourned = topic === 'animal' || topic === 'message' || topic === 'other';
  return canBeMourned && includesRole(parsed.tokens, ['grief']) ? 'memory' : topic;
}

function suggestPhrase(note: ReadableNote, personName: string): Phrase {
  const parsed = parseNote(note, personName);
  const [best] = rankPhrases(note, personName);
  const isHeadingTitle = hasHeadingTitle(parsed);
  if (isHeadingTitle && (isNonAnswer(parsed) || (!best && parsed.value.length === 0))) {
    return { tokens: parsed.title, topic: 'unanswered' };
  }
  if (best) return best;
  const topic = getAnnouncedTopic(parsed.title, getQuestion(note, parsed));
  const tokens = isHeadingTitle || parsed.title.length === 0 ? parsed.value : parsed.title;
  return { tokens, topic: topic === 'comfort' ? topic : undefined };
}

/** The user's correction, or else the suggestion. */
export const getSubject = memoizeByRecord((note: ReadableNote, personName): Subject => {
  const correction = isBlank(note.subject ?? '') ? '' : toSingleLine(note.subject ?? '');
  const phrase = correction
    ? (rankPhrases(note, personName).find((each) => formatPhrase(each) === correction) ??
      toPhrase(tokenize(correction)))
    : suggestPhrase(note, personName);
  const text =
    correction ||
    formatPhrase(phrase) ||
    truncateText(toSingleLine(`${note.title}\n${note.value}`), MAX_SUBJECT_LENGTH);
  const topic = getSafeTopic(note, personName, phrase);
  const kind = SUBJECT_KINDS.find((each) => each === note.subjectKind);
  if (!kind || kind === TOPIC_KINDS[topic]) return toSubject(text, phrase, topic);
  // An unlisted gesture can be a noun or a verb, so it is quoted.
  return toSubject(text, phrase, kind === 'gesture' ? 'favour' : kind);
});

/** Phrases from the note for the editor's Change, best first. */
export function suggestSubjects(note: ReadableNote, personName: string): string[] {
  const phrases = rankPhrases(note, personName).filter(({ tokens }) => !isHeading(tokens));
  const texts = [suggestPhrase(note, personName), ...phrases].map(formatPhrase).filter(Boolean);
  const keys = texts.map(normalizeText);
  return texts
    .filter((text, index) => keys.indexOf(normalizeText(text)) === index)
    .slice(0, MAX_SUGGESTION_COUNT);
}

export const isWrappable = (subject: Subject): boolean => WRAPPABLE_TOPICS.includes(subject.topic);

/** The line for the gift list: the first words that name something, without "wants a". */
export function getGiftText(note: ReadableNote, personName: string): string {
  const { title, titleClauses, valueClauses } = parseNote(note, personName);
  const segments = [...titleClauses, ...valueClauses].flatMap(({ tokens }) => {
    const beforeCue = takeUntil(tokens, GIFT_CUE_ROLES);
    return [takeUntil(tokens.slice(beforeCue.length + 1), GIFT_CUE_ROLES), beforeCue].map(
      trimPhrase,
    );
  });
  const isPlainTitle = !isHeading(title) && !includesRole(title, GIFT_CUE_ROLES);
  const name = segments.find((tokens) => tokens.length > 0 && !isHeading(tokens));
  const label = segments.find((tokens) => includesRole(tokens, ['label']));
  const words = isPlainTitle && title.length > 0 ? title : (name ?? label ?? title);
  const text = getText(/^(?:an?|some)$/.test(words[0]?.key ?? '') ? words.slice(1) : words);
  return truncateText(toSingleLine(text || note.title || note.value), TEXT_LIMITS.gift);
}
