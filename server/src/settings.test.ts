import { readSettings } from './settings';

const needed = {
  DATABASE_URL: 'postgres://db.example/pourbook',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'hello@example.com',
};

test('the defaults are safe, and a blank setting takes its default', () => {
  expect(readSettings({ ...needed, PORT: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3001,
    allowedOrigins: [],
    trustProxy: 0,
    bcryptCost: 12,
  });
});

test('every missing setting is named', () => {
  expect(() => readSettings({})).toThrow(
    /DATABASE_URL is missing.*\nSMTP_URL is missing.*\nMAIL_FROM is missing/,
  );
});

test.each([
  'DATABASE_URL',
  'SMTP_URL',
  'MAIL_FROM',
  'PORT',
  'ALLOWED_ORIGINS',
  'TRUST_PROXY',
  'LOG_LEVEL',
  'BCRYPT_COST',
])('a wrong %s is named without its value', name => {
  const readInvalidSettings = () =>
    readSettings({ ...needed, [name]: 'secret' });
  expect(readInvalidSettings).toThrow(new RegExp(`^${name} must `));
  expect(readInvalidSettings).not.toThrow(/secret/);
});

test('origins are read as a browser sends them', () => {
  const { allowedOrigins } = readSettings({
    ...needed,
    ALLOWED_ORIGINS: 'https://Bar.example/, http://localhost:5173',
  });
  expect(allowedOrigins).toEqual([
    'https://bar.example',
    'http://localhost:5173',
  ]);
});

test('there is no default model', () => {
  expect(readSettings(needed).model).toBeNull();
});

test('a partly configured model names what is missing', () => {
  expect(() =>
    readSettings({ ...needed, MODEL_KEY: 'key', MODEL_NAME: 'name' }),
  ).toThrow(/^MODEL_URL is missing/);
});
