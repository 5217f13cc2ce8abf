import { createApi, failedWith } from '../../services/api';
import { PATHS } from '../../services/routes';
import type { SignedIn } from '../../shared/api/account';
import { INVITE_ROLES } from '../../shared/api/teams';
import { TEST_LOGINS, TEST_PASSWORD, type TestLogin } from '../samples/logins';
import type { Mailbox } from './mailbox';
import { addMember, seedTeam } from './seedTeam';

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
    const team = await seedTeam(ownerApi);
    for (const role of INVITE_ROLES) {
      const memberApi = await registerLogin(TEST_LOGINS[role]);
      await addMember(ownerApi, team.id, memberApi, role);
    }
    await registerLogin(TEST_LOGINS.empty);
  } catch (error) {
    if (!failedWith(error, ALREADY_REGISTERED)) {
      console.error(`Failed to seed the test logins at ${baseUrl}: ${error}`);
    }
  }
}
