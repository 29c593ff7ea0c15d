import { COLLECTION_NAMES, type Data } from '../../src/domain/collections';
import { encodeCollection } from '../../src/storage/format';
import { getCollectionKey } from '../../src/storage/keys';

/** The keys and values of a store that holds this data. */
export function encodeEntries(data: Data): [string, string][] {
  return COLLECTION_NAMES.map((name) => [getCollectionKey(name), encodeCollection(data[name])]);
}
