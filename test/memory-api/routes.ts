import type { IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import { memoryAccounts } from './accounts';
import type { memoryRecords } from './records';
import { Refusal } from './refusal';

export type Reply = [status: number, body?: unknown];

interface Call {
  token: string;
  body: unknown;
  query: URLSearchParams;
}

const addressOf = (request: IncomingMessage) =>
  new URL(request.url ?? '', 'http://localhost');

export const routeOf = (request: IncomingMessage) =>
  `${request.method} ${addressOf(request).pathname}`;

/** Gives what answers a request as a healthy server would. */
export function memoryRoutes(records: ReturnType<typeof memoryRecords>) {
  const { caller, ...accounts } = memoryAccounts();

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
      records.erase(user.profile);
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
  };

  return async (request: IncomingMessage): Promise<Reply> => {
    const route = routes[routeOf(request)];
    if (!route) {
      throw new Refusal(404, 'There is nothing at this address.');
    }
    return route({
      token: request.headers.authorization?.replace('Bearer ', '') ?? '',
      body: await json(request).catch(() => undefined),
      query: addressOf(request).searchParams,
    });
  };
}
