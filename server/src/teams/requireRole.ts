import { ForbiddenException, NotFoundException } from '@nestjs/common';
import { type Role, ROLES } from '../../../shared/api/teams';
import type { Reach } from '../sync/spaces.service';

/** Returns the team and its space. Throws a 404 for a non-member, and a 403 below `minimumRole`. */
export function requireRole(reach: Reach, teamId: string, minimumRole: Role) {
  const team = reach.teams.find(({ id }) => id === teamId);
  const space = reach.spaces.find(({ id }) => id === teamId);
  if (!team || !space) {
    throw new NotFoundException('You aren’t in this team.');
  }
  if (ROLES.indexOf(team.role) > ROLES.indexOf(minimumRole)) {
    throw new ForbiddenException(
      minimumRole === 'owner'
        ? 'Only the team’s owner can do that.'
        : 'Viewers can’t change what a team shares.',
    );
  }
  return { team, space };
}
