import type { Category, QuestionKey } from '../questions';

/** What a note is to the person, as stored. */
export type Meaning = 'like' | 'avoid' | 'fact';

/** The editor's row. A gift idea leaves the notes, so `gift` is never stored on one. */
export type MeaningChoice = Meaning | 'gift';

/** The fields of a note or an editor draft that the reader uses. */
export interface ReadableNote {
  id: string;
  category: Category;
  title: string;
  value: string;
  questionKey: QuestionKey | null;
  /** Null while the note is not sorted. */
  meaning: Meaning | null;
  /** The user's correction of the suggested subject. */
  subject: string | null;
  /** The user's correction of the kind. A value outside `SUBJECT_KINDS` counts as null. */
  subjectKind: string | null;
  /** On a warning: whether the user ticked or unticked a liking, by the liking's id. */
  rulings: Readonly<Record<string, boolean>>;
}
