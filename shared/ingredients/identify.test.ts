import fc from 'fast-check';
import { identifyIngredient } from './identify';
import { VOCABULARY } from './vocabulary';

test.each([
  ['Tanqueray No. Ten 70cl', 'Gin'],
  ['Vermouth, Sweet', 'Sweet vermouth'],
  ['Cocchi Vermouth di Torino', 'Sweet vermouth'],
  ['House simple syrup 1:1', 'Simple syrup'],
  ['Sugar syrup (2:1)', 'Rich simple syrup'],
  ['fresh lime', 'Lime juice'],
  ['Limes', 'Whole lime'],
  ['Fever-Tree Ginger Beer', 'Ginger beer'],
  ['Plymouth Sloe Gin', 'Sloe gin'],
  ['Hayman’s Old Tom Gin', 'Old Tom gin'],
  ['orange bitters', 'Orange bitters'],
  ['Angostura Orange Bitters', 'Orange bitters'],
  ['Angostura bitters', 'Aromatic bitters'],
  ['Angostura 1919 rum', 'Rum'],
  ['Bulleit Rye', 'Rye whiskey'],
  ['Jameson whisky 40%', 'Irish whiskey'],
  ['Macallan Sherry Oak', 'Scotch whisky'],
  ['Tequila 100% agave', 'Tequila'],
  ['Luxardo Maraschino Cherries', 'Cocktail cherry'],
  ['KAHLÚA', 'Coffee liqueur'],
  ['St.Germain', 'Elderflower liqueur'],
  ['Coffee-infused Campari', 'Campari'],
  ['Coconut oil washed rum', 'Rum'],
  ['Rum infused with coconut', 'Rum'],
  ['Tequila (chilli infused)', 'Tequila'],
  ['Gin, lavender infused 70cl', 'Gin'],
  ['Oat milk', 'Plant milk'],
])('%s is identified as %s', (text, expectedName) => {
  expect(identifyIngredient(text)?.name).toBe(expectedName);
});

test.each([
  '',
  'constructor',
  'Mint syrup',
  'Cherry bitters',
  'Ginger wine',
  'Sherry vinegar',
  'Tanqueray 0.0%',
  'Non-alcoholic gin',
])('%j is not identified', text => {
  expect(identifyIngredient(text)).toBeNull();
});

test('every name, synonym and brand identifies its own ingredient', () => {
  const mismatches = VOCABULARY.flatMap(ingredient =>
    [ingredient.name, ...ingredient.synonyms, ...ingredient.brands].filter(
      text => identifyIngredient(text) !== ingredient,
    ),
  );
  expect(mismatches).toEqual([]);
});

test('every ABV is a percentage', () => {
  expect(VOCABULARY.filter(({ abv }) => !(abv >= 0 && abv <= 100))).toEqual([]);
});

test('word order, case and a bottle size do not change the result', () => {
  fc.assert(
    fc.property(fc.constantFrom(...VOCABULARY), ingredient => {
      const reversedName = ingredient.name.split(' ').reverse().join(', ');
      expect(identifyIngredient(`${reversedName.toUpperCase()} 70cl`)).toBe(
        ingredient,
      );
    }),
    { seed: 1 },
  );
});
