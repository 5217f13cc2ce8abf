import { useState } from 'react';
import { useLibraryStore } from '../contexts/LibraryContext';
import { type Edit, add } from '../shared/records/edits';
import { addOrChange } from '../shared/records/saving';
import type { BarRecord } from '../shared/records/types';
import {
  type EditableRecord,
  createEditedCopy,
} from '../shared/teams/editedCopy';
import { showToast } from '../stores/overlayStore';
import { useAccess } from './useAccess';
import { useCommit } from './useCommit';
import { useStored } from './useLibrary';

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
  const store = useLibraryStore();
  const commit = useCommit();
  const { canEdit } = useAccess(useCurrentTeamId(record));
  const [initialLibrary] = useState(() => store.getState().library);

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
    const copy = createEditedCopy(record, fields, {
      initial: initialLibrary,
      current: store.getState().library,
    });
    if (!commit([add(copy)])) {
      return undefined;
    }
    showToast({ message: `Saved ${copy.name} to your own library` });
    return copy;
  };
}
