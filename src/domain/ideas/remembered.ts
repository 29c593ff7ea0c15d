interface Memory<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

/** Works each answer out once. With a WeakMap, an answer lasts only as long as its key. */
export function remembered<Key, Value>(
  memory: NoInfer<Memory<Key, Value>>,
  work: (key: Key) => Value,
): (key: Key) => Value {
  return (key) => {
    let value = memory.get(key);
    if (value === undefined) memory.set(key, (value = work(key)));
    return value;
  };
}
