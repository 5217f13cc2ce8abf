import { firstPush } from '../../dev/samples/firstPush';
import type { InviteRole } from '../../shared/api/teams';
import { line, product, recipe } from '../support/barRecords';
import type { SERVERS } from './servers';

type ContractServer = Awaited<ReturnType<(typeof SERVERS)[number][1]>>;

/** A team with one member in each role and one priced recipe, and a user outside it. */
export async function createTeamFixture(server: ContractServer) {
  async function createUser() {
    const { token } = await server.register();
    const request = (method: string, path: string, body?: unknown) =>
      server.request(method, path, { token, body });
    return { token, request };
  }

  const owner = await createUser();
  const { body: team } = await owner.request('POST', '/teams', {
    name: 'Main bar',
  });

  async function createMember(role: InviteRole) {
    const user = await createUser();
    const invite = await owner.request('POST', `/teams/${team.id}/invites`, {
      role,
    });
    return {
      ...user,
      membershipId: await server.acceptInvite(user.token, invite.body.token),
    };
  }

  const gin = product('Gin', { teamId: team.id });
  const martini = recipe([line(60, gin)], { name: 'Martini', teamId: team.id });
  await owner.request('POST', '/sync', firstPush('owner', [gin, martini]));
  return {
    team,
    martini,
    owner,
    editor: await createMember('editor'),
    viewer: await createMember('viewer'),
    nonMember: await createUser(),
  };
}
