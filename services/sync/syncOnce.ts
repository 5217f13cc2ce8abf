import type { Profile } from '../../shared/api/account';
import {
  CURSOR_GONE,
  type PullReply,
  type PushReply,
  type PushRequest,
  SYNC_LIMITS,
} from '../../shared/sync/wire';
import type { LibraryStore } from '../../stores/libraryStore';
import { afterPull } from '../../stores/sync/afterPull';
import { afterPush } from '../../stores/sync/afterPush';
import {
  queueEverything,
  unsentChanges,
  unsentSettings,
} from '../../stores/sync/queue';
import { type Api, failedWith } from '../api';
import { PATHS } from '../routes';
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

async function pushSettings({ store, api, signal }: SyncJob) {
  const body = unsentSettings(store.getState());
  if (Object.keys(body).length > 0) {
    await api.patch(PATHS.account, { body, signal });
    store
      .getState()
      .transact(({ sync, settings }) => ({
        sync: {
          ...sync,
          settings: { ...(sync.settings ?? settings), ...body },
        },
      }));
  }
}

async function pushRecords({ store, api, signal, onProgress }: SyncJob) {
  let batchSize: number = SYNC_LIMITS.batch;
  let done = 0;
  for (let queue; (queue = unsentChanges(store.getState())).length > 0;) {
    if (done > 0 || queue.length > batchSize) {
      onProgress?.({ direction: 'up', done, total: done + queue.length });
    }
    const { clock, sync, transact } = store.getState();
    const changes = queue.slice(0, batchSize);
    const body: PushRequest = {
      device: clock.device,
      since: sync.cursor ?? undefined,
      changes,
    };
    try {
      const reply = await api.post<PushReply>(PATHS.sync, {
        body,
        signal,
        timeoutMs: patienceFor(changes.length),
      });
      transact((contents, phoneTime) =>
        afterPush(contents, changes, reply, phoneTime),
      );
      done += queue.length > batchSize ? batchSize : 0;
    } catch (error) {
      if (!failedWith(error, TOO_LARGE) || changes.length === 1) {
        throw error;
      }
      batchSize = Math.ceil(changes.length / 2);
    }
  }
}

async function pull({
  store,
  api,
  signal,
  onProgress,
}: SyncJob): Promise<Profile> {
  for (let done = 0; ;) {
    const { sync, transact } = store.getState();
    const since = encodeURIComponent(sync.cursor ?? '');
    const reply = await api.get<PullReply>(`${PATHS.sync}?since=${since}`, {
      signal,
      timeoutMs: patienceFor(SYNC_LIMITS.batch / 4),
    });
    transact((contents, phoneTime) => afterPull(contents, reply, phoneTime));
    if (!reply.remaining) {
      return reply.profile;
    }
    done += reply.records.length;
    onProgress?.({ direction: 'down', done, total: done + reply.remaining });
  }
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
