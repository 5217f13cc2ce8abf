import { useAccountState } from '../../hooks/useAccount';
import { useOnline } from '../../hooks/useOnline';

/** Returns a function that resolves to whether a sync ran and completed. It reports no failure. */
export function useTrySync() {
  const loop = useAccountState(state => state.loop);
  const isOnline = useOnline();
  return async () => {
    if (!loop || !isOnline) {
      return false;
    }
    try {
      await loop.syncNow();
      return true;
    } catch {
      return false;
    }
  };
}
