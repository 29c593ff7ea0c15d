import type { Note, Notebook } from '../records';
import { oneLine } from '../text';
import { isTemplateBlocked } from './blocking';
import type { IdeaKind, Liking, Thing } from './kinds';

/** One language's sentences. `{name}` stands for the person and `{thing}` for what they like. */
export interface IdeaWording {
  actions: Record<IdeaKind, readonly string[]>;
  /** Further actions, offered only for a partner. */
  romantic: Partial<Record<IdeaKind, readonly string[]>>;
  /** Adds nothing to his words, for when warnings rule out every action. */
  plain: string;
  /** For a week that is done or skipped, once its note no longer gives an idea. */
  withoutNote: string;
  /** Offers the things as alternatives. */
  list: (things: readonly Thing[]) => string;
  /** Puts the pieces of a sentence together. */
  join: (pieces: readonly string[]) => string;
}

export interface IdeaContext {
  notebook: Notebook;
  /** This notebook's notes, of every category. */
  notes: readonly Note[];
  wording: IdeaWording;
}

export interface Sentence {
  kind: IdeaKind;
  action: number;
  text: string;
}

/** Fills the slots in one pass, so his own text is never taken for a slot. */
export function fill(
  template: string,
  things: readonly Thing[],
  { notebook, wording }: IdeaContext,
): string {
  const pieces = template.split(/(\{name\}|\{thing\})/).map((piece) => {
    if (piece === '{name}') return oneLine(notebook.name);
    return piece === '{thing}' ? wording.list(things) : piece;
  });
  return wording.join(pieces);
}

/** Every way to offer a liking that suits the relation and whose own words obey the warnings. */
export function sentencesFor(
  { kind, things }: Liking,
  context: IdeaContext,
): [Sentence, ...Sentence[]] {
  const { notebook, notes, wording } = context;
  const romantic = notebook.relation === 'partner' ? (wording.romantic[kind] ?? []) : [];
  const word = (template: string, action: number): Sentence => ({
    kind,
    action,
    text: fill(template, things, context),
  });
  const [first = word(wording.plain, 0), ...rest] = [...wording.actions[kind], ...romantic].flatMap(
    (template, action) => (isTemplateBlocked(template, notes) ? [] : [word(template, action)]),
  );
  return [first, ...rest];
}
