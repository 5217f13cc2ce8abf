import { listDistinctIngredients, toLineSource } from './ingredientChoice';

test('spellings of one ingredient are listed once, with all their allergens', () => {
  expect(
    listDistinctIngredients([
      { name: 'Crème de noyaux', allergens: ['nuts'] },
      { name: 'creme de Noyaux', allergens: ['sulphites'] },
    ]),
  ).toMatchObject([
    { name: 'Crème de noyaux', allergens: ['nuts', 'sulphites'] },
  ]);
});

test('one name at two strengths is listed twice', () => {
  expect(
    listDistinctIngredients([
      { name: 'Gin', abv: '40' },
      { name: 'Gin', abv: '0' },
    ]),
  ).toHaveLength(2);
});

test('free text keeps the source’s ABV and allergens', () => {
  expect(
    toLineSource({ name: 'Orgeat', abv: '0', allergens: ['nuts'] }, null),
  ).toEqual({ freeText: 'Orgeat', abv: '0', allergens: ['nuts'] });
});
