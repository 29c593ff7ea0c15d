import { LIST_NAMES, type CollectionName, type ListName } from '../../domain/collections';
import type { Envelope } from '../envelope';
import { isFields, type Fields } from '../json';
import { FROM_VERSION_1 } from './fromVersion1';

/** A missing entry is an empty collection. */
export type Envelopes = Partial<Record<CollectionName, Envelope>>;

/**
 * Upgrades the records of each named list by one version. `getRecords` gives another list, which
 * may already be in a later version. A record that is already upgraded must pass unchanged.
 */
export type Migration = Partial<
  Record<ListName, (records: Fields[], getRecords: (name: ListName) => Fields[]) => Fields[]>
>;

/** The entry at index `n` upgrades version `n + 1`. */
const MIGRATIONS: readonly Migration[] = [FROM_VERSION_1];

/** Pure. Each collection has its own version, so a partly migrated store needs no special case. */
export function migrateEnvelopes(envelopes: Envelopes): Envelopes {
  const migrated = { ...envelopes };
  const getRecords = (name: ListName): Fields[] => {
    const data = migrated[name]?.data;
    return Array.isArray(data) ? data.map((item: unknown) => (isFields(item) ? item : {})) : [];
  };

  MIGRATIONS.forEach((migration, index) => {
    for (const name of LIST_NAMES) {
      const envelope = migrated[name];
      if (envelope?.version !== index + 1 || !Array.isArray(envelope.data)) continue;
      const data = migration[name]?.(getRecords(name), getRecords) ?? envelope.data;
      migrated[name] = { ...envelope, version: index + 2, data };
    }
  });
  return migrated;
}
