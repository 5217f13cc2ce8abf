import { createApi, failedWith } from '../../services/api';
import { PATHS } from '../../services/routes';
import type { SignedIn } from '../../shared/api/account';
import { firstPush } from '../samples/firstPush';
import { TEST_LOGINS, TEST_PASSWORD } from '../samples/logins';
import { withOwnIds } from '../samples/ownIds';
import { sampleBar } from '../samples/sampleBar';
import type { Mailbox } from './mailbox';

const ALREADY_REGISTERED = 409;

/** Registers the test logins as a phone would. One that exists is left as it is. */
export async function seedLogins(baseUrl: string, mailbox: Mailbox) {
  for (const { email, displayName, stocked } of TEST_LOGINS) {
    try {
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
      if (stocked) {
        await api.post(PATHS.sync, {
          body: firstPush('seed', withOwnIds(sampleBar())),
        });
      }
    } catch (error) {
      if (!failedWith(error, ALREADY_REGISTERED)) {
        console.error(`Could not set up ${email}. ${error}`);
      }
    }
  }
}
