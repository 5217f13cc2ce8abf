import { relabelCurrency } from '../shared/bar/changes';
import { mergeProducts } from '../shared/bar/mergeProducts';
import { add, change } from '../shared/records/edits';
import { product } from '../test/support/barRecords';
import { memoryStorage } from '../test/support/memoryStorage';
import { openLibraryStore } from './libraryStore';

/** A product that was added on 1 March, in a store whose clock now reads 1 June. */
function createStore(fields = {}) {
  let date = new Date(2027, 2, 1, 12);
  const { getState } = openLibraryStore(
    memoryStorage().open('local'),
    { unit: 'ml', currency: 'GBP' },
    () => date.getTime(),
  );
  const { commit, undo } = getState();
  commit([add(product('Gin', { id: 'gin', ...fields }))]);
  date = new Date(2027, 5, 1, 12);
  const getLibrary = () => getState().library;
  const getGin = () => getLibrary().product.get('gin');
  const editGin = changes => commit([change(getGin(), changes)]);
  return { commit, undo, getLibrary, getGin, editGin };
}

const getHistory = ({ priceSetOn, previousPrice }) => ({
  priceSetOn,
  previousPrice,
});

test('a new product’s price is dated and has no previous price', () => {
  expect(getHistory(createStore().getGin())).toEqual({
    priceSetOn: '2027-03-01',
  });
});

test('a product without a price has no history', () => {
  expect(getHistory(createStore({ price: null }).getGin())).toEqual({});
});

test('the previous price keeps its own size, pack and currency', () => {
  const { editGin, getGin } = createStore();
  editGin({ price: '210', size: '1000', packCount: 6, currency: 'EUR' });
  expect(getHistory(getGin())).toEqual({
    priceSetOn: '2027-06-01',
    previousPrice: {
      price: '28',
      currency: 'GBP',
      size: '700',
      sizeUnit: 'ml',
      packCount: 1,
      priceIsEstimate: false,
    },
  });
});

test('a smaller bottle at the same price is a price change', () => {
  const { editGin, getGin } = createStore();
  editGin({ size: '500' });
  expect(getGin().previousPrice).toMatchObject({ price: '28', size: '700' });
});

test.each([
  ['saving the same price', {}, { price: '28.00', size: '700.0' }],
  ['renaming', {}, { name: 'Dry gin' }],
  [
    'confirming an estimate',
    { priceIsEstimate: true },
    { priceIsEstimate: false },
  ],
  ['filling in a missing size', { size: null }, { size: '700' }],
])('%s is not a price change', (_description, initialFields, changes) => {
  const { editGin, getGin } = createStore(initialFields);
  editGin(changes);
  expect(getHistory(getGin())).toEqual({ priceSetOn: '2027-03-01' });
});

test('relabelling the currency is not a price change', () => {
  const { commit, getLibrary, getGin } = createStore();
  commit(relabelCurrency(getLibrary(), 'GBP', 'USD'));
  expect(getHistory(getGin())).toEqual({ priceSetOn: '2027-03-01' });
});

test('a price that was removed is still the previous price of the next one', () => {
  const { editGin, getGin } = createStore();
  editGin({ price: null });
  editGin({ price: '35' });
  expect(getGin().previousPrice.price).toBe('28');
});

test('undo restores the earlier history', () => {
  const { editGin, getGin, undo } = createStore();
  undo(editGin({ price: '35' }));
  expect(getGin().price).toBe('28');
  expect(getHistory(getGin())).toEqual({ priceSetOn: '2027-03-01' });
});

test('a restored record keeps its own history', () => {
  const { commit, editGin, getGin } = createStore();
  const backup = getGin();
  editGin({ price: '35' });
  commit([{ before: getGin(), after: backup, keepsPriceHistory: true }]);
  expect(getHistory(getGin())).toEqual({ priceSetOn: '2027-03-01' });
});

test('a merge that takes the other product’s price records the survivor’s', () => {
  const { commit, getLibrary, getGin } = createStore();
  const duplicate = product('Gin 70cl', { id: 'other', price: '30' });
  commit([add(duplicate)]);
  commit(
    mergeProducts([getGin(), duplicate], { price: 'other' }, getLibrary()),
  );
  expect(getGin()).toMatchObject({
    price: '30',
    previousPrice: { price: '28' },
  });
});

test('a stale editor’s price follows the stored price, not the one that it opened on', () => {
  const { commit, editGin, getGin } = createStore();
  const staleGin = getGin();
  editGin({ price: '30' });
  commit([change(staleGin, { price: '35' })]);
  expect(getGin().previousPrice.price).toBe('30');
});

test('a stale editor’s rename keeps the newer price and its history', () => {
  const { commit, editGin, getGin } = createStore();
  const staleGin = getGin();
  editGin({ price: '30' });
  commit([change(staleGin, { name: 'Dry gin' })]);
  expect(getGin()).toMatchObject({
    price: '30',
    previousPrice: { price: '28' },
  });
});
