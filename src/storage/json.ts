export type Fields = Record<string, unknown>;

/** Undefined, which no JSON text gives, if `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    // Trimming also drops a byte-order mark.
    return JSON.parse(text.trim());
  } catch {
    // The SyntaxError quotes `text`, so callers report the failure in their own words.
    return undefined;
  }
}

export function isFields(input: unknown): input is Fields {
  return typeof input === 'object' && input !== null && !Array.isArray(input);
}
