import { useCallback, useMemo } from 'react';
import type { ZodType } from 'zod';
import { useCommit } from './useCommit';
import { useStored } from './useLibrary';

/** A small value that this phone remembers across restarts. Saving null forgets it. */
export function useNote<Value>(name: string, schema: ZodType<Value>) {
  const commit = useCommit();
  const stored = useStored(state => state.notes[name]);
  const value = useMemo(() => schema.safeParse(stored).data, [schema, stored]);
  const save = useCallback(
    (next: Value | null) => commit([], { notes: { [name]: next } }),
    [commit, name],
  );
  return [value, save] as const;
}
