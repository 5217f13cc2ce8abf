import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useState } from 'react';
import { useAccountState } from '../hooks/useAccount';
import { storeNameOf } from '../stores/account/savedAccount';

// Offline, a request fails and says so, rather than waiting unseen.
const defaultOptions = {
  queries: { networkMode: 'always', retry: false },
  // A finished mutation is dropped at once, since it may hold a password.
  mutations: { networkMode: 'always', gcTime: 0 },
} as const;

function Queries({ children }: PropsWithChildren) {
  const [client] = useState(() => new QueryClient({ defaultOptions }));
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

/** Starts afresh for each account, so that no screen or cached reply passes to the next. */
export function AccountScope({ children }: PropsWithChildren) {
  const storeName = useAccountState(state => storeNameOf(state.account));
  return <Queries key={storeName}>{children}</Queries>;
}
