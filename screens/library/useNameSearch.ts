import { useMemo, useState } from 'react';
import { searchByName } from '../../shared/bar/search';
import type { BarRecord } from '../../shared/records/types';

/** The props of a `LibraryPage` that is searched by name alone. */
export function useNameSearch<Item extends BarRecord>(
  records: readonly Item[],
) {
  const [filter, onFilter] = useState<{ query?: string }>({});
  const results = useMemo(
    () => searchByName(records, filter.query ?? ''),
    [records, filter],
  );
  return { filter, onFilter, results };
}
