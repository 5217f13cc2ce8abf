import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { connect } from 'node:net';
import { clientOf, startTestServer } from '../../test/support/testServer';
import { until } from '../../test/support/until';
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

async function isPortClosed(url) {
  const { hostname, port } = new URL(url);
  const socket = connect(Number(port), hostname);
  try {
    await once(socket, 'connect');
    return false;
  } catch {
    return true;
  } finally {
    socket.destroy();
  }
}

/** Sends SIGTERM while `sendRequest` is blocked on a user's row, and returns its response. */
async function terminateDuringRequest(url, sendRequest) {
  let response;
  await testServer.dataSource.transaction(async blocker => {
    await blocker.query('SELECT FROM users FOR UPDATE');
    response = sendRequest();
    await waitForBlockedQuery(blocker);
    child.kill('SIGTERM');
    await until(() => isPortClosed(url));
  });
  return response;
}

/** Unlike `fetch`, this lets the caller choose the connection, through `options.agent`. */
async function requestStatus(url, options, body) {
  const [response] = await once(request(url, options).end(body), 'response');
  await once(response.resume(), 'end');
  return response.statusCode;
}

test('it won’t start without a setting, and says which', async () => {
  expect(await spawnServer({ SMTP_URL: '' })).toEqual([1, null]);
  expect(output).toContain('SMTP_URL is missing');
});

test('it logs no secrets', async () => {
  const exit = spawnServer({ LOG_LEVEL: 'debug' });
  const api = await waitUntilListening();
  const { token, email, password } = await api.register();
  await api.request('GET', `/account?access_token=${token}`);
  child.kill('SIGTERM');
  await exit;

  expect(output).toContain('"route":"/auth/register","status":201');
  for (const secret of [token, email, password]) {
    expect(output).not.toContain(secret);
  }
});

test('it completes an in-flight request after SIGTERM', async () => {
  const exit = spawnServer();
  const api = await waitUntilListening();
  const { token } = await api.register();

  const response = await terminateDuringRequest(api.url, () =>
    api.request('PATCH', '/account', { token, body: { unit: 'oz' } }),
  );

  expect(response.body.unit).toBe('oz');
  expect(await exit).toEqual([0, null]);
});

test('a keep-alive client cannot keep it running after SIGTERM', async () => {
  const exit = spawnServer();
  const { url, register } = await waitUntilListening();
  const { token } = await register();
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  const headers = {
    Authorization: `Bearer ${token}`,
    'Content-Type': 'application/json',
  };
  await terminateDuringRequest(url, () =>
    requestStatus(
      `${url}/account`,
      { agent, headers, method: 'PATCH' },
      '{"unit":"oz"}',
    ),
  );

  async function pollHealth() {
    for (let requestCount = 0; requestCount < 10; requestCount++) {
      await requestStatus(`${url}/health`, { agent });
    }
  }

  await expect(pollHealth()).rejects.toMatchObject({ code: 'ECONNREFUSED' });
  expect(await exit).toEqual([0, null]);
});
