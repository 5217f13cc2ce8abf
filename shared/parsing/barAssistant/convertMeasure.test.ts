import { convertMeasure } from './convertMeasure';
import { cocktailSchema } from './sourceSchemas';

function convertLine(fields) {
  const { ingredients } = cocktailSchema.parse({
    ingredients: [{ name: 'Gin', ...fields }],
  });
  return convertMeasure(ingredients[0]);
}

test.each([
  [22.5, 'ml', '22.5', 'ml'],
  [4.5, 'cl', '45', 'ml'],
  [1.125, 'oz', '1.125', 'oz'],
  ['0.75', 'fl. oz', '0.75', 'oz'],
  [2, 'Dashes', '2', 'dash'],
  [3, 'drops', '3', 'drop'],
  [1, 'barspoon', '1', 'barspoon'],
  [2, 'teaspoon', '10', 'ml'],
  [5, 'g', '5', 'g'],
  [0.5, 'whole', '0.5', 'piece'],
])('converts %p %s to %s %s', (amount, units, expectedAmount, expectedUnit) => {
  expect(convertLine({ amount, units })).toEqual({
    name: 'Gin',
    amount: expectedAmount,
    unit: expectedUnit,
  });
});

test.each([
  [{ amount: 45, amount_max: 60, units: 'ml' }, '45–60 ml'],
  [{ amount: 1, units: 'topup' }, 'top up'],
  [{ amount: 2, units: 'parts' }, '2 parts'],
  [{ amount: 1, units: 'shot' }, '1 shot'],
  [{ amount: 0, units: 'splash' }, 'splash'],
  [{ amount: -30, units: 'ml' }, '-30 ml'],
  [{ amount: '1,500', units: 'ml' }, '1,500 ml'],
  [{ amount: 1, units: '750 ml' }, '1 750 ml'],
  [{ amount: 2 }, '2'],
])('leaves the amount of %j open', (fields, amountText) => {
  expect(convertLine(fields)).toMatchObject({ amount: null, amountText });
});

test('reads a range with equal bounds as one amount', () => {
  expect(convertLine({ amount: 30, amount_max: 30, units: 'ml' }).amount).toBe(
    '30',
  );
});

test.each([
  ['Orange', 'slices', 'Orange slice'],
  ['Mint', 'leaves', 'Mint leaf'],
  ['Mint leaves', 'leaves', 'Mint leaves'],
  ['Sugar cube', 'cube', 'Sugar cube'],
])('counts %s in %s as pieces of “%s”', (name, units, expectedName) => {
  expect(convertLine({ name, amount: 2, units })).toEqual({
    name: expectedName,
    amount: '2',
    unit: 'piece',
  });
});
