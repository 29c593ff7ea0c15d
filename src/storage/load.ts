import { z } from 'zod';
import {
  buildLists,
  COLLECTION_NAMES,
  EMPTY_DATA,
  type CollectionName,
  type Data,
} from '../domain/data';
import type { KeyValueStore } from '../services';
import { FORMAT_VERSION, parseJson, salvageList, salvageSettings, type Salvaged } from './format';
import { collectionKey, keptCollection, keptKey } from './keys';

/** After any of these, nothing may be written. */
export type LoadFailure = 'unreadable' | 'newer' | 'cannotKeep';

export interface Loaded {
  data: Data;
  /** Collections whose stored text is still the damaged one. */
  damaged: CollectionName[];
  /** Every key that holds the raw text of a damaged collection, from this launch or an earlier. */
  keptKeys: string[];
}

const envelopeSchema = z.object({ version: z.number().min(1), data: z.unknown() });

interface StoredValue {
  text: string;
  envelope: z.infer<typeof envelopeSchema> | undefined;
}
type StoredValues = Map<CollectionName, StoredValue>;

/** Key by key, since one bad value fails a whole `multiGet`. */
async function readValues(storage: KeyValueStore): Promise<StoredValues> {
  const values: StoredValues = new Map();
  await Promise.all(
    COLLECTION_NAMES.map(async (name) => {
      const text = await storage.getItem(collectionKey(name));
      if (text === null) return;
      values.set(name, { text, envelope: envelopeSchema.safeParse(parseJson(text)).data });
    }),
  );
  return values;
}

function salvage(values: StoredValues): { data: Data; damagedText: Map<CollectionName, string> } {
  const damagedText = new Map<CollectionName, string>();
  const read = <Value>(name: CollectionName, parse: (input: unknown) => Salvaged<Value>): Value => {
    const stored = values.get(name);
    const { value, lost } = parse(stored ? stored.envelope?.data : EMPTY_DATA[name]);
    if (stored && lost > 0) damagedText.set(name, stored.text);
    return value;
  };
  const lists = buildLists((name) => read(name, (input) => salvageList(name, input)));
  return { data: { ...lists, settings: read('settings', salvageSettings) }, damagedText };
}

/** Call it once per launch: after a failed read, iOS answers the next one with "no data". */
export async function loadData(
  storage: KeyValueStore,
  newId: () => string,
): Promise<Loaded | LoadFailure> {
  const read = await Promise.all([readValues(storage), storage.getAllKeys()]).catch(() => null);
  if (!read) return 'unreadable';
  const [values, keys] = read;
  for (const { envelope } of values.values()) {
    if (envelope && envelope.version > FORMAT_VERSION) return 'newer';
  }

  const { data, damagedText } = salvage(values);
  const keptKeys = keys.filter(keptCollection);
  try {
    for (const [name, text] of damagedText) {
      const key = keptKey(name, newId());
      await storage.setItem(key, text);
      keptKeys.push(key);
    }
  } catch {
    return 'cannotKeep';
  }
  return { data, damaged: [...damagedText.keys()], keptKeys };
}
