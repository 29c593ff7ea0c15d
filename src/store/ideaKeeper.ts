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

type WeekRule = (input: WeekInput) => readonly WeeklyIdea[];

/** Keeps every notebook's weekly idea in step with its notes, its name and the language. */
export interface IdeaKeeper {
  updateAllIdeas: () => void;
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
  const queuedNotebookIds = new Set<string>();
  let queueTimer: ReturnType<typeof setTimeout> | undefined;

  /** Handles one notebook per timer callback, so that frames render and taps register in between. */
  function processQueue(): void {
    const [notebookId] = queuedNotebookIds;
    if (notebookId === undefined) return;
    queuedNotebookIds.delete(notebookId);
    applyWeekRule(core, notebookId, settleWeek);
    if (queuedNotebookIds.size > 0) queueTimer = setTimeout(processQueue, 0);
  }

  function enqueueNotebooks(notebookIds: readonly string[]): void {
    for (const notebookId of notebookIds) queuedNotebookIds.add(notebookId);
    clearTimeout(queueTimer);
    queueTimer = setTimeout(processQueue, 0);
  }

  /** A single notebook updates synchronously, so a new warning never leaves its idea on screen. */
  function updateIdeas(notebookIds: readonly string[]): void {
    const [firstId, ...otherIds] = new Set(notebookIds);
    if (firstId === undefined) return;
    if (otherIds.length === 0) applyWeekRule(core, firstId, settleWeek);
    else enqueueNotebooks(notebookIds);
  }

  function onChange({ data, words }: AppState, previous: AppState): void {
    if (previous.status === 'loading') return;
    const unchanged = new Set(words === previous.words ? previous.data.notebooks : []);
    const affected = [
      ...notebooksWithChangedNotes(previous.data.notes, data.notes),
      ...data.notebooks.filter((notebook) => !unchanged.has(notebook)).map(({ id }) => id),
    ];
    updateIdeas(affected);
  }

  return {
    updateAllIdeas: () => updateIdeas(core.data().notebooks.map(({ id }) => id)),
    watch: () => stopAll([core.store.subscribe(onChange), () => clearTimeout(queueTimer)]),
  };
}
