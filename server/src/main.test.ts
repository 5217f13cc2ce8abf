import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { clientOf, startTestServer } from '../../test/support/testServer';
import { waitForBlockedQuery } from '../../test/support/waitForBlockedQuery';

const LISTENING = /Listening on ([^"]+)/;

let testServer;
let child;
let output;
beforeAll(async () => {
  testServer = await startTestServer();
});
afterEach(() => child.kill('SIGKILL'));
afterAll(() => testServer.close());

function spawnServer(overrides) {
  output = '';
  child = spawn(
    process.execPath,
    ['-r', '@swc-node/register', 'server/src/main.ts'],
    {
      env: {
        ...process.env,
        SWC_NODE_PROJECT: 'server/tsconfig.json',
        DATABASE_URL: testServer.databaseUrl,
        SMTP_URL: testServer.mailbox.smtpUrl,
        MAIL_FROM: 'hello@example.com',
        HOST: '127.0.0.1',
        PORT: '0',
        BCRYPT_COST: '4',
        ...overrides,
      },
    },
  );
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', text => (output += text));
  }
  return once(child, 'close');
}

async function waitUntilListening() {
  while (!LISTENING.test(output)) {
    await once(child.stdout, 'data');
  }
  return clientOf(LISTENING.exec(output)[1]);
}

test('it won’t start without a setting, and says which', async () => {
  expect(await spawnServer({ SMTP_URL: '' })).toEqual([1, null]);
  expect(output).toContain('SMTP_URL is missing');
});

test('it logs no secrets, and finishes a request that is under way before it stops', async () => {
  const exit = spawnServer({ LOG_LEVEL: 'debug' });
  const api = await waitUntilListening();
  const { token, email, password } = await api.register();
  await api.request('GET', `/account?access_token=${token}`);

  let change;
  await testServer.dataSource.transaction(async blocker => {
    await blocker.query('SELECT FROM users FOR UPDATE');
    change = api.request('PATCH', '/account', { token, body: { unit: 'oz' } });
    await waitForBlockedQuery(blocker);
    child.kill('SIGTERM');
    while (await api.request('GET', '/health').catch(() => false)) {
      await setTimeout(10);
    }
  });
  expect((await change).body.unit).toBe('oz');
  expect(await exit).toEqual([0, null]);

  expect(output).toContain('"route":"/auth/register","status":201');
  for (const secret of [token, email, password]) {
    expect(output).not.toContain(secret);
  }
});
