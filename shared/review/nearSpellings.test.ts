import { product } from '../../test/support/barRecords';
import { libraryOf } from '../records/library';
import { createPantryMatcher } from './pantryMatcher';

const findMatch = (source, record) =>
  createPantryMatcher(libraryOf([record]))(source);

test.each([
  ['Camapri', 'Campari'],
  ['Vodak', 'Absolut Vodka 70cl'],
  ['Lemn juice', 'Lemon juice'],
  ['Contreau', 'Cointreau'],
  ['Zirbnez', 'Zirbenz Stone Pine'],
])('%s offers %s without preselecting it', (name, productName) => {
  const record = product(productName, { abv: null });
  expect(findMatch({ name }, record)).toMatchObject({
    confident: null,
    candidates: [record],
  });
});

test.each([
  ['Beet', 'Beer'],
  ['Sherry', 'Cherry'],
  ['Batch 10234', 'Batch 10235'],
])('%s is not a misspelling of %s', (name, productName) => {
  const record = product(productName, { abv: null });
  expect(findMatch({ name }, record).candidates).toEqual([]);
});

test('a misspelt alcohol-free ingredient is not offered an alcoholic product', () => {
  const record = product('Campari', { abv: '25' });
  expect(findMatch({ name: 'Camapri', abv: '0' }, record).candidates).toEqual(
    [],
  );
});
