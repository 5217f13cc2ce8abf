import { product } from '../../test/support/barRecords';
import { createRow } from '../../test/support/priceImport';
import { applyRow, draftProductFromRow } from './productFields';

describe('draftProductFromRow', () => {
  test('keeps a case price exact', () => {
    const row = createRow('Tonic', {
      price: '0.833333333',
      packPrice: '20',
      packCount: 24,
    });
    expect(draftProductFromRow(row, 'GBP')).toMatchObject({
      price: '20',
      packCount: 24,
    });
  });

  test('ignores the pack count of a row priced by the bottle', () => {
    expect(
      draftProductFromRow(createRow('Gin', { packCount: 6 }), 'GBP'),
    ).toMatchObject({ price: '30', packCount: 1 });
  });

  test('prefers the row’s own currency', () => {
    expect(
      draftProductFromRow(createRow('Gin', { currency: 'EUR' }), 'GBP')
        .currency,
    ).toBe('EUR');
  });

  test.each([
    ['Lime juice', '0'],
    ['Tonic water', '0'],
    ['Orgeat syrup', '0'],
    ['London dry gin', null],
    ['Unheard Of', null],
    ['Deep Eddy Cranberry', null],
    ['Hard lemonade', null],
  ])('%s without a strength starts at %s', (name, expected) => {
    expect(draftProductFromRow(createRow(name, { abv: null }), 'GBP').abv).toBe(
      expected,
    );
  });
});

describe('applyRow', () => {
  const tonicCase = product('Tonic', { price: '20', packCount: 24 });

  test.each(['28', '30'])('a price of %s clears the estimate mark', price => {
    const estimated = product('Gin', { priceIsEstimate: true });
    expect(
      applyRow(estimated, createRow('Gin', { price }), 'GBP').priceIsEstimate,
    ).toBe(false);
  });

  test('a row without a price leaves the price and its size', () => {
    const gin = product('Gin', { priceIsEstimate: true });
    expect(
      applyRow(gin, createRow('Gin', { price: null, size: '1000' }), 'EUR'),
    ).toEqual(gin);
  });

  test('a rounded bottle price leaves the exact case price', () => {
    expect(
      applyRow(tonicCase, createRow('Tonic', { price: '0.83' }), 'GBP'),
    ).toEqual(tonicCase);
  });

  test('a new bottle price replaces a case price', () => {
    expect(
      applyRow(tonicCase, createRow('Tonic', { price: '0.9' }), 'GBP'),
    ).toMatchObject({ price: '0.9', packCount: 1 });
  });

  test('a case price without a count keeps the stored count', () => {
    expect(
      applyRow(tonicCase, createRow('Tonic', { price: '22' }), 'GBP'),
    ).toMatchObject({ price: '22', packCount: 24 });
  });

  test('keeps the user’s category', () => {
    const vermouth = product('Vermouth', { category: 'wine' });
    expect(
      applyRow(vermouth, createRow('Vermouth', { category: 'liqueur' }), 'GBP')
        .category,
    ).toBe('wine');
  });
});
