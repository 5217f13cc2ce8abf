import { utils, write } from '@e965/xlsx';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { ImportError } from '../importFiles';
import { runTaskSync } from '../task';
import { readPriceList, readSheets } from '.';

const HEADER = ['Name', 'Size', 'ABV', 'Price'];

function createWorkbook(rowsBySheetName, hiddenSheetName?) {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(rowsBySheetName)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
    utils.book_set_sheet_visibility(
      workbook,
      name,
      name === hiddenSheetName ? 1 : 0,
    );
  }
  return write(workbook, { type: 'buffer', bookSST: true });
}

const createFromSheetXml = xml =>
  zipSync({
    ...unzipSync(createWorkbook({ List: [HEADER] })),
    'xl/worksheets/sheet1.xml': strToU8(xml),
  });

const readProduct = row =>
  readPriceList(createWorkbook({ List: [['Acme'], [], HEADER, row] }))
    .products[0];

test('reads text and numbers, with the row number', () => {
  expect(readProduct(['Gin & <Curaçao>', '70cl', null, 1.234])).toMatchObject({
    rowNumber: 4,
    name: 'Gin & <Curaçao>',
    abv: null,
    price: '1.234',
  });
});

test.each([
  [0.413, '0.0%'],
  [0.413, '0%'],
  [41.3, '0.0"%"'],
])('reads %d in the number format %s as 41.3', (value, format) => {
  expect(
    readProduct(['Gin', '70cl', { t: 'n', v: value, z: format }, 18]).abv,
  ).toBe('41.3');
});

test('reads the currency from the number format', () => {
  const price = { t: 'n', v: 1.234, z: '#,##0.00 [$€-407]' };
  expect(readProduct(['Gin', '70cl', 40, price])).toMatchObject({
    price: '1.234',
    currency: 'EUR',
  });
});

test('joins the visible sheets that have prices', () => {
  const workbook = createWorkbook(
    {
      Cover: [['Terms of trade']],
      Spirits: [HEADER, ['Gin', '70cl', 40, 18]],
      Archive: [HEADER, ['Gin', '70cl', 40, 15]],
      Wines: [HEADER, ['Rioja', '75cl', 13, 9]],
    },
    'Archive',
  );
  expect(readPriceList(workbook).products).toMatchObject([
    { price: '18', category: 'spirit' },
    { price: '9', category: 'wine' },
  ]);
});

test.each([
  [
    '<c t="inlineStr"><is><r><t xml:space="preserve">Dry </t></r><r><rPr><color/></rPr><t>Gin</t></r></is></c>',
    ['Dry Gin'],
  ],
  ['<c r="A1"/><c r="B1"><f>2*9</f><v>18</v></c>', ['', 18]],
  ['<c t="str" r="C1"><v>Caf&#233;</v></c>', ['', '', 'Café']],
])('reads the cells %s', (cells, expected) => {
  const workbook = createFromSheetXml(
    `<worksheet><sheetData><row>${cells}</row></sheetData></worksheet>`,
  );
  expect(runTaskSync(readSheets(workbook))[0].rows).toEqual([expected]);
});

test('reads tags with a namespace prefix', () => {
  const workbook = createFromSheetXml(
    '<x:worksheet><x:sheetData><x:row><x:c><x:v>18</x:v></x:c></x:row></x:sheetData></x:worksheet>',
  );
  expect(runTaskSync(readSheets(workbook))[0].rows).toEqual([[18]]);
});

test('a corrupted workbook is read or throws ImportError', () => {
  const workbook = createWorkbook({ List: [HEADER, ['Gin', '70cl', 40, 18]] });
  const corruption = fc.tuple(fc.nat(workbook.length - 1), fc.nat(255));
  fc.assert(
    fc.property(fc.array(corruption), corruptions => {
      const bytes = Uint8Array.from(workbook);
      for (const [index, byte] of corruptions) {
        bytes[index] = byte;
      }
      try {
        return readPriceList(bytes).sheets.length === 1;
      } catch (error) {
        return error instanceof ImportError;
      }
    }),
  );
});
