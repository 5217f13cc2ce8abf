import { useCallback, useState } from 'react';
import { useLibraryStore } from '../contexts/LibraryContext';
import { add } from '../shared/records/edits';
import {
  type EditableRecord,
  createEditedCopy,
} from '../shared/teams/editedCopy';
import { showToast } from '../stores/overlayStore';
import { useCommit } from './useCommit';

/**
 * For a team's record that the user can no longer edit. The returned function commits a private
 * copy with `fields` applied, and gives that copy, or undefined if the commit failed.
 */
export function useSavePrivateCopy() {
  const store = useLibraryStore();
  const commit = useCommit();
  const [initialLibrary] = useState(() => store.getState().library);

  return useCallback(
    <R extends EditableRecord>(record: R, fields: Partial<NoInfer<R>>) => {
      const copy = createEditedCopy(record, fields, {
        initial: initialLibrary,
        current: store.getState().library,
      });
      if (!commit([add(copy)])) {
        return undefined;
      }
      showToast({ message: `Saved ${copy.name} to your own library` });
      return copy;
    },
    [commit, initialLibrary, store],
  );
}
