import { COLLECTION_NAMES, type CollectionName } from '../domain/collections';

const KEY_PREFIX = 'saijai.';

export const getCollectionKey = (name: CollectionName): string => `${KEY_PREFIX}${name}`;

/** Where the raw text of a damaged collection is kept. */
export const getKeptKey = (name: CollectionName, suffix: string): string =>
  `${KEY_PREFIX}kept.${name}.${suffix}`;

/** The collection whose raw text a key holds, if it is such a key. */
export function getKeptCollection(key: string): CollectionName | undefined {
  return COLLECTION_NAMES.find((name) => key.startsWith(getKeptKey(name, '')));
}
