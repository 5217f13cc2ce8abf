import { useAccount } from './useAccount';
import { useCredits } from './useCredits';
import { useOnline } from './useOnline';

type AiAvailability = 'available' | 'offline' | 'signedOut' | 'notConfigured';

/** A low balance is still `available`: it may be stale, and `useAiRequest` rechecks it. */
export function useAiAvailability(): AiAvailability {
  const { signedIn } = useAccount();
  const isOnline = useOnline();
  const { data: credits } = useCredits();
  if (!isOnline) {
    return 'offline';
  }
  if (!signedIn) {
    return 'signedOut';
  }
  return credits?.isModelConfigured === false ? 'notConfigured' : 'available';
}
