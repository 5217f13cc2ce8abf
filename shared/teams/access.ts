import type { Team } from '../api/teams';
import type { BarRecord } from '../records/types';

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

/** Whether `record` is private, was contributed by `userId`, or is in a team that they own. */
export const isOwnedBy = (
  { teamId, ownerId }: BarRecord,
  userId: string | null,
  teams: readonly Team[],
) =>
  teamId === null ||
  // `ownerId` is null on a record that this phone has created and not yet pushed.
  ownerId === null ||
  ownerId === userId ||
  getAccess(teamId, teams).team?.role === 'owner';

/** Whether deleting or merging `source` may also rewrite `dependent`. Another team's records are never rewritten. */
export const canCascade = (
  source: Pick<BarRecord, 'teamId'>,
  dependent: Pick<BarRecord, 'teamId'>,
) => dependent.teamId === null || dependent.teamId === source.teamId;
