import { startTestServer } from '../../../test/support/testServer';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const register = fields =>
  server.request('POST', '/auth/register', {
    body: { password: 'stirred, not shaken', displayName: 'Bar', ...fields },
  });
const signIn = (email, password) =>
  server.request('POST', '/auth/login', { body: { email, password } });
const getAccount = token => server.request('GET', '/account', { token });

test('registering signs in, before the address is confirmed', async () => {
  const { status, body } = await register({
    email: 'new@example.com',
    displayName: '  Café 🍸 ',
    unit: 'oz',
    currency: 'EUR',
  });
  expect(status).toBe(201);
  expect(body.profile).toEqual({
    id: expect.stringMatching(/^[\w-]{21}$/),
    email: 'new@example.com',
    emailConfirmed: false,
    aiCredits: 0,
    displayName: 'Café 🍸',
    unit: 'oz',
    currency: 'EUR',
  });
  expect((await getAccount(body.token)).body).toEqual(body.profile);
});

test('an address is one account whatever its case, and can’t be taken over', async () => {
  const first = await register({ email: ' Case@Example.com ' });
  const second = await register({
    email: 'case@example.COM',
    password: 'another one',
  });
  expect(second).toMatchObject({
    status: 409,
    body: { fields: { email: expect.any(String) } },
  });
  expect((await signIn('case@example.com', 'another one')).status).toBe(401);
  const signInResponse = await signIn(
    'CASE@example.com',
    'stirred, not shaken',
  );
  expect(signInResponse).toMatchObject({
    status: 200,
    body: { profile: first.body.profile },
  });
});

test('registrations sent together make one account', async () => {
  const replies = await Promise.all(
    [1, 2, 3].map(() => register({ email: 'race@example.com' })),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([201, 409, 409]);
});

test('a registration can’t choose its id or confirm itself', async () => {
  const { profile } = await server.register();
  const { body } = await register({
    email: 'sly@example.com',
    id: profile.id,
    emailConfirmed: true,
  });
  expect(body.profile.id).not.toBe(profile.id);
  expect(body.profile.emailConfirmed).toBe(false);
});

test('a wrong password and an unknown address read the same', async () => {
  const { email } = await server.register();
  const badPasswordReply = await signIn(email, 'not this one');
  expect(badPasswordReply.status).toBe(401);
  expect((await signIn('nobody@example.com', 'not this one')).body).toEqual(
    badPasswordReply.body,
  );
});

test('every character of a long password counts', async () => {
  const prefix = 'é'.repeat(199);
  await register({ email: 'long@example.com', password: `${prefix}a` });
  expect((await signIn('long@example.com', `${prefix}b`)).status).toBe(401);
  expect((await signIn('long@example.com', `${prefix}a`)).status).toBe(200);
});

test('an accent matches however the keyboard composed it', async () => {
  await register({ email: 'accent@example.com', password: 'crème de mûre' });
  const reply = await signIn(
    'accent@example.com',
    'crème de mûre'.normalize('NFD'),
  );
  expect(reply.status).toBe(200);
});

test('signing out ends that token alone', async () => {
  const { token, email, password } = await server.register();
  const secondSession = await signIn(email, password);
  const otherUser = await server.register();
  expect((await server.request('POST', '/auth/logout', { token })).status).toBe(
    204,
  );
  expect((await getAccount(token)).status).toBe(401);
  expect((await getAccount(secondSession.body.token)).status).toBe(200);
  expect((await getAccount(otherUser.token)).status).toBe(200);
});

test('passwords, tokens and codes are stored hashed', async () => {
  const { token, profile } = await server.register();
  const [stored] = await server.dataSource.query(
    `SELECT password_hash, token_hash, code_hash
     FROM sessions JOIN mailed_codes USING (user_id) JOIN users ON id = user_id WHERE id = $1`,
    [profile.id],
  );
  expect(stored.password_hash).toMatch(/^\$2b\$04\$.{53}$/);
  expect(stored.code_hash).toMatch(/^\$2b\$04\$.{53}$/);
  expect(stored.token_hash).not.toContain(token);
  expect((await getAccount(stored.token_hash)).status).toBe(401);
});

test('checking a token is one query, which writes nothing', async () => {
  const { token } = await server.register();
  const queries = jest.spyOn(server.dataSource.logger, 'logQuery');
  await getAccount(token);
  expect(queries.mock.calls.map(([sql]) => sql)).toEqual([
    expect.stringMatching(/^SELECT .*"token_hash" = \$1$/),
  ]);
  queries.mockRestore();
});
