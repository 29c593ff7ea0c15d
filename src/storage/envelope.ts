import { jsonrepair } from 'jsonrepair';
import { z } from 'zod';
import type { CollectionName } from '../domain/collections';
import { parseJson } from './json';

/** The stored value of one collection, before migration and validation. */
export interface Envelope {
  version: number;
  data: unknown;
  /** True if the text was not a valid envelope, and `data` is what could be recovered from it. */
  isRepaired?: boolean;
}

const envelopeSchema = z.object({
  version: z.number().min(1),
  data: z.custom((data) => data !== undefined),
});

/** Every record is written with `id` first. Inside a JSON string these quotes would be escaped. */
const RECORD_START = /(?=\{"id":)/;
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
  return text
    .slice(text.search(/\[|\{"id":/))
    .replace(/^\[|\]\}?\s*$/g, '')
    .split(RECORD_START)
    .flatMap((chunk) => {
      // A truncated record is dropped: half of a warning can read as a liking.
      const closedChunk = chunk.slice(0, chunk.lastIndexOf('}') + 1);
      return repairJson(`[${closedChunk}]`) ?? [];
    });
}

export function decodeEnvelope(name: CollectionName, text: string): Envelope {
  const envelope = envelopeSchema.safeParse(parseJson(text)).data;
  if (envelope) return { version: envelope.version, data: envelope.data };

  return {
    // Migrations leave newer records unchanged, so version 1 is a safe assumption.
    version: Number(VERSION.exec(text)?.[1] ?? 1),
    data:
      name === 'settings'
        ? envelopeSchema.safeParse(repairJson(text)).data?.data
        : recoverRecords(text),
    isRepaired: true,
  };
}
