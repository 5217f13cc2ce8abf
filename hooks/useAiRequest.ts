import { useQueryClient } from '@tanstack/react-query';
import { nanoid } from 'nanoid';
import { useEffect, useRef, useState } from 'react';
import { ApiError, failedWith, PAYMENT_REQUIRED } from '../services/api';
import { PATHS } from '../services/routes';
import {
  AI_COSTS,
  type AiAction,
  type AiReply,
  MAX_MODEL_TIMEOUT_SECONDS,
  NOT_ENOUGH_CREDITS_MESSAGE,
} from '../shared/api/credits';
import { useAccountState, useApi } from './useAccount';
import { useCredits, useCreditsQueryOptions } from './useCredits';

const TIMEOUT_MS = (MAX_MODEL_TIMEOUT_SECONDS + 10) * 1_000;

interface Options {
  /** For a request that the server answers from its copy of the library. */
  syncFirst?: boolean;
}

/** Persists a request's id, so that a retry is charged once, even after a restart. */
interface IdStorage {
  /** The id of an earlier attempt with the same body. */
  storedId?: string;
  /** Called before the request is sent. */
  storeId(requestId: string): void;
}

/** Runs one charged request at a time. Unmounting cancels it. */
export function useAiRequest<Body extends object, Reply extends AiReply>(
  action: AiAction,
  { syncFirst = false }: Options = {},
) {
  const api = useApi();
  const syncLoop = useAccountState(state => state.loop);
  const queryClient = useQueryClient();
  const creditsQuery = useCreditsQueryOptions();
  const hasEnoughCredits =
    (useCredits().data?.balance ?? 0) >= AI_COSTS[action];
  const activeController = useRef<AbortController | null>(null);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => () => activeController.current?.abort(), []);

  // A 402 no longer applies once credits have been added.
  useEffect(() => {
    if (hasEnoughCredits) {
      setError((lastError: unknown) =>
        failedWith(lastError, PAYMENT_REQUIRED) ? null : lastError,
      );
    }
  }, [hasEnoughCredits]);

  async function assertSufficientBalance() {
    if (hasEnoughCredits) {
      return;
    }
    const { balance } = await queryClient.fetchQuery(creditsQuery);
    if (balance < AI_COSTS[action]) {
      throw new ApiError(PAYMENT_REQUIRED, NOT_ENOUGH_CREDITS_MESSAGE);
    }
  }

  async function postRequest(
    body: Body,
    signal: AbortSignal,
    { storedId, storeId }: IdStorage,
  ) {
    const requestId = storedId ?? nanoid();
    // A retry skips the balance check, since its first attempt may have spent the last credit.
    if (!storedId) {
      await assertSufficientBalance();
    }
    if (syncFirst) {
      await syncLoop?.syncNow();
    }
    if (!signal.aborted) {
      storeId(requestId);
    }
    const reply = await api.post<Reply>(PATHS[action], {
      body: { ...body, requestId },
      timeoutMs: TIMEOUT_MS,
      signal,
    });
    queryClient.setQueryData(
      creditsQuery.queryKey,
      credits => credits && { ...credits, balance: reply.balance },
    );
    return reply;
  }

  /** Resolves to null if the request fails, is cancelled, or another is pending. */
  async function sendRequest(
    body: Body,
    idStorage: IdStorage,
  ): Promise<Reply | null> {
    if (activeController.current) {
      return null;
    }
    const controller = new AbortController();
    activeController.current = controller;
    setError(null);
    setIsPending(true);
    try {
      return await postRequest(body, controller.signal, idStorage);
    } catch (requestError) {
      if (!controller.signal.aborted) {
        setError(requestError);
      }
      queryClient.invalidateQueries({ queryKey: creditsQuery.queryKey });
      return null;
    } finally {
      if (activeController.current === controller) {
        activeController.current = null;
        setIsPending(false);
      }
    }
  }

  function cancelRequest() {
    activeController.current?.abort();
    activeController.current = null;
    setIsPending(false);
  }

  const clearError = () => setError(null);

  return { sendRequest, cancelRequest, clearError, isPending, error };
}
