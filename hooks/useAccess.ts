import { useMemo } from 'react';
import { type Access, getAccess } from '../shared/teams/access';
import { useStored } from './useLibrary';

/** The account's teams as of the last sync, so they are known offline. */
export const useTeams = () => useStored(state => state.sync.teams);

export function useAccess(teamId: string | null | undefined): Access {
  const teams = useTeams();
  return useMemo(() => getAccess(teamId, teams), [teamId, teams]);
}
