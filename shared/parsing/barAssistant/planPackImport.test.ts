import fc from 'fast-check';
import {
  GIMLET,
  GIN,
  PACK_FILES,
  createZip,
} from '../../../test/support/barAssistantPack';
import { draftProduct, draftRecipe } from '../../records/drafts';
import { EMPTY_LIBRARY, libraryOf } from '../../records/library';
import { checkRecord } from '../../records/validate';
import { getDefaultChoices } from '../../review/matchDraft';
import { createPantryMatcher } from '../../review/pantryMatcher';
import { stampAfter } from '../../sync/clock';
import { runTaskSync } from '../task';
import { listAmountQuestions, listCompleteRecipes } from './amountQuestions';
import { listUsedIngredients, planPackImport } from './planPackImport';
import { readRecipePack } from './readRecipePack';

const STAMP = stampAfter('', 1, 'testtest');

const readPack = (files = {}) =>
  runTaskSync(readRecipePack(createZip({ ...PACK_FILES, ...files }), 'GBP'));

/** Answers every question with 25 ml. */
function planRecords({
  pack = readPack(),
  selected = pack.recipes,
  library = EMPTY_LIBRARY,
  addsProducts = true,
} = {}) {
  const answers = new Map(
    listAmountQuestions(selected).map(({ key }) => [
      key,
      { amount: '25', unit: 'ml' },
    ]),
  );
  const selection = {
    pack,
    recipes: listCompleteRecipes(selected, answers),
    choices: getDefaultChoices(
      listUsedIngredients(selected),
      createPantryMatcher(library),
    ),
    addsUnmatched: addsProducts,
    addsUnused: addsProducts,
  };
  return runTaskSync(planPackImport(selection, library, 'EUR')).map(
    edit => edit.after,
  );
}

const findByName = (records, name) =>
  records.find(record => record.name === name);

test('asks once for a part and once for each other open amount', () => {
  const questions = listAmountQuestions(readPack().recipes);
  expect(questions.map(({ name }) => name)).toEqual(['One part', 'Soda water']);
});

test('multiplies the size of a part by each line’s part count', () => {
  const { lines } = findByName(planRecords(), 'Long Gimlet');
  expect(lines.map(({ amount }) => amount)).toEqual(['50', '12.5', '25']);
});

test('excludes a recipe with an unanswered amount', () => {
  const recipes = listCompleteRecipes(readPack().recipes, new Map());
  expect(recipes.map(({ name }) => name)).toEqual(['Gimlet']);
});

test('links lines to new products with the pack’s strength and price', () => {
  const records = planRecords();
  expect(findByName(records, 'Gin')).toMatchObject({
    id: findByName(records, 'Gimlet').lines[0].pantryItemId,
    abv: '41.5',
    price: '24.5',
    currency: 'GBP',
    size: '700',
  });
});

test('keeps unmatched ingredients as free text with their strength', () => {
  const records = planRecords({ addsProducts: false });
  expect(records.map(({ entity }) => entity)).toEqual(['recipe', 'recipe']);
  expect(records[0].lines[0]).toMatchObject({ freeText: 'Gin', abv: '41.5' });
});

test('uses a matched product without changing it', () => {
  const gin = draftProduct({ name: 'Gin', currency: 'GBP', price: '30' });
  const records = planRecords({ library: libraryOf([gin]) });
  expect(findByName(records, 'Gin')).toBeUndefined();
  expect(findByName(records, 'Gimlet').lines[0].pantryItemId).toBe(gin.id);
});

test('creates no product on a second import', () => {
  const records = planRecords({ library: libraryOf(planRecords()) });
  expect(records.filter(({ entity }) => entity === 'product')).toEqual([]);
});

test('links a variation to a parent in the same import', () => {
  const records = planRecords();
  expect(findByName(records, 'Long Gimlet').parentId).toBe(
    findByName(records, 'Gimlet').id,
  );
});

test('links a variation to a parent that is already in the library', () => {
  const parent = draftRecipe({ name: 'Gimlet' });
  const pack = readPack();
  const records = planRecords({
    pack,
    selected: pack.recipes.slice(1),
    library: libraryOf([parent]),
  });
  expect(findByName(records, 'Long Gimlet').parentId).toBe(parent.id);
});

test('gives two imports of one pack distinct ids', () => {
  const ids = [...planRecords(), ...planRecords()].map(({ id }) => id);
  expect(new Set(ids).size).toBe(ids.length);
});

test('plans only valid records from arbitrary field values', () => {
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.double(),
    fc.string({ unit: 'binary' }),
    fc.constantFrom(
      'part',
      'leaves',
      'kg',
      '\0',
      '\ud800',
      'x'.repeat(200),
      1e-9,
      999_999_999_999,
    ),
  );
  const mutateRecord = record =>
    fc
      .dictionary(fc.constantFrom(...Object.keys(record)), value, {
        maxKeys: 2,
      })
      .map(changes => ({ ...record, ...changes }));
  const sourceLine = {
    name: 'Gin',
    strength: 40,
    amount: 2,
    amount_max: null,
    units: 'part',
  };
  const files = fc.record({
    'cocktails/fuzz/data.json': mutateRecord(sourceLine).chain(line =>
      mutateRecord({ ...GIMLET, ingredients: [line] }),
    ),
    'ingredients/gin/data.json': mutateRecord(GIN.prices[0]).chain(price =>
      mutateRecord({ ...GIN, prices: [price] }),
    ),
  });
  fc.assert(
    fc.property(files, packFiles => {
      for (const record of planRecords({ pack: readPack(packFiles) })) {
        expect(
          checkRecord({ ...record, stamp: STAMP }).problem,
        ).toBeUndefined();
      }
    }),
    { seed: 7, numRuns: 400 },
  );
});
