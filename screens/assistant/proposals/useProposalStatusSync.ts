import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLibraryStore } from '../../../contexts/LibraryContext';
import { useAccount, useApi } from '../../../hooks/useAccount';
import { attempt } from '../../../hooks/useCommit';
import { useNote } from '../../../hooks/useNote';
import { useOnline } from '../../../hooks/useOnline';
import { type Api, NOT_FOUND, failedWith } from '../../../services/api';
import { PATHS } from '../../../services/routes';
import type { ProposalStatus } from '../../../shared/assistant/proposals';
import { CHAT_HISTORY_KEY } from '../useChatHistory';
import {
  STATUS_QUEUE_NOTE,
  dequeueStatuses,
  readStatusQueue,
  statusQueueSchema,
} from './proposalActions';

const MAX_RETRIES = 3;

async function reportStatus(api: Api, id: string, status: ProposalStatus) {
  try {
    await api.patch(PATHS.chatAction(id), { body: { status } });
  } catch (error) {
    // A 404 means that the proposal is no longer in the history.
    if (!failedWith(error, NOT_FOUND)) {
      throw error;
    }
  }
}

/** Sends queued statuses to the server on mount, on each change and on reconnecting. */
export function useProposalStatusSync() {
  const api = useApi();
  const store = useLibraryStore();
  const queryClient = useQueryClient();
  const { signedIn } = useAccount();
  const canReport = useOnline() && signedIn;
  const [queue] = useNote(STATUS_QUEUE_NOTE, statusQueueSchema);

  const { mutate: flushQueue } = useMutation({
    // Mutations in one scope run serially, so an Undo cannot overtake its Apply.
    scope: { id: STATUS_QUEUE_NOTE },
    retry: MAX_RETRIES,
    async mutationFn() {
      const statuses = readStatusQueue(store.getState());
      for (const [id, status] of Object.entries(statuses)) {
        await reportStatus(api, id, status);
      }
      await queryClient.invalidateQueries(
        { queryKey: CHAT_HISTORY_KEY },
        { throwOnError: true },
      );
      return statuses;
    },
  });

  useEffect(() => {
    if (canReport && queue) {
      flushQueue(undefined, {
        onSuccess: reported => attempt(() => dequeueStatuses(store, reported)),
      });
    }
  }, [canReport, flushQueue, queue, store]);
}
