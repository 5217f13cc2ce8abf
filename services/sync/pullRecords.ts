import type { Profile } from '../../shared/api/account';
import { yieldToEventLoop } from '../../shared/parsing/task';
import { type PullReply, SYNC_LIMITS } from '../../shared/sync/wire';
import { applyPullReply } from '../../stores/sync/applyPullReply';
import { PATHS } from '../routes';
import { getTimeoutMs, runTransaction, type SyncJob } from './syncJob';

/** Replies are compressed, so a page takes a fraction of the time of a push. */
const PAGE_TIMEOUT_MS = getTimeoutMs(SYNC_LIMITS.batch / 8);

const fetchPage = ({ api, signal }: SyncJob, cursor: string) =>
  api.get<PullReply>(`${PATHS.sync}?since=${encodeURIComponent(cursor)}`, {
    signal,
    timeoutMs: PAGE_TIMEOUT_MS,
  });

/** Lets a pending request be sent, and touch events be handled, before a page is stored. */
const STORE_DELAY_MS = 2;

/** Stores each page while the next one is being fetched. */
export async function pullRecords(job: SyncJob): Promise<Profile> {
  const storePage = (page: PullReply) =>
    runTransaction(job, (contents, phoneTime) =>
      applyPullReply(contents, page, phoneTime),
    );

  let page = await fetchPage(job, job.store.getState().sync.cursor ?? '');
  let done = 0;
  while (page.remaining > 0) {
    const currentPage = page;
    done += page.records.length;
    job.onProgress?.({ direction: 'down', done, total: done + page.remaining });
    const storing = yieldToEventLoop(STORE_DELAY_MS).then(() =>
      storePage(currentPage),
    );
    [page] = await Promise.all([fetchPage(job, page.cursor), storing]).finally(
      () => storing,
    );
  }
  storePage(page);
  return page.profile;
}
