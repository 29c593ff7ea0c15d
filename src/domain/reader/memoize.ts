/** Caches by a string key. Use it only where the number of distinct keys is small. */
export function memoize<Result>(compute: (key: string) => Result): (key: string) => Result {
  const cache = new Map<string, Result>();
  return (key) => {
    let result = cache.get(key);
    if (result === undefined) {
      result = compute(key);
      cache.set(key, result);
    }
    return result;
  };
}

/** Caches by the identity of an immutable record or list, and recomputes when the name changes. */
export function memoizeByRecord<Input extends object, Result>(
  compute: (input: Input, personName: string) => Result,
): (input: Input, personName: string) => Result {
  const cache = new WeakMap<Input, { personName: string; result: Result }>();
  return (input, personName) => {
    const entry = cache.get(input);
    if (entry?.personName === personName) return entry.result;
    const result = compute(input, personName);
    cache.set(input, { personName, result });
    return result;
  };
}
