import fc from 'fast-check';
import {
  costingOf,
  line,
  product,
  recipe,
} from '../../test/support/barRecords';
import { VOCABULARY } from '../ingredients/vocabulary';
import { compareRecipes } from './compareRecipes';
import { listDistinctIngredients } from './ingredientChoice';
import { applyChoices, getDefaultChoices } from './matchDraft';
import { createPantryMatcher } from './pantryMatcher';

const gin = product('Tanqueray', { abv: '40', price: '28' });
const campari = product('Campari', { abv: '25', price: '14' });
const bourbon = product('Buffalo Trace', { abv: '45', price: '35' });
const costing = costingOf(gin, campari, bourbon);
const original = recipe([line(30, gin), line(30, campari)]);

const createDraftLine = (name, amount, fields = {}) => ({
  name,
  amount: amount === null ? null : String(amount),
  unit: 'ml',
  ...fields,
});

function compareWith(parent, draftLines) {
  const choices = getDefaultChoices(
    listDistinctIngredients(draftLines),
    createPantryMatcher(costing.library, { parent }),
  );
  return compareRecipes(parent, applyChoices(draftLines, choices), costing);
}

const listStatuses = (parent, draftLines) =>
  compareWith(parent, draftLines).rows.map(row => row.status);

describe('rows', () => {
  const ginOnly = recipe([line(30, gin)]);

  test.each([
    ['the generic name of a brand', createDraftLine('Gin', 30), ['unchanged']],
    ['another amount', createDraftLine('Gin', 30.5), ['changed']],
    [
      '1 oz for 30 ml',
      createDraftLine('Gin', 1, { unit: 'oz' }),
      ['unchanged'],
    ],
    ['30 g for 30 ml', createDraftLine('Gin', 30, { unit: 'g' }), ['changed']],
    ['another spirit', createDraftLine('Bourbon', 30), ['removed', 'added']],
    [
      'an alcohol-free version',
      createDraftLine('Gin', 30, { abv: '0' }),
      ['removed', 'added'],
    ],
  ])('%s', (_, draftLine, expectedStatuses) => {
    expect(listStatuses(ginOnly, [draftLine])).toEqual(expectedStatuses);
  });

  test('dry vermouth is not paired with sweet vermouth', () => {
    const parent = recipe([line(30, 'Sweet vermouth')]);
    expect(listStatuses(parent, [createDraftLine('Dry vermouth', 30)])).toEqual(
      ['removed', 'added'],
    );
  });

  test('an exact pair takes precedence over a general one', () => {
    const parent = recipe([line(15, 'Rum'), line(45, 'White rum')]);
    expect(listStatuses(parent, [createDraftLine('White rum', 45)])).toEqual([
      'removed',
      'unchanged',
    ]);
  });
});

describe('figures', () => {
  const bourbonLines = [
    createDraftLine('Bourbon', 30),
    createDraftLine('Campari', 30),
  ];

  test('the ABV difference applies the recipe’s dilution to both sides', () => {
    const diluted = { ...original, dilutionPct: '25' };
    expect(compareWith(diluted, bourbonLines).abvDifference.toFixed()).toBe(
      '2',
    );
  });

  test('the cost difference is per serve', () => {
    const batch = recipe([line(300, gin), line(300, campari)], { serves: 10 });
    expect(compareWith(batch, bourbonLines).costDifference.toFixed()).toBe(
      '0.3',
    );
  });

  test('an unmatched ingredient gives no cost difference', () => {
    const draftLines = [createDraftLine('Mezcal', 30, { abv: '45' })];
    expect(compareWith(original, draftLines).costDifference).toBeNull();
  });

  test('an unmatched ingredient keeps the source’s ABV', () => {
    const draftLines = [createDraftLine('Mezcal', 30, { abv: '45' })];
    expect(compareWith(original, draftLines).abvDifference.toFixed()).toBe(
      '12.5',
    );
  });

  test('an incomplete original cost gives no cost difference', () => {
    const parent = recipe([line(30, 'Mezcal')]);
    expect(compareWith(parent, bourbonLines).costDifference).toBeNull();
  });

  test('an open amount gives no ABV and no differences', () => {
    const draftLines = [...bourbonLines, createDraftLine('Soda water', null)];
    expect(compareWith(original, draftLines)).toMatchObject({
      variation: { strength: { abv: null }, cost: { incomplete: true } },
      abvDifference: null,
      costDifference: null,
    });
  });
});

describe('properties', () => {
  const draftLinesArbitrary = fc.array(
    fc
      .tuple(fc.constantFrom(...VOCABULARY), fc.integer({ min: 1, max: 90 }))
      .map(([{ name, abv }, amount]) =>
        createDraftLine(name, amount, { abv: String(abv) }),
      ),
    { minLength: 1, maxLength: 8 },
  );
  const toRecipe = (draftLines, serves = 1) =>
    recipe(
      draftLines.map(({ name, amount, abv }) =>
        line(amount * serves, { freeText: name, abv }),
      ),
      { serves },
    );
  const listSortedNames = lines =>
    lines
      .filter(Boolean)
      .map(({ name }) => name)
      .sort();

  test('every line of both recipes is in exactly one row', () => {
    fc.assert(
      fc.property(draftLinesArbitrary, draftLinesArbitrary, (left, right) => {
        const { rows } = compareWith(toRecipe(left), right);
        expect(listSortedNames(rows.map(row => row.original))).toEqual(
          listSortedNames(left),
        );
        expect(listSortedNames(rows.map(row => row.variation))).toEqual(
          listSortedNames(right),
        );
      }),
    );
  });

  test('a batch does not differ from its single serve', () => {
    fc.assert(
      fc.property(
        draftLinesArbitrary,
        fc.integer({ min: 1, max: 50 }),
        (draftLines, serves) => {
          expect(
            listStatuses(toRecipe(draftLines, serves), draftLines),
          ).toEqual(draftLines.map(() => 'unchanged'));
        },
      ),
    );
  });
});
