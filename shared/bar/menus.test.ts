import fc from 'fast-check';
import { line, product, recipe } from '../../test/support/barRecords';
import { draftList } from '../records/drafts';
import { libraryOf, withRecords } from '../records/library';
import { toStored } from './decimal';
import { createFormat } from './format';
import { getMenuPricing, computeMenuFigures } from './menus';

const format = createFormat({
  tag: 'en-GB',
  decimalSeparator: '.',
  unit: 'ml',
});

/** Each row is a drink's cost and its price. */
function barWith(rows, targetPourCostPct = '20') {
  const items = rows.map(([price]) => product('Spirit', { size: '50', price }));
  const drinks = items.map(item => recipe([line(50, item)]));
  const entries = drinks.map(({ id }, order) => ({
    id,
    order,
    price: rows[order][1],
  }));
  return [
    draftList({ name: 'Menu', currency: 'GBP', targetPourCostPct, entries }),
    libraryOf([...items, ...drinks]),
  ];
}
const menuOf = (...given) => computeMenuFigures(...barWith(...given));

test.each([
  ['2', '20', '£10.00'],
  ['2.004', '20', '£10.00'],
  ['2.005', '20', '£10.05'],
  ['2', '22', '£9.10'],
  ['2', null, '–'],
])('a cost of %s at %s%% suggests %s', (cost, target, expected) => {
  expect(format.cost(menuOf([[cost]], target).drinks[0].suggested)).toBe(
    expected,
  );
});

test('45 ml of 700 ml at ¥3,000 shows ¥193, and at 22% suggests ¥877', () => {
  const whisky = product('Whisky', { price: '3000', currency: 'JPY' });
  const highball = recipe([line(45, whisky)]);
  const menu = {
    currency: 'JPY',
    targetPourCostPct: '22',
    entries: [{ id: highball.id, order: 0 }],
  };
  const [{ cost, suggested }] = computeMenuFigures(
    menu,
    libraryOf([whisky, highball]),
  ).drinks;
  const american = createFormat({
    tag: 'en-US',
    decimalSeparator: '.',
    unit: 'oz',
  });
  expect([cost, suggested].map(american.cost)).toEqual(['¥193', '¥877']);
  expect(String(suggested.amount)).toBe('877');
});

test('pour cost is total cost over total price of the priced drinks', () => {
  const menu = menuOf([['2', '10'], ['2.5', '5'], ['3']]);
  expect(menu.drinks.map(drink => format.pourCost(drink.pourCostPct))).toEqual([
    '20.0%',
    '50.0%',
    '–',
  ]);
  expect([menu.pourCostPct, menu.cost.amount, menu.price].map(String)).toEqual([
    '30',
    '7.5',
    '15',
  ]);
  expect(menu).toMatchObject({
    overTarget: true,
    overTargetCount: 1,
    unpricedCount: 1,
  });
});

test('no price, or a price of 0, gives no pour cost', () => {
  expect(menuOf([['2']])).toMatchObject({
    price: null,
    pourCostPct: null,
    overTarget: false,
  });
  expect(menuOf([['2', '0']]).drinks[0]).toMatchObject({
    pourCostPct: null,
    overTarget: true,
  });
});

test('an incomplete cost marks its suggestion and the totals that it is in', () => {
  expect(menuOf([[null], ['2', '10']])).toMatchObject({
    drinks: [
      { suggested: { incomplete: true } },
      { suggested: { incomplete: false } },
    ],
    cost: { incomplete: true },
    pricedCost: { incomplete: false },
  });
});

test('deleted and missing recipes are left out, and other rows keep their identity', () => {
  const [menu, library] = barWith([
    ['2', '10'],
    ['3', '10'],
  ]);
  const [kept, dropped] = computeMenuFigures(menu, library).drinks;
  const entries = [...menu.entries, { id: 'missing', order: 2, price: '9' }];
  const now = computeMenuFigures(
    { ...menu, entries },
    withRecords(library, [{ ...dropped.recipe, deleted: true }]),
  );
  expect([now.drinks.length, String(now.price)]).toEqual([1, '10']);
  expect(now.drinks[0]).toEqual(kept);
  expect(
    computeMenuFigures({ ...menu, targetPourCostPct: '10' }, library).drinks[0]
      .overTarget,
  ).toBe(true);
});

test('a drink meets its target at the suggested price, and misses it one step below', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 100, max: 50_000 }),
      fc.integer({ min: 5, max: 60 }),
      (thousandths, target) => {
        const at = price =>
          menuOf(
            [[String(thousandths / 1000), price && toStored(price)]],
            String(target),
          );
        const { amount } = at().drinks[0].suggested;
        expect(at(amount)).toMatchObject({
          overTarget: false,
          overTargetCount: 0,
        });
        expect(at(amount.minus('0.05'))).toMatchObject({
          overTarget: true,
          overTargetCount: 1,
        });
      },
    ),
  );
});

test('repricing one drink keeps the identity of the others, though their entries are copied', () => {
  const [menu, library] = barWith([
    ['2', '10'],
    ['3', '12'],
  ]);
  const before = getMenuPricing(menu, library);
  const entries = [{ ...menu.entries[0], price: '11' }, { ...menu.entries[1] }];
  const after = getMenuPricing({ ...menu, entries }, library);
  expect(String(after.price)).toBe('23');
  expect(after.drinks[1]).toBe(before.drinks[1]);
});

test('a menu’s pricing keeps its identity when an unrelated product is added', () => {
  const [menu, library] = barWith([['2', '10']]);
  const before = getMenuPricing(menu, library);
  expect(getMenuPricing(menu, withRecords(library, [product('Rum')]))).toBe(
    before,
  );
});

test('a menu’s pricing follows a change to an ingredient’s price', () => {
  const [menu, library] = barWith([['2', '10']]);
  const [spirit] = library.product.values();
  const repriced = withRecords(library, [{ ...spirit, price: '3' }]);
  expect(String(getMenuPricing(menu, library).pourCostPct)).toBe('20');
  expect(String(getMenuPricing(menu, repriced).pourCostPct)).toBe('30');
});
