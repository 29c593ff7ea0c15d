import { mondayOf } from '../domain/day';
import { attachPersonName } from '../domain/ideas/reader/person';
import { settleWeek, type WeekInput } from '../domain/ideas/week';
import { findById } from '../domain/lists';
import type { WeeklyIdea } from '../domain/records';
import { ideaWording } from '../i18n/ideas/wording';
import { stopAll, type Unsubscribe } from '../services/subscription';
import type { Core } from './core';
import { childrenOf, notebooksWithChangedNotes } from './selectors';
import type { AppState } from './state';

/** Reading many notebooks is spread over frames, so that taps are answered in between. */
const NOTEBOOKS_PER_TURN = 3;

type WeekRule = (input: WeekInput) => readonly WeeklyIdea[];

/** Keeps every notebook's weekly idea in step with its notes, its name and the language. */
export interface IdeaKeeper {
  settleAll: () => void;
  watch: () => Unsubscribe;
}

export function applyWeekRule(core: Core, notebookId: string, rule: WeekRule): void {
  const { data, today, words } = core.store.getState();
  const notebook = findById(data.notebooks, notebookId);
  if (!notebook) return;
  const before = childrenOf(data.ideas, notebookId);
  const notes = childrenOf(data.notes, notebookId).map((note) =>
    attachPersonName(note, notebook.name),
  );
  const after = rule({
    notebook,
    // An idea needs a name, and a recovered notebook has none yet.
    notes: notebook.recovered ? [] : notes,
    ideas: before,
    weekStart: mondayOf(today),
    wording: ideaWording(words.language),
    random: core.services.random,
    newId: core.services.newId,
  });
  if (after === before) return;
  core.write({ ideas: [...data.ideas.filter((idea) => idea.notebookId !== notebookId), ...after] });
}

export function createIdeaKeeper(core: Core): IdeaKeeper {
  let unsettled: string[] = [];
  let nextTurn: ReturnType<typeof setTimeout> | undefined;

  function settle(notebookIds: readonly string[]): void {
    clearTimeout(nextTurn);
    unsettled = [...new Set([...notebookIds, ...unsettled])];
    for (const id of unsettled.splice(0, NOTEBOOKS_PER_TURN)) applyWeekRule(core, id, settleWeek);
    if (unsettled.length > 0) nextTurn = setTimeout(() => settle([]), 0);
  }

  function onChange({ data, words }: AppState, previous: AppState): void {
    if (previous.status === 'loading') return;
    const unchanged = new Set(words === previous.words ? previous.data.notebooks : []);
    const affected = [
      ...notebooksWithChangedNotes(previous.data.notes, data.notes),
      ...data.notebooks.filter((notebook) => !unchanged.has(notebook)).map(({ id }) => id),
    ];
    if (affected.length > 0) settle(affected);
  }

  return {
    settleAll: () => settle(core.data().notebooks.map(({ id }) => id)),
    watch: () => stopAll([core.store.subscribe(onChange), () => clearTimeout(nextTurn)]),
  };
}
