import { ConflictException } from '@nestjs/common';
import { startTestServer } from '../../../test/support/testServer';
import { AccountDeletionService } from './account-deletion.service';

let server;
let user;
let otherUser;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  user = await server.register();
  otherUser = await server.register();
});
afterAll(() => server.close());

const requestAccount = (method, { token }, body?) =>
  server.request(method, '/account', { token, body });

test('changes to different fields of a profile all stay', async () => {
  const changes = [
    { unit: 'oz' },
    { currency: 'JPY' },
    { displayName: 'Back bar' },
    {},
  ];
  const replies = await Promise.all(
    changes.map(change => requestAccount('PATCH', user, change)),
  );
  expect(replies).toMatchObject(changes.map(body => ({ status: 200, body })));
  expect((await requestAccount('GET', user)).body).toEqual(
    Object.assign({}, user.profile, ...changes),
  );
});

test('a change reaches only the caller’s name and settings', async () => {
  const { body } = await requestAccount('PATCH', user, {
    id: otherUser.profile.id,
    email: otherUser.email,
    emailConfirmed: true,
    unit: 'oz',
  });
  expect(body).toEqual({ ...user.profile, unit: 'oz' });
  expect((await requestAccount('GET', otherUser)).body).toEqual(
    otherUser.profile,
  );
});

test('deleting with a wrong password is an error on the field, and signs nobody out', async () => {
  const { email, password } = otherUser;
  expect(
    await requestAccount('DELETE', user, { email, password }),
  ).toMatchObject({
    status: 400,
    body: { fields: { password: 'That isn’t your password.' } },
  });
  expect((await requestAccount('GET', user)).status).toBe(200);
  expect((await requestAccount('GET', otherUser)).status).toBe(200);
});

test('a borrowed phone gets ten guesses at the password', async () => {
  for (let attempt = 0; attempt < 10; attempt++) {
    expect(
      (await requestAccount('DELETE', user, { password: 'guess' })).status,
    ).toBe(400);
  }
  expect((await requestAccount('DELETE', user, user)).status).toBe(429);
});

test('deleting leaves nothing of that account, and frees its address', async () => {
  expect((await requestAccount('DELETE', user, user)).status).toBe(204);
  expect((await requestAccount('GET', user)).status).toBe(401);
  expect((await requestAccount('GET', otherUser)).status).toBe(200);
  const remainingRows = await server.dataSource.query(
    `SELECT id FROM users WHERE id = $1
     UNION SELECT user_id FROM sessions WHERE user_id = $1
     UNION SELECT user_id FROM mailed_codes WHERE user_id = $1`,
    [user.profile.id],
  );
  expect(remainingRows).toEqual([]);
  const secondRegistration = await server.request('POST', '/auth/register', {
    body: { ...user, displayName: 'Again' },
  });
  expect(secondRegistration.body.profile.id).not.toBe(user.profile.id);
});

test('a step that joins a deletion can veto it, which undoes its own work too', async () => {
  const ownerId = user.profile.id;
  server.app.get(AccountDeletionService).join(async (manager, { id }) => {
    if (id === ownerId) {
      await manager.query('DELETE FROM sessions WHERE user_id = $1', [id]);
      throw new ConflictException('Not yet.');
    }
  });
  expect((await requestAccount('DELETE', user, user)).body).toEqual({
    statusCode: 409,
    message: 'Not yet.',
  });
  expect((await requestAccount('GET', user)).status).toBe(200);
});
