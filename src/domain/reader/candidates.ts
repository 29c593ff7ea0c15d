import type { QuestionKey } from '../questions';
import { findTitleQuestion, getAnnouncedTopic, isHeading } from './headings';
import { isEdible, isWork, TOPIC_KINDS, type Topic } from './kinds';
import { memoizeByRecord } from './memoize';
import { parseNote, type ParsedNote } from './parse';
import { findPhrases, toPhrase, type Phrase } from './phrases';
import type { ReadableNote } from './types';

export const getQuestion = (note: ReadableNote, parsed: ParsedNote): QuestionKey | null =>
  note.questionKey ?? findTitleQuestion(parsed);

/** An answer takes the announced topic, unless its own is a more exact one of the same family. */
function applyTopic(phrase: Phrase, announced: Topic): Phrase {
  const { topic } = phrase;
  if (!topic) return { ...phrase, topic: announced };
  if (TOPIC_KINDS[topic] === TOPIC_KINDS[announced]) return phrase;
  const overridesTopic =
    ['coffeeOrder', 'flower', 'trip', 'style'].includes(announced) ||
    (announced === 'drink' && (isEdible(topic) || topic === 'flower'));
  return overridesTopic ? { ...phrase, topic: announced } : phrase;
}

function findAnswers(parsed: ParsedNote, announced: Topic | undefined): Phrase[] {
  const phrases = findPhrases(parsed.valueClauses).filter(
    ({ tokens, topic }) => topic || !isHeading(tokens),
  );
  const listed = phrases.filter(({ topic }) => topic);
  const ranked = [...listed, ...phrases.filter(({ topic }) => !topic)];
  const firstClause = parsed.valueClauses[0]?.tokens;
  if (!announced || !firstClause) return ranked;
  const verbatim = { tokens: firstClause, topic: announced };
  if (isWork(announced)) {
    const whole = toPhrase(firstClause);
    return [
      listed.find(
        ({ head }) => head?.role === 'thing' && head === whole.head && isWork(head.topic),
      ) ?? verbatim,
      ...ranked,
    ];
  }
  if (announced === 'coffeeOrder') {
    const drinks = listed.filter(
      ({ head }) => head?.topic === 'drink' || head?.topic === 'hotDrink',
    );
    return [...drinks, verbatim];
  }
  return ranked.map((phrase) => applyTopic(phrase, announced));
}

/** The phrases that could be the note's subject, best first. */
export const rankPhrases = memoizeByRecord((note: ReadableNote, personName): Phrase[] => {
  const parsed = parseNote(note, personName);
  const announced = getAnnouncedTopic(parsed.title, getQuestion(note, parsed));
  const answers = findAnswers(parsed, announced);
  const titlePhrases = findPhrases(parsed.titleClauses);
  const isValueFirst =
    note.questionKey !== null || findTitleQuestion(parsed) !== null || isHeading(parsed.title);
  if (isValueFirst && answers.length > 0) return [...answers, ...titlePhrases];
  const names = titlePhrases.filter(({ tokens }) => !isHeading(tokens));
  const titled = announced ? names.map((phrase) => applyTopic(phrase, announced)) : names;
  return [...titled, ...answers, ...titlePhrases];
});
