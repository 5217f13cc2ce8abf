import {
  type InfiniteData,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useAccount, useApi } from '../../hooks/useAccount';
import { useNote } from '../../hooks/useNote';
import { useOnline } from '../../hooks/useOnline';
import { PATHS } from '../../services/routes';
import type { ChatHistoryPage, ChatReply } from '../../shared/api/chat';
import { showFailure } from '../../stores/overlayStore';
import { addReplyToPage, EMPTY_PAGE, historyPageSchema } from './historyPage';

export const CHAT_HISTORY_KEY = ['chatHistory'] as const;

type History = InfiniteData<ChatHistoryPage, string | null>;

const createHistory = (page: ChatHistoryPage): History => ({
  pages: [page],
  pageParams: [null],
});

const getPagePath = (cursor: string | null) =>
  cursor ? `${PATHS.chat}?before=${encodeURIComponent(cursor)}` : PATHS.chat;

/** The newest page is also stored on the phone, for reading offline. */
export function useChatHistory() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { signedIn } = useAccount();
  const isEnabled = useOnline() && signedIn;
  const [storedPage, storePage] = useNote('chatHistory', historyPageSchema);

  const query = useInfiniteQuery({
    queryKey: CHAT_HISTORY_KEY,
    queryFn: ({ pageParam, signal }) =>
      api.get<ChatHistoryPage>(getPagePath(pageParam), { signal }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    initialData: createHistory(storedPage ?? EMPTY_PAGE),
    enabled: isEnabled,
  });
  const { pages } = query.data;
  const [newestPage = EMPTY_PAGE] = pages;

  useEffect(() => {
    storePage(newestPage.messages.length > 0 ? newestPage : null);
  }, [newestPage, storePage]);

  const messages = useMemo(
    () => pages.flatMap(page => page.messages).reverse(),
    [pages],
  );

  function addReply(reply: ChatReply) {
    const state = queryClient.getQueryState(CHAT_HISTORY_KEY);
    const isLoaded =
      state?.status === 'success' && state.fetchStatus === 'idle';
    queryClient.setQueryData<History>(
      CHAT_HISTORY_KEY,
      history =>
        history && {
          ...history,
          pages: history.pages.map((page, index) =>
            index === 0 ? addReplyToPage(page, reply) : page,
          ),
        },
    );
    if (!isLoaded) {
      queryClient.invalidateQueries({ queryKey: CHAT_HISTORY_KEY });
    }
  }

  const { mutate: clearHistory } = useMutation({
    mutationFn: () => api.delete(PATHS.chat),
    async onSuccess() {
      await queryClient.cancelQueries({ queryKey: CHAT_HISTORY_KEY });
      queryClient.setQueryData(CHAT_HISTORY_KEY, createHistory(EMPTY_PAGE));
    },
    onError: error => showFailure(error),
  });

  return {
    query,
    isEnabled,
    /** Oldest first. */
    messages,
    addReply,
    clearHistory,
  };
}

export type ChatHistory = ReturnType<typeof useChatHistory>;
