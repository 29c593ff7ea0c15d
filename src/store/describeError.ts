import type { Lists } from '../domain/collections';
import { sortByKey } from '../domain/lists';
import { getSearchFields } from '../domain/search';
import { isFields, type Fields } from '../storage/json';

const REDACTED = '[redacted]';
/** Parsers quote their input, and file errors name a path that the user chose. */
const QUOTED_TEXT_OR_URI = /"[^]*"|“[^]*”|\b[a-z]+:\/\/.*/g;
const STACK_FRAME = /^\s+at /;
const MAX_FRAME_COUNT = 8;
const MIN_REDACTED_LENGTH = 2;

function listUserTexts({ notebooks, dates, notes, gifts, steps }: Lists): string[] {
  return [
    ...notebooks.map(({ name }) => name),
    ...[...dates, ...notes, ...gifts].flatMap((record) => Object.values(getSearchFields(record))),
    ...steps.map(({ text }) => text),
  ];
}

/** The name, code, message and stack of `error`, without any text that occurs in `lists`. */
export function describeError(error: unknown, lists: Lists): string {
  const { name, code, message = error, stack = '' } = isFields(error) ? error : ({} as Fields);
  const rawMessage = String(message);
  const leakedTexts = listUserTexts(lists).filter(
    (text) => text.length >= MIN_REDACTED_LENGTH && rawMessage.includes(text),
  );
  const safeMessage = sortByKey(leakedTexts, (text) => -text.length)
    .reduce((result, text) => result.replaceAll(text, REDACTED), rawMessage)
    .replace(QUOTED_TEXT_OR_URI, REDACTED);
  const frames = String(stack)
    .replace(rawMessage, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line));
  return [
    [name, code, safeMessage].filter(Boolean).join(': '),
    ...frames.slice(0, MAX_FRAME_COUNT),
  ].join('\n');
}
