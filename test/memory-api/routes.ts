import type { IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import type { createMemoryAccounts } from './accounts';
import type { MemoryRecords } from './records';
import { Refusal } from './refusal';
import { createMemoryShares } from './shares';
import type { MemoryTeams } from './teams';

export type Reply = [status: number, body?: unknown];

interface Call {
  token: string;
  body: unknown;
  query: URLSearchParams;
  /** The path segment that matched `:id`. */
  id: string;
  origin: string;
}

/** Of the id in a route split at its slashes, such as "POST /teams/:id/invites". */
const ID_INDEX = 2;

const addressOf = (request: IncomingMessage) =>
  new URL(request.url ?? '', 'http://localhost');

export const routeOf = (request: IncomingMessage) =>
  `${request.method} ${addressOf(request).pathname}`;

/** Gives what answers a request as a healthy server would. */
export function createMemoryRoutes(
  { caller, ...accounts }: ReturnType<typeof createMemoryAccounts>,
  records: MemoryRecords,
  teams: MemoryTeams,
) {
  const shares = createMemoryShares(records, teams);

  const routes: Record<string, (call: Call) => Reply> = {
    'POST /auth/register': ({ body }) => [201, accounts.register(body)],
    'POST /auth/login': ({ body }) => [200, accounts.signIn(body)],
    'POST /auth/logout': ({ token }) => {
      caller(token);
      accounts.signOut(token);
      return [204];
    },
    'GET /account': ({ token }) => [200, caller(token).profile],
    'PATCH /account': ({ token, body }) => [
      200,
      accounts.change(caller(token), body),
    ],
    'DELETE /account': ({ token, body }) => {
      const user = caller(token);
      accounts.remove(user, body);
      records.deleteUserRecords(user.profile);
      return [204];
    },
    'GET /sync': ({ token, query }) => [
      200,
      records.pull(caller(token).profile, query.get('since')),
    ],
    'POST /sync': ({ token, body }) => [
      200,
      records.push(caller(token).profile, body),
    ],
    'POST /teams': ({ token, body }) => [
      201,
      teams.createTeam(caller(token).profile, body),
    ],
    'POST /teams/:id/invites': ({ token, id, body, origin }) => [
      201,
      teams.createInvite(caller(token).profile.id, id, body, origin),
    ],
    'PATCH /memberships/:id': ({ token, id, body }) => {
      teams.setRole(caller(token).profile.id, id, body);
      shares.revokeViewerLinks();
      return [204];
    },
    'POST /shares': ({ token, body, origin }) => [
      201,
      shares.createLink(caller(token).profile, body, origin),
    ],
    'GET /shares/:id': ({ id }) => [200, shares.getContent(id)],
    'DELETE /shares/:id': ({ token, id }) => {
      shares.revokeLink(caller(token).profile.id, id);
      return [204];
    },
  };

  return async (request: IncomingMessage): Promise<Reply> => {
    const segments = routeOf(request).split('/');
    const route =
      routes[segments.join('/')] ??
      routes[segments.toSpliced(ID_INDEX, 1, ':id').join('/')];
    if (!route) {
      throw new Refusal(404, 'There is nothing at this address.');
    }
    return route({
      token: request.headers.authorization?.replace('Bearer ', '') ?? '',
      body: await json(request).catch(() => undefined),
      query: addressOf(request).searchParams,
      id: segments[ID_INDEX] ?? '',
      origin: `http://${request.headers.host}`,
    });
  };
}
