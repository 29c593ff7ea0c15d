import type { Identified } from '../domain/lists';
import { memoizeByIdentity } from '../domain/memoize';
import type { Note } from '../domain/records';
import type { Settings } from '../domain/settings';

export const FORMAT_VERSION = 2;

/** Android writes a value of over 2 MB but can never read it back. */
const COLLECTION_LIMIT_BYTES = 1_500_000;
const MAX_BYTES_PER_CODE_UNIT = 3;

/**
 * Puts `id` first, which marks the start of a record in damaged text. Omits a note's unset
 * corrections, so that migrating a full version 1 collection does not enlarge it.
 */
export function toStoredRecord(record: Identified & Partial<Note>): object {
  const { id, subject, subjectKind, rulings = {}, givesIdeas } = record;
  return Object.assign({ id }, record, {
    subject: subject ?? undefined,
    subjectKind: subjectKind ?? undefined,
    rulings: Object.keys(rulings).length > 0 ? rulings : undefined,
    givesIdeas: givesIdeas === false ? false : undefined,
  });
}

// Cached, so that saving one note does not serialise the others again.
const encodeRecord = memoizeByIdentity((record: Identified) =>
  JSON.stringify(toStoredRecord(record)),
);

export function encodeCollection(data: Settings | readonly Identified[]): string {
  const json = 'length' in data ? `[${data.map(encodeRecord).join()}]` : JSON.stringify(data);
  return `{"version":${FORMAT_VERSION},"data":${json}}`;
}

const countBytes = (text: string): number => new TextEncoder().encode(text).length;

/** Whether `after` is over the limit and larger than `before`. An oversized list may still shrink. */
export function exceedsSizeLimit(
  after: readonly Identified[],
  before: readonly Identified[] = [],
): boolean {
  if (after === before) return false;
  const text = encodeCollection(after);
  if (text.length * MAX_BYTES_PER_CODE_UNIT <= COLLECTION_LIMIT_BYTES) return false;
  const byteCount = countBytes(text);
  return byteCount > COLLECTION_LIMIT_BYTES && byteCount > countBytes(encodeCollection(before));
}
