import { findSizeInName, parsePackCount, parseSizeCell } from './sizes';

const formatSize = size =>
  size && `${size.packCount ?? 1} x ${size.amount} ${size.unit}`;

describe('parseSizeCell', () => {
  test.each(
    Object.entries({
      '1 x 700 ml': ['70cl', '0,7 l', '.7L', '700 ML', '70 cl.', '700', '0.70'],
      '1 x 1000 ml': [
        'LITER',
        '1 Ltr',
        '1,000 ml',
        '1.000',
        '1 000',
        '1,000.00',
      ],
      '1 x 1750 ml': ['1.75 L', '1.750 L', '1,750ml', '1.75'],
      '6 x 700 ml': ['6x70cl', '6 × 0,7 l', '70cl x 6', '6/700', 'Kiste 6x0,7'],
      '12 x 1000 ml': ['12/LITER', '12-1L', '1L/12', '1 l (case of 12)'],
      '24 x 354.84 ml': ['24/12oz', '2/12/12 fl oz', '4x6x12oz'],
      '1 x 2500 g': ['2.5kg', '2.500 g'],
      '1 x 48 piece': ['48 pcs', '48ct'],
    }),
  )('reads %s from %j', (expected, cells) => {
    expect(cells.map(cell => formatSize(parseSizeCell(cell, 'ml')))).toEqual(
      cells.map(() => expected),
    );
  });

  test.each([
    '0',
    '3/4',
    '1/2 l',
    'half liter',
    '11 gal',
    '70cl / 1L',
    'large',
  ])('gives null for %j', cell => {
    expect(parseSizeCell(cell, 'ml')).toBeNull();
  });
});

describe('findSizeInName', () => {
  test.each([
    ['Licor 43 70cl', '1 x 700 ml'],
    ['Licor 43 CL 70', '1 x 700 ml'],
    ['Bitter LT.1', '1 x 1000 ml'],
    ['Malt 12 1L 40%', '1 x 1000 ml'],
    ['Gin 70 cl 40', '1 x 700 ml'],
    ['Korn 32% 0,7', '1 x 700 ml'],
    ['Rye 750ml (25.4 oz)', '1 x 750 ml'],
    ['Gin with glass 70cl', '1 x 700 ml'],
    ['7L Rosado 75cl', '1 x 750 ml'],
    ['5L Cola syrup', '1 x 5000 ml'],
    ['Lager keg 30L', '1 x 30000 ml'],
    ['Cola 7L BIB', '1 x 7000 ml'],
    ['Cola BIB 7L', '1 x 7000 ml'],
    ['Cola syrup 7 litre', '1 x 7000 ml'],
    ['Saffron 2g', '1 x 2 g'],
    ['Tonic 24x200ml', '24 x 200 ml'],
    ['Cola 330ml NRB (24)', '24 x 330 ml'],
    ['Lager 375ML 24PK', '24 x 375 ml'],
  ])('reads %j as %s', (name, expected) => {
    expect(formatSize(findSizeInName(name))).toBe(expected);
  });

  test.each([
    'Licor 43',
    'Malt 12 Year',
    '7L Rosado',
    'Bodega Norte 7L Rosado 2021',
    '4G Shiraz',
    'No 3 London Dry',
    'Port 2008/2009',
    'Lager 0,5%',
    'Rum w/2 50ml',
    'Holiday 6-50ml pack',
  ])('gives null for %j', name => {
    expect(findSizeInName(name)).toBeNull();
  });
});

test.each([
  ['6', 6],
  ['12.00', 12],
  ['Case of 12', 12],
  ['4x6', 24],
  ['6x70', 6],
  ['6 x 70cl', 6],
  ['70cl', null],
  ['0', null],
  ['4.5', null],
])('parsePackCount reads %j as %j', (cell, expected) => {
  expect(parsePackCount(cell)).toBe(expected);
});
