import type { Identified } from '../domain/lists';
import { memoizeByIdentity } from '../domain/memoize';
import type { Settings } from '../domain/settings';
import type { Fields } from './json';

export const FORMAT_VERSION = 2;

/** Android writes a value of over 2 MB but can never read it back. */
const COLLECTION_LIMIT_BYTES = 1_500_000;
const MAX_BYTES_PER_CODE_UNIT = 3;

/** Omitted when written, so that migrating a full version 1 collection does not enlarge it. */
const OMITTED_DEFAULTS = {
  subject: 'null',
  subjectKind: 'null',
  rulings: '{}',
  givesIdeas: 'true',
};

/** `id` comes first, since it marks the start of a record in damaged text. */
export function toStoredRecord({ id, ...otherFields }: Identified): Fields {
  const fields: Fields = { id, ...otherFields };
  for (const [name, json] of Object.entries(OMITTED_DEFAULTS)) {
    if (JSON.stringify(fields[name]) === json) fields[name] = undefined;
  }
  return fields;
}

// Cached per record, so that saving one note does not serialise the others again.
const encodeRecord = memoizeByIdentity((record: Identified) =>
  JSON.stringify(toStoredRecord(record)),
);

export function encodeCollection(data: Settings | readonly Identified[]): string {
  const json = 'length' in data ? `[${data.map(encodeRecord).join()}]` : JSON.stringify(data);
  return `{"version":${FORMAT_VERSION},"data":${json}}`;
}

const countRecordBytes = memoizeByIdentity(
  (record: Identified) => new TextEncoder().encode(encodeRecord(record)).length + 1,
);

const countBytes = (records: readonly Identified[]): number =>
  records.reduce((sum, record) => sum + countRecordBytes(record), 0);

/** Whether `after` is over the limit and larger than `before`. An oversized list may still shrink. */
export function exceedsSizeLimit(
  after: readonly Identified[],
  before: readonly Identified[] = [],
): boolean {
  if (after === before) return false;
  const codeUnitCount = after.reduce((sum, record) => sum + encodeRecord(record).length + 1, 0);
  if (codeUnitCount * MAX_BYTES_PER_CODE_UNIT <= COLLECTION_LIMIT_BYTES) return false;
  const byteCount = countBytes(after);
  return byteCount > COLLECTION_LIMIT_BYTES && byteCount > countBytes(before);
}
