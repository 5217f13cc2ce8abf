import { firstPush } from '../../../dev/samples/firstPush';
import type {
  Invite,
  InviteRole,
  Team,
  TeamDetails,
} from '../../../shared/api/teams';
import type { BarRecord } from '../../../shared/records/types';
import { callApi, registerUser, type User } from './users';

interface TeamOptions {
  name?: string;
  currency?: string;
  /** Pushed as the owner's, then shared with the team. Their ids must be unique on the server. */
  records?: BarRecord[];
}

/** Registers an owner and creates their team through the API. */
export async function createTeam({
  name = 'The Anchor',
  currency = 'GBP',
  records = [],
}: TeamOptions = {}) {
  const owner = await registerUser({ displayName: 'Bar manager', currency });
  const team = await callApi<Team>(owner, 'POST', '/teams', { name });
  const teamPath = `/teams/${team.id}`;
  if (records.length > 0) {
    await callApi(owner, 'POST', '/sync', firstPush('teamseed', records));
    await callApi(owner, 'POST', `${teamPath}/records`, {
      recordIds: records
        .filter(({ entity }) => entity === 'recipe' || entity === 'list')
        .map(({ id }) => id),
    });
  }

  const createInvite = (role: InviteRole) =>
    callApi<Invite>(owner, 'POST', `${teamPath}/invites`, { role });

  async function getMembershipPath(user: User) {
    const { members } = await callApi<TeamDetails>(owner, 'GET', teamPath);
    return `/memberships/${members.find(({ userId }) => userId === user.id)?.id}`;
  }

  return {
    ...team,
    owner,
    createInvite,
    async addMember(role: InviteRole) {
      const [user, invite] = await Promise.all([
        registerUser(),
        createInvite(role),
      ]);
      await callApi(user, 'POST', `/invites/${invite.token}/accept`);
      return user;
    },
    async setRole(user: User, role: InviteRole) {
      await callApi(owner, 'PATCH', await getMembershipPath(user), { role });
    },
    async removeMember(user: User) {
      await callApi(owner, 'DELETE', await getMembershipPath(user));
    },
  };
}
