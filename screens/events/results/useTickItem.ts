import { useCallback } from 'react';
import { useLibraryStore } from '../../../contexts/LibraryContext';
import { useCommit } from '../../../hooks/useCommit';
import { tickItem } from '../../../shared/bar/eventStock';
import { change } from '../../../shared/records/edits';

/** Reads the event only when called, so the callback is stable as the event changes. */
export function useTickItem(eventId: string) {
  const store = useLibraryStore();
  const commit = useCommit();
  return useCallback(
    (itemId: string, ticked: boolean) => {
      const { library } = store.getState();
      const event = library.event.get(eventId);
      if (event) {
        const stock = tickItem(event, itemId, ticked, library);
        commit([change(event, { stock })]);
      }
    },
    [commit, eventId, store],
  );
}
