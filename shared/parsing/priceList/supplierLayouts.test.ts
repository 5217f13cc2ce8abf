import { readPriceList } from '.';

const readFields = (text, ...fields) =>
  readPriceList(text).products.map(product =>
    fields.map(field => product[field]).join(' | '),
  );

describe('names', () => {
  test.each([
    [
      'a title outranks a description',
      'Title,SEO Description,Price\nDry Gin,Order gin today,18',
      ['Dry Gin'],
    ],
    [
      'a full column outranks a sparse one',
      'Flag,Line,Size,Price\nOn offer,Dry Gin,70cl,18\n,Dry Gin,1L,24\n,Rum,70cl,19',
      ['Dry Gin', 'Dry Gin', 'Rum'],
    ],
    [
      'a link is not a name',
      'https://shop.example/gin,Dry Gin,18.50',
      ['Dry Gin'],
    ],
    [
      'a second name column continues the first',
      'Name 1,Name 2,Price\nVodka,,15\nVodka,Citrus,16',
      ['Vodka', 'Vodka Citrus'],
    ],
    [
      'the producer distinguishes equal names',
      'Producer,Product,Price\nAcme,Blanco,19\nZenith,Blanco,21',
      ['Acme Blanco', 'Zenith Blanco'],
    ],
    [
      'the producer is omitted from distinct names',
      'Producer,Product,Price\nAcme,Dry Gin,19\nZenith,Rum,21',
      ['Dry Gin', 'Rum'],
    ],
  ])('%s', (_, text, expected) => {
    expect(readFields(text, 'name')).toEqual(expected);
  });
});

describe('figures', () => {
  test.each([
    [
      'a pour size is not the bottle size',
      'Name,Pour size,Bottle,Cost\nRye,50ml,70cl,24',
      { bottleMl: '700' },
    ],
    [
      'the cost of a drink is not the price',
      'Name,Drink cost,Cost\nRye,1.71,24',
      { price: '24' },
    ],
    [
      'the weight of a drink is not its size',
      'Name,Weight (kg),Price\nDry Gin 70cl,1.3,18',
      { bottleMl: '700' },
    ],
    [
      'a weight unit gives a drink no size',
      'Name,Weight unit,Price\nDry Gin,kg,18',
      { size: null },
    ],
    [
      'the weight of a dry good is its size',
      'Name,Weight (kg),Price\nCaster sugar,2,3',
      { size: '2000', sizeUnit: 'g' },
    ],
    [
      'a volume under a weight heading is the size',
      'Name,Weight,Price\nDry Gin,70cl,18',
      { bottleMl: '700' },
    ],
    [
      'containers per selling unit divide the price',
      'Name,Litres,Containers per sell unit,ABV,Price\nLager,0.33,12,4.6,24',
      { price: '2', packCount: 12 },
    ],
    [
      'units beside a case price are the pack count',
      'Name,Units,Bottle price,Case price\nRye,12,24,288',
      { price: '24', packCount: 12 },
    ],
    [
      'a minimum number of cases is not the pack count',
      'Name,Case deal,Bottle price\nRye,5 cases,24',
      { packCount: null },
    ],
    [
      'millilitres of alcohol are not the strength',
      'Name,Alcohol volume,Proof,Price\nRye,337.5,90,24',
      { abv: '45' },
    ],
    [
      'a percentage in an attribute column is the strength',
      'Name,Attribute 1 value,Price\nRye,45%,24',
      { abv: '45' },
    ],
    [
      'proof is recognised without a header',
      'Vodka,750ml,80,$12.90\nRye,750ml,100,$24.90\n'.repeat(3),
      { abv: '40', price: '12.9' },
    ],
  ])('%s', (_, text, expected) => {
    expect(readPriceList(text).products[0]).toMatchObject(expected);
  });
});

test('the product type "simple" is not a category', () => {
  const text = 'Type,Name,Categories,Price\nsimple,House,Spirits,18';
  expect(readFields(text, 'category')).toEqual(['spirit']);
});

test('one multipack in a long pack count column is priced by the pack', () => {
  const text = `Name,Size,Pack,Price\n${'Gin,70cl,1,18\n'.repeat(500)}Tonic,200ml,24,12`;
  expect(readFields(text, 'price').pop()).toBe('0.5');
});

test('the row above distinguishes equal headings', () => {
  const text =
    'Item,,Case,Bottle,Shelf,Trade\nCode,Name,Size,Size,Price,Price\n1,Rye,12,750ml,29,24';
  expect(readFields(text, 'packCount', 'bottleMl', 'price')).toEqual([
    '12 | 750 | 24',
  ]);
});

describe('unnamed rows', () => {
  test('are further sizes of the product above', () => {
    const text =
      'Name,Size,ABV,Price\nGin,70cl,41,18\n,1L,,24\nRum,70cl,40,19\n,1L,,25';
    expect(readFields(text, 'name', 'bottleMl', 'abv')).toEqual([
      'Gin | 700 | 41',
      'Gin | 1000 | 41',
      'Rum | 700 | 40',
      'Rum | 1000 | 40',
    ]);
  });

  test('are skipped where the list has only one', () => {
    const text = 'Name,Size,Price\nGin,70cl,18\n,1L,24';
    expect(readPriceList(text).skippedRows).toMatchObject([
      { reason: 'No name' },
    ]);
  });
});

describe('several products in a row', () => {
  test.each(['Name,700ml,1L', 'Name,Price 70cl,Price 1L'])(
    '%j gives a product per size',
    header => {
      const text = `${header}\nGin,18.50,24.50\nRum,,25.50`;
      expect(
        readFields(text, 'rowNumber', 'name', 'bottleMl', 'price'),
      ).toEqual([
        '2 | Gin | 700 | 18.5',
        '2 | Gin | 1000 | 24.5',
        '3 | Rum | 1000 | 25.5',
      ]);
    },
  );

  test('serving prices beside a bottle cost give one product', () => {
    const text = 'Wine,Cost,175ml,750ml\nHouse red,7.50,6.50,26.00';
    expect(readFields(text, 'price')).toEqual(['7.5']);
  });

  test('tables side by side are both read', () => {
    const text = 'Vodka,Price,,Gin,Price\nWheat Vodka,15,,Dry Gin,18';
    expect(readFields(text, 'rowNumber', 'name', 'price')).toEqual([
      '2 | Wheat Vodka | 15',
      '2 | Dry Gin | 18',
    ]);
  });
});

test.each(['Fuel surcharge', 'Split case fee', 'Service charge', 'Average'])(
  '%j is not a product',
  label => {
    const text = `Name,Price\nDepth Charge,18\n${label},5`;
    expect(readFields(text, 'name')).toEqual(['Depth Charge']);
  },
);
