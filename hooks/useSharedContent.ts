import { useQuery } from '@tanstack/react-query';
import { fetchSharedContent } from '../services/fetchSharedContent';
import { PATHS } from '../services/routes';
import { useOnline } from './useOnline';

/** `data` is null if the link is revoked, expired or unknown. */
export function useSharedContent(server: string, token: string) {
  return useQuery({
    queryKey: ['sharedContent', server, token],
    queryFn: ({ signal }) =>
      fetchSharedContent(server + PATHS.share(token), signal),
    enabled: useOnline(),
    gcTime: 0,
  });
}
