import { createApi, failedWith } from '../../services/api';
import { PATHS } from '../../services/routes';
import type { SignedIn } from '../../shared/api/account';
import { type Invite, INVITE_ROLES, type Team } from '../../shared/api/teams';
import {
  TEST_LOGINS,
  TEST_PASSWORD,
  TEST_TEAM_NAME,
  type TestLogin,
} from '../samples/logins';
import type { Mailbox } from './mailbox';
import { shareSampleMenu } from './shareSampleMenu';

const ALREADY_REGISTERED = 409;

/** Registers the test logins and their team through the API. Does nothing if the owner's login exists. */
export async function seedLogins(baseUrl: string, mailbox: Mailbox) {
  async function registerLogin({ email, displayName }: TestLogin) {
    const { token } = await createApi({ baseUrl }).post<SignedIn>(
      PATHS.register,
      {
        body: {
          email,
          displayName,
          password: TEST_PASSWORD,
          unit: 'ml',
          currency: 'GBP',
        },
      },
    );
    const api = createApi({ baseUrl, token });
    await api.post(PATHS.confirm, {
      body: { code: await mailbox.codeFor(email) },
    });
    return api;
  }

  try {
    const ownerApi = await registerLogin(TEST_LOGINS.owner);
    const team = await ownerApi.post<Team>(PATHS.teams, {
      body: { name: TEST_TEAM_NAME },
    });
    await shareSampleMenu(ownerApi, team.id);
    for (const role of INVITE_ROLES) {
      const memberApi = await registerLogin(TEST_LOGINS[role]);
      const invite = await ownerApi.post<Invite>(PATHS.teamInvites(team.id), {
        body: { role },
      });
      await memberApi.post(PATHS.acceptInvite(invite.token));
    }
    await registerLogin(TEST_LOGINS.empty);
  } catch (error) {
    if (!failedWith(error, ALREADY_REGISTERED)) {
      console.error(`Failed to seed the test logins at ${baseUrl}: ${error}`);
    }
  }
}
