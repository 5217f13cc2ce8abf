import { z } from 'zod';
import { createApi, failedWith, UNAUTHORISED } from '../../services/api';
import type { Secrets } from '../../services/device/types';
import { PATHS } from '../../services/routes';

const SECRET_NAME = 'logoutQueue';

const sessionSchema = z.object({ baseUrl: z.string(), token: z.string() });
export type Session = z.infer<typeof sessionSchema>;

/** Keeps each signed-out session in the keychain until its server has ended it. */
export function createLogoutQueue(secrets: Secrets) {
  let lastUpdate: Promise<unknown> = Promise.resolve();

  const readSessions = async () =>
    z
      .array(sessionSchema)
      .parse(JSON.parse((await secrets.get(SECRET_NAME)) ?? '[]'));

  /** Updates run one at a time, since each rewrites the whole queue. */
  function updateSessions(update: (sessions: Session[]) => Session[]) {
    async function applyUpdate() {
      const sessions = update(await readSessions());
      await (sessions.length > 0
        ? secrets.set(SECRET_NAME, JSON.stringify(sessions))
        : secrets.remove(SECRET_NAME));
    }
    lastUpdate = lastUpdate.then(applyUpdate, applyUpdate);
    return lastUpdate;
  }

  async function endSession(session: Session) {
    try {
      await createApi(session).post(PATHS.logout);
    } catch (error) {
      // A 401 means that the session has already ended.
      if (!failedWith(error, UNAUTHORISED)) {
        throw error;
      }
    }
    await updateSessions(sessions =>
      sessions.filter(({ token }) => token !== session.token),
    );
  }

  // Neither function rejects: a session that could not be ended waits for the next flush.
  return {
    enqueueSession: (session: Session) =>
      Promise.allSettled([
        updateSessions(sessions => [...sessions, session]),
        endSession(session),
      ]),

    async flushSessions() {
      const sessions = await readSessions().catch(() => []);
      await Promise.allSettled(sessions.map(endSession));
    },
  };
}
