import fc from 'fast-check';
import { parseMoney, parseNumber, parsePercent } from './numbers';

const read = parsed => (parsed.ok ? parsed.value.toFixed() : parsed.message);

describe.each(['.', ','])('where the decimal mark is "%s"', separator => {
  test.each(
    Object.entries({
      '0.75': ['.75', ',75', '3/4', '3 / 4', '¾', '0,750', '0.750'],
      '1.5': ['1 1/2', '1-1/2', '1–1/2', '1½', '1 ½', '1-½', '1¹⁄₂'],
      '22.5': ['22,5', '22.5', ' 022.50 ', '２２．５', '٢٢٫٥', '۲۲٫۵'],
      '1000': ['1000', '1000.', '1 000', '1\u202f000', '1’000', '١٬٠٠٠'],
      '1234.5': ['1,234.5', '1.234,5', '1 234,5'],
      '1000000': ['1,000,000', '1.000.000', '10,00,000'],
    }),
  )('%s may be typed as %j', (value, spellings) => {
    expect(spellings.map(text => read(parseNumber(text, separator)))).toEqual(
      spellings.map(() => value),
    );
  });

  test.each([
    '',
    '.',
    'abc',
    '1/0',
    '0/0',
    '-1',
    '−1',
    '1 3/2',
    '1/2/3',
    '1.5/2',
    '1-2',
    '1 5',
    '1..5',
    '1.2.3',
    '1,23.4',
    '1e3',
    '0x10',
    'Infinity',
    '10²',
    '£5',
    '5%',
    '9'.repeat(65),
  ])('%j is refused', text => {
    expect(parseNumber(text, separator).ok).toBe(false);
  });
});

test('1,000 and 1.000 are read by the locale', () => {
  expect(['1,000', '1.000'].map(text => read(parseNumber(text, '.')))).toEqual([
    '1000',
    '1',
  ]);
  expect(['1,000', '1.000'].map(text => read(parseNumber(text, ',')))).toEqual([
    '1',
    '1000',
  ]);
});

test.each([
  ['£28.00', '28'],
  ['28,50 €', '28.5'],
  ['US$ 1,200.50', '1200.5'],
  ['$.50', '0.5'],
  ['￥3,000', '3000'],
  ['3000円', '3000'],
  ['28 gbp', '28'],
  ['Rs.500', '500'],
  ['249 kr.', '249'],
  ['kr 249,-', '249'],
  ['0', '0'],
  ['50p', 'Enter a number'],
  ['2k', 'Enter a number'],
  ['£', 'Enter a number'],
  ['£-5', 'Enter a number without a minus'],
  ['-£5', 'Enter a number'],
])('the price %s gives %s', (text, expected) => {
  expect(read(parseMoney(text, '.'))).toBe(expected);
});

test.each([
  '43.1',
  '43.1%',
  '43,1 %',
  '%43,1',
  '43.1% ABV',
  '43.1% vol.',
  '４３．１％',
])('%s is 43.1 per cent', text => {
  expect(read(parsePercent(text, '.'))).toBe('43.1');
});

test('any text gives a message or a number of zero or more', () => {
  const keys = fc.constantFrom(...'0123456789.,/- ½£%e٫');
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: keys }), fc.string({ unit: 'binary' })),
      fc.constantFrom(parseNumber, parseMoney, parsePercent),
      fc.constantFrom('.', ','),
      (text, parse, separator) => {
        expect(read(parse(text, separator))).toMatch(
          /^(\d+(\.\d+)?|Enter .+)$/,
        );
      },
    ),
    { numRuns: 2000 },
  );
});
