import {
  SHARE_UNAVAILABLE_MESSAGE,
  type SharedContent,
  sharedContentSchema,
} from '../../shared/api/shares';
import {
  listFollowedUrls,
  planRefresh,
  planUnfollow,
} from '../../shared/links/refreshCopies';
import type { LibraryStore } from '../../stores/libraryStore';
import { ApiError, createApi } from '../api';

export const LINK_REFRESH_INTERVAL_MS = 60_000;

/** Null if the link has ended. Sends no session token, since `url` may be on any server. */
async function fetchContent(
  url: string,
  signal?: AbortSignal,
): Promise<SharedContent | null> {
  try {
    return sharedContentSchema.parse(
      await createApi({ baseUrl: url }).get('', { signal }),
    );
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
}

/** Updates the copies that follow share links, in the background so that no sync waits for it. */
export function createLinkRefresher(store: LibraryStore) {
  const refreshTimes = new Map<string, number>();
  const pendingRefreshes = new Map<string, Promise<unknown>>();

  async function refreshLink(
    url: string,
    recipientId: string,
    signal?: AbortSignal,
  ) {
    const content = await fetchContent(url, signal);
    if (!signal?.aborted) {
      const { library, settings, commit } = store.getState();
      commit(
        content
          ? planRefresh({
              content,
              url,
              recipientId,
              library,
              currency: settings.currency,
            })
          : planUnfollow(library, url),
      );
    }
  }

  return {
    markAllDue: () => refreshTimes.clear(),

    /** Never rejects: after a failure the copies stay as they are until the link is next due. */
    refreshDueLinks(recipientId: string, signal?: AbortSignal) {
      const now = Date.now();
      const dueUrls = listFollowedUrls(store.getState().library).filter(
        url =>
          Math.abs(now - (refreshTimes.get(url) ?? 0)) >=
          LINK_REFRESH_INTERVAL_MS,
      );
      return Promise.allSettled(
        dueUrls.map(url => {
          // One request at a time for each link, so that an older reply is never applied last.
          const start = () => refreshLink(url, recipientId, signal);
          const refresh =
            pendingRefreshes.get(url)?.then(start, start) ?? start();
          pendingRefreshes.set(url, refresh);
          refreshTimes.set(url, now);
          return refresh;
        }),
      );
    },
  };
}
