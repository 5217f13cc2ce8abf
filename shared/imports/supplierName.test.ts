import { product } from '../../test/support/barRecords';
import { createRow, importRows } from '../../test/support/priceImport';
import { mergedProduct } from '../bar/mergeChoices';
import { mergeProducts } from '../bar/mergeProducts';
import { libraryOf } from '../records/library';

const createRenamedGin = (fields = {}) =>
  product('House gin', { supplierName: 'TANQ LDN DRY', ...fields });

test('a new product stores the row’s name', () => {
  const { added } = importRows([createRow('TANQ LDN DRY')]);
  expect(added).toMatchObject([{ supplierName: 'TANQ LDN DRY' }]);
});

test('a renamed product without a barcode is updated', () => {
  const { products } = importRows(
    [createRow('TANQ LDN DRY', { price: '33' })],
    [createRenamedGin()],
  );
  expect(products).toMatchObject([{ name: 'House gin', price: '33' }]);
});

test('storing supplierName alone counts as unchanged', () => {
  const { products, unchangedCount } = importRows(
    [createRow('GIN')],
    [product('Gin', { price: '30' })],
  );
  expect(products).toMatchObject([{ supplierName: 'GIN' }]);
  expect(unchangedCount).toBe(1);
});

test('a row with the product’s own name keeps supplierName', () => {
  const { products } = importRows(
    [createRow('House gin')],
    [createRenamedGin()],
  );
  expect(products).toMatchObject([{ supplierName: 'TANQ LDN DRY' }]);
});

test('a row with the product’s own name outranks one with its supplierName', () => {
  const { updated } = importRows(
    [createRow('TANQ LDN DRY'), createRow('House gin', { price: '19' })],
    [createRenamedGin()],
  );
  expect(updated).toMatchObject([{ price: '19' }]);
});

test('supplierName is ignored when another product has that name and size', () => {
  const { updated } = importRows(
    [createRow('TANQ LDN DRY')],
    [createRenamedGin(), product('Tanq Ldn Dry')],
  );
  expect(updated).toMatchObject([{ name: 'Tanq Ldn Dry' }]);
});

test.each(['TANQ LDN DRY', 'TANQUERAY GIN'])(
  'after a merge, the row %s updates the survivor',
  rowName => {
    const originals = [
      createRenamedGin({ id: 'a' }),
      createRenamedGin({ id: 'b', supplierName: 'TANQUERAY GIN' }),
    ];
    const pantry = mergeProducts(originals, {}, libraryOf(originals)).map(
      edit => edit.after,
    );
    const { added, updated } = importRows([createRow(rowName)], pantry);
    expect(added).toEqual([]);
    expect(updated).toMatchObject([{ id: 'a', price: '30' }]);
  },
);

test('a survivor without a supplierName takes the merged product’s', () => {
  const originals = [
    product('Gin', { id: 'a' }),
    createRenamedGin({ id: 'b' }),
  ];
  expect(mergedProduct(originals, {}).supplierName).toBe('TANQ LDN DRY');
});
