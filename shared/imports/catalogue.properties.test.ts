import fc from 'fast-check';
import { createRow, importRows } from '../../test/support/priceImport';

const OPTIONS = { seed: 7, numRuns: 500 };
const rowsArbitrary = fc.array(
  fc
    .record({
      name: fc.constantFrom('Gin', 'GIN', 'Sloe gin', 'Rum', 'Tonic water'),
      size: fc.constantFrom(null, '700', '1000'),
      price: fc.constantFrom(null, '0', '20', '21.5', '60'),
      abv: fc.constantFrom(null, '26', '40'),
      barcode: fc.constantFrom(null, '1', '01', '2'),
    })
    .map(({ name, ...fields }) => createRow(name, fields)),
  { maxLength: 8 },
);

test('importing a list twice equals importing it once', () => {
  fc.assert(
    fc.property(rowsArbitrary, rows => {
      expect(importRows(rows, importRows(rows).products).edits).toEqual([]);
    }),
    OPTIONS,
  );
});

test('a repeated import into a used Pantry adds nothing', () => {
  fc.assert(
    fc.property(rowsArbitrary, rowsArbitrary, (earlierRows, rows) => {
      const { products } = importRows(rows, importRows(earlierRows).products);
      expect(importRows(rows, products).added).toEqual([]);
    }),
    OPTIONS,
  );
});

test('no known value is blanked', () => {
  fc.assert(
    fc.property(rowsArbitrary, rowsArbitrary, (earlierRows, rows) => {
      const { edits } = importRows(rows, importRows(earlierRows).products);
      const blankedFields = edits.flatMap(({ before, after }) =>
        Object.keys(before ?? {}).filter(
          key => before[key] !== null && after[key] === null,
        ),
      );
      expect(blankedFields).toEqual([]);
    }),
    OPTIONS,
  );
});
