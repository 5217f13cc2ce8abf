import { useStore } from 'zustand';
import { useAccountStore } from '../contexts/AccountContext';
import type { AccountState } from '../stores/account/accountStore';

export const useAccountState = <Slice>(
  select: (state: AccountState) => Slice,
) => useStore(useAccountStore(), select);

export function useAccount() {
  return {
    /** Whose library is open. Null in local-only use. */
    profile: useAccountState(state => state.account?.profile ?? null),
    /** Whether `useApi` carries a token. */
    signedIn: useAccountState(state => state.loop !== null),
    expired: useAccountState(state => state.expired),
    server: useAccountState(state => state.server),
  };
}

export const useApi = () => useAccountState(state => state.api);
