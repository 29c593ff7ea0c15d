import { LIST_NAMES, type CollectionName, type Data } from '../domain/data';
import { missingFrom, type Identified } from '../domain/lists';
import type { KeyValueStore } from '../services';
import { encodeCollection } from './format';
import { collectionKey, KEY_PREFIX } from './keys';

/** What storage is known to hold. A collection that is absent here is written at the next save. */
export type SavedData = Partial<Omit<Data, Parent> & Record<Parent, readonly Identified[]>>;

const PARENTS = ['notebooks', 'dates'] as const;
const CHILDREN = ['notes', 'gifts', 'steps', 'ideas'] as const;
type Parent = (typeof PARENTS)[number];

/**
 * Writes the collections that changed, one at a time, and records each in `saved`. Wherever it
 * stops, every stored record has its parent: parents are added first and removed last.
 */
export async function saveChanges(
  storage: KeyValueStore,
  saved: SavedData,
  data: Data,
): Promise<void> {
  const write = async <Name extends CollectionName>(
    name: Name,
    value: NonNullable<SavedData[Name]>,
  ): Promise<void> => {
    if (saved[name] === value) return;
    await storage.setItem(collectionKey(name), encodeCollection(value));
    saved[name] = value;
  };

  // First, so that restored dates are never stored without the backup's discreet setting.
  await write('settings', data.settings);
  for (const name of PARENTS) {
    if (saved[name] === data[name]) continue;
    const stored = saved[name] ?? [];
    const removed = missingFrom(data[name], stored);
    if (removed.length === 0) await write(name, data[name]);
    else if (missingFrom<Identified>(stored, data[name]).length > 0) {
      await write(name, [...data[name], ...removed]);
    }
  }
  for (const name of [...CHILDREN, ...[...PARENTS].reverse()]) await write(name, data[name]);
}

/** Removes every key of the app, kept text included, children before their parents. */
export async function eraseStorage(storage: KeyValueStore): Promise<void> {
  const listKeys = LIST_NAMES.map(collectionKey).reverse();
  const allKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  for (const key of new Set([...listKeys, ...allKeys])) await storage.removeItem(key);
}
