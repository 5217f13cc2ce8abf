import { useLayoutEffect, useRef } from 'react';

/** A stable ref to `value` as of the last committed render. */
export function useLatestRef<Value>(value: Value) {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
