import type { Edit } from '../shared/records/edits';
import { addOrChange } from '../shared/records/saving';
import type { BarRecord } from '../shared/records/types';
import type { EditableRecord } from '../shared/teams/editedCopy';
import { useAccess } from './useAccess';
import { useCommit } from './useCommit';
import { useStored } from './useLibrary';
import { useSavePrivateCopy } from './useSavePrivateCopy';

interface SaveOptions {
  /** Committed together with the record, but not with a private copy of it. */
  relatedEdits?: readonly Edit[];
  undoable?: string;
}

/** A sync can move `record` into or out of a team while an editor holds an older version. */
export const useCurrentTeamId = (record: BarRecord) =>
  useStored(
    ({ library }) => (library[record.entity].get(record.id) ?? record).teamId,
  );

/**
 * Saves an editor's fields to `record`, or to a private copy if the user can no longer edit it.
 * The returned function gives the saved record, or undefined if the commit failed.
 */
export function useSaveRecord<R extends EditableRecord>(record: R) {
  const commit = useCommit();
  const { canEdit } = useAccess(useCurrentTeamId(record));
  const savePrivateCopy = useSavePrivateCopy();

  return (
    fields: Partial<R>,
    { relatedEdits = [], undoable }: SaveOptions = {},
  ): R | undefined => {
    if (canEdit) {
      return commit([addOrChange(record, fields), ...relatedEdits], {
        undoable,
      })
        ? { ...record, ...fields }
        : undefined;
    }
    return savePrivateCopy(record, fields);
  };
}
