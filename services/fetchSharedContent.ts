import {
  SHARE_UNAVAILABLE_MESSAGE,
  type SharedContent,
  sharedContentSchema,
} from '../shared/api/shares';
import { ApiError, createApi } from './api';

/** Null if the link has ended. Sends no session token, since `url` may be on any server. */
export async function fetchSharedContent(
  url: string,
  signal?: AbortSignal,
): Promise<SharedContent | null> {
  let response: unknown;
  try {
    response = await createApi({ baseUrl: url }).get('', { signal });
  } catch (error) {
    // A 404 alone could come from a proxy or a captive portal.
    if (
      error instanceof ApiError &&
      error.message === SHARE_UNAVAILABLE_MESSAGE
    ) {
      return null;
    }
    throw error;
  }
  const content = sharedContentSchema.safeParse(response);
  if (!content.success) {
    throw new Error(
      'The server’s reply isn’t a share that this version of Pourbook can read.',
    );
  }
  return content.data;
}
