interface Cache<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

/** The value under `key`, which is made and kept if it is not there yet. */
export function cachedIn<Key, Value>(
  cache: Cache<Key, Value>,
  key: Key,
  make: (key: Key) => NoInfer<Value>,
): Value {
  let value = cache.get(key);
  if (value === undefined) {
    value = make(key);
    cache.set(key, value);
  }
  return value;
}

/** Computes once per record or bucket. They never change, so it never goes stale. */
export function oncePer<Source extends object, Value>(
  compute: (source: Source) => Value,
): (source: Source) => Value {
  const results = new WeakMap<Source, Value>();
  return source => results.get(source) ?? cachedIn(results, source, compute);
}
