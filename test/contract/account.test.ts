import { SERVERS } from './servers';

describe.each(SERVERS)('accounts on %s', (_name, start) => {
  let server;
  beforeAll(async () => {
    server = await start();
  });
  afterAll(() => server.close());

  const register = body => server.request('POST', '/auth/register', { body });
  const signIn = ({ email, password }) =>
    server.request('POST', '/auth/login', { body: { email, password } });
  const account = ({ token }) => server.request('GET', '/account', { token });
  const form = {
    email: 'head@example.com',
    password: 'two dashes of bitters',
    displayName: 'Head bartender',
  };

  it('registers an address once, however it is typed', async () => {
    const { status, body } = await register({
      ...form,
      email: ' Head@Example.com ',
      unit: 'oz',
      currency: 'EUR',
    });
    expect(status).toBe(201);
    expect(body).toEqual({
      token: expect.any(String),
      profile: {
        id: expect.any(String),
        email: form.email,
        emailConfirmed: false,
        aiCredits: 0,
        displayName: form.displayName,
        unit: 'oz',
        currency: 'EUR',
      },
    });
    expect((await signIn(form)).body.profile).toEqual(body.profile);
    expect((await register(form)).body).toMatchObject({
      statusCode: 409,
      fields: { email: expect.any(String) },
    });
  });

  it.each([
    ['email', 'not an address'],
    ['password', 'short'],
    ['displayName', ' '],
    ['displayName', 7],
    ['currency', 'pounds'],
  ])('names %s when it is %j', async (field, value) => {
    const { status, body } = await register({ ...form, [field]: value });
    expect(status).toBe(400);
    expect(body).toEqual({
      statusCode: 400,
      message: expect.any(String),
      fields: { [field]: expect.any(String) },
    });
  });

  it('answers a wrong password and an unknown address alike', async () => {
    const { email, password } = await server.register();
    const wrong = await signIn({ email, password: 'something else' });
    const unknown = await signIn({ email: 'nobody@example.com', password });
    expect(wrong.status).toBe(401);
    expect(unknown.body).toEqual(wrong.body);
  });

  it('signs out one phone and leaves the other', async () => {
    const user = await server.register();
    const { body: other } = await signIn(user);
    const reply = await server.request('POST', '/auth/logout', {
      token: user.token,
    });
    expect(reply.status).toBe(204);
    expect((await account(user)).status).toBe(401);
    expect((await account(other)).status).toBe(200);
  });

  it('tells callers apart when their requests overlap', async () => {
    const users = await Promise.all(
      Array.from({ length: 12 }, () => server.register()),
    );
    await Promise.all(
      users.map(async user =>
        expect((await account(user)).body).toEqual(user.profile),
      ),
    );
  });

  it('changes only the parts of a profile that are sent', async () => {
    const { token, profile } = await server.register();
    const { body } = await server.request('PATCH', '/account', {
      token,
      body: { unit: 'oz' },
    });
    expect(body).toEqual({ ...profile, unit: 'oz' });
    expect((await account({ token })).body).toEqual(body);
  });

  it('deletes an account only with its password', async () => {
    const user = await server.register();
    const remove = password =>
      server.request('DELETE', '/account', {
        token: user.token,
        body: { password },
      });
    expect((await remove('something else')).body).toMatchObject({
      statusCode: 400,
      fields: { password: expect.any(String) },
    });
    expect((await remove(user.password)).status).toBe(204);
    expect((await account(user)).status).toBe(401);
    expect((await signIn(user)).status).toBe(401);
  });

  it.each([
    ['POST', '/auth/logout'],
    ['GET', '/account'],
    ['PATCH', '/account'],
    ['DELETE', '/account'],
    ['GET', '/sync'],
    ['POST', '/sync'],
  ])('wants a real token for %s %s', async (method, path) => {
    for (const token of [undefined, 'made-up']) {
      const { body } = await server.request(method, path, { token });
      expect(body).toEqual({ statusCode: 401, message: expect.any(String) });
    }
  });
});
