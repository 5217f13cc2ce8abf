import { costingOf, product } from '../../test/support/barRecords';
import { createFormat } from '../bar/format';
import { readPriceList } from '../parsing';
import { buildPantrySpreadsheet } from './pantrySpreadsheet';
import { workbookBytes } from './workbook';

const format = createFormat({
  tag: 'en-GB',
  decimalSeparator: '.',
  unit: 'ml',
});

function exportAndRead(products, teams = []) {
  const context = {
    costing: costingOf(...products),
    format,
    printedOn: new Date(),
  };
  return readPriceList(workbookBytes(buildPantrySpreadsheet(teams, context)))
    .products;
}

const PRODUCTS = [
  product('Gin', { category: 'spirit', abv: '43.1', barcode: '0012345678905' }),
  product('Sugar', { size: '1000', sizeUnit: 'g', abv: '0', price: '1.095' }),
  product('Limes', { size: '1', sizeUnit: 'piece', packCount: 48, abv: '0' }),
  product('Tonic', { size: '200', packCount: 24, price: '19.99', abv: '0' }),
  product('Rum 151 proof 1L', { size: '750', abv: null, currency: 'USD' }),
  product('Low-alcohol lager', { size: '354.88235475', abv: '0.5' }),
  product('梅酒', { currency: 'JPY', price: '1800', barcode: '007' }),
  product('Water', { price: '0', abv: '0' }),
  product('Unknown bottle', { size: null, price: null, abv: null }),
  product('=SUM(A1)'),
  product('Total'),
];

test.each(PRODUCTS)('$name imports back exactly', expected => {
  const { name, category, size, currency, abv, barcode } = expected;
  const row = exportAndRead(PRODUCTS).find(read => read.name === name);
  expect(row).toMatchObject({ category, size, currency, abv, barcode });
  expect(row.sizeUnit ?? 'ml').toBe(expected.sizeUnit);
  expect(row.packCount ?? 1).toBe(expected.packCount);
  expect(row.packPrice ?? row.price).toBe(expected.price);
});

test('a viewer’s spreadsheet has no team prices', () => {
  const teams = [
    { id: 'team', name: 'Main bar', currency: 'GBP', role: 'viewer' },
  ];
  const rows = exportAndRead(
    [product('Gin', { teamId: 'team' }), product('Rum')],
    teams,
  );
  expect(rows.map(row => row.price)).toEqual([null, '28']);
});
