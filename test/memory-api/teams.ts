import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Profile } from '../../shared/api/account';
import {
  type Invite,
  INVITE_ROLES,
  INVITE_UNAVAILABLE_MESSAGE,
  type InviteRole,
  type Member,
  type Role,
  ROLES,
  type Team,
  TEAM_LIMITS,
  teamNameSchema,
} from '../../shared/api/teams';
import { read, Refusal } from './refusal';

const DAY_MS = 86_400_000;

interface Membership extends Omit<Member, 'teamId'> {
  team: Omit<Team, 'role'>;
  /** Changes with the role, which restarts the member's pull of the team's records. */
  cursorKey: string;
}

const teamRequest = z.object({ name: teamNameSchema });
const inviteRequest = z.object({ role: z.enum(INVITE_ROLES) });
const roleRequest = z.object({ role: z.enum(ROLES) });

export function createMemoryTeams() {
  const memberships: Membership[] = [];
  const invites = new Map<
    string,
    { team: Membership['team']; role: InviteRole }
  >();

  const listMemberships = (userId: string) =>
    memberships.filter(membership => membership.userId === userId);

  function addMember(
    { id: userId, displayName }: Profile,
    team: Membership['team'],
    role: Role,
  ) {
    const id = randomUUID();
    memberships.push({
      id,
      userId,
      displayName,
      team,
      role,
      cursorKey: randomUUID(),
    });
    return id;
  }

  function requireOwner(userId: string, teamId: string | null | undefined) {
    const membership = listMemberships(userId).find(
      ({ team }) => team.id === teamId,
    );
    if (!membership) {
      throw new Refusal(404, 'You aren’t in this team.');
    }
    if (membership.role !== 'owner') {
      throw new Refusal(403, 'Only the team’s owner can do that.');
    }
    return membership;
  }

  return {
    listMemberships,
    requireOwner,

    listTeams: (userId: string): Team[] =>
      listMemberships(userId).map(({ team, role }) => ({ ...team, role })),

    createTeam(profile: Profile, body: unknown): Team {
      const team = {
        ...read(teamRequest, body),
        id: randomUUID(),
        currency: profile.currency,
      };
      addMember(profile, team, 'owner');
      return { ...team, role: 'owner' };
    },

    createInvite(
      userId: string,
      teamId: string,
      body: unknown,
      origin: string,
    ): Invite {
      const { role } = read(inviteRequest, body);
      const token = randomUUID();
      invites.set(token, { team: requireOwner(userId, teamId).team, role });
      const expiresAt = new Date(
        Date.now() + TEAM_LIMITS.inviteLifetimeDays * DAY_MS,
      ).toISOString();
      return { token, role, expiresAt, url: `${origin}/invites/${token}` };
    },

    /** Returns the new membership's id. */
    acceptInvite(profile: Profile, token: string) {
      const invite = invites.get(token);
      if (!invite) {
        throw new Refusal(404, INVITE_UNAVAILABLE_MESSAGE);
      }
      return addMember(profile, invite.team, invite.role);
    },

    setRole(userId: string, membershipId: string, body: unknown) {
      const { role } = read(roleRequest, body);
      const member = memberships.find(({ id }) => id === membershipId);
      const owner = requireOwner(userId, member?.team.id);
      if (!member || member.role === role) {
        return;
      }
      if (member === owner) {
        throw new Refusal(409, 'Hand the team over to another member first.');
      }
      if (role === 'owner') {
        owner.role = 'editor';
      }
      Object.assign(member, { role, cursorKey: randomUUID() });
    },
  };
}

export type MemoryTeams = ReturnType<typeof createMemoryTeams>;
