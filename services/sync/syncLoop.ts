import { createStore } from 'zustand/vanilla';
import type { Profile } from '../../shared/api/account';
import { messageOf } from '../../shared/api/failure';
import type { NetworkState } from '../device/types';
import { createLinkRefresher } from './linkRefresher';
import type { SyncJob } from './syncJob';
import { syncOnce } from './syncOnce';
import type { SyncStatus } from './types';

export const POLL_MS = 15_000;
/** Lets a burst of edits go as one push. */
const AFTER_EDIT_MS = 400;
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 120_000;

/** Doubles with each failure, and is spread out so that phones don't all return at once. */
const backOff = (failures: number) =>
  Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) *
  (0.75 + Math.random() / 4);

interface Options extends Pick<SyncJob, 'store' | 'api'> {
  network: NetworkState;
  onProfile?(profile: Profile): void;
}

/** Decides when to sync: after an edit, on reconnecting, on coming to the front, and on a timer. */
export function createSyncLoop({ store, api, network, onProfile }: Options) {
  const status = createStore<SyncStatus>(() => ({
    phase: 'idle',
    progress: null,
    problem: null,
    syncedAt: null,
  }));
  const linkRefresher = createLinkRefresher(store);
  let life: AbortController | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let online = true;
  let inFront = true;
  let failures = 0;
  let last: Promise<unknown> = Promise.resolve();
  let waiting: Promise<void> | undefined;

  function schedule(delayMs: number, wanted = inFront) {
    clearTimeout(timer);
    if (wanted && online && life && !life.signal.aborted) {
      // A failure is in `status`, and schedules its own retry.
      timer = setTimeout(() => syncNow().catch(() => {}), delayMs);
    }
  }

  async function attempt() {
    waiting = undefined;
    clearTimeout(timer);
    status.setState({ phase: 'syncing' });
    const { changes } = store.getState().clock;
    try {
      const profile = await syncOnce({
        store,
        api,
        signal: life?.signal,
        onProgress: progress => status.setState({ progress }),
      });
      failures = 0;
      status.setState({
        phase: online ? 'idle' : 'offline',
        progress: null,
        problem: null,
        syncedAt: Date.now(),
      });
      const editedMeanwhile = store.getState().clock.changes !== changes;
      schedule(
        editedMeanwhile ? AFTER_EDIT_MS : POLL_MS,
        editedMeanwhile || inFront,
      );
      onProfile?.(profile);
      linkRefresher.refreshDueLinks(profile.id, life?.signal);
    } catch (error) {
      status.setState({
        phase: online ? 'failed' : 'offline',
        progress: null,
        problem: messageOf(error),
      });
      schedule(backOff(++failures));
      throw error;
    }
  }

  /** Resolves after a sync that began after this call. Callers who wait for the same one share it. */
  function syncNow(): Promise<void> {
    waiting ??= last.then(attempt, attempt);
    last = waiting;
    return waiting;
  }

  function onNetwork(connected: boolean) {
    if (connected !== online) {
      online = connected;
      failures = 0;
      status.setState({ phase: online ? 'idle' : 'offline' });
      schedule(0);
    }
  }

  return {
    status,

    syncNow() {
      linkRefresher.markAllDue();
      return syncNow();
    },

    setActive(active: boolean) {
      inFront = active;
      // Going to the back, there is just time to send what was last typed.
      schedule(0, active || store.getState().outbox.size > 0);
    },

    start() {
      const started = (life = new AbortController());
      const unwatch = network.watch(onNetwork);
      const unsubscribe = store.subscribe(({ clock, settings }, earlier) => {
        if (
          failures === 0 &&
          (clock.changes !== earlier.clock.changes ||
            settings !== earlier.settings)
        ) {
          schedule(AFTER_EDIT_MS, true);
        }
      });
      schedule(0);
      return () => {
        started.abort();
        clearTimeout(timer);
        unwatch();
        unsubscribe();
      };
    },
  };
}

export type SyncLoop = ReturnType<typeof createSyncLoop>;
