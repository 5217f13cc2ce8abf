import { remove } from '../shared/records/edits';
import type { BarRecord } from '../shared/records/types';
import { useCommit } from './useCommit';

/** Deletes a record and offers to undo it. */
export function useDelete() {
  const commit = useCommit();
  return (record: BarRecord) =>
    commit([remove(record)], { undoable: `Deleted ${record.name}` });
}
