import { startTestServer } from '../../../test/support/testServer';
import { ALLOWANCES } from './allowances';

let servers;
let requestCount = 0;
beforeAll(async () => {
  const first = await startTestServer({ TRUST_PROXY: '1' });
  servers = [
    first,
    await startTestServer({
      TRUST_PROXY: '1',
      DATABASE_URL: first.databaseUrl,
    }),
  ];
});
beforeEach(() => query('DELETE FROM attempt_counts'));
afterAll(async () => {
  await servers[1].close();
  await servers[0].close();
});

const OWNER_IP = '192.0.2.1';
const OTHER_IP = '192.0.2.2';

const query = (sql, values?) => servers[0].dataSource.query(sql, values);

/** Requests alternate between two servers that share only the database. */
const postAuth = (network, path, body, server = servers[requestCount++ % 2]) =>
  server.request('POST', `/auth/${path}`, {
    body,
    token: body.token,
    headers: { 'X-Forwarded-For': network },
  });

async function countStatuses(count, call) {
  const replies = await Promise.all(
    Array.from({ length: count }, (_, index) => call(index)),
  );
  return replies.reduce(
    (sums, { status }) => ({ ...sums, [status]: (sums[status] ?? 0) + 1 }),
    {},
  );
}

const sendWrongPassword = (network, { email }, server?) =>
  postAuth(network, 'login', { email, password: 'a guess' }, server);

test('a stranger gets ten guesses, and doesn’t lock the owner out', async () => {
  const user = await servers[0].register();
  expect(
    await countStatuses(14, () => sendWrongPassword(OTHER_IP, user)),
  ).toEqual({ 401: 10, 429: 4 });
  expect((await postAuth(OWNER_IP, 'login', user)).status).toBe(200);

  const blocked = await postAuth(OTHER_IP, 'login', {
    ...user,
    email: user.email.toUpperCase(),
  });
  expect(blocked.body).toEqual({
    statusCode: 429,
    message: 'Too many attempts. Try again in 15 minutes.',
  });
  expect(Number(blocked.headers.get('Retry-After'))).toBeGreaterThan(840);
});

test('a count ends with its period, and is then cleared away', async () => {
  const user = await servers[0].register();
  await sendWrongPassword(OTHER_IP, user);
  await countStatuses(11, () => sendWrongPassword(OWNER_IP, user));
  await query(
    `UPDATE attempt_counts SET expires_at = expires_at - interval '15 minutes'`,
  );
  expect((await postAuth(OWNER_IP, 'login', user)).status).toBe(200);
  expect(
    await query('SELECT FROM attempt_counts WHERE expires_at < now()'),
  ).toEqual([]);
});

test('a whole bar gets in from one address, beside a colleague who is blocked', async () => {
  const blockedUser = await servers[0].register();
  await countStatuses(20, () => sendWrongPassword(OWNER_IP, blockedUser));
  const createCredentials = index => ({
    email: `staff${index}@example.com`,
    password: 'last orders',
    displayName: 'Staff',
  });
  expect(
    await countStatuses(40, index =>
      postAuth(OWNER_IP, 'register', createCredentials(index)),
    ),
  ).toEqual({ 201: 40 });
  expect(
    await countStatuses(40, index =>
      postAuth(OWNER_IP, 'login', createCredentials(index)),
    ),
  ).toEqual({ 200: 40 });
});

test('right passwords use up nothing', async () => {
  const user = await servers[0].register();
  for (let time = 0; time < 12; time++) {
    expect((await postAuth(OWNER_IP, 'login', user)).status).toBe(200);
  }
});

test('a reset lets a blocked owner sign in again', async () => {
  const user = await servers[0].register();
  await countStatuses(11, () => sendWrongPassword(OWNER_IP, user));
  await postAuth(OWNER_IP, 'reset/request', user, servers[0]);
  await postAuth(OWNER_IP, 'reset', {
    ...user,
    code: await servers[0].mailbox.codeFor(user.email),
  });
  expect((await postAuth(OWNER_IP, 'login', user)).status).toBe(200);
});

test('one network can’t try accounts without end', async () => {
  await sendWrongPassword(OTHER_IP, { email: 'first@example.com' });
  await query('UPDATE attempt_counts SET hits = $1', [
    ALLOWANCES.network.limit,
  ]);
  const next = { email: 'next@example.com' };
  expect((await sendWrongPassword(OTHER_IP, next)).body.message).toBe(
    'Too many attempts. Try again in 5 minutes.',
  );
  expect((await sendWrongPassword(OWNER_IP, next)).status).toBe(401);
});

test('an IPv6 block is one network', async () => {
  const user = await servers[0].register();
  expect(
    await countStatuses(11, index =>
      sendWrongPassword(`2001:db8::${index + 1}`, user),
    ),
  ).toEqual({ 401: 10, 429: 1 });
});

test('a forwarded address is ignored unless a proxy is trusted', async () => {
  const direct = await startTestServer({
    DATABASE_URL: servers[0].databaseUrl,
  });
  const user = await direct.register();
  const replies = await countStatuses(11, index =>
    sendWrongPassword(`192.0.2.${index}`, user, direct),
  ).finally(direct.close);
  expect(replies).toEqual({ 401: 10, 429: 1 });
});

test('an inbox can’t be flooded, and one stranger can’t use up its resets', async () => {
  const user = await servers[0].register();
  const requestReset = network => postAuth(network, 'reset/request', user);
  expect(
    await countStatuses(7, () => postAuth(OWNER_IP, 'confirm/resend', user)),
  ).toEqual({ 204: 5, 429: 2 });
  expect(await countStatuses(20, () => requestReset(OTHER_IP))).toEqual({
    204: 5,
    429: 15,
  });
  expect((await requestReset(OWNER_IP)).status).toBe(204);
  expect(
    await countStatuses(12, index => requestReset(`198.51.100.${index}`)),
  ).toEqual({ 204: 9, 429: 3 });
});
