import { isNameTaken } from '../names';
import type { Notebook } from '../records';
import { TEXT_LIMITS } from '../text';
import { parseRequiredLine, type ParsedForm } from './fields';

export type NotebookValues = Pick<Notebook, 'name' | 'relation' | 'color'>;

export function parseNotebookForm(
  draft: NotebookValues,
  otherNotebooks: readonly Notebook[],
): ParsedForm<NotebookValues> {
  const name = parseRequiredLine(draft.name, TEXT_LIMITS.name, { code: 'nameMissing' });
  if (name.error) return { errors: { name: name.error } };
  if (isNameTaken(name.value, otherNotebooks)) return { errors: { name: { code: 'nameTaken' } } };
  return { values: { ...draft, name: name.value }, errors: {} };
}
