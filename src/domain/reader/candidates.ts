import { getAnnouncedTopic, getQuestion, hasHeadingTitle, isHeading } from './headings';
import { isEdible, isWork, TOPIC_KINDS, type Topic } from './kinds';
import { memoizeByRecord } from './memoize';
import { parseNote, STANCE_ROLES, type ParsedNote } from './parse';
import { findPhrases, toPhrase, trimPhrase, type Phrase } from './phrases';
import type { ReadableNote } from './types';
import { getConcept, hasTag, implies } from './words/concepts';
import { getText, includesRole, takeUntil } from './words/tokens';

/** Bands and brands borrow these words: Blue Rodeo, Snow Patrol, Glass Animals. */
const BORROWED_TOPICS: readonly Topic[] = [
  'event',
  'animal',
  'sight',
  'gift',
  'goods',
  'message',
  'phobia',
];

const hasInnerCapital = ({ tokens }: Phrase): boolean =>
  / [A-Z]/.test(getText(takeUntil(tokens, ['preposition'])));

/** An answer takes the announced topic, unless its own is a more exact one. */
function applyTopic(phrase: Phrase, announced: Topic | undefined): Phrase {
  const { tokens, topic } = phrase;
  if (announced === 'comfort' && topic === 'favour') return { tokens, topic: announced };
  if (announced === 'flower' && !includesRole(tokens, ['thing', 'label', 'unknown'])) {
    return { tokens, topic: 'style' };
  }
  if (!announced || (topic && TOPIC_KINDS[topic] === TOPIC_KINDS[announced])) return phrase;
  const isFlavour =
    announced === 'drink' && ['food', 'ingredient', 'fruit', 'flower'].includes(topic ?? '');
  const isName = announced === 'restaurant' && hasInnerCapital(phrase);
  return !topic || isFlavour || isName || ['flower', 'trip', 'style'].includes(announced)
    ? { tokens, topic: announced }
    : phrase;
}

/** The value's phrases, listed things first. A work's title or a coffee order stays as written. */
function findAnswers({ value, valueClauses }: ParsedNote, announced: Topic | undefined): Phrase[] {
  const phrases = findPhrases(valueClauses).filter(
    ({ tokens, topic }) => topic || !isHeading(tokens),
  );
  const ranked = [
    ...phrases.filter(({ topic }) => topic),
    ...phrases.filter(({ topic }) => !topic),
  ];
  const opening = takeUntil(value, ['pause', 'stop']);
  if (opening.length === 0) return ranked;
  if (announced === 'coffeeOrder' && !includesRole(value, ['dislike'])) {
    const drinks = ranked.filter(
      ({ head }) => head?.topic === 'drink' || head?.topic === 'hotDrink',
    );
    return [...drinks, { tokens: takeUntil(value, ['stop']), topic: announced }];
  }
  if (isWork(announced)) {
    const work = toPhrase(trimPhrase(opening[0]?.role === 'like' ? opening.slice(1) : opening));
    return [isWork(work.topic) ? work : { tokens: opening, topic: announced }, ...ranked];
  }
  const exact = ranked.filter(({ topic }) => topic && topic === announced && !isEdible(topic));
  return [...exact, ...ranked.map((phrase) => applyTopic(phrase, announced))];
}

/** An unlisted or capitalised title is a name, and only the rest of the note can tell of what. */
function readName(phrase: Phrase, { title, value }: ParsedNote, note: ReadableNote): Phrase {
  const hints = value.filter(({ topic }) => topic);
  const workTopic = hints.every(({ role, topic }) => role === 'label' && isWork(topic))
    ? hints[0]?.topic
    : undefined;
  const tokens = includesRole(title, [...STANCE_ROLES, 'favourite', 'symbol'])
    ? phrase.tokens
    : title;
  if (workTopic && hints.some((hint) => hasTag(hint, 'performer')) && isEdible(phrase.topic)) {
    return { tokens, topic: workTopic };
  }
  if (phrase.topic) {
    const isCommonNoun = /^[a-z]+$/.test(phrase.head?.word?.spelling ?? '');
    const isBorrowed =
      (workTopic && phrase.topic !== 'place') || BORROWED_TOPICS.includes(phrase.topic);
    return isCommonNoun && isBorrowed && hasInnerCapital({ tokens })
      ? { tokens, topic: workTopic }
      : phrase;
  }

  const isFood = note.category === 'food' && !includesRole(tokens, ['filler', 'verb', 'lightVerb']);
  return { tokens, topic: isFood ? 'food' : workTopic };
}

/** Whether the value names the subject better than the title does: "cake: basque cheesecake". */
function isBetterAnswer(
  answer: Phrase,
  title: Phrase,
  parsed: ParsedNote,
  note: ReadableNote,
): boolean {
  if (note.questionKey && !title.head) return true;
  if (!answer.topic || answer.head?.role === 'label') return false;
  if (!parsed.valueClauses[0]?.tokens.some((token) => answer.tokens.includes(token))) return false;
  // A title of common words alone names nothing: "secret stash".
  if (!title.topic) {
    return !includesRole(title.tokens, ['thing', 'unknown', 'number']) && !hasInnerCapital(title);
  }
  if (!answer.head) return false;
  const isSetting = note.category === 'food' && !isEdible(title.topic);
  const isOrder =
    title.topic === 'restaurant' &&
    (note.questionKey !== null || includesRole(parsed.title, ['favourite']));
  const isCourse = isEdible(title.topic) && title.tokens.at(-1)?.role === 'label';
  if (isSetting || isOrder || isCourse) return isEdible(answer.topic);
  return (
    title.head !== undefined &&
    title.tokens.length === 1 &&
    !['restaurant', 'activity'].includes(answer.topic) &&
    getConcept(answer.head) !== getConcept(title.head) &&
    implies(answer.head, getConcept(title.head))
  );
}

/** Under a bare label, the value can be a remark and no answer: "flowers: any excuse will do". */
function isRemark({ head, tokens }: Phrase): boolean {
  return (
    !head &&
    includesRole(tokens, ['filler', 'like', 'when', 'time']) &&
    !/ [A-Z]/.test(getText(tokens))
  );
}

/** The phrases that could be the note's subject, best first. */
export const rankPhrases = memoizeByRecord((note: ReadableNote, personName): Phrase[] => {
  const parsed = parseNote(note, personName);
  const question = getQuestion(note, parsed);
  const announced = getAnnouncedTopic(parsed.title, question);
  const answers = findAnswers(parsed, announced);
  const titles = findPhrases(parsed.titleClauses);
  const [answer] = answers;
  const title = hasHeadingTitle(parsed)
    ? undefined
    : titles.find(({ tokens }) => !isHeading(tokens));
  if (!title) {
    const labels =
      question || includesRole(parsed.title, ['favourite'])
        ? []
        : titles.filter(({ head }) => head ?? !answer);
    return answer && isRemark(answer) ? [...labels, ...answers] : [...answers, ...labels];
  }
  const named = announced ? applyTopic(title, announced) : readName(title, parsed, note);
  const best = answer && isBetterAnswer(answer, title, parsed, note) ? [answer, named] : [named];
  return [...best, ...titles, ...answers];
});
