import { COLLECTION_NAMES, type CollectionName, type Data } from '../domain/collections';
import type { Services } from '../services';
import { decodeEnvelope } from './envelope';
import { FORMAT_VERSION } from './format';
import { getCollectionKey, getKeptCollection, getKeptKey } from './keys';
import { parseData } from './parseData';

/** After any of these, nothing may be written. */
export type LoadFailure = 'unreadable' | 'newer' | 'cannotKeep';

export interface LoadResult {
  failure: LoadFailure | null;
  /** Everything that could be read, also after a failure. */
  data: Data;
  /** Collections whose stored text is damaged or in an older version. */
  outdatedNames: CollectionName[];
  /** Every key that holds the raw text of a damaged collection, from this launch or an earlier. */
  keptKeys: string[];
}

type ErrorHandler = (operation: string, error: unknown) => void;

/** Call it once per launch: after a failed read, iOS answers the next one with "no data". */
export async function loadData(
  { storage, newId }: Pick<Services, 'storage' | 'newId'>,
  onError: ErrorHandler,
): Promise<LoadResult> {
  let failure: LoadFailure | null = null;
  const recordFailure =
    (cause: LoadFailure, operation: string) =>
    (error: unknown): null => {
      onError(operation, error);
      failure ??= cause;
      return null;
    };

  // Key by key, since one bad value fails a whole `multiGet`.
  const [allKeys, ...texts] = await Promise.all([
    storage.getAllKeys().catch(recordFailure('unreadable', 'list storage keys')),
    ...COLLECTION_NAMES.map((name) =>
      storage.getItem(getCollectionKey(name)).catch(recordFailure('unreadable', `read ${name}`)),
    ),
  ]);
  const stored = COLLECTION_NAMES.flatMap((name, index) => {
    const text = texts[index];
    return typeof text === 'string' ? { name, text, envelope: decodeEnvelope(name, text) } : [];
  });
  if (stored.some(({ envelope }) => envelope.version > FORMAT_VERSION)) failure = 'newer';

  const { data, invalidCounts } = parseData(
    Object.fromEntries(stored.map(({ name, envelope }) => [name, envelope])),
  );
  const damaged = stored.filter(
    ({ name, envelope }) => envelope.isRepaired || invalidCounts.has(name),
  );
  const keptKeys = allKeys?.filter(getKeptCollection) ?? [];
  for (const { name, text, envelope } of failure ? [] : damaged) {
    const cause = envelope.isRepaired
      ? 'invalid JSON envelope'
      : `invalidCount=${invalidCounts.get(name)}`;
    onError(`parse ${name}`, new Error(cause));
    const key = getKeptKey(name, newId());
    await storage.setItem(key, text).catch(recordFailure('cannotKeep', `keep damaged ${name}`));
    keptKeys.push(key);
  }

  const older = stored.filter(({ envelope }) => envelope.version < FORMAT_VERSION);
  return { failure, data, keptKeys, outdatedNames: [...damaged, ...older].map(({ name }) => name) };
}
