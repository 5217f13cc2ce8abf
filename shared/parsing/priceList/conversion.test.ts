import { readPriceList } from '.';
import { SKIP_REASONS } from './rowKinds';

const readLines = (...lines) => readPriceList(lines.join('\n'));
const listField = ({ products }, field) =>
  products.map(product => product[field]);

test.each([
  ['GIN,,', SKIP_REASONS.section],
  ['Name,Size,Price', SKIP_REASONS.header],
  ['Total,,18.50', SKIP_REASONS.total],
  ['Spirits subtotal,,18.50', SKIP_REASONS.total],
  ['VAT 20%,,3.70', SKIP_REASONS.total],
  [',70cl,18.50', SKIP_REASONS.noName],
  [`${'a'.repeat(201)},70cl,18.50`, SKIP_REASONS.longName],
  ['Rum,70cl,18,50', SKIP_REASONS.extraCells],
])('skips the row %j with its reason', (line, reason) => {
  const list = readLines('Name,Size,Price', 'Gin,70cl,18.50', '', line);
  expect(listField(list, 'name')).toEqual(['Gin']);
  expect(list.skippedRows).toMatchObject([{ rowNumber: 4, reason }]);
});

test('skips the rows under a header with another layout', () => {
  const list = readLines(
    'Name,Size,Price',
    'Gin,70cl,18',
    'Wine,Size,Case price',
    'Rioja,75cl,60',
  );
  expect(list.skippedRows[1]).toEqual({
    rowNumber: 4,
    text: 'Rioja · 75cl · 60',
    reason: SKIP_REASONS.otherLayout,
  });
});

test('a section that names one category applies it to its rows', () => {
  const list = readLines(
    'Name,Price',
    'Liköre',
    'Kräuter,12',
    'Spirits & liqueurs',
    'House,15',
  );
  expect(listField(list, 'category')).toEqual(['liqueur', null]);
});

test('a unit column decides per row whether the price is for a case', () => {
  const list = readLines(
    'Name,UOM,Price',
    'Gin 6x70cl,Each,18',
    'Tonic 24x200ml,Case,12',
  );
  expect(list.products).toMatchObject([
    { price: '18', packPrice: null },
    { price: '0.5', packPrice: '12', packCount: 24 },
  ]);
});

test('a row without a bottle price uses its case price', () => {
  const list = readLines(
    'Name,Pack,Bottle price,Case price',
    'Gin,6,18,100',
    'Tonic,24,,12',
  );
  expect(listField(list, 'price')).toEqual(['18', '0.5']);
});

test.each([
  ['Price', 'POA', /POA/],
  ['Price', '0.00', /0\.00/],
  ['Case price', '108', /no bottles per case/],
])('a %s of %j gives null and a warning', (heading, cell, warning) => {
  const list = readLines(
    `Name,Size,${heading}`,
    `Gin,70cl,${cell}`,
    'Rum,70cl,19',
  );
  expect(list.products[0]).toMatchObject({
    price: null,
    warnings: [expect.stringMatching(warning)],
  });
});

test('the currency comes from the cell, then the heading', () => {
  const list = readLines('Name,Price (EUR)', 'Gin,£18', 'Rum,19 CHF', 'Rye,20');
  expect(listField(list, 'currency')).toEqual(['GBP', 'CHF', 'EUR']);
});

test('a barcode that a spreadsheet rounded is dropped', () => {
  const list = readLines(
    'Name,EAN,Price',
    'Gin,="0012345678905",18',
    'Rum,5.01E+12,19',
  );
  expect(listField(list, 'barcode')).toEqual(['0012345678905', null]);
});

test('the size of a keg in gallons is not read as grams', () => {
  expect(
    listField(readLines('Name,Size,Price', 'Lager keg,11g,128'), 'size'),
  ).toEqual([null]);
});

test('a sheet with a column for every figure is read without inference', () => {
  const list = readLines(
    'Name,Category,Size,Unit,Pack count,Pack price,Currency,ABV %',
    'Total,Other,3,ml,1,0,GBP,0.4',
    'Gin 70cl 40%,Spirit,,ml,1,,GBP,',
    'Limes,Other,12,piece,4,10,GBP,',
  );
  expect(list.products).toMatchObject([
    { name: 'Total', size: '3', price: '0', abv: '0.4' },
    { size: null, sizeUnit: 'ml', price: null, abv: null },
    { size: '12', sizeUnit: 'piece', bottleMl: null, packPrice: '10' },
  ]);
});

test.each(['Price per dozen', 'Price (case of 12)'])(
  'the heading %j gives the pack count',
  heading => {
    expect(readLines(`Name,${heading}`, 'Shiraz,120').products).toMatchObject([
      { price: '10', packCount: 12, packPrice: '120' },
    ]);
  },
);

test('a row priced on request is not a header', () => {
  const list = readLines(
    'Name,Unit,Price',
    'House wine,Case,Price on request',
    'Gin,Bottle,18',
  );
  expect(listField(list, 'price')).toEqual([null, '18']);
});

test.each([
  ['UK proof', '40'],
  ['US proof', '35'],
])('the heading %j reads 70 as %s%% ABV', (heading, expected) => {
  const list = readLines(`Name,${heading},Price`, 'Blend,70,18');
  expect(listField(list, 'abv')).toEqual([expected]);
});

test.each([
  ['Vodka 100 Proof,750ml', '50'],
  ['Straight Rye 100 Proof,70cl', '50'],
  ['Overproof 151 Proof,70cl', '75.5'],
  ['Malt 100 Proof,70cl / 57.1%', '57.1'],
])('the proof in %j gives %s%% ABV', (cells, expected) => {
  const list = readLines('Name,Size,Price', `${cells},40`);
  expect(listField(list, 'abv')).toEqual([expected]);
});

test.each([
  ['Name,Size,Price', 'Malt 100 Proof,70cl,40'],
  ['Name,Size,Price', 'Malt 100 Proof,750ml,£40'],
])('%j with %j gives no strength and a warning', (header, row) => {
  const list = readLines(header, row);
  expect(list.products).toMatchObject([
    { abv: null, warnings: [expect.stringMatching(/US or British/)] },
  ]);
});

test('a proof in a name is not read as US proof in a British list', () => {
  const list = readLines(
    'Name,UK proof,Price',
    'Blend,70,18',
    'Malt 100 Proof,,40',
  );
  expect(listField(list, 'abv')).toEqual(['40', null]);
});
