import fc from 'fast-check';
import { line, prep, product, recipe } from '../../test/support/barRecords';
import { draftEvent } from '../records/drafts';
import { libraryOf, withRecords } from '../records/library';
import { applyEdit } from '../sync/applyEdit';
import { reverseEdit } from '../sync/reverseEdit';
import { recipeFigures } from './figures';
import { choicesFor, mergedProduct } from './mergeChoices';
import { mergeProducts } from './mergeProducts';

const a = product('Dry Gin', { id: 'a', allergens: ['nuts'] });
const b = product('dry gin.', {
  id: 'b',
  abv: '43',
  price: '90',
  currency: 'EUR',
  size: '350',
  packCount: 6,
  priceIsEstimate: true,
  allergens: ['gluten'],
});

const merge = (library, products, picks = {}) =>
  withRecords(
    library,
    mergeProducts(products, picks, library).map(edit => edit.after),
  );

const party = (drink, stock) =>
  draftEvent({
    id: 'party',
    name: 'Party',
    date: '2027-06-01',
    currency: 'GBP',
    mix: [{ recipeId: drink.id, sharePct: '100', pricePerDrink: '10' }],
    stock: stock.map((row, order) => ({ ...row, order })),
  });

test('the lower id survives with the picked values and every allergen', () => {
  const after = merge(libraryOf([a, b]), [b, a], {
    name: 'a',
    price: 'b',
    abv: 'a',
  });
  expect(after.product.get('a')).toEqual({
    ...b,
    id: 'a',
    name: 'Dry Gin',
    abv: '40',
    allergens: ['gluten', 'nuts'],
  });
  expect(after.product.get('b')).toEqual({
    ...b,
    deleted: true,
    mergedInto: 'a',
  });
});

test('unasked, a value beats a gap and a paid price beats an estimate', () => {
  const bare = product('Gin', {
    id: '0',
    abv: null,
    price: null,
    distinctFrom: ['a', 'x'],
  });
  const scanned = {
    ...b,
    category: 'spirit',
    barcode: '5000',
    sources: ['https://example.com'],
    distinctFrom: ['y'],
  };
  expect(mergedProduct([bare, scanned, a], {})).toMatchObject({
    id: '0',
    abv: '43',
    category: 'spirit',
    barcode: '5000',
    price: '28',
    size: '700',
    sources: ['https://example.com'],
    distinctFrom: ['x', 'y'],
  });
});

test('equal values are one choice, and a price of 0 is a price', () => {
  expect(choicesFor('price', [a, product('Gin', { price: '28.00' })])).toEqual([
    a,
  ]);
  const waters = [null, '0'].map(price =>
    product('Water', { price, size: null }),
  );
  expect(mergedProduct(waters, {}).price).toBe('0');
});

test('lines and stock move to the survivor, and undo moves them back', () => {
  const earlier = product('Gin', { deleted: true, mergedInto: 'b' });
  const infusion = prep('Tea gin', [line(700, earlier)]);
  const drink = recipe([line(50, b)]);
  const event = party(drink, [
    { id: 'b', have: '3' },
    { id: 'lime', have: '9' },
  ]);
  const library = libraryOf([a, b, earlier, infusion, drink, event]);
  const after = merge(library, [a, b]);
  expect(after.recipe.get(drink.id).lines).toEqual([
    { ...drink.lines[0], pantryItemId: 'a' },
  ]);
  expect(after.prep.get(infusion.id).lines[0].pantryItemId).toBe('a');
  expect(after.event.get('party').stock).toMatchObject([
    { id: 'lime', have: '9' },
    { id: 'a', have: '1.5' },
  ]);

  for (const edit of mergeProducts([a, b], { price: 'b' }, library)) {
    const saved = applyEdit(edit.before, edit, '1').record;
    const undo = reverseEdit(saved, { ...edit, after: saved });
    expect(applyEdit(saved, undo, '2').record).toMatchObject(edit.before);
  }
});

test.each([
  [
    [
      { id: 'a', have: '2' },
      { id: 'b', have: '4' },
    ],
    [a, b],
    { have: '4' },
  ],
  [
    [
      { id: 'a', ticked: true },
      { id: 'b', ticked: true },
    ],
    [a, b],
    { ticked: true },
  ],
  [[{ id: 'b', ticked: true }], [b], { ticked: true }],
  [[{ id: 'a', ticked: true }], [a, b], {}],
])('an event’s stock of %j joins into one row', (stock, poured, joined) => {
  const drink = recipe(poured.map(gin => line(25, gin)));
  const after = merge(libraryOf([a, b, drink, party(drink, stock)]), [a, b]);
  expect(after.event.get('party').stock).toEqual([
    { id: 'a', order: 0, ...joined },
  ]);
});

test('merging equal products changes no figure', () => {
  const upTo = max =>
    fc.integer({ min: 1, max: max * 100 }).map(value => String(value / 100));
  const values = fc.record({
    abv: fc.option(upTo(100)),
    price: fc.option(upTo(200)),
    size: fc.option(upTo(3000)),
    sizeUnit: fc.constantFrom('ml', 'ml', 'g', 'piece'),
    packCount: fc.integer({ min: 1, max: 24 }),
    currency: fc.constantFrom('GBP', 'GBP', 'EUR'),
    priceIsEstimate: fc.boolean(),
    allergens: fc.subarray(['egg', 'nuts']),
  });
  const pours = fc.array(
    fc.tuple(upTo(90), fc.nat(2), fc.constantFrom('ml', 'oz', 'dash', 'g')),
    { minLength: 1 },
  );
  fc.assert(
    fc.property(
      values,
      pours,
      pours,
      fc.constantFrom('x', 'y', 'z'),
      (fields, inPrep, inDrink, picked) => {
        const gins = ['y', 'x', 'z'].map(id =>
          product('Gin', { ...fields, id }),
        );
        const linesOf = rows =>
          rows.map(([amount, at, unit]) => line(amount, gins[at], unit));
        const infusion = prep('Infusion', linesOf(inPrep));
        const drink = recipe([...linesOf(inDrink), line(20, infusion)], {
          dilutionPct: '20',
        });
        const figuresIn = library => {
          const { cost, strength, dilutedMl, allergens, lines } = recipeFigures(
            library.recipe.get(drink.id),
            { library, currency: 'GBP' },
          );
          return [
            cost,
            strength,
            dilutedMl,
            allergens,
            lines.map(row => row.cost),
          ];
        };
        const before = libraryOf([...gins, infusion, drink]);
        expect(figuresIn(merge(before, gins, { price: picked }))).toEqual(
          figuresIn(before),
        );
      },
    ),
  );
});
