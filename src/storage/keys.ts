import { COLLECTION_NAMES, type CollectionName } from '../domain/data';

export const KEY_PREFIX = 'saijai.';

export const collectionKey = (name: CollectionName): string => `${KEY_PREFIX}${name}`;

/** Where the raw text of a damaged collection is kept. */
export const keptKey = (name: CollectionName, suffix: string): string =>
  `${KEY_PREFIX}kept.${name}.${suffix}`;

/** The collection whose raw text a key holds, if it is such a key. */
export function keptCollection(key: string): CollectionName | undefined {
  return COLLECTION_NAMES.find((name) => key.startsWith(keptKey(name, '')));
}
