import type { Api } from '../../services/api';
import { PATHS } from '../../services/routes';
import type { Invite, InviteRole, Team } from '../../shared/api/teams';
import { firstPush } from '../samples/firstPush';
import { TEST_TEAM_NAME } from '../samples/logins';
import { withOwnIds } from '../samples/ownIds';
import { sampleBar } from '../samples/sampleBar';

/** Pushes the sample bar to the owner's account, and shares its menu with a new team. */
export async function seedTeam(ownerApi: Api): Promise<Team> {
  const records = withOwnIds(sampleBar());
  const menus = records.filter(
    record => record.entity === 'list' && record.kind === 'menu',
  );
  await ownerApi.post(PATHS.sync, { body: firstPush('seed', records) });
  const team = await ownerApi.post<Team>(PATHS.teams, {
    body: { name: TEST_TEAM_NAME },
  });
  await ownerApi.post(PATHS.teamRecords(team.id), {
    body: { recordIds: menus.map(({ id }) => id) },
  });
  return team;
}

export async function addMember(
  ownerApi: Api,
  teamId: string,
  memberApi: Api,
  role: InviteRole,
) {
  const { token } = await ownerApi.post<Invite>(PATHS.teamInvites(teamId), {
    body: { role },
  });
  await memberApi.post(PATHS.acceptInvite(token));
}
