import { createApi } from '../../services/api';
import { PATHS } from '../../services/routes';
import type { Profile } from '../../shared/api/account';
import type { Team, TeamDetails } from '../../shared/api/teams';
import { startMemoryApi } from '../memory-api';
import { clientOf, startTestServer } from '../support/testServer';

async function startStandIn() {
  const { url, close, acceptInvite } = await startMemoryApi();
  return { ...clientOf(url), close, acceptInvite };
}

async function startRealServer() {
  const server = await startTestServer();

  /** Returns the new membership's id. */
  async function acceptInvite(token: string, inviteToken: string) {
    const api = createApi({ baseUrl: server.url, token });
    const profile = await api.get<Profile>(PATHS.account);
    const team = await api.post<Team>(PATHS.acceptInvite(inviteToken));
    const { members } = await api.get<TeamDetails>(PATHS.team(team.id));
    return members.find(member => member.userId === profile.id)?.id;
  }

  return { ...server, acceptInvite };
}

/** Both must pass the same tests, or what is learnt from the stand-in means nothing. */
export const SERVERS = [
  ['the stand-in', startStandIn],
  ['the real server', startRealServer],
] as const;
