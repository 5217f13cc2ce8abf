import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { listen, LOOPBACK } from '../../dev/server/listen';
import type { ChangeResult } from '../../shared/sync/wire';
import { createMemoryAccounts } from './accounts';
import { createMemoryRecords } from './records';
import { Refusal } from './refusal';
import { createMemoryRoutes, type Reply, routeOf } from './routes';
import { createMemoryTeams } from './teams';

/** A status to answer with, or a connection that drops before or after the work is done. */
type Fault = number | 'request lost' | 'reply lost';

function asReply(error: unknown): Reply {
  const { statusCode, message, fields } =
    error instanceof Refusal ? error : new Refusal(500, String(error));
  return [statusCode, { statusCode, message, fields }];
}

/**
 * The account, sync, team and share routes, held in memory on a free loopback port. Routes
 * are named like "POST /sync", and stay slow or faulty until `recover`.
 */
export async function startMemoryApi() {
  const faults = new Map<string, Fault>();
  const delays = new Map<string, number | Promise<unknown>>();
  const forcedResults = new Map<string, ChangeResult>();
  const accounts = createMemoryAccounts();
  const teams = createMemoryTeams();
  const records = createMemoryRecords(forcedResults, teams);
  const handleRequest = createMemoryRoutes(accounts, records, teams);
  const handled: string[] = [];

  const server = createServer(async (request, response) => {
    const route = routeOf(request);
    const fault = faults.get(route);
    const delay = delays.get(route);
    if (fault === 'request lost') {
      return response.destroy();
    }
    const [status, body] =
      typeof fault === 'number'
        ? asReply(new Refusal(fault, 'The server was set to fail.'))
        : await handleRequest(request).catch(asReply);
    const text = JSON.stringify(body);
    handled.push(route);
    await (typeof delay === 'number' ? sleep(delay) : delay);
    return fault === 'reply lost'
      ? response.destroy()
      : response
          .writeHead(status, { 'Content-Type': 'application/json' })
          .end(text);
  });

  return {
    url: `http://${LOOPBACK}:${await listen(server)}`,
    /** Each request's route, from the moment that its reply is ready to send. */
    handled,
    /** Holds replies back for some milliseconds, or until a promise resolves. */
    delay: delays.set.bind(delays),
    fail: faults.set.bind(faults),
    /** Answers every change to the record with this id so. */
    refuse: forcedResults.set.bind(forcedResults),
    recover: () => [faults, delays, forcedResults].forEach(map => map.clear()),
    /** Replaces the route that accepts an invite. Returns the new membership's id. */
    acceptInvite: (sessionToken: string, inviteToken: string) =>
      teams.acceptInvite(accounts.caller(sessionToken).profile, inviteToken),
    restoreEmptyBackup: records.restoreEmptyBackup,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
