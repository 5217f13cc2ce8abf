import type { Profile } from '../../shared/api/account';
import {
  type Change,
  CURSOR_GONE,
  type PullReply,
  type PushReply,
  type PushRequest,
  SYNC_LIMITS,
} from '../../shared/sync/wire';
import type { LibraryState, LibraryStore } from '../../stores/libraryStore';
import { afterPull } from '../../stores/sync/afterPull';
import { afterPush } from '../../stores/sync/afterPush';
import {
  queueEverything,
  unsentChanges,
  unsentSettings,
} from '../../stores/sync/queue';
import { type Api, failedWith } from '../api';
import { PATHS } from '../routes';
import { overlapped } from './overlapped';
import type { SyncStatus } from './types';

const TOO_LARGE = 413;

/** Long enough for this many records on a poor mobile signal. */
const patienceFor = (records: number) => 20_000 + records * 100;

export interface SyncJob {
  store: LibraryStore;
  api: Api;
  /** Once aborted, nothing more is sent or stored. */
  signal?: AbortSignal;
  onProgress?(progress: NonNullable<SyncStatus['progress']>): void;
}

function transact(
  { store, signal }: SyncJob,
  decide: Parameters<LibraryState['transact']>[0],
) {
  if (signal?.aborted) {
    throw new Error('Sync was stopped.');
  }
  store.getState().transact(decide);
}

async function pushSettings(job: SyncJob) {
  const body = unsentSettings(job.store.getState());
  if (Object.keys(body).length > 0) {
    await job.api.patch(PATHS.account, { body, signal: job.signal });
    transact(job, ({ sync, settings }) => ({
      sync: { ...sync, settings: { ...(sync.settings ?? settings), ...body } },
    }));
  }
}

function pushAll(job: SyncJob, queue: Change[]) {
  const { store, api, signal, onProgress } = job;
  const { clock, sync } = store.getState();

  async function send(
    start: number,
    since: string | undefined,
    size: number = SYNC_LIMITS.batch,
  ): Promise<{ changes: Change[]; reply: PushReply; done: number }> {
    const changes = queue.slice(start, start + size);
    const body: PushRequest = { device: clock.device, since, changes };
    try {
      const reply = await api.post<PushReply>(PATHS.sync, {
        body,
        signal,
        timeoutMs: patienceFor(changes.length),
      });
      return { changes, reply, done: start + changes.length };
    } catch (error) {
      if (failedWith(error, TOO_LARGE) && changes.length > 1) {
        return send(start, since, Math.ceil(changes.length / 2));
      }
      throw error;
    }
  }

  const report = (done: number) =>
    queue.length > SYNC_LIMITS.batch &&
    onProgress?.({ direction: 'up', done, total: queue.length });
  report(0);
  return overlapped(
    send(0, sync.cursor ?? undefined),
    ({ reply, done }) =>
      done < queue.length ? send(done, reply.cursor) : undefined,
    ({ changes, reply, done }) => {
      transact(job, (contents, phoneTime) =>
        afterPush(contents, changes, reply, phoneTime),
      );
      report(done);
    },
  );
}

async function pushRecords(job: SyncJob) {
  for (let queue; (queue = unsentChanges(job.store.getState())).length > 0;) {
    await pushAll(job, queue);
  }
}

async function pull(job: SyncJob): Promise<Profile> {
  const { store, api, signal, onProgress } = job;
  const pageAfter = (cursor: string) =>
    api.get<PullReply>(`${PATHS.sync}?since=${encodeURIComponent(cursor)}`, {
      signal,
      timeoutMs: patienceFor(SYNC_LIMITS.batch / 4),
    });
  const first = pageAfter(store.getState().sync.cursor ?? '');
  let done = 0;
  await overlapped(
    first,
    page => (page.remaining ? pageAfter(page.cursor) : undefined),
    page => {
      transact(job, (contents, phoneTime) =>
        afterPull(contents, page, phoneTime),
      );
      done += page.records.length;
      if (page.remaining) {
        onProgress?.({ direction: 'down', done, total: done + page.remaining });
      }
    },
  );
  return (await first).profile;
}

async function exchange(job: SyncJob) {
  await pushRecords(job);
  await pushSettings(job);
  return pull(job);
}

/** Sends what is unsent, then fetches what is new. Only one may run on a store at a time. */
export async function syncOnce(job: SyncJob): Promise<Profile> {
  try {
    return await exchange(job);
  } catch (error) {
    if (!failedWith(error, CURSOR_GONE)) {
      throw error;
    }
    job.store.getState().transact(queueEverything);
    return exchange(job);
  }
}
