import type { Failure } from '../shared/api/failure';

const TIMEOUT_MS = 20_000;
const NO_CONTENT = 204;
const BAD_GATEWAY = 502;

/** The status of a request that got no reply. */
export const UNREACHABLE = 0;
export const UNAUTHORISED = 401;
export const PAYMENT_REQUIRED = 402;
export const NOT_FOUND = 404;
export const PAYLOAD_TOO_LARGE = 413;
export const UNSUPPORTED_MEDIA_TYPE = 415;
export const UNPROCESSABLE_ENTITY = 422;

export class ApiError extends Error {
  readonly status: number;
  readonly fields: Record<string, string>;

  constructor(status: number, message: string, fields: Failure['fields'] = {}) {
    super(message);
    this.status = status;
    this.fields = fields;
  }
}

export const failedWith = (error: unknown, status: number) =>
  error instanceof ApiError && error.status === status;

interface Connection {
  baseUrl: string;
  token?: string;
  /** The server no longer accepts the token. */
  onUnauthorised?(): void;
}

interface RequestOptions {
  body?: unknown;
  timeoutMs?: number;
  signal?: AbortSignal;
}

async function exchange(
  url: string,
  init: RequestInit,
  { timeoutMs = TIMEOUT_MS, signal }: RequestOptions,
) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, timeoutMs);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) {
    abort();
  }
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    return {
      ok: response.ok,
      status: response.status,
      text: await response.text(),
    };
  } catch {
    throw new ApiError(
      UNREACHABLE,
      controller.signal.aborted
        ? 'The server took too long to answer. Try again.'
        : 'Can’t reach the server. Check your connection.',
    );
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

/** Undefined for a reply that isn't our server's, such as a Wi-Fi network's sign-in page. */
function readJson(text: string): unknown {
  try {
    return JSON.parse(text) ?? undefined;
  } catch {
    return undefined;
  }
}

export function createApi({ baseUrl, token, onUnauthorised }: Connection) {
  const call =
    (method: string) =>
    async <Reply = void>(
      path: string,
      options: RequestOptions = {},
    ): Promise<Reply> => {
      const body =
        options.body === undefined ? undefined : JSON.stringify(options.body);
      const headers = {
        Accept: 'application/json',
        ...(body && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
      };
      const { ok, status, text } = await exchange(
        baseUrl + path,
        { method, headers, body },
        options,
      );
      const reply = readJson(text);
      if (ok && (reply !== undefined || status === NO_CONTENT)) {
        return reply as Reply;
      }
      const { message, fields } = (reply ?? {}) as Partial<Failure>;
      if (typeof message !== 'string') {
        const stranger = ok || status === UNAUTHORISED;
        throw new ApiError(
          stranger ? BAD_GATEWAY : status,
          'The reply didn’t come from a Pourbook server. Check your connection.',
        );
      }
      if (status === UNAUTHORISED && token) {
        onUnauthorised?.();
      }
      throw new ApiError(status, message, fields);
    };

  return {
    get: call('GET'),
    post: call('POST'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

export type Api = ReturnType<typeof createApi>;
