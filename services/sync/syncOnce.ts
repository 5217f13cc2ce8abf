import type { Profile } from '../../shared/api/account';
import { CURSOR_GONE } from '../../shared/sync/wire';
import { queueEverything, unsentSettings } from '../../stores/sync/queue';
import { failedWith } from '../api';
import { PATHS } from '../routes';
import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';
import { runTransaction, type SyncJob } from './syncJob';

async function pushSettings(job: SyncJob) {
  const body = unsentSettings(job.store.getState());
  if (Object.keys(body).length > 0) {
    await job.api.patch(PATHS.account, { body, signal: job.signal });
    runTransaction(job, ({ sync, settings }) => ({
      sync: { ...sync, settings: { ...(sync.settings ?? settings), ...body } },
    }));
  }
}

async function pushThenPull(job: SyncJob) {
  await pushRecords(job);
  await pushSettings(job);
  return pullRecords(job);
}

/** Sends what is unsent, then fetches what is new. Only one may run on a store at a time. */
export async function syncOnce(job: SyncJob): Promise<Profile> {
  try {
    return await pushThenPull(job);
  } catch (error) {
    if (!failedWith(error, CURSOR_GONE)) {
      throw error;
    }
    job.store.getState().transact(queueEverything);
    return pushThenPull(job);
  }
}
