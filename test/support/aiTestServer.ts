import { startModelStandIn } from '../../dev/model/standIn';
import { PATHS } from '../../services/routes';
import type { CreditStatus } from '../../shared/api/credits';
import { startTestServer } from './testServer';
import { createTestUser, type TestUser } from './testTeam';

export const getBalance = async (user: TestUser) =>
  (await user.phone.api.get<CreditStatus>(PATHS.credits)).balance;

/** The real API and model client, pointed at a stand-in of their own. */
export async function startAiTestServer(
  overrides: Record<string, string> = {},
) {
  const model = await startModelStandIn();
  const server = await startTestServer({ ...overrides, ...model.env });
  const setBalance = (user: TestUser, balance: number) =>
    server.dataSource.query('UPDATE users SET ai_credits = $2 WHERE id = $1', [
      user.profile.id,
      balance,
    ]);
  return {
    ...server,
    model,
    setBalance,
    async createUser(balance = 10) {
      const user = await createTestUser(server);
      await setBalance(user, balance);
      return user;
    },
    async close() {
      await model.close();
      await server.close();
    },
  };
}
