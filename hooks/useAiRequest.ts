import { useQueryClient } from '@tanstack/react-query';
import { dequal } from 'dequal';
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

/** For a request whose retry must reuse its id after a restart. */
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
  const unansweredRequest = useRef<{ id: string; body: Body } | null>(null);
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
    idStorage?: IdStorage,
  ) {
    let request = idStorage?.storedId
      ? { id: idStorage.storedId, body }
      : unansweredRequest.current;
    // A retry skips the balance check, since its first attempt may have spent the last credit.
    if (!request || !dequal(request.body, body)) {
      await assertSufficientBalance();
      request = { id: nanoid(), body };
    }
    if (syncFirst) {
      await syncLoop?.syncNow();
    }
    if (!signal.aborted) {
      unansweredRequest.current = request;
      idStorage?.storeId(request.id);
    }
    const reply = await api.post<Reply>(PATHS[action], {
      body: { ...body, requestId: request.id },
      timeoutMs: TIMEOUT_MS,
      signal,
    });
    unansweredRequest.current = null;
    queryClient.setQueryData(
      creditsQuery.queryKey,
      credits => credits && { ...credits, balance: reply.balance },
    );
    return reply;
  }

  /**
   * Resolves to null if the request fails, is cancelled, or another is pending.
   * Sending an equal `body` after that reuses the request id, so it is charged once.
   */
  async function sendRequest(
    body: Body,
    idStorage?: IdStorage,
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
