import { searchCurrencies } from './currencies';

test('the current currency leads, then the common ones', () => {
  expect(searchCurrencies('', 'SEK').slice(0, 3)).toEqual([
    'SEK',
    'GBP',
    'EUR',
  ]);
});

test.each([
  ['yen', 'JPY'],
  ['México', 'MXN'],
  ['all ', 'ALL'],
])('"%s" finds %s first', (query, currency) => {
  expect(searchCurrencies(query, 'GBP')[0]).toBe(currency);
});

test('gold is not offered', () => {
  expect(searchCurrencies('XAU', 'GBP')).toEqual([]);
});
