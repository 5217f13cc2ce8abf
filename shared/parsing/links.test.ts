import fc from 'fast-check';
import { getServerHost, MAX_LINK_TEXT_LENGTH, parseLink } from './links';

const SHARE = {
  kind: 'share',
  token: 'aB3_x-9',
  server: 'https://bar.example',
};

test.each([
  'https://bar.example/shares/aB3_x-9',
  'https://bar.example/shares/aB3_x-9/',
  'https://bar.example/shares/aB3_x-9?serves=4#negroni',
  'Https://Bar.Example:443/shares/aB3_x-9',
  'bar.example/shares/aB3_x-9',
  '  https://bar.example/shares/aB3_x-9\n',
  'Try this one: <https://bar.example/shares/aB3_x-9>. Cheers',
  'pourbook://shares/aB3_x-9?server=https%3A%2F%2Fbar.example',
  'pourbook://shares/aB3_x-9?from=page&server=https://bar.example/',
])('parses %j as a share link', text => {
  expect(parseLink(text)).toEqual(SHARE);
});

test.each([
  '',
  'WIFI:T:WPA;S:Bar;P:secret;;',
  'https://bar.example/menu',
  'https://bar.example/shares/',
  'https://bar.example/shares/abc/../../account',
  'https://bar.example@other.example/shares/abc',
  'https://other.example/?next=https://bar.example/shares/abc',
  'http://bar.example/shares/abc',
  'pourbook://shares/abc',
  'pourbook://shares/abc?server=%E0%A4%A',
  'pourbook://shares/abc?server=ftp%3A%2F%2Fbar.example',
  'pourbook://recipes/abc?server=https%3A%2F%2Fbar.example',
])('rejects %j', text => {
  expect(parseLink(text)).toBeNull();
});

test('rejects text longer than MAX_LINK_TEXT_LENGTH', () => {
  const text = 'https://bar.example/shares/abc';
  expect(parseLink(text.padEnd(MAX_LINK_TEXT_LENGTH + 1))).toBeNull();
});

test('the web form and the deep link form parse to the same link', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('share', 'invite'),
      fc.stringMatching(/^[\w-]{16,64}$/),
      fc.constantFrom(
        'https://bar.example',
        'https://bar.example:8443/pourbook/api',
        'http://localhost:3000',
      ),
      (kind, token, server) => {
        const path = `${kind}s/${token}`;
        const expected = { kind, token, server };
        expect(parseLink(`${server}/${path}`)).toEqual(expected);
        expect(
          parseLink(`pourbook://${path}?server=${encodeURIComponent(server)}`),
        ).toEqual(expected);
      },
    ),
  );
});

test('getServerHost drops the scheme and path', () => {
  expect(getServerHost('https://bar.example:8443/api')).toBe(
    'bar.example:8443',
  );
});
