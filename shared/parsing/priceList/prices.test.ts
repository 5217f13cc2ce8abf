import { detectDecimalSeparator, parsePrice } from './prices';

test.each([
  ['18,50', '18.5'],
  ['£1,450.00', '1450'],
  ['2.890,00 €', '2890'],
  ['1 049,00 kr', '1049'],
  ["CHF 1'200.50", '1200.5'],
  ['€ 22,-', '22'],
  ['249:-', '249'],
  ['£18.50 + VAT', '18.5'],
  [18.499999999999996, '18.5'],
])('parsePrice reads %j as %s', (cell, expected) => {
  expect(parsePrice(cell, '.')).toBe(expected);
});

test.each([
  'POA',
  '2.00-',
  '(2.00)',
  -2,
  '20%',
  '6/12',
  '18-20',
  '#REF!',
  1e21,
])('parsePrice gives null for %j', cell => {
  expect(parsePrice(cell, '.')).toBeNull();
});

test('a numeric cell ignores the decimal separator', () => {
  expect(parsePrice(1.234, ',')).toBe('1.234');
});

test.each([
  [['1.234', '18,50 €'], ','],
  [['1,234', '$18.5'], '.'],
  [['1.234', '950'], null],
])('detectDecimalSeparator of %j is %j', (cells, expected) => {
  expect(detectDecimalSeparator(cells)).toBe(expected);
});
