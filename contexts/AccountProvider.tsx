import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { attempt } from '../hooks/useCommit';
import { openAccountStore } from '../stores/account/accountStore';
import { AccountContext } from './AccountContext';
import { useDevice } from './DeviceContext';
import { LibraryContext } from './LibraryContext';

interface Props {
  serverUrl: string;
  children: ReactNode;
}

/** Provides whoever is signed in and their library, and keeps it in sync. */
export function AccountProvider({ serverUrl, children }: Props) {
  const device = useDevice();
  const [store] = useState(() => openAccountStore(device, serverUrl));
  const library = useStore(store, state => state.library);
  const loop = useStore(store, state => state.loop);

  useEffect(() => {
    const { account, moveLocalWork, start } = store.getState();
    if (account?.moving) {
      attempt(moveLocalWork);
    }
    return start();
  }, [store]);

  useEffect(() => {
    const watcher = AppState.addEventListener('change', state =>
      loop?.setActive(state === 'active'),
    );
    return () => watcher.remove();
  }, [loop]);

  return (
    <AccountContext value={store}>
      <LibraryContext value={library}>{children}</LibraryContext>
    </AccountContext>
  );
}
