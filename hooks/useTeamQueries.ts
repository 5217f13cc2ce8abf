import { useQuery } from '@tanstack/react-query';
import { createApi } from '../services/api';
import { PATHS } from '../services/routes';
import { POLL_MS } from '../services/sync/syncLoop';
import type { InvitePreview, TeamDetails } from '../shared/api/teams';
import { useApi } from './useAccount';
import { useOnline } from './useOnline';

export const getTeamKey = (teamId: string) => ['team', teamId] as const;

/** Members and invites. Unlike the team's records, they are not stored on the phone. */
export function useTeamDetails(teamId: string, enabled: boolean) {
  const api = useApi();
  return useQuery({
    queryKey: getTeamKey(teamId),
    queryFn: ({ signal }) =>
      api.get<TeamDetails>(PATHS.team(teamId), { signal }),
    enabled,
    refetchInterval: POLL_MS,
  });
}

/** `server` comes from a link, so the request carries no session token. */
export function useInvitePreview(server: string, token: string) {
  return useQuery({
    queryKey: ['invite', server, token],
    queryFn: ({ signal }) =>
      createApi({ baseUrl: server }).get<InvitePreview>(PATHS.invite(token), {
        signal,
      }),
    enabled: useOnline(),
    gcTime: 0,
  });
}
