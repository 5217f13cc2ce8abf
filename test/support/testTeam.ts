import { PATHS } from '../../services/routes';
import type {
  Invite,
  InviteRole,
  Role,
  Team,
  TeamDetails,
  TeamShareReply,
} from '../../shared/api/teams';
import { add } from '../../shared/records/edits';
import type { BarRecord } from '../../shared/records/types';
import { syncPhone } from './syncPhone';
import type { TestServer } from './testServer';

/** A registered user with one phone. */
export async function createTestUser(server: TestServer, displayName?: string) {
  const user = await server.register(displayName);
  return { ...user, phone: syncPhone(server.url, user.token) };
}

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

/** An empty team with an owner, an editor and a viewer. Their phones have not synced yet. */
export async function createTestTeam(server: TestServer) {
  const owner = await createTestUser(server, 'Owner');
  const editor = await createTestUser(server, 'Editor');
  const viewer = await createTestUser(server, 'Viewer');
  const { api } = owner.phone;
  const { id } = await api.post<Team>(PATHS.teams, {
    body: { name: 'Main bar' },
  });

  async function getMembershipPath(user: TestUser) {
    const { members } = await api.get<TeamDetails>(PATHS.team(id));
    return PATHS.membership(
      members.find(member => member.userId === user.profile.id)?.id ??
        'unknown',
    );
  }

  const team = {
    id,
    owner,
    editor,
    viewer,
    getMembershipPath,
    createInvite: (role: InviteRole) =>
      api.post<Invite>(PATHS.teamInvites(id), { body: { role } }),
    async addMember(user: TestUser, role: InviteRole) {
      const { token } = await team.createInvite(role);
      await user.phone.api.post(PATHS.acceptInvite(token));
    },
    setRole: async (user: TestUser, role: Role) =>
      api.patch(await getMembershipPath(user), { body: { role } }),
    removeMember: async (user: TestUser) =>
      api.delete(await getMembershipPath(user)),
    /** Saves `records` on the user's phone, shares them, and syncs that phone. */
    async shareRecords(user: TestUser, records: BarRecord[]) {
      user.phone.commit(...records.map(add));
      await user.phone.sync();
      await user.phone.api.post<TeamShareReply>(PATHS.teamRecords(id), {
        body: { recordIds: records.map(record => record.id) },
      });
      await user.phone.sync();
    },
  };
  await team.addMember(editor, 'editor');
  await team.addMember(viewer, 'viewer');
  return team;
}
