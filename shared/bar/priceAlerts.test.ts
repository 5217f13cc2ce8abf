import fc from 'fast-check';
import { line, product, recipe } from '../../test/support/barRecords';
import { draftList } from '../records/drafts';
import { change } from '../records/edits';
import { libraryOf } from '../records/library';
import { getMenuPricing, computeMenuFigures } from './menus';
import { buildRepricingEdits, findPriceAlerts } from './priceAlerts';
import { createPriceChange } from './priceChange';

const gin = product('Gin');
const martini = recipe([line(50, gin)], { name: 'Martini' });
const collins = recipe([line(25, gin)], { name: 'Collins' });

const createMenu = (prices, fields = {}) =>
  draftList({
    name: 'Spring',
    kind: 'menu',
    currency: 'GBP',
    targetPourCostPct: '20',
    entries: [martini, collins].map(({ id }, order) => ({
      id,
      order,
      price: prices[order],
    })),
    ...fields,
  });

function reviewGinPrice(price, menu, context = {}) {
  const priceChange = createPriceChange([change(gin, { price })], {
    library: libraryOf([gin, martini, collins, menu]),
    teams: [],
    currency: 'GBP',
    ...context,
  });
  const alerts = findPriceAlerts(priceChange);
  return {
    names: alerts.map(alert => alert.recipe.name),
    edits: buildRepricingEdits(alerts),
  };
}

test('a cost of 2.50 puts a 10.00 drink over a 20% target', () => {
  expect(reviewGinPrice('35', createMenu(['10', '10'])).names).toEqual([
    'Martini',
  ]);
});

test('repricing changes only the items that go over target', () => {
  expect(reviewGinPrice('35', createMenu(['10', '10'])).edits).toMatchObject([
    { after: { entries: [{ price: '12.5' }, { price: '10' }] } },
  ]);
});

test('items of one menu are repriced in one edit', () => {
  expect(reviewGinPrice('35', createMenu(['10', '5'])).edits).toMatchObject([
    { after: { entries: [{ price: '12.5' }, { price: '6.25' }] } },
  ]);
});

test('an item with an incomplete cost raises an alert but is not repriced', () => {
  const menu = createMenu(['10']);
  const dirtyMartini = {
    ...martini,
    lines: [line(50, gin), line(10, 'Brine')],
  };
  const library = libraryOf([gin, dirtyMartini, menu]);
  expect(reviewGinPrice('35', menu, { library })).toEqual({
    names: ['Martini'],
    edits: [],
  });
});

test('a menu is costed in its own currency, not the Settings currency', () => {
  expect(
    reviewGinPrice('35', createMenu(['10']), { currency: 'USD' }).names,
  ).toEqual(['Martini']);
});

test.each([
  ['an item that lands exactly on target', createMenu(['12.5'])],
  ['an item that was already over target', createMenu(['8'])],
  ['an unpriced item', createMenu([])],
  ['a menu without a target', createMenu(['10'], { targetPourCostPct: null })],
  ['a plain list', createMenu(['10'], { kind: 'list' })],
  ['a deleted menu', createMenu(['10'], { deleted: true })],
])('%s raises no alert', (_description, menu) => {
  expect(reviewGinPrice('35', menu).names).toEqual([]);
});

test('a menu that the user can only view raises no alert', () => {
  const teams = [{ id: 'bar', currency: 'GBP', role: 'viewer' }];
  expect(
    reviewGinPrice('35', createMenu(['10'], { teamId: 'bar' }), { teams })
      .names,
  ).toEqual([]);
});

test('the Lists tab’s summary counts the item once the price is saved', () => {
  const library = libraryOf([{ ...gin, price: '35' }, martini, collins]);
  const summary = getMenuPricing(createMenu(['10', '10']), library);
  expect(summary.overTargetCount).toBe(1);
  expect(summary.pourCostPct.toFixed()).toBe('18.75');
});

test('the alerts are exactly the items that the menu newly marks as over target', () => {
  const createPriceArbitrary = (min, max) =>
    fc.integer({ min, max }).map(pence => String(pence / 100));
  fc.assert(
    fc.property(
      createPriceArbitrary(2780, 2860),
      createPriceArbitrary(990, 1020),
      (ginPrice, menuPrice) => {
        const menu = createMenu([menuPrice]);
        const isMarked = price =>
          computeMenuFigures(menu, libraryOf([{ ...gin, price }, martini]))
            .drinks[0].overTarget;
        const expected =
          isMarked(ginPrice) && !isMarked(gin.price) ? ['Martini'] : [];
        expect(reviewGinPrice(ginPrice, menu).names).toEqual(expected);
      },
    ),
  );
});
