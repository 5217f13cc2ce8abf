import { accountFields } from './accountFields';

const { server, code, email, newPassword } = accountFields;

test.each([
  ['bar.example', 'https://bar.example'],
  [' HTTPS://Bar.Example:443/ ', 'https://bar.example'],
  ['bar.example:8443/Pourbook/', 'https://bar.example:8443/Pourbook'],
  ['http://192.168.1.20:3001', 'http://192.168.1.20:3001'],
  ['http://localhost:3001/', 'http://localhost:3001'],
])('the server %j is %s', (typed, address) => {
  expect(server.parse(typed)).toBe(address);
});

test.each([
  ['', /web address/],
  ['ftp://bar.example', /web address/],
  ['https://bar.example@other.example', /web address/],
  ['http://bar.example', /https/],
  ['http://192.168.1.20.example', /https/],
])('the server %j is refused', (typed, reason) => {
  expect(server.safeParse(typed).error.issues[0].message).toMatch(reason);
});

test('pasted codes and addresses are tidied, and passwords are not', () => {
  expect(code.parse(' 012 345\n')).toBe('012345');
  expect(email.parse('owner@bar.example ')).toBe('owner@bar.example');
  expect(newPassword.parse(' two dashes ')).toBe(' two dashes ');
  expect(code.safeParse('12345').success).toBe(false);
});
