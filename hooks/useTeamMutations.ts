import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Api } from '../services/api';
import { PATHS } from '../services/routes';
import type { Invite, InviteRole, Role, Team } from '../shared/api/teams';
import { useAccountState, useApi } from './useAccount';
import { getTeamKey } from './useTeamQueries';

/** Stays pending until the stored teams, and the details of `teamId`, reflect the request. */
export function useTeamMutation<Reply, Variables = void>(
  sendRequest: (api: Api, variables: Variables) => Promise<Reply>,
  teamId?: string,
) {
  const api = useApi();
  const loop = useAccountState(state => state.loop);
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(api, variables),
    // A failed refresh does not fail the mutation: the sync loop and the query both retry.
    onSuccess: () =>
      Promise.allSettled([
        loop?.syncNow(),
        teamId &&
          queryClient.invalidateQueries({ queryKey: getTeamKey(teamId) }),
      ]),
  });
}

export const useCreateTeam = () =>
  useTeamMutation((api, name: string) =>
    api.post<Team>(PATHS.teams, { body: { name } }),
  );

export const useRenameTeam = (teamId: string) =>
  useTeamMutation((api, name: string) =>
    api.patch(PATHS.team(teamId), { body: { name } }),
  );

export const useDissolveTeam = (teamId: string) =>
  useTeamMutation(api => api.delete(PATHS.team(teamId)));

export const useCreateInvite = (teamId: string) =>
  useTeamMutation(
    (api, role: InviteRole) =>
      api.post<Invite>(PATHS.teamInvites(teamId), { body: { role } }),
    teamId,
  );

export const useRevokeInvite = (teamId: string) =>
  useTeamMutation(
    (api, token: string) => api.delete(PATHS.invite(token)),
    teamId,
  );

export const useAcceptInvite = () =>
  useTeamMutation((api, token: string) =>
    api.post<Team>(PATHS.acceptInvite(token)),
  );

export const useSetRole = (teamId: string) =>
  useTeamMutation(
    (api, { membershipId, role }: { membershipId: string; role: Role }) =>
      api.patch(PATHS.membership(membershipId), { body: { role } }),
    teamId,
  );

export const useDeleteMembership = (teamId: string) =>
  useTeamMutation(
    (api, membershipId: string) => api.delete(PATHS.membership(membershipId)),
    teamId,
  );
