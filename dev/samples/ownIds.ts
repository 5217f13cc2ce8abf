import type { BarRecord, Library } from '../../shared/records/types';

const SEPARATOR = '--';

const freshMark = () => Math.random().toString(36).slice(2, 10);

/**
 * The same records with a mark on each id and on each reference to one. An id
 * belongs to one account on the server, so no two can sync the same samples.
 */
export function withOwnIds(
  records: BarRecord[],
  mark = freshMark(),
): BarRecord[] {
  const ids = new Set<unknown>(records.map(record => record.id));
  return JSON.parse(JSON.stringify(records), (_key, value) =>
    ids.has(value) ? value + SEPARATOR + mark : value,
  );
}

/** The mark under which a library already holds these records, if it does. */
export function markIn(library: Library, [first]: BarRecord[]) {
  if (!first) {
    return undefined;
  }
  const start = first.id + SEPARATOR;
  return [...library[first.entity].keys()]
    .find(id => id.startsWith(start))
    ?.slice(start.length);
}
