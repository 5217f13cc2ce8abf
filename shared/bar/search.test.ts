import { line, prep, product, recipe } from '../../test/support/barRecords';
import { libraryOf, withRecords } from '../records/library';
import { searchByName, searchRecipes, tagsByUse } from './search';

const gin = product('London dry gin');
const cachaca = product('Cachaça');
const cordial = prep('Lime cordial', [], { abv: '0' });
const library = libraryOf([
  gin,
  cachaca,
  cordial,
  recipe([line(50, gin), line(20, cordial)], {
    name: 'Gimlet',
    tags: ['Sour', 'Classic'],
  }),
  recipe([line(50, gin)], { name: 'Pink Gin' }),
  recipe([line(50, gin)], { name: 'Gin Fizz', tags: ['sour'] }),
  recipe([line(50, cachaca)], { name: 'Caipirinha', tags: ['Sour', 'Brazil'] }),
  recipe([line(50, 'Pimm’s No. 1')], { name: 'Summer Cup' }),
  recipe([line(50, '山崎')], { name: 'Vieux Carré', tags: ['Classic'] }),
  recipe([line(30, cordial)], { name: 'Cooler' }),
  recipe([line(50, gin)], { name: 'Gin Sling', tags: ['Old'], deleted: true }),
]);
const found = (filter, bar = library) =>
  searchRecipes(bar, filter).map(drink => drink.name);

test.each([
  [{ query: 'GIN' }, ['Gin Fizz', 'Pink Gin', 'Gimlet']],
  [{ query: 'cachaca' }, ['Caipirinha']],
  [{ query: ' carre  vieux ' }, ['Vieux Carré']],
  [{ query: 'lime, gin' }, ['Gimlet']],
  [{ query: 'london fizz' }, ['Gin Fizz']],
  [{ query: 'pimms' }, ['Summer Cup']],
  [{ query: '山崎' }, ['Vieux Carré']],
  [{ query: '[a-z]*' }, []],
  [{ tag: 'Sour' }, ['Caipirinha', 'Gimlet', 'Gin Fizz']],
  [{ tag: 'Classic', query: 'gin' }, ['Gimlet']],
  [{ alcoholFree: true }, ['Cooler']],
])('%j finds %j', (filter, names) => {
  expect(found(filter)).toEqual(names);
});

test('a renamed product is found by its new name', () => {
  const renamed = withRecords(library, [{ ...cachaca, name: 'Aguardente' }]);
  expect([
    found({ query: 'aguardente' }, renamed),
    found({ query: 'cachaca' }, renamed),
  ]).toEqual([['Caipirinha'], []]);
});

test('tags come most used first, whatever their case', () => {
  expect(tagsByUse(library)).toEqual(['Sour', 'Classic', 'Brazil']);
});

test('any named records can be searched', () => {
  const products = [cachaca, gin];
  expect(searchByName(products, 'gin dry')).toEqual([gin]);
  expect(searchByName(products, ' ')).toBe(products);
});

test.each([
  ['750', ['Rum 750 ml']],
  ['1750', ['Rum 1,750 ml', 'Rum 1750ml']],
  ['50', ['Rum 50 ml']],
])('the number %j matches only from its first digit', (query, expected) => {
  const products = [
    'Rum 50 ml',
    'Rum 750 ml',
    'Rum 1,750 ml',
    'Rum 1750ml',
  ].map(name => product(name));
  expect(searchByName(products, query).map(({ name }) => name)).toEqual(
    expected,
  );
});
