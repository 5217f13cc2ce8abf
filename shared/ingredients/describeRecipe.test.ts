import { line, prep, product, recipe } from '../../test/support/barRecords';
import { libraryOf } from '../records/library';
import { describeRecipe } from './describeRecipe';

const gin = product('Tanqueray');

const listIngredients = (lines, preps = []) =>
  describeRecipe(recipe(lines), libraryOf([gin, ...preps])).ingredients;

test('ingredients are sorted by volume', () => {
  expect(listIngredients([line(10, 'Dolin Dry'), line(60, gin)])).toEqual([
    'Tanqueray',
    'Dolin Dry',
  ]);
});

test('an identifiable prep keeps its name', () => {
  const syrup = prep('House simple', [line(500, 'Water')]);
  expect(listIngredients([line(10, syrup)], [syrup])).toEqual(['House simple']);
});

test('an unidentifiable prep is replaced by its lines', () => {
  const batch = prep('Red batch', [line(500, gin), line(400, 'Campari')]);
  expect(listIngredients([line(60, batch)], [batch])).toEqual([
    'Tanqueray',
    'Campari',
  ]);
});

test('a prep that contains itself is expanded once', () => {
  const base = prep('Solera', [line(500, gin)]);
  const solera = { ...base, lines: [...base.lines, line(100, base)] };
  expect(listIngredients([line(60, solera)], [solera])).toEqual([
    'Tanqueray',
    'Solera',
  ]);
});
