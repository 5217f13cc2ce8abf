import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { createStore, useStore } from 'zustand';
import type { SyncStatus } from '../services/sync/types';
import { showFailure } from '../stores/overlayStore';
import { usePalette } from '../theme/usePalette';
import { useAccountState } from './useAccount';
import { useFormat } from './useFormat';
import { useStored } from './useLibrary';

const NOT_SYNCING = createStore<SyncStatus>(() => ({
  phase: 'idle',
  progress: null,
  problem: null,
  syncedAt: null,
}));

export const useSyncStatus = <Slice,>(select: (status: SyncStatus) => Slice) =>
  useStore(
    useAccountState(state => state.loop?.status ?? NOT_SYNCING),
    select,
  );

/** Such as "3 unsent changes", or null when the server has them all. */
export function useUnsent() {
  const format = useFormat();
  const count = useStored(state => state.outbox.size);
  return count > 0 ? format.count(count, 'unsent change') : null;
}

/** Until an account's first sync, an empty library may only mean that it hasn't arrived. */
export function useAwaitingLibrary() {
  const hasAccount = useAccountState(state => state.account !== null);
  return useStored(state => state.sync.cursor === null) && hasAccount;
}

export function useSyncNow() {
  const loop = useAccountState(state => state.loop);
  const [syncing, setSyncing] = useState(false);
  const syncNow = async () => {
    setSyncing(true);
    await loop?.syncNow().catch(showFailure);
    setSyncing(false);
  };
  return { syncing, syncNow };
}

/** A list's `refreshControl`. There is none in local-only use. */
export function usePullToSync() {
  const hasAccount = useAccountState(state => state.account !== null);
  const { syncing, syncNow } = useSyncNow();
  const { bitters, card } = usePalette();
  return hasAccount ? (
    <RefreshControl
      refreshing={syncing}
      onRefresh={syncNow}
      tintColor={bitters}
      colors={[bitters]}
      progressBackgroundColor={card}
    />
  ) : undefined;
}
