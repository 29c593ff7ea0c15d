import { rankPhrases } from './candidates';
import { getQuestion } from './headings';
import { memoizeByRecord } from './memoize';
import { parseNote, WARNING_ROLES } from './parse';
import {
  isWarningQuestion,
  RULES,
  statesMedicalLimit,
  type RuleInput,
  type RuleName,
} from './rules';
import type { Meaning, MeaningChoice, ReadableNote } from './types';
import { hasRole } from './words/tokens';

export type { RuleName };

export interface Reading {
  rule: RuleName;
  meaning: MeaningChoice | null;
}

/** The preselection, with the name of the rule that made it. Ignores `note.meaning`. */
export const readNote = memoizeByRecord((note: ReadableNote, personName): Reading => {
  const parsed = parseNote(note, personName);
  const input: RuleInput = {
    ...parsed,
    category: note.category,
    question: getQuestion(note, parsed),
    phrase: rankPhrases(note, personName)[0],
  };
  const rule = RULES.find(({ matches }) => matches(input));
  return { rule: rule?.name ?? 'unclear', meaning: rule?.meaning ?? null };
});

/** The stored meaning, or else the preselection. A note never becomes a gift idea by itself. */
export function resolveMeaning(note: ReadableNote, personName: string): Meaning | null {
  if (note.meaning) return note.meaning;
  const { meaning } = readNote(note, personName);
  return meaning === 'gift' ? null : meaning;
}

function listWarningSigns(note: ReadableNote, personName: string): string[] {
  const { tokens } = parseNote(note, personName);
  const cues = tokens.filter((token) => hasRole(token, WARNING_ROLES));
  const signs = cues.map(({ key }) => `cue:${key}`);
  if (isWarningQuestion(note.questionKey)) signs.push(`question:${note.questionKey}`);
  if (statesMedicalLimit(tokens)) signs.push('cue:medical');
  if (note.category === 'fears') signs.push('category:fears');
  if (readNote(note, personName).meaning === 'avoid') signs.push('meaning:avoid');
  return signs;
}

/** Whether an edit adds a warning cue, a link to a warning question or the fears category. */
export function hasNewWarning(
  before: ReadableNote,
  after: ReadableNote,
  personName: string,
): boolean {
  const previousSigns = listWarningSigns(before, personName);
  return listWarningSigns(after, personName).some((sign) => !previousSigns.includes(sign));
}
