import { memoizeByRecord } from './memoize';
import { parseNote } from './parsing/parse';
import { isWarningQuestion, RULES, statesMedicalLimit } from './rules';
import { rankPhrases } from './subjects/candidates';
import type { Meaning, MeaningChoice, ReadableNote } from './types';
import { hasRole, WARNING_ROLES } from './words/roles';

export interface Reading {
  /** `unclear` is the result when no rule matches. */
  rule: (typeof RULES)[number]['name'] | 'unclear';
  meaning: MeaningChoice | null;
}

/** The preselection, with the name of the rule that made it. Ignores `note.meaning`. */
export const readNote = memoizeByRecord((note: ReadableNote, personName): Reading => {
  const [phrase] = rankPhrases(note, personName);
  const input = { ...parseNote(note, personName), category: note.category, phrase };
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
  const signs = tokens.filter((token) => hasRole(token, WARNING_ROLES)).map(({ key }) => key);
  if (isWarningQuestion(note.questionKey)) signs.push(`question:${note.questionKey}`);
  if (statesMedicalLimit(tokens)) signs.push('cue:medical');
  if (note.category === 'fears') signs.push('category:fears');
  if (readNote(note, personName).meaning === 'avoid') signs.push('meaning:avoid');
  return signs;
}

/** Whether an edit adds a warning cue, a link to a warning question or the fears category. */
export function hasNewWarning(before: ReadableNote, after: ReadableNote, name: string): boolean {
  const previousSigns = listWarningSigns(before, name);
  return listWarningSigns(after, name).some((sign) => !previousSigns.includes(sign));
}
