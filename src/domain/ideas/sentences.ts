import { isTextRuledOut } from '../reader/blocking';
import type { SubjectKind, Topic } from '../reader/kinds';
import { getSubject, type Subject } from '../reader/subject';
import type { ReadableNote } from '../reader/types';
import type { Relation } from '../records';
import { toSingleLine } from '../text';

/** A template with one `{subject}` slot and any number of `{name}` slots. */
export type Action = string | { partnerOnly: string };

/** One language's sentences. */
export interface IdeaWording {
  actions: Record<Topic, readonly Action[]>;
  /** Adds nothing to the user's words, for when warnings rule out every action. */
  fallback: string;
  kindLabels: Record<SubjectKind, string>;
  /** Fits a subject, which can be in either language, to this language's grammar. */
  adaptSubject: (subject: Subject) => Subject;
  /** Joins the pieces of a sentence with this language's spacing. */
  join: (pieces: readonly string[]) => string;
}

export interface IdeaContext {
  notebook: { name: string; relation: Relation };
  /** The notebook's notes, of every category. */
  notes: readonly ReadableNote[];
  wording: IdeaWording;
}

export interface Sentence {
  kind: SubjectKind;
  /** The action's index among those of the subject's topic, the same in every language. */
  action: number;
  text: string;
  subject: string;
  /** The index of `subject` in `text`. */
  subjectIndex: number;
}

/** Splits the template before filling it, so the user's text is never taken for a slot. */
function fillTemplate(
  template: string,
  action: number,
  subject: Subject,
  { notebook, wording }: IdeaContext,
): Sentence {
  const [before = [], after = []] = template
    .split('{subject}')
    .map((half) =>
      half
        .split(/(\{name\})/)
        .map((piece) => (piece === '{name}' ? toSingleLine(notebook.name) : piece)),
    );
  const [opening, closing] = subject.isQuoted ? ['“', '”'] : [subject.prefix ?? '', ''];
  const start = wording.join([...before, opening, subject.text]);
  return {
    kind: subject.kind,
    action,
    text: wording.join([start, closing, ...after]),
    subject: subject.text,
    subjectIndex: start.length - subject.text.length,
  };
}

/** Every action that suits the subject and the relation, and whose own words break no warning. */
export function buildSentences(
  note: ReadableNote,
  context: IdeaContext,
): [Sentence, ...Sentence[]] {
  const { notebook, notes, wording } = context;
  const subject = wording.adaptSubject(getSubject(note, notebook.name));
  const [first, ...rest] = wording.actions[subject.topic].flatMap((action, index) => {
    if (typeof action !== 'string' && notebook.relation !== 'partner') return [];
    const template = typeof action === 'string' ? action : action.partnerOnly;
    const ownWords = template.replace(/\{\w+\}/g, ',');
    return isTextRuledOut(ownWords, notes, notebook.name)
      ? []
      : fillTemplate(template, index, subject, context);
  });
  return [
    first ?? fillTemplate(wording.fallback, 0, { ...subject, isQuoted: true }, context),
    ...rest,
  ];
}
