import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { z } from 'zod';
import * as field from '../../records/fields';
import { ImportError } from '../importFiles';
import { IMPORT_LIMITS } from '../importLimits';
import { readPriceList, readSheets } from '.';

const createList = rowCount => `Name,Price\n${'Gin,18\n'.repeat(rowCount)}`;

const storableProducts = z.array(
  z.object({
    name: field.name,
    size: field.positiveDecimal.nullable(),
    price: field.decimal.nullable(),
    packCount: field.count.nullable(),
    abv: field.percent.nullable(),
    currency: field.currency.nullable(),
  }),
);

function expectProductsOrImportError(source) {
  try {
    storableProducts.parse(readPriceList(source).products);
  } catch (error) {
    expect(error).toBeInstanceOf(ImportError);
  }
}

test.each([
  ['an empty file', strToU8(' \n,,\n'), /empty/],
  ['Latin-1 text', Buffer.from('Name,Price\nCuraçao,18', 'latin1'), /UTF-8/],
  ['a PDF', strToU8('%PDF-1.7'), /PDF/],
  ['an XLS file', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0), /Save it as XLSX/],
  ['another ZIP', zipSync({ 'a.txt': strToU8('a') }), /not an Excel workbook/],
  [
    'an unclosed quote',
    'Name,Price\n"Gin,18\nRum,19',
    /Row 2 .* quotation mark/,
  ],
  ['too many bytes', new Uint8Array(IMPORT_LIMITS.fileBytes + 1), /20 MB/],
  ['too many rows', createList(IMPORT_LIMITS.rowCount + 1), /100,000 rows/],
])('rejects %s', (_, source, message) => {
  expect(() => readPriceList(source)).toThrow(message);
});

test('readSheets reports increasing progress', () => {
  const progress = [...readSheets(createList(2000))];
  expect(progress.length).toBeGreaterThan(5);
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
});

test('the delimiter, line ending and number format do not change the prices', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 999_999 }), { minLength: 1 }),
      fc.constantFrom(',', ';', '\t', '|'),
      fc.constantFrom('\n', '\r\n', '\r'),
      fc.constantFrom('en-GB', 'de-DE', 'fr-FR', 'de-CH'),
      (centsByRow, delimiter, lineEnding, locale) => {
        const { format } = new Intl.NumberFormat(locale, {
          style: 'currency',
          currency: 'EUR',
        });
        const text = [
          ['Name', 'Price'],
          ...centsByRow.map(cents => ['Gin; dry, "old"', format(cents / 100)]),
        ]
          .map(row =>
            row.map(cell => `"${cell.replaceAll('"', '""')}"`).join(delimiter),
          )
          .join(lineEnding);
        expect(readPriceList(text).products.map(({ price }) => price)).toEqual(
          centsByRow.map(cents => String(cents / 100)),
        );
      },
    ),
  );
});

test('any bytes give storable products or an ImportError', () => {
  const text = fc.string({ unit: 'binary' }).map(value => strToU8(value));
  fc.assert(
    fc.property(fc.oneof(fc.uint8Array(), text), expectProductsOrImportError),
  );
});

test('any table gives storable products or an ImportError', () => {
  const heading = fc.constantFrom(
    ...'Name,Size,Price,Case price,Pack,ABV,Proof,Unit,Brand,Currency,'.split(
      ',',
    ),
  );
  const token = fc.constantFrom(
    ...'Gin|0|1|70|999999|.|,|x|/|cl|kg|%|£| |-|"|total'.split('|'),
  );
  const row = fc.array(fc.string({ unit: token, maxLength: 5 }));
  fc.assert(
    fc.property(fc.array(heading), fc.array(row), (header, rows) =>
      expectProductsOrImportError(
        [header, ...rows].map(cells => cells.join('\t')).join('\n'),
      ),
    ),
    { numRuns: 500 },
  );
});
