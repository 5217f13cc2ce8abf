import fc from 'fast-check';
import { product } from '../../test/support/barRecords';
import { applyPricingCurrency } from '../bar/changes';
import { LIMITS } from '../records/limits';
import { getSiteName } from './getSiteName';
import {
  applySuggestions,
  filterApplicableSuggestions,
  isSelectedByDefault,
  updateSelection,
} from './suggestions';

const createSuggestion = (field, values) => ({
  field,
  values,
  sourceUrl: `https://example.com/${field}`,
  sourceTitle: 'Example',
});
const createPrice = (overrides = {}) =>
  createSuggestion('price', {
    price: '31.5',
    currency: 'GBP',
    size: '700',
    sizeUnit: 'ml',
    packCount: 1,
    ...overrides,
  });
const SIZE = createSuggestion('size', { size: '700', sizeUnit: 'ml' });
const ABV = createSuggestion('abv', { abv: '43.1' });

const gin = product('Gin', {
  category: 'spirit',
  price: '28.00',
  barcode: '0 36000 29145 2',
});
const emptyGin = product('Gin', { abv: null, size: null, price: null });
const unsizedGin = product('Gin', { size: null });

test.each([
  [
    'the current category',
    createSuggestion('category', { category: 'spirit' }),
  ],
  ['the current abv', createSuggestion('abv', { abv: '40.0' })],
  [
    'the current barcode as an EAN',
    createSuggestion('barcode', { barcode: '0036000291452' }),
  ],
  ['the current price', createPrice({ price: '28' })],
  ['a second size', createSuggestion('size', { size: '1000', sizeUnit: 'ml' })],
  ['a price in another currency', createPrice({ currency: 'EUR' })],
  ['a price for another size', createPrice({ size: '750' })],
  ['a price for another unit', createPrice({ sizeUnit: 'g' })],
  ['a price for another pack count', createPrice({ packCount: 6 })],
])('excludes %s', (_, suggestion) => {
  expect(filterApplicableSuggestions([suggestion, ABV], gin)).toEqual([ABV]);
});

test('keeps a price that fits the product', () => {
  expect(filterApplicableSuggestions([createPrice()], gin)).toEqual([
    createPrice(),
  ]);
});

test.each([
  ['no size suggestion', [createPrice()], []],
  ['a different size', [SIZE, createPrice({ size: '1000' })], [SIZE]],
  ['a matching size', [SIZE, createPrice()], [SIZE, createPrice()]],
])('filters the price of an unsized product given %s', (_, input, expected) => {
  expect(filterApplicableSuggestions(input, emptyGin)).toEqual(expected);
});

test('uses the costing currency only for a product without a price', () => {
  expect(applyPricingCurrency(emptyGin, 'EUR').currency).toBe('EUR');
  expect(applyPricingCurrency(gin, 'EUR').currency).toBe('GBP');
});

test.each([
  ['an empty abv', 'abv', emptyGin, true],
  ['an empty size', 'size', emptyGin, true],
  ['an abv of zero', 'abv', product('Tonic', { abv: '0' }), false],
  ['an entered price', 'price', gin, false],
  ['a category', 'category', emptyGin, false],
  ['the empty size of a priced product', 'size', unsizedGin, false],
])('sets the default selection for %s', (_, field, current, expected) => {
  expect(isSelectedByDefault(field, current)).toBe(expected);
});

test('never selects the price of an unsized product without the size', () => {
  const toggles = fc.array(
    fc.tuple(fc.constantFrom('size', 'price'), fc.boolean()),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(emptyGin, unsizedGin),
      toggles,
      (current, steps) => {
        const selection = steps.reduce(
          (previous, [field, value]) =>
            updateSelection(previous, field, value, current),
          {},
        );
        const isSelected = field =>
          selection[field] ?? isSelectedByDefault(field, current);
        expect(isSelected('price') && !isSelected('size')).toBe(false);
      },
    ),
  );
});

test('applying a price marks it as an estimate and changes no other field', () => {
  expect(applySuggestions(gin, [createPrice()]).after).toEqual({
    ...gin,
    price: '31.5',
    priceIsEstimate: true,
    sources: ['https://example.com/price'],
  });
});

test('applying another field does not mark the price as an estimate', () => {
  expect(applySuggestions(gin, [ABV]).after).toEqual({
    ...gin,
    abv: '43.1',
    sources: [ABV.sourceUrl],
  });
});

test('evicts the oldest source at the limit', () => {
  const sources = Array.from(
    { length: LIMITS.sources },
    (_, index) => `https://example.com/${index}`,
  );
  expect(applySuggestions({ ...gin, sources }, [ABV]).after.sources).toEqual([
    ABV.sourceUrl,
    ...sources.slice(0, -1),
  ]);
});

test.each([
  ['https://WWW.Example.com/gin?size=70', 'example.com'],
  ['https://producer.example@shop.example/gin', 'shop.example'],
])('the site name of %s is %s', (url, expected) => {
  expect(getSiteName(url)).toBe(expected);
});
