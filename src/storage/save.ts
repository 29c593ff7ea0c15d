import { LIST_NAMES, type CollectionName, type Data, type ListName } from '../domain/collections';
import { excludeById, type Identified } from '../domain/lists';
import type { Settings } from '../domain/settings';
import type { KeyValueStore } from '../services';
import { encodeCollection } from './format';
import { getCollectionKey, getKeptCollection } from './keys';

type CollectionValue = Settings | readonly Identified[];

/** What storage is known to hold. A collection that is absent here is written at the next save. */
export type SavedData = Partial<Record<ListName, readonly Identified[]> & Pick<Data, 'settings'>>;

const CHILDREN_FIRST = [...LIST_NAMES].reverse();

/**
 * Writes the collections that changed, one at a time, and records each in `saved`. All additions
 * are written before any removal, so an interruption leaves no record without its parent and
 * loses none that moved to another collection.
 */
export async function saveChanges(
  storage: KeyValueStore,
  saved: SavedData,
  data: Data,
): Promise<void> {
  const writeCollection = async (name: CollectionName, value: CollectionValue): Promise<void> => {
    if (saved[name] === value) return;
    await storage.setItem(getCollectionKey(name), encodeCollection(value));
    Object.assign(saved, { [name]: value });
  };

  // First, so that restored dates are never stored without the backup's discreet setting.
  await writeCollection('settings', data.settings);
  for (const name of LIST_NAMES) {
    if (saved[name] === data[name]) continue;
    const stored = saved[name] ?? [];
    const removed = excludeById(data[name], stored);
    const hasAdditions = data[name].length + removed.length > stored.length;
    if (removed.length === 0) await writeCollection(name, data[name]);
    else if (hasAdditions) await writeCollection(name, [...data[name], ...removed]);
  }
  for (const name of CHILDREN_FIRST) await writeCollection(name, data[name]);
}

/** Removes every key of the app, children first and settings last. */
export async function eraseStorage(
  storage: KeyValueStore,
  onListErased: (name: ListName) => void,
): Promise<void> {
  const keptKeys = (await storage.getAllKeys()).filter(getKeptCollection);
  for (const name of CHILDREN_FIRST) {
    await storage.removeItem(getCollectionKey(name));
    onListErased(name);
  }
  for (const key of [...keptKeys, getCollectionKey('settings')]) await storage.removeItem(key);
}
