import { quoteNote } from '../notes';
import { QUESTION_CATEGORY, type Category } from '../questions';
import { hasNewWarning, readNote, resolveMeaning } from '../reader/readNote';
import { getSubject } from '../reader/subject';
import { suggestCategory } from '../reader/suggestions';
import type { Meaning, MeaningChoice, ReadableNote } from '../reader/types';
import type { Note } from '../records';
import type { RulingChanges } from '../rulings';
import { containsPhrase, isBlank, TEXT_LIMITS, toSingleLine } from '../text';
import { parseOptionalLines, parseRequiredLine, type ParsedForm } from './fields';

export interface NoteValues extends Omit<Note, 'meaning' | 'updatedAt'>, RulingChanges {
  meaning: MeaningChoice | null;
}

export interface NoteDraft extends Omit<NoteValues, 'meaning'> {
  /** The chosen or saved meaning, with the note as it was then. Null leaves it to the reader. */
  choice: { meaning: MeaningChoice; note: ReadableNote } | null;
  /** True until the user picks a category. */
  isCategorySuggested: boolean;
}

const DEFAULT_CATEGORY: Category = 'small';

/** `initial` is a stored note, or the fields that a new one starts with. */
export function createNoteDraft(
  initial: Pick<Note, 'id' | 'notebookId'> & Partial<Note>,
  personName: string,
): NoteDraft {
  const { meaning = null, category = DEFAULT_CATEGORY, updatedAt, ...initialFields } = initial;
  const fields: Omit<Note, 'meaning' | 'updatedAt'> = {
    category,
    title: '',
    value: '',
    certainty: 'observed',
    questionKey: null,
    subject: null,
    subjectKind: null,
    rulings: {},
    givesIdeas: true,
    ...initialFields,
  };
  // A stored note keeps the meaning that it has been used with, so an edit cannot make it a liking.
  const note = { ...fields, meaning };
  const savedMeaning = updatedAt === undefined ? null : resolveMeaning(note, personName);
  return {
    ...fields,
    choice: savedMeaning && { meaning: savedMeaning, note },
    isCategorySuggested: initial.category === undefined,
  };
}

export function toReadableNote(draft: NoteDraft, meaning: Meaning | null = null): ReadableNote {
  const { id, category, title, value, questionKey, subjectKind, rulings } = draft;
  const subject =
    draft.subject === null || isBlank(draft.subject) ? null : toSingleLine(draft.subject);
  return { id, category, title, value, questionKey, meaning, subject, subjectKind, rulings };
}

/** The selected meaning. A warning that was added after choosing Loves clears the choice. */
export function getDraftMeaning(draft: NoteDraft, personName: string): MeaningChoice | null {
  const { choice } = draft;
  const note = toReadableNote(draft);
  if (!choice) return isBlank(note.title + note.value) ? null : readNote(note, personName).meaning;
  return choice.meaning === 'like' && hasNewWarning(choice.note, note, personName)
    ? null
    : choice.meaning;
}

export function editNoteDraft(
  draft: NoteDraft,
  changes: Partial<NoteDraft>,
  personName: string,
): NoteDraft {
  const edited = { ...draft, ...changes };
  if (changes.category) edited.isCategorySuggested = false;
  if (edited.notebookId !== draft.notebookId)
    Object.assign(edited, { likingRulings: {}, warningRulings: {} });

  if (edited.isCategorySuggested) {
    edited.category = edited.questionKey
      ? QUESTION_CATEGORY[edited.questionKey]
      : (suggestCategory(toReadableNote(edited), personName) ?? DEFAULT_CATEGORY);
  }

  // A correction belongs to the subject that it was made for, so it is reset with that subject.
  if (
    quoteNote(edited) !== quoteNote(draft) &&
    (draft.subject !== null || draft.subjectKind !== null)
  ) {
    const identifySubject = (version: NoteDraft): string =>
      draft.subject !== null && containsPhrase(quoteNote(version), draft.subject)
        ? draft.subject
        : getSubject({ ...toReadableNote(version), subject: null, subjectKind: null }, personName)
            .text;
    if (identifySubject(edited) !== identifySubject(draft))
      Object.assign(edited, { subject: null, subjectKind: null });
  }
  return edited;
}

/** A title that the app offered says nothing by itself, so `isTitleOffered` requires details. */
export function parseNoteForm(
  draft: NoteDraft,
  personName: string,
  isTitleOffered: boolean,
): ParsedForm<NoteValues> {
  const { choice, isCategorySuggested, ...fields } = draft;
  const title = parseRequiredLine(draft.title, TEXT_LIMITS.noteTitle, { code: 'titleMissing' });
  const value = parseOptionalLines(draft.value, TEXT_LIMITS.noteValue);
  const subject = parseOptionalLines(toSingleLine(draft.subject ?? ''), TEXT_LIMITS.subject);
  if (title.error || value.error || subject.error) {
    return { errors: { title: title.error, value: value.error, subject: subject.error } };
  }
  if (isTitleOffered && isBlank(value.value) && draft.certainty !== 'ask_again') {
    return { errors: { value: { code: 'answerMissing' } } };
  }
  const meaning = getDraftMeaning(draft, personName);
  return {
    values: {
      ...fields,
      title: title.value,
      value: value.value,
      subject: subject.value || null,
      meaning,
    },
    errors: {},
  };
}
