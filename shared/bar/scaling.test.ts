import fc from 'fast-check';
import {
  costingOf,
  line,
  prep,
  product,
  recipe,
} from '../../test/support/barRecords';
import { sum, toStored } from './decimal';
import { recipeFigures } from './figures';
import { createFormat } from './format';
import { scalePrep, scaleRecipe } from './scaling';

const format = createFormat({
  tag: 'en-GB',
  decimalSeparator: '.',
  unit: 'ml',
});
const gin = product('Gin');
const litreGin = product('Litre gin', { size: '1000' });
const soda = product('Soda', {
  abv: '0',
  size: '200',
  packCount: 24,
  price: '18',
});
const lime = product('Lime', { abv: '0', size: '1', sizeUnit: 'piece' });
const costing = costingOf(gin, litreGin, soda, lime);
const byServes = (drink, serves) =>
  scaleRecipe(drink, { mode: 'serves', serves }, costing);
const byVolume = (drink, ml, dilutionPct) =>
  scaleRecipe(drink, { mode: 'volume', ml, dilutionPct }, costing);
const byFirstLine = (drink, amount, unit = 'ml') =>
  scaleRecipe(
    drink,
    {
      mode: 'ingredient',
      lineId: drink.lines[0]?.id,
      quantity: { amount, unit },
    },
    costing,
  );

test('20 serves of 50 ml take 1,000 ml, with a water line at 0 ml', () => {
  const { lines, waterMl, cost } = byServes(recipe([line(50, gin)]), 20);
  expect([
    format.amount(lines[0].quantity),
    format.bottles(lines[0].bottles),
    format.volume(waterMl),
    format.cost(cost),
  ]).toEqual(['1,000 ml', '2 bottles of 700 ml', '0 ml', '£40.00']);
});

test('0.125 oz × 80 is 10 oz', () => {
  const [{ quantity }] = byServes(recipe([line('0.125', gin, 'oz')]), 80).lines;
  expect([String(quantity.amount), quantity.unit]).toEqual(['10', 'oz']);
});

test('a 60/10 Martini at 20% scaled to 9,800 ml takes 7 litre bottles', () => {
  const batch = byVolume(
    recipe([line(60, litreGin), line(10, 'Vermouth')], { dilutionPct: '20' }),
    9800,
  );
  expect([toStored(batch.lines[0].ml), batch.lines[0].bottles.count]).toEqual([
    '7000',
    7,
  ]);
  expect(format.volume(batch.waterMl)).toBe('1,633.3 ml');
});

test('three lots of 1,750 × 200/300 ml are counted together as 5 bottles', () => {
  const drink = recipe([
    line(300, soda),
    line(200, gin),
    line(200, gin),
    line(200, gin),
  ]);
  expect(byFirstLine(drink, 1750).lines.map(row => row.bottles)).toMatchObject([
    { count: 9 },
    { count: 5, lineCount: 3 },
    null,
    null,
  ]);
});

test('sixty sixths of a lime are ten limes', () => {
  expect(
    byServes(recipe([line('0.166666667', lime, 'piece')]), 60).lines[0].bottles
      .count,
  ).toBe(10);
});

test('no bottles are counted across measures', () => {
  expect(byServes(recipe([line(25, lime)]), 10).lines[0].bottles).toBeNull();
});

test('anchoring a 10-serve punch from 500 to 700 ml gives 14 serves', () => {
  expect(
    String(byFirstLine(recipe([line(500, gin)], { serves: 10 }), '700').serves),
  ).toBe('14');
  expect(
    String(byFirstLine(recipe([line(2, gin, 'oz')]), '591.4').serves),
  ).toBe('10');
});

test('a batch can take its own dilution', () => {
  const batch = byVolume(
    recipe([line(90, gin)], { dilutionPct: '50' }),
    3000,
    '20',
  );
  expect([
    format.volume(batch.waterMl),
    format.number(batch.serves),
    format.volume(batch.pourMl),
    format.abv(batch.strength),
  ]).toEqual(['500 ml', '27.8', '108 ml', '33.3%']);
});

test('add-at-service lines stand apart, and change neither cost, ABV nor factor', () => {
  const fields = { dilutionPct: '10', serves: 2 };
  const mixed = byVolume(
    recipe([line(100, gin), line(200, soda)], fields),
    3300,
  );
  const topped = byVolume(
    recipe([line(100, gin), { ...line(200, soda), atService: true }], fields),
    3300,
  );
  expect(topped).toMatchObject({
    lines: [{ name: 'Gin' }],
    atService: [{ name: 'Soda', bottles: { count: 10 } }],
  });
  expect(
    [topped.batchMl, topped.pourMl, topped.atService[0].perServe.amount].map(
      toStored,
    ),
  ).toEqual(['1300', '65', '100']);
  expect([topped.factor, topped.cost, topped.strength]).toEqual([
    mixed.factor,
    mixed.cost,
    mixed.strength,
  ]);
});

test('a target that cannot be met gives no batch', () => {
  expect(byVolume(recipe([line(1, lime, 'piece')]), 1000)).toBeNull();
  expect(byFirstLine(recipe([line(50, gin)]), 100, 'g')).toBeNull();
  expect(byFirstLine(recipe([]), 100)).toBeNull();
  expect(byServes(recipe([line(50, gin)]), 0)).toBeNull();
});

test('2,500 ml of a prep is 4 containers of 750 ml with 500 ml over', () => {
  const batch = scalePrep(
    prep('Infusion', [line(700, gin)], { yieldMl: '600' }),
    2500,
    costing,
  );
  expect([
    batch.containers,
    String(batch.leftoverMl),
    format.amount(batch.lines[0].quantity),
  ]).toEqual([4, '500', '2,916.7 ml']);
});

const drinks = fc
  .tuple(
    fc.array(
      fc.tuple(
        fc.integer({ min: 1, max: 800 }),
        fc.constantFrom(gin, litreGin, soda),
        fc.constantFrom('ml', 'oz', 'dash', 'drop'),
      ),
      { minLength: 1, maxLength: 6 },
    ),
    fc.nat(60),
    fc.integer({ min: 1, max: 12 }),
  )
  .map(([rows, pct, serves]) =>
    recipe(
      rows.map(([quarters, item, unit]) => line(quarters / 4, item, unit)),
      { dilutionPct: String(pct), serves },
    ),
  );

test('the lines and the water add up to the volume asked for', () => {
  fc.assert(
    fc.property(drinks, fc.integer({ min: 1, max: 100_000 }), (drink, ml) => {
      const { lines, waterMl } = byVolume(drink, ml);
      expect(toStored(sum([...lines.map(row => row.ml), waterMl]))).toBe(
        String(ml),
      );
    }),
  );
});

test('a batch written down as a recipe has the same ABV and cost per serve', () => {
  fc.assert(
    fc.property(drinks, fc.integer({ min: 1, max: 500 }), (drink, serves) => {
      const lines = byServes(drink, serves).lines.map(row => ({
        ...row.line,
        amount: toStored(row.quantity.amount),
      }));
      const [was, now] = [drink, { ...drink, lines, serves }].map(one =>
        recipeFigures(one, costing),
      );
      expect(Number(now.strength.abv)).toBeCloseTo(Number(was.strength.abv), 6);
      expect(Number(now.costPerServe.amount)).toBeCloseTo(
        Number(was.costPerServe.amount),
        6,
      );
    }),
  );
});

test('anchoring on whole bottles never asks for one more', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 999 }),
      fc.constantFrom('ml', 'oz', 'dash'),
      fc.integer({ min: 1, max: 200 }),
      (amount, unit, bottles) => {
        expect(
          byFirstLine(recipe([line(amount, gin, unit)]), bottles * 700).lines[0]
            .bottles.count,
        ).toBe(bottles);
      },
    ),
  );
});
