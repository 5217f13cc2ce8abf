import { useLibraryStore } from '../../contexts/LibraryContext';
import { useAccount } from '../../hooks/useAccount';
import { getBackupContext } from '../../stores/backup/getBackupContext';

/** Returns a getter, because the library can change while a file is being picked or read. */
export function useBackupContext() {
  const store = useLibraryStore();
  const accountId = useAccount().profile?.id ?? null;
  return () => getBackupContext(store.getState(), accountId);
}
