import type { CollectionName, Lists } from '../domain/data';
import { mondayOf } from '../domain/day';
import { grouped, sameItems } from '../domain/lists';
import type { Note, WeeklyIdea } from '../domain/records';
import { keptCollection } from '../storage/keys';
import type { AppState } from './state';

type Child = Lists[Exclude<keyof Lists, 'notebooks'>][number];

const NONE: readonly never[] = [];
const indexes = new WeakMap<readonly Child[], Map<string, readonly Child[]>>();

function byParent<Item extends Child>(list: readonly Item[]): Map<string, readonly Item[]> {
  const index =
    indexes.get(list) ??
    grouped<Child, string>(list, (record) =>
      'dateId' in record ? record.dateId : record.notebookId,
    );
  indexes.set(list, index);
  return index as Map<string, readonly Item[]>;
}

/** The records that belong to a notebook or a date. A list is indexed once, however many ask. */
export function childrenOf<Item extends Child>(
  list: readonly Item[],
  parentId: string,
): readonly Item[] {
  return byParent(list).get(parentId) ?? NONE;
}

export function notebooksWithChangedNotes(
  before: readonly Note[],
  after: readonly Note[],
): string[] {
  if (before === after) return [];
  const notebookIds = new Set([...byParent(before).keys(), ...byParent(after).keys()]);
  return [...notebookIds].filter((id) => !sameItems(childrenOf(before, id), childrenOf(after, id)));
}

export function thisWeeksIdea(
  { data, today }: AppState,
  notebookId: string,
): WeeklyIdea | undefined {
  const monday = mondayOf(today);
  return childrenOf(data.ideas, notebookId).find((idea) => idea.weekStart === monday);
}

/** Damage that he has neither dismissed nor answered with a backup. */
export function damagedCollections({ keptKeys, data }: AppState): CollectionName[] {
  const unseen = keptKeys.filter((key) => !data.settings.acknowledgedDamage.includes(key));
  return [...new Set(unseen.flatMap((key) => keptCollection(key) ?? []))];
}

export function reminderTrouble(state: AppState): 'off' | 'failed' | null {
  const { permission, askingPermission, schedulingFailed, data } = state;
  if (askingPermission) return null;
  const promptIsBehindHim = data.settings.permissionAsked || data.dates.length > 0;
  if (permission === 'denied' || (permission === 'undetermined' && promptIsBehindHim)) return 'off';
  return schedulingFailed ? 'failed' : null;
}
