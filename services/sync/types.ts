export interface SyncStatus {
  /** `failed` is a server that can't be reached or is at fault; the loop tries again by itself. */
  phase: 'idle' | 'syncing' | 'offline' | 'failed';
  /** Only while a sync is too large to finish in one request. */
  progress: { direction: 'up' | 'down'; done: number; total: number } | null;
  /** Why the last attempt failed. */
  problem: string | null;
  syncedAt: number | null;
}
