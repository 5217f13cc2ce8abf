import {
  type Change,
  isNewPrivateChange,
  type PushReply,
  type PushRequest,
  SYNC_LIMITS,
} from '../../shared/sync/wire';
import { applyPushReply } from '../../stores/sync/applyPushReply';
import { unsentChanges } from '../../stores/sync/queue';
import { failedWith, PAYLOAD_TOO_LARGE } from '../api';
import { PATHS } from '../routes';
import { getTimeoutMs, runTransaction, type SyncJob } from './syncJob';

/** Keeps the phone, the server and the database busy at once, within iOS's connections per host. */
const MAX_CONCURRENT_REQUESTS = 4;
const LARGE_QUEUE_BATCH_SIZE = 500;

async function pushBatch(job: SyncJob, changes: Change[]) {
  const { clock, sync } = job.store.getState();
  const body: PushRequest = {
    device: clock.device,
    since: sync.cursor ?? undefined,
    changes,
  };
  try {
    const reply = await job.api.post<PushReply>(PATHS.sync, {
      body,
      signal: job.signal,
      timeoutMs: getTimeoutMs(changes.length),
    });
    runTransaction(job, (contents, phoneTime) =>
      applyPushReply(contents, body, reply, phoneTime),
    );
  } catch (error) {
    if (!failedWith(error, PAYLOAD_TOO_LARGE) || changes.length === 1) {
      throw error;
    }
    const middleIndex = Math.ceil(changes.length / 2);
    await pushBatch(job, changes.slice(0, middleIndex));
    await pushBatch(job, changes.slice(middleIndex));
  }
}

/** After a failure, waits for the requests in flight, so that none outlives this sync. */
async function pushInBatches(
  job: SyncJob,
  changes: Change[],
  concurrency: number,
  onBatchPushed: (changeCount: number) => void,
) {
  const pending = [...changes];
  const errors: unknown[] = [];
  async function runWorker() {
    while (pending.length > 0 && errors.length === 0) {
      const batch = pending.splice(0, LARGE_QUEUE_BATCH_SIZE);
      await pushBatch(job, batch);
      onBatchPushed(batch.length);
    }
  }
  await Promise.all(
    Array.from({ length: concurrency }, () =>
      runWorker().catch(error => errors.push(error)),
    ),
  );
  if (errors.length > 0) {
    throw errors[0];
  }
}

async function pushLargeQueue(job: SyncJob, queue: Change[]) {
  let done = 0;
  function reportProgress(changeCount: number) {
    done += changeCount;
    job.onProgress?.({ direction: 'up', done, total: queue.length });
  }
  reportProgress(0);
  const ordered = queue.filter(change => !isNewPrivateChange(change));
  await pushInBatches(
    job,
    queue.filter(isNewPrivateChange),
    MAX_CONCURRENT_REQUESTS,
    reportProgress,
  );
  await pushInBatches(job, ordered, 1, reportProgress);
}

/** Pushes until the queue is empty, including edits made in the meantime. */
export async function pushRecords(job: SyncJob) {
  let queue = unsentChanges(job.store.getState());
  while (queue.length > 0) {
    await (queue.length > SYNC_LIMITS.batch
      ? pushLargeQueue(job, queue)
      : pushBatch(job, queue));
    queue = unsentChanges(job.store.getState());
  }
}
