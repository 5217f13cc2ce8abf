import Anthropic from '@anthropic-ai/sdk';
import { describeError } from '../common/describeError';
import type { ServerSettings } from '../settings';
import { ModelException } from './model.exception';
import type { ModelClient } from './modelClient';

function toModelException(error: unknown, signal: AbortSignal) {
  if (signal.aborted) {
    return new ModelException(
      'timeout',
      'The request was aborted or timed out.',
    );
  }
  // An error's body can echo the prompt, so only its status is kept.
  const status = error instanceof Anthropic.APIError ? error.status : undefined;
  return new ModelException(
    error instanceof Anthropic.RateLimitError ? 'rateLimited' : 'unavailable',
    status
      ? `MODEL_URL responded with status ${status}.`
      : describeError(error),
    status,
  );
}

/** Returns null when no model is configured. */
export function createModelClient({
  model,
}: Pick<ServerSettings, 'model'>): ModelClient | null {
  if (!model) {
    return null;
  }
  const sdk = new Anthropic({
    baseURL: model.url,
    apiKey: model.key,
    // Left undefined, this would be read from the environment.
    authToken: null,
    // The SDK's retries obey any Retry-After, which can outlast the request's timeout.
    maxRetries: 0,
    // A redirect would send the key to another address.
    fetchOptions: { redirect: 'error' },
  });
  return {
    async createMessage(request, signal) {
      try {
        return await sdk.messages.create(
          { ...request, model: model.name },
          { signal },
        );
      } catch (error) {
        throw toModelException(error, signal);
      }
    },
  };
}
