import { dequal } from 'dequal';
import type { SharedContent } from '../../shared/api/shares';
import {
  listFollowedUrls,
  planRefresh,
  planUnfollow,
} from '../../shared/links/refreshCopies';
import type { Library } from '../../shared/records/types';
import type { LibraryStore } from '../../stores/libraryStore';
import { fetchSharedContent } from '../fetchSharedContent';

export const LINK_REFRESH_INTERVAL_MS = 60_000;

/** A link's content, and the library just after it was applied. */
interface AppliedContent {
  content: SharedContent | null;
  library: Library;
}

/** Updates the copies that follow share links, in the background so that no sync waits for it. */
export function createLinkRefresher(store: LibraryStore) {
  const refreshTimes = new Map<string, number>();
  const appliedContents = new Map<string, AppliedContent>();
  const pendingRefreshes = new Map<string, Promise<unknown>>();

  async function refreshLink(
    url: string,
    recipientId: string,
    signal?: AbortSignal,
  ) {
    const content = await fetchSharedContent(url, signal);
    const { library, settings, commit } = store.getState();
    const applied = appliedContents.get(url);
    const isCurrent =
      applied?.library === library && dequal(applied.content, content);
    if (signal?.aborted || isCurrent) {
      return;
    }
    const { currency } = settings;
    commit(
      content
        ? planRefresh({ content, url, recipientId, library, currency })
        : planUnfollow(library, url),
    );
    appliedContents.set(url, { content, library: store.getState().library });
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
