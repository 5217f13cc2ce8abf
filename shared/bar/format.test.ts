import fc from 'fast-check';
import { product } from '../../test/support/barRecords';
import { parseMoney, parseNumber } from '../parsing/numbers';
import { decimal, round, toStored } from './decimal';
import { createFormat } from './format';

const formatFor = (tag, decimalSeparator, unit = 'ml') =>
  createFormat({ tag, decimalSeparator, unit });
const ml = formatFor('en-GB', '.');
const oz = formatFor('en-US', '.', 'oz');

test.each([
  ['25', 'ml', '25 ml', '0.85 oz'],
  ['1000', 'ml', '1,000 ml', '33.82 oz'],
  ['11.25', 'ml', '11.25 ml', '0.38 oz'],
  ['0.05', 'ml', '0.05 ml', '0.002 oz'],
  ['0.75', 'oz', '22.2 ml', '¾ oz'],
  ['1.5', 'oz', '44.4 ml', '1½ oz'],
  ['0.333333333', 'oz', '9.86 ml', '⅓ oz'],
  ['1', 'dash', '1 dash', '1 dash'],
  ['2', 'dash', '2 dashes', '2 dashes'],
  ['0.5', 'barspoon', '½ barspoon', '½ barspoon'],
  ['1.5', 'piece', '1½ pieces', '1½ pieces'],
  ['2.5', 'g', '2.5 g', '2.5 g'],
])('%s %s reads %s, or %s', (amount, unit, inMl, inOz) => {
  expect([ml.amount({ amount, unit }), oz.amount({ amount, unit })]).toEqual([
    inMl,
    inOz,
  ]);
});

test('many dashes also read as a volume', () => {
  expect(ml.batchAmount({ amount: decimal(160), unit: 'dash' })).toBe(
    '160 dashes (144 ml)',
  );
  expect(ml.batchAmount({ amount: decimal(4), unit: 'dash' })).toBe('4 dashes');
  expect(ml.batchAmount({ amount: decimal(160), unit: 'g' })).toBe('160 g');
});

test.each([
  ['en-GB', '.', '1.005', 'GBP', '£1.01'],
  ['en-GB', '.', '0.0049999999999999', 'GBP', '£0.01'],
  ['en-GB', '.', '999.995', 'GBP', '£1,000.00'],
  ['en-GB', '.', '-600', 'GBP', '-£600.00'],
  ['en-GB', '.', '-0.001', 'GBP', '£0.00'],
  ['en-GB', '.', '123456789012345678.91', 'GBP', '£123,456,789,012,345,678.91'],
  ['en-GB', '.', '1.2345', 'KWD', 'KWD\u00a01.235'],
  ['en-GB', ',', '1234.5', 'GBP', '£1.234,50'],
  ['de-DE', ',', '1234.5', 'EUR', '1.234,50\u00a0€'],
  ['en-IN', '.', '123456', 'INR', '₹1,23,456.00'],
])(
  '%s with "%s" writes %s %s as %s',
  (tag, separator, amount, currency, expected) => {
    expect(formatFor(tag, separator).money(amount, currency)).toBe(expected);
  },
);

test('a cost shows its marks', () => {
  const cost = {
    amount: decimal('2.15'),
    currency: 'GBP',
    incomplete: false,
    estimate: false,
  };
  expect(
    [
      cost,
      { ...cost, incomplete: true },
      { ...cost, estimate: true },
      null,
    ].map(ml.cost),
  ).toEqual(['£2.15', '£2.15+', '~£2.15', '–']);
});

test.each([
  ['22.25', false, '22.3%'],
  ['40', false, '40%'],
  ['0', false, '0%'],
  ['0.4', false, '0.40%'],
  ['12', true, '12%+'],
])('an ABV of %s (incomplete: %s) reads %s', (abv, incomplete, expected) => {
  expect(ml.abv({ abv: decimal(abv), incomplete })).toBe(expected);
});

test.each([
  [{}, '£28.00 for 700 ml'],
  [{ price: '18', size: '200', packCount: 24 }, '£18.00 for 24 × 200 ml'],
  [{ price: '1.6', size: '1000', sizeUnit: 'g' }, '£1.60 for 1 kg'],
  [{ price: '15', size: '50', sizeUnit: 'piece' }, '£15.00 for 50 pieces'],
  [{ price: '0', size: null }, '£0.00'],
  [{ price: null }, null],
])('a product with %j reads %s', (fields, expected) => {
  expect(ml.productPrice(product('Item', fields))).toBe(expected);
});

test('sizes read as their labels do in an oz bar', () => {
  expect([oz.size('750', 'ml'), oz.size('946.24', 'ml')]).toEqual([
    '750 ml',
    '32 oz',
  ]);
});

test('fields get plain text, and a sign to stand beside it', () => {
  const german = formatFor('de-DE', ',');
  expect([
    german.field('1000.125'),
    german.field(null),
    german.moneyField('28', 'EUR'),
  ]).toEqual(['1000,125', '', '28,00']);
  expect([
    ml.currencySign('GBP'),
    german.currencySign('EUR'),
    oz.currencySign('JPY'),
  ]).toEqual(['£', '€', '¥']);
});

const storedDecimals = fc
  .tuple(fc.nat(999_999_999), fc.nat(9))
  .map(([digits, places]) => toStored(`${digits}e-${places}`));

test.each([
  ['en-GB', '.'],
  ['en-GB', ','],
  ['de-DE', ','],
  ['de-DE', '.'],
  ['fr-FR', ','],
  ['es-ES', ','],
  ['sv-SE', ','],
  ['de-CH', '.'],
  ['en-IN', '.'],
  ['ja-JP', '.'],
  ['ar-EG', '٫'],
  ['fa-IR', '٫'],
  ['bn-BD', '.'],
  ['he-IL', '.'],
])('whatever %s with "%s" writes reads back the same', (tag, separator) => {
  const format = formatFor(tag, separator);
  fc.assert(
    fc.property(storedDecimals, value => {
      const readBack = [
        parseNumber(format.field(value), separator),
        parseMoney(format.moneyField(value, 'KWD'), separator),
        parseNumber(format.number(value, 9), separator),
        parseMoney(format.money(value, 'EUR'), separator),
      ];
      expect(readBack.map(parsed => parsed.value?.toFixed())).toEqual([
        value,
        value,
        value,
        round(value, 2).toFixed(),
      ]);
    }),
  );
});
