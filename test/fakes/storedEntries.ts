import { COLLECTION_NAMES, type Data } from '../../src/domain/data';
import { encodeCollection } from '../../src/storage/format';
import { collectionKey } from '../../src/storage/keys';

/** The keys and values of a store that holds this data. */
export function storedEntries(data: Data): [string, string][] {
  return COLLECTION_NAMES.map((name) => [collectionKey(name), encodeCollection(data[name])]);
}
