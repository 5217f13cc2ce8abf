import fc from 'fast-check';
import { line, prep, product, recipe } from '../../test/support/barRecords';
import { eventOf, planOf } from '../../test/support/eventRecords';
import { toStored } from './decimal';
import { shareGap, withEvenShares } from './eventMix';
import { eventBatches, splitByDate } from './events';

const gin = product('Gin', { price: '21' });
const neat = recipe([line(50, gin)], { name: 'Neat' });
const expenses = [{ id: 'staff', order: 0, label: 'Staff', amount: '100' }];
const money = plan =>
  [
    plan.toBuy.amount,
    plan.poured.amount,
    plan.profit,
    plan.afterIngredients.amount,
  ].map(toStored);

test('counts round half up for each drink, and both totals are kept', () => {
  const drinks = [neat, recipe([]), recipe([])];
  const mix = ['33', '33', '34'].map((sharePct, at) => ({
    recipeId: drinks[at].id,
    sharePct,
    pricePerDrink: '10',
  }));
  const plan = planOf(250, [gin, ...drinks], { mix });
  expect(plan.drinks.map(drink => drink.count)).toEqual([83, 83, 85]);
  expect([plan.expected, plan.served, plan.revenue].map(toStored)).toEqual([
    '250',
    '251',
    '2510',
  ]);
});

test('preps expand at every depth, innermost first', () => {
  const honey = product('Honey');
  const syrup = prep('Syrup', [line(500, honey)], { yieldMl: '800' });
  const cordial = prep('Cordial', [line(400, syrup)]);
  const plan = planOf(100, [
    honey,
    syrup,
    cordial,
    recipe([line(20, cordial)]),
  ]);
  expect(
    plan.preps.map(need => [
      need.prep.name,
      toStored(need.ml),
      need.batch.containers,
    ]),
  ).toEqual([
    ['Syrup', '800', 2],
    ['Cordial', '2000', 3],
  ]);
  expect(toStored(plan.shopping[0].needed[0].amount)).toBe('500');
});

test('a spare adds to the bottles and not to the drinks sold', () => {
  const plan = planOf(140, [gin, neat], { sparePct: '5' });
  expect(toStored(plan.shopping[0].needed[0].amount)).toBe('7350');
  expect(plan.shopping[0].bottles).toBe(11);
  expect(money(plan)).toEqual(['231', '210', '1400', '1169']);
  expect(toStored(eventBatches(plan)[0].batch.batchMl)).toBe('7000');
});

test.each([
  [{}, 3, ['63', '45', '200', '137']],
  [{ expensesIncludeIngredients: true }, 3, ['63', '45', '200', '200']],
  [
    { stock: [{ id: gin.id, order: 0, have: '2' }] },
    1,
    ['21', '45', '200', '137'],
  ],
  [
    { stock: [{ id: gin.id, order: 0, have: '0.5' }] },
    2,
    ['42', '45', '200', '137'],
  ],
  [
    { stock: [{ id: gin.id, order: 0, have: '9' }] },
    0,
    ['0', '45', '200', '137'],
  ],
])('30 drinks with %j', (fields, toBuy, figures) => {
  const plan = planOf(30, [gin, neat], { expenses, ...fields });
  expect(plan.shopping).toMatchObject([{ bottles: 3, toBuy }]);
  expect(money(plan)).toEqual(figures);
});

test('a punch is counted by the serve, and dust buys no bottle', () => {
  const punch = recipe([line(700, gin)], { serves: 3 });
  const punches = ['a', 'b', 'c'].map(id => ({ ...punch, id }));
  expect(planOf(6, [gin, ...punches]).shopping[0].bottles).toBe(2);
});

test('a deleted drink is named, and is neither sold nor bought', () => {
  const plan = planOf(28, [
    gin,
    neat,
    recipe([line(50, gin)], { name: 'Old', deleted: true }),
  ]);
  expect(plan.gone).toEqual(['Old']);
  expect([plan.shareGap, plan.revenue].map(toStored)).toEqual(['50', '140']);
  expect(plan.shopping[0].bottles).toBe(1);
});

test('today’s event is still upcoming', () => {
  const events = ['05', '01', '03', '02'].map(day =>
    eventOf(1, [], { name: day, date: `2027-06-${day}` }),
  );
  expect(splitByDate(events, '2027-06-03')).toMatchObject({
    upcoming: [{ name: '03' }, { name: '05' }],
    past: [{ name: '02' }, { name: '01' }],
  });
});

test('even shares total 100%', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 200 }), length => {
      const shares = withEvenShares(Array(length).fill({})).map(
        row => row.sharePct,
      );
      expect(shareGap(shares).isZero()).toBe(true);
      expect(shares[0] - shares[length - 1]).toBeLessThan(0.011);
    }),
  );
});

test('the shopping is what is poured, in the fewest bottles that hold it', () => {
  const upTo = max => fc.integer({ min: 1, max });
  fc.assert(
    fc.property(
      upTo(900),
      upTo(90),
      upTo(900),
      upTo(2000),
      upTo(12),
      (guests, pour, inner, yieldMl, serves) => {
        const base = prep('Base', [line(inner, gin)], {
          yieldMl: `${yieldMl}`,
        });
        const top = prep('Top', [line(inner, base), line(pour, gin, 'dash')]);
        const drink = recipe(
          [line(pour, base), line(1, top, 'oz'), line(pour, gin)],
          { serves },
        );
        const { shopping, poured, preps } = planOf(guests, [
          gin,
          base,
          top,
          drink,
          neat,
        ]);
        const [{ needed, bottles }] = shopping;
        const exact = needed[0].amount.div(700);
        expect(exact.times(21).toNumber()).toBeCloseTo(
          poured.amount.toNumber(),
          6,
        );
        expect(bottles).toBe(Math.ceil(Number(toStored(exact))));
        expect(preps.map(need => need.prep)).toEqual([base, top]);
      },
    ),
  );
});
