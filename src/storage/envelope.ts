import { jsonrepair } from 'jsonrepair';
import * as v from 'valibot';
import type { CollectionName } from '../domain/collections';
import { parseJson } from './json';

/** The stored value of one collection, before migration and validation. */
export interface Envelope {
  version: number;
  data: unknown;
  /** True if the text was not a valid envelope, and `data` is what could be recovered from it. */
  isRepaired?: boolean;
}

const envelopeSchema = v.object({ version: v.pipe(v.number(), v.minValue(1)), data: v.unknown() });

const parseEnvelope = (json: unknown): Envelope | undefined =>
  v.is(envelopeSchema, json) ? { version: json.version, data: json.data } : undefined;

/** `{"id":` starts every record, and is matched also with one of its marks missing. */
const RECORD_START = /(?=\{"?id"?:?"|(?<=\},)"id":)/;
const VERSION = /version"?:?(\d+)/;

function repairJson(text: string): unknown {
  try {
    return parseJson(text) ?? parseJson(jsonrepair(text));
  } catch {
    // The raw text is kept, and the caller reports the damage.
    return undefined;
  }
}

/** Repairs each record separately, so that damage to one cannot spread to the records after it. */
function recoverRecords(text: string): unknown[] {
  const chunks = text
    .slice(text.search(/\[|\{"id":/))
    .replace(/^\[/, '')
    .split(RECORD_START);
  const lastChunk = chunks.pop() ?? '';
  const isTruncated = !/\}(?:\]\}?|\})\s*$/.test(lastChunk);
  const lastRecord = lastChunk.replace(/(?<=\})(?:,|\]\}?|\})\s*$/, '');
  return [
    ...chunks.map((chunk) => repairJson(`[${chunk}]`)),
    // A truncated record is not completed, since half of a warning can read as a liking.
    isTruncated
      ? parseJson(lastRecord.replace(/,\{"?i?d?"?:?$/, ''))
      : repairJson(`[${lastRecord}]`),
  ].flatMap((records) => records ?? []);
}

function recoverSettings(text: string): unknown {
  const withoutTruncatedField = text.replace(/,[^,}]*$/, '');
  return parseEnvelope(repairJson(withoutTruncatedField))?.data;
}

export function decodeEnvelope(name: CollectionName, text: string): Envelope {
  const envelope = parseEnvelope(parseJson(text));
  if (envelope) return envelope;

  return {
    // Migrations leave newer records unchanged, so version 1 is a safe assumption.
    version: Number(VERSION.exec(text)?.[1] ?? 1),
    data: name === 'settings' ? recoverSettings(text) : recoverRecords(text),
    isRepaired: true,
  };
}
