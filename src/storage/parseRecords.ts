import * as v from 'valibot';
import { COLLECTIONS, type ListName, type Records } from '../domain/collections';
import { collectIds, type Identified } from '../domain/lists';
import { settingsSchema, type Settings } from '../domain/settings';
import { hashText, normalizeText } from '../domain/text';
import { isFields, type Fields } from './json';

const ENUM_FIELD_NAMES = [
  'relation',
  'category',
  'certainty',
  'questionKey',
  'meaning',
  'kind',
  'occasion',
  'rule',
  'theme',
  'language',
  'era',
];

export interface Parsed<Value> {
  value: Value;
  /** How many records or settings were invalid. */
  invalidCount: number;
}

/** Undoes what editing a backup by hand does to a value: spaces, capitals and a full stop. */
export const normalizeEnumValue = (value: string): string =>
  normalizeText(value).replace(/\.$/, '');

function normalizeEnumFields(input: Fields): Fields {
  const fields = { ...input };
  for (const fieldName of ENUM_FIELD_NAMES) {
    const value = fields[fieldName];
    if (typeof value === 'string') fields[fieldName] = normalizeEnumValue(value);
  }
  return fields;
}

/** Drops an exact copy. A different record under a used id gets an id of its own. */
function makeIdsUnique<Item extends Identified>(records: Item[]): Item[] {
  const usedIds = collectIds(records);
  if (usedIds.size === records.length) return records;
  const distinct = new Map(records.map((record) => [JSON.stringify(record), record]));
  const seenIds = new Set<string>();
  return [...distinct.values()].map((record, index) => {
    let { id } = record;
    if (seenIds.has(id)) while (usedIds.has(id)) id += `~${index}`;
    seenIds.add(id);
    usedIds.add(id);
    return { ...record, id };
  });
}

export function parseList<Name extends ListName>(
  name: Name,
  input: unknown,
): Parsed<Records[Name][]> {
  if (!Array.isArray(input)) return { value: [], invalidCount: 1 };
  const { schema, labelField } = COLLECTIONS[name];
  const records: Records[Name][] = [];
  for (const item of input) {
    // Normalising is slow, so an item without its label is rejected first.
    if (!isFields(item) || typeof item[labelField] !== 'string') continue;
    const firstResult = v.safeParse(schema, item);
    const result = firstResult.success ? firstResult : v.safeParse(schema, normalizeRecord(item));
    if (result.success) records.push(result.output);
  }
  return { value: makeIdsUnique(records), invalidCount: input.length - records.length };
}

/** A missing id is derived from the content, so that the same file always gives the same id. */
function normalizeRecord(item: Fields): Fields {
  const texts = Object.values(item).filter((value) => typeof value === 'string');
  const id =
    typeof item.id === 'string' && item.id !== '' ? item.id : `derived-${hashText(texts.join())}`;
  return { ...normalizeEnumFields(item), id };
}

/** An invalid setting takes its default, except `discreet`, which is then assumed to be on. */
export function parseSettings(input: unknown, isRepaired = false): Parsed<Settings> {
  const fields = isFields(input) ? normalizeEnumFields(input) : {};
  const issues = v.safeParse(settingsSchema, fields).issues ?? [];
  const invalidNames = new Set(issues.map((issue) => issue.path?.[0].key));
  const settings = v.parse(
    settingsSchema,
    Object.fromEntries(Object.entries(fields).filter(([name]) => !invalidNames.has(name))),
  );

  const isIncomplete = isRepaired || !isFields(input);
  const isDiscreetUnknown =
    invalidNames.has('discreet') || (isIncomplete && fields.discreet === undefined);
  return {
    value: isDiscreetUnknown ? { ...settings, discreet: true, isDiscreetAssumed: true } : settings,
    invalidCount: invalidNames.size + Number(!isFields(input)),
  };
}
