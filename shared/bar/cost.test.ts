import {
  costingOf,
  line,
  prep,
  product,
  recipe,
} from '../../test/support/barRecords';
import { prepFigures, recipeFigures } from './figures';

const pour = (amount, unit, fields) => {
  const item = product('Item', { abv: '0', ...fields });
  return recipeFigures(recipe([line(amount, item, unit)]), costingOf(item));
};

test.each([
  [50, 'ml', {}, '2'],
  [1, 'oz', {}, '1.1828'],
  [2, 'piece', { size: '50', sizeUnit: 'piece', price: '15' }, '0.6'],
  [200, 'ml', { size: '200', packCount: 24, price: '18' }, '0.75'],
  [250, 'g', { size: '1000', sizeUnit: 'g', price: '1.6' }, '0.4'],
  [100, 'ml', { size: null, price: '0' }, '0'],
  [100, 'g', { size: null, price: '0.00' }, '0'],
])('%s %s of %j costs %s', (amount, unit, fields, expected) => {
  const { costPerServe, flags } = pour(amount, unit, fields);
  expect([String(costPerServe.amount), costPerServe.incomplete, flags]).toEqual(
    [expected, false, []],
  );
});

test.each([
  ['noPrice', 'ml', { price: null }],
  ['noSize', 'ml', { size: null }],
  ['otherMeasure', 'g', {}],
  ['otherMeasure', 'ml', { sizeUnit: 'g' }],
  ['otherCurrency', 'ml', { currency: 'EUR' }],
])('%s is flagged and not added (%s of %j)', (kind, unit, fields) => {
  const { cost, lines } = pour(50, unit, fields);
  expect([String(cost.amount), cost.incomplete]).toEqual(['0', true]);
  expect(lines[0].flags).toMatchObject([
    { kind, product: { name: 'Item' }, inPrep: null },
  ]);
});

test('lines cover all the serves, and the known part of an incomplete cost is kept', () => {
  const rum = product('Rum');
  const { costPerServe } = recipeFigures(
    recipe([line(500, rum), line(500, 'Tea')], { serves: 10 }),
    costingOf(rum),
  );
  expect([String(costPerServe.amount), costPerServe.incomplete]).toEqual([
    '2',
    true,
  ]);
});

test('a 6.00 prep that yields 1,500 ml is 4.00 a litre, and 20 ml is 0.08', () => {
  const sugar = product('Sugar', {
    abv: null,
    size: '1000',
    sizeUnit: 'g',
    price: '6',
  });
  const syrup = prep('Syrup', [line(1000, sugar, 'g')], { yieldMl: '1500' });
  const costing = costingOf(sugar, syrup);
  expect(String(prepFigures(syrup, costing).costPerLitre.amount)).toBe('4');
  expect(
    String(recipeFigures(recipe([line(20, syrup)]), costing).cost.amount),
  ).toBe('0.08');
  expect(
    recipeFigures(recipe([line(20, syrup, 'g')]), costing).flags,
  ).toMatchObject([{ kind: 'otherMeasure' }]);
});

test('marks, flags and allergens carry up from deep in a prep', () => {
  const almond = product('Almond milk', { price: null, allergens: ['nuts'] });
  const wine = product('Wine', {
    priceIsEstimate: true,
    allergens: ['sulphites'],
  });
  const orgeat = prep('Orgeat', [line(500, wine), line(500, almond)]);
  const mix = prep('Tiki mix', [line(500, orgeat)]);
  const drink = recipe([
    line(20, mix),
    line(10, orgeat),
    line(1, { freeText: 'Egg', allergens: ['egg'] }, 'piece'),
  ]);
  const figures = recipeFigures(drink, costingOf(almond, wine, orgeat, mix));
  expect(figures.costPerServe).toMatchObject({
    incomplete: true,
    estimate: true,
  });
  expect(figures.allergens).toEqual(['egg', 'nuts', 'sulphites']);
  expect(figures.lines[0].flags).toEqual([
    { kind: 'noPrice', name: 'Almond milk', product: almond, inPrep: orgeat },
  ]);
  expect(figures.flags.map(flag => flag.kind)).toEqual(['noPrice', 'freeText']);
});

test('a recipe or prep with no lines is not free', () => {
  const cordial = prep('Cordial', []);
  const figures = recipeFigures(
    recipe([line(20, cordial)]),
    costingOf(cordial),
  );
  expect(figures).toMatchObject({
    cost: { incomplete: true },
    strength: { incomplete: true },
    flags: [{ kind: 'emptyPrep' }],
  });
  expect(recipeFigures(recipe([]), costingOf()).cost.incomplete).toBe(true);
});

test('a merged product is costed as its survivor', () => {
  const kept = product('Dry Gin');
  const second = product('dry gin', { deleted: true, mergedInto: kept.id });
  const third = product('dry gin.', {
    price: '99',
    deleted: true,
    mergedInto: second.id,
  });
  const [figures] = recipeFigures(
    recipe([line(50, third)]),
    costingOf(kept, second, third),
  ).lines;
  expect([figures.product, String(figures.cost.amount)]).toEqual([kept, '2']);
});

test('deleted, missing and mutually merged records read as flagged free text', () => {
  const amaretto = product('Amaretto', {
    abv: '28',
    allergens: ['nuts'],
    deleted: true,
  });
  const a = product('A', { id: 'a', mergedInto: 'b', deleted: true });
  const b = product('A', { id: 'b', mergedInto: 'a', deleted: true });
  const drink = recipe([
    line(50, amaretto),
    line(10, { prepId: 'missing' }),
    line(10, a),
  ]);
  const { lines, allergens } = recipeFigures(drink, costingOf(amaretto, a, b));
  expect(lines).toMatchObject([
    {
      name: 'Amaretto',
      product: null,
      flags: [{ kind: 'gone', product: null }],
    },
    {
      name: 'Unknown ingredient',
      prep: null,
      flags: [{ kind: 'gone' }, { kind: 'noStrength' }],
    },
    { name: 'A', flags: [{ kind: 'gone' }] },
  ]);
  expect([String(lines[0].strength.abv), allergens]).toEqual(['28', ['nuts']]);
});
