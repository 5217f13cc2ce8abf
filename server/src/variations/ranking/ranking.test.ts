import { readShippedSpecs } from '../loading/shippedSpecs';
import { rankVariations } from './rankVariations';
import { searchSpecs } from './searchSpecs';
import { buildSpecIndex } from './specIndex';

const index = buildSpecIndex(readShippedSpecs());

const getTopTitles = results =>
  results.slice(0, 5).map(({ entry }) => entry.title);
const rankTitles = (name, ingredients) =>
  getTopTitles(
    rankVariations(index, {
      name,
      ingredients: ingredients.split('; ').filter(Boolean),
    }),
  );

test.each([
  ['Negroni', 'Gin; Campari; Sweet vermouth', 'Boulevardier'],
  ['The Count', 'Tanqueray; Campari; Cocchi di Torino', 'Boulevardier'],
  ['Negroni', '', 'Boulevardier'],
  ['Daiquiri', 'White rum; Lime juice; Simple syrup', 'Hemingway Special'],
  [
    'Malecón',
    'Havana Club 3; fresh lime; House simple 2:1',
    'Hemingway Special',
  ],
  ['Boulevardier', 'Bourbon; Campari; Vermouth, Sweet', 'Negroni'],
  ['Vodka Martini', 'Ketel One; Noilly Prat', 'Vesper'],
  ['Rob Roy', 'Monkey Shoulder; Carpano; Angostura', 'Manhattan'],
  ['Gold Rush', 'Buffalo Trace; lemon; honey syrup', 'Whiskey Sour'],
  ['Tom Collins', 'Old Tom; lemon; simple; soda', 'John Collins'],
  ['Kentucky Mule', 'Bourbon; lime; ginger beer', 'Moscow Mule'],
  ['House Marg', 'Espolón Blanco; Cointreau; lime', 'Tommy’s Margarita'],
  ['Garden Cooler', 'Seedlip; lime; simple; soda', 'Neruda'],
])('%s (%s) has %s in its first five', (name, ingredients, expectedTitle) => {
  expect(rankTitles(name, ingredients)).toContain(expectedTitle);
});

test('the longest title in a name identifies the drink', () => {
  expect(rankTitles('House White Negroni', '')[0]).toBe('White Negroni');
});

test('an Espresso Martini is not ranked as a Martini', () => {
  expect(
    rankTitles('Espresso Martini', 'Vodka; Kahlúa; Espresso'),
  ).not.toContain('Vesper');
});

test('a recipe with nothing in common has no variations', () => {
  expect(rankTitles('Staff tea', 'Oolong; Water')).toEqual([]);
});

test('every shipped spec ranks first for its own title and ingredients', () => {
  const misranked = index.filter(({ entry }) => {
    const ingredients = entry.lines.map(line => line.name).join('; ');
    return rankTitles(entry.title, ingredients)[0] !== entry.title;
  });
  expect(getTopTitles(misranked)).toEqual([]);
});

test.each([
  ['negr', 'Negroni'],
  ['PINA colada', 'Piña Colada'],
  ['gin and tonic', 'Gin & Tonic'],
  ['dark and stormy', 'Dark ’n’ Stormy'],
  ['mezcal chartreuse', 'Naked and Famous'],
  ['chambord', 'French Martini'],
  ['alcohol free', 'Shirley Temple'],
])('a search for %j returns %s first', (query, expectedTitle) => {
  expect(getTopTitles(searchSpecs(index, query))[0]).toBe(expectedTitle);
});
