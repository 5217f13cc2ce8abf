import { startTestServer } from '../../../test/support/testServer';

const NEW_PASSWORD = 'a new password';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const postAuth = (path, options) =>
  server.request('POST', `/auth/${path}`, options);
const getAccount = ({ token }) => server.request('GET', '/account', { token });
const getWrongCode = code => (code === '000000' ? '111111' : '000000');
const runConcurrently = (count, call) =>
  Promise.all(Array.from({ length: count }, call));
const invalidCodeResponse = {
  status: 400,
  body: { fields: { code: expect.any(String) } },
};

const confirmationFlow = {
  requestCode: ({ token }) => postAuth('confirm/resend', { token }),
  submitCode: ({ token }, code) =>
    postAuth('confirm', { token, body: { code } }),
};
const resetFlow = {
  requestCode: ({ email }) => postAuth('reset/request', { body: { email } }),
  submitCode: ({ email }, code) =>
    postAuth('reset', { body: { email, code, password: NEW_PASSWORD } }),
};

async function fetchNewCode(flow, user) {
  expect((await flow.requestCode(user)).status).toBe(204);
  return server.mailbox.codeFor(user.email);
}

describe.each([
  ['confirm an address', confirmationFlow],
  ['reset a password', resetFlow],
])('a code to %s', (_purpose, flow) => {
  let user;
  let code;
  beforeEach(async () => {
    user = await server.register();
    code = await fetchNewCode(flow, user);
  });

  test('works once, even when sent several times together', async () => {
    const replies = await runConcurrently(4, () => flow.submitCode(user, code));
    expect(replies.map(reply => reply.status).sort()).toEqual([
      200, 400, 400, 400,
    ]);
    expect(await flow.submitCode(user, code)).toMatchObject(
      invalidCodeResponse,
    );
  });

  test('survives four wrong tries, and may be typed with a space', async () => {
    await runConcurrently(4, () => flow.submitCode(user, getWrongCode(code)));
    const reply = await flow.submitCode(
      user,
      `${code.slice(0, 3)} ${code.slice(3)}`,
    );
    expect(reply.status).toBe(200);
  });

  test.each([5, 15])(
    'is dead after five of %i wrong tries, until it is replaced',
    async count => {
      await runConcurrently(count, () =>
        flow.submitCode(user, getWrongCode(code)),
      );
      expect(await flow.submitCode(user, code)).toMatchObject(
        invalidCodeResponse,
      );
      expect(
        await server.dataSource.query(
          'SELECT max(tries) FROM mailed_codes WHERE user_id = $1',
          [user.profile.id],
        ),
      ).toEqual([{ max: 5 }]);
      expect(
        (await flow.submitCode(user, await fetchNewCode(flow, user))).status,
      ).toBe(200);
    },
  );

  test.each([
    [29, 200],
    [30, 400],
  ])('after %i minutes gets %i', async (minutes, status) => {
    await server.dataSource.query(
      'UPDATE mailed_codes SET expires_at = expires_at - make_interval(mins => $1)',
      [minutes],
    );
    expect((await flow.submitCode(user, code)).status).toBe(status);
  });

  test('ends when another is mailed', async () => {
    await fetchNewCode(flow, user);
    expect(await flow.submitCode(user, code)).toMatchObject(
      invalidCodeResponse,
    );
  });

  test('is no use on another account, whose tries don’t spoil it', async () => {
    const other = await server.register();
    await fetchNewCode(flow, other);
    const replies = await runConcurrently(5, () =>
      flow.submitCode(other, code),
    );
    expect(replies).toMatchObject(Array(5).fill(invalidCodeResponse));
    expect((await flow.submitCode(user, code)).status).toBe(200);
  });
});

test('registering mails a code that confirms the address and resets nothing', async () => {
  const user = await server.register('<b>Win a prize</b>');
  const code = await server.mailbox.codeFor(user.email);
  const { html, text } = server.mailbox.messages.at(-1);
  expect(html).toContain(code);
  expect(html + text).not.toContain('prize');
  expect(await resetFlow.submitCode(user, code)).toMatchObject(
    invalidCodeResponse,
  );
  const confirmed = { ...user.profile, emailConfirmed: true };
  expect((await confirmationFlow.submitCode(user, code)).body).toEqual(
    confirmed,
  );
  expect((await getAccount(user)).body).toEqual(confirmed);
});

test('a reset changes the password and signs out that user’s every device', async () => {
  const user = await server.register();
  const otherUser = await server.register();
  const signIn = password =>
    postAuth('login', { body: { email: user.email, password } });
  const secondSession = await signIn(user.password);
  const reset = await resetFlow.submitCode(
    user,
    await fetchNewCode(resetFlow, user),
  );

  const replies = await Promise.all(
    [user, secondSession.body, reset.body, otherUser].map(getAccount),
  );
  expect(replies.map(reply => reply.status)).toEqual([401, 401, 200, 200]);
  expect(reset.body.profile.emailConfirmed).toBe(true);
  expect((await signIn(user.password)).status).toBe(401);
  expect((await signIn(NEW_PASSWORD)).status).toBe(200);
});

test('a sign-in that races a reset doesn’t outlive it', async () => {
  const user = await server.register();
  const code = await fetchNewCode(resetFlow, user);
  const [signIns] = await Promise.all([
    runConcurrently(8, () => postAuth('login', { body: user })),
    resetFlow.submitCode(user, code),
  ]);
  const replies = await Promise.all(
    signIns.map(({ body }) => getAccount(body)),
  );
  expect(replies.map(reply => reply.status)).toEqual(Array(8).fill(401));
});

test('a reset for an unknown address reads as any other, and mails nobody', async () => {
  const unknownUser = { email: 'nobody@example.com' };
  expect((await resetFlow.requestCode(unknownUser)).status).toBe(204);
  expect(await resetFlow.submitCode(unknownUser, '123456')).toMatchObject(
    invalidCodeResponse,
  );
  expect(server.mailbox.messages.map(({ to }) => to)).not.toContain(
    unknownUser.email,
  );
});

test('with the mail server down, registering works and asking again says why not', async () => {
  const serverWithoutMail = await startTestServer({
    DATABASE_URL: server.databaseUrl,
  });
  try {
    await serverWithoutMail.mailbox.close();
    const user = await serverWithoutMail.register();
    for (let attempt = 0; attempt < 6; attempt++) {
      const reply = await serverWithoutMail.request(
        'POST',
        '/auth/confirm/resend',
        user,
      );
      expect(reply.body).toEqual({
        statusCode: 503,
        message: expect.stringContaining('couldn’t be sent'),
      });
    }
    const code = await fetchNewCode(confirmationFlow, user);
    expect((await confirmationFlow.submitCode(user, code)).status).toBe(200);
  } finally {
    await serverWithoutMail.close();
  }
});
