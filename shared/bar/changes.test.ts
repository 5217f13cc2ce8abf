import {
  costingOf,
  line,
  prep,
  product,
  recipe,
} from '../../test/support/barRecords';
import { draftList } from '../records/drafts';
import { libraryOf, withRecords } from '../records/library';
import {
  deleteIngredient,
  duplicateSpec,
  relabelCurrency,
  typedPrice,
} from './changes';
import { isAlcoholFree, recipeFigures } from './figures';
import { usedIn, findUsageThroughPreps } from './usage';

const amaretto = product('Amaretto', { abv: '28', allergens: ['nuts'] });
const twin = product('amaretto', { deleted: true, mergedInto: amaretto.id });
const cream = prep('Cream', [line(500, amaretto)]);
const foam = prep('Foam', [line(500, cream)]);
const sour = recipe([{ ...line(50, twin), atService: true }], { name: 'Sour' });
const flip = recipe([line(30, foam)], { name: 'Flip' });
const binned = recipe([line(50, amaretto)], { deleted: true });
const costing = costingOf(amaretto, twin, cream, foam, sour, flip, binned);
const { library } = costing;
const without = (ingredient, from) =>
  withRecords(
    from,
    deleteIngredient(ingredient, from).map(edit => edit.after),
  );

test('finds where a product is used, through merges and preps', () => {
  expect(usedIn(amaretto, library)).toEqual({
    recipes: [sour],
    preps: [cream],
  });
  expect(findUsageThroughPreps(amaretto, library)).toEqual({
    recipes: [flip],
    preps: [foam],
  });
});

test('a deleted product’s lines become free text', () => {
  const now = without(amaretto, library);
  expect(now.product.get(amaretto.id).deleted).toBe(true);
  expect(now.recipe.get(sour.id).lines).toStrictEqual([
    {
      id: sour.lines[0].id,
      order: 0,
      amount: '50',
      unit: 'ml',
      freeText: 'Amaretto',
      abv: '28',
      allergens: ['nuts'],
      atService: true,
    },
  ]);
});

test.each([amaretto, cream, foam])(
  'deleting $name keeps every strength and allergen',
  ingredient => {
    const now = without(ingredient, library);
    expect(usedIn(ingredient, now)).toEqual({ recipes: [], preps: [] });
    for (const drink of [sour, flip]) {
      const { strength, allergens } = recipeFigures(drink, costing);
      const figures = recipeFigures(now.recipe.get(drink.id), {
        ...costing,
        library: now,
      });
      expect([figures.strength, figures.allergens]).toEqual([
        strength,
        allergens,
      ]);
    }
  },
);

test.each([
  [prep('Tincture', [line(100, 'Neutral spirit')]), 'ml'],
  [prep('Jelly', [line(100, 'Neutral spirit')]), 'piece'],
  [product('Rum', { category: 'spirit', abv: null }), 'g'],
])(
  'deleting something of unknown strength never makes a drink alcohol-free (%#)',
  (ingredient, unit) => {
    const drink = recipe([
      line(100, { freeText: 'Soda', abv: '0' }),
      line(20, ingredient, unit),
    ]);
    const now = without(ingredient, libraryOf([ingredient, drink]));
    expect(isAlcoholFree(now.recipe.get(drink.id), now)).toBe(false);
  },
);

test('a duplicate is private, with its own ids and name', () => {
  const copy = duplicateSpec(
    { ...sour, teamId: 'team', version: 7, removed: { lines: flip.lines } },
    library,
  );
  expect(copy).toEqual({
    ...sour,
    id: copy.id,
    name: 'Sour (copy)',
    lines: [{ ...sour.lines[0], id: copy.lines[0].id }],
  });
  expect(
    new Set([copy.id, sour.id, copy.lines[0].id, sour.lines[0].id]).size,
  ).toBe(4);
  expect(duplicateSpec(copy, withRecords(library, [copy])).name).toBe(
    'Sour (copy 2)',
  );
});

test('the copy of the longest name can be saved', () => {
  const { name } = duplicateSpec({ ...sour, name: '🍸'.repeat(100) }, library);
  expect(name).toBe(`${'🍸'.repeat(96)} (copy)`);
});

test('relabelling touches only private records in the old currency', () => {
  const menu = draftList({ name: 'Menu', currency: 'GBP' });
  const bar = libraryOf([
    amaretto,
    twin,
    menu,
    product('Team gin', { teamId: 'team' }),
    product('Rye', { currency: 'USD' }),
  ]);
  expect(relabelCurrency(bar, 'GBP', 'EUR').map(edit => edit.after)).toEqual([
    { ...amaretto, currency: 'EUR' },
    { ...menu, currency: 'EUR' },
  ]);
  expect(relabelCurrency(bar, 'GBP', 'GBP')).toEqual([]);
});

test('typing a price clears its estimate mark, and leaving it alone does not', () => {
  const researched = { ...amaretto, price: '28.00', priceIsEstimate: true };
  expect(typedPrice(researched, { ...researched, price: '27.5' })).toEqual({
    price: '27.5',
    priceIsEstimate: false,
  });
  expect(
    typedPrice(researched, { price: '28', priceIsEstimate: false }),
  ).toEqual({ price: '28.00', priceIsEstimate: false });
  expect(typedPrice(researched, { ...researched, price: '28' })).toEqual({
    price: '28.00',
    priceIsEstimate: true,
  });
});
