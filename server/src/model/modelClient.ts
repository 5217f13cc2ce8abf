import type { MessageCreateParamsNonStreaming } from '@anthropic-ai/sdk/resources/messages';

export type ModelRequest = Omit<MessageCreateParamsNonStreaming, 'model'>;

export interface ModelClient {
  /** Resolves with the unvalidated response body. Rejects with a ModelException. */
  createMessage(request: ModelRequest, signal: AbortSignal): Promise<unknown>;
}

/** Injects a ModelClient, or null when no model is configured. */
export const MODEL_CLIENT = Symbol('ModelClient');
