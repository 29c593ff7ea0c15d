import { buildLists, EMPTY_DATA, type CollectionName, type Data } from '../domain/collections';
import { migrateEnvelopes, type Envelopes } from './migrations';
import { parseList, parseSettings, type Parsed } from './parseRecords';

export interface ParsedData {
  data: Data;
  /** By collection, for those that have any: how many records or settings were invalid. */
  invalidCounts: Map<CollectionName, number>;
}

/** Migrates and validates. The store and backup files both pass through here. */
export function parseData(envelopes: Envelopes): ParsedData {
  const migrated = migrateEnvelopes(envelopes);
  const invalidCounts = new Map<CollectionName, number>();

  function parseCollection<Value>(
    name: CollectionName,
    parse: (input: unknown) => Parsed<Value>,
  ): Value {
    const envelope = migrated[name];
    const { value, invalidCount } = parse(envelope ? envelope.data : EMPTY_DATA[name]);
    if (invalidCount > 0) invalidCounts.set(name, invalidCount);
    return value;
  }

  const lists = buildLists((name) => parseCollection(name, (input) => parseList(name, input)));
  const settings = parseCollection('settings', (input) =>
    parseSettings(input, migrated.settings?.isRepaired),
  );
  return { data: { ...lists, settings }, invalidCounts };
}
