import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { Client } from 'pg';
import { createDatabase, dropDatabase } from '../../../dev/server/database';
import { listen } from '../../../dev/server/listen';
import { startTestServer, uniqueName } from '../../../test/support/testServer';
import { waitForBlockedQuery } from '../../../test/support/waitForBlockedQuery';
import { migrate } from './migrate';
import { migrations } from './migrations';

const database = uniqueName('pourbook_test');
let DATABASE_URL;
let servers;
beforeAll(async () => {
  DATABASE_URL = await createDatabase(database);
  servers = await Promise.all(
    [1, 2, 3].map(() => startTestServer({ DATABASE_URL })),
  );
});
afterAll(async () => {
  await Promise.all(servers.map(server => server.close()));
  await dropDatabase(database);
});

/** A TCP proxy to the database, to simulate an outage without stopping PostgreSQL. */
async function startTcpProxy() {
  const { host, port } = new Client(DATABASE_URL);
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets = [];
  const proxy = createServer(socket => {
    sockets.push(socket);
    pipeline(socket, connect(target), socket, () => {});
  });
  const proxyPort = await listen(proxy);
  const url = new URL(DATABASE_URL);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String(proxyPort));
  return {
    url: url.href,
    dropConnections() {
      proxy.close();
      sockets.forEach(socket => socket.destroy());
    },
    reconnect: () =>
      new Promise(resolve => proxy.listen(proxyPort, '127.0.0.1', resolve)),
  };
}

test('servers that start together run each migration once', async () => {
  const run = await servers[0].dataSource.query(
    'SELECT name FROM migrations ORDER BY id',
  );
  expect(run).toEqual(migrations.map(({ name }) => ({ name })));
});

test('the migrations build the tables that the entities describe', async () => {
  const { upQueries } = await servers[0].dataSource.driver
    .createSchemaBuilder()
    .log();
  expect(upQueries.map(({ query }) => query)).toEqual([]);
});

test('every migration can be undone and run again', async () => {
  const { dataSource } = servers[0];
  for (let remaining = migrations.length; remaining > 0; remaining--) {
    await dataSource.undoLastMigration();
  }
  const tables = await dataSource.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  );
  expect(tables).toEqual([{ tablename: 'migrations' }]);
  expect(await migrate(dataSource)).toHaveLength(migrations.length);
});

test('a lost database is a 503 that signs nobody out, and the server recovers', async () => {
  const proxy = await startTcpProxy();
  const server = await startTestServer({ DATABASE_URL: proxy.url });
  try {
    const user = await server.register();
    const sendRequests = () =>
      Promise.all([
        server.request('GET', '/health'),
        server.request('GET', '/account', user),
        server.request('POST', '/auth/login', { body: user }),
      ]);
    proxy.dropConnections();
    const unavailableBody = {
      statusCode: 503,
      message: expect.stringContaining('can’t reach its database'),
    };
    expect((await sendRequests()).map(reply => reply.body)).toEqual([
      unavailableBody,
      unavailableBody,
      unavailableBody,
    ]);
    await proxy.reconnect();
    expect((await sendRequests()).map(reply => reply.status)).toEqual([
      200, 200, 200,
    ]);

    await servers[0].dataSource.transaction(async blocker => {
      await blocker.query('SELECT FROM users FOR UPDATE');
      const change = server.request('PATCH', '/account', {
        token: user.token,
        body: { unit: 'oz' },
      });
      await waitForBlockedQuery(blocker);
      proxy.dropConnections();
      expect((await change).body).toEqual(unavailableBody);
    });
  } finally {
    await server.close();
    proxy.dropConnections();
  }
});
