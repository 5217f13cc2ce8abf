import fc from 'fast-check';
import { line, prep, product, recipe } from '../../test/support/barRecords';
import { change } from '../records/edits';
import { LINE_UNITS, SIZE_UNITS } from '../records/enums';
import { libraryOf } from '../records/library';
import { COST_TOLERANCE, createCostApproximator } from './approximateCost';
import { toStored } from './decimal';
import { recipeFigures } from './figures';
import { createPriceChange, findChangedDrinks } from './priceChange';

const gin = product('Gin');
const martini = recipe([line(50, gin)], { name: 'Martini' });
const raiseGin = change(gin, { price: '35' });

/** Each changed drink as [name, old cost, new cost]. */
function listCostChanges(edit, records, teams = []) {
  const context = { library: libraryOf(records), teams, currency: 'GBP' };
  const priceChange = createPriceChange([edit], context);
  return findChangedDrinks(priceChange).map(drink => [
    drink.recipe.name,
    toStored(priceChange.before.getCost(drink.recipe, drink.currency).amount),
    toStored(priceChange.after.getCost(drink.recipe, drink.currency).amount),
  ]);
}

test('50 ml of a 700 ml bottle that goes from 28 to 35 goes from 2.00 to 2.50', () => {
  expect(listCostChanges(raiseGin, [gin, martini])).toEqual([
    ['Martini', '2', '2.5'],
  ]);
});

test('a price reaches a drink through nested preps', () => {
  const infusion = prep('Infusion', [line(700, gin)]);
  const premix = prep('Premix', [line(500, infusion)]);
  const punch = recipe([line(200, premix)], { name: 'Punch', serves: 2 });
  expect(listCostChanges(raiseGin, [gin, infusion, premix, punch])).toEqual([
    ['Punch', '1.4', '1.75'],
  ]);
});

test('a price reaches a line that references a merged product', () => {
  const duplicate = product('Gin 70cl', { deleted: true, mergedInto: gin.id });
  const gimlet = recipe([line(50, duplicate)], { name: 'Gimlet' });
  expect(listCostChanges(raiseGin, [gin, duplicate, gimlet])).toEqual([
    ['Gimlet', '2', '2.5'],
  ]);
});

test.each(['35', '21'])(
  'the largest difference comes first at a price of %s',
  price => {
    const collins = recipe([line(25, gin)], { name: 'Collins' });
    const changes = listCostChanges(change(gin, { price }), [
      gin,
      collins,
      martini,
    ]);
    expect(changes.map(([name]) => name)).toEqual(['Martini', 'Collins']);
  },
);

test('a larger bottle at the same unit price changes no cost', () => {
  expect(
    listCostChanges(change(gin, { size: '1000', price: '40' }), [gin, martini]),
  ).toEqual([]);
});

test('a stale editor that only renames a product changes no cost', () => {
  const records = [{ ...gin, price: '35' }, martini];
  expect(listCostChanges(change(gin, { name: 'Dry gin' }), records)).toEqual(
    [],
  );
});

test.each([
  [{ price: null }, { incomplete: true, estimate: false }],
  [
    { price: '35', priceIsEstimate: true },
    { incomplete: false, estimate: true },
  ],
])('the new cost after %j is marked %j', (fields, expected) => {
  const { after } = createPriceChange([change(gin, fields)], {
    library: libraryOf([gin, martini]),
    teams: [],
    currency: 'GBP',
  });
  expect(after.getCost(martini, 'GBP')).toMatchObject(expected);
});

describe('a team’s drink', () => {
  const rum = product('Rum', { teamId: 'bar', currency: 'EUR' });
  const records = [
    rum,
    recipe([line(50, rum)], { name: 'Daiquiri', teamId: 'bar' }),
  ];
  const listForRole = role =>
    listCostChanges(change(rum, { price: '35' }), records, [
      { id: 'bar', currency: 'EUR', role },
    ]);

  test('is costed in the team’s currency', () => {
    expect(listForRole('editor')).toEqual([['Daiquiri', '2', '2.5']]);
  });

  test('is omitted for a viewer', () => {
    expect(listForRole('viewer')).toEqual([]);
  });
});

test('the approximate cost matches the exact cost', () => {
  const amount = fc
    .integer({ min: 100, max: 20_000 })
    .map(value => String(value / 100));
  const unit = fc.constantFrom(...LINE_UNITS);
  const pricing = fc.record({
    price: fc.option(amount),
    size: fc.option(amount),
    sizeUnit: fc.constantFrom(...SIZE_UNITS),
    packCount: fc.integer({ min: 1, max: 24 }),
  });
  fc.assert(
    fc.property(pricing, amount, unit, (fields, lineAmount, lineUnit) => {
      const spirit = product('Spirit', fields);
      const infusion = prep('Infusion', [line(300, spirit)]);
      const drink = recipe(
        [spirit, infusion].map(ingredient =>
          line(lineAmount, ingredient, lineUnit),
        ),
        { serves: 3 },
      );
      const library = libraryOf([spirit, infusion, drink]);
      const expected = recipeFigures(drink, {
        library,
        currency: 'GBP',
      }).costPerServe;
      const actual = createCostApproximator(library)(drink, 'GBP');
      expect(Math.abs(actual.amount - expected.amount.toNumber())).toBeLessThan(
        COST_TOLERANCE,
      );
      expect(actual.incomplete).toBe(expected.incomplete);
    }),
  );
});
