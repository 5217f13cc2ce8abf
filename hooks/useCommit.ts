import { useCallback } from 'react';
import { useLibraryStore } from '../contexts/LibraryContext';
import type { Edit } from '../shared/records/edits';
import type { Extras } from '../stores/libraryStore';
import { showFailure, showToast } from '../stores/overlayStore';

interface Options extends Extras {
  /** Says what was done, such as "Deleted Negroni", beside an Undo button. */
  undoable?: string;
}

/** On failure it tells the user why and gives false. */
export function attempt(work: () => void): boolean {
  try {
    work();
    return true;
  } catch (error) {
    showFailure(error);
    return false;
  }
}

/** Saves edits as one. On failure it tells the user why and gives false, so a form can stay open. */
export function useCommit() {
  const store = useLibraryStore();
  return useCallback(
    (edits: readonly Edit[], { undoable, ...extras }: Options = {}) =>
      attempt(() => {
        const { commit, undo } = store.getState();
        const saved = commit(edits, extras);
        if (undoable) {
          showToast({
            message: undoable,
            action: {
              label: 'Undo',
              onPress: () => attempt(() => undo(saved)),
            },
          });
        }
      }),
    [store],
  );
}
