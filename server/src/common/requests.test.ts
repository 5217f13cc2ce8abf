import { SYNC_LIMITS } from '../../../shared/sync/wire';
import { startTestServer } from '../../../test/support/testServer';

let server;
let token;
beforeAll(async () => {
  server = await startTestServer({ ALLOWED_ORIGINS: 'https://bar.example/' });
  ({ token } = await server.register());
});
afterAll(() => server.close());

const VALID = {
  email: 'valid@example.com',
  password: 'long enough',
  displayName: 'Bar',
  code: '123456',
  unit: 'ml',
  currency: 'GBP',
};
const INVALID = [
  null,
  '',
  12345678,
  true,
  ['name@example.com'],
  { constructor: 1, toString: 1 },
  'nul\0here@example.com',
  'half\ud83c@example.com',
  `${'a'.repeat(300)}@example.com`,
];

test.each([
  ['POST', '/auth/register', 'email password displayName unit currency'],
  ['POST', '/auth/login', 'email password'],
  ['POST', '/auth/confirm', 'code'],
  ['POST', '/auth/reset/request', 'email'],
  ['POST', '/auth/reset', 'email code password'],
  ['PATCH', '/account', 'displayName unit currency'],
  ['DELETE', '/account', 'password'],
])('%s %s names the bad field among %s', async (method, path, fields) => {
  for (const field of fields.split(' ')) {
    for (const value of INVALID) {
      const { body } = await server.request(method, path, {
        token,
        body: { ...VALID, [field]: value },
      });
      expect({ value, ...body }).toEqual({
        value,
        statusCode: 400,
        message: expect.stringMatching(/[^.]\.$/),
        fields: { [field]: expect.any(String) },
      });
    }
  }
});

test('a missing body names every field that is needed', async () => {
  const { body } = await server.request('POST', '/auth/register');
  expect(Object.keys(body.fields).sort()).toEqual([
    'displayName',
    'email',
    'password',
  ]);
});

test.each([
  'one@example.com,two@example.com',
  'one,two@example.com',
  'one<two@example.com>',
  'one@example.com\r\nBcc: two',
  'one@example,com',
  'one@example',
])('%j is not an address', async email => {
  const { body } = await server.request('POST', '/auth/register', {
    body: { ...VALID, email },
  });
  expect(body.fields).toEqual({ email: expect.any(String) });
});

test.each([
  ['cut-off JSON', 400, '{"email":', {}],
  ['null', 400, 'null', {}],
  ['an array', 400, '[]', {}],
  ['deep nesting', 400, `{"email":${'['.repeat(2040)}${']'.repeat(2040)}}`, {}],
  ['broken gzip', 400, '{}', { 'Content-Encoding': 'gzip' }],
  [
    'an unknown charset',
    400,
    '{}',
    { 'Content-Type': 'application/json; charset=x' },
  ],
  [
    'a form',
    415,
    'email=a',
    { 'Content-Type': 'application/x-www-form-urlencoded' },
  ],
  ['5 KB', 413, JSON.stringify({ email: 'a'.repeat(5000) }), {}],
])('a body of %s gets %i', async (_name, statusCode, raw, headers) => {
  const { body } = await server.request('POST', '/auth/login', {
    raw,
    headers,
  });
  expect(body).toMatchObject({ statusCode, message: expect.any(String) });
});

test('/sync reads a large body, up to its limit and only when signed in', async () => {
  const push = (bytes, caller) =>
    server.request('POST', '/sync', { token: caller, raw: '{}'.padEnd(bytes) });
  expect((await push(SYNC_LIMITS.bodyBytes, token)).status).toBe(400);
  expect((await push(SYNC_LIMITS.bodyBytes + 1, token)).status).toBe(413);
  expect((await push(SYNC_LIMITS.bodyBytes + 1, 'unknown')).status).toBe(401);
});

test.each([
  ['/nowhere', 404],
  ['/%E0%A4%A', 400],
])('%s gets %i', async (path, statusCode) => {
  expect((await server.request('GET', path)).body).toEqual({
    statusCode,
    message: expect.any(String),
  });
});

test('every route needs a token, except the few documented as open', async () => {
  const { body: document } = await server.request('GET', '/openapi.json');
  const publicPaths = [];
  for (const [path, operations] of Object.entries(document.paths)) {
    for (const [method, { security }] of Object.entries(operations)) {
      if (security?.some(scheme => !scheme.bearer)) {
        publicPaths.push(path);
        continue;
      }
      for (const caller of [undefined, 'unknown', 'two words']) {
        const { status } = await server.request(method.toUpperCase(), path, {
          token: caller,
        });
        expect([path, status]).toEqual([path, 401]);
      }
    }
  }
  expect(publicPaths.sort()).toEqual([
    '/auth/login',
    '/auth/register',
    '/auth/reset',
    '/auth/reset/request',
    '/health',
    '/invites/{token}',
    '/shares/{token}',
    '/variations',
  ]);
});

test('the OpenAPI document states each field’s limits', async () => {
  const { body } = await server.request('GET', '/openapi.json');
  expect(body.components.schemas.RegistrationDto).toMatchObject({
    required: ['email', 'password', 'displayName'],
    properties: {
      password: { type: 'string', minLength: 8, maxLength: 200 },
      unit: { enum: ['ml', 'oz'] },
    },
  });
});

test('replies are compressed, never cached, and open to the listed origins alone', async () => {
  const getHeadersForOrigin = async Origin => {
    const { headers } = await server.request('GET', '/openapi.json', {
      headers: { Origin, 'Accept-Encoding': 'gzip' },
    });
    return Object.fromEntries(headers);
  };
  expect(await getHeadersForOrigin('https://bar.example')).toMatchObject({
    'access-control-allow-origin': 'https://bar.example',
    'cache-control': 'no-store',
    'content-encoding': 'gzip',
  });
  expect(await getHeadersForOrigin('https://other.example')).not.toHaveProperty(
    'access-control-allow-origin',
  );
});
