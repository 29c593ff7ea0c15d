import { findById } from './lists';
import type { ImportantDate, Notebook } from './records';
import { comparable, shorten, TEXT_LIMITS } from './text';

type Named = readonly { name: string }[];

export function isNameTaken(name: string, notebooks: Named): boolean {
  const wanted = comparable(name);
  return notebooks.some((notebook) => comparable(notebook.name) === wanted);
}

/** "Nim", or "Nim (2)" when that is taken. */
export function freeName(name: string, notebooks: Named): string {
  const taken = new Set(notebooks.map((notebook) => comparable(notebook.name)));
  let candidate = name;
  for (let copy = 2; taken.has(comparable(candidate)); copy += 1) {
    const suffix = ` (${copy})`;
    candidate = shorten(name, TEXT_LIMITS.name - suffix.length) + suffix;
  }
  return candidate;
}

/** "Ann’s birthday" names Ann; "Anniversary" does not. */
function mentionsName(text: string, name: string): boolean {
  const parts = comparable(text).split(comparable(name));
  return parts
    .slice(1)
    .some((after, index) => !/^[a-z]/.test(after) && !/[a-z]$/.test(parts[index] ?? ''));
}

/** The person's name, when there are several people and the title does not say whose date it is. */
export function nameToAdd(date: ImportantDate, notebooks: readonly Notebook[]): string | null {
  const owner = notebooks.length > 1 ? findById(notebooks, date.notebookId) : undefined;
  return !owner || owner.recovered || mentionsName(date.title, owner.name) ? null : owner.name;
}
