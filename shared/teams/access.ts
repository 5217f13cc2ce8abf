import type { Team } from '../api/teams';

/** What the current user may do with the records of one space. */
export interface Access {
  /** Null for the user's private records. */
  team: Team | null;
  canEdit: boolean;
  canSeeCosts: boolean;
}

/** A `teamId` that is missing from `teams` gets a viewer's access. */
export function getAccess(
  teamId: string | null | undefined,
  teams: readonly Team[],
): Access {
  const team = teams.find(({ id }) => id === teamId) ?? null;
  const canEdit = !teamId || (team !== null && team.role !== 'viewer');
  return { team, canEdit, canSeeCosts: canEdit };
}
