import type { LibraryState, LibraryStore } from '../../stores/libraryStore';
import type { Api } from '../api';
import type { SyncStatus } from './types';

export interface SyncJob {
  store: LibraryStore;
  api: Api;
  /** Once aborted, nothing more is sent or stored. */
  signal?: AbortSignal;
  onProgress?(progress: NonNullable<SyncStatus['progress']>): void;
}

/** Allows for `recordCount` records on a slow mobile connection. */
export const getTimeoutMs = (recordCount: number) => 20_000 + recordCount * 200;

export function runTransaction(
  { store, signal }: SyncJob,
  computeDelta: Parameters<LibraryState['transact']>[0],
) {
  if (signal?.aborted) {
    throw new Error('Sync was stopped.');
  }
  store.getState().transact(computeDelta);
}
