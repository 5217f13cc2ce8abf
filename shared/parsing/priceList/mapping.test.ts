import { runTaskSync } from '../task';
import {
  convertRows,
  detectTable,
  mergeOverrides,
  readSheets,
  suggestMapping,
} from '.';

const readTable = text => detectTable(runTaskSync(readSheets(text))[0]);

test.each([
  ['Name,Size,ABV,Price\nGin,70cl,40,18.50'],
  ['Name,Proof,Price\nVodka,80,18\nRye,100,25\nRum,80,20'],
  ['Name,Size,Pack,Unit price\nGin,70cl,6,18.50'],
  [
    'Name,Volume (cl),Price,Price per litre,Price change,Deposit,Total\nGin,70,14,20,1.5,0.1,28',
  ],
])('%j raises no question', text => {
  expect(suggestMapping(readTable(text)).questions).toEqual([]);
});

describe.each([
  [
    'priceColumn',
    'Name,RRP,Trade price\nGin,30,18',
    'price',
    '18',
    ['18', '30'],
  ],
  [
    'priceBasis',
    'Name,Size,Price\nGin,6x70cl,108',
    'price',
    '18',
    ['108', '18', null],
  ],
  [
    'priceBasis',
    'Name,Size,Pack,Price\nGin,70cl,6,18',
    'price',
    '18',
    ['18', '3', null],
  ],
  [
    'sizeUnit',
    'Name,Size,Price\nGin,70,18',
    'bottleMl',
    '700',
    ['70', '700', '70000', '2069.9'],
  ],
  [
    'strengthScale',
    'Name,Strength,Price\nRye,101,18',
    'abv',
    '50.5',
    [null, '50.5', '57.7', null],
  ],
  [
    'strengthScale',
    'Name,Proof,Price\nBlend,70,18',
    'abv',
    '35',
    ['70', '35', '40', null],
  ],
  [
    'strengthScale',
    'Name,Strength,Price\nBlend,70 proof,18',
    'abv',
    '35',
    ['35', '35', '40', '35'],
  ],
  [
    'strengthScale',
    'Name,ABV,Price\nGin,0.4,18',
    'abv',
    '40',
    ['0.4', '0.2', '0.2', '40'],
  ],
  [
    'decimalSeparator',
    'Name;Price\nGin;5.490\nSoda;290',
    'price',
    '5490',
    ['5.49', '5490'],
  ],
])(
  'the %s question of %j',
  (id, text, field, expectedDefault, expectedByOption) => {
    const table = readTable(text);
    const { questions } = suggestMapping(table);
    const readField = overrides =>
      runTaskSync(convertRows(table, suggestMapping(table, overrides).mapping))
        .products[0][field];

    test('is the only question', () => {
      expect(questions.map(question => question.id)).toEqual([id]);
    });

    test('defaults to the likeliest answer', () => {
      expect(readField({})).toBe(expectedDefault);
    });

    test('applies each answer', () => {
      expect(
        questions[0].options.map(option => readField(option.overrides)),
      ).toEqual(expectedByOption);
    });
  },
);

test('a case price column proves that the other price is per bottle', () => {
  const { mapping } = suggestMapping(
    readTable('Name,Pack,Price,Case price\nMalt,6,120,720'),
  );
  expect(mapping).toMatchObject({
    columns: { price: 2 },
    priceBasis: 'bottle',
  });
});

test('a field overridden with null stays unmapped', () => {
  const table = readTable('Name,ABV,Price\nGin,40,18');
  expect(
    suggestMapping(table, { columns: { abv: null } }).mapping.columns.abv,
  ).toBeNull();
});

test('mergeOverrides drops the answers about a replaced column', () => {
  const current = { priceBasis: 'pack', sizeUnit: 'cl' };
  expect(mergeOverrides(current, { columns: { price: 4 } })).toEqual({
    sizeUnit: 'cl',
    columns: { price: 4 },
  });
});

test('the signature ignores title rows, letter case and the delimiter', () => {
  expect(readTable('March list\nNAME;PRICE\nRum;19').signature).toBe(
    'name|price',
  );
});

test.each([
  ['priceBasis', 'Tonic,24x200ml,15'],
  ['sizeUnit', 'Rum,70,19'],
])('one row in a long list raises the %s question', (id, line) => {
  const table = readTable(
    `Name,Size,Price\n${'Gin,70cl,18\n'.repeat(500)}${line}`,
  );
  expect(suggestMapping(table).questions).toMatchObject([{ id }]);
});
