import { memoizeByIdentity } from '../memoize';

/** Caches by a string key. Use it only where the number of distinct keys is small. */
export function memoizeByKey<Result>(compute: (key: string) => Result): (key: string) => Result {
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

/** Caches by the person's name and the identity of an immutable record or list. */
export function memoizeByRecord<Input extends object, Result>(
  compute: (input: Input, personName: string) => Result,
): (input: Input, personName: string) => Result {
  const getCache = memoizeByKey((name) =>
    memoizeByIdentity((input: Input) => compute(input, name)),
  );
  return (input, personName) => getCache(personName)(input);
}
