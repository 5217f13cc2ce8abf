interface Store<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

function memoIn<Key, Value>(
  store: Store<Key, Value>,
  compute: (key: Key) => Value,
) {
  return (key: Key): Value => {
    let value = store.get(key);
    if (value === undefined) {
      value = compute(key);
      store.set(key, value);
    }
    return value;
  };
}

/** Computes once for each immutable object, and forgets the result with the object. */
export const memoByIdentity = <Key extends object, Value>(
  compute: (key: Key) => Value,
) => memoIn(new WeakMap<Key, Value>(), compute);

/** Never forgets, so it suits only keys from a small set, such as currencies. */
export const memoByValue = <Key extends string | number, Value>(
  compute: (key: Key) => Value,
) => memoIn(new Map<Key, Value>(), compute);
