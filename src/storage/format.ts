import { z } from 'zod';
import type { CollectionName, Data, ListName, Lists } from '../domain/data';
import { idsOf, type Identified } from '../domain/lists';
import {
  giftIdeaSchema,
  importantDateSchema,
  notebookSchema,
  noteSchema,
  planStepSchema,
  settingsSchema,
  weeklyIdeaSchema,
  type Settings,
} from '../domain/records';
import { comparable } from '../domain/text';

export const FORMAT_VERSION = 1;

/** Android writes a value of over 2 MB but can never read it back. */
const COLLECTION_LIMIT_BYTES = 1_500_000;
const MOST_BYTES_PER_CODE_UNIT = 3;

const ENUM_FIELD_NAMES = ['relation', 'category', 'certainty', 'questionKey', 'ideaUse', 'kind'];

const RECORD_SCHEMAS: {
  [Name in ListName]: z.ZodType<Lists[Name][number], z.ZodTypeDef, unknown>;
} = {
  notebooks: notebookSchema,
  dates: importantDateSchema,
  notes: noteSchema,
  gifts: giftIdeaSchema,
  steps: planStepSchema,
  ideas: weeklyIdeaSchema,
};

export interface Salvaged<Value> {
  value: Value;
  /** How many records or settings could not be read. */
  lost: number;
}

/** Undefined, which no JSON text gives, when the text is not JSON. */
export function parseJson(text: string): unknown {
  try {
    // Trimming also drops a byte-order mark.
    return JSON.parse(text.trim());
  } catch {
    return undefined;
  }
}

export function encodeCollection(data: Data[CollectionName] | readonly Identified[]): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** A collection that is already past the limit may still shrink. */
export function outgrowsLimit(before: Data[CollectionName], after: Data[CollectionName]): boolean {
  if (after === before) return false;
  const text = encodeCollection(after);
  if (text.length * MOST_BYTES_PER_CODE_UNIT <= COLLECTION_LIMIT_BYTES) return false;
  const bytesOf = (json: string): number => new TextEncoder().encode(json).length;
  const bytes = bytesOf(text);
  return bytes > COLLECTION_LIMIT_BYTES && bytes > bytesOf(encodeCollection(before));
}

/** Drops an exact copy. A different record under a used id gets an id of its own. */
function withUniqueIds<Item extends Identified>(records: Item[]): Item[] {
  const usedIds = idsOf(records);
  if (usedIds.size === records.length) return records;
  const distinct = new Map(records.map((record) => [JSON.stringify(record), record]));
  const seen = new Set<string>();
  return [...distinct.values()].map((record, index) => {
    let { id } = record;
    if (seen.has(id)) while (usedIds.has(id)) id += `~${index}`;
    seen.add(id);
    usedIds.add(id);
    return { ...record, id };
  });
}

/** A shallow copy of `input`, or an empty object if `input` is not an object. */
function copyFields(input: unknown): Record<string, unknown> {
  return z.record(z.unknown()).catch({}).parse(input);
}

/** Trims and lower-cases the enum values of `input`, which a hand-edited backup may need. */
function normalizeEnumFields(input: unknown): Record<string, unknown> {
  const fields = copyFields(input);
  for (const fieldName of ENUM_FIELD_NAMES) {
    const value = fields[fieldName];
    if (typeof value === 'string') fields[fieldName] = comparable(value);
  }
  return fields;
}

export function salvageList<Name extends ListName>(
  name: Name,
  input: unknown,
): Salvaged<Lists[Name][number][]> {
  if (!Array.isArray(input)) return { value: [], lost: 1 };
  const schema = RECORD_SCHEMAS[name];
  const records: Lists[Name][number][] = [];
  for (const item of input) {
    const record = schema.safeParse(item).data ?? schema.safeParse(normalizeEnumFields(item)).data;
    if (record) records.push(record);
  }
  return { value: withUniqueIds(records), lost: input.length - records.length };
}

/** An invalid setting costs only itself. */
export function salvageSettings(input: unknown): Salvaged<Settings> {
  const parsed = settingsSchema.safeParse(input);
  if (parsed.success) return { value: parsed.data, lost: 0 };
  const invalid = new Set(parsed.error.issues.map((issue) => issue.path[0]));
  const fields = Object.entries(copyFields(input));
  const valid = Object.fromEntries(fields.filter(([name]) => !invalid.has(name)));
  return { value: settingsSchema.parse(valid), lost: invalid.size };
}
