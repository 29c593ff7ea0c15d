import { version } from '../../../package.json';
import type { Lists } from '../../domain/collections';
import { getWeekStart, type Day } from '../../domain/day';
import { dropOldestIdeas } from '../../domain/ideas/history';
import { settleWeek, type WeekInput } from '../../domain/ideas/week';
import { selectByNotebook } from '../../domain/indexes';
import { collectIds, excludeById, hasSameItems } from '../../domain/lists';
import type { Note, Notebook, WeeklyIdea } from '../../domain/records';
import { hashText } from '../../domain/text';
import { getIdeaWording } from '../../i18n/ideas/wording';
import type { Services } from '../../services';
import { exceedsSizeLimit } from '../../storage/format';
import { selectWeekIdea } from '../selectors';
import type { AppState } from '../state';
import { applyChange, type Change } from '../update/change';

type WeekRule = (input: WeekInput) => readonly WeeklyIdea[];

/** Changes when an input of the week's idea does. It reads no note, so a launch can afford it. */
function computeFingerprint(state: AppState, notebook: Notebook): number {
  const notes = selectByNotebook(state.data.notes, notebook.id);
  const inputs = [
    version,
    getWeekStart(state.today),
    state.translator.language,
    notebook.name,
    notebook.relation,
    notes.length,
    notes.reduce((latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest), ''),
    notes.reduce((length, { title, value }) => length + title.length + value.length, 0),
    selectWeekIdea(state, notebook.id)?.text,
  ];
  return hashText(inputs.join());
}

export function findUnsettledNotebook(state: AppState): Notebook | undefined {
  const { notebooks, settings } = state.data;
  return notebooks.find(
    (notebook) => settings.ideaFingerprints[notebook.id] !== computeFingerprint(state, notebook),
  );
}

function trimIdeas(ideas: readonly WeeklyIdea[], today: Day): readonly WeeklyIdea[] {
  return exceedsSizeLimit(ideas)
    ? trimIdeas(dropOldestIdeas(ideas, getWeekStart(today)), today)
    : ideas;
}

/** Applies `rule` to the ideas of `notebook`, and records the fingerprint of the result. */
export function applyWeekRule(
  rule: WeekRule,
  notebook: Notebook,
  state: AppState,
  { random, newId }: Services,
): Change {
  const { data, today, translator } = state;
  const before = selectByNotebook(data.ideas, notebook.id);
  const after = rule({
    notebook,
    // An idea needs a name, and a recovered notebook has none yet.
    notes: notebook.recovered ? [] : selectByNotebook(data.notes, notebook.id),
    ideas: before,
    weekStart: getWeekStart(today),
    wording: getIdeaWording(translator.language),
    random,
    newId,
  });
  const lists = {
    ideas:
      after === before
        ? data.ideas
        : trimIdeas([...excludeById(before, data.ideas), ...after], today),
  };
  const fingerprint = computeFingerprint(applyChange(state, { lists }), notebook);
  return {
    lists,
    settings: {
      ideaFingerprints: { ...data.settings.ideaFingerprints, [notebook.id]: fingerprint },
    },
  };
}

/**
 * Settles a single edited notebook at once, so that a new warning never leaves its idea on screen.
 * Several are only marked as unsettled, for `createIdeaQueue`.
 */
export function settleEditedNotebook(
  next: AppState,
  previous: AppState,
  services: Services,
): Change | null {
  const { data } = next;
  const changedLists = (['notes', 'ideas'] as const).filter(
    (name) => data[name] !== previous.data[name],
  );
  if (changedLists.length === 0 && data.notebooks === previous.data.notebooks) return null;

  const previousNotebooks = new Set(previous.data.notebooks);
  const isEdited = (notebook: Notebook): boolean =>
    !previousNotebooks.has(notebook) ||
    changedLists.some((name) => {
      const selectRecords = (lists: Lists): readonly unknown[] =>
        selectByNotebook<Note | WeeklyIdea>(lists[name], notebook.id);
      return !hasSameItems(selectRecords(data), selectRecords(previous.data));
    });
  const edited = data.notebooks.filter(isEdited);
  const settledIds = collectIds(excludeById(edited, data.notebooks));
  const invalidation: Change = {
    lists: changedLists.includes('ideas') ? { ideas: trimIdeas(data.ideas, next.today) } : {},
    settings: {
      ideaFingerprints: Object.fromEntries(
        Object.entries(data.settings.ideaFingerprints).filter(([id]) => settledIds.has(id)),
      ),
    },
  };

  const [notebook, secondNotebook] = edited;
  if (!notebook || secondNotebook) return invalidation;
  return applyWeekRule(settleWeek, notebook, applyChange(next, invalidation), services);
}
