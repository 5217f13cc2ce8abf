import { queryOptions, useQuery } from '@tanstack/react-query';
import { PATHS } from '../services/routes';
import type { CreditStatus } from '../shared/api/credits';
import { useAccount, useApi } from './useAccount';
import { useOnline } from './useOnline';

export function useCreditsQueryOptions() {
  const api = useApi();
  const { profile } = useAccount();
  return queryOptions({
    // Confirming the address grants credits, so `emailConfirmed` is part of the key.
    queryKey: ['credits', profile?.emailConfirmed],
    queryFn: () => api.get<CreditStatus>(PATHS.credits),
  });
}

export function useCredits() {
  const { signedIn } = useAccount();
  const isOnline = useOnline();
  return useQuery({
    ...useCreditsQueryOptions(),
    enabled: signedIn && isOnline,
  });
}
