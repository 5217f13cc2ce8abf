import { product } from '../../test/support/barRecords';
import { createRow, importRows } from '../../test/support/priceImport';
import { runTaskSync } from '../parsing/task';
import { libraryOf } from '../records/library';
import { buildCatalogue } from './catalogue';
import { MAX_OWN_LIST_LENGTH, toggleItem } from './selection';

describe('matching by barcode', () => {
  test('ignores leading zeros and keeps the user’s name', () => {
    const { products } = importRows(
      [createRow('TANQUERAY', { barcode: '88110110307' })],
      [product('House gin', { barcode: '0088110110307' })],
    );
    expect(products).toMatchObject([{ name: 'House gin', price: '30' }]);
  });

  test('a barcode of zeros matches nothing', () => {
    const { updated } = importRows(
      [createRow('Rum', { barcode: '0000' })],
      [product('Gin', { barcode: '0' })],
    );
    expect(updated).toEqual([]);
  });

  test('different items with one barcode are all added', () => {
    const { added } = importRows([
      createRow('Cognac', { barcode: '7' }),
      createRow('Scotch', { barcode: '7' }),
    ]);
    expect(added).toHaveLength(2);
  });

  test('a shared barcode updates the product from the most similar name', () => {
    const { updated } = importRows(
      [
        createRow('Absolut gift set', { barcode: '7', price: '45' }),
        createRow('Absolut Swedish Vodka', { barcode: '7' }),
      ],
      [product('Absolut Vodka', { barcode: '7' })],
    );
    expect(updated).toMatchObject([{ price: '30' }]);
  });

  test.each([{ size: '50' }, { abv: '17' }])(
    'an unrelated name with %j is another item',
    fields => {
      const { updated } = importRows(
        [createRow('Cream', { barcode: '7', ...fields })],
        [product('Gin', { barcode: '7' })],
      );
      expect(updated).toEqual([]);
    },
  );

  test('equally good matches are left for the user', () => {
    const { items, edits } = importRows(
      [
        createRow('Cognac', { barcode: '7' }),
        createRow('Scotch', { barcode: '7' }),
      ],
      [product('House pour', { barcode: '7' })],
    );
    expect(items.map(item => item.uncertainty)).toEqual([
      'ambiguous-match',
      'ambiguous-match',
    ]);
    expect(edits).toEqual([]);
  });
});

describe('matching by name and size', () => {
  test('ignores case, accents and punctuation', () => {
    const { products } = importRows(
      [createRow('BENEDICTINE DOM')],
      [product('Bénédictine D.O.M.')],
    );
    expect(products).toMatchObject([{ price: '30' }]);
  });

  test('another size is another product', () => {
    const { products } = importRows(
      [createRow('Gin', { size: '1000' })],
      [product('Gin')],
    );
    expect(products).toMatchObject([
      { size: '700', price: '28' },
      { size: '1000', price: '30' },
    ]);
  });

  test('a row without a size updates the only product of that name', () => {
    const { products } = importRows(
      [createRow('Gin', { size: null })],
      [product('Gin')],
    );
    expect(products).toMatchObject([{ size: '700', price: '30' }]);
  });

  test('a row without a size is not selected when several sizes are stocked', () => {
    const { edits } = importRows(
      [createRow('Gin', { size: null })],
      [product('Gin'), product('Gin', { size: '1000' })],
    );
    expect(edits).toEqual([]);
  });

  test('a row without a size is not selected when its price suggests another size', () => {
    const { edits } = importRows(
      [createRow('Gin', { size: null, price: '55' })],
      [product('Gin')],
    );
    expect(edits).toEqual([]);
  });

  test('a price in another currency is not selected', () => {
    const { edits } = importRows(
      [createRow('Gin')],
      [product('Gin', { currency: 'EUR' })],
    );
    expect(edits).toEqual([]);
  });

  test('a deleted product is not matched', () => {
    const { added } = importRows(
      [createRow('Gin')],
      [product('Gin', { deleted: true })],
    );
    expect(added).toHaveLength(1);
  });
});

describe('merged products', () => {
  const survivor = product('House gin');
  const pantry = [
    survivor,
    product('Beefeater', { deleted: true, mergedInto: survivor.id }),
  ];

  test('the merged name updates the survivor', () => {
    const { edits } = importRows([createRow('Beefeater')], pantry);
    expect(edits).toMatchObject([{ after: { id: survivor.id, price: '30' } }]);
  });

  test('the survivor’s own row wins', () => {
    const { edits } = importRows(
      [createRow('Beefeater'), createRow('House gin', { price: '31' })],
      pantry,
    );
    expect(edits).toMatchObject([{ after: { id: survivor.id, price: '31' } }]);
  });
});

describe('repeats within a list', () => {
  test('an identical row is left out with its reason', () => {
    const { skippedRows } = importRows([createRow('Gin'), createRow('GIN')]);
    expect(skippedRows).toEqual([
      { rowNumber: 2, text: 'GIN', reason: 'Repeats row 1' },
    ]);
  });

  test('selecting the second price of a product deselects the first', () => {
    const { items, selection } = importRows([
      createRow('Gin'),
      createRow('Gin', { price: '25' }),
    ]);
    expect([...toggleItem(selection, items[1]).values()]).toEqual([items[1]]);
  });
});

describe('team products', () => {
  const importAs = role =>
    importRows(
      [createRow('Gin')],
      [product('Gin', { teamId: 'team' })],
      [{ id: 'team', name: 'Bar', role }],
    );

  test('an editor updates them', () => {
    expect(importAs('editor').products).toMatchObject([
      { teamId: 'team', price: '30' },
    ]);
  });

  test('a viewer is only offered a private copy', () => {
    const { items, edits } = importAs('viewer');
    expect(items).toMatchObject([{ products: [], uncertainty: 'view-only' }]);
    expect(edits).toEqual([]);
  });
});

test('a long catalogue starts with only the Pantry’s products selected', () => {
  const rows = Array.from({ length: MAX_OWN_LIST_LENGTH + 1 }, (_, index) =>
    createRow(`Gin ${index}`),
  );
  expect(importRows(rows, [product('Gin 7')]).products).toMatchObject([
    { name: 'Gin 7', price: '30' },
  ]);
});

test('products that share a row have distinct ids', () => {
  const { items } = runTaskSync(
    buildCatalogue(
      { products: [createRow('Gin'), createRow('Rum')], skippedRows: [] },
      { library: libraryOf([]), teams: [], currency: 'GBP' },
    ),
  );
  expect(new Set(items.map(item => item.id)).size).toBe(2);
});
