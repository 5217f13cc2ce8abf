import { product } from '../../test/support/barRecords';
import { draftList } from '../records/drafts';
import { getReadOnlyFields } from './pulledRecord';

test.each([
  ['ml', '700'],
  ['g', null],
])('a product of 700 %s has bottleMl %p', (sizeUnit, bottleMl) => {
  const record = product('Honey', { size: '700', sizeUnit });
  expect(getReadOnlyFields(record, '').bottleMl).toBe(bottleMl);
});

test('recipeIds and prices are views of a list’s entries', () => {
  const entries = [
    { id: 'martini', order: 0 },
    { id: 'water', order: 1, price: '0' },
  ];
  const menu = draftList({ name: 'Menu', currency: 'GBP', entries });
  const { recipeIds, prices } = getReadOnlyFields(menu, '');
  expect(recipeIds).toEqual(['martini', 'water']);
  expect(prices).toStrictEqual({ water: '0' });
});
