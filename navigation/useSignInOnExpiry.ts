import { useEffect } from 'react';
import { useAccountStore } from '../contexts/AccountContext';
import { rootNavigation } from './rootNavigation';

/** When the server refuses the token, Sign-in opens over the current screen, whose unsaved work stays. */
export function useSignInOnExpiry() {
  const store = useAccountStore();
  useEffect(
    () =>
      store.subscribe(({ expired }, before) => {
        if (expired && before.loop && rootNavigation.isReady()) {
          rootNavigation.navigate('SignIn');
        }
      }),
    [store],
  );
}
