import { sortByKey } from '../../lists';
import { hasTopic, isEdible, isWork, QUESTION_TOPICS, type Topic } from '../kinds';
import { memoizeByRecord } from '../memoize';
import { findTitleQuestion, isHeading } from '../parsing/headings';
import { parseNote, type ParsedNote } from '../parsing/parse';
import type { ReadableNote } from '../types';
import { isVarietyOf } from '../words/concepts';
import { CUE_ROLES, includesRole, takeUntil } from '../words/roles';
import { getText, isCapitalized } from '../words/tokens';
import { isThai } from '../words/units';
import { findPhrases, type Phrase } from './phrases';

const MAX_LEAD_IN_WORD_COUNT = 3;
/** Bands and brands borrow these words: Blue Rodeo, Spotted Cow. */
const BORROWED_TOPICS: Topic[] = ['event', 'animal', 'sight', 'gift', 'goods', 'phobia', 'food'];

/** An answer takes the topic that its heading announces, unless it has a more exact one. */
function applyTopic(phrase: Phrase, announced: Topic): Phrase {
  const { tokens, topic } = phrase;
  const isColour = announced === 'flower' && !topic && !includesRole(tokens, ['unknown']);
  const isStrict = ['flower', 'trip', 'style'].includes(announced);
  const isExact = isStrict ? hasTopic(phrase, [announced, 'plant']) : topic && topic !== 'favour';
  return isExact ? phrase : { tokens, topic: isColour ? 'style' : announced };
}

/** The value's phrases, listed things first. A work's title or a coffee order stays as written. */
function findAnswers({ title, value, valueClauses, question }: ParsedNote): Phrase[] {
  const label = isHeading(title) ? title.findLast(({ role }) => role === 'label') : undefined;
  const topic = (question && QUESTION_TOPICS[question]) ?? label?.topic;
  const phrases = findPhrases(valueClauses).filter((each) => each.topic || !isHeading(each.tokens));
  const ranked = sortByKey(phrases, (phrase) => Number(!phrase.topic));
  const opening = takeUntil(value, topic === 'coffeeOrder' ? ['stop'] : ['pause', 'stop']);
  if (!topic || opening.length === 0) return ranked;
  if (isWork(topic) && !isWork(phrases[0]?.topic)) return [{ tokens: opening, topic }, ...ranked];
  if (topic !== 'coffeeOrder') return ranked.map((phrase) => applyTopic(phrase, topic));
  const drinks = ranked.filter((phrase) => hasTopic(phrase, ['drink', 'hotDrink']));
  return [...drinks, { tokens: opening, topic }];
}

/** Only the rest of the note can tell what an unlisted name is: "Blue Rodeo: our first dance". */
function readTitle(phrase: Phrase, { title, value }: ParsedNote, note: ReadableNote): Phrase {
  const tokens = includesRole(title, [...CUE_ROLES, 'symbol']) ? phrase.tokens : title;
  const hint = value.find(({ topic }) => topic);
  const workTopic = hint?.role === 'label' && isWork(hint.topic) ? hint.topic : undefined;
  const isBorrowed =
    hasTopic(phrase, BORROWED_TOPICS) && isCapitalized(phrase.head) && / [A-Z]/.test(note.title);
  const isNoFood = note.category !== 'food' && (workTopic || value[0]?.role === 'person');
  if (!phrase.topic || isBorrowed || (isEdible(phrase.topic) && isNoFood)) {
    return { tokens, topic: note.category === 'food' ? 'food' : workTopic };
  }
  // An unlisted Thai name can contain a filler, as นกเขาชวา does, so it is not cut there.
  const isThaiName =
    isThai(note.title) && includesRole(title, ['unknown']) && !note.title.includes(' ');
  return isThaiName && phrase.tokens[0] === title[0] ? { ...phrase, tokens } : phrase;
}

/** Whether the value names the subject better than the title does: "cake: basque cheesecake". */
function isBetterAnswer({ head, topic }: Phrase, title: Phrase, note: ReadableNote): boolean {
  if (note.questionKey && title.head?.role !== 'thing') return true;
  if (head?.role !== 'thing' || includesRole(title.tokens, ['unknown'])) return false;
  if (!title.topic) return !includesRole(title.tokens, ['thing', 'number']);
  const isCourse = title.tokens.at(-1)?.role === 'label';
  if (isCourse || (note.category === 'food' && !isEdible(title.topic))) return isEdible(topic);
  return title.tokens.length === 1 && topic !== 'restaurant' && isVarietyOf(head, title.head);
}

/** Whether the title only says when the liking applies: "date night: loves bowling". */
const isOccasion = (title: Phrase, { value: [cue, object] }: ParsedNote): boolean =>
  hasTopic(title, ['activity', 'event', 'game', 'hobby']) &&
  cue?.role === 'like' &&
  object?.role === 'thing';

/** Replaces a topic whose actions would be unkind: alcohol for a bad mood, or a pet that died. */
function applyContext(phrase: Phrase, { tokens, question }: ParsedNote): Phrase {
  const isBadMood = question === 'stress_wish' || includesRole(tokens, ['mood']);
  if (phrase.topic === 'alcohol' && isBadMood) return { ...phrase, topic: 'vice' };
  const canBeMourned = !phrase.topic || hasTopic(phrase, ['animal', 'message']);
  return canBeMourned && includesRole(tokens, ['grief']) ? { ...phrase, topic: 'memory' } : phrase;
}

function orderPhrases(parsed: ParsedNote, note: ReadableNote): Phrase[] {
  const answers = findAnswers(parsed);
  const [answer] = answers;
  const isQuestionTitle = parsed.question && note.title.endsWith('?');
  if (isQuestionTitle || findTitleQuestion(parsed.title, parsed.tokens)) return answers;
  const titles = findPhrases(parsed.titleClauses);
  const title = titles.find(({ tokens }) => !isHeading(tokens));
  if (title && !isHeading(parsed.title)) {
    const phrases = [readTitle(title, parsed, note), ...titles, ...answers];
    const opening = parsed.valueClauses[0]?.slice(0, MAX_LEAD_IN_WORD_COUNT + 1);
    const opensValue = answer && opening?.some((token) => token === answer.tokens[0]);
    const prefersAnswer =
      opensValue && (isOccasion(title, parsed) || isBetterAnswer(answer, title, note));
    return prefersAnswer ? [answer, ...phrases] : phrases;
  }
  if (parsed.question || includesRole(parsed.title, ['favourite'])) return answers;
  // Under a bare label, the value can be a remark and no answer: "flowers: any excuse will do".
  const isRemark =
    !answer ||
    (!answer.head &&
      includesRole(answer.tokens, ['filler', 'like', 'time']) &&
      !/ [A-Z]/.test(getText(answer.tokens)));
  return isRemark ? [...titles.filter(({ topic }) => topic ?? !answer), ...answers] : answers;
}

/** The phrases that could be the note's subject, best first. */
export const rankPhrases = memoizeByRecord((note: ReadableNote, personName): Phrase[] => {
  const parsed = parseNote(note, personName);
  return orderPhrases(parsed, note).map((phrase) => applyContext(phrase, parsed));
});
