import { deleteIngredient } from '../../shared/bar/changes';
import { mergeProducts } from '../../shared/bar/mergeProducts';
import { add, change, remove } from '../../shared/records/edits';
import {
  createLocalStore,
  exportFile,
  getLiveNames,
  getLiveRecords,
  restoreFile,
} from '../../test/support/backups';
import { line, prep, product, recipe } from '../../test/support/barRecords';
import { undoRestore } from './commitRestore';

const gin = product('Gin');
const infusion = prep('Tea gin', [line(1000, gin)]);
const martini = recipe([line(60, gin), line(10, infusion)], {
  name: 'Martini',
});

let store, file;

beforeEach(() => {
  store = createLocalStore([gin, infusion, martini]);
  file = exportFile(store);
});

const findByName = (name, target = store) =>
  getLiveRecords(target).find(record => record.name === name);
const commitEdits = (...edits) => store.getState().commit(edits);
const deleteIngredientNamed = name =>
  commitEdits(...deleteIngredient(findByName(name), store.getState().library));

function editFirstLine(fields) {
  const [first, ...others] = findByName('Martini').lines;
  commitEdits(
    change(findByName('Martini'), {
      lines: [{ ...first, ...fields }, ...others],
    }),
  );
}

test('an unchanged library is not written', () => {
  expect(restoreFile(store, file).savedEdits).toEqual([]);
});

test('a deleted product and prep return with their lines', () => {
  deleteIngredientNamed('Gin');
  deleteIngredientNamed('Tea gin');
  restoreFile(store, file);
  expect(getLiveNames(store)).toEqual(['Gin', 'Martini', 'Tea gin']);
  expect(findByName('Martini').lines).toMatchObject([
    { pantryItemId: gin.id },
    { prepId: infusion.id },
  ]);
});

test('a recipe that is newer than the backup is relinked too', () => {
  commitEdits(add(recipe([line(50, gin)], { name: 'Gimlet' })));
  deleteIngredientNamed('Gin');
  restoreFile(store, file);
  expect(findByName('Gimlet').lines[0].pantryItemId).toBe(gin.id);
});

test('a relinked line keeps its newer amount', () => {
  deleteIngredientNamed('Gin');
  editFirstLine({ amount: '75' });
  restoreFile(store, file);
  expect(findByName('Martini').lines[0]).toMatchObject({
    pantryItemId: gin.id,
    amount: '75',
  });
});

test('free text that was edited after the deletion stays', () => {
  deleteIngredientNamed('Gin');
  editFirstLine({ abv: '57' });
  restoreFile(store, file);
  expect(findByName('Martini').lines[0]).toMatchObject({
    freeText: 'Gin',
    abv: '57',
  });
});

test('free text that never referred to the product stays', () => {
  commitEdits(
    add(recipe([line(50, { freeText: 'Gin', abv: '40' })], { name: 'Gimlet' })),
  );
  deleteIngredientNamed('Gin');
  restoreFile(store, file);
  expect(findByName('Gimlet').lines[0].freeText).toBe('Gin');
});

test('a changed record keeps both versions', () => {
  commitEdits(change(findByName('Gin'), { price: '31' }));
  restoreFile(store, file);
  expect(findByName('Gin').price).toBe('31');
  expect(findByName('Gin (backup 2027-01-08)').price).toBe('28');
});

test('version copies can be declined', () => {
  commitEdits(change(findByName('Gin'), { price: '31' }));
  expect(restoreFile(store, file, false).savedEdits).toEqual([]);
});

test('a merge of duplicates is not reversed', () => {
  commitEdits(add(product('Gin')));
  const fileWithDuplicates = exportFile(store);
  const { library } = store.getState();
  commitEdits(...mergeProducts([...library.product.values()], {}, library));
  expect(restoreFile(store, fileWithDuplicates).savedEdits).toEqual([]);
});

test('a restored product keeps its price history', () => {
  commitEdits({
    ...add(product('Rum', { priceSetOn: '2026-03-01' })),
    keepsPriceHistory: true,
  });
  const target = createLocalStore();
  restoreFile(target, exportFile(store));
  expect(findByName('Rum', target).priceSetOn).toBe('2026-03-01');
});

test('an empty library takes the backup’s currency', () => {
  const target = createLocalStore([], 'USD');
  restoreFile(target, file);
  expect(target.getState().settings.currency).toBe('GBP');
});

test('a used library keeps its currency', () => {
  const target = createLocalStore([product('Rum', { currency: 'USD' })], 'USD');
  restoreFile(target, file);
  expect(target.getState().settings.currency).toBe('USD');
});

test('undo reverts records and settings', () => {
  const target = createLocalStore([], 'USD');
  undoRestore(target, restoreFile(target, file));
  expect(getLiveNames(target)).toEqual([]);
  expect(target.getState().settings.currency).toBe('USD');
});

test('a restore can be repeated after an undo', () => {
  commitEdits(
    change(findByName('Gin'), { price: '31' }),
    remove(findByName('Martini')),
  );
  undoRestore(store, restoreFile(store, file));
  restoreFile(store, file);
  expect(getLiveNames(store)).toEqual([
    'Gin',
    'Gin (backup 2027-01-08)',
    'Martini',
    'Tea gin',
  ]);
});
